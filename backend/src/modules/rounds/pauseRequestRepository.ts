import { and, eq, gte, lte } from 'drizzle-orm';
import type { ReadContext } from '../../db/contexts.ts';
import { customerRequests } from '../../db/schema/index.ts';
import { groupBy } from '../../domain/collections.ts';
import { isDateInRange, type DateRange } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';

type RequestedLine = Pick<Delivery, 'customerId' | 'date' | 'productId' | 'shift'>;

/** Returns a test for the lines of `range` whose customer asked for none and has had no answer. */
export async function loadPauseRequestCheck(
  { transaction, businessId }: ReadContext,
  range: DateRange,
): Promise<(line: RequestedLine) => boolean> {
  const requests = await transaction
    .select()
    .from(customerRequests)
    .where(
      and(
        eq(customerRequests.businessId, businessId),
        eq(customerRequests.status, 'pending'),
        eq(customerRequests.action, 'pause'),
        gte(customerRequests.date, range.fromDate),
        lte(customerRequests.fromDate, range.toDate),
      ),
    );
  const requestsByCustomerId = groupBy(requests, (request) => request.customerId);
  return (line) =>
    (requestsByCustomerId.get(line.customerId) ?? []).some(
      ({ fromDate, date: toDate, productId, shift }) =>
        isDateInRange(line.date, fromDate, toDate) &&
        (productId === null || (productId === line.productId && shift === line.shift)),
    );
}
