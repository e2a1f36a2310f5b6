import assert from 'node:assert/strict';

import { addDays, getEarlierDate, getMonthEndDate, getMonthStartDate } from '@domain/dates';

import {
  findDelivery,
  getListPricePaise,
  pickMonth,
  QUANTITIES,
  setMarkedQuantity,
  type Action,
} from './actionSupport';
import {
  calculateBalancePaise,
  calculateUnbilledPaise,
  getCoveredQuantity,
  getQuantity,
  isBilled,
  listLines,
  listMonthInvoices,
} from './model';

export const billMonth: Action = async (scenario, account) => {
  const { today, phone } = scenario;
  const { customerId } = account;
  const month = pickMonth(scenario);
  const body = { month, customerIds: [customerId] };
  await phone.runtime.api.post('/invoices/generate', { body });
  const {
    items: [draft],
  } = await phone.runtime.api.get('/invoices', { query: { month, customerId, status: 'draft' } });
  await phone.runtime.api.post('/invoices/finalize', { body });

  const isTodayPending = listLines(account, today, today).some(
    (line) => line.markedQty === null && !line.isPaused,
  );
  const toDate = getEarlierDate(getMonthEndDate(month), addDays(today, isTodayPending ? -1 : 0));
  const subtotalPaise = calculateUnbilledPaise(account, month, toDate);
  assert.equal(draft?.subtotalPaise ?? 0, subtotalPaise);
  if (!draft) return;
  const previous = listMonthInvoices(account, month).at(-1);
  const fromDate = previous ? addDays(previous.toDate, 1) : getMonthStartDate(month);
  account.invoices.push({ id: draft.id, fromDate, toDate, issueDate: today, subtotalPaise });
  for (const line of listLines(account, fromDate, toDate))
    line.billedCoveredQty = getCoveredQuantity(line);
  assert.equal(draft.totalPaise, calculateBalancePaise(account));
};

export const correctLine: Action = async (scenario, account) => {
  const { phone, random, today } = scenario;
  const line = random.pickItem(
    account.lines.filter(({ date, isPaused }) => !isPaused && isBilled(account, date)),
  );
  const previousQty = getQuantity(line);
  const qty = random.pickItem(QUANTITIES.filter((candidate) => candidate !== previousQty));
  const { id, subscriptionId, productId, date } = await findDelivery(scenario, account, line);
  const delivery = { id, subscriptionId, productId, date, deliveredQty: qty };
  await phone.runtime.api.post('/adjustments', {
    body: { id: random.createUuid(), customerId: account.customerId, delivery },
  });

  const pricePaise =
    line.corrections[0]?.pricePaise ?? line.pricePaise ?? getListPricePaise(scenario, line);
  const getChargePaise = (quantity: number): number =>
    Math.round(Math.max(0, quantity - line.billedCoveredQty) * pricePaise);
  const amountPaise = getChargePaise(qty) - getChargePaise(previousQty);
  line.corrections.push({ postedDate: today, qty, pricePaise, amountPaise });
};

export const voidInvoice: Action = async (scenario, account) => {
  const invoice = listMonthInvoices(account, pickMonth(scenario)).at(-1);
  if (!invoice) return;
  await scenario.phone.runtime.api.post('/invoices/void', {
    body: { invoiceId: invoice.id, reason: 'Wrong price' },
  });
  account.invoices = account.invoices.filter((other) => other !== invoice);
  for (const line of listLines(account, invoice.fromDate, invoice.toDate)) {
    const correction = line.corrections.splice(0).at(-1);
    if (correction) setMarkedQuantity(line, correction.qty, correction.pricePaise);
  }
};
