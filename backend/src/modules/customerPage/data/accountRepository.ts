import { and, between, desc, eq, gte, isNull, lte, or } from 'drizzle-orm';
import { getOnlyRow, selectRowColumns } from '../../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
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

const MAX_BILL_COUNT = 12;
const MAX_PAYMENT_COUNT = 40;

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
    .where(and(eq(deliveries.customerId, customerId), between(deliveries.date, fromDate, toDate)));
  return rows.map(applyCorrections);
}

/** The latest final invoices whose period starts by `toDate`, newest first. */
export function listBills(
  { transaction }: ReadContext,
  customerId: string,
  toDate: string,
): Promise<BillSummary[]> {
  const { id, number, periodStartDate, periodEndDate, subtotalPaise } = invoices;
  return transaction
    .select({ id, number, periodStartDate, periodEndDate, subtotalPaise })
    .from(invoices)
    .where(
      and(
        eq(invoices.customerId, customerId),
        eq(invoices.status, 'final'),
        lte(periodStartDate, toDate),
      ),
    )
    .orderBy(desc(periodStartDate))
    .limit(MAX_BILL_COUNT);
}

/** The latest payments up to `toDate` that are not reversed, newest first. */
export function listPayments(
  { transaction }: ReadContext,
  customerId: string,
  toDate: string,
): Promise<PaymentSummary[]> {
  const { date, amountPaise, mode } = payments;
  return transaction
    .select({ date, amountPaise, mode })
    .from(payments)
    .where(
      and(eq(payments.customerId, customerId), lte(date, toDate), isNull(payments.reversalReason)),
    )
    .orderBy(desc(date), desc(payments.entryNo))
    .limit(MAX_PAYMENT_COUNT);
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
