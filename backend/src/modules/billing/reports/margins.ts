import { groupBy, sumBy } from '../../../domain/collections.ts';
import type { DeliveredGoods } from './profitQuery.ts';
import type { Profit } from './profitSchemas.ts';
import type { MonthReport } from './schemas.ts';

type Margins = Pick<Profit, 'byProduct' | 'byRoute' | 'uncostedProducts'>;
type RouteShare = Omit<Profit['byRoute'][number], 'marginPaise'>;

/** Splits `totalPaise` in proportion to `weights`. Rounding the running total keeps the sum exact. */
function allocatePaise(totalPaise: number, weights: readonly number[]): number[] {
  const totalWeight = sumBy(weights, (weight) => weight);
  let runningPaise = 0;
  return weights.map((weight) => {
    const previousPaise = Math.round(runningPaise);
    runningPaise += totalPaise * (totalWeight === 0 ? 1 / weights.length : weight / totalWeight);
    return Math.round(runningPaise) - previousPaise;
  });
}

function removeTax(amountPaise: number, goods: readonly DeliveredGoods[]): number {
  const weight = sumBy(goods, (row) => row.weight);
  if (weight === 0) return amountPaise;
  return Math.round(amountPaise * (sumBy(goods, (row) => row.netWeight) / weight));
}

/** Spreads one product's cost, and the part of its sales that is not counted, over its routes. */
function listRouteShares(
  goods: readonly DeliveredGoods[],
  totals: { excludedPaise: number; costPaise: number },
): RouteShare[] {
  const excluded = allocatePaise(
    totals.excludedPaise,
    goods.map((row) => row.weight),
  );
  const costs = allocatePaise(
    totals.costPaise,
    goods.map((row) => row.costPaise ?? 0),
  );
  return goods.map(({ routeId, routeName }, index) => ({
    id: routeId,
    name: routeName,
    salesPaise: -(excluded[index] ?? 0),
    costPaise: costs[index] ?? 0,
  }));
}

function sumRouteShares(shares: readonly RouteShare[]): RouteShare[] {
  return [...groupBy(shares, (share) => share.id)]
    .map(([id, group]) => ({
      id,
      name: group[0].name,
      salesPaise: sumBy(group, (share) => share.salesPaise),
      costPaise: sumBy(group, (share) => share.costPaise),
    }))
    .filter(({ salesPaise, costPaise }) => salesPaise !== 0 || costPaise !== 0);
}

/** Largest margin first. */
function addMargins<Row extends RouteShare>(
  rows: readonly Row[],
): (Row & { marginPaise: number })[] {
  return rows
    .map((row) => ({ ...row, marginPaise: row.salesPaise - row.costPaise }))
    .sort((first, second) => second.marginPaise - first.marginPaise);
}

/**
 * Starts from the report's `sales`, so that the margins round as invoices do, and takes out tax and
 * the products without a cost. `byProduct` and `byRoute` have the same totals.
 */
export function calculateMargins(
  sales: Pick<MonthReport['sales'], 'byProduct' | 'byRoute'>,
  deliveredGoods: readonly DeliveredGoods[],
): Margins {
  const goodsByProductId = groupBy(deliveredGoods, (row) => row.productId);
  const products = sales.byProduct.map(({ id, name, amountPaise }) => {
    const goods: DeliveredGoods[] = goodsByProductId.get(id) ?? [];
    const hasCost = goods.some((row) => row.costPaise !== null);
    const salesPaise = removeTax(amountPaise, goods);
    const costPaise = Math.round(sumBy(goods, (row) => row.costPaise ?? 0));
    const excludedPaise = hasCost ? amountPaise - salesPaise : amountPaise;
    const routeShares = listRouteShares(goods, { excludedPaise, costPaise });
    return { hasCost, routeShares, totals: { id, name, salesPaise, costPaise } };
  });
  const routeSales = sales.byRoute.map(({ id, name, amountPaise }) => ({
    id,
    name,
    salesPaise: amountPaise,
    costPaise: 0,
  }));
  return {
    byProduct: addMargins(products.flatMap(({ hasCost, totals }) => (hasCost ? totals : []))),
    byRoute: addMargins(
      sumRouteShares([...routeSales, ...products.flatMap((product) => product.routeShares)]),
    ),
    uncostedProducts: products.flatMap(({ hasCost, totals: { id, name, salesPaise } }) =>
      hasCost ? [] : { id, name, salesPaise },
    ),
  };
}
