import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { BillingCycle } from '../../src/domain/billingCycles.ts';
import { addDays } from '../../src/domain/dates.ts';
import type { RequestClient } from '../support/apiClient.ts';
import {
  billMonth,
  createAccount,
  finalizeDrafts,
  finalizeDueCycles,
  generateDrafts,
  getBalancePaise,
  getMonthSummary,
  listDueCycles,
  listInvoices,
  NOVEMBER,
  voidInvoice,
} from '../support/billing.ts';
import { markDeliveries, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';

const server = setUpTestServer();

/** ₹60 a day from Sunday 1 November, delivered through `markedDate`, with the clock on `today`. */
async function createCycleAccount(
  billingCycle: BillingCycle,
  today: string,
  markedDate = addDays(today, -1),
) {
  const account = await createAccount(server, { customer: { billingCycle } });
  server.clock.setDate(today);
  await markDeliveries(account.owner, account.subscription, '2026-11-01', markedDate);
  return account;
}

/** The start, end and subtotal of each invoice with `status`, oldest first. */
async function listPeriods(client: RequestClient, status = 'final') {
  return (await listInvoices(client, { status }))
    .map((invoice) => [invoice.periodStartDate, invoice.periodEndDate, invoice.subtotalPaise])
    .reverse();
}

describe('the due list', () => {
  it.each([
    ['weekly', '2026-11-22', 132_000],
    ['ten_day', '2026-11-20', 120_000],
    ['half_monthly', '2026-11-15', 90_000],
  ] as const)(
    'on 25 November ends a %s period on %s',
    async (cycle, periodEndDate, subtotalPaise) => {
      const { owner } = await createCycleAccount(cycle, '2026-11-25');

      expect(await listDueCycles(owner)).toMatchObject([
        { periodStartDate: '2026-11-01', periodEndDate, subtotalPaise, unmarkedDates: [] },
      ]);
    },
  );

  it('omits a monthly customer', async () => {
    const { owner } = await createCycleAccount('monthly', '2026-12-01');

    expect(await listDueCycles(owner)).toEqual([]);
  });

  it("includes a cycle on its last day only after that day's stop is marked", async () => {
    const { owner, subscription } = await createCycleAccount('ten_day', '2026-11-10');
    expect(await listDueCycles(owner)).toEqual([]);

    await markDelivery(owner, subscription);

    expect(await listDueCycles(owner)).toMatchObject([{ subtotalPaise: 60_000 }]);
  });

  it('names only the unmarked dates inside the period', async () => {
    const { owner } = await createCycleAccount('ten_day', '2026-11-13', '2026-11-08');

    expect(await listDueCycles(owner)).toMatchObject([
      { subtotalPaise: 48_000, unmarkedDates: ['2026-11-09', '2026-11-10'] },
    ]);
  });

  it('is cleared of unmarked dates without marking later ones', async () => {
    const { owner } = await createCycleAccount('ten_day', '2026-11-12', '2026-11-08');

    await owner
      .post('/deliveries/mark-rest', { month: NOVEMBER, toDate: '2026-11-10' })
      .expect(200);

    expect(await listDueCycles(owner)).toMatchObject([
      { subtotalPaise: 60_000, unmarkedDates: [] },
    ]);
    expect(await getMonthSummary(owner)).toMatchObject({ unmarkedDates: [{ date: '2026-11-11' }] });
  });

  it('keeps a cycle of only unmarked stops, which gets no invoice', async () => {
    const { owner } = await createAccount(server, { customer: { billingCycle: 'weekly' } });
    server.clock.setDate('2026-11-03');

    expect(await finalizeDueCycles(owner)).toMatchObject({ finalizedCount: 0 });
    expect(await listDueCycles(owner)).toMatchObject([
      { subtotalPaise: null, unmarkedDates: ['2026-11-01'] },
    ]);
  });
});

describe('finalizing due cycles', () => {
  it('issues one invoice for each month of missed cycles, oldest first', async () => {
    const { owner } = await createCycleAccount('weekly', '2026-12-09');

    expect(await finalizeDueCycles(owner)).toEqual({ finalizedCount: 2, billedPaise: 216_000 });
    expect(await listInvoices(owner)).toMatchObject([
      { periodStartDate: '2026-12-01', periodEndDate: '2026-12-06', previousDuePaise: 180_000 },
      { periodStartDate: '2026-11-01', periodEndDate: '2026-11-30', previousDuePaise: 0 },
    ]);
  });

  it('bills once when the request is sent twice', async () => {
    const { owner, customer } = await createCycleAccount('weekly', '2026-11-11');

    await Promise.all([finalizeDueCycles(owner), finalizeDueCycles(owner)]);

    expect(await getBalancePaise(owner, customer.id)).toBe(48_000);
  });

  it('bills only the selected customers', async () => {
    const { owner, customer, product } = await createCycleAccount('weekly', '2026-11-11');
    const other = await createOrderCustomer(owner, product.id, { billingCycle: 'weekly' });

    await finalizeDueCycles(owner, [customer.id]);

    expect(await listDueCycles(owner)).toMatchObject([{ customerId: other.id }]);
  });

  it("leaves a monthly customer's draft", async () => {
    const { owner, product } = await createCycleAccount('weekly', '2026-11-11');
    const monthly = await createOrderCustomer(owner, product.id);
    await generateDrafts(owner);

    await finalizeDueCycles(owner);

    expect(await listInvoices(owner, { status: 'draft' })).toMatchObject([
      { customerId: monthly.id },
    ]);
  });

  it('continues after the last invoice when the cycle changes', async () => {
    const { owner, customer } = await createCycleAccount('weekly', '2026-11-12');
    await finalizeDueCycles(owner);

    await applyItem(owner, 'customer', { id: customer.id, billingCycle: 'ten_day' });
    await finalizeDueCycles(owner);

    expect(await listPeriods(owner)).toEqual([
      ['2026-11-01', '2026-11-08', 48_000],
      ['2026-11-09', '2026-11-10', 12_000],
    ]);
  });

  it('splits a monthly rate of ₹199 over three cycles without a delivery', async () => {
    const { owner, product } = await createAccount(server, {
      customer: { billingCycle: 'ten_day' },
    });
    await applyItem(owner, 'priceVersion', {
      productId: product.id,
      effectiveFrom: '2026-11-01',
      pricePaise: 700,
      monthlyPricePaise: 19_900,
    });

    for (const date of ['2026-11-09', '2026-11-12', '2026-11-21', '2026-12-03']) {
      server.clock.setDate(date);
      await finalizeDueCycles(owner);
    }

    expect(await listPeriods(owner)).toEqual([
      ['2026-11-01', '2026-11-10', 6633],
      ['2026-11-11', '2026-11-20', 6634],
      ['2026-11-21', '2026-11-30', 6633],
    ]);
  });

  it('bills a voided cycle again', async () => {
    const { owner } = await createCycleAccount('weekly', '2026-11-11');
    await voidInvoice(owner, (await billMonth(owner)).id);

    await finalizeDueCycles(owner);

    expect(await listPeriods(owner)).toEqual([['2026-11-01', '2026-11-08', 48_000]]);
  });
});

describe("a weekly customer's draft", () => {
  it('keeps the end of its cycle when it is read and finalized a week later', async () => {
    const { owner, subscription } = await createCycleAccount('weekly', '2026-11-11');
    await generateDrafts(owner);
    server.clock.setDate('2026-11-18');
    await markDeliveries(owner, subscription, '2026-11-11', '2026-11-17');
    const expectedPeriods = [['2026-11-01', '2026-11-08', 48_000]];

    expect(await listPeriods(owner, 'draft')).toEqual(expectedPeriods);
    expect(await getMonthSummary(owner)).toMatchObject({ draftSubtotalPaise: 48_000 });
    await finalizeDrafts(owner);
    expect(await listPeriods(owner)).toEqual(expectedPeriods);
  });

  it("is extended by Generate after the month's end", async () => {
    const { owner, subscription } = await createCycleAccount('weekly', '2026-11-25');
    await generateDrafts(owner);
    server.clock.setDate('2026-12-01');
    await markDeliveries(owner, subscription, '2026-11-25', '2026-11-30');

    await billMonth(owner);

    expect(await listPeriods(owner)).toEqual([['2026-11-01', '2026-11-30', 180_000]]);
    expect(await listDueCycles(owner)).toEqual([]);
  });

  it('is an early bill when no cycle is due', async () => {
    const { owner } = await createCycleAccount('weekly', '2026-11-11');
    await finalizeDueCycles(owner);

    await generateDrafts(owner);

    expect(await listPeriods(owner, 'draft')).toEqual([['2026-11-09', '2026-11-10', 12_000]]);
  });
});

it('closes the account of a weekly customer with the days after the last cycle', async () => {
  const { owner, customer } = await createCycleAccount('weekly', '2026-11-11', '2026-11-11');
  await generateDrafts(owner);

  await owner
    .post(`/customers/${customer.id}/close`, {
      id: randomUUID(),
      containers: [],
      depositAction: 'apply',
    })
    .expect(200);

  expect(await listPeriods(owner)).toEqual([['2026-11-01', '2026-11-11', 66_000]]);
});
