import { requireRow } from '../../db/businessRows.ts';
import type { MemberReadContext } from '../../db/contexts.ts';
import { subscriptions } from '../../db/schema/index.ts';
import type { Customer, Product } from '../../domain/rows.ts';
import { HttpError } from '../../http/httpError.ts';
import { requireCustomerInScope } from '../customers/access.ts';
import type { SubscriptionRecord } from './repository.ts';

export async function requireSubscriptionInScope(
  context: MemberReadContext,
  id: string,
): Promise<SubscriptionRecord> {
  const subscription = await requireRow(context, subscriptions, id);
  await requireCustomerInScope(context, subscription.customerId);
  return subscription;
}

/** Only an active customer can be scheduled, and only for an active product. */
export function requireActive(
  customer: Pick<Customer, 'id' | 'active'>,
  product: Pick<Product, 'id' | 'active'>,
): void {
  if (!customer.active) {
    throw new HttpError(422, 'CUSTOMER_INACTIVE', `customer ${customer.id} is inactive`);
  }
  if (!product.active) {
    throw new HttpError(422, 'PRODUCT_INACTIVE', `product ${product.id} is inactive`);
  }
}
