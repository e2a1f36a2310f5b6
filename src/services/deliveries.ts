import type { Delivery } from '@domain/delivery';
import type { DeliveryLineStatus, Shift, SkipReason } from '@domain/enums';
import type { LineChange } from '@domain/marks';
import { addQuantities } from '@domain/quantities';

import { orderBasket, sellBasket } from './basket';
import { changeLines, readCurrentLines } from './deliveryChanges';
import type { ServiceContext } from './serviceContext';
import {
  buildReset,
  buildUndo,
  findLatestBulkMark,
  hasMark,
  listLatestUndoTargets,
  listSoldLines,
} from './undoMarks';

interface MarkInput {
  lines: readonly Delivery[];
  status: Exclude<DeliveryLineStatus, 'pending'>;
  skipReason?: SkipReason;
}

interface EmptiesStep {
  line: Delivery;
  /** Added to the stored count, so that no quick tap is lost, or else to `shownCount`. */
  difference: number;
  shownCount: number;
  maxCount: number;
}

interface OrderInput {
  customerId: string;
  productId: string;
  date: string;
  quantity: number;
  shift?: Shift;
  isDelivered?: boolean;
}

/** Ignores lines that already have this manual mark, so a double tap queues one item. */
export function markStop(
  context: ServiceContext,
  { lines, status, skipReason }: MarkInput,
): Promise<void> {
  return changeLines(context, lines, (line) => {
    const isRepeat =
      line.status === status &&
      line.markSource === 'manual' &&
      line.skipReason === (skipReason ?? line.skipReason);
    return isRepeat ? null : { status, skipReason };
  });
}

/**
 * Withdraws the stop's latest action, which may have marked several lines. Resolves with true if an
 * earlier mark shows in its place. A sale's orders are cancelled, so that no bulk mark bills them.
 */
export async function undoStop(
  context: ServiceContext,
  { lines }: { lines: readonly Delivery[] },
): Promise<boolean> {
  const { transaction, memberId, today } = context;
  const targets = listLatestUndoTargets(await readCurrentLines(transaction, lines), memberId);
  const changesByLineId = new Map(
    targets.map(({ line, mark }) => [line.id, buildUndo(line, mark, today)]),
  );
  const undoneLines = targets.map(({ line }) => line);
  await changeLines(context, undoneLines, (line) => changesByLineId.get(line.id) ?? null);
  const soldLines = listSoldLines(targets);
  if (soldLines.length > 0) {
    await changeLines(context, soldLines, (line) =>
      line.status === 'pending' ? { expectedQty: 0, extraQty: 0 } : null,
    );
  }
  return (await readCurrentLines(transaction, undoneLines)).some(
    (line) => line.status !== 'pending',
  );
}

/** Withdraws the member's latest Mark the rest from each of `lines` that it reached. */
export async function undoMarkRest(
  context: ServiceContext,
  { lines }: { lines: readonly Delivery[] },
): Promise<void> {
  const { transaction, memberId, today } = context;
  const mark = findLatestBulkMark(await readCurrentLines(transaction, lines), memberId);
  await changeLines(context, lines, (line) =>
    mark && hasMark(line, mark.id) ? buildUndo(line, mark, today) : null,
  );
}

/** Fills the lines that are still pending. They may belong to many customers and dates. */
export function markRestDelivered(
  context: ServiceContext,
  { lines }: { lines: readonly Delivery[] },
): Promise<void> {
  return changeLines(
    context,
    lines,
    (line) => (line.status === 'pending' ? { status: 'delivered' } : null),
    'bulk',
  );
}

/** Adds the signed `quantity` to the line's stored extra, so that no quick tap is lost. */
export function addExtra(
  context: ServiceContext,
  { line, quantity }: { line: Delivery; quantity: number },
): Promise<void> {
  return changeLines(context, [line], ({ extraQty }) => ({
    extraQty: addQuantities(extraQty, quantity),
  }));
}

/** Sets the empties that a pending line takes back once it is delivered. */
export function planEmpties(
  context: ServiceContext,
  { line, shownCount, difference, maxCount }: EmptiesStep,
): Promise<void> {
  return changeLines(context, [line], ({ returnedCount }) => ({
    returnedCount: Math.min(maxCount, Math.max(0, (returnedCount ?? shownCount) + difference)),
  }));
}

type LineEdit = { line: Delivery } & Partial<LineChange>;

/** Returns what is left of `edit` once a line that it makes pending has lost its marks. */
function getRemainingChange(
  line: Delivery,
  edit: LineEdit | undefined,
): Partial<LineChange> | null {
  if (edit?.status !== 'pending') return edit ?? null;
  const { expectedQty = line.expectedQty, extraQty = line.extraQty } = edit;
  return expectedQty === line.expectedQty && extraQty === line.extraQty
    ? null
    : { expectedQty, extraQty };
}

/** Sets the given fields of each line. An omitted field keeps its value. */
export async function editLines(
  context: ServiceContext,
  edits: readonly LineEdit[],
): Promise<void> {
  const unmarkedLines = edits.filter((edit) => edit.status === 'pending').map(({ line }) => line);
  if (unmarkedLines.length > 0) {
    await changeLines(context, unmarkedLines, (line) =>
      line.status === 'pending' ? null : buildReset(line, context.today),
    );
  }
  const editsByLineId = new Map(edits.map((edit) => [edit.line.id, edit]));
  await changeLines(
    context,
    edits.map(({ line }) => line),
    (line) => getRemainingChange(line, editsByLineId.get(line.id)),
  );
}

/** A one-off order is a delivery without a subscription. */
export function addOrder(context: ServiceContext, input: OrderInput): Promise<void> {
  const { customerId, date, productId, quantity, shift = 'morning' } = input;
  const basket = { customerId, date, shift, items: [{ productId, quantity }] };
  return input.isDelivered ? sellBasket(context, basket) : orderBasket(context, basket);
}
