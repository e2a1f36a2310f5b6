import { paymentPayloadSchema, type PayloadInput } from '@domain/payloads';

import { createIncrementEffect, createPutEffect } from '../db/effects';
import { parseInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

/** Returns the payment's id. */
export async function recordPayment(
  context: ServiceContext,
  input: Omit<PayloadInput<'payment'>, 'id'>,
): Promise<string> {
  const payload = parseInput(paymentPayloadSchema, { ...input, id: context.createUuid() });
  const effects = [
    createPutEffect('payments', {
      ...payload,
      recordedBy: context.memberId,
      reversalReason: null,
      createdAt: context.now,
    }),
    createIncrementEffect('customers', payload.customerId, 'balancePaise', -payload.amountPaise),
  ];
  await enqueueChanges(context, 'payment', [{ payload, effects }]);
  return payload.id;
}
