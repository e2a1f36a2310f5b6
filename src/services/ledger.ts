import type { PayloadInput } from '@domain/entities';

import { enqueueWrite, type ServiceContext } from './serviceContext';

/** Returns the payment's id. */
export async function recordPayment(
  context: ServiceContext,
  input: Omit<PayloadInput<'payment'>, 'id'>,
): Promise<string> {
  const id = context.createUuid();
  await enqueueWrite(context, 'payment', { ...input, id });
  return id;
}

export function recordDepositEntry(
  context: ServiceContext,
  input: Omit<PayloadInput<'depositEntry'>, 'id'>,
): Promise<void> {
  return enqueueWrite(context, 'depositEntry', { ...input, id: context.createUuid() });
}

/** Takes one entry for each container type. If one is refused, none is stored. */
export async function recordReturnables(
  context: ServiceContext,
  entries: readonly Omit<PayloadInput<'returnableTxn'>, 'id'>[],
): Promise<void> {
  for (const entry of entries) {
    await enqueueWrite(context, 'returnableTxn', { ...entry, id: context.createUuid() });
  }
}
