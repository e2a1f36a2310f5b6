import type { Logger } from 'pino';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { isTransientDatabaseError } from '../../db/errors.ts';
import type { ItemOutcome } from '../rounds/index.ts';
import { runGroupHandler, type ItemGroup } from './handlers.ts';
import { findStoredResults, insertResults } from './outboxRepository.ts';
import type { OutboxItem, OutboxResult } from './outboxSchemas.ts';
import { describeFailure, describeReview } from './rejections.ts';

/** Returns the first item with each `clientId` that has no stored result. */
function listUndecidedItems(
  items: readonly OutboxItem[],
  storedResults: readonly OutboxResult[],
): OutboxItem[] {
  const seenClientIds = new Set(storedResults.map((result) => result.clientId));
  return items.filter(({ clientId }) => {
    const isNew = !seenClientIds.has(clientId);
    seenClientIds.add(clientId);
    return isNew;
  });
}

function groupConsecutiveDeliveries(items: readonly OutboxItem[]): ItemGroup[] {
  const groups: ItemGroup[] = [];
  for (const item of items) {
    const lastGroup = groups.at(-1);
    if (item.entity === 'delivery' && lastGroup?.[0].entity === 'delivery') lastGroup.push(item);
    else groups.push([item]);
  }
  return groups;
}

function toResult(clientId: string, outcome: ItemOutcome, syncVersion: number): OutboxResult {
  return outcome === 'applied' || outcome === 'superseded'
    ? { clientId, status: outcome, syncVersion }
    : { clientId, status: 'rejected', syncVersion, error: describeReview(outcome) };
}

/** Applies the group in a savepoint. If that fails, applies each item alone to find the bad ones. */
async function applyGroup(
  context: MemberWriteContext,
  group: ItemGroup,
  logger: Logger,
): Promise<OutboxResult[]> {
  const { syncVersion } = context;
  try {
    const outcomes = await context.transaction.transaction((transaction) =>
      runGroupHandler({ ...context, transaction }, group),
    );
    return [...outcomes].map(([clientId, outcome]) => toResult(clientId, outcome, syncVersion));
  } catch (error) {
    // The items are not at fault, so nothing is stored and the phone sends the batch again.
    if (isTransientDatabaseError(error)) throw error;
    if (group.length > 1) {
      const singleItemGroups = group.map((item): ItemGroup => [item]);
      return applyGroups(context, singleItemGroups, logger);
    }
    const [{ clientId }] = group;
    const failure = describeFailure(error);
    if (failure.status >= 500) logger.error({ error, clientId }, 'outbox item failed');
    return [{ clientId, status: 'rejected', syncVersion, error: failure }];
  }
}

async function applyGroups(
  context: MemberWriteContext,
  groups: readonly ItemGroup[],
  logger: Logger,
): Promise<OutboxResult[]> {
  const results: OutboxResult[] = [];
  for (const group of groups) results.push(...(await applyGroup(context, group, logger)));
  return results;
}

/**
 * Applies the items in order and stores each result in the same transaction as its effect. A
 * repeated `clientId` gets its stored result, before any rule runs.
 */
export async function applyOutboxItems(
  context: MemberWriteContext,
  items: readonly OutboxItem[],
  logger: Logger,
): Promise<OutboxResult[]> {
  const clientIds = items.map((item) => item.clientId);
  const storedResults = await findStoredResults(context, clientIds);
  const groups = groupConsecutiveDeliveries(listUndecidedItems(items, storedResults));
  const newResults = await applyGroups(context, groups, logger);
  await insertResults(context, newResults);

  const resultsByClientId = new Map(
    [...storedResults, ...newResults].map((result) => [result.clientId, result]),
  );
  return clientIds.flatMap((clientId) => resultsByClientId.get(clientId) ?? []);
}
