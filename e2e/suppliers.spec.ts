import { randomUUID } from 'node:crypto';

import { addDays } from '@domain/dates';

import { listAccessibilityViolations } from './support/accessibility';
import { createMember, type TestUser } from './support/accounts';
import {
  createCustomer,
  createProduct,
  createSubscription,
  markDeliveries,
  receiveStock,
} from './support/factories';
import { expect, test, TODAY } from './support/fixtures';
import { applyPayloads, listServerRows } from './support/serverData';

async function createSupplier(owner: TestUser) {
  const id = randomUUID();
  await applyPayloads(owner, 'supplier', [{ id, name: 'Katraj Dairy', phone: '9876543210' }]);
  return id;
}

test('orders 5 crates of 24 for a need of 130 with 12 in stock', async ({ app, owner }) => {
  const product = await createProduct(owner, {
    supplierId: await createSupplier(owner),
    packsPerCrate: 24,
  });
  for (const quantity of [70, 60]) {
    const { id: customerId } = await createCustomer(owner);
    await createSubscription(owner, {
      customerId,
      productId: product.id,
      quantity,
      startDate: addDays(TODAY, 1),
    });
  }
  await receiveStock(owner, { productId: product.id, qty: 12 });
  await app.open(await createMember(owner, { role: 'manager' }));
  await app.openTab('Stock');

  await app.pressButton('Tomorrow’s order');
  await app.pressButton('Send order');

  await expect
    .poll(() => app.openedUrls.map(decodeURIComponent))
    .toEqual([expect.stringContaining('Order for Wed, 11 Nov:\n• Cow milk: 5 crates (120 L)')]);
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('receives an order of eight products in two taps, offline', async ({ app, owner }) => {
  const supplierId = await createSupplier(owner);
  const products = await Promise.all(
    Array.from({ length: 8 }, (_, index) =>
      createProduct(owner, { name: `Milk ${index + 1}`, supplierId }),
    ),
  );
  const lines = products.map(({ id }) => ({ productId: id, qty: 24 }));
  await applyPayloads(owner, 'supplierOrder', [{ supplierId, date: TODAY, lines }]);
  await app.open(owner);

  await app.openTab('Stock');
  await app.setOffline(true);
  await app.pressButton('Received as ordered');

  await expect(app.getButton('Received as ordered')).toBeHidden();
  await app.setOffline(false);
  await expect
    .poll(() => listServerRows(owner, 'products'))
    .toMatchObject(Array(8).fill({ stockBalance: 24 }));
});

test("does not add tomorrow's goods again after they were entered by hand", async ({
  app,
  owner,
}) => {
  const supplierId = await createSupplier(owner);
  const lines = [{ productId: (await createProduct(owner, { supplierId })).id, qty: 120 }];
  await applyPayloads(owner, 'supplierOrder', [{ supplierId, date: addDays(TODAY, 1), lines }]);
  await applyPayloads(owner, 'purchase', [
    { id: randomUUID(), supplierId, type: 'receipt', date: TODAY, lines },
  ]);
  await app.open(owner);
  await app.openTab('Stock');

  await app.pressButton('Received as ordered');
  await app.pressButton('Same goods, do not add again');

  await expect.poll(() => listServerRows(owner, 'purchases')).toHaveLength(2);
  expect(await listServerRows(owner, 'products')).toMatchObject([{ stockBalance: 120 }]);
  await app.pressButton('Suppliers');
  await app.pressButton(/Katraj Dairy/);
  await expect(app.getText('Order closed')).toBeVisible();
});

test("shows a month's profit, and what the supplier is owed after a payment", async ({
  app,
  owner,
  server,
}) => {
  const supplierId = await createSupplier(owner);
  const { id: productId } = await createProduct(owner, { supplierId, costPaise: 5200 });
  const date = '2026-11-01';
  await server.setDate('2026-11-30');
  for (const quantity of [60, 40]) {
    const { id: customerId } = await createCustomer(owner);
    const subscription = await createSubscription(owner, {
      customerId,
      productId,
      quantity,
      startDate: date,
    });
    await markDeliveries(owner, subscription, { fromDate: date, toDate: '2026-11-30' });
  }
  await applyPayloads(owner, 'purchase', [
    { id: randomUUID(), supplierId, type: 'receipt', date, lines: [{ productId, qty: 3030 }] },
  ]);
  await applyPayloads(owner, 'stockMovement', [
    { id: randomUUID(), productId, type: 'adjust', qty: -20, date },
  ]);
  await applyPayloads(owner, 'expense', [
    { id: randomUUID(), category: 'salary', amountPaise: 900_000, date },
    { id: randomUUID(), category: 'fuel', amountPaise: 150_000, date },
  ]);
  await app.open(owner);
  await app.openTab('More');

  await app.pressButton('Reports');
  await app.getText('Profit').click();
  await expect(app.getText('₹12,460').first()).toBeVisible();

  await app.pressButton('Back');
  await app.pressButton('Suppliers');
  await app.pressButton(/Katraj Dairy/);
  await app.pressButton('Record payment');
  await app.getField('Amount').fill('150000');
  await app.pressButton('Save');
  await expect(app.getText('₹7,560')).toBeVisible();
});
