import { groupBy, indexById } from '@domain/collections';
import { getPlannedQuantity } from '@domain/marks';
import { sumQuantities } from '@domain/quantities';

import type { ProductSummary } from '../../hooks/queries/rounds';
import type { ProductLine } from '../../services/plannedLines';

export interface ProductTotal {
  product: ProductSummary;
  /** Expected quantities plus known extras. */
  quantity: number;
  /** The part of `quantity` that is not marked yet. */
  pendingQuantity: number;
}

export interface PickListSection {
  /** Empty for products without a category. */
  title: string;
  totals: ProductTotal[];
  isSkipped: boolean;
}

function sumPlannedQuantities(lines: readonly ProductLine[]): number {
  return sumQuantities(lines.map(getPlannedQuantity));
}

/** Sorted by category, then by product name. */
function calculateProductTotals(lines: readonly ProductLine[]): ProductTotal[] {
  const linesByProductId = groupBy(lines, (line) => line.productId);
  return [...indexById(lines.map((line) => line.product)).values()]
    .sort(
      (first, second) =>
        first.category.localeCompare(second.category) || first.name.localeCompare(second.name),
    )
    .map((product) => {
      const productLines = linesByProductId.get(product.id) ?? [];
      return {
        product,
        quantity: sumPlannedQuantities(productLines),
        pendingQuantity: sumPlannedQuantities(
          productLines.filter(({ status }) => status === 'pending'),
        ),
      };
    })
    .filter(({ quantity }) => quantity > 0);
}

/** One section for each category, then one titled `skippedTitle` if any line was skipped. */
export function calculatePickList(
  lines: readonly ProductLine[],
  skippedTitle: string,
): PickListSection[] {
  const productTotals = calculateProductTotals(lines.filter(({ status }) => status !== 'skipped'));
  const skippedTotals = calculateProductTotals(lines.filter(({ status }) => status === 'skipped'));
  const sections = [...groupBy(productTotals, ({ product }) => product.category)].map(
    ([title, totals]) => ({ title, totals, isSkipped: false }),
  );
  if (skippedTotals.length === 0) return sections;
  return [...sections, { title: skippedTitle, totals: skippedTotals, isSkipped: true }];
}
