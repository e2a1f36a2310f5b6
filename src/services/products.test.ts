import { getGstRatePercent } from '@domain/gst';

import { buildProduct, TODAY } from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import { DATED_PRICES } from '../db/migrations/003-datedPrices';
import { enqueueWrite } from './serviceContext';

it("lets a queued 1.0 edit change a used product's packaging and earlier GST rate", async () => {
  const product = buildProduct({ gstRatePercent: 12, firstDeliveryDate: '2026-10-01' });
  const app = await startTestApp({ rows: { products: [product] } });
  const payload = { id: product.id, unit: 'ml', gstRatePercent: 5, actionDate: TODAY };

  const [item] = await DATED_PRICES.rewriteItem({ entity: 'product', payload, effects: [] });
  await app.run((context, input) => enqueueWrite(context, 'product', input), item.payload);

  const [stored] = await app.listRows('products');
  expect([stored.unit, getGstRatePercent(stored, '2026-10-01')]).toEqual(['ml', 5]);
});
