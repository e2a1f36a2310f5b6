import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { billMonth, voidInvoice } from '../support/billing.ts';
import { createSubscription, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { fetchReviewItems, type StaffedStop } from '../support/reviews.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOffice, FIRST_DATE, getCanCount, listReturnedCounts } from './office.ts';

const server = setUpTestServer();

const NEXT_MONTH_DATE = '2026-12-01';

function recordCans({ owner, customerId }: StaffedStop, fields: object) {
  const entry = { id: randomUUID(), customerId, type: 'can', date: FIRST_DATE } as const;
  return pushItem(owner, 'returnableTxn', { ...entry, ...fields });
}

it.each([FIRST_DATE, NEXT_MONTH_DATE])(
  'takes back only what a return of the first day left, when the return arrives on %s',
  async (arrivalDate) => {
    const office = await createOffice(server, { assumeDelivered: true });
    server.clock.setDate(arrivalDate);

    await recordCans(office, { returned: 4 });

    server.clock.setDate(NEXT_MONTH_DATE);
    expect(await listReturnedCounts(office)).toEqual([2, 6, 6]);
    expect(await getCanCount(office)).toBe(6);
  },
);

it('counts the later days again after the first one is skipped', async () => {
  const office = await createOffice(server, { heldCount: 2, assumeDelivered: true });
  server.clock.setDate(NEXT_MONTH_DATE);

  await markDelivery(office.owner, office.subscription, { date: FIRST_DATE, status: 'skipped' });

  expect(await listReturnedCounts(office)).toEqual([null, 2, 6]);
  expect(await getCanCount(office)).toBe(6);
});

it('does not take cans that were issued on a later day', async () => {
  const office = await createOffice(server, { heldCount: 0, assumeDelivered: true });
  server.clock.setDate(NEXT_MONTH_DATE);
  await recordCans(office, { issued: 2, date: '2026-11-30' });

  await recordCans(office, { issued: 1 });

  expect(await listReturnedCounts(office)).toEqual([1, 6, 6]);
});

it('takes back opening cans on days before they were entered', async () => {
  const office = await createOffice(server, { heldCount: 8, assumeDelivered: true });
  const { owner, routeId, productId } = office;
  server.clock.setDate(NEXT_MONTH_DATE);
  const customerId = randomUUID();
  const customer = { id: customerId, name: 'Bank', routeId, openingContainers: { can: 2 } };
  await applyItem(owner, 'customer', customer);

  await createSubscription(owner, { customerId, productId, quantity: 2, startDate: FIRST_DATE });

  expect((await listReturnedCounts(office)).sort()).toEqual([2, 2, 2, 6, 6, 6]);
});

it('reviews a backdated return that the current count does not cover', async () => {
  const office = await createOffice(server, { assumeDelivered: true });
  server.clock.setDate(NEXT_MONTH_DATE);
  await recordCans(office, { returned: 6 });
  await recordCans(office, { returned: 6, date: NEXT_MONTH_DATE });

  await recordCans(office, { returned: 6 });

  expect(await fetchReviewItems(office.owner)).toMatchObject([{ date: FIRST_DATE }]);
});

it('books a waiting return once an assumed day covers it', async () => {
  const options = { heldCount: 0, assumeDelivered: true, exchangesContainers: false };
  const office = await createOffice(server, options);
  await recordCans(office, { returned: 4 });

  server.clock.setDate('2026-11-29');

  expect(await getCanCount(office)).toBe(2);
});

it('keeps the empties of billed days until the bill is void', async () => {
  const office = await createOffice(server, { assumeDelivered: true });
  server.clock.setDate(NEXT_MONTH_DATE);
  const invoice = await billMonth(office.owner, '2026-11');
  await recordCans(office, { returned: 4 });
  expect(await listReturnedCounts(office)).toEqual([6, 6, 6]);

  await voidInvoice(office.owner, invoice.id);

  expect(await listReturnedCounts(office)).toEqual([2, 6, 6]);
});
