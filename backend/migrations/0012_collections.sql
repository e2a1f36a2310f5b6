CREATE TABLE "due_follow_ups" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"customer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"last_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_claims" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"customer_id" uuid NOT NULL,
	"amount_paise" integer NOT NULL,
	"reference" text,
	"paid_date" date NOT NULL,
	"recorded_by" uuid,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "payment_claims_amount_positive" CHECK ("payment_claims"."amount_paise" > 0)
);
--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "round_off_limit_paise" integer DEFAULT 1000 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "round_off_paise" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "reference_key" text;--> statement-breakpoint
ALTER TABLE "payments" ADD COLUMN "distinct_from_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
ALTER TABLE "due_follow_ups" ADD CONSTRAINT "due_follow_ups_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_claims" ADD CONSTRAINT "payment_claims_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_claims" ADD CONSTRAINT "payment_claims_member_fk" FOREIGN KEY ("business_id","recorded_by") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "due_follow_ups_customer_index" ON "due_follow_ups" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "due_follow_ups_sync_index" ON "due_follow_ups" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "payment_claims_customer_index" ON "payment_claims" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "payment_claims_sync_index" ON "payment_claims" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "payments_reference_index" ON "payments" USING btree ("business_id","reference_key") WHERE "payments"."reference_key" is not null;--> statement-breakpoint
ALTER TABLE "businesses" ADD CONSTRAINT "businesses_round_off_limit_not_negative" CHECK ("businesses"."round_off_limit_paise" >= 0);--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_round_off_not_negative" CHECK ("payments"."round_off_paise" >= 0);--> statement-breakpoint
-- The rules of normalizeReference, as of this migration.
UPDATE "payments" SET "reference_key" = "normalized"."key"
FROM (
  SELECT "id", ltrim(coalesce(
    translate(substring("text" from '(?:^|[^0-9])([0-9]{4}[ -]?[0-9]{4}[ -]?[0-9]{4})(?![0-9])'), ' -', ''),
    regexp_replace(regexp_replace("text", '[^A-Z0-9\u0900-\u097f]', '', 'g'),
      '^(UPI|UTR|RRN|IMPS|NEFT|RTGS|REFERENCE|REF|TRANSACTION|TXN|CHEQUE|CHECK|CHQ|NUMBER|NO|ID|चेक|नंबर|नं|क्र)+', '')
  ), '0') AS "key"
  FROM "payments", upper(translate("reference", '०१२३४५६७८९', '0123456789')) AS "text"
  WHERE "reference" IS NOT NULL
) AS "normalized"
WHERE "normalized"."id" = "payments"."id" AND "normalized"."key" ~ '[0-9]';
