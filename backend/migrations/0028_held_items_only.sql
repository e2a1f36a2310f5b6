DELETE FROM "recovery_items" WHERE "error_code" IS NULL;--> statement-breakpoint
DROP INDEX "recovery_items_edit_index";--> statement-breakpoint
ALTER TABLE "recovery_items" ALTER COLUMN "error_code" SET NOT NULL;--> statement-breakpoint
CREATE INDEX "recovery_items_business_index" ON "recovery_items" USING btree ("business_id");--> statement-breakpoint
ALTER TABLE "recovery_items" DROP COLUMN "edit_key";