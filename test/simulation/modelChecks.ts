// Compares the model's predictions with what the owner is shown.
import { addDays, getBusinessDate, listDates } from '@domain/dates';
import type { Delivery } from '@domain/delivery';

import { listDeliveryLines } from '../support/deliveryLines';
import { predictAccount } from './model/accounts';
import { listDisputedMarks } from './model/marks';
import { PREDICTED_DAY_COUNT, predictRounds } from './model/rounds';
import { getRouteIdOn } from './model/schedule';
import { isBilled, type Account, type Bill, type Line, type Outcome } from './model/state';
import { listPhoneRows, readPhone, syncPhone } from './phone';
import { getOwnerPhone } from './team';
import type { Simulation } from './types';

const PAGE_SIZE = 500;

/** Compares two multisets. */
function compareDescriptions(
  { violations }: Simulation,
  label: string,
  expected: readonly string[],
  actual: readonly string[],
): void {
  const unmatched = [...actual];
  for (const description of expected) {
    const index = unmatched.indexOf(description);
    if (index < 0) violations.push(`${label} only in the model: ${description}`);
    else unmatched.splice(index, 1);
  }
  violations.push(...unmatched.map((description) => `${label} only in the app:   ${description}`));
}

function describeLine(
  { date, customerId, subscriptionId }: Pick<Line, 'date' | 'customerId' | 'subscriptionId'>,
  { status, shift, quantity, productId, returnedCount = 0 }: Outcome,
  pricePaise: number | null | undefined,
): string {
  const stop = `${date} customer ${customerId} ${subscriptionId ?? 'order'}`;
  // A correction to 0 and a skip are the same to the books.
  if (status === 'skipped' || (status === 'delivered' && quantity === 0)) return `${stop} nothing`;
  return `${stop} ${status} ${quantity} of ${productId} ${status === 'pending' ? shift : `at ${pricePaise}, ${returnedCount} back`}`;
}

function describeDelivery(line: Delivery): string {
  const quantity = line.status === 'pending' ? line.expectedQty + line.extraQty : line.deliveredQty;
  const returnedCount = line.returnedCount ?? undefined;
  return describeLine(line, { ...line, quantity, returnedCount }, line.unitPricePaise);
}

/** A billed line is listed as it was billed, and `checkBooks` covers its corrections. */
export async function checkRounds(simulation: Simulation): Promise<void> {
  const { model, now } = simulation;
  const owner = getOwnerPhone(simulation);
  const today = getBusinessDate(now);
  const isUnbilled = (line: Pick<Line, 'customerId' | 'date'>): boolean =>
    !isBilled(model, line.customerId, line.date);
  const lines = predictRounds(model).filter(isUnbilled);

  function compareLines(
    label: string,
    expected: readonly Line[],
    actual: readonly Delivery[],
  ): void {
    const descriptions = expected.map((line) =>
      describeLine(line, line.counted ?? line.outcome, line.price?.pricePaise),
    );
    compareDescriptions(
      simulation,
      label,
      descriptions,
      actual.filter(isUnbilled).map(describeDelivery),
    );
  }

  for (const routeId of [undefined, ...model.routes.keys()]) {
    const query = { fromDate: addDays(today, -365), toDate: today, routeId, limit: PAGE_SIZE };
    const deliveries: Delivery[] = [];
    let cursor: string | undefined;
    do {
      const page = await owner.runtime.api.get('/deliveries', { query: { ...query, cursor } });
      deliveries.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    const expected = lines.filter(
      ({ customerId, date }) =>
        date <= today && (!routeId || getRouteIdOn(model, customerId, date) === routeId),
    );
    compareLines(routeId ? `line of route ${routeId}` : 'line', expected, deliveries);
  }
  for (const date of listDates(addDays(today, 1), addDays(today, PREDICTED_DAY_COUNT))) {
    const deliveries = await readPhone(owner, (reader) => listDeliveryLines(reader, date));
    compareLines(
      'planned line',
      lines.filter((line) => line.date === date),
      deliveries,
    );
  }
}

function describeBill({
  customerId,
  fromDate,
  toDate,
  lines,
  subtotalPaise,
  totalPaise,
  isVoid,
}: Bill): string {
  const lineTexts = lines.map(
    (line) =>
      `${line.qty} x ${line.packSize} of ${line.productId} at ${line.pricePaise} for ${line.monthly?.dayCount ?? 'each'} with ${line.gstRatePercent}% = ${line.amountPaise}`,
  );
  return `customer ${customerId} ${fromDate} to ${toDate} ${isVoid ? 'void' : 'final'} subtotal ${subtotalPaise} total ${totalPaise}: ${lineTexts.sort().join('; ')}`;
}

function describeAccount(
  customerId: string,
  account: Record<keyof Account, number | null>,
): string {
  return `customer ${customerId} owes ${account.balancePaise}, deposit ${account.depositPaise}, bottles ${account.bottleCount}`;
}

export async function checkBooks(simulation: Simulation): Promise<void> {
  const { model } = simulation;
  const owner = getOwnerPhone(simulation);
  const { items } = await owner.runtime.api.get('/invoices', { query: { limit: PAGE_SIZE } });
  const bills = items
    .filter(({ status }) => status !== 'draft')
    .map((invoice) => ({
      ...invoice,
      fromDate: invoice.periodStartDate,
      toDate: invoice.periodEndDate,
      isVoid: invoice.status === 'void',
    }));
  compareDescriptions(simulation, 'bill', model.bills.map(describeBill), bills.map(describeBill));

  await syncPhone(owner);
  compareDescriptions(
    simulation,
    'account',
    [...model.customers.keys()].map((id) => describeAccount(id, predictAccount(model, id))),
    (await listPhoneRows(owner, 'customers')).map((customer) =>
      describeAccount(customer.id, customer),
    ),
  );
}

/** Each disputed mark has been in Needs review, and no other mark waits there as a dispute. */
export async function checkDisputes(simulation: Simulation): Promise<void> {
  const { backend, businessId, model } = simulation;
  const describeMark = (
    date: string,
    subscriptionId: string | null | undefined,
    time: number | string,
  ): string => `${date} ${subscriptionId ?? 'order'} marked at ${new Date(time).toISOString()}`;
  const expected = [...model.lines.values()].flatMap((line) =>
    listDisputedMarks(line).map((mark) => describeMark(line.date, line.subscriptionId, mark.time)),
  );
  const actual = (await backend.database.listReviewItems(businessId)).flatMap(
    ({ deliveryId, status, change }) => {
      if (!deliveryId || change.entity !== 'delivery') return [];
      const { date, lines, markedAt } = change.payload;
      return { status, description: describeMark(date, lines[0]?.subscriptionId, markedAt) };
    },
  );
  const decided = actual
    .filter(({ status }) => status !== 'pending')
    .map((item) => item.description);
  const decidedLines = [...model.lines.values()]
    .filter((line) => line.acceptedTime !== undefined)
    .map((line) => `${line.date} ${line.subscriptionId ?? 'order'}`);
  const isUndecided = (description: string): boolean =>
    ![...decided, ...decidedLines].some((prefix) => description.startsWith(prefix));
  compareDescriptions(
    simulation,
    'dispute',
    expected.filter(isUndecided),
    actual.map((item) => item.description).filter(isUndecided),
  );
}
