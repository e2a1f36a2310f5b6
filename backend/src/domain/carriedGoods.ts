import { groupBy } from './collections.ts';
import { addDays } from './dates.ts';
import type { Delivery } from './delivery.ts';
import { isCancelledLine } from './deliveryLines.ts';
import { ASSUMED_MARK_ID, getPlannedQuantity } from './marks.ts';
import type { Member } from './member.ts';
import { sumQuantities } from './quantities.ts';
import { isAssumedOn, type Route } from './route.ts';
import { getRouteIdOn, type RouteHistory } from './routeHistory.ts';
import type { Settlement } from './settlement.ts';

/** `routeId` is the result of `getCarriedRouteId`. */
export type CarriedLine = Pick<
  Delivery,
  | 'productId'
  | 'date'
  | 'shift'
  | 'status'
  | 'expectedQty'
  | 'extraQty'
  | 'deliveredQty'
  | 'markedBy'
  | 'withdrawnMarkIds'
> & { routeId: string | null };

export type Carrier = Pick<Settlement, 'memberId' | 'shift' | 'routeIds' | 'createdAt'>;

/** The route at the start of `date`, so that moving a customer after the round makes nobody short. */
export function getCarriedRouteId(customer: RouteHistory, date: string): string | null {
  return getRouteIdOn(customer, addDays(date, -1)) ?? getRouteIdOn(customer, date);
}

/**
 * Groups one date's lines by the member who carried their goods, or null. Staff mark only what they
 * deliver. An owner or manager also marks for others, so their marks follow the route, as assumed
 * and pending lines do: to the marker if they carried that route, or else to its first carrier.
 */
export function groupByCarrierId<Line extends CarriedLine>(
  lines: readonly Line[],
  carriers: readonly Carrier[],
  members: readonly Pick<Member, 'id' | 'role'>[],
): Map<string | null, Line[]> {
  const staffIds = new Set(members.filter(({ role }) => role === 'staff').map(({ id }) => id));
  const getSortKey = ({ createdAt, memberId }: Carrier): string => `${createdAt}:${memberId}`;
  const sortedCarriers = [...carriers].sort((first, second) =>
    getSortKey(first) < getSortKey(second) ? -1 : 1,
  );
  return groupBy(lines, ({ markedBy, routeId, shift }) => {
    if (markedBy !== null && staffIds.has(markedBy)) return markedBy;
    const memberIds = sortedCarriers
      .filter((carrier) => carrier.shift === shift && carrier.routeIds.includes(routeId))
      .map((carrier) => carrier.memberId);
    return memberIds.find((id) => id === markedBy) ?? memberIds[0] ?? null;
  });
}

/** True for a pending line that the end of the day will not count as delivered. */
export function needsMark(line: CarriedLine, routes: readonly Route[]): boolean {
  if (line.status !== 'pending') return false;
  if (line.withdrawnMarkIds?.includes(ASSUMED_MARK_ID)) return true;
  return !routes.some((route) => route.id === line.routeId && isAssumedOn(route, line.date));
}

/** Includes the pending lines of assumed routes, because a round is closed before midnight. */
export function sumDeliveredQty(lines: readonly CarriedLine[], routes: readonly Route[]): number {
  return sumQuantities(
    lines
      .filter((line) => !isCancelledLine(line) && !needsMark(line, routes))
      .map((line) => (line.status === 'pending' ? getPlannedQuantity(line) : line.deliveredQty)),
  );
}
