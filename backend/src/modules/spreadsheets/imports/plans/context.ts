import type { Customer } from '../../../../domain/customer.ts';
import type { MemberAccess } from '../../../../domain/permissions.ts';
import type { PriceIndex } from '../../../../domain/prices.ts';
import type { Product } from '../../../../domain/product.ts';
import type { Route } from '../../../../domain/route.ts';
import type { Diagnostics } from '../tables/diagnostics.ts';

export type StoredCustomer = Pick<Customer, 'id' | 'name' | 'phone' | 'addressLine'>;

/** The stored rows that a file is compared with. Planning is pure: it reads only this. */
export interface PlanContext {
  businessId: string;
  today: string;
  member: MemberAccess;
  products: readonly Product[];
  listPrices: PriceIndex;
  diagnostics: Diagnostics;
}

export interface CustomerPlanContext extends PlanContext {
  routes: readonly Pick<Route, 'id' | 'name'>[];
  customers: readonly StoredCustomer[];
}
