DROP INDEX "deliveries_customer_index";--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "bulk_mark_version" bigint;--> statement-breakpoint
UPDATE "deliveries" SET "bulk_mark_version" = "sync_version"
WHERE "mark_source" = 'bulk' AND "status" = 'delivered';--> statement-breakpoint
-- Phones retain 7 days, so no pull reads the version of an older line.
UPDATE "deliveries" SET "sync_version" = NULL FROM "businesses"
WHERE "businesses"."id" = "business_id" AND "deliveries"."sync_version" IS NOT NULL
	AND "date" < "generated_through_date" - 7;--> statement-breakpoint
-- One statement rewrites the table once, which also frees the space of the updated rows.
ALTER TABLE "deliveries"
	ADD COLUMN "month_start_date" date GENERATED ALWAYS AS (date_trunc('month', date::timestamp)::date) STORED NOT NULL,
	ADD COLUMN "delivered_thousandths" integer GENERATED ALWAYS AS ((delivered_qty * 1000)::integer) STORED NOT NULL;--> statement-breakpoint
CREATE INDEX "deliveries_customer_index" ON "deliveries" USING btree ("customer_id","month_start_date","product_id","unit_price_paise","subscription_id","delivered_thousandths");
