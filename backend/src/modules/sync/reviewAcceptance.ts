import { randomUUID } from 'node:crypto';
import { requireRow } from '../../db/businessRows.ts';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { members } from '../../db/schema/index.ts';
import { HttpError } from '../../domain/httpError.ts';
import { planContainerEntry } from '../../domain/returnableTxn.ts';
import {
  applyAcceptedMarks,
  applyChanges,
  applyWrite,
  createReviewItems,
  loadAdjustedLines,
  postCorrection,
  setReviewStatus,
} from '../rounds/index.ts';
import { listAcceptedMarks, listLineKeys, planReviewedLines } from './reviewedLines.ts';
import { canDecide, isLockedMark, type ReviewGroup } from './reviewGroups.ts';
import { listDependencies } from './reviewReferences.ts';
import type { ReviewItemRecord } from './reviewRepository.ts';
import { createFormerContext } from './reviewTriage.ts';

async function adjustLockedLines(context: MemberWriteContext, group: ReviewGroup): Promise<void> {
  const getAdjustedLine = await loadAdjustedLines(context, group.flatMap(listLineKeys));
  const lines = planReviewedLines(group, getAdjustedLine);
  for (const { current, correction } of lines) {
    await postCorrection(context, current, { ...correction, id: randomUUID(), note: null });
  }
  await createReviewItems(
    context,
    lines.flatMap((line) => line.newDisputes),
  );
}

/** Accepts groups of marks. Those on unlocked dates share one set of statements. */
export async function acceptMarkGroups(
  context: MemberWriteContext,
  groups: readonly ReviewGroup[],
): Promise<void> {
  const records = groups.flat();
  // First, because applying the marks deletes the pending disputes that they settle.
  await setReviewStatus(context, records, 'accepted');
  const getAdjustedLine = await loadAdjustedLines(context, records.flatMap(listLineKeys));
  await applyAcceptedMarks(context, listAcceptedMarks(records, getAdjustedLine));
  for (const group of groups) {
    if (isLockedMark(group[0])) await adjustLockedLines(context, group);
  }
}

/** Runs the entity's ordinary plan as its sender. */
export async function acceptWrite(
  context: MemberWriteContext,
  record: ReviewItemRecord,
): Promise<void> {
  const { entity, payload } = record.change;
  if (entity === 'delivery') return acceptMarkGroups(context, [[record]]);
  const sender = await requireRow(context, members, record.memberId);
  // A collector's Undo was in time when it was made, but only `manage_payments` allows it now.
  const authorContext =
    entity === 'paymentReversal'
      ? context
      : await createFormerContext(context, sender, record.customerId);
  try {
    await applyWrite(authorContext, entity, payload);
  } catch (error) {
    const exceedsHeld = error instanceof HttpError && error.code === 'RETURN_EXCEEDS_HELD';
    if (entity !== 'returnableTxn' || !exceedsHeld) throw error;
    // The containers did come back, so the count is negative until their deliveries are recorded.
    await applyChanges(context, planContainerEntry(payload, context.now));
  }
  await setReviewStatus(context, [record], 'accepted');
}

/** Follows only earlier items, so the recursion ends. */
async function acceptDependencies(
  context: MemberWriteContext,
  record: ReviewItemRecord,
): Promise<void> {
  const dependencies = await listDependencies(context, record.change);
  const dependency = dependencies.find(({ entryNo }) => entryNo < record.entryNo);
  if (!dependency) return;
  if (!canDecide(context.member, dependency)) {
    throw new HttpError(
      403,
      'FORBIDDEN',
      `member cannot accept review item ${dependency.id}, which ${record.id} depends on`,
    );
  }
  await acceptGroup(context, [dependency]);
  await acceptDependencies(context, record);
}

/** Accepts the group after the items that create its rows, even those that were dismissed. */
export async function acceptGroup(context: MemberWriteContext, group: ReviewGroup): Promise<void> {
  for (const record of group) await acceptDependencies(context, record);
  await (group.length > 1 ? acceptMarkGroups(context, [group]) : acceptWrite(context, group[0]));
}
