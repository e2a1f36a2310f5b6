import { planInsert, planUpdate, type BulkRow } from '../../db/bulk.ts';
import type { WriteContext } from '../../db/contexts.ts';
import { deliveries } from '../../db/schema/index.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { listQuantityChanges } from '../../domain/deliveryEffects.ts';
import { isBulkDelivery } from '../../domain/markRanking.ts';
import { getEarliestRetainedDate } from '../../domain/syncProtocol.ts';
import { addAssumedEmpties, planRecount } from './assumedEmpties.ts';
import type { DatedStop, StoredDelivery } from './deliveryRepository.ts';
import { postDeliveryEffects, reverseDeliveryAdjustments } from './effectsService.ts';
import { saveDisputes } from './markDisputes.ts';
import type { MarkRows } from './markRepository.ts';

export interface LineUpdate {
  /** Undefined for a line that has no row yet. */
  stored: StoredDelivery | undefined;
  line: Delivery;
  /** The update of the same line that this one follows in a batch. */
  previous?: LineUpdate;
  /** The outbox item that made the change. */
  clientId?: string;
  /** True for a locked line that only stores another mark, so its adjustments still apply. */
  keepsAdjustments?: boolean;
}

/** Phones compute a line that only the schedule has written, so its row is not sent to them. */
function isSyncedLine({ stored, line }: LineUpdate): boolean {
  const wasSynced = stored !== undefined && stored.syncVersion !== null;
  return (
    wasSynced ||
    line.subscriptionId === null ||
    line.markSource !== null ||
    line.requestedQty !== null ||
    line.marks !== null ||
    line.withdrawnMarkIds !== null
  );
}

type DeliveryRow = BulkRow<typeof deliveries>;
type ChangedColumns = Omit<DeliveryRow, 'businessId' | 'customerId' | 'date'>;

const CHANGED_KEYS = [
  'productId',
  'shift',
  'expectedQty',
  'extraQty',
  'requestedQty',
  'deliveredQty',
  'returnedCount',
  'status',
  'skipReason',
  'unitPricePaise',
  'salePricePaise',
  'saleId',
  'markSource',
  'markedBy',
  'markedAt',
  'markId',
  'marks',
  'withdrawnMarkIds',
  'firstMarkedAt',
  'clientId',
  'syncVersion',
  'bulkMarkVersion',
] as const;
const FIXED_KEYS = ['id', 'businessId', 'customerId', 'subscriptionId', 'date'] as const;

/** The time of the earlier mark that copied the line's price, if there is one. */
function getFirstMarkedAt({ stored, previous, line }: LineUpdate): string | null {
  const before = previous?.line ?? stored;
  if (!before?.markedAt || before.productId !== line.productId) return null;
  if (before.unitPricePaise === null || line.unitPricePaise === null) return null;
  const firstMarkedAt = previous ? getFirstMarkedAt(previous) : stored?.firstMarkedAt;
  return firstMarkedAt ?? before.markedAt;
}

type RowContext = WriteContext & { earliestRetainedDate: string };

function toChangedColumns(context: RowContext, update: LineUpdate): ChangedColumns {
  const { line, stored, clientId = stored?.clientId ?? null } = update;
  const isRetained = line.date >= context.earliestRetainedDate;
  return {
    id: line.id,
    productId: line.productId,
    shift: line.shift,
    expectedQty: line.expectedQty,
    extraQty: line.extraQty,
    requestedQty: line.requestedQty,
    deliveredQty: line.deliveredQty,
    returnedCount: line.returnedCount,
    status: line.status,
    skipReason: line.skipReason,
    unitPricePaise: line.unitPricePaise,
    salePricePaise: line.salePricePaise,
    saleId: line.saleId,
    markSource: line.markSource,
    markedBy: line.markedBy,
    markedAt: line.markedAt,
    markId: line.markId,
    marks: line.marks,
    withdrawnMarkIds: line.withdrawnMarkIds,
    firstMarkedAt: getFirstMarkedAt(update),
    clientId: clientId === line.markId ? null : clientId,
    syncVersion: isRetained && isSyncedLine(update) ? context.syncVersion : null,
    bulkMarkVersion: isBulkDelivery(line) ? context.syncVersion : null,
  };
}

function toNewRow(context: RowContext, update: LineUpdate): DeliveryRow {
  const { businessId } = context;
  const { customerId, subscriptionId, date } = update.line;
  const changedColumns = toChangedColumns(context, update);
  return { businessId, customerId, subscriptionId, date, ...changedColumns };
}

type LoadedRows = Partial<Pick<MarkRows, 'products' | 'hasAdjustments' | 'alertedProductIds'>>;

async function writeLineUpdates(
  context: WriteContext,
  updates: readonly LineUpdate[],
  loadedRows?: LoadedRows,
): Promise<void> {
  if (updates.length === 0) return;
  const editedIds = updates
    .filter((update) => !update.keepsAdjustments && (update.stored ?? isSyncedLine(update)))
    .map(({ line }) => line.id);
  const mayHaveAdjustments = loadedRows?.hasAdjustments ?? true;
  if (mayHaveAdjustments) await reverseDeliveryAdjustments(context, editedIds);

  const rowContext = { earliestRetainedDate: getEarliestRetainedDate(context.today), ...context };
  const newRows = updates
    .filter(({ stored }) => !stored)
    .map((update) => toNewRow(rowContext, update));
  const changedRows = updates
    .filter(({ stored }) => stored)
    .map((update) => toChangedColumns(rowContext, update));
  const quantityChanges = updates.flatMap(({ stored, line }) => listQuantityChanges(stored, line));
  await postDeliveryEffects(context, quantityChanges, {
    writes: [
      planInsert(deliveries, [...FIXED_KEYS, ...CHANGED_KEYS], newRows),
      planUpdate(deliveries, CHANGED_KEYS, changedRows),
    ],
    // Reversing an adjustment changes the stock balance.
    currentProducts: mayHaveAdjustments ? [] : loadedRows?.products,
    alertedProductIds: loadedRows?.alertedProductIds,
  });
  await saveDisputes(context, updates);
}

/**
 * Writes delivery rows together with their stock and container differences, and their disputes.
 * `loadedRows`, if the caller has read them for these lines, spare up to three statements.
 */
export async function saveLineUpdates(
  context: WriteContext,
  updates: readonly LineUpdate[],
  loadedRows?: LoadedRows,
): Promise<void> {
  await writeLineUpdates(context, await addAssumedEmpties(context, updates), loadedRows);
}

/** Call after changing the containers of `stops` other than through `saveLineUpdates`. */
export async function recountAssumedEmpties(
  context: WriteContext,
  stops: readonly DatedStop[],
): Promise<void> {
  await writeLineUpdates(context, await planRecount(context, stops));
}
