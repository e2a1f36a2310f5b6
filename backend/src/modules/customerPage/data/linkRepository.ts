import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow } from '../../../db/businessRows.ts';
import type { MemberRecord, ReadContext, WriteContext } from '../../../db/contexts.ts';
import { resyncCustomers } from '../../../db/customerResync.ts';
import type { Queryable } from '../../../db/database.ts';
import { businesses, customerLinks, customers, members } from '../../../db/schema/index.ts';
import { LINK_VERSION, PAGE_OPENED_DATE, type VersionedCustomer } from '../../billing/index.ts';

export interface LinkRecord {
  customer: VersionedCustomer;
  openedDate: string | null;
  business: typeof businesses.$inferSelect;
  owner: MemberRecord;
}

export async function findLink(
  database: Queryable,
  customerId: string,
): Promise<LinkRecord | undefined> {
  const [link] = await database
    .select({
      customer: { id: customers.id, linkVersion: LINK_VERSION },
      openedDate: PAGE_OPENED_DATE,
      business: businesses,
      owner: members,
    })
    .from(customers)
    .innerJoin(businesses, eq(businesses.id, customers.businessId))
    .innerJoin(members, eq(members.businessId, customers.businessId))
    .where(
      and(eq(customers.id, customerId), eq(members.role, 'owner'), eq(members.status, 'active')),
    );
  return link;
}

export async function saveOpenedDate(context: WriteContext, customerId: string): Promise<void> {
  const { transaction, businessId, today: openedDate } = context;
  await transaction
    .insert(customerLinks)
    .values({ businessId, customerId, openedDate })
    .onConflictDoUpdate({ target: customerLinks.customerId, set: { openedDate } });
  await resyncCustomers(context, [customerId]);
}

export async function saveRevocation(context: WriteContext, customerId: string): Promise<void> {
  const { transaction, businessId } = context;
  await transaction
    .insert(customerLinks)
    .values({ businessId, customerId, revocationCount: 1 })
    .onConflictDoUpdate({
      target: customerLinks.customerId,
      set: { revocationCount: sql`${customerLinks.revocationCount} + 1`, openedDate: null },
    });
  await resyncCustomers(context, [customerId]);
}

/** The time of the last Close account, or of a later entry. Null if the account was never closed. */
export async function findClosedAt(
  { transaction, businessId }: ReadContext,
  customerId: string,
): Promise<Date | null> {
  const { rows } = await transaction.execute<{ closedAt: string | null }>(sql`
    select case when count(*) > 0 then greatest(max(created_at),
      (select created_at from ledger_entries where customer_id = ${customerId} order by entry_no desc limit 1),
      (select max(created_at) from deposit_entries
        where business_id = ${businessId} and customer_id = ${customerId})) end as "closedAt"
    from account_closures where customer_id = ${customerId}`);
  const { closedAt } = getOnlyRow(rows);
  return closedAt === null ? null : new Date(closedAt);
}
