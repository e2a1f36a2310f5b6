import { randomUUID } from 'node:crypto';
import { and, eq, gte, isNull, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import { getOnlyRow, selectJsonRows, selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { priceChanges, priceVersions } from '../../db/schema/index.ts';
import {
  executeStatement,
  type BindParameter,
  type CachedStatement,
} from '../../db/cachedStatements.ts';
import { buildPriceIndex, type PriceIndex } from '../../domain/prices.ts';
import { priceVersionSchema, type PriceVersion } from '../../domain/priceVersion.ts';
import type { PriceHistory, Repricing } from '../../domain/repricing.ts';

const VERSION_COLUMNS = selectRowColumns(priceVersions, priceVersionSchema);

function isListOrOwnPrice(
  businessId: string | SQL,
  customerIds: readonly string[] | SQL,
): SQL | undefined {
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

export interface PriceRows {
  priceVersions: PriceVersion[];
  /** The first price write that was entered after `earliestMarkTime`. */
  firstEntryNo: number | null;
}

/** The versions of `loadPriceIndex` as JSON, for the parameters `businessId` and `customerIds`. */
export function selectPriceVersions(bind: BindParameter): SQL {
  const isSelected = isListOrOwnPrice(bind('businessId', 'uuid'), bind('customerIds', 'uuid[]'));
  return selectJsonRows(VERSION_COLUMNS, priceVersions, isSelected);
}

/** Selects `PriceRows`, for the values that `getPriceParameters` returns. */
export function selectPriceRows(bind: BindParameter): SQL {
  const businessId = bind('businessId', 'uuid');
  return sql`${selectPriceVersions(bind)} as "priceVersions",
    (select min(entry_no) from price_changes
      where business_id = ${businessId} and entered_at > ${bind('earliestMarkTime', 'timestamptz')}) as "firstEntryNo"`;
}

export function getPriceParameters(
  { businessId, now }: ReadContext,
  customerIds: readonly string[],
  markTimes: readonly string[],
): Record<string, unknown> {
  const earliestMarkTime = new Date(Math.min(now.getTime(), ...markTimes.map(Date.parse)));
  return { businessId, customerIds, earliestMarkTime: earliestMarkTime.toISOString() };
}

/** Runs a statement only if `firstEntryNo` is set. */
export async function completePriceHistory(
  context: ReadContext,
  { priceVersions: versions, firstEntryNo }: PriceRows,
): Promise<PriceHistory> {
  const prices = buildPriceIndex(versions);
  return {
    prices,
    repricings: firstEntryNo ? await loadRepricings(context, prices, firstEntryNo) : [],
  };
}

const PRICE_ROWS_STATEMENT: CachedStatement = {
  key: 'read price rows',
  needsCustomPlan: true,
  build: (bind) => sql`select ${selectPriceRows(bind)}`,
};

/** `loadPriceIndex`, with the writes that marks made at the ISO 8601 `markTimes` need. */
export async function loadPriceHistory(
  context: ReadContext,
  customerIds: readonly string[],
  markTimes: readonly string[],
): Promise<PriceHistory> {
  const values = getPriceParameters(context, customerIds, markTimes);
  const rows = await executeStatement<PriceRows>(context.transaction, PRICE_ROWS_STATEMENT, values);
  return completePriceHistory(context, getOnlyRow(rows));
}
