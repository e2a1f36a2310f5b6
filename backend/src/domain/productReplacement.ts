import { v5 as createUuidV5 } from 'uuid';
import { createPatchEffect, createPutEffect, type Change } from './changes.ts';
import { loadCommitments, planProductMove, type Commitments } from './commitments.ts';
import { findVersionInForce, getLaterDate } from './dates.ts';
import { getProductIssueId } from './derivedIds.ts';
import type { Holiday } from './holiday.ts';
import { HttpError } from './httpError.ts';
import { MAX_AMOUNT_PAISE } from './money.ts';
import { createPriceVersion } from './priceEdits.ts';
import { buildPriceIndex, findListVersion } from './prices.ts';
import { loadPriceRows, type PriceRows, type PriceVersion } from './priceVersion.ts';
import type { Product } from './product.ts';
import type { ProductIssue } from './productIssue.ts';
import { changesPackaging } from './productUse.ts';
import type { RowSource } from './writes.ts';

// A new product that takes over from another on a date, which leaves the other's history as it is.

export interface ReplacedRows extends PriceRows {
  commitments: Commitments;
  holidays: Holiday[];
  issues: ProductIssue[];
  /** Every product of the business. */
  products: Product[];
}

export async function loadReplacedRows(
  source: RowSource,
  productId: string,
): Promise<ReplacedRows> {
  return {
    ...(await loadPriceRows(source, { productId, customerId: null })),
    commitments: await loadCommitments(source, { productId }),
    holidays: await source.listRows('holidays', { productId }),
    issues: await source.listRows('productIssues', { productId }),
    products: await source.listRows('products', {}),
  };
}

/** Two phones can each replace the same product. The later one would take over nothing. */
export function requireReplaceable({ product, products }: ReplacedRows, successor: Product): void {
  if (!product.active)
    throw new HttpError(422, 'PRODUCT_INACTIVE', `product ${product.id} is inactive`);
  const duplicate = products.find(
    (other) =>
      other.active &&
      other.id !== product.id &&
      other.name === successor.name &&
      !changesPackaging(other, successor),
  );
  if (duplicate) {
    const message = `product ${duplicate.id} already has this name and packaging`;
    throw new HttpError(409, 'PRODUCT_REPLACED', message);
  }
}

interface Replacement {
  productId: string;
  pricePaise: number;
  fromDate: string;
  /** The number of new packs that replace one old pack. */
  packRatio: number;
}

/** A price is per pack, so every price changes in the proportion of the two list prices. */
function scalePrices(
  { product, versions }: PriceRows,
  { productId, pricePaise, fromDate }: Replacement,
): PriceVersion[] {
  const prices = buildPriceIndex(versions);
  const list = findListVersion(prices, product.id, fromDate);
  const ratio = list?.pricePaise ? pricePaise / list.pricePaise : 1;
  const scaleAmount = (amountPaise: number): number =>
    Math.max(-MAX_AMOUNT_PAISE, Math.min(MAX_AMOUNT_PAISE, Math.round(amountPaise * ratio)));
  const inForce = new Set([...prices.values()].map((rows) => findVersionInForce(rows, fromDate)));
  return versions
    .filter((row) => row === list || inForce.has(row) || row.effectiveFrom > fromDate)
    .map((row) =>
      createPriceVersion({
        productId,
        customerId: row.customerId,
        effectiveFrom: getLaterDate(row.effectiveFrom, fromDate),
        pricePaise: row === list ? pricePaise : row.pricePaise && scaleAmount(row.pricePaise),
        weekdayPricesPaise: row.weekdayPricesPaise?.map(scaleAmount),
        discountPaise: row.discountPaise && scaleAmount(row.discountPaise),
        weekdayDiscountsPaise: row.weekdayDiscountsPaise?.map(scaleAmount),
        monthlyPricePaise: row.monthlyPricePaise && scaleAmount(row.monthlyPricePaise),
        monthlyDiscountPaise: row.monthlyDiscountPaise && scaleAmount(row.monthlyDiscountPaise),
      }),
    );
}

/** The replaced product stays active if it is still to be delivered today. */
export function planReplacement(
  replaced: ReplacedRows,
  replacement: Replacement,
  today: string,
): Change[] {
  const { productId, fromDate, packRatio } = replacement;
  const fromProductId = replaced.product.id;
  const holidays = replaced.holidays
    .filter((holiday) => holiday.toDate >= fromDate)
    .map((holiday) => ({ ...holiday, id: createUuidV5(holiday.id, productId), productId }));
  const issues = replaced.issues
    .filter((issue) => issue.deliveryDate >= fromDate)
    .map((issue) => ({
      ...issue,
      id: getProductIssueId(productId, issue.deliveryDate),
      productId,
    }));
  return [
    ...scalePrices(replaced, replacement).map((row) => createPutEffect('priceVersions', row)),
    ...holidays.map((row) => createPutEffect('holidays', row)),
    ...issues.map((row) => createPutEffect('productIssues', row)),
    ...planProductMove(replaced.commitments, { toProductId: productId, fromDate, packRatio }),
    ...(fromDate <= today ? [createPatchEffect('products', fromProductId, { active: false })] : []),
  ];
}
