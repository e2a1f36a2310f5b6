import {
  and,
  between,
  eq,
  getTableColumns,
  isNull,
  not,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';

import { isAnyOf } from '../../db/bulk.ts';
import type { MemberWriteContext, ReadContext, WriteContext } from '../../db/contexts.ts';
import {
  adjustments,
  deliveries,
  deliveryAdjustments,
  subscriptions,
} from '../../db/schema/index.ts';
import { getMonthEndDate, getMonthStartDate } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { HttpError } from '../../domain/httpError.ts';
import type { Adjustment } from './adjustmentSchemas.ts';

export type DeliveryAdjustment = typeof deliveryAdjustments.$inferSelect &
  Pick<Adjustment, 'customerId' | 'amountPaise' | 'note'> & {
    createdBy: string;
    coveredQty: number;
  };

/** Not filtered by business, so that the caller can refuse an id that another business uses. */
export async function findAdjustment(
  { transaction }: ReadContext,
  id: string,
): Promise<typeof adjustments.$inferSelect | undefined> {
  const [adjustment] = await transaction.select().from(adjustments).where(eq(adjustments.id, id));
  return adjustment;
}

export async function insertAdjustment(
  { transaction, businessId, member, now }: MemberWriteContext,
  adjustment: Adjustment,
): Promise<void> {
  await transaction
    .insert(adjustments)
    .values({ ...adjustment, businessId, createdBy: member.id, createdAt: now });
}

export async function insertDeliveryAdjustment(
  { transaction, businessId }: WriteContext,
  row: Omit<typeof deliveryAdjustments.$inferInsert, 'businessId'>,
): Promise<void> {
  await transaction.insert(deliveryAdjustments).values({ ...row, businessId });
}

/** Makes phones pull the line. One that has no row, as on a paused day, gets a row with nothing due. */
export async function resyncAdjustedLine(
  { transaction, businessId, syncVersion }: WriteContext,
  { id, customerId, productId, subscriptionId, date, shift, salePricePaise }: Delivery,
): Promise<void> {
  const key = { id, businessId, customerId, productId, subscriptionId, date, shift };
  const { rowCount } = await transaction
    .insert(deliveries)
    .values({ ...key, expectedQty: 0, salePricePaise, syncVersion })
    .onConflictDoUpdate({
      target: deliveries.id,
      set: { syncVersion },
      setWhere: eq(deliveries.businessId, businessId),
    });
  if (rowCount === 0)
    throw new HttpError(409, 'ID_CONFLICT', `delivery id ${id} is already in use`);
}

/** What a monthly rate covered of a line, on the latest final or void invoice for its date. */
function selectCoveredQty(
  line: Record<'customerId' | 'subscriptionId' | 'date', SQLWrapper>,
): SQL<number> {
  return sql`coalesce((
    select jsonb_path_query_first(lines::jsonb,
      '$[*].monthly.periods[*] ? (@.subscriptionId == $id && @.fromDate <= $date && $date <= @.toDate).qty',
      jsonb_build_object('id', ${line.subscriptionId}, 'date', ${line.date}))::numeric
    from invoices
    where invoices.customer_id = ${line.customerId} and invoices.status <> 'draft'
      and ${line.date} between period_start_date and period_end_date
    order by sequence_no desc limit 1), 0)`;
}

/** By delivery id, the quantity that a billed monthly rate covers. */
export async function findCoveredQuantities(
  { transaction }: ReadContext,
  lines: readonly Pick<Delivery, 'id' | 'customerId' | 'subscriptionId' | 'date'>[],
): Promise<Map<string, number>> {
  const columns = {
    customerId: sql`line."customerId"`,
    subscriptionId: sql`line."subscriptionId"`,
    date: sql`line.date`,
  };
  const { rows } = await transaction.execute<{ id: string; qty: number }>(sql`
    select id, ${selectCoveredQty(columns)} as qty
    from json_to_recordset(${JSON.stringify(lines, ['id', ...Object.keys(columns)])}::json)
      as line (id uuid, "customerId" uuid, "subscriptionId" uuid, date date)`);
  return new Map(rows.map(({ id, qty }) => [id, qty]));
}

function selectActiveAdjustments(
  { transaction, businessId }: ReadContext,
  condition: SQL | undefined,
): Promise<DeliveryAdjustment[]> {
  return transaction
    .select({
      ...getTableColumns(deliveryAdjustments),
      customerId: adjustments.customerId,
      amountPaise: adjustments.amountPaise,
      note: adjustments.note,
      createdBy: adjustments.createdBy,
      coveredQty: selectCoveredQty({
        customerId: adjustments.customerId,
        subscriptionId: sql`(select subscription_id from deliveries where id = ${deliveryAdjustments.deliveryId})`,
        date: deliveryAdjustments.date,
      }),
    })
    .from(deliveryAdjustments)
    .innerJoin(adjustments, eq(adjustments.id, deliveryAdjustments.id))
    .where(
      and(
        eq(deliveryAdjustments.businessId, businessId),
        condition,
        isNull(deliveryAdjustments.reversedAt),
      ),
    )
    .orderBy(adjustments.entryNo);
}

/** The adjustments of these deliveries that are not reversed, oldest first. */
export function findActiveAdjustments(
  context: ReadContext,
  deliveryIds: readonly string[],
): Promise<DeliveryAdjustment[]> {
  return selectActiveAdjustments(context, isAnyOf(deliveryAdjustments.deliveryId, deliveryIds));
}

/** The adjustments in `month` that are not reversed and whose invoice is void, oldest first. */
export function findUnlockedAdjustments(
  context: ReadContext,
  month: string,
): Promise<DeliveryAdjustment[]> {
  const { date } = deliveryAdjustments;
  const isBilled = sql`exists (
    select from invoices
    where invoices.customer_id = ${adjustments.customerId} and invoices.status = 'final'
      and ${date} between invoices.period_start_date and invoices.period_end_date)`;
  return selectActiveAdjustments(
    context,
    and(between(date, getMonthStartDate(month), getMonthEndDate(month)), not(isBilled)),
  );
}

export async function markAdjustmentsReversed(
  { transaction, businessId, now }: WriteContext,
  ids: readonly string[],
): Promise<void> {
  await transaction
    .update(deliveryAdjustments)
    .set({ reversedAt: now })
    .where(
      and(eq(deliveryAdjustments.businessId, businessId), isAnyOf(deliveryAdjustments.id, ids)),
    );
}

export async function listSubscriptionIds(
  { transaction, businessId }: ReadContext,
  customerId: string,
): Promise<string[]> {
  const rows = await transaction
    .select({ id: subscriptions.id })
    .from(subscriptions)
    .where(and(eq(subscriptions.businessId, businessId), eq(subscriptions.customerId, customerId)));
  return rows.map((row) => row.id);
}
