import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { businesses, customers, invoices, routes } from '../../../db/schema/index.ts';
import type { InvoiceStatus, Language } from '../../../domain/enums.ts';
import type { RowRange } from '../../../http/pagination.ts';
import { matchesCustomerFilter, type CustomerFilter } from '../../customers/index.ts';
import { OUTSTANDING_PAISE, STOP_ORDER } from './expressions.ts';
import type { Invoice } from './schemas.ts';

export type InvoiceRecord = typeof invoices.$inferSelect &
  Pick<
    Invoice,
    'customerName' | 'customerPhone' | 'language' | 'routeId' | 'routeName' | 'outstandingPaise'
  >;

export interface InvoiceFilter extends CustomerFilter {
  month?: string;
  statuses?: readonly InvoiceStatus[];
}

/** Newest month first, then in route and stop order, then a customer's newest invoice first. */
export async function selectInvoiceIds(
  context: MemberReadContext,
  { month, statuses, ...customerFilter }: InvoiceFilter,
  { offset, limit }: RowRange,
): Promise<string[]> {
  const rows = await context.transaction
    .select({ id: invoices.id })
    .from(invoices)
    .innerJoin(customers, eq(customers.id, invoices.customerId))
    .leftJoin(routes, eq(routes.id, customers.routeId))
    .where(
      and(
        eq(invoices.businessId, context.businessId),
        month ? eq(invoices.month, month) : undefined,
        statuses && isAnyOf(invoices.status, statuses),
        matchesCustomerFilter(context, customerFilter),
      ),
    )
    .orderBy(desc(invoices.month), STOP_ORDER, desc(invoices.sequenceNo))
    .offset(offset)
    .limit(limit);
  return rows.map((row) => row.id);
}

/** In no particular order. */
export function findInvoiceRecords(
  { transaction, businessId }: ReadContext,
  ids: readonly string[],
): Promise<InvoiceRecord[]> {
  return transaction
    .select({
      ...getTableColumns(invoices),
      customerName: customers.name,
      customerPhone: customers.phone,
      language: sql<Language>`coalesce(${customers.language}, ${businesses.language})`,
      routeId: routes.id,
      routeName: routes.name,
      outstandingPaise: sql<
        number | null
      >`case when ${invoices.status} = 'final' then ${OUTSTANDING_PAISE} end`,
    })
    .from(invoices)
    .innerJoin(businesses, eq(businesses.id, invoices.businessId))
    .innerJoin(customers, eq(customers.id, invoices.customerId))
    .leftJoin(routes, eq(routes.id, customers.routeId))
    .where(and(eq(invoices.businessId, businessId), isAnyOf(invoices.id, ids)));
}
