import { groupBy } from '@domain/collections';
import type { Customer } from '@domain/customer';
import { buildDayItems, hasDayChange, type DayItem } from '@domain/dayItems';
import { SHIFTS } from '@domain/enums';
import type { Product } from '@domain/product';
import { CUSTOMER_SEARCH_FIELDS } from '@domain/search/searchIndex';

import type { Reader } from '../database';
import { JSON_LIST, selectColumns, selectTables } from '../rows';
import { listProducts } from './masterData';
import { listCustomerSchedules } from './schedules';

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

/** Follows the order of `customerIds`. */
export async function listCustomerDays(
  reader: Reader,
  date: string,
  customerIds: readonly string[],
): Promise<CustomerDay[]> {
  if (customerIds.length === 0) return [];
  const idList = JSON.stringify(customerIds);
  const { customers, deliveries } = await selectTables(reader, {
    customers: ['JOIN json_each(?) ON value = customers.id ORDER BY key', idList],
    deliveries: [`WHERE date = ? AND customerId IN ${JSON_LIST}`, date, idList],
  });
  const schedulesByCustomerId = groupBy(
    await listCustomerSchedules(reader, customers),
    ({ subscription }) => subscription.customerId,
  );
  const linesByCustomerId = groupBy(deliveries, (line) => line.customerId);
  const products = await listProducts(reader);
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

/** Lists, by name, the customers with at least one changed item on `date`. */
export async function listChangedCustomerDays(
  reader: Reader,
  date: string,
): Promise<CustomerDay[]> {
  const candidates = await reader.getAll<{ id: string }>(
    `SELECT id FROM customers WHERE id IN (
      SELECT customerId FROM deliveries WHERE date = ?1 AND status = 'pending'
        AND (subscriptionId IS NULL OR extraQty <> 0 OR requestedQty IS NOT NULL)
      UNION
      SELECT customerId FROM pauses JOIN subscriptions ON subscriptions.id = subscriptionId
      WHERE fromDate = ?1
    ) ORDER BY name COLLATE NOCASE`,
    [date],
  );
  const days = await listCustomerDays(
    reader,
    date,
    candidates.map(({ id }) => id),
  );
  return days.filter(({ items }) => items.some(hasDayChange));
}
