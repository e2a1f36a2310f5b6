import { getErrorCode } from '../../api/appError';
import { wasBusinessRestored } from '../../api/sync';
import { isRetryable, listOutboxItems, type OutboxItem } from '../../db/outbox';
import { selectRows } from '../../db/rows';
import { pushOutbox, sendBatch, type PushDependencies } from './push';
import { retryAllRejectedItems } from './rejectedItems';

/**
 * `complete`: the server has every item that it will ever take. `incomplete`: it may take more later.
 * `lostInRestore`: the backup lacks the membership, so the items wait for a new invitation.
 */
export type FinalPushOutcome = 'complete' | 'incomplete' | 'lostInRestore';

export function isMembershipEnded(error: unknown): boolean {
  return ['MEMBER_REMOVED', 'MEMBERSHIP_REQUIRED'].includes(getErrorCode(error));
}

function isRefusedForNow(item: OutboxItem): boolean {
  return isRetryable(item) || item.lastError?.code === 'REVIEW_LIMIT_REACHED';
}

/** For a membership that has ended. Rejected items go again, since they now reach Needs review. */
export async function pushFinalItems(dependencies: PushDependencies): Promise<FinalPushOutcome> {
  const { api, clock, database, device } = dependencies;
  await database.write((transaction) =>
    retryAllRejectedItems({
      transaction,
      now: clock.getNow().toISOString(),
      createUuid: device.createUuid,
    }),
  );
  try {
    // Only a push can tell a removed member of a restore, so one is sent even without items.
    await sendBatch(dependencies, [], false);
    await pushOutbox({ ...dependencies, pushState: undefined });
  } catch (error) {
    if (getErrorCode(error) !== 'MEMBERSHIP_REQUIRED') throw error;
    const [business] = await database.read((reader) => selectRows(reader, 'businesses'));
    return business && (await wasBusinessRestored(api, business.id)) ? 'lostInRestore' : 'complete';
  }
  const rejectedItems = await database.read((reader) => listOutboxItems(reader, 'rejected'));
  return rejectedItems.some(isRefusedForNow) ? 'incomplete' : 'complete';
}
