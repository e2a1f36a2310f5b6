import { and, between, desc, eq, exists, gte, not, or, sql } from 'drizzle-orm';
import { requireRow, selectRowColumns } from '../../../db/businessRows.ts';
import type { MemberReadContext, ReadContext, WriteContext } from '../../../db/contexts.ts';
import { isDeliveryBetween } from '../../../db/deliveryRange.ts';
import { customerRequests, customers, deliveries } from '../../../db/schema/index.ts';
import { customerRequestSchema, type CustomerRequest } from '../../../domain/customerRequest.ts';
import { getMonthEndDate, getMonthStartDate } from '../../../domain/dates.ts';
import { getEarliestRetainedDate } from '../../../domain/syncProtocol.ts';
import { matchesCustomerFilter } from '../../customers/index.ts';
import { isDeliveryLocked, isPendingLine } from '../../rounds/index.ts';

export type RequestRecord = typeof customerRequests.$inferSelect;

export const REQUEST_TERM_KEYS = [
  'action',
  'fromDate',
  'date',
  'productId',
  'shift',
  'quantity',
] as const;
export type RequestTerms = Pick<RequestRecord, (typeof REQUEST_TERM_KEYS)[number]>;

export function getRequest(context: ReadContext, id: string): Promise<RequestRecord> {
  return requireRow(context, customerRequests, id);
}

/** The requests whose last date is recent or to come, newest first. */
export function listRecentRequests(
  { transaction, today }: ReadContext,
  customerId: string,
): Promise<RequestRecord[]> {
  return transaction
    .select()
    .from(customerRequests)
    .where(
      and(
        eq(customerRequests.customerId, customerId),
        gte(customerRequests.date, getEarliestRetainedDate(today)),
      ),
    )
    .orderBy(desc(customerRequests.entryNo));
}

/** The unanswered requests that cover an unbilled line, up to today, that nobody tapped. Oldest first. */
export function listUnansweredRequests(
  context: MemberReadContext,
  { month, customerId }: { month?: string; customerId?: string },
): Promise<CustomerRequest[]> {
  const { transaction, businessId, today } = context;
  const untappedLines = transaction
    .select({ id: deliveries.id })
    .from(deliveries)
    .innerJoin(customers, eq(customers.id, deliveries.customerId))
    .where(
      and(
        eq(deliveries.businessId, businessId),
        eq(deliveries.customerId, customerRequests.customerId),
        matchesCustomerFilter(context, { customerId }),
        isDeliveryBetween(
          sql`${customerRequests.fromDate}`,
          sql`least(${customerRequests.date}, ${today})`,
        ),
        month
          ? between(deliveries.date, getMonthStartDate(month), getMonthEndDate(month))
          : undefined,
        or(
          isPendingLine,
          sql`${deliveries.status} = 'delivered' and ${deliveries.markSource} <> 'manual'`,
        ),
        not(isDeliveryLocked),
      ),
    );
  return transaction
    .select(selectRowColumns(customerRequests, customerRequestSchema))
    .from(customerRequests)
    .where(
      and(
        eq(customerRequests.businessId, businessId),
        eq(customerRequests.status, 'pending'),
        exists(untappedLines),
      ),
    )
    .orderBy(customerRequests.entryNo);
}

export async function insertRequest(
  { transaction, businessId, syncVersion, now }: WriteContext,
  request: RequestTerms & Pick<RequestRecord, 'id' | 'customerId'>,
): Promise<void> {
  await transaction
    .insert(customerRequests)
    .values({ ...request, businessId, syncVersion, status: 'pending', createdAt: now });
}

export async function updateRequest(
  { transaction, businessId, syncVersion }: WriteContext,
  id: string,
  changes: Partial<Pick<RequestRecord, 'status' | 'appliedChanges'>>,
): Promise<void> {
  await transaction
    .update(customerRequests)
    .set({ ...changes, syncVersion })
    .where(and(eq(customerRequests.businessId, businessId), eq(customerRequests.id, id)));
}
