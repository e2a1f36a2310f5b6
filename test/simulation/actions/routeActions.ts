import { addDays } from '@domain/dates';

import { listMembers, listRouteCustomers } from '../../../src/db/queries/masterData';
import { selectRows } from '../../../src/db/rows';
import * as services from '../../../src/services/routes';
import { saveProductIssue } from '../../../src/services/subscriptions';
import * as scheduleEdits from '../model/scheduleEdits';
import { getEntry } from '../model/state';
import {
  hasRandomId,
  pickDate,
  pickDateRange,
  pickId,
  pickName,
  pickOptionalId,
  pickRow,
  type ActionContext,
  type UserAction,
} from './picks';

export async function addRoute(context: ActionContext): Promise<void> {
  const assumeDelivered = context.random.getBoolean(0.4);
  const id = await services.saveRoute(context, { name: pickName(context), assumeDelivered });
  await context.recordIntent((model) =>
    scheduleEdits.addRoute(model, id, assumeDelivered, context.date),
  );
}

async function toggleAssumedMarks(context: ActionContext): Promise<void> {
  const { id, assumeDelivered } = await pickRow(context, 'routes');
  await services.saveRoute(context, { id, assumeDelivered: !assumeDelivered });
  await context.recordIntent((model) =>
    scheduleEdits.setRouteAssumed(model, id, !assumeDelivered, context.date),
  );
}

async function assignRoute(context: ActionContext): Promise<void> {
  const assignee = context.random.pickItem(await listMembers(context.transaction));
  await services.saveRoute(context, {
    id: await pickId(context, 'routes'),
    assigneeMemberId: assignee.id,
  });
}

async function removeRoute(context: ActionContext): Promise<void> {
  const id = await pickId(context, 'routes');
  await services.deleteRoute(context, id);
  await context.recordIntent((model) => (getEntry(model.routes, id).deletedDate = context.date));
}

async function reverseStops(context: ActionContext): Promise<void> {
  const routeId = await pickId(context, 'routes');
  const stops = await listRouteCustomers(context.transaction, routeId);
  await services.reorderStops(context, {
    routeId,
    customerIds: stops.map((stop) => stop.id).reverse(),
  });
}

async function addHoliday(context: ActionContext): Promise<void> {
  const id = context.createUuid();
  const holiday = {
    ...pickDateRange(context),
    routeId: await pickOptionalId(context, 'routes'),
    productId: context.random.getBoolean() ? await pickId(context, 'products') : null,
  };
  await services.saveHoliday(context, { ...holiday, id });
  await context.recordIntent((model) => model.holidays.set(id, holiday));
}

async function removeHoliday(context: ActionContext): Promise<void> {
  const { id } = context.random.pickItem(
    (await selectRows(context.transaction, 'holidays')).filter(hasRandomId),
  );
  await services.deleteHoliday(context, id);
  await context.recordIntent((model) => model.holidays.delete(id));
}

/** Prefers a product that somebody takes with each issue. */
async function addIssue(context: ActionContext): Promise<void> {
  const subscriptions = await selectRows(context.transaction, 'subscriptions');
  const { productId } = context.random.pickWeighted(
    subscriptions.map((row) => [row, row.pattern === 'issue' ? 20 : 1]),
  );
  const deliveryDate = pickDate(context, -2, 2);
  await saveProductIssue(context, { productId, deliveryDate });
  await context.recordIntent((model) =>
    getEntry(model.products, productId).issueDates.add(deliveryDate),
  );
}

async function moveIssue(context: ActionContext): Promise<void> {
  const { productId, deliveryDate: previousDeliveryDate } = await pickRow(context, 'productIssues');
  const deliveryDate = addDays(previousDeliveryDate, context.random.pickItem([-1, 1, 2]));
  await saveProductIssue(context, { productId, deliveryDate, previousDeliveryDate });
  await context.recordIntent((model) => {
    const { issueDates } = getEntry(model.products, productId);
    if (issueDates.delete(previousDeliveryDate)) issueDates.add(deliveryDate);
  });
}

async function removeIssue(context: ActionContext): Promise<void> {
  const { productId, deliveryDate } = await pickRow(context, 'productIssues');
  await saveProductIssue(context, { productId, deliveryDate, isDeleted: true });
  await context.recordIntent((model) =>
    getEntry(model.products, productId).issueDates.delete(deliveryDate),
  );
}

export const ROUTE_ACTIONS: UserAction[] = [
  { run: addRoute, permission: 'manage_routes', weight: 1 },
  { run: toggleAssumedMarks, permission: 'manage_routes', weight: 2 },
  { run: assignRoute, permission: 'manage_routes', weight: 1 },
  { run: removeRoute, permission: 'manage_routes', weight: 1 },
  { run: reverseStops, permission: 'manage_routes', weight: 2 },
  { run: addIssue, permission: 'manage_subscriptions', weight: 3 },
  { run: moveIssue, permission: 'manage_subscriptions', weight: 2 },
  { run: removeIssue, permission: 'manage_subscriptions', weight: 1 },
  { run: addHoliday, permission: 'manage_subscriptions', weight: 3 },
  { run: removeHoliday, permission: 'manage_subscriptions', weight: 2 },
];
