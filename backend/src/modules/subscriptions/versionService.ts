import { upsertRows } from '../../db/bulk.ts';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { subscriptionVersions } from '../../db/schema/index.ts';
import { getSubscriptionVersionId } from '../../domain/derivedIds.ts';
import type { Payload } from '../../domain/payloads.ts';
import { requirePermission } from '../../http/authorization.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { requireSubscriptionInScope } from './access.ts';
import { reconcileSubscriptions } from './service.ts';

/** A second version with the same `effectiveFrom` replaces the first. */
export async function saveSubscriptionVersion(
  context: MemberWriteContext,
  version: Payload<'subscriptionVersion'>,
): Promise<ItemOutcome> {
  const { transaction, businessId, syncVersion, member } = context;
  requirePermission(member, 'manage_subscriptions');
  const { subscriptionId, effectiveFrom } = version;
  const subscription = await requireSubscriptionInScope(context, subscriptionId);
  const id = getSubscriptionVersionId(subscriptionId, effectiveFrom);
  const row = { ...version, id, businessId, syncVersion };
  await upsertRows(transaction, subscriptionVersions, [row], ['id']);
  await reconcileSubscriptions(context, [subscription], { fromDate: effectiveFrom, toDate: null });
  return 'applied';
}
