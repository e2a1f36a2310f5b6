CREATE TABLE "recovery_items" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "recovery_items_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"business_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"version" bigint NOT NULL,
	"item" jsonb NOT NULL,
	"edit_key" text,
	"error_code" text
);
--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "restore_version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "restored_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "backup_synced_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "is_team_confirmed" boolean DEFAULT true NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "granted_perms" text[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "granted_route_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "recovery_items" ADD CONSTRAINT "recovery_items_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "recovery_items" ADD CONSTRAINT "recovery_items_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "recovery_items_edit_index" ON "recovery_items" USING btree ("business_id","edit_key");--> statement-breakpoint
-- Earlier grants were not recorded, so a member who has joined may have held any route.
UPDATE "members" SET "granted_perms" = '{mark_deliveries,collect_cash}',
	"granted_route_ids" = ARRAY(SELECT "id" FROM "routes" WHERE "routes"."business_id" = "members"."business_id")
WHERE "user_id" IS NOT NULL;
