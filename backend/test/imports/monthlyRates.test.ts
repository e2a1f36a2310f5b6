import { expect, it } from 'vitest';
import { LANGUAGES } from '../../src/domain/enums.ts';
import { parseTitle } from '../../src/modules/spreadsheets/imports/cells/headers.ts';
import { parseOwnPriceCell } from '../../src/modules/spreadsheets/imports/cells/ownPrices.ts';
import { createOwner } from '../support/accounts.ts';
import { createSubscribedCustomer, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { downloadFile, downloadRows, uploadFile } from '../support/spreadsheets.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { importCustomers } from './importRequests.ts';

const server = setUpTestServer();

/** Sakal costs ₹199 a month and ₹7 a copy. */
async function createAgency() {
  const owner = await createOwner(server);
  const rows = await createSubscribedCustomer(owner, { product: { name: 'Sakal', unit: 'piece' } });
  const savePrice = (fields) =>
    applyItem(owner, 'priceVersion', {
      productId: rows.product.id,
      effectiveFrom: '2026-11-01',
      ...fields,
    });
  await savePrice({ pricePaise: 700, monthlyPricePaise: 19_900 });
  return { owner, savePrice, ...rows };
}

async function listPrices(owner) {
  const versions = await pullRows(owner, 'priceVersions');
  return versions
    .map((row) => [
      row.effectiveFrom,
      row.pricePaise,
      row.discountPaise,
      row.monthlyPricePaise,
      row.monthlyDiscountPaise,
    ])
    .sort();
}

it.each([
  ['180/month', { monthlyPricePaise: 18_000 }],
  ['₹180 per month', { monthlyPricePaise: 18_000 }],
  ['१८० दरमहा', { monthlyPricePaise: 18_000 }],
  ['List -20/month', { monthlyDiscountPaise: 2000 }],
  ['180/month; 6', { monthlyPricePaise: 18_000, pricePaise: 600, weekdayPricesPaise: null }],
  ['month', null],
  ['180/month; 190/month', null],
])('reads the own price "%s"', (text, expected) => {
  expect(parseOwnPriceCell(text)).toEqual(expected);
});

it.each([
  ['Rate (per month)', 'monthlyPrice'],
  ['Monthly price', 'monthlyPrice'],
  ['मासिक दर', 'monthlyPrice'],
  ['Monthly charge', 'monthlyCharge'],
])('reads the title "%s" as %s', (title, field) => {
  expect(parseTitle(title, 'customers').field).toBe(field);
});

it('makes an own price only of a rate that differs from the list', async () => {
  const { owner } = await createAgency();

  const { ownPrices } = await importCustomers(
    owner,
    'Name,Paper,Copies,Rate,Monthly rate\nBala,Sakal,1,,199\nChitra,Sakal,1,,180\nDev,Sakal,1,7,',
  );

  expect(ownPrices.map((price) => [price.customerName, price.monthlyPricePaise])).toEqual([
    ['Chitra', 18_000],
    ['Dev', undefined],
  ]);
});

it.each([
  ['Name,Monthly rate\nSakal,210', 700, 21_000],
  ['Name,Price\nSakal,8', 800, 19_900],
  ['Name,Price,Monthly rate\nSakal,8,210', 800, 21_000],
])('changes only what the price list %j names', async (file, pricePaise, monthlyPricePaise) => {
  const { owner } = await createAgency();

  await uploadFile(owner, '/imports/products', file).expect(200);

  expect(await pullRows(owner, 'priceVersions')).toMatchObject([{ pricePaise, monthlyPricePaise }]);
});

it.each(LANGUAGES)('copies monthly rates to another business in %s', async (language) => {
  const { owner, customer, savePrice } = await createAgency();
  await savePrice({ effectiveFrom: '2026-12-01', monthlyPricePaise: 21_000 });
  await savePrice({ customerId: customer.id, monthlyDiscountPaise: 2000 });
  await savePrice({
    customerId: customer.id,
    effectiveFrom: '2026-12-15',
    pricePaise: 600,
    monthlyPricePaise: 18_050,
  });
  const target = await createOwner(server);

  await uploadFile(
    target,
    '/imports/customers',
    await downloadFile(owner, `/exports/customers?language=${language}`),
  ).expect(200);

  expect(await listPrices(target)).toEqual(await listPrices(owner));
});

it('exports a monthly rate as one row after the deliveries', async () => {
  const { owner, subscription } = await createAgency();
  await markDelivery(owner, subscription, { extraQty: 1 });

  const rows = await downloadRows(
    owner,
    '/exports/deliveries?fromDate=2026-11-01&toDate=2026-11-30',
  );

  expect(rows).toMatchObject([
    { Status: 'Delivered', 'Delivered quantity': 2, Amount: 7 },
    { Status: 'Monthly rate, 1 of 30 days', Price: 199, Amount: 6.63 },
  ]);
});
