import { randomUUID } from 'node:crypto';
import { and, eq, gt, gte, isNull, min, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { priceChanges, priceVersions } from '../../db/schema/index.ts';
import { buildPriceIndex, type PriceIndex } from '../../domain/prices.ts';
import { priceVersionSchema, type PriceVersion } from '../../domain/priceVersion.ts';
import type { PriceHistory, Repricing } from '../../domain/repricing.ts';

const VERSION_COLUMNS = selectRowColumns(priceVersions, priceVersionSchema);

function isListOrOwnPrice(businessId: string, customerIds: readonly string[]): SQL | undefined {
  const { customerId } = priceVersions;
  return and(
    eq(priceVersions.businessId, businessId),
    or(isNull(customerId), isAnyOf(customerId, customerIds)),
  );
}

function listVersions(prices: PriceIndex): PriceVersion[] {
  return [...prices.values()].flat();
}

/** Loads every list price, and the own prices of `customerIds`. */
export async function loadPriceIndex(
  { transaction, businessId }: ReadContext,
  customerIds: readonly string[],
): Promise<PriceIndex> {
  return buildPriceIndex(
    await transaction
      .select(VERSION_COLUMNS)
      .from(priceVersions)
      .where(isListOrOwnPrice(businessId, customerIds)),
  );
}

export async function insertPriceChange(
  { transaction, businessId, now }: WriteContext,
  { previousPrices, prices, enteredAt, updatesDeliveries = true, ...fields }: Repricing,
): Promise<void> {
  // A version that the write left alone is the same object in both indexes.
  const previousVersions = new Set(listVersions(previousPrices));
  const versions = new Set(listVersions(prices));
  await transaction.insert(priceChanges).values({
    ...fields,
    id: randomUUID(),
    businessId,
    createdAt: now,
    enteredAt: new Date(enteredAt),
    updatesDeliveries,
    savedVersionIds: [...versions].filter((row) => !previousVersions.has(row)).map(({ id }) => id),
    replacedVersions: [...previousVersions].filter((row) => !versions.has(row)),
  });
}

/** Reverts each write from `firstEntryNo` on, newest first, to find the prices on both sides of it. */
async function loadRepricings(
  { transaction, businessId }: ReadContext,
  currentPrices: PriceIndex,
  firstEntryNo: number,
): Promise<Repricing[]> {
  const changes = await transaction
    .select()
    .from(priceChanges)
    .where(and(eq(priceChanges.businessId, businessId), gte(priceChanges.entryNo, firstEntryNo)))
    .orderBy(priceChanges.entryNo);
  const repricings: Repricing[] = [];
  for (const { savedVersionIds, replacedVersions, enteredAt, ...fields } of changes.reverse()) {
    const prices = repricings[0]?.previousPrices ?? currentPrices;
    const keptVersions = listVersions(prices).filter(({ id }) => !savedVersionIds.includes(id));
    const previousPrices = buildPriceIndex([...keptVersions, ...replacedVersions]);
    repricings.unshift({ ...fields, prices, previousPrices, enteredAt: enteredAt.toISOString() });
  }
  return repricings;
}

/**
 * `loadPriceIndex`, with the writes that marks made at the ISO 8601 `markTimes` need. It runs a
 * second statement only if a price was entered after one of them.
 */
export async function loadPriceHistory(
  context: ReadContext,
  customerIds: readonly string[],
  markTimes: readonly string[],
): Promise<PriceHistory> {
  const { transaction, businessId, now } = context;
  const earliestTime = new Date(Math.min(now.getTime(), ...markTimes.map(Date.parse)));
  const firstEntry = transaction
    .select({ entryNo: min(priceChanges.entryNo) })
    .from(priceChanges)
    .where(and(eq(priceChanges.businessId, businessId), gt(priceChanges.enteredAt, earliestTime)));
  const rows = await transaction
    .select({ ...VERSION_COLUMNS, firstEntryNo: sql<number | null>`${firstEntry}` })
    .from(priceVersions)
    .where(isListOrOwnPrice(businessId, customerIds));
  const prices = buildPriceIndex(rows);
  const firstEntryNo = rows[0]?.firstEntryNo;
  return {
    prices,
    repricings: firstEntryNo ? await loadRepricings(context, prices, firstEntryNo) : [],
  };
}
