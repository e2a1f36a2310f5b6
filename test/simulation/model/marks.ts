import { getDate } from './calendar';
import type { Arrival } from './editOrder';
import type { Line, Mark, Outcome } from './state';

// Which of a line's marks counts, and which the owner must be shown.

/** An Undo names this time to withdraw the assumed mark. */
export const ASSUMED_MARK_TIME = 0;

/** Oldest first. */
export function listMarks({ marks, withdrawnTimes }: Line): Mark[] {
  return marks
    .filter(({ time }) => !withdrawnTimes.includes(time))
    .sort((first, second) => first.time - second.time);
}

function isTap({ isBulk, status }: Mark): boolean {
  return !isBulk && status !== 'pending';
}

function isMarkRest({ isBulk, status }: Mark): boolean {
  return isBulk && status === 'delivered';
}

function isDoorQuantity({ status, time, scheduledQuantity }: Mark, { date }: Line): boolean {
  return status === 'pending' && scheduledQuantity > 0 && getDate(time) >= date;
}

/** Mark the rest completes a quantity that was set at the door, which then counts as a tap. */
function findLastTap(line: Line): Mark | undefined {
  const marks = listMarks(line);
  const isCompleted = marks.some(isMarkRest);
  return marks.findLast((mark) => isTap(mark) || (isCompleted && isDoorQuantity(mark, line)));
}

/** The last tap, or else Close account's skip, or else the first Mark the rest. */
export function findWinningMark(line: Line): Mark | undefined {
  const marks = listMarks(line);
  return (
    findLastTap(line) ??
    marks.find(({ status }) => status === 'skipped') ??
    (line.isStopped ? undefined : marks.find(isMarkRest))
  );
}

function findRequest(line: Line): Mark | undefined {
  return listMarks(line).findLast(({ status }) => status === 'pending');
}

export function findShownMark(line: Line): Mark | undefined {
  return findWinningMark(line) ?? findRequest(line);
}

/** True if Mark the rest delivered the line, and the sender of `arrival` had not seen it as it is. */
export function hasUnseenMarkRest(line: Line, { memberId, seenVersion }: Arrival): boolean {
  const mark = findWinningMark(line);
  const isOwnLine =
    line.withdrawnTimes.length === 0 && line.marks.every((other) => other.memberId === memberId);
  return mark !== undefined && isMarkRest(mark) && !isOwnLine && line.version > seenVersion;
}

/** A door quantity without a count takes back what Mark the rest did, up to what it gives. */
function getReturnedCount(line: Line, mark: Mark): number | undefined {
  if (mark.status === 'skipped') return undefined;
  if (mark.status === 'delivered' || mark.returnedCount !== undefined) return mark.returnedCount;
  const counts = listMarks(line)
    .filter(isMarkRest)
    .flatMap((other) => other.returnedCount ?? []);
  return counts.length > 0 ? Math.min(Math.ceil(mark.quantity), Math.max(...counts)) : undefined;
}

export function getOutcome(line: Line): Outcome {
  const winner = findWinningMark(line);
  if (winner) {
    const status = winner.status === 'skipped' ? 'skipped' : 'delivered';
    return { ...winner, status, returnedCount: getReturnedCount(line, winner) };
  }
  // A quantity set for one day is a total, and stays while that day is due.
  const request = findRequest(line);
  const isRequested =
    request &&
    (line.subscriptionId === null || request.quantity !== request.scheduledQuantity) &&
    line.scheduled.quantity > 0;
  const { quantity } = isRequested ? request : line.scheduled;
  const status = line.isAssumed ? 'delivered' : 'pending';
  return { ...line.scheduled, quantity, status, returnedCount: request?.returnedCount };
}

export function describeGoods({ status, quantity, productId }: Outcome): string {
  return status === 'skipped' || quantity === 0 ? 'nothing' : `${quantity} ${productId}`;
}

function differInEmpties(line: Line, first: Mark, second: Mark): boolean {
  return new Set([first, second].flatMap((mark) => getReturnedCount(line, mark) ?? [])).size > 1;
}

/** True if someone who knew of the mark, having seen or made it, recorded another. */
function isOverruled(mark: Mark, marks: readonly Mark[]): boolean {
  return marks.some(
    (later) =>
      later.time > mark.time &&
      (isTap(later) || (later.status === 'pending' && mark.status === 'pending')) &&
      (later.memberId === mark.memberId || later.seenTime === mark.time),
  );
}

/** The marks that are not in the books although nobody overruled them knowingly. */
export function listDisputedMarks(correctedLine: Line): Mark[] {
  const line = {
    ...correctedLine,
    marks: correctedLine.marks.filter((mark) => !mark.isCorrection),
  };
  const marks = listMarks(line);
  const restMarks = marks.filter(isMarkRest);
  const tap = findLastTap(line);
  if (!tap) return getOutcome(line).status === 'delivered' ? [] : restMarks.slice(0, 1);
  const isConflicting = (mark: Mark): boolean =>
    mark.memberId !== tap.memberId &&
    (describeGoods(mark) !== describeGoods(tap) || differInEmpties(line, mark, tap));
  const isUnconfirmed = tap.status === 'pending' && restMarks.every(isConflicting);
  return marks
    .filter((mark) => isTap(mark) || isDoorQuantity(mark, line))
    .filter((mark) => isConflicting(mark) && !isOverruled(mark, marks))
    .concat(restMarks.filter((mark) => isUnconfirmed && !isOverruled(mark, marks)).slice(0, 1));
}
