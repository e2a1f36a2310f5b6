CREATE TABLE "product_issues" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"product_id" uuid NOT NULL,
	"delivery_date" date NOT NULL,
	CONSTRAINT "product_issues_date_unique" UNIQUE("product_id","delivery_date")
);
--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD COLUMN "interval_days" integer;--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD COLUMN "month_days" integer[];--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "interval_days" integer;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD COLUMN "month_days" integer[];--> statement-breakpoint
ALTER TABLE "product_issues" ADD CONSTRAINT "product_issues_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "product_issues_sync_index" ON "product_issues" USING btree ("business_id","sync_version","id");