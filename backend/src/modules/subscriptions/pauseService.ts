import { findRow, insertSyncedRows, updateSyncedRows } from '../../db/businessRows.ts';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { pauses } from '../../db/schema/index.ts';
import { newPauseSchema } from '../../domain/newRows.ts';
import type { Payload } from '../../domain/payloads.ts';
import { requirePermission } from '../../http/authorization.ts';
import { parseInput } from '../../http/httpError.ts';
import { requireUnchangedFields } from '../outbox/checks.ts';
import type { ItemOutcome } from '../outbox/outcomes.ts';
import { deleteSyncedRows, hasTombstone } from '../sync/tombstoneRepository.ts';
import { requireSubscriptionInScope } from './access.ts';
import { reconcileSubscriptions } from './service.ts';

export async function savePause(
  context: MemberWriteContext,
  payload: Payload<'pause'>,
): Promise<ItemOutcome> {
  requirePermission(context.member, 'manage_subscriptions');
  const stored = await findRow(context, pauses, payload.id);
  if (!stored && (await hasTombstone(context, 'pauses', payload.id))) return 'superseded';
  if (stored) requireUnchangedFields(stored, payload, ['subscriptionId']);
  const { isDeleted, ...values } = parseInput(newPauseSchema, { ...stored, ...payload });
  const pause = { toDate: null, ...values };
  const subscription = await requireSubscriptionInScope(context, pause.subscriptionId);

  if (isDeleted) await deleteSyncedRows(context, 'pauses', [pause.id]);
  else if (stored) await updateSyncedRows(context, pauses, [pause]);
  else await insertSyncedRows(context, pauses, [pause]);

  if (stored) await reconcileSubscriptions(context, [subscription], stored);
  if (!isDeleted) await reconcileSubscriptions(context, [subscription], pause);
  return 'applied';
}
