import { and, eq, ne, type SQL } from 'drizzle-orm';
import { isAnyOf } from './bulk.ts';
import type { WriteContext } from './contexts.ts';
import { customers } from './schema/index.ts';

/**
 * Makes phones pull these customers again, or all of them without `customerIds`. Call it after
 * changing another row that their unbilled amounts are derived from.
 */
export async function resyncCustomers(
  { transaction, businessId, syncVersion }: WriteContext,
  customerIds?: readonly string[],
  condition?: SQL,
): Promise<void> {
  if (customerIds?.length === 0) return;
  await transaction
    .update(customers)
    .set({ syncVersion })
    .where(
      and(
        eq(customers.businessId, businessId),
        customerIds && isAnyOf(customers.id, [...new Set(customerIds)]),
        ne(customers.syncVersion, syncVersion),
        condition,
      ),
    );
}
