import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { createPatchEffect } from '../../domain/changes.ts';
import { addDays } from '../../domain/dates.ts';
import {
  isPossibleDuplicate,
  listDuplicatePairs,
  normalizeReference,
  type DuplicatePair,
} from '../../domain/paymentDuplicates.ts';
import { requireCustomerInScope } from '../customers/index.ts';
import { selectRepeatedPayments, selectSimilarPayments } from './paymentRepository.ts';
import type { PaymentDetail, PaymentMatchQuery } from './paymentSchemas.ts';
import { getPayment } from './paymentService.ts';

export const DUPLICATE_PERIOD_DAYS = 90;

export async function listMatchingPayments(
  context: MemberReadContext,
  { reference, ...fields }: PaymentMatchQuery,
): Promise<{ items: PaymentDetail[] }> {
  const identity = { ...fields, referenceKey: normalizeReference(reference ?? null) };
  const candidates = await selectSimilarPayments(context, identity);
  return { items: candidates.filter((candidate) => isPossibleDuplicate(candidate, identity)) };
}

export async function listDuplicatePayments(
  context: MemberReadContext,
): Promise<{ items: DuplicatePair<PaymentDetail>[] }> {
  const fromDate = addDays(context.today, -DUPLICATE_PERIOD_DAYS);
  return { items: listDuplicatePairs(await selectRepeatedPayments(context, fromDate)) };
}

export async function confirmDistinctPayments(
  context: MemberWriteContext,
  id: string,
  otherId: string,
): Promise<PaymentDetail> {
  const payment = await getPayment(context, id);
  const other = await getPayment(context, otherId);
  await requireCustomerInScope(context, payment.customerId);
  if (payment.distinctFromIds.includes(other.id)) return payment;

  const distinctFromIds = [...payment.distinctFromIds, other.id];
  await saveChanges(context, [createPatchEffect('payments', id, { distinctFromIds })]);
  return { ...payment, distinctFromIds };
}
