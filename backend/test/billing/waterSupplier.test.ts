import { expect, it } from 'vitest';
import { addDays, getMonth } from '../../src/domain/dates.ts';
import { createOwner, type MemberClient } from '../support/accounts.ts';
import {
  billMonth,
  finalizeDueCycles,
  getBalancePaise,
  getMonthSummary,
  listInvoices,
} from '../support/billing.ts';
import {
  createCustomer,
  createProduct,
  createSubscription,
  recordPayment,
} from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** Moves the clock to `date`, with every earlier stop of the previous day's month delivered. */
async function deliverUntil(owner: MemberClient, date: string) {
  server.clock.setDate(date);
  await owner.post('/deliveries/mark-rest', { month: getMonth(addDays(date, -1)) }).expect(200);
}

async function listSubtotalsByEndDate(owner: MemberClient, customerId: string) {
  const invoices = await listInvoices(owner, { customerId, status: 'final' });
  return Object.fromEntries(
    invoices.map((invoice) => [invoice.periodEndDate, invoice.subtotalPaise]),
  );
}

// A can is ₹35 and the monthly charge is ₹50. 1 November 2026 is a Sunday.
it('closes November and December for weekly and monthly offices', async () => {
  const owner = await createOwner(server, { monthlyChargePaise: 5000 });
  const { id: productId } = await createProduct(owner, {
    name: 'Water',
    packSize: 20,
    pricePaise: 3500,
  });
  const bank = await createCustomer(owner, { name: 'Bank', billingCycle: 'weekly' });
  const clinic = await createCustomer(owner, { name: 'Clinic', billingCycle: 'weekly' });
  const school = await createCustomer(owner, { name: 'School' });
  const everyThirdDay = { productId, pattern: 'interval', intervalDays: 3 } as const;
  await createSubscription(owner, {
    customerId: bank.id,
    productId,
    quantity: 2,
    pattern: 'weekdays',
    weekdays: [1, 2, 3, 4, 5],
  });
  await createSubscription(owner, { ...everyThirdDay, customerId: clinic.id });
  await createSubscription(owner, { ...everyThirdDay, customerId: school.id, quantity: 4 });

  for (const date of ['2026-11-02', '2026-11-11', '2026-11-24', '2026-12-01']) {
    await deliverUntil(owner, date);
    await finalizeDueCycles(owner);
  }
  await billMonth(owner, '2026-11');
  await recordPayment(owner, { customerId: bank.id, amountPaise: 150_000 });
  for (const date of ['2026-12-07', '2026-12-14', '2026-12-26']) {
    await deliverUntil(owner, date);
    await finalizeDueCycles(owner);
  }
  await deliverUntil(owner, '2027-01-01');
  await billMonth(owner, '2026-12');

  expect(await listSubtotalsByEndDate(owner, bank.id)).toEqual({
    '2026-11-08': 40_000, // 5 weekdays at ₹70, and the charge
    '2026-11-22': 70_000, // Two weeks
    '2026-11-30': 42_000, // 6 weekdays
    '2026-12-06': 33_000, // 4 weekdays and the charge
    '2026-12-13': 35_000,
    '2026-12-20': 35_000,
    '2026-12-31': 63_000, // 9 weekdays
  });
  expect(await listSubtotalsByEndDate(owner, clinic.id)).toEqual({
    '2026-11-01': 8500, // The 1st, and the charge
    '2026-11-08': 7000, // 4, 7
    '2026-11-22': 17_500, // 10, 13, 16, 19, 22
    '2026-11-30': 7000, // 25, 28
    '2026-12-06': 12_000, // 1, 4, and the charge
    '2026-12-13': 10_500, // 7, 10, 13
    '2026-12-20': 7000, // 16, 19
    '2026-12-31': 14_000, // 22, 25, 28, 31
  });
  expect(await listSubtotalsByEndDate(owner, school.id)).toEqual({
    '2026-11-30': 145_000, // 10 deliveries at ₹140, and the charge
    '2026-12-31': 159_000, // 11 deliveries and the charge
  });
  expect(await getMonthSummary(owner, '2026-11')).toMatchObject({
    billedPaise: 337_000,
    unbilledCustomerCount: 0,
  });
  expect(await getMonthSummary(owner, '2026-12')).toMatchObject({
    billedPaise: 368_500,
    unbilledCustomerCount: 0,
  });
  expect(await getBalancePaise(owner, bank.id)).toBe(168_000);
});
