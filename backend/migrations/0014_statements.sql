CREATE TABLE "credit_links" (
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "credit_links_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"payment_id" uuid NOT NULL,
	"credit_hash" text NOT NULL,
	"key_kind" text NOT NULL,
	"payer_hash" text,
	"is_confirmed" boolean NOT NULL,
	CONSTRAINT "credit_links_payment_id_credit_hash_pk" PRIMARY KEY("payment_id","credit_hash")
);
--> statement-breakpoint
CREATE TABLE "ignored_payers" (
	"business_id" uuid NOT NULL,
	"hash" text NOT NULL,
	CONSTRAINT "ignored_payers_business_id_hash_pk" PRIMARY KEY("business_id","hash")
);
--> statement-breakpoint
ALTER TABLE "credit_links" ADD CONSTRAINT "credit_links_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "credit_links" ADD CONSTRAINT "credit_links_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ignored_payers" ADD CONSTRAINT "ignored_payers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "credit_links_business_index" ON "credit_links" USING btree ("business_id","entry_no");