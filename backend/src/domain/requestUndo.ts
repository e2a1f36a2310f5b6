import { createQuantityWrite, type DayWrite, type PlanContext } from './dayChanges.ts';
import type { Delivery } from './delivery.ts';
import { isCancelledLine } from './deliveryLines.ts';
import { getPlannedQuantity } from './marks.ts';
import type { Pause } from './pause.ts';
import type { Acceptance, RequestRows } from './requestWrites.ts';

// Rows are recorded by their content and not their id: a pause or an order that a withdrawal
// restores has a new id, and one that a member has edited since must not match.

const PAUSE_KEYS = ['subscriptionId', 'fromDate', 'toDate'] as const;
const LINE_KEYS = ['date', 'subscriptionId', 'productId', 'shift'] as const;

type PauseContent = Partial<Pick<Pause, (typeof PAUSE_KEYS)[number]>>;

interface QuantityChange extends Partial<Pick<Delivery, (typeof LINE_KEYS)[number]>> {
  /** Null for a subscription line that followed its schedule. */
  previousQty: number | null;
  quantity: number;
}

/** What accepting a request changed. */
export interface AppliedChanges {
  createdPauses: PauseContent[];
  deletedPauses: PauseContent[];
  quantities: QuantityChange[];
}

function getPreviousQuantity(line: Delivery | undefined): number | null {
  if (!line) return 0;
  return line.subscriptionId !== null && line.extraQty === 0 ? null : getPlannedQuantity(line);
}

export function listAppliedChanges(
  { writes, lines }: Acceptance,
  { schedules }: RequestRows,
): AppliedChanges {
  const pauses = writes.flatMap(({ entity, payload }) => (entity === 'pause' ? payload : []));
  const stops = writes.flatMap(({ entity, payload }) => (entity === 'delivery' ? payload : []));
  return {
    createdPauses: pauses.filter(({ isDeleted }) => !isDeleted),
    deletedPauses: schedules
      .flatMap((schedule) => schedule.pauses)
      .filter((stored) => pauses.some(({ id, isDeleted }) => isDeleted && id === stored.id)),
    quantities: stops.flatMap(({ date, lines: changedLines }) =>
      changedLines.map(({ id, subscriptionId, productId, shift, expectedQty, extraQty = 0 }) => ({
        date,
        subscriptionId,
        productId,
        shift,
        previousQty: getPreviousQuantity(lines.find((line) => line.id === id)),
        quantity: getPlannedQuantity({ expectedQty, extraQty }),
      })),
    ),
  };
}

function planQuantityUndo(
  change: QuantityChange,
  storedLines: readonly Delivery[],
  context: PlanContext,
): DayWrite[] {
  const line = storedLines.find(
    (stored) =>
      LINE_KEYS.every((key) => stored[key] === change[key]) &&
      getPlannedQuantity(stored) === change.quantity,
  );
  if (!line) return [];
  const quantity = change.previousQty ?? line.expectedQty;
  if (line.subscriptionId !== null || !isCancelledLine(line))
    return [createQuantityWrite(line, quantity, context)];

  // A cancelled order stays cancelled, so a new one replaces it.
  const { customerId, date, productId, shift, salePricePaise } = line;
  const order = { id: context.createUuid(), productId, shift, expectedQty: quantity };
  const lines = [{ ...order, salePricePaise: salePricePaise ?? undefined }];
  return [{ entity: 'delivery', payload: { customerId, date, markedAt: context.now, lines } }];
}

/** Returns the writes that revert `changes`, apart from rows that a member has changed since. */
export function planWithdrawal(
  changes: AppliedChanges,
  { schedules, storedLines }: RequestRows,
  context: PlanContext,
): DayWrite[] {
  const storedPauses = schedules.flatMap((schedule) => schedule.pauses);
  const pauses = [
    ...changes.createdPauses.flatMap((created) => {
      const stored = storedPauses.find((row) =>
        PAUSE_KEYS.every((key) => row[key] === created[key]),
      );
      return stored ? { id: stored.id, isDeleted: true } : [];
    }),
    ...changes.deletedPauses.map((deleted) => ({ ...deleted, id: context.createUuid() })),
  ];
  return [
    ...pauses.map((payload): DayWrite => ({ entity: 'pause', payload })),
    ...changes.quantities.flatMap((change) => planQuantityUndo(change, storedLines, context)),
  ];
}
