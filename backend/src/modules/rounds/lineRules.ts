import type { ReadContext } from '../../db/contexts.ts';
import type { Reconciliation } from '../../domain/changes.ts';
import { isDateLocked } from '../../domain/customer.ts';
import type { Delivery } from '../../domain/delivery.ts';
import { rescheduleLine } from '../../domain/deliveryLines.ts';
import { isBulkDelivery } from '../../domain/markRanking.ts';
import {
  ASSUMED_MARK_ID,
  getPlannedReturnedCount,
  resolveMarks,
  setAssumed,
  type MarkRules,
} from '../../domain/marks.ts';
import { resolveUnitPricePaise } from '../../domain/prices.ts';
import { resolveMarkPricePaise, type PriceHistory } from '../../domain/repricing.ts';
import { isAssumedOn, type Route } from '../../domain/route.ts';
import { getRouteIdOn } from '../../domain/routeHistory.ts';
import { getScheduledFields, type Schedule } from '../../domain/schedule.ts';
import type { RowLookup } from '../../domain/writes.ts';
import type { DatedStop, StopPolicy } from './deliveryRepository.ts';

export interface LineRules
  extends
    PriceHistory,
    Pick<ReadContext, 'now' | 'today'>,
    Pick<Reconciliation, 'rechecksAssumedMarks'> {
  getStop: RowLookup<StopPolicy>;
  /** Nothing is due for a subscription that is missing here. */
  schedulesById: ReadonlyMap<string, Schedule>;
  /** No day is assumed on a route that is missing here. */
  assumedRoutesById: ReadonlyMap<string | null, Route>;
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

export function createMarkRules(history: PriceHistory): MarkRules {
  return { getPricePaise: (line, markedAt) => resolveMarkPricePaise(history, line, markedAt) };
}

export function listMarkTimes(lines: readonly Delivery[]): string[] {
  return lines.flatMap((line) => line.marks ?? []).map((mark) => mark.markedAt);
}

/** Nothing is due before Close account, but the assumed days that it billed stay delivered after a void. */
function isSettledByClosure(line: Delivery, schedule: Schedule | undefined): boolean {
  return (
    line.markSource === 'assumed' &&
    line.date < (schedule?.subscription.trackedFromDate ?? line.date)
  );
}

export function isUnscheduled(line: Delivery, schedulesById: LineRules['schedulesById']): boolean {
  if (line.subscriptionId === null) return false;
  const schedule = schedulesById.get(line.subscriptionId);
  if (isSettledByClosure(line, schedule)) return false;
  return !schedule || getScheduledFields(schedule, line.date).expectedQty === 0;
}

/** Returns `line` itself if it already has the scheduled fields. */
function followSchedule(line: Delivery, { schedulesById }: LineRules): Delivery {
  if (line.subscriptionId === null) return line;
  const { productId, shift, expectedQty } = line;
  const schedule = schedulesById.get(line.subscriptionId);
  if (isSettledByClosure(line, schedule)) return line;
  const fields = schedule
    ? getScheduledFields(schedule, line.date)
    : { productId, shift, expectedQty: 0 };
  const isCurrent =
    fields.productId === productId && fields.shift === shift && fields.expectedQty === expectedQty;
  return isCurrent ? line : rescheduleLine(line, fields);
}

export function isOnAssumedRoute(
  { customerId, date }: DatedStop,
  rules: Pick<LineRules, 'getStop' | 'assumedRoutesById'>,
): boolean {
  const route = rules.assumedRoutesById.get(getRouteIdOn(rules.getStop(customerId), date));
  return route !== undefined && isAssumedOn(route, date);
}

export function isAssumedDelivered(line: Delivery, rules: LineRules): boolean {
  const isWithdrawn = line.withdrawnMarkIds?.includes(ASSUMED_MARK_ID);
  return line.date < rules.today && !isWithdrawn && isOnAssumedRoute(line, rules);
}

function withdrawAssumedMark(line: Delivery): Delivery {
  return {
    ...line,
    status: 'pending',
    deliveredQty: 0,
    returnedCount: getPlannedReturnedCount(line),
    unitPricePaise: null,
    markSource: null,
    markedAt: null,
  };
}

/**
 * Makes a pending or assumed line agree with the current schedule. Returns `line` itself if it
 * already does, or if a person marked it.
 */
export function reconcileLine(line: Delivery, rules: LineRules): Delivery {
  const isPending = line.status === 'pending';
  if (!isPending && line.markSource !== 'assumed') return line;
  const scheduledLine = followSchedule(line, rules);
  // A bulk mark that waited while the line was stopped counts once it is due again.
  if (scheduledLine.expectedQty > 0 && line.marks?.some(isBulkDelivery)) {
    return resolveMarks(scheduledLine, line.marks, createMarkRules(rules));
  }
  if (
    scheduledLine.expectedQty === 0 ||
    (rules.rechecksAssumedMarks && !isOnAssumedRoute(line, rules))
  ) {
    return isPending ? scheduledLine : withdrawAssumedMark(scheduledLine);
  }
  const needsAssumedMark = isPending ? isAssumedDelivered(line, rules) : scheduledLine !== line;
  if (!needsAssumedMark) return scheduledLine;
  return setAssumed(scheduledLine, {
    markedAt: rules.now.toISOString(),
    unitPricePaise:
      scheduledLine.unitPricePaise ?? resolveUnitPricePaise(rules.prices, scheduledLine),
  });
}
