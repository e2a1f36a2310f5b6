import { randomUUID } from 'node:crypto';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { groupBy, sumBy } from '../../domain/collections.ts';
import { isDateLocked, type Customer } from '../../domain/customer.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { createPendingLine } from '../../domain/deliveryLines.ts';
import { getDeliveryId } from '../../domain/derivedIds.ts';
import { planLedgerEntry } from '../../domain/ledgerEntry.ts';
import { applyLineChange, type LineChange } from '../../domain/marks.ts';
import { addQuantities } from '../../domain/quantities.ts';
import { calculateCorrectionPaise } from './adjustedLineService.ts';
import {
  findUnlockedAdjustments,
  listSubscriptionIds,
  type DeliveryAdjustment,
} from './adjustmentRepository.ts';
import { findDeliveries, listPendingLines } from './deliveryRepository.ts';
import { saveLineUpdates } from './lineUpdateService.ts';
import { createBulkOrigin, markAsPlanned } from './pendingLineService.ts';

// The marks that Void and Close account write.

/** An adjustment can add a delivery that has no row, as on a paused day. */
async function createMissingLine(
  context: WriteContext,
  { deliveryId: id, customerId, productId, date }: DeliveryAdjustment,
): Promise<Delivery> {
  const subscriptionIds = await listSubscriptionIds(context, customerId);
  const subscriptionId =
    subscriptionIds.find((candidateId) => getDeliveryId(candidateId, date) === id) ?? null;
  return createPendingLine({
    id,
    customerId,
    productId,
    subscriptionId,
    date,
    shift: 'morning',
    expectedQty: 0,
  });
}

async function markAsAdjusted(
  context: WriteContext,
  adjustment: DeliveryAdjustment,
): Promise<void> {
  const { deliveryId, deliveredQty, returnedCount, unitPricePaise, markedAt, createdBy } =
    adjustment;
  const [stored] = await findDeliveries(context, [deliveryId]);
  const previousLine = stored ?? (await createMissingLine(context, adjustment));
  const expectedQty = previousLine.expectedQty || deliveredQty;
  const change: LineChange =
    deliveredQty > 0 || returnedCount !== null
      ? {
          status: 'delivered',
          expectedQty,
          extraQty: addQuantities(deliveredQty, -expectedQty),
          returnedCount: returnedCount ?? undefined,
          skipReason: null,
        }
      : { status: 'skipped', expectedQty, extraQty: 0, skipReason: 'other' };
  const line = applyLineChange(
    previousLine,
    { ...change, seenMarkId: previousLine.markId ?? previousLine.id },
    {
      id: adjustment.id,
      markSource: 'manual',
      markedAt: markedAt.toISOString(),
      markedBy: createdBy,
    },
    { getPricePaise: () => unitPricePaise },
  );
  await saveLineUpdates(context, [{ stored, line }]);
}

/**
 * Replaces the adjustments of the month's voided invoices with marks, so that the next invoice
 * bills the corrected quantities at whatever price they have by then. Where a person typed their
 * own amount, its difference from the calculated one stays in the ledger.
 */
export async function convertAdjustmentsToMarks(
  context: WriteContext,
  month: string,
): Promise<void> {
  const adjustments = await findUnlockedAdjustments(context, month);
  for (const newestFirst of groupBy(adjustments.reverse(), (row) => row.deliveryId).values()) {
    const [latest] = newestFirst;
    await markAsAdjusted(context, latest);
    const amountPaise = sumBy(
      newestFirst,
      (row) => row.amountPaise - calculateCorrectionPaise(row),
    );
    if (amountPaise === 0) continue;
    const { customerId, note } = latest;
    const entry = { customerId, note, amountPaise, date: context.today, refId: randomUUID() };
    await saveChanges(context, planLedgerEntry({ ...entry, reason: 'manual_adjustment' }));
  }
}

/**
 * Skips the customer's unlocked pending lines from `fromDate`, so that neither Mark the rest nor an
 * assumed mark bills them. The marks are `bulk`, so a tap that syncs later still wins.
 */
export async function skipPendingLines(
  context: MemberWriteContext,
  customer: Pick<Customer, 'id' | 'lockedThroughDates'>,
  fromDate: string,
): Promise<void> {
  const lines = await listPendingLines(
    context,
    { customerIds: [customer.id] },
    { fromDate, toDate: context.today },
  );
  const origin = createBulkOrigin(context);
  const updates = lines
    .filter((line) => !isDateLocked(customer.lockedThroughDates, line.date))
    .map((stored) => ({
      stored,
      line: markAsPlanned(stored, 'skipped', origin, { getPricePaise: () => null }),
    }));
  await saveLineUpdates(context, updates);
}
