import { sql } from 'drizzle-orm';
import { getOnlyRow, selectJsonRowsById, selectRowColumns } from '../../db/businessRows.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import type { Pipeline } from '../../db/pipeline.ts';
import { customers, deliveries, products } from '../../db/schema/index.ts';
import { executeStatement, type CachedStatement } from '../../db/cachedStatements.ts';
import type { DeliveryPayload } from '../../domain/delivery.ts';
import { getLineId } from '../../domain/marks.ts';
import { productSchema, type Product } from '../../domain/product.ts';
import { getPriceParameters, selectPriceRows, type PriceRows } from '../catalogue/index.ts';
import { isAnyCorrected } from './adjustmentQuery.ts';
import {
  STOP_POLICY_COLUMNS,
  STORED_DELIVERY_COLUMNS,
  type StopPolicy,
  type StoredDelivery,
} from './deliveryRepository.ts';

export interface MarkRows extends PriceRows {
  storedLines: StoredDelivery[];
  stops: StopPolicy[];
  products: Product[];
  /** True if an adjustment of one of the lines is in force. */
  hasAdjustments: boolean;
  /** The products that have today's low-stock alert. */
  alertedProductIds: string[];
}

const MARK_ROWS_STATEMENT: CachedStatement = {
  key: 'read mark rows',
  build(bind) {
    const businessId = bind('businessId', 'uuid');
    const lineIds = bind('lineIds', 'uuid[]');
    const productIds = bind('productIds', 'uuid[]');
    const productColumns = selectRowColumns(products, productSchema);
    return sql`select
      ${selectJsonRowsById(STORED_DELIVERY_COLUMNS, deliveries, businessId, lineIds)} as "storedLines",
      ${selectJsonRowsById(STOP_POLICY_COLUMNS, customers, businessId, bind('customerIds', 'uuid[]'))} as stops,
      ${selectJsonRowsById(productColumns, products, businessId, productIds)} as products,
      ${isAnyCorrected(businessId, lineIds)} as "hasAdjustments",
      array(select product_id from alerts
        where product_id = any(${productIds}) and date = ${bind('today', 'date')}) as "alertedProductIds",
      ${selectPriceRows(bind)}`;
  },
};

async function queryMarkRows(
  context: ReadContext,
  payloads: readonly DeliveryPayload[],
): Promise<MarkRows> {
  const lineIds = payloads.flatMap(({ lines, date }) => lines.map((line) => getLineId(line, date)));
  const customerIds = payloads.map((payload) => payload.customerId);
  const markTimes = payloads.map((payload) => payload.markedAt);
  const productIds = payloads.flatMap(({ lines }) => lines.map((line) => line.productId));
  const values = {
    today: context.today,
    lineIds: [...new Set(lineIds)],
    productIds: [...new Set(productIds)],
    ...getPriceParameters(context, [...new Set(customerIds)], markTimes),
  };
  return getOnlyRow(
    await executeStatement<MarkRows>(context.transaction, MARK_ROWS_STATEMENT, values),
  );
}

/** Leaves out `markedAt`. Clamping it to a later `now` never makes a mark need older prices. */
function getPrefetchKey({ today }: ReadContext, payloads: readonly DeliveryPayload[]): string {
  const stops = payloads.map(({ customerId, date, lines }) => [customerId, date, lines]);
  return JSON.stringify([MARK_ROWS_STATEMENT.key, today, stops]);
}

/** The transaction must write nothing before it calls `readMarkRows` with the same `payloads`. */
export function prefetchMarkRows(
  context: ReadContext,
  pipeline: Pipeline,
  payloads: readonly DeliveryPayload[],
): void {
  const rows = queryMarkRows(context, payloads);
  pipeline.addPrefetch(getPrefetchKey(context, payloads), rows);
}

/** Reads in one statement everything that a mark of a stored line needs. */
export function readMarkRows(
  context: ReadContext & Pick<WriteContext, 'pipeline'>,
  payloads: readonly DeliveryPayload[],
): Promise<MarkRows> {
  return (
    context.pipeline?.takePrefetch<MarkRows>(getPrefetchKey(context, payloads)) ??
    queryMarkRows(context, payloads)
  );
}
