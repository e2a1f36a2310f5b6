import { findRow, isRepeatedWrite, requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { deliveries, products, subscriptions } from '../../db/schema/index.ts';
import { isDateLocked } from '../../domain/customer.ts';
import { requireOrderId } from '../../domain/delivery.ts';
import { HttpError } from '../../domain/httpError.ts';
import { planLedgerEntry } from '../../domain/ledgerEntry.ts';
import { getLineId } from '../../domain/marks.ts';
import { requireCustomerInScope } from '../customers/index.ts';
import {
  listAdjustedStopLines,
  loadAdjustedLines,
  postCorrection,
  previewCorrection,
  type AdjustedLine,
  type LineKey,
} from './adjustedLineService.ts';
import { findActiveAdjustments, findAdjustment, insertAdjustment } from './adjustmentRepository.ts';
import type {
  Adjustment,
  AdjustmentPreviewRequest,
  AdjustmentPreviewResponse,
  AdjustmentRequest,
} from './adjustmentSchemas.ts';
import { loadExchangeTracker } from './exchangeService.ts';

async function requireLineReferences(
  context: MemberReadContext,
  { id, customerId, productId, subscriptionId }: LineKey,
): Promise<void> {
  await requireRow(context, products, productId);
  if (subscriptionId === null) {
    if (!(await findRow(context, deliveries, id))) requireOrderId(id);
    return;
  }
  const subscription = await requireRow(context, subscriptions, subscriptionId);
  if (subscription.customerId !== customerId) {
    throw new HttpError(404, 'NOT_FOUND', `subscription ${subscriptionId} has another customerId`);
  }
}

async function requireLockedLine(
  context: MemberReadContext,
  { customerId, delivery }: AdjustmentPreviewRequest,
): Promise<AdjustedLine> {
  const { productId, subscriptionId, date } = delivery;
  const key = { id: getLineId(delivery, date), customerId, productId, subscriptionId, date };
  const { lockedThroughDates } = await requireCustomerInScope(context, customerId);
  await requireLineReferences(context, key);
  if (!isDateLocked(lockedThroughDates, date)) {
    throw new HttpError(
      409,
      'PERIOD_NOT_LOCKED',
      `date (${date}) is not locked, so edit the delivery itself`,
    );
  }

  const getAdjustedLine = await loadAdjustedLines(context, [key]);
  const line = getAdjustedLine(key);
  if (line.customerId !== customerId || line.productId !== productId || line.date !== date) {
    throw new HttpError(
      409,
      'ID_CONFLICT',
      `delivery ${line.id} has another customerId, productId or date`,
    );
  }
  return line;
}

export async function previewAdjustment(
  context: MemberReadContext,
  request: AdjustmentPreviewRequest,
): Promise<AdjustmentPreviewResponse> {
  const line = await requireLockedLine(context, request);
  const [firstAdjustment] = await findActiveAdjustments(context, [line.id]);
  return {
    ...previewCorrection(line, request.delivery.deliveredQty),
    billedQty: firstAdjustment?.previousQty ?? line.deliveredQty,
  };
}

async function postManualAdjustment(
  context: MemberWriteContext,
  adjustment: Adjustment,
): Promise<Adjustment> {
  const { id, customerId, amountPaise, note } = adjustment;
  await insertAdjustment(context, adjustment);
  await saveChanges(
    context,
    planLedgerEntry({
      customerId,
      date: context.today,
      reason: 'manual_adjustment',
      amountPaise,
      refId: id,
      note,
    }),
  );
  return adjustment;
}

async function resolveReturnedCount(
  context: MemberReadContext,
  line: AdjustedLine,
  deliveredQty: number,
): Promise<number | null> {
  if (deliveredQty === 0) return null;
  const tracker = await loadExchangeTracker(context, [
    ...(await listAdjustedStopLines(context, line)),
    line,
  ]);
  return tracker?.deliverLine({ ...line, deliveredQty, returnedCount: null }) ?? null;
}

/** A repeated `id` changes nothing, and returns the stored adjustment. */
export async function createAdjustment(
  context: MemberWriteContext,
  request: AdjustmentRequest,
): Promise<Adjustment> {
  const { delivery, ...requested } = request;
  const { id, customerId, note } = requested;
  await requireCustomerInScope(context, customerId);
  const stored = await findAdjustment(context, id);
  if (stored && isRepeatedWrite(stored, { ...requested, businessId: context.businessId })) {
    return { ...requested, amountPaise: stored.amountPaise };
  }
  if (!delivery)
    return postManualAdjustment(context, { ...requested, amountPaise: requested.amountPaise ?? 0 });

  const line = await requireLockedLine(context, { customerId, delivery });
  const preview = previewCorrection(line, delivery.deliveredQty);
  const amountPaise = requested.amountPaise ?? preview.amountPaise;
  const returnedCount = await resolveReturnedCount(context, line, delivery.deliveredQty);
  await postCorrection(context, line, {
    ...preview,
    id,
    note,
    amountPaise,
    returnedCount,
    markedAt: context.now,
  });
  return { ...requested, amountPaise };
}
