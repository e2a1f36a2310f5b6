// A stop order is a route's customer ids. A customer's `sequence` is its index plus one.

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
