import { beforeEach, describe, expect, it } from 'vitest';

import type { CustomerImport } from '../../src/modules/spreadsheets/shared/schemas.ts';
import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import { createCustomer, createProduct, createRoute } from '../support/factories.ts';
import { buildCsv, buildXlsx, uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
let owner: MemberClient;

beforeEach(async () => {
  owner = await createOwner(server);
  await createProduct(owner, { name: 'Cow milk' });
});

async function previewFile(file: Buffer | string, client = owner): Promise<CustomerImport> {
  return (await uploadFile(client, '/imports/customers/preview', file).expect(200)).body;
}

/** A valid one-row file whose column A holds `value` under `title`. */
function buildFileWithCell(title: string, value: string): Buffer {
  const validCells = Object.entries({ Name: 'Asha', Product: 'Cow milk', Quantity: '1' });
  const cells = [[title, value], ...validCells.filter(([validTitle]) => validTitle !== title)];
  return buildCsv([cells.map((cell) => cell[0]), cells.map((cell) => cell[1])]);
}

describe('a cell error', () => {
  it.each([
    ['Name', '', 'REQUIRED'],
    ['Name', '??? ?????', 'TEXT_UNREADABLE'],
    ['Name', 'à¤†à¤¶à¤¾', 'TEXT_UNREADABLE'],
    ['Name', 'Asha\0', 'TEXT_INVALID'],
    ['Opening due', '1.500', 'AMOUNT_INVALID'],
    ['Opening due', '12,50', 'AMOUNT_INVALID'],
    ['Opening due', '10,00,001', 'AMOUNT_TOO_LARGE'],
    ['Opening due', '#REF!', 'FORMULA_ERROR'],
    ['Deposit', '-5', 'NUMBER_NEGATIVE'],
    ['Start date', '11/25/2026', 'DATE_NOT_DAY_FIRST'],
    ['Start date', '31/02/2026', 'DATE_NOT_DAY_FIRST'],
    ['Start date', '46329', 'DATE_NOT_DAY_FIRST'],
    ['End date', '01/01/2026', 'END_BEFORE_START'],
    ['Product', 'Goat milk', 'PRODUCT_UNKNOWN'],
    ['Product', '', 'REQUIRED'],
    ['Quantity', '', 'QUANTITY_MISSING'],
    ['Quantity', '-1', 'NUMBER_NEGATIVE'],
    ['Quantity', '1,5', 'NUMBER_INVALID'],
    ['Quantity', '500', 'QUANTITY_TOO_LARGE'],
    ['Quantity', '2 kg', 'UNIT_MISMATCH'],
    ['Pattern', 'weekdays', 'PATTERN_INVALID'],
    ['Shift', 'both', 'SHIFT_INVALID'],
    ['Pauses', '10/11/2026', 'PAUSES_INVALID'],
    ['Pauses', '12/11/2026 - 10/11/2026', 'END_BEFORE_START'],
    ['Quantity changes', '05/11/2026: 2; 05/11/2026: 3', 'QUANTITY_CHANGES_INVALID'],
    ['Containers held', '2', 'CONTAINER_TYPE_AMBIGUOUS'],
    ['Cans held', '1.5', 'NUMBER_NOT_WHOLE'],
    ['GSTIN', '27AAPFU0939F1ZO', 'GSTIN_INVALID'],
  ])('names the row, column and value: %s "%s" is %s', async (title, value, code) => {
    const { errors } = await previewFile(buildFileWithCell(title, value));

    expect(errors).toMatchObject([{ code, row: 2, column: 'A', value }]);
  });

  it('counts titles, blank rows and multi-line cells as a spreadsheet does', async () => {
    const { errors } = await previewFile(
      'My list\n\nName,Address,Due\nAsha,"Flat 4\nPune",\n\nRavi,,some',
    );

    expect(errors).toEqual([
      {
        code: 'AMOUNT_INVALID',
        row: 6,
        column: 'C',
        field: 'openingDue',
        value: 'some',
        otherRow: null,
      },
    ]);
  });

  it('is reported when an unquoted comma shifts a row', async () => {
    const { errors } = await previewFile('Name,Opening due\nAsha,1,500');

    expect(errors).toMatchObject([
      { code: 'CELL_WITHOUT_COLUMN', row: 2, column: 'C', value: '500' },
    ]);
  });

  it.each([
    ['failed', { formula: '1/0', formulaResult: '#DIV/0!', formulaResultType: 'error' as const }],
    ['was never calculated', { formula: '100+50' }],
  ])('is reported for a workbook formula that %s', async (_state, cell) => {
    const { errors } = await previewFile(
      await buildXlsx([
        ['Name', 'Opening due'],
        ['Asha', cell],
      ]),
    );

    expect(errors).toMatchObject([{ code: 'FORMULA_ERROR', row: 2, column: 'B' }]);
  });

  it('is counted beyond the 100 that are listed', async () => {
    const { errorCount, errors } = await previewFile(`Name,Due\n${'Asha,some\n'.repeat(150)}`);

    expect([errorCount, errors.length]).toEqual([150, 100]);
  });
});

describe('rows that disagree', () => {
  it.each([
    ['two opening dues', 'Name,Opening due\nAsha Patil,500\nAsha Patil,300', 'VALUE_CONFLICT'],
    ['two routes', 'Name,Route\nAsha Patil,Kothrud\nAsha Patil,Baner', 'VALUE_CONFLICT'],
    [
      'two own prices',
      'Name,Rate,Product,Qty\nAsha Patil,58,Cow milk,1\nAsha Patil,57,Cow milk,2',
      'VALUE_CONFLICT',
    ],
    [
      'the same subscription twice',
      'Name,Product,Qty\nAsha Patil,Cow milk,1\nAsha Patil,Cow milk,1',
      'ROW_DUPLICATED',
    ],
    ['a phone on only one row', 'Phone,Name\n9876543210,Asha\n,Asha', 'CUSTOMER_AMBIGUOUS'],
  ])('name each other: %s', async (_form, file, code) => {
    expect((await previewFile(file)).errors).toMatchObject([
      { code, row: 3, column: 'B', otherRow: 2 },
    ]);
  });
});

describe('a row compared with stored rows', () => {
  it('is an error when it may be a stored customer', async () => {
    await createCustomer(owner, { name: 'Asha', phone: '9876543210', addressLine: '' });

    const { errors } = await previewFile('Name,Address\nAsha,Flat 4');

    expect(errors).toMatchObject([{ code: 'CUSTOMER_MAY_EXIST', row: 2 }]);
  });

  it('is an error when two products have its product name', async () => {
    await createProduct(owner, { name: 'Cow milk', unit: 'ml', packSize: 500 });

    expect((await previewFile(buildFileWithCell('Product', 'Cow milk'))).errors).toMatchObject([
      { code: 'PRODUCT_AMBIGUOUS' },
    ]);
  });

  it('is an error when its product is inactive', async () => {
    await createProduct(owner, { name: 'Curd', active: false });

    expect((await previewFile(buildFileWithCell('Product', 'Curd'))).errors).toMatchObject([
      { code: 'PRODUCT_INACTIVE' },
    ]);
  });

  it('is an error when two routes have its route name', async () => {
    await createRoute(owner, { name: 'Baner' });
    await createRoute(owner, { name: 'baner' });

    expect((await previewFile('Name,Route\nAsha,Baner')).errors).toMatchObject([
      { code: 'ROUTE_AMBIGUOUS' },
    ]);
  });

  it.each([
    ['Route', 'NEW_ROUTE_FORBIDDEN'],
    ['Product', 'NEW_PRODUCT_FORBIDDEN'],
  ])('is an error when a manager names a new %s', async (title, code) => {
    const manager = await createMember(owner, { role: 'manager' });

    expect((await previewFile(buildFileWithCell(title, 'New'), manager)).errors).toMatchObject([
      { code },
    ]);
  });
});

describe('a header error', () => {
  it.each([
    ['Who,Phone\nAsha,9876543210', { code: 'COLUMN_MISSING', field: 'name', column: null }],
    [
      'Name,Balance,Opening due\nAsha,5,6',
      { code: 'COLUMN_DUPLICATED', field: 'openingDue', column: 'C' },
    ],
  ])('is reported once for %j', async (file, expected) => {
    expect((await previewFile(file)).errors).toMatchObject([{ ...expected, row: 1 }]);
  });
});

describe('a warning', () => {
  it.each([
    ['TITLE_ROW_SKIPPED', 'My customers\nName,Address\nAsha,Pune', [1]],
    ['TOTAL_ROW_SKIPPED', 'Name,Due\nAsha,500\nएकूण,500', [3]],
    ['HEADER_UNRECOGNIZED', 'Asha,Pune\nRavi,Pune', [1]],
    ['NAME_ONLY', 'Name,Address\nMorning round,\nAsha,Pune', [2]],
    ['OPENING_VALUE_REPEATED', 'Name,Due\nAsha Patil,500\nAsha Patil,500', [3]],
    ['STARTS_IN_PAST', 'Name,Product,Qty,Start\nAsha,Cow milk,1,01/04/2019', [2]],
  ])('%s names its rows', async (code, file, rows) => {
    expect((await previewFile(file)).warnings).toEqual([{ code, rowCount: 1, rows }]);
  });
});
