CREATE TABLE "cash_balances" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "expenses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"category" text NOT NULL,
	"amount_paise" integer NOT NULL,
	"paid_date" date NOT NULL,
	"note" text,
	"member_id" uuid,
	"is_reversed" boolean NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "expenses_amount_positive" CHECK ("expenses"."amount_paise" > 0)
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"shift" text NOT NULL,
	"route_ids" jsonb NOT NULL,
	"lines" jsonb NOT NULL,
	"handed_over_paise" integer NOT NULL,
	"seen_carried_paise" integer NOT NULL,
	"is_reversed" boolean NOT NULL,
	"posting_count" integer NOT NULL,
	"saved_at" timestamp with time zone NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "settlements_handed_over_not_negative" CHECK ("settlements"."handed_over_paise" >= 0)
);
--> statement-breakpoint
ALTER TABLE "businesses" ADD COLUMN "last_settlement_date" date;--> statement-breakpoint
ALTER TABLE "cash_balances" ADD CONSTRAINT "cash_balances_member_fk" FOREIGN KEY ("business_id","id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_business_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "expenses" ADD CONSTRAINT "expenses_member_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_member_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "cash_balances_sync_index" ON "cash_balances" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "expenses_date_index" ON "expenses" USING btree ("business_id","paid_date");--> statement-breakpoint
CREATE INDEX "expenses_sync_index" ON "expenses" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "settlements_date_index" ON "settlements" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "settlements_member_index" ON "settlements" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "settlements_sync_index" ON "settlements" USING btree ("business_id","sync_version","id");