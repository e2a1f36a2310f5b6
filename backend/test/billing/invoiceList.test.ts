import { describe, expect, it } from 'vitest';

import { createMember, createOwner } from '../support/accounts.ts';
import {
  adjustBalance,
  billMonth,
  createAccount,
  createBilledAccount,
  generateDrafts,
  getBalancePaise,
  getInvoice,
  getMonthSummary,
  listInvoices,
  reversePayment,
  voidInvoice,
} from '../support/billing.ts';
import { createProduct, createRoute, markDelivery, recordPayment } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createOrderCustomer } from './factories.ts';

const server = setUpTestServer();

async function createThreeInvoices() {
  const owner = await createOwner(server);
  const product = await createProduct(owner);
  const route = await createRoute(owner);
  const asha = await createOrderCustomer(owner, product.id, {
    name: 'Asha',
    phone: '9876543210',
    routeId: route.id,
  });
  await createOrderCustomer(owner, product.id, { name: 'सिद्धार्थ', routeId: route.id });
  await createOrderCustomer(owner, product.id, { name: '100% Juice' });
  await billMonth(owner);
  return { owner, route, asha };
}

describe('GET /invoices', () => {
  it("selects one customer's invoices, with their name, phone and route", async () => {
    const { owner, asha } = await createThreeInvoices();

    expect(await listInvoices(owner, { customerId: asha.id })).toMatchObject([
      { customerName: 'Asha', customerPhone: '9876543210', routeName: 'Route A' },
    ]);
  });

  it('selects one route', async () => {
    const { owner, route } = await createThreeInvoices();

    expect(await listInvoices(owner, { routeId: route.id })).toMatchObject([
      { customerName: 'Asha' },
      { customerName: 'सिद्धार्थ' },
    ]);
  });

  it.each([
    { search: 'ASH', customerName: 'Asha' },
    { search: '७६५४', customerName: 'Asha' },
    { search: 'सिद्धा', customerName: 'सिद्धार्थ' },
    { search: 'gd-2611-0002', customerName: 'सिद्धार्थ' },
    { search: '%', customerName: '100% Juice' },
  ])('finds $customerName by $search', async ({ search, customerName }) => {
    const { owner } = await createThreeInvoices();

    expect(await listInvoices(owner, { search })).toMatchObject([{ customerName }]);
  });

  it('continues from nextCursor', async () => {
    const { owner } = await createThreeInvoices();
    const { nextCursor } = (await owner.get('/invoices', { limit: 2 }).expect(200)).body;

    const { body } = await owner.get('/invoices', { limit: 2, cursor: nextCursor }).expect(200);

    expect(body).toMatchObject({ items: [{ customerName: '100% Juice' }], nextCursor: null });
  });

  it('lists the newest month first', async () => {
    const { owner, subscription } = await createBilledAccount(server);
    await markDelivery(owner, subscription);
    await generateDrafts(owner, '2026-12');

    expect(await listInvoices(owner)).toMatchObject([{ month: '2026-12' }, { month: '2026-11' }]);
  });

  it('shows a member with view_billing only their routes', async () => {
    const { owner, route } = await createThreeInvoices();
    const staff = await createMember(owner, { routeIds: [route.id], perms: ['view_billing'] });

    expect(await listInvoices(staff)).toMatchObject([
      { customerName: 'Asha' },
      { customerName: 'सिद्धार्थ' },
    ]);
    expect(await getMonthSummary(staff)).toMatchObject({ finalCount: 2, billedPaise: 12_000 });
  });
});

describe('paid state', () => {
  it('is unpaid for a new invoice', async () => {
    const { invoice } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });

    expect(invoice).toMatchObject({ paidState: 'unpaid', outstandingPaise: 200_000 });
  });

  it('is paid for a new invoice that an advance covers', async () => {
    const { invoice } = await createBilledAccount(server, {
      customer: { openingBalancePaise: -200_000 },
    });

    expect(invoice).toMatchObject({ paidState: 'paid', outstandingPaise: 0 });
  });

  it.each([
    { amountPaise: 179_999, paidState: 'partly_paid', outstandingPaise: 1 },
    { amountPaise: 180_000, paidState: 'paid', outstandingPaise: 0 },
    { amountPaise: 250_000, paidState: 'paid', outstandingPaise: 0 },
  ])('is $paidState after paying $amountPaise of 180000', async ({ amountPaise, ...expected }) => {
    const { owner, customer } = await createBilledAccount(server);

    await recordPayment(owner, { customerId: customer.id, amountPaise });

    expect(await listInvoices(owner)).toMatchObject([expected]);
  });

  it.each([
    { amountPaise: 3000, balancePaise: 7000, paidStates: ['partly_paid', 'paid'] },
    { amountPaise: 10_000, balancePaise: 0, paidStates: ['paid', 'paid'] },
  ])(
    'settles the oldest first: bill ₹50, pay ₹20, bill ₹70, pay $amountPaise paise',
    async ({ amountPaise, balancePaise, paidStates }) => {
      const { owner, customer, subscription } = await createAccount(server, {
        product: { pricePaise: 1000 },
      });
      await markDelivery(owner, subscription, { extraQty: 4 });
      await billMonth(owner);
      await recordPayment(owner, { customerId: customer.id, amountPaise: 2000 });
      server.clock.setDate('2026-12-01');
      await markDelivery(owner, subscription, { extraQty: 6 });
      await billMonth(owner, '2026-12');

      await recordPayment(owner, { customerId: customer.id, amountPaise });

      expect((await listInvoices(owner)).map((invoice) => invoice.paidState)).toEqual(paidStates);
      expect(await getBalancePaise(owner, customer.id)).toBe(balancePaise);
    },
  );

  it('stays paid after a later charge', async () => {
    const { owner, customer } = await createBilledAccount(server);
    await recordPayment(owner, { customerId: customer.id, amountPaise: 180_000 });

    await adjustBalance(owner, customer.id, 5000);

    expect(await listInvoices(owner)).toMatchObject([{ paidState: 'paid' }]);
  });

  it('is unpaid again after the payment is reversed', async () => {
    const { owner, customer } = await createBilledAccount(server);
    const payment = await recordPayment(owner, { customerId: customer.id, amountPaise: 180_000 });

    await reversePayment(owner, payment.id);

    expect(await listInvoices(owner)).toMatchObject([{ paidState: 'unpaid' }]);
  });

  it('stays unpaid after a later invoice is voided', async () => {
    const { owner, subscription, invoice } = await createBilledAccount(server);
    await markDelivery(owner, subscription);

    await voidInvoice(owner, (await billMonth(owner, '2026-12')).id);

    expect(await getInvoice(owner, invoice.id)).toMatchObject({
      paidState: 'unpaid',
      outstandingPaise: 180_000,
    });
  });
});
