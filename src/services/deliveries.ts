import type { Delivery } from '@domain/delivery';
import type { DeliveryLineStatus, Shift, SkipReason } from '@domain/enums';
import { positiveLineQuantityField } from '@domain/fields';
import { parseInput } from '@domain/httpError';
import type { LineChange } from '@domain/marks';
import { addQuantities } from '@domain/quantities';
import { z } from 'zod';

import { changeLines, enqueueDeliveries } from './deliveryChanges';
import type { ServiceContext } from './serviceContext';

interface MarkInput {
  lines: readonly Delivery[];
  status: Exclude<DeliveryLineStatus, 'pending'>;
  skipReason?: SkipReason;
}

interface OrderInput {
  customerId: string;
  productId: string;
  date: string;
  quantity: number;
  shift?: Shift;
  isDelivered?: boolean;
}

const orderSchema = z.object({ quantity: positiveLineQuantityField });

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

export function undoStop(
  context: ServiceContext,
  { lines }: { lines: readonly Delivery[] },
): Promise<void> {
  return changeLines(context, lines, (line) =>
    line.status === 'pending' ? null : { status: 'pending' },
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

/** Sets the given fields of each line. An omitted field keeps its value. */
export function editLines(
  context: ServiceContext,
  edits: readonly ({ line: Delivery } & Partial<LineChange>)[],
): Promise<void> {
  const editsByLineId = new Map(edits.map((edit) => [edit.line.id, edit]));
  return changeLines(
    context,
    edits.map(({ line }) => line),
    (line) => editsByLineId.get(line.id) ?? null,
  );
}

/** A one-off order is a delivery without a subscription. */
export function addOrder(context: ServiceContext, input: OrderInput): Promise<void> {
  const { customerId, date, productId, shift = 'morning' } = input;
  const expectedQty = parseInput(orderSchema, input).quantity;
  const status = input.isDelivered ? 'delivered' : undefined;
  const line = { id: context.createUuid(), productId, shift, status, expectedQty } as const;
  return enqueueDeliveries(
    context,
    [{ customerId, date, markedAt: context.now, lines: [line] }],
    [],
  );
}
