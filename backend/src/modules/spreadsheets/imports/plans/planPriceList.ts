import { createPutEffect, type Change } from '../../../../domain/changes.ts';
import { groupBy } from '../../../../domain/collections.ts';
import { createPriceVersion } from '../../../../domain/priceEdits.ts';
import { buildWeekdayAmounts, listWeekdayOverrides } from '../../../../domain/prices.ts';
import { isSamePrice, splitPriceCell, type Price } from '../cells/amounts.ts';
import { combinePriceChanges } from '../cells/ownPrices.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { PlanContext } from './context.ts';
import { mergeField } from './mergeValues.ts';
import { toPackPrice } from './packaging.ts';
import { resolveProducts, type ResolvedProduct } from './resolveProducts.ts';

/** A new product, or a stored product whose list price changes. */
export interface CatalogueChange {
  product: ResolvedProduct;
  listPrice: Price;
}

export interface PriceListPlan {
  changes: CatalogueChange[];
  unchangedCount: number;
}

/** The daily price, weekday prices and monthly rate each stay as stored unless the row names them. */
function mergeListPrice(
  { diagnostics }: PlanContext,
  rows: readonly [ParsedRow, ...ParsedRow[]],
  product: ResolvedProduct,
): Price | undefined {
  const [row] = rows;
  const value = mergeField(diagnostics, rows, 'listPrice');
  const stated = value && toPackPrice(diagnostics, { row, field: 'listPrice', value }, product);
  if (!stated) return undefined;
  const { monthlyPricePaise = product.listPrice.monthlyPricePaise } = stated;
  const { dailyText } = splitPriceCell(row.texts.listPrice ?? '');
  if (!dailyText) return { ...product.listPrice, monthlyPricePaise };
  const price = { ...stated, monthlyPricePaise };
  if (dailyText.includes(';')) return price;
  const overrides = listWeekdayOverrides(
    product.listPrice.pricePaise,
    product.listPrice.weekdayPricesPaise,
  );
  return { ...price, weekdayPricesPaise: buildWeekdayAmounts(price.pricePaise, overrides) };
}

/** Of a stored product, only the price changes. */
export function planPriceList(context: PlanContext, rows: readonly ParsedRow[]): PriceListPlan {
  const productsByRow = resolveProducts(context, rows);
  const entries = [...groupBy(rows, (row) => productsByRow.get(row))].flatMap(
    ([product, productRows]) => {
      if (product?.isNew) return { product, listPrice: product.listPrice };
      const listPrice = product && mergeListPrice(context, productRows, product);
      return listPrice ? { product, listPrice } : [];
    },
  );
  const changes = entries.filter(
    ({ product, listPrice }) => product.isNew || !isSamePrice(listPrice, product.listPrice),
  );
  return { changes, unchangedCount: entries.length - changes.length };
}

/** Inserts the product if it is new, and sets its list price from `today`. */
export function planCatalogueChange(
  { product, listPrice }: CatalogueChange,
  today: string,
): Change[] {
  const prices = combinePriceChanges(
    { ...listPrice, effectiveFrom: today },
    product.listPriceChanges,
  )
    .map((change) => createPriceVersion({ ...change, productId: product.id, customerId: null }))
    .map((version) => createPutEffect('priceVersions', version));
  return product.isNew ? [createPutEffect('products', product), ...prices] : prices;
}
