import type { z } from 'zod';
import type { MemberWriteContext } from '../../db/contexts.ts';
import { PAYLOAD_SCHEMAS, type OutboxEntity, type Payload } from '../../domain/payloads.ts';
import { HttpError, parseInput } from '../../http/httpError.ts';
import { saveCustomer } from '../customers/service.ts';
import { applyDeliveryItems } from '../deliveries/markService.ts';
import { applyDepositEntryItem } from '../deposits/outboxService.ts';
import { saveHoliday } from '../holidays/service.ts';
import { applyPaymentItem } from '../payments/outboxService.ts';
import { changePrice } from '../prices/service.ts';
import { saveProduct } from '../products/service.ts';
import { applyReturnableTxnItem } from '../returnables/service.ts';
import { saveRoute } from '../routes/service.ts';
import { saveStopOrder } from '../routes/stopOrderService.ts';
import { markAlertRead } from '../stock/alertService.ts';
import { recordStockMovement } from '../stock/service.ts';
import { savePause } from '../subscriptions/pauseService.ts';
import { saveSubscription } from '../subscriptions/service.ts';
import { saveSubscriptionVersion } from '../subscriptions/versionService.ts';
import type { ItemOutcome } from './outcomes.ts';
import { outboxEntitySchema, type OutboxItem } from './schemas.ts';

/** One item of any entity, or consecutive `delivery` items. */
export type ItemGroup = [OutboxItem, ...OutboxItem[]];

type SingleEntity = Exclude<OutboxEntity, 'delivery'>;

const payloadSchemas: { [Entity in OutboxEntity]: z.ZodType<Payload<Entity>> } = PAYLOAD_SCHEMAS;

const handlers: {
  [Entity in SingleEntity]: (
    context: MemberWriteContext,
    payload: Payload<Entity>,
  ) => Promise<ItemOutcome>;
} = {
  product: saveProduct,
  priceVersion: changePrice,
  route: saveRoute,
  stopOrder: saveStopOrder,
  customer: saveCustomer,
  subscription: saveSubscription,
  subscriptionVersion: saveSubscriptionVersion,
  pause: savePause,
  holiday: saveHoliday,
  payment: applyPaymentItem,
  returnableTxn: applyReturnableTxnItem,
  depositEntry: applyDepositEntryItem,
  stockMovement: recordStockMovement,
  alert: markAlertRead,
};

function runSingleHandler<Entity extends SingleEntity>(
  context: MemberWriteContext,
  entity: Entity,
  payload: unknown,
): Promise<ItemOutcome> {
  const { member } = context;
  // Of a removed member's items, only deliveries and payments are received, into Needs review.
  if (member.status === 'removed' && entity !== 'payment') {
    throw new HttpError(403, 'MEMBER_REMOVED', `member ${member.id} was removed`);
  }
  return handlers[entity](context, parseInput<Payload<Entity>>(payloadSchemas[entity], payload));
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
    payload: parseInput(payloadSchemas.delivery, payload),
  }));
  return applyDeliveryItems(context, items);
}
