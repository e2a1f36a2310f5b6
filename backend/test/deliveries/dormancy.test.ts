import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { deliveries } from '../../src/db/schema/index.ts';
import { createApiClient } from '../support/apiClient.ts';
import { generateDrafts } from '../support/billing.ts';
import { markDelivery } from '../support/factories.ts';
import { runMidnightJob } from '../support/jobs.ts';
import { applyItem } from '../support/outbox.ts';
import { createStop } from '../support/stops.ts';
import { pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function runMidnight(date) {
  server.clock.setDate(date, '00:00');
  await runMidnightJob(server.dependencies);
  server.clock.setDate(date);
}

/** One customer takes 1 L a day at ₹60 on an assumed route. The last sync is on 1 November. */
async function createSyncedStop() {
  const stop = await createStop(server, { route: { assumeDelivered: true } });
  await pullPage(stop.owner);
  return stop;
}

/** Leaves the clock on 10 February. */
async function createDormantStop() {
  const stop = await createSyncedStop();
  await runMidnight('2026-12-16');
  await runMidnight('2026-12-17');
  await runMidnight('2027-02-10');
  return stop;
}

async function getDormantSinceDate(owner) {
  return (await pullPage(owner)).changes.businesses[0].dormantSinceDate;
}

function sendAnswer(owner, stoppedFromDate) {
  return owner.post('/dormancy/resume', { stoppedFromDate });
}

/** November to February. */
async function listMonthlyRupees(owner) {
  const amounts = [];
  for (const month of ['2026-11', '2026-12', '2027-01', '2027-02']) {
    const [draft] = await generateDrafts(owner, month);
    amounts.push((draft?.subtotalPaise ?? 0) / 100);
  }
  return amounts;
}

it.each([
  ['2026-12-16', null],
  ['2026-12-17', '2026-11-01'],
])(
  'after a last sync on 1 November, the midnight of %s sets dormantSinceDate to %s',
  async (date, expected) => {
    const { owner } = await createSyncedStop();

    await runMidnight(date);

    expect(await getDormantSinceDate(owner)).toBe(expected);
  },
);

it('bills a pause that was made offline on 22 March and synced on 1 May', async () => {
  server.clock.setDate('2027-03-01');
  const { owner, subscriptionId } = await createSyncedStop();
  server.clock.setDate('2027-03-21');
  await pullPage(owner);
  await runMidnight('2027-05-01');

  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: '2027-03-22' });

  expect(await generateDrafts(owner, '2027-03')).toMatchObject([{ subtotalPaise: 126_000 }]);
});

describe('a dormant business', () => {
  it('accrues nothing after day 45, even once a phone syncs again', async () => {
    const { owner } = await createDormantStop();

    await pullPage(owner);
    await runMidnight('2027-02-11');

    const isOwn = eq(deliveries.businessId, owner.businessId);
    expect(await server.database.$count(deliveries, isOwn)).toBe(46);
    expect(await getDormantSinceDate(owner)).toBe('2026-11-01');
  });

  it.each([
    ['/invoices/generate', { month: '2026-11' }],
    ['/invoices/finalize', { month: '2026-11' }],
    ['/deliveries/mark-rest', { month: '2026-11' }],
    ['/cycle-invoices/finalize', {}],
  ])('refuses %s', async (path, body) => {
    const { owner } = await createDormantStop();

    const response = await owner.post(path, body).expect(409);

    expect(response.body.code).toBe('BUSINESS_DORMANT');
  });

  it("refuses a customer's form, which would send a push", async () => {
    const { owner, subscription } = await createDormantStop();
    const { body } = await owner.get(`/customers/${subscription.customerId}/link`).expect(200);

    const response = await createApiClient(server)
      .post(new URL(body.url).pathname)
      .type('form')
      .send({ form: 'claim', amount: '100', nonce: 'a' })
      .expect(422);

    expect(response.text).toContain('Please call or message your vendor.');
  });
});

describe("the owner's answer", () => {
  it.each([
    [null, [1800, 1860, 1860, 540]],
    ['2026-11-01', [0, 0, 0, 0]],
    ['2026-11-11', [600, 0, 0, 0]],
    ['2027-01-06', [1800, 1860, 300, 0]],
  ])('with stoppedFromDate %s bills %o rupees', async (stoppedFromDate, expected) => {
    const { owner } = await createDormantStop();

    await sendAnswer(owner, stoppedFromDate).expect(204);

    expect(await listMonthlyRupees(owner)).toEqual(expected);
  });

  it('keeps the marks that were made by hand before it', async () => {
    const { owner, subscription } = await createDormantStop();
    await markDelivery(owner, subscription, { date: '2027-02-09' });
    await markDelivery(owner, subscription);

    await sendAnswer(owner, '2026-11-01').expect(204);

    expect(await listMonthlyRupees(owner)).toEqual([0, 0, 0, 120]);
  });

  it('stops a monthly rate too', async () => {
    const { owner, subscription } = await createSyncedStop();
    await applyItem(owner, 'priceVersion', {
      productId: subscription.productId,
      effectiveFrom: '2026-11-01',
      pricePaise: 6000,
      monthlyPricePaise: 30_000,
    });
    await runMidnight('2027-03-01');

    await sendAnswer(owner, '2026-11-11').expect(204);

    expect(await listMonthlyRupees(owner)).toEqual([100, 0, 0, 0]);
  });

  it('restarts deliveries from that day', async () => {
    const { owner } = await createDormantStop();
    await sendAnswer(owner, '2026-11-01').expect(204);

    await runMidnight('2027-02-11');

    expect(await listMonthlyRupees(owner)).toEqual([0, 0, 0, 60]);
  });

  it('is not replaced by a second one', async () => {
    const { owner } = await createDormantStop();
    await sendAnswer(owner, null).expect(204);

    await sendAnswer(owner, '2026-11-11').expect(204);

    expect(await pullRows(owner, 'holidays')).toEqual([]);
  });

  it.each(['2026-10-31', '2027-02-10'])('is refused with stoppedFromDate %s', async (date) => {
    const { owner } = await createDormantStop();

    await sendAnswer(owner, date).expect(422);

    expect(await getDormantSinceDate(owner)).toBe('2026-11-01');
  });
});
