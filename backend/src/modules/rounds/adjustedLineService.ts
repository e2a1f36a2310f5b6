import type { MemberWriteContext, ReadContext } from '../../db/contexts.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { indexById } from '../../domain/collections.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { createPendingLine } from '../../domain/deliveryLines.ts';
import { getReturnedCount } from '../../domain/exchanges.ts';
import { isBulkDelivery } from '../../domain/markRanking.ts';
import { listMarks } from '../../domain/marks.ts';
import { planLedgerEntry } from '../../domain/ledgerEntry.ts';
import { calculateLineAmountPaise } from '../../domain/money.ts';
import { getChargedQuantity } from '../../domain/monthlyRates.ts';
import { addQuantities } from '../../domain/quantities.ts';
import { resolveMarkPricePaise } from '../../domain/repricing.ts';
import { createRowLookup } from '../../domain/writes.ts';
import { loadPriceHistory } from '../catalogue/index.ts';
import {
  findActiveAdjustments,
  findCoveredQuantities,
  insertAdjustment,
  insertDeliveryAdjustment,
  resyncAdjustedLine,
  type DeliveryAdjustment,
} from './adjustmentRepository.ts';
import type { Adjustment, AdjustmentPreview } from './adjustmentSchemas.ts';
import {
  findDeliveries,
  listStopPolicies,
  listStoredLines,
  type DatedStop,
} from './deliveryRepository.ts';
import { postDeliveryEffects } from './effectsService.ts';
import { recountAssumedEmpties } from './lineUpdateService.ts';
import { listAssumedRoutes } from './generationRepository.ts';
import { isOnAssumedRoute } from './lineRules.ts';

export type LineKey = Pick<
  Delivery,
  'id' | 'customerId' | 'productId' | 'subscriptionId' | 'date'
> & {
  /** The time of a late mark, which decides its price. */
  markedAt?: string;
  /** Read only for a line that has no row. Morning by default. */
  shift?: Delivery['shift'];
  /** Without it, an order that has no row would count as cancelled. */
  orderedQty?: number;
  /** The rate that a late order came with. */
  salePricePaise?: number;
};

/** A delivery as its adjustments have left it, with the price that a further one would use. */
export type AdjustedLine = Delivery &
  Pick<AdjustmentPreview, 'unitPricePaise' | 'coveredQty'> & {
    /** Undefined if the line has no row. */
    stored: Delivery | undefined;
    /** True if the line counts as delivered while it has no mark. */
    isAssumedDay: boolean;
  };

function applyAdjustment(line: Delivery, adjustment: DeliveryAdjustment): Delivery {
  const { customerId, productId, date, deliveredQty, unitPricePaise, markedAt } = adjustment;
  const corrected: Delivery = {
    ...line,
    customerId,
    productId,
    date,
    status: deliveredQty > 0 ? 'delivered' : 'skipped',
    extraQty: deliveredQty > 0 ? addQuantities(deliveredQty, -line.expectedQty) : line.extraQty,
    deliveredQty,
    returnedCount: adjustment.returnedCount,
    unitPricePaise,
    markId: adjustment.id,
    marks: null,
    markSource: 'manual',
    markedBy: adjustment.createdBy,
    markedAt: markedAt.toISOString(),
  };
  // Mark the rest still completes a door quantity that arrives after the correction.
  const bulkMarks = listMarks(line).filter(isBulkDelivery);
  if (bulkMarks.length === 0) return corrected;
  return { ...corrected, marks: [...bulkMarks, ...listMarks(corrected)] };
}

/** Loads what `keys` need in a fixed number of queries, and returns a lookup for any one of them. */
export async function loadAdjustedLines(
  context: ReadContext,
  keys: readonly LineKey[],
): Promise<(key: LineKey) => AdjustedLine> {
  const ids = keys.map((key) => key.id);
  const storedById = indexById(await findDeliveries(context, ids));
  const adjustments = await findActiveAdjustments(context, ids);
  const latestByDeliveryId = new Map(adjustments.map((row) => [row.deliveryId, row]));
  const coveredQuantities = await findCoveredQuantities(context, keys);
  const history = await loadPriceHistory(
    context,
    keys.map((key) => key.customerId),
    keys.flatMap((key) => key.markedAt ?? []),
  );
  const stops = await listStopPolicies(context, { customerIds: keys.map((key) => key.customerId) });
  const stopIds = new Set(stops.map((stop) => stop.id));
  const routeRules = {
    getStop: createRowLookup('customers', stops),
    assumedRoutesById: indexById(await listAssumedRoutes(context)),
  };

  return (key) => {
    const stored =
      storedById.get(key.id) ??
      createPendingLine({
        ...key,
        shift: key.shift ?? 'morning',
        expectedQty: key.orderedQty ?? 0,
      });
    const adjustment = latestByDeliveryId.get(key.id);
    const line = adjustment ? applyAdjustment(stored, adjustment) : stored;
    const salePricePaise = line.salePricePaise ?? key.salePricePaise ?? null;
    return {
      ...line,
      stored: storedById.get(key.id),
      isAssumedDay:
        key.date < context.today &&
        stopIds.has(key.customerId) &&
        isOnAssumedRoute(key, routeRules),
      salePricePaise,
      coveredQty: coveredQuantities.get(key.id) ?? 0,
      unitPricePaise:
        line.unitPricePaise ??
        salePricePaise ??
        resolveMarkPricePaise(history, line, key.markedAt ?? context.now.toISOString()) ??
        0,
    };
  };
}

/** The stored lines of a stop, as their adjustments have left them. */
export async function listAdjustedStopLines(
  context: ReadContext,
  { customerId, date }: DatedStop,
): Promise<Delivery[]> {
  const lines = await listStoredLines(
    context,
    { customerIds: [customerId] },
    { fromDate: date, toDate: date },
  );
  const adjustments = await findActiveAdjustments(
    context,
    lines.map((line) => line.id),
  );
  return lines.map((line) => {
    const adjustment = adjustments.findLast(({ deliveryId }) => deliveryId === line.id);
    return adjustment ? applyAdjustment(line, adjustment) : line;
  });
}

/** A difference of two rounded amounts, so a correction back to the billed quantity nets to 0. */
export function calculateCorrectionPaise({
  previousQty,
  deliveredQty,
  coveredQty,
  unitPricePaise,
}: Omit<AdjustmentPreview, 'amountPaise'>): number {
  return (
    calculateLineAmountPaise(getChargedQuantity(deliveredQty, coveredQty), unitPricePaise) -
    calculateLineAmountPaise(getChargedQuantity(previousQty, coveredQty), unitPricePaise)
  );
}

export function previewCorrection(line: AdjustedLine, deliveredQty: number): AdjustmentPreview {
  const change = {
    previousQty: line.deliveredQty,
    deliveredQty,
    coveredQty: line.coveredQty,
    unitPricePaise: line.unitPricePaise,
  };
  return { ...change, amountPaise: calculateCorrectionPaise(change) };
}

/** Posts the money, stock and container differences. The delivery row keeps what was billed. */
export async function postCorrection(
  context: MemberWriteContext,
  line: AdjustedLine,
  correction: AdjustmentPreview &
    Pick<Adjustment, 'id' | 'note'> &
    Pick<Delivery, 'returnedCount'> & { markedAt: Date },
): Promise<void> {
  const { id: deliveryId, customerId, productId, date } = line;
  const { id, amountPaise, note, previousQty, deliveredQty, unitPricePaise, markedAt } = correction;
  const { returnedCount } = correction;
  const previousReturnedCount = getReturnedCount(line);
  const returnedDifference = (returnedCount ?? 0) - previousReturnedCount;
  await insertAdjustment(context, { id, customerId, amountPaise, note });
  if (amountPaise === 0 && deliveredQty === previousQty && returnedDifference === 0) return;

  const change = { productId, date, previousQty, deliveredQty };
  await insertDeliveryAdjustment(context, {
    ...change,
    id,
    deliveryId,
    previousReturnedCount,
    returnedCount,
    unitPricePaise,
    markedAt,
  });
  await resyncAdjustedLine(context, line);
  await saveChanges(
    context,
    planLedgerEntry({
      customerId,
      date: context.today,
      reason: 'delivery_adjustment',
      amountPaise,
      refId: id,
      note,
    }),
  );
  await postDeliveryEffects(context, [
    { ...change, id: deliveryId, customerId, returnedDifference },
  ]);
  await recountAssumedEmpties(context, [line]);
}
