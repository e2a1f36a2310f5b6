import type { MemberWriteContext } from '../../db/contexts.ts';
import { runInSavepoint } from '../../db/transactions.ts';
import { HttpError } from '../../domain/httpError.ts';
import {
  catchUpDeliveries,
  confirmWithdrawals,
  ENTRY_ENTITIES,
  runBeforeDeletions,
  setReviewStatus,
  settleWithdrawals,
} from '../rounds/index.ts';
import { acceptGroup, acceptMarkGroups } from './reviewAcceptance.ts';
import { listPendingRecords, listShownRecords, loadReviewedRows } from './reviewCards.ts';
import { canDecide, groupRecords, type ReviewGroup } from './reviewGroups.ts';
import { listItemsInScope, type ReviewItemRecord } from './reviewRepository.ts';
import type { ReviewDecision } from './reviewSchemas.ts';

async function listDecidableItems(
  context: MemberWriteContext,
  filter: Parameters<typeof listItemsInScope>[1],
): Promise<ReviewItemRecord[]> {
  const records = await listItemsInScope(context, filter);
  return records.filter((record) => canDecide(context.member, record));
}

/** Returns the groups of `records` that hold one of `ids`, oldest first. */
function findGroups(records: readonly ReviewItemRecord[], ids: readonly string[]): ReviewGroup[] {
  return groupRecords(records).filter((group) => group.some(({ id }) => ids.includes(id)));
}

/** A listed dispute on a billed line has no row until the marks that raise it are accepted. */
async function storeListedDisputes(
  context: MemberWriteContext,
  ids: readonly string[],
): Promise<void> {
  const storedIds = (await listItemsInScope(context, { ids })).map(({ id }) => id);
  const missingIds = ids.filter((id) => !storedIds.includes(id));
  if (missingIds.length === 0) return;
  const records = await listPendingRecords(context);
  const rows = await loadReviewedRows(context, records);
  const groups = groupRecords(records).filter((group) =>
    listShownRecords(group, rows).some(({ id }) => missingIds.includes(id)),
  );
  await acceptMarkGroups(context, groups);
}

async function findPendingGroups(
  context: MemberWriteContext,
  ids: readonly string[],
): Promise<ReviewGroup[]> {
  await storeListedDisputes(context, ids);
  return findGroups(await listPendingRecords(context), ids);
}

async function getDecision(context: MemberWriteContext, id: string): Promise<ReviewDecision> {
  const [record] = await listDecidableItems(context, { ids: [id] });
  if (!record) throw new HttpError(404, 'NOT_FOUND', `review item ${id} does not exist`);
  return { id, status: record.status };
}

/** Accepting `groups` can restore a deleted row, and cover a waiting return or refund. */
async function runAcceptance(
  context: MemberWriteContext,
  groups: readonly ReviewGroup[],
  acceptGroups: () => Promise<void>,
): Promise<void> {
  const payloads = groups.flat().map(({ change }) => change.payload);
  await runBeforeDeletions(context, payloads, acceptGroups);
  const customerIds = groups.flatMap(([record]) => record.customerId ?? []);
  // A decision must not send another entry to review.
  await confirmWithdrawals(context, customerIds);
  await settleWithdrawals(context, customerIds);
}

/** The first decision stands: a later one changes nothing, and returns the first. */
export async function acceptReviewItem(
  context: MemberWriteContext,
  id: string,
): Promise<ReviewDecision> {
  await catchUpDeliveries(context);
  const groups = await findPendingGroups(context, [id]);
  await runAcceptance(context, groups, async () => {
    for (const group of groups) await acceptGroup(context, group);
  });
  return getDecision(context, id);
}

export async function dismissReviewItem(
  context: MemberWriteContext,
  id: string,
): Promise<ReviewDecision> {
  await setReviewStatus(context, (await findPendingGroups(context, [id])).flat(), 'dismissed');
  return getDecision(context, id);
}

export async function reopenReviewItem(
  context: MemberWriteContext,
  id: string,
): Promise<ReviewDecision> {
  const records = await listDecidableItems(context, { status: 'dismissed' });
  await setReviewStatus(context, findGroups(records, [id]).flat(), 'pending');
  return getDecision(context, id);
}

/** Runs `write` in a savepoint, and returns its refusal if it was rolled back. */
async function findRefusal(
  context: MemberWriteContext,
  write: (context: MemberWriteContext) => Promise<void>,
): Promise<HttpError | null> {
  try {
    await runInSavepoint(context, write);
    return null;
  } catch (error) {
    if (error instanceof HttpError) return error;
    throw error;
  }
}

/** Joins the marks between two edits into one batch. Other entries do not affect marks. */
function batchGroups(groups: readonly ReviewGroup[]): ReviewGroup[][] {
  const batches: ReviewGroup[][] = [];
  let markBatch: ReviewGroup[] = [];
  for (const group of groups) {
    const { entity } = group[0].change;
    if (entity === 'delivery') {
      if (markBatch.length === 0) batches.push(markBatch);
      markBatch.push(group);
    } else {
      if (!ENTRY_ENTITIES.includes(entity)) markBatch = [];
      batches.push([group]);
    }
  }
  return batches;
}

/** Accepts the items, oldest first. One that is refused stays pending, and does not stop the others. */
export async function acceptReviewItems(
  context: MemberWriteContext,
  ids: readonly string[],
): Promise<ReviewDecision[]> {
  await catchUpDeliveries(context);
  const groups = await findPendingGroups(context, ids);
  const refusalsById = new Map<string, HttpError | null>();
  await runAcceptance(context, groups, async () => {
    for (const batch of batchGroups(groups)) {
      const isAccepted =
        batch.length > 1 &&
        !(await findRefusal(context, (nested) => acceptMarkGroups(nested, batch)));
      if (isAccepted) continue;
      for (const group of batch) {
        refusalsById.set(
          group[0].id,
          await findRefusal(context, (nested) => acceptGroup(nested, group)),
        );
      }
    }
  });

  const records = await listDecidableItems(context, { ids });
  return records.map(({ id, status }) => ({ id, status, errorCode: refusalsById.get(id)?.code }));
}
