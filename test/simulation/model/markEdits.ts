import { describeGoods, findWinningMark, getOutcome, listMarks } from './marks';
import { getLine, isPending, listLines, type LineKey } from './rounds';
import { getScheduledGoods } from './schedule';
import { isBilled, type Line, type Mark, type Model, type Outcome } from './state';

// What people record on a line.

function openLine(model: Model, key: LineKey, { productId, shift, scheduledQuantity }: Mark): Line {
  const isOrder = key.subscriptionId === null;
  const line = getLine(model, key, { productId, shift, quantity: isOrder ? scheduledQuantity : 0 });
  if (isOrder && scheduledQuantity === 0) line.scheduled.quantity = 0;
  const { quantity } = key.subscriptionId
    ? getScheduledGoods(model, key.subscriptionId, key.date)
    : line.scheduled;
  const isConfirmed =
    isBilled(model, key.customerId, key.date) &&
    (model.arrival.isAccepted || line.outcome.status === 'delivered');
  line.isStopped = quantity === 0 && !isConfirmed;
  line.version = model.arrival.version;
  if (model.arrival.isAccepted && isBilled(model, key.customerId, key.date)) line.isDecided = true;
  return line;
}

/** A billed line keeps the mark that it was billed with, if `fields` would hand over the same goods. */
function changeMarks(model: Model, line: Line, fields: Partial<Line>): void {
  const changed = { ...line, ...fields };
  const describeDelivery = (outcome: Outcome): string =>
    outcome.status === 'pending' ? 'nothing' : describeGoods(outcome);
  const agreesWithBill =
    isBilled(model, line.customerId, line.date) &&
    findWinningMark(changed) !== findWinningMark(line) &&
    describeDelivery(getOutcome(changed)) === describeDelivery(line.outcome);
  if (!agreesWithBill || model.arrival.isAccepted) Object.assign(line, fields);
}

/** Also places an order, or cancels one with a `scheduledQuantity` of 0. */
export function addMark(model: Model, key: LineKey, mark: Mark): void {
  const lineCount = model.lines.size;
  const line = openLine(model, key, mark);
  const isNewOrder = key.subscriptionId === null && model.lines.size > lineCount;
  if (!isNewOrder || mark.status !== 'pending')
    changeMarks(model, line, { marks: [...line.marks, mark] });
}

export function withdrawMarks(model: Model, key: LineKey, undo: Mark, times: number[]): void {
  const line = openLine(model, key, undo);
  changeMarks(model, line, { withdrawnTimes: [...line.withdrawnTimes, ...times] });
}

/** Makes `mark` a tap over the one in the books: a correction, or a disputed mark that is accepted. */
export function overruleMarks(model: Model, key: LineKey, mark: Mark): void {
  const line = openLine(model, key, mark);
  const time = Math.max(mark.time, ...listMarks(line).map((other) => other.time + 1));
  line.marks.push({ ...mark, time, isBulk: false, seenTime: findWinningMark(line)?.time });
}

/** The owner's Mark the rest of a month, or the skips of Close account. */
export function markPendingLines(
  model: Model,
  customerId: string,
  isDateIncluded: (date: string) => boolean,
  fields: Pick<Mark, 'status' | 'memberId'>,
): void {
  for (const line of listLines(model, customerId)) {
    if (!isPending(line) || !isDateIncluded(line.date) || isBilled(model, customerId, line.date))
      continue;
    const scheduledQuantity = line.scheduled.quantity;
    line.marks.push({
      ...line.outcome,
      ...fields,
      scheduledQuantity,
      time: model.now,
      isBulk: true,
    });
    line.version = model.arrival.version;
  }
}
