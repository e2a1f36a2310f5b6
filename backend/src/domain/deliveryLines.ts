import type { Delivery } from './delivery.ts';
import { getDeliveryId } from './derivedIds.ts';
import { subtractQuantities } from './quantities.ts';
import { getScheduledFields, type Schedule, type ScheduledFields } from './schedule.ts';
import type { Subscription } from './subscription.ts';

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
    requestedQty: null,
    deliveredQty: 0,
    returnedCount: null,
    status: 'pending',
    skipReason: null,
    unitPricePaise: null,
    salePricePaise: null,
    saleId: null,
    markSource: null,
    markedBy: null,
    markedAt: null,
    markId: null,
    marks: null,
    withdrawnMarkIds: null,
    corrections: null,
  };
}

export function createSubscriptionLine(
  { id: subscriptionId, customerId }: Subscription,
  date: string,
  { productId, shift, expectedQty }: ScheduledFields,
): Delivery {
  const id = getDeliveryId(subscriptionId, date);
  return createPendingLine({ id, customerId, productId, subscriptionId, date, shift, expectedQty });
}

/** A quantity requested for the line's date stays the same, so `extraQty` takes up the difference. */
function getRescheduledExtraQty(
  { requestedQty, extraQty }: PlannedLine,
  expectedQty: number,
): number {
  return requestedQty === null ? extraQty : subtractQuantities(requestedQty, expectedQty);
}

export function rescheduleLine(line: Delivery, fields: ScheduledFields): Delivery {
  const extraQty = getRescheduledExtraQty(line, fields.expectedQty);
  return { ...replaceProduct(line, fields.productId), ...fields, extraQty };
}

/** The price that the line copied for another product no longer applies. */
export function replaceProduct(line: Delivery, productId: string): Delivery {
  return productId === line.productId
    ? line
    : { ...line, productId, unitPricePaise: null, salePricePaise: null };
}

/**
 * A synced delivery row is never deleted. A cancelled order, or a line that is no longer due,
 * stays pending with `expectedQty` 0, and appears nowhere.
 */
export function isCancelledLine(line: Pick<Delivery, 'status' | 'expectedQty'>): boolean {
  return line.status === 'pending' && line.expectedQty === 0;
}

/** The fields that decide whether a line appears, and the status of its stop. */
export type LineState = Pick<
  Delivery,
  'customerId' | 'subscriptionId' | 'shift' | 'status' | 'expectedQty'
>;

/** The fields that decide how much of which product a line needs. */
export type PlannedLine = LineState & Pick<Delivery, 'productId' | 'extraQty' | 'requestedQty'>;

/**
 * Returns the lines of `date`: marked rows and one-off orders as stored, and pending subscription
 * lines as the current schedule gives them. `storedLines` are the stored rows of that date.
 */
function mergeScheduledLines<Line extends LineState>(
  schedules: readonly Schedule[],
  storedLines: readonly Line[],
  date: string,
  buildPendingLine: (subscription: Subscription, fields: ScheduledFields, stored?: Line) => Line,
): Line[] {
  const storedBySubscriptionId = new Map(storedLines.map((line) => [line.subscriptionId, line]));
  const subscriptionLines = schedules.flatMap((schedule) => {
    const stored = storedBySubscriptionId.get(schedule.subscription.id);
    if (stored && stored.status !== 'pending') return stored;
    const fields = getScheduledFields(schedule, date);
    return fields.expectedQty === 0 ? [] : buildPendingLine(schedule.subscription, fields, stored);
  });
  const orders = storedLines.filter(
    (line) => line.subscriptionId === null && !isCancelledLine(line),
  );
  return [...subscriptionLines, ...orders];
}

export function buildDeliveryLines(
  schedules: readonly Schedule[],
  storedLines: readonly Delivery[],
  date: string,
): Delivery[] {
  return mergeScheduledLines(schedules, storedLines, date, (subscription, fields, stored) =>
    stored ? rescheduleLine(stored, fields) : createSubscriptionLine(subscription, date, fields),
  );
}

/** For counting. It skips the SHA-1 hash that the id of each pending line costs. */
export function buildLineStates(
  schedules: readonly Schedule[],
  storedLines: readonly LineState[],
  date: string,
): LineState[] {
  return mergeScheduledLines<LineState>(
    schedules,
    storedLines,
    date,
    ({ id, customerId }, { shift, expectedQty }) => ({
      customerId,
      subscriptionId: id,
      shift,
      status: 'pending',
      expectedQty,
    }),
  );
}

/** For totalling quantities. Like `buildLineStates`, it computes no ids. */
export function buildPlannedLines(
  schedules: readonly Schedule[],
  storedLines: readonly PlannedLine[],
  date: string,
): PlannedLine[] {
  return mergeScheduledLines(
    schedules,
    storedLines,
    date,
    ({ id, customerId }, fields, stored) => ({
      customerId,
      subscriptionId: id,
      status: 'pending',
      requestedQty: stored?.requestedQty ?? null,
      extraQty: stored ? getRescheduledExtraQty(stored, fields.expectedQty) : 0,
      ...fields,
    }),
  );
}
