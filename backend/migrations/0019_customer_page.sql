CREATE TABLE "customer_links" (
	"customer_id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"revocation_count" integer DEFAULT 0 NOT NULL,
	"opened_date" date
);
--> statement-breakpoint
CREATE TABLE "customer_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "customer_requests_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"customer_id" uuid NOT NULL,
	"action" text NOT NULL,
	"from_date" date NOT NULL,
	"date" date NOT NULL,
	"product_id" uuid,
	"shift" text,
	"quantity" numeric(15, 3),
	"status" text NOT NULL,
	"applied_changes" jsonb,
	CONSTRAINT "customer_requests_dates_ordered" CHECK ("customer_requests"."from_date" <= "customer_requests"."date")
);
--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "request_mode" text DEFAULT 'ask' NOT NULL;--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "request_cutoff_time" text DEFAULT '21:00' NOT NULL;--> statement-breakpoint
ALTER TABLE "customer_links" ADD CONSTRAINT "customer_links_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_requests" ADD CONSTRAINT "customer_requests_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_requests" ADD CONSTRAINT "customer_requests_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "customer_requests_customer_index" ON "customer_requests" USING btree ("customer_id","date");--> statement-breakpoint
CREATE INDEX "customer_requests_sync_index" ON "customer_requests" USING btree ("business_id","sync_version","id");