import type { Migration } from './migration';

export const DATED_PRICES: Migration = {
  sql: `
ALTER TABLE priceVersions ADD COLUMN discountPaise INTEGER;
ALTER TABLE priceVersions ADD COLUMN weekdayDiscountsPaise TEXT;
ALTER TABLE products ADD COLUMN earlierGstRates TEXT NOT NULL DEFAULT '[]';
ALTER TABLE products ADD COLUMN firstDeliveryDate TEXT;
UPDATE products SET firstDeliveryDate = (
  SELECT min(date) FROM deliveries WHERE productId = products.id AND deliveredQty > 0
);`,
  // In format version 1, a product's packaging and GST rate applied to every unbilled date.
  rewriteItem(item) {
    if (item.entity !== 'product') return [item];
    const payload = { ...item.payload, correctsPackaging: true, gstEffectiveFrom: '2000-01-01' };
    return [{ ...item, payload }];
  },
};
