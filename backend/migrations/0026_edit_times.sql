CREATE TABLE "latest_edits" (
	"business_id" uuid NOT NULL,
	"key" text NOT NULL,
	"made_at" timestamp with time zone NOT NULL,
	"sync_version" bigint NOT NULL,
	"session_id" uuid,
	CONSTRAINT "latest_edits_business_id_key_pk" PRIMARY KEY("business_id","key")
);
--> statement-breakpoint
ALTER TABLE "review_items" ADD COLUMN "made_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "latest_edits" ADD CONSTRAINT "latest_edits_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;