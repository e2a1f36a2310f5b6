CREATE TABLE "provisional_withdrawals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"client_id" uuid,
	"change" jsonb NOT NULL,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_rows" (
	"id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"business_id" uuid NOT NULL,
	"root_id" uuid NOT NULL,
	"row" jsonb NOT NULL,
	"deleted_date" date NOT NULL,
	CONSTRAINT "deleted_rows_business_id_id_table_name_pk" PRIMARY KEY("business_id","id","table_name")
);
--> statement-breakpoint
ALTER TABLE "products" ADD COLUMN "deactivated_date" date;--> statement-breakpoint
ALTER TABLE "customers" ADD COLUMN "deactivated_date" date;--> statement-breakpoint
ALTER TABLE "provisional_withdrawals" ADD CONSTRAINT "provisional_withdrawals_member_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deleted_rows" ADD CONSTRAINT "deleted_rows_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "provisional_withdrawals_customer_index" ON "provisional_withdrawals" USING btree ("business_id","customer_id");