import { eq, sql } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { VersionedTable } from '../../../db/businessRows.ts';
import type { MemberReadContext, ReadContext } from '../../../db/contexts.ts';
import { listSyncedRows } from '../../../db/rowSource.ts';
import { products } from '../../../db/schema/index.ts';
import { groupBy, indexById } from '../../../domain/collections.ts';
import { loadPriceIndex } from '../../catalogue/index.ts';
import type { CustomerPlanContext, PlanContext, StoredAccount } from './plans/context.ts';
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

async function listAccounts({ transaction, businessId }: ReadContext): Promise<StoredAccount[]> {
  const { rows } = await transaction.execute<StoredAccount>(sql`
    with charges as (
      select customer_id, sum(debit_paise - credit_paise) filter (where reason = 'opening_balance') as opening_paise
      from ledger_entries
      where business_id = ${businessId} and reason not in ('payment', 'payment_reversal')
      group by customer_id),
    facts as (
      select customer_id, opening_paise, 'charge' as kind from charges
      union all select distinct customer_id, 0, 'deposit' from deposit_entries where business_id = ${businessId}
      union all select id, 0, 'container' from customers where business_id = ${businessId}
        and (select min(date) from returnable_txns where customer_id = customers.id) is not null)
    select customer_id as id, coalesce(sum(opening_paise), 0)::integer as "openingBalancePaise",
      bool_or(kind = 'charge') as "hasCharges", bool_or(kind = 'deposit') as "hasDeposits",
      bool_or(kind = 'container') as "hasContainers"
    from facts group by customer_id`);
  return rows;
}

export async function loadCustomerPlanContext(
  context: MemberReadContext,
  diagnostics: Diagnostics,
): Promise<CustomerPlanContext> {
  const versions = await listSyncedRows(context, 'subscriptionVersions');
  const versionsBySubscriptionId = groupBy(versions, (version) => version.subscriptionId);
  const histories = (await listSyncedRows(context, 'subscriptions')).map((subscription) => ({
    subscription,
    versions: versionsBySubscriptionId.get(subscription.id) ?? [],
  }));
  return {
    ...(await loadPlanContext(context, diagnostics)),
    routes: await listSyncedRows(context, 'routes', { deletedDate: null }),
    customers: await listSyncedRows(context, 'customers'),
    accountsByCustomerId: indexById(await listAccounts(context)),
    historiesByCustomerId: groupBy(histories, ({ subscription }) => subscription.customerId),
    pricesByCustomerId: groupBy(
      await listSyncedRows(context, 'priceVersions'),
      (version) => version.customerId,
    ),
  };
}
