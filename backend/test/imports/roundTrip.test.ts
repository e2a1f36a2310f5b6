import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { LANGUAGES } from '../../src/domain/enums.ts';
import { createOwner, type MemberClient } from '../support/accounts.ts';
import {
  createCustomer,
  createProduct,
  createRoute,
  createSubscribedCustomer,
  createSubscription,
  recordPayment,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { downloadFile, uploadFile } from '../support/spreadsheets.ts';
import { fetchDeliveries, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { loadStoredCustomers } from './storedCustomers.ts';

const server = setUpTestServer();

/** A business with every pattern, every customer field, and customers that look alike. */
async function createVariedBusiness(): Promise<MemberClient> {
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner, { name: 'कोथरूड' });
  const { customer, subscription, product } = await createSubscribedCustomer(owner, {
    product: { quantityStep: 0.25, returnableType: 'bottle', hsnCode: '0401' },
    customer: {
      routeId,
      phone: '9876543210',
      building: 'Shanti Heights B',
      flat: '502',
      deliveryInstruction: 'Do not ring',
      landmark: 'Temple',
      notes: 'Ring twice\nBeware of the dog',
      language: 'mr',
      openingBalancePaise: 150_050,
      depositPaise: 30_000,
      openingContainers: { bottle: 2, crate: 1 },
    },
    subscription: { quantity: 1.25 },
  });
  const customerId = customer.id;
  const subscriptionId = subscription.id;
  await applyItem(owner, 'priceVersion', {
    productId: product.id,
    customerId,
    effectiveFrom: '2026-11-01',
    pricePaise: 5850,
  });
  await applyItem(owner, 'pause', {
    id: randomUUID(),
    subscriptionId,
    fromDate: '2026-11-10',
    toDate: '2026-11-12',
  });
  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: '2026-12-20' });
  await applyItem(owner, 'subscriptionVersion', {
    subscriptionId,
    quantity: 2,
    effectiveFrom: '2026-11-15',
  });
  await recordPayment(owner, { customerId, amountPaise: 20_000 });

  const pouch = await createProduct(owner, {
    unit: 'ml',
    packSize: 500,
    pricePaise: 2900,
    gstRatePercent: 5,
  });
  const paper = await createProduct(owner, { name: 'लोकमत', unit: 'piece', tracksStock: false });
  await applyItem(owner, 'priceVersion', {
    productId: paper.id,
    effectiveFrom: '2026-11-01',
    pricePaise: 450,
    weekdayPricesPaise: [500, 450, 450, 450, 450, 500, 500],
  });
  const office = await createCustomer(owner, {
    name: '=SUM(A1) & Co',
    routeId,
    gstin: '27AAPFU0939F1ZV',
    monthlyChargePaise: 0,
    billingCycle: 'ten_day',
    openingBalancePaise: -5000,
  });
  await createSubscription(owner, {
    customerId,
    productId: pouch.id,
    pattern: 'alternate',
    shift: 'evening',
    startDate: '2026-10-20',
  });
  await createSubscription(owner, {
    customerId: office.id,
    productId: paper.id,
    pattern: 'weekdays',
    weekdays: [0, 6],
    endDate: '2027-03-31',
  });
  await createSubscription(owner, {
    customerId: office.id,
    productId: pouch.id,
    pattern: 'custom',
    customDates: ['2026-11-08', '2026-12-25'],
  });

  await createCustomer(owner, { name: 'Joshi', addressLine: '', openingBalancePaise: 100 });
  await createCustomer(owner, { name: 'Joshi', addressLine: '', openingBalancePaise: 200 });
  await createCustomer(owner, {
    name: 'Joshi',
    phone: '9876543210',
    openingBalancePaise: 29_400,
    active: false,
  });
  return owner;
}

async function copyToNewBusiness(source: MemberClient, language = 'en'): Promise<MemberClient> {
  const target = await createOwner(server);
  const file = await downloadFile(source, `/exports/customers?language=${language}`);
  await uploadFile(target, '/imports/customers', file).expect(200);
  return target;
}

it.each(LANGUAGES)(
  'imports the %s export into a new business with the same customers, subscriptions and balances',
  async (language) => {
    const source = await createVariedBusiness();

    const target = await copyToNewBusiness(source, language);

    const expected = await loadStoredCustomers(source);
    expect(expected).toHaveLength(5);
    expect(await loadStoredCustomers(target)).toEqual(expected);
  },
);

it('adds nothing when the export is imported into its own business', async () => {
  const owner = await createVariedBusiness();
  const file = await downloadFile(owner, '/exports/customers');

  expect((await uploadFile(owner, '/imports/customers', file)).body).toMatchObject({
    customerCount: 0,
    updatedCustomerCount: 0,
    errors: [],
  });
});

it('carries the own price of a customer who orders on call', async () => {
  const source = await createOwner(server);
  const { id: productId } = await createProduct(source);
  const { id: customerId } = await createCustomer(source);
  await applyItem(source, 'priceVersion', {
    productId,
    customerId,
    effectiveFrom: '2026-11-01',
    pricePaise: 3000,
  });

  const { changes } = (await (await copyToNewBusiness(source)).get('/sync')).body;

  expect(changes.subscriptions).toEqual([]);
  expect(changes.priceVersions).toContainEqual(
    expect.objectContaining({ customerId: changes.customers[0].id, pricePaise: 3000 }),
  );
});

it.each(LANGUAGES)('carries discounts and planned prices in %s', async (language) => {
  const source = await createOwner(server);
  const {
    customer: { id: customerId },
    product,
  } = await createSubscribedCustomer(source);
  for (const price of [
    { effectiveFrom: '2026-11-20', pricePaise: 6400 },
    {
      effectiveFrom: '2026-11-01',
      customerId,
      discountPaise: 200,
      weekdayDiscountsPaise: [50, 200, 200, 200, 200, 200, 200],
    },
    { effectiveFrom: '2026-12-01', customerId, discountPaise: -150 },
    { effectiveFrom: '2027-01-01', customerId, pricePaise: 6100 },
    { effectiveFrom: '2027-02-01', customerId },
  ]) {
    await applyItem(source, 'priceVersion', { ...price, productId: product.id });
  }
  const pullPrices = async (client: MemberClient) =>
    new Set(
      (await pullRows(client, 'priceVersions')).map(({ id, productId, customerId, ...price }) => ({
        ...price,
        isOwn: customerId !== null,
      })),
    );

  expect(await pullPrices(await copyToNewBusiness(source, language))).toEqual(
    await pullPrices(source),
  );
});

it('leaves out a subscription that has ended', async () => {
  const source = await createOwner(server);
  await createSubscribedCustomer(source, { subscription: { endDate: '2026-11-05' } });
  server.clock.setDate('2026-11-06');

  expect(await loadStoredCustomers(await copyToNewBusiness(source))).toMatchObject([
    { subscriptions: [] },
  ]);
});

it('carries planned changes of pattern, quantity and shift', async () => {
  const source = await createOwner(server);
  const { subscription } = await createSubscribedCustomer(source);
  for (const version of [
    { effectiveFrom: '2026-11-02', pattern: 'alternate' },
    { effectiveFrom: '2026-11-04', quantity: 2 },
    { effectiveFrom: '2026-11-05', shift: 'evening' },
  ] as const) {
    await applyItem(source, 'subscriptionVersion', { ...version, subscriptionId: subscription.id });
  }

  const target = await copyToNewBusiness(source);

  server.clock.setDate('2026-11-07');
  expect(await fetchDeliveries(target, '2026-11-01', '2026-11-07')).toMatchObject([
    { date: '2026-11-01', expectedQty: 1, shift: 'morning' },
    { date: '2026-11-02', expectedQty: 1, shift: 'morning' },
    { date: '2026-11-04', expectedQty: 2, shift: 'morning' },
    { date: '2026-11-06', expectedQty: 2, shift: 'evening' },
  ]);
});

it('creates no line before the month of the import when the starting terms are corrected', async () => {
  const source = await createOwner(server);
  await createSubscribedCustomer(source, { subscription: { startDate: '2026-10-20' } });
  const target = await copyToNewBusiness(source);

  for (const { id } of await pullRows(target, 'subscriptions')) {
    await applyItem(target, 'subscription', { id, quantity: 2 });
  }

  expect(await fetchDeliveries(target, '2026-10-01', '2026-11-01')).toMatchObject([
    { date: '2026-11-01', expectedQty: 2 },
  ]);
});
