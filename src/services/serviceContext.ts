import { requireWithinBackdatingLimit } from '@domain/backdating';
import { isEffect, type Effect } from '@domain/changes';
import { getBusinessDate } from '@domain/dates';
import type { Delivery } from '@domain/delivery';
import {
  authorizeWrite,
  planWrite,
  type OutboxEntity,
  type Payload,
  type PayloadInput,
  type SingleEntity,
} from '@domain/entities';
import { HttpError } from '@domain/httpError';
import { hasFields, pickChangedFields } from '@domain/writes';

import { AppError, getErrorCode } from '../api/appError';
import type { Database, Transaction } from '../db/database';
import { insertOutboxItems } from '../db/outbox';
import { createRowSource, getRow } from '../db/rows';
import type { Device } from '../lib/device';
import { reportFailure } from './reportFailure';
import { predictRepricing } from './repricing';
import { addUnbilledEffects } from './unbilled';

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

interface PlannedItem<Entity extends OutboxEntity> {
  /** By default, a new id. */
  clientId?: string;
  payload: Payload<Entity>;
  effects: Effect[];
}

export async function runService<Input, Result>(
  { database, memberId, device }: ServiceDependencies,
  service: Service<Input, Result>,
  input: Input,
): Promise<Result> {
  try {
    return await database.write((transaction) => {
      // Read inside the transaction: one that ran before it may have corrected the clock.
      const now = device.getNow().toISOString();
      const createUuid = (): string => device.createUuid();
      return service(
        { transaction, memberId, now, today: getBusinessDate(now), createUuid },
        input,
      );
    });
  } catch (error) {
    if (error instanceof HttpError)
      throw new AppError(error.code, error.message, { details: error.details });
    const isBusinessRule = !['STORAGE_FAILED', 'UNEXPECTED'].includes(getErrorCode(error));
    if (!isBusinessRule) reportFailure(device, error, { operation: 'write' });
    throw error;
  }
}

/** Queues one outbox item for each change, and applies its effects to the local rows. */
export async function enqueueChanges<Entity extends OutboxEntity>(
  { transaction, now, today, createUuid }: ServiceContext,
  entity: Entity,
  changes: readonly PlannedItem<Entity>[],
  previousLines: readonly Delivery[] = [],
): Promise<void> {
  const items = await addUnbilledEffects(transaction, changes, previousLines, today);
  return insertOutboxItems(
    transaction,
    items.map(({ clientId = createUuid(), ...change }) => ({
      ...change,
      entity,
      clientId,
      createdAt: now,
    })),
  );
}

/** The fields of an editable row. Without `id`, the row is new. */
export type SaveInput<Entity extends OutboxEntity> = Omit<
  PayloadInput<Entity>,
  'id' | 'actionDate' | 'isDeleted'
> & {
  id?: string;
};

/** Plans the write as the server will, and queues it unless it changes nothing. */
export async function enqueueWrite<Entity extends SingleEntity>(
  context: ServiceContext,
  entity: Entity,
  input: PayloadInput<Entity>,
): Promise<void> {
  const { transaction, memberId, now, today } = context;
  const member = await getRow(transaction, 'members', memberId);
  // JSON has no `undefined`, so the server never sees a field with that value.
  const payload = authorizeWrite(member, entity, JSON.parse(JSON.stringify(input)));
  const author = { member, now: new Date(now), today };
  const plan = await planWrite(createRowSource(transaction), author, entity, payload);
  if (plan === 'superseded' || plan.length === 0) return;
  requireWithinBackdatingLimit(plan, today);
  const effects = [...plan.filter(isEffect), ...(await predictRepricing(transaction, plan))];
  await enqueueChanges(context, entity, [{ payload, effects }]);
}

/** Queues the fields that differ from `original`, or a new row without `id`. Returns the id. */
export async function enqueueEdit<Entity extends 'customer' | 'product' | 'route'>(
  context: ServiceContext,
  entity: Entity,
  { id = context.createUuid(), ...fields }: SaveInput<Entity>,
  original?: object,
): Promise<string> {
  const changedFields = pickChangedFields(fields, original);
  if (!original || hasFields(changedFields)) {
    const input = { ...changedFields, id, actionDate: context.today };
    await enqueueWrite<SingleEntity>(context, entity, input);
  }
  return id;
}
