import { beforeEach, describe, expect, it } from 'vitest';

import { LANGUAGES } from '../../src/domain/enums.ts';
import { createOwner, type MemberClient } from '../support/accounts.ts';
import { createProduct } from '../support/factories.ts';
import { downloadFile, uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
});

async function importPriceList(file: Buffer | string) {
  return (await uploadFile(owner, '/imports/products', file).expect(200)).body;
}

async function pullChanges() {
  return (await owner.get('/sync').expect(200)).body.changes;
}

describe('a price list', () => {
  it('creates a product with its details and price', async () => {
    await importPriceList(
      'Item,Category,Pack,Rate,Returnable,HSN,GST\nWater,Drinks,20 ltr,₹35,Jar,2201,5%',
    );

    expect(await pullChanges()).toMatchObject({
      products: [
        {
          name: 'Water',
          category: 'Drinks',
          packSize: 20,
          unit: 'L',
          returnableType: 'can',
          hsnCode: '2201',
          gstRatePercent: 5,
        },
      ],
      priceVersions: [{ customerId: null, pricePaise: 3500 }],
    });
  });

  it('reads weekday prices', async () => {
    await importPriceList('नाव,एकक,दर\nलोकमत,नग,"4.50; शनि 5; रवि 6"');

    expect((await pullChanges()).priceVersions).toMatchObject([
      { weekdayPricesPaise: [600, 450, 450, 450, 450, 450, 500] },
    ]);
  });

  it("changes a stored product's price from today", async () => {
    await createProduct(owner, { name: 'Cow milk', pricePaise: 6000 });
    server.clock.setDate('2026-11-16');

    const summary = await importPriceList('Product,Price\ncow milk,62');

    expect(summary).toMatchObject({
      newProductCount: 0,
      sampleChanges: [{ previousPricePaise: 6000, pricePaise: 6200 }],
    });
    expect((await pullChanges()).priceVersions).toMatchObject([
      { effectiveFrom: '2026-11-01', pricePaise: 6000 },
      { effectiveFrom: '2026-11-16', pricePaise: 6200 },
    ]);
  });

  it('tells packs of one product apart', async () => {
    await createProduct(owner, { name: 'Cow milk', unit: 'ml', packSize: 500, pricePaise: 3000 });

    const summary = await importPriceList('Product,Pack,Price\nCow milk,0.5 L,30\nCow milk,1 L,58');

    expect(summary).toMatchObject({ newProductCount: 1, priceChangeCount: 0, unchangedCount: 1 });
  });

  it.each([
    ['Item,Rate\nRusk,30', { name: 'Rusk', packSize: 1, unit: 'piece' }],
    ['Item,Rate\nBuffalo milk,80', { packSize: 1, unit: 'L' }],
    ['Item,Rate per kg\nPaneer,400', { packSize: 1, unit: 'kg' }],
    ['Item,Rate\nCurd (400gm),35', { name: 'Curd', packSize: 400, unit: 'g' }],
    ['Item,Unit,Rate\nTaaza,Packet (500ml),28', { packSize: 500, unit: 'ml' }],
    ['Item,Unit,Rate\nGhee,tin,600', { packSize: 1, unit: 'pack' }],
    ['Item,Size (ml),Rate\nLassi,200,20', { packSize: 200, unit: 'ml' }],
    ['Item,Quantity,Rate\nSoap,4 x 100 g,120', { packSize: 400, unit: 'g' }],
  ])('finds the pack of %j, and the same product the second time', async (file, expected) => {
    await importPriceList(file);
    await importPriceList(file);

    expect((await pullChanges()).products).toMatchObject([expected]);
  });

  it('takes the unit in the answer over its suggestion', async () => {
    const { body } = await uploadFile(
      owner,
      '/imports/products?answers=unit.2:kg',
      'Item,Rate\nPaneer,400',
    );

    expect(body).toMatchObject({
      questions: [{ suggestion: 'piece' }],
      sampleChanges: [{ unit: 'kg' }],
    });
  });

  it('prefers the selling price to the MRP and the cost', async () => {
    expect(await importPriceList('Item,MRP,Cost price,Selling price\nRusk,35,25,32')).toMatchObject(
      { sampleChanges: [{ pricePaise: 3200 }] },
    );
  });

  it.each([
    ['5.50', [700, 550, 550, 550, 550, 550, 550]],
    ['6', [700, 600, 600, 600, 600, 600, 600]],
    ['6; Sun 6', null],
  ])(
    'gives a paper at "5.50; Sun 7" and then "%s" the weekday prices %j',
    async (cell, weekdayPricesPaise) => {
      await importPriceList('Item,Rate\nSakal,"5.50; Sun 7"');

      await importPriceList(`Item,Rate\nSakal,"${cell}"`);

      expect((await pullChanges()).priceVersions).toMatchObject([{ weekdayPricesPaise }]);
    },
  );

  it('changes nothing the second time', async () => {
    const file = 'Product,Unit,Price\nCow milk,L,60\nPaneer,kg,400';
    await importPriceList(file);

    expect(await importPriceList(file)).toMatchObject({
      newProductCount: 0,
      priceChangeCount: 0,
      unchangedCount: 2,
    });
  });

  it.each([
    ['Product,Size,Price\nGhee,500,600', 'REQUIRED', null],
    ['Product,Unit,Price\nGhee,kg,', 'REQUIRED', 'C'],
    ['Product,Unit,Price,GST\nGhee,kg,600,0.05', 'PERCENT_AMBIGUOUS', 'D'],
    ['Product,Unit,Price\nGhee,kg,600\nGhee,kg,650', 'VALUE_CONFLICT', 'C'],
  ])('reports %j as %s', async (file, code, column) => {
    const { body } = await uploadFile(owner, '/imports/products/preview', file).expect(200);

    expect(body.errors).toMatchObject([{ code, column }]);
  });
});

it.each(LANGUAGES)('imports both templates as they are, in %s', async (language) => {
  const priceList = await downloadFile(owner, `/imports/products/template?language=${language}`);
  const customers = await downloadFile(owner, `/imports/customers/template?language=${language}`);

  expect(await importPriceList(priceList)).toMatchObject({ newProductCount: 3, warnings: [] });
  const { body } = await uploadFile(owner, '/imports/customers', customers);
  expect(body).toMatchObject({
    customerCount: 2,
    subscriptionCount: 3,
    openingBalanceTotalPaise: 150_000,
    warnings: [],
  });
  expect(body.columns).not.toContainEqual(expect.objectContaining({ field: null }));
});
