import type { WriteContext } from '../../db/contexts.ts';
import type { Payload } from '../../domain/payloads.ts';
import { HttpError } from '../../http/httpError.ts';
import { isRepeatedWrite } from '../ledger/idempotency.ts';
import { postLedgerEntries } from '../ledger/service.ts';
import { findPayment, insertPayment } from './repository.ts';

/** The caller has checked access to the customer. A repeated `id` changes nothing. */
export async function recordPayment(
  context: WriteContext,
  payment: Payload<'payment'>,
  recordedBy: string,
): Promise<void> {
  const { id, customerId, date, amountPaise } = payment;
  const { businessId, today } = context;
  if (isRepeatedWrite(await findPayment(context, id), { ...payment, businessId })) return;
  if (date > today) {
    throw new HttpError(422, 'DATE_IN_FUTURE', `date (${date}) is after today (${today})`);
  }
  await insertPayment(context, payment, recordedBy);
  await postLedgerEntries(context, [
    { customerId, date, reason: 'payment', amountPaise: -amountPaise, refId: id },
  ]);
}
