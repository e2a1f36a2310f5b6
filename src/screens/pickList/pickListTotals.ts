import { groupBy, indexById } from '@domain/collections';
import { getPlannedQuantity } from '@domain/marks';
import { sumQuantities } from '@domain/quantities';

import type { ProductSummary } from '../../hooks/queries/rounds';
import type { StopLine } from '../../services/stops';

export interface ProductTotal {
  product: ProductSummary;
  /** Expected quantities plus known extras. */
  quantity: number;
  /** The part of `quantity` that is not marked yet. */
  pendingQuantity: number;
}

export interface CategoryTotals {
  /** Empty for products without a category. */
  category: string;
  totals: ProductTotal[];
}

function sumPlannedQuantities(lines: readonly StopLine[]): number {
  return sumQuantities(lines.map(getPlannedQuantity));
}

/** Sorted by category, then by product name. */
export function calculatePickList(lines: readonly StopLine[]): CategoryTotals[] {
  const linesByProductId = groupBy(lines, (line) => line.productId);
  const productTotals = [...indexById(lines.map((line) => line.product)).values()]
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
  return [...groupBy(productTotals, ({ product }) => product.category)].map(
    ([category, totals]) => ({ category, totals }),
  );
}
