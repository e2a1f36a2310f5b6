import { sql } from 'drizzle-orm';

import type { WriteContext } from '../../db/contexts.ts';
import type { Invoice } from './schemas.ts';

type Period = Pick<Invoice, 'customerId' | 'periodEndDate'>;

/** `periods` has at most one period per customer. */
export async function lockPeriods(
  { transaction, businessId, syncVersion }: WriteContext,
  periods: readonly Period[],
): Promise<void> {
  const customerIds = sql.param(periods.map((period) => period.customerId));
  const endDates = sql.param(periods.map((period) => period.periodEndDate));
  await transaction.execute(sql`
    update customers
    set locked_through_dates = locked_through_dates || period.end_date, sync_version = ${syncVersion}
    from unnest(${customerIds}::uuid[], ${endDates}::date[]) as period (customer_id, end_date)
    where customers.business_id = ${businessId} and customers.id = period.customer_id`);
}

export async function unlockPeriod(
  { transaction, businessId, syncVersion }: WriteContext,
  { customerId, periodEndDate }: Period,
): Promise<void> {
  await transaction.execute(sql`
    update customers
    set locked_through_dates = array_remove(locked_through_dates, ${periodEndDate}::date),
      sync_version = ${syncVersion}
    where business_id = ${businessId} and id = ${customerId}`);
}
