import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { planServerWrite } from '../../db/rowSource.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { createPatchEffect } from '../../domain/changes.ts';
import { sumBy } from '../../domain/collections.ts';
import type { Payload } from '../../domain/entities.ts';
import { HttpError } from '../../domain/httpError.ts';
import { planLedgerEntry } from '../../domain/ledgerEntry.ts';
import { paymentWrite } from '../../domain/payment.ts';
import { loadEntryPage, type Page } from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/index.ts';
import { selectPayments, sumCashByMember } from './paymentRepository.ts';
import type { CashCollected, PaymentDetail, PaymentListQuery } from './paymentSchemas.ts';

async function getPayment(context: MemberReadContext, id: string): Promise<PaymentDetail> {
  const [record] = await selectPayments(context, { id, limit: 1 });
  if (!record) throw new HttpError(404, 'NOT_FOUND', `payment ${id} does not exist`);
  const { entryNo, ...payment } = record;
  return payment;
}

export async function createPayment(
  context: MemberWriteContext,
  payment: Payload<'payment'>,
): Promise<PaymentDetail> {
  paymentWrite.authorize(context.member, payment);
  const plan = await planServerWrite(context, 'payment', payment);
  if (plan !== 'superseded') await saveChanges(context, plan);
  return getPayment(context, payment.id);
}

/** Reversing a reversed payment changes nothing. */
export async function reversePayment(
  context: MemberWriteContext,
  id: string,
  reason: string,
): Promise<PaymentDetail> {
  const payment = await getPayment(context, id);
  const { customerId, amountPaise } = payment;
  await requireCustomerInScope(context, customerId);
  if (payment.reversalReason !== null) return payment;

  await saveChanges(context, [
    createPatchEffect('payments', id, { reversalReason: reason }),
    ...planLedgerEntry({
      customerId,
      date: context.today,
      reason: 'payment_reversal',
      amountPaise,
      refId: id,
      note: reason,
    }),
  ]);
  return { ...payment, reversalReason: reason };
}

export function listPayments(
  context: MemberReadContext,
  query: PaymentListQuery,
): Promise<Page<PaymentDetail>> {
  return loadEntryPage(query, (bounds) => selectPayments(context, { ...query, ...bounds }));
}

export async function getCashCollected(
  context: MemberReadContext,
  date = context.today,
): Promise<CashCollected> {
  const items = await sumCashByMember(context, date);
  return { date, items, totalPaise: sumBy(items, (item) => item.amountPaise) };
}
