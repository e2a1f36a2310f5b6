import { z } from 'zod';
import {
  createDeleteEffect,
  createPatchEffect,
  createPutEffect,
  createReconciliation,
  type Change,
} from './changes.ts';
import type { Customer } from './customer.ts';
import { actionDateField, idField, nameField } from './fields.ts';
import type { Holiday } from './holiday.ts';
import { parseInput } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import { loadStops } from './stopOrder.ts';
import {
  pickChangedFields,
  type Author,
  type RowSource,
  type WriteDefinition,
  type WritePlan,
} from './writes.ts';

const editableFields = z.strictObject({
  name: nameField,
  assigneeMemberId: idField.nullable(),
  assumeDelivered: z.boolean(),
});

export const routeSchema = z.object({ id: idField, ...editableFields.shape }).meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

export const ROUTE_DEFAULTS = {
  assigneeMemberId: null,
  assumeDelivered: false,
} satisfies Partial<Route>;

export const routePayloadSchema = editableFields
  .partial()
  .extend({ id: idField, isDeleted: z.boolean().optional(), actionDate: actionDateField })
  .describe('The changed fields. A new route needs `name`.');
type RoutePayload = z.output<typeof routePayloadSchema>;

const newRouteSchema = routePayloadSchema.required({ name: true });

interface RouteContents {
  stops: Customer[];
  holidays: Holiday[];
  /** Of the customers without a route. */
  lastSequence: number;
}

interface RouteRows {
  stored: Route | null;
  wasDeleted: boolean;
  /** Loaded only for a deletion. */
  contents: RouteContents | null;
}

async function loadRouteContents(source: RowSource, routeId: string): Promise<RouteContents> {
  return {
    stops: await loadStops(source, routeId),
    holidays: await source.listRows('holidays', { routeId }),
    lastSequence: await source.getLastSequence(null),
  };
}

/** The route's customers stay, in the same order, after the others that have no route. */
function planDeletion(
  id: string,
  { stops, holidays, lastSequence }: RouteContents,
  actionDate: string,
): Change[] {
  return [
    ...stops.map((stop, index) =>
      createPatchEffect('customers', stop.id, {
        routeId: null,
        routeJoinedDate: actionDate,
        sequence: lastSequence + index + 1,
      }),
    ),
    ...holidays.map((holiday) => createDeleteEffect('holidays', holiday.id)),
    createDeleteEffect('routes', id),
    createReconciliation({ customerIds: stops.map((stop) => stop.id) }, actionDate),
  ];
}

function planRoute(
  { stored, wasDeleted, contents }: RouteRows,
  payload: RoutePayload,
  { today }: Author,
): WritePlan {
  if (wasDeleted) return 'superseded';
  const {
    isDeleted,
    actionDate = today,
    ...fields
  } = parseInput(newRouteSchema, { ...stored, ...payload });
  if (contents) return planDeletion(fields.id, contents, actionDate);

  const route = { ...ROUTE_DEFAULTS, ...fields };
  const fromMemberId = stored?.assigneeMemberId ?? null;
  return [
    { kind: 'assignRoute', routeId: route.id, fromMemberId, toMemberId: route.assigneeMemberId },
    stored
      ? createPatchEffect('routes', route.id, pickChangedFields(route, stored))
      : createPutEffect('routes', route),
  ];
}

export const routeWrite = {
  payloadSchema: routePayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_routes'),
  loadRows: async (source, { id, isDeleted }) => ({
    stored: await source.findRow('routes', id),
    wasDeleted: await source.wasDeleted('routes', id),
    contents: isDeleted ? await loadRouteContents(source, id) : null,
  }),
  planChanges: planRoute,
} satisfies WriteDefinition<RoutePayload, RouteRows>;
