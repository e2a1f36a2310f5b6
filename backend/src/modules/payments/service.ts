import type { MemberReadContext, MemberWriteContext, WriteContext } from '../../db/contexts.ts';
import { sumBy } from '../../domain/collections.ts';
import type { Payload } from '../../domain/payloads.ts';
import { listPaymentPermissions } from '../../domain/payments.ts';
import { requirePermission } from '../../http/authorization.ts';
import { loadEntryPage } from '../../http/entryPages.ts';
import { HttpError } from '../../http/httpError.ts';
import type { Page } from '../../http/pagination.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import { isRepeatedWrite } from '../ledger/idempotency.ts';
import { postLedgerEntries } from '../ledger/service.ts';
import { requireDateNotInFuture } from '../outbox/checks.ts';
import {
  findPayment,
  insertPayment,
  selectPayments,
  setReversalReason,
  sumCashByMember,
} from './repository.ts';
import { type CashCollected, type PaymentDetail, type PaymentListQuery } from './schemas.ts';

async function getPayment(context: MemberReadContext, id: string): Promise<PaymentDetail> {
  const [record] = await selectPayments(context, { id, limit: 1 });
  if (!record) throw new HttpError(404, 'NOT_FOUND', `payment ${id} does not exist`);
  const { entryNo, ...payment } = record;
  return payment;
}

/** The caller has checked access to the customer. A repeated `id` changes nothing. */
export async function recordPayment(
  context: WriteContext,
  payment: Payload<'payment'>,
  recordedBy: string,
): Promise<void> {
  const { id, customerId, date, amountPaise, reference } = payment;
  const { businessId } = context;
  if (isRepeatedWrite(await findPayment(context, id), { ...payment, businessId })) return;
  requireDateNotInFuture(context, date);
  await insertPayment(context, payment, recordedBy);
  await postLedgerEntries(context, [
    { customerId, date, reason: 'payment', amountPaise: -amountPaise, refId: id, note: reference },
  ]);
}

export async function createPayment(
  context: MemberWriteContext,
  payment: Payload<'payment'>,
): Promise<PaymentDetail> {
  requirePermission(context.member, listPaymentPermissions(payment.mode));
  await requireCustomerInScope(context, payment.customerId);
  await recordPayment(context, payment, context.member.id);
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

  await setReversalReason(context, id, reason);
  await postLedgerEntries(context, [
    {
      customerId,
      date: context.today,
      reason: 'payment_reversal',
      amountPaise,
      refId: id,
      note: reason,
    },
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
