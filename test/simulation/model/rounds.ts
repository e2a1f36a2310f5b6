import { addDays, getDate, listDates } from './calendar';
import { ASSUMED_MARK_TIME, findWinningMark, getOutcome } from './marks';
import { getCoveredQuantity } from './monthlyRates';
import { getMarkPricePaise } from './prices';
import { getRouteIdOn, getScheduledGoods, isAssumedRoute } from './schedule';
import { getEntry, isBilled, type Goods, type Line, type Model } from './state';

// Each day's lines, as the schedule and the marks leave them.

export const PREDICTED_DAY_COUNT = 6;

export interface LineKey extends Pick<Line, 'customerId' | 'subscriptionId' | 'date'> {
  /** Read only for a one-off order. */
  id?: string;
}

/** Creates a missing line with `scheduled`. */
export function getLine(
  model: Model,
  { id = '', customerId, subscriptionId, date }: LineKey,
  scheduled: Goods,
): Line {
  const key = `${subscriptionId ?? id} ${date}`;
  const line: Line = model.lines.get(key) ?? {
    id: subscriptionId ?? id,
    customerId,
    subscriptionId,
    date,
    scheduled,
    marks: [],
    withdrawnTimes: [],
    version: 0,
    isStopped: false,
    isAssumed: false,
    isOnAssumedRoute: false,
    outcome: { ...scheduled, status: 'pending' },
    price: null,
    coveredQuantity: 0,
    billedPaise: 0,
  };
  model.lines.set(key, line);
  return line;
}

export function isPending({ outcome, scheduled }: Line): boolean {
  return outcome.status === 'pending' && scheduled.quantity > 0;
}

/** The lines that the rounds of all dates show. */
export function predictRounds(model: Model): Line[] {
  return [...model.lines.values()].filter(
    (line) => line.outcome.status !== 'pending' || isPending(line),
  );
}

function isOnAssumedRoute(model: Model, { customerId, date }: Line): boolean {
  return isAssumedRoute(model, getRouteIdOn(model, customerId, date), date);
}

export function followSchedule(model: Model, line: Line): void {
  const { subscriptionId, date } = line;
  if (subscriptionId) {
    const subscription = getEntry(model.subscriptions, subscriptionId);
    line.coveredQuantity = getCoveredQuantity(model, subscription, date);
    // Close account settled the days before it as they were, unless the end is then moved back.
    const { closedDate, endDate } = subscription;
    if (line.isAssumed && closedDate && date < closedDate && date <= (endDate ?? date)) return;
    line.scheduled = getScheduledGoods(model, subscriptionId, date);
  }
  const isDue = line.scheduled.quantity > 0;
  line.isStopped &&= !isDue;
  // A change of route that arrived while the day was billed does not undo its delivery.
  const staysAssumed = line.isAssumed && !line.isOnAssumedRoute;
  line.isAssumed =
    isDue && date < getDate(model.now) && (staysAssumed || isOnAssumedRoute(model, line));
}

/** A billed line no longer follows the schedule. */
function updateLine(model: Model, line: Line): void {
  const isUnbilled = !isBilled(model, line.customerId, line.date);
  if (isUnbilled) followSchedule(model, line);
  line.isOnAssumedRoute = line.isAssumed && isOnAssumedRoute(model, line);
  const winner = findWinningMark(line);
  if (isUnbilled) line.markerId = winner?.memberId;
  if (winner || line.withdrawnTimes.includes(ASSUMED_MARK_TIME)) line.isAssumed = false;
  line.outcome = getOutcome(line);

  const { status, productId } = line.outcome;
  if (status === 'pending' || line.price?.productId !== productId) line.price = null;
  if (status !== 'delivered' || line.price) return;
  const time = winner?.time ?? model.now;
  line.price = {
    productId,
    time,
    pricePaise: line.salePricePaise ?? getMarkPricePaise(model, { ...line, productId }, time),
  };
}

/** Call after each change to the model, and after a day has ended. */
export function updateLines(model: Model): void {
  const lastDate = addDays(getDate(model.now), PREDICTED_DAY_COUNT);
  for (const {
    id: subscriptionId,
    customerId,
    startDate,
    productId,
    shift,
  } of model.subscriptions.values()) {
    for (const date of listDates(startDate, lastDate)) {
      getLine(model, { customerId, subscriptionId, date }, { productId, shift, quantity: 0 });
    }
  }
  for (const line of model.lines.values()) updateLine(model, line);
}
