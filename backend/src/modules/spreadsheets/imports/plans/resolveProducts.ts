import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../domain/collections.ts';
import { hasPermission } from '../../../../domain/permissions.ts';
import { findPriceVersion } from '../../../../domain/prices.ts';
import { PRODUCT_DEFAULTS, type Product } from '../../../../domain/product.ts';
import type { Packaging } from '../../../../domain/quantities.ts';
import { toPrice, type Price } from '../cells/amounts.ts';
import { toMatchKey } from '../cells/matchKey.ts';
import { getPackagingKey } from '../cells/measures.ts';
import { reportError } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import type { PlanContext } from './context.ts';
import { mergeField } from './mergeValues.ts';

export interface ResolvedProduct extends Product {
  /** Today's stored price, or the file's for a new product. */
  listPrice: Price;
  isNew: boolean;
}

type RowGroup = [ParsedRow, ...ParsedRow[]];

/** Products by every key that a row can name them with. */
type ProductIndex = Map<string, ResolvedProduct[]>;

function getPackaging({ values }: ParsedRow): Packaging | null {
  const unit = values.packSize?.unit ?? values.unit;
  return unit ? { unit, packSize: values.packSize?.value ?? PRODUCT_DEFAULTS.packSize } : null;
}

function getProductKey(name: string, packaging: Packaging | null): string {
  return `${toMatchKey(name)}|${packaging ? getPackagingKey(packaging) : ''}`;
}

function addToIndex(index: ProductIndex, product: ResolvedProduct): void {
  const { name, packSize, unit } = product;
  const keys = [
    getProductKey(name, product),
    getProductKey(name, null),
    getProductKey(`${name} ${packSize} ${unit}`, null),
  ];
  for (const key of keys) index.set(key, [...(index.get(key) ?? []), product]);
}

function indexStoredProducts({ products, listPrices, today }: PlanContext): ProductIndex {
  const index: ProductIndex = new Map();
  for (const product of products) {
    const version = findPriceVersion(listPrices, {
      productId: product.id,
      customerId: null,
      date: today,
    });
    addToIndex(index, { ...product, listPrice: toPrice(version), isNew: false });
  }
  return index;
}

function selectProduct(
  { diagnostics }: PlanContext,
  candidates: readonly ResolvedProduct[],
  row: ParsedRow,
): ResolvedProduct | null {
  const [product, otherProduct] = candidates.filter((candidate) => candidate.active);
  if (product && !otherProduct) return product;
  reportError(diagnostics, product ? 'PRODUCT_AMBIGUOUS' : 'PRODUCT_INACTIVE', row, 'product');
  return null;
}

function buildNewProduct(
  { diagnostics, member }: PlanContext,
  rows: RowGroup,
): ResolvedProduct | null {
  const [firstRow] = rows;
  if (!hasPermission(member, 'manage_catalogue')) {
    reportError(diagnostics, 'NEW_PRODUCT_FORBIDDEN', firstRow, 'product');
    return null;
  }
  const name = firstRow.values.product;
  const packaging = getPackaging(firstRow);
  const listPrice = mergeField(diagnostics, rows, 'listPrice');
  if (!name || !packaging || !listPrice) {
    reportError(diagnostics, 'PRODUCT_UNKNOWN', firstRow, 'product');
    return null;
  }
  return {
    ...PRODUCT_DEFAULTS,
    ...packaging,
    id: randomUUID(),
    name,
    category: mergeField(diagnostics, rows, 'category') ?? PRODUCT_DEFAULTS.category,
    returnableType:
      mergeField(diagnostics, rows, 'containerType') ?? PRODUCT_DEFAULTS.returnableType,
    quantityStep: mergeField(diagnostics, rows, 'quantityStep') ?? PRODUCT_DEFAULTS.quantityStep,
    tracksStock: mergeField(diagnostics, rows, 'tracksStock') ?? PRODUCT_DEFAULTS.tracksStock,
    hsnCode: mergeField(diagnostics, rows, 'hsnCode') ?? PRODUCT_DEFAULTS.hsnCode,
    gstRatePercent: mergeField(diagnostics, rows, 'gstRate') ?? PRODUCT_DEFAULTS.gstRatePercent,
    listPrice,
    isNew: true,
  };
}

/**
 * Finds each row's product in the catalogue, or builds it from the unit and list price in the
 * file. A product that fails is reported once, at its first row.
 */
export function resolveProducts(
  context: PlanContext,
  rows: readonly ParsedRow[],
): Map<ParsedRow, ResolvedProduct> {
  const productRows = rows.filter((row) => row.values.product);
  const rowsWithUnit = productRows.filter((row) => getPackaging(row));
  const rowsWithoutUnit = productRows.filter((row) => !getPackaging(row));
  for (const row of rowsWithoutUnit) {
    if (row.values.packSize) reportError(context.diagnostics, 'REQUIRED', row, 'unit');
  }

  const index = indexStoredProducts(context);
  const productsByRow = new Map<ParsedRow, ResolvedProduct>();
  // Rows with a unit go first, so that a row with only a name finds the product that they define.
  const rowsByKey = groupBy([...rowsWithUnit, ...rowsWithoutUnit], (row) =>
    getProductKey(row.values.product ?? '', getPackaging(row)),
  );
  for (const [key, keyRows] of rowsByKey) {
    const candidates = index.get(key);
    const product = candidates
      ? selectProduct(context, candidates, keyRows[0])
      : buildNewProduct(context, keyRows);
    if (!product) continue;
    if (!candidates) addToIndex(index, product);
    for (const row of keyRows) productsByRow.set(row, product);
  }
  return productsByRow;
}
