ALTER TABLE "deposit_entries" ADD COLUMN "mode" text;--> statement-breakpoint
ALTER TABLE "deposit_entries" ADD COLUMN "recorded_by" uuid;--> statement-breakpoint
ALTER TABLE "deposit_entries" ADD CONSTRAINT "deposit_entries_member_fk" FOREIGN KEY ("business_id","recorded_by") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;