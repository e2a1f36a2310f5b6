SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.account_closures (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    invoice_ids uuid[] NOT NULL,
    billed_paise bigint NOT NULL,
    container_charge_paise bigint NOT NULL,
    deposit_applied_paise bigint NOT NULL,
    deposit_refunded_paise bigint NOT NULL,
    balance_paise bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.adjustments (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    amount_paise bigint NOT NULL,
    note text,
    created_by uuid NOT NULL
);
ALTER TABLE public.adjustments ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.adjustments_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.alerts (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    product_id uuid NOT NULL,
    kind text NOT NULL,
    date date NOT NULL,
    read_by uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.businesses (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    name text NOT NULL,
    language text NOT NULL,
    gstin text,
    address text,
    phone text,
    upi_id text,
    invoice_prefix text NOT NULL,
    next_invoice_no integer DEFAULT 1 NOT NULL,
    currency text DEFAULT 'INR'::text NOT NULL,
    monthly_charge_paise integer DEFAULT 0 NOT NULL,
    sync_version bigint DEFAULT 0 NOT NULL,
    sync_epoch uuid DEFAULT gen_random_uuid() NOT NULL,
    generated_through_date date NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL,
    CONSTRAINT businesses_monthly_charge_not_negative CHECK ((monthly_charge_paise >= 0)),
    CONSTRAINT businesses_next_invoice_no_positive CHECK ((next_invoice_no > 0))
);
CREATE TABLE public.customers (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    name text NOT NULL,
    phone text,
    address_line text NOT NULL,
    landmark text,
    route_id uuid,
    route_joined_date date,
    sequence integer NOT NULL,
    notes text,
    language text,
    gstin text,
    monthly_charge_paise integer,
    active boolean DEFAULT true NOT NULL,
    balance_paise bigint DEFAULT 0 NOT NULL,
    deposit_paise bigint DEFAULT 0 NOT NULL,
    bottle_count integer DEFAULT 0 NOT NULL,
    can_count integer DEFAULT 0 NOT NULL,
    crate_count integer DEFAULT 0 NOT NULL,
    locked_through_dates date[] DEFAULT '{}'::date[] NOT NULL,
    CONSTRAINT customers_deposit_not_negative CHECK ((deposit_paise >= 0))
);
CREATE TABLE public.deliveries (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    product_id uuid NOT NULL,
    subscription_id uuid,
    date date NOT NULL,
    shift text NOT NULL,
    expected_qty numeric(15,3) NOT NULL,
    extra_qty numeric(15,3) DEFAULT 0 NOT NULL,
    delivered_qty numeric(15,3) DEFAULT 0 NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    skip_reason text,
    unit_price_paise integer,
    mark_source text,
    marked_by uuid,
    marked_at timestamp with time zone,
    client_id uuid,
    sync_version bigint,
    CONSTRAINT deliveries_delivered_has_price CHECK (((status <> 'delivered'::text) OR (unit_price_paise IS NOT NULL))),
    CONSTRAINT deliveries_quantity_in_range CHECK (((delivered_qty >= (0)::numeric) AND (delivered_qty <= (99)::numeric)))
);
CREATE TABLE public.delivery_adjustments (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    delivery_id uuid NOT NULL,
    product_id uuid NOT NULL,
    date date NOT NULL,
    previous_qty numeric(15,3) NOT NULL,
    delivered_qty numeric(15,3) NOT NULL,
    unit_price_paise integer NOT NULL,
    marked_at timestamp with time zone NOT NULL,
    reversed_at timestamp with time zone
);
CREATE TABLE public.deposit_entries (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    date date NOT NULL,
    kind text NOT NULL,
    amount_paise bigint NOT NULL,
    CONSTRAINT deposit_entries_amount_positive CHECK ((amount_paise > 0))
);
ALTER TABLE public.deposit_entries ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.deposit_entries_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.devices (
    session_id uuid NOT NULL,
    member_id uuid NOT NULL,
    token text NOT NULL,
    platform text NOT NULL
);
CREATE TABLE public.holidays (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    from_date date NOT NULL,
    to_date date NOT NULL,
    route_id uuid,
    product_id uuid,
    note text,
    CONSTRAINT holidays_dates_ordered CHECK ((from_date <= to_date))
);
CREATE TABLE public.invoice_messages (
    business_id uuid NOT NULL,
    invoice_id uuid NOT NULL,
    opened_at timestamp with time zone NOT NULL
);
CREATE TABLE public.invoices (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    month text NOT NULL,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    period_start_date date NOT NULL,
    period_end_date date NOT NULL,
    seller json NOT NULL,
    buyer json NOT NULL,
    lines json NOT NULL,
    delivery_charge_paise integer NOT NULL,
    subtotal_paise bigint NOT NULL,
    previous_due_paise bigint NOT NULL,
    total_paise bigint GENERATED ALWAYS AS ((subtotal_paise + previous_due_paise)) STORED NOT NULL,
    ledger_cutoff_no bigint NOT NULL,
    deposit_paise bigint NOT NULL,
    bottle_count integer NOT NULL,
    can_count integer NOT NULL,
    crate_count integer NOT NULL,
    sequence_no integer,
    number text,
    issue_date date,
    void_reason text,
    daily_quantities json,
    CONSTRAINT invoices_numbered_unless_draft CHECK (((status = 'draft'::text) = (number IS NULL)))
);
CREATE TABLE public.ledger_entries (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    date date NOT NULL,
    kind text NOT NULL,
    reason text NOT NULL,
    debit_paise bigint NOT NULL,
    credit_paise bigint NOT NULL,
    ref_id uuid NOT NULL,
    note text,
    CONSTRAINT ledger_entries_one_side CHECK ((LEAST(debit_paise, credit_paise) = 0))
);
ALTER TABLE public.ledger_entries ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.ledger_entries_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.members (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    business_id uuid NOT NULL,
    user_id uuid,
    name text,
    phone text NOT NULL,
    role text NOT NULL,
    perms text[] NOT NULL,
    route_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    status text NOT NULL,
    removed_at timestamp with time zone,
    last_synced_at timestamp with time zone,
    scope_version integer DEFAULT 1 NOT NULL,
    sync_version bigint NOT NULL,
    CONSTRAINT members_removed_at_matches_status CHECK (((status = 'removed'::text) = (removed_at IS NOT NULL)))
);
CREATE TABLE public.outbox_results (
    business_id uuid NOT NULL,
    client_id uuid NOT NULL,
    status text NOT NULL,
    error jsonb,
    sync_version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.pauses (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    subscription_id uuid NOT NULL,
    from_date date NOT NULL,
    to_date date,
    CONSTRAINT pauses_dates_ordered CHECK ((from_date <= to_date))
);
CREATE TABLE public.payments (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    date date NOT NULL,
    sync_version bigint NOT NULL,
    amount_paise integer NOT NULL,
    mode text NOT NULL,
    reference text,
    recorded_by uuid NOT NULL,
    reversal_reason text,
    CONSTRAINT payments_amount_positive CHECK ((amount_paise > 0))
);
ALTER TABLE public.payments ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.payments_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.price_versions (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    product_id uuid NOT NULL,
    customer_id uuid,
    effective_from date NOT NULL,
    price_paise integer,
    weekday_prices_paise integer[],
    CONSTRAINT price_versions_list_price_required CHECK (((customer_id IS NOT NULL) OR (price_paise IS NOT NULL)))
);
CREATE TABLE public.products (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    name text NOT NULL,
    category text NOT NULL,
    unit text NOT NULL,
    pack_size numeric(15,3) NOT NULL,
    quantity_step numeric(15,3) NOT NULL,
    returnable_type text NOT NULL,
    low_stock_threshold numeric(15,3) NOT NULL,
    tracks_stock boolean NOT NULL,
    stock_balance numeric(15,3) DEFAULT 0 NOT NULL,
    hsn_code text,
    gst_rate_percent numeric(6,3) NOT NULL,
    active boolean NOT NULL
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.returnable_txns (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    date date NOT NULL,
    delivery_id uuid,
    sync_version bigint,
    customer_id uuid NOT NULL,
    type text NOT NULL,
    issued integer DEFAULT 0 NOT NULL,
    returned integer DEFAULT 0 NOT NULL,
    lost integer DEFAULT 0 NOT NULL
);
ALTER TABLE public.returnable_txns ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.returnable_txns_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.review_items (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    member_id uuid NOT NULL,
    reason text NOT NULL,
    change jsonb NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL
);
ALTER TABLE public.review_items ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.review_items_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.routes (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    name text NOT NULL,
    assignee_member_id uuid,
    assume_delivered boolean DEFAULT false NOT NULL,
    assume_delivered_from date
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    previous_refresh_token_hash text,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    phone text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL
);
CREATE TABLE public.stock_movements (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    date date NOT NULL,
    delivery_id uuid,
    sync_version bigint,
    product_id uuid NOT NULL,
    type text NOT NULL,
    qty numeric(15,3) NOT NULL,
    note text
);
ALTER TABLE public.stock_movements ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.stock_movements_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.subscription_versions (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    subscription_id uuid NOT NULL,
    quantity numeric(15,3) NOT NULL,
    effective_from date NOT NULL
);
CREATE TABLE public.subscriptions (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    customer_id uuid NOT NULL,
    product_id uuid NOT NULL,
    quantity numeric(15,3) NOT NULL,
    pattern text NOT NULL,
    weekdays integer[],
    custom_dates date[],
    shift text NOT NULL,
    start_date date NOT NULL,
    end_date date,
    original_subscription_id uuid,
    CONSTRAINT subscriptions_quantity_positive CHECK ((quantity > (0)::numeric))
);
CREATE TABLE public.tombstones (
    id uuid NOT NULL,
    table_name text NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL
);
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    phone text NOT NULL,
    language text DEFAULT 'en'::text NOT NULL,
    created_at timestamp with time zone DEFAULT now() NOT NULL
);
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, 'c10a12c4877a3c14c2dc8b95838ab5b77f1da1431711c8b969036bc027b48afe', 1799392392348);
INSERT INTO public.adjustments OVERRIDING SYSTEM VALUE VALUES
	('d80e33f2-8eb3-44ae-9beb-5f3f83acde42', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 1, '2026-12-01 00:34:00.285+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', -6000, NULL, 'a07d17dd-e1a6-4450-909b-718d3a87379b');
INSERT INTO public.alerts VALUES
	('e52fea9e-e61a-4b6f-902d-ab05dfeab0ec', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 29, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'low_stock', '2026-12-03', '{}', '2026-12-03 00:34:00.082+00'),
	('430f1c19-9a60-4929-895c-df88d04a6d20', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'low_stock', '2026-12-02', '{a07d17dd-e1a6-4450-909b-718d3a87379b}', '2026-12-02 00:34:00.091+00');
INSERT INTO public.businesses VALUES
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'Gokul Dairy', 'en', '27AAPFU0939F1ZV', NULL, NULL, 'gokul@example', 'GD', 8, 'INR', 0, 39, '566b3d75-a5c7-474a-8e7e-aca5a1ab3215', '2026-12-04', '2026-11-27 00:34:00.125+00');
INSERT INTO public.customers VALUES
	('ca060a63-faa2-4de0-a249-040c6c5bbaff', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 17, 'Deepa', NULL, '', NULL, 'af51728c-2d30-4764-815d-7a031b1d159c', NULL, 2, NULL, NULL, NULL, NULL, true, 24000, 0, 0, 0, 0, '{2026-11-30}'),
	('7575ae44-9401-46bc-9ab9-622a9fecd63c', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 17, 'Esha', NULL, '', NULL, 'af51728c-2d30-4764-815d-7a031b1d159c', NULL, 3, NULL, NULL, NULL, NULL, true, 2300, 0, 0, 0, 0, '{2026-11-30}'),
	('8823afee-7e6a-4189-a194-de679cdf1535', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 18, 'Bala', NULL, '१२, शिवाजी नगर', NULL, 'a6842aec-b023-47b8-91ea-f68b64ae0d74', NULL, 2, NULL, NULL, NULL, NULL, true, 0, 0, 0, 0, 0, '{}'),
	('2522dacd-37b5-460b-8025-21c824a052de', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 27, 'Chitra', NULL, '', NULL, 'a6842aec-b023-47b8-91ea-f68b64ae0d74', '2026-12-02', 4, NULL, NULL, NULL, NULL, true, 24000, 0, 0, 0, 0, '{2026-11-30}'),
	('3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 32, 'Farid', NULL, '', NULL, 'bd93f426-078a-453a-97ff-7149fc7cb5dd', NULL, 1, NULL, NULL, NULL, 3000, true, 9000, 30000, 0, 4, 0, '{2026-11-30}'),
	('650a0786-95c3-4bf9-8537-67b0f327719b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, 'Acknowledged neighbour', NULL, '', NULL, '929263fb-f707-4031-8fa8-71fcda9aa2c6', NULL, 1, NULL, NULL, NULL, NULL, true, 0, 0, 0, 0, 0, '{}'),
	('945421d1-7ebb-408e-bd05-795a4c7ddd21', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, 'Acknowledged', NULL, '', NULL, '929263fb-f707-4031-8fa8-71fcda9aa2c6', NULL, 2, NULL, NULL, NULL, NULL, true, -1500, 10000, 0, 0, 2, '{}'),
	('3f669316-b53d-4558-8ae7-395d32221a14', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 38, 'Gita', NULL, '', NULL, 'a6842aec-b023-47b8-91ea-f68b64ae0d74', NULL, 3, NULL, NULL, NULL, NULL, true, 1300, 0, 0, 0, 0, '{2026-11-30}'),
	('f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 39, 'Asha', NULL, '', NULL, 'a6842aec-b023-47b8-91ea-f68b64ae0d74', NULL, 1, NULL, NULL, NULL, NULL, true, 13000, 0, 0, 0, 0, '{2026-11-30}');
INSERT INTO public.deliveries VALUES
	('b92fb03e-b38a-5c02-b6e6-3989866c6673', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '918e267c-a0c8-4ec8-a180-1f5f0f91da34', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-27 00:30:02+00', '5e2f82e6-b586-4955-b1e0-2e594028e364', 6),
	('60abaf4d-e8b5-5b9c-8f91-df93421645bb', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-27 00:30:02+00', '409c0c22-4271-40d8-8968-e94b3c6078b2', 6),
	('3e6f1e2b-ea32-5e1a-837d-384cc202e570', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-27 00:30:02+00', 'ca56a906-61a7-4a33-8aa1-442106afd161', 6),
	('4494990e-d5ac-595f-aed7-aad68e18b3f3', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '1d0a5b13-131a-4192-80cc-8c1937d98230', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-27 00:30:02+00', '68a11e2d-19f2-4141-b376-7ca434f81ee3', 6),
	('426eab4d-032e-5a56-bf53-7a5460adb969', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 'b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-27 00:30:02+00', 'c24faa91-2a95-4c10-ae29-e748405e98c6', 6),
	('32c04397-f711-528b-908b-6bbf826eff48', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-27 00:30:02+00', 'a1fad23d-6032-4dab-a6da-50764be8c5d5', 6),
	('4e3700f0-03b9-5174-a5cc-3d0bc37b01ec', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-11-28 00:34:00.029+00', NULL, 7),
	('ddf8fcc2-181d-599d-85a9-a151e9a60078', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '918e267c-a0c8-4ec8-a180-1f5f0f91da34', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-28 00:30:02+00', 'ee8f0dda-1f1e-4fd9-bd65-3f982da2849e', 8),
	('dbac05c7-fc96-5b3e-93d7-e933a45cc92f', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-28 00:30:02+00', '599fcbb2-8cf1-4a85-85c2-0ca8b339bc22', 8),
	('21f40b70-0975-58e5-a249-75e613eb8905', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-28 00:30:02+00', 'e88bb1ee-19ea-4898-9f7f-b50f7488c62c', 8),
	('ab0a1ace-8fea-5e77-82f3-f0f80bdcf52f', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '1d0a5b13-131a-4192-80cc-8c1937d98230', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-28 00:30:02+00', '7fff5704-a167-4adb-8370-d14536761d17', 8),
	('7c318c1c-ba4f-5807-916d-3667926b0a27', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 'b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-28 00:30:02+00', 'd4067e2c-46a0-460d-865e-456cb0f9904a', 8),
	('ef95d215-12d5-5474-ba9a-81487710a2ad', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-28 00:30:02+00', 'b3cff37e-7d45-4b2d-b4d0-69478db54d6a', 8),
	('4c8a691f-508e-5c44-916a-cc89fb9eda16', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-11-29 00:34:00.024+00', NULL, 9),
	('50c3ebe8-d9c4-5bc4-935a-a6f83dffee45', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '918e267c-a0c8-4ec8-a180-1f5f0f91da34', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-29 00:30:02+00', '77dd4e63-d0bc-4d42-b010-f2ee0aaca4a3', 10),
	('f938504c-c0d9-577a-9c5a-f8f4c99905be', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-29 00:30:02+00', '896427a7-3424-4b32-9ef4-e4d62c1d64df', 10),
	('7e219ab8-13a9-5772-ad3e-56a24a6d95ea', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-29 00:30:02+00', '25b082cb-1311-4d32-baae-748cb4ad12cc', 10),
	('f633054e-cf51-5531-9622-b72baeb4dbe0', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '1d0a5b13-131a-4192-80cc-8c1937d98230', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-29 00:30:02+00', '7211d8e3-2d33-42b9-9eaf-20b8b1bee9e9', 10),
	('e6c4f1d7-dd8d-5ccb-a0a2-96fe16a6451d', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 'b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 800, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-29 00:30:02+00', '0bccd192-98b6-467f-88ba-b9847bb1d08b', 10),
	('86e15fc5-216f-5208-b0c1-6c251c5fdd08', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 800, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-29 00:30:02+00', '54301fa9-922d-42e7-8a6c-1cc14bd07275', 10),
	('39df5ef4-ec35-52a0-bf68-8c88315593df', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-11-30 00:34:00.019+00', NULL, 11),
	('5d854b43-8cb0-5a58-b33e-57ce82d2493b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '918e267c-a0c8-4ec8-a180-1f5f0f91da34', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-30 00:30:02+00', '9712bbce-4210-413b-a42a-da77ff430372', 12),
	('53e95a46-89b5-5ae2-863e-91b6c3756c11', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-30 00:30:02+00', '35b7d48c-3b64-4e74-bd64-7c8c9eac9c3b', 12),
	('e5201624-617d-5125-91ae-e323421c6832', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-30 00:30:02+00', 'a35b5236-eef1-4492-bd44-24c586eb6a11', 12),
	('36df8ee5-a810-5f09-8ccb-d7231fa19f53', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '1d0a5b13-131a-4192-80cc-8c1937d98230', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-30 00:30:02+00', 'deec2b72-e9c1-4b1a-8860-07b8b2b04c99', 12),
	('0853eda5-3e5b-54e2-ae52-323df2912cfd', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 'b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-30 00:30:02+00', 'ff11cc9b-00bf-4c22-a9f5-aeb4e4aa6551', 12),
	('66ad87a5-f19d-5f21-9291-ad18fff665d8', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-11-30 00:30:02+00', '284b6d19-bbe7-4bf5-a096-5e7cf5de3d44', 12),
	('cd12e43f-6ae0-5bf1-822c-949681486250', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-01 00:34:00.02+00', NULL, 14),
	('f7afd427-d12d-5048-a456-c9aff98aff11', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-01 00:30:02+00', '6c949c2b-2a71-4954-9dd7-f7a405bd5789', 15),
	('340e0225-7654-543c-bda2-51663b8d0494', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-01 00:30:02+00', '25ff45ca-6262-4a0f-b640-a53b0f34af7f', 15),
	('c7ce954f-36e3-54d8-9453-e8e023d92911', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '5f645962-e032-4b21-aa09-75f61d4eb415', '2026-12-01', 'morning', 2.000, 0.000, 2.000, 'delivered', NULL, 6000, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-01 00:30:02+00', 'f1d6127a-e8dc-4c1c-92f6-81a1e40a63be', 15),
	('c3d0866c-0ee2-5358-ab14-db4cd36b4229', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-02 00:34:00.022+00', NULL, 25),
	('aa52d11e-9063-5046-bf94-644678fa47e3', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5900, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-02 00:30:02+00', '6019d81b-b61c-4f27-9b0d-57b8720cd242', 26),
	('e3e09ed9-e2e6-5965-b224-8badfd7190d8', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-02 00:30:02+00', 'c63a7b2b-5b86-4fe1-8816-185c7bed764a', 26),
	('a3d95bf5-7598-5adc-b7a3-3d7cc3525485', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '1d0a5b13-131a-4192-80cc-8c1937d98230', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-02 00:30:02+00', '996c7829-872f-4364-91c7-c27dc36fab1a', 26),
	('3ff876ff-d58f-571d-9d4f-8c6bab6b94aa', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 'b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-02 00:30:02+00', '4d89cfb6-dbc0-4c7e-9de1-497776b654cd', 26),
	('055cf256-589a-5165-ab82-46cac195034f', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-02 00:30:02+00', '2e2f3ba3-119d-4bd6-b0ce-279d77a101f8', 26),
	('d2900da5-7542-5a1d-b6e1-a2245ce4d684', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-03 00:34:00.02+00', NULL, 28),
	('e4e2c3db-0202-57ca-b579-6c8ea22d4029', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5900, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-03 00:30:02+00', 'df63014f-c7b6-4130-97a2-36c5a45fe6ad', 29),
	('7d0e21b1-0e43-5226-a23e-eebe40118d68', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-03 00:30:02+00', '4637443b-cbef-4559-95af-5b82ce03751b', 29),
	('aaf2b844-3a37-5a5e-881c-e4e7c363df1b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '1d0a5b13-131a-4192-80cc-8c1937d98230', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-03 00:30:02+00', '759d84a6-5934-40dd-9ffa-e4b9e1d3ed82', 29),
	('5da032e2-76f3-5522-94fe-4560664cf340', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 'b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-03 00:30:02+00', '9218ec23-32a6-4769-81b2-e6f04c681af3', 29),
	('ce0a22f4-6be9-5358-af50-29caa9c19151', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-03 00:30:02+00', '7701441c-c4c0-4ee6-867b-b411807a9338', 29),
	('e00a9e86-7ddc-5d0c-9e78-d521ccd49a5f', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '5f645962-e032-4b21-aa09-75f61d4eb415', '2026-12-03', 'morning', 2.000, 0.000, 2.000, 'delivered', NULL, 6400, 'bulk', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-03 00:30:02+00', 'c036f2e1-d832-4e69-a246-41bc109650f2', 29),
	('09b4a81a-108d-5c70-9c67-48c91794c360', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '4aadd928-2585-4389-9b9b-df01094b9324', '2026-12-11', 'morning', 3.000, 1.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, '307f8784-5262-4403-b126-c52ad720dd18', 30),
	('8ab14c1b-222e-5af3-87fc-27a861c06587', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-12-06', 'morning', 1.000, 2.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, '0aa244cd-a29d-4e47-aed0-ede99b4ef908', 30),
	('76f5a39b-5e3f-4f6d-88c5-a28d412de6fb', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', NULL, '2026-12-05', 'morning', 2.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, 'cd6639c4-08df-47bc-aecf-b7bae56096f0', 30),
	('92034692-8109-5398-8626-70770696596b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-04 00:34:00.047+00', NULL, 32),
	('12662207-a8db-5fcf-b71f-c6f36482f005', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('38fd9f86-12ca-50b5-a5b3-4577c5db899e', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('4a1711d0-c0ea-558e-8c48-2e3df76f6541', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '1d0a5b13-131a-4192-80cc-8c1937d98230', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('18be7430-6fb3-58a7-b4a6-ce4e60e3782a', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 'b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('ddac9e4d-d19d-51b9-bf8d-e4c5359342a9', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', '0f181be0-f3a8-429e-beab-0d12e0126e34', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('6cb0568c-8b83-59bd-8d42-9d8345b6527c', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 'c256dade-4bf6-453e-b830-9883ea13e318', '2026-12-04', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'manual', 'ec57a000-0afa-4255-97b8-58913343665e', '2026-12-04 00:30:20+00', '238b926e-0460-485d-bc7a-e8ebac162d99', 36),
	('bd0b0399-da85-5ad3-849c-7f4c13f70a7b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '945421d1-7ebb-408e-bd05-795a4c7ddd21', '40f55f02-ff3f-4b64-89dd-be7488f208d9', 'a243fa82-7209-405f-97ea-209f52f42760', '2026-12-04', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 2000, 'manual', 'a07d17dd-e1a6-4450-909b-718d3a87379b', '2026-12-04 00:30:34+00', '9438cd16-d104-4567-ae24-20bbf3445eaf', 37);
INSERT INTO public.delivery_adjustments VALUES
	('d80e33f2-8eb3-44ae-9beb-5f3f83acde42', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ddf8fcc2-181d-599d-85a9-a151e9a60078', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '2026-11-28', 1.000, 0.000, 6000, '2026-12-01 00:34:00.285+00', NULL);
INSERT INTO public.deposit_entries OVERRIDING SYSTEM VALUE VALUES
	('4ee05f1b-9e07-4f3a-b569-5af41ef5229e', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 1, '2026-11-27 00:34:00.326+00', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', '2026-11-27', 'received', 30000),
	('6e9e3daa-0f1e-445f-8a6b-384e304ff53e', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '2026-12-04 00:34:00.434+00', '945421d1-7ebb-408e-bd05-795a4c7ddd21', '2026-12-04', 'received', 10000);
INSERT INTO public.holidays VALUES
	('8b548dd7-276e-4c42-9d10-b50f599109bf', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 13, '2026-12-01', '2026-12-01', 'af51728c-2d30-4764-815d-7a031b1d159c', NULL, 'Road closed'),
	('a9c20864-ce96-463b-93f7-1019cd8d69be', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, '2026-12-12', '2026-12-12', '929263fb-f707-4031-8fa8-71fcda9aa2c6', NULL, NULL);
INSERT INTO public.invoices VALUES
	('ac0ff4d5-c31c-4c66-b715-26a031bd1ce1', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-11', 'final', '2026-12-01 00:34:00.164+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Asha", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":6000,"amountPaise":24000}]', 0, 24000, 10000, DEFAULT, 3, 0, 0, 0, 0, 1, 'GD-2611-0001', '2026-12-01', NULL, NULL),
	('505fbed5-3a5a-4deb-84d7-333d8eed3951', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f669316-b53d-4558-8ae7-395d32221a14', '2026-11', 'final', '2026-12-01 00:34:00.164+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Gita", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"b623e90c-5add-480d-9626-12c87749b2da","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":3.000,"pricePaise":500,"amountPaise":1500}, 
 {"productId":"b623e90c-5add-480d-9626-12c87749b2da","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":1.000,"pricePaise":800,"amountPaise":800}]', 0, 2300, 0, DEFAULT, 3, 0, 0, 0, 0, 3, 'GD-2611-0003', '2026-12-01', NULL, NULL),
	('328470dc-0616-4a48-82a9-3b50cbc0aeae', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2522dacd-37b5-460b-8025-21c824a052de', '2026-11', 'final', '2026-12-01 00:34:00.164+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Chitra", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":6000,"amountPaise":24000}]', 0, 24000, 0, DEFAULT, 3, 0, 0, 0, 0, 4, 'GD-2611-0004', '2026-12-01', NULL, NULL),
	('bca0a38d-3884-4ad7-94fb-4a1ce842e3d7', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', '2026-11', 'final', '2026-12-01 00:34:00.164+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Deepa", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":6000,"amountPaise":24000}]', 0, 24000, 0, DEFAULT, 3, 0, 0, 0, 0, 5, 'GD-2611-0005', '2026-12-01', NULL, NULL),
	('ea07ba88-32df-4a94-ad7a-481865b9602c', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', '2026-11', 'void', '2026-12-01 00:34:00.164+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Bala", "addressLine" : "१२, शिवाजी नगर", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":5500,"amountPaise":22000}]', 0, 22000, 0, DEFAULT, 3, 0, 0, 0, 0, 2, 'GD-2611-0002', '2026-12-01', 'Wrong address', '[{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","date":"2026-11-27","qty":1},{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","date":"2026-11-28","qty":1},{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","date":"2026-11-29","qty":1},{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","date":"2026-11-30","qty":1}]'),
	('1bbfc04b-c356-49ea-9bc4-7aa37fe88670', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7575ae44-9401-46bc-9ab9-622a9fecd63c', '2026-11', 'final', '2026-12-01 00:34:00.164+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Esha", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"b623e90c-5add-480d-9626-12c87749b2da","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":3.000,"pricePaise":500,"amountPaise":1500}, 
 {"productId":"b623e90c-5add-480d-9626-12c87749b2da","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":1.000,"pricePaise":800,"amountPaise":800}]', 0, 2300, 0, DEFAULT, 3, 0, 0, 0, 0, 6, 'GD-2611-0006', '2026-12-01', NULL, NULL),
	('2ee1b71c-12d3-432f-bd19-ff216e6d6907', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', '2026-11', 'final', '2026-12-01 00:34:00.164+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Farid", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"b5ddf191-7f42-4054-823a-103e63e2ca53","name":"Water","unit":"L","packSize":20.000,"hsnCode":"2201","gstRatePercent":12.000,"qty":4.000,"pricePaise":4000,"amountPaise":16000}]', 3000, 19000, 0, DEFAULT, 3, 30000, 0, 6, 0, 7, 'GD-2611-0007', '2026-12-01', NULL, NULL),
	('607939e7-7699-479e-ae5d-b62db893a0a9', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '8823afee-7e6a-4189-a194-de679cdf1535', '2026-11', 'draft', '2026-12-01 00:34:00.27+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Bala", "addressLine" : "१२, शिवाजी नगर", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"d47bf30f-0f0e-496e-aee4-dccc2a04ed0a","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":5500,"amountPaise":22000}]', 0, 22000, 0, DEFAULT, 12, 0, 0, 0, 0, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	('3d6ef5c3-f06f-46be-8a61-c132263f63f8', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 1, '2026-11-27 00:34:00.326+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-11-27', 'adjustment', 'opening_balance', 10000, 0, 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', NULL),
	('1c77e8b4-4bf2-4d48-8281-03447e62bcbd', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 4, '2026-12-01 00:34:00.184+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-12-01', 'invoice', 'invoice', 24000, 0, 'ac0ff4d5-c31c-4c66-b715-26a031bd1ce1', NULL),
	('c488597e-216e-4015-8b1f-0a7576ad3059', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 5, '2026-12-01 00:34:00.184+00', '8823afee-7e6a-4189-a194-de679cdf1535', '2026-12-01', 'invoice', 'invoice', 22000, 0, 'ea07ba88-32df-4a94-ad7a-481865b9602c', NULL),
	('ed154f32-3825-4342-b9dc-edb7aab9d355', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 6, '2026-12-01 00:34:00.184+00', '3f669316-b53d-4558-8ae7-395d32221a14', '2026-12-01', 'invoice', 'invoice', 2300, 0, '505fbed5-3a5a-4deb-84d7-333d8eed3951', NULL),
	('babecb2c-457c-4899-be91-2e4a78bea432', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 7, '2026-12-01 00:34:00.184+00', '2522dacd-37b5-460b-8025-21c824a052de', '2026-12-01', 'invoice', 'invoice', 24000, 0, '328470dc-0616-4a48-82a9-3b50cbc0aeae', NULL),
	('4809a01f-7f7f-4d8e-be20-aac1d924be50', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 8, '2026-12-01 00:34:00.184+00', 'ca060a63-faa2-4de0-a249-040c6c5bbaff', '2026-12-01', 'invoice', 'invoice', 24000, 0, 'bca0a38d-3884-4ad7-94fb-4a1ce842e3d7', NULL),
	('a96dffe9-b31d-40c8-abd5-d6680af98833', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 9, '2026-12-01 00:34:00.184+00', '7575ae44-9401-46bc-9ab9-622a9fecd63c', '2026-12-01', 'invoice', 'invoice', 2300, 0, '1bbfc04b-c356-49ea-9bc4-7aa37fe88670', NULL),
	('2f68889a-eb08-4d7e-9c7d-463cf7be693b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 10, '2026-12-01 00:34:00.184+00', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', '2026-12-01', 'invoice', 'invoice', 19000, 0, '2ee1b71c-12d3-432f-bd19-ff216e6d6907', NULL),
	('6a9bef58-c824-44f9-9e32-861d9ad7b981', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 11, '2026-12-01 00:34:00.222+00', '8823afee-7e6a-4189-a194-de679cdf1535', '2026-12-01', 'invoice', 'invoice_void', 0, 22000, 'ea07ba88-32df-4a94-ad7a-481865b9602c', 'Wrong address'),
	('39ba18bd-048f-4373-ac4f-f4a0c1c57c84', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 13, '2026-12-01 00:34:00.285+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-12-01', 'adjustment', 'delivery_adjustment', 0, 6000, 'd80e33f2-8eb3-44ae-9beb-5f3f83acde42', NULL),
	('d492b48e-6b76-4fc6-a00c-627aac47ca93', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 14, '2026-12-01 00:34:00.324+00', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', '2026-12-01', 'payment', 'payment', 0, 25000, '2d7ac1dd-115b-4fbe-a6cf-fbc9c818bb9b', NULL),
	('4b2c486e-3421-462b-ab02-d76ee5dc4316', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 15, '2026-12-01 00:34:00.324+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-12-01', 'payment', 'payment', 0, 20000, 'd4fd4cde-fe9f-4790-8aa2-ce943968d3e7', NULL),
	('8c14873e-db3d-4406-8c7b-f761a6c93c3d', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 16, '2026-12-01 00:34:00.377+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-12-01', 'payment', 'payment_reversal', 20000, 0, 'd4fd4cde-fe9f-4790-8aa2-ce943968d3e7', 'Wrong customer'),
	('2ca2dcb0-f6e8-4cc9-a2d2-38fc8047781a', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 17, '2026-12-02 00:34:00.202+00', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', '2026-12-02', 'adjustment', 'lost_container', 15000, 0, '65d20250-7e30-428a-b84e-3e67332c1bd5', NULL),
	('740ce119-9fc0-4db4-8a08-9b173b93fbb5', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 18, '2026-12-04 00:34:00.434+00', '945421d1-7ebb-408e-bd05-795a4c7ddd21', '2026-12-04', 'payment', 'payment', 0, 1500, 'c167a05a-96a7-4b13-84a6-ff2e7633f05f', NULL),
	('23cb3c1a-17f8-4685-9ccf-9bae7f46fe56', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 19, '2026-12-04 00:34:00.554+00', '3f669316-b53d-4558-8ae7-395d32221a14', '2026-12-04', 'payment', 'payment', 0, 1000, '0fecd446-65b4-4285-8385-dcc8a2014fd9', NULL),
	('f397a7eb-c72a-4dc3-818a-4224622effe4', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 20, '2026-12-04 00:34:00.581+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-12-04', 'payment', 'payment', 0, 15000, '3fcda183-689d-4441-a81a-f555b28582c8', NULL);
INSERT INTO public.members VALUES
	('ec57a000-0afa-4255-97b8-58913343665e', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', '06c98ea9-b56b-48b5-8686-11618e8e2342', 'Ravi', '9000000002', 'staff', '{mark_deliveries,collect_cash}', '{a6842aec-b023-47b8-91ea-f68b64ae0d74}', 'active', NULL, '2026-12-04 00:34:00.097+00', 7, 35),
	('5d07a98e-2bf0-4d0f-b451-fdb4f0a93a03', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', NULL, 'Meena', '9000000003', 'manager', '{mark_deliveries,collect_cash,view_all_routes,manage_customers,manage_subscriptions,manage_stock,manage_payments,view_billing}', '{}', 'invited', NULL, NULL, 1, 5),
	('a07d17dd-e1a6-4450-909b-718d3a87379b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'dfcf2b91-1caa-43f8-95b0-9994fd3e46f5', NULL, '9000000001', 'owner', '{mark_deliveries,collect_cash,view_all_routes,manage_customers,manage_subscriptions,manage_stock,manage_payments,view_billing,manage_catalogue,manage_routes,manage_billing}', '{}', 'active', NULL, '2026-12-04 00:34:00.374+00', 1, 1);
INSERT INTO public.outbox_results VALUES
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'cba8f335-478c-4986-a421-a1d7349c4193', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'fb7008cf-f5ff-474c-8f33-8a038d7bac8e', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'fbabf5c7-126c-46b7-984f-2ba1469cb239', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ebd1d2f1-b391-4365-8eea-132f659dbf92', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'bb8ea462-587a-4791-867f-745052f4928b', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f78f1ab6-af20-4279-9135-4d8dcb208685', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7808e33c-8aed-4e84-9597-cb0dd687245e', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '0922a628-45af-45f8-b365-3e6d93a377ff', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'e5dca8ef-6662-4c5c-9743-de96781d9e50', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '1fb4f4ca-7fc1-4f93-b0a3-dcf51e128854', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '1aa4fe63-f23e-400c-8ce2-9812a5b1a9bd', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '9ab9e49c-13be-4175-8d9e-f192399addab', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '5642bc57-6d00-4954-aa7e-9be146063572', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '6e78d941-fcc4-4dd6-a69e-3756d17b7438', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '0713d8cf-039b-4bab-a153-6109584b564b', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'a124830a-63e5-4ee9-9228-59b5c70bcfb9', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'e3d92929-9c9d-4397-aa74-895002665004', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3d59ceb0-9c29-4953-9dbe-11e2a9a55fd1', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '1e1a9e8d-cff2-4a76-b3cf-76f206cba098', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '9c753328-d618-4103-8052-25f5658d6636', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '0e7646d1-9681-4fa9-b8ff-5ee2a938ec9e', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '0e154d5b-d25a-407d-802b-bd253cc1ee77', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '599f7405-65b9-474b-9470-b8a29d4da590', 'applied', NULL, 2, '2026-11-27 00:34:00.326+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '5e2f82e6-b586-4955-b1e0-2e594028e364', 'applied', NULL, 6, '2026-11-27 00:34:00.036+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '409c0c22-4271-40d8-8968-e94b3c6078b2', 'applied', NULL, 6, '2026-11-27 00:34:00.036+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ca56a906-61a7-4a33-8aa1-442106afd161', 'applied', NULL, 6, '2026-11-27 00:34:00.036+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '68a11e2d-19f2-4141-b376-7ca434f81ee3', 'applied', NULL, 6, '2026-11-27 00:34:00.036+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'c24faa91-2a95-4c10-ae29-e748405e98c6', 'applied', NULL, 6, '2026-11-27 00:34:00.036+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'a1fad23d-6032-4dab-a6da-50764be8c5d5', 'applied', NULL, 6, '2026-11-27 00:34:00.036+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ee8f0dda-1f1e-4fd9-bd65-3f982da2849e', 'applied', NULL, 8, '2026-11-28 00:34:00.103+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '599fcbb2-8cf1-4a85-85c2-0ca8b339bc22', 'applied', NULL, 8, '2026-11-28 00:34:00.103+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'e88bb1ee-19ea-4898-9f7f-b50f7488c62c', 'applied', NULL, 8, '2026-11-28 00:34:00.103+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7fff5704-a167-4adb-8370-d14536761d17', 'applied', NULL, 8, '2026-11-28 00:34:00.103+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'd4067e2c-46a0-460d-865e-456cb0f9904a', 'applied', NULL, 8, '2026-11-28 00:34:00.103+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'b3cff37e-7d45-4b2d-b4d0-69478db54d6a', 'applied', NULL, 8, '2026-11-28 00:34:00.103+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '77dd4e63-d0bc-4d42-b010-f2ee0aaca4a3', 'applied', NULL, 10, '2026-11-29 00:34:00.087+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '896427a7-3424-4b32-9ef4-e4d62c1d64df', 'applied', NULL, 10, '2026-11-29 00:34:00.087+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '25b082cb-1311-4d32-baae-748cb4ad12cc', 'applied', NULL, 10, '2026-11-29 00:34:00.087+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7211d8e3-2d33-42b9-9eaf-20b8b1bee9e9', 'applied', NULL, 10, '2026-11-29 00:34:00.087+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '0bccd192-98b6-467f-88ba-b9847bb1d08b', 'applied', NULL, 10, '2026-11-29 00:34:00.087+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '54301fa9-922d-42e7-8a6c-1cc14bd07275', 'applied', NULL, 10, '2026-11-29 00:34:00.087+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '9712bbce-4210-413b-a42a-da77ff430372', 'applied', NULL, 12, '2026-11-30 00:34:00.089+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '35b7d48c-3b64-4e74-bd64-7c8c9eac9c3b', 'applied', NULL, 12, '2026-11-30 00:34:00.089+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'a35b5236-eef1-4492-bd44-24c586eb6a11', 'applied', NULL, 12, '2026-11-30 00:34:00.089+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'deec2b72-e9c1-4b1a-8860-07b8b2b04c99', 'applied', NULL, 12, '2026-11-30 00:34:00.089+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ff11cc9b-00bf-4c22-a9f5-aeb4e4aa6551', 'applied', NULL, 12, '2026-11-30 00:34:00.089+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '284b6d19-bbe7-4bf5-a096-5e7cf5de3d44', 'applied', NULL, 12, '2026-11-30 00:34:00.089+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '49cd8862-e398-4997-a6b3-02730935d78a', 'applied', NULL, 13, '2026-11-30 00:34:00.197+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'a85a3870-2526-4a6c-91ff-28a7115424e7', 'applied', NULL, 13, '2026-11-30 00:34:00.197+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'c7dee359-04f4-4b74-a314-370edf5c24ad', 'applied', NULL, 13, '2026-11-30 00:34:00.197+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '6c949c2b-2a71-4954-9dd7-f7a405bd5789', 'applied', NULL, 15, '2026-12-01 00:34:00.073+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '25ff45ca-6262-4a0f-b640-a53b0f34af7f', 'applied', NULL, 15, '2026-12-01 00:34:00.073+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f1d6127a-e8dc-4c1c-92f6-81a1e40a63be', 'applied', NULL, 15, '2026-12-01 00:34:00.073+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'b8d58bff-d281-4e76-928c-ac6a5a058c1d', 'applied', NULL, 21, '2026-12-01 00:34:00.324+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '0a1aa354-739b-418a-8e74-63bafd5561cb', 'applied', NULL, 21, '2026-12-01 00:34:00.324+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '508578d8-6cb9-4098-9a09-6243bb6c0cc2', 'rejected', '{"code": "PERIOD_LOCKED", "status": 409, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 24, '2026-12-01 00:34:00.412+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '469661bd-aab4-437e-9710-a088485130eb', 'rejected', '{"code": "ROUTE_NOT_ASSIGNED", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 24, '2026-12-01 00:34:00.412+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '6019d81b-b61c-4f27-9b0d-57b8720cd242', 'applied', NULL, 26, '2026-12-02 00:34:00.091+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'c63a7b2b-5b86-4fe1-8816-185c7bed764a', 'applied', NULL, 26, '2026-12-02 00:34:00.091+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '996c7829-872f-4364-91c7-c27dc36fab1a', 'applied', NULL, 26, '2026-12-02 00:34:00.091+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '4d89cfb6-dbc0-4c7e-9de1-497776b654cd', 'applied', NULL, 26, '2026-12-02 00:34:00.091+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2e2f3ba3-119d-4bd6-b0ce-279d77a101f8', 'applied', NULL, 26, '2026-12-02 00:34:00.091+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '20e3a8f3-be86-47b8-a7bb-b3fcf190be70', 'applied', NULL, 27, '2026-12-02 00:34:00.202+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '022c5e6e-b66a-493b-b170-3cb5726baf55', 'applied', NULL, 27, '2026-12-02 00:34:00.202+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'df63014f-c7b6-4130-97a2-36c5a45fe6ad', 'applied', NULL, 29, '2026-12-03 00:34:00.082+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '4637443b-cbef-4559-95af-5b82ce03751b', 'applied', NULL, 29, '2026-12-03 00:34:00.082+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '759d84a6-5934-40dd-9ffa-e4b9e1d3ed82', 'applied', NULL, 29, '2026-12-03 00:34:00.082+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '9218ec23-32a6-4769-81b2-e6f04c681af3', 'applied', NULL, 29, '2026-12-03 00:34:00.082+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7701441c-c4c0-4ee6-867b-b411807a9338', 'applied', NULL, 29, '2026-12-03 00:34:00.082+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'c036f2e1-d832-4e69-a246-41bc109650f2', 'applied', NULL, 29, '2026-12-03 00:34:00.082+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'f88a8167-a2fb-4a1a-b56f-51cc26e9f6c6', 'applied', NULL, 30, '2026-12-03 00:34:00.239+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '307f8784-5262-4403-b126-c52ad720dd18', 'applied', NULL, 30, '2026-12-03 00:34:00.239+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '0aa244cd-a29d-4e47-aed0-ede99b4ef908', 'applied', NULL, 30, '2026-12-03 00:34:00.239+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'bb2afc3b-0a1c-4443-95d2-9c1918ad311f', 'applied', NULL, 30, '2026-12-03 00:34:00.239+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'cd6639c4-08df-47bc-aecf-b7bae56096f0', 'applied', NULL, 30, '2026-12-03 00:34:00.239+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'cced6e43-db98-40f1-83e0-7d0b0814f83e', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_catalogue"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'b40e799c-5843-4471-aa02-e371024b8854', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_catalogue"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '752c5e16-d8f1-4a4b-bfb4-ff474501b6b4', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_stock"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '25c73a09-f2a1-458c-ad38-f313db7061aa', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_routes"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '7b2afbdc-efaf-4ee9-adac-867816cbc652', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_customers"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '24b48a78-5034-4f8d-a073-a405a9f1bffc', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_customers"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '98d29f56-d5ea-4581-b27e-e6e7c65a1d54', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_routes"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '50f0ddfe-5ab4-4b9c-b6b5-7a27e78aee46', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_subscriptions"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '06791b2e-9415-4ec7-91cb-46314c1072e7', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_subscriptions"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2f7197f4-5143-4c4e-9e43-bf069d0f46c7', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_subscriptions"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '5bcd3aa5-d52d-4a98-a767-438da51408e0', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_subscriptions"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '6d2c98bb-95c5-4d5b-b6ae-122b638e7fb6', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission mark_deliveries"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '959beb20-d6c5-4139-966d-1d3118cc99f6', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission collect_cash or manage_payments"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '99ae55dc-338c-4ed7-aed5-4f5203df7e5c', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission mark_deliveries or manage_customers"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '68746466-ef7c-40aa-a110-f034404c18f3', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_payments"}', 34, '2026-12-04 00:34:00.184+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '238b926e-0460-485d-bc7a-e8ebac162d99', 'applied', NULL, 36, '2026-12-04 00:34:00.322+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'd0b29825-b46e-48e4-9f17-c20074183be1', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '15e027e5-68ab-4dcb-afe3-9134b82f5a7c', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '224cd088-614f-4888-9d81-583e99f98f7d', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '687cbe95-f019-4945-9051-5989c42be5cc', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'd286f787-34e4-4806-9440-fbcc6c6a1673', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '2f543c1e-b735-44dc-af48-95124a785979', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '85fe1ceb-e511-48df-aaa3-2f8de75a37cb', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'ea945203-840e-4e41-9209-1a9c3872f32c', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'aeb79ffd-2f8b-46c3-ae76-02adfd71e62f', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '3f30e2b5-848d-4e93-94c6-3985a6d6a4b7', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '95cd0671-cf13-445a-b904-46c651017eb3', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '9438cd16-d104-4567-ae24-20bbf3445eaf', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'dd5c0d97-7c5b-4b99-b7d4-26ee7aee4653', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'c2c59c2a-7723-44e6-8d16-25f78d582da5', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '12f725b1-5620-4555-ae0e-b4dc7faa34d6', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '94fee464-470a-448b-886b-89e51bf7de33', 'applied', NULL, 37, '2026-12-04 00:34:00.434+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '6c67894f-2117-4218-92b7-86147d4deb32', 'applied', NULL, 38, '2026-12-04 00:34:00.554+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', '19ef51f9-885e-4286-882f-c3d9f2627fd8', 'applied', NULL, 39, '2026-12-04 00:34:00.581+00'),
	('ec98efb3-5478-440d-b8e3-44d6be4a53fd', 'c03028a0-a0c8-43e9-875c-4aa972d2b3ac', 'applied', NULL, 39, '2026-12-04 00:34:00.581+00');
INSERT INTO public.pauses VALUES
	('71914c3a-2111-4f5f-911f-f139b40fc059', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 27, '0683792d-bb42-425d-a44f-8b4d8d3caa95', '2026-12-01', '2026-12-01'),
	('59c8ed40-0709-4393-b1df-6b583c386a01', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 30, '8516a665-ad17-4424-a8e6-8d653b307d58', '2026-12-08', '2026-12-09'),
	('732a67b6-5fcc-43df-808f-5433797d6856', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, 'a243fa82-7209-405f-97ea-209f52f42760', '2026-12-09', '2026-12-10');
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES
	('2d7ac1dd-115b-4fbe-a6cf-fbc9c818bb9b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 1, '2026-12-01 00:34:00.324+00', '3319e45a-9f8c-4a9f-a488-baa8dee00a65', '2026-12-01', 21, 25000, 'cash', NULL, 'a07d17dd-e1a6-4450-909b-718d3a87379b', NULL),
	('d4fd4cde-fe9f-4790-8aa2-ce943968d3e7', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '2026-12-01 00:34:00.324+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-12-01', 22, 20000, 'cash', NULL, 'a07d17dd-e1a6-4450-909b-718d3a87379b', 'Wrong customer'),
	('c167a05a-96a7-4b13-84a6-ff2e7633f05f', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 3, '2026-12-04 00:34:00.434+00', '945421d1-7ebb-408e-bd05-795a4c7ddd21', '2026-12-04', 37, 1500, 'cash', NULL, 'a07d17dd-e1a6-4450-909b-718d3a87379b', NULL),
	('0fecd446-65b4-4285-8385-dcc8a2014fd9', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 4, '2026-12-04 00:34:00.554+00', '3f669316-b53d-4558-8ae7-395d32221a14', '2026-12-04', 38, 1000, 'cash', NULL, 'ec57a000-0afa-4255-97b8-58913343665e', NULL),
	('3fcda183-689d-4441-a81a-f555b28582c8', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 5, '2026-12-04 00:34:00.581+00', 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', '2026-12-04', 39, 15000, 'cash', NULL, 'a07d17dd-e1a6-4450-909b-718d3a87379b', NULL);
INSERT INTO public.price_versions VALUES
	('3e1e33de-6d72-5ffd-bff6-5715f3552936', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', NULL, '2026-11-27', 6000, NULL),
	('c1107c2d-5053-5da8-83e8-1a727293392b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'b5ddf191-7f42-4054-823a-103e63e2ca53', NULL, '2026-11-27', 4000, NULL),
	('a3a9ec24-0eb2-5aef-9881-64bce7880440', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'b623e90c-5add-480d-9626-12c87749b2da', NULL, '2026-11-27', 500, '{800,500,500,500,500,500,500}'),
	('c53b36a2-8b08-5632-b9d3-d23814b96e2b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8823afee-7e6a-4189-a194-de679cdf1535', '2026-11-27', 5500, NULL),
	('fad925e0-44d2-5a1f-b753-6e426daa916b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 13, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', NULL, '2026-12-02', 6400, NULL),
	('1097d770-c963-5cef-bc31-30938adc28bf', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 13, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', '8823afee-7e6a-4189-a194-de679cdf1535', '2026-12-02', 5900, NULL),
	('74731997-bcba-54e1-be4c-808689db1522', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, '40f55f02-ff3f-4b64-89dd-be7488f208d9', NULL, '2026-12-04', 2000, NULL),
	('ad307a0b-2cea-5d10-b484-d317638f3045', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, '40f55f02-ff3f-4b64-89dd-be7488f208d9', NULL, '2026-12-14', 2200, NULL);
INSERT INTO public.products VALUES
	('b5ddf191-7f42-4054-823a-103e63e2ca53', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'Water', '', 'L', 20.000, 1.000, 'can', 0.000, false, 0.000, '2201', 12.000, true),
	('b623e90c-5add-480d-9626-12c87749b2da', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'Paper', '', 'piece', 1.000, 1.000, 'none', 0.000, false, 0.000, NULL, 0.000, true),
	('d47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 29, 'Milk', '', 'L', 1.000, 0.500, 'none', 10.000, true, 4.000, NULL, 0.000, true),
	('40f55f02-ff3f-4b64-89dd-be7488f208d9', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, 'Acknowledged', '', 'piece', 1.000, 1.000, 'none', 0.000, true, 49.000, NULL, 0.000, true);
INSERT INTO public.rate_limits VALUES
	('phone:9000000001', 1, 1799416386361),
	('ip:127.0.0.1', 2, 1799416386359),
	('phone:9000000002', 1, 1799416386422);
INSERT INTO public.returnable_txns OVERRIDING SYSTEM VALUE VALUES
	('ec39c185-fe2b-4516-afde-70d03f8d6b6b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 1, '2026-11-27 00:34:00.326+00', '2026-11-27', NULL, 2, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 2, 0, 0),
	('36b9a633-1fae-462d-87c0-55a1dd5d7a1e', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '2026-11-28 00:34:00.029+00', '2026-11-27', '4e3700f0-03b9-5174-a5cc-3d0bc37b01ec', NULL, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 1, 0, 0),
	('07fb6a7a-a4ea-4979-b772-1caf376c74dd', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 3, '2026-11-29 00:34:00.024+00', '2026-11-28', '4c8a691f-508e-5c44-916a-cc89fb9eda16', NULL, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 1, 0, 0),
	('c3fc4e9c-ab27-4f4c-a322-3f94f26f95ac', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 4, '2026-11-30 00:34:00.019+00', '2026-11-29', '39df5ef4-ec35-52a0-bf68-8c88315593df', NULL, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 1, 0, 0),
	('71eae69b-9eba-4634-b09a-d39abf415da3', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 5, '2026-12-01 00:34:00.02+00', '2026-11-30', 'cd12e43f-6ae0-5bf1-822c-949681486250', NULL, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 1, 0, 0),
	('16a26771-36f4-41ae-af04-7ecb262bdcc9', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 6, '2026-12-02 00:34:00.022+00', '2026-12-01', 'c3d0866c-0ee2-5358-ab14-db4cd36b4229', NULL, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 1, 0, 0),
	('65d20250-7e30-428a-b84e-3e67332c1bd5', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 7, '2026-12-02 00:34:00.202+00', '2026-12-02', NULL, 27, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 0, 4, 1),
	('78134753-27dd-46f1-bf84-8b4e3753c550', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 8, '2026-12-03 00:34:00.02+00', '2026-12-02', 'd2900da5-7542-5a1d-b6e1-a2245ce4d684', NULL, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 1, 0, 0),
	('091e9532-6eb6-45ea-bb7d-647509c127a9', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 9, '2026-12-04 00:34:00.047+00', '2026-12-03', '92034692-8109-5398-8626-70770696596b', NULL, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'can', 1, 0, 0),
	('53f1e939-7f08-4b7b-8713-7392df6768e3', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 10, '2026-12-04 00:34:00.434+00', '2026-12-04', NULL, 37, '945421d1-7ebb-408e-bd05-795a4c7ddd21', 'crate', 2, 0, 0);
INSERT INTO public.review_items OVERRIDING SYSTEM VALUE VALUES
	('d1a35902-d53c-4ea9-908b-9cd18aee3305', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 1, '2026-12-01 00:34:00.412+00', '3f669316-b53d-4558-8ae7-395d32221a14', 'ec57a000-0afa-4255-97b8-58913343665e', 'PERIOD_LOCKED', '{"entity": "delivery", "payload": {"date": "2026-11-30", "lines": [{"id": "66ad87a5-f19d-5f21-9291-ad18fff665d8", "shift": "morning", "status": "skipped", "extraQty": 0, "productId": "b623e90c-5add-480d-9626-12c87749b2da", "skipReason": null, "expectedQty": 1, "subscriptionId": "c256dade-4bf6-453e-b830-9883ea13e318"}], "markedAt": "2026-12-01T00:30:05.000Z", "customerId": "3f669316-b53d-4558-8ae7-395d32221a14", "markSource": "manual"}}', 'pending'),
	('c88ac497-1624-4f94-b010-70c81ac22bc7', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '2026-12-01 00:34:00.412+00', '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'ec57a000-0afa-4255-97b8-58913343665e', 'ROUTE_NOT_ASSIGNED', '{"entity": "payment", "payload": {"id": "c32898a7-cf25-4e01-affe-98fc2532d472", "date": "2026-12-01", "mode": "cash", "reference": null, "customerId": "7575ae44-9401-46bc-9ab9-622a9fecd63c", "amountPaise": 2000}}', 'pending');
INSERT INTO public.routes VALUES
	('bd93f426-078a-453a-97ff-7149fc7cb5dd', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'West', NULL, true, '2026-11-27'),
	('a6842aec-b023-47b8-91ea-f68b64ae0d74', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 3, 'East', 'ec57a000-0afa-4255-97b8-58913343665e', false, NULL),
	('af51728c-2d30-4764-815d-7a031b1d159c', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 23, 'Hill', NULL, false, NULL),
	('929263fb-f707-4031-8fa8-71fcda9aa2c6', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, 'Acknowledged', NULL, false, NULL);
INSERT INTO public.sessions VALUES
	('fcd266c6-4629-4dfd-9d41-ef085b2250dc', 'dfcf2b91-1caa-43f8-95b0-9994fd3e46f5', 'Lq3erWMrWocXS4HX874kypu4zqeEJRNTaYu-5X5RCuk', 'UYgucHzJur5Eb9tiESi7iqnzKZZMirUsvi-h8Ro6Wec', '2027-03-04 00:34:00.01+00'),
	('9f1b7eb2-be3d-4224-bc86-32e676125afc', '06c98ea9-b56b-48b5-8686-11618e8e2342', 'PcfLnZChgLyPgRzH631AzguTM9MtNKZC8JC4mJb7Oa4', 'p8NpQVHSN8bA09LLNqbiN582E7bUHBFbkO2xGTXG6kc', '2027-03-04 00:34:00.037+00');
INSERT INTO public.stock_movements OVERRIDING SYSTEM VALUE VALUES
	('04a7cbfc-d7a0-478e-8403-35a24eb8979d', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 1, '2026-11-27 00:34:00.326+00', '2026-11-27', NULL, 2, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'inward', 30.000, NULL),
	('e1c224c2-b0b4-45ad-9f78-91787a57cef1', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '2026-11-27 00:34:00.036+00', '2026-11-27', 'b92fb03e-b38a-5c02-b6e6-3989866c6673', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('6fd2b886-b76e-4d29-b40e-ca160449b306', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 3, '2026-11-27 00:34:00.036+00', '2026-11-27', '60abaf4d-e8b5-5b9c-8f91-df93421645bb', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('9ea90c7c-36a8-4ea9-81ce-8baed81b1101', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 4, '2026-11-27 00:34:00.036+00', '2026-11-27', '3e6f1e2b-ea32-5e1a-837d-384cc202e570', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('99675a20-ebb0-4199-834a-96f5c61b6161', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 5, '2026-11-27 00:34:00.036+00', '2026-11-27', '4494990e-d5ac-595f-aed7-aad68e18b3f3', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('e3f5b7da-2b14-439f-a2e4-a65e97f70a5d', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 6, '2026-11-28 00:34:00.103+00', '2026-11-28', 'ddf8fcc2-181d-599d-85a9-a151e9a60078', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('47957d08-b171-4776-8f0c-98476f8bb4f5', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 7, '2026-11-28 00:34:00.103+00', '2026-11-28', 'dbac05c7-fc96-5b3e-93d7-e933a45cc92f', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('f9ac6998-00c7-473f-a808-66b0ab6505de', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 8, '2026-11-28 00:34:00.103+00', '2026-11-28', '21f40b70-0975-58e5-a249-75e613eb8905', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('ce05e0fd-d01d-4184-b9d7-b9e6a3a19642', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 9, '2026-11-28 00:34:00.103+00', '2026-11-28', 'ab0a1ace-8fea-5e77-82f3-f0f80bdcf52f', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('035dd723-f887-4633-a4e6-f291a2f87995', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 10, '2026-11-29 00:34:00.087+00', '2026-11-29', '50c3ebe8-d9c4-5bc4-935a-a6f83dffee45', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('baa3920f-f860-4604-ac9f-7752be28e758', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 11, '2026-11-29 00:34:00.087+00', '2026-11-29', 'f938504c-c0d9-577a-9c5a-f8f4c99905be', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('bb955b64-b508-4e63-8181-0b5542683205', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 12, '2026-11-29 00:34:00.087+00', '2026-11-29', '7e219ab8-13a9-5772-ad3e-56a24a6d95ea', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('f82fd5b0-7d0c-4683-95f3-89909a7d4169', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 13, '2026-11-29 00:34:00.087+00', '2026-11-29', 'f633054e-cf51-5531-9622-b72baeb4dbe0', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('f03e30cf-d4c7-47cd-8961-a28b1dff25bb', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 14, '2026-11-30 00:34:00.089+00', '2026-11-30', '5d854b43-8cb0-5a58-b33e-57ce82d2493b', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('9238a125-dddc-45f1-a212-2f020202e156', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 15, '2026-11-30 00:34:00.089+00', '2026-11-30', '53e95a46-89b5-5ae2-863e-91b6c3756c11', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('5946dd62-9bd5-424a-8e48-65d2d5446b41', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 16, '2026-11-30 00:34:00.089+00', '2026-11-30', 'e5201624-617d-5125-91ae-e323421c6832', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('44f6fa5e-9c9d-4de9-b9fa-ce83934ce9be', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 17, '2026-11-30 00:34:00.089+00', '2026-11-30', '36df8ee5-a810-5f09-8ccb-d7231fa19f53', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('760bdb10-ed73-45cb-b488-f39204ca4438', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 18, '2026-12-01 00:34:00.073+00', '2026-12-01', 'f7afd427-d12d-5048-a456-c9aff98aff11', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('2c388118-ecb0-4284-9543-d4273b7e84a6', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 19, '2026-12-01 00:34:00.073+00', '2026-12-01', 'c7ce954f-36e3-54d8-9453-e8e023d92911', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -2.000, NULL),
	('01910fb0-65f1-42b7-84c8-bc42ec6f32ab', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 20, '2026-12-01 00:34:00.285+00', '2026-11-28', 'ddf8fcc2-181d-599d-85a9-a151e9a60078', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', 1.000, NULL),
	('92a1117b-3592-41a3-adb7-d186a253140b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 21, '2026-12-02 00:34:00.091+00', '2026-12-02', 'aa52d11e-9063-5046-bf94-644678fa47e3', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('d7184c9e-3ec7-4625-9fbb-d246ee4f3825', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 22, '2026-12-02 00:34:00.091+00', '2026-12-02', 'e3e09ed9-e2e6-5965-b224-8badfd7190d8', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('f6d70efc-7281-49f9-a2ff-777e4a232b2f', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 23, '2026-12-02 00:34:00.091+00', '2026-12-02', 'a3d95bf5-7598-5adc-b7a3-3d7cc3525485', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('650d3c2f-e5f3-4a41-b8a4-01800ae33510', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 24, '2026-12-03 00:34:00.082+00', '2026-12-03', 'e4e2c3db-0202-57ca-b579-6c8ea22d4029', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('dae39a0d-7253-4167-a5c6-0f2f5a3b3d51', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 25, '2026-12-03 00:34:00.082+00', '2026-12-03', '7d0e21b1-0e43-5226-a23e-eebe40118d68', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('f80426e0-73e9-40d8-9183-0e8a653bca72', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 26, '2026-12-03 00:34:00.082+00', '2026-12-03', 'aaf2b844-3a37-5a5e-881c-e4e7c363df1b', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -1.000, NULL),
	('5e2b7c78-14f1-4235-b5b8-fb26d098b74a', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 27, '2026-12-03 00:34:00.082+00', '2026-12-03', 'e00a9e86-7ddc-5d0c-9e78-d521ccd49a5f', NULL, 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 'delivered', -2.000, NULL),
	('94ca0177-6ea7-41ce-88d9-2db37be987b6', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 28, '2026-12-04 00:34:00.434+00', '2026-12-04', NULL, 37, '40f55f02-ff3f-4b64-89dd-be7488f208d9', 'inward', 50.000, NULL),
	('1f8f0e0d-6f38-40ff-8278-da7447d74710', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 29, '2026-12-04 00:34:00.434+00', '2026-12-04', 'bd0b0399-da85-5ad3-849c-7f4c13f70a7b', NULL, '40f55f02-ff3f-4b64-89dd-be7488f208d9', 'delivered', -1.000, NULL);
INSERT INTO public.subscription_versions VALUES
	('d7c2517b-5e76-59f7-b304-70061412178b', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, 'a243fa82-7209-405f-97ea-209f52f42760', 2.000, '2026-12-07');
INSERT INTO public.subscriptions VALUES
	('8516a665-ad17-4424-a8e6-8d653b307d58', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '8823afee-7e6a-4189-a194-de679cdf1535', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL),
	('1d0a5b13-131a-4192-80cc-8c1937d98230', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, 'ca060a63-faa2-4de0-a249-040c6c5bbaff', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL),
	('b0f0f56c-a5a3-4b51-a4ec-9659f071ad76', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '7575ae44-9401-46bc-9ab9-622a9fecd63c', 'b623e90c-5add-480d-9626-12c87749b2da', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL),
	('0f181be0-f3a8-429e-beab-0d12e0126e34', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '3319e45a-9f8c-4a9f-a488-baa8dee00a65', 'b5ddf191-7f42-4054-823a-103e63e2ca53', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL),
	('c256dade-4bf6-453e-b830-9883ea13e318', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 2, '3f669316-b53d-4558-8ae7-395d32221a14', 'b623e90c-5add-480d-9626-12c87749b2da', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL),
	('918e267c-a0c8-4ec8-a180-1f5f0f91da34', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 13, 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', '2026-11-30', NULL),
	('5f645962-e032-4b21-aa09-75f61d4eb415', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 30, 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 2.000, 'alternate', NULL, NULL, 'morning', '2026-12-01', '2026-12-09', '918e267c-a0c8-4ec8-a180-1f5f0f91da34'),
	('4aadd928-2585-4389-9b9b-df01094b9324', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 30, 'f6a510fc-a373-450c-a3b3-98c5f5b7311a', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 3.000, 'weekdays', '{1,3,5}', NULL, 'morning', '2026-12-10', NULL, '918e267c-a0c8-4ec8-a180-1f5f0f91da34'),
	('a243fa82-7209-405f-97ea-209f52f42760', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 37, '945421d1-7ebb-408e-bd05-795a4c7ddd21', '40f55f02-ff3f-4b64-89dd-be7488f208d9', 1.000, 'daily', NULL, NULL, 'morning', '2026-12-04', NULL, NULL),
	('0683792d-bb42-425d-a44f-8b4d8d3caa95', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 39, '2522dacd-37b5-460b-8025-21c824a052de', 'd47bf30f-0f0e-496e-aee4-dccc2a04ed0a', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', '2026-12-11', NULL),
	('c38fcda8-84ff-4223-8784-62a155985e94', 'ec98efb3-5478-440d-b8e3-44d6be4a53fd', 39, '2522dacd-37b5-460b-8025-21c824a052de', 'b5ddf191-7f42-4054-823a-103e63e2ca53', 1.000, 'alternate', NULL, NULL, 'morning', '2026-12-12', NULL, '0683792d-bb42-425d-a44f-8b4d8d3caa95');
INSERT INTO public.users VALUES
	('06c98ea9-b56b-48b5-8686-11618e8e2342', '9000000002', 'en', '2027-01-08 12:53:06.433099+00'),
	('dfcf2b91-1caa-43f8-95b0-9994fd3e46f5', '9000000001', 'en', '2027-01-08 12:53:06.386271+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.adjustments_entry_no_seq', 1, true);
SELECT pg_catalog.setval('public.deposit_entries_entry_no_seq', 2, true);
SELECT pg_catalog.setval('public.ledger_entries_entry_no_seq', 20, true);
SELECT pg_catalog.setval('public.payments_entry_no_seq', 5, true);
SELECT pg_catalog.setval('public.returnable_txns_entry_no_seq', 10, true);
SELECT pg_catalog.setval('public.review_items_entry_no_seq', 2, true);
SELECT pg_catalog.setval('public.stock_movements_entry_no_seq', 29, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.account_closures
    ADD CONSTRAINT account_closures_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.adjustments
    ADD CONSTRAINT adjustments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_product_date_unique UNIQUE (product_id, date);
ALTER TABLE ONLY public.businesses
    ADD CONSTRAINT businesses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.delivery_adjustments
    ADD CONSTRAINT delivery_adjustments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deposit_entries
    ADD CONSTRAINT deposit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (session_id);
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invoice_messages
    ADD CONSTRAINT invoice_messages_business_id_invoice_id_pk PRIMARY KEY (business_id, invoice_id);
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_business_id_id_pk PRIMARY KEY (business_id, id);
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_customer_id_entry_no_pk PRIMARY KEY (customer_id, entry_no);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.outbox_results
    ADD CONSTRAINT outbox_results_client_id_business_id_pk PRIMARY KEY (client_id, business_id);
ALTER TABLE ONLY public.pauses
    ADD CONSTRAINT pauses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.price_versions
    ADD CONSTRAINT price_versions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.returnable_txns
    ADD CONSTRAINT returnable_txns_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.review_items
    ADD CONSTRAINT review_items_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (phone);
ALTER TABLE ONLY public.stock_movements
    ADD CONSTRAINT stock_movements_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.subscription_versions
    ADD CONSTRAINT subscription_versions_date_unique UNIQUE (subscription_id, effective_from);
ALTER TABLE ONLY public.subscription_versions
    ADD CONSTRAINT subscription_versions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_customer_unique UNIQUE (customer_id, id);
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_business_id_table_name_id_pk PRIMARY KEY (business_id, table_name, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_unique UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX account_closures_customer_index ON public.account_closures USING btree (customer_id);
CREATE INDEX adjustments_customer_index ON public.adjustments USING btree (business_id, customer_id);
CREATE INDEX alerts_sync_index ON public.alerts USING btree (business_id, sync_version, id);
CREATE INDEX customers_route_index ON public.customers USING btree (route_id, sequence);
CREATE INDEX customers_sync_index ON public.customers USING btree (business_id, sync_version, id);
CREATE INDEX deliveries_customer_index ON public.deliveries USING btree (customer_id, date, product_id, unit_price_paise, delivered_qty);
CREATE INDEX deliveries_date_index ON public.deliveries USING btree (business_id, date);
CREATE INDEX deliveries_pending_index ON public.deliveries USING btree (business_id, date) WHERE (status = 'pending'::text);
CREATE INDEX deliveries_sync_index ON public.deliveries USING btree (business_id, sync_version, id) WHERE (sync_version IS NOT NULL);
CREATE INDEX delivery_adjustments_delivery_index ON public.delivery_adjustments USING btree (business_id, delivery_id);
CREATE INDEX deposit_entries_customer_index ON public.deposit_entries USING btree (business_id, customer_id, entry_no);
CREATE INDEX devices_member_index ON public.devices USING btree (member_id);
CREATE INDEX devices_token_index ON public.devices USING btree (token);
CREATE INDEX holidays_sync_index ON public.holidays USING btree (business_id, sync_version, id);
CREATE INDEX invoices_customer_index ON public.invoices USING btree (customer_id);
CREATE INDEX invoices_month_index ON public.invoices USING btree (business_id, month, status);
CREATE UNIQUE INDEX invoices_period_unique ON public.invoices USING btree (period_start_date, customer_id) WHERE (status <> 'void'::text);
CREATE UNIQUE INDEX invoices_sequence_no_unique ON public.invoices USING btree (business_id, sequence_no) WHERE (sequence_no IS NOT NULL);
CREATE INDEX ledger_entries_date_index ON public.ledger_entries USING btree (business_id, date);
CREATE UNIQUE INDEX members_active_user_unique ON public.members USING btree (user_id) WHERE (status = 'active'::text);
CREATE UNIQUE INDEX members_phone_unique ON public.members USING btree (phone, business_id) WHERE (status <> 'removed'::text);
CREATE INDEX members_user_index ON public.members USING btree (user_id);
CREATE INDEX pauses_subscription_index ON public.pauses USING btree (subscription_id);
CREATE INDEX pauses_sync_index ON public.pauses USING btree (business_id, sync_version, id);
CREATE INDEX payments_customer_index ON public.payments USING btree (customer_id, date);
CREATE INDEX payments_date_index ON public.payments USING btree (business_id, date, entry_no);
CREATE INDEX payments_sync_index ON public.payments USING btree (business_id, sync_version, id);
CREATE INDEX price_versions_customer_index ON public.price_versions USING btree (business_id, customer_id);
CREATE INDEX price_versions_sync_index ON public.price_versions USING btree (business_id, sync_version, id);
CREATE INDEX returnable_txns_customer_index ON public.returnable_txns USING btree (customer_id, date);
CREATE INDEX returnable_txns_date_index ON public.returnable_txns USING btree (business_id, date) WHERE (sync_version IS NOT NULL);
CREATE INDEX returnable_txns_sync_index ON public.returnable_txns USING btree (business_id, sync_version, id) WHERE (sync_version IS NOT NULL);
CREATE INDEX review_items_customer_index ON public.review_items USING btree (business_id, customer_id);
CREATE INDEX review_items_pending_index ON public.review_items USING btree (business_id, entry_no) WHERE (status = 'pending'::text);
CREATE INDEX sessions_previous_refresh_token_index ON public.sessions USING btree (previous_refresh_token_hash);
CREATE UNIQUE INDEX sessions_refresh_token_unique ON public.sessions USING btree (refresh_token_hash);
CREATE INDEX sessions_user_index ON public.sessions USING btree (user_id);
CREATE INDEX stock_movements_date_index ON public.stock_movements USING btree (business_id, date, product_id);
CREATE INDEX stock_movements_sync_index ON public.stock_movements USING btree (business_id, sync_version, id) WHERE (sync_version IS NOT NULL);
CREATE INDEX subscription_versions_sync_index ON public.subscription_versions USING btree (business_id, sync_version, id);
CREATE INDEX subscriptions_sync_index ON public.subscriptions USING btree (business_id, sync_version, id);
CREATE INDEX tombstones_sync_index ON public.tombstones USING btree (business_id, sync_version, id);
ALTER TABLE ONLY public.account_closures
    ADD CONSTRAINT account_closures_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.adjustments
    ADD CONSTRAINT adjustments_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.adjustments
    ADD CONSTRAINT adjustments_member_fk FOREIGN KEY (business_id, created_by) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_route_fk FOREIGN KEY (business_id, route_id) REFERENCES public.routes(business_id, id);
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_member_fk FOREIGN KEY (business_id, marked_by) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_subscription_fk FOREIGN KEY (customer_id, subscription_id) REFERENCES public.subscriptions(customer_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.delivery_adjustments
    ADD CONSTRAINT delivery_adjustments_id_adjustments_id_fk FOREIGN KEY (id) REFERENCES public.adjustments(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.delivery_adjustments
    ADD CONSTRAINT delivery_adjustments_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.deposit_entries
    ADD CONSTRAINT deposit_entries_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_member_id_members_id_fk FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_route_fk FOREIGN KEY (business_id, route_id) REFERENCES public.routes(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invoice_messages
    ADD CONSTRAINT invoice_messages_invoice_fk FOREIGN KEY (business_id, invoice_id) REFERENCES public.invoices(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invoices
    ADD CONSTRAINT invoices_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ledger_entries
    ADD CONSTRAINT ledger_entries_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.members
    ADD CONSTRAINT members_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.outbox_results
    ADD CONSTRAINT outbox_results_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.pauses
    ADD CONSTRAINT pauses_subscription_fk FOREIGN KEY (business_id, subscription_id) REFERENCES public.subscriptions(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_member_fk FOREIGN KEY (business_id, recorded_by) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.price_versions
    ADD CONSTRAINT price_versions_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.price_versions
    ADD CONSTRAINT price_versions_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.returnable_txns
    ADD CONSTRAINT returnable_txns_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_items
    ADD CONSTRAINT review_items_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_items
    ADD CONSTRAINT review_items_member_fk FOREIGN KEY (business_id, member_id) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_assignee_fk FOREIGN KEY (business_id, assignee_member_id) REFERENCES public.members(business_id, id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.stock_movements
    ADD CONSTRAINT stock_movements_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscription_versions
    ADD CONSTRAINT subscription_versions_subscription_fk FOREIGN KEY (business_id, subscription_id) REFERENCES public.subscriptions(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
