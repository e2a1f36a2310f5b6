import type { Logger } from 'pino';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { isTransientDatabaseError } from '../../db/errors.ts';
import { runInSavepoint } from '../../db/transactions.ts';
import type { ItemOutcome } from '../rounds/index.ts';
import { runGroupHandler, type ItemGroup } from './handlers.ts';
import type { OutboxItem, OutboxResult } from './outboxSchemas.ts';
import { describeFailure, describeReview } from './rejections.ts';

export interface GroupOptions {
  logger: Logger;
  failsOnServerError?: boolean;
  /** Defaults to `runGroupHandler`. */
  runHandler?: typeof runGroupHandler;
}

export function groupConsecutiveDeliveries(items: readonly OutboxItem[]): ItemGroup[] {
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

/** Uses no savepoint, so the caller rolls the transaction back if this throws. */
export async function applyGroupsOrThrow(
  context: MemberWriteContext,
  groups: readonly ItemGroup[],
): Promise<OutboxResult[]> {
  const results: OutboxResult[] = [];
  for (const group of groups) {
    for (const [clientId, outcome] of await runGroupHandler(context, group)) {
      // The caller's retry restores the deleted row first.
      if (outcome === 'NOT_FOUND') throw new Error(`item ${clientId} refers to a deleted row`);
      results.push(toResult(clientId, outcome, context.syncVersion));
    }
  }
  return results;
}

/** Applies the group in a savepoint. If that fails, applies each item alone to find the bad ones. */
export async function applyGroup(
  context: MemberWriteContext,
  group: ItemGroup,
  options: GroupOptions,
): Promise<OutboxResult[]> {
  const { syncVersion } = context;
  const { logger, failsOnServerError, runHandler = runGroupHandler } = options;
  try {
    const outcomes = await runInSavepoint(context, (savepoint) => runHandler(savepoint, group));
    return [...outcomes].map(([clientId, outcome]) => toResult(clientId, outcome, syncVersion));
  } catch (error) {
    const failure = describeFailure(error);
    const isServerError = failure.status >= 500;
    // The items are not at fault, so nothing is stored and the phone sends the batch again.
    if (isTransientDatabaseError(error) || (isServerError && failsOnServerError)) throw error;
    if (group.length > 1) {
      const singleItemGroups = group.map((item): ItemGroup => [item]);
      return applyGroups(context, singleItemGroups, options);
    }
    const [{ clientId }] = group;
    if (isServerError) logger.error({ error, clientId }, 'outbox item failed');
    const details = isServerError ? { isRetryable: true } : failure.details;
    return [{ clientId, status: 'rejected', syncVersion, error: { ...failure, details } }];
  }
}

export async function applyGroups(
  context: MemberWriteContext,
  groups: readonly ItemGroup[],
  options: GroupOptions,
): Promise<OutboxResult[]> {
  const results: OutboxResult[] = [];
  for (const group of groups) results.push(...(await applyGroup(context, group, options)));
  return results;
}
