import { eq, max, sql } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import { members } from '../../db/schema/index.ts';
import type { DateRange } from '../../domain/dates.ts';

/** Returns null if no phone has ever synced. */
export async function findLastSyncTime({
  transaction,
  businessId,
}: ReadContext): Promise<Date | null> {
  const [row] = await transaction
    .select({ lastSyncedAt: max(members.lastSyncedAt) })
    .from(members)
    .where(eq(members.businessId, businessId));
  return row?.lastSyncedAt ?? null;
}

/** Lists the subscriptions that overlap `range` and whose product has ever had a monthly rate. */
export async function listMonthlySubscriptionIds(
  { transaction, businessId }: ReadContext,
  { fromDate, toDate }: DateRange,
): Promise<string[]> {
  const { rows } = await transaction.execute<{ id: string }>(sql`
    with rated as (
      select product_id from price_versions
      where business_id = ${businessId} and monthly_price_paise is not null)
    select id from subscriptions
    where business_id = ${businessId}
      and start_date <= ${toDate} and coalesce(end_date, 'infinity') >= ${fromDate}
      and (product_id in (table rated) or exists (
        select from subscription_versions as versions
        where subscription_id = subscriptions.id and versions.product_id in (table rated)))`);
  return rows.map((row) => row.id);
}
