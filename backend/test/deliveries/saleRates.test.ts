import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { addDays } from '../../src/domain/dates.ts';
import { createMember } from '../support/accounts.ts';
import { billMonth, getBalancePaise, repriceNovember } from '../support/billing.ts';
import { buildMark, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { acceptAllItems, createStaffedStop, fetchReviewItems } from '../support/reviews.ts';
import { buildOrder } from '../support/stops.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const SALE = { status: 'delivered', salePricePaise: 5000 } as const;

async function findOrder(client: Parameters<typeof pullPage>[0]) {
  return (await pullPage(client)).changes.deliveries.find((line) => line.subscriptionId === null);
}

it('keeps the rate of a sale when the month is repriced', async () => {
  const { owner, subscription, productId } = await createStaffedStop(server);
  await applyItem(owner, 'delivery', buildOrder(owner, subscription, SALE));

  await repriceNovember(owner, productId, 7000);

  expect(await findOrder(owner)).toMatchObject({ unitPricePaise: 5000 });
});

it('bills the rate of an order that staff deliver, and hides it from them', async () => {
  const { owner, staff, subscription } = await createStaffedStop(server);
  const id = randomUUID();
  await applyItem(owner, 'delivery', buildOrder(owner, subscription, { id, salePricePaise: 5000 }));

  await applyItem(staff, 'delivery', buildOrder(staff, subscription, { id, status: 'delivered' }));

  expect(await findOrder(owner)).toMatchObject({ unitPricePaise: 5000 });
  expect(await findOrder(staff)).toMatchObject({ unitPricePaise: null, salePricePaise: null });
});

it('bills the rate of an order that is assumed', async () => {
  const { owner, subscription } = await createStaffedStop(server, {
    route: { assumeDelivered: true },
  });
  const order = buildOrder(owner, subscription, { salePricePaise: 5000 });
  await applyItem(owner, 'delivery', order);

  server.clock.setDate(addDays(order.date, 1));

  expect(await findOrder(owner)).toMatchObject({ markSource: 'assumed', unitPricePaise: 5000 });
});

it('refuses a rate from a member who never managed the catalogue', async () => {
  const { owner, staff, subscription } = await createStaffedStop(server);

  const result = await pushItem(staff, 'delivery', buildOrder(staff, subscription, SALE));

  expect(result).toMatchObject({ status: 'rejected', error: { code: 'FORBIDDEN' } });
  expect(await fetchReviewItems(owner)).toEqual([]);
});

it('refuses a rate on a subscription line', async () => {
  const { owner, subscription } = await createStaffedStop(server);

  const result = await pushItem(owner, 'delivery', buildMark(owner, subscription, SALE));

  expect(result.status).toBe('rejected');
});

it('reviews a rate whose sender has lost the flag, and applies it after their later edit', async () => {
  const { owner, subscription } = await createStaffedStop(server);
  const manager = await createMember(owner, { perms: ['mark_deliveries', 'manage_catalogue'] });
  await owner
    .patch(`/members/${manager.memberId}`, { perms: ['mark_deliveries', 'view_all_routes'] })
    .expect(200);
  const [id, markId] = [randomUUID(), randomUUID()];
  await pushItem(
    manager,
    'delivery',
    buildOrder(manager, subscription, { ...SALE, id, markId, seenMarkId: null }),
  );
  const edit = { id, status: 'delivered', extraQty: 1, seenMarkId: markId } as const;
  await applyItem(manager, 'delivery', buildOrder(manager, subscription, edit));

  await acceptAllItems(owner);

  expect(await findOrder(owner)).toMatchObject({ deliveredQty: 2, unitPricePaise: 5000 });
});

it('adjusts by the rate of a sale that arrives after the bill', async () => {
  server.clock.setDate('2026-11-30');
  const { owner, subscription, customerId } = await createStaffedStop(server);
  const sale = buildOrder(owner, subscription, SALE);
  await markDelivery(owner, subscription);
  server.clock.setDate('2026-12-01');
  await billMonth(owner);

  await pushItem(owner, 'delivery', sale);
  await acceptAllItems(owner);

  expect(await getBalancePaise(owner, customerId)).toBe(11_000);
});
