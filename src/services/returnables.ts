import {
  exceedsHeldCount,
  getHeldCount,
  getHeldCountChange,
  HELD_COUNT_FIELDS,
} from '@domain/containers';
import { returnableTxnPayloadSchema, type PayloadInput } from '@domain/payloads';

import { AppError } from '../api/appError';
import { createIncrementEffect, createPutEffect } from '../db/effects';
import { getRow } from '../db/rows';
import { parseInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

type ReturnablesInput = Omit<PayloadInput<'returnableTxn'>, 'id'>;

async function recordReturnableTxn(
  context: ServiceContext,
  input: ReturnablesInput,
): Promise<void> {
  const payload = parseInput(returnableTxnPayloadSchema, { ...input, id: context.createUuid() });
  const { customerId, type, returned, lost, chargePaise } = payload;
  const heldCount = getHeldCount(await getRow(context.transaction, 'customers', customerId), type);
  if (exceedsHeldCount(payload, heldCount)) {
    throw new AppError(
      'RETURN_EXCEEDS_HELD',
      `returned (${returned}) plus lost (${lost}) exceeds heldCount (${heldCount})`,
      {
        details: { heldCount, type },
      },
    );
  }
  const effects = [
    createPutEffect('returnableTxns', { ...payload, createdAt: context.now }),
    createIncrementEffect(
      'customers',
      customerId,
      HELD_COUNT_FIELDS[type],
      getHeldCountChange(payload),
    ),
    createIncrementEffect('customers', customerId, 'balancePaise', chargePaise),
  ];
  await enqueueChanges(context, 'returnableTxn', [{ payload, effects }]);
}

/** Takes one entry for each container type. If one is refused, none is stored. */
export async function recordReturnables(
  context: ServiceContext,
  entries: readonly ReturnablesInput[],
): Promise<void> {
  for (const entry of entries) await recordReturnableTxn(context, entry);
}
