import type { Customer } from '../../../../domain/customer.ts';
import type { MemberAccess } from '../../../../domain/permissions.ts';
import type { PriceIndex } from '../../../../domain/prices.ts';
import type { PriceVersion } from '../../../../domain/priceVersion.ts';
import type { Product } from '../../../../domain/product.ts';
import type { Route } from '../../../../domain/route.ts';
import type { TermsHistory } from '../../../../domain/terms.ts';
import type { Diagnostics } from '../tables/diagnostics.ts';

/** What a customer's books already hold. */
export type StoredAccount = {
  id: string;
  openingBalancePaise: number;
  /** Has a ledger entry other than a payment or its reversal. */
  hasCharges: boolean;
  hasDeposits: boolean;
  hasContainers: boolean;
};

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
  customers: readonly Customer[];
  accountsByCustomerId: ReadonlyMap<string, StoredAccount>;
  /** Includes ended subscriptions. */
  historiesByCustomerId: ReadonlyMap<string, readonly TermsHistory[]>;
  /** The key null has the list prices. */
  pricesByCustomerId: ReadonlyMap<string | null, readonly PriceVersion[]>;
}
