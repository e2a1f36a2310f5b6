import { randomUUID } from 'node:crypto';
import { and, desc, eq, lte, min, sql, sum } from 'drizzle-orm';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { alerts, stockMovements } from '../../db/schema/index.ts';
import type { StockMovement } from '../../domain/rows.ts';
import type { EntryPageBounds } from '../../http/entryPages.ts';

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
    .groupBy(date, stockMovements.productId, type, id)
    .having(
      and(
        sql`${qty} <> 0`,
        before && sql`(${date}, ${entryNo}) < (${before.date}, ${before.entryNo})`,
      ),
    )
    .orderBy(desc(date), desc(entryNo))
    .limit(limit);
}

/** Returns false if the product already has an alert today. */
export async function insertLowStockAlert(
  { transaction, businessId, syncVersion, now, today }: WriteContext,
  productId: string,
): Promise<boolean> {
  const { rowCount } = await transaction
    .insert(alerts)
    .values({
      id: randomUUID(),
      businessId,
      productId,
      kind: 'low_stock',
      date: today,
      createdAt: now,
      syncVersion,
    })
    .onConflictDoNothing({ target: [alerts.productId, alerts.date] });
  return rowCount === 1;
}
