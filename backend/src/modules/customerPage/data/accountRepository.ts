import { and, desc, eq, gte, inArray, isNull, or } from 'drizzle-orm';
import { getOnlyRow, selectRowColumns } from '../../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { isDeliveryBetween } from '../../../db/deliveryRange.ts';
import {
  customers,
  deliveries,
  invoices,
  paymentClaims,
  payments,
} from '../../../db/schema/index.ts';
import { applyCorrections } from '../../../domain/corrections.ts';
import { customerSchema, type Customer } from '../../../domain/customer.ts';
import type { DateRange } from '../../../domain/dates.ts';
import { deliverySchema, type Delivery } from '../../../domain/delivery.ts';
import type { Payment } from '../../../domain/payment.ts';
import { paymentClaimSchema, type PaymentClaim } from '../../../domain/paymentClaim.ts';
import { getEarliestRetainedDate } from '../../../domain/syncProtocol.ts';
import { addUnbilledPaise, selectUnbilledMonths } from '../../billing/index.ts';
import { selectCorrections } from '../../rounds/index.ts';

// No query here reads the ledger, and each is bounded by dates or a row count.

const LATEST_BILL_COUNT = 12;
const LATEST_PAYMENT_COUNT = 40;

export type BillSummary = Pick<
  typeof invoices.$inferSelect,
  'id' | 'number' | 'periodStartDate' | 'periodEndDate' | 'subtotalPaise'
>;
export type PaymentSummary = Pick<Payment, 'date' | 'amountPaise' | 'mode'>;

/** Returns the row that a phone pulls, with its unbilled amounts. */
export async function getCustomer(
  { transaction, businessId, member }: MemberReadContext,
  customerId: string,
): Promise<Customer> {
  const rows = await transaction
    .select({
      ...selectRowColumns(customers, customerSchema),
      unbilledMonths: selectUnbilledMonths(member),
    })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), eq(customers.id, customerId)));
  return addUnbilledPaise(getOnlyRow(rows));
}

/** Includes cancelled lines. Quantities are the corrected ones. */
export async function listCustomerLines(
  { transaction }: ReadContext,
  customerId: string,
  { fromDate, toDate }: DateRange,
): Promise<Delivery[]> {
  const rows = await transaction
    .select({ ...selectRowColumns(deliveries, deliverySchema), corrections: selectCorrections() })
    .from(deliveries)
    .where(and(eq(deliveries.customerId, customerId), isDeliveryBetween(fromDate, toDate)));
  return rows.map(applyCorrections);
}

/** The latest final invoices, and all whose period starts on `fromDate` or later, newest first. */
export function listBills(
  { transaction }: ReadContext,
  customerId: string,
  fromDate: string,
): Promise<BillSummary[]> {
  const { id, number, periodStartDate, periodEndDate, subtotalPaise } = invoices;
  const condition = and(eq(invoices.customerId, customerId), eq(invoices.status, 'final'));
  const latestIds = transaction
    .select({ id })
    .from(invoices)
    .where(condition)
    .orderBy(desc(periodStartDate))
    .limit(LATEST_BILL_COUNT);
  return transaction
    .select({ id, number, periodStartDate, periodEndDate, subtotalPaise })
    .from(invoices)
    .where(and(condition, or(gte(periodStartDate, fromDate), inArray(id, latestIds))))
    .orderBy(desc(periodStartDate));
}

/** The latest payments, and all from `fromDate` onward, newest first. Omits reversed ones. */
export function listPayments(
  { transaction }: ReadContext,
  customerId: string,
  fromDate: string,
): Promise<PaymentSummary[]> {
  const { id, date, amountPaise, mode } = payments;
  const condition = and(eq(payments.customerId, customerId), isNull(payments.reversalReason));
  const ordering = [desc(date), desc(payments.entryNo)];
  const latestIds = transaction
    .select({ id })
    .from(payments)
    .where(condition)
    .orderBy(...ordering)
    .limit(LATEST_PAYMENT_COUNT);
  return transaction
    .select({ date, amountPaise, mode })
    .from(payments)
    .where(and(condition, or(gte(date, fromDate), inArray(id, latestIds))))
    .orderBy(...ordering);
}

/** The claims made on the page that are pending or recent, newest first. */
export function listOwnClaims(
  { transaction, today }: ReadContext,
  customerId: string,
): Promise<PaymentClaim[]> {
  const { recordedBy, status, paidDate, createdAt } = paymentClaims;
  return transaction
    .select(selectRowColumns(paymentClaims, paymentClaimSchema))
    .from(paymentClaims)
    .where(
      and(
        eq(paymentClaims.customerId, customerId),
        isNull(recordedBy),
        or(eq(status, 'pending'), gte(paidDate, getEarliestRetainedDate(today))),
      ),
    )
    .orderBy(desc(createdAt));
}
