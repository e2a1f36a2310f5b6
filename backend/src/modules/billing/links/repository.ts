import { and, count, eq, isNotNull } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { MemberReadContext, ReadContext, WriteContext } from '../../../db/contexts.ts';
import { getOnlyRow } from '../../../db/businessRows.ts';
import { customers, invoiceMessages, invoices } from '../../../db/schema/index.ts';
import { isRouteInScope } from '../../../db/scope.ts';
import type { InvoiceLinkPage } from './schemas.ts';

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

export async function countMessages(
  { transaction, businessId, member }: MemberReadContext,
  month: string,
): Promise<Pick<InvoiceLinkPage, 'sendableCount' | 'openedCount'>> {
  const rows = await transaction
    .select({ sendableCount: count(), openedCount: count(invoiceMessages.invoiceId) })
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
