import { z } from 'zod';
import { sumBy } from './collections.ts';
import type { Delivery } from './delivery.ts';
import { idField, restrictedAmountField, timestampField } from './fields.ts';
import { subtractQuantities } from './quantities.ts';

/** An adjustment of a billed delivery. */
export const lineCorrectionSchema = z
  .object({
    previousQty: z.number(),
    deliveredQty: z.number(),
    returnedCount: z.int().nullable().describe('The empties taken back, once corrected.'),
    unitPricePaise: restrictedAmountField,
    amountPaise: restrictedAmountField,
    createdBy: idField,
    createdAt: timestampField,
  })
  .meta({ id: 'LineCorrection' });
export type LineCorrection = z.infer<typeof lineCorrectionSchema>;

type CorrectableLine = Pick<Delivery, 'expectedQty' | 'corrections'>;

/** Returns the stored `line` with what was really delivered. It keeps the origin of its mark. */
export function applyCorrections<Line extends CorrectableLine>(line: Line): Line {
  const latest = line.corrections?.at(-1);
  if (!latest) return line;
  const { deliveredQty, returnedCount, unitPricePaise } = latest;
  const isDelivered = deliveredQty > 0;
  return {
    ...line,
    deliveredQty,
    returnedCount,
    unitPricePaise,
    status: isDelivered ? 'delivered' : 'skipped',
    extraQty: isDelivered ? subtractQuantities(deliveredQty, line.expectedQty) : 0,
    skipReason: isDelivered ? null : 'other',
  };
}

export function sumCorrectionPaise({ corrections }: Pick<Delivery, 'corrections'>): number {
  return sumBy(corrections ?? [], (correction) => correction.amountPaise ?? 0);
}
