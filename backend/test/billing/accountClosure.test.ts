import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createAccount,
  createDeliveredAccount,
  generateDrafts,
  getBalancePaise,
  listInvoices,
  pullAccountRows,
} from '../support/billing.ts';
import { createRoute, markDeliveries, markDelivery, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { deliverOrder } from './factories.ts';

const server = setUpTestServer();

/** ₹540 delivered in 9 bottles from 1 to 9 November, with the clock on the 10th, which is unmarked. */
async function createOpenAccount(depositPaise = 0) {
  const account = await createAccount(server, {
    customer: { depositPaise },
    product: { returnableType: 'bottle' },
  });
  server.clock.setDate('2026-11-10');
  await markDeliveries(account.owner, account.subscription, '2026-11-01', '2026-11-09');
  const closeAccount = (request: object = {}) =>
    account.owner.post(`/customers/${account.customer.id}/close`, {
      id: randomUUID(),
      containers: [{ type: 'bottle', returned: 9 }],
      ignoresUnmarkedStops: true,
      ...request,
    });
  return { ...account, closeAccount };
}

describe('POST /customers/:id/close', () => {
  it('bills to date and deactivates the customer', async () => {
    const { owner, closeAccount } = await createOpenAccount();

    const { body } = await closeAccount().expect(200);

    expect(await listInvoices(owner)).toMatchObject([
      { id: body.invoiceIds[0], status: 'final', periodEndDate: '2026-11-10', totalPaise: 54_000 },
    ]);
    expect((await pullAccountRows(owner)).customer.active).toBe(false);
  });

  it('leaves no subscription line or one-off order to deliver', async () => {
    const { owner, customer, product, closeAccount } = await createOpenAccount();
    await applyItem(owner, 'delivery', {
      customerId: customer.id,
      date: '2026-11-11',
      markedAt: server.clock.getNow().toISOString(),
      lines: [{ id: randomUUID(), productId: product.id, expectedQty: 2 }],
    });

    await closeAccount().expect(200);

    server.clock.setDate('2026-11-12');
    const { body } = await owner
      .get('/deliveries', { fromDate: '2026-11-10', toDate: '2026-11-12' })
      .expect(200);
    expect(body.items).toEqual([]);
  });

  it('bills every unbilled month, oldest first', async () => {
    const { owner, customer, subscription } = await createDeliveredAccount(server);
    await markDelivery(owner, subscription);

    await owner.post(`/customers/${customer.id}/close`, { id: randomUUID() }).expect(200);

    expect(await listInvoices(owner)).toMatchObject([
      { number: 'GD-2612-0002', totalPaise: 186_000 },
      { number: 'GD-2611-0001', totalPaise: 180_000 },
    ]);
  });

  it.each([
    {
      depositAction: 'apply',
      depositPaise: 30_000,
      expected: { depositAppliedPaise: 30_000, depositRefundedPaise: 0, balancePaise: 24_000 },
    },
    {
      depositAction: 'apply',
      depositPaise: 60_000,
      expected: { depositAppliedPaise: 54_000, depositRefundedPaise: 6000, balancePaise: 0 },
    },
    {
      depositAction: 'refund',
      depositPaise: 30_000,
      expected: { depositAppliedPaise: 0, depositRefundedPaise: 30_000, balancePaise: 54_000 },
    },
  ])(
    'empties a deposit of $depositPaise with $depositAction',
    async ({ depositAction, depositPaise, expected }) => {
      const { owner, closeAccount } = await createOpenAccount(depositPaise);

      const { body } = await closeAccount({ depositAction }).expect(200);

      expect(body).toMatchObject(expected);
      expect((await pullAccountRows(owner)).customer).toMatchObject({
        depositPaise: 0,
        balancePaise: expected.balancePaise,
      });
    },
  );

  it('returns the first result when it is repeated', async () => {
    const { owner, customer, closeAccount } = await createOpenAccount(30_000);
    const request = {
      id: randomUUID(),
      containers: [{ type: 'bottle', returned: 8, lost: 1, chargePaise: 2000 }],
    };
    const { body: firstResult } = await closeAccount(request).expect(200);

    await closeAccount(request).expect(200, firstResult);

    expect(await getBalancePaise(owner, customer.id)).toBe(26_000);
  });

  it('changes nothing when more containers are settled than are held', async () => {
    const { owner, closeAccount } = await createOpenAccount();

    const { body } = await closeAccount({
      containers: [{ type: 'bottle', returned: 9, lost: 1 }],
    }).expect(422);

    expect(body).toMatchObject({ code: 'RETURN_EXCEEDS_HELD', details: { heldCount: 9 } });
    expect((await pullAccountRows(owner)).customer).toMatchObject({
      active: true,
      balancePaise: 0,
      bottleCount: 9,
    });
  });

  it.each([
    ['2026-11-10', 1],
    ['2026-11-12', 3],
  ])(
    "is refused on %s with %i unmarked stops, counting today's",
    async (today, unmarkedStopCount) => {
      const { closeAccount } = await createOpenAccount();
      server.clock.setDate(today);

      const { body } = await closeAccount({ ignoresUnmarkedStops: false }).expect(409);

      expect(body).toMatchObject({ code: 'UNMARKED_DELIVERIES', details: { unmarkedStopCount } });
    },
  );

  it('is refused if a container would stay with the customer', async () => {
    const { closeAccount } = await createOpenAccount();

    const { body } = await closeAccount({ containers: [{ type: 'bottle', returned: 8 }] }).expect(
      409,
    );

    expect(body).toMatchObject({ code: 'CONTAINERS_HELD', details: { heldCount: 1 } });
  });

  it('is refused if an amount changed since the preview', async () => {
    const { owner, customer, closeAccount } = await createOpenAccount();
    const expectedAmounts = { balancePaise: 0, unbilledPaise: 54_000, depositPaise: 0 };
    await recordPayment(owner, { customerId: customer.id, amountPaise: 10_000 });

    const { body } = await closeAccount({ expectedAmounts }).expect(409);

    expect(body.code).toBe('FIGURES_CHANGED');
    await closeAccount({ expectedAmounts: { ...expectedAmounts, balancePaise: -10_000 } }).expect(
      200,
    );
  });

  it('leaves unmarked stops unbilled with ignoresUnmarkedStops', async () => {
    const { closeAccount } = await createOpenAccount();
    server.clock.setDate('2026-11-12');

    const { body } = await closeAccount({ ignoresUnmarkedStops: true }).expect(200);

    expect(body.billedPaise).toBe(54_000);
  });

  it('issues no invoice without unbilled deliveries', async () => {
    const { owner, customer } = await createAccount(server, {
      customer: { openingBalancePaise: -5000 },
    });

    const { body } = await owner
      .post(`/customers/${customer.id}/close`, { id: randomUUID(), ignoresUnmarkedStops: true })
      .expect(200);

    expect(body).toMatchObject({ invoiceIds: [], billedPaise: 0, balancePaise: -5000 });
  });
});

describe('14 unmarked days that are closed without billing', () => {
  /** The 5th is a holiday. Leaves the clock on 1 December. */
  async function closeUnmarkedAccount() {
    const account = await createAccount(server);
    const { owner, customer } = account;
    const route = await createRoute(owner);
    const holidayId = randomUUID();
    await applyItem(owner, 'customer', { id: customer.id, routeId: route.id });
    await applyItem(owner, 'holiday', {
      id: holidayId,
      fromDate: '2026-11-05',
      toDate: '2026-11-05',
    });
    server.clock.setDate('2026-11-15');
    await owner
      .post(`/customers/${customer.id}/close`, { id: randomUUID(), ignoresUnmarkedStops: true })
      .expect(200);
    server.clock.setDate('2026-12-01');
    return { ...account, route, holidayId };
  }

  type Account = Awaited<ReturnType<typeof closeUnmarkedAccount>>;

  it.each<[string, (account: Account) => unknown]>([
    ['nothing else changes', () => undefined],
    [
      'the holiday is removed',
      ({ owner, holidayId }) => applyItem(owner, 'holiday', { id: holidayId, isDeleted: true }),
    ],
    [
      'the route is assumed delivered from the 1st',
      ({ owner, route }) =>
        applyItem(owner, 'route', {
          id: route.id,
          assumeDelivered: true,
          actionDate: '2026-11-01',
        }),
    ],
  ])('give no bill after Mark the rest when %s', async (_condition, changeSchedule) => {
    const account = await closeUnmarkedAccount();

    await changeSchedule(account);
    await account.owner.post('/deliveries/mark-rest', { month: '2026-11' }).expect(200);

    expect(await generateDrafts(account.owner)).toEqual([]);
  });

  it('are settled in the subscription, from which a phone computes its pending days', async () => {
    const { owner } = await closeUnmarkedAccount();

    const { subscriptions } = (await pullPage(owner)).changes;

    expect(subscriptions).toMatchObject([{ trackedFromDate: '2026-11-15' }]);
  });
});

describe('GET /customers/:id/closure-preview', () => {
  it('has the result of the last closure, for a phone that lost the response', async () => {
    const { owner, customer, closeAccount } = await createOpenAccount(68_000);
    const id = randomUUID();
    await closeAccount({ id }).expect(200);

    const { body } = await owner.get(`/customers/${customer.id}/closure-preview`).expect(200);

    expect(body.lastClosure).toMatchObject({ id, result: { depositRefundedPaise: 14_000 } });
  });

  it("includes today's deliveries while a line is still pending, as closing does", async () => {
    const { owner, customer, product, closeAccount } = await createOpenAccount(30_000);
    await deliverOrder(owner, {
      customerId: customer.id,
      productId: product.id,
      date: '2026-11-10',
      quantity: 1,
    });

    const { body: preview } = await owner
      .get(`/customers/${customer.id}/closure-preview`)
      .expect(200);
    const { body: result } = await closeAccount({
      containers: [{ type: 'bottle', returned: 10 }],
    }).expect(200);

    expect(preview).toEqual({
      balancePaise: 0,
      unbilledPaise: 60_000,
      unmarkedStopCount: 1,
      lastClosure: null,
      depositPaise: 30_000,
      bottleCount: 10,
      canCount: 0,
      crateCount: 0,
    });
    expect(result.billedPaise).toBe(60_000);
  });
});
