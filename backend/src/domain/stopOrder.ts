import { z } from 'zod';
import { createPatchEffect, type Change } from './changes.ts';
import { indexById } from './collections.ts';
import type { Customer } from './customer.ts';
import { idField } from './fields.ts';
import { requirePermission } from './permissions.ts';
import { loadRow, type RowSource, type WriteDefinition } from './writes.ts';

// A stop order is a route's customer ids. A customer's `sequence` is its index plus one.

const MAX_STOPS_PER_ROUTE = 20_000;

export const stopOrderPayloadSchema = z.strictObject({
  routeId: idField,
  customerIds: z.array(idField).max(MAX_STOPS_PER_ROUTE),
});

/** A null `afterCustomerId` moves the stop to the start; an unknown one moves it to the end. */
export function moveStopAfter(
  customerIds: readonly string[],
  customerId: string,
  afterCustomerId: string | null,
): string[] {
  const otherIds = customerIds.filter((id) => id !== customerId);
  if (afterCustomerId === null) return [customerId, ...otherIds];
  if (!otherIds.includes(afterCustomerId)) return [...otherIds, customerId];
  return otherIds.flatMap((id) => (id === afterCustomerId ? [id, customerId] : id));
}

/**
 * Applies an order made on a phone that may be out of date. A stop missing from `requestedIds`
 * stays after its current predecessor, and a requested stop that has left the route is ignored.
 */
export function mergeStopOrder(
  currentIds: readonly string[],
  requestedIds: readonly string[],
): string[] {
  const requestedIdSet = new Set(requestedIds);
  const leadingIds: string[] = [];
  const segmentsByFirstId = new Map<string, string[]>();
  let segment = leadingIds;
  for (const id of currentIds) {
    if (requestedIdSet.has(id)) {
      segment = [];
      segmentsByFirstId.set(id, segment);
    }
    segment.push(id);
  }
  return [...leadingIds, ...[...requestedIdSet].flatMap((id) => segmentsByFirstId.get(id) ?? [])];
}

/** In stop order. A null `routeId` lists the customers without a route. */
export async function loadStops(source: RowSource, routeId: string | null): Promise<Customer[]> {
  const stops = await source.listRows('customers', { routeId });
  return stops.sort(
    (first, second) => first.sequence - second.sequence || (first.id < second.id ? -1 : 1),
  );
}

/** Changes only the customers whose `sequence` differs, so that phones receive only those. */
export function planSequences(stops: readonly Customer[], orderedIds: readonly string[]): Change[] {
  const stopsById = indexById(stops);
  return orderedIds.flatMap((id, index) => {
    const sequence = index + 1;
    return stopsById.get(id)?.sequence === sequence
      ? []
      : createPatchEffect('customers', id, { sequence });
  });
}

export const stopOrderWrite = {
  payloadSchema: stopOrderPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_routes'),
  async loadRows(source, { routeId }) {
    const { deletedDate } = await loadRow(source, 'routes', routeId);
    return deletedDate ? null : loadStops(source, routeId);
  },
  planChanges(stops, { customerIds }) {
    if (!stops) return 'superseded';
    const currentIds = stops.map((stop) => stop.id);
    return planSequences(stops, mergeStopOrder(currentIds, customerIds));
  },
} satisfies WriteDefinition<z.output<typeof stopOrderPayloadSchema>, Customer[] | null>;
