ALTER TABLE "subscription_versions" ALTER COLUMN "quantity" DROP NOT NULL;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "former_routes" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "assume_delivered_versions" jsonb DEFAULT '[]'::jsonb NOT NULL;--> statement-breakpoint
ALTER TABLE "routes" ADD COLUMN "deleted_date" date;--> statement-breakpoint
ALTER TABLE "deliveries" ADD COLUMN "requested_qty" numeric(15, 3);--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD COLUMN "product_id" uuid;--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD COLUMN "pattern" text;--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD COLUMN "weekdays" integer[];--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD COLUMN "custom_dates" date[];--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD COLUMN "shift" text;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "tracked_from_date" date;--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD CONSTRAINT "subscription_versions_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
UPDATE "routes" SET "assume_delivered_versions" = jsonb_build_array(
	jsonb_build_object('effectiveFrom', "assume_delivered_from", 'assumeDelivered', true))
WHERE "assume_delivered_from" IS NOT NULL;--> statement-breakpoint
-- The route before route_joined_date was not stored. Those days stay on the current route, unless
-- one of its holidays or assumed days would then reach them.
UPDATE "customers" SET "former_routes" = jsonb_build_array(
	jsonb_build_object('routeId', NULL, 'sequence', "sequence", 'toDate', "route_joined_date" - 1))
WHERE "route_joined_date" > least(
	(SELECT "assume_delivered_from" FROM "routes" WHERE "id" = "customers"."route_id"),
	(SELECT min("from_date") FROM "holidays"
		WHERE "business_id" = "customers"."business_id" AND "route_id" = "customers"."route_id"));--> statement-breakpoint
-- An imported or backdated subscription has no lines in the months before it was entered.
UPDATE "subscriptions" SET "tracked_from_date" = "first_months"."start_date"
FROM (
	SELECT "subscriptions"."id", date_trunc('month', least(
		"generated_through_date",
		(SELECT min("date") FROM "deliveries"
			WHERE "customer_id" = "subscriptions"."customer_id" AND "subscription_id" = "subscriptions"."id"),
		(SELECT min("from_date") FROM "pauses" WHERE "subscription_id" = "subscriptions"."id")
	)::timestamp)::date AS "start_date"
	FROM "subscriptions" JOIN "businesses" ON "businesses"."id" = "subscriptions"."business_id"
) AS "first_months"
WHERE "subscriptions"."id" = "first_months"."id" AND "subscriptions"."start_date" < "first_months"."start_date";--> statement-breakpoint
ALTER TABLE "customers" DROP COLUMN "route_joined_date";--> statement-breakpoint
ALTER TABLE "routes" DROP COLUMN "assume_delivered_from";--> statement-breakpoint
ALTER TABLE "subscriptions" DROP COLUMN "original_subscription_id";
