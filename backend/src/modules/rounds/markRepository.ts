import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import {
  getOnlyRow,
  selectJsonRows,
  selectRowColumns,
  type IdentifiedTable,
} from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { customers, deliveries, products } from '../../db/schema/index.ts';
import { executeStatement, type CachedStatement } from '../../db/cachedStatements.ts';
import type { DeliveryPayload } from '../../domain/delivery.ts';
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
}

const MARK_ROWS_STATEMENT: CachedStatement = {
  key: 'read mark rows',
  build(bind) {
    const businessId = bind('businessId', 'uuid');
    const isListedIn = (table: IdentifiedTable, parameterName: string): SQL | undefined =>
      and(eq(table.businessId, businessId), isAnyOf(table.id, bind(parameterName, 'uuid[]')));
    const productColumns = selectRowColumns(products, productSchema);
    return sql`select
      ${selectJsonRows(STORED_DELIVERY_COLUMNS, deliveries, isListedIn(deliveries, 'lineIds'))} as "storedLines",
      ${selectJsonRows(STOP_POLICY_COLUMNS, customers, isListedIn(customers, 'customerIds'))} as stops,
      ${selectJsonRows(productColumns, products, isListedIn(products, 'productIds'))} as products,
      ${isAnyCorrected(businessId, bind('lineIds', 'uuid[]'))} as "hasAdjustments",
      ${selectPriceRows(bind)}`;
  },
};

/** Reads in one statement everything that a mark of a stored line needs. */
export async function readMarkRows(
  context: ReadContext,
  payloads: readonly DeliveryPayload[],
  lineIds: readonly string[],
): Promise<MarkRows> {
  const customerIds = payloads.map((payload) => payload.customerId);
  const markTimes = payloads.map((payload) => payload.markedAt);
  const productIds = payloads.flatMap(({ lines }) => lines.map((line) => line.productId));
  const values = { lineIds, productIds, ...getPriceParameters(context, customerIds, markTimes) };
  return getOnlyRow(
    await executeStatement<MarkRows>(context.transaction, MARK_ROWS_STATEMENT, values),
  );
}
