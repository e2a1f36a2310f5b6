import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createOwner, type MemberClient } from '../support/accounts.ts';
import { billMonth } from '../support/billing.ts';
import {
  createCustomer,
  createProduct,
  createSubscribedCustomer,
  createSubscription,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { uploadFile } from '../support/spreadsheets.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { importCustomers } from './importRequests.ts';
import { loadStoredCustomers } from './storedCustomers.ts';

const server = setUpTestServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
  await createProduct(owner, { name: 'Cow milk', pricePaise: 6000 });
});

const FILE = `Name,Phone,Address,Route,Product,Qty,Rate,List price,Due,Deposit,Cans
Lata,9876543210,4 Tilak Road,Baner,Cow milk,0.5,58,,700,300,2
Omkar,,,Baner,Bread,1,,40,200,100,1`;

async function fetchLatest(kind = 'customers') {
  return (await owner.get(`/imports/${kind}/latest`).expect(200)).body.latest;
}

async function undoLatest(kind = 'customers') {
  return owner.post(`/imports/${kind}/undo`, { importId: (await fetchLatest(kind)).id });
}

async function pullBooks() {
  const { businesses, members, routes, ...rows } = (await owner.get('/sync')).body.changes;
  return { ...rows, routes: routes.filter((route) => !route.deletedDate) };
}

it('restores every row that an import added or changed', async () => {
  const { id } = await createCustomer(owner, {
    name: 'Lata',
    phone: '9876543210',
    addressLine: 'Pune',
  });
  const expected = await pullBooks();
  await importCustomers(owner, FILE);

  await undoLatest();

  expect(await pullBooks()).toEqual(expected);
  expect((await owner.get(`/customers/${id}/ledger`)).body.items).toEqual([]);
});

it('tells phones to delete the imported rows', async () => {
  await importCustomers(owner, 'Name,Qty,Cans\nLata,1,2');
  const { cursor } = (await owner.get('/sync')).body;

  await undoLatest();

  const { tombstones } = (await owner.get('/sync', { since: cursor })).body;
  expect(tombstones.map(({ table }) => table).sort()).toEqual([
    'customers',
    'returnableTxns',
    'subscriptions',
  ]);
});

it('lets the same file be imported again', async () => {
  await createCustomer(owner, { name: 'Lata', phone: '9876543210' });
  await importCustomers(owner, FILE);
  const expected = await loadStoredCustomers(owner);
  await undoLatest();

  expect(await importCustomers(owner, FILE)).toMatchObject({
    customerCount: 1,
    updatedCustomerCount: 1,
  });
  expect(await loadStoredCustomers(owner)).toEqual(expected);
});

it('removes the customers of every batch', async () => {
  const rows = Array.from({ length: 1001 }, (_, index) => `Reader ${index},Baner,1`);
  await importCustomers(owner, ['Name,Route,Qty', ...rows].join('\n'));
  expect(await fetchLatest()).toMatchObject({ changeCount: 1001, canUndo: true });

  await undoLatest();

  expect(await pullRows(owner, 'customers')).toEqual([]);
});

it('succeeds when it is repeated', async () => {
  await importCustomers(owner, FILE);
  const { id: importId } = await fetchLatest();
  await undoLatest();

  expect((await owner.post('/imports/customers/undo', { importId })).status).toBe(204);
});

it("leaves another business's import alone", async () => {
  await importCustomers(owner, FILE);
  const otherOwner = await createOwner(server);

  await otherOwner.post('/imports/customers/undo', { importId: (await fetchLatest()).id });

  expect(await fetchLatest()).toMatchObject({ changeCount: 2, canUndo: true });
});

it.each([
  ['a payment', ({ customerId }) => recordPayment(owner, { customerId, amountPaise: 100 })],
  ['an edit', ({ customerId }) => applyItem(owner, 'customer', { id: customerId, notes: 'Dog' })],
  [
    'a pause',
    ({ id }) =>
      applyItem(owner, 'pause', { id: randomUUID(), subscriptionId: id, fromDate: '2026-11-09' }),
  ],
  ['a mark', (subscription) => markDelivery(owner, subscription)],
  [
    'a subscription to its product',
    async ({ productId }) =>
      createSubscription(owner, { customerId: (await createCustomer(owner)).id, productId }),
  ],
])('is refused after %s', async (_write, applyWrite) => {
  await importCustomers(owner, 'Name,Product,Qty,List price\nLata,Bread,1,40');
  await applyWrite((await pullRows(owner, 'subscriptions'))[0]);

  expect((await undoLatest()).body).toMatchObject({ status: 409, code: 'IMPORT_IN_USE' });
  expect(await fetchLatest()).toMatchObject({ canUndo: false });
});

it.each([
  ['a skip', { status: 'skipped' }],
  ['a backdated skip', { status: 'skipped', date: '2026-11-01' }],
  ['an extra', { status: undefined, extraQty: 1 }],
  ['an order', { status: undefined, id: randomUUID(), subscriptionId: null }],
])('is still refused once phones no longer retain %s', async (_write, overrides) => {
  const customer = { name: 'Lata', phone: '9876543210' };
  const { subscription } = await createSubscribedCustomer(owner, { customer });
  server.clock.setDate('2026-11-02');
  await importCustomers(owner, 'Name,Phone,Due\nLata,9876543210,700');
  server.clock.setDate('2026-11-03');
  await markDelivery(owner, subscription, overrides);

  server.clock.setDate('2026-11-20');
  await pullRows(owner, 'deliveries');

  expect(await fetchLatest()).toMatchObject({ canUndo: false });
});

it('is still offered once phones no longer retain a mark that preceded the import', async () => {
  const customer = { name: 'Lata', phone: '9876543210' };
  await markDelivery(owner, (await createSubscribedCustomer(owner, { customer })).subscription);
  server.clock.setDate('2026-11-02');
  await importCustomers(owner, 'Name,Phone,Due\nLata,9876543210,700');

  server.clock.setDate('2026-11-20');
  await pullRows(owner, 'deliveries');

  expect(await fetchLatest()).toMatchObject({ canUndo: true });
});

it.each(['2026-11-01', '2026-11-05'])(
  'restores the catalogue after a price list of %s',
  async (date) => {
    server.clock.setDate(date);
    const expected = await pullBooks();
    await uploadFile(owner, '/imports/products', 'Item,Rate\nCow milk,62\nBread,40').expect(200);

    await undoLatest('products');

    expect(await pullBooks()).toEqual(expected);
  },
);

describe('with a monthly rate', () => {
  let productId: string;

  beforeEach(async () => {
    productId = (await createProduct(owner, { name: 'Sakal' })).id;
    await applyItem(owner, 'priceVersion', {
      productId,
      effectiveFrom: '2026-11-01',
      monthlyPricePaise: 19_900,
    });
    await importCustomers(owner, 'Name,Product,Qty,Due\nLata,Sakal,1,700');
  });

  async function passMidnight(date = '2026-11-03') {
    server.clock.setDate(date);
    await pullRows(owner, 'customers');
  }

  it.each([
    ['midnight', () => passMidnight()],
    [
      'a list price change',
      () =>
        applyItem(owner, 'priceVersion', {
          productId,
          effectiveFrom: '2026-11-10',
          monthlyPricePaise: 21_000,
        }),
    ],
    [
      'a holiday',
      () =>
        applyItem(owner, 'holiday', {
          id: randomUUID(),
          fromDate: '2026-11-09',
          toDate: '2026-11-09',
        }),
    ],
    ['a new GST rate', () => applyItem(owner, 'product', { id: productId, gstRatePercent: 5 })],
    [
      'a new delivery charge',
      () =>
        owner.patch(`/businesses/${owner.businessId}`, { monthlyChargePaise: 1000 }).expect(200),
    ],
  ])('removes the customer after %s', async (_event, applyEvent) => {
    await applyEvent();

    expect((await undoLatest()).status).toBe(204);
    expect(await pullRows(owner, 'customers')).toEqual([]);
  });

  it.each([
    ['an edit', (id) => applyItem(owner, 'customer', { id, notes: 'Dog' })],
    [
      'a reversed payment',
      async (customerId) => {
        const id = randomUUID();
        await recordPayment(owner, { id, customerId, amountPaise: 100 });
        await owner.post(`/payments/${id}/reverse`, { reason: 'Mistyped' }).expect(200);
      },
    ],
    ['a bill', () => passMidnight('2026-11-02').then(() => billMonth(owner))],
  ])('is refused after %s and then midnight', async (_write, applyWrite) => {
    await applyWrite((await pullRows(owner, 'customers'))[0]?.id);
    await passMidnight();

    expect(await fetchLatest()).toMatchObject({ canUndo: false });
  });
});
