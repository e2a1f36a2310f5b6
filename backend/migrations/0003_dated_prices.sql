ALTER TABLE "price_versions" ADD COLUMN "discount_paise" integer;--> statement-breakpoint
ALTER TABLE "price_versions" ADD COLUMN "weekday_discounts_paise" integer[];--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "earlier_gst_rates" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "first_delivery_date" date;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "first_marked_at" timestamp with time zone;--> statement-breakpoint
ALTER TABLE "price_versions" ADD CONSTRAINT "price_versions_fixed_or_discount" CHECK ("price_versions"."price_paise" is null or "price_versions"."discount_paise" is null);--> statement-breakpoint
UPDATE "products" SET "first_delivery_date" = "used"."first_date"
FROM (
	SELECT "product_id", min("date") AS "first_date"
	FROM (
		SELECT "product_id", "date" FROM "deliveries" WHERE "unit_price_paise" IS NOT NULL
		UNION ALL SELECT "product_id", "date" FROM "delivery_adjustments"
	) AS "lines"
	GROUP BY "product_id"
) AS "used"
WHERE "used"."product_id" = "products"."id";
