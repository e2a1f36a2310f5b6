import { getDepositChangePaise } from '@domain/deposits';
import { depositEntryPayloadSchema, type PayloadInput } from '@domain/payloads';

import { AppError } from '../api/appError';
import { createIncrementEffect } from '../db/effects';
import { getRow } from '../db/rows';
import { parseInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

export async function recordDepositEntry(
  context: ServiceContext,
  input: Omit<PayloadInput<'depositEntry'>, 'id'>,
): Promise<void> {
  const payload = parseInput(depositEntryPayloadSchema, { ...input, id: context.createUuid() });
  const { customerId, kind, amountPaise } = payload;
  const depositPaise =
    (await getRow(context.transaction, 'customers', customerId)).depositPaise ?? 0;
  const depositChangePaise = getDepositChangePaise(payload);
  if (depositPaise + depositChangePaise < 0) {
    throw new AppError(
      'AMOUNT_EXCEEDS_DEPOSIT',
      `amountPaise (${amountPaise}) exceeds depositPaise (${depositPaise})`,
      {
        details: { depositPaise },
      },
    );
  }
  const effects = [
    createIncrementEffect('customers', customerId, 'depositPaise', depositChangePaise),
  ];
  if (kind === 'applied')
    effects.push(createIncrementEffect('customers', customerId, 'balancePaise', -amountPaise));
  await enqueueChanges(context, 'depositEntry', [{ payload, effects }]);
}
