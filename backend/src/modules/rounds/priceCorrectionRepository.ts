import { sql, type SQL } from 'drizzle-orm';
import type { MemberReadContext, MemberWriteContext } from '../../db/contexts.ts';
import { matchesCustomerFilter } from '../customers/index.ts';
import { isDeliveryLocked } from './deliveryRepository.ts';
import type { PriceCorrectionRequest } from './priceCorrectionSchemas.ts';

/** Deliveries that share a copied price and also resolve to one price in force. */
export type PriceGroup = {
  /** Null groups the customers who never had their own price for the product. */
  customerId: string | null;
  date: string;
  unitPricePaise: number;
  isLocked: boolean;
  deliveryCount: number;
  qty: number;
};

export type MispricedGroup = PriceGroup & { priceInForcePaise: number };

/** A skipped line can hold a copied price too, which it would bill if it were marked again. */
function isSelected(
  context: MemberReadContext,
  { productId, customerId, fromDate, toDate }: PriceCorrectionRequest,
): SQL {
  return sql`deliveries.business_id = ${context.businessId} and deliveries.product_id = ${productId}
    and deliveries.date between ${fromDate} and ${toDate} and deliveries.unit_price_paise is not null
    and customers.id = deliveries.customer_id
    and ${matchesCustomerFilter(context, { customerId: customerId ?? undefined })}`;
}

/** The `customerId` of a delivery's `PriceGroup`. */
function buildGroupCustomerId(businessId: string, productId: string): SQL {
  return sql`case when deliveries.customer_id in (
      select customer_id from price_versions
      where business_id = ${businessId} and product_id = ${productId})
    then deliveries.customer_id end`;
}

export async function selectPriceGroups(
  context: MemberReadContext,
  request: PriceCorrectionRequest,
): Promise<PriceGroup[]> {
  const { rows } = await context.transaction.execute<PriceGroup>(sql`
    select ${buildGroupCustomerId(context.businessId, request.productId)} as "customerId",
      deliveries.date, deliveries.unit_price_paise as "unitPricePaise",
      ${isDeliveryLocked} as "isLocked",
      count(*) filter (where deliveries.delivered_qty > 0) as "deliveryCount",
      sum(deliveries.delivered_qty) as qty
    from deliveries, customers
    where ${isSelected(context, request)}
    group by "customerId", date, "unitPricePaise", "isLocked"`);
  return rows;
}

/** Gives the unlocked deliveries of each group its `priceInForcePaise`. */
export async function updateCopiedPrices(
  context: MemberWriteContext,
  request: PriceCorrectionRequest,
  groups: readonly MispricedGroup[],
): Promise<void> {
  // A lookup in one JSON object, unlike a join, cannot be planned as a nested loop.
  const pricesByKey = Object.fromEntries(
    groups.map((group) => [`${group.date}:${group.customerId ?? ''}`, group.priceInForcePaise]),
  );
  const key = sql`concat(deliveries.date, ':', ${buildGroupCustomerId(context.businessId, request.productId)})`;
  const pricePaise = sql`(${JSON.stringify(pricesByKey)}::jsonb -> ${key})::integer`;
  await context.transaction.execute(sql`
    update deliveries
    set unit_price_paise = ${pricePaise}, sync_version = ${context.syncVersion}
    from customers
    where ${isSelected(context, request)} and not ${isDeliveryLocked}
      and deliveries.unit_price_paise <> ${pricePaise}`);
}
