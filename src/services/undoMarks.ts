import { getBusinessDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import { compareMarkTimes, isBulkDelivery, isQuantityOnly, type Mark } from '@domain/markRanking';
import { ASSUMED_MARK_ID, listMarks, type LineChange } from '@domain/marks';

type NamedMark = Pick<Mark, 'id' | 'markedAt'>;

interface UndoTarget {
  line: Delivery;
  mark: NamedMark;
}

function findLatest<Item extends { markedAt: string }>(items: readonly Item[]): Item | undefined {
  return [...items].sort(compareMarkTimes).pop();
}

export function hasMark(line: Delivery, markId: string): boolean {
  return listMarks(line).some((mark) => mark.id === markId);
}

export function findLatestBulkMark(lines: readonly Delivery[], memberId: string): Mark | undefined {
  return findLatest(
    lines.flatMap(listMarks).filter((mark) => isBulkDelivery(mark) && mark.markedBy === memberId),
  );
}

/** Where a bulk mark completed a quantity, Undo withdraws the bulk mark and keeps the quantity. */
function findUndoableMark(line: Delivery, memberId: string): NamedMark | undefined {
  const { status, markSource, markId, markedAt } = line;
  if (status === 'pending' || markedAt === null) return undefined;
  if (markSource === 'assumed') return { id: ASSUMED_MARK_ID, markedAt };
  const marks = listMarks(line).filter((mark) => !isQuantityOnly(mark));
  return (
    marks.find((mark) => mark.id === markId) ?? findLatestBulkMark([line], memberId) ?? marks[0]
  );
}

/** Returns the lines of the latest action. Marks that were stored without an id share only a time. */
export function listLatestUndoTargets(lines: readonly Delivery[], memberId: string): UndoTarget[] {
  const targets = lines.flatMap((line) => {
    const mark = findUndoableMark(line, memberId);
    return mark ? { line, mark } : [];
  });
  const latest = findLatest(targets.map(({ mark }) => mark));
  return targets.filter(({ line, mark }) =>
    mark.id === line.id ? mark.markedAt === latest?.markedAt : mark.id === latest?.id,
  );
}

/** Returns the orders that the targets' marks created, as a sale at the door. */
export function listSoldLines(targets: readonly UndoTarget[]): Delivery[] {
  return targets.flatMap(({ line, mark }) => (line.saleId === mark.id ? line : []));
}

function buildWithdrawal(
  line: Delivery,
  marks: readonly NamedMark[],
  withdrawsAssumedMark: boolean,
): Partial<LineChange> {
  const markIds = new Set(marks.map((mark) => mark.id));
  if (withdrawsAssumedMark) markIds.add(ASSUMED_MARK_ID);
  // A mark that was queued without an id gets one only on the server, so it cannot be named.
  return { status: 'pending', withdrawnMarkIds: markIds.has(line.id) ? undefined : [...markIds] };
}

/** A mark made by the line's day replaced no assumed mark, so a later Undo must not cause one. */
export function buildUndo(line: Delivery, mark: NamedMark, today: string): Partial<LineChange> {
  return buildWithdrawal(
    line,
    [mark],
    line.date < today && getBusinessDate(mark.markedAt) <= line.date,
  );
}

/** Makes the line pending, whatever marks it has. */
export function buildReset(line: Delivery, today: string): Partial<LineChange> {
  const marks = listMarks(line).filter((mark) => !isQuantityOnly(mark));
  return buildWithdrawal(line, marks, line.date < today);
}
