import type { Delivery } from '@domain/delivery';
import { DELIVERY_LINE_STATUSES, SKIP_REASONS } from '@domain/enums';
import { containerCountField, lineQuantityField } from '@domain/fields';
import { getPlannedQuantity, type LineChange } from '@domain/marks';
import { subtractQuantities } from '@domain/quantities';
import { z } from 'zod';

const lineValuesSchema = z.object({
  /** `cancelled` applies to one-off orders only. */
  status: z.enum([...DELIVERY_LINE_STATUSES, 'cancelled']),
  quantity: lineQuantityField,
  /** Null until the member sets it. */
  returnedCount: containerCountField.nullable(),
  skipReason: z.enum(SKIP_REASONS),
});
export type LineValues = z.infer<typeof lineValuesSchema>;

export const lineFormSchema = z.object({ lines: z.array(lineValuesSchema) });
export type LineFormValues = z.infer<typeof lineFormSchema>;

export function toLineValues(line: Delivery): LineValues {
  return {
    status: line.status,
    quantity: getPlannedQuantity(line),
    returnedCount: null,
    skipReason: line.skipReason ?? 'customer_away',
  };
}

/** Returns null when `values` equal the line, so that an untouched line is not sent again. */
export function toLineChange(line: Delivery, values: LineValues): Partial<LineChange> | null {
  const initial = toLineValues(line);
  if (
    values.status === initial.status &&
    values.quantity === initial.quantity &&
    values.returnedCount === null &&
    values.skipReason === initial.skipReason
  ) {
    return null;
  }
  const newStatus = values.status === 'cancelled' ? 'pending' : values.status;
  // Sending `pending` for a line that stays pending would undo a mark made on another phone.
  const status = newStatus === line.status ? undefined : newStatus;
  if (values.status === 'cancelled') return { status, expectedQty: 0, extraQty: 0 };
  return {
    status,
    extraQty: subtractQuantities(values.quantity, line.expectedQty),
    returnedCount: newStatus === 'delivered' ? (values.returnedCount ?? undefined) : undefined,
    skipReason: newStatus === 'skipped' ? values.skipReason : null,
  };
}
