import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { isDateLocked } from '../../src/domain/customer.ts';
import { listDates } from '../../src/domain/dates.ts';
import { isDeliveryLocked } from '../../src/modules/rounds/deliveryRepository.ts';
import {
  billMonth,
  createAccount,
  createBilledAccount,
  getBalancePaise,
} from '../support/billing.ts';
import {
  buildMark,
  createRoute,
  markDeliveries,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { deliverOrder } from './factories.ts';

const server = setUpTestServer();

/** Delivered from 1 to 9 November, with the clock on the 10th. */
async function createMidMonthAccount() {
  const account = await createAccount(server);
  server.clock.setDate('2026-11-10');
  await markDeliveries(account.owner, account.subscription, '2026-11-01', '2026-11-09');
  return account;
}

describe('an invoice period', () => {
  it('includes the first and last day of its month, and no other month', async () => {
    server.clock.setDate('2026-10-31');
    const { owner, subscription } = await createAccount(server);
    server.clock.setDate('2026-12-01');
    for (const date of ['2026-10-31', '2026-11-01', '2026-11-30', '2026-12-01']) {
      await markDelivery(owner, subscription, { date });
    }

    expect(await billMonth(owner)).toMatchObject({
      periodStartDate: '2026-11-01',
      periodEndDate: '2026-11-30',
      lines: [{ qty: 2 }],
      dailyQuantities: [{ date: '2026-11-01' }, { date: '2026-11-30' }],
    });
  });

  it('takes its issue date from India, not UTC', async () => {
    const { owner, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    server.clock.setNow(new Date('2026-11-30T23:30:00Z'));

    expect(await billMonth(owner)).toMatchObject({
      issueDate: '2026-12-01',
      periodEndDate: '2026-11-30',
    });
  });

  it('ends yesterday while a line is pending today', async () => {
    const { owner, customer, product } = await createMidMonthAccount();
    await deliverOrder(owner, {
      customerId: customer.id,
      productId: product.id,
      date: '2026-11-10',
      quantity: 5,
    });

    expect(await billMonth(owner)).toMatchObject({
      periodEndDate: '2026-11-09',
      lines: [{ qty: 9 }],
    });
  });

  it("ends today once today's lines are marked", async () => {
    const { owner, subscription } = await createMidMonthAccount();
    await markDelivery(owner, subscription);

    expect(await billMonth(owner)).toMatchObject({
      periodEndDate: '2026-11-10',
      lines: [{ qty: 10 }],
    });
  });

  it('covers the remaining days after an early bill', async () => {
    const { owner, subscription } = await createMidMonthAccount();
    await billMonth(owner);
    server.clock.setDate('2026-12-01');
    await markDeliveries(owner, subscription, '2026-11-10', '2026-11-30');

    expect(await billMonth(owner)).toMatchObject({
      periodStartDate: '2026-11-10',
      periodEndDate: '2026-11-30',
      subtotalPaise: 126_000,
      totalPaise: 180_000,
    });
  });

  it('includes assumed marks that the midnight job has not written yet', async () => {
    const { owner, customer } = await createAccount(server);
    const route = await createRoute(owner, { assumeDelivered: true });
    await applyItem(owner, 'customer', { id: customer.id, routeId: route.id });
    server.clock.setDate('2026-11-10');

    expect(await billMonth(owner)).toMatchObject({
      periodEndDate: '2026-11-09',
      lines: [{ qty: 9 }],
    });
  });
});

describe('a period lock', () => {
  it.each([
    { date: '2026-11-01', expected: { status: 'rejected', error: { code: 'PERIOD_LOCKED' } } },
    { date: '2026-11-09', expected: { status: 'rejected', error: { code: 'PERIOD_LOCKED' } } },
    { date: '2026-11-10', expected: { status: 'applied' } },
  ])('through 9 November leaves a mark on $date $expected.status', async ({ date, expected }) => {
    const { owner, subscription } = await createMidMonthAccount();
    await billMonth(owner);

    const result = await pushItem(
      owner,
      'delivery',
      buildMark(owner, subscription, { date, extraQty: 1 }),
    );

    expect(result).toMatchObject(expected);
  });

  it('reaches phones with the customer', async () => {
    const { owner } = await createMidMonthAccount();
    const { cursor } = (await owner.get('/sync').expect(200)).body;
    await billMonth(owner);

    const { body } = await owner.get('/sync', { since: cursor }).expect(200);

    expect(body.changes.customers).toMatchObject([
      { lockedThroughDates: ['2026-11-09'], balancePaise: 54_000 },
    ]);
  });

  it('never rejects a payment', async () => {
    const { owner, customer } = await createBilledAccount(server);

    await recordPayment(owner, {
      customerId: customer.id,
      amountPaise: 80_000,
      date: '2026-11-15',
    });

    expect(await getBalancePaise(owner, customer.id)).toBe(100_000);
  });

  it('covers the same dates in SQL as in isDateLocked', async () => {
    const lockedThroughDates = ['2026-10-31', '2026-12-01', '2026-12-20', '2027-02-28'];
    const dates = listDates('2026-09-29', '2027-03-02');

    const { rows } = await server.database.execute<{ date: string }>(sql`
      select date
      from unnest(${sql.param(dates)}::date[]) as deliveries (date),
        (select ${sql.param(lockedThroughDates)}::date[] as locked_through_dates) as customers
      where ${isDeliveryLocked}
      order by date`);

    expect(rows.map((row) => row.date)).toEqual(
      dates.filter((date) => isDateLocked(lockedThroughDates, date)),
    );
  });
});
