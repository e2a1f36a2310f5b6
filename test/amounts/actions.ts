import assert from 'node:assert/strict';

import {
  addDays,
  getEarlierDate,
  getMonth,
  getMonthEndDate,
  getMonthStartDate,
  listDates,
} from '@domain/dates';
import type { Delivery } from '@domain/delivery';

import { savePrice } from '../../src/services/catalogue';
import { saveCustomer } from '../../src/services/customers';
import { editLines, markRestDelivered } from '../../src/services/deliveries';
import { recordPayment } from '../../src/services/ledger';
import {
  calculateBalancePaise,
  calculateUnbilledPaise,
  getCoveredQuantity,
  getQuantity,
  isBilled,
  listLines,
  listMonthInvoices,
  listMonthLines,
  MONTHS,
  type Account,
  type ModelLine,
} from './model';
import { checkCustomer } from './phoneChecks';
import {
  END_DATE,
  getPriceDate,
  readCalendar,
  readCustomer,
  START_DATE,
  type ModelProduct,
  type Scenario,
} from './scenario';
import { enqueueWrite } from '../../src/services/serviceContext';

// Each action changes the real business and the model. One that works offline also checks the
// customer's amounts before the phone syncs.

export type Action = (scenario: Scenario, account: Account) => Promise<void>;

const DAY_MS = 86_400_000;
const QUANTITIES = [0, 0, 0.25, 0.5, 1, 1.5, 2.75];

function pickMonth({ random, today }: Scenario): string {
  return random.pickItem(MONTHS.filter((month) => month <= getMonth(today)));
}

function getProduct({ products }: Scenario, { productName }: ModelLine): ModelProduct {
  const product = products.find(({ name }) => name === productName);
  assert(product);
  return product;
}

function getListPricePaise(scenario: Scenario, line: ModelLine): number {
  return getProduct(scenario, line).pricesByMonth.get(getMonth(line.date)) ?? NaN;
}

async function findDelivery(
  scenario: Scenario,
  account: Account,
  line: ModelLine,
): Promise<Delivery> {
  const deliveries = await readCalendar(scenario, account, getMonth(line.date));
  const productId = getProduct(scenario, line).id;
  const delivery = deliveries.find((row) => row.date === line.date && row.productId === productId);
  assert(delivery, `the calendar has no ${line.productName} on ${line.date}`);
  return delivery;
}

function listUnbilledLines({ today }: Scenario, account: Account): ModelLine[] {
  return listLines(account, START_DATE, today).filter(
    ({ date, isPaused }) => !isPaused && !isBilled(account, date),
  );
}

function setMarkedQuantity(line: ModelLine, qty: number, pricePaise: number): void {
  line.markedQty = qty;
  if (qty > 0) line.pricePaise ??= pricePaise;
}

const advanceDays: Action = async (scenario) => {
  const dayCount = scenario.random.getInteger(1, 4);
  if (addDays(scenario.today, dayCount) > END_DATE) return;
  scenario.today = addDays(scenario.today, dayCount);
  for (const account of scenario.accounts) account.today = scenario.today;
  scenario.now += dayCount * DAY_MS;
  await scenario.backend.freezeClock(scenario.now);
};

const markLine: Action = async (scenario, account) => {
  const { phone, random } = scenario;
  const line = random.pickItem(listUnbilledLines(scenario, account));
  const qty = random.pickItem(QUANTITIES);
  const delivery = await findDelivery(scenario, account, line);
  await phone.run(editLines, [
    qty > 0
      ? { line: delivery, status: 'delivered', extraQty: qty - 1 }
      : { line: delivery, status: 'skipped' },
  ]);
  setMarkedQuantity(line, qty, getListPricePaise(scenario, line));
  await checkCustomer(scenario, account);
};

const markRest: Action = async (scenario, account) => {
  const month = pickMonth(scenario);
  const lines = (await readCalendar(scenario, account, month)).filter(
    ({ date }) => date <= scenario.today && !isBilled(account, date),
  );
  await scenario.phone.run(markRestDelivered, { lines });
  for (const line of listUnbilledLines(scenario, account)) {
    if (line.markedQty === null && line.date.startsWith(month))
      setMarkedQuantity(line, 1, getListPricePaise(scenario, line));
  }
  await checkCustomer(scenario, account);
};

const changePrice: Action = async (scenario) => {
  const { phone, random, accounts } = scenario;
  const product = random.pickItem(scenario.products);
  const month = pickMonth(scenario);
  const pricePaise = (product.pricesByMonth.get(month) ?? NaN) + random.getInteger(1, 300);
  await phone.run(savePrice, {
    productId: product.id,
    effectiveFrom: getPriceDate(month),
    pricePaise,
    monthlyPricePaise: product.ratesByMonth.get(month),
    updatesDeliveries: true,
  });
  product.pricesByMonth.set(month, pricePaise);
  for (const account of accounts) {
    for (const line of listMonthLines(account, month)) {
      if (line.productName === product.name && !isBilled(account, line.date))
        line.pricePaise &&= pricePaise;
    }
  }
};

function applyRates(scenario: Scenario): void {
  for (const { lines, ownRates } of scenario.accounts) {
    for (const line of lines) {
      const listRatePaise =
        getProduct(scenario, line).ratesByMonth.get(getMonth(line.date)) ?? null;
      const getOwnRate = ownRates.get(line.productName);
      line.ratePaise = getOwnRate ? getOwnRate(listRatePaise) : listRatePaise;
    }
  }
}

const changeListRate: Action = async (scenario) => {
  const { phone, random } = scenario;
  const product = random.pickItem(scenario.products);
  const month = random.pickItem(MONTHS);
  const monthlyPricePaise = random.pickItem([null, 19_900, 150_001]);
  await phone.run(savePrice, {
    productId: product.id,
    effectiveFrom: getPriceDate(month),
    pricePaise: product.pricesByMonth.get(month),
    monthlyPricePaise,
  });
  product.ratesByMonth.set(month, monthlyPricePaise);
  applyRates(scenario);
};

const OWN_RATES = [
  { fields: { discountPaise: 0 }, getRate: () => null },
  { fields: { monthlyPricePaise: 18_050 }, getRate: () => 18_050 },
  {
    fields: { monthlyDiscountPaise: 25_000 },
    getRate: (listRatePaise: number | null) => listRatePaise && Math.max(0, listRatePaise - 25_000),
  },
];

const changeOwnRate: Action = async (scenario, { customerId, ownRates }) => {
  const { phone, random } = scenario;
  const { id: productId, name } = random.pickItem(scenario.products);
  const { fields, getRate } = random.pickItem(OWN_RATES);
  await phone.run(savePrice, { ...fields, productId, customerId, effectiveFrom: START_DATE });
  ownRates.set(name, getRate);
  applyRates(scenario);
};

/** Also over marked and billed days, as far back as the phone holds deliveries. */
const addPause: Action = async (scenario, account) => {
  const { phone, random, today } = scenario;
  const product = random.pickItem(scenario.products);
  const fromDate = addDays(today, random.getInteger(-5, 2));
  const toDate = addDays(fromDate, random.getInteger(0, 3));
  const { schedules } = await readCustomer(scenario, account);
  const subscriptionId = schedules.find((row) => row.product.id === product.id)?.subscription.id;
  const pause = { id: random.createUuid(), subscriptionId, fromDate, toDate };
  await phone.run((context) => enqueueWrite(context, 'pause', pause), undefined);
  for (const line of listLines(account, fromDate, toDate))
    line.isPaused ||= line.productName === product.name;
  await checkCustomer(scenario, account);
};

const changeMonthlyCharge: Action = async (scenario, account) => {
  const monthlyChargePaise = scenario.random.pickItem([0, 1500, 3000]);
  await scenario.phone.run(saveCustomer, { id: account.customerId, monthlyChargePaise });
  account.monthlyChargePaise = monthlyChargePaise;
  await checkCustomer(scenario, account);
};

const billMonth: Action = async (scenario, account) => {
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

const correctLine: Action = async (scenario, account) => {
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

const voidInvoice: Action = async (scenario, account) => {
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

/** Mostly backdated. With `asksForRoundOff`, dues of up to ₹10 that the payment leaves are waived. */
async function payAmount(
  scenario: Scenario,
  account: Account,
  amountPaise: number,
  asksForRoundOff: boolean,
): Promise<void> {
  const { phone, random, today } = scenario;
  const payment = { date: random.pickItem(listDates(START_DATE, today)), amountPaise };
  const requestedPaise = asksForRoundOff ? calculateBalancePaise(account) - amountPaise : 0;
  const id = await phone.run(recordPayment, {
    ...payment,
    customerId: account.customerId,
    mode: 'cash',
    roundOffPaise: requestedPaise,
  });
  account.payments.push({
    ...payment,
    id,
    roundOffPaise: requestedPaise <= 1000 ? requestedPaise : 0,
  });
  await checkCustomer(scenario, account);
}

/** Often more than is owed. */
const addPayment: Action = (scenario, account) =>
  payAmount(scenario, account, scenario.random.getInteger(1, 80_000), false);

const addShortPayment: Action = async (scenario, account) => {
  const amountPaise =
    calculateBalancePaise(account) - scenario.random.pickItem([50, 700, 1000, 1001]);
  if (amountPaise > 0) await payAmount(scenario, account, amountPaise, true);
};

const reversePayment: Action = async ({ phone, random }, account) => {
  const { id } = random.pickItem(account.payments);
  await phone.runtime.api.post('/payments/{id}/reverse', {
    path: { id },
    body: { reason: 'Mistyped' },
  });
  account.payments = account.payments.filter((payment) => payment.id !== id);
};

const addDiscount: Action = async ({ phone, random, today }, { customerId, discounts }) => {
  const amountPaise = random.getInteger(1, 5000);
  await phone.runtime.api.post('/adjustments', {
    body: { id: random.createUuid(), customerId, amountPaise: -amountPaise },
  });
  discounts.push({ date: today, amountPaise });
};

/** Each with its relative frequency. */
export const ACTIONS: [Action, number][] = [
  [advanceDays, 4],
  [markLine, 7],
  [markRest, 3],
  [changePrice, 1],
  [changeListRate, 2],
  [changeOwnRate, 1],
  [addPause, 2],
  [changeMonthlyCharge, 1],
  [billMonth, 4],
  [correctLine, 5],
  [voidInvoice, 2],
  [addPayment, 2],
  [addShortPayment, 3],
  [reversePayment, 2],
  [addDiscount, 1],
];
