import { randomUUID } from 'node:crypto';
import { findRow, isRepeatedWrite } from '../../db/businessRows.ts';
import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { payments } from '../../db/schema/index.ts';
import { sumBy } from '../../domain/collections.ts';
import { isDateLocked } from '../../domain/customer.ts';
import type { Payload } from '../../domain/entities.ts';
import { HttpError } from '../../domain/httpError.ts';
import { planPayment } from '../../domain/payment.ts';
import { loadEntryNoPage, type PageQuery } from '../../http/pagination.ts';
import {
  applyAcceptedMark,
  catchUpDeliveries,
  loadAdjustedLines,
  postCorrection,
} from '../rounds/index.ts';
import { listLineKeys, planReviewedLines, type ReviewedLine } from './reviewedLines.ts';
import {
  countPendingItems,
  selectReviewItems,
  setReviewStatus,
  type ReviewItemRecord,
} from './reviewRepository.ts';
import type { ReviewDecision, ReviewItem, ReviewPage } from './reviewSchemas.ts';

/** Checked now, not on arrival: the period may have been locked or unlocked since. */
function isLockedMark({ change, lockedThroughDates }: ReviewItemRecord): boolean {
  return change.entity === 'delivery' && isDateLocked(lockedThroughDates, change.payload.date);
}

function toReviewItem(record: ReviewItemRecord, lines: readonly ReviewedLine[]): ReviewItem {
  const { id, reason, customerId, customerName, memberId, memberName, change } = record;
  const payment = change.entity === 'payment' ? change.payload : undefined;
  return {
    id,
    entity: change.entity,
    reason,
    customerId,
    customerName,
    memberId,
    memberName,
    date: change.payload.date,
    amountPaise: payment?.amountPaise ?? sumBy(lines, (line) => line.correction.amountPaise),
    paymentMode: payment?.mode ?? null,
    lines: lines.map(({ current, status, correction }) => ({
      productId: current.productId,
      status,
      previousQty: correction.previousQty,
      deliveredQty: correction.deliveredQty,
    })),
    isLocked: isLockedMark(record),
  };
}

export async function listReviewItems(
  context: MemberReadContext,
  query: PageQuery,
): Promise<ReviewPage> {
  const { items: records, nextCursor } = await loadEntryNoPage(query, (afterEntryNo, limit) =>
    selectReviewItems(context, { status: 'pending', afterEntryNo, limit }),
  );
  const getAdjustedLine = await loadAdjustedLines(context, records.flatMap(listLineKeys));
  return {
    items: records.map((record) =>
      toReviewItem(record, planReviewedLines(record, getAdjustedLine)),
    ),
    nextCursor,
    pendingCount: await countPendingItems(context),
  };
}

async function adjustLockedLines(
  context: MemberWriteContext,
  record: ReviewItemRecord,
): Promise<void> {
  const getAdjustedLine = await loadAdjustedLines(context, listLineKeys(record));
  // A payload may name one line twice. Each plan starts from the stored line, so the last one counts.
  const linesById = new Map(
    planReviewedLines(record, getAdjustedLine).map((line) => [line.current.id, line]),
  );
  for (const { current, correction } of linesById.values()) {
    await postCorrection(context, current, { ...correction, id: randomUUID(), note: null });
  }
}

async function acceptPayment(
  context: MemberWriteContext,
  payment: Payload<'payment'>,
  recordedBy: string,
): Promise<void> {
  if (isRepeatedWrite(await findRow(context, payments, payment.id), payment)) return;
  await saveChanges(context, planPayment(payment, recordedBy, context));
}

async function applyReviewedChange(
  context: MemberWriteContext,
  record: ReviewItemRecord,
): Promise<void> {
  const { change, memberId } = record;
  if (change.entity === 'payment') {
    await acceptPayment(context, change.payload, memberId);
  } else if (isLockedMark(record)) {
    await adjustLockedLines(context, record);
  } else {
    await catchUpDeliveries(context);
    await applyAcceptedMark(context, change.payload, memberId);
  }
}

/** The first decision stands: a later one changes nothing, and returns the first. */
export async function decideReviewItem(
  context: MemberWriteContext,
  id: string,
  status: 'accepted' | 'dismissed',
): Promise<ReviewDecision> {
  const [record] = await selectReviewItems(context, { id, limit: 1 });
  if (!record) throw new HttpError(404, 'NOT_FOUND', `review item ${id} does not exist`);
  if (record.status !== 'pending') return { id, status: record.status };

  if (status === 'accepted') await applyReviewedChange(context, record);
  await setReviewStatus(context, id, status);
  return { id, status };
}
