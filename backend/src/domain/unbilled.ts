import { z } from 'zod';
import { groupBy, sumBy } from './collections.ts';
import type { Customer } from './customer.ts';
import { getMonth } from './dates.ts';
import { idField, monthField } from './fields.ts';
import { calculateLineAmountPaise } from './money.ts';
import { sumQuantities } from './quantities.ts';
import type { Effect } from './changes.ts';

const unbilledLineSchema = z.object({
  productId: idField,
  pricePaise: z.int(),
  gstRatePercent: z.number(),
  qty: z.number(),
});
type UnbilledLine = z.infer<typeof unbilledLineSchema>;

/** The lines and the monthly charge that the customer's next invoice for `month` would have. */
export const unbilledMonthSchema = z
  .object({
    month: monthField,
    chargePaise: z.int(),
    lines: z.array(unbilledLineSchema),
    monthlyPaise: z
      .int()
      .optional()
      .describe('What monthly rates add through today. Absent without a day at such a rate.'),
  })
  .meta({ id: 'UnbilledMonth' });
export type UnbilledMonth = z.infer<typeof unbilledMonthSchema>;

/** `qty` is the signed difference on `date`. `monthlyPaise` replaces the month's amount through `date`. */
export type UnbilledChange = (UnbilledLine | { monthlyPaise: number | null }) & { date: string };

export function affectsMonthlyAmounts({ table }: Effect): boolean {
  return ['subscriptions', 'subscriptionVersions', 'pauses', 'priceVersions'].includes(table);
}

export function setsMonthlyRate(effect: Effect): boolean {
  return effect.kind === 'put' && typeof effect.row.monthlyPricePaise === 'number';
}

export function sumUnbilledMonths(months: readonly UnbilledMonth[]): number {
  return sumBy(
    months,
    ({ chargePaise, lines, monthlyPaise = 0 }) =>
      chargePaise +
      monthlyPaise +
      sumBy(lines, (line) => calculateLineAmountPaise(line.qty, line.pricePaise)),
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
  const unbilledMonths = [...months].sort().flatMap<UnbilledMonth>((month) => {
    const endDates = lockedThroughDates.filter((endDate) => getMonth(endDate) === month);
    const previous = previousMonths.find((candidate) => candidate.month === month);
    const monthChanges = changes.filter(
      ({ date }) => getMonth(date) === month && endDates.every((endDate) => date > endDate),
    );
    const lines = mergeLines([
      ...(previous?.lines ?? []),
      ...monthChanges.filter((change) => 'qty' in change),
    ]);
    const latest = monthChanges.filter((change) => 'monthlyPaise' in change).at(-1) ?? previous;
    const monthlyPaise = latest?.monthlyPaise ?? null;
    const chargePaise = endDates.length > 0 ? 0 : (monthlyChargePaise ?? defaultChargePaise);
    if (monthlyPaise !== null) return { month, chargePaise, lines, monthlyPaise };
    return lines.length > 0 ? { month, chargePaise, lines } : [];
  });
  return { ...customer, unbilledMonths, unbilledPaise: sumUnbilledMonths(unbilledMonths) };
}
