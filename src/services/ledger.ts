import type { PayloadInput } from '@domain/entities';
import type { PaymentClaim } from '@domain/paymentClaim';

import { selectRows } from '../db/rows';
import { enqueueWrite, type ServiceContext } from './serviceContext';

export type PaymentInput = Omit<PayloadInput<'payment'>, 'id'>;

/** A UPI payment of the amount that its customer claims is the claimed payment. */
async function findClaimId(
  { transaction }: ServiceContext,
  { customerId, amountPaise, mode }: PaymentInput,
): Promise<string | undefined> {
  if (mode !== 'upi') return undefined;
  const [claim] = await selectRows(
    transaction,
    'paymentClaims',
    "WHERE status = 'pending' AND customerId = ? AND amountPaise = ? ORDER BY paidDate",
    [customerId, amountPaise],
  );
  return claim?.id;
}

/** Returns the payment's id. */
export async function recordPayment(context: ServiceContext, input: PaymentInput): Promise<string> {
  const id = context.createUuid();
  const claimId = input.claimId ?? (await findClaimId(context, input));
  await enqueueWrite(context, 'payment', { ...input, id, claimId });
  return id;
}

export function undoPayment(
  context: ServiceContext,
  input: PayloadInput<'paymentReversal'>,
): Promise<void> {
  return enqueueWrite(context, 'paymentReversal', input);
}

export function recordClaim(
  context: ServiceContext,
  input: Pick<PaymentClaim, 'customerId' | 'amountPaise' | 'reference'>,
): Promise<void> {
  return enqueueWrite(context, 'paymentClaim', {
    ...input,
    id: context.createUuid(),
    paidDate: context.today,
  });
}

export function dismissClaim(
  context: ServiceContext,
  { id, customerId, amountPaise, paidDate }: PaymentClaim,
): Promise<void> {
  return enqueueWrite(context, 'paymentClaim', {
    id,
    customerId,
    amountPaise,
    paidDate,
    isDismissed: true,
  });
}

export function recordFollowUp(
  context: ServiceContext,
  input: Omit<PayloadInput<'dueFollowUp'>, 'actionDate'>,
): Promise<void> {
  return enqueueWrite(context, 'dueFollowUp', { ...input, actionDate: context.today });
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
