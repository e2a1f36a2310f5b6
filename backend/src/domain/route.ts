import { z } from 'zod';
import {
  createDeleteEffect,
  createPatchEffect,
  createPutEffect,
  createRouteReconciliation,
  type Change,
} from './changes.ts';
import type { Customer } from './customer.ts';
import { addDays, findVersionInForce, getEarlierDate, sortVersions } from './dates.ts';
import { actionDateField, dateField, idField, nameField } from './fields.ts';
import type { Holiday } from './holiday.ts';
import { parseInput } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import { removeFromRoute } from './routeHistory.ts';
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

export const routeSchema = z
  .object({
    id: idField,
    ...editableFields.shape,
    assumeDeliveredVersions: z
      .array(z.object({ effectiveFrom: dateField, assumeDelivered: z.boolean() }))
      .describe('Each change of `assumeDelivered`, earliest first. It is false before the first.'),
    deletedDate: dateField
      .nullable()
      .describe('A deleted route stays, for the rounds and sales before this date.'),
  })
  .meta({ id: 'Route' });
export type Route = z.infer<typeof routeSchema>;

export const ROUTE_DEFAULTS = {
  assigneeMemberId: null,
  assumeDelivered: false,
  assumeDeliveredVersions: [],
  deletedDate: null,
} satisfies Partial<Route>;

export const routePayloadSchema = editableFields
  .partial()
  .extend({ id: idField, isDeleted: z.boolean().optional(), actionDate: actionDateField })
  .describe('The changed fields. A new route needs `name`.');
type RoutePayload = z.output<typeof routePayloadSchema>;

const newRouteSchema = routePayloadSchema.required({ name: true });

export function isRouteDeletedBy({ deletedDate }: Route, date: string): boolean {
  return deletedDate !== null && deletedDate <= date;
}

export function isAssumedOn({ assumeDeliveredVersions }: Route, date: string): boolean {
  return findVersionInForce(assumeDeliveredVersions, date)?.assumeDelivered ?? false;
}

/** A change with a later `effectiveFrom` stays in force, whichever arrived first. */
function setAssumeDelivered(route: Route, assumeDelivered: boolean, effectiveFrom: string): Route {
  if (isAssumedOn(route, effectiveFrom) === assumeDelivered) return route;
  const versions = sortVersions([
    ...route.assumeDeliveredVersions.filter((version) => version.effectiveFrom !== effectiveFrom),
    { effectiveFrom, assumeDelivered },
  ]);
  return {
    ...route,
    assumeDelivered: versions.at(-1)?.assumeDelivered ?? false,
    assumeDeliveredVersions: versions,
  };
}

interface RouteContents {
  stops: Customer[];
  /** The customers who have left the route. */
  formerStops: Customer[];
  holidays: Holiday[];
  /** Of the customers without a route. */
  lastSequence: number;
}

interface RouteRows {
  stored: Route | null;
  /** Loaded only for a deletion. */
  contents: RouteContents | null;
}

async function loadRouteContents(source: RowSource, routeId: string): Promise<RouteContents> {
  return {
    stops: await loadStops(source, routeId),
    formerStops: (await source.listRows('customers', {})).filter(
      (customer) =>
        customer.routeId !== routeId &&
        customer.formerRoutes.some((former) => former.routeId === routeId),
    ),
    holidays: await source.listRows('holidays', { routeId }),
    lastSequence: await source.getLastSequence(null),
  };
}

/** The route's customers stay, in the same order, after the others that have no route. */
function planDeletion(
  id: string,
  { stops, formerStops, holidays, lastSequence }: RouteContents,
  deletedDate: string,
): Change[] {
  // A deletion made offline can precede moves that arrived first.
  const laterMovedStops = formerStops.filter(({ formerRoutes }) =>
    formerRoutes.some(({ routeId, toDate }) => routeId === id && toDate >= deletedDate),
  );
  return [
    ...laterMovedStops.map((stop) =>
      createPatchEffect('customers', stop.id, removeFromRoute(stop, id, deletedDate)),
    ),
    ...stops.map((stop, index) =>
      createPatchEffect('customers', stop.id, {
        ...removeFromRoute(stop, id, deletedDate),
        sequence: lastSequence + index + 1,
      }),
    ),
    ...holidays
      .filter((holiday) => holiday.toDate >= deletedDate)
      .map((holiday) =>
        holiday.fromDate < deletedDate
          ? createPatchEffect('holidays', holiday.id, { toDate: addDays(deletedDate, -1) })
          : createDeleteEffect('holidays', holiday.id),
      ),
    { kind: 'revokeRoute', routeId: id },
    createPatchEffect('routes', id, { deletedDate, assigneeMemberId: null }),
    createRouteReconciliation(
      { customerIds: [...stops, ...laterMovedStops].map((stop) => stop.id) },
      deletedDate,
    ),
  ];
}

function planRoute(
  { stored, contents }: RouteRows,
  payload: RoutePayload,
  { today }: Author,
): WritePlan {
  if (stored?.deletedDate) return 'superseded';
  const { name } = stored ?? parseInput(newRouteSchema, payload);
  const { isDeleted, actionDate = today, assumeDelivered, ...fields } = payload;
  const date = getEarlierDate(actionDate, today);
  if (contents) return planDeletion(fields.id, contents, date);

  const edited = { ...ROUTE_DEFAULTS, ...stored, name, ...fields };
  const route =
    assumeDelivered === undefined ? edited : setAssumeDelivered(edited, assumeDelivered, date);
  const fromMemberId = stored?.assigneeMemberId ?? null;
  return [
    { kind: 'assignRoute', routeId: route.id, fromMemberId, toMemberId: route.assigneeMemberId },
    stored
      ? createPatchEffect('routes', route.id, pickChangedFields(route, stored))
      : createPutEffect('routes', route),
    ...(route === edited ? [] : [createRouteReconciliation({ routeId: route.id }, date)]),
  ];
}

export const routeWrite = {
  payloadSchema: routePayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_routes'),
  loadRows: async (source, { id, isDeleted }) => ({
    stored: await source.findRow('routes', id),
    contents: isDeleted ? await loadRouteContents(source, id) : null,
  }),
  planChanges: planRoute,
} satisfies WriteDefinition<RoutePayload, RouteRows>;
