import { and, eq, isNull, or } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { priceVersions } from '../../db/schema/index.ts';
import { buildPriceIndex, type PriceIndex } from '../../domain/prices.ts';
import { priceVersionSchema } from '../../domain/priceVersion.ts';

/** Loads every list price, and the own prices of `customerIds`. */
export async function loadPriceIndex(
  { transaction, businessId }: ReadContext,
  customerIds: readonly string[],
): Promise<PriceIndex> {
  const { customerId } = priceVersions;
  const versions = await transaction
    .select(selectRowColumns(priceVersions, priceVersionSchema))
    .from(priceVersions)
    .where(
      and(
        eq(priceVersions.businessId, businessId),
        or(isNull(customerId), isAnyOf(customerId, customerIds)),
      ),
    );
  return buildPriceIndex(versions);
}
