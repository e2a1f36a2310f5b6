import { sql, type SQL } from 'drizzle-orm';
import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { resyncCustomers } from '../../db/customerResync.ts';
import { isDeliveryBetween } from '../../db/deliveryRange.ts';
import type { OpenDateRange } from '../../domain/dates.ts';
import type { MispricedGroup, PriceGroup } from '../../domain/repricing.ts';
import { matchesCustomerFilter } from '../customers/index.ts';
import { isDeliveryLocked } from './deliveryRepository.ts';
import { isSubscribedOn, selectTermOn } from '../catalogue/index.ts';

interface DeliverySelection extends OpenDateRange {
  productId: string;
  customerId?: string | null;
  /** Selects the deliveries first marked after this timestamp, also outside the member's routes. */
  markedAfter?: string;
}

/** A skipped line can hold a copied price too, which it would bill if it were marked again. */
function isSelected(
  context: MemberReadContext,
  { productId, customerId, fromDate, toDate, markedAfter }: DeliverySelection,
): SQL {
  const isEligible = markedAfter
    ? sql`coalesce(deliveries.first_marked_at, deliveries.marked_at) > ${markedAfter}`
    : matchesCustomerFilter(context, {});
  return sql`deliveries.business_id = ${context.businessId} and deliveries.product_id = ${productId}
    and ${isDeliveryBetween(fromDate, toDate ?? context.today)}
    and deliveries.unit_price_paise is not null and deliveries.sale_price_paise is null
    and customers.id = deliveries.customer_id
    and ${customerId ? sql`customers.id = ${customerId}` : sql`true`} and ${isEligible}`;
}

/** The `customerId` of a delivery's `PriceGroup`. */
function buildGroupCustomerId(
  businessId: string,
  { productId, customerId }: DeliverySelection,
): SQL {
  if (customerId) return sql`deliveries.customer_id`;
  return sql`case when deliveries.customer_id in (
      select customer_id from price_versions
      where business_id = ${businessId} and product_id = ${productId})
    then deliveries.customer_id end`;
}

const EXTRA_QTY = sql`greatest(0, deliveries.delivered_qty - coalesce((
  select ${selectTermOn('quantity', sql`deliveries.date`)} from subscriptions
  where id = deliveries.subscription_id and ${isSubscribedOn(sql`deliveries.date`)}), 0))`;

/** `extras` costs lookups for each delivery, so it is 0 without `countsExtras`. */
export async function selectPriceGroups(
  context: MemberReadContext,
  selection: DeliverySelection,
  countsExtras = false,
): Promise<PriceGroup[]> {
  const { rows } = await context.transaction.execute<PriceGroup>(sql`
    select ${buildGroupCustomerId(context.businessId, selection)} as "customerId",
      deliveries.date, deliveries.unit_price_paise as "unitPricePaise",
      ${isDeliveryLocked} as "isLocked",
      count(*) filter (where deliveries.delivered_qty > 0) as "deliveryCount",
      sum(deliveries.delivered_qty) as qty,
      json_build_object('deliveryCount', count(*) filter (where extra.qty > 0), 'qty', sum(extra.qty))
        as extras
    from deliveries, customers,
      lateral (select case when ${countsExtras} then ${EXTRA_QTY} else 0 end as qty) as extra
    where ${isSelected(context, selection)}
    group by "customerId", date, "unitPricePaise", "isLocked"`);
  return rows;
}

/** Gives the unlocked deliveries of each group its `priceInForcePaise`. */
export async function updateCopiedPrices(
  context: MemberWriteContext,
  selection: DeliverySelection,
  groups: readonly MispricedGroup[],
): Promise<void> {
  if (groups.length === 0) return;
  // A lookup in one JSON object, unlike a join, cannot be planned as a nested loop.
  const pricesByKey = Object.fromEntries(
    groups.map((group) => [`${group.date}:${group.customerId ?? ''}`, group.priceInForcePaise]),
  );
  const key = sql`concat(deliveries.date, ':', ${buildGroupCustomerId(context.businessId, selection)})`;
  const pricePaise = sql`(${JSON.stringify(pricesByKey)}::jsonb -> ${key})::integer`;
  const { rows } = await context.transaction.execute<{ id: string }>(sql`
    update deliveries
    set unit_price_paise = ${pricePaise}, sync_version = ${context.syncVersion}
    from customers
    where ${isSelected(context, selection)} and not ${isDeliveryLocked}
      and deliveries.unit_price_paise <> ${pricePaise}
    returning customers.id`);
  await resyncCustomers(
    context,
    rows.map((row) => row.id),
  );
}
