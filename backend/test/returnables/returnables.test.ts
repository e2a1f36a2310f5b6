import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import type { PayloadInput } from '../../src/domain/entities.ts';
import { createMember } from '../support/accounts.ts';
import { buildMark, markDelivery } from '../support/factories.ts';
import { applyItem, applyItems, pushItem } from '../support/outbox.ts';
import { acceptAllItems, fetchReviewItems } from '../support/reviews.ts';
import { createStop } from '../support/stops.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function createStopHolding(bottleCount: number) {
  const stop = await createStop(server, {
    customer: { openingContainers: { bottle: bottleCount } },
  });
  const buildTxn = (
    counts: Partial<PayloadInput<'returnableTxn'>>,
  ): PayloadInput<'returnableTxn'> => ({
    id: randomUUID(),
    customerId: stop.customerId,
    type: 'bottle',
    date: '2026-11-01',
    ...counts,
  });
  return { ...stop, buildTxn };
}

it('sends a return of more than the customer holds to review', async () => {
  const { owner, buildTxn } = await createStopHolding(2);

  const result = await pushItem(owner, 'returnableTxn', buildTxn({ returned: 3 }));

  expect(result.error).toMatchObject({
    code: 'RETURN_EXCEEDS_HELD',
    details: { isSentForReview: true },
  });
  expect(await pullRows(owner, 'customers')).toMatchObject([{ bottleCount: 2 }]);
});

it('accepts one of two phones that return the same bottles, and reviews the other', async () => {
  const { owner, routeId, buildTxn } = await createStopHolding(2);
  const staff = await createMember(owner, { routeIds: [routeId] });

  await Promise.all(
    [owner, staff].map((client) => pushItem(client, 'returnableTxn', buildTxn({ returned: 2 }))),
  );

  expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'RETURN_EXCEEDS_HELD' }]);
  expect(await pullRows(owner, 'customers')).toMatchObject([{ bottleCount: 0 }]);
});

it('applies a waiting return when the delivery that issued its bottles arrives', async () => {
  const { owner, subscription, buildTxn } = await createStopHolding(0);
  await pushItem(owner, 'returnableTxn', buildTxn({ returned: 2 }));

  await markDelivery(owner, subscription, { extraQty: 2 });

  expect(await pullRows(owner, 'customers')).toMatchObject([{ bottleCount: 1 }]);
  expect(await fetchReviewItems(owner)).toEqual([]);
});

it('lets the owner accept a return of more than the customer holds', async () => {
  const { owner, buildTxn } = await createStopHolding(2);
  await pushItem(owner, 'returnableTxn', buildTxn({ returned: 3 }));

  await acceptAllItems(owner);

  expect(await pullRows(owner, 'customers')).toMatchObject([{ bottleCount: -1 }]);
});

it('counts the containers that an earlier item of the same batch issued', async () => {
  const { owner, subscription, buildTxn } = await createStopHolding(6);

  await applyItems(owner, [
    { entity: 'delivery', payload: buildMark(owner, subscription, { extraQty: 3 }) },
    { entity: 'returnableTxn', payload: buildTxn({ returned: 7 }) },
  ]);

  expect(await pullRows(owner, 'customers')).toMatchObject([{ bottleCount: 3 }]);
});

it('lowers the held count and debits the charge for a lost container', async () => {
  const { owner, buildTxn } = await createStopHolding(2);

  await applyItem(owner, 'returnableTxn', buildTxn({ lost: 1, chargePaise: 15_000 }));

  expect(await pullRows(owner, 'customers')).toMatchObject([
    { bottleCount: 1, balancePaise: 15_000 },
  ]);
});

it('refuses a charge without manage_payments', async () => {
  const { owner, routeId, buildTxn } = await createStopHolding(2);
  const staff = await createMember(owner, { routeIds: [routeId] });

  const result = await pushItem(staff, 'returnableTxn', buildTxn({ lost: 1, chargePaise: 100 }));

  expect(result.error?.code).toBe('FORBIDDEN');
});

it('lists opening, issued and returned containers newest first, in pages', async () => {
  const { owner, subscription, customerId, buildTxn } = await createStopHolding(6);
  await markDelivery(owner, subscription);
  await applyItem(owner, 'returnableTxn', buildTxn({ returned: 4 }));
  const path = `/customers/${customerId}/returnables`;

  const { body: first } = await owner.get(path, { limit: 2 });
  const { body: second } = await owner.get(path, { cursor: first.nextCursor });

  expect(first.items).toMatchObject([{ returned: 4 }, { issued: 1 }]);
  expect(second).toMatchObject({ items: [{ issued: 6 }], nextCursor: null });
});
