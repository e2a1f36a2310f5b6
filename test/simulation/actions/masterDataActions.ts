import { addDays } from '@domain/dates';
import { PATTERNS, SHIFTS } from '@domain/enums';
import type { Terms } from '@domain/terms';

import { listMembers, listRouteCustomers } from '../../../src/db/queries/masterData';
import { deletePrice, savePrice, saveProduct } from '../../../src/services/catalogue';
import { deleteCustomer, quickAddCustomer, saveCustomer } from '../../../src/services/customers';
import {
  deleteHoliday,
  deleteRoute,
  reorderStops,
  saveHoliday,
  saveRoute,
} from '../../../src/services/routes';
import {
  changeTerms,
  createSubscription,
  deletePause,
  pauseSubscriptions,
  resumeSubscriptions,
  updatePause,
  updateSubscription,
  type NewSubscriptionInput,
} from '../../../src/services/subscriptions';
import {
  pickAmountPaise,
  pickDate,
  pickId,
  pickOptionalId,
  pickQuantity,
  pickRow,
  type ActionContext,
  type UserAction,
} from './picks';

function pickName({ random }: ActionContext): string {
  return `Name ${random.getInteger(1, 9999)}`;
}

function pickDateRange(context: ActionContext): { fromDate: string; toDate: string } {
  const fromDate = pickDate(context, -3, 2);
  return { fromDate, toDate: addDays(fromDate, context.random.getInteger(0, 3)) };
}

async function pickTerms(context: ActionContext): Promise<Terms> {
  const { random, today } = context;
  const pattern = random.getBoolean() ? 'daily' : random.pickItem(PATTERNS);
  return {
    productId: await pickId(context, 'products'),
    quantity: pickQuantity(context),
    pattern,
    weekdays: pattern === 'weekdays' ? [0, ...random.pickSubset([1, 2, 3, 4, 5, 6])] : null,
    customDates: pattern === 'custom' ? [today, pickDate(context, 1, 5)] : null,
    shift: random.pickItem(SHIFTS),
  };
}

async function pickSubscriptionFields(
  context: ActionContext,
): Promise<Omit<NewSubscriptionInput, 'customerId'>> {
  return { ...(await pickTerms(context)), startDate: pickDate(context, -4, 1) };
}

export async function addProduct(context: ActionContext): Promise<void> {
  await saveProduct(context, {
    name: pickName(context),
    unit: 'L',
    pricePaise: pickAmountPaise(context),
    returnableType: context.random.pickItem(['bottle', 'none'] as const),
    tracksStock: context.random.getBoolean(0.8),
  });
}

async function editProduct(context: ActionContext): Promise<void> {
  const { id, active } = await pickRow(context, 'products');
  const changes = [
    { name: pickName(context) },
    { pricePaise: pickAmountPaise(context) },
    { active: !active },
  ];
  await saveProduct(context, { id, ...context.random.pickItem(changes) });
}

async function changePrice(context: ActionContext): Promise<void> {
  const { random } = context;
  await savePrice(context, {
    productId: await pickId(context, 'products'),
    customerId: random.getBoolean() ? await pickId(context, 'customers') : null,
    effectiveFrom: pickDate(context, -1, 1),
    pricePaise: pickAmountPaise(context),
    weekdayPricesPaise: random.getBoolean(0.2)
      ? Array.from({ length: 7 }, () => pickAmountPaise(context))
      : null,
    movesCustomerPrices: random.getBoolean(),
  });
}

async function removePrice(context: ActionContext): Promise<void> {
  await deletePrice(context, await pickRow(context, 'priceVersions'));
}

export async function addRoute(context: ActionContext): Promise<void> {
  await saveRoute(context, {
    name: pickName(context),
    assumeDelivered: context.random.getBoolean(0.4),
  });
}

async function editRoute(context: ActionContext): Promise<void> {
  const { id, assumeDelivered } = await pickRow(context, 'routes');
  const assignee = context.random.pickItem(await listMembers(context.transaction));
  const changes = [{ assumeDelivered: !assumeDelivered }, { assigneeMemberId: assignee.id }];
  await saveRoute(context, { id, ...context.random.pickItem(changes) });
}

async function removeRoute(context: ActionContext): Promise<void> {
  await deleteRoute(context, await pickId(context, 'routes'));
}

async function reverseStops(context: ActionContext): Promise<void> {
  const routeId = await pickId(context, 'routes');
  const stops = await listRouteCustomers(context.transaction, routeId);
  await reorderStops(context, { routeId, customerIds: stops.map((stop) => stop.id).reverse() });
}

export async function addCustomer(context: ActionContext): Promise<void> {
  const customer = {
    name: pickName(context),
    routeId: await pickOptionalId(context, 'routes'),
    openingBalancePaise: pickAmountPaise(context),
    depositPaise: pickAmountPaise(context),
    openingContainers: { bottle: context.random.getInteger(0, 3) },
  };
  await quickAddCustomer(context, {
    customer,
    subscriptions: [await pickSubscriptionFields(context)],
  });
}

async function editCustomer(context: ActionContext): Promise<void> {
  const { id, active } = await pickRow(context, 'customers');
  const changes = [
    { name: pickName(context) },
    { monthlyChargePaise: pickAmountPaise(context) },
    { routeId: await pickOptionalId(context, 'routes') },
    { afterCustomerId: await pickOptionalId(context, 'customers') },
    { active: !active },
  ];
  await saveCustomer(context, { id, ...context.random.pickItem(changes) });
}

async function addUnusedCustomer(context: ActionContext): Promise<void> {
  await quickAddCustomer(context, {
    customer: { name: pickName(context), routeId: await pickOptionalId(context, 'routes') },
    subscriptions: [await pickSubscriptionFields(context)],
  });
}

async function removeCustomer(context: ActionContext): Promise<void> {
  await deleteCustomer(context, await pickId(context, 'customers'));
}

async function addSubscription(context: ActionContext): Promise<void> {
  const customerId = await pickId(context, 'customers');
  await createSubscription(context, { ...(await pickSubscriptionFields(context)), customerId });
}

async function correctStartingTerms(context: ActionContext): Promise<void> {
  const id = await pickId(context, 'subscriptions');
  await updateSubscription(context, { ...(await pickSubscriptionFields(context)), id });
}

async function changeEndDate(context: ActionContext): Promise<void> {
  const endDate = context.random.getBoolean() ? pickDate(context, -2, 3) : null;
  await updateSubscription(context, { id: await pickId(context, 'subscriptions'), endDate });
}

async function addVersion(context: ActionContext): Promise<void> {
  const { quantity, productId, shift, ...recurrence } = await pickTerms(context);
  await changeTerms(context, {
    ...context.random.pickItem([{ quantity }, { productId }, { shift }, recurrence]),
    subscriptionId: await pickId(context, 'subscriptions'),
    effectiveFrom: pickDate(context, -3, 2),
  });
}

async function editVersion(context: ActionContext): Promise<void> {
  const { subscriptionId, effectiveFrom } = await pickRow(context, 'subscriptionVersions');
  const changes = [
    { effectiveFrom, isDeleted: true },
    { effectiveFrom, quantity: pickQuantity(context) },
    { effectiveFrom: pickDate(context, -3, 3), previousEffectiveFrom: effectiveFrom },
  ];
  await changeTerms(context, { subscriptionId, ...context.random.pickItem(changes) });
}

async function movePause(context: ActionContext): Promise<void> {
  await updatePause(context, { id: await pickId(context, 'pauses'), ...pickDateRange(context) });
}

async function addPause(context: ActionContext): Promise<void> {
  await pauseSubscriptions(context, {
    subscriptionIds: [await pickId(context, 'subscriptions')],
    ...pickDateRange(context),
  });
}

async function endPause(context: ActionContext): Promise<void> {
  const { id, subscriptionId, fromDate } = await pickRow(context, 'pauses');
  const resumeDate = addDays(fromDate, context.random.getInteger(0, 1));
  if (context.random.getBoolean(0.3)) await deletePause(context, id);
  else await resumeSubscriptions(context, { subscriptionIds: [subscriptionId], resumeDate });
}

async function addHoliday(context: ActionContext): Promise<void> {
  const routeId = await pickOptionalId(context, 'routes');
  await saveHoliday(context, {
    ...pickDateRange(context),
    routeId,
    productId: await pickOptionalId(context, 'products'),
  });
}

async function removeHoliday(context: ActionContext): Promise<void> {
  await deleteHoliday(context, await pickId(context, 'holidays'));
}

export const MASTER_DATA_ACTIONS: UserAction[] = [
  { run: addProduct, permission: 'manage_catalogue', weight: 1 },
  { run: editProduct, permission: 'manage_catalogue', weight: 2 },
  { run: changePrice, permission: 'manage_catalogue', weight: 4 },
  { run: removePrice, permission: 'manage_catalogue', weight: 2 },
  { run: addRoute, permission: 'manage_routes', weight: 1 },
  { run: editRoute, permission: 'manage_routes', weight: 3 },
  { run: removeRoute, permission: 'manage_routes', weight: 1 },
  { run: reverseStops, permission: 'manage_routes', weight: 2 },
  { run: addCustomer, permission: 'manage_customers', weight: 2 },
  { run: editCustomer, permission: 'manage_customers', weight: 6 },
  { run: addUnusedCustomer, permission: 'manage_customers', weight: 1 },
  { run: removeCustomer, permission: 'manage_customers', weight: 1 },
  { run: addSubscription, permission: 'manage_subscriptions', weight: 3 },
  { run: changeEndDate, permission: 'manage_subscriptions', weight: 1 },
  { run: correctStartingTerms, permission: 'manage_subscriptions', weight: 1 },
  { run: addVersion, permission: 'manage_subscriptions', weight: 5 },
  { run: editVersion, permission: 'manage_subscriptions', weight: 3 },
  { run: movePause, permission: 'manage_subscriptions', weight: 1 },
  { run: addPause, permission: 'manage_subscriptions', weight: 3 },
  { run: endPause, permission: 'manage_subscriptions', weight: 3 },
  { run: addHoliday, permission: 'manage_subscriptions', weight: 2 },
  { run: removeHoliday, permission: 'manage_subscriptions', weight: 2 },
];
