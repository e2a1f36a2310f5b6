ALTER TABLE "businesses" ADD COLUMN "non_mark_version" bigint DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE "businesses" SET "non_mark_version" = "sync_version";--> statement-breakpoint
CREATE FUNCTION "record_non_mark_version"() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	UPDATE "businesses" SET "non_mark_version" = NEW."sync_version"
	WHERE "id" = NEW."business_id" AND "non_mark_version" < NEW."sync_version";
	RETURN NULL;
END $$;--> statement-breakpoint
DO $$
DECLARE "table_name" text;
BEGIN
	FOREACH "table_name" IN ARRAY ARRAY[
		'alerts', 'cash_balances', 'cost_versions', 'customer_requests', 'deposit_entries', 'due_follow_ups',
		'expenses', 'holidays', 'members', 'pauses', 'payment_claims', 'payments', 'price_versions',
		'product_issues', 'purchases', 'returnable_txns', 'routes', 'settlements', 'stock_movements',
		'subscription_versions', 'subscriptions', 'supplier_entries', 'supplier_orders', 'suppliers', 'tombstones'
	] LOOP
		EXECUTE format('CREATE TRIGGER "record_non_mark_version" AFTER INSERT OR UPDATE OF "sync_version" ON %I
			FOR EACH ROW WHEN (NEW."sync_version" IS NOT NULL) EXECUTE FUNCTION "record_non_mark_version"()', "table_name");
	END LOOP;
END $$;
