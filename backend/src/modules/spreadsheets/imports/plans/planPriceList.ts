import { createPutEffect, type Change } from '../../../../domain/changes.ts';
import { groupBy } from '../../../../domain/collections.ts';
import { createPriceVersion } from '../../../../domain/priceEdits.ts';
import type { PriceKey, PriceVersion } from '../../../../domain/priceVersion.ts';
import { isSamePrice, type Price } from '../cells/amounts.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { PlanContext } from './context.ts';
import { mergeField } from './mergeValues.ts';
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

export function buildPriceVersion(key: PriceKey, price: Price): PriceVersion {
  return createPriceVersion({ ...key, ...price });
}

/** Of a stored product, only the price changes. */
export function planPriceList(context: PlanContext, rows: readonly ParsedRow[]): PriceListPlan {
  const productsByRow = resolveProducts(context, rows);
  const entries = [...groupBy(rows, (row) => productsByRow.get(row))].flatMap(
    ([product, productRows]) => {
      if (product?.isNew) return { product, listPrice: product.listPrice };
      const listPrice = product && mergeField(context.diagnostics, productRows, 'listPrice');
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
  const key = { productId: product.id, customerId: null, effectiveFrom: today };
  const price = createPutEffect('priceVersions', buildPriceVersion(key, listPrice));
  return product.isNew ? [createPutEffect('products', product), price] : [price];
}
