import { getRegularQuantity, startsLongerPause, type DayItem, type DayLine } from './dayItems.ts';
import type { Delivery } from './delivery.ts';
import { createPendingLine } from './deliveryLines.ts';
import type { PayloadInput } from './entities.ts';
import { getPlannedQuantity, listMarks } from './marks.ts';
import { addQuantities, subtractQuantities } from './quantities.ts';

/** A request for one date. `quantity` is signed, and `reset` restores the item's `regularQty`. */
export type DayChange = { kind: 'none' } | { kind: 'add'; quantity: number } | { kind: 'reset' };

export type DayWrite =
  | { entity: 'pause'; payload: PayloadInput<'pause'> }
  | { entity: 'delivery'; payload: PayloadInput<'delivery'> };

export interface PlanContext {
  /** An ISO 8601 timestamp. */
  now: string;
  createUuid(): string;
}

export function createQuantityWrite(
  line: Delivery,
  quantity: number,
  { now }: PlanContext,
): DayWrite {
  const { id, customerId, date, subscriptionId, productId, shift } = line;
  const expectedQty = subscriptionId === null ? quantity : line.expectedQty;
  const extraQty = subtractQuantities(quantity, expectedQty);
  const seenMarkId = line.markId ?? listMarks(line)[0]?.id ?? null;
  const lines = [{ id, subscriptionId, productId, shift, expectedQty, extraQty, seenMarkId }];
  return { entity: 'delivery', payload: { customerId, date, markedAt: now, lines } };
}

/** A `quantity` of 0 pauses a subscription for the date, and cancels an order. */
function planLineQuantity(dayLine: DayLine, quantity: number, context: PlanContext): DayWrite[] {
  const { line, startingPauses } = dayLine;
  const { subscriptionId, date } = line;
  if (quantity === dayLine.quantity) return [];
  if (quantity === 0 && subscriptionId !== null) {
    const payload = { id: context.createUuid(), subscriptionId, fromDate: date, toDate: date };
    return [{ entity: 'pause', payload }];
  }
  return [
    ...startingPauses.map(({ id }): DayWrite => ({
      entity: 'pause',
      payload: { id, isDeleted: true },
    })),
    ...(quantity === getPlannedQuantity(line)
      ? []
      : [createQuantityWrite(line, quantity, context)]),
  ];
}

/** Adds a one-off order if no line is due, so that a longer pause or a holiday stays whole. */
function planIncrease(item: DayItem, quantity: number, context: PlanContext): DayWrite[] {
  const dayLine = item.lines.find((candidate) => !startsLongerPause(candidate));
  if (dayLine) return planLineQuantity(dayLine, addQuantities(dayLine.quantity, quantity), context);
  const order = createPendingLine({
    ...item,
    id: context.createUuid(),
    subscriptionId: null,
    expectedQty: quantity,
  });
  return [createQuantityWrite(order, quantity, context)];
}

/** Reduces orders before subscription lines, and stops at 0. */
function planDecrease(item: DayItem, quantity: number, context: PlanContext): DayWrite[] {
  const writes: DayWrite[] = [];
  let remainingQty = quantity;
  for (const dayLine of [...item.lines].reverse()) {
    const removedQty = Math.min(remainingQty, dayLine.quantity);
    remainingQty = subtractQuantities(remainingQty, removedQty);
    writes.push(
      ...planLineQuantity(dayLine, subtractQuantities(dayLine.quantity, removedQty), context),
    );
  }
  return writes;
}

/** Returns the outbox writes to apply in order. A marked item gets none. */
export function planDayChange(item: DayItem, change: DayChange, context: PlanContext): DayWrite[] {
  if (item.isMarked) return [];
  switch (change.kind) {
    case 'none':
      return planDecrease(item, item.quantity, context);
    case 'add':
      return change.quantity > 0
        ? planIncrease(item, change.quantity, context)
        : planDecrease(item, -change.quantity, context);
    case 'reset':
      return item.lines.flatMap((dayLine) =>
        planLineQuantity(dayLine, getRegularQuantity(dayLine), context),
      );
  }
}
