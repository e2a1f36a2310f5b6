import type { MemberReadContext } from '../../db/contexts.ts';
import type { ReviewedChange } from '../../db/schema/index.ts';
import { sumBy } from '../../domain/collections.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import { getPlannedQuantity } from '../../domain/marks.ts';
import { loadEntryNoPage, type PageQuery } from '../../http/pagination.ts';
import {
  listCards,
  listPendingRecords,
  listShownRecords,
  loadReviewedRows,
  type ReviewedRows,
} from './reviewCards.ts';
import { planReviewedLines } from './reviewedLines.ts';
import { groupRecords, isLockedMark, type ReviewGroup } from './reviewGroups.ts';
import {
  listOwnOutcomes,
  listOwnPendingItems,
  listUnacceptedWrites,
  loadMemberNames,
  type ReviewItemRecord,
} from './reviewRepository.ts';
import {
  reviewSubjectSchema,
  type ReviewItem,
  type ReviewOutcome,
  type ReviewPage,
} from './reviewSchemas.ts';

interface ItemSources extends ReviewedRows {
  memberNames: ReadonlyMap<string | null, string>;
  /** The names of the customers who exist only in Needs review, by id. */
  heldNames: ReadonlyMap<string | null, string>;
}

async function loadHeldNames(
  context: MemberReadContext,
  records: readonly ReviewItemRecord[],
): Promise<ItemSources['heldNames']> {
  const ids = records.flatMap(({ customerId, customerName }) =>
    customerId && !customerName ? customerId : [],
  );
  const writes = ids.length > 0 ? await listUnacceptedWrites(context, ids) : [];
  return new Map(
    writes.flatMap(({ rowId, change: { payload } }) =>
      'name' in payload && payload.name ? [[rowId, payload.name]] : [],
    ),
  );
}

function getItemDate({ change: { payload }, madeAt, createdAt }: ReviewItemRecord): string {
  if ('date' in payload) return payload.date;
  if ('paidDate' in payload) return payload.paidDate;
  return ('actionDate' in payload && payload.actionDate) || getBusinessDate(madeAt ?? createdAt);
}

function getEntryAmountPaise({ payload }: ReviewedChange, sources: ItemSources): number {
  const reversed = 'paymentId' in payload && sources.reversedPaymentsById.get(payload.paymentId);
  if (reversed) return reversed.amountPaise + reversed.roundOffPaise;
  if ('amountPaise' in payload) return payload.amountPaise;
  return 'chargePaise' in payload ? payload.chargePaise : 0;
}

function toReviewItem(group: ReviewGroup, sources: ItemSources): ReviewItem {
  const { getAdjustedLine, memberNames, heldNames } = sources;
  const [record] = group;
  const { id, reason, customerId, memberId, change } = record;
  const lines = planReviewedLines(group, getAdjustedLine);
  return {
    id,
    entity: change.entity,
    reason,
    customerId,
    customerName: record.customerName ?? heldNames.get(customerId) ?? '',
    memberId,
    memberName: memberNames.get(memberId) ?? '',
    date: getItemDate(record),
    amountPaise:
      getEntryAmountPaise(change, sources) + sumBy(lines, (line) => line.correction.amountPaise),
    paymentMode: change.entity === 'payment' ? change.payload.mode : null,
    lines: lines.map(({ current, recorded, status, correction }) => ({
      productId: current.productId,
      status,
      previousStatus: current.status,
      previousQty: correction.previousQty,
      previousMemberId: current.markedBy,
      previousMemberName: memberNames.get(current.markedBy) ?? null,
      deliveredQty: correction.deliveredQty,
      recordedStatus: recorded.status,
      recordedQty: recorded.status === 'skipped' ? 0 : getPlannedQuantity(recorded),
      recordedReturnedCount: recorded.returnedCount ?? undefined,
      previousReturnedCount: current.returnedCount ?? undefined,
    })),
    subject: reviewSubjectSchema.parse({
      ...(change.payload satisfies ReviewItem['subject'] & Record<string, unknown>),
      supplyLines:
        change.entity === 'purchase' || change.entity === 'supplierOrder'
          ? change.payload.lines
          : undefined,
    }),
    isLocked: isLockedMark(record),
  };
}

export async function listReviewItems(
  context: MemberReadContext,
  query: PageQuery,
): Promise<ReviewPage> {
  const pendingRecords = await listPendingRecords(context);
  const rows = await loadReviewedRows(context, pendingRecords);
  const groups = listCards(pendingRecords, rows);
  const page = await loadEntryNoPage(query, async (afterEntryNo = 0, limit) =>
    groups
      .map((group) => ({ group, entryNo: group[0].entryNo }))
      .filter(({ entryNo }) => entryNo > afterEntryNo)
      .slice(0, limit),
  );
  const records = page.items.flatMap(({ group }) => group);
  const sources = {
    ...rows,
    memberNames: await loadMemberNames(context),
    heldNames: await loadHeldNames(context, records),
  };
  return {
    items: page.items.map(({ group }) => toReviewItem(group, sources)),
    nextCursor: page.nextCursor,
    pendingCount: groups.length,
  };
}

/** An item that has no card counts as accepted, since the books are as accepting would leave them. */
export async function getOwnOutcomes(
  context: MemberReadContext,
): Promise<{ items: ReviewOutcome[] }> {
  const records = await listOwnPendingItems(context);
  const rows = await loadReviewedRows(context, records);
  const settledClientIds = new Set(
    groupRecords(records)
      .filter((group) => listShownRecords(group, rows).length === 0)
      .flatMap((group) => group.map((record) => record.clientId)),
  );
  const outcomes = await listOwnOutcomes(context);
  return {
    items: outcomes.map(({ clientId, status }) => ({
      clientId,
      status: settledClientIds.has(clientId) ? 'accepted' : status,
    })),
  };
}
