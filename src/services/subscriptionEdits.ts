import type { Subscription, SubscriptionVersion } from '@domain/rows';

import type { ServiceContext } from './serviceContext';
import { changeQuantity, createSubscription, updateSubscription } from './subscriptions';

/** Everything that one save of the subscription editor changes. */
export interface SubscriptionEdit {
  subscriptionId: string;
  changedFields: Partial<Pick<Subscription, 'endDate' | 'customDates'>>;
  /** Takes over from its `startDate`. */
  replacement: Omit<Subscription, 'id'> | null;
  /** Added to `replacement` if there is one, and otherwise to the edited subscription. */
  versions: Pick<SubscriptionVersion, 'quantity' | 'effectiveFrom'>[];
}

export async function applySubscriptionEdit(
  context: ServiceContext,
  { subscriptionId, changedFields, replacement, versions }: SubscriptionEdit,
): Promise<void> {
  await updateSubscription(context, { ...changedFields, id: subscriptionId });
  const currentId = replacement
    ? await createSubscription(context, { ...replacement, replacesSubscriptionId: subscriptionId })
    : subscriptionId;
  for (const { quantity, effectiveFrom } of versions) {
    await changeQuantity(context, { subscriptionId: currentId, quantity, effectiveFrom });
  }
}
