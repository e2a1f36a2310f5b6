ALTER TABLE "review_items" DROP CONSTRAINT "review_items_customer_fk";
--> statement-breakpoint
ALTER TABLE "review_items" ALTER COLUMN "customer_id" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "review_items" ADD COLUMN "client_id" uuid;--> statement-breakpoint
ALTER TABLE "review_items" ADD COLUMN "delivery_id" uuid;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "mark_id" uuid;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "marks" jsonb;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "withdrawn_mark_ids" uuid[];--> statement-breakpoint
-- An Undo made after the line's day withdrew its assumed mark, which the nil UUID names.
UPDATE "deliveries" SET "withdrawn_mark_ids" = '{00000000-0000-0000-0000-000000000000}'
WHERE "status" = 'pending' AND ("marked_at" AT TIME ZONE 'Asia/Kolkata')::date > "date";
