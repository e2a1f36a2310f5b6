import { eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { VersionedTable } from '../../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import { customers, products } from '../../../db/schema/index.ts';
import { loadPriceIndex } from '../../catalogue/index.ts';
import type { CustomerPlanContext, PlanContext } from './plans/context.ts';
import type { Diagnostics } from './tables/diagnostics.ts';

export async function listBusinessRows<Table extends VersionedTable>(
  { transaction, businessId }: ReadContext,
  table: Table,
): Promise<Table['$inferSelect'][]> {
  return transaction.select().from<PgTable>(table).where(eq(table.businessId, businessId));
}

export async function loadPlanContext(
  context: MemberReadContext,
  diagnostics: Diagnostics,
): Promise<PlanContext> {
  const { businessId, today, member } = context;
  return {
    businessId,
    today,
    member,
    diagnostics,
    products: await listBusinessRows(context, products),
    listPrices: await loadPriceIndex(context, []),
  };
}

export async function loadCustomerPlanContext(
  context: MemberReadContext,
  diagnostics: Diagnostics,
): Promise<CustomerPlanContext> {
  return {
    ...(await loadPlanContext(context, diagnostics)),
    routes: await listSyncedRows(context, 'routes', { deletedDate: null }),
    customers: await listBusinessRows(context, customers),
  };
}
