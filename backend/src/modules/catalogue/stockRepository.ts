import { randomUUID } from 'node:crypto';
import { and, desc, eq, lte, min, sql, sum } from 'drizzle-orm';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { alerts, stockMovements } from '../../db/schema/index.ts';
import type { StockMovement } from '../../domain/stockMovement.ts';
import type { EntryPageBounds } from '../../http/pagination.ts';

/** `id` is null for the sum of a product's `delivered` movements on one date. */
export type MovementSummary = Omit<StockMovement, 'id' | 'createdAt'> & {
  id: string | null;
  createdAt: Date;
  entryNo: number;
};

export function selectMovementSummaries(
  { transaction, businessId }: ReadContext,
  productId: string | undefined,
  { before, limit }: EntryPageBounds,
): Promise<MovementSummary[]> {
  const { date, type } = stockMovements;
  const id = sql<string | null>`case when ${type} <> 'delivered' then ${stockMovements.id} end`;
  const qty = sum(stockMovements.qty).mapWith(Number);
  const entryNo = min(stockMovements.entryNo).mapWith(Number);
  return transaction
    .select({
      id,
      productId: stockMovements.productId,
      type,
      qty,
      date,
      note: min(stockMovements.note),
      sourceId: stockMovements.sourceId,
      createdAt: min(stockMovements.createdAt).mapWith(stockMovements.createdAt),
      entryNo,
    })
    .from(stockMovements)
    .where(
      and(
        eq(stockMovements.businessId, businessId),
        productId ? eq(stockMovements.productId, productId) : undefined,
        before && lte(date, before.date),
      ),
    )
    .groupBy(date, stockMovements.productId, type, id, stockMovements.sourceId)
    .having(
      and(
        sql`${qty} <> 0`,
        before && sql`(${date}, ${entryNo}) < (${before.date}, ${before.entryNo})`,
      ),
    )
    .orderBy(desc(date), desc(entryNo))
    .limit(limit);
}

/** Returns the ids of the products that had no alert today. */
export async function insertLowStockAlerts(
  { transaction, businessId, syncVersion, now, today }: WriteContext,
  productIds: readonly string[],
): Promise<string[]> {
  if (productIds.length === 0) return [];
  const fields = {
    businessId,
    kind: 'low_stock',
    date: today,
    createdAt: now,
    syncVersion,
  } as const;
  const insertedRows = await transaction
    .insert(alerts)
    .values(productIds.map((productId) => ({ ...fields, id: randomUUID(), productId })))
    .onConflictDoNothing({ target: [alerts.productId, alerts.date] })
    .returning({ productId: alerts.productId });
  return insertedRows.map((row) => row.productId);
}
