import { getBusinessDate } from '@domain/dates';
import type { OutboxEntity, Payload } from '@domain/payloads';

import { getErrorCode } from '../api/appError';
import type { Database, Transaction } from '../db/database';
import type { Effect } from '../db/effects';
import { insertOutboxItems } from '../db/outbox';
import type { Device } from '../lib/device';
import { reportFailure } from './reportFailure';

export interface ServiceContext {
  transaction: Transaction;
  memberId: string;
  /** An ISO 8601 timestamp. */
  now: string;
  today: string;
  createUuid(): string;
}

/** One user action. A service may call other services, which then join its transaction. */
export type Service<Input, Result> = (context: ServiceContext, input: Input) => Promise<Result>;

interface ServiceDependencies {
  database: Database;
  memberId: string;
  device: Pick<Device, 'getNow' | 'createUuid' | 'reportError'>;
}

export interface Change<Entity extends OutboxEntity> {
  payload: Payload<Entity>;
  effects: Effect[];
}

export async function runService<Input, Result>(
  { database, memberId, device }: ServiceDependencies,
  service: Service<Input, Result>,
  input: Input,
): Promise<Result> {
  const now = device.getNow().toISOString();
  const context = {
    memberId,
    now,
    today: getBusinessDate(now),
    createUuid: () => device.createUuid(),
  };
  try {
    return await database.write((transaction) => service({ ...context, transaction }, input));
  } catch (error) {
    const isBusinessRule = !['STORAGE_FAILED', 'UNEXPECTED'].includes(getErrorCode(error));
    if (!isBusinessRule) reportFailure(device, error, { operation: 'write' });
    throw error;
  }
}

/** Queues one outbox item for each change, and applies its effects to the local rows. */
export function enqueueChanges<Entity extends OutboxEntity>(
  { transaction, now, createUuid }: ServiceContext,
  entity: Entity,
  changes: readonly Change<Entity>[],
): Promise<void> {
  return insertOutboxItems(
    transaction,
    changes.map((change) => ({ ...change, entity, clientId: createUuid(), createdAt: now })),
  );
}
