import { indexById } from '@domain/collections';
import { newRouteSchema, ROUTE_DEFAULTS } from '@domain/newRows';
import { routePayloadSchema, stopOrderPayloadSchema, type PayloadInput } from '@domain/payloads';
import type { Customer } from '@domain/rows';
import { mergeStopOrder } from '@domain/stopOrder';

import { createDeleteEffect, createPatchEffect, createPutEffect, type Effect } from '../db/effects';
import { listHolidays, listRouteCustomers } from '../db/queries/masterData';
import { getRow } from '../db/rows';
import { hasFields, parseInput, pickChangedFields, type SaveInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

/** Returns an effect for each of `orderedIds` whose `sequence` differs from that in `stops`. */
export function createSequenceEffects(
  stops: readonly Customer[],
  orderedIds: readonly string[],
): Effect[] {
  const stopsById = indexById(stops);
  return orderedIds.flatMap((id, index) => {
    const sequence = index + 1;
    return stopsById.get(id)?.sequence === sequence
      ? []
      : createPatchEffect('customers', id, { sequence });
  });
}

/** Returns the route's id. */
export async function saveRoute(
  context: ServiceContext,
  { id, ...fields }: SaveInput<'route'>,
): Promise<string> {
  if (id === undefined) {
    const payload = parseInput(newRouteSchema, {
      ...fields,
      id: context.createUuid(),
      actionDate: context.today,
    });
    const effects = [createPutEffect('routes', { ...ROUTE_DEFAULTS, ...payload })];
    await enqueueChanges(context, 'route', [{ payload, effects }]);
    return payload.id;
  }
  const changedFields = pickChangedFields(fields, await getRow(context.transaction, 'routes', id));
  if (hasFields(changedFields)) {
    const payload = parseInput(routePayloadSchema, {
      ...changedFields,
      id,
      actionDate: context.today,
    });
    await enqueueChanges(context, 'route', [
      { payload, effects: [createPatchEffect('routes', id, payload)] },
    ]);
  }
  return id;
}

/** The route's customers stay, without a route. */
export async function deleteRoute(context: ServiceContext, id: string): Promise<void> {
  const stops = await listRouteCustomers(context.transaction, id);
  const holidays = (await listHolidays(context.transaction)).filter(
    (holiday) => holiday.routeId === id,
  );
  const effects = [
    createDeleteEffect('routes', id),
    ...stops.map((stop) =>
      createPatchEffect('customers', stop.id, { routeId: null, routeJoinedDate: context.today }),
    ),
    ...holidays.map((holiday) => createDeleteEffect('holidays', holiday.id)),
  ];
  await enqueueChanges(context, 'route', [
    { payload: { id, isDeleted: true, actionDate: context.today }, effects },
  ]);
}

export async function reorderStops(
  context: ServiceContext,
  input: PayloadInput<'stopOrder'>,
): Promise<void> {
  const payload = parseInput(stopOrderPayloadSchema, input);
  const stops = await listRouteCustomers(context.transaction, payload.routeId);
  const effects = createSequenceEffects(
    stops,
    mergeStopOrder(
      stops.map((stop) => stop.id),
      payload.customerIds,
    ),
  );
  if (effects.length > 0) await enqueueChanges(context, 'stopOrder', [{ payload, effects }]);
}
