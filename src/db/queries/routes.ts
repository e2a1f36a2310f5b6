import type { Customer } from '@domain/customer';
import type { Member } from '@domain/member';
import type { Route } from '@domain/route';

import type { Reader } from '../database';
import { getRow } from '../rows';
import { listMembers, listRouteCustomers, listRoutes } from './masterData';

export interface RouteOverview {
  id: string;
  name: string;
  stopCount: number;
  assigneeName: string | null;
}

export function listRouteOverviews(reader: Reader): Promise<RouteOverview[]> {
  return reader.getAll<RouteOverview>(`
    SELECT routes.id, routes.name, coalesce(members.name, members.phone) AS assigneeName,
      (SELECT count(*) FROM customers WHERE routeId = routes.id AND active) AS stopCount
    FROM routes LEFT JOIN members ON members.id = routes.assigneeMemberId
    WHERE deletedDate IS NULL ORDER BY routes.name COLLATE NOCASE`);
}

export interface RouteEditorData {
  /** Null for a new route. */
  route: Route | null;
  stops: Customer[];
  members: Member[];
  otherRoutes: Route[];
}

export async function getRouteEditorData(
  reader: Reader,
  routeId: string | undefined,
): Promise<RouteEditorData> {
  const customers = routeId ? await listRouteCustomers(reader, routeId) : [];
  return {
    route: routeId ? await getRow(reader, 'routes', routeId) : null,
    stops: customers.filter((customer) => customer.active),
    members: (await listMembers(reader)).filter((member) => member.status !== 'removed'),
    otherRoutes: (await listRoutes(reader)).filter((route) => route.id !== routeId),
  };
}
