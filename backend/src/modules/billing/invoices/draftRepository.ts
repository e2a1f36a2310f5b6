import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../../../db/contexts.ts';
import { customers, invoices, routes } from '../../../db/schema/index.ts';
import type { InvoiceLine } from '../../../domain/invoiceSnapshot.ts';
import { isCalculationCurrent, STOP_ORDER } from './expressions.ts';

export interface StoredDraft {
  id: string;
  subtotalPaise: number;
  /** Null unless the buyer has a GSTIN. */
  gstLines: InvoiceLine[] | null;
}

interface DraftFilter {
  month: string;
  /** On `customers`. */
  condition?: SQL;
  /** As for `isCalculationCurrent`. */
  version?: SQL;
}

/** The matching drafts in stop order, or null if one of the month's has to be recalculated. */
export async function findCurrentDrafts(
  context: ReadContext,
  { month, condition, version }: DraftFilter,
): Promise<StoredDraft[] | null> {
  const { transaction, businessId } = context;
  const isDraft = and(
    eq(invoices.businessId, businessId),
    eq(invoices.month, month),
    eq(invoices.status, 'draft'),
  );
  const outdatedDrafts = await transaction
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(isDraft, sql`not ${isCalculationCurrent(context, version)}`))
    .limit(1);
  if (outdatedDrafts.length > 0) return null;
  return transaction
    .select({
      id: invoices.id,
      subtotalPaise: invoices.subtotalPaise,
      gstLines: sql<InvoiceLine[] | null>`case when customers.gstin is not null then lines end`,
    })
    .from(invoices)
    .innerJoin(customers, eq(customers.id, invoices.customerId))
    .leftJoin(routes, eq(routes.id, customers.routeId))
    .where(and(isDraft, condition))
    .orderBy(STOP_ORDER);
}
