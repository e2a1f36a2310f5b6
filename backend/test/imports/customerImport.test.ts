import { beforeEach, describe, expect, it } from 'vitest';

import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import { createCustomer, createProduct, createRoute } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { buildXlsx, uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { loadStoredCustomers } from './storedCustomers.ts';

const server = setUpTestServer();
let owner: MemberClient;

const FILE = `Name,Phone,Route,Product,Qty,Shift,Opening due,Deposit
Asha,9876543210,Kothrud,Cow milk,1,Morning,500,300
Asha,9876543210,Kothrud,Cow milk,0.5,Evening,500,
Ravi,9123456780,Kothrud,Cow milk,2,,-100,`;

beforeEach(async () => {
  owner = await createOwner(server);
  await createProduct(owner, { name: 'Cow milk', pricePaise: 6000 });
});

async function previewFile(file: Buffer | string, query = '') {
  return (await uploadFile(owner, `/imports/customers/preview${query}`, file).expect(200)).body;
}

async function importFile(file: string, query = '') {
  return (await uploadFile(owner, `/imports/customers${query}`, file).expect(200)).body;
}

describe('a preview', () => {
  it('counts what the file adds', async () => {
    expect(await previewFile(FILE)).toMatchObject({
      rowCount: 3,
      customerCount: 2,
      subscriptionCount: 3,
      openingBalanceTotalPaise: 40_000,
      depositTotalPaise: 30_000,
      newRouteNames: ['Kothrud'],
      newProductNames: [],
      errors: [],
    });
  });

  it('writes nothing', async () => {
    await previewFile(FILE);

    expect((await owner.get('/sync')).body.changes).toMatchObject({ customers: [], routes: [] });
  });

  it('lists each column with a sample and its matched field', async () => {
    expect((await previewFile('Sr,Mobile,Name\n1,,Asha\n2,9123456780,Ravi')).columns).toEqual([
      { title: 'Sr', sample: '1', field: null },
      { title: 'Mobile', sample: '9123456780', field: 'phone' },
      { title: 'Name', sample: 'Asha', field: 'name' },
    ]);
  });

  it('reads the requested sheet and names the others', async () => {
    const file = await buildXlsx([['Name'], ['Asha']], {}, [
      { name: 'Baner', rows: [['Name'], ['Ravi'], ['Meena']] },
    ]);

    expect(await previewFile(file, '?sheetIndex=1')).toMatchObject({
      sheetNames: ['Sheet 1', 'Baner'],
      customerCount: 2,
    });
  });
});

describe('confirming', () => {
  it('follows a changed column mapping', async () => {
    await importFile('Who,Balance,Khata\nAsha,999,250', '?columns=name,,openingDue');

    expect(await loadStoredCustomers(owner)).toMatchObject([
      { name: 'Asha', balancePaise: 25_000 },
    ]);
  });

  it('writes nothing when one row has an error', async () => {
    const { body } = await uploadFile(
      owner,
      '/imports/customers',
      `${FILE}\nMeena,,,Cow milk,some`,
    ).expect(422);

    expect(body).toMatchObject({ code: 'IMPORT_HAS_ERRORS', details: { errorCount: 1 } });
    expect((await owner.get('/sync')).body.changes).toMatchObject({ customers: [], routes: [] });
  });

  it('posts the opening due to the ledger', async () => {
    await importFile('Name,Due\nAsha,500');

    const [customer] = (await owner.get('/sync')).body.changes.customers;
    const { body } = await owner.get(`/customers/${customer.id}/ledger`);
    expect(body.items).toMatchObject([{ reason: 'opening_balance', debitPaise: 50_000 }]);
  });

  it('keeps two households that share a phone apart', async () => {
    await importFile(
      'Name,Phone,Address\nPatil,9876543210,Flat 1\nPatil,9876543210,Flat 2\nJoshi,9876543210,Flat 2',
    );

    expect(await loadStoredCustomers(owner)).toHaveLength(3);
  });

  it('joins an address that is split over columns', async () => {
    await importFile(
      'Name,Flat no,Wing,Society,Address 1,Address 2\nAsha,12,A,Shanti,Paud Road,Pune',
    );

    expect(await loadStoredCustomers(owner)).toMatchObject([
      { flat: '12', building: 'Shanti A', addressLine: 'Paud Road, Pune' },
    ]);
  });

  it("appends stops to a stored route in the file's order", async () => {
    const route = await createRoute(owner, { name: 'Kothrud' });
    await createCustomer(owner, { name: 'Meena', routeId: route.id });

    await importFile('Name,Route\nRavi,kothrud\nAsha,KOTHRUD');

    expect(await loadStoredCustomers(owner)).toMatchObject([
      { name: 'Asha', routeName: 'Kothrud', sequence: 3 },
      { name: 'Meena', routeName: 'Kothrud', sequence: 1 },
      { name: 'Ravi', routeName: 'Kothrud', sequence: 2 },
    ]);
  });

  it('stores an own price only where the rate differs from the list price', async () => {
    await importFile('Name,Product,Qty,Rate\nAsha,Cow milk,1,60\nRavi,Cow milk,1,58');

    expect(await loadStoredCustomers(owner)).toMatchObject([
      { subscriptions: [{ pricePaise: 6000, hasOwnPrice: false }] },
      { subscriptions: [{ pricePaise: 5800, hasOwnPrice: true }] },
    ]);
  });

  it("creates an old subscription's deliveries for this month only, around its pauses", async () => {
    server.clock.setDate('2026-11-04');

    await importFile(
      'Name,Product,Qty,Start,Pauses\nAsha,Cow milk,1,01/04/2019,02/11/2026 - 03/11/2026',
    );

    const { body } = await owner.get('/deliveries', {
      fromDate: '2026-10-01',
      toDate: '2026-11-04',
    });
    expect(body.items).toMatchObject([
      { date: '2026-11-01', status: 'pending' },
      { date: '2026-11-04', status: 'pending' },
    ]);
  });
});

describe('a second import', () => {
  it('adds nothing', async () => {
    await importFile(FILE);
    const expected = await loadStoredCustomers(owner);

    const summary = await importFile(FILE);

    expect(summary).toMatchObject({
      customerCount: 0,
      updatedCustomerCount: 0,
      warnings: [
        { code: 'OPENING_VALUE_REPEATED', rows: [3] },
        { code: 'CUSTOMER_EXISTS', rows: [2, 3, 4] },
      ],
    });
    expect(await loadStoredCustomers(owner)).toEqual(expected);
  });

  it('adds nothing when both run at once', async () => {
    await Promise.all([importFile(FILE), importFile(FILE)]);

    expect(await loadStoredCustomers(owner)).toMatchObject([
      { balancePaise: 50_000 },
      { balancePaise: -10_000 },
    ]);
  });

  it('recognizes a customer who was renamed since', async () => {
    await importFile(FILE);
    const [customer] = (await owner.get('/sync')).body.changes.customers;
    await applyItem(owner, 'customer', { id: customer.id, name: 'Renamed' });

    expect(await importFile(FILE)).toMatchObject({ customerCount: 0 });
  });

  it('adds the new customer, and completes the one who was typed in', async () => {
    await createCustomer(owner, { name: 'RAVI', phone: '9123456780', addressLine: '' });

    expect(await importFile(FILE)).toMatchObject({
      customerCount: 1,
      updatedCustomerCount: 1,
      openingBalanceTotalPaise: 40_000,
    });
  });
});

it.each([
  ['staff', '/imports/customers/preview', 403],
  ['staff', '/imports/customers', 403],
  ['manager', '/imports/customers', 200],
  ['manager', '/imports/products/preview', 403],
  ['manager', '/imports/products', 403],
] as const)('answers a %s at %s with %d', async (role, path, expectedStatus) => {
  const member = await createMember(owner, { role });

  expect((await uploadFile(member, path, 'Name,Due\nAsha,5')).status).toBe(expectedStatus);
});
