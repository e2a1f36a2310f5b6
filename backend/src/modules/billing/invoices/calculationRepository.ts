import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../../db/bulk.ts';
import { executeStatement, type CachedStatement } from '../../../db/cachedStatements.ts';
import type { ReadContext } from '../../../db/contexts.ts';
import { getOnlyRow, selectJsonRows, selectRowColumns } from '../../../db/businessRows.ts';
import {
  pauses,
  subscriptions,
  subscriptionVersions,
  type invoices,
} from '../../../db/schema/index.ts';
import { groupBy } from '../../../domain/collections.ts';
import type { DateRange } from '../../../domain/dates.ts';
import type { RatedSchedule } from '../../../domain/monthlyRates.ts';
import { pauseSchema, type Pause } from '../../../domain/pause.ts';
import { buildPriceIndex, type PriceIndex } from '../../../domain/prices.ts';
import type { PriceVersion } from '../../../domain/priceVersion.ts';
import { subscriptionSchema, type Subscription } from '../../../domain/subscription.ts';
import {
  subscriptionVersionSchema,
  type SubscriptionVersion,
} from '../../../domain/subscriptionVersion.ts';
import { selectPriceVersions } from '../../catalogue/index.ts';
import { buildDatedCounts, buildMonthCounts } from './deliveryCountQuery.ts';
import {
  buildDeliveryCharge,
  buildPeriodStartDate,
  CUSTOMER_ADDRESS,
  STOP_ORDER,
} from './expressions.ts';
import type { BilledProduct, DeliveryCount } from './invoiceLines.ts';
import type { BillingSelection } from './schemas.ts';

export type BilledCustomer = Pick<
  typeof invoices.$inferSelect,
  | 'customerId'
  | 'periodStartDate'
  | 'periodEndDate'
  | 'buyer'
  | 'deliveryChargePaise'
  | 'previousDuePaise'
  | 'depositPaise'
  | 'bottleCount'
  | 'canCount'
  | 'crateCount'
>;

export interface CustomerOptions {
  periodEndDate: SQL;
  /** A further condition on `customers`. */
  condition?: SQL;
}

/** The selected customers who have an unbilled day in the month, in stop order. */
export async function listBilledCustomers(
  { transaction, businessId }: ReadContext,
  { month, customerIds }: BillingSelection,
  { periodEndDate, condition = sql`true` }: CustomerOptions,
): Promise<BilledCustomer[]> {
  const { rows } = await transaction.execute<BilledCustomer>(sql`
    select customers.id as "customerId", period_start_date as "periodStartDate",
      period_end_date as "periodEndDate", to_json(buyer) as buyer,
      ${buildDeliveryCharge(businessId)} as "deliveryChargePaise",
      balance_paise as "previousDuePaise", deposit_paise as "depositPaise",
      bottle_count as "bottleCount", can_count as "canCount", crate_count as "crateCount"
    from customers
    left join routes on routes.id = customers.route_id
    cross join lateral (
      select customers.name, ${CUSTOMER_ADDRESS} as "addressLine", landmark, phone, gstin) as buyer
    cross join lateral (
      select ${buildPeriodStartDate(month)} as period_start_date, ${periodEndDate} as period_end_date
      offset 0) as period
    where customers.business_id = ${businessId} and ${condition}
      and ${customerIds ? isAnyOf(sql`customers.id`, customerIds) : sql`true`}
      and period_start_date <= period_end_date
    order by ${STOP_ORDER}`);
  return rows;
}

const PRODUCTS_STATEMENT: CachedStatement = {
  key: 'list billed products',
  build: (bind) => sql`
    select id, name, unit, pack_size as "packSize", hsn_code as "hsnCode",
      gst_rate_percent as "gstRatePercent", earlier_gst_rates as "earlierGstRates",
      row_number() over (order by name, id) as "sortNo"
    from products where business_id = ${bind('businessId', 'uuid')}`,
};

export function listBilledProducts({
  transaction,
  businessId,
}: ReadContext): Promise<BilledProduct[]> {
  return executeStatement(transaction, PRODUCTS_STATEMENT, { businessId });
}

interface StoredRateRows {
  subscriptions: Subscription[];
  versions: SubscriptionVersion[];
  pauses: Pause[];
  priceVersions: PriceVersion[];
}

const RATE_ROWS_STATEMENT: CachedStatement = {
  key: 'read monthly rate rows',
  needsCustomPlan: true,
  build(bind) {
    const startDate = bind('startDate', 'date');
    const isRunning = sql`${isAnyOf(subscriptions.customerId, bind('customerIds', 'uuid[]'))}
      and coalesce(end_date, 'infinity') >= ${startDate}`;
    const isOfRunning = sql`subscription_id = any(array(select id from running))`;
    const isUnfinished = sql`${isOfRunning} and coalesce(to_date, 'infinity') >= ${startDate}`;
    return sql`
      with running as (select id from subscriptions where ${isRunning})
      select ${selectJsonRows(selectRowColumns(subscriptions, subscriptionSchema), subscriptions, isRunning)} as subscriptions,
        ${selectJsonRows(selectRowColumns(subscriptionVersions, subscriptionVersionSchema), subscriptionVersions, isOfRunning)} as versions,
        ${selectJsonRows(selectRowColumns(pauses, pauseSchema), pauses, isUnfinished)} as pauses,
        ${selectPriceVersions(bind)} as "priceVersions"`;
  },
};

export interface RateRows {
  schedulesByCustomerId: Map<string, RatedSchedule[]>;
  prices: PriceIndex;
}

/** What the customers' monthly rates depend on, from `startDate` on. */
export async function loadRateRows(
  { transaction, businessId }: ReadContext,
  customerIds: readonly string[],
  startDate: string,
): Promise<RateRows> {
  const values = { businessId, customerIds, startDate };
  const rows = getOnlyRow(
    await executeStatement<StoredRateRows>(transaction, RATE_ROWS_STATEMENT, values),
  );
  const versionsBySubscriptionId = groupBy(rows.versions, (row) => row.subscriptionId);
  const pausesBySubscriptionId = groupBy(rows.pauses, (row) => row.subscriptionId);
  const schedules = rows.subscriptions.map((subscription) => ({
    subscription,
    versions: versionsBySubscriptionId.get(subscription.id) ?? [],
    pauses: pausesBySubscriptionId.get(subscription.id) ?? [],
  }));
  return {
    schedulesByCustomerId: groupBy(schedules, ({ subscription }) => subscription.customerId),
    prices: buildPriceIndex(rows.priceVersions),
  };
}

/** Each customer's deliveries are one index range, so the plan does not depend on statistics. */
function selectCounts(periods: SQL, counts: SQL): SQL {
  return sql`
    select customers.id as "customerId", product_id as "productId",
      subscription_id as "subscriptionId", unit_price_paise as "pricePaise",
      delivered_thousandths as "deliveredThousandths", delivery_count as "deliveryCount", date
    from (${periods}) as customers, lateral (${counts}) as counts`;
}

async function loadCounts(
  { transaction }: ReadContext,
  statement: CachedStatement,
  values: Record<string, unknown>,
): Promise<Map<string, DeliveryCount[]>> {
  const counts = await executeStatement<DeliveryCount & { customerId: string }>(
    transaction,
    statement,
    values,
  );
  return groupBy(counts, (count) => count.customerId);
}

const MONTH_COUNTS_STATEMENT: CachedStatement = {
  key: 'count month deliveries',
  build: (bind) =>
    selectCounts(
      sql`select id, ${bind('monthStartDate', 'date')} as period_start_date
        from unnest(${bind('customerIds', 'uuid[]')}) as id`,
      buildMonthCounts(sql`period_start_date`),
    ),
};

/** By customer id. Several times faster than `countDatedDeliveries`, but each `date` is the 1st. */
export async function countMonthDeliveries(
  context: ReadContext,
  customerIds: readonly string[],
  monthStartDate: string,
): Promise<Map<string, DeliveryCount[]>> {
  if (customerIds.length === 0) return new Map();
  return loadCounts(context, MONTH_COUNTS_STATEMENT, { customerIds, monthStartDate });
}

export interface DatedPeriod extends DateRange {
  customerId: string;
  /** Sorted. Deliveries on either side of one are counted separately. */
  changeDates: readonly string[];
}

const DATED_COUNTS_STATEMENT: CachedStatement = {
  key: 'count dated deliveries',
  build: (bind) =>
    selectCounts(
      sql`select "customerId" as id, "fromDate" as period_start_date, "toDate" as period_end_date,
          "changeDates" as change_dates
        from json_to_recordset(${bind('periods', 'json')})
          as period ("customerId" uuid, "fromDate" date, "toDate" date, "changeDates" date[])`,
      buildDatedCounts([sql`change_dates`]),
    ),
};

/** By customer id. */
export async function countDatedDeliveries(
  context: ReadContext,
  periods: readonly DatedPeriod[],
): Promise<Map<string, DeliveryCount[]>> {
  if (periods.length === 0) return new Map();
  return loadCounts(context, DATED_COUNTS_STATEMENT, { periods: JSON.stringify(periods) });
}
