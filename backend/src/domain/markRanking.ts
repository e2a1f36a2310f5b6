import { z } from 'zod';
import { getBusinessDate } from './dates.ts';
import { DELIVERY_LINE_STATUSES, SHIFTS, SKIP_REASONS, type DeliveryLineStatus } from './enums.ts';
import { idField, timestampField } from './fields.ts';
import { addQuantities } from './quantities.ts';
import { countIssuedContainers } from './returnableTxn.ts';

// Every function here depends on the set of a line's marks, and not on their order.

export const markSchema = z
  .object({
    id: idField,
    status: z
      .enum(DELIVERY_LINE_STATUSES)
      .describe('`pending` for a quantity set without a status.'),
    productId: idField,
    shift: z.enum(SHIFTS),
    expectedQty: z.number(),
    extraQty: z.number(),
    returnedCount: z.int().optional().describe('The empties taken back in exchange.'),
    skipReason: z.enum(SKIP_REASONS).nullable(),
    markSource: z.enum(['manual', 'bulk']),
    markedBy: idField.nullable(),
    markedAt: timestampField,
    seenMarkId: idField.nullable().describe("The mark that the line showed on its author's phone."),
  })
  .meta({ id: 'Mark' });
export type Mark = z.infer<typeof markSchema>;

export function isQuantityOnly(mark: Mark): boolean {
  return mark.status === 'pending';
}

export function isBulkDelivery(mark: {
  status?: DeliveryLineStatus;
  markSource: string | null;
}): boolean {
  return mark.markSource === 'bulk' && mark.status === 'delivered';
}

function isTap(mark: Mark): boolean {
  return mark.markSource === 'manual' && !isQuantityOnly(mark);
}

/** A quantity that was set before the line's `date` is a request, and says nothing of the door. */
function isDoorQuantity(mark: Mark, date: string): boolean {
  return isQuantityOnly(mark) && mark.expectedQty > 0 && getBusinessDate(mark.markedAt) >= date;
}

export function compareMarkTimes(
  first: { markedAt: string },
  second: { markedAt: string },
): number {
  return Date.parse(first.markedAt) - Date.parse(second.markedAt);
}

/** True if the author of `successor` knew of `mark`, having seen it or made it. */
function isReplacedBy(mark: Mark, successor: Mark): boolean {
  if (successor.markSource === 'bulk' || (isQuantityOnly(successor) && !isQuantityOnly(mark)))
    return false;
  const isOwnCorrection =
    successor.markedBy === mark.markedBy && compareMarkTimes(successor, mark) > 0;
  return isOwnCorrection || successor.seenMarkId === mark.id;
}

function isReplaced(mark: Mark, marks: readonly Mark[]): boolean {
  return marks.some((successor) => isReplacedBy(mark, successor));
}

/** Only Close account makes a bulk skip. It outranks Mark the rest, which would bill the line. */
function getPrecedence(mark: Mark): number {
  if (isQuantityOnly(mark)) return 0;
  if (isBulkDelivery(mark)) return 1;
  return isTap(mark) ? 3 : 2;
}

/** Without a count of its own, it takes back the empties of the bulk marks, up to what it gives. */
function completeQuantity(mark: Mark, bulkMarks: readonly Mark[]): Mark {
  const bulkCounts = bulkMarks.flatMap(({ returnedCount }) => returnedCount ?? []);
  if (mark.returnedCount !== undefined || bulkCounts.length === 0) {
    return { ...mark, status: 'delivered' };
  }
  const issued = countIssuedContainers(addQuantities(mark.expectedQty, mark.extraQty));
  return { ...mark, status: 'delivered', returnedCount: Math.min(issued, Math.max(...bulkCounts)) };
}

/** Returns the marks, best first. A door quantity that a bulk mark completes is returned as a tap. */
export function rankMarks(storedMarks: readonly Mark[], date: string): Mark[] {
  const bulkMarks = storedMarks.filter(isBulkDelivery);
  const marks = storedMarks.map((mark): Mark =>
    bulkMarks.length > 0 && isDoorQuantity(mark, date) && !isReplaced(mark, storedMarks)
      ? completeQuantity(mark, bulkMarks)
      : mark,
  );
  return [...marks].sort(
    (first, second) =>
      getPrecedence(second) - getPrecedence(first) ||
      Number(isReplaced(first, marks)) - Number(isReplaced(second, marks)) ||
      // A bulk mark fills a pending line, so the earlier one counts.
      compareMarkTimes(first, second) * (first.markSource === 'bulk' ? 1 : -1) ||
      (first.id < second.id ? 1 : -1),
  );
}

/** Equal for two marks that hand over the same goods. */
function getGoodsKey(mark: Mark): string {
  const quantity = mark.status === 'skipped' ? 0 : addQuantities(mark.expectedQty, mark.extraQty);
  return quantity === 0 ? '' : `${mark.productId}:${quantity}`;
}

/** A mark without a count says nothing of the empties. */
function disagreeOnEmpties(
  { returnedCount: first }: Mark,
  { returnedCount: second }: Mark,
): boolean {
  return first !== undefined && second !== undefined && first !== second;
}

/** A mark that is not in the books, although nobody who knew of it overruled it. */
export interface Dispute {
  reason: 'MARK_CONFLICT' | 'DELIVERY_STOPPED';
  mark: Mark;
}

function listConflictingMarks(storedMarks: readonly Mark[], date: string): Mark[] {
  const marks = rankMarks(storedMarks, date);
  const [winner] = marks;
  if (!winner || !isTap(winner)) return [];
  const isConflicting = (mark: Mark): boolean =>
    mark.markedBy !== winner.markedBy &&
    (getGoodsKey(mark) !== getGoodsKey(winner) || disagreeOnEmpties(mark, winner));

  const taps = marks.filter(
    (mark) => (isTap(mark) || isDoorQuantity(mark, date)) && !isReplaced(mark, marks),
  );
  // The quantity may have been a request by phone that never reached the person on the round.
  const bulkMarks = marks.filter(isBulkDelivery);
  const isUnconfirmedQuantity =
    storedMarks.some((mark) => mark.id === winner.id && isQuantityOnly(mark)) &&
    bulkMarks.every(isConflicting);
  const firstBulkMarks = bulkMarks.filter((mark) => !isReplaced(mark, marks)).slice(0, 1);
  return [...taps.filter(isConflicting), ...(isUnconfirmedQuantity ? firstBulkMarks : [])];
}

export function listDisputes(line: {
  date: string;
  status: DeliveryLineStatus;
  marks: readonly Mark[] | null;
}): Dispute[] {
  if (line.marks === null) return [];
  const marks = rankMarks(line.marks, line.date);
  const bulkMark = marks.find(isBulkDelivery);
  if (bulkMark && line.status !== 'delivered' && !marks.some(isTap)) {
    return [{ reason: 'DELIVERY_STOPPED', mark: bulkMark }];
  }
  return listConflictingMarks(line.marks, line.date).map((mark) => ({
    reason: 'MARK_CONFLICT',
    mark,
  }));
}
