import {
  calculateAmountPaise,
  getChargedQuantity,
  getLineAmountPaise,
  predictAccount,
} from './accounts';
import { countBottles } from './bottles';
import {
  addDays,
  findValueOn,
  getDate,
  getDay,
  getEarliestDate,
  getLatestDate,
  getMonth,
  getMonthEndDate,
  getWeekday,
  isInRange,
  listDates,
} from './calendar';
import { markPendingLines } from './markEdits';
import { buildMonthlyLines, getCoveredQuantity } from './monthlyRates';
import { isPending, updateLines } from './rounds';
import { deactivateCustomer } from './scheduleEdits';
import {
  getEntry,
  listLines,
  sumValues,
  type Bill,
  type Customer,
  type BillLine,
  type Line,
  type Model,
} from './state';

type Period = Pick<Bill, 'fromDate' | 'toDate'>;

/** The month's unbilled days up to today, or up to yesterday while today's stop is pending. */
function getNextPeriod(model: Model, customerId: string, month: string): Period {
  const today = getDate(model.now);
  const nextDates = model.bills
    .filter((bill) => bill.customerId === customerId && !bill.isVoid)
    .filter((bill) => getMonth(bill.toDate) === month)
    .map((bill) => addDays(bill.toDate, 1));
  const isTodayPending = listLines(model, customerId).some(
    (line) => line.date === today && isPending(line),
  );
  return {
    fromDate: getLatestDate(`${month}-01`, ...nextDates),
    toDate: getEarliestDate(getMonthEndDate(month), addDays(today, isTodayPending ? -1 : 0)),
  };
}

/** One for each product, price and GST rate, rounded once. */
function buildBillLines(model: Model, deliveries: readonly Line[]): BillLine[] {
  const billLines = new Map<string, BillLine>();
  for (const line of deliveries) {
    const { date, outcome, price } = line;
    const { productId } = outcome;
    const { packSize, gstRates } = getEntry(model.products, productId);
    const gstRatePercent = findValueOn(gstRates, date) ?? 0;
    const pricePaise = price?.pricePaise ?? 0;
    const key = `${productId} ${pricePaise} ${gstRatePercent}`;
    const qty = (billLines.get(key)?.qty ?? 0) + getChargedQuantity(line);
    const amountPaise = calculateAmountPaise(qty, pricePaise);
    billLines.set(key, { productId, packSize, gstRatePercent, qty, pricePaise, amountPaise });
  }
  return [...billLines.values()];
}

/** Null for a customer with nothing to bill. */
function predictBill(
  model: Model,
  customerId: string,
  month: string,
  maxDate?: string,
): Bill | null {
  const period = getNextPeriod(model, customerId, month);
  period.toDate = getEarliestDate(period.toDate, maxDate ?? period.toDate);
  const deliveries = listLines(model, customerId).filter(
    (line) => isInRange(line.date, period) && getChargedQuantity(line) > 0,
  );
  const lines = [
    ...buildBillLines(model, deliveries),
    ...buildMonthlyLines(model, { ...period, customerId }),
  ];
  if (lines.length === 0) return null;
  const { monthlyChargePaise } = getEntry(model.customers, customerId);
  const chargePaise = period.fromDate === `${month}-01` ? monthlyChargePaise : 0;
  const subtotalPaise = sumValues(lines, (line) => line.amountPaise) + chargePaise;
  const totalPaise = subtotalPaise + predictAccount(model, customerId).balancePaise;
  return { ...period, customerId, lines, subtotalPaise, totalPaise, isVoid: false };
}

const CYCLE_END_RULES: Record<Customer['billingCycle'], (date: string) => boolean> = {
  monthly: () => false,
  half_monthly: (date) => getDay(date) === 15,
  ten_day: (date) => [10, 20].includes(getDay(date)),
  weekly: (date) => getWeekday(date) === 0,
};

/** The bill through the last cycle that has ended. Null for a monthly customer. */
function predictCycleBill(model: Model, customerId: string, month: string): Bill | null {
  const { billingCycle } = getEntry(model.customers, customerId);
  if (billingCycle === 'monthly') return null;
  const { fromDate, toDate } = getNextPeriod(model, customerId, month);
  const endDate = listDates(fromDate, toDate).findLast(
    (date) => date === getMonthEndDate(month) || CYCLE_END_RULES[billingCycle](date),
  );
  return endDate ? predictBill(model, customerId, month, endDate) : null;
}

function listMonths(model: Model, customerId: string): string[] {
  return [...new Set(listLines(model, customerId).map((line) => getMonth(line.date)))].sort();
}

function addBill(model: Model, bill: Bill | null): void {
  if (!bill) return;
  model.bills.push(bill);
  model.drafts.delete(`${bill.customerId} ${getMonth(bill.toDate)}`);
  for (const line of listLines(model, bill.customerId)) {
    if (isInRange(line.date, bill)) line.billedPaise = getLineAmountPaise(line);
  }
}

export function generateDraft(model: Model, customerId: string, month: string): void {
  const bill = predictCycleBill(model, customerId, month) ?? predictBill(model, customerId, month);
  if (bill) model.drafts.set(`${customerId} ${month}`, bill.toDate);
  else model.drafts.delete(`${customerId} ${month}`);
}

/** Only a monthly customer's draft grows after it is generated. */
export function finalizeDraft(model: Model, customerId: string, month: string): void {
  const endDate = model.drafts.get(`${customerId} ${month}`);
  if (!model.drafts.delete(`${customerId} ${month}`)) return;
  const isMonthly = getEntry(model.customers, customerId).billingCycle === 'monthly';
  addBill(model, predictBill(model, customerId, month, isMonthly ? undefined : endDate));
}

export function finalizeCycles(model: Model, customerId: string): void {
  for (const month of listMonths(model, customerId))
    addBill(model, predictCycleBill(model, customerId, month));
}

export function voidBill(model: Model, customerId: string, toDate: string): void {
  const bill = model.bills.findLast(
    (other) => other.customerId === customerId && other.toDate === toDate,
  );
  if (!bill) throw new Error(`customerId ${customerId} has no bill with toDate ${toDate}`);
  bill.isVoid = true;
  for (const { date, marks } of listLines(model, customerId)) {
    if (isInRange(date, bill)) for (const mark of marks) mark.isCorrection = false;
  }
  model.drafts.delete(`${customerId} ${getMonth(toDate)}`);
}

/** Skips the unmarked stops, takes the bottles back, applies the deposit, and bills to date. */
export function closeAccount(
  model: Model,
  customerId: string,
  closureId: string,
  memberId: string,
): void {
  const today = getDate(model.now);
  const monthlyLines = listLines(model, customerId).filter(({ id, date }) => {
    const subscription = model.subscriptions.get(id);
    return subscription && date <= today && getCoveredQuantity(model, subscription, date) > 0;
  });
  deactivateCustomer(model, customerId, today);
  for (const { id, date, outcome } of monthlyLines) {
    if (date === today && outcome.status === 'delivered')
      getEntry(model.subscriptions, id).endDate = today;
  }
  updateLines(model);
  markPendingLines(model, customerId, (date) => date <= today, { status: 'skipped', memberId });
  for (const subscription of model.subscriptions.values()) {
    const isMonthly = monthlyLines.some((line) => line.id === subscription.id);
    if (subscription.customerId === customerId && subscription.startDate < today && !isMonthly)
      subscription.closedDate = today;
  }
  updateLines(model);
  countBottles(model);

  const months = listMonths(model, customerId);
  const { balancePaise, depositPaise, bottleCount } = predictAccount(model, customerId);
  const unbilledPaise = sumValues(
    months,
    (month) => predictBill(model, customerId, month)?.subtotalPaise,
  );
  const appliedPaise = Math.min(depositPaise, Math.max(0, balancePaise + unbilledPaise));
  model.entries.set(closureId, {
    customerId,
    date: today,
    balancePaise: -appliedPaise,
    depositPaise: -depositPaise,
    bottleCount: -Math.max(0, bottleCount),
  });
  for (const month of months) {
    model.drafts.delete(`${customerId} ${month}`);
    addBill(model, predictBill(model, customerId, month));
  }
}
