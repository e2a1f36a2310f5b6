ALTER TABLE "price_versions" ADD COLUMN "monthly_price_paise" integer;--> statement-breakpoint
ALTER TABLE "price_versions" ADD COLUMN "monthly_discount_paise" integer;--> statement-breakpoint
CREATE INDEX "price_versions_product_index" ON "price_versions" USING btree ("product_id","customer_id","effective_from");--> statement-breakpoint
CREATE INDEX "price_versions_monthly_index" ON "price_versions" USING btree ("business_id") WHERE "price_versions"."monthly_price_paise" is not null;--> statement-breakpoint
ALTER TABLE "price_versions" ADD CONSTRAINT "price_versions_monthly_fixed_or_discount" CHECK ("price_versions"."monthly_price_paise" is null or "price_versions"."monthly_discount_paise" is null);