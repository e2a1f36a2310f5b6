CREATE TABLE "cost_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"product_id" uuid NOT NULL,
	"effective_from" date NOT NULL,
	"cost_paise" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"is_reversed" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"type" text NOT NULL,
	"order_date" date NOT NULL,
	"lines" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "supplier_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"is_reversed" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"type" text NOT NULL,
	"amount_paise" integer NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "supplier_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"supplier_id" uuid NOT NULL,
	"date" date NOT NULL,
	"lines" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"active" boolean NOT NULL,
	CONSTRAINT "suppliers_business_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "supplier_id" uuid;--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "packs_per_crate" integer;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD COLUMN "source_id" uuid;--> statement-breakpoint
ALTER TABLE "cost_versions" ADD CONSTRAINT "cost_versions_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_supplier_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_entries" ADD CONSTRAINT "supplier_entries_supplier_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "supplier_orders" ADD CONSTRAINT "supplier_orders_supplier_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suppliers" ADD CONSTRAINT "suppliers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cost_versions_product_index" ON "cost_versions" USING btree ("product_id","effective_from");--> statement-breakpoint
CREATE INDEX "cost_versions_sync_index" ON "cost_versions" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "purchases_date_index" ON "purchases" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "purchases_sync_index" ON "purchases" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "supplier_entries_date_index" ON "supplier_entries" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "supplier_entries_sync_index" ON "supplier_entries" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "supplier_orders_date_index" ON "supplier_orders" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "supplier_orders_sync_index" ON "supplier_orders" USING btree ("business_id","sync_version","id");--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_supplier_fk" FOREIGN KEY ("business_id","supplier_id") REFERENCES "public"."suppliers"("business_id","id") ON DELETE cascade ON UPDATE no action;