import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { createStop, type TestStop } from '../support/stops.ts';
import { createReplica, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const date = '2026-11-01';

function deleteCustomer({ owner, customerId }: TestStop) {
  return pushItem(owner, 'customer', { id: customerId, isDeleted: true });
}

async function refundDeposit({ owner, customerId }: TestStop): Promise<void> {
  for (const kind of ['received', 'refunded'] as const) {
    await applyItem(owner, 'depositEntry', {
      id: randomUUID(),
      customerId,
      kind,
      amountPaise: 100,
      date,
    });
  }
}

it("removes an unused customer and their schedule from another phone's copy", async () => {
  const stop = await createStop(server);
  const { owner, subscriptionId } = stop;
  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: '2026-11-09' });
  await applyItem(owner, 'subscriptionVersion', {
    subscriptionId,
    quantity: 2,
    effectiveFrom: date,
  });
  const replica = createReplica(owner);
  await replica.pullAllPages();

  await deleteCustomer(stop);

  expect(await pullRows(owner, 'customers')).toEqual([]);
  expect(await replica.pullAllPages()).toEqual(await createReplica(owner).pullAllPages());
});

it.each([
  [
    'a mark',
    ({ owner, subscription }: TestStop) => markDelivery(owner, subscription, { status: 'skipped' }),
  ],
  ['a refunded deposit', refundDeposit],
])('deactivates a customer with %s instead', async (_title, addHistory) => {
  const stop = await createStop(server);
  await addHistory(stop);

  await deleteCustomer(stop);

  expect(await pullRows(stop.owner, 'customers')).toMatchObject([{ active: false }]);
});

it('does not create the customer again for a later edit', async () => {
  const stop = await createStop(server);
  await deleteCustomer(stop);

  await applyItem(stop.owner, 'customer', { id: stop.customerId, name: 'Renamed' });

  expect(await pullRows(stop.owner, 'customers')).toEqual([]);
});
