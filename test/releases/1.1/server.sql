SELECT pg_catalog.set_config('search_path', '', false);
CREATE SCHEMA drizzle;
COMMENT ON SCHEMA public IS '';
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
    restore_version bigint DEFAULT 0 NOT NULL,
    restored_at timestamp with time zone,
    backup_synced_at timestamp with time zone,
    is_team_confirmed boolean DEFAULT true NOT NULL,
    round_off_limit_paise integer DEFAULT 1000 NOT NULL,
    last_settlement_date date,
    request_mode text DEFAULT 'ask'::text NOT NULL,
    request_cutoff_time text DEFAULT '21:00'::text NOT NULL,
    dormant_since_date date,
    CONSTRAINT businesses_monthly_charge_not_negative CHECK ((monthly_charge_paise >= 0)),
    CONSTRAINT businesses_next_invoice_no_positive CHECK ((next_invoice_no > 0)),
    CONSTRAINT businesses_round_off_limit_not_negative CHECK ((round_off_limit_paise >= 0))
);
CREATE TABLE public.cash_balances (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL
);
CREATE TABLE public.cost_versions (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    product_id uuid NOT NULL,
    effective_from date NOT NULL,
    cost_paise integer NOT NULL
);
CREATE TABLE public.credit_links (
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    payment_id uuid NOT NULL,
    credit_hash text NOT NULL,
    key_kind text NOT NULL,
    payer_hash text,
    is_confirmed boolean NOT NULL
);
ALTER TABLE public.credit_links ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.credit_links_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.customer_links (
    customer_id uuid NOT NULL,
    business_id uuid NOT NULL,
    revocation_count integer DEFAULT 0 NOT NULL,
    opened_date date
);
CREATE TABLE public.customer_requests (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    customer_id uuid NOT NULL,
    action text NOT NULL,
    from_date date NOT NULL,
    date date NOT NULL,
    product_id uuid,
    shift text,
    quantity numeric(15,3),
    status text NOT NULL,
    applied_changes jsonb,
    CONSTRAINT customer_requests_dates_ordered CHECK ((from_date <= date))
);
ALTER TABLE public.customer_requests ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.customer_requests_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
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
    former_routes jsonb DEFAULT '[]'::jsonb NOT NULL,
    building text,
    flat text,
    delivery_instruction text,
    billing_cycle text DEFAULT 'monthly'::text NOT NULL,
    deactivated_date date,
    CONSTRAINT customers_deposit_not_negative CHECK ((deposit_paise >= 0))
);
CREATE TABLE public.deleted_rows (
    id uuid NOT NULL,
    table_name text NOT NULL,
    business_id uuid NOT NULL,
    root_id uuid NOT NULL,
    "row" jsonb NOT NULL,
    deleted_date date NOT NULL
);
CREATE TABLE public.deleted_users (
    id uuid NOT NULL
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
    first_marked_at timestamp with time zone,
    requested_qty numeric(15,3),
    mark_id uuid,
    marks jsonb,
    withdrawn_mark_ids uuid[],
    returned_count integer,
    sale_price_paise integer,
    sale_id uuid,
    bulk_mark_version bigint,
    month_start_date date GENERATED ALWAYS AS ((date_trunc('month'::text, (date)::timestamp without time zone))::date) STORED NOT NULL,
    delivered_thousandths integer GENERATED ALWAYS AS (((delivered_qty * (1000)::numeric))::integer) STORED NOT NULL,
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
    reversed_at timestamp with time zone,
    previous_returned_count integer DEFAULT 0 NOT NULL,
    returned_count integer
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
    mode text,
    recorded_by uuid,
    sync_version bigint,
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
CREATE TABLE public.due_follow_ups (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    customer_id uuid NOT NULL,
    type text NOT NULL,
    last_date date NOT NULL
);
CREATE TABLE public.expenses (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    category text NOT NULL,
    amount_paise integer NOT NULL,
    paid_date date NOT NULL,
    note text,
    member_id uuid,
    is_reversed boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT expenses_amount_positive CHECK ((amount_paise > 0))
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
CREATE TABLE public.ignored_payers (
    business_id uuid NOT NULL,
    hash text NOT NULL
);
CREATE TABLE public.imports (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    kind text NOT NULL,
    fingerprint text NOT NULL,
    change_count integer NOT NULL,
    summary json NOT NULL,
    undo_plan json,
    sync_version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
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
    invited_at timestamp with time zone,
    granted_perms text[] DEFAULT '{}'::text[] NOT NULL,
    granted_route_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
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
CREATE TABLE public.payment_claims (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    customer_id uuid NOT NULL,
    amount_paise integer NOT NULL,
    reference text,
    paid_date date NOT NULL,
    recorded_by uuid,
    status text NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT payment_claims_amount_positive CHECK ((amount_paise > 0))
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
    round_off_paise integer DEFAULT 0 NOT NULL,
    reference_key text,
    distinct_from_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL,
    CONSTRAINT payments_amount_positive CHECK ((amount_paise > 0)),
    CONSTRAINT payments_round_off_not_negative CHECK ((round_off_paise >= 0))
);
ALTER TABLE public.payments ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.payments_entry_no_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
);
CREATE TABLE public.price_changes (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    entry_no bigint NOT NULL,
    created_at timestamp with time zone NOT NULL,
    product_id uuid NOT NULL,
    customer_id uuid,
    from_date date NOT NULL,
    to_date date,
    entered_at timestamp with time zone NOT NULL,
    updates_deliveries boolean NOT NULL,
    covers_fixed_own_prices boolean DEFAULT false NOT NULL,
    saved_version_ids uuid[] NOT NULL,
    replaced_versions jsonb NOT NULL
);
ALTER TABLE public.price_changes ALTER COLUMN entry_no ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.price_changes_entry_no_seq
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
    discount_paise integer,
    weekday_discounts_paise integer[],
    monthly_price_paise integer,
    monthly_discount_paise integer,
    CONSTRAINT price_versions_fixed_or_discount CHECK (((price_paise IS NULL) OR (discount_paise IS NULL))),
    CONSTRAINT price_versions_list_price_required CHECK (((customer_id IS NOT NULL) OR (price_paise IS NOT NULL))),
    CONSTRAINT price_versions_monthly_fixed_or_discount CHECK (((monthly_price_paise IS NULL) OR (monthly_discount_paise IS NULL)))
);
CREATE TABLE public.product_issues (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    product_id uuid NOT NULL,
    delivery_date date NOT NULL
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
    low_stock_threshold numeric(15,3),
    tracks_stock boolean NOT NULL,
    stock_balance numeric(15,3) DEFAULT 0 NOT NULL,
    hsn_code text,
    gst_rate_percent numeric(6,3) NOT NULL,
    active boolean NOT NULL,
    earlier_gst_rates jsonb DEFAULT '[]'::jsonb NOT NULL,
    first_delivery_date date,
    exchanges_containers boolean DEFAULT false NOT NULL,
    exchanges_from_date date,
    color text,
    supplier_id uuid,
    packs_per_crate integer,
    deactivated_date date
);
CREATE TABLE public.provisional_withdrawals (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    member_id uuid NOT NULL,
    client_id uuid,
    change jsonb NOT NULL,
    sync_version bigint NOT NULL,
    created_at timestamp with time zone NOT NULL
);
CREATE TABLE public.purchases (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    supplier_id uuid NOT NULL,
    date date NOT NULL,
    is_reversed boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    type text NOT NULL,
    order_date date NOT NULL,
    lines jsonb NOT NULL
);
CREATE TABLE public.rate_limits (
    key character varying(255) NOT NULL,
    points integer DEFAULT 0 NOT NULL,
    expire bigint
);
CREATE TABLE public.recovery_items (
    id bigint NOT NULL,
    business_id uuid NOT NULL,
    member_id uuid NOT NULL,
    version bigint NOT NULL,
    item jsonb NOT NULL,
    edit_key text,
    error_code text
);
ALTER TABLE public.recovery_items ALTER COLUMN id ADD GENERATED ALWAYS AS IDENTITY (
    SEQUENCE NAME public.recovery_items_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1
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
    customer_id uuid,
    member_id uuid NOT NULL,
    reason text NOT NULL,
    change jsonb NOT NULL,
    status text DEFAULT 'pending'::text NOT NULL,
    client_id uuid,
    delivery_id uuid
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
    assume_delivered_versions jsonb DEFAULT '[]'::jsonb NOT NULL,
    deleted_date date
);
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    refresh_token_hash text NOT NULL,
    previous_refresh_token_hash text,
    expires_at timestamp with time zone NOT NULL,
    device_name text,
    signed_in_at timestamp with time zone,
    code_entered_at timestamp with time zone,
    revoked_business_ids uuid[] DEFAULT '{}'::uuid[] NOT NULL
);
CREATE TABLE public.settlements (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    member_id uuid NOT NULL,
    date date NOT NULL,
    shift text NOT NULL,
    route_ids jsonb NOT NULL,
    lines jsonb NOT NULL,
    handed_over_paise integer NOT NULL,
    seen_carried_paise integer NOT NULL,
    is_reversed boolean NOT NULL,
    posting_count integer NOT NULL,
    saved_at timestamp with time zone NOT NULL,
    created_at timestamp with time zone NOT NULL,
    CONSTRAINT settlements_handed_over_not_negative CHECK ((handed_over_paise >= 0))
);
CREATE TABLE public.sign_in_codes (
    phone text NOT NULL,
    code_hash text NOT NULL,
    attempt_count integer DEFAULT 0 NOT NULL,
    expires_at timestamp with time zone NOT NULL,
    client_network text NOT NULL,
    foreign_attempt_count integer DEFAULT 0 NOT NULL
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
    note text,
    source_id uuid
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
    quantity numeric(15,3),
    effective_from date NOT NULL,
    product_id uuid,
    pattern text,
    weekdays integer[],
    custom_dates date[],
    shift text,
    interval_days integer,
    month_days integer[]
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
    tracked_from_date date,
    interval_days integer,
    month_days integer[],
    CONSTRAINT subscriptions_quantity_positive CHECK ((quantity > (0)::numeric))
);
CREATE TABLE public.supplier_entries (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    supplier_id uuid NOT NULL,
    date date NOT NULL,
    is_reversed boolean NOT NULL,
    created_at timestamp with time zone NOT NULL,
    type text NOT NULL,
    amount_paise integer NOT NULL,
    note text
);
CREATE TABLE public.supplier_orders (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    supplier_id uuid NOT NULL,
    date date NOT NULL,
    lines jsonb NOT NULL
);
CREATE TABLE public.suppliers (
    id uuid NOT NULL,
    business_id uuid NOT NULL,
    sync_version bigint NOT NULL,
    name text NOT NULL,
    phone text,
    active boolean NOT NULL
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
	(1, 'c10a12c4877a3c14c2dc8b95838ab5b77f1da1431711c8b969036bc027b48afe', 1799392392348),
	(2, 'f24e4bee0992292c68a7e3504d4e8701919363d3b23161dbb4bdc46839aaa87e', 1799413868464),
	(3, 'cfd73473827fb5efca16c3999064e4f528adf59778f72fec070a4df14b064484', 1799414061442),
	(4, 'd017d35a7c805016eaa260c0ac77d9d6d3d7f0750330c3f0c34e7f96c27f5dda', 1799414129259),
	(5, '694bd842b5159192c696ff1587cfffc3b026b3b10e9ad7f821b70e6a749139ad', 1799414220922),
	(6, '4958e5edb742f409f90a8418adec0a8b51b5d862f2453c57771c5f6b88704656', 1799414683239),
	(7, '3d42cca1230d2623a00933e80826cf049dc5ff8ee1cf7e725c7f467eadfdd9a6', 1799414777186),
	(8, 'c10f445cc80da6b2429dd188cf33ace0bf66af711fc3251081106a22a149588e', 1799414916699),
	(9, 'bf1091470bd65174727e9899ad9a328445454ecfdee1f2e50a4def0a3acaf7bb', 1799414966054),
	(10, 'ca51026f59f823e70acf73d2bd8d4bd0c19b083815a4b6fc2a3b15988d3a7680', 1799415095434),
	(11, '28244bee8c468a82a42db4a51bbb14c64b88f6b04c76aacd838db96b0f260fcc', 1799415600476),
	(12, 'c1d08270a77d11d9c2c113f70eab5c0efe7368cd0c5d0e1f578a44bd759e3820', 1799416040454),
	(13, '9fada403299ea585d04a176510cdbe92d8bf87a2d4668fc3152ad0e849d317a2', 1799416366167),
	(14, '7436a40f5661c03972f5a13e6a920a7dd40970ab5d14f8d3dc7f43647cc9b582', 1799416419344),
	(15, 'c353c59730d30e4811e8e414aca4f4dba28064755d3508e4af1cd9baac9e854c', 1799416797592),
	(16, '60f7ffd68f1c1dea481fbf8e3e1675170b3c41a77da3e3c6a60a8016ea13f1d3', 1799417011684),
	(17, '2b7f93bc9e8f2751fd65cb98620cf4defdc82f15cfd7d1ed7133c38c7f583927', 1799417253727),
	(18, '9625fe83eb11590d012ee257da593b975a61c4820f6cae1adb961c4b939c66ae', 1799417387630),
	(19, 'aa87ebbc92567555292d17e38838a7fa528a4be339b41a2d93c3540344be93a0', 1799417559152),
	(20, '6921a4e2f240d8693d935af494df823730e758000555a6179d90e7694e7043db', 1799417642135),
	(21, '1a43d83fddda1658240005265180a6e572ef7b2397b76325ce460c4c4fdacfd7', 1799417806068),
	(22, '48fea4ad01716be4e6c585d3003347fb3f649a1e633c080389447e3abf2a8ea4', 1799418035331),
	(23, 'efc433a7b1bb63b4d716021070c24a4e42c66f56c7f16e66baa228e12b221d75', 1799418637382),
	(24, 'd760334652d0e91cb82aa20899c893bd65c6dbc2c9d83eeb05f6eff59d3cef22', 1799425190114),
	(25, 'cf676db4888b310003ca49ddb3bc4d0c8900603bda2385ec907971819895ffcb', 1799425595796);
INSERT INTO public.account_closures VALUES
	('737c1c44-116f-46de-81fa-d3f22dd563ac', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '{ff3addd6-eadd-4b55-b3bd-34602cce92ba}', 7000, 0, 10000, 0, 11000, '2026-12-02 00:31:00.381+00');
INSERT INTO public.adjustments OVERRIDING SYSTEM VALUE VALUES
	('ae6db08a-a20c-4370-9a5e-43817ca59d55', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-12-01 00:31:00.29+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', -6000, NULL, '181dce3f-639e-4715-82f6-ae35398a1049');
INSERT INTO public.alerts VALUES
	('b1b57408-91e9-4dbf-b9a6-0e25f357db65', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 27, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'low_stock', '2026-12-02', '{}', '2026-12-02 00:31:00.063+00'),
	('bb87d82a-a0fa-4878-8745-61be9f1ef5ab', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 39, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'low_stock', '2026-12-03', '{}', '2026-12-03 00:31:00.096+00'),
	('5c1aac0c-abca-4772-9ca9-165eaa4c6c81', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 39, '4f41089c-1a08-43c2-bdb9-330582029c44', 'low_stock', '2026-12-03', '{}', '2026-12-03 00:31:00.096+00'),
	('35cf31a7-dcc5-4933-b95b-70defe712c4a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '4f41089c-1a08-43c2-bdb9-330582029c44', 'low_stock', '2026-12-04', '{}', '2026-12-04 00:31:01.758+00'),
	('af586b8b-f64a-4325-b61e-940b88df4608', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '4f41089c-1a08-43c2-bdb9-330582029c44', 'low_stock', '2026-12-01', '{f80b21c2-9010-4e67-9ead-de42f77787df,181dce3f-639e-4715-82f6-ae35398a1049}', '2026-12-01 00:31:00.071+00'),
	('0d56590a-7251-441a-bcc0-d8dd83145f33', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '4f41089c-1a08-43c2-bdb9-330582029c44', 'low_stock', '2026-12-02', '{181dce3f-639e-4715-82f6-ae35398a1049}', '2026-12-02 00:31:00.063+00');
INSERT INTO public.businesses VALUES
	('52826c62-fa3d-46c4-8677-5a72f51d7de3', 'Sai Water', 'hi', NULL, NULL, NULL, NULL, 'SW', 4, 'INR', 0, 1799432233986, '9ee4fa7f-3841-409e-9f3e-6a037dd9736a', '2026-10-01', '2026-10-01 00:31:00.099+00', 1799432233984, '2026-10-01 00:31:02.728+00', '2026-10-01 00:31:01.932+00', false, 1000, NULL, 'ask', '21:00', '2026-10-01'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'Gokul Dairy', 'en', '27AAPFU0939F1ZV', NULL, NULL, 'gokul@example', 'GD', 14, 'INR', 0, 64, '61128557-2c62-477b-9241-9f7b4f5d97c0', '2026-12-04', '2026-11-27 00:31:00.066+00', 0, NULL, NULL, true, 1000, '2026-12-03', 'ask', '20:00', NULL);
INSERT INTO public.cash_balances VALUES
	('f80b21c2-9010-4e67-9ead-de42f77787df', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 63),
	('181dce3f-639e-4715-82f6-ae35398a1049', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 64);
INSERT INTO public.cost_versions VALUES
	('c07e7915-da60-5c03-93b4-a4e44279f68b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, '4f41089c-1a08-43c2-bdb9-330582029c44', '2026-11-27', 2800),
	('79d622e6-04ba-5a80-87e7-3bf7324eb283', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', '2026-12-04', 1500),
	('78e6d8ab-c230-58db-879d-3a9192b33343', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '8106fcdc-5855-4623-b061-355d558bd6ce', '2026-12-04', 1500);
INSERT INTO public.credit_links OVERRIDING SYSTEM VALUE VALUES
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-12-02 00:31:00.818+00', 'b374bbc9-8dcb-59b4-979a-99b9084451d1', 'wLiBsHdyRfH1mVWBT6WlCzPOAmh8bMvqLxibFZtzbqk', 'rrn', '0bAyYoQnR-hXRAml6j2nD6XK_D2t_TlBht1aJMWvPxQ', false);
INSERT INTO public.customer_links VALUES
	('65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-12-04');
INSERT INTO public.customer_requests OVERRIDING SYSTEM VALUE VALUES
	('08768531-1c99-54e1-ac5d-ea6745fadfc3', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 33, 1, '2026-12-02 00:31:00.522+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 'pause', '2026-12-05', '2026-12-06', NULL, NULL, NULL, 'accepted', '{"quantities": [], "createdPauses": [{"id": "51ee842f-c44c-42c1-88ff-1083a458b8f6", "toDate": "2026-12-06", "fromDate": "2026-12-05", "subscriptionId": "cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee"}], "deletedPauses": []}'),
	('5a408cb9-e135-5bc1-a0ca-b5b9ce4aeb88', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 50, 4, '2026-12-04 00:31:00.311+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 'order', '2026-12-09', '2026-12-09', '4f41089c-1a08-43c2-bdb9-330582029c44', 'morning', 1.000, 'pending', NULL),
	('1850f630-b098-54aa-ad64-b2f0229ae46d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 51, 5, '2026-12-04 00:31:00.389+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 'order', '2026-12-10', '2026-12-10', '4f41089c-1a08-43c2-bdb9-330582029c44', 'morning', 1.000, 'pending', NULL),
	('119e485b-8dc6-5028-b95c-c4c2c5a8f8cc', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 52, 6, '2026-12-04 00:31:00.463+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 'order', '2026-12-11', '2026-12-11', '4f41089c-1a08-43c2-bdb9-330582029c44', 'morning', 1.000, 'pending', NULL),
	('2ee3f23a-36ec-52e6-a0e2-9fe73e2b0138', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 2, '2026-12-04 00:31:00.095+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 'order', '2026-12-07', '2026-12-07', '4f41089c-1a08-43c2-bdb9-330582029c44', 'morning', 1.000, 'accepted', '{"quantities": [{"date": "2026-12-07", "shift": "morning", "quantity": 2, "productId": "4f41089c-1a08-43c2-bdb9-330582029c44", "previousQty": null, "subscriptionId": "cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee"}], "createdPauses": [], "deletedPauses": []}'),
	('52d101f4-dcb0-5519-b2fb-81a90c185187', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 3, '2026-12-04 00:31:00.215+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 'order', '2026-12-08', '2026-12-08', '4f41089c-1a08-43c2-bdb9-330582029c44', 'morning', 1.000, 'accepted', '{"quantities": [{"date": "2026-12-08", "shift": "morning", "quantity": 2, "productId": "4f41089c-1a08-43c2-bdb9-330582029c44", "previousQty": null, "subscriptionId": "cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee"}], "createdPauses": [], "deletedPauses": []}');
INSERT INTO public.customers VALUES
	('ce8163b4-9ade-5a42-a598-788c0f413209', '52826c62-fa3d-46c4-8677-5a72f51d7de3', 2, 'Mohan', '9000000012', '', NULL, '7499e095-0c42-40c8-88c6-d789f3d9d53d', 1, NULL, NULL, NULL, NULL, true, 7500, 0, 0, 0, 0, '{}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('3abe9f41-ed45-426e-80a6-329c92cd80d2', '52826c62-fa3d-46c4-8677-5a72f51d7de3', 1799432233985, 'Omkar', NULL, '', NULL, NULL, 1, NULL, NULL, NULL, NULL, true, 0, 0, 0, 0, 0, '{}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('5f46f4b8-2eb5-4313-9dd3-f9a6a5daae4d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Acknowledged neighbour', NULL, '', NULL, 'bf4391a5-968c-4d8e-8b7c-386f824fb6e6', 1, NULL, NULL, NULL, NULL, true, 0, 0, 0, 0, 0, '{}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('d59f7f35-e570-41ed-9500-f5c78ff09790', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Farid', NULL, '', NULL, 'a31312c8-50a2-4c88-a47b-2d30280c103d', 1, NULL, NULL, NULL, 3000, true, 9000, 30000, 0, 4, 0, '{2026-11-30}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('cbbe4216-bce3-4bfb-ac75-249712b6eb09', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Kiran', NULL, '', NULL, '926415ad-1ceb-4052-92d2-3cfb2f96157b', 4, NULL, NULL, NULL, NULL, true, 0, 0, 0, 0, 0, '{2026-11-30}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('3fceeefb-1aa7-4a79-ae85-68708aedea05', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Indu', '9000000011', '', NULL, '926415ad-1ceb-4052-92d2-3cfb2f96157b', 2, NULL, 'mr', NULL, NULL, true, 1000, 0, 0, 2, 0, '{2026-11-30}', '[]', NULL, NULL, 'दोनदा बेल वाजवा', 'monthly', NULL),
	('7ceba093-24a1-4041-ab26-639ed89e8bfa', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Hari', NULL, '', NULL, '926415ad-1ceb-4052-92d2-3cfb2f96157b', 1, NULL, NULL, NULL, NULL, true, 6200, 0, 0, 0, 0, '{2026-11-30}', '[]', 'Sai Heights', 'A-101', NULL, 'monthly', NULL),
	('7d2d000b-d2f0-45fd-acb9-73998009a36d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Bala', NULL, '१२, शिवाजी नगर', NULL, '03c8b2a1-b4d5-4028-aa40-2cd3187c86dc', 2, NULL, NULL, NULL, NULL, true, 0, 0, 0, 0, 0, '{}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Jaya', NULL, '', NULL, '926415ad-1ceb-4052-92d2-3cfb2f96157b', 3, NULL, NULL, NULL, NULL, true, 11000, 0, 0, 0, 0, '{2026-11-30}', '[]', NULL, NULL, NULL, 'weekly', NULL),
	('1e2853e7-4af3-42b3-8926-4aaf1bf8c616', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Retained neighbour', NULL, '', NULL, 'fa881137-51a5-4e14-854d-3075e3056b8a', 1, NULL, NULL, NULL, NULL, true, 0, 0, 0, 0, 0, '{}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('f6620fab-c454-4493-a358-72c204625b1d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Retained', NULL, '', NULL, 'fa881137-51a5-4e14-854d-3075e3056b8a', 2, NULL, NULL, NULL, NULL, true, -1500, 10000, 0, 0, 2, '{}', '[]', 'Retained', '1', NULL, 'monthly', NULL),
	('57d5d972-54fa-4a12-b029-89f64b98266e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Acknowledged', NULL, '', NULL, 'bf4391a5-968c-4d8e-8b7c-386f824fb6e6', 2, NULL, NULL, NULL, NULL, true, -1500, 10000, 0, 0, 2, '{}', '[]', 'Acknowledged', '1', NULL, 'monthly', NULL),
	('6d8ccc89-9193-4379-8688-12af86bedecb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 63, 'Gita', NULL, '', NULL, '03c8b2a1-b4d5-4028-aa40-2cd3187c86dc', 3, NULL, NULL, NULL, NULL, true, 1300, 0, 0, 0, 0, '{2026-11-30}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 64, 'Asha', NULL, '', NULL, '03c8b2a1-b4d5-4028-aa40-2cd3187c86dc', 1, NULL, NULL, NULL, NULL, true, 3000, 0, 0, 0, 0, '{2026-11-30}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Lata', NULL, '', NULL, '926415ad-1ceb-4052-92d2-3cfb2f96157b', 5, NULL, NULL, NULL, NULL, false, 11000, 0, 0, 0, 0, '{2026-11-30,2026-12-02}', '[]', NULL, NULL, NULL, 'monthly', '2026-12-02'),
	('6beee8ec-d994-494d-9524-cd5d6acee459', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Esha', NULL, '', NULL, '40dd6532-e873-45cb-9617-7530968b28a5', 3, NULL, NULL, NULL, NULL, true, 2300, 0, 0, 0, 0, '{2026-11-30}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Deepa', NULL, '', NULL, '40dd6532-e873-45cb-9617-7530968b28a5', 2, NULL, NULL, NULL, NULL, true, 24000, 0, 0, 0, 0, '{2026-11-30}', '[]', NULL, NULL, NULL, 'monthly', NULL),
	('58239acf-4619-4856-b31b-218d1a9e07d3', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 64, 'Chitra', NULL, '', NULL, '03c8b2a1-b4d5-4028-aa40-2cd3187c86dc', 4, NULL, NULL, NULL, NULL, true, 24000, 0, 0, 0, 0, '{2026-11-30}', '[{"toDate": "2026-12-01", "routeId": "40dd6532-e873-45cb-9617-7530968b28a5", "sequence": 1}]', NULL, NULL, NULL, 'monthly', NULL);
INSERT INTO public.deleted_rows VALUES
	('74092c1f-e136-42c6-b5b0-2e6a745f0477', 'customers', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '74092c1f-e136-42c6-b5b0-2e6a745f0477', '{"id": "74092c1f-e136-42c6-b5b0-2e6a745f0477", "flat": null, "name": "Deleted", "gstin": null, "notes": null, "phone": null, "active": true, "pageUrl": null, "routeId": null, "building": null, "canCount": 0, "landmark": null, "language": null, "sequence": 1, "crateCount": 0, "addressLine": "", "bottleCount": 0, "balancePaise": 0, "billingCycle": "monthly", "depositPaise": 0, "formerRoutes": [], "unbilledPaise": null, "pageOpenedDate": null, "unbilledMonths": null, "lockedThroughDates": [], "monthlyChargePaise": null, "deliveryInstruction": null}', '2026-12-03');
INSERT INTO public.deleted_users VALUES
	('9ca9a005-506d-459e-b3c7-650bfe59f576');
INSERT INTO public.deliveries VALUES
	('cb514aef-c49f-5889-b9f6-c2ce2915324a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f6620fab-c454-4493-a358-72c204625b1d', 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', '3818cdb5-06b2-4e13-bb00-05c0a7319c69', '2026-12-04', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 2000, 'manual', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-04 00:31:01.727+00', NULL, 61, NULL, NULL, '22d6af6f-fc13-4ea2-b70d-fc34e2119ff0', NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('fae701d1-2202-5bea-9d58-ea91623e9522', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-12-07', 'morning', 1.000, 1.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, 61, NULL, 2.000, 'db43a63a-bb46-4355-aac5-55842719f851', '[{"id": "db43a63a-bb46-4355-aac5-55842719f851", "shift": "morning", "status": "pending", "extraQty": 1, "markedAt": "2026-12-04T00:31:01.758Z", "markedBy": "181dce3f-639e-4715-82f6-ae35398a1049", "productId": "4f41089c-1a08-43c2-bdb9-330582029c44", "markSource": "manual", "seenMarkId": null, "skipReason": null, "expectedQty": 1}]', NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('909f3232-e284-5ad4-afc7-e479246a75a1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '57d5d972-54fa-4a12-b029-89f64b98266e', '8106fcdc-5855-4623-b061-355d558bd6ce', '111373c1-572c-47fb-aba5-f8af3389ae13', '2026-12-04', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 2000, 'manual', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-04 00:31:02.246+00', NULL, 62, NULL, NULL, '8a34d919-8e2e-4193-96ee-639f061f8979', NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('b02a54aa-c3e6-5434-8ce9-0843237bb26c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-12-08', 'morning', 1.000, 1.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, 62, NULL, 2.000, 'b3411f37-bed8-45b5-b724-e6ebbd5d3026', '[{"id": "b3411f37-bed8-45b5-b724-e6ebbd5d3026", "shift": "morning", "status": "pending", "extraQty": 1, "markedAt": "2026-12-04T00:31:02.259Z", "markedBy": "181dce3f-639e-4715-82f6-ae35398a1049", "productId": "4f41089c-1a08-43c2-bdb9-330582029c44", "markSource": "manual", "seenMarkId": null, "skipReason": null, "expectedQty": 1}]', NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('43003b33-1128-5b50-b8c2-502fbf5e16f5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '4f41089c-1a08-43c2-bdb9-330582029c44', '369e73c4-4c1d-429b-bcc8-f8eb0a51ed0c', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', NULL, 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('9ec5e36b-208e-530c-a3b9-ee465cfc3b5a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '3fceeefb-1aa7-4a79-ae85-68708aedea05', 'cc7db40f-19fe-4762-8d6e-e683a7f35e4f', 'a339d194-4323-463e-9434-59a88b31ab91', '2026-11-27', 'morning', 2.000, 0.000, 2.000, 'delivered', NULL, 3000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', '98cc770d-dc1b-4d0d-a3e9-1f84a91549d8', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, 1, NULL, NULL, 7, DEFAULT, DEFAULT),
	('3ce1c39f-4649-58a3-b533-9d9ea0f82dcc', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', 'd24621bb-8a49-476e-9be2-c9a90357a0f7', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('5c1a493d-b3e5-5c11-af06-ec23c054e9f3', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', '17e7d752-62c1-422b-b848-ddbdf92ec6e6', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('a63a7cec-e569-5b4d-ba71-1861e8460ea8', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 'da7911b1-2a9c-4fd9-8d7a-e658298a1207', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', '71421b5e-0261-42be-aeec-64c032564246', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('67702739-d429-5248-a1c7-3b5224d80516', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', '2999c21e-63d6-431c-8db7-07858961c638', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('c5793aee-99be-5936-8e4d-bb2fac32aad0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'c7cd3e4f-b671-441d-b928-6134ac9d120f', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', '6ff93bcb-9871-4a21-9c0c-426c2cafeb27', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('b3767eab-9621-5bad-8ca2-d45b2ecff215', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 1800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', '9d6bcdc7-de9b-4422-8a4a-430e706d5b8f', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('2f81e2c3-2fc7-57ce-bab5-fdfe3890c634', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', 'b29c7327-8a74-4f66-8109-52e36a568195', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('3eb1e7aa-fc6d-5e57-8197-0def06f4dbca', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '5d2dec26-7889-49e4-9d03-1f42b15e43fc', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-27 00:31:00.028+00', '83f51c81-1a55-48a3-a38f-efd21e117f19', 7, NULL, NULL, 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', NULL, NULL, NULL, NULL, NULL, 7, DEFAULT, DEFAULT),
	('0c340023-740f-52ff-9a7e-c64ccdd80484', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-11-27', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-11-28 00:31:00.016+00', NULL, 8, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('bbcedf09-e468-5417-ad62-307eccd435fd', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '4f41089c-1a08-43c2-bdb9-330582029c44', '369e73c4-4c1d-429b-bcc8-f8eb0a51ed0c', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', NULL, 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('ca2cb4b6-4ab9-5e26-91e0-1692e066c586', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', '373f8040-8ec6-41a2-abf6-b82789b299aa', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('27f3c969-e0ea-5fd3-9807-b28b612a21b2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', '7ef2c1a5-bb72-42cd-945f-3391fedf1f1b', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('a279c327-5f11-504c-b10d-f953ba88f0c5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 'da7911b1-2a9c-4fd9-8d7a-e658298a1207', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', 'b50a87ee-d4d4-4ef9-a771-3d04cbbdd8b1', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('cd26834b-6b6e-521a-8c2c-77786ffe472d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', 'd4cde181-40d9-4a87-a172-8f973bc6b120', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('f1ac9644-7761-5940-95fe-2ef4508693d0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'c7cd3e4f-b671-441d-b928-6134ac9d120f', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', '9e23d77d-1d25-415a-bc43-f5c64b3ede79', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('316303a3-7437-512f-8ef3-e3fd2b23de15', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 1800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', '6ac34c9b-4c96-4bff-85db-b9f2277f9ac9', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('4574d08d-3bb9-5522-a583-f6eb5ceeb3f7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', '16591cb0-5b25-434f-ac7e-4551e7ea4866', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('3b1ca4ab-ca89-5c84-a9fb-ba602e046d60', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-11-29 00:31:00.017+00', NULL, 10, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('4d1e09df-d102-5393-883c-aeade3560070', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', '79740bc1-5930-4be3-bda9-b78c185bd409', 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('1987dc63-7a2e-5acc-bf67-369e03be5c02', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', 'b8991242-4757-4c0b-bcf3-fcb566c8354f', 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('19cad5fa-f99b-591a-b804-5d64f6c8eeab', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 'da7911b1-2a9c-4fd9-8d7a-e658298a1207', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', '997fa8d3-08ee-4587-bdd8-8b60d4c6a510', 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('70e0993f-c903-5ffd-b9ed-266b4ba055cf', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', '315a437d-8dd4-4ca7-85f6-d2ba228ff458', 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('71b154f7-b279-5a54-8d05-d26f030051eb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'cbbe4216-bce3-4bfb-ac75-249712b6eb09', 'f90b7245-837f-4d73-ac2f-62b3a6cf96ae', '0d963594-f429-41e7-b5a4-159a4215e08e', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', '3a961bb7-cca0-4468-9069-beeffc096ef1', 9, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('ae423bb0-d53c-549a-a2fe-8e695ea75a14', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '4f41089c-1a08-43c2-bdb9-330582029c44', '369e73c4-4c1d-429b-bcc8-f8eb0a51ed0c', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', NULL, 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('7af114f5-55d5-55b2-9a36-3f3b993fe2a0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', '9f616c9f-04f4-4bab-a150-da68ba5daa37', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('253102fc-af40-5ebf-8f24-3d88209fd93b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', 'e30364f1-f824-45f4-a140-8adef78edb27', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('6742f7b4-a7e2-56eb-a364-28771d77dcd4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 'da7911b1-2a9c-4fd9-8d7a-e658298a1207', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', '5a881513-2e6c-4510-93f4-2d8670c0addb', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('329dd4f2-e647-5ea1-972f-c52cae104825', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', 'ea84e13d-6031-465f-b35c-10ae4e5ef3d9', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('75b9b43a-ea56-5b57-804f-b7ebfae04a07', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'c7cd3e4f-b671-441d-b928-6134ac9d120f', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', '0a18cc27-d2eb-4e37-a258-54d454c1a792', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('1f0c911e-16a5-51c2-824b-864982338e0c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 1800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', '8169b41d-6ec9-453a-8c93-93e892bb17d3', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('7db82229-a0c8-5714-b67b-75aee8d98516', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', '8bbc8ffc-8501-4530-8a67-53e715665026', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('7a48e0c6-bae6-535c-a8ac-15bb0cbffb9a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '5d2dec26-7889-49e4-9d03-1f42b15e43fc', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-29 00:31:00.089+00', 'cb141393-8cbb-44cd-861e-33786b38e6b3', 11, NULL, NULL, '211d619b-5030-4500-9ede-7742b317d0e7', NULL, NULL, NULL, NULL, NULL, 11, DEFAULT, DEFAULT),
	('2fe94774-26ba-56d0-9459-0ab1526ae087', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-11-29', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-11-30 00:31:00.029+00', NULL, 12, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('c320f331-2d95-5a26-98bb-ac504eaf6456', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '4f41089c-1a08-43c2-bdb9-330582029c44', '369e73c4-4c1d-429b-bcc8-f8eb0a51ed0c', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', NULL, 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('7d93b3a1-2023-559a-9795-a4f0cddfc736', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', 'eb19deb1-89dd-49d3-b84c-fc1f07afa529', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('9e08cade-f4e4-5fe9-a629-f77268d7f91d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', '2e66e5ab-bf31-43bf-8816-8070e597e2a7', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('3a33163f-b006-59ed-a294-29b75e700bb6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 'da7911b1-2a9c-4fd9-8d7a-e658298a1207', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', '54102a6f-a7ab-4178-a45f-a766e9ddce54', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('25ccb9d6-25be-5c17-b6c2-010109846582', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', 'eb9ddf33-dea9-44ea-83fb-c932c76b9c45', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('9617ae76-25e9-58f8-a7c2-a08ab71d88db', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'c7cd3e4f-b671-441d-b928-6134ac9d120f', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', '4ba169eb-515d-42a1-9552-68166b7c8ef3', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('d6ad288f-d28d-5452-91c8-0e28d9155b78', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 1800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', '4d093b3a-c111-4bb2-9799-ed91285178e1', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('b825407b-a30d-578b-93df-cbb5345dbe89', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', '2605c151-d536-4fd8-9cf4-55b61ed407b0', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('5e0b38ca-39a5-5fa1-b312-556d9b5b5d38', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '5d2dec26-7889-49e4-9d03-1f42b15e43fc', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-30 00:31:00.101+00', '7ec6932c-9db7-4dc6-b374-dfa249a586d8', 13, NULL, NULL, '4f5f5a32-ac05-45ad-a60f-66fce0db324e', NULL, NULL, NULL, NULL, NULL, 13, DEFAULT, DEFAULT),
	('f5dbdd62-02ae-5033-9bbc-db589c29e8c2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-11-30', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-01 00:31:00.011+00', NULL, 15, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('e47901fc-be79-5bec-927f-8d5f592528da', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '4f41089c-1a08-43c2-bdb9-330582029c44', '369e73c4-4c1d-429b-bcc8-f8eb0a51ed0c', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-01 00:31:00.071+00', NULL, 16, NULL, NULL, '0e464775-dd1c-4cb5-88c5-bb96b838a7cf', NULL, NULL, NULL, NULL, NULL, 16, DEFAULT, DEFAULT),
	('8bf0f422-8913-5995-b69b-8618fc26920d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-01 00:31:00.071+00', '99fb17dd-e16a-42ca-9637-5bdb87e73632', 16, NULL, NULL, '0e464775-dd1c-4cb5-88c5-bb96b838a7cf', NULL, NULL, NULL, NULL, NULL, 16, DEFAULT, DEFAULT),
	('de82ee3c-95a1-5c6c-92c2-98823a4f02bf', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-01 00:31:00.071+00', 'e4442719-7853-4ff2-b8a7-42e2a074f203', 16, NULL, NULL, '0e464775-dd1c-4cb5-88c5-bb96b838a7cf', NULL, NULL, NULL, NULL, NULL, 16, DEFAULT, DEFAULT),
	('ceb9d9a1-c6cc-5430-8af2-29d51b2b2bce', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 1800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-01 00:31:00.071+00', '5d50d779-3f49-49c6-9918-44a9ab202899', 16, NULL, NULL, '0e464775-dd1c-4cb5-88c5-bb96b838a7cf', NULL, NULL, NULL, NULL, NULL, 16, DEFAULT, DEFAULT),
	('53af50e6-7b6e-50f9-8ba0-ac3d5462d240', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-01 00:31:00.071+00', 'af16c186-8c64-43ec-b442-34540a7c6cb0', 16, NULL, NULL, '0e464775-dd1c-4cb5-88c5-bb96b838a7cf', NULL, NULL, NULL, NULL, NULL, 16, DEFAULT, DEFAULT),
	('ab980029-ef88-5cab-90e8-a021216820d3', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '5d2dec26-7889-49e4-9d03-1f42b15e43fc', '2026-12-01', 'morning', 2.000, 0.000, 2.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-01 00:31:00.071+00', '280b735f-a546-4320-be1f-13646ebcfed3', 16, NULL, NULL, '0e464775-dd1c-4cb5-88c5-bb96b838a7cf', NULL, NULL, NULL, NULL, NULL, 16, DEFAULT, DEFAULT),
	('bfc5667a-44b6-5b22-afe1-639b95785d35', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '5d2dec26-7889-49e4-9d03-1f42b15e43fc', '2026-11-28', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6000, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-11-28 00:31:00.089+00', '3550bcc1-11ee-4ccf-bad3-1f6481a23952', 21, NULL, NULL, 'e39e498c-33c5-42fd-8803-b229f1e4d376', NULL, NULL, NULL, NULL, NULL, 9, DEFAULT, DEFAULT),
	('253d113e-3900-5785-b150-b1b97f90355f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-12-01', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-02 00:31:00.01+00', NULL, 26, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('91e6870b-62dc-5d52-93f2-92363d1d390b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '4f41089c-1a08-43c2-bdb9-330582029c44', '369e73c4-4c1d-429b-bcc8-f8eb0a51ed0c', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', NULL, 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('b30f03ab-375f-5abb-810d-c1da5e70226b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-03 00:31:00.01+00', NULL, 38, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('0005f09b-4ed0-5e95-9255-cdbcb4fe9464', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'c7cd3e4f-b671-441d-b928-6134ac9d120f', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', '9c1f3a4a-4afe-4998-8f14-ee7ff7e039f3', 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('adabc596-4c42-5080-a331-0724b524c421', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 1800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', 'bef8cf32-a96f-4d03-9ad5-f6746b225ffb', 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('612b9cfc-e068-5fc5-ab0a-c06ab25b7b51', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5900, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.063+00', '1badc411-f579-4a57-8e04-f6e9dec6e018', 27, NULL, NULL, '45527247-46a5-4b08-b22e-efc46bc4bf9e', NULL, NULL, NULL, NULL, NULL, 27, DEFAULT, DEFAULT),
	('9169578f-1fd4-46de-840c-af36ac1a52db', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', NULL, '2026-12-02', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3000, 'manual', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02 00:31:00.215+00', '0624164b-4789-4094-89fd-20216deaecb7', 29, NULL, NULL, '38a00cda-ad47-4477-95dd-e7509dfdd1bc', NULL, NULL, NULL, 3000, '38a00cda-ad47-4477-95dd-e7509dfdd1bc', NULL, DEFAULT, DEFAULT),
	('e48b1f2f-a5eb-5639-afcb-b2f6f867d3e7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.087+00', NULL, 39, NULL, NULL, 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', NULL, NULL, NULL, NULL, NULL, 39, DEFAULT, DEFAULT),
	('0e369732-8658-5cda-9e45-097abc1ac8ac', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 3500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.087+00', '9aaa5264-4e4e-492a-a590-519b6e7a11f2', 39, NULL, NULL, 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', NULL, NULL, NULL, NULL, NULL, 39, DEFAULT, DEFAULT),
	('0d587989-f1c5-5865-80e6-3ae0a5b9f266', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 'da7911b1-2a9c-4fd9-8d7a-e658298a1207', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.087+00', 'efeafa47-0369-4785-aeae-e8691b354307', 39, NULL, NULL, 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', NULL, NULL, NULL, NULL, NULL, 39, DEFAULT, DEFAULT),
	('f13e377b-6c76-52f5-82a9-8ea91ff2d0c1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'c7cd3e4f-b671-441d-b928-6134ac9d120f', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 6400, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.087+00', 'c38499dd-20d6-471c-9d10-b9577ddf3839', 39, NULL, NULL, 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', NULL, NULL, NULL, NULL, NULL, 39, DEFAULT, DEFAULT),
	('cec56d71-8908-5627-8f56-bf880885e0c3', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 1800, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.087+00', 'd3e595e8-7ce7-4117-8590-47a1839596f5', 39, NULL, NULL, 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', NULL, NULL, NULL, NULL, NULL, 39, DEFAULT, DEFAULT),
	('af4aaf16-5998-517b-96dd-00e114f91224', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 5900, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.087+00', 'a743a20c-a778-457f-8c3f-eb92a5e811dc', 39, NULL, NULL, 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', NULL, NULL, NULL, NULL, NULL, 39, DEFAULT, DEFAULT),
	('9e30d1d9-ffba-5678-81d1-919e725f2e13', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '5d2dec26-7889-49e4-9d03-1f42b15e43fc', '2026-12-03', 'morning', 2.000, 0.000, 2.000, 'delivered', NULL, 6400, 'bulk', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.087+00', 'b622f864-a016-44c3-bc87-ec44cdc54f2f', 39, NULL, NULL, 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', NULL, NULL, NULL, NULL, NULL, 39, DEFAULT, DEFAULT),
	('fd89ad85-c0f6-5031-85b3-2c75d6d82fcb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'manual', '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03 00:31:00.361+00', NULL, 45, '2026-12-03 00:31:00.087+00', NULL, '080174b1-311b-4d2f-a3f7-7dcb5b92acf3', '[{"id": "e452543f-0598-4a46-9da0-f37a9be05557", "shift": "morning", "status": "skipped", "extraQty": 0, "markedAt": "2026-12-03T00:31:00.313Z", "markedBy": "f80b21c2-9010-4e67-9ead-de42f77787df", "productId": "35458807-2229-4175-bab4-18004cd10089", "markSource": "manual", "seenMarkId": "cd3012e6-e0a0-40bc-acbe-f643f45ba4f0", "skipReason": "closed", "expectedQty": 1}, {"id": "080174b1-311b-4d2f-a3f7-7dcb5b92acf3", "shift": "morning", "status": "delivered", "extraQty": 0, "markedAt": "2026-12-03T00:31:00.361Z", "markedBy": "181dce3f-639e-4715-82f6-ae35398a1049", "productId": "35458807-2229-4175-bab4-18004cd10089", "markSource": "manual", "seenMarkId": null, "skipReason": null, "expectedQty": 1}]', '{cd3012e6-e0a0-40bc-acbe-f643f45ba4f0}', NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('86c08f32-13e1-53ad-8db6-7a0cd87062c5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '5d2dec26-7889-49e4-9d03-1f42b15e43fc', '2026-12-11', 'morning', 3.000, 1.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, 45, NULL, 4.000, 'f9df26a8-3f87-4974-957a-dfac4c46ceff', '[{"id": "f9df26a8-3f87-4974-957a-dfac4c46ceff", "shift": "morning", "status": "pending", "extraQty": 1, "markedAt": "2026-12-03T00:31:00.480Z", "markedBy": "181dce3f-639e-4715-82f6-ae35398a1049", "productId": "77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2", "markSource": "manual", "seenMarkId": null, "skipReason": null, "expectedQty": 3}]', NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('d4eae571-1691-55c0-9be2-a900075c19a7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-12-06', 'morning', 1.000, 2.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, 45, NULL, 3.000, '37026e80-52ea-423b-bf05-2a0a241e2da3', '[{"id": "37026e80-52ea-423b-bf05-2a0a241e2da3", "shift": "morning", "status": "pending", "extraQty": 2, "markedAt": "2026-12-03T00:31:00.486Z", "markedBy": "181dce3f-639e-4715-82f6-ae35398a1049", "productId": "0aa098f5-6fed-4a20-afa4-e857ce9336cd", "markSource": "manual", "seenMarkId": null, "skipReason": null, "expectedQty": 1}]', NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('a7b6920c-92e5-4977-9536-0011e8b51c51', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', NULL, '2026-12-05', 'morning', 2.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, '6e464359-93c2-4b28-baea-c60fd5ec5422', 45, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('cf5c9297-fb2e-5182-9fc6-3b371797d7b7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-12-03', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 4000, 'assumed', NULL, '2026-12-04 00:31:00.018+00', NULL, 46, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('e93af1f9-10fd-5b04-b2e4-d52856bd5d2d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', '1c18247b-8e37-45df-b7f6-58e96941da24', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('b8d5710a-174f-5d18-860d-78465d81d2e0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('5a9a76be-fef1-53c2-911c-18b7cf12a9a1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('d29729d1-0b1d-5957-a951-429d4756cbb2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '78f16504-4e8d-40b2-bc4a-343629a8f27e', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('bf7bdbae-2cec-5d31-90eb-b9b58534411a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '3fceeefb-1aa7-4a79-ae85-68708aedea05', 'cc7db40f-19fe-4762-8d6e-e683a7f35e4f', 'a339d194-4323-463e-9434-59a88b31ab91', '2026-12-04', 'morning', 2.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('5a85ecf7-e4ab-5221-af27-3a5ae007b9d5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'c7cd3e4f-b671-441d-b928-6134ac9d120f', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('b170f9f0-e292-55fe-ade7-a56db016361f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('1042e19e-6235-550f-afa3-78cb260a2313', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 'da7911b1-2a9c-4fd9-8d7a-e658298a1207', '2026-12-04', 'morning', 1.000, 0.000, 0.000, 'pending', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT),
	('2a041465-9ca1-5e16-87cb-bf83bd298e0e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', '286fba05-8054-434c-bdda-75fb2b3409b6', '2026-12-04', 'morning', 1.000, 0.000, 1.000, 'delivered', NULL, 500, 'manual', 'f80b21c2-9010-4e67-9ead-de42f77787df', '2026-12-04 00:31:01.604+00', NULL, 59, NULL, NULL, 'fbe17ef9-da87-491d-8053-71ed4958d9a0', NULL, NULL, NULL, NULL, NULL, NULL, DEFAULT, DEFAULT);
INSERT INTO public.delivery_adjustments VALUES
	('ae6db08a-a20c-4370-9a5e-43817ca59d55', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'bfc5667a-44b6-5b22-afe1-639b95785d35', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '2026-11-28', 1.000, 0.000, 6000, '2026-12-01 00:31:00.29+00', NULL, 0, NULL);
INSERT INTO public.deposit_entries OVERRIDING SYSTEM VALUE VALUES
	('1632027c-8bab-5f43-9ef3-8486bc9313fd', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-11-27 00:31:00.296+00', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '2026-11-27', 'received', 30000, NULL, NULL, NULL),
	('7db52f1c-da48-59b3-b7fd-3b2474b45adb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2026-11-27 00:31:00.296+00', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '2026-11-27', 'received', 10000, NULL, NULL, NULL),
	('bceb1bb5-dd8b-4b45-8f0e-9984d30bf603', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 3, '2026-12-02 00:31:00.381+00', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '2026-12-02', 'applied', 10000, NULL, '181dce3f-639e-4715-82f6-ae35398a1049', NULL),
	('b5adfa12-2919-454d-81c2-55f429890558', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 4, '2026-12-04 00:31:01.758+00', 'f6620fab-c454-4493-a358-72c204625b1d', '2026-12-04', 'received', 10000, 'cash', '181dce3f-639e-4715-82f6-ae35398a1049', 61),
	('73395125-3a26-4624-84e4-c8cf275735f4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 5, '2026-12-04 00:31:02.259+00', '57d5d972-54fa-4a12-b029-89f64b98266e', '2026-12-04', 'received', 10000, 'cash', '181dce3f-639e-4715-82f6-ae35398a1049', 62);
INSERT INTO public.devices VALUES
	('1a488964-bef4-4c70-94d4-2bad653b9dfe', '181dce3f-639e-4715-82f6-ae35398a1049', 'owner-push-token', 'android');
INSERT INTO public.due_follow_ups VALUES
	('c44ca1ff-8c32-55ed-a685-14d4035b4bc1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'f6620fab-c454-4493-a358-72c204625b1d', 'reminder', '2026-12-04'),
	('dd95d15b-b4d8-530b-bec3-815bb91cba73', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '57d5d972-54fa-4a12-b029-89f64b98266e', 'reminder', '2026-12-04');
INSERT INTO public.expenses VALUES
	('c57d4db4-fbe5-4367-a70f-8b8195315483', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, 'fuel', 2000, '2026-12-03', 'Scooter', 'f80b21c2-9010-4e67-9ead-de42f77787df', false, '2026-12-03 00:31:00.491+00'),
	('8a0de477-bfc6-444d-a5cf-1388e43e1c94', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, 'rent', 90000, '2026-12-03', NULL, NULL, true, '2026-12-03 00:31:00.491+00'),
	('a46c671b-0ad4-4015-a141-42dddfeb729c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'packaging', 2500, '2026-12-04', NULL, NULL, false, '2026-12-04 00:31:01.758+00'),
	('7b7421cb-6fa2-4cf7-b352-b18b7da1dd5d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'packaging', 2500, '2026-12-04', NULL, NULL, false, '2026-12-04 00:31:02.259+00');
INSERT INTO public.holidays VALUES
	('a7bb41c1-a9ed-46c5-b3dc-b5e4af09bb65', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 14, '2026-12-01', '2026-12-01', '40dd6532-e873-45cb-9617-7530968b28a5', NULL, 'Road closed'),
	('f5da2c72-5722-40cd-b3c7-2fb592b649b4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '2026-12-12', '2026-12-12', 'fa881137-51a5-4e14-854d-3075e3056b8a', NULL, NULL),
	('64fcf293-41bf-4104-a0d9-bd86b9e7947c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '2026-12-12', '2026-12-12', 'bf4391a5-968c-4d8e-8b7c-386f824fb6e6', NULL, NULL);
INSERT INTO public.ignored_payers VALUES
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'COnnEw5vsYyv4qc228oGRZkngTnikkSAYok2xtCrq7M');
INSERT INTO public.imports VALUES
	('09372e64-a9d6-48e8-b441-32dd2485fedd', '52826c62-fa3d-46c4-8677-5a72f51d7de3', 'customers', 'a76398ae078d2ad42ca4f76a0f5d986fd4e527b6ff9deb3be28ace6afbf34f69', 1, '{"sheetNames":[""],"sheetIndex":0,"columns":[{"title":"Name","sample":"Mohan","field":"name"},{"title":"Phone","sample":"9000000012","field":"phone"},{"title":"Route","sample":"Camp","field":"route"},{"title":"Opening balance","sample":"75","field":"openingDue"}],"openQuestionCount":0,"questions":[],"rowCount":1,"errorCount":0,"errors":[],"warnings":[],"customerCount":1,"updatedCustomerCount":0,"subscriptionCount":0,"openingBalanceTotalPaise":7500,"advanceTotalPaise":0,"depositTotalPaise":0,"dailyQuantities":[],"ownPriceCount":0,"ownPrices":[],"newProductNames":[],"newRouteNames":["Camp"],"sampleCustomers":[{"name":"Mohan","phone":"9000000012","addressLine":"","building":null,"flat":null,"notes":null,"openingBalancePaise":7500,"subscriptions":[]}],"updates":[]}', '{"effects":[{"kind":"delete","table":"customers","id":"ce8163b4-9ade-5a42-a598-788c0f413209"}],"routeChanges":[],"customerIds":["ce8163b4-9ade-5a42-a598-788c0f413209"],"productIds":[],"newRouteIds":["7499e095-0c42-40c8-88c6-d789f3d9d53d"]}', 2, '2026-10-01 00:31:01.796+00');
INSERT INTO public.invoice_messages VALUES
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0e8ebb55-ab1f-44c5-bbd6-04a55e212a2c', '2026-12-02 00:31:00.182+00');
INSERT INTO public.invoices VALUES
	('8c3f4570-db91-4a55-b116-9ee15ec3873d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Asha", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":6000,"amountPaise":24000}]', 0, 24000, 10000, DEFAULT, 4, 0, 0, 0, 0, 1, 'GD-2611-0001', '2026-12-01', NULL, NULL),
	('29e3c24a-2910-4349-9fcc-d8fb02322559', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6d8ccc89-9193-4379-8688-12af86bedecb', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Gita", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"35458807-2229-4175-bab4-18004cd10089","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":3.000,"pricePaise":500,"amountPaise":1500}, {"productId":"35458807-2229-4175-bab4-18004cd10089","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":1.000,"pricePaise":800,"amountPaise":800}]', 0, 2300, 0, DEFAULT, 4, 0, 0, 0, 0, 3, 'GD-2611-0003', '2026-12-01', NULL, NULL),
	('55c03f61-e261-44b9-8ae9-969da74142c6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '58239acf-4619-4856-b31b-218d1a9e07d3', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Chitra", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":6000,"amountPaise":24000}]', 0, 24000, 0, DEFAULT, 4, 0, 0, 0, 0, 4, 'GD-2611-0004', '2026-12-01', NULL, NULL),
	('5555fcba-34da-4590-99bc-f6f9174e0e51', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Deepa", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":6000,"amountPaise":24000}]', 0, 24000, 0, DEFAULT, 4, 0, 0, 0, 0, 5, 'GD-2611-0005', '2026-12-01', NULL, NULL),
	('dd071625-ae63-47c0-803c-62da8de6bf9b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '6beee8ec-d994-494d-9524-cd5d6acee459', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Esha", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"35458807-2229-4175-bab4-18004cd10089","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":3.000,"pricePaise":500,"amountPaise":1500}, {"productId":"35458807-2229-4175-bab4-18004cd10089","name":"Paper","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":1.000,"pricePaise":800,"amountPaise":800}]', 0, 2300, 0, DEFAULT, 4, 0, 0, 0, 0, 6, 'GD-2611-0006', '2026-12-01', NULL, NULL),
	('c6ec0edd-d320-45ce-9776-b31b815056b8', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Farid", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"0aa098f5-6fed-4a20-afa4-e857ce9336cd","name":"Water","unit":"L","packSize":20.000,"hsnCode":"2201","gstRatePercent":12.000,"qty":4.000,"pricePaise":4000,"amountPaise":16000}]', 3000, 19000, 0, DEFAULT, 4, 30000, 0, 6, 0, 7, 'GD-2611-0007', '2026-12-01', NULL, NULL),
	('73dcf53c-e190-4ee8-a7f8-14bd3bdb1b5e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Hari", "addressLine" : "A-101, Sai Heights", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"2ed81129-a127-4cfe-8beb-cf3c07ed0ffb","name":"Times","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":1.000,"pricePaise":46500,"amountPaise":6200,"monthly":{"monthDayCount" : 30, "dayCount" : 4, "periods" : [{"subscriptionId":"78f16504-4e8d-40b2-bc4a-343629a8f27e","fromDate":"2026-11-27","toDate":"2026-11-30","qty":1.000}]}}]', 0, 6200, 0, DEFAULT, 4, 0, 0, 0, 0, 8, 'GD-2611-0008', '2026-12-01', NULL, NULL),
	('0e8ebb55-ab1f-44c5-bbd6-04a55e212a2c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '3fceeefb-1aa7-4a79-ae85-68708aedea05', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Indu", "addressLine" : "", "landmark" : null, "phone" : "9000000011", "gstin" : null}', '[{"productId":"cc7db40f-19fe-4762-8d6e-e683a7f35e4f","name":"Jar","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":18.000,"qty":2.000,"pricePaise":3000,"amountPaise":6000}]', 0, 6000, 0, DEFAULT, 4, 0, 0, 2, 0, 9, 'GD-2611-0009', '2026-12-01', NULL, NULL),
	('3d09409b-2c70-4eb9-bc0b-88162601a0ef', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Jaya", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"4f41089c-1a08-43c2-bdb9-330582029c44","name":"Curd","unit":"pack","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":3500,"amountPaise":14000}]', 0, 14000, 0, DEFAULT, 4, 0, 0, 0, 0, 10, 'GD-2611-0010', '2026-12-01', NULL, NULL),
	('15a63c61-cbe0-40b1-b489-7dc630857612', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'cbbe4216-bce3-4bfb-ac75-249712b6eb09', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Kiran", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"f90b7245-837f-4d73-ac2f-62b3a6cf96ae","name":"Magazine","unit":"piece","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":1.000,"pricePaise":5000,"amountPaise":5000}]', 0, 5000, 0, DEFAULT, 4, 0, 0, 0, 0, 11, 'GD-2611-0011', '2026-12-01', NULL, NULL),
	('ce38066f-8a67-4217-9c56-c5516d7d7ab4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '2026-11', 'final', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Lata", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"4f41089c-1a08-43c2-bdb9-330582029c44","name":"Curd","unit":"pack","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":3500,"amountPaise":14000}]', 0, 14000, 0, DEFAULT, 4, 10000, 0, 0, 0, 12, 'GD-2611-0012', '2026-12-01', NULL, NULL),
	('6eb79144-495f-48b0-84db-ffe77799c352', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '2026-11', 'void', '2026-12-01 00:31:00.155+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Bala", "addressLine" : "१२, शिवाजी नगर", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":5500,"amountPaise":22000}]', 0, 22000, 0, DEFAULT, 4, 0, 0, 0, 0, 2, 'GD-2611-0002', '2026-12-01', 'Wrong address', '[{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","date":"2026-11-27","qty":1},{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","date":"2026-11-28","qty":1},{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","date":"2026-11-29","qty":1},{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","date":"2026-11-30","qty":1}]'),
	('39ab520a-186d-452c-8336-bca7512a3e4b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '2026-11', 'draft', '2026-12-01 00:31:00.267+00', '2026-11-01', '2026-11-30', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Bala", "addressLine" : "१२, शिवाजी नगर", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2","name":"Milk","unit":"L","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":4.000,"pricePaise":5500,"amountPaise":22000}]', 0, 22000, 0, DEFAULT, 18, 0, 0, 0, 0, NULL, NULL, NULL, NULL, NULL),
	('ff3addd6-eadd-4b55-b3bd-34602cce92ba', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '2026-12', 'final', '2026-12-02 00:31:00.381+00', '2026-12-01', '2026-12-02', '{"name" : "Gokul Dairy", "address" : null, "phone" : null, "gstin" : "27AAPFU0939F1ZV", "upiId" : "gokul@example"}', '{"name" : "Lata", "addressLine" : "", "landmark" : null, "phone" : null, "gstin" : null}', '[{"productId":"4f41089c-1a08-43c2-bdb9-330582029c44","name":"Curd","unit":"pack","packSize":1.000,"hsnCode":null,"gstRatePercent":0.000,"qty":2.000,"pricePaise":3500,"amountPaise":7000}]', 0, 7000, 4000, DEFAULT, 29, 0, 0, 0, 0, 13, 'GD-2612-0013', '2026-12-02', NULL, NULL);
INSERT INTO public.ledger_entries OVERRIDING SYSTEM VALUE VALUES
	('d7277075-21cd-4cba-b8c0-ac8732f070f9', '52826c62-fa3d-46c4-8677-5a72f51d7de3', 1, '2026-10-01 00:31:01.796+00', 'ce8163b4-9ade-5a42-a598-788c0f413209', '2026-10-01', 'adjustment', 'opening_balance', 7500, 0, 'ce8163b4-9ade-5a42-a598-788c0f413209', NULL),
	('210a7746-c2bc-41fe-af00-d60d64a24276', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2026-11-27 00:31:00.296+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-11-27', 'adjustment', 'opening_balance', 10000, 0, 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', NULL),
	('dd08c7e9-4c2f-4f26-bc1f-49e8605e1689', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 5, '2026-12-01 00:31:00.179+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-01', 'invoice', 'invoice', 24000, 0, '8c3f4570-db91-4a55-b116-9ee15ec3873d', NULL),
	('d83b3581-e7e2-4593-87f0-deaeaed5bcc2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, '2026-12-01 00:31:00.179+00', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '2026-12-01', 'invoice', 'invoice', 22000, 0, '6eb79144-495f-48b0-84db-ffe77799c352', NULL),
	('8b7f4ec4-c672-428f-9131-89c833e4c255', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 7, '2026-12-01 00:31:00.179+00', '6d8ccc89-9193-4379-8688-12af86bedecb', '2026-12-01', 'invoice', 'invoice', 2300, 0, '29e3c24a-2910-4349-9fcc-d8fb02322559', NULL),
	('4326ede5-cb7f-4634-82d7-69531c59a288', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 8, '2026-12-01 00:31:00.179+00', '58239acf-4619-4856-b31b-218d1a9e07d3', '2026-12-01', 'invoice', 'invoice', 24000, 0, '55c03f61-e261-44b9-8ae9-969da74142c6', NULL),
	('049926ee-0683-4dce-8e78-06d2880bb5f9', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 9, '2026-12-01 00:31:00.179+00', '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '2026-12-01', 'invoice', 'invoice', 24000, 0, '5555fcba-34da-4590-99bc-f6f9174e0e51', NULL),
	('41303a7e-29d3-4e0e-b4da-3234146e89cf', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 10, '2026-12-01 00:31:00.179+00', '6beee8ec-d994-494d-9524-cd5d6acee459', '2026-12-01', 'invoice', 'invoice', 2300, 0, 'dd071625-ae63-47c0-803c-62da8de6bf9b', NULL),
	('39d37328-b075-4ed8-9ecd-1031330aa959', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 11, '2026-12-01 00:31:00.179+00', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '2026-12-01', 'invoice', 'invoice', 19000, 0, 'c6ec0edd-d320-45ce-9776-b31b815056b8', NULL),
	('3e5b292b-bc01-4f21-bec4-74233a8570c9', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 12, '2026-12-01 00:31:00.179+00', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2026-12-01', 'invoice', 'invoice', 6200, 0, '73dcf53c-e190-4ee8-a7f8-14bd3bdb1b5e', NULL),
	('462477eb-65bf-470c-baac-5ae01b589304', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 13, '2026-12-01 00:31:00.179+00', '3fceeefb-1aa7-4a79-ae85-68708aedea05', '2026-12-01', 'invoice', 'invoice', 6000, 0, '0e8ebb55-ab1f-44c5-bbd6-04a55e212a2c', NULL),
	('916bf1be-9410-4e97-b4db-bc289a9b0b02', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 14, '2026-12-01 00:31:00.179+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '2026-12-01', 'invoice', 'invoice', 14000, 0, '3d09409b-2c70-4eb9-bc0b-88162601a0ef', NULL),
	('7ee64736-711d-4873-9a05-c0e41f556e73', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 15, '2026-12-01 00:31:00.179+00', 'cbbe4216-bce3-4bfb-ac75-249712b6eb09', '2026-12-01', 'invoice', 'invoice', 5000, 0, '15a63c61-cbe0-40b1-b489-7dc630857612', NULL),
	('ad97d7b2-b29d-46ac-85e5-91f6b6d7c8f7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 16, '2026-12-01 00:31:00.179+00', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '2026-12-01', 'invoice', 'invoice', 14000, 0, 'ce38066f-8a67-4217-9c56-c5516d7d7ab4', NULL),
	('d67bee71-8af9-4db8-9912-3afe80394bf6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 17, '2026-12-01 00:31:00.225+00', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '2026-12-01', 'invoice', 'invoice_void', 0, 22000, '6eb79144-495f-48b0-84db-ffe77799c352', 'Wrong address'),
	('5e115b9b-f65e-4417-b6ae-f9bdc1492930', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 19, '2026-12-01 00:31:00.29+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-01', 'adjustment', 'delivery_adjustment', 0, 6000, 'ae6db08a-a20c-4370-9a5e-43817ca59d55', NULL),
	('9e971220-fb8f-4df0-9b08-d6e5cecb0012', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 20, '2026-12-01 00:31:00.319+00', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '2026-12-01', 'payment', 'payment', 0, 25000, 'fe4fdc1a-276a-4b92-84f3-c0515d84c424', NULL),
	('ff2fde04-0d8d-47a5-aa86-f39f9c3b24c0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 21, '2026-12-01 00:31:00.319+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-01', 'payment', 'payment', 0, 20000, '79b9086d-1c74-4f48-be90-4e48c402e22f', NULL),
	('8109d8ac-df35-4203-9fac-7fef638f178f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 22, '2026-12-01 00:31:00.353+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-01', 'payment', 'payment_reversal', 20000, 0, '79b9086d-1c74-4f48-be90-4e48c402e22f', 'Wrong customer'),
	('e291a4c0-3429-4c83-8781-898f91d5200e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 23, '2026-12-02 00:31:00.22+00', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '2026-12-02', 'adjustment', 'lost_container', 15000, 0, '80479969-feb9-4160-8584-e788a8f77203', NULL),
	('8ed8cbe3-7426-4482-843d-f32fff114ee5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 24, '2026-12-02 00:31:00.22+00', 'cbbe4216-bce3-4bfb-ac75-249712b6eb09', '2026-12-02', 'payment', 'payment', 0, 4800, '86736c4a-80c6-448b-ac24-d6bb639924cf', NULL),
	('cae59a38-84f2-4c8a-9f48-3db1c755612e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 25, '2026-12-02 00:31:00.22+00', 'cbbe4216-bce3-4bfb-ac75-249712b6eb09', '2026-12-02', 'adjustment', 'round_off', 0, 200, '86736c4a-80c6-448b-ac24-d6bb639924cf', NULL),
	('1b8e0982-fb2e-4e3f-9b7b-f13127aa2606', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 26, '2026-12-02 00:31:00.22+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '2026-12-02', 'payment', 'payment', 0, 3000, '38a00cda-ad47-4477-95dd-e7509dfdd1bc', NULL),
	('25804c2f-aa47-44ec-af34-16a645c2c9ad', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 27, '2026-12-02 00:31:00.381+00', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '2026-12-02', 'adjustment', 'deposit_applied', 0, 10000, 'bceb1bb5-dd8b-4b45-8f0e-9984d30bf603', NULL),
	('3b55ec81-ae4b-4bd7-a64f-9661dde4566f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 30, '2026-12-02 00:31:00.381+00', '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '2026-12-02', 'invoice', 'invoice', 7000, 0, 'ff3addd6-eadd-4b55-b3bd-34602cce92ba', NULL),
	('77b0428d-4994-4574-a86a-5713960d6373', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 31, '2026-12-02 00:31:00.818+00', '3fceeefb-1aa7-4a79-ae85-68708aedea05', '2026-12-01', 'payment', 'payment', 0, 5000, 'b374bbc9-8dcb-59b4-979a-99b9084451d1', '633512345601'),
	('468fb25d-22f8-4abc-91ab-7762c4b591ad', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 32, '2026-12-03 00:31:00.215+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-03', 'payment', 'payment', 0, 10000, '7a199e0e-5af8-4118-ba5f-9e28f1257b51', NULL),
	('7bf29c36-6e79-4cf9-804e-c6c6602b6ccb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 33, '2026-12-03 00:31:00.491+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-03', 'payment', 'payment', 0, 10000, '062c0834-82ab-4a8b-a2e9-d9bf2949f2d7', NULL),
	('ca619680-3922-484a-8c1d-e0902f5294ad', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 34, '2026-12-03 00:31:00.491+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-03', 'payment', 'payment_reversal', 10000, 0, '062c0834-82ab-4a8b-a2e9-d9bf2949f2d7', 'Entered twice'),
	('a51669fe-de62-4832-b966-95079f5ae324', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 35, '2026-12-04 00:31:00.591+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '2026-12-04', 'payment', 'payment', 0, 900, 'dc3ed992-cac1-4a40-83cc-4d902b1db939', NULL),
	('878d0407-76e0-4666-890e-837aba583f17', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 36, '2026-12-04 00:31:01.625+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '2026-12-04', 'payment', 'payment_reversal', 900, 0, 'dc3ed992-cac1-4a40-83cc-4d902b1db939', 'Twice'),
	('af316717-72a1-40b8-a1e8-cac29e32bb8e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 37, '2026-12-04 00:31:01.758+00', 'f6620fab-c454-4493-a358-72c204625b1d', '2026-12-04', 'payment', 'payment', 0, 1500, '00d4e1ad-fef4-4663-90a2-68243185f8bc', NULL),
	('c46fda10-a6d0-4781-bb2e-f07d58c91623', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 38, '2026-12-04 00:31:01.758+00', 'f6620fab-c454-4493-a358-72c204625b1d', '2026-12-04', 'payment', 'payment', 0, 700, '1edf08af-08d7-4e02-b348-038d8e43223c', NULL),
	('8f80053f-94af-4641-9547-ca50cebec5c6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 39, '2026-12-04 00:31:01.758+00', 'f6620fab-c454-4493-a358-72c204625b1d', '2026-12-04', 'payment', 'payment_reversal', 700, 0, '1edf08af-08d7-4e02-b348-038d8e43223c', 'Wrong amount'),
	('d27fb3f7-47ba-4074-9483-17dd74ae49b6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 40, '2026-12-04 00:31:02.259+00', '57d5d972-54fa-4a12-b029-89f64b98266e', '2026-12-04', 'payment', 'payment', 0, 1500, '61f01dfe-a283-44c4-b9ae-00a544792146', NULL),
	('3c669804-ad22-4d70-b9e2-ea1aa5d01504', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 41, '2026-12-04 00:31:02.259+00', '57d5d972-54fa-4a12-b029-89f64b98266e', '2026-12-04', 'payment', 'payment', 0, 700, '641d36bf-9d97-42df-90a5-38d86c3ae966', NULL),
	('91d53236-6f10-4c04-ab2f-3a733c64af70', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 42, '2026-12-04 00:31:02.259+00', '57d5d972-54fa-4a12-b029-89f64b98266e', '2026-12-04', 'payment', 'payment_reversal', 700, 0, '641d36bf-9d97-42df-90a5-38d86c3ae966', 'Wrong amount'),
	('9fd5268a-3323-4074-8746-fabdf1b22245', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 43, '2026-12-04 00:31:02.529+00', '6d8ccc89-9193-4379-8688-12af86bedecb', '2026-12-04', 'payment', 'payment', 0, 1000, 'c4e8cde9-cae6-4f82-930c-4c5f9c9a7fa2', NULL),
	('80138e7d-f379-4f2b-9f92-5fa2ca163a15', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 44, '2026-12-04 00:31:02.551+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-04', 'payment', 'payment', 0, 15000, '3c0a4b27-be53-428b-82c0-10643c0deaad', NULL);
INSERT INTO public.members VALUES
	('759305e5-c06a-4b68-b252-1b86a1c7f413', '52826c62-fa3d-46c4-8677-5a72f51d7de3', '8ab2cf28-89e2-4706-8482-436b85acb500', NULL, '9000000004', 'owner', '{mark_deliveries,collect_cash,view_dues,view_all_routes,manage_customers,manage_subscriptions,manage_stock,manage_payments,view_billing,manage_catalogue,manage_routes,manage_billing,manage_accounts}', '{}', 'active', NULL, '2026-10-01 00:31:01.932+00', 1, 1, NULL, '{}', '{}'),
	('08aee087-00cf-4a93-9f97-be89883aaed4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', NULL, 'Meena', '9000000003', 'manager', '{mark_deliveries,collect_cash,view_all_routes,manage_customers,manage_subscriptions,manage_stock,manage_payments,view_billing}', '{}', 'invited', NULL, NULL, 1, 5, '2026-11-27 00:31:01.014+00', '{}', '{}'),
	('c2edeecf-4024-44a4-a765-75dd7de4171f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '231acfde-944d-4828-98a9-c95f6f74937b', NULL, '9000000006', 'staff', '{mark_deliveries,collect_cash}', '{}', 'removed', '2026-12-03 00:31:00.444+00', NULL, 1, 44, '2026-12-03 00:31:00.352+00', '{}', '{}'),
	('181dce3f-639e-4715-82f6-ae35398a1049', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'c579271e-b1d3-4fdc-8262-e12c85560394', NULL, '9000000001', 'owner', '{mark_deliveries,collect_cash,view_dues,view_all_routes,manage_customers,manage_subscriptions,manage_stock,manage_payments,view_billing,manage_catalogue,manage_routes,manage_billing,manage_accounts}', '{}', 'active', NULL, '2026-12-04 00:31:00.073+00', 1, 1, NULL, '{}', '{}'),
	('f80b21c2-9010-4e67-9ead-de42f77787df', '77d6263e-1152-43ea-a6b8-c87dd61def8c', '1c8256d9-a084-4ef4-901a-8adf5e579612', 'Ravi', '9000000002', 'staff', '{mark_deliveries,collect_cash}', '{03c8b2a1-b4d5-4028-aa40-2cd3187c86dc}', 'active', NULL, '2026-12-04 00:31:00.704+00', 7, 58, '2026-11-27 00:31:00.935+00', '{mark_deliveries,collect_cash,view_dues,view_all_routes,manage_customers,manage_subscriptions,manage_stock,manage_payments,view_billing,manage_catalogue,manage_routes,manage_billing,manage_accounts}', '{03c8b2a1-b4d5-4028-aa40-2cd3187c86dc,40dd6532-e873-45cb-9617-7530968b28a5}');
INSERT INTO public.outbox_results VALUES
	('52826c62-fa3d-46c4-8677-5a72f51d7de3', '48aadf4f-f6cd-446d-847c-e89977b91cc0', 'held', NULL, 1799432233985, '2026-10-01 00:31:02.775+00'),
	('52826c62-fa3d-46c4-8677-5a72f51d7de3', '89c3e99a-8b18-4722-8624-d4789d2e4dfe', 'applied', NULL, 1799432233985, '2026-10-01 00:31:02.775+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2eb80e60-b5a3-42b0-bc5f-6b5b920eece8', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '467b5d08-50b1-4e92-a963-d3087a3dc115', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ebd9f044-6bba-4672-9e47-1a4b77326501', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b9c2f9ec-bfd8-4975-8a00-078eb30155b7', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f2e13177-36bf-4785-8a5f-0d7c60d5d2c6', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '87b1f41f-8b81-41b5-a439-d0cb2edb1a3f', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '1fdd5ca5-5b90-4798-b5c5-254ed7be102f', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f950c379-be91-4f77-a300-bce2a78430eb', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd6c3afb1-237a-448c-b32f-ba333eef7b2b', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'c6b98a4f-fd00-495f-9dc2-1ebec38a89c3', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6da472f8-ef37-48ca-aa56-013e11f7ee56', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0080792f-f20a-49fc-ac0e-e8439e04e635', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '1bfe0a5c-09cc-4fa9-8626-225a20ec2996', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '94cef0a8-909b-4b89-be60-fb5d7c65237e', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '992c5933-225e-47ab-996c-080b2f4582f3', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d9e2b89-9fb4-4dc4-9ffe-799efb38ce60', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '45c6ad7c-f5ef-4972-9816-6d67347d3126', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '73a31c25-b930-4b0d-bea7-eb6c8b649d5e', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f5d35141-445e-4b35-82e9-bd35b969729f', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f7dd2dde-244b-48f8-a784-a0bb2f5f6257', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8e57eeaf-a1ee-4ba6-b73b-7bc8c76919fe', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'a5ace71d-dbc7-4bd3-b722-bd83a25212ed', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2df53a3d-1a33-441a-b9ac-2e76dad749c6', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5f027314-5686-41ae-97b2-f872b0c673ac', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'eec67bc9-c286-4121-b322-2a2e0da5662c', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '54f6848c-51e6-47c5-96c0-333909c7df0d', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '12f025e1-41f4-43f6-8685-0560f3682b14', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0c1f3960-e89d-4f06-8188-02bb1e9a1a1b', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '64f22530-b741-4520-a988-a0cf51cc08c8', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '82721619-88a0-44b5-8bd5-f2e55ecf4428', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '98e6c0d1-7210-49b7-ba4e-50dca192e635', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '19cb7334-5c1c-4e74-9bc9-4c7695d327ac', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6a285938-bfd4-42a3-a45c-ae89514fcbf9', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '612bf0f5-bd34-4102-a2e6-45159d8c02e5', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f3800f7b-d4b9-4ccd-ae09-ad38675679f3', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b3b87df1-759f-42e4-9765-c0b8eef0650c', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b232962d-299f-412b-83ad-2d15e051845b', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e72f6039-a4b7-4795-9b4f-0b067fd38090', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '079234ad-d0f1-4030-8e01-b95a7c5f677a', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5cf1ea9a-8414-43ed-bf0b-95eef091f029', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'a6c11193-d1c0-4344-a596-860bee68bcad', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '503e172f-b9cf-4a95-8c2f-96e68cc0046e', 'applied', NULL, 2, '2026-11-27 00:31:00.296+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '72acf4a6-5e08-4a88-b643-6f08a65dd42f', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ac148e1e-49c2-41b7-858f-429f31255748', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '98165934-d2dc-425c-83cd-320261fb7cbf', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '534d864b-581c-4db6-b03e-4f4a76e426f3', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e7d9084b-7295-4168-ae62-738292cdebad', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f936ca56-2ec7-4d98-b4d3-a87b6ab8f2e7', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '74d75d8a-3227-4888-8951-edf185cdbcb4', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9ad33804-bc83-43ec-9d1a-c5a958556c5e', 'applied', NULL, 6, '2026-11-27 00:31:01.077+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b05e41eb-f27d-41e5-a18b-e031675a5fd1', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '98cc770d-dc1b-4d0d-a3e9-1f84a91549d8', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd24621bb-8a49-476e-9be2-c9a90357a0f7', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '17e7d752-62c1-422b-b848-ddbdf92ec6e6', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '71421b5e-0261-42be-aeec-64c032564246', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2999c21e-63d6-431c-8db7-07858961c638', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6ff93bcb-9871-4a21-9c0c-426c2cafeb27', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9d6bcdc7-de9b-4422-8a4a-430e706d5b8f', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b29c7327-8a74-4f66-8109-52e36a568195', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '83f51c81-1a55-48a3-a38f-efd21e117f19', 'applied', NULL, 7, '2026-11-27 00:31:00.035+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e39e498c-33c5-42fd-8803-b229f1e4d376', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '373f8040-8ec6-41a2-abf6-b82789b299aa', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ef2c1a5-bb72-42cd-945f-3391fedf1f1b', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b50a87ee-d4d4-4ef9-a771-3d04cbbdd8b1', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd4cde181-40d9-4a87-a172-8f973bc6b120', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9e23d77d-1d25-415a-bc43-f5c64b3ede79', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6ac34c9b-4c96-4bff-85db-b9f2277f9ac9', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '16591cb0-5b25-434f-ac7e-4551e7ea4866', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '3550bcc1-11ee-4ccf-bad3-1f6481a23952', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '3a961bb7-cca0-4468-9069-beeffc096ef1', 'applied', NULL, 9, '2026-11-28 00:31:00.092+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '211d619b-5030-4500-9ede-7742b317d0e7', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9f616c9f-04f4-4bab-a150-da68ba5daa37', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e30364f1-f824-45f4-a140-8adef78edb27', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5a881513-2e6c-4510-93f4-2d8670c0addb', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ea84e13d-6031-465f-b35c-10ae4e5ef3d9', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0a18cc27-d2eb-4e37-a258-54d454c1a792', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8169b41d-6ec9-453a-8c93-93e892bb17d3', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8bbc8ffc-8501-4530-8a67-53e715665026', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'cb141393-8cbb-44cd-861e-33786b38e6b3', 'applied', NULL, 11, '2026-11-29 00:31:00.097+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4f5f5a32-ac05-45ad-a60f-66fce0db324e', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'eb19deb1-89dd-49d3-b84c-fc1f07afa529', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2e66e5ab-bf31-43bf-8816-8070e597e2a7', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '54102a6f-a7ab-4178-a45f-a766e9ddce54', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'eb9ddf33-dea9-44ea-83fb-c932c76b9c45', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4ba169eb-515d-42a1-9552-68166b7c8ef3', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4d093b3a-c111-4bb2-9799-ed91285178e1', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2605c151-d536-4fd8-9cf4-55b61ed407b0', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '7ec6932c-9db7-4dc6-b374-dfa249a586d8', 'applied', NULL, 13, '2026-11-30 00:31:00.108+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '09687dfc-5add-41d6-bb22-3036b164073b', 'applied', NULL, 14, '2026-11-30 00:31:00.188+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2711aa15-e7a3-465c-8b59-8ac6d2664b22', 'applied', NULL, 14, '2026-11-30 00:31:00.188+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2cf9825b-af86-4fb7-b985-598edd49e615', 'applied', NULL, 14, '2026-11-30 00:31:00.188+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0e464775-dd1c-4cb5-88c5-bb96b838a7cf', 'applied', NULL, 16, '2026-12-01 00:31:00.071+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '99fb17dd-e16a-42ca-9637-5bdb87e73632', 'applied', NULL, 16, '2026-12-01 00:31:00.071+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e4442719-7853-4ff2-b8a7-42e2a074f203', 'applied', NULL, 16, '2026-12-01 00:31:00.071+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5d50d779-3f49-49c6-9918-44a9ab202899', 'applied', NULL, 16, '2026-12-01 00:31:00.071+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'af16c186-8c64-43ec-b442-34540a7c6cb0', 'applied', NULL, 16, '2026-12-01 00:31:00.071+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '280b735f-a546-4320-be1f-13646ebcfed3', 'applied', NULL, 16, '2026-12-01 00:31:00.071+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e7e63884-2213-4967-8703-81e4db5c0c14', 'applied', NULL, 22, '2026-12-01 00:31:00.319+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '820a6a4c-4b81-4032-b279-aa707a857007', 'applied', NULL, 22, '2026-12-01 00:31:00.319+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '26f8ffdc-43ba-454f-987c-35495fd09f92', 'rejected', '{"code": "PERIOD_LOCKED", "status": 409, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 25, '2026-12-01 00:31:00.375+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0487b4e9-02a6-452d-96a3-cc2099486745', 'rejected', '{"code": "ROUTE_NOT_ASSIGNED", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 25, '2026-12-01 00:31:00.375+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '45527247-46a5-4b08-b22e-efc46bc4bf9e', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '79740bc1-5930-4be3-bda9-b78c185bd409', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b8991242-4757-4c0b-bcf3-fcb566c8354f', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '997fa8d3-08ee-4587-bdd8-8b60d4c6a510', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '315a437d-8dd4-4ca7-85f6-d2ba228ff458', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9c1f3a4a-4afe-4998-8f14-ee7ff7e039f3', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'bef8cf32-a96f-4d03-9ad5-f6746b225ffb', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '1badc411-f579-4a57-8e04-f6e9dec6e018', 'applied', NULL, 27, '2026-12-02 00:31:00.063+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b7455cf4-8b15-4d73-bf6e-e36540e3b452', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '29b3688c-6e99-47b6-aa52-58ec036a821f', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6fd0dd49-b8ea-4a72-a970-c91a25c5b8a0', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0624164b-4789-4094-89fd-20216deaecb7', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b6f209cc-1415-4c68-926f-06022e7054b6', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6cf64b7d-4480-40b7-8834-28567a22c4f4', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '919791ef-2d5d-4ff4-ad84-904412f8664e', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '1e35c0c0-d575-406a-8908-b65ff17f838a', 'applied', NULL, 29, '2026-12-02 00:31:00.22+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'cd3012e6-e0a0-40bc-acbe-f643f45ba4f0', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9aaa5264-4e4e-492a-a590-519b6e7a11f2', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'efeafa47-0369-4785-aeae-e8691b354307', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8a97628a-9cf5-476d-b07c-4ca0928418b2', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'c38499dd-20d6-471c-9d10-b9577ddf3839', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd3e595e8-7ce7-4117-8590-47a1839596f5', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'a743a20c-a778-457f-8c3f-eb92a5e811dc', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b622f864-a016-44c3-bc87-ec44cdc54f2f', 'applied', NULL, 39, '2026-12-03 00:31:00.096+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '97f34b5e-6389-40f9-b504-1947ec41542e', 'applied', NULL, 40, '2026-12-03 00:31:00.215+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e452543f-0598-4a46-9da0-f37a9be05557', 'applied', NULL, 41, '2026-12-03 00:31:00.321+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9ff53ee9-5f26-4064-aa26-b04972214d8e', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd97d02d3-b7fb-4758-9522-5aebf29c362d', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '1a5cbd8f-f5fa-4273-a2b4-c0e2ce198ac0', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '53f96d97-87e4-4aad-bce5-b0b5ac3414a1', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f2ac456c-c76d-427a-b151-8b55f5f81a11', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8cea40ba-e4c6-4369-9828-a74dfb94bb31', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'adfc071b-0a74-4758-b9e4-d5e92de33366', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6a216713-7630-493f-b1cb-831850045769', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '45105d8c-587c-49cb-a05b-d87aab1481b4', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ea4337c0-11bc-4838-adec-2e04b908a4cf', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e0c74a91-60f7-4baf-a774-6b82b1f3022f', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '870e25f3-8020-481c-bfef-136ec1f2c3ec', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5be0255b-efea-4d68-94e6-d7ef35cdb69d', 'superseded', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '080174b1-311b-4d2f-a3f7-7dcb5b92acf3', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8a5156a0-9465-4864-9356-3f8c90ab6f7b', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '10c8ccc9-2b7c-41f7-9168-eff15ebdcd71', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'df57a4db-9fbf-4b5a-8a6a-7607c1f1b8df', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '938954d1-acea-4d6b-89a2-a70695b32893', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'de8d5d7f-4c1a-45c3-be94-a0e96acd7192', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f9df26a8-3f87-4974-957a-dfac4c46ceff', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '37026e80-52ea-423b-bf05-2a0a241e2da3', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '978e4f70-bc4b-45c8-8c07-11ad133674ab', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6e464359-93c2-4b28-baea-c60fd5ec5422', 'applied', NULL, 45, '2026-12-03 00:31:00.491+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b7102ffb-d76e-4e16-8746-798753bbcbd6', 'applied', NULL, 53, '2026-12-04 00:31:00.536+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '0ad0e3f4-0cf4-48b5-aae9-3be5e193d2cb', 'applied', NULL, 53, '2026-12-04 00:31:00.536+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '7d14b2c3-3c44-4c6b-a986-f559ca75295c', 'applied', NULL, 53, '2026-12-04 00:31:00.536+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '92172523-180a-4f2e-920c-8f20b456d57f', 'applied', NULL, 53, '2026-12-04 00:31:00.536+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '74ff9152-00f2-4802-b775-2bf7924e98aa', 'applied', NULL, 53, '2026-12-04 00:31:00.536+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5bb4695a-7254-4814-8063-e4f2556f167d', 'applied', NULL, 54, '2026-12-04 00:31:00.591+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '43bcdd1c-3edb-4ab4-804a-47cda6543e06', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9844774c-3e82-43dc-ab4e-9c7028145f95', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd8dbd6bb-3e8b-4856-bac9-6346fe361716', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'df11c270-c5fe-4712-9910-a8af8e517477', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '406896bd-ba96-4ef0-bc52-33a0e9d4c611', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f703a020-1395-4e28-bb2f-29fbc7f52481', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ecd00cd3-f62f-46f8-8a37-25d01afe8e8d', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '79a11810-0e49-4d2e-947a-bedd3f01a340', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '758fea6e-f5f3-4e70-978a-1b6103c82e9f', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e2a56927-e32e-482d-88ee-256bc593aa84', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '646533cc-5da7-454a-aaf4-9b8342099b7b', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2033345f-e90c-4b60-997d-14644b07310b', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '14f1eb1f-16ae-48bd-ae84-a2c41417fc2a', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b2d8eb2a-5279-4ba4-9fdb-c3476896eff1', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2ec93a0d-b59b-46a4-b0bc-3862dc8a5cb9', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '551b749a-2e7d-4fb7-9243-46e612ebf13b', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd965e974-9997-40af-b973-137d37b58b04', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd7700492-8201-4035-ad3f-4dd14a880aad', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9cc637c5-1b75-4da8-b991-97c44b8bb3af', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '01bc2707-65a2-4e6b-b585-94e888a370bf', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'c3523c5a-aa6a-44f5-b216-d91c46597643', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'bee50021-30e5-4771-a087-3eb1730631ff', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '9e2208e9-3c36-4fee-9302-437928939f38', 'applied', NULL, 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ff6acc98-6281-44ba-9c00-4cdfcd65a55c', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8aa46f8a-54dd-4f1b-ad1f-64c423bfe5ce', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission view_dues"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '87f1a708-b104-4683-8493-9e1acc260270', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '86cb2d1e-6de8-4069-9fbc-a9036323aadb', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2ed597ce-16af-4cc9-803a-96a4637938c5', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5ad53e28-4e51-4397-908f-8a3924000e3c', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '99b04e69-8e26-42a4-9ff6-aa34f8d78b17', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'de11539c-9d60-444c-b435-11d660adaecc', 'rejected', '{"code": "FORBIDDEN", "status": 403, "message": "member lacks permission manage_subscriptions"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b2613ed3-8f72-4e49-adb8-a7b85ea2d943', 'applied', NULL, 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd28eb3cc-0bb0-4130-bda7-b11a7961d201', 'rejected', '{"code": "FORBIDDEN", "status": 403, "details": {"isSentForReview": true}, "message": "item was not applied and is stored for review"}', 57, '2026-12-04 00:31:01.257+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'fbe17ef9-da87-491d-8053-71ed4958d9a0', 'applied', NULL, 59, '2026-12-04 00:31:01.604+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4794a062-8754-4468-b1c1-970f2c96ea9e', 'applied', NULL, 60, '2026-12-04 00:31:01.625+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '23b75dca-3247-468f-be3e-67e6ae2dfe82', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'a9802f0f-ffee-49a2-90ad-f8bbdb4df7a1', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '1fb808a3-51ce-4768-bc70-2b63fdb2b36a', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'fde1558e-4806-425b-a439-c7d3daa8ebce', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'c35baaa5-4376-46c7-9a5a-6d8ab7cb12ab', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e0fa7b7a-36f7-404c-9c49-a4e7b701e395', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'dc425f32-1240-4567-8cec-541123ffc5ea', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '7c469f1f-2df1-43b8-a1e8-2894b9e4adb9', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '91709588-5bdc-40c1-8100-93f46807abd9', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd2e69d7b-38cb-467a-acce-7aa4c2720d38', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e571d03d-8e00-471e-9826-826e3fc24193', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'f272223a-480e-42ba-911d-0add4ebcebcf', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '31904487-374d-45b4-9e66-85034bb6ce27', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '355c4584-868b-44a8-b301-cb0695aaad6b', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '28618410-7573-4fad-befd-e296dec15e65', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '75443bf8-f6b1-45f1-8925-e6b001901f9e', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b179fb08-5c20-4904-8558-9d33fe18576a', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'bc9783bc-2dd7-42a3-8d42-32126cf4c5c7', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'cd3a088c-6bcc-4b20-8031-dfcdc268cdf6', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '22d6af6f-fc13-4ea2-b70d-fc34e2119ff0', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'c54c31ee-89e2-4370-ab7c-f5dce3fd7c05', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6de0930c-1836-45c8-b02f-9874fb303ba4', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '3c3545f7-a2ab-4bc7-b5c6-db8504b38627', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ef95ad5f-30e3-4477-a61b-1473d8fc98f1', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ecee4fb5-d794-4d48-91d0-8f6d4301fbe0', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '35e3aef3-cec2-4aed-a263-463dc5d210b8', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'b6dcb4d8-199a-4e2c-a901-483228741698', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '47e5b21e-1070-4543-beb8-76a63e8ae11c', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5f248727-20c7-42c1-98ac-84780f70e14d', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '04fe97de-6db8-49ad-923b-416360eaec2e', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2ac85cc5-aabf-409b-b22d-2f896a771a1c', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '91b32789-f8bf-44bc-a062-320941734a52', 'applied', NULL, 61, '2026-12-04 00:31:01.758+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '914e0999-b1ac-43ab-b6c6-545d9a2dbc29', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '937af504-ee0c-4fe4-a951-00b663f4f43c', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'fd8fbba2-f57f-4a05-8e3c-9a148aa85542', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '44a367cb-ccb3-4b54-9aeb-2c40f1331a4d', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '89cdaff6-385a-46df-879b-5da3edee2289', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8498bdb3-e64e-40b3-8e84-f06a050d7e3c', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'fc0f0f57-6ece-414a-ad4e-14ff5ed0e183', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4281422f-7911-43fa-b0ca-82eec15e3d11', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '094633da-c558-4f42-9d9d-69bd53c99147', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6b3e949e-2604-4f5a-af9b-7bab0c8c319a', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'a47cdb6c-d6b6-4389-ae46-f86d65024d04', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8e4b4e10-588b-414d-ad6f-7318ea8d3dd5', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '653d2e9e-3b41-4051-b57e-8ca029d845b3', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '5ce13518-90f0-43c9-aff0-058ccb7edda0', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'da49cc1b-1df5-4024-9ca6-30db0cbbb1e0', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '67b71c25-861f-4f4a-9154-edb2c9e9554d', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'be02ee81-c190-4036-9eef-fa637949656b', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4984f653-2af9-4ec2-b192-44e940233289', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'c251ebce-dc8d-4bad-bcb0-8ac54db53dea', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '8a34d919-8e2e-4193-96ee-639f061f8979', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '1f3b9930-1c30-4814-bd10-96a83099e1a5', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '6cca27eb-3151-447d-b76c-c14174874acf', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ee9be00d-76b5-4c04-805b-5c5a06e021a4', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '3f9ebc0e-ca78-4286-adfb-8fcefe78b18e', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4d51c15e-d9de-45fa-8fd6-f072b459cfe5', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '58e84be8-ec0d-4300-927e-0d6716883024', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'cd699112-783d-469b-9f8f-2f3f2c638e74', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'ced42d89-978e-4539-bfd7-11a78033c392', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '62b280ab-973d-4fd4-a68a-e91c3542108a', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'a4b34e13-b169-4211-b2a4-b65f05a5586d', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', 'e5cf0f16-cb0d-4e3e-929b-fc8ff16a77bb', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '2df95ee8-32a8-4627-9e9f-6d341f39d867', 'applied', NULL, 62, '2026-12-04 00:31:02.259+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '64b0d95d-d97d-4f0f-a857-d5725df575af', 'applied', NULL, 63, '2026-12-04 00:31:02.529+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '7c4cdede-c4a8-4898-8451-61f4f2955df7', 'applied', NULL, 64, '2026-12-04 00:31:02.551+00'),
	('77d6263e-1152-43ea-a6b8-c87dd61def8c', '4146f5c2-1b56-48d7-8787-940621163f42', 'applied', NULL, 64, '2026-12-04 00:31:02.551+00');
INSERT INTO public.pauses VALUES
	('51ee842f-c44c-42c1-88ff-1083a458b8f6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 33, 'cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '2026-12-05', '2026-12-06'),
	('c12c9f41-14ff-4139-8660-5a96fc3992ce', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, '387de26b-7893-425c-a0ec-2277ab6cf775', '2026-12-08', '2026-12-09'),
	('0d11c411-c514-43d1-9db4-6bb31e04f47b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '3818cdb5-06b2-4e13-bb00-05c0a7319c69', '2026-12-09', '2026-12-10'),
	('25c93eef-c317-47ed-b759-aa1032aa9f39', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '111373c1-572c-47fb-aba5-f8af3389ae13', '2026-12-09', '2026-12-10');
INSERT INTO public.payment_claims VALUES
	('b53d5c5a-d2c7-5ad2-8206-2d2009e8aebe', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 36, '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 8000, '633612345603', '2026-12-02', NULL, 'pending', '2026-12-02 00:31:00.669+00'),
	('0d693f53-ef19-4d7f-8b0d-7a0226ca4a73', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'f6620fab-c454-4493-a358-72c204625b1d', 1200, NULL, '2026-12-04', '181dce3f-639e-4715-82f6-ae35398a1049', 'pending', '2026-12-04 00:31:01.758+00'),
	('e9478ee9-80bc-4e02-887b-d1164f06a5f0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '57d5d972-54fa-4a12-b029-89f64b98266e', 1200, NULL, '2026-12-04', '181dce3f-639e-4715-82f6-ae35398a1049', 'pending', '2026-12-04 00:31:02.259+00');
INSERT INTO public.payments OVERRIDING SYSTEM VALUE VALUES
	('fe4fdc1a-276a-4b92-84f3-c0515d84c424', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-12-01 00:31:00.319+00', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '2026-12-01', 22, 25000, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', NULL, 0, NULL, '{}'),
	('79b9086d-1c74-4f48-be90-4e48c402e22f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2026-12-01 00:31:00.319+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-01', 23, 20000, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', 'Wrong customer', 0, NULL, '{}'),
	('86736c4a-80c6-448b-ac24-d6bb639924cf', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 3, '2026-12-02 00:31:00.22+00', 'cbbe4216-bce3-4bfb-ac75-249712b6eb09', '2026-12-02', 29, 4800, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', NULL, 200, NULL, '{}'),
	('38a00cda-ad47-4477-95dd-e7509dfdd1bc', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 4, '2026-12-02 00:31:00.22+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '2026-12-02', 29, 3000, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', NULL, 0, NULL, '{}'),
	('b374bbc9-8dcb-59b4-979a-99b9084451d1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 5, '2026-12-02 00:31:00.818+00', '3fceeefb-1aa7-4a79-ae85-68708aedea05', '2026-12-01', 37, 5000, 'upi', '633512345601', '181dce3f-639e-4715-82f6-ae35398a1049', NULL, 0, '633512345601', '{}'),
	('7a199e0e-5af8-4118-ba5f-9e28f1257b51', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, '2026-12-03 00:31:00.215+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-03', 40, 10000, 'cash', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', NULL, 0, NULL, '{}'),
	('062c0834-82ab-4a8b-a2e9-d9bf2949f2d7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 7, '2026-12-03 00:31:00.491+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-03', 45, 10000, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', 'Entered twice', 0, NULL, '{7a199e0e-5af8-4118-ba5f-9e28f1257b51}'),
	('dc3ed992-cac1-4a40-83cc-4d902b1db939', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 8, '2026-12-04 00:31:00.591+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '2026-12-04', 60, 900, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', 'Twice', 0, NULL, '{}'),
	('00d4e1ad-fef4-4663-90a2-68243185f8bc', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 9, '2026-12-04 00:31:01.758+00', 'f6620fab-c454-4493-a358-72c204625b1d', '2026-12-04', 61, 1500, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', NULL, 0, NULL, '{}'),
	('1edf08af-08d7-4e02-b348-038d8e43223c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 10, '2026-12-04 00:31:01.758+00', 'f6620fab-c454-4493-a358-72c204625b1d', '2026-12-04', 61, 700, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', 'Wrong amount', 0, NULL, '{}'),
	('61f01dfe-a283-44c4-b9ae-00a544792146', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 11, '2026-12-04 00:31:02.259+00', '57d5d972-54fa-4a12-b029-89f64b98266e', '2026-12-04', 62, 1500, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', NULL, 0, NULL, '{}'),
	('641d36bf-9d97-42df-90a5-38d86c3ae966', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 12, '2026-12-04 00:31:02.259+00', '57d5d972-54fa-4a12-b029-89f64b98266e', '2026-12-04', 62, 700, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', 'Wrong amount', 0, NULL, '{}'),
	('c4e8cde9-cae6-4f82-930c-4c5f9c9a7fa2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 13, '2026-12-04 00:31:02.529+00', '6d8ccc89-9193-4379-8688-12af86bedecb', '2026-12-04', 63, 1000, 'cash', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', NULL, 0, NULL, '{}'),
	('3c0a4b27-be53-428b-82c0-10643c0deaad', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 14, '2026-12-04 00:31:02.551+00', 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '2026-12-04', 64, 15000, 'cash', NULL, '181dce3f-639e-4715-82f6-ae35398a1049', NULL, 0, NULL, '{}');
INSERT INTO public.price_changes OVERRIDING SYSTEM VALUE VALUES
	('e74073cd-77b6-4a37-96be-8a36bde8db39', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-11-27 00:31:00.296+00', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.176+00', true, false, '{384e7371-551f-5eb0-9f3e-209f1d62c976}', '[]'),
	('f47cf68b-2aca-4556-8b11-0513a3e3cbb7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2026-11-27 00:31:00.296+00', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.187+00', true, false, '{60d73e77-f254-567b-a519-fefc77e11d03}', '[]'),
	('50fadaf6-e6b6-49b2-aaaa-9a938fd9f8c2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 3, '2026-11-27 00:31:00.296+00', '35458807-2229-4175-bab4-18004cd10089', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.19+00', true, false, '{a8c4d084-745a-5d17-8156-33c5f860a008}', '[]'),
	('b8b216cd-4eb0-4c93-af9c-f820281c3e36', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 4, '2026-11-27 00:31:00.296+00', '35458807-2229-4175-bab4-18004cd10089', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.196+00', true, false, '{a8c4d084-745a-5d17-8156-33c5f860a008}', '[{"id": "a8c4d084-745a-5d17-8156-33c5f860a008", "productId": "35458807-2229-4175-bab4-18004cd10089", "customerId": null, "pricePaise": 500, "discountPaise": null, "effectiveFrom": "2026-11-27", "monthlyPricePaise": null, "weekdayPricesPaise": null, "monthlyDiscountPaise": null, "weekdayDiscountsPaise": null}]'),
	('1776a903-f186-4215-89e1-1293b795757e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 5, '2026-11-27 00:31:00.296+00', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.199+00', true, false, '{67838599-ffcc-596b-9216-82d6ac78e857}', '[]'),
	('03b0c03b-e5a4-4bda-810b-120895016136', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, '2026-11-27 00:31:00.296+00', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.201+00', true, false, '{67838599-ffcc-596b-9216-82d6ac78e857}', '[{"id": "67838599-ffcc-596b-9216-82d6ac78e857", "productId": "2ed81129-a127-4cfe-8beb-cf3c07ed0ffb", "customerId": null, "pricePaise": 1800, "discountPaise": null, "effectiveFrom": "2026-11-27", "monthlyPricePaise": null, "weekdayPricesPaise": null, "monthlyDiscountPaise": null, "weekdayDiscountsPaise": null}]'),
	('b520fcc0-a9fd-4024-9579-8b5b233f7f86', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 7, '2026-11-27 00:31:00.296+00', 'cc7db40f-19fe-4762-8d6e-e683a7f35e4f', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.206+00', true, false, '{003e825e-accf-57ab-b3fd-889cee150fe0}', '[]'),
	('c6e4f168-7f2a-4cea-ad8e-b61e3ccba53d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 8, '2026-11-27 00:31:00.296+00', '4f41089c-1a08-43c2-bdb9-330582029c44', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.209+00', true, false, '{556b03af-8785-5a6a-86ab-87590a310ed4}', '[]'),
	('253d2b3d-8f1e-4b5a-8445-a337ed2e5f99', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 9, '2026-11-27 00:31:00.296+00', 'f90b7245-837f-4d73-ac2f-62b3a6cf96ae', NULL, '2026-11-27', NULL, '2026-11-27 00:31:00.212+00', true, false, '{ea614c1f-ca41-5015-be03-d9488d340ae3}', '[]'),
	('5323b862-44a5-4e52-a350-50882813c128', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 10, '2026-11-27 00:31:00.296+00', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '2026-11-27', NULL, '2026-11-27 00:31:00.296+00', true, false, '{b0740265-db91-5b33-9ccd-298b86f10a8c}', '[]'),
	('4f6c4226-9bb7-4aba-9b24-a2d6f3cbabdd', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 11, '2026-11-27 00:31:00.296+00', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2026-11-27', NULL, '2026-11-27 00:31:00.296+00', true, false, '{24aad427-0c85-51d6-9518-aa03306be6ec}', '[]'),
	('8baec67b-36f8-4531-8347-ee40001e859a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 12, '2026-11-30 00:31:00.188+00', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', NULL, '2026-12-02', NULL, '2026-11-30 00:31:00.188+00', true, false, '{4b45ee8c-8269-51e5-b095-459e42ab1663,8acf8b63-5960-5722-9521-9f636632d1b1}', '[]'),
	('92012365-8c2a-4d46-a15b-1a7aecb65a8d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 13, '2026-12-04 00:31:01.758+00', 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', NULL, '2026-12-04', NULL, '2026-12-04 00:31:01.663+00', true, false, '{236da4ee-c397-5c6c-a48e-bc17f8cfcf56}', '[]'),
	('c80b671b-8266-4e86-b099-1243d709780e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 14, '2026-12-04 00:31:01.758+00', 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', NULL, '2026-12-14', NULL, '2026-12-04 00:31:01.675+00', true, false, '{0542e349-d74d-52d2-9dbc-ab19778f4c91}', '[]'),
	('32cddd01-9f07-40e3-96a0-0b0f4381b0f4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 15, '2026-12-04 00:31:02.259+00', '8106fcdc-5855-4623-b061-355d558bd6ce', NULL, '2026-12-04', NULL, '2026-12-04 00:31:02.181+00', true, false, '{f82194f9-a30d-5a3f-b399-163bdc9a9185}', '[]'),
	('293c9972-3e76-44c3-8a3c-f40d0c8ae48a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 16, '2026-12-04 00:31:02.259+00', '8106fcdc-5855-4623-b061-355d558bd6ce', NULL, '2026-12-14', NULL, '2026-12-04 00:31:02.194+00', true, false, '{e07da97f-1069-5b0d-9c89-f1f95ecb55af}', '[]');
INSERT INTO public.price_versions VALUES
	('384e7371-551f-5eb0-9f3e-209f1d62c976', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', NULL, '2026-11-27', 6000, NULL, NULL, NULL, NULL, NULL),
	('60d73e77-f254-567b-a519-fefc77e11d03', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '0aa098f5-6fed-4a20-afa4-e857ce9336cd', NULL, '2026-11-27', 4000, NULL, NULL, NULL, NULL, NULL),
	('a8c4d084-745a-5d17-8156-33c5f860a008', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '35458807-2229-4175-bab4-18004cd10089', NULL, '2026-11-27', 500, '{800,500,500,500,500,500,500}', NULL, NULL, NULL, NULL),
	('67838599-ffcc-596b-9216-82d6ac78e857', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', NULL, '2026-11-27', 1800, NULL, NULL, NULL, 49500, NULL),
	('003e825e-accf-57ab-b3fd-889cee150fe0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'cc7db40f-19fe-4762-8d6e-e683a7f35e4f', NULL, '2026-11-27', 3000, NULL, NULL, NULL, NULL, NULL),
	('556b03af-8785-5a6a-86ab-87590a310ed4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '4f41089c-1a08-43c2-bdb9-330582029c44', NULL, '2026-11-27', 3500, NULL, NULL, NULL, NULL, NULL),
	('ea614c1f-ca41-5015-be03-d9488d340ae3', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'f90b7245-837f-4d73-ac2f-62b3a6cf96ae', NULL, '2026-11-27', 5000, NULL, NULL, NULL, NULL, NULL),
	('b0740265-db91-5b33-9ccd-298b86f10a8c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '2026-11-27', 5500, NULL, NULL, NULL, NULL, NULL),
	('24aad427-0c85-51d6-9518-aa03306be6ec', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2026-11-27', NULL, NULL, 0, NULL, NULL, 3000),
	('4b45ee8c-8269-51e5-b095-459e42ab1663', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 14, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', NULL, '2026-12-02', 6400, NULL, NULL, NULL, NULL, NULL),
	('8acf8b63-5960-5722-9521-9f636632d1b1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 14, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '7d2d000b-d2f0-45fd-acb9-73998009a36d', '2026-11-30', NULL, NULL, 500, NULL, NULL, NULL),
	('236da4ee-c397-5c6c-a48e-bc17f8cfcf56', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', NULL, '2026-12-04', 2000, NULL, NULL, NULL, NULL, NULL),
	('0542e349-d74d-52d2-9dbc-ab19778f4c91', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', NULL, '2026-12-14', 2200, NULL, NULL, NULL, NULL, NULL),
	('f82194f9-a30d-5a3f-b399-163bdc9a9185', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '8106fcdc-5855-4623-b061-355d558bd6ce', NULL, '2026-12-04', 2000, NULL, NULL, NULL, NULL, NULL),
	('e07da97f-1069-5b0d-9c89-f1f95ecb55af', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '8106fcdc-5855-4623-b061-355d558bd6ce', NULL, '2026-12-14', 2200, NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.product_issues VALUES
	('f59b31b7-3a1d-570c-a904-d4ed0454f802', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'f90b7245-837f-4d73-ac2f-62b3a6cf96ae', '2026-11-28'),
	('426d5146-6310-5d93-aa6d-07eb0b3430c9', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'f90b7245-837f-4d73-ac2f-62b3a6cf96ae', '2026-12-10'),
	('455cfe36-5ad3-595e-bd74-5e5617b99692', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', '2026-12-11'),
	('14876ac7-7ea9-51b9-aaaa-3c905540a6d7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '8106fcdc-5855-4623-b061-355d558bd6ce', '2026-12-11');
INSERT INTO public.products VALUES
	('2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 7, 'Times', '', 'piece', 1.000, 1.000, 'none', NULL, false, 0.000, NULL, 0.000, true, '[]', '2026-11-27', false, NULL, NULL, NULL, NULL, NULL),
	('35458807-2229-4175-bab4-18004cd10089', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 7, 'Paper', '', 'piece', 1.000, 1.000, 'none', NULL, false, 0.000, NULL, 0.000, true, '[]', '2026-11-27', false, NULL, NULL, NULL, NULL, NULL),
	('8106fcdc-5855-4623-b061-355d558bd6ce', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Acknowledged', '', 'piece', 1.000, 1.000, 'none', NULL, true, 56.000, NULL, 0.000, true, '[]', '2026-12-04', false, NULL, NULL, '90bac916-b71f-41b5-b410-2a59024db0d4', 10, NULL),
	('4f41089c-1a08-43c2-bdb9-330582029c44', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Curd', '', 'pack', 1.000, 1.000, 'none', 12.000, true, 9.000, NULL, 0.000, true, '[]', '2026-11-27', false, NULL, 'blue', 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', 24, NULL),
	('0aa098f5-6fed-4a20-afa4-e857ce9336cd', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 8, 'Water', '', 'L', 20.000, 1.000, 'can', NULL, false, 0.000, '2201', 12.000, true, '[]', '2026-11-27', false, NULL, NULL, NULL, NULL, NULL),
	('f90b7245-837f-4d73-ac2f-62b3a6cf96ae', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 9, 'Magazine', '', 'piece', 1.000, 1.000, 'none', NULL, false, 0.000, NULL, 0.000, true, '[]', '2026-11-28', false, NULL, NULL, NULL, NULL, NULL),
	('cc7db40f-19fe-4762-8d6e-e683a7f35e4f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 29, 'Jar', '', 'piece', 1.000, 1.000, 'can', NULL, false, 0.000, NULL, 5.000, true, '[{"beforeDate": "2026-12-01", "gstRatePercent": 18}]', '2026-11-27', true, NULL, NULL, NULL, NULL, NULL),
	('77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 39, 'Milk', '', 'L', 1.000, 0.500, 'none', 10.000, true, 4.000, NULL, 0.000, true, '[]', '2026-11-27', false, NULL, NULL, NULL, NULL, NULL),
	('deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'Retained', '', 'piece', 1.000, 1.000, 'none', NULL, true, 56.000, NULL, 0.000, true, '[]', '2026-12-04', false, NULL, NULL, '89cce25e-730f-43d8-8d8e-1c3d794488c7', 10, NULL);
INSERT INTO public.provisional_withdrawals VALUES
	('4b04db13-f76c-5500-9ca2-c9dd31ab8f3e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 'd59f7f35-e570-41ed-9500-f5c78ff09790', '181dce3f-639e-4715-82f6-ae35398a1049', '29b3688c-6e99-47b6-aa52-58ec036a821f', '{"entity": "returnableTxn", "payload": {"id": "80479969-feb9-4160-8584-e788a8f77203", "date": "2026-12-02", "lost": 1, "type": "can", "issued": 0, "returned": 4, "customerId": "d59f7f35-e570-41ed-9500-f5c78ff09790", "chargePaise": 15000}}', 29, '2026-12-02 00:31:00.22+00');
INSERT INTO public.purchases VALUES
	('548df60b-5f4d-5a3e-bbb5-8706fe8920e1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '2026-11-27', false, '2026-11-27 00:31:01.077+00', 'receipt', '2026-11-27', '[{"qty": 24, "productId": "4f41089c-1a08-43c2-bdb9-330582029c44"}]'),
	('7349f0da-e778-4deb-aafd-47da377cc006', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '2026-11-27', false, '2026-11-27 00:31:01.077+00', 'return', '2026-11-27', '[{"qty": 2, "productId": "4f41089c-1a08-43c2-bdb9-330582029c44"}]'),
	('305eece0-4031-5642-bb36-f113e41b403c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '2026-12-03', true, '2026-12-03 00:31:00.491+00', 'receipt', '2026-12-03', '[{"qty": 6, "productId": "4f41089c-1a08-43c2-bdb9-330582029c44"}]'),
	('d9b59d40-0c36-533b-81a2-adee3985074f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '89cce25e-730f-43d8-8d8e-1c3d794488c7', '2026-12-04', false, '2026-12-04 00:31:01.758+00', 'receipt', '2026-12-04', '[{"qty": 10, "productId": "deb5d063-dcd3-45ff-8b4b-18081bb1ec7e"}]'),
	('e366205a-2277-5aa4-bda6-4af08374745a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '90bac916-b71f-41b5-b410-2a59024db0d4', '2026-12-04', false, '2026-12-04 00:31:02.259+00', 'receipt', '2026-12-04', '[{"qty": 10, "productId": "8106fcdc-5855-4623-b061-355d558bd6ce"}]');
INSERT INTO public.rate_limits VALUES
	('phoneAndNetwork:9000000004:127.0.0.1', 2, 1799435831281),
	('phone:9000000004', 2, 1799435831294),
	('phoneAndNetwork:9000000005:127.0.0.1', 1, 1799435834119),
	('phone:9000000005', 1, 1799435834121),
	('phoneAndNetwork:9000000001:127.0.0.1', 1, 1799435834200),
	('phone:9000000001', 1, 1799435834202),
	('phoneAndNetwork:9000000002:127.0.0.1', 1, 1799435834231),
	('phone:9000000002', 1, 1799435834232),
	('phoneAndNetwork:9000000003:127.0.0.1', 1, 1799435835226),
	('phone:9000000003', 1, 1799435835228),
	('phoneAndNetwork:9000000006:127.0.0.1', 1, 1799435837777),
	('phone:9000000006', 1, 1799435837783),
	('total:all', 7, 1799518631295),
	('networkHour:127.0.0.1', 1, 1799435831293),
	('networkDay:127.0.0.1', 1, 1799518631294);
INSERT INTO public.recovery_items OVERRIDING SYSTEM VALUE VALUES
	(1, '52826c62-fa3d-46c4-8677-5a72f51d7de3', '759305e5-c06a-4b68-b252-1b86a1c7f413', 4, '{"entity": "payment", "payload": {"id": "2f852df8-9a8b-476b-9994-9f5b33705579", "date": "2026-10-01", "mode": "cash", "reference": null, "customerId": "fc2f8508-2d6c-4025-b601-8dc87646e89d", "amountPaise": 9000}, "clientId": "48aadf4f-f6cd-446d-847c-e89977b91cc0", "subjectName": "Nanda", "replayVersion": 4}', NULL, 'NOT_FOUND'),
	(2, '52826c62-fa3d-46c4-8677-5a72f51d7de3', '759305e5-c06a-4b68-b252-1b86a1c7f413', 4, '{"entity": "customer", "payload": {"id": "3abe9f41-ed45-426e-80a6-329c92cd80d2", "name": "Omkar", "actionDate": "2026-10-01"}, "clientId": "89c3e99a-8b18-4722-8624-d4789d2e4dfe", "subjectName": "Omkar", "replayVersion": 4}', '3abe9f41-ed45-426e-80a6-329c92cd80d2', NULL);
INSERT INTO public.returnable_txns OVERRIDING SYSTEM VALUE VALUES
	('a184b3e9-2732-4e47-8a5d-18c5fe68e0b5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-11-27 00:31:00.296+00', '2026-11-27', NULL, 2, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 2, 0, 0),
	('b67ba592-85a7-4539-acb2-c47d875e80ca', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2026-11-27 00:31:00.296+00', '2026-11-27', NULL, 2, '3fceeefb-1aa7-4a79-ae85-68708aedea05', 'can', 1, 0, 0),
	('67ee4426-ee55-4953-b126-8241c458a745', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 3, '2026-11-27 00:31:00.035+00', '2026-11-27', '9ec5e36b-208e-530c-a3b9-ee465cfc3b5a', NULL, '3fceeefb-1aa7-4a79-ae85-68708aedea05', 'can', 2, 1, 0),
	('058b11ad-2af6-495b-bd83-8c6cc4b4213b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 4, '2026-11-28 00:31:00.016+00', '2026-11-27', '0c340023-740f-52ff-9a7e-c64ccdd80484', NULL, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 1, 0, 0),
	('063a0ab3-7c96-4b8b-9e8f-e5b2b1231622', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 5, '2026-11-29 00:31:00.017+00', '2026-11-28', '3b1ca4ab-ca89-5c84-a9fb-ba602e046d60', NULL, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 1, 0, 0),
	('c9c70dfe-025f-45a7-8691-87e4dcf1acca', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, '2026-11-30 00:31:00.029+00', '2026-11-29', '2fe94774-26ba-56d0-9459-0ab1526ae087', NULL, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 1, 0, 0),
	('c7e92cf1-a278-4154-bea5-7fbc9aeab9fb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 7, '2026-12-01 00:31:00.011+00', '2026-11-30', 'f5dbdd62-02ae-5033-9bbc-db589c29e8c2', NULL, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 1, 0, 0),
	('c907a21a-8bbf-461d-9644-e287b28ca16b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 8, '2026-12-02 00:31:00.01+00', '2026-12-01', '253d113e-3900-5785-b150-b1b97f90355f', NULL, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 1, 0, 0),
	('80479969-feb9-4160-8584-e788a8f77203', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 9, '2026-12-02 00:31:00.22+00', '2026-12-02', NULL, 29, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 0, 4, 1),
	('f47f3a74-97ea-490a-a9f3-d9f576df8168', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 10, '2026-12-03 00:31:00.01+00', '2026-12-02', 'b30f03ab-375f-5abb-810d-c1da5e70226b', NULL, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 1, 0, 0),
	('2fc2b974-68fb-4bb5-ab53-b4d5e986d1a2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 11, '2026-12-04 00:31:00.018+00', '2026-12-03', 'cf5c9297-fb2e-5182-9fc6-3b371797d7b7', NULL, 'd59f7f35-e570-41ed-9500-f5c78ff09790', 'can', 1, 0, 0),
	('ea5aa6ef-d7ea-4570-b348-083d8be90591', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 12, '2026-12-04 00:31:01.758+00', '2026-12-04', NULL, 61, 'f6620fab-c454-4493-a358-72c204625b1d', 'crate', 2, 0, 0),
	('0db95f8d-7126-4c5f-875e-1d671696468b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 13, '2026-12-04 00:31:02.259+00', '2026-12-04', NULL, 62, '57d5d972-54fa-4a12-b029-89f64b98266e', 'crate', 2, 0, 0);
INSERT INTO public.review_items OVERRIDING SYSTEM VALUE VALUES
	('262c2aa9-e0ea-5c9d-8321-e5d73d3f8745', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-12-01 00:31:00.375+00', '6d8ccc89-9193-4379-8688-12af86bedecb', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'PERIOD_LOCKED', '{"entity": "delivery", "payload": {"date": "2026-11-30", "lines": [{"id": "25ccb9d6-25be-5c17-b6c2-010109846582", "shift": "morning", "status": "skipped", "extraQty": 0, "productId": "35458807-2229-4175-bab4-18004cd10089", "seenMarkId": "4f5f5a32-ac05-45ad-a60f-66fce0db324e", "skipReason": null, "expectedQty": 1, "subscriptionId": "286fba05-8054-434c-bdda-75fb2b3409b6"}], "markId": "26f8ffdc-43ba-454f-987c-35495fd09f92", "markedAt": "2026-12-01T00:31:00.157Z", "customerId": "6d8ccc89-9193-4379-8688-12af86bedecb", "markSource": "manual"}}', 'pending', '26f8ffdc-43ba-454f-987c-35495fd09f92', NULL),
	('5dfcc720-e1f0-5a53-bd43-b67d87393000', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2026-12-01 00:31:00.375+00', '6beee8ec-d994-494d-9524-cd5d6acee459', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'ROUTE_NOT_ASSIGNED', '{"entity": "payment", "payload": {"id": "89e7224a-6741-4daf-8e37-1d7283de322f", "date": "2026-12-01", "mode": "cash", "reference": null, "customerId": "6beee8ec-d994-494d-9524-cd5d6acee459", "amountPaise": 2000}}', 'pending', '0487b4e9-02a6-452d-96a3-cc2099486745', NULL),
	('61547ab8-8069-5bdb-89cf-068f7b2e16ac', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 3, '2026-12-03 00:31:00.491+00', '6d8ccc89-9193-4379-8688-12af86bedecb', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'MARK_CONFLICT', '{"entity": "delivery", "payload": {"date": "2026-12-03", "lines": [{"id": "fd89ad85-c0f6-5031-85b3-2c75d6d82fcb", "shift": "morning", "status": "skipped", "extraQty": 0, "productId": "35458807-2229-4175-bab4-18004cd10089", "skipReason": "closed", "expectedQty": 1, "subscriptionId": "286fba05-8054-434c-bdda-75fb2b3409b6"}], "markId": "e452543f-0598-4a46-9da0-f37a9be05557", "markedAt": "2026-12-03T00:31:00.313Z", "customerId": "6d8ccc89-9193-4379-8688-12af86bedecb", "markSource": "manual"}}', 'pending', NULL, 'fd89ad85-c0f6-5031-85b3-2c75d6d82fcb'),
	('8199ccaa-2cd0-5676-9afa-e78d8343ec81', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 27, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "product", "payload": {"id": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "name": "Reviewed", "unit": "piece", "enteredAt": "2026-12-04T00:31:00.951Z", "actionDate": "2026-12-04", "pricePaise": 2000}}', 'pending', '43bcdd1c-3edb-4ab4-804a-47cda6543e06', NULL),
	('121a1a83-91f7-5ba0-8c27-116ddc47800e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 28, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "priceVersion", "payload": {"enteredAt": "2026-12-04T00:31:00.964Z", "isDeleted": false, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "customerId": null, "pricePaise": 2200, "discountPaise": null, "effectiveFrom": "2026-12-14", "monthlyPricePaise": null, "weekdayPricesPaise": null, "movesCustomerPrices": false, "carriesWeekdayPrices": false, "monthlyDiscountPaise": null, "weekdayDiscountsPaise": null}}', 'pending', '9844774c-3e82-43dc-ab4e-9c7028145f95', NULL),
	('af072fc4-de39-58db-a94d-f0515e546456', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 29, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "productIssue", "payload": {"productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "deliveryDate": "2026-12-11"}}', 'pending', 'd8dbd6bb-3e8b-4856-bac9-6346fe361716', NULL),
	('e5939fce-051b-5b73-8d20-3499c5b7d13d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 30, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "stockMovement", "payload": {"id": "f5c92373-7892-4ddd-b656-ce861b97187e", "qty": 50, "date": "2026-12-04", "note": null, "type": "inward", "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f"}}', 'pending', 'df11c270-c5fe-4712-9910-a8af8e517477', NULL),
	('5aa16aec-8639-5867-9b0b-33b17b0909b3', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 31, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "supplier", "payload": {"id": "884b7c98-e920-4072-9b57-82c52701a28a", "name": "Reviewed", "phone": "9000000021"}}', 'pending', '406896bd-ba96-4ef0-bc52-33a0e9d4c611', NULL),
	('9bc6c8e2-f23f-55e5-96bd-09eacf4e15af', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 32, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "product", "payload": {"id": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "actionDate": "2026-12-04", "supplierId": "884b7c98-e920-4072-9b57-82c52701a28a", "packsPerCrate": 10}}', 'pending', 'f703a020-1395-4e28-bb2f-29fbc7f52481', NULL),
	('6b432b26-f89a-5541-823d-e181a8c750a0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 33, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "costVersion", "payload": {"costPaise": 1500, "isDeleted": false, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "effectiveFrom": "2026-12-04"}}', 'pending', 'ecd00cd3-f62f-46f8-8a37-25d01afe8e8d', NULL),
	('8a634c3e-42d8-56a8-90f4-164c092ef020', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 34, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "supplierOrder", "payload": {"date": "2026-12-04", "lines": [{"qty": 10, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f"}], "supplierId": "884b7c98-e920-4072-9b57-82c52701a28a"}}', 'pending', '79a11810-0e49-4d2e-947a-bedd3f01a340', NULL),
	('91a84493-f2da-58dc-b620-d116849194b2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 35, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "purchase", "payload": {"id": "6c1ac62b-ebda-58f5-bc50-fa34c090e475", "date": "2026-12-04", "type": "receipt", "lines": [{"qty": 10, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f"}], "orderDate": "2026-12-04", "isReversed": false, "supplierId": "884b7c98-e920-4072-9b57-82c52701a28a"}}', 'pending', '758fea6e-f5f3-4e70-978a-1b6103c82e9f', NULL),
	('3c16fa9a-dcca-5a96-abb5-83e803f41010', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 36, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "supplierEntry", "payload": {"id": "d54e9fc1-00e9-4333-b6cc-3cc2330855c5", "date": "2026-12-04", "note": null, "type": "payment", "isReversed": false, "supplierId": "884b7c98-e920-4072-9b57-82c52701a28a", "amountPaise": 10000}}', 'pending', 'e2a56927-e32e-482d-88ee-256bc593aa84', NULL),
	('8f0c186e-a93f-5482-98d9-6de316b1e34c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 37, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "route", "payload": {"id": "2a1ea56d-b879-43b9-ad45-429048a62159", "name": "Reviewed", "actionDate": "2026-12-04"}}', 'pending', '646533cc-5da7-454a-aaf4-9b8342099b7b', NULL),
	('deb00e79-d1e2-50b9-baa4-8d3da60cc7b0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 38, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "customer", "payload": {"id": "808fdaa0-4463-487f-bd5d-f757424af271", "flat": "1", "name": "Reviewed", "routeId": "2a1ea56d-b879-43b9-ad45-429048a62159", "building": "Reviewed", "actionDate": "2026-12-04"}}', 'pending', '2033345f-e90c-4b60-997d-14644b07310b', NULL),
	('27a9a2b0-d062-5ab6-ae47-b9b242884aaf', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 39, '2026-12-04 00:31:01.257+00', '9cebda13-0246-4132-9be0-328144e56f48', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "customer", "payload": {"id": "9cebda13-0246-4132-9be0-328144e56f48", "name": "Reviewed neighbour", "routeId": "2a1ea56d-b879-43b9-ad45-429048a62159", "actionDate": "2026-12-04"}}', 'pending', '14f1eb1f-16ae-48bd-ae84-a2c41417fc2a', NULL),
	('ad106568-aaf2-5be1-9545-6296d4395da9', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 40, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "stopOrder", "payload": {"routeId": "2a1ea56d-b879-43b9-ad45-429048a62159", "customerIds": ["9cebda13-0246-4132-9be0-328144e56f48", "808fdaa0-4463-487f-bd5d-f757424af271"]}}', 'pending', 'b2d8eb2a-5279-4ba4-9fdb-c3476896eff1', NULL),
	('16110310-a525-5cb1-9f39-503aa765119f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 41, '2026-12-04 00:31:01.257+00', '9cebda13-0246-4132-9be0-328144e56f48', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "subscription", "payload": {"id": "62de3e93-d02a-4588-a421-cc9837af1813", "pattern": "issue", "quantity": 1, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "startDate": "2026-12-04", "customerId": "9cebda13-0246-4132-9be0-328144e56f48"}}', 'pending', '2ec93a0d-b59b-46a4-b0bc-3862dc8a5cb9', NULL),
	('8025ca2c-5fee-5e21-a63d-3564ec7cb070', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 42, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "subscription", "payload": {"id": "aa61ffa4-0d02-45bd-a074-ba8ea7a6750f", "pattern": "daily", "quantity": 1, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "startDate": "2026-12-04", "customerId": "808fdaa0-4463-487f-bd5d-f757424af271"}}', 'pending', '551b749a-2e7d-4fb7-9243-46e612ebf13b', NULL),
	('f6e0c2d2-9483-5901-9085-1439112c718a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 43, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "subscriptionVersion", "payload": {"quantity": 2, "effectiveFrom": "2026-12-07", "subscriptionId": "aa61ffa4-0d02-45bd-a074-ba8ea7a6750f"}}', 'pending', 'd965e974-9997-40af-b973-137d37b58b04', NULL),
	('17946a4b-81bc-54ff-9499-1a02c18debb2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 44, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "pause", "payload": {"id": "e34635e1-a284-43df-a1bd-f3b998db8f22", "toDate": "2026-12-10", "fromDate": "2026-12-09", "subscriptionId": "aa61ffa4-0d02-45bd-a074-ba8ea7a6750f"}}', 'pending', 'd7700492-8201-4035-ad3f-4dd14a880aad', NULL),
	('331530af-ac6f-51cd-9e2a-35b98ec328f7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "holiday", "payload": {"id": "050dfff3-278f-4c1a-9004-45811c0bc28a", "note": null, "toDate": "2026-12-12", "routeId": "2a1ea56d-b879-43b9-ad45-429048a62159", "fromDate": "2026-12-12", "productId": null}}', 'pending', '9cc637c5-1b75-4da8-b991-97c44b8bb3af', NULL),
	('5c120996-1d32-5ef1-b408-4865b874f31c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 46, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "delivery", "payload": {"date": "2026-12-04", "lines": [{"id": "afe3763d-0e82-545c-a051-4e5e0984d063", "shift": "morning", "status": "delivered", "extraQty": 0, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "seenMarkId": null, "skipReason": null, "expectedQty": 1, "subscriptionId": "aa61ffa4-0d02-45bd-a074-ba8ea7a6750f"}], "markId": "01bc2707-65a2-4e6b-b585-94e888a370bf", "markedAt": "2026-12-04T00:31:01.022Z", "customerId": "808fdaa0-4463-487f-bd5d-f757424af271", "markSource": "manual"}}', 'pending', '01bc2707-65a2-4e6b-b585-94e888a370bf', NULL),
	('9f1ea804-f4ad-5e51-a0a9-819184603e72', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 47, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "payment", "payload": {"id": "b37c70d5-eeba-4892-8fe8-600ac650f33e", "date": "2026-12-04", "mode": "cash", "reference": null, "customerId": "808fdaa0-4463-487f-bd5d-f757424af271", "amountPaise": 1500}}', 'pending', 'c3523c5a-aa6a-44f5-b216-d91c46597643', NULL),
	('f90a0c64-411a-512e-8e1f-68b4f349ba25', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 48, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "payment", "payload": {"id": "1b1a26c7-2295-4353-ba03-dfceb5f48478", "date": "2026-12-04", "mode": "cash", "reference": null, "customerId": "808fdaa0-4463-487f-bd5d-f757424af271", "amountPaise": 700}}', 'accepted', 'bee50021-30e5-4771-a087-3eb1730631ff', NULL),
	('7489e63f-186d-5c62-be56-9ddd2969b61e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 49, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "paymentClaim", "payload": {"id": "fa2ab643-a619-4f3f-ad4b-342ce1a85fe6", "paidDate": "2026-12-04", "reference": null, "customerId": "808fdaa0-4463-487f-bd5d-f757424af271", "amountPaise": 1200}}', 'pending', 'ff6acc98-6281-44ba-9c00-4cdfcd65a55c', NULL),
	('0c28e4c4-d23c-50ca-af29-3c70954a25d2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 50, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "returnableTxn", "payload": {"id": "274530a6-ef63-4799-a565-e0d0069ec4c4", "date": "2026-12-04", "lost": 0, "type": "crate", "issued": 2, "returned": 0, "customerId": "808fdaa0-4463-487f-bd5d-f757424af271", "chargePaise": 0}}', 'pending', '87f1a708-b104-4683-8493-9e1acc260270', NULL),
	('261a2e76-9501-57bf-94c0-59a967cd1512', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 51, '2026-12-04 00:31:01.257+00', '808fdaa0-4463-487f-bd5d-f757424af271', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "depositEntry", "payload": {"id": "e8b64176-ec27-49ff-a5e6-d2e1b8f07d97", "date": "2026-12-04", "kind": "received", "mode": "cash", "customerId": "808fdaa0-4463-487f-bd5d-f757424af271", "amountPaise": 10000}}', 'pending', '86cb2d1e-6de8-4069-9fbc-a9036323aadb', NULL),
	('ed2686fc-c699-5115-be81-8a4dee7f4a23', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 52, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "expense", "payload": {"id": "11105bd3-ebd3-49ed-9794-4cb3510ea651", "date": "2026-12-04", "note": null, "category": "packaging", "memberId": null, "amountPaise": 2500}}', 'pending', '2ed597ce-16af-4cc9-803a-96a4637938c5', NULL),
	('403a5b57-2ba0-5ed5-8ec5-9928b3ca4e30', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 53, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "settlement", "payload": {"date": "2026-12-04", "lines": [{"loadedQty": 5, "productId": "47c1f21c-243e-4f2b-9d11-e353d664dc1f", "damagedQty": 2, "returnedQty": 2, "seenDeliveredQty": 0}], "shift": "evening", "savedAt": "2026-12-04T00:31:01.047Z", "memberId": "f80b21c2-9010-4e67-9ead-de42f77787df", "routeIds": ["2a1ea56d-b879-43b9-ad45-429048a62159"], "isReversed": false, "handedOverPaise": 500, "seenCarriedPaise": 12000}}', 'pending', '5ad53e28-4e51-4397-908f-8a3924000e3c', NULL),
	('9c7170b4-9fdd-5658-9b17-4c437d0c55b8', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 54, '2026-12-04 00:31:01.257+00', NULL, 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "stockReversal", "payload": {"movementId": "c287b219-3a70-42ed-a262-82d72d235c69"}}', 'pending', '99b04e69-8e26-42a4-9ff6-aa34f8d78b17', NULL),
	('873cebeb-0104-54a0-9f97-14b910da5477', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 55, '2026-12-04 00:31:01.257+00', '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', 'f80b21c2-9010-4e67-9ead-de42f77787df', 'FORBIDDEN', '{"entity": "paymentReversal", "payload": {"reason": "Twice", "paymentId": "dc3ed992-cac1-4a40-83cc-4d902b1db939", "customerId": "65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd"}}', 'pending', 'd28eb3cc-0bb0-4130-bda7-b11a7961d201', NULL);
INSERT INTO public.routes VALUES
	('7499e095-0c42-40c8-88c6-d789f3d9d53d', '52826c62-fa3d-46c4-8677-5a72f51d7de3', 2, 'Camp', NULL, false, '[]', NULL),
	('a31312c8-50a2-4c88-a47b-2d30280c103d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'West', NULL, true, '[{"effectiveFrom": "2026-11-27", "assumeDelivered": true}]', NULL),
	('926415ad-1ceb-4052-92d2-3cfb2f96157b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'Yerwada', NULL, false, '[]', NULL),
	('03c8b2a1-b4d5-4028-aa40-2cd3187c86dc', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 3, 'East', 'f80b21c2-9010-4e67-9ead-de42f77787df', false, '[]', NULL),
	('40dd6532-e873-45cb-9617-7530968b28a5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 24, 'Hill', NULL, false, '[]', NULL),
	('72ce52af-d496-424a-aa05-bc6bb34dad3a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, 'Deleted', NULL, false, '[]', '2026-12-03'),
	('fa881137-51a5-4e14-854d-3075e3056b8a', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'Retained', NULL, false, '[]', NULL),
	('bf4391a5-968c-4d8e-8b7c-386f824fb6e6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Acknowledged', NULL, false, '[]', NULL);
INSERT INTO public.sessions VALUES
	('cff06c77-7aae-4f93-9f48-c0f05215f9ca', '8ab2cf28-89e2-4706-8482-436b85acb500', 'tbQkMfgJbYHcBWySAXauw5BnnO21N-SXmMTBS3dTewA', NULL, '2026-12-30 00:31:00.063+00', NULL, '2026-10-01 00:31:00.063+00', '2026-10-01 00:31:00.063+00', '{}'),
	('2ed1f82e-2f9c-4e1e-a3ed-718b3beb1600', '8ab2cf28-89e2-4706-8482-436b85acb500', 'tRaXMVykYvgZqL_CIB2X68PoAchAWAUmIdWrC5d4T-Y', NULL, '2026-12-30 00:31:01.971+00', NULL, '2026-10-01 00:31:01.971+00', '2026-10-01 00:31:01.971+00', '{}'),
	('c702d8ea-85dd-40e8-be4b-d188d293daca', '231acfde-944d-4828-98a9-c95f6f74937b', 'i9VzuuOwrcc4BXS6XL51VNxsy_gvvPVV9Vgpgex5waI', NULL, '2027-03-03 00:31:00.38+00', NULL, '2026-12-03 00:31:00.38+00', '2026-12-03 00:31:00.38+00', '{77d6263e-1152-43ea-a6b8-c87dd61def8c}'),
	('1a488964-bef4-4c70-94d4-2bad653b9dfe', 'c579271e-b1d3-4fdc-8262-e12c85560394', 'bd-Ua2KkfqkQg6LBiY01H4pYV2Gubcd49vNOkO5wpiM', 'sd7Kwzjf75LZTNlvdgjrpHiF-cQ2rh12x_xozKdJ3d8', '2027-03-04 00:31:00.007+00', NULL, '2026-11-27 00:31:00.015+00', '2026-11-27 00:31:00.015+00', '{}'),
	('2b8c3e66-9cb4-47d2-90fa-e47eecc0951a', '1c8256d9-a084-4ef4-901a-8adf5e579612', 'AA1pNQOI-SnY6e1F7Kpn3hNNSUTRF8eDClhpjpPUCEE', 'tGMUatSRLgbke70qEjvNR4an1_Wgd3PVeyg3pJX1XkU', '2027-03-04 00:31:00.641+00', NULL, '2026-11-27 00:31:00.049+00', '2026-11-27 00:31:00.049+00', '{}');
INSERT INTO public.settlements VALUES
	('f024b64e-6a32-58c5-a846-e3f9e1cc5355', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, 'f80b21c2-9010-4e67-9ead-de42f77787df', '2026-12-03', 'morning', '["926415ad-1ceb-4052-92d2-3cfb2f96157b"]', '[{"loadedQty": 3, "productId": "4f41089c-1a08-43c2-bdb9-330582029c44", "damagedQty": 1, "returnedQty": 0, "deliveredQty": 1, "seenDeliveredQty": 1}, {"loadedQty": 1, "productId": "2ed81129-a127-4cfe-8beb-cf3c07ed0ffb", "damagedQty": 0, "returnedQty": 0, "deliveredQty": 1, "seenDeliveredQty": 1}]', 7000, 1000, false, 1, '2026-12-03 00:31:00.294+00', '2026-12-03 00:31:00.294+00'),
	('41a898fc-cc68-54a0-9fb6-9c351849dfeb', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03', 'morning', '[]', '[]', 0, 0, true, 0, '2026-12-03 00:31:00.312+00', '2026-12-03 00:31:00.31+00'),
	('caad0bae-9f3d-570f-968c-fa8eb718ef9f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-02', 'evening', '["fa881137-51a5-4e14-854d-3075e3056b8a"]', '[{"loadedQty": 5, "productId": "deb5d063-dcd3-45ff-8b4b-18081bb1ec7e", "damagedQty": 2, "returnedQty": 2, "deliveredQty": 0, "seenDeliveredQty": 0}]', 500, 7300, false, 1, '2026-12-04 00:31:01.752+00', '2026-12-04 00:31:01.752+00'),
	('b0f34f66-2776-5e94-ade7-c49ea7112766', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '181dce3f-639e-4715-82f6-ae35398a1049', '2026-12-03', 'evening', '["bf4391a5-968c-4d8e-8b7c-386f824fb6e6"]', '[{"loadedQty": 5, "productId": "8106fcdc-5855-4623-b061-355d558bd6ce", "damagedQty": 2, "returnedQty": 2, "deliveredQty": 0, "seenDeliveredQty": 0}]', 500, 6800, false, 1, '2026-12-04 00:31:02.259+00', '2026-12-04 00:31:02.259+00');
INSERT INTO public.sign_in_codes VALUES
	('9000000003', 'VrkzYBeo_UAN9A2-9AOmY-e6k7JeOj6KJ767nBINH1I', 0, '2026-11-27 00:41:01.03+00', '127.0.0.1', 0);
INSERT INTO public.stock_movements OVERRIDING SYSTEM VALUE VALUES
	('fb2d267d-c64e-4ad4-8762-364b03749750', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 1, '2026-11-27 00:31:00.296+00', '2026-11-27', NULL, 2, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'inward', 30.000, NULL, NULL),
	('d70c5798-8ade-5c2a-91c8-54da5293b207', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '2026-11-27 00:31:01.077+00', '2026-11-27', NULL, 6, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', 24.000, NULL, '548df60b-5f4d-5a3e-bbb5-8706fe8920e1'),
	('65efd8b9-e6bb-5f79-9ff9-a4d1c1ab2bec', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 3, '2026-11-27 00:31:01.077+00', '2026-11-27', NULL, 6, '4f41089c-1a08-43c2-bdb9-330582029c44', 'returned', -2.000, NULL, '7349f0da-e778-4deb-aafd-47da377cc006'),
	('5b5ab86e-1590-4ed4-ade3-25f583e7333c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 4, '2026-11-27 00:31:00.035+00', '2026-11-27', NULL, NULL, '4f41089c-1a08-43c2-bdb9-330582029c44', 'delivered', -2.000, NULL, NULL),
	('52ac51e5-035d-4414-9c35-61289e2a9a14', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 5, '2026-11-27 00:31:00.035+00', '2026-11-27', NULL, NULL, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'delivered', -4.000, NULL, NULL),
	('41f7ed49-4c17-456f-a924-47d4db43c2c7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, '2026-11-28 00:31:00.092+00', '2026-11-28', NULL, NULL, '4f41089c-1a08-43c2-bdb9-330582029c44', 'delivered', -2.000, NULL, NULL),
	('0c06c215-f221-4c54-a88f-60002f7795ca', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 8, '2026-11-29 00:31:00.097+00', '2026-11-29', NULL, NULL, '4f41089c-1a08-43c2-bdb9-330582029c44', 'delivered', -2.000, NULL, NULL),
	('100676bd-54e1-4b4f-a084-38405e5c2518', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 9, '2026-11-29 00:31:00.097+00', '2026-11-29', NULL, NULL, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'delivered', -4.000, NULL, NULL),
	('e9217c2d-754f-4d1e-8104-25b5dba8134c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 10, '2026-11-30 00:31:00.108+00', '2026-11-30', NULL, NULL, '4f41089c-1a08-43c2-bdb9-330582029c44', 'delivered', -2.000, NULL, NULL),
	('e29c19a2-1ce4-459b-ae45-f72c4a8eb9a1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 11, '2026-11-30 00:31:00.108+00', '2026-11-30', NULL, NULL, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'delivered', -4.000, NULL, NULL),
	('7288b15d-b7b6-40de-a389-0fd722742383', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 12, '2026-12-01 00:31:00.071+00', '2026-12-01', NULL, NULL, '4f41089c-1a08-43c2-bdb9-330582029c44', 'delivered', -2.000, NULL, NULL),
	('b9c20999-c9de-4476-8107-a8a46e72063b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 13, '2026-12-01 00:31:00.071+00', '2026-12-01', NULL, NULL, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'delivered', -3.000, NULL, NULL),
	('87ddc1d2-360f-4b9c-a340-1b926cf0903f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 7, '2026-11-28 00:31:00.092+00', '2026-11-28', NULL, NULL, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'delivered', -3.000, NULL, NULL),
	('475b19e5-c7ee-4db1-b7bf-ac40d19e0af4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 16, '2026-12-02 00:31:00.063+00', '2026-12-02', NULL, NULL, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'delivered', -3.000, NULL, NULL),
	('5f97776e-277a-4f35-a52a-eddbbf11294f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 15, '2026-12-02 00:31:00.063+00', '2026-12-02', NULL, NULL, '4f41089c-1a08-43c2-bdb9-330582029c44', 'delivered', -3.000, NULL, NULL),
	('150fde30-df17-43e3-918d-534f3e2705e4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 18, '2026-12-03 00:31:00.096+00', '2026-12-03', NULL, NULL, '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'delivered', -5.000, NULL, NULL),
	('b270ca56-5052-41b2-85a2-6c6dc7239d84', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 19, '2026-12-03 00:31:00.096+00', '2026-12-03', NULL, NULL, '4f41089c-1a08-43c2-bdb9-330582029c44', 'delivered', -1.000, NULL, NULL),
	('e8f519bc-3957-529a-82fd-6e664cf3eb30', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 20, '2026-12-03 00:31:00.491+00', '2026-12-03', NULL, 45, '4f41089c-1a08-43c2-bdb9-330582029c44', 'damaged', -1.000, NULL, 'f024b64e-6a32-58c5-a846-e3f9e1cc5355'),
	('66e766f1-aa53-587f-81aa-4faa84fd9f65', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 21, '2026-12-03 00:31:00.491+00', '2026-12-03', NULL, 45, '4f41089c-1a08-43c2-bdb9-330582029c44', 'short', -1.000, NULL, 'f024b64e-6a32-58c5-a846-e3f9e1cc5355'),
	('a20b5b4f-c28d-5a1f-8c56-771747c2ebb6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 22, '2026-12-03 00:31:00.491+00', '2026-12-03', NULL, 45, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', 6.000, NULL, '305eece0-4031-5642-bb36-f113e41b403c'),
	('e2cd01b5-e28a-5c02-99a0-6dcc383d4f7b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 23, '2026-12-03 00:31:00.491+00', '2026-12-03', NULL, 45, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', -6.000, NULL, 'a20b5b4f-c28d-5a1f-8c56-771747c2ebb6'),
	('03265a30-7af8-4b6b-bc53-1e5ebdc7f0c4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 24, '2026-12-04 00:31:00.536+00', '2026-12-04', NULL, 53, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', 1.000, 'Retained', NULL),
	('1a2f7464-2307-4fe9-9465-7b1356540ef8', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 25, '2026-12-04 00:31:00.536+00', '2026-12-04', NULL, 53, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', 1.000, 'Acknowledged', NULL),
	('3eb6d81e-99d0-4364-a8cb-d4c7bfe02798', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 26, '2026-12-04 00:31:00.536+00', '2026-12-04', NULL, 53, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', 1.000, 'Queued', NULL),
	('1d99305d-75db-4a14-b983-c4db3c15b867', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 27, '2026-12-04 00:31:00.536+00', '2026-12-04', NULL, 53, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', 1.000, 'Rejected', NULL),
	('c287b219-3a70-42ed-a262-82d72d235c69', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 28, '2026-12-04 00:31:00.536+00', '2026-12-04', NULL, 53, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', 1.000, 'Reviewed', NULL),
	('786af382-58af-4bb4-81bc-58cf71a26bc7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 29, '2026-12-04 00:31:01.758+00', '2026-12-04', NULL, 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', 'inward', 50.000, NULL, NULL),
	('45277420-7a6e-57e4-b6a2-fdeef8352964', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 30, '2026-12-04 00:31:01.758+00', '2026-12-04', NULL, 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', 'inward', 10.000, NULL, 'd9b59d40-0c36-533b-81a2-adee3985074f'),
	('a3dd06ab-3717-4231-9f08-f59e670910d0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 31, '2026-12-04 00:31:01.758+00', '2026-12-04', NULL, NULL, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', 'delivered', -1.000, NULL, NULL),
	('60744b09-b152-5a34-8508-5768484bee4c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 32, '2026-12-04 00:31:01.758+00', '2026-12-02', NULL, 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', 'damaged', -2.000, NULL, 'caad0bae-9f3d-570f-968c-fa8eb718ef9f'),
	('075cdc9c-f51b-5771-a297-47c4552646df', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 33, '2026-12-04 00:31:01.758+00', '2026-12-02', NULL, 61, 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', 'short', -1.000, NULL, 'caad0bae-9f3d-570f-968c-fa8eb718ef9f'),
	('b1b82d4e-078f-5007-b00b-7f37ef528f50', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 34, '2026-12-04 00:31:01.758+00', '2026-12-04', NULL, 61, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', -1.000, 'Retained', '03265a30-7af8-4b6b-bc53-1e5ebdc7f0c4'),
	('4684ee87-0f16-450e-9a87-5f245ce6f1c6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 35, '2026-12-04 00:31:02.259+00', '2026-12-04', NULL, 62, '8106fcdc-5855-4623-b061-355d558bd6ce', 'inward', 50.000, NULL, NULL),
	('1446f80c-016e-5f7d-8736-6f3b08fb4e3c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 36, '2026-12-04 00:31:02.259+00', '2026-12-04', NULL, 62, '8106fcdc-5855-4623-b061-355d558bd6ce', 'inward', 10.000, NULL, 'e366205a-2277-5aa4-bda6-4af08374745a'),
	('e5b48cb2-32b9-4a0e-9ff0-8cbe5c572ce9', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 37, '2026-12-04 00:31:02.259+00', '2026-12-04', NULL, NULL, '8106fcdc-5855-4623-b061-355d558bd6ce', 'delivered', -1.000, NULL, NULL),
	('ae491be6-162f-5da9-a61b-b905d764c50e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 38, '2026-12-04 00:31:02.259+00', '2026-12-03', NULL, 62, '8106fcdc-5855-4623-b061-355d558bd6ce', 'damaged', -2.000, NULL, 'b0f34f66-2776-5e94-ade7-c49ea7112766'),
	('f5e554ee-c854-55e3-bbda-f47678b70a8b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 39, '2026-12-04 00:31:02.259+00', '2026-12-03', NULL, 62, '8106fcdc-5855-4623-b061-355d558bd6ce', 'short', -1.000, NULL, 'b0f34f66-2776-5e94-ade7-c49ea7112766'),
	('6e6e689b-e17a-507a-914f-4b89373a3009', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 40, '2026-12-04 00:31:02.259+00', '2026-12-04', NULL, 62, '4f41089c-1a08-43c2-bdb9-330582029c44', 'inward', -1.000, 'Acknowledged', '1a2f7464-2307-4fe9-9465-7b1356540ef8');
INSERT INTO public.subscription_versions VALUES
	('a06881eb-5fbb-54fe-891e-7633786fa54d', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 14, '5d2dec26-7889-49e4-9d03-1f42b15e43fc', 2.000, '2026-12-01', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'alternate', NULL, NULL, NULL, NULL, NULL),
	('f24c86f9-237a-5ff2-8e90-008d5518684b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 29, 'a339d194-4323-463e-9434-59a88b31ab91', NULL, '2026-12-10', NULL, 'interval', NULL, NULL, NULL, 4, NULL),
	('ae244ceb-904e-54de-a8bc-7d2b7a0c7de1', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 29, '0d963594-f429-41e7-b5a4-159a4215e08e', NULL, '2026-12-12', NULL, 'monthly', NULL, NULL, NULL, NULL, '{15}'),
	('caff6b0d-fa55-5fb8-8b7a-1d26f9048a7b', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, '5d2dec26-7889-49e4-9d03-1f42b15e43fc', 3.000, '2026-12-10', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 'weekdays', '{1,3,5}', NULL, NULL, NULL, NULL),
	('3bd485c7-08fd-5f34-a253-a813faf618a6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '3818cdb5-06b2-4e13-bb00-05c0a7319c69', 2.000, '2026-12-07', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('410f70ff-b1e8-50af-9850-f64089049ba2', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '111373c1-572c-47fb-aba5-f8af3389ae13', 2.000, '2026-12-07', NULL, NULL, NULL, NULL, NULL, NULL, NULL),
	('7a401ff0-0a5e-509d-a836-1dbcf1fc73a0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 64, '78d917ba-94db-4f4e-85f0-b36f9b7bf4af', 1.000, '2026-12-12', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', 'alternate', NULL, NULL, NULL, NULL, NULL);
INSERT INTO public.subscriptions VALUES
	('5d2dec26-7889-49e4-9d03-1f42b15e43fc', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'b895a2ca-5d32-4d0a-89cd-ebcc0dfede98', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('387de26b-7893-425c-a0ec-2277ab6cf775', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '7d2d000b-d2f0-45fd-acb9-73998009a36d', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('78d917ba-94db-4f4e-85f0-b36f9b7bf4af', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '58239acf-4619-4856-b31b-218d1a9e07d3', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('c7cd3e4f-b671-441d-b928-6134ac9d120f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '79b7b200-1a1e-4194-9fb2-4b10cc5c7869', '77ca1b37-fdb5-4a2b-80f9-94e0cdbcd0b2', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('da7911b1-2a9c-4fd9-8d7a-e658298a1207', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '6beee8ec-d994-494d-9524-cd5d6acee459', '35458807-2229-4175-bab4-18004cd10089', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('1c18247b-8e37-45df-b7f6-58e96941da24', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'd59f7f35-e570-41ed-9500-f5c78ff09790', '0aa098f5-6fed-4a20-afa4-e857ce9336cd', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('286fba05-8054-434c-bdda-75fb2b3409b6', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '6d8ccc89-9193-4379-8688-12af86bedecb', '35458807-2229-4175-bab4-18004cd10089', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('78f16504-4e8d-40b2-bc4a-343629a8f27e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '7ceba093-24a1-4041-ab26-639ed89e8bfa', '2ed81129-a127-4cfe-8beb-cf3c07ed0ffb', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('a339d194-4323-463e-9434-59a88b31ab91', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '3fceeefb-1aa7-4a79-ae85-68708aedea05', 'cc7db40f-19fe-4762-8d6e-e683a7f35e4f', 2.000, 'interval', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, 7, NULL),
	('cc8d2bd8-fffe-4706-aa8b-af1ee6ac86ee', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, '65d06aaf-5c58-4922-a6d9-a4d71c3c5bfd', '4f41089c-1a08-43c2-bdb9-330582029c44', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('0d963594-f429-41e7-b5a4-159a4215e08e', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 2, 'cbbe4216-bce3-4bfb-ac75-249712b6eb09', 'f90b7245-837f-4d73-ac2f-62b3a6cf96ae', 1.000, 'issue', NULL, NULL, 'morning', '2026-11-27', NULL, NULL, NULL, NULL),
	('369e73c4-4c1d-429b-bcc8-f8eb0a51ed0c', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 30, '28d8135a-c6d9-4231-acc4-7b5c93bdb9fa', '4f41089c-1a08-43c2-bdb9-330582029c44', 1.000, 'daily', NULL, NULL, 'morning', '2026-11-27', '2026-12-01', '2026-12-02', NULL, NULL),
	('30d962a5-4776-48ab-a3b3-c0858d4e1073', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '1e2853e7-4af3-42b3-8926-4aaf1bf8c616', 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', 1.000, 'issue', NULL, NULL, 'morning', '2026-12-04', NULL, NULL, NULL, NULL),
	('3818cdb5-06b2-4e13-bb00-05c0a7319c69', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'f6620fab-c454-4493-a358-72c204625b1d', 'deb5d063-dcd3-45ff-8b4b-18081bb1ec7e', 1.000, 'daily', NULL, NULL, 'morning', '2026-12-04', NULL, NULL, NULL, NULL),
	('843fc0bb-18be-4f21-b619-6d72d7d00bf0', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '5f46f4b8-2eb5-4313-9dd3-f9a6a5daae4d', '8106fcdc-5855-4623-b061-355d558bd6ce', 1.000, 'issue', NULL, NULL, 'morning', '2026-12-04', NULL, NULL, NULL, NULL),
	('111373c1-572c-47fb-aba5-f8af3389ae13', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '57d5d972-54fa-4a12-b029-89f64b98266e', '8106fcdc-5855-4623-b061-355d558bd6ce', 1.000, 'daily', NULL, NULL, 'morning', '2026-12-04', NULL, NULL, NULL, NULL);
INSERT INTO public.supplier_entries VALUES
	('b68d64f8-6ed1-449b-8748-e7008bc9fa3f', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '2026-11-27', false, '2026-11-27 00:31:01.077+00', 'payment', 40000, NULL),
	('16663223-6ffc-4b42-b9ef-d90db36f21cd', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '2026-11-27', false, '2026-11-27 00:31:01.077+00', 'opening_due', 50000, 'October'),
	('b1d4a6c8-5e0c-4f50-a03a-2f53723ca6de', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45, 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '2026-12-03', true, '2026-12-03 00:31:00.491+00', 'payment', 16800, NULL),
	('5f4df97b-cd52-4d89-9d05-351000e43240', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '89cce25e-730f-43d8-8d8e-1c3d794488c7', '2026-12-04', false, '2026-12-04 00:31:01.758+00', 'payment', 10000, NULL),
	('af3ee67b-11f3-4da8-bd5d-fe22753e62f9', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '90bac916-b71f-41b5-b410-2a59024db0d4', '2026-12-04', false, '2026-12-04 00:31:02.259+00', 'payment', 10000, NULL);
INSERT INTO public.supplier_orders VALUES
	('10e1d181-4d80-5dc1-a8d3-7c84e2bf2935', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, 'eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '2026-11-27', '[{"qty": 24, "productId": "4f41089c-1a08-43c2-bdb9-330582029c44"}]'),
	('88646cf0-7b63-59ab-acb4-5ae06d1bf2e5', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, '89cce25e-730f-43d8-8d8e-1c3d794488c7', '2026-12-04', '[{"qty": 10, "productId": "deb5d063-dcd3-45ff-8b4b-18081bb1ec7e"}]'),
	('eae83470-415e-5eb6-bb1d-af04dd60dece', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, '90bac916-b71f-41b5-b410-2a59024db0d4', '2026-12-04', '[{"qty": 10, "productId": "8106fcdc-5855-4623-b061-355d558bd6ce"}]');
INSERT INTO public.suppliers VALUES
	('eb9e09b6-930e-4fdd-8eaa-051ea14eee76', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 6, 'Katraj', '9000000021', true),
	('89cce25e-730f-43d8-8d8e-1c3d794488c7', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 61, 'Retained', '9000000021', true),
	('90bac916-b71f-41b5-b410-2a59024db0d4', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 62, 'Acknowledged', '9000000021', true);
INSERT INTO public.tombstones VALUES
	('74092c1f-e136-42c6-b5b0-2e6a745f0477', 'customers', '77d6263e-1152-43ea-a6b8-c87dd61def8c', 45);
INSERT INTO public.users VALUES
	('8ab2cf28-89e2-4706-8482-436b85acb500', '9000000004', 'hi', '2027-01-08 18:17:11.318463+00'),
	('1c8256d9-a084-4ef4-901a-8adf5e579612', '9000000002', 'en', '2027-01-08 18:17:14.248591+00'),
	('c579271e-b1d3-4fdc-8262-e12c85560394', '9000000001', 'en', '2027-01-08 18:17:14.213758+00'),
	('231acfde-944d-4828-98a9-c95f6f74937b', '9000000006', 'en', '2027-01-08 18:17:17.793568+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 25, true);
SELECT pg_catalog.setval('public.adjustments_entry_no_seq', 1, true);
SELECT pg_catalog.setval('public.credit_links_entry_no_seq', 1, true);
SELECT pg_catalog.setval('public.customer_requests_entry_no_seq', 6, true);
SELECT pg_catalog.setval('public.deposit_entries_entry_no_seq', 5, true);
SELECT pg_catalog.setval('public.ledger_entries_entry_no_seq', 44, true);
SELECT pg_catalog.setval('public.payments_entry_no_seq', 14, true);
SELECT pg_catalog.setval('public.price_changes_entry_no_seq', 16, true);
SELECT pg_catalog.setval('public.recovery_items_id_seq', 2, true);
SELECT pg_catalog.setval('public.returnable_txns_entry_no_seq', 13, true);
SELECT pg_catalog.setval('public.review_items_entry_no_seq', 55, true);
SELECT pg_catalog.setval('public.stock_movements_entry_no_seq', 40, true);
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
ALTER TABLE ONLY public.cash_balances
    ADD CONSTRAINT cash_balances_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.cost_versions
    ADD CONSTRAINT cost_versions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.credit_links
    ADD CONSTRAINT credit_links_payment_id_credit_hash_pk PRIMARY KEY (payment_id, credit_hash);
ALTER TABLE ONLY public.customer_links
    ADD CONSTRAINT customer_links_pkey PRIMARY KEY (customer_id);
ALTER TABLE ONLY public.customer_requests
    ADD CONSTRAINT customer_requests_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deleted_rows
    ADD CONSTRAINT deleted_rows_business_id_id_table_name_pk PRIMARY KEY (business_id, id, table_name);
ALTER TABLE ONLY public.deleted_users
    ADD CONSTRAINT deleted_users_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deliveries
    ADD CONSTRAINT deliveries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.delivery_adjustments
    ADD CONSTRAINT delivery_adjustments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.deposit_entries
    ADD CONSTRAINT deposit_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_pkey PRIMARY KEY (session_id);
ALTER TABLE ONLY public.due_follow_ups
    ADD CONSTRAINT due_follow_ups_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.ignored_payers
    ADD CONSTRAINT ignored_payers_business_id_hash_pk PRIMARY KEY (business_id, hash);
ALTER TABLE ONLY public.imports
    ADD CONSTRAINT imports_business_id_id_pk PRIMARY KEY (business_id, id);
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
ALTER TABLE ONLY public.payment_claims
    ADD CONSTRAINT payment_claims_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.price_changes
    ADD CONSTRAINT price_changes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.price_versions
    ADD CONSTRAINT price_versions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.product_issues
    ADD CONSTRAINT product_issues_date_unique UNIQUE (product_id, delivery_date);
ALTER TABLE ONLY public.product_issues
    ADD CONSTRAINT product_issues_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.provisional_withdrawals
    ADD CONSTRAINT provisional_withdrawals_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.rate_limits
    ADD CONSTRAINT rate_limits_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.recovery_items
    ADD CONSTRAINT recovery_items_pkey PRIMARY KEY (id);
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
ALTER TABLE ONLY public.settlements
    ADD CONSTRAINT settlements_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (phone, client_network);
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
ALTER TABLE ONLY public.supplier_entries
    ADD CONSTRAINT supplier_entries_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.supplier_orders
    ADD CONSTRAINT supplier_orders_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.suppliers
    ADD CONSTRAINT suppliers_business_id_unique UNIQUE (business_id, id);
ALTER TABLE ONLY public.suppliers
    ADD CONSTRAINT suppliers_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_business_id_table_name_id_pk PRIMARY KEY (business_id, table_name, id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_phone_unique UNIQUE (phone);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX account_closures_customer_index ON public.account_closures USING btree (customer_id);
CREATE INDEX adjustments_customer_index ON public.adjustments USING btree (business_id, customer_id);
CREATE INDEX alerts_sync_index ON public.alerts USING btree (business_id, sync_version, id);
CREATE INDEX cash_balances_sync_index ON public.cash_balances USING btree (business_id, sync_version, id);
CREATE INDEX cost_versions_product_index ON public.cost_versions USING btree (product_id, effective_from);
CREATE INDEX cost_versions_sync_index ON public.cost_versions USING btree (business_id, sync_version, id);
CREATE INDEX credit_links_business_index ON public.credit_links USING btree (business_id, entry_no);
CREATE INDEX customer_requests_customer_index ON public.customer_requests USING btree (customer_id, date);
CREATE INDEX customer_requests_sync_index ON public.customer_requests USING btree (business_id, sync_version, id);
CREATE INDEX customers_route_index ON public.customers USING btree (route_id, sequence);
CREATE INDEX customers_sync_index ON public.customers USING btree (business_id, sync_version, id);
CREATE INDEX deliveries_customer_index ON public.deliveries USING btree (customer_id, month_start_date, product_id, unit_price_paise, subscription_id, delivered_thousandths);
CREATE INDEX deliveries_date_index ON public.deliveries USING btree (business_id, date);
CREATE INDEX deliveries_pending_index ON public.deliveries USING btree (business_id, date) WHERE (status = 'pending'::text);
CREATE INDEX deliveries_sync_index ON public.deliveries USING btree (business_id, sync_version, id) WHERE (sync_version IS NOT NULL);
CREATE INDEX delivery_adjustments_delivery_index ON public.delivery_adjustments USING btree (business_id, delivery_id);
CREATE INDEX deposit_entries_customer_index ON public.deposit_entries USING btree (business_id, customer_id, entry_no);
CREATE INDEX deposit_entries_sync_index ON public.deposit_entries USING btree (business_id, sync_version, id) WHERE (sync_version IS NOT NULL);
CREATE INDEX devices_member_index ON public.devices USING btree (member_id);
CREATE INDEX devices_token_index ON public.devices USING btree (token);
CREATE INDEX due_follow_ups_customer_index ON public.due_follow_ups USING btree (customer_id);
CREATE INDEX due_follow_ups_sync_index ON public.due_follow_ups USING btree (business_id, sync_version, id);
CREATE INDEX expenses_date_index ON public.expenses USING btree (business_id, paid_date);
CREATE INDEX expenses_sync_index ON public.expenses USING btree (business_id, sync_version, id);
CREATE INDEX holidays_sync_index ON public.holidays USING btree (business_id, sync_version, id);
CREATE INDEX invoices_customer_index ON public.invoices USING btree (customer_id);
CREATE INDEX invoices_month_index ON public.invoices USING btree (business_id, month, status);
CREATE UNIQUE INDEX invoices_period_unique ON public.invoices USING btree (period_start_date, customer_id) WHERE (status <> 'void'::text);
CREATE UNIQUE INDEX invoices_sequence_no_unique ON public.invoices USING btree (business_id, sequence_no) WHERE (sequence_no IS NOT NULL);
CREATE INDEX ledger_entries_date_index ON public.ledger_entries USING btree (business_id, date);
CREATE UNIQUE INDEX members_active_user_unique ON public.members USING btree (user_id) WHERE (status = 'active'::text);
CREATE UNIQUE INDEX members_phone_unique ON public.members USING btree (phone, business_id) WHERE (status <> 'removed'::text);
CREATE INDEX members_user_index ON public.members USING btree (user_id);
CREATE INDEX outbox_results_business_index ON public.outbox_results USING btree (business_id);
CREATE INDEX pauses_subscription_index ON public.pauses USING btree (subscription_id);
CREATE INDEX pauses_sync_index ON public.pauses USING btree (business_id, sync_version, id);
CREATE INDEX payment_claims_customer_index ON public.payment_claims USING btree (customer_id);
CREATE INDEX payment_claims_sync_index ON public.payment_claims USING btree (business_id, sync_version, id);
CREATE INDEX payments_customer_index ON public.payments USING btree (customer_id, date);
CREATE INDEX payments_date_index ON public.payments USING btree (business_id, date, entry_no);
CREATE INDEX payments_reference_index ON public.payments USING btree (business_id, reference_key) WHERE (reference_key IS NOT NULL);
CREATE INDEX payments_sync_index ON public.payments USING btree (business_id, sync_version, id);
CREATE INDEX price_changes_entered_index ON public.price_changes USING btree (business_id, entered_at);
CREATE INDEX price_versions_customer_index ON public.price_versions USING btree (business_id, customer_id);
CREATE INDEX price_versions_monthly_index ON public.price_versions USING btree (business_id) WHERE (monthly_price_paise IS NOT NULL);
CREATE INDEX price_versions_product_index ON public.price_versions USING btree (product_id, customer_id, effective_from);
CREATE INDEX price_versions_sync_index ON public.price_versions USING btree (business_id, sync_version, id);
CREATE INDEX product_issues_sync_index ON public.product_issues USING btree (business_id, sync_version, id);
CREATE INDEX provisional_withdrawals_customer_index ON public.provisional_withdrawals USING btree (business_id, customer_id);
CREATE INDEX purchases_date_index ON public.purchases USING btree (business_id, date);
CREATE INDEX purchases_sync_index ON public.purchases USING btree (business_id, sync_version, id);
CREATE INDEX recovery_items_edit_index ON public.recovery_items USING btree (business_id, edit_key);
CREATE INDEX recovery_items_member_index ON public.recovery_items USING btree (member_id);
CREATE INDEX returnable_txns_customer_index ON public.returnable_txns USING btree (customer_id, date);
CREATE INDEX returnable_txns_date_index ON public.returnable_txns USING btree (business_id, date) WHERE (sync_version IS NOT NULL);
CREATE INDEX returnable_txns_sync_index ON public.returnable_txns USING btree (business_id, sync_version, id) WHERE (sync_version IS NOT NULL);
CREATE INDEX review_items_customer_index ON public.review_items USING btree (business_id, customer_id);
CREATE INDEX review_items_pending_index ON public.review_items USING btree (business_id, entry_no) WHERE (status = 'pending'::text);
CREATE INDEX sessions_previous_refresh_token_index ON public.sessions USING btree (previous_refresh_token_hash);
CREATE UNIQUE INDEX sessions_refresh_token_unique ON public.sessions USING btree (refresh_token_hash);
CREATE INDEX sessions_user_index ON public.sessions USING btree (user_id);
CREATE INDEX settlements_date_index ON public.settlements USING btree (business_id, date);
CREATE INDEX settlements_member_index ON public.settlements USING btree (member_id, date);
CREATE INDEX settlements_sync_index ON public.settlements USING btree (business_id, sync_version, id);
CREATE UNIQUE INDEX stock_movements_daily_total_unique ON public.stock_movements USING btree (product_id, date) WHERE ((type = 'delivered'::text) AND (delivery_id IS NULL));
CREATE INDEX stock_movements_date_index ON public.stock_movements USING btree (business_id, date, product_id);
CREATE INDEX stock_movements_sync_index ON public.stock_movements USING btree (business_id, sync_version, id) WHERE (sync_version IS NOT NULL);
CREATE INDEX subscription_versions_sync_index ON public.subscription_versions USING btree (business_id, sync_version, id);
CREATE INDEX subscriptions_sync_index ON public.subscriptions USING btree (business_id, sync_version, id);
CREATE INDEX supplier_entries_date_index ON public.supplier_entries USING btree (business_id, date);
CREATE INDEX supplier_entries_sync_index ON public.supplier_entries USING btree (business_id, sync_version, id);
CREATE INDEX supplier_orders_date_index ON public.supplier_orders USING btree (business_id, date);
CREATE INDEX supplier_orders_sync_index ON public.supplier_orders USING btree (business_id, sync_version, id);
CREATE INDEX tombstones_sync_index ON public.tombstones USING btree (business_id, sync_version, id);
ALTER TABLE ONLY public.account_closures
    ADD CONSTRAINT account_closures_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.adjustments
    ADD CONSTRAINT adjustments_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.adjustments
    ADD CONSTRAINT adjustments_member_fk FOREIGN KEY (business_id, created_by) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.alerts
    ADD CONSTRAINT alerts_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.cash_balances
    ADD CONSTRAINT cash_balances_member_fk FOREIGN KEY (business_id, id) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.cost_versions
    ADD CONSTRAINT cost_versions_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.credit_links
    ADD CONSTRAINT credit_links_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.credit_links
    ADD CONSTRAINT credit_links_payment_id_payments_id_fk FOREIGN KEY (payment_id) REFERENCES public.payments(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.customer_links
    ADD CONSTRAINT customer_links_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.customer_requests
    ADD CONSTRAINT customer_requests_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.customer_requests
    ADD CONSTRAINT customer_requests_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.customers
    ADD CONSTRAINT customers_route_fk FOREIGN KEY (business_id, route_id) REFERENCES public.routes(business_id, id);
ALTER TABLE ONLY public.deleted_rows
    ADD CONSTRAINT deleted_rows_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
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
ALTER TABLE ONLY public.deposit_entries
    ADD CONSTRAINT deposit_entries_member_fk FOREIGN KEY (business_id, recorded_by) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_member_id_members_id_fk FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.devices
    ADD CONSTRAINT devices_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.due_follow_ups
    ADD CONSTRAINT due_follow_ups_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_business_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.expenses
    ADD CONSTRAINT expenses_member_fk FOREIGN KEY (business_id, member_id) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.holidays
    ADD CONSTRAINT holidays_route_fk FOREIGN KEY (business_id, route_id) REFERENCES public.routes(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.ignored_payers
    ADD CONSTRAINT ignored_payers_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.imports
    ADD CONSTRAINT imports_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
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
ALTER TABLE ONLY public.payment_claims
    ADD CONSTRAINT payment_claims_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.payment_claims
    ADD CONSTRAINT payment_claims_member_fk FOREIGN KEY (business_id, recorded_by) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.payments
    ADD CONSTRAINT payments_member_fk FOREIGN KEY (business_id, recorded_by) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.price_changes
    ADD CONSTRAINT price_changes_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.price_versions
    ADD CONSTRAINT price_versions_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.price_versions
    ADD CONSTRAINT price_versions_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.product_issues
    ADD CONSTRAINT product_issues_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.products
    ADD CONSTRAINT products_supplier_fk FOREIGN KEY (business_id, supplier_id) REFERENCES public.suppliers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.provisional_withdrawals
    ADD CONSTRAINT provisional_withdrawals_member_fk FOREIGN KEY (business_id, member_id) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.purchases
    ADD CONSTRAINT purchases_supplier_fk FOREIGN KEY (business_id, supplier_id) REFERENCES public.suppliers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recovery_items
    ADD CONSTRAINT recovery_items_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.recovery_items
    ADD CONSTRAINT recovery_items_member_id_members_id_fk FOREIGN KEY (member_id) REFERENCES public.members(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.returnable_txns
    ADD CONSTRAINT returnable_txns_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.review_items
    ADD CONSTRAINT review_items_member_fk FOREIGN KEY (business_id, member_id) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_assignee_fk FOREIGN KEY (business_id, assignee_member_id) REFERENCES public.members(business_id, id);
ALTER TABLE ONLY public.routes
    ADD CONSTRAINT routes_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.settlements
    ADD CONSTRAINT settlements_member_fk FOREIGN KEY (business_id, member_id) REFERENCES public.members(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.stock_movements
    ADD CONSTRAINT stock_movements_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscription_versions
    ADD CONSTRAINT subscription_versions_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscription_versions
    ADD CONSTRAINT subscription_versions_subscription_fk FOREIGN KEY (business_id, subscription_id) REFERENCES public.subscriptions(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_customer_fk FOREIGN KEY (business_id, customer_id) REFERENCES public.customers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.subscriptions
    ADD CONSTRAINT subscriptions_product_fk FOREIGN KEY (business_id, product_id) REFERENCES public.products(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.supplier_entries
    ADD CONSTRAINT supplier_entries_supplier_fk FOREIGN KEY (business_id, supplier_id) REFERENCES public.suppliers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.supplier_orders
    ADD CONSTRAINT supplier_orders_supplier_fk FOREIGN KEY (business_id, supplier_id) REFERENCES public.suppliers(business_id, id) ON DELETE CASCADE;
ALTER TABLE ONLY public.suppliers
    ADD CONSTRAINT suppliers_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.tombstones
    ADD CONSTRAINT tombstones_business_id_businesses_id_fk FOREIGN KEY (business_id) REFERENCES public.businesses(id) ON DELETE CASCADE;
