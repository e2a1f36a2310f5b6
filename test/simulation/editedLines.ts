import type { EntityPayload } from '../../src/db/outbox';
import { addDays, MIN_DATE } from './model/calendar';
import type { Obstacle } from './model/schedule';
import type { Model } from './model/state';
import type { EditedLines } from './model/stops';

/** Changing only these leaves the same dates due, up to an end date. */
const NEUTRAL_KEYS = ['id', 'subscriptionId', 'effectiveFrom', 'endDate', 'quantity', 'shift'];

/** Returns undefined for an item that can stop no line. */
export function findEditedLines(
  model: Model,
  { entity, payload }: EntityPayload,
): EditedLines | undefined {
  const changesDueDates = Object.keys(payload).some((key) => !NEUTRAL_KEYS.includes(key));
  const toDate = null;
  const changesPattern = Object.keys(payload).some(
    (key) => !NEUTRAL_KEYS.includes(key) && key !== 'productId',
  );
  const obstacles: Obstacle[] = changesPattern ? ['pattern'] : [];
  if (entity === 'pause') return model.pauses.get(payload.id);
  if (entity === 'holiday') return model.holidays.get(payload.id);
  if (entity === 'subscription') {
    const { id: subscriptionId, endDate } = payload;
    obstacles.push('period');
    if (changesDueDates)
      return { subscriptionId, fromDate: MIN_DATE, toDate, obstacles, canChangeProduct: true };
    if (endDate) return { subscriptionId, fromDate: addDays(endDate, 1), toDate, obstacles };
  }
  if (entity === 'subscriptionVersion' && changesDueDates) {
    const { subscriptionId, effectiveFrom, previousEffectiveFrom = effectiveFrom } = payload;
    const fromDate = effectiveFrom < previousEffectiveFrom ? effectiveFrom : previousEffectiveFrom;
    return { subscriptionId, fromDate, toDate, obstacles, canChangeProduct: true };
  }
  if (entity === 'productIssue' && payload.isDeleted) {
    const { productId, deliveryDate } = payload;
    return { productId, fromDate: deliveryDate, toDate: deliveryDate };
  }
  if (entity === 'customer' && payload.isDeleted) {
    const { id: customerId, actionDate: fromDate = MIN_DATE } = payload;
    return { customerId, fromDate, toDate, cancelsOrders: true };
  }
  if (entity === 'customer' || entity === 'product') {
    const { id, active, actionDate: fromDate = MIN_DATE } = payload;
    if (active === false) return { [`${entity}Id`]: id, fromDate, toDate, cancelsOrders: true };
    if ('routeId' in payload && payload.routeId)
      return { customerId: id, fromDate, toDate, obstacles: ['route holiday'] };
  }
  return undefined;
}
