import { and, eq, isNull, not } from 'drizzle-orm';
import { isAnyOf } from '../../db/bulk.ts';
import type { ReadContext, WriteContext } from '../../db/contexts.ts';
import { routes } from '../../db/schema/customers.ts';

export async function countRoutes(
  { transaction, businessId }: ReadContext,
  routeIds: string[],
): Promise<number> {
  return transaction.$count(
    routes,
    and(
      eq(routes.businessId, businessId),
      isAnyOf(routes.id, routeIds),
      isNull(routes.deletedDate),
    ),
  );
}

export async function claimUnassignedRoutes(
  { transaction, businessId, syncVersion }: WriteContext,
  memberId: string,
  routeIds: string[],
): Promise<void> {
  await transaction
    .update(routes)
    .set({ assigneeMemberId: memberId, syncVersion })
    .where(
      and(
        eq(routes.businessId, businessId),
        isAnyOf(routes.id, routeIds),
        isNull(routes.assigneeMemberId),
      ),
    );
}

export async function releaseRoutes(
  { transaction, businessId, syncVersion }: WriteContext,
  memberId: string,
  { keptRouteIds }: { keptRouteIds: string[] },
): Promise<void> {
  await transaction
    .update(routes)
    .set({ assigneeMemberId: null, syncVersion })
    .where(
      and(
        eq(routes.businessId, businessId),
        eq(routes.assigneeMemberId, memberId),
        not(isAnyOf(routes.id, keptRouteIds)),
      ),
    );
}
