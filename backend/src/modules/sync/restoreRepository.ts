import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.ts';
import { businesses } from '../../db/schema/accounts.ts';
import { customers } from '../../db/schema/customers.ts';

/** Covers a month close, and every invoice of it being voided and issued again twice. */
const SKIPPED_NUMBERS_PER_CUSTOMER = 3;

/**
 * Makes a restored database safe to serve, and returns the number of businesses. A new `syncEpoch`
 * invalidates every phone's cursor. Invoices issued after the backup are lost here but are in
 * customers' hands, so each counter skips the numbers that they could have taken.
 */
export async function advanceRestoredCounters(
  database: Queryable,
  extraSkippedNumbers: number,
): Promise<number> {
  const customerCount = database.$count(customers, eq(customers.businessId, businesses.id));
  const { rowCount } = await database.update(businesses).set({
    syncEpoch: sql`gen_random_uuid()`,
    nextInvoiceNo: sql`${businesses.nextInvoiceNo} + ${extraSkippedNumbers} + ${SKIPPED_NUMBERS_PER_CUSTOMER} * ${customerCount}`,
  });
  return rowCount ?? 0;
}
