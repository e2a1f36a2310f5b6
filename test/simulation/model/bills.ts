import {
  calculateAmountPaise,
  getDeliveredQuantity,
  getLineAmountPaise,
  predictAccount,
} from './accounts';
import {
  addDays,
  findValueOn,
  getDate,
  getEarliestDate,
  getLatestDate,
  getMonth,
  getMonthEndDate,
  isInRange,
} from './calendar';
import { markPendingLines } from './markEdits';
import { isPending, updateLines } from './rounds';
import { deactivateCustomer } from './scheduleEdits';
import {
  getEntry,
  listLines,
  sumValues,
  type Bill,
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
  for (const { date, outcome, price } of deliveries) {
    const { productId } = outcome;
    const { packSize, gstRates } = getEntry(model.products, productId);
    const gstRatePercent = findValueOn(gstRates, date) ?? 0;
    const pricePaise = price?.pricePaise ?? 0;
    const key = `${productId} ${pricePaise} ${gstRatePercent}`;
    const qty = (billLines.get(key)?.qty ?? 0) + outcome.quantity;
    const amountPaise = calculateAmountPaise(qty, pricePaise);
    billLines.set(key, { productId, packSize, gstRatePercent, qty, pricePaise, amountPaise });
  }
  return [...billLines.values()];
}

/** Null for a customer with nothing to bill. */
function predictBill(model: Model, customerId: string, month: string): Bill | null {
  const period = getNextPeriod(model, customerId, month);
  const deliveries = listLines(model, customerId).filter(
    (line) => isInRange(line.date, period) && getDeliveredQuantity(line) > 0,
  );
  if (deliveries.length === 0) return null;
  const lines = buildBillLines(model, deliveries);
  const { monthlyChargePaise } = getEntry(model.customers, customerId);
  const chargePaise = period.fromDate === `${month}-01` ? monthlyChargePaise : 0;
  const subtotalPaise = sumValues(lines, (line) => line.amountPaise) + chargePaise;
  const totalPaise = subtotalPaise + predictAccount(model, customerId).balancePaise;
  return { ...period, customerId, lines, subtotalPaise, totalPaise, isVoid: false };
}

export function generateDraft(model: Model, customerId: string, month: string): void {
  if (predictBill(model, customerId, month)) model.drafts.add(`${customerId} ${month}`);
  else model.drafts.delete(`${customerId} ${month}`);
}

export function finalizeDraft(model: Model, customerId: string, month: string): void {
  const bill = predictBill(model, customerId, month);
  if (!model.drafts.delete(`${customerId} ${month}`) || !bill) return;
  model.bills.push(bill);
  for (const line of listLines(model, customerId)) {
    if (isInRange(line.date, bill)) line.billedPaise = getLineAmountPaise(line);
  }
}

export function voidBill(model: Model, customerId: string, toDate: string): void {
  const bill = model.bills.findLast(
    (other) => other.customerId === customerId && other.toDate === toDate,
  );
  if (!bill) throw new Error(`customerId ${customerId} has no bill with toDate ${toDate}`);
  bill.isVoid = true;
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
  deactivateCustomer(model, customerId, today);
  updateLines(model);
  markPendingLines(model, customerId, (date) => date <= today, { status: 'skipped', memberId });
  for (const subscription of model.subscriptions.values()) {
    if (subscription.customerId === customerId && subscription.startDate < today)
      subscription.closedDate = today;
  }
  updateLines(model);

  const dates = listLines(model, customerId).map((line) => line.date);
  const months = [...new Set(dates.map(getMonth))].sort();
  const { balancePaise, depositPaise, bottleCount } = predictAccount(model, customerId);
  const unbilledPaise = sumValues(
    months,
    (month) => predictBill(model, customerId, month)?.subtotalPaise,
  );
  model.entries.set(closureId, {
    customerId,
    balancePaise: -Math.min(depositPaise, Math.max(0, balancePaise + unbilledPaise)),
    depositPaise: -depositPaise,
    bottleCount: -Math.max(0, bottleCount),
  });
  for (const month of months) {
    generateDraft(model, customerId, month);
    finalizeDraft(model, customerId, month);
  }
}
