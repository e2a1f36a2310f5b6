import { and, desc, eq, getTableColumns, or, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { checkMonthlyRates } from '../../../db/monthlyRates.ts';
import { businesses, customers, invoices, routes } from '../../../db/schema/index.ts';
import { groupBy } from '../../../domain/collections.ts';
import type { InvoiceStatus, Language } from '../../../domain/enums.ts';
import { toInvoiceSeller } from '../../../domain/invoiceSnapshot.ts';
import { toLatinDigits } from '../../../domain/typedInput.ts';
import type { RowRange } from '../../../http/pagination.ts';
import {
  matchesCustomerFilter,
  searchCustomerIds,
  type CustomerFilter,
} from '../../customers/index.ts';
import { getBusiness } from '../../identity/index.ts';
import { calculateInvoices } from './calculateInvoices.ts';
import {
  buildDraftEndDate,
  hasInvoiceContent,
  isCalculationCurrent,
  STOP_ORDER,
} from './expressions.ts';
import type { Invoice } from './schemas.ts';
import { LATER_INVOICE_PAISE, SETTLEMENT, type Settlement } from './settlement.ts';

export type InvoiceRecord = typeof invoices.$inferSelect &
  Pick<
    Invoice,
    'customerName' | 'customerPhone' | 'language' | 'routeId' | 'routeName' | 'laterInvoicePaise'
  > & { currentUpiId: string | null; settlement: Settlement | null; isCurrent: boolean };

export interface InvoiceFilter extends CustomerFilter {
  month?: string;
  statuses?: readonly InvoiceStatus[];
  /** Matches the customer or the invoice's number. */
  search?: string;
  /** A further condition on `invoices` and `customers`. */
  condition?: SQL;
}

async function buildSearchCondition(
  context: MemberReadContext,
  search: string,
): Promise<SQL | undefined> {
  return or(
    matchesCustomerFilter(context, { customerIds: await searchCustomerIds(context, search) }),
    sql`strpos(lower(${invoices.number}), lower(${toLatinDigits(search)})) > 0`,
  );
}

/** Newest month first, then in route and stop order, then a customer's newest invoice first. */
export async function selectInvoiceIds(
  context: MemberReadContext,
  { month, statuses, search, condition, ...customerFilter }: InvoiceFilter,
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
        search ? await buildSearchCondition(context, search) : undefined,
        hasInvoiceContent(context, { includesMonthlyRates: await checkMonthlyRates(context) }),
        condition,
      ),
    )
    .orderBy(desc(invoices.month), STOP_ORDER, desc(invoices.sequenceNo))
    .offset(offset)
    .limit(limit);
  return rows.map((row) => row.id);
}

function findStoredRecords(context: ReadContext, ids: readonly string[]): Promise<InvoiceRecord[]> {
  const { transaction, businessId } = context;
  return transaction
    .select({
      ...getTableColumns(invoices),
      customerName: customers.name,
      customerPhone: customers.phone,
      language: sql<Language>`coalesce(${customers.language}, ${businesses.language})`,
      routeId: routes.id,
      routeName: routes.name,
      currentUpiId: businesses.upiId,
      laterInvoicePaise: LATER_INVOICE_PAISE,
      settlement: SETTLEMENT,
      isCurrent: sql<boolean>`invoices.status <> 'draft' or ${isCalculationCurrent(context)}`,
    })
    .from(invoices)
    .innerJoin(businesses, eq(businesses.id, invoices.businessId))
    .innerJoin(customers, eq(customers.id, invoices.customerId))
    .leftJoin(routes, eq(routes.id, customers.routeId))
    .where(and(eq(invoices.businessId, businessId), isAnyOf(invoices.id, ids)));
}

/** Gives `drafts` the figures that Finalize would write now, and omits those with nothing to bill. */
async function recalculateDrafts(
  context: ReadContext,
  month: string,
  drafts: readonly InvoiceRecord[],
): Promise<InvoiceRecord[]> {
  const customerIds = drafts.map((draft) => draft.customerId);
  const periodEndDate = buildDraftEndDate(month, context.today);
  const [calculated, business] = await Promise.all([
    calculateInvoices(context, { month, customerIds }, { periodEndDate }),
    getBusiness(context),
  ]);
  const figuresByCustomerId = new Map(calculated.map((invoice) => [invoice.customerId, invoice]));
  return drafts.flatMap((draft) => {
    const figures = figuresByCustomerId.get(draft.customerId);
    if (!figures) return [];
    const totalPaise = figures.subtotalPaise + figures.previousDuePaise;
    return { ...draft, ...figures, totalPaise, seller: toInvoiceSeller(business) };
  });
}

/** In no particular order. An outdated draft is calculated as it is read, so no write has to update it. */
export async function findInvoiceRecords(
  context: ReadContext,
  ids: readonly string[],
): Promise<InvoiceRecord[]> {
  const storedRecords = await findStoredRecords(context, ids);
  const drafts = storedRecords.filter((record) => !record.isCurrent);
  const records = storedRecords.filter((record) => record.isCurrent);
  for (const [month, monthDrafts] of groupBy(drafts, (draft) => draft.month)) {
    records.push(...(await recalculateDrafts(context, month, monthDrafts)));
  }
  return records;
}
