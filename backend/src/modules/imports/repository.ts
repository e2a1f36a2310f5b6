import { eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';

import { insertSyncedRows, type VersionedTable } from '../../db/businessRows.ts';
import type { MemberReadContext, ReadContext, WriteContext } from '../../db/contexts.ts';
import {
  customers,
  pauses,
  products,
  routes,
  subscriptionVersions,
} from '../../db/schema/index.ts';
import { ROUTE_DEFAULTS } from '../../domain/newRows.ts';
import type { Pause, SubscriptionVersion } from '../../domain/rows.ts';
import { loadPriceIndex, savePriceVersions } from '../prices/repository.ts';
import type { CustomerPlanContext, PlanContext } from './plans/context.ts';
import { buildPriceVersion, type CatalogueChange } from './plans/planPriceList.ts';
import type { ResolvedRoute } from './plans/resolveRoutes.ts';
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
    routes: await listBusinessRows(context, routes),
    customers: await listBusinessRows(context, customers),
  };
}

/** Inserts the new products, and sets each list price from today. */
export async function saveCatalogueChanges(
  context: WriteContext,
  changes: readonly CatalogueChange[],
): Promise<void> {
  await insertSyncedRows(
    context,
    products,
    changes.flatMap(({ product }) => (product.isNew ? product : [])),
  );
  await savePriceVersions(
    context,
    changes.map(({ product, listPrice }) =>
      buildPriceVersion(
        { productId: product.id, customerId: null, effectiveFrom: context.today },
        listPrice,
      ),
    ),
  );
}

export async function insertRoutes(
  context: WriteContext,
  newRoutes: readonly ResolvedRoute[],
): Promise<void> {
  await insertSyncedRows(
    context,
    routes,
    newRoutes.map(({ id, name }) => ({ ...ROUTE_DEFAULTS, id, name })),
  );
}

export async function insertScheduleChanges(
  context: WriteContext,
  schedules: readonly { pauses: Pause[]; versions: SubscriptionVersion[] }[],
): Promise<void> {
  await insertSyncedRows(
    context,
    pauses,
    schedules.flatMap((schedule) => schedule.pauses),
  );
  await insertSyncedRows(
    context,
    subscriptionVersions,
    schedules.flatMap((schedule) => schedule.versions),
  );
}
