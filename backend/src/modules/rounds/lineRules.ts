import type { ReadContext } from '../../db/contexts.ts';
import type { Reconciliation } from '../../domain/changes.ts';
import { isDateLocked } from '../../domain/customer.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { createPendingLine, rescheduleLine } from '../../domain/deliveryLines.ts';
import { applyLineChange, type MarkOrigin } from '../../domain/marks.ts';
import { resolveUnitPricePaise, type PriceIndex } from '../../domain/prices.ts';
import { isAssumedOn, type Route } from '../../domain/route.ts';
import { getRouteIdOn } from '../../domain/routeHistory.ts';
import { getScheduledFields, type Schedule } from '../../domain/schedule.ts';
import type { RowLookup } from '../../domain/writes.ts';
import type { DatedStop, StopPolicy } from './deliveryRepository.ts';

export interface LineRules
  extends Pick<ReadContext, 'now' | 'today'>, Pick<Reconciliation, 'rechecksAssumedMarks'> {
  getStop: RowLookup<StopPolicy>;
  /** Nothing is due for a subscription that is missing here. */
  schedulesById: ReadonlyMap<string, Schedule>;
  /** No day is assumed on a route that is missing here. */
  assumedRoutesById: ReadonlyMap<string | null, Route>;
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

/** Returns `line` itself if it already has the scheduled fields. */
function followSchedule(line: Delivery, { schedulesById }: LineRules): Delivery {
  if (line.subscriptionId === null) return line;
  const { productId, shift, expectedQty } = line;
  const schedule = schedulesById.get(line.subscriptionId);
  const fields = schedule
    ? getScheduledFields(schedule, line.date)
    : { productId, shift, expectedQty: 0 };
  const isCurrent =
    fields.productId === productId && fields.shift === shift && fields.expectedQty === expectedQty;
  return isCurrent ? line : rescheduleLine(line, fields);
}

function isOnAssumedRoute({ customerId, date }: DatedStop, rules: LineRules): boolean {
  const route = rules.assumedRoutesById.get(getRouteIdOn(rules.getStop(customerId), date));
  return route !== undefined && isAssumedOn(route, date);
}

function isAssumedDelivered(line: Delivery, rules: LineRules): boolean {
  // An Undo made after the day ended withdrew the assumed mark on purpose.
  const wasUndoneLater = line.markedAt !== null && getBusinessDate(line.markedAt) > line.date;
  return line.date < rules.today && !wasUndoneLater && isOnAssumedRoute(line, rules);
}

function withdrawAssumedMark(line: Delivery): Delivery {
  return { ...createPendingLine(line), extraQty: line.extraQty, requestedQty: line.requestedQty };
}

/**
 * Makes a pending or assumed line agree with the current schedule. Returns `line` itself if it
 * already does, or if a person marked it.
 */
export function reconcileLine(line: Delivery, rules: LineRules): Delivery {
  const isPending = line.status === 'pending';
  if (!isPending && line.markSource !== 'assumed') return line;
  const scheduledLine = followSchedule(line, rules);
  if (
    scheduledLine.expectedQty === 0 ||
    (rules.rechecksAssumedMarks && !isOnAssumedRoute(line, rules))
  ) {
    return isPending ? scheduledLine : withdrawAssumedMark(scheduledLine);
  }
  const needsAssumedMark = isPending ? isAssumedDelivered(line, rules) : scheduledLine !== line;
  if (!needsAssumedMark) return scheduledLine;
  const markedAt = rules.now.toISOString();
  const origin = { markSource: 'assumed', markedAt, markedBy: null } as const;
  return markAsPlanned(scheduledLine, origin, rules.prices);
}
