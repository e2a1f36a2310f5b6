CREATE UNIQUE INDEX "stock_movements_daily_total_unique" ON "stock_movements" USING btree ("product_id","date") WHERE type = 'delivered' and delivery_id is null;--> statement-breakpoint
CREATE INDEX "outbox_results_business_index" ON "outbox_results" USING btree ("business_id");--> statement-breakpoint
CREATE INDEX "recovery_items_member_index" ON "recovery_items" USING btree ("member_id");