import { buffer } from 'node:stream/consumers';
import { expect, it } from 'vitest';
import type { ReadContext } from '../../src/db/contexts.ts';
import { runBusinessRead } from '../../src/db/transactions.ts';
import { defineExpensesSheet } from '../../src/modules/spreadsheets/exports/expenseSheet.ts';
import {
  exportQuerySchema,
  type ExportOptions,
} from '../../src/modules/spreadsheets/exports/schemas.ts';
import {
  defineRoundCashSheet,
  defineRoundGoodsSheet,
} from '../../src/modules/spreadsheets/exports/settlementSheet.ts';
import {
  streamWorkbook,
  type SheetDefinition,
} from '../../src/modules/spreadsheets/exports/workbookWriter.ts';
import { markDelivery, recordPayment } from '../support/factories.ts';
import { readSheet } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { closeRound, createRound, recordExpense, type TestRound } from './rounds.ts';

const server = setUpTestServer();

/** Returns the cells without the header row and the date column. */
async function exportCells<Row>(
  { owner }: TestRound,
  defineSheet: (context: ReadContext, options: ExportOptions) => SheetDefinition<Row>,
) {
  const options = { ...exportQuerySchema.parse({}), maxRowCount: 100 };
  const content = await runBusinessRead(server.dependencies, owner.businessId, (context) =>
    buffer(streamWorkbook(defineSheet(context, options), 'en')),
  );
  return (await readSheet(content)).slice(1).map((cells) => cells.slice(1));
}

it('exports 40 − 35 − 4 − 0 as 1 short', async () => {
  const round = await createRound(server);
  await markDelivery(round.staff, round.subscription);
  await closeRound(round);

  expect(await exportCells(round, defineRoundGoodsSheet)).toEqual([
    ['Ramesh', 'Morning', 'Cow milk', 40, 35, 4, 0, 1],
  ]);
});

it('exports ₹3,520 − ₹200 − ₹3,000 as ₹320 carried', async () => {
  const round = await createRound(server);
  await recordPayment(round.staff, { customerId: round.customerId, amountPaise: 352_000 });
  await recordExpense(round, { memberId: round.staff.memberId });
  await closeRound(round, { handedOverPaise: 300_000 });

  expect(await exportCells(round, defineRoundCashSheet)).toEqual([
    ['Ramesh', 3520, 200, 3000, 320],
  ]);
});

it('exports a reversed expense outside the Amount column', async () => {
  const round = await createRound(server);
  await recordExpense(round, { note: 'Scooter', isReversed: true });

  expect(await exportCells(round, defineExpensesSheet)).toEqual([
    ['Fuel', null, null, 'Scooter', 200],
  ]);
});
