import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { planServerWrite } from '../../db/rowSource.ts';
import { saveChanges } from '../../db/saveChanges.ts';
import { sumBy } from '../../domain/collections.ts';
import type { Payload } from '../../domain/entities.ts';
import { HttpError } from '../../domain/httpError.ts';
import { paymentWrite, planPaymentReversal } from '../../domain/payment.ts';
import { loadEntryPage, type Page } from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/index.ts';
import { selectPayments, sumCashByMember, toPaymentDetail } from './paymentRepository.ts';
import type { CashCollected, PaymentDetail, PaymentListQuery } from './paymentSchemas.ts';

export async function getPayment(context: MemberReadContext, id: string): Promise<PaymentDetail> {
  const [record] = await selectPayments(context, { id, limit: 1 });
  if (!record) throw new HttpError(404, 'NOT_FOUND', `payment ${id} does not exist`);
  return toPaymentDetail(record);
}

/** Unlike an outbox item, a request fails as a whole if its round-off cannot be granted. */
export async function createPayment(
  context: MemberWriteContext,
  payment: Payload<'payment'>,
): Promise<PaymentDetail> {
  paymentWrite.authorize(context.member, payment);
  const plan = await planServerWrite(context, 'payment', payment);
  if (plan === 'superseded')
    throw new HttpError(409, 'ID_CONFLICT', `claim ${payment.claimId} is already accepted`);
  await saveChanges(context, plan);
  const stored = await getPayment(context, payment.id);
  const { roundOffPaise = 0 } = payment;
  if (roundOffPaise > stored.roundOffPaise) {
    const message = `roundOffPaise (${roundOffPaise}) exceeds what the dues and roundOffLimitPaise allow (${stored.roundOffPaise})`;
    const issues = [{ path: 'roundOffPaise', message: 'NUMBER_TOO_LARGE' }];
    throw new HttpError(400, 'VALIDATION_FAILED', message, { issues });
  }
  return stored;
}

/** Reversing a reversed payment changes nothing. */
export async function reversePayment(
  context: MemberWriteContext,
  id: string,
  reason: string,
): Promise<PaymentDetail> {
  const payment = await getPayment(context, id);
  await requireCustomerInScope(context, payment.customerId);
  if (payment.reversalReason !== null) return payment;

  await saveChanges(context, planPaymentReversal(payment, reason, context.today));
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
