// After a restore, phones send their accepted items again, in any order of phones. An item that needs
// another phone's is held until that one has arrived.
import dayjs from 'dayjs';
import type { MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { createRowSource } from '../../db/rowSource.ts';
import type { OutboxEntity } from '../../domain/entities.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { SyncedTable } from '../../domain/syncProtocol.ts';
import { loadRow } from '../../domain/writes.ts';
import type { ItemOutcome } from '../rounds/index.ts';
import { applyGroup, groupConsecutiveDeliveries, type GroupOptions } from './groupService.ts';
import { runGroupHandler, type ItemGroup } from './handlers.ts';
import type { OutboxItem, OutboxResult } from './outboxSchemas.ts';
import {
  countHeldItems,
  insertHeldItem,
  listHeldItems,
  releaseHeldItem,
} from './recoveryRepository.ts';
import { isRefused, parseItem, shouldHold } from './recoveryRules.ts';
import { runWithUnseenWrites } from './unseenWrites.ts';

const RECOVERY_PERIOD_DAYS = 30;
const MAX_HELD_ITEM_COUNT = 5000;
const FINAL_OUTCOMES: readonly ItemOutcome[] = ['applied', 'superseded', 'MEMBER_REMOVED'];

/** For these entities, an update of a missing row would create it without its opening values. */
const UPSERTED_TABLES: Partial<Record<OutboxEntity, SyncedTable>> = {
  customer: 'customers',
  product: 'products',
  route: 'routes',
};

interface RecoveryOptions extends GroupOptions {
  isTeamConfirmed: boolean;
}

export function isRecovering(restoredAt: Date | null, now: Date): boolean {
  return restoredAt !== null && dayjs(now).diff(restoredAt, 'day') < RECOVERY_PERIOD_DAYS;
}

async function requireUpdatedRow(context: MemberWriteContext, item: OutboxItem): Promise<void> {
  const validItem = item.isUpdate ? parseItem(item) : null;
  const table = validItem && UPSERTED_TABLES[validItem.entity];
  if (!table || !('id' in validItem.payload)) return;
  const { id } = validItem.payload;
  const source = createRowSource(context);
  if (!(await source.wasDeleted(table, id))) await loadRow(source, table, id);
}

/** Until the team is confirmed, a lost route or flag may still come back, so a review waits too. */
function requireFinalOutcome(outcome: ItemOutcome | undefined, isTeamConfirmed: boolean): void {
  if (!outcome || isTeamConfirmed || FINAL_OUTCOMES.includes(outcome)) return;
  throw new HttpError(403, 'TEAM_UNCONFIRMED', 'review waits for the team to be confirmed');
}

function attemptGroup(
  context: MemberWriteContext,
  group: ItemGroup,
  options: RecoveryOptions,
): Promise<OutboxResult[]> {
  const runHandler: typeof runGroupHandler = async (savepointContext, items) => {
    await requireUpdatedRow(savepointContext, items[0]);
    const outcomes = await runGroupHandler(savepointContext, items);
    for (const { clientId, replayVersion } of items) {
      if (replayVersion !== undefined)
        requireFinalOutcome(outcomes.get(clientId), options.isTeamConfirmed);
    }
    return outcomes;
  };
  return applyGroup(context, group, { ...options, runHandler });
}

/** Returns the results of those that it releases. One pass is enough: an item follows those that it needs. */
export async function retryHeldItems(
  context: WriteContext,
  options: RecoveryOptions,
): Promise<OutboxResult[]> {
  const releasedResults: OutboxResult[] = [];
  for (const held of await listHeldItems(context)) {
    const [result] = await runWithUnseenWrites(
      { ...context, member: held.member, sessionId: undefined },
      { items: [held.item], isRetry: true },
      (senderContext) =>
        attemptGroup(senderContext, [held.item], { ...options, failsOnServerError: false }),
    );
    if (!result || isRefused(result)) continue;
    await releaseHeldItem(context, held.id, result);
    releasedResults.push(result);
  }
  return releasedResults;
}

/** Returns the result for the phone. */
async function holdIfRefused(
  context: MemberWriteContext,
  item: OutboxItem,
  result: OutboxResult,
): Promise<OutboxResult> {
  if (!result.error || !shouldHold(item, result) || !parseItem(item)) return result;
  if ((await countHeldItems(context)) >= MAX_HELD_ITEM_COUNT) return result;
  await insertHeldItem(context, {
    item,
    // A claimed version cannot place the item after those that are made later.
    version: Math.min(item.replayVersion ?? Infinity, context.syncVersion),
    errorCode: result.error.code,
  });
  return { ...result, status: 'held', error: undefined };
}

export async function recoverItems(
  context: MemberWriteContext,
  items: readonly OutboxItem[],
  options: RecoveryOptions,
): Promise<OutboxResult[]> {
  const results: OutboxResult[] = [];
  let hasRestoredRows = false;
  for (const group of groupConsecutiveDeliveries(items)) {
    const groupResults = await attemptGroup(context, group, options);
    for (const item of group) {
      const result = groupResults.find(({ clientId }) => clientId === item.clientId);
      if (!result) continue;
      results.push(await holdIfRefused(context, item, result));
      hasRestoredRows ||= item.replayVersion !== undefined && result.status === 'applied';
    }
  }
  // An item of this batch has no stored result yet for its release to update.
  const releasedResults = hasRestoredRows ? await retryHeldItems(context, options) : [];
  return results.map(
    (result) => releasedResults.find(({ clientId }) => clientId === result.clientId) ?? result,
  );
}
