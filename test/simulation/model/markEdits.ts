import { countExchanged, sortByVisit } from './bottles';
import { getDate } from './calendar';
import { findShownMark, findWinningMark, getOutcome, listMarks } from './marks';
import { getLine, isPending, type LineKey } from './rounds';
import { getRouteIdOn, getScheduledGoods, isAssumedRoute } from './schedule';
import { isBilled, listLines, type Line, type Mark, type Model } from './state';

// What people record on a line.

function isDeactivated({ deactivatedDates }: Model, { customerId, outcome, date }: Line): boolean {
  return [customerId, outcome.productId]
    .flatMap((id) => deactivatedDates.get(id) ?? [])
    .some((deactivatedDate) => deactivatedDate <= date);
}

function openLine(
  model: Model,
  key: LineKey,
  { productId, shift, scheduledQuantity, time }: Mark,
): Line {
  const isOrder = key.subscriptionId === null;
  const line = getLine(model, key, { productId, shift, quantity: isOrder ? scheduledQuantity : 0 });
  const isLate = isBilled(model, key.customerId, key.date);
  const { isAccepted } = model.arrival;
  if (isOrder && scheduledQuantity === 0) line.scheduled.quantity = 0;
  // An assumed day stays due after Close account, and a billed one after any edit.
  const { quantity } =
    key.subscriptionId && !line.isAssumed && !isLate
      ? getScheduledGoods(model, key.subscriptionId, key.date)
      : line.scheduled;
  const isStopped = quantity === 0 || (isOrder && isDeactivated(model, line));
  const isCancelled = quantity === 0 && line.outcome.status === 'pending';
  line.isStopped =
    isLate && (isAccepted || line.outcome.status === 'delivered') ? isCancelled : isStopped;
  line.version = model.arrival.version;
  if (isLate && isAccepted) line.acceptedTime = time;
  return line;
}

/** On an assumed route, an accepted item that leaves a billed line unmarked leaves it delivered. */
function assumeBilledLine(model: Model, line: Line): void {
  const { customerId, date, scheduled } = line;
  const isDue = scheduled.quantity > 0 && date < getDate(model.now);
  line.isAssumed = isDue && isAssumedRoute(model, getRouteIdOn(model, customerId, date), date);
}

function addOverrulingMark(line: Line, mark: Mark): void {
  const time = Math.max(mark.time, ...listMarks(line).map((other) => other.time + 1));
  line.marks.push({ ...mark, time, isBulk: false, seenTime: findShownMark(line)?.time });
}

/** A billed line keeps a late mark that agrees with its bill, beneath the owner's corrections. */
function changeBilledMarks(line: Line, fields: Partial<Line>): void {
  const { marks } = Object.assign(line, fields);
  line.marks = marks.filter((mark) => !mark.isCorrection);
  if (line.acceptedTime === undefined) line.markerId = findWinningMark(line)?.memberId;
  for (const mark of marks) if (mark.isCorrection) addOverrulingMark(line, mark);
}

function changeMarks(model: Model, line: Line, fields: Partial<Line>): void {
  const isLate = isBilled(model, line.customerId, line.date);
  if (isLate && !model.arrival.isAccepted) changeBilledMarks(line, fields);
  else Object.assign(line, fields);
  // An order that a person cancelled stays cancelled, even when Mark the rest is accepted after its bill.
  line.isStopped ||=
    !line.subscriptionId &&
    listMarks(line).some(
      ({ status, scheduledQuantity }) => status === 'pending' && scheduledQuantity === 0,
    );
  if (!line.subscriptionId && line.isStopped && !findWinningMark(line)) line.scheduled.quantity = 0;
  if (isLate && model.arrival.isAccepted) assumeBilledLine(model, line);
}

/** Also places an order, or cancels one with a `scheduledQuantity` of 0. */
export function addMark(model: Model, key: LineKey, mark: Mark): void {
  const lineCount = model.lines.size;
  const line = openLine(model, key, mark);
  const isNewOrder = key.subscriptionId === null && model.lines.size > lineCount;
  if (isNewOrder) line.salePricePaise = mark.salePricePaise;
  if (!isNewOrder || mark.status !== 'pending' || mark.quantity !== mark.scheduledQuantity)
    changeMarks(model, line, { marks: [...line.marks, mark] });
  else if (line.acceptedTime !== undefined) assumeBilledLine(model, line);
  else if (line.isStopped) line.scheduled.quantity = 0;
}

export function withdrawMarks(model: Model, key: LineKey, undo: Mark, times: number[]): void {
  const line = openLine(model, key, undo);
  changeMarks(model, line, { withdrawnTimes: [...line.withdrawnTimes, ...times] });
}

/** Makes `mark` a tap over the one in the books: a correction, or a disputed mark that is accepted. */
export function overruleMarks(model: Model, key: LineKey, mark: Mark): void {
  addOverrulingMark(openLine(model, key, mark), mark);
}

/** The owner's Mark the rest of a month, or the skips of Close account. */
export function markPendingLines(
  model: Model,
  customerId: string,
  isDateIncluded: (date: string) => boolean,
  fields: Pick<Mark, 'status' | 'memberId'>,
): void {
  for (const line of sortByVisit(listLines(model, customerId))) {
    if (!isPending(line) || !isDateIncluded(line.date) || isBilled(model, customerId, line.date))
      continue;
    const scheduledQuantity = line.scheduled.quantity;
    const returnedCount = countExchanged(model, line, line.outcome);
    line.marks.push({
      ...line.outcome,
      ...fields,
      returnedCount,
      scheduledQuantity,
      time: model.now,
      isBulk: true,
    });
    line.counted = { ...getOutcome(line), isAssumed: false };
    line.version = model.arrival.version;
  }
}
