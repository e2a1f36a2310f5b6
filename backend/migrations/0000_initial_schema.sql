CREATE TABLE "businesses" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"language" text NOT NULL,
	"gstin" text,
	"address" text,
	"phone" text,
	"upi_id" text,
	"invoice_prefix" text NOT NULL,
	"next_invoice_no" integer DEFAULT 1 NOT NULL,
	"currency" text DEFAULT 'INR' NOT NULL,
	"monthly_charge_paise" integer DEFAULT 0 NOT NULL,
	"sync_version" bigint DEFAULT 0 NOT NULL,
	"sync_epoch" uuid DEFAULT gen_random_uuid() NOT NULL,
	"generated_through_date" date NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "businesses_next_invoice_no_positive" CHECK ("businesses"."next_invoice_no" > 0),
	CONSTRAINT "businesses_monthly_charge_not_negative" CHECK ("businesses"."monthly_charge_paise" >= 0)
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"user_id" uuid,
	"name" text,
	"phone" text NOT NULL,
	"role" text NOT NULL,
	"perms" text[] NOT NULL,
	"route_ids" uuid[] DEFAULT '{}' NOT NULL,
	"status" text NOT NULL,
	"removed_at" timestamp with time zone,
	"last_synced_at" timestamp with time zone,
	"scope_version" integer DEFAULT 1 NOT NULL,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "members_business_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "members_removed_at_matches_status" CHECK (("members"."status" = 'removed') = ("members"."removed_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"refresh_token_hash" text NOT NULL,
	"previous_refresh_token_hash" text,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"phone" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"phone" text NOT NULL,
	"language" text DEFAULT 'en' NOT NULL,
	"created_at" timestamp with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone")
);
--> statement-breakpoint
CREATE TABLE "adjustments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "adjustments_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"customer_id" uuid NOT NULL,
	"amount_paise" bigint NOT NULL,
	"note" text,
	"created_by" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "delivery_adjustments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"delivery_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"date" date NOT NULL,
	"previous_qty" numeric(15, 3) NOT NULL,
	"delivered_qty" numeric(15, 3) NOT NULL,
	"unit_price_paise" integer NOT NULL,
	"marked_at" timestamp with time zone NOT NULL,
	"reversed_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "review_items" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "review_items_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"customer_id" uuid NOT NULL,
	"member_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"change" jsonb NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"month" text NOT NULL,
	"status" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"period_start_date" date NOT NULL,
	"period_end_date" date NOT NULL,
	"seller" json NOT NULL,
	"buyer" json NOT NULL,
	"lines" json NOT NULL,
	"delivery_charge_paise" integer NOT NULL,
	"subtotal_paise" bigint NOT NULL,
	"previous_due_paise" bigint NOT NULL,
	"total_paise" bigint GENERATED ALWAYS AS (subtotal_paise + previous_due_paise) STORED NOT NULL,
	"ledger_cutoff_no" bigint NOT NULL,
	"deposit_paise" bigint NOT NULL,
	"bottle_count" integer NOT NULL,
	"can_count" integer NOT NULL,
	"crate_count" integer NOT NULL,
	"sequence_no" integer,
	"number" text,
	"issue_date" date,
	"void_reason" text,
	"daily_quantities" json,
	CONSTRAINT "invoices_business_id_id_pk" PRIMARY KEY("business_id","id"),
	CONSTRAINT "invoices_numbered_unless_draft" CHECK (("invoices"."status" = 'draft') = ("invoices"."number" is null))
);
--> statement-breakpoint
CREATE TABLE "account_closures" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"invoice_ids" uuid[] NOT NULL,
	"billed_paise" bigint NOT NULL,
	"container_charge_paise" bigint NOT NULL,
	"deposit_applied_paise" bigint NOT NULL,
	"deposit_refunded_paise" bigint NOT NULL,
	"balance_paise" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deposit_entries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "deposit_entries_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"customer_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"amount_paise" bigint NOT NULL,
	CONSTRAINT "deposit_entries_amount_positive" CHECK ("deposit_entries"."amount_paise" > 0)
);
--> statement-breakpoint
CREATE TABLE "ledger_entries" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "ledger_entries_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"customer_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"reason" text NOT NULL,
	"debit_paise" bigint NOT NULL,
	"credit_paise" bigint NOT NULL,
	"ref_id" uuid NOT NULL,
	"note" text,
	CONSTRAINT "ledger_entries_customer_id_entry_no_pk" PRIMARY KEY("customer_id","entry_no"),
	CONSTRAINT "ledger_entries_one_side" CHECK (least("ledger_entries"."debit_paise", "ledger_entries"."credit_paise") = 0)
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "payments_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"customer_id" uuid NOT NULL,
	"date" date NOT NULL,
	"sync_version" bigint NOT NULL,
	"amount_paise" integer NOT NULL,
	"mode" text NOT NULL,
	"reference" text,
	"recorded_by" uuid NOT NULL,
	"reversal_reason" text,
	CONSTRAINT "payments_amount_positive" CHECK ("payments"."amount_paise" > 0)
);
--> statement-breakpoint
CREATE TABLE "price_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"product_id" uuid NOT NULL,
	"customer_id" uuid,
	"effective_from" date NOT NULL,
	"price_paise" integer,
	"weekday_prices_paise" integer[],
	CONSTRAINT "price_versions_list_price_required" CHECK ("price_versions"."customer_id" is not null or "price_versions"."price_paise" is not null)
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"unit" text NOT NULL,
	"pack_size" numeric(15, 3) NOT NULL,
	"quantity_step" numeric(15, 3) NOT NULL,
	"returnable_type" text NOT NULL,
	"low_stock_threshold" numeric(15, 3) NOT NULL,
	"tracks_stock" boolean NOT NULL,
	"stock_balance" numeric(15, 3) DEFAULT 0 NOT NULL,
	"hsn_code" text,
	"gst_rate_percent" numeric(6, 3) NOT NULL,
	"active" boolean NOT NULL,
	CONSTRAINT "products_business_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"name" text NOT NULL,
	"phone" text,
	"address_line" text NOT NULL,
	"landmark" text,
	"route_id" uuid,
	"route_joined_date" date,
	"sequence" integer NOT NULL,
	"notes" text,
	"language" text,
	"gstin" text,
	"monthly_charge_paise" integer,
	"active" boolean DEFAULT true NOT NULL,
	"balance_paise" bigint DEFAULT 0 NOT NULL,
	"deposit_paise" bigint DEFAULT 0 NOT NULL,
	"bottle_count" integer DEFAULT 0 NOT NULL,
	"can_count" integer DEFAULT 0 NOT NULL,
	"crate_count" integer DEFAULT 0 NOT NULL,
	"locked_through_dates" date[] DEFAULT '{}' NOT NULL,
	CONSTRAINT "customers_business_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "customers_deposit_not_negative" CHECK ("customers"."deposit_paise" >= 0)
);
--> statement-breakpoint
CREATE TABLE "routes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"name" text NOT NULL,
	"assignee_member_id" uuid,
	"assume_delivered" boolean DEFAULT false NOT NULL,
	"assume_delivered_from" date,
	CONSTRAINT "routes_business_id_unique" UNIQUE("business_id","id")
);
--> statement-breakpoint
CREATE TABLE "deliveries" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"subscription_id" uuid,
	"date" date NOT NULL,
	"shift" text NOT NULL,
	"expected_qty" numeric(15, 3) NOT NULL,
	"extra_qty" numeric(15, 3) DEFAULT 0 NOT NULL,
	"delivered_qty" numeric(15, 3) DEFAULT 0 NOT NULL,
	"status" text DEFAULT 'pending' NOT NULL,
	"skip_reason" text,
	"unit_price_paise" integer,
	"mark_source" text,
	"marked_by" uuid,
	"marked_at" timestamp with time zone,
	"client_id" uuid,
	"sync_version" bigint,
	CONSTRAINT "deliveries_quantity_in_range" CHECK ("deliveries"."delivered_qty" between 0 and 99),
	CONSTRAINT "deliveries_delivered_has_price" CHECK ("deliveries"."status" <> 'delivered' or "deliveries"."unit_price_paise" is not null)
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"product_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"date" date NOT NULL,
	"read_by" uuid[] DEFAULT '{}' NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "alerts_product_date_unique" UNIQUE("product_id","date")
);
--> statement-breakpoint
CREATE TABLE "returnable_txns" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "returnable_txns_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"delivery_id" uuid,
	"sync_version" bigint,
	"customer_id" uuid NOT NULL,
	"type" text NOT NULL,
	"issued" integer DEFAULT 0 NOT NULL,
	"returned" integer DEFAULT 0 NOT NULL,
	"lost" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "stock_movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"entry_no" bigint GENERATED ALWAYS AS IDENTITY (sequence name "stock_movements_entry_no_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"created_at" timestamp with time zone NOT NULL,
	"date" date NOT NULL,
	"delivery_id" uuid,
	"sync_version" bigint,
	"product_id" uuid NOT NULL,
	"type" text NOT NULL,
	"qty" numeric(15, 3) NOT NULL,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "invoice_messages" (
	"business_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"opened_at" timestamp with time zone NOT NULL,
	CONSTRAINT "invoice_messages_business_id_invoice_id_pk" PRIMARY KEY("business_id","invoice_id")
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date NOT NULL,
	"route_id" uuid,
	"product_id" uuid,
	"note" text,
	CONSTRAINT "holidays_dates_ordered" CHECK ("holidays"."from_date" <= "holidays"."to_date")
);
--> statement-breakpoint
CREATE TABLE "pauses" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"subscription_id" uuid NOT NULL,
	"from_date" date NOT NULL,
	"to_date" date,
	CONSTRAINT "pauses_dates_ordered" CHECK ("pauses"."from_date" <= "pauses"."to_date")
);
--> statement-breakpoint
CREATE TABLE "subscription_versions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"subscription_id" uuid NOT NULL,
	"quantity" numeric(15, 3) NOT NULL,
	"effective_from" date NOT NULL,
	CONSTRAINT "subscription_versions_date_unique" UNIQUE("subscription_id","effective_from")
);
--> statement-breakpoint
CREATE TABLE "subscriptions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	"customer_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"quantity" numeric(15, 3) NOT NULL,
	"pattern" text NOT NULL,
	"weekdays" integer[],
	"custom_dates" date[],
	"shift" text NOT NULL,
	"start_date" date NOT NULL,
	"end_date" date,
	"original_subscription_id" uuid,
	CONSTRAINT "subscriptions_business_id_unique" UNIQUE("business_id","id"),
	CONSTRAINT "subscriptions_customer_unique" UNIQUE("customer_id","id"),
	CONSTRAINT "subscriptions_quantity_positive" CHECK ("subscriptions"."quantity" > 0)
);
--> statement-breakpoint
CREATE TABLE "outbox_results" (
	"business_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"status" text NOT NULL,
	"error" jsonb,
	"sync_version" bigint NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "outbox_results_client_id_business_id_pk" PRIMARY KEY("client_id","business_id")
);
--> statement-breakpoint
CREATE TABLE "tombstones" (
	"id" uuid NOT NULL,
	"table_name" text NOT NULL,
	"business_id" uuid NOT NULL,
	"sync_version" bigint NOT NULL,
	CONSTRAINT "tombstones_business_id_table_name_id_pk" PRIMARY KEY("business_id","table_name","id")
);
--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "adjustments" ADD CONSTRAINT "adjustments_member_fk" FOREIGN KEY ("business_id","created_by") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_adjustments" ADD CONSTRAINT "delivery_adjustments_id_adjustments_id_fk" FOREIGN KEY ("id") REFERENCES "public"."adjustments"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "delivery_adjustments" ADD CONSTRAINT "delivery_adjustments_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_items" ADD CONSTRAINT "review_items_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_items" ADD CONSTRAINT "review_items_member_fk" FOREIGN KEY ("business_id","member_id") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "account_closures" ADD CONSTRAINT "account_closures_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deposit_entries" ADD CONSTRAINT "deposit_entries_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_entries" ADD CONSTRAINT "ledger_entries_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_member_fk" FOREIGN KEY ("business_id","recorded_by") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_versions" ADD CONSTRAINT "price_versions_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "price_versions" ADD CONSTRAINT "price_versions_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_route_fk" FOREIGN KEY ("business_id","route_id") REFERENCES "public"."routes"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "routes" ADD CONSTRAINT "routes_assignee_fk" FOREIGN KEY ("business_id","assignee_member_id") REFERENCES "public"."members"("business_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_member_fk" FOREIGN KEY ("business_id","marked_by") REFERENCES "public"."members"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "deliveries" ADD CONSTRAINT "deliveries_subscription_fk" FOREIGN KEY ("customer_id","subscription_id") REFERENCES "public"."subscriptions"("customer_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "returnable_txns" ADD CONSTRAINT "returnable_txns_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "stock_movements" ADD CONSTRAINT "stock_movements_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_messages" ADD CONSTRAINT "invoice_messages_invoice_fk" FOREIGN KEY ("business_id","invoice_id") REFERENCES "public"."invoices"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_route_fk" FOREIGN KEY ("business_id","route_id") REFERENCES "public"."routes"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pauses" ADD CONSTRAINT "pauses_subscription_fk" FOREIGN KEY ("business_id","subscription_id") REFERENCES "public"."subscriptions"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscription_versions" ADD CONSTRAINT "subscription_versions_subscription_fk" FOREIGN KEY ("business_id","subscription_id") REFERENCES "public"."subscriptions"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_customer_fk" FOREIGN KEY ("business_id","customer_id") REFERENCES "public"."customers"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "subscriptions" ADD CONSTRAINT "subscriptions_product_fk" FOREIGN KEY ("business_id","product_id") REFERENCES "public"."products"("business_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbox_results" ADD CONSTRAINT "outbox_results_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tombstones" ADD CONSTRAINT "tombstones_business_id_businesses_id_fk" FOREIGN KEY ("business_id") REFERENCES "public"."businesses"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "devices_member_index" ON "devices" USING btree ("member_id");--> statement-breakpoint
CREATE INDEX "devices_token_index" ON "devices" USING btree ("token");--> statement-breakpoint
CREATE UNIQUE INDEX "members_active_user_unique" ON "members" USING btree ("user_id") WHERE "members"."status" = 'active';--> statement-breakpoint
CREATE UNIQUE INDEX "members_phone_unique" ON "members" USING btree ("phone","business_id") WHERE "members"."status" <> 'removed';--> statement-breakpoint
CREATE INDEX "members_user_index" ON "members" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sessions_refresh_token_unique" ON "sessions" USING btree ("refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sessions_previous_refresh_token_index" ON "sessions" USING btree ("previous_refresh_token_hash");--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "adjustments_customer_index" ON "adjustments" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "delivery_adjustments_delivery_index" ON "delivery_adjustments" USING btree ("business_id","delivery_id");--> statement-breakpoint
CREATE INDEX "review_items_customer_index" ON "review_items" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "review_items_pending_index" ON "review_items" USING btree ("business_id","entry_no") WHERE "review_items"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "invoices_month_index" ON "invoices" USING btree ("business_id","month","status");--> statement-breakpoint
CREATE INDEX "invoices_customer_index" ON "invoices" USING btree ("customer_id");--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_period_unique" ON "invoices" USING btree ("period_start_date","customer_id") WHERE "invoices"."status" <> 'void';--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_sequence_no_unique" ON "invoices" USING btree ("business_id","sequence_no") WHERE "invoices"."sequence_no" is not null;--> statement-breakpoint
CREATE INDEX "account_closures_customer_index" ON "account_closures" USING btree ("customer_id");--> statement-breakpoint
CREATE INDEX "deposit_entries_customer_index" ON "deposit_entries" USING btree ("business_id","customer_id","entry_no");--> statement-breakpoint
CREATE INDEX "ledger_entries_date_index" ON "ledger_entries" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "payments_customer_index" ON "payments" USING btree ("customer_id","date");--> statement-breakpoint
CREATE INDEX "payments_date_index" ON "payments" USING btree ("business_id","date","entry_no");--> statement-breakpoint
CREATE INDEX "payments_sync_index" ON "payments" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "price_versions_customer_index" ON "price_versions" USING btree ("business_id","customer_id");--> statement-breakpoint
CREATE INDEX "price_versions_sync_index" ON "price_versions" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "customers_route_index" ON "customers" USING btree ("route_id","sequence");--> statement-breakpoint
CREATE INDEX "customers_sync_index" ON "customers" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "deliveries_customer_index" ON "deliveries" USING btree ("customer_id","date","product_id","unit_price_paise","delivered_qty");--> statement-breakpoint
CREATE INDEX "deliveries_date_index" ON "deliveries" USING btree ("business_id","date");--> statement-breakpoint
CREATE INDEX "deliveries_pending_index" ON "deliveries" USING btree ("business_id","date") WHERE "deliveries"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "deliveries_sync_index" ON "deliveries" USING btree ("business_id","sync_version","id") WHERE "deliveries"."sync_version" is not null;--> statement-breakpoint
CREATE INDEX "alerts_sync_index" ON "alerts" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "returnable_txns_customer_index" ON "returnable_txns" USING btree ("customer_id","date");--> statement-breakpoint
CREATE INDEX "returnable_txns_date_index" ON "returnable_txns" USING btree ("business_id","date") WHERE "returnable_txns"."sync_version" is not null;--> statement-breakpoint
CREATE INDEX "returnable_txns_sync_index" ON "returnable_txns" USING btree ("business_id","sync_version","id") WHERE "returnable_txns"."sync_version" is not null;--> statement-breakpoint
CREATE INDEX "stock_movements_date_index" ON "stock_movements" USING btree ("business_id","date","product_id");--> statement-breakpoint
CREATE INDEX "stock_movements_sync_index" ON "stock_movements" USING btree ("business_id","sync_version","id") WHERE "stock_movements"."sync_version" is not null;--> statement-breakpoint
CREATE INDEX "holidays_sync_index" ON "holidays" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "pauses_subscription_index" ON "pauses" USING btree ("subscription_id");--> statement-breakpoint
CREATE INDEX "pauses_sync_index" ON "pauses" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "subscription_versions_sync_index" ON "subscription_versions" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "subscriptions_sync_index" ON "subscriptions" USING btree ("business_id","sync_version","id");--> statement-breakpoint
CREATE INDEX "tombstones_sync_index" ON "tombstones" USING btree ("business_id","sync_version","id");