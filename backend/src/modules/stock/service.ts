import { v5 as createUuidV5 } from 'uuid';
import { insertRows } from '../../db/bulk.ts';
import { findRow, loadRowLookup, updateSyncedRows, type RowLookup } from '../../db/businessRows.ts';
import type { MemberWriteContext, ReadContext, WriteContext } from '../../db/contexts.ts';
import { products, stockMovements } from '../../db/schema/index.ts';
import { groupBy } from '../../domain/collections.ts';
import type { Payload } from '../../domain/payloads.ts';
import { addQuantities, sumQuantities } from '../../domain/quantities.ts';
import type { Product, StockMovement } from '../../domain/rows.ts';
import { requirePermission } from '../../http/authorization.ts';
import { loadEntryPage } from '../../http/entryPages.ts';
import type { Page } from '../../http/pagination.ts';
import { isRepeatedWrite } from '../ledger/idempotency.ts';
import { requireDateNotInFuture } from '../outbox/checks.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { raiseLowStockAlerts } from './alertService.ts';
import { selectMovementSummaries } from './repository.ts';
import type { StockMovementQuery } from './schemas.ts';

export type NewStockMovement = Omit<StockMovement, 'createdAt'> & { deliveryId: string | null };

/** Appends the movements, updates the stored balances, and raises an alert where one fell low. */
export async function postStockMovements(
  context: WriteContext,
  movements: readonly NewStockMovement[],
  getProduct: RowLookup<Product>,
): Promise<void> {
  const rows = movements
    .filter((movement) => getProduct(movement.productId).tracksStock)
    .map((movement) => ({
      ...movement,
      businessId: context.businessId,
      createdAt: context.now,
      syncVersion: movement.deliveryId ? null : context.syncVersion,
    }));
  await insertRows(context.transaction, stockMovements, rows);

  const balances = [...groupBy(rows, (row) => row.productId)].map(([id, productRows]) => {
    const change = sumQuantities(productRows.map((row) => row.qty));
    return { id, stockBalance: addQuantities(getProduct(id).stockBalance, change) };
  });
  await updateSyncedRows(context, products, balances);

  const reducedProducts = balances
    .filter(({ id, stockBalance }) => stockBalance < getProduct(id).stockBalance)
    .map(({ id, stockBalance }) => ({ ...getProduct(id), stockBalance }));
  await raiseLowStockAlerts(context, reducedProducts);
}

export async function recordStockMovement(
  context: MemberWriteContext,
  movement: Payload<'stockMovement'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_stock');
  const getProduct = await loadRowLookup(context, products, [movement.productId]);
  if (!getProduct(movement.productId).tracksStock) return 'superseded';
  requireDateNotInFuture(context, movement.date);
  if (!isRepeatedWrite(await findRow(context, stockMovements, movement.id), movement)) {
    await postStockMovements(context, [{ ...movement, deliveryId: null }], getProduct);
  }
  return 'applied';
}

export function listStockMovements(
  context: ReadContext,
  query: StockMovementQuery,
): Promise<Page<StockMovement>> {
  return loadEntryPage(query, async (bounds) => {
    const summaries = await selectMovementSummaries(context, query.productId, bounds);
    return summaries.map((summary) => ({
      ...summary,
      id: summary.id ?? createUuidV5(`delivered:${summary.date}`, summary.productId),
      createdAt: summary.createdAt.toISOString(),
    }));
  });
}
