import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { SEED_LOGINS } from '../../dev/seed/logins.ts';
import { seedDairyIfMissing } from '../../dev/seed/seedDairy.ts';
import { businesses } from '../../src/db/schema/accounts.ts';
import { addDays } from '../../src/domain/dates.ts';
import { signIn } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

// The shortest history, which ends on a Monday, and the longest, which ends on a Sunday.
describe.each([
  { today: '2027-03-01', lastMonth: '2027-02', expectedDraftCount: 41 },
  { today: '2027-01-31', lastMonth: '2026-12', expectedDraftCount: 40 },
])('the sample dairy on $today', ({ today, lastMonth, expectedDraftCount }) => {
  const server = setUpTestServer();
  const [yesterday, tomorrow] = [addDays(today, -1), addDays(today, 1)];
  const members = {};
  let changes;

  beforeAll(async () => {
    server.clock.setDate(today);
    await seedDairyIfMissing(server.dependencies);
    for (const [role, { phone }] of Object.entries(SEED_LOGINS))
      members[role] = await signIn(server, phone);
    ({ changes } = (await members.owner.get('/sync')).body);
  });
  beforeEach(() => server.clock.setDate(today));

  it.each([
    ['owner', 41],
    ['manager', 41],
    ['staff', 20],
  ])('gives the %s login %i customers', async (role, expectedCount) => {
    const { body } = await members[role].get('/sync');

    expect(body.changes.customers).toHaveLength(expectedCount);
  });

  it.each([
    ['a planned quantity', 'subscriptionVersions', { quantity: 1.5 }],
    ['a planned price', 'priceVersions', { pricePaise: 6200 }],
    ['an own price below the list', 'priceVersions', { discountPaise: 200 }],
    ['a monthly rate', 'priceVersions', { monthlyPricePaise: 19_900 }],
    [
      'a flat with an instruction',
      'customers',
      { building: 'Shanti Heights', flat: '101', deliveryInstruction: expect.any(String) },
    ],
    ['a pouch colour', 'products', { color: 'blue' }],
    ['an exchanged empty', 'deliveries', { date: yesterday, returnedCount: 1 }],
    ['a changed quantity today', 'subscriptionVersions', { effectiveFrom: today, quantity: 3 }],
    ['a pause tomorrow', 'pauses', { fromDate: tomorrow, toDate: tomorrow }],
    ['a quantity for tomorrow', 'deliveries', { date: tomorrow, requestedQty: 3 }],
    ['an interval pattern', 'subscriptions', { intervalDays: 14 }],
    ['a monthly pattern', 'subscriptions', { monthDays: [5] }],
    ['an issue', 'productIssues', { deliveryDate: tomorrow }],
    ['a round-off', 'payments', { amountPaise: 121_000, roundOffPaise: 300 }],
    ['a payment claim', 'paymentClaims', { amountPaise: 246_500, status: 'pending' }],
    ['a request', 'customerRequests', { status: 'pending' }],
    ['a closed round', 'settlements', { date: yesterday, handedOverPaise: 121_000 }],
    ['an expense', 'expenses', { category: 'fuel' }],
  ])('has %s', (_feature, table, expectedFields) => {
    expect(changes[table]).toContainEqual(expect.objectContaining(expectedFields));
  });

  it('has an advance that is running out', () => {
    const { balancePaise, unbilledPaise } = changes.customers.find(
      ({ name }) => name === 'Lata Kale',
    );

    expect(unbilledPaise / -balancePaise).toBeGreaterThan(0.75);
    expect(unbilledPaise / -balancePaise).toBeLessThan(1);
  });

  it('has a disputed mark to review', async () => {
    expect((await members.owner.get('/reviews')).body.items).toMatchObject([
      { reason: 'MARK_CONFLICT' },
    ]);
  });

  it('shows dues to the staff member', async () => {
    expect((await members.staff.get('/dues')).body.items).toHaveLength(3);
  });

  it('has a weekly office with a corrected bill, and a week to bill', async () => {
    const { id: customerId } = changes.customers.find(
      ({ billingCycle }) => billingCycle === 'weekly',
    );

    const invoices = (await members.owner.get('/invoices', { customerId })).body.items;
    const dueCycles = (await members.owner.get('/cycle-invoices/due')).body.items;

    expect(invoices.filter((invoice) => invoice.correctionPaise)).toMatchObject([
      { correctionPaise: -9000 },
    ]);
    expect(dueCycles).toMatchObject([{ customerId }]);
  });

  it('owes both suppliers', async () => {
    const { items } = (await members.owner.get('/suppliers/balances')).body;

    expect(items.filter((supplier) => supplier.balancePaise > 0)).toHaveLength(2);
  });

  it('made a profit last month', async () => {
    const { body } = await members.owner.get('/reports/month', { month: lastMonth });

    expect(body.profit.profitPaise).toBeGreaterThan(0);
  });

  it('leaves last month ready to bill', async () => {
    const { body } = await members.owner
      .post('/invoices/generate', { month: lastMonth })
      .expect(200);

    expect(body.draftCount).toBe(expectedDraftCount);
  });

  it('seeds a database once', async () => {
    await seedDairyIfMissing(server.dependencies);

    expect(await server.database.$count(businesses)).toBe(1);
  });
});
