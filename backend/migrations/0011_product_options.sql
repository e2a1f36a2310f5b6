ALTER TABLE "products" ALTER COLUMN "low_stock_threshold" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "exchanges_containers" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "exchanges_from_date" date;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "color" text;--> statement-breakpoint
-- Format version 1 stored a blank threshold as 0.
UPDATE "products" SET "low_stock_threshold" = NULL
WHERE "low_stock_threshold" = 0 AND NOT EXISTS (
	SELECT FROM "stock_movements"
	WHERE "business_id" = "products"."business_id" AND "product_id" = "products"."id" AND "type" <> 'delivered'
);
