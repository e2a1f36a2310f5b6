import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';

import { readSheets } from '../../src/modules/spreadsheets/imports/files/readSheets.ts';
import { buildXlsx } from '../support/spreadsheets.ts';

async function readCells(file: Buffer | string) {
  const sheets = await readSheets(Buffer.from(file), () => 0);
  return sheets.map(({ rows }) => rows.map(({ cells }) => cells));
}

it('reads the text, date and number cells of an .xls workbook', async () => {
  const file = readFileSync(new URL('fixtures/register.xls', import.meta.url));

  expect(await readCells(file)).toEqual([
    [
      ['Name', 'Code', 'Start', 'Due'],
      ['आशा', '0012', '2026-04-03', '1250.5'],
    ],
  ]);
});

it.each([
  ['tab-separated text', '0012\t03/04/26\t1,250.50'],
  ['HTML with unclosed cells', '<html><table><tr><td>0012<td>03/04/26<td>1,250.50</table>'],
])('leaves the cells of %s as they are written', async (_format, file) => {
  expect(await readCells(file)).toEqual([[['0012', '03/04/26', '1,250.50']]]);
});

it('reads each HTML table as a sheet', async () => {
  const file = '<table><tr><td>Gokul</td></tr></table><table><tr><td>Name</td></tr></table>';

  expect(await readCells(file)).toEqual([[['Gokul']], [['Name']]]);
});

it('keeps every digit of a long number cell', async () => {
  expect(await readCells(await buildXlsx([[612345678901]]))).toEqual([[['612345678901']]]);
});

it('ignores a formatted empty cell beyond the column limit', async () => {
  const cells = new Map([['0,16383', { style: { font: { bold: true } } }]]);

  expect(await readCells(await buildXlsx([['Name']], { cells }))).toEqual([[['Name']]]);
});
