CREATE TABLE "price_changes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "price_changes_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"product_id" uuid NOT NULL,
	"customer_id" uuid,
	"from_date" date NOT NULL,
	"to_date" date,
	"entered_at" timestamp with time zone NOT NULL,
	"updates_deliveries" boolean NOT NULL,
	"covers_fixed_own_prices" boolean DEFAULT false NOT NULL,
	"saved_version_ids" uuid[] NOT NULL,
	"replaced_versions" jsonb NOT NULL
);
--> statement-breakpoint
ALTER TABLE "price_changes" ADD CONSTRAINT "price_changes_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "price_changes_entered_index" ON "price_changes" USING btree ("business_id","entered_at");