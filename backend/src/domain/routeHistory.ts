import { z } from 'zod';
import { addDays } from './dates.ts';
import { dateField, idField } from './fields.ts';

export const formerRouteSchema = z
  .object({
    routeId: idField.nullable(),
    sequence: z.int(),
    toDate: dateField.describe("The customer's last date on this route."),
    endsWithRoute: z.boolean().optional().describe('The route was deleted: nobody moved them.'),
  })
  .meta({ id: 'FormerRoute' });
export type FormerRoute = z.infer<typeof formerRouteSchema>;

export type StopPosition = Pick<FormerRoute, 'routeId' | 'sequence'>;

/** A customer's current position, and those before it, earliest first. */
export interface RouteHistory extends StopPosition {
  formerRoutes: FormerRoute[];
}

export function getPositionOn(history: RouteHistory, date: string): StopPosition {
  return history.formerRoutes.find(({ toDate }) => date <= toDate) ?? history;
}

export function getRouteIdOn(history: RouteHistory, date: string): string | null {
  return getPositionOn(history, date).routeId;
}

/** Returns an equivalent history in which a position starts on `date`. */
function splitHistory(
  history: RouteHistory,
  date: string,
  cause: Pick<FormerRoute, 'endsWithRoute'> = {},
): RouteHistory {
  const toDate = addDays(date, -1);
  const { routeId, sequence } = getPositionOn(history, toDate);
  return {
    routeId: history.routeId,
    sequence: history.sequence,
    formerRoutes: [
      ...history.formerRoutes.filter((former) => former.toDate < toDate),
      { routeId, sequence, toDate, ...cause },
      ...history.formerRoutes.filter((former) => former.toDate > toDate),
    ],
  };
}

/** The move lasts from `date` until the next one, so it never overrides a move with a later date. */
export function moveToRoute(
  history: RouteHistory,
  position: StopPosition,
  date: string,
): RouteHistory {
  const split = splitHistory(history, date);
  // A later deletion of the route that the customer left does not end the move.
  const replaced = split.formerRoutes.find(
    (former) => date <= former.toDate && !former.endsWithRoute,
  );
  const earlierRoutes = split.formerRoutes.filter(({ toDate }) => toDate < date);
  if (!replaced) return { ...position, formerRoutes: earlierRoutes };
  const laterRoutes = split.formerRoutes.filter(({ toDate }) => toDate > replaced.toDate);
  return {
    ...split,
    formerRoutes: [...earlierRoutes, { ...replaced, ...position }, ...laterRoutes],
  };
}

/** Leaves the customer without a route on each date from `date` on which they were on `routeId`. */
export function removeFromRoute(
  history: RouteHistory,
  routeId: string,
  date: string,
): RouteHistory {
  const position = getPositionOn(history, date);
  const isInterrupted =
    position.routeId === routeId && position === getPositionOn(history, addDays(date, -1));
  const split = isInterrupted ? splitHistory(history, date, { endsWithRoute: true }) : history;
  return {
    routeId: split.routeId === routeId ? null : split.routeId,
    sequence: split.sequence,
    formerRoutes: split.formerRoutes.map((former) =>
      former.routeId === routeId && former.toDate >= date ? { ...former, routeId: null } : former,
    ),
  };
}
