import { describe, expect, it } from 'vitest';

import { createOwner } from '../support/accounts.ts';
import { buildCsv, buildXlsx, type Grid, uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const ONE_CUSTOMER: Grid = [['Name'], ['Asha']];

function buildNames(rowCount: number): Grid {
  return [['Name'], ...Array.from({ length: rowCount }, (_, index) => [`Customer ${index}`])];
}

async function previewFile(file: Buffer | string, query = '') {
  const owner = await createOwner(server);
  return (await uploadFile(owner, `/imports/customers/preview${query}`, file)).body;
}

describe('an unreadable file', () => {
  it.each([
    ['Windows-1252 text', Buffer.from('Name\nRené', 'latin1'), { reason: 'NOT_UTF8' }],
    ['UTF-16 text', Buffer.from('\ufeffName\nआशा', 'utf16le'), { reason: 'NOT_UTF8' }],
    [
      'an unclosed quote',
      'Name,Address\nAsha,Pune\nRavi,"Flat 4\nMeena,Pune',
      { reason: 'UNBALANCED_QUOTE', row: 3 },
    ],
    [
      'a compound file without a readable workbook',
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      { reason: 'LEGACY_OR_ENCRYPTED_WORKBOOK' },
    ],
    ['no bytes', '', { reason: 'NO_ROWS' }],
    ['only a header', 'Name,Phone\n', { reason: 'NO_ROWS' }],
  ])('is refused with the cause: %s', async (_form, file, details) => {
    expect(await previewFile(file)).toMatchObject({
      status: 422,
      code: 'FILE_UNREADABLE',
      details,
    });
  });

  it('is refused when a workbook is cut short', async () => {
    const file = (await buildXlsx(ONE_CUSTOMER)).subarray(0, 3000);

    expect(await previewFile(file)).toMatchObject({
      status: 422,
      details: { reason: 'WORKBOOK_CORRUPT' },
    });
  });
});

describe('the limits', () => {
  it('refuse a body over 5 MB', async () => {
    const file = Buffer.alloc(5 * 1024 * 1024 + 1, 'a');

    expect(await previewFile(file)).toMatchObject({ status: 413, code: 'PAYLOAD_TOO_LARGE' });
  });

  it('accept 20,000 rows', async () => {
    expect(await previewFile(buildCsv(buildNames(20_000)))).toMatchObject({
      customerCount: 20_000,
      errors: [],
    });
  });

  it.each([
    ['CSV', 20_001, buildCsv],
    ['CSV', 100_000, buildCsv],
    ['XLSX', 20_001, buildXlsx],
  ])('refuse a %s file of %d rows', async (_format, rowCount, buildFile) => {
    const body = await previewFile(await buildFile(buildNames(rowCount)));

    expect(body).toMatchObject({
      status: 422,
      code: 'TOO_MANY_ROWS',
      details: { maxRowCount: 20_000 },
    });
  });

  it('refuse a small workbook that unpacks to over 50 MB', async () => {
    const file = await buildXlsx(
      Array.from({ length: 1800 }, (_, index) => [String(index).padEnd(30_000, 'a')]),
    );

    expect(await previewFile(file)).toMatchObject({
      status: 422,
      details: { reason: 'WORKBOOK_TOO_LARGE' },
    });
  });

  it('refuse a workbook of over 100 sheets', async () => {
    const sheets = Array.from({ length: 100 }, (_, index) => ({
      name: `Route ${index}`,
      rows: [],
    }));

    expect(await previewFile(await buildXlsx(ONE_CUSTOMER, {}, sheets))).toMatchObject({
      details: { reason: 'WORKBOOK_TOO_LARGE' },
    });
  });

  it.each([
    ['1,16383', { details: { reason: 'TOO_MANY_COLUMNS' } }],
    ['1048575,0', { code: 'TOO_MANY_ROWS' }],
  ])('refuse a workbook with a stray value at row and column %s', async (position, expected) => {
    const file = await buildXlsx(ONE_CUSTOMER, { cells: new Map([[position, { value: 'x' }]]) });

    expect(await previewFile(file)).toMatchObject(expected);
  });
});

it.each(['?sheetIndex=1', '?sheetIndex=-1', '?columns=name,salary'])(
  'rejects the query %s',
  async (query) => {
    expect(await previewFile(buildCsv(ONE_CUSTOMER), query)).toMatchObject({
      status: 400,
      code: 'VALIDATION_FAILED',
    });
  },
);
