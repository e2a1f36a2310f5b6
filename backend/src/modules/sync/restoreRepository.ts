import { and, eq, isNotNull, max, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { businesses, members } from '../../db/schema/accounts.ts';
import { customerLinks } from '../../db/schema/customerPage.ts';
import { customers } from '../../db/schema/customers.ts';

/** Covers a month close, and every invoice of it being voided and issued again twice. */
const SKIPPED_NUMBERS_PER_CUSTOMER = 3;

/**
 * Makes a restored database safe to serve, and returns the number of businesses. A new `syncEpoch`
 * invalidates every phone's cursor. Invoices issued after the backup are lost here but are in
 * customers' hands, so each counter skips the numbers that they could have taken.
 */
export async function prepareRestoredBusinesses(
  database: Queryable,
  extraSkippedNumbers: number,
  restoredAt: Date,
): Promise<number> {
  const customerCount = database.$count(customers, eq(customers.businessId, businesses.id));
  const lastSyncedAt = database
    .select({ value: max(members.lastSyncedAt) })
    .from(members)
    .where(eq(members.businessId, businesses.id));
  // A business commits less than once a millisecond, so the time exceeds every lost version, also
  // when one backup is restored twice.
  const restoreVersion = sql`greatest(${businesses.syncVersion} + 1, (extract(epoch from now()) * 1000)::bigint)`;
  const { rowCount } = await database.update(businesses).set({
    syncEpoch: sql`gen_random_uuid()`,
    syncVersion: restoreVersion,
    restoreVersion,
    restoredAt,
    backupSyncedAt: sql`${lastSyncedAt}`,
    isTeamConfirmed: false,
    nextInvoiceNo: sql`${businesses.nextInvoiceNo} + ${extraSkippedNumbers} + ${SKIPPED_NUMBERS_PER_CUSTOMER} * ${customerCount}`,
  });
  // The new `restoreVersion` replaces every customer's link, and nobody has opened the new ones.
  await database.delete(customerLinks);
  return rowCount ?? 0;
}

export async function wasBusinessRestored(
  database: Queryable,
  businessId: string,
): Promise<boolean> {
  const isRestored = and(eq(businesses.id, businessId), isNotNull(businesses.restoredAt));
  return (await database.$count(businesses, isRestored)) > 0;
}
