import type { PayloadInput } from '@domain/entities';
import type { Expense } from '@domain/expense';

import { enqueueWrite, type ServiceContext } from '../serviceContext';
import type { MemberRound } from './memberRounds';

function buildPayload(round: MemberRound, savedAt: string): PayloadInput<'settlement'> {
  const { memberId, date, shift, routeIds, handedOverPaise } = round;
  const lines = round.goods.map(
    ({ product, loadedQty, returnedQty, damagedQty, deliveredQty }) => ({
      productId: product.id,
      loadedQty,
      returnedQty,
      damagedQty,
      seenDeliveredQty: deliveredQty,
    }),
  );
  const seenCarriedPaise = round.cash.duePaise - handedOverPaise;
  return { memberId, date, shift, routeIds, lines, handedOverPaise, seenCarriedPaise, savedAt };
}

/** Replaces any earlier closing of the same member, date and shift. */
export function closeRound(context: ServiceContext, round: MemberRound): Promise<void> {
  return enqueueWrite(context, 'settlement', buildPayload(round, context.now));
}

export function reverseSettlement(context: ServiceContext, round: MemberRound): Promise<void> {
  return enqueueWrite(context, 'settlement', {
    ...buildPayload(round, context.now),
    isReversed: true,
  });
}

export function recordExpense(
  context: ServiceContext,
  input: Omit<PayloadInput<'expense'>, 'id'>,
): Promise<void> {
  return enqueueWrite(context, 'expense', { ...input, id: context.createUuid() });
}

export function reverseExpense(
  context: ServiceContext,
  { paidDate, createdAt, ...fields }: Expense,
): Promise<void> {
  return enqueueWrite(context, 'expense', { ...fields, date: paidDate, isReversed: true });
}
