import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  adjustDelivery,
  billMonth,
  getBalancePaise,
  listInvoices,
  NOVEMBER,
  voidInvoice,
} from '../support/billing.ts';
import { buildMark, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem, queueItem } from '../support/outbox.ts';
import { acceptAllItems, createStaffedStop, fetchReviewItems } from '../support/reviews.ts';
import { billRestOfMonth } from '../support/stops.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const date = '2026-11-02';

/** 1 and 2 November are due and billed. Only the 1st was marked. */
async function createBilledStop(route = {}) {
  const stop = await createStaffedStop(server, { route, subscription: { endDate: date } });
  await markDelivery(stop.owner, stop.subscription);
  server.clock.setDate('2026-11-03');
  const pushLateMark = (fields = {}) =>
    pushItem(stop.staff, 'delivery', buildMark(stop.staff, stop.subscription, { date, ...fields }));
  return { ...stop, pushLateMark, invoice: await billMonth(stop.owner) };
}

it.each([
  ['skip', { status: 'skipped' }, 6000],
  ['quantity', { status: undefined, extraQty: 1 }, 18_000],
])('keeps a late %s of a pending line for the bill after a void', async (_kind, mark, subtotal) => {
  const { owner, invoice, pushLateMark } = await createBilledStop();
  await pushLateMark(mark);

  await voidInvoice(owner, invoice.id);

  expect(await billRestOfMonth(owner, NOVEMBER)).toEqual([subtotal]);
});

it('keeps a late order for the bill after a void', async () => {
  const { owner, invoice, pushLateMark } = await createBilledStop();
  await pushLateMark({ id: randomUUID(), subscriptionId: null, status: undefined });

  await voidInvoice(owner, invoice.id);

  expect(await billRestOfMonth(owner, NOVEMBER)).toEqual([18_000]);
});

it('keeps the Undo of a late skip too', async () => {
  const { owner, invoice, pushLateMark } = await createBilledStop();
  const markId = randomUUID();
  await pushLateMark({ status: 'skipped', markId });
  await pushLateMark({ status: 'pending', withdrawnMarkIds: [markId] });

  await voidInvoice(owner, invoice.id);

  expect(await billRestOfMonth(owner, NOVEMBER)).toEqual([12_000]);
});

it('keeps a late tap that confirms an assumed day through a void and a pause', async () => {
  const { owner, invoice, subscriptionId, pushLateMark } = await createBilledStop({
    assumeDelivered: true,
  });
  await pushLateMark();
  await voidInvoice(owner, invoice.id);

  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: date });

  expect(await billRestOfMonth(owner, NOVEMBER)).toEqual([12_000]);
});

it("bills a late quantity for an assumed day after a closed account's bill is void", async () => {
  const { owner, staff, subscription, customerId } = await createStaffedStop(server, {
    route: { assumeDelivered: true },
    product: { returnableType: 'none' },
  });
  server.clock.setDate(date);
  const closure = {
    id: randomUUID(),
    containers: [],
    depositAction: 'apply',
    ignoresUnmarkedStops: true,
  };
  await owner.post(`/customers/${customerId}/close`, closure).expect(200);
  await voidInvoice(owner, (await listInvoices(owner))[0].id);

  await markDelivery(staff, subscription, { date: '2026-11-01', status: undefined, extraQty: 1 });

  expect(await billRestOfMonth(owner, NOVEMBER)).toEqual([12_000]);
});

it('books a late door quantity on a corrected line that Mark the rest had delivered', async () => {
  const { owner, staff, subscription, customerId } = await createStaffedStop(server);
  await markDelivery(owner, subscription, { markSource: 'bulk' });
  await billMonth(owner);
  await adjustDelivery(owner, subscription, '2026-11-01', 3);
  server.clock.setDate('2026-11-02');
  const quantity = { date: '2026-11-01', status: undefined, extraQty: 1 };
  await pushItem(staff, 'delivery', buildMark(staff, subscription, quantity));

  await acceptAllItems(owner);

  expect(await getBalancePaise(owner, customerId)).toBe(12_000);
});

describe('a pause that arrives after Mark the rest was billed', () => {
  async function pauseBilledDay({ hasSeenBill }: { hasSeenBill: boolean }) {
    const { owner, staff, subscription, subscriptionId, customerId } =
      await createStaffedStop(server);
    const pause = { id: randomUUID(), subscriptionId, fromDate: '2026-11-01' };
    const pushStalePause = await queueItem(owner, 'pause', pause);
    await markDelivery(staff, subscription, { markSource: 'bulk' });
    await billMonth(owner);
    const pushPause = hasSeenBill ? await queueItem(owner, 'pause', pause) : pushStalePause;
    await pushPause();
    return { owner, customerId };
  }

  it('goes to review as a skip, which credits the day', async () => {
    const { owner, customerId } = await pauseBilledDay({ hasSeenBill: false });
    const items = await fetchReviewItems(owner);

    await acceptAllItems(owner);

    expect(items).toMatchObject([{ reason: 'PERIOD_LOCKED', amountPaise: -6000 }]);
    expect(await getBalancePaise(owner, customerId)).toBe(0);
  });

  it('needs no review if its sender had seen the mark', async () => {
    const { owner } = await pauseBilledDay({ hasSeenBill: true });

    expect(await fetchReviewItems(owner)).toEqual([]);
  });
});
