import { and, desc, eq, lte, min, sql, sum } from 'drizzle-orm';
import { executeStatement, type CachedStatement } from '../../db/cachedStatements.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { stockMovements } from '../../db/schema/index.ts';
import type { StockMovement } from '../../domain/stockMovement.ts';
import { isEntryBefore, type EntryPageBounds } from '../../http/pagination.ts';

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
    .having(and(sql`${qty} <> 0`, isEntryBefore({ date, entryNo }, before)))
    .orderBy(desc(date), desc(entryNo))
    .limit(limit);
}

const INSERT_ALERTS_STATEMENT: CachedStatement = {
  key: 'insert low-stock alerts',
  build: (bind) => sql`
    insert into alerts (id, business_id, product_id, kind, date, created_at, sync_version)
    select gen_random_uuid(), ${bind('businessId', 'uuid')}, product_id, 'low_stock',
      ${bind('today', 'date')}, ${bind('now', 'timestamptz')}, ${bind('syncVersion', 'bigint')}
    from unnest(${bind('productIds', 'uuid[]')}) as product_id
    on conflict (product_id, date) do nothing
    returning product_id as "productId"`,
};

/** Returns the ids of the products that had no alert today. */
export async function insertLowStockAlerts(
  context: WriteContext,
  productIds: readonly string[],
): Promise<string[]> {
  if (productIds.length === 0) return [];
  const insertedRows = await executeStatement<{ productId: string }>(
    context.transaction,
    INSERT_ALERTS_STATEMENT,
    { ...context, productIds },
  );
  return insertedRows.map((row) => row.productId);
}
