import type { Customer } from '@domain/customer';
import type { Product } from '@domain/product';
import type { Route } from '@domain/route';
import type { Subscription } from '@domain/subscription';

import { buildCustomer, buildProduct, buildRoute, buildSubscription } from './rowFactories';

interface RoundTables {
  routes: [Route];
  products: [Product];
  customers: Customer[];
  subscriptions: Subscription[];
}

/** One route on which each customer, by default "Customer <n>", takes 1 L of one product daily. */
export function buildRoundRows(
  customerOverrides: readonly Partial<Customer>[] = [{}],
  productOverrides: Partial<Product> = {},
): RoundTables {
  const route = buildRoute();
  const product = buildProduct(productOverrides);
  const customers = customerOverrides.map((overrides, index) =>
    buildCustomer({
      name: `Customer ${index + 1}`,
      routeId: route.id,
      sequence: index + 1,
      ...overrides,
    }),
  );
  const subscriptions = customers.map(({ id }) =>
    buildSubscription({ customerId: id, productId: product.id }),
  );
  return { routes: [route], products: [product], customers, subscriptions };
}
