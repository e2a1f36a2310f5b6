CREATE TABLE "deleted_users" (
	"id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
ALTER TABLE "members" ADD COLUMN "invited_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "device_name" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "signed_in_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "code_entered_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "revoked_business_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "client_network" text DEFAULT 'unknown' NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ALTER COLUMN "client_network" DROP DEFAULT;--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD COLUMN "foreign_attempt_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "sign_in_codes" DROP CONSTRAINT "sign_in_codes_pkey";--> statement-breakpoint
ALTER TABLE "sign_in_codes" ADD CONSTRAINT "sign_in_codes_pkey" PRIMARY KEY("phone","client_network");--> statement-breakpoint
-- A pending invitation gets its full lifetime from this upgrade.
UPDATE "members" SET "invited_at" = now() WHERE "status" = 'invited';--> statement-breakpoint
-- The phones of a member who was removed, and has not joined again, stay out of that business.
UPDATE "sessions" SET "revoked_business_ids" = ARRAY(
	SELECT "business_id" FROM "members"
	WHERE "members"."user_id" = "sessions"."user_id"
	GROUP BY "business_id"
	HAVING bool_and("status" = 'removed')
);
