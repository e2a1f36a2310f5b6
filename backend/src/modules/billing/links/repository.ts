import { and, count, eq, isNotNull, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { MemberReadContext, ReadContext, WriteContext } from '../../../db/contexts.ts';
import { getOnlyRow } from '../../../db/businessRows.ts';
import { customers, invoiceMessages, invoices } from '../../../db/schema/index.ts';
import { isRouteInScope } from '../../../db/scope.ts';
import { LINK_VERSION, PAGE_OPENED_DATE, type VersionedCustomer } from './customerTokens.ts';
import type { InvoiceLinkPage } from './schemas.ts';

/** A customer gets one message a month, which belongs to the invoice that ends last. */
export const isLastInvoiceOfMonth = sql`(not exists (
  select from unnest(customers.locked_through_dates) as end_date
  where end_date > invoices.period_end_date and to_char(end_date, 'YYYY-MM') = invoices.month))`;

/** Oldest first. Omits the invoices that an earlier message has carried. */
export async function findEarlierInvoiceIds(
  { transaction, businessId }: ReadContext,
  invoiceIds: readonly string[],
): Promise<string[]> {
  const { rows } = await transaction.execute<{ id: string }>(sql`
    select earlier.id
    from invoices
    join invoices as earlier using (customer_id, month, status)
    where invoices.business_id = ${businessId} and ${isAnyOf(invoices.id, invoiceIds)}
      and earlier.period_end_date < invoices.period_start_date
      and not exists (
        select from invoices as sent
        join invoice_messages on invoice_messages.business_id = sent.business_id and invoice_id = sent.id
        where sent.customer_id = invoices.customer_id and sent.status = 'final'
          and sent.period_end_date between earlier.period_end_date and invoices.period_start_date - 1)
    order by earlier.period_start_date`);
  return rows.map((row) => row.id);
}

export async function findOpenedTimes(
  { transaction, businessId }: ReadContext,
  invoiceIds: readonly string[],
): Promise<Map<string, Date>> {
  const rows = await transaction
    .select()
    .from(invoiceMessages)
    .where(
      and(
        eq(invoiceMessages.businessId, businessId),
        isAnyOf(invoiceMessages.invoiceId, invoiceIds),
      ),
    );
  return new Map(rows.map((row) => [row.invoiceId, row.openedAt]));
}

export function listCustomerLinks(
  { transaction, businessId }: ReadContext,
  customerIds: readonly string[],
): Promise<(VersionedCustomer & { openedDate: string | null })[]> {
  return transaction
    .select({ id: customers.id, linkVersion: LINK_VERSION, openedDate: PAGE_OPENED_DATE })
    .from(customers)
    .where(and(eq(customers.businessId, businessId), isAnyOf(customers.id, customerIds)));
}

export async function countMessages(
  { transaction, businessId, member }: MemberReadContext,
  month: string,
): Promise<Pick<InvoiceLinkPage, 'sendableCount' | 'openedCount' | 'pageUserCount'>> {
  const rows = await transaction
    .select({
      sendableCount: count(),
      openedCount: count(invoiceMessages.invoiceId),
      pageUserCount: count(
        sql`case when ${invoiceMessages.invoiceId} is null then ${PAGE_OPENED_DATE} end`,
      ),
    })
    .from(invoices)
    .innerJoin(customers, eq(customers.id, invoices.customerId))
    .leftJoin(
      invoiceMessages,
      and(eq(invoiceMessages.businessId, businessId), eq(invoiceMessages.invoiceId, invoices.id)),
    )
    .where(
      and(
        eq(invoices.businessId, businessId),
        eq(invoices.month, month),
        eq(invoices.status, 'final'),
        isLastInvoiceOfMonth,
        isNotNull(customers.phone),
        isRouteInScope(member, customers.routeId),
      ),
    );
  return getOnlyRow(rows);
}

export async function upsertMessage(
  { transaction, businessId, now }: WriteContext,
  invoiceId: string,
): Promise<void> {
  await transaction
    .insert(invoiceMessages)
    .values({ businessId, invoiceId, openedAt: now })
    .onConflictDoUpdate({
      target: [invoiceMessages.businessId, invoiceMessages.invoiceId],
      set: { openedAt: now },
    });
}
