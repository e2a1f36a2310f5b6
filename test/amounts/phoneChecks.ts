import assert from 'node:assert/strict';

import { getEarliestRetainedDate } from '@domain/syncProtocol';

import { listCustomersWithDues } from '../../src/db/queries/customers';
import { listLocalStockHistory } from '../../src/db/queries/stock';
import { buildReceiptMessage, type MessageContext } from '../../src/i18n/customerMessages';
import { createFormatters } from '../../src/i18n/formatters';
import { i18n } from '../../src/i18n/i18n';
import { listMonthAmounts } from '../../src/screens/customers/detail/deliveryCalendar';
import {
  calculateBalancePaise,
  calculateMonthPaise,
  calculateUnbilledPaise,
  getQuantity,
  listLines,
  listMonthLines,
  MONTHS,
  sumAmounts,
  sumValues,
  type Account,
  type ModelLine,
} from './model';
import { readCalendar, readCustomer, UPI_ID, type Scenario } from './scenario';

const t = i18n.getFixedT('en');
export const MESSAGE_CONTEXT: MessageContext = {
  t,
  formatters: createFormatters(t, () => new Date()),
  business: { name: 'Gokul Dairy', upiId: UPI_ID },
};

/** Reads the amount after the last match of `labelPattern`. One labelled as an advance is negative. */
export function parseLastAmount(text: string, labelPattern: string): number {
  const matches = text.matchAll(new RegExp(`(?:${labelPattern}):? ₹([\\d,.]+)(?: advance)?`, 'g'));
  const [phrase = '', rupees] = [...matches].at(-1) ?? [];
  assert(rupees, `no amount follows ${labelPattern} in: ${text}`);
  const amountPaise = Math.round(Number(rupees.replaceAll(',', '')) * 100);
  return /advance/i.test(phrase) ? -amountPaise : amountPaise;
}

/** One sorted entry for each quantity that is not 0. */
export function tabulateQuantities(
  rows: readonly [date: string, productName: unknown, qty: unknown][],
): string[] {
  return rows
    .filter(([, , qty]) => qty !== 0)
    .map((row) => row.join(' '))
    .sort();
}

export function tabulateModelLines(lines: readonly ModelLine[]): string[] {
  return tabulateQuantities(lines.map((line) => [line.date, line.productName, getQuantity(line)]));
}

/** The amounts on the customer's screen and on a receipt. */
export async function checkCustomer(scenario: Scenario, account: Account): Promise<void> {
  const { customer } = await readCustomer(scenario, account);
  const balancePaise = calculateBalancePaise(account);
  const unbilledPaise = sumValues(MONTHS.map((month) => calculateUnbilledPaise(account, month)));
  assert.equal(customer.balancePaise, balancePaise);
  assert.equal(customer.unbilledPaise, unbilledPaise);

  const payment = {
    amountPaise: 100,
    roundOffPaise: 0,
    mode: 'cash',
    date: scenario.today,
  } as const;
  const receipt = buildReceiptMessage(MESSAGE_CONTEXT, customer, payment).replace('No dues', '₹0');
  assert.equal(
    parseLastAmount(receipt, 'To pay|Advance left|balance now'),
    balancePaise + unbilledPaise,
  );
}

export async function checkCalendar(
  scenario: Scenario,
  account: Account,
  month: string,
): Promise<void> {
  const { customer } = await readCustomer(scenario, account);
  const lines = await readCalendar(scenario, account, month);
  const { items: invoices } = await scenario.phone.runtime.api.get('/invoices', {
    query: { customerId: customer.id, month, status: 'final' },
  });
  const namesById = new Map(scenario.products.map(({ id, name }) => [id, name]));
  assert.deepEqual(
    tabulateQuantities(
      lines.map((line) => [line.date, namesById.get(line.productId), line.deliveredQty]),
    ),
    tabulateModelLines(listMonthLines(account, month)),
  );
  assert.equal(
    sumAmounts(listMonthAmounts(customer, month, lines, invoices)),
    calculateMonthPaise(account, month),
  );
}

/** The phone's list and the server's. */
export async function checkDues({ phone, accounts }: Scenario): Promise<void> {
  const expectedDues = new Map(
    accounts
      .map((account) => [account.name, calculateBalancePaise(account)] as const)
      .filter(([, amountPaise]) => amountPaise > 0),
  );
  const customers = await phone.workspace.database.read(listCustomersWithDues);
  const { items } = await phone.runtime.api.get('/dues', { query: { sort: 'age' } });
  assert.deepEqual(new Map(customers.map((row) => [row.name, row.balancePaise])), expectedDues);
  assert.deepEqual(new Map(items.map((row) => [row.customerName, row.balancePaise])), expectedDues);
}

export async function checkOfflineStockHistory({
  phone,
  accounts,
  today,
}: Scenario): Promise<void> {
  const history = await phone.workspace.database.read((reader) =>
    listLocalStockHistory(reader, null),
  );
  const lines = accounts.flatMap((account) =>
    listLines(account, getEarliestRetainedDate(today), today),
  );
  assert.equal(sumValues(history.map(({ qty }) => -qty)), sumValues(lines.map(getQuantity)));
}
