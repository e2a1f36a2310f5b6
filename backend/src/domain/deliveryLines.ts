import { getDeliveryId } from './derivedIds.ts';
import type { Delivery, Subscription } from './rows.ts';
import { getExpectedQuantity, type Schedule } from './schedule.ts';

export function createPendingLine(
  line: Pick<
    Delivery,
    'id' | 'customerId' | 'productId' | 'subscriptionId' | 'date' | 'shift' | 'expectedQty'
  >,
): Delivery {
  return {
    id: line.id,
    customerId: line.customerId,
    productId: line.productId,
    subscriptionId: line.subscriptionId,
    date: line.date,
    shift: line.shift,
    expectedQty: line.expectedQty,
    extraQty: 0,
    deliveredQty: 0,
    status: 'pending',
    skipReason: null,
    unitPricePaise: null,
    markSource: null,
    markedBy: null,
    markedAt: null,
  };
}

export function createSubscriptionLine(
  subscription: Subscription,
  date: string,
  expectedQty: number,
): Delivery {
  const { id: subscriptionId, customerId, productId, shift } = subscription;
  const id = getDeliveryId(subscriptionId, date);
  return createPendingLine({ id, customerId, productId, subscriptionId, date, shift, expectedQty });
}

/**
 * A synced delivery row is never deleted. A cancelled order, or a line that is no longer due,
 * stays pending with `expectedQty` 0, and appears nowhere.
 */
export function isCancelledLine(line: Pick<Delivery, 'status' | 'expectedQty'>): boolean {
  return line.status === 'pending' && line.expectedQty === 0;
}

/**
 * Returns the lines of `date`: marked rows and one-off orders as stored, and pending subscription
 * lines as the current schedule gives them. `storedLines` are the stored rows of that date.
 */
export function buildDeliveryLines(
  schedules: readonly Schedule[],
  storedLines: readonly Delivery[],
  date: string,
): Delivery[] {
  const storedBySubscriptionId = new Map(storedLines.map((line) => [line.subscriptionId, line]));
  const subscriptionLines = schedules.flatMap((schedule) => {
    const stored = storedBySubscriptionId.get(schedule.subscription.id);
    if (stored && stored.status !== 'pending') return stored;
    const expectedQty = getExpectedQuantity(schedule, date);
    if (expectedQty === 0) return [];
    return stored
      ? { ...stored, expectedQty }
      : createSubscriptionLine(schedule.subscription, date, expectedQty);
  });
  const orders = storedLines.filter(
    (line) => line.subscriptionId === null && !isCancelledLine(line),
  );
  return [...subscriptionLines, ...orders];
}
