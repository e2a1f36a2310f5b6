import type { WriteContext } from '../../db/contexts.ts';
import { listSyncedRows } from '../../db/rowSource.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { groupByCarrierId, sumDeliveredQty, type CarriedLine } from '../../domain/carriedGoods.ts';
import type { Change } from '../../domain/changes.ts';
import { groupBy } from '../../domain/collections.ts';
import type { Route } from '../../domain/route.ts';
import { planSettlementUpdate, type Settlement } from '../../domain/settlement.ts';
import { raiseLowStockAlerts } from '../catalogue/index.ts';
import {
  advanceLastSettlementDate,
  listActiveSettlements,
  listCarriedLines,
} from './settlementRepository.ts';

async function updateDeliveredQuantities(
  context: WriteContext,
  settlement: Settlement,
  carriedLines: readonly CarriedLine[],
  routes: readonly Route[],
): Promise<void> {
  const linesByProductId = groupBy(
    carriedLines.filter((line) => line.shift === settlement.shift),
    (line) => line.productId,
  );
  const lines = settlement.lines.map((line) => ({
    ...line,
    deliveredQty: sumDeliveredQty(linesByProductId.get(line.productId) ?? [], routes),
  }));
  if (lines.every((line, index) => line.deliveredQty === settlement.lines[index]?.deliveredQty))
    return;
  const products = await listSyncedRows(context, 'products');
  const changes = planSettlementUpdate(settlement, { ...settlement, lines }, products, context.now);
  await saveChanges(context, changes);
  await raiseLowStockAlerts(context, changes);
}

function isAfterLastSettlement({ lastSettlement }: WriteContext, date: string): boolean {
  return (
    lastSettlement !== undefined && (lastSettlement.date === null || lastSettlement.date < date)
  );
}

/**
 * Recalculates the settlements from the earliest to the latest of `dates`, and posts any difference
 * to stock. Idempotent. Runs no statement if every date follows the last settlement.
 */
export async function refreshSettlements(
  context: WriteContext,
  dates: readonly string[],
): Promise<void> {
  const [fromDate, ...laterDates] = [...new Set(dates)].sort();
  if (fromDate === undefined || isAfterLastSettlement(context, fromDate)) return;
  const settlements = await listActiveSettlements(context, {
    fromDate,
    toDate: laterDates.at(-1) ?? fromDate,
  });
  if (settlements.length === 0) return;

  const routes = await listSyncedRows(context, 'routes');
  const members = await listSyncedRows(context, 'members');
  for (const [date, carriers] of groupBy(settlements, (settlement) => settlement.date)) {
    const lines = await listCarriedLines(context, date, carriers);
    const linesByMemberId = groupByCarrierId(lines, carriers, members);
    for (const settlement of carriers) {
      await updateDeliveredQuantities(
        context,
        settlement,
        linesByMemberId.get(settlement.memberId) ?? [],
        routes,
      );
    }
  }
}

/** Call after storing a plan: it can hold a settlement, or change the route of delivered lines. */
export async function refreshChangedSettlements(
  context: WriteContext,
  changes: readonly Change[],
): Promise<void> {
  const dates: string[] = [];
  for (const change of changes) {
    if (change.kind === 'reconcile' && change.rechecksAssumedMarks) {
      dates.push(change.range.fromDate, context.today);
    } else if (change.kind === 'put' && change.table === 'settlements') {
      const { date } = change.row as Settlement;
      const lastDate = await advanceLastSettlementDate(context, date);
      if (context.lastSettlement) context.lastSettlement.date = lastDate;
      dates.push(date);
    }
  }
  await refreshSettlements(context, dates);
}
