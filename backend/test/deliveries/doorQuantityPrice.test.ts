import { expect, it } from 'vitest';
import { markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { createStaffedStop } from '../support/reviews.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const DATE = '2026-11-01';

it('prices a door quantity at its own time when Mark the rest completes it in a later batch', async () => {
  const { owner, staff, subscription, productId } = await createStaffedStop(server);
  await markDelivery(staff, subscription, { status: undefined, extraQty: 1 });
  server.clock.setDate(DATE, '07:00');
  await applyItem(owner, 'priceVersion', {
    productId,
    effectiveFrom: DATE,
    pricePaise: 7000,
    updatesDeliveries: false,
  });
  server.clock.setDate(DATE, '08:00');

  await markDelivery(staff, subscription, { markSource: 'bulk', extraQty: 1 });

  expect(await pullRows(owner, 'customers')).toMatchObject([{ unbilledPaise: 12_000 }]);
});
