import { expect, it } from 'vitest';
import { SYNC_ORDERS } from '../deliveries/markSyncs.ts';
import { billMonth, NOVEMBER } from '../support/billing.ts';
import { buildMark, markDelivery } from '../support/factories.ts';
import { applyItem, queueItem } from '../support/outbox.ts';
import { createStaffedStop, fetchReviewItems } from '../support/reviews.ts';
import { billRestOfMonth } from '../support/stops.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createPageClient } from './pageClient.ts';

const server = setUpTestServer();
const date = '2026-11-02';

/** 1 to 3 November are due, and the customer asked for none on the 2nd. It is now 1 December. */
async function createUnansweredStop(route = {}) {
  const stop = await createStaffedStop(server, { route, subscription: { endDate: '2026-11-03' } });
  const { owner, customerId } = stop;
  await (await createPageClient(owner, customerId)).submitForm({ form: 'none', date }).expect(303);
  const [request] = await pullRows(owner, 'customerRequests');
  server.clock.setDate('2026-12-01');
  const fetchRequests = async (query = {}) =>
    (await owner.get('/customer-requests/unanswered', query).expect(200)).body.items;
  return { ...stop, request, fetchRequests };
}

it("leaves the day pending in Billing's Mark the rest", async () => {
  const { owner } = await createUnansweredStop();

  expect(await billRestOfMonth(owner, NOVEMBER)).toEqual([12_000]);
});

it.each([
  ['accepted', 12_000],
  ['declined', 18_000],
] as const)('bills an assumed route by the answer: %s', async (status, subtotalPaise) => {
  const { owner, request, fetchRequests } = await createUnansweredStop({ assumeDelivered: true });

  await applyItem(owner, 'requestDecision', { ...request, status });

  expect(await billRestOfMonth(owner, NOVEMBER)).toEqual([subtotalPaise]);
  expect(await fetchRequests()).toEqual([]);
});

it.each([false, true])(
  'lists a request that phones no longer hold (assumed: %s)',
  async (assumeDelivered) => {
    const { request, fetchRequests } = await createUnansweredStop({ assumeDelivered });

    expect(await fetchRequests({ month: NOVEMBER })).toEqual([request]);
    expect(await fetchRequests({ month: '2026-12' })).toEqual([]);
  },
);

it.each([
  ['tapped', ({ owner, subscription }) => markDelivery(owner, subscription, { date })],
  ['billed', ({ owner }) => billMonth(owner)],
])('omits a request whose day was %s', async (_title, settleDay) => {
  const stop = await createUnansweredStop({ assumeDelivered: true });

  await settleDay(stop);

  expect(await stop.fetchRequests()).toEqual([]);
});

it.each(SYNC_ORDERS)(
  'sends Mark the rest to review for an accepted day when %s',
  async (_order, arrangeSyncs) => {
    const stop = await createUnansweredStop();
    const { owner, staff, subscription, request } = stop;
    const mark = buildMark(staff, subscription, { date, markSource: 'bulk' });
    const pushAnswer = await queueItem(owner, 'requestDecision', {
      ...request,
      status: 'accepted',
    });

    for (const sync of arrangeSyncs(pushAnswer, await queueItem(staff, 'delivery', mark)))
      await sync(stop);

    expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED', date }]);
  },
);
