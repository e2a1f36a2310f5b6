import assert from 'node:assert/strict';

import { getMonthEndDate, listDates } from '@domain/dates';
import { listTotalChanges } from '@domain/invoiceAmounts';
import { buildDayGrid } from '@domain/invoiceDays';

import { buildBillMessage } from '../../src/i18n/customerMessages';
import {
  calculateBalancePaise,
  calculateMonthPaise,
  calculateStillToPayPaise,
  calculateUnbilledPaise,
  getQuantity,
  listLines,
  listMonthInvoices,
  listMonthLines,
  listRoundOffs,
  sumAmounts,
  sumCorrections,
  sumSubtotals,
  sumValues,
  type Account,
  type ModelInvoice,
} from './model';
import {
  MESSAGE_CONTEXT,
  parseLastAmount,
  tabulateModelLines,
  tabulateQuantities,
} from './phoneChecks';
import type { Scenario } from './scenario';

const TOTAL_LABELS = 'Total|Still to pay|Advance left';

/** Reads each product's row from the PDF's day grid, which may take two tables. */
function tabulatePdfGrid(
  text: string,
  { products }: Scenario,
  { fromDate, toDate }: ModelInvoice,
): string[] {
  const dates = listDates(fromDate, toDate);
  return tabulateQuantities(
    products.flatMap(({ name }) => {
      const rows = text.matchAll(new RegExp(`${name} \\(1 L\\)((?: (?:[\\d.]+\\*?|–))+)`, 'g'));
      const cells = [...rows].flatMap(([, row = '']) => row.trim().split(' '));
      return cells.map((cell, index): [string, string, number] => [
        dates[index] ?? '',
        name,
        parseFloat(cell) || 0,
      ]);
    }),
  );
}

/** The invoice's screen and its message. */
export async function checkInvoice(
  { phone }: Scenario,
  account: Account,
  expected: ModelInvoice,
): Promise<void> {
  const path = { id: expected.id };
  const invoice = await phone.runtime.api.get('/invoices/{id}', { path });
  const stillToPayPaise = calculateStillToPayPaise(account, expected);
  const lines = listLines(account, expected.fromDate, expected.toDate);
  assert.equal(invoice.subtotalPaise, expected.subtotalPaise);
  assert.equal(invoice.outstandingPaise, stillToPayPaise);
  assert.equal(
    Math.max(0, invoice.totalPaise + sumAmounts(listTotalChanges(invoice))),
    stillToPayPaise,
  );
  assert.equal(
    stillToPayPaise + invoice.laterDuePaise,
    Math.max(0, calculateBalancePaise(account)),
  );
  assert.equal(sumAmounts(invoice.dailyCorrections), sumCorrections(lines));
  assert.deepEqual(
    tabulateQuantities(
      buildDayGrid(invoice).flatMap(({ name, daysByDate }) =>
        [...daysByDate].map(([date, { qty }]): [string, string, number] => [date, name, qty]),
      ),
    ),
    tabulateModelLines(lines),
  );

  const message = buildBillMessage(
    MESSAGE_CONTEXT,
    await phone.runtime.api.get('/invoices/{id}/link', { path }),
  );
  assert.equal(Math.max(0, parseLastAmount(message, `\\*(?:${TOTAL_LABELS})`)), stillToPayPaise);
}

export async function checkPdf(
  scenario: Scenario,
  account: Account,
  expected: ModelInvoice,
): Promise<void> {
  // The server's test readers are ES modules.
  const { readText, scanQrCode } = await import('../../backend/test/invoiceDocuments/pdfReader');
  const pdf = Buffer.from(
    await scenario.phone.runtime.api.download('/invoices/{id}/pdf', { path: { id: expected.id } }),
  );
  const text = await readText(pdf);
  const stillToPayPaise = calculateStillToPayPaise(account, expected);
  assert.equal(Math.max(0, parseLastAmount(text, TOTAL_LABELS)), stillToPayPaise);
  assert.deepEqual(
    tabulatePdfGrid(text, scenario, expected),
    tabulateModelLines(listLines(account, expected.fromDate, expected.toDate)),
  );
  const upiUri = await scanQrCode(pdf);
  assert.equal(
    upiUri && new URL(upiUri).searchParams.get('am'),
    stillToPayPaise > 0 ? (stillToPayPaise / 100).toFixed(2) : null,
  );
}

async function downloadRows(
  { phone }: Scenario,
  kind: 'deliveries' | 'invoices' | 'payments' | 'ledger',
  month: string,
): Promise<Record<string, unknown>[]> {
  const { readTitledRows } = await import('../../backend/test/support/workbookReader');
  const query = { fromDate: `${month}-01`, toDate: getMonthEndDate(month) };
  const file = await phone.runtime.api.download('/exports/{kind}', { path: { kind }, query });
  return readTitledRows(file);
}

function sumColumnPaise(rows: readonly Record<string, unknown>[], title: string): number {
  return sumValues(rows.map((row) => Math.round(Number(row[title] ?? 0) * 100)));
}

/** The last balance, without the entries that were reversed after `month`. */
function calculateLedgerClosingPaise(
  rows: readonly Record<string, unknown>[],
  month: string,
): number {
  const endTime = Date.parse(getMonthEndDate(month));
  const reversedRows = rows.filter((row) => Number(row['Cancelled on']) > endTime);
  return (
    sumColumnPaise(rows.slice(-1), 'Balance') -
    sumColumnPaise(reversedRows, 'Debit') +
    sumColumnPaise(reversedRows, 'Credit')
  );
}

export async function checkReportAndExports(scenario: Scenario, month: string): Promise<void> {
  const { phone, accounts, products } = scenario;
  const { sales, collections, ledger, dues } = await phone.runtime.api.get('/reports/month', {
    query: { month },
  });
  const sumAccounts = (getValue: (account: Account) => number): number =>
    sumValues(accounts.map(getValue));
  const getClosingPaise = (account: Account): number =>
    calculateBalancePaise(account, getMonthEndDate(month));
  const lines = accounts.flatMap((account) => listMonthLines(account, month));
  const payments = accounts
    .flatMap((account) => account.payments)
    .filter(({ date }) => date.startsWith(month));

  assert.equal(
    sales.billedPaise,
    sumAccounts((account) => sumSubtotals(listMonthInvoices(account, month))),
  );
  assert.equal(sales.correctionPaise, sumCorrections(lines));
  assert.equal(
    sales.unbilledPaise,
    sumAccounts((account) => calculateUnbilledPaise(account, month)),
  );
  assert.equal(
    sales.totalPaise + sales.deliveryChargePaise,
    sumAccounts((account) => calculateMonthPaise(account, month)),
  );
  assert.equal(sumAmounts(sales.byDay), sales.totalPaise);
  assert.equal(collections.totalPaise, sumAmounts(payments));
  assert.equal(ledger.roundOffPaise, sumAmounts(listRoundOffs({ payments })));
  assert.equal(
    dues.totalPaise,
    sumAccounts((account) => Math.max(0, getClosingPaise(account))),
  );
  assert.equal(sumAmounts(dues.byAge), dues.totalPaise);
  for (const { id, name } of products) {
    assert.equal(
      sales.byProduct.find((row) => row.id === id)?.quantity ?? 0,
      sumValues(lines.filter((line) => line.productName === name).map(getQuantity)),
    );
  }

  const deliveryRows = await downloadRows(scenario, 'deliveries', month);
  const ledgerRows = await downloadRows(scenario, 'ledger', month);
  assert.deepEqual(
    tabulateQuantities(
      deliveryRows.map((row) => [
        (row.Date as Date).toISOString().slice(0, 10),
        row.Product,
        row['Delivered quantity'] ?? 0,
      ]),
    ),
    tabulateModelLines(lines),
  );
  assert.equal(sumColumnPaise(deliveryRows, 'Amount'), sales.totalPaise);
  assert.equal(
    sumColumnPaise(await downloadRows(scenario, 'invoices', month), 'Amount'),
    sales.billedPaise,
  );
  const paymentRows = await downloadRows(scenario, 'payments', month);
  assert.equal(sumColumnPaise(paymentRows, 'Amount'), collections.totalPaise);
  assert.equal(sumColumnPaise(paymentRows, 'Round-off'), ledger.roundOffPaise);
  for (const account of accounts) {
    assert.equal(
      calculateLedgerClosingPaise(
        ledgerRows.filter((row) => row.Customer === account.name),
        month,
      ),
      getClosingPaise(account),
    );
  }
}
