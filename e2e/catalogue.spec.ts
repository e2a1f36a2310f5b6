import { listAccessibilityViolations } from './support/accessibility';
import { createOwner } from './support/accounts';
import type { AppDriver } from './support/appDriver';
import { createProduct, createStop, markDeliveries } from './support/factories';
import { expect, test } from './support/fixtures';
import { applyPayloads, listServerRows } from './support/serverData';

async function openCatalogue(app: AppDriver) {
  await app.openTab('More');
  await app.pressButton('Catalogue');
}

async function openPriceSheet(app: AppDriver) {
  await openCatalogue(app);
  await app.pressButton(/Cow milk/);
  await app.pressButton(/^Prices/);
  await app.pressButton('Change price');
  return app.getSheet();
}

test('adds a loose product whose stock is not counted', async ({ app, owner }) => {
  await app.open(owner);
  await openCatalogue(app);

  await app.pressButton('Add product');
  await app.getField('Product name').fill('Buffalo milk');
  await app.getField('Price').fill('₹ ७२.५');
  await app.pressButton('More options');
  await app.page.getByRole('switch', { name: 'Count stock' }).click();
  await app.page.getByRole('radio', { name: '0.25' }).click();
  await app.pressButton('Save');

  await expect(app.getButton(/Buffalo milk/)).toContainText('₹72.50');
  await expect
    .poll(() => listServerRows(owner, 'products'))
    .toMatchObject([{ quantityStep: 0.25, tracksStock: false }]);
});

test('asks about the exchange of empties when a product is made returnable', async ({
  app,
  owner,
}) => {
  await app.open(owner);
  await app.pressButton(/^Add product/);
  await app.getField('Product name').fill('Water');
  await app.getField('Price').fill('40');

  for (const name of ['Can', 'Yes, an empty for each full one', 'Blue']) {
    await app.page.getByRole('radio', { name, exact: true }).click();
  }
  await app.pressButton('Save');

  await expect
    .poll(() => listServerRows(owner, 'products'))
    .toMatchObject([{ exchangesContainers: true, color: 'blue', lowStockThreshold: null }]);
});

test('keeps what was typed when the price is invalid', async ({ app, owner }) => {
  await app.open(owner);
  await openCatalogue(app);

  await app.pressButton('Add product');
  await app.getField('Product name').fill('Curd');
  await app.getField('Price').fill('6,5');
  await app.pressButton('Save');

  await expect(app.getText('Check the fields marked in red')).toBeVisible();
  await expect(app.getField('Price')).toHaveValue('6,5');
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('sets a different price for one weekday', async ({ app, owner }) => {
  await createProduct(owner, { pricePaise: 450 });
  await app.open(owner);
  const sheet = await openPriceSheet(app);

  await sheet.getByRole('button', { name: 'More options' }).click();
  await sheet.getByLabel('Sun').fill('5');
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect
    .poll(() => listServerRows(owner, 'priceVersions'))
    .toMatchObject([{ weekdayPricesPaise: [500, 450, 450, 450, 450, 450, 450] }]);
});

test("carries a customer's own price along with a price rise", async ({ app, owner }) => {
  const { product, customer } = await createStop(owner, { product: { pricePaise: 7000 } });
  await applyPayloads(owner, 'priceVersion', [
    {
      productId: product.id,
      customerId: customer.id,
      effectiveFrom: '2026-11-01',
      pricePaise: 6800,
    },
  ]);
  await app.open(owner);
  const sheet = await openPriceSheet(app);

  await sheet.getByLabel('Price', { exact: true }).fill('72');
  await sheet.getByRole('switch', { name: 'Change own prices too' }).click();
  await sheet.getByRole('button', { name: 'Save' }).click();

  await expect(app.getButton(/Asha Patil/)).toContainText('₹70');
  await expect
    .poll(() => listServerRows(owner, 'priceVersions'))
    .toContainEqual(expect.objectContaining({ customerId: customer.id, discountPaise: 200 }));
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test.describe('with a rise from ₹60 to ₹64 planned for 12 November', () => {
  test.beforeEach(async ({ app, owner }) => {
    const { id: productId } = await createProduct(owner);
    await applyPayloads(owner, 'priceVersion', [
      { productId, effectiveFrom: '2026-11-12', pricePaise: 6400 },
    ]);
    await app.open(owner);
  });

  test('a Sunday price from today lasts beyond the rise', async ({ app }) => {
    const sheet = await openPriceSheet(app);

    await sheet.getByRole('button', { name: 'More options' }).click();
    await sheet.getByLabel('Sun').fill('70');
    await sheet.getByRole('button', { name: 'Save' }).click();

    await expect(app.getText('₹64 · Sun ₹70')).toBeVisible();
  });

  test('a Sunday price from the date of the rise keeps the rise', async ({ app }) => {
    const sheet = await openPriceSheet(app);

    await sheet.getByRole('button', { name: /^From/ }).click();
    await app.pickDate('2026-11-12');
    await sheet.getByRole('button', { name: 'More options' }).click();
    await sheet.getByLabel('Sun').fill('70');
    await sheet.getByRole('button', { name: 'Save' }).click();

    await expect(app.getText('₹64 · Sun ₹70')).toBeVisible();
  });
});

test.describe('editing a product with three days delivered at ₹750', () => {
  test.beforeEach(async ({ app, owner }) => {
    const { subscription } = await createStop(owner, {
      product: { pricePaise: 75_000, actionDate: '2026-11-01' },
      subscription: { startDate: '2026-11-01' },
    });
    // The phone holds only the last of these.
    await markDeliveries(owner, subscription, { fromDate: '2026-11-01', toDate: '2026-11-03' });
    await app.open(owner);
    await openCatalogue(app);
    await app.pressButton(/Cow milk/);
  });

  test('offers all three days at the corrected price', async ({ app }) => {
    await app.getField('Price').fill('75');
    await app.pressButton('Save');

    await expect(app.getSheet()).toContainText('₹2,025');
  });

  test('applies an answer that was given offline', async ({ app, owner }) => {
    await app.setOffline(true);

    await app.getField('Price').fill('75');
    await app.pressButton('Save');
    await expect(app.getSheet()).toContainText('only the last 7 days');
    await app.pressButton('Yes, correct these deliveries');
    await app.setOffline(false);

    await expect
      .poll(() => listServerRows(owner, 'deliveries'))
      .toMatchObject([{ unitPricePaise: 7500 }]);
  });

  test('starts a new product for a new pack size', async ({ app }) => {
    await app.page.getByRole('radio', { name: 'ml' }).click();
    await app.getField('Pack size').fill('500');
    await app.pressButton('Save');
    await app.pressButton('New product from a date');
    await app.getSheet().getByLabel('Price', { exact: true }).fill('38');
    await app.getSheet().getByRole('button', { name: 'Save' }).click();

    await expect(app.getButton(/Cow milk.*500 ml/)).toContainText('₹38');
    await expect(app.getButton(/Cow milk.*1 L/)).toContainText('Inactive');
  });

  test('says how many subscriptions end before turning it off', async ({ app }) => {
    await app.page.getByRole('switch', { name: 'Active' }).click();
    await app.pressButton('Save');

    await expect(app.getSheet()).toContainText('1 subscription ends today');
  });
});

test('asks before a 500 L pack, and before a second product of the same name', async ({
  app,
  owner,
}) => {
  await createProduct(owner);
  await app.open(owner);
  await openCatalogue(app);

  await app.pressButton('Add product');
  await app.getField('Product name').fill('cow milk');
  await app.getField('Pack size').fill('500');
  await app.getField('Price').fill('30');
  await app.pressButton('Save');
  await app.pressButton('500 ml');
  await app.pressButton('Save anyway');

  await expect(app.getButton(/cow milk/)).toContainText('500 ml');
});

test('deletes an unused product', async ({ app, owner }) => {
  await createProduct(owner);
  await app.open(owner);
  await openCatalogue(app);

  await app.pressButton(/Cow milk/);
  await app.getField('Product name').fill('An unsaved edit');
  await app.pressButton('Delete product');
  await app.pressButton('Delete');

  await expect(app.getText('No products yet')).toBeVisible();
  await expect.poll(() => listServerRows(owner, 'products')).toEqual([]);
});

test('a business with a GSTIN gives a product its HSN code and rate', async ({ app, server }) => {
  const owner = await createOwner(server, { gstin: '27AAPFU0939F1ZV' });
  await createProduct(owner, { name: 'Water can' });
  await app.open(owner);
  await openCatalogue(app);

  await app.pressButton(/Water can/);
  await app.pressButton('More options');
  await app.getField(/^HSN code/).fill('2201');
  await app.getField('GST rate').fill('5');
  await app.pressButton('Save');

  await expect
    .poll(() => listServerRows(owner, 'products'))
    .toMatchObject([{ hsnCode: '2201', gstRatePercent: 5 }]);
});
