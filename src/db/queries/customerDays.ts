import { groupBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { buildDayItems, hasDayChange, type DayItem } from '@domain/dayItems';
import { SHIFTS } from '@domain/enums';
import type { Product } from '@domain/product';
import { CUSTOMER_SEARCH_FIELDS } from '@domain/search/searchIndex';

import type { Reader } from '../database';
import { JSON_LIST, selectColumns, selectTables } from '../rows';
import { buildSelectedSchedules, getScheduleSelections, type CustomerIdQuery } from './schedules';

export interface ProductDayItem extends DayItem {
  product: Product;
}

export interface CustomerDay {
  customer: Customer;
  /** Morning first, then by product name. */
  items: ProductDayItem[];
}

const SEARCH_COLUMNS = ['id', ...CUSTOMER_SEARCH_FIELDS] as const;

export type SearchableCustomer = Pick<Customer, (typeof SEARCH_COLUMNS)[number]>;

export function listSearchableCustomers(reader: Reader): Promise<SearchableCustomer[]> {
  return selectColumns(
    reader,
    'customers',
    SEARCH_COLUMNS,
    'WHERE active ORDER BY name COLLATE NOCASE',
  );
}

/** Follows the order of `products`, and omits an item whose product has not been pulled yet. */
function attachItemProducts(
  items: readonly DayItem[],
  products: readonly Product[],
): ProductDayItem[] {
  return products
    .flatMap((product) =>
      items
        .filter(({ productId }) => productId === product.id)
        .map((item) => ({ ...item, product })),
    )
    .sort((first, second) => SHIFTS.indexOf(first.shift) - SHIFTS.indexOf(second.shift));
}

/** Reads with one statement, and sorts by name. */
async function selectCustomerDays(
  reader: Reader,
  date: string,
  idQuery: CustomerIdQuery,
): Promise<CustomerDay[]> {
  const [idSql, ...params] = idQuery;
  const { customers, deliveries, products, ...scheduleRows } = await selectTables(reader, {
    ...getScheduleSelections(idQuery),
    customers: [`WHERE id IN ${idSql} ORDER BY name COLLATE NOCASE`, ...params],
    deliveries: [`WHERE date = ? AND customerId IN ${idSql}`, date, ...params],
    products: ['ORDER BY name COLLATE NOCASE'],
  });
  const schedulesByCustomerId = groupBy(
    buildSelectedSchedules(customers, scheduleRows),
    ({ subscription }) => subscription.customerId,
  );
  const linesByCustomerId = groupBy(deliveries, (line) => line.customerId);
  return customers.map((customer) => {
    const items = buildDayItems({
      customerId: customer.id,
      date,
      schedules: schedulesByCustomerId.get(customer.id) ?? [],
      storedLines: linesByCustomerId.get(customer.id) ?? [],
    });
    return { customer, items: attachItemProducts(items, products) };
  });
}

/** Follows the order of `customerIds`. */
export async function listCustomerDays(
  reader: Reader,
  date: string,
  customerIds: readonly string[],
): Promise<CustomerDay[]> {
  if (customerIds.length === 0) return [];
  const days = await selectCustomerDays(reader, date, [JSON_LIST, JSON.stringify(customerIds)]);
  const daysByCustomerId = new Map(days.map((day) => [day.customer.id, day]));
  return customerIds.flatMap((id) => daysByCustomerId.get(id) ?? []);
}

/** Lists, by name, the customers with at least one changed item on `date`. */
export async function listChangedCustomerDays(
  reader: Reader,
  date: string,
): Promise<CustomerDay[]> {
  const candidateIds = `(
    SELECT customerId FROM deliveries WHERE date = ? AND status = 'pending'
      AND (subscriptionId IS NULL OR extraQty <> 0 OR requestedQty IS NOT NULL)
    UNION
    SELECT customerId FROM pauses JOIN subscriptions ON subscriptions.id = subscriptionId
    WHERE fromDate = ?)`;
  const days = await selectCustomerDays(reader, date, [candidateIds, date, date]);
  return days.filter(({ items }) => items.some(hasDayChange));
}
