import { describe, expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import {
  billMonth,
  createAccount,
  createBilledAccount,
  createDeliveredAccount,
  pullAccountRows,
  repriceNovember,
  voidInvoice,
} from '../support/billing.ts';
import { createRoute, markDeliveries, markDelivery, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** What a phone that was up to date receives after `change`. */
async function pullUnbilledPaiseAfter(owner, change) {
  const { cursor } = await pullPage(owner);
  await change();
  return (await pullPage(owner, { since: cursor })).changes.customers[0]?.unbilledPaise;
}

it('keeps 24 deliveries at ₹40 apart from an advance of ₹700', async () => {
  const { owner, customer, subscription } = await createAccount(server, {
    product: { pricePaise: 4000 },
  });
  await recordPayment(owner, { customerId: customer.id, amountPaise: 70_000 });
  server.clock.setDate('2026-11-24');

  await markDeliveries(owner, subscription, '2026-11-01', '2026-11-24');

  expect((await pullAccountRows(owner)).customer).toMatchObject({
    balancePaise: -70_000,
    unbilledPaise: 96_000,
  });
});

it('rounds each month once, and gives each its monthly charge', async () => {
  const { owner, subscription } = await createAccount(server, {
    business: { monthlyChargePaise: 1000 },
    product: { pricePaise: 6225 },
    subscription: { quantity: 0.5 },
  });
  server.clock.setDate('2026-12-01');

  await markDeliveries(owner, subscription, '2026-11-28', '2026-12-01');

  expect((await pullAccountRows(owner)).customer.unbilledPaise).toBe(9338 + 1000 + 3113 + 1000);
});

it('counts the days before and after a billed period, without repeating its charge', async () => {
  const { owner, subscription } = await createDeliveredAccount(server, {
    business: { monthlyChargePaise: 1000 },
  });
  await markDelivery(owner, subscription);
  await billMonth(owner, '2026-12');
  server.clock.setDate('2026-12-02');

  await markDelivery(owner, subscription);

  expect((await pullAccountRows(owner)).customer.unbilledPaise).toBe(180_000 + 1000 + 6000);
});

it('sends no unbilled amount without view_billing', async () => {
  const { owner } = await createDeliveredAccount(server);
  const staff = await createMember(owner, { perms: ['view_all_routes'] });

  expect((await pullAccountRows(staff)).customer).toMatchObject({
    unbilledPaise: null,
    unbilledMonths: null,
  });
});

describe('a phone that is up to date', () => {
  it.each([
    [
      'a mark older than 7 days',
      174_000,
      ({ owner, subscription }) =>
        markDelivery(owner, subscription, { date: '2026-11-02', status: 'skipped' }),
    ],
    ['repricing', 165_000, ({ owner, product }) => repriceNovember(owner, product.id, 5500)],
    ['Finalize', 0, ({ owner }) => billMonth(owner)],
    [
      "the customer's new charge",
      183_000,
      ({ owner, customer }) =>
        applyItem(owner, 'customer', { id: customer.id, monthlyChargePaise: 3000 }),
    ],
    [
      "the business's new charge",
      182_000,
      ({ owner }) =>
        owner.patch(`/businesses/${owner.businessId}`, { monthlyChargePaise: 2000 }).expect(200),
    ],
  ])('receives the amount after %s', async (_, expectedPaise, change) => {
    const account = await createDeliveredAccount(server);

    expect(await pullUnbilledPaiseAfter(account.owner, () => change(account))).toBe(expectedPaise);
  });

  it('receives the amount after a void', async () => {
    const { owner, invoice } = await createBilledAccount(server);

    expect(await pullUnbilledPaiseAfter(owner, () => voidInvoice(owner, invoice.id))).toBe(180_000);
  });

  it('receives the amount after Mark the rest', async () => {
    const { owner } = await createAccount(server);
    server.clock.setDate('2026-12-15');
    const markRest = () => owner.post('/deliveries/mark-rest', { month: '2026-11' }).expect(200);

    expect(await pullUnbilledPaiseAfter(owner, markRest)).toBe(180_000);
  });

  it('receives the amount after assumed marks', async () => {
    const { owner, customer } = await createAccount(server);
    const route = await createRoute(owner, { assumeDelivered: true });
    await applyItem(owner, 'customer', { id: customer.id, routeId: route.id });

    expect(await pullUnbilledPaiseAfter(owner, () => server.clock.setDate('2026-11-03'))).toBe(
      12_000,
    );
  });

  it('receives the amount after a GST rate splits a line', async () => {
    const { owner, product } = await createDeliveredAccount(server, {
      product: { pricePaise: 6225 },
      subscription: { quantity: 0.5 },
    });
    const changeRate = () =>
      applyItem(owner, 'product', {
        id: product.id,
        gstRatePercent: 5,
        gstEffectiveFrom: '2026-11-16',
      });

    expect(await pullUnbilledPaiseAfter(owner, changeRate)).toBe(2 * 46_688);
  });
});
