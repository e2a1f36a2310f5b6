import { z } from 'zod';
import { groupBy, sumBy } from './collections.ts';
import type { Customer } from './customer.ts';
import { getMonth } from './dates.ts';
import { idField, monthField } from './fields.ts';
import { calculateLineAmountPaise } from './money.ts';
import { sumQuantities } from './quantities.ts';

const unbilledLineSchema = z.object({
  productId: idField,
  pricePaise: z.int(),
  gstRatePercent: z.number(),
  qty: z.number(),
});
type UnbilledLine = z.infer<typeof unbilledLineSchema>;

/** The lines and the monthly charge that the customer's next invoice for `month` would have. */
export const unbilledMonthSchema = z
  .object({ month: monthField, chargePaise: z.int(), lines: z.array(unbilledLineSchema) })
  .meta({ id: 'UnbilledMonth' });
export type UnbilledMonth = z.infer<typeof unbilledMonthSchema>;

/** `qty` is the signed difference on `date`. */
export type UnbilledChange = UnbilledLine & { date: string };

export function sumUnbilledMonths(months: readonly UnbilledMonth[]): number {
  return sumBy(
    months,
    ({ chargePaise, lines }) =>
      chargePaise + sumBy(lines, (line) => calculateLineAmountPaise(line.qty, line.pricePaise)),
  );
}

/** The ledger balance plus the unbilled deliveries. Null for a member without `view_billing`. */
export function getRunningBalancePaise({
  balancePaise,
  unbilledPaise,
}: Pick<Customer, 'balancePaise' | 'unbilledPaise'>): number | null {
  return balancePaise === null ? null : balancePaise + (unbilledPaise ?? 0);
}

/** A month's advance reaches this share with about a week left. */
const LOW_ADVANCE_USED_SHARE = 0.75;

/** Also true once the unbilled deliveries exceed the advance. */
export function isAdvanceLow({ balancePaise, unbilledPaise }: Customer): boolean {
  const advancePaise = -(balancePaise ?? 0);
  return advancePaise > 0 && (unbilledPaise ?? 0) >= advancePaise * LOW_ADVANCE_USED_SHARE;
}

function mergeLines(lines: readonly UnbilledLine[]): UnbilledLine[] {
  const groups = groupBy(
    lines,
    (line) => `${line.productId}:${line.pricePaise}:${line.gstRatePercent}`,
  );
  return [...groups.values()]
    .map((group) => {
      const [{ productId, pricePaise, gstRatePercent }] = group;
      const qty = sumQuantities(group.map((line) => line.qty));
      return { productId, pricePaise, gstRatePercent, qty };
    })
    .filter((line) => line.qty > 0)
    .sort(
      (first, second) =>
        first.productId.localeCompare(second.productId) ||
        first.pricePaise - second.pricePaise ||
        first.gstRatePercent - second.gstRatePercent,
    );
}

/** Ignores a change on a locked date: the server sends that mark to Needs review. */
export function applyUnbilledChanges(
  customer: Customer,
  changes: readonly UnbilledChange[],
  defaultChargePaise: number,
): Customer {
  const { unbilledMonths: previousMonths, lockedThroughDates, monthlyChargePaise } = customer;
  if (!previousMonths) return customer;
  const months = new Set([
    ...previousMonths.map(({ month }) => month),
    ...changes.map(({ date }) => getMonth(date)),
  ]);
  const unbilledMonths = [...months].sort().flatMap((month) => {
    const endDates = lockedThroughDates.filter((endDate) => getMonth(endDate) === month);
    const lines = mergeLines([
      ...(previousMonths.find((previous) => previous.month === month)?.lines ?? []),
      ...changes.filter(
        ({ date }) => getMonth(date) === month && endDates.every((endDate) => date > endDate),
      ),
    ]);
    const chargePaise = endDates.length > 0 ? 0 : (monthlyChargePaise ?? defaultChargePaise);
    return lines.length > 0 ? { month, chargePaise, lines } : [];
  });
  return { ...customer, unbilledMonths, unbilledPaise: sumUnbilledMonths(unbilledMonths) };
}
