import { and, eq, isNull, or, type SQL } from 'drizzle-orm';
import { isAnyOf, upsertRows } from '../../db/bulk.ts';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { priceVersions } from '../../db/schema/index.ts';
import { buildPriceIndex, type PriceIndex } from '../../domain/prices.ts';
import { priceVersionSchema, type PriceVersion } from '../../domain/rows.ts';

function selectPriceVersions(
  { transaction, businessId }: ReadContext,
  condition: SQL | undefined,
): Promise<PriceVersion[]> {
  return transaction
    .select(selectRowColumns(priceVersions, priceVersionSchema))
    .from(priceVersions)
    .where(and(eq(priceVersions.businessId, businessId), condition));
}

export function listProductPriceVersions(
  context: ReadContext,
  productId: string,
): Promise<PriceVersion[]> {
  return selectPriceVersions(context, eq(priceVersions.productId, productId));
}

/** Loads every list price, and the own prices of `customerIds`. */
export async function loadPriceIndex(
  context: ReadContext,
  customerIds: readonly string[],
): Promise<PriceIndex> {
  const { customerId } = priceVersions;
  const condition = or(isNull(customerId), isAnyOf(customerId, customerIds));
  return buildPriceIndex(await selectPriceVersions(context, condition));
}

export async function savePriceVersions(
  { transaction, businessId, syncVersion }: WriteContext,
  versions: readonly PriceVersion[],
): Promise<void> {
  const rows = versions.map((version) => ({ ...version, businessId, syncVersion }));
  await upsertRows(transaction, priceVersions, rows, ['id']);
}
