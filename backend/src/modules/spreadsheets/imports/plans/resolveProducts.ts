import { randomUUID } from 'node:crypto';
import { groupBy } from '../../../../domain/collections.ts';
import { hasPermission } from '../../../../domain/permissions.ts';
import { findPriceVersion } from '../../../../domain/prices.ts';
import { PRODUCT_DEFAULTS, type Product } from '../../../../domain/product.ts';
import type { Packaging } from '../../../../domain/quantities.ts';
import { toPrice, type Price } from '../cells/amounts.ts';
import { toMatchKey } from '../../../../domain/matchKey.ts';
import { getPackagingKey, splitPackText } from '../cells/measures.ts';
import type { PriceChange } from '../cells/ownPrices.ts';
import type { RowErrorCode } from '../../shared/schemas.ts';
import { buildError, findColumn, reportError, reportWarning } from '../tables/diagnostics.ts';
import type { ParsedRow } from '../tables/parseRows.ts';
import { askQuestion, toProductOptions } from '../tables/questions.ts';
import type { PlanContext } from './context.ts';
import { mergeField } from './mergeValues.ts';
import { askPackaging, getStatedPackaging, toPackPrice } from './packaging.ts';

export interface ResolvedProduct extends Product {
  /** Today's stored price, or the file's for a new product. */
  listPrice: Price;
  /** Empty for a stored product. */
  listPriceChanges: PriceChange[];
  isNew: boolean;
}

type RowGroup = [ParsedRow, ...ParsedRow[]];

/** Products by id, and by every key that a row can name them with. */
type ProductIndex = Map<string, ResolvedProduct[]>;

function getProductKey(name: string, packaging: Packaging | null): string {
  return `${toMatchKey(name)}|${packaging ? getPackagingKey(packaging) : ''}`;
}

function addToIndex(index: ProductIndex, product: ResolvedProduct): void {
  const { name, packSize, unit } = product;
  const keys = [
    product.id,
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
    addToIndex(index, {
      ...product,
      listPrice: toPrice(version),
      listPriceChanges: [],
      isNew: false,
    });
  }
  return index;
}

/** Where no cell states the pack, it may be part of the name: "Toned milk 500 ml". */
function describeProduct(row: ParsedRow): { name: string; packaging: Packaging | null } {
  const name = row.values.product ?? '';
  const packaging = getStatedPackaging(row);
  if (packaging || row.values.packSize) return { name, packaging };
  const parts = splitPackText(name);
  return { ...parts, name: parts.name || name };
}

function findCandidates(index: ProductIndex, row: ParsedRow): ResolvedProduct[] | undefined {
  const { name, packaging } = describeProduct(row);
  const candidates =
    index.get(getProductKey(row.values.product ?? '', getStatedPackaging(row))) ??
    index.get(getProductKey(name, packaging));
  const packSize = row.values.packSize?.value;
  if (packaging || !packSize) return candidates;
  const sizedCandidates = candidates?.filter((product) => product.packSize === packSize);
  return sizedCandidates?.length ? sizedCandidates : undefined;
}

/** Returns the id of the product that the user chose for the row's name. */
function askProductId(
  { diagnostics }: PlanContext,
  choices: readonly Product[],
  row: ParsedRow,
  code: RowErrorCode,
): string | null {
  const options = toProductOptions(choices);
  if (options.length === 0) {
    reportError(diagnostics, code, row, 'product');
    return null;
  }
  const question = {
    key: row.rowNumber,
    row: row.rowNumber,
    subject: row.values.product ?? '',
    options,
  };
  return askQuestion(
    diagnostics,
    { ...question, kind: 'product' },
    buildError(code, row, 'product'),
  );
}

function buildNewProduct(
  { diagnostics }: PlanContext,
  rows: RowGroup,
): ResolvedProduct | undefined {
  const [row] = rows;
  const { name, packaging: knownPackaging } = describeProduct(row);
  const packaging = knownPackaging ?? askPackaging(diagnostics, row);
  const value = mergeField(diagnostics, rows, 'listPrice');
  if (!packaging || !value) return undefined;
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
    listPrice: toPackPrice(diagnostics, { row, field: 'listPrice', value }, packaging),
    listPriceChanges: mergeField(diagnostics, rows, 'listPriceChanges') ?? [],
    isNew: true,
  };
}

function resolveProduct(
  context: PlanContext,
  index: ProductIndex,
  rows: RowGroup,
  isOptional: boolean,
): ResolvedProduct | undefined {
  const { diagnostics, member, products } = context;
  const [row] = rows;
  const candidates = findCandidates(index, row);
  const activeCandidates = candidates?.filter((candidate) => candidate.active) ?? [];
  if (activeCandidates.length === 1) return activeCandidates[0];

  const canCreate = hasPermission(member, 'manage_catalogue');
  if (!candidates && canCreate && rows.some(({ values }) => values.listPrice)) {
    const product = buildNewProduct(context, rows);
    if (product) addToIndex(index, product);
    return product;
  }
  if (isOptional) {
    for (const optionalRow of rows) reportWarning(diagnostics, 'SUBSCRIPTION_DIFFERS', optionalRow);
    return undefined;
  }
  if (candidates && activeCandidates.length === 0) {
    reportError(diagnostics, 'PRODUCT_INACTIVE', row, 'product');
    return undefined;
  }
  // A new product gets another id with each request, so it cannot be an answer.
  const productId = candidates
    ? askProductId(
        context,
        activeCandidates.filter(({ isNew }) => !isNew),
        row,
        'PRODUCT_AMBIGUOUS',
      )
    : askProductId(context, products, row, canCreate ? 'PRODUCT_UNKNOWN' : 'NEW_PRODUCT_FORBIDDEN');
  return productId ? index.get(productId)?.[0] : undefined;
}

/**
 * Finds each row's product in the catalogue, or builds it from the list price in the file. A product
 * that fails is reported once, at its first row. If only `optionalRows` name it, that is a warning.
 */
export function resolveProducts(
  context: PlanContext,
  rows: readonly ParsedRow[],
  optionalRows: ReadonlySet<ParsedRow> = new Set(),
): Map<ParsedRow, ResolvedProduct> {
  const index = indexStoredProducts(context);
  const productsByRow = new Map<ParsedRow, ResolvedProduct>();
  for (const row of rows) {
    const product = index.get(findColumn(row, 'quantity')?.productId ?? '')?.[0];
    if (product) productsByRow.set(row, product);
  }

  const rowsByKey = groupBy(
    rows.filter((row) => row.values.product),
    (row) => {
      const { name, packaging } = describeProduct(row);
      return getProductKey(packaging ? name : `${name} ${row.texts.packSize ?? ''}`, packaging);
    },
  );
  // Rows with a unit go first, so that a row with only a name finds the product that they define.
  const groupsByHasUnit = groupBy(
    [...rowsByKey.values()],
    ([row]) => describeProduct(row).packaging !== null,
  );
  for (const group of [true, false].flatMap((hasUnit) => groupsByHasUnit.get(hasUnit) ?? [])) {
    const product = resolveProduct(
      context,
      index,
      group,
      group.every((row) => optionalRows.has(row)),
    );
    if (!product) continue;
    for (const row of group) productsByRow.set(row, product);
  }
  return productsByRow;
}
