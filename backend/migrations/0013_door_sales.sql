ALTER TABLE "delivery_adjustments" ADD COLUMN "previous_returned_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "delivery_adjustments" ADD COLUMN "returned_count" integer;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "returned_count" integer;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "sale_price_paise" integer;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "sale_id" uuid;