import { z } from 'zod';
import { groupBy } from './collections.ts';
import { invoiceLineSchema, type DailyQuantity, type InvoiceLine } from './invoiceSnapshot.ts';
import { addQuantities } from './quantities.ts';

const gridProductSchema = invoiceLineSchema.pick({
  productId: true,
  name: true,
  unit: true,
  packSize: true,
});
type GridProduct = z.infer<typeof gridProductSchema>;

/** The sum of the corrections to one product on one billed day. */
export const dailyCorrectionSchema = z
  .object({
    ...gridProductSchema.shape,
    date: z.iso.date(),
    changeQty: z.number(),
    amountPaise: z.int(),
  })
  .meta({ id: 'DailyCorrection' });
export type DailyCorrection = z.infer<typeof dailyCorrectionSchema>;

interface InvoiceDays {
  lines: readonly InvoiceLine[];
  dailyQuantities: readonly DailyQuantity[];
  dailyCorrections: readonly DailyCorrection[];
}

export interface ProductDays extends GridProduct {
  daysByDate: Map<string, { qty: number; isCorrected: boolean }>;
}

/** An invoice's day grid, with the quantities after corrections. */
export function buildDayGrid({
  lines,
  dailyQuantities,
  dailyCorrections,
}: InvoiceDays): ProductDays[] {
  const groups = groupBy<GridProduct, string>(
    [...lines, ...dailyCorrections],
    (row) => row.productId,
  );
  return [...groups].map(([productId, [{ name, unit, packSize }]]) => {
    const isOfProduct = (day: { productId: string }): boolean => day.productId === productId;
    const daysByDate = new Map(
      dailyQuantities
        .filter(isOfProduct)
        .map(({ date, qty }) => [date, { qty, isCorrected: false }]),
    );
    for (const { date, changeQty } of dailyCorrections.filter(isOfProduct)) {
      const qty = addQuantities(daysByDate.get(date)?.qty ?? 0, changeQty);
      daysByDate.set(date, { qty, isCorrected: true });
    }
    return { productId, name, unit, packSize, daysByDate };
  });
}
