import { MAX_OUTBOX_BATCH_SIZE } from '@domain/syncProtocol';

import { AppError, getErrorCode } from '../../api/appError';
import type { HttpClient } from '../../api/client';
import { sendOutboxItems, type OutboxResult } from '../../api/sync';
import type { Database, Transaction } from '../../db/database';
import {
  acknowledgeOutboxItems,
  listOutboxItems,
  recordFailedAttempt,
  rejectOutboxItem,
  type OutboxItem,
} from '../../db/outbox';
import type { Device } from '../../lib/device';
import { reportFailure } from '../reportFailure';

export interface PushDependencies {
  api: HttpClient;
  database: Database;
  device: Pick<Device, 'getNow' | 'reportError'>;
}

/** After these statuses, sending the same request again cannot succeed. */
function isRequestRefused(error: unknown): error is AppError {
  return error instanceof AppError && (error.status === 400 || error.status === 413);
}

/** A superseded item is acknowledged too: the next pull replaces its effects with the winner's. */
async function storeResults(
  transaction: Transaction,
  results: readonly OutboxResult[],
): Promise<void> {
  const acknowledgedIds: string[] = [];
  for (const { clientId, status, error } of results) {
    if (status === 'rejected')
      await rejectOutboxItem(transaction, clientId, error ?? { code: 'UNEXPECTED' });
    else acknowledgedIds.push(clientId);
  }
  await acknowledgeOutboxItems(transaction, acknowledgedIds);
}

async function pushBatch(
  dependencies: PushDependencies,
  items: readonly OutboxItem[],
): Promise<void> {
  const { api, database, device } = dependencies;
  const results = await sendOutboxItems(api, items).catch(async (error: unknown) => {
    reportFailure(device, error, {
      operation: 'push',
      itemCount: items.length,
      entities: [...new Set(items.map((item) => item.entity))].join(),
      attemptCount: Math.max(...items.map((item) => item.attempts)) + 1,
    });
    await database.write((transaction) =>
      recordFailedAttempt(
        transaction,
        items.map((item) => item.clientId),
      ),
    );
    throw error;
  });
  await database.write((transaction) => storeResults(transaction, results));
}

/** Isolates the item that made the server refuse a whole batch, so that it blocks no other. */
async function pushSingly(
  dependencies: PushDependencies,
  items: readonly OutboxItem[],
): Promise<void> {
  for (const item of items) {
    try {
      await pushBatch(dependencies, [item]);
    } catch (error) {
      if (!isRequestRefused(error)) throw error;
      await dependencies.database.write((transaction) =>
        rejectOutboxItem(transaction, item.clientId, error),
      );
    }
  }
}

/** Resolves once every queued item has a stored outcome. If it fails, the rest stay queued. */
export async function pushOutbox(dependencies: PushDependencies): Promise<void> {
  const readNextBatch = (): Promise<OutboxItem[]> =>
    dependencies.database.read((reader) =>
      listOutboxItems(reader, 'queued', MAX_OUTBOX_BATCH_SIZE),
    );
  for (let items = await readNextBatch(); items.length > 0; items = await readNextBatch()) {
    try {
      await pushBatch(dependencies, items);
    } catch (error) {
      if (!isRequestRefused(error)) throw error;
      await pushSingly(dependencies, items);
    }
  }
}

export function isMembershipEnded(error: unknown): boolean {
  return ['MEMBER_REMOVED', 'MEMBERSHIP_REQUIRED'].includes(getErrorCode(error));
}

/** For some days after a removal, the server still takes queued marks and cash for review. */
export async function pushFinalItems(dependencies: PushDependencies): Promise<void> {
  try {
    await pushOutbox(dependencies);
  } catch (error) {
    if (!isMembershipEnded(error)) throw error;
  }
}
