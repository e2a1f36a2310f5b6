import type { MemberWriteContext } from '../../db/contexts.ts';
import {
  ENTRY_ENTITIES,
  listChangedCustomerIds,
  reviewStoppedMarks,
  runBeforeDeletions,
  settleWithdrawals,
} from '../rounds/index.ts';
import type { OutboxItem, OutboxResult } from './outboxSchemas.ts';
import { parseItem } from './recoveryRules.ts';

interface SentBatch {
  items: readonly OutboxItem[];
  /** Without it, the sender is taken to have seen only their own writes. */
  pulledVersion?: number;
  /** False for a first attempt, which is rolled back if an entry refers to a deleted row. */
  isRetry: boolean;
}

function isEdit({ entity }: OutboxItem): boolean {
  return !ENTRY_ENTITIES.some((entryEntity) => entryEntity === entity);
}

async function reviewAppliedEdits(
  context: MemberWriteContext,
  items: readonly OutboxItem[],
  results: readonly OutboxResult[],
): Promise<void> {
  // A repeated item's stored result has an earlier `syncVersion`.
  const appliedIds = new Set(
    results
      .filter(
        ({ status, syncVersion }) => status === 'applied' && syncVersion === context.syncVersion,
      )
      .map((result) => result.clientId),
  );
  const changes = items
    // Of the items that share a `clientId`, only the first was applied.
    .filter(({ clientId }) => appliedIds.delete(clientId))
    .filter(isEdit)
    .flatMap((item) => parseItem(item) ?? []);
  if (changes.length === 0) return;
  for (const change of changes) await reviewStoppedMarks(context, change);
  // Stopping or resuming a delivery changes the containers that it issued.
  await settleWithdrawals(context, await listChangedCustomerIds(context));
}

/**
 * Runs `applyItems`, so that the books end as if the batch had arrived before the marks and deletions
 * that its sender had not pulled. A first attempt without edits costs no further statement.
 */
export function runWithUnseenWrites(
  context: MemberWriteContext,
  { items, pulledVersion = 0, isRetry }: SentBatch,
  applyItems: (senderContext: MemberWriteContext) => Promise<OutboxResult[]>,
): Promise<OutboxResult[]> {
  const senderContext = { pulledVersion, ...context };
  if (!isRetry && !items.some(isEdit)) return applyItems(senderContext);
  const payloads = items.map((item) => parseItem(item)?.payload);
  return runBeforeDeletions(senderContext, payloads, async () => {
    const results = await applyItems(senderContext);
    await reviewAppliedEdits(senderContext, items, results);
    return results;
  });
}
