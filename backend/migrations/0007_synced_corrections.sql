ALTER TABLE "deposit_entries" ADD COLUMN "sync_version" bigint;--> statement-breakpoint
CREATE INDEX "deposit_entries_sync_index" ON "deposit_entries" USING btree ("business_id","sync_version","id") WHERE "deposit_entries"."sync_version" is not null;--> statement-breakpoint
UPDATE deposit_entries SET sync_version = businesses.sync_version
FROM businesses WHERE businesses.id = business_id AND mode IS NOT NULL;--> statement-breakpoint
-- Every corrected line gets a delivery row. A subscription line's id is a UUIDv5 of its subscription
-- and date, so finding its subscription takes uuid-ossp. Other databases do without the extension.
DO $$ BEGIN
  IF EXISTS (
    SELECT FROM delivery_adjustments
    WHERE reversed_at IS NULL AND NOT EXISTS (SELECT FROM deliveries WHERE deliveries.id = delivery_id)
  ) THEN
    CREATE EXTENSION IF NOT EXISTS "uuid-ossp";
    INSERT INTO deliveries (id, business_id, customer_id, product_id, subscription_id, date, shift, expected_qty)
    SELECT delivery_id, corrected.business_id, adjustments.customer_id, corrected.product_id,
      subscriptions.id, corrected.date, coalesce(subscriptions.shift, 'morning'), 0
    FROM delivery_adjustments AS corrected
    JOIN adjustments ON adjustments.id = corrected.id
    LEFT JOIN subscriptions ON subscriptions.customer_id = adjustments.customer_id
      AND uuid_generate_v5(subscriptions.id, to_char(corrected.date, 'YYYY-MM-DD')) = delivery_id
    WHERE reversed_at IS NULL
    ON CONFLICT (id) DO NOTHING;
  END IF;
END $$;--> statement-breakpoint
UPDATE deliveries SET sync_version = businesses.sync_version
FROM businesses
WHERE businesses.id = business_id
  AND deliveries.id IN (SELECT delivery_id FROM delivery_adjustments WHERE reversed_at IS NULL);
