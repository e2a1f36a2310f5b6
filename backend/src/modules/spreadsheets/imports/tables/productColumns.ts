import type { Product } from '../../../../domain/product.ts';
import { findTitleField, listKeywords } from '../cells/headers.ts';
import { toMatchKey } from '../../../../domain/matchKey.ts';
import { getPackagingKey, splitPackText } from '../cells/measures.ts';
import { buildCellError, type Diagnostics } from './diagnostics.ts';
import { askQuestion, toProductOptions } from './questions.ts';
import type { Column } from './readTable.ts';

/** As in "Buff" for Buffalo milk. */
const MIN_ABBREVIATION_LENGTH = 4;

function isPriceWord(word: string): boolean {
  return findTitleField(word, 'customers') === 'ownPrice';
}

function listNameKeys(text: string): string[] {
  return listKeywords(splitPackText(text).name)
    .filter((word) => !isPriceWord(word) && findTitleField(word, 'customers') !== 'quantity')
    .map(toMatchKey);
}

function matchesNameKey(titleKey: string, nameKey: string): boolean {
  return titleKey.length >= MIN_ABBREVIATION_LENGTH
    ? nameKey.startsWith(titleKey)
    : nameKey === titleKey;
}

/** "Cow" and "Cow milk evening (L)" name Cow milk. A product with no further words comes first. */
export function listTitleProducts(title: string, products: readonly Product[]): Product[] {
  const { packaging } = splitPackText(title);
  const titleKeys = listNameKeys(title);
  if (titleKeys.length === 0) return [];
  const matches = products
    .filter((product) => !packaging || getPackagingKey(packaging) === getPackagingKey(product))
    .map((product) => ({ product, keys: listNameKeys(product.name) }))
    .filter(({ keys }) =>
      titleKeys.every((key) => keys.some((nameKey) => matchesNameKey(key, nameKey))),
    );
  const exactMatches = matches.filter(({ keys }) => keys.length === titleKeys.length);
  return (exactMatches.length > 0 ? exactMatches : matches).map(({ product }) => product);
}

export function getProductColumnField(title: string): 'ownPrice' | 'quantity' {
  return listKeywords(title).some(isPriceWord) ? 'ownPrice' : 'quantity';
}

/** For a file without a Product column. Sets the product of each quantity and price column. */
export function assignColumnProducts(diagnostics: Diagnostics, products: readonly Product[]): void {
  const { table } = diagnostics;
  for (const column of table.columns) {
    if (column.field !== 'quantity' && column.field !== 'ownPrice') continue;
    const titleProducts = listTitleProducts(column.title, products);
    if (titleProducts.length > 0)
      column.productId = askProduct(diagnostics, column, titleProducts, products);
    else if (column.field === 'quantity' && column.sample)
      column.productId = askProduct(diagnostics, column, products, products);
  }
}

function askProduct(
  diagnostics: Diagnostics,
  { index, title }: Column,
  [candidate, otherCandidate]: readonly Product[],
  products: readonly Product[],
): string | null {
  const error = buildCellError(diagnostics, 'PRODUCT_MISSING', diagnostics.table.header, index);
  if (!candidate) {
    diagnostics.errors.push(error);
    return null;
  }
  const suggestion = otherCandidate ? null : candidate.id;
  const options = toProductOptions(products);
  return askQuestion(
    diagnostics,
    { kind: 'columnProduct', key: index, subject: title, options, suggestion },
    error,
  );
}
