import type { MemberWriteContext } from '../../../db/contexts.ts';
import { saveChanges } from '../../../db/saveChanges.ts';
import { getMonth } from '../../../domain/dates.ts';
import { HttpError } from '../../../domain/httpError.ts';
import { planLedgerEntry } from '../../../domain/ledgerEntry.ts';
import { requireCustomer } from '../../customers/index.ts';
import {
  catchUpDeliveries,
  convertAdjustmentsToMarks,
  reconcileDeliveries,
  recountAssumedEmpties,
} from '../../rounds/index.ts';
import { getInvoiceDetail } from './readService.ts';
import type { InvoiceDetail, VoidRequest } from './schemas.ts';
import { deleteDrafts, markInvoiceVoid, unlockPeriod } from './writeRepository.ts';

/** A lock starts on the first of its month, so only the month's last period can be released. */
async function requireVoidable(context: MemberWriteContext, invoice: InvoiceDetail): Promise<void> {
  const { id, status, month, periodEndDate } = invoice;
  if (status !== 'final') {
    throw new HttpError(409, 'INVOICE_NOT_FINAL', `invoice ${id} has status ${status}`);
  }
  const { lockedThroughDates } = await requireCustomer(context, invoice.customerId);
  if (lockedThroughDates.some((date) => getMonth(date) === month && date > periodEndDate)) {
    throw new HttpError(
      409,
      'LATER_INVOICE_EXISTS',
      `a final invoice for ${month} ends after periodEndDate (${periodEndDate})`,
    );
  }
}

/** Voiding a void invoice changes nothing. */
export async function voidInvoice(
  context: MemberWriteContext,
  { invoiceId, reason }: VoidRequest,
): Promise<InvoiceDetail> {
  const invoice = await getInvoiceDetail(context, invoiceId);
  if (invoice.status === 'void') return invoice;
  await requireVoidable(context, invoice);

  const { customerId, month, subtotalPaise } = invoice;
  const customerIds = [customerId];
  await catchUpDeliveries(context);
  await markInvoiceVoid(context, invoice, reason);
  await saveChanges(
    context,
    planLedgerEntry({
      customerId,
      date: context.today,
      reason: 'invoice_void',
      amountPaise: -subtotalPaise,
      refId: invoiceId,
      note: reason,
    }),
  );
  await unlockPeriod(context, invoice);
  await convertAdjustmentsToMarks(context, month);
  // A draft for the rest of the month starts after the released period, and would leave it out.
  await deleteDrafts(context, { month, customerIds });
  // Schedule changes skipped these dates while they were locked.
  await reconcileDeliveries(
    context,
    { customerIds },
    { fromDate: invoice.periodStartDate, toDate: invoice.periodEndDate },
  );
  await recountAssumedEmpties(context, [{ customerId, date: invoice.periodStartDate }]);
  return getInvoiceDetail(context, invoiceId);
}
