// The cards follow from the pending records and the books as they are now. A record whose acceptance
// would change nothing has no card, and gets one again if the books change.
import { findRows } from '../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../db/contexts.ts';
import { payments } from '../../db/schema/index.ts';
import { indexById } from '../../domain/collections.ts';
import { listResumedSkips, loadAdjustedLines } from '../rounds/index.ts';
import { listLineKeys, planReviewedLines, type AdjustedLineLookup } from './reviewedLines.ts';
import { canDecide, groupRecords, isLateStop, type ReviewGroup } from './reviewGroups.ts';
import { listItemsInScope, type ReviewItemRecord } from './reviewRepository.ts';

/** The pending records that the member can decide. A late stop waits only while its line is stopped. */
export async function listPendingRecords(context: MemberReadContext): Promise<ReviewItemRecord[]> {
  const records = (await listItemsInScope(context, { status: 'pending' })).filter((record) =>
    canDecide(context.member, record),
  );
  const skips = records
    .filter(isLateStop)
    .flatMap(({ change }) => (change.entity === 'delivery' ? change.payload : []));
  const resumedSkips = new Set<object>(await listResumedSkips(context, skips));
  return records.filter(({ change }) => !resumedSkips.has(change.payload));
}

/** The rows that the records would change. */
export interface ReviewedRows {
  getAdjustedLine: AdjustedLineLookup;
  reversedPaymentsById: ReadonlyMap<string, typeof payments.$inferSelect>;
}

export async function loadReviewedRows(
  context: ReadContext,
  records: readonly ReviewItemRecord[],
): Promise<ReviewedRows> {
  const paymentIds = records.flatMap(({ change: { payload } }) =>
    'paymentId' in payload ? payload.paymentId : [],
  );
  return {
    getAdjustedLine: await loadAdjustedLines(context, records.flatMap(listLineKeys)),
    reversedPaymentsById: indexById(await findRows(context, payments, paymentIds)),
  };
}

/**
 * Returns `group` if accepting it changes something. If its late marks only lose, returns
 * the disputes that accepting it would store.
 */
export function listShownRecords(group: ReviewGroup, rows: ReviewedRows): ReviewItemRecord[] {
  const [record] = group;
  const { entity, payload } = record.change;
  if (entity === 'paymentReversal')
    return rows.reversedPaymentsById.get(payload.paymentId)?.reversalReason ? [] : group;
  if (entity !== 'delivery') return group;

  const lines = planReviewedLines(group, rows.getAdjustedLine);
  if (lines.some((line) => line.isChanged)) return group;
  const disputes = lines.flatMap((line) => line.newDisputes);
  // A mark that waits for another reason needs a decision of its own, and can depend on other items.
  if (record.reason === 'PERIOD_LOCKED')
    return disputes.map((dispute) => ({ ...record, ...dispute }));
  return disputes.length > 0 ? group : [];
}

/** Oldest first. */
export function listCards(records: readonly ReviewItemRecord[], rows: ReviewedRows): ReviewGroup[] {
  return groupRecords(groupRecords(records).flatMap((group) => listShownRecords(group, rows)));
}
