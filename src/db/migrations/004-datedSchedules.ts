import { addDays } from '@domain/dates';

import type { ItemContent, JsonObject, Migration, RewriteContext, StoredEffect } from './migration';

const SQL = `
ALTER TABLE routes ADD COLUMN assumeDeliveredVersions TEXT NOT NULL DEFAULT '[]';
ALTER TABLE routes ADD COLUMN deletedDate TEXT;
UPDATE routes SET assumeDeliveredVersions = '[{"effectiveFrom":"2000-01-01","assumeDelivered":true}]'
WHERE assumeDelivered;

-- The route before routeJoinedDate was not stored. Those days stay on the current route, unless
-- one of its holidays would then reach them.
ALTER TABLE customers ADD COLUMN formerRoutes TEXT NOT NULL DEFAULT '[]';
UPDATE customers SET formerRoutes = json_array(
  json_object('routeId', NULL, 'sequence', sequence, 'toDate', date(routeJoinedDate, '-1 day')))
WHERE routeJoinedDate > (SELECT min(fromDate) FROM holidays WHERE routeId = customers.routeId);
ALTER TABLE customers DROP COLUMN routeJoinedDate;
CREATE INDEX customersByLastMove ON customers (formerRoutes ->> '$[#-1].toDate');

ALTER TABLE subscriptions ADD COLUMN trackedFromDate TEXT;
ALTER TABLE deliveries ADD COLUMN requestedQty REAL;

ALTER TABLE subscriptionVersions RENAME TO quantityVersions;
CREATE TABLE subscriptionVersions (
  id TEXT PRIMARY KEY, subscriptionId TEXT NOT NULL, effectiveFrom TEXT NOT NULL, productId TEXT,
  quantity REAL, pattern TEXT, weekdays TEXT, customDates TEXT, shift TEXT
) STRICT;
INSERT INTO subscriptionVersions (id, subscriptionId, effectiveFrom, quantity)
SELECT id, subscriptionId, effectiveFrom, quantity FROM quantityVersions;
DROP TABLE quantityVersions;
CREATE INDEX subscriptionVersionsBySubscription ON subscriptionVersions (subscriptionId);
`;

/** Creates the new subscription, then ends the one that it replaces. */
function splitReplacement({ entity, payload, effects }: ItemContent): ItemContent[] {
  const { replacesSubscriptionId, ...creation } = payload;
  return [
    {
      entity,
      payload: creation,
      effects: effects.filter(({ id }) => id !== replacesSubscriptionId),
    },
    ...effects.flatMap((effect) =>
      effect.kind === 'patch'
        ? { entity, payload: { id: effect.id, endDate: effect.fields.endDate }, effects: [effect] }
        : [],
    ),
  ];
}

async function rewriteMoveEffect(
  effect: StoredEffect,
  { getAll }: RewriteContext,
): Promise<StoredEffect> {
  if (effect.kind !== 'patch') return effect;
  const { routeJoinedDate, ...fields } = effect.fields;
  if (typeof routeJoinedDate !== 'string') return effect;
  const positions = await getAll<JsonObject>(
    'SELECT routeId, sequence FROM customers WHERE id = ?',
    [effect.id],
  );
  const formerRoutes = positions.map((position) => ({
    ...position,
    toDate: addDays(routeJoinedDate, -1),
  }));
  return { ...effect, fields: { ...fields, formerRoutes } };
}

/** A deleted route keeps its row and its holidays. */
function rewriteRouteEffect(effect: StoredEffect, deletedDate: unknown): StoredEffect[] {
  if (effect.kind !== 'delete') return [effect];
  return effect.table === 'routes' ? [{ ...effect, kind: 'patch', fields: { deletedDate } }] : [];
}

export const DATED_SCHEDULES: Migration = {
  sql: SQL,
  async rewriteItem(item, context) {
    const { entity, payload } = item;
    if (payload.replacesSubscriptionId) return splitReplacement(item);
    const effects: StoredEffect[] = [];
    for (const storedEffect of item.effects) {
      const effect = await rewriteMoveEffect(storedEffect, context);
      effects.push(
        ...(entity === 'route' ? rewriteRouteEffect(effect, payload.actionDate) : [effect]),
      );
    }
    return [{ entity, payload, effects }];
  },
};
