import type { Subscription } from '@domain/rows';
import { calculateEndDate } from '@domain/scheduleChanges';

import { AppError } from '../api/appError';
import type { Reader } from '../db/database';
import { createPatchEffect, type Effect } from '../db/effects';
import {
  listPendingOrdersBy,
  listSubscriptionsBy,
  type ParentColumn,
} from '../db/queries/schedules';
import { getRow } from '../db/rows';
import type { ServiceContext } from './serviceContext';

/** Only an active customer can be scheduled, and only for an active product. */
export async function assertActive(
  reader: Reader,
  { customerId, productId }: Record<ParentColumn, string>,
): Promise<void> {
  if (!(await getRow(reader, 'customers', customerId)).active) {
    throw new AppError('CUSTOMER_INACTIVE', `customerId (${customerId}) is inactive`);
  }
  if (!(await getRow(reader, 'products', productId)).active) {
    throw new AppError('PRODUCT_INACTIVE', `productId (${productId}) is inactive`);
  }
}

/** After this effect, `subscription` is not due on `stopDate` or later. */
export function createEndEffect(subscription: Subscription, stopDate: string): Effect {
  const endDate = calculateEndDate(subscription, stopDate);
  return createPatchEffect('subscriptions', subscription.id, { endDate });
}

/** Ends the subscriptions of a customer or product, and cancels its pending orders, from today. */
export async function createDeactivationEffects(
  { transaction, today }: ServiceContext,
  column: ParentColumn,
  id: string,
): Promise<Effect[]> {
  const subscriptions = await listSubscriptionsBy(transaction, column, id);
  const orders = await listPendingOrdersBy(transaction, column, id, today);
  return [
    ...subscriptions.map((subscription) => createEndEffect(subscription, today)),
    ...orders.map((order) => createPatchEffect('deliveries', order.id, { expectedQty: 0 })),
  ];
}
