import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';

import { createOwner, type MemberClient } from '../support/accounts.ts';
import { createProduct, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { uploadFile } from '../support/spreadsheets.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { importCustomers, previewCustomers } from './importRequests.ts';
import { loadStoredCustomers } from './storedCustomers.ts';

const server = setUpTestServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
  await createProduct(owner, { name: 'Cow milk', pricePaise: 6000 });
});

it('previews a changed billing cycle as codes', async () => {
  const file = 'Name,Phone,Billing cycle\nLata More,9876543210,Monthly';
  await importCustomers(owner, file);

  const { updates } = await previewCustomers(owner, file.replace('Monthly', 'Every ten days'));

  expect(updates).toMatchObject([
    { changes: [{ field: 'billingCycle', previousValue: 'monthly', value: 'ten_day' }] },
  ]);
});

describe('a corrected contact', () => {
  const FILE = 'Name,Phone,Address,Due\nLata More,9876543210,4 Tilak Road,700';

  it.each([
    ['More', 'Mane', { name: 'Lata Mane' }],
    ['9876543210', '9123456780', { phone: '9123456780' }],
    ['4 Tilak', '14 Tilak', { addressLine: '14 Tilak Road' }],
  ])('changes %s to %s and posts no second due', async (text, correctedText, expected) => {
    await importCustomers(owner, FILE);

    await importCustomers(owner, FILE.replace(text, correctedText));

    expect(await loadStoredCustomers(owner)).toMatchObject([{ ...expected, balancePaise: 70_000 }]);
  });

  it('is shown in the preview', async () => {
    await importCustomers(owner, FILE);

    expect((await previewCustomers(owner, FILE.replace('More', 'Mane'))).updates).toMatchObject([
      { changes: [{ field: 'name', previousValue: 'Lata More', value: 'Lata Mane' }] },
    ]);
  });

  it.each([
    ['keep', ['Lata More']],
    ['different', ['Lata Mane', 'Lata More']],
  ])('follows the answer %s', async (answer, expectedNames) => {
    await importCustomers(owner, FILE);

    await importCustomers(owner, FILE.replace('More', 'Mane'), `storedCustomer.2:${answer}`);

    expect((await loadStoredCustomers(owner)).map(({ name }) => name)).toEqual(expectedNames);
  });

  it('is not reverted by the original file after an edit in the app', async () => {
    await importCustomers(owner, FILE);
    const [customer] = await pullRows(owner, 'customers');
    await applyItem(owner, 'customer', { id: customer.id, phone: '9123456780' });

    await importCustomers(owner, FILE);

    expect(await loadStoredCustomers(owner)).toMatchObject([{ phone: '9123456780' }]);
  });

  it.each([
    ['Name,Due\nLata More,700', 'Name,Due\nLata Moer,750'],
    ['Name,Phone\nLata,9876543210', 'Name,Phone\nLata,9876543211'],
    ['Name,Phone\nलता मोरे,9876543210', 'Name,Phone\nLata More,9876543210'],
    ['Name,Flat\nLata,502', 'Name,Flat,Society\nLata,502,Shanti'],
    ['Name,Flat,Due\nLata,502,700', 'Name,Flat,Due\nMrs More,502,700'],
    ['Name,Flat,Due\nLata,502,700', 'Name,Flat,Due\nLata,503,700'],
  ])('is a question when fewer than two parts agree: %j', async (file, correctedFile) => {
    await importCustomers(owner, file);

    expect((await previewCustomers(owner, correctedFile)).errors).toMatchObject([
      { code: 'CUSTOMER_MAY_EXIST', questionId: 'storedCustomer.2' },
    ]);
  });
});

describe('a stored customer', () => {
  it('gets the subscription, price, route and opening values of added columns, once', async () => {
    const file = 'Name,Route,Qty,Rate,Due,Deposit,Cans\nLata,Baner,1,58,700,300,2';
    await importCustomers(owner, 'Name\nLata');

    await importCustomers(owner, file);
    await importCustomers(owner, file);

    expect(await loadStoredCustomers(owner)).toMatchObject([
      {
        routeName: 'Baner',
        balancePaise: 70_000,
        depositPaise: 30_000,
        canCount: 2,
        subscriptions: [{ quantity: 1, pricePaise: 5800 }],
      },
    ]);
  });

  it('gets no second opening due after paying the first', async () => {
    await importCustomers(owner, 'Name,Due\nLata,700');
    const [customer] = await pullRows(owner, 'customers');
    await recordPayment(owner, { customerId: customer.id, amountPaise: 70_000 });

    const { warnings } = await importCustomers(owner, 'Name,Due\nLata,750');

    expect(warnings[0]).toMatchObject({ code: 'OPENING_VALUE_DIFFERS', rows: [2] });
    expect(await loadStoredCustomers(owner)).toMatchObject([{ balancePaise: 0 }]);
  });

  it('does not restart a subscription that has ended', async () => {
    await importCustomers(owner, 'Name,Qty\nLata,1');
    const [subscription] = await pullRows(owner, 'subscriptions');
    await applyItem(owner, 'subscription', { id: subscription.id, endDate: '2026-11-01' });
    server.clock.setDate('2026-11-03');

    expect(await importCustomers(owner, 'Name,Qty\nLata,1')).toMatchObject({
      subscriptionCount: 0,
    });
  });

  it('does not get a former list price as their own', async () => {
    await importCustomers(owner, 'Name,Qty,Rate\nLata,1,60');
    server.clock.setDate('2026-11-03');
    await uploadFile(owner, '/imports/products', 'Item,Rate\nCow milk,62').expect(200);

    expect(await importCustomers(owner, 'Name,Qty,Rate\nLata,1,60')).toMatchObject({
      ownPriceCount: 0,
    });
  });

  it('is a question when the file has another product in place of theirs', async () => {
    await importCustomers(owner, 'Name,Cow milk\nLata,1');
    await createProduct(owner, { name: 'Buffalo milk' });

    expect((await previewCustomers(owner, 'Name,Buffalo milk\nLata,1')).errors).toMatchObject([
      { code: 'SUBSCRIPTION_AMBIGUOUS' },
    ]);
  });
});

describe('a repeated importId', () => {
  const PATH = `/imports/customers?importId=${randomUUID()}`;

  it('gets the first response', async () => {
    await uploadFile(owner, PATH, 'Name\nLata').expect(200);

    expect((await uploadFile(owner, PATH, 'Name\nLata')).body).toMatchObject({ customerCount: 1 });
  });

  it('is refused with another file', async () => {
    await uploadFile(owner, PATH, 'Name\nLata').expect(200);

    expect((await uploadFile(owner, PATH, 'Name\nOmkar')).body).toMatchObject({
      code: 'ID_CONFLICT',
    });
  });
});
