import type { Customer } from '@domain/customer';
import { isAdvanceLow } from '@domain/unbilled';

export type CustomerFilter =
  'all' | 'due' | 'lowAdvance' | 'noRoute' | 'inactive' | `route:${string}`;

/** A route is listed in stop order. The other filters keep the order of `customers`. */
export function filterCustomers(
  customers: readonly Customer[],
  filter: CustomerFilter,
): Customer[] {
  const activeCustomers = customers.filter((customer) => customer.active);
  const inactiveCustomers = customers.filter((customer) => !customer.active);
  switch (filter) {
    case 'all':
      return [...activeCustomers, ...inactiveCustomers];
    case 'due':
      return customers.filter((customer) => (customer.balancePaise ?? 0) > 0);
    case 'lowAdvance':
      return activeCustomers.filter(isAdvanceLow);
    case 'noRoute':
      return activeCustomers.filter((customer) => customer.routeId === null);
    case 'inactive':
      return inactiveCustomers;
    default:
      return activeCustomers
        .filter((customer) => `route:${customer.routeId}` === filter)
        .sort((first, second) => first.sequence - second.sequence);
  }
}
