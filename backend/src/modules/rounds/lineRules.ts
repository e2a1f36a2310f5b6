import type { ReadContext } from '../../db/contexts.ts';
import { isDateLocked } from '../../domain/customer.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { createPendingLine } from '../../domain/deliveryLines.ts';
import { applyLineChange, type MarkOrigin } from '../../domain/marks.ts';
import { resolveUnitPricePaise, type PriceIndex } from '../../domain/prices.ts';
import { getExpectedQuantity, type Schedule } from '../../domain/schedule.ts';
import type { RowLookup } from '../../domain/writes.ts';
import type { DatedStop, StopPolicy } from './deliveryRepository.ts';

export interface LineRules extends Pick<ReadContext, 'now' | 'today'> {
  getStop: RowLookup<StopPolicy>;
  /** Nothing is due for a subscription that is missing here. */
  schedulesById: ReadonlyMap<string, Schedule>;
  prices: PriceIndex;
}

export function indexSchedules(schedules: readonly Schedule[]): Map<string, Schedule> {
  return new Map(schedules.map((schedule) => [schedule.subscription.id, schedule]));
}

export function isStopLocked(
  getStop: RowLookup<StopPolicy>,
  { customerId, date }: DatedStop,
): boolean {
  return isDateLocked(getStop(customerId).lockedThroughDates, date);
}

export function isPendingBeforeClosure(getStop: RowLookup<StopPolicy>, line: Delivery): boolean {
  const { closedDate } = getStop(line.customerId);
  return line.status === 'pending' && closedDate !== null && line.date < closedDate;
}

/** Marks the line delivered with its expected quantity and its extra. */
export function markAsPlanned(line: Delivery, origin: MarkOrigin, prices: PriceIndex): Delivery {
  const pricePaise = resolveUnitPricePaise(prices, line);
  return applyLineChange(line, { ...line, status: 'delivered' }, origin, pricePaise);
}

function getScheduledQuantity(line: Delivery, { schedulesById }: LineRules): number {
  if (line.subscriptionId === null) return line.expectedQty;
  const schedule = schedulesById.get(line.subscriptionId);
  return schedule ? getExpectedQuantity(schedule, line.date) : 0;
}

function isAssumedDelivered(line: Delivery, { getStop, today }: LineRules): boolean {
  const { assumeDeliveredFrom, routeJoinedDate } = getStop(line.customerId);
  if (assumeDeliveredFrom === null || line.date < assumeDeliveredFrom) return false;
  if (routeJoinedDate !== null && line.date < routeJoinedDate) return false;
  // An Undo made after the day ended withdrew the assumed mark on purpose.
  const wasUndoneLater = line.markedAt !== null && getBusinessDate(line.markedAt) > line.date;
  return line.date < today && !wasUndoneLater;
}

/**
 * Makes a pending or assumed line agree with the current schedule. Returns `line` itself if it
 * already does, or if a person marked it.
 */
export function reconcileLine(line: Delivery, rules: LineRules): Delivery {
  const isPending = line.status === 'pending';
  if (!isPending && line.markSource !== 'assumed') return line;
  const expectedQty = getScheduledQuantity(line, rules);
  const scheduledLine = expectedQty === line.expectedQty ? line : { ...line, expectedQty };

  if (expectedQty === 0) {
    if (isPending) return scheduledLine;
    return { ...createPendingLine(scheduledLine), extraQty: line.extraQty };
  }
  const needsAssumedMark = isPending ? isAssumedDelivered(line, rules) : scheduledLine !== line;
  if (!needsAssumedMark) return scheduledLine;
  const markedAt = rules.now.toISOString();
  const origin = { markSource: 'assumed', markedAt, markedBy: null } as const;
  return markAsPlanned(scheduledLine, origin, rules.prices);
}
