import type { Customer } from '@domain/customer';
import type { Holiday } from '@domain/holiday';
import type { Member } from '@domain/member';
import type { PriceVersion } from '@domain/priceVersion';
import type { Product } from '@domain/product';
import type { Route } from '@domain/route';

import type { Reader } from '../database';
import { JSON_LIST, selectRows, type Selection } from '../rows';

/** Includes inactive products, which past deliveries still name. */
export function listProducts(reader: Reader): Promise<Product[]> {
  return selectRows(reader, 'products', 'ORDER BY name COLLATE NOCASE');
}

export function listRoutes(reader: Reader): Promise<Route[]> {
  return selectRows(reader, 'routes', 'WHERE deletedDate IS NULL ORDER BY name COLLATE NOCASE');
}

/** Includes deleted routes, which past rounds and holidays still name. */
export function listAllRoutes(reader: Reader): Promise<Route[]> {
  return selectRows(reader, 'routes', 'ORDER BY name COLLATE NOCASE');
}

/** Includes removed members, which past marks and payments still name. */
export function listMembers(reader: Reader): Promise<Member[]> {
  return selectRows(reader, 'members', 'ORDER BY name COLLATE NOCASE, phone');
}

export function listHolidays(reader: Reader): Promise<Holiday[]> {
  return selectRows(reader, 'holidays', 'ORDER BY fromDate DESC');
}

/** Includes inactive customers. */
export function listCustomers(reader: Reader): Promise<Customer[]> {
  return selectRows(reader, 'customers', 'ORDER BY name COLLATE NOCASE');
}

/** In stop order, with inactive customers. A null `routeId` lists the customers without a route. */
export function listRouteCustomers(reader: Reader, routeId: string | null): Promise<Customer[]> {
  return selectRows(reader, 'customers', 'WHERE routeId IS ? ORDER BY sequence, id', [routeId]);
}

/** Selects every list price, and the own prices of `customerIds`. */
export function matchPriceVersions(customerIds: readonly string[]): Selection {
  return [
    `WHERE customerId IS NULL OR customerId IN ${JSON_LIST} ORDER BY effectiveFrom`,
    JSON.stringify(customerIds),
  ];
}

export function listPriceVersions(
  reader: Reader,
  customerIds: readonly string[] = [],
): Promise<PriceVersion[]> {
  const [clause, ...params] = matchPriceVersions(customerIds);
  return selectRows(reader, 'priceVersions', clause, params);
}

/** Returns the product's list prices, and every customer's own prices for it. */
export function listProductPriceVersions(
  reader: Reader,
  productId: string,
): Promise<PriceVersion[]> {
  return selectRows(reader, 'priceVersions', 'WHERE productId = ? ORDER BY effectiveFrom', [
    productId,
  ]);
}
