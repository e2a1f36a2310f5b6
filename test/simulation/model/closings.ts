import { getDeliveredQuantity } from './accounts';
import { addDays } from './calendar';
import { ASSUMED_MARK_TIME } from './marks';
import { getRouteIdOn, isAssumedRoute } from './schedule';
import {
  listUnreversed,
  sumValues,
  type Closing,
  type Line,
  type Model,
  type StockEntry,
} from './state';

// The goods that are missing at the end of a round, and the cash that its member still holds.

export function saveClosing(model: Model, closing: Closing): void {
  const key = `${closing.memberId} ${closing.date} ${closing.shift}`;
  const previous = model.closings.get(key);
  if (previous && previous.time > closing.time) return;
  const firstTime = previous && !previous.isReversed ? previous.firstTime : closing.time;
  model.closings.set(key, { ...closing, firstTime });
}

/** In the order in which the rounds were closed. */
function listClosings(model: Model): Closing[] {
  return [...model.closings.values()]
    .filter((closing) => !closing.isReversed)
    .sort((first, second) => first.firstTime - second.firstTime);
}

/** The customer's route at the start of the day. */
function getCarriedRouteId(model: Model, { customerId, date }: Line): string | null {
  return (
    getRouteIdOn(model, customerId, addDays(date, -1)) ?? getRouteIdOn(model, customerId, date)
  );
}

function findCarrierId(model: Model, line: Line): string | undefined {
  const { markerId, date, outcome } = line;
  if (markerId && model.staffIds.has(markerId)) return markerId;
  const memberIds = listClosings(model)
    .filter((closing) => closing.date === date && closing.shift === outcome.shift)
    .filter((closing) => closing.routeIds.includes(getCarriedRouteId(model, line)))
    .map((closing) => closing.memberId);
  return memberIds.find((id) => id === markerId) ?? memberIds[0];
}

/** A pending line of an assumed route counts as delivered. */
function getCarriedQuantity(model: Model, line: Line): number {
  const willBeAssumed =
    line.outcome.status === 'pending' &&
    !line.withdrawnTimes.includes(ASSUMED_MARK_TIME) &&
    isAssumedRoute(model, getCarriedRouteId(model, line), line.date);
  return willBeAssumed ? line.outcome.quantity : getDeliveredQuantity(line);
}

export function listDamagedGoods(model: Model): StockEntry[] {
  return listClosings(model).flatMap(({ date, counts }) =>
    counts.map(({ productId, damagedQty }) => ({ productId, date, qty: -damagedQty })),
  );
}

export function listShortGoods(model: Model): StockEntry[] {
  return listClosings(model).flatMap(({ memberId, date, shift, counts }) => {
    const lines = [...model.lines.values()].filter(
      (line) =>
        line.date === date &&
        line.outcome.shift === shift &&
        findCarrierId(model, line) === memberId,
    );
    return counts.map(({ productId, loadedQty, returnedQty, damagedQty }) => {
      const deliveredQty = sumValues(
        lines.filter((line) => line.outcome.productId === productId),
        (line) => getCarriedQuantity(model, line),
      );
      return {
        productId,
        date,
        qty: -Math.max(0, loadedQty - deliveredQty - returnedQty - damagedQty),
      };
    });
  });
}

/** Counts from the date of the member's first closing. */
export function predictCarriedPaise(model: Model, memberId: string): number {
  const closings = listClosings(model).filter((closing) => closing.memberId === memberId);
  const sumAmounts = (entries: readonly { date: string; amountPaise: number }[]): number =>
    sumValues(entries, ({ date, amountPaise }) =>
      closings.some((closing) => closing.date <= date) ? amountPaise : 0,
    );
  const receipts = [...model.entries.values()].flatMap(({ cash }) =>
    cash?.memberId === memberId ? cash : [],
  );
  const expenses = listUnreversed(model, model.expenses).filter(
    ({ payerId }) => payerId === memberId,
  );
  return (
    sumAmounts(receipts) -
    sumAmounts(expenses) -
    sumValues(closings, (closing) => closing.handedOverPaise)
  );
}
