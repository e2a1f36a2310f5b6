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
    .toContainEqual(expect.objectContaining({ customerId: customer.id, pricePaise: 7000 }));
  expect(await listAccessibilityViolations(app.page)).toEqual([]);
});

test('corrects a mistyped price on past deliveries after showing the difference', async ({
  app,
  owner,
}) => {
  const { subscription } = await createStop(owner, {
    product: { pricePaise: 600 },
    subscription: { startDate: '2026-11-09' },
  });
  await markDeliveries(owner, subscription, { fromDate: '2026-11-09', toDate: '2026-11-10' });
  await app.open(owner);
  const sheet = await openPriceSheet(app);
  await sheet.getByLabel('Price', { exact: true }).fill('60');
  await sheet.getByRole('button', { name: 'Save' }).click();

  await app.pressButton(/Correct past deliveries/);
  await app.pressButton('Check');
  await expect(app.getSheet()).toContainText('₹108');
  await app.pressButton('Confirm');

  await expect
    .poll(() => listServerRows(owner, 'deliveries'))
    .toMatchObject([{ unitPricePaise: 6000 }, { unitPricePaise: 6000 }]);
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
