import type { MemberWriteContext } from '../../db/contexts.ts';
import { deliveryPayloadSchema } from '../../domain/delivery.ts';
import { authorizeWrite, type Payload, type SingleEntity } from '../../domain/entities.ts';
import { HttpError, parseInput } from '../../domain/httpError.ts';
import { requireCustomer } from '../customers/index.ts';
import {
  applyDeliveryItems,
  applyWrite,
  createReviewItems,
  findAccessLoss,
  type ItemOutcome,
} from '../rounds/index.ts';
import { outboxEntitySchema, type OutboxItem } from './outboxSchemas.ts';

/** One item of any entity, or consecutive `delivery` items. */
export type ItemGroup = [OutboxItem, ...OutboxItem[]];

async function applyPaymentItem(
  context: MemberWriteContext,
  payload: Payload<'payment'>,
): Promise<ItemOutcome> {
  const { member } = context;
  const customer = await requireCustomer(context, payload.customerId);
  const reason = findAccessLoss(member, [customer.routeId]);
  if (!reason) return applyWrite(context, 'payment', payload);
  await createReviewItems(context, [
    { memberId: member.id, reason, change: { entity: 'payment', payload } },
  ]);
  return reason;
}

function runSingleHandler(
  context: MemberWriteContext,
  entity: SingleEntity,
  input: unknown,
): Promise<ItemOutcome> {
  const { member } = context;
  if (entity === 'payment') return applyPaymentItem(context, authorizeWrite(member, entity, input));
  // Of a removed member's items, only deliveries and payments are received, into Needs review.
  if (member.status === 'removed') {
    throw new HttpError(403, 'MEMBER_REMOVED', `member ${member.id} was removed`);
  }
  return applyWrite(context, entity, authorizeWrite(member, entity, input));
}

/** Returns the outcomes by `clientId`. Throws if any item of the group is rejected. */
export async function runGroupHandler(
  context: MemberWriteContext,
  group: ItemGroup,
): Promise<Map<string, ItemOutcome>> {
  const [firstItem] = group;
  const entity = parseInput(outboxEntitySchema, firstItem.entity);
  if (entity !== 'delivery') {
    const outcome = await runSingleHandler(context, entity, firstItem.payload);
    return new Map([[firstItem.clientId, outcome]]);
  }
  const items = group.map(({ clientId, payload }) => ({
    clientId,
    payload: parseInput(deliveryPayloadSchema, payload),
  }));
  return applyDeliveryItems(context, items);
}
