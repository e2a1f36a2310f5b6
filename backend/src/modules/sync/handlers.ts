import type { MemberWriteContext } from '../../db/contexts.ts';
import { planLatestWrite } from '../../db/latestEdits.ts';
import type { ReviewedChange } from '../../db/schema/index.ts';
import { customerPayloadSchema } from '../../domain/customer.ts';
import { deliveryPayloadSchema } from '../../domain/delivery.ts';
import { authorizeWrite, type SingleEntity } from '../../domain/entities.ts';
import { HttpError, parseInput } from '../../domain/httpError.ts';
import type { WritePlan } from '../../domain/writes.ts';
import { fulfillRequest } from '../customerPage/index.ts';
import {
  applyChanges,
  applyDeliveryItems,
  clampMarkedAt,
  getRequestFilter,
  isWithdrawalChange,
  repriceDeliveries,
  restoreFormerAccess,
  settleWithdrawals,
  trackBookedEntry,
  trackRoundChanges,
  type ItemOutcome,
} from '../rounds/index.ts';
import { getMadeAt, outboxEntitySchema, type OutboxItem } from './outboxSchemas.ts';
import { cancelHeldEntry } from './reviewReversals.ts';
import { holdRefusedItem } from './reviewTriage.ts';

/** One item of any entity, or consecutive `delivery` items. */
export type ItemGroup = [OutboxItem, ...OutboxItem[]];

/** Refusing one of these loses nothing from the books, so it needs no review. */
const UNREVIEWED_ENTITIES: readonly SingleEntity[] = ['alert', 'dueFollowUp', 'requestDecision'];

function createRemovalError({ member }: MemberWriteContext): HttpError {
  return new HttpError(403, 'MEMBER_REMOVED', `member ${member.id} was removed`);
}

async function runSingleHandler(
  context: MemberWriteContext,
  entity: SingleEntity,
  item: OutboxItem,
): Promise<ItemOutcome> {
  const { member } = context;
  const payload = authorizeWrite(restoreFormerAccess(member), entity, item.payload);
  const change = { entity, payload } as ReviewedChange;
  const origin = { madeAt: getMadeAt(item, context.now), replayVersion: item.replayVersion };
  let plan: WritePlan;
  try {
    if (member.status === 'removed') throw createRemovalError(context);
    plan = await planLatestWrite(
      context,
      entity,
      authorizeWrite(member, entity, item.payload),
      origin,
    );
  } catch (error) {
    if (!(error instanceof HttpError) || UNREVIEWED_ENTITIES.includes(entity)) throw error;
    if (await cancelHeldEntry(context, change, origin.madeAt)) return 'applied';
    const reason = await holdRefusedItem(context, item, change, error);
    if (!isWithdrawalChange(change)) return reason;
    const bookedClientIds = await settleWithdrawals(context, [change.payload.customerId]);
    return bookedClientIds.includes(item.clientId) ? 'applied' : reason;
  }
  if (plan === 'superseded') return plan;
  await applyChanges(context, plan);
  await repriceDeliveries(context, plan);
  if (
    change.entity === 'requestDecision' &&
    change.payload.status === 'accepted' &&
    plan.length > 0
  )
    return fulfillRequest(context, change.payload.id);
  if (isWithdrawalChange(change) && plan.length > 0) {
    const { clientId } = item;
    const madeAt = getMadeAt(item, context.now);
    await trackBookedEntry(context, { memberId: member.id, clientId, change, madeAt });
  }
  return 'applied';
}

/** A phone deletes only a customer who is unused as far as it knows. One in use is deactivated. */
async function runItemHandler(
  context: MemberWriteContext,
  entity: SingleEntity,
  item: OutboxItem,
): Promise<ItemOutcome> {
  try {
    return await runSingleHandler(context, entity, item);
  } catch (error) {
    // This refusal precedes any write.
    if (!(error instanceof HttpError && error.code === 'CUSTOMER_IN_USE')) throw error;
    const { id, actionDate } = parseInput(customerPayloadSchema, item.payload);
    const payload = { id, active: false, actionDate };
    return runSingleHandler(context, 'customer', { ...item, payload });
  }
}

async function runDeliveryHandler(
  context: MemberWriteContext,
  group: ItemGroup,
): Promise<Map<string, ItemOutcome>> {
  const items = group.map(({ clientId, payload }) => ({
    clientId,
    payload: clampMarkedAt(parseInput(deliveryPayloadSchema, payload), context.now),
  }));
  try {
    const { outcomesByClientId, unsettledCustomerIds } = await trackRoundChanges(
      context,
      getRequestFilter(context, items),
      () => applyDeliveryItems(context, items),
    );
    await settleWithdrawals(context, unsettledCustomerIds);
    return outcomesByClientId;
  } catch (error) {
    // A missing row is found before any write. The caller repeats a failed group item by item.
    const [item] = items;
    if (!item || items.length > 1 || !(error instanceof HttpError) || error.code !== 'NOT_FOUND')
      throw error;
    const change = { entity: 'delivery', payload: item.payload } as const;
    return new Map([[item.clientId, await holdRefusedItem(context, item, change, error)]]);
  }
}

/** Returns the outcomes by `clientId`. Throws if any item of the group is rejected. */
export async function runGroupHandler(
  context: MemberWriteContext,
  group: ItemGroup,
): Promise<Map<string, ItemOutcome>> {
  const [firstItem] = group;
  const entity = parseInput(outboxEntitySchema, firstItem.entity);
  try {
    return entity === 'delivery'
      ? await runDeliveryHandler(context, group)
      : new Map([[firstItem.clientId, await runItemHandler(context, entity, firstItem)]]);
  } catch (error) {
    const isAccessRefusal = error instanceof HttpError && error.status === 403;
    throw isAccessRefusal && context.member.status === 'removed'
      ? createRemovalError(context)
      : error;
  }
}
