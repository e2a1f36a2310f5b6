import { CUSTOMER_DEFAULTS, newCustomerSchema } from '@domain/newRows';
import { customerPayloadSchema, type Payload } from '@domain/payloads';
import { moveStopAfter } from '@domain/stopOrder';

import { createPatchEffect, createPutEffect, type Effect } from '../db/effects';
import { listRouteCustomers } from '../db/queries/masterData';
import { getRow } from '../db/rows';
import { createDeactivationEffects } from './activeState';
import { hasFields, parseInput, pickChangedFields, type SaveInput } from './inputs';
import { createSequenceEffects } from './routes';
import { enqueueChanges, type ServiceContext } from './serviceContext';
import { createSubscription, type NewSubscriptionInput } from './subscriptions';

type CustomerFields = Omit<SaveInput<'customer'>, 'id'>;

interface QuickAddInput {
  customer: CustomerFields;
  subscriptions: readonly Omit<NewSubscriptionInput, 'customerId'>[];
}

const customerUpdateSchema = customerPayloadSchema.omit({
  openingBalancePaise: true,
  depositPaise: true,
  openingContainers: true,
});

async function createPositionEffects(
  { transaction }: ServiceContext,
  routeId: string | null,
  { id, afterCustomerId }: Payload<'customer'>,
): Promise<Effect[]> {
  const stops = await listRouteCustomers(transaction, routeId);
  const stopIds = stops.map((stop) => stop.id);
  const orderedIds =
    afterCustomerId === undefined ? [...stopIds, id] : moveStopAfter(stopIds, id, afterCustomerId);
  return createSequenceEffects(stops, orderedIds);
}

async function createCustomer(context: ServiceContext, fields: CustomerFields): Promise<string> {
  const payload = parseInput(newCustomerSchema, {
    ...fields,
    id: context.createUuid(),
    actionDate: context.today,
  });
  const customer = {
    ...CUSTOMER_DEFAULTS,
    ...payload,
    sequence: 0,
    balancePaise: payload.openingBalancePaise ?? 0,
    bottleCount: payload.openingContainers?.bottle ?? 0,
    canCount: payload.openingContainers?.can ?? 0,
    crateCount: payload.openingContainers?.crate ?? 0,
  };
  const effects = [
    createPutEffect('customers', customer),
    ...(await createPositionEffects(context, customer.routeId, payload)),
  ];
  await enqueueChanges(context, 'customer', [{ payload, effects }]);
  return payload.id;
}

async function updateCustomer(
  context: ServiceContext,
  id: string,
  fields: CustomerFields,
): Promise<void> {
  const { transaction, today } = context;
  const customer = await getRow(transaction, 'customers', id);
  const changedFields = pickChangedFields(fields, customer);
  if (!hasFields(changedFields)) return;

  const payload = parseInput(customerUpdateSchema, { ...changedFields, id, actionDate: today });
  const effects = [createPatchEffect('customers', id, payload)];
  if (payload.routeId !== undefined) {
    effects.push(createPatchEffect('customers', id, { routeJoinedDate: today }));
  }
  if (payload.routeId !== undefined || payload.afterCustomerId !== undefined) {
    const { routeId } = { ...customer, ...payload };
    effects.push(...(await createPositionEffects(context, routeId, payload)));
  }
  if (payload.active === false) {
    effects.push(...(await createDeactivationEffects(context, 'customerId', id)));
  }
  await enqueueChanges(context, 'customer', [{ payload, effects }]);
}

/** Opening values apply only to a new customer. Returns the customer's id. */
export async function saveCustomer(
  context: ServiceContext,
  { id, ...fields }: SaveInput<'customer'>,
): Promise<string> {
  if (id === undefined) return createCustomer(context, fields);
  await updateCustomer(context, id, fields);
  return id;
}

/** Creates a customer together with their subscriptions. Returns the customer's id. */
export async function quickAddCustomer(
  context: ServiceContext,
  { customer, subscriptions }: QuickAddInput,
): Promise<string> {
  const customerId = await createCustomer(context, customer);
  for (const subscription of subscriptions)
    await createSubscription(context, { ...subscription, customerId });
  return customerId;
}
