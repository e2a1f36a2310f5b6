ALTER TABLE "provisional_withdrawals" ADD COLUMN "made_at" timestamp with time zone;--> statement-breakpoint
UPDATE "provisional_withdrawals" SET "made_at" = "created_at";--> statement-breakpoint
ALTER TABLE "provisional_withdrawals" ALTER COLUMN "made_at" SET NOT NULL;--> statement-breakpoint
ALTER TABLE "provisional_withdrawals" DROP COLUMN "sync_version";
