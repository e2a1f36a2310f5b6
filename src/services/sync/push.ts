import { MAX_OUTBOX_BATCH_SIZE } from '@domain/syncProtocol';

import { AppError, getErrorCode } from '../../api/appError';
import type { HttpClient } from '../../api/client';
import { sendOutboxItems, type OutboxResult, type SyncPage } from '../../api/sync';
import type { Database, Transaction } from '../../db/database';
import {
  acknowledgeOutboxItems,
  isRetryable,
  listOutboxItems,
  recordFailedAttempt,
  rejectOutboxItem,
  type OutboxItem,
} from '../../db/outbox';
import { saveSubjectNames } from '../../db/queries/syncIssues';
import { queueReplay, retainOutboxItems, saveReplayVersions } from '../../db/retainedItems';
import { readSyncState } from '../../db/syncState';
import type { Device } from '../../lib/device';
import { reportFailure } from '../reportFailure';
import type { Clock } from './clock';
import { correctClock, correctMisdatedItems, hasMisdatedItems } from './clockCorrection';

/** After this many 500s in a row, the server is asked to reject only the item that fails. */
const MAX_SERVER_ERROR_COUNT = 3;

export interface PushDependencies {
  api: HttpClient;
  database: Database;
  clock: Clock;
  device: Pick<Device, 'createUuid' | 'reportError'>;
  /** Carried from one push to the next. Without it, a failing item is rejected at once. */
  pushState?: { serverErrorCount: number };
}

/** A page, with the time at which its request was sent. */
export interface ReceivedPage {
  page: SyncPage;
  sentAt: Date;
}

/** Called once a batch's outcomes are stored. `received` is undefined if it brought no page. */
type PageHandler = (received: ReceivedPage | undefined) => Promise<void>;

interface BatchOutcome {
  results: OutboxResult[];
  receivedPage?: ReceivedPage;
}

/** After these statuses, sending the same request again cannot succeed. */
function isRequestRefused(error: unknown): error is AppError {
  return error instanceof AppError && (error.status === 400 || error.status === 413);
}

/** Acts on a wrong clock and on a restored server. Returns true if either changed the queue. */
export async function adoptServerState(
  dependencies: PushDependencies,
  request: { sentAt: Date; restoreVersion: number },
  { serverTime, restoreVersion }: { serverTime: string; restoreVersion: number },
): Promise<boolean> {
  const wasClockWrong = await correctClock(dependencies, request.sentAt, serverTime);
  if (restoreVersion === request.restoreVersion) return wasClockWrong;
  await dependencies.database.write(async (transaction) => {
    await queueReplay(transaction, restoreVersion);
    await saveSubjectNames(transaction);
  });
  return true;
}

/** A superseded item is acknowledged too: the next pull replaces its effects with the winner's. */
async function storeResults(
  transaction: Transaction,
  items: readonly OutboxItem[],
  results: readonly OutboxResult[],
): Promise<void> {
  const accepted = results.filter(({ status }) => status !== 'rejected');
  const rejected = results.filter(({ status }) => status === 'rejected');
  const reviewed = rejected.filter(({ error }) => error?.details?.isSentForReview);
  if (rejected.length > 0) await saveSubjectNames(transaction);
  for (const { clientId, error } of rejected) {
    await rejectOutboxItem(transaction, clientId, error ?? { code: 'UNEXPECTED' });
  }
  await acknowledgeOutboxItems(
    transaction,
    accepted.map(({ clientId }) => clientId),
  );
  await saveReplayVersions(transaction, [...accepted, ...reviewed]);
  // Their rejection has already reverted their effects.
  const retriedIds = items.filter(isRetryable).map(({ clientId }) => clientId);
  await retainOutboxItems(
    transaction,
    accepted.filter(({ clientId }) => retriedIds.includes(clientId)),
  );
}

async function recordFailure(
  { database, device, pushState }: PushDependencies,
  items: readonly OutboxItem[],
  error: unknown,
): Promise<void> {
  if (pushState && error instanceof AppError && error.status === 500)
    pushState.serverErrorCount += 1;
  reportFailure(device, error, {
    operation: 'push',
    itemCount: items.length,
    entities: [...new Set(items.map((item) => item.entity))].join(),
    attemptCount: Math.max(...items.map((item) => item.attempts)) + 1,
  });
  const clientIds = items.map((item) => item.clientId);
  await database
    .write((transaction) => recordFailedAttempt(transaction, clientIds))
    .catch((writeError) => reportFailure(device, writeError, { operation: 'write' }));
}

/** Returns no results if the server applied nothing and the queue must be read again. */
export async function sendBatch(
  dependencies: PushDependencies,
  items: readonly OutboxItem[],
  failsOnServerError: boolean,
  requestsPage = false,
): Promise<BatchOutcome> {
  const { api, clock, database } = dependencies;
  const { cursor, pulledVersion, restoreVersion } = await database.read(readSyncState);
  const sentAt = clock.getNow();
  // A version from before a restore says nothing about the rows that were replayed since.
  const hasPulledSinceRestore = pulledVersion !== null && pulledVersion >= restoreVersion;
  const options = {
    sentAt: sentAt.toISOString(),
    pulledVersion: hasPulledSinceRestore ? pulledVersion : undefined,
    restoreVersion,
    failsOnServerError,
    since: requestsPage && cursor !== null ? cursor : undefined,
  };
  const response = await sendOutboxItems(api, items, options).catch(async (error: unknown) => {
    await recordFailure(dependencies, items, error);
    throw error;
  });

  const { results, page } = response;
  if (results.length > 0) return { results, receivedPage: page && { page, sentAt } };
  const hasChanged = await adoptServerState(dependencies, { sentAt, restoreVersion }, response);
  if (hasChanged || items.length === 0) return { results };
  throw new AppError('OFFLINE', 'The request arrived too long after sentAt');
}

/** If the server refuses the whole batch, sends its items singly, so that a bad one blocks no other. */
async function fetchResults(
  dependencies: PushDependencies,
  items: readonly OutboxItem[],
  requestsPage: boolean,
): Promise<BatchOutcome> {
  const { database, pushState } = dependencies;
  const failsOnServerError = (pushState?.serverErrorCount ?? Infinity) < MAX_SERVER_ERROR_COUNT;
  try {
    return await sendBatch(dependencies, items, failsOnServerError, requestsPage);
  } catch (error) {
    if (!isRequestRefused(error)) throw error;
    const results: OutboxResult[] = [];
    for (const item of items) {
      try {
        const [result] = (await sendBatch(dependencies, [item], false)).results;
        if (!result) break;
        results.push(result);
      } catch (itemError) {
        if (!isRequestRefused(itemError)) throw itemError;
        await database.write((transaction) =>
          rejectOutboxItem(transaction, item.clientId, itemError),
        );
      }
    }
    return { results };
  }
}

/** On a full disk, still sends every item before it rejects. */
async function pushQueuedItems(
  dependencies: PushDependencies,
  onPage?: PageHandler,
): Promise<void> {
  const { database } = dependencies;
  let unstoredCount = 0;
  let storageError: unknown;
  const readNextBatch = (): Promise<OutboxItem[]> =>
    database.read((reader) =>
      listOutboxItems(reader, 'queued', MAX_OUTBOX_BATCH_SIZE, unstoredCount),
    );

  for (let items = await readNextBatch(); items.length > 0; items = await readNextBatch()) {
    // A page must not hold the effects of a queued item, and a later one may have been sent before.
    const requestsPage = onPage !== undefined && items.length < MAX_OUTBOX_BATCH_SIZE;
    const { results, receivedPage } = await fetchResults(dependencies, items, requestsPage);
    try {
      await database.write((transaction) => storeResults(transaction, items, results));
    } catch (error) {
      if (getErrorCode(error) !== 'STORAGE_FAILED') throw error;
      storageError = error;
      unstoredCount += results.length;
    }
    if (!storageError) await onPage?.(receivedPage);
  }
  if (storageError) throw storageError;
}

/**
 * Resolves once every queued item has a stored outcome. If it fails, the rest stay queued. With
 * `onPage`, a batch that empties the queue also requests the server's changes.
 */
export async function pushOutbox(
  dependencies: PushDependencies,
  onPage?: PageHandler,
): Promise<void> {
  const { clock, database } = dependencies;
  if (await database.read((reader) => hasMisdatedItems(reader, clock.getNow()))) {
    // An empty push verifies the clock first.
    await sendBatch(dependencies, [], false);
    await database.write((transaction) => correctMisdatedItems(transaction, clock.getNow()));
  }
  const rejectedItems = await database.read((reader) => listOutboxItems(reader, 'rejected'));
  const retryableItems = rejectedItems.filter(isRetryable);
  while (retryableItems.length > 0) {
    const items = retryableItems.splice(0, MAX_OUTBOX_BATCH_SIZE);
    const { results } = await sendBatch(dependencies, items, false);
    // They stay retryable if this fails, and the queue must still be sent.
    await database
      .write((transaction) => storeResults(transaction, items, results))
      .catch((error) => reportFailure(dependencies.device, error, { operation: 'write' }));
  }
  await pushQueuedItems(dependencies, onPage);
  if (dependencies.pushState) dependencies.pushState.serverErrorCount = 0;
}
