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

it.each([
  ['order', { id: randomUUID(), subscriptionId: null, status: undefined }, 18_000],
  ['quantity', { status: undefined, extraQty: 2 }, 24_000],
])('charges a late %s for an assumed day once it is accepted', async (_kind, mark, balance) => {
  const { owner, customerId, pushLateMark } = await createBilledStop({ assumeDelivered: true });
  await pushLateMark(mark);

  await acceptAllItems(owner);

  expect(await getBalancePaise(owner, customerId)).toBe(balance);
});

it('charges the assumed quantity once the late Undo of a billed tap is accepted', async () => {
  const stop = await createStaffedStop(server, { route: { assumeDelivered: true } });
  const { owner, staff, subscription, customerId } = stop;
  const markId = randomUUID();
  await markDelivery(staff, subscription, { markId, extraQty: 2 });
  const undo = buildMark(staff, subscription, { status: 'pending', withdrawnMarkIds: [markId] });
  server.clock.setDate(date);
  await billMonth(owner);
  await pushItem(staff, 'delivery', undo);

  await acceptAllItems(owner);

  expect(await getBalancePaise(owner, customerId)).toBe(6000);
});

it("charges a late order on an assumed day at that day's price, not at the price when it was placed", async () => {
  const stop = await createStaffedStop(server, { route: { assumeDelivered: true } });
  const { owner, staff, subscription, customerId, productId } = stop;
  const orderFields = { id: randomUUID(), subscriptionId: null, status: undefined, date };
  const order = buildMark(staff, subscription, orderFields);
  server.clock.setDate('2026-11-01', '18:00');
  await applyItem(owner, 'priceVersion', { productId, effectiveFrom: date, pricePaise: 7000 });
  server.clock.setDate('2026-11-03');
  await billMonth(owner);
  await pushItem(staff, 'delivery', order);

  await acceptAllItems(owner);

  expect(await getBalancePaise(owner, customerId)).toBe(20_000); // 60 + 70 billed, and 70 for the order
});

/** 1 November is billed, and then a pause from that day arrives. */
async function pauseBilledDay({ assumeDelivered = false, hasSeenBill = false }) {
  const stop = await createStaffedStop(server, { route: { assumeDelivered } });
  const { owner, staff, subscription, subscriptionId } = stop;
  if (!assumeDelivered) await markDelivery(staff, subscription, { markSource: 'bulk' });
  server.clock.setDate(date);
  const pause = { id: randomUUID(), subscriptionId, fromDate: '2026-11-01' };
  const pushStalePause = await queueItem(owner, 'pause', pause);
  const invoice = await billMonth(owner);
  const pushPause = hasSeenBill ? await queueItem(owner, 'pause', pause) : pushStalePause;
  await pushPause();
  return { ...stop, invoice, pauseId: pause.id };
}

describe.each([
  ['by Mark the rest', false],
  ['as assumed', true],
])('a pause that arrives after its day was billed %s', (_title, assumeDelivered) => {
  it('goes to review as a skip, which credits the day', async () => {
    const { owner, customerId } = await pauseBilledDay({ assumeDelivered });
    const items = await fetchReviewItems(owner);

    await acceptAllItems(owner);

    expect(items).toMatchObject([{ reason: 'PERIOD_LOCKED', amountPaise: -6000 }]);
    expect(await getBalancePaise(owner, customerId)).toBe(0);
    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('needs no review if its sender had seen the bill', async () => {
    const { owner } = await pauseBilledDay({ assumeDelivered, hasSeenBill: true });

    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('has no card once the pause is deleted', async () => {
    const { owner, pauseId } = await pauseBilledDay({ assumeDelivered });

    await applyItem(owner, 'pause', { id: pauseId, isDeleted: true });

    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('gives way to a tap that arrives later', async () => {
    const { owner, staff, subscription } = await pauseBilledDay({ assumeDelivered });

    await pushItem(staff, 'delivery', buildMark(staff, subscription, { date: '2026-11-01' }));

    expect(await fetchReviewItems(owner)).toEqual([]);
  });
});

it('has no card for the pause of an assumed day after a void, which applies the pause', async () => {
  const { owner, invoice } = await pauseBilledDay({ assumeDelivered: true });

  await voidInvoice(owner, invoice.id);

  expect(await fetchReviewItems(owner)).toEqual([]);
});
