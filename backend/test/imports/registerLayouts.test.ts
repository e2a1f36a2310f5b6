import { beforeEach, describe, expect, it } from 'vitest';

import { createOwner, type MemberClient } from '../support/accounts.ts';
import { createProduct } from '../support/factories.ts';
import { uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { importCustomers, previewCustomers } from './importRequests.ts';
import { loadStoredCustomers } from './storedCustomers.ts';

const server = setUpTestServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
  await createProduct(owner, { name: 'Cow milk', pricePaise: 6000 });
});

async function importSubscriptions(file: string, answers?: string) {
  await importCustomers(owner, file, answers);
  return (await loadStoredCustomers(owner)).flatMap(({ subscriptions }) => subscriptions);
}

describe('a quantity without a Product column', () => {
  it.each(['Qty', 'Litre', 'Ltr per day', 'Milk', 'लीटर'])(
    'is of the only product under "%s"',
    async (title) => {
      expect(await importSubscriptions(`Name,${title}\nLata,2`)).toMatchObject([
        { product: { name: 'Cow milk' }, quantity: 2, pattern: 'daily' },
      ]);
    },
  );

  it('is a question when there are several products', async () => {
    await createProduct(owner, { name: 'Buffalo milk' });

    expect(await previewCustomers(owner, 'Name,Qty\nLata,2')).toMatchObject({
      errors: [{ code: 'PRODUCT_MISSING', questionId: 'columnProduct.1' }],
      questions: [{ answer: null, options: [{ label: 'Buffalo milk' }, { label: 'Cow milk' }] }],
    });
  });

  it('is of the product in the answer', async () => {
    const { id } = await createProduct(owner, { name: 'Buffalo milk' });

    expect(await importSubscriptions('Name,Qty\nLata,2', `columnProduct.1:${id}`)).toMatchObject([
      { product: { name: 'Buffalo milk' } },
    ]);
  });

  it('takes its product, shift and price from the column titles', async () => {
    await createProduct(owner, { name: 'Buffalo milk' });

    expect(
      await importSubscriptions(
        'Name,Cow morning,Cow evening,Buffalo milk,Buffalo rate\nLata,1,2,3,75',
      ),
    ).toMatchObject([
      { product: { name: 'Buffalo milk' }, quantity: 3, shift: 'morning', pricePaise: 7500 },
      { product: { name: 'Cow milk' }, quantity: 1, shift: 'morning', pricePaise: 6000 },
      { product: { name: 'Cow milk' }, quantity: 2, shift: 'evening', pricePaise: 6000 },
    ]);
  });

  it.each(['0,5', '#REF!', 'half'])('reports the unreadable quantity %s', async (value) => {
    const { errors } = await previewCustomers(owner, `Name,Morning,Evening\nLata,1,"${value}"`);

    expect(errors).toMatchObject([{ row: 2, column: 'C', value }]);
  });

  it('refuses one rate for two products', async () => {
    await createProduct(owner, { name: 'Buffalo milk' });

    const { errors } = await previewCustomers(owner, 'Name,Cow,Buffalo,Rate\nLata,1,1,58');

    expect(errors).toMatchObject([{ code: 'PRICE_AMBIGUOUS', column: 'D' }]);
  });

  it('asks about a plain quantity beside morning and evening', async () => {
    const { errors } = await previewCustomers(owner, 'Name,सुबह,शाम,Litres\nLata,1,2,3');

    expect(errors).toMatchObject([{ code: 'COLUMN_UNMAPPED', column: 'D' }]);
  });

  it("sets the product's step", async () => {
    expect(await importSubscriptions('Name,Qty\nLata,1.5')).toMatchObject([
      { product: { quantityStep: 0.5 } },
    ]);
  });
});

it('takes an unknown product name as the product in the answer', async () => {
  const { id } = await createProduct(owner, { name: 'Buffalo milk' });

  expect(
    await importSubscriptions('Name,Product,Qty\nLata,Mhais,1', `product.2:${id}`),
  ).toMatchObject([{ product: { name: 'Buffalo milk' } }]);
});

it.each([
  ['Litres,Rate/L', '1.5,52', undefined],
  ['Qty,Rate', '3,26', undefined],
  ['Qty,Rate', '1.5,26', 'quantityUnit.2:L'],
])('reads %s of %s as 3 pouches at ₹26', async (titles, cells, answers) => {
  await createProduct(owner, { name: 'Toned', unit: 'ml', packSize: 500, pricePaise: 2800 });

  expect(
    await importSubscriptions(`Name,Product,${titles}\nLata,Toned,${cells}`, answers),
  ).toMatchObject([{ quantity: 3, pricePaise: 2600 }]);
});

describe('a column of numbers', () => {
  it.each([
    ['Old dues', 70_000],
    ['Pending amt (Rs)', 70_000],
    ['पुराना बकाया', 70_000],
    ['Advance amount', -70_000],
  ])('under "%s" is a balance of %d paise', async (title, expectedPaise) => {
    expect(await importCustomers(owner, `Name,${title}\nLata,700`)).toMatchObject({
      openingBalanceTotalPaise: expectedPaise,
    });
  });

  it.each(['700', '7,00'])(
    'such as %s blocks the import while its meaning is unknown',
    async (cell) => {
      const { body } = await uploadFile(owner, '/imports/customers', `Name,Khata\nLata,"${cell}"`);

      expect(body).toMatchObject({
        status: 422,
        details: { errors: [{ code: 'COLUMN_UNMAPPED' }] },
      });
    },
  );

  it.each([
    ['column.1:openingDue', 70_000],
    ['column.1:ignore', 0],
    ['column.*:ignore', 0],
  ])('follows the answer %s', async (answers, expectedPaise) => {
    expect(await importCustomers(owner, 'Name,Khata\nLata,700', answers)).toMatchObject({
      openingBalanceTotalPaise: expectedPaise,
    });
  });
});

it("previews own prices, an average day's quantities and advances", async () => {
  const file = 'Name,Qty,Days,Rate,Due\nLata,1.5,Daily,58,500\nOmkar,2,Alternate,60,-100';

  expect(await previewCustomers(owner, file)).toMatchObject({
    dailyQuantities: [{ product: { name: 'Cow milk' }, quantity: 2.5 }],
    ownPrices: [{ customerName: 'Lata', pricePaise: 5800, listPricePaise: 6000 }],
    openingBalanceTotalPaise: 40_000,
    advanceTotalPaise: 10_000,
  });
});

describe('a row below dues of 700, 200 and 50', () => {
  const FILE = 'Name,Due,Phone\nLata,700\nOmkar,200\nFarid,50';

  it.each([
    ['Total baki,950', [5]],
    [',950', [5]],
    ['Wing A total,950\nNeha,30\nWing B total,30\nकुल,980', [5, 7, 8]],
  ])('is skipped as a total: %j', async (lines, rows) => {
    expect((await importCustomers(owner, `${FILE}\n${lines}`)).warnings).toMatchObject([
      { code: 'TOTAL_ROW_SKIPPED', rows },
    ]);
  });

  it.each(['Total Gas Agency,300', 'Total,4000,9876543210', 'Kulkarni,951'])(
    'is a customer: %s',
    async (line) => {
      expect(await importCustomers(owner, `${FILE}\n${line}`)).toMatchObject({ customerCount: 4 });
    },
  );

  it.each(['Total,900', 'Sab milake,950'])('is a question: %s', async (line) => {
    expect((await previewCustomers(owner, `${FILE}\n${line}`)).errors).toMatchObject([
      { code: 'TOTAL_AMBIGUOUS', questionId: 'total.5' },
    ]);
  });
});

it.each([
  ['080-23456789', null, '080-23456789'],
  ['98765 43210, 9123456780', '9876543210', '9123456780'],
  ['9876543210 9123456780', '9876543210', '9123456780'],
  ['9.87654E+09', null, '9.87654E+09'],
])('keeps all of the phone cell %s', async (cell, phone, notes) => {
  await importCustomers(owner, `Name,Phone\nLata,"${cell}"`);

  expect(await loadStoredCustomers(owner)).toMatchObject([{ phone, notes }]);
});

it('adds a customer without a subscription for a quantity of 0', async () => {
  expect(await importCustomers(owner, 'Name,Product,Qty\nLata,Cow milk,0')).toMatchObject({
    customerCount: 1,
    subscriptionCount: 0,
    warnings: [{ code: 'NO_QUANTITY', rows: [2] }],
  });
});

describe('two rows with only the same surname', () => {
  const FILE = 'Name,Due\nJoshi kaka,500\nJoshi kaka,500';

  it('are a question', async () => {
    expect((await previewCustomers(owner, FILE)).errors).toMatchObject([
      { code: 'CUSTOMER_AMBIGUOUS', questionId: 'sameCustomer.3' },
    ]);
  });

  it.each([
    ['same', 50_000],
    ['different', 100_000],
  ])('with the answer %s owe %d paise', async (answer, expectedPaise) => {
    expect(await importCustomers(owner, FILE, `sameCustomer.3:${answer}`)).toMatchObject({
      openingBalanceTotalPaise: expectedPaise,
    });
  });
});

it('asks about an unrecognized column whose numbers are followed by a word', async () => {
  const { errors } = await previewCustomers(owner, 'Name,Khata\nLata,500 lena\nRavi,200 dena');

  expect(errors).toMatchObject([{ code: 'COLUMN_UNMAPPED', column: 'B' }]);
});

it('reads dues and advances that are written with a word', async () => {
  await importCustomers(owner, 'नाम,पिछला हिसाब\nGupta,500 बाकी\nVarma,200 जमा\nYadav,निल');

  const customers = await loadStoredCustomers(owner);
  expect(customers.map(({ balancePaise }) => balancePaise)).toEqual([50_000, -20_000, 0]);
});

it('reads an abbreviated product and shift in a title', async () => {
  await createProduct(owner, { name: 'Buffalo milk' });

  expect(await importSubscriptions('Name,Buff संध्या. (लि.),Buff rate\nLata,दीड,78')).toMatchObject([
    { product: { name: 'Buffalo milk' }, quantity: 1.5, shift: 'evening', pricePaise: 7800 },
  ]);
});
