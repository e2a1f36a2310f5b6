import { findRow } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { holidays, pauses, type ReviewedChange } from '../../db/schema/index.ts';
import { addDays, getEarlierDate } from '../../domain/dates.ts';
import type { Delivery } from '../../domain/delivery.ts';
import type { Payload } from '../../domain/entities.ts';
import {
  findHolidayOn,
  isRunningOn,
  matchesPattern,
  type Schedule,
} from '../../domain/schedule.ts';
import { getTermsInForce } from '../../domain/terms.ts';
import { hasFields } from '../../domain/writes.ts';

/** A reason for which nothing is due on a subscription's line. */
export type StopCause = 'period' | 'pattern' | 'product' | 'route';

/** The lines that one write can stop. A missing or null field does not limit them. */
export interface StopScope {
  fromDate?: string;
  toDate?: string | null;
  subscriptionId?: string;
  customerId?: string;
  productId?: string | null;
  routeId?: string | null;
  /** The write stops a line only through one of these, and not because another write has. */
  causes?: StopCause[];
  cancelsOrders?: boolean;
  /** Also stops a bulk mark that the write's sender had seen. */
  coversSeenMarks?: boolean;
}

/** A product is among the terms that decide the due dates, through its holidays and issues. */
function listTermCauses({ productId, ...patternTerms }: { productId?: unknown }): StopCause[] {
  return hasFields(patternTerms) ? ['product', 'pattern'] : ['product'];
}

function getSubscriptionScope(payload: Payload<'subscription'>): StopScope | undefined {
  const { id, customerId, quantity, shift, endDate, ...dueTerms } = payload;
  if (hasFields(dueTerms))
    return { subscriptionId: id, causes: ['period', ...listTermCauses(dueTerms)] };
  if (!endDate) return undefined;
  return { subscriptionId: id, fromDate: addDays(endDate, 1), causes: ['period'] };
}

function getVersionScope(payload: Payload<'subscriptionVersion'>): StopScope | undefined {
  const { subscriptionId, effectiveFrom, quantity, shift, ...dueTerms } = payload;
  const fromDate = getEarlierDate(effectiveFrom, payload.previousEffectiveFrom ?? effectiveFrom);
  if (!hasFields(dueTerms)) return undefined;
  return { subscriptionId, fromDate, causes: listTermCauses(dueTerms) };
}

/** A move stops the lines on the holidays of the new route. */
function getCustomerScope(payload: Payload<'customer'>, today: string): StopScope | undefined {
  const { id: customerId, active, routeId, actionDate: fromDate = today } = payload;
  if (payload.isDeleted || active === false) return { customerId, fromDate, cancelsOrders: true };
  return routeId ? { customerId, fromDate, causes: ['route'] } : undefined;
}

/** Only a phone that had not pulled a "none" request marks its stop in bulk. */
function getRequestScope(payload: Payload<'requestDecision'>): StopScope | undefined {
  const { action, status, customerId, productId, fromDate, date: toDate } = payload;
  if (action !== 'pause' || status !== 'accepted') return undefined;
  return { customerId, productId, fromDate, toDate, coversSeenMarks: true };
}

/** Call after the write's batch, since a later item can shorten or delete its pause or holiday. */
export async function findStopScope(
  context: ReadContext,
  { entity, payload }: ReviewedChange,
): Promise<StopScope | undefined> {
  switch (entity) {
    case 'pause':
      return findRow(context, pauses, payload.id);
    case 'holiday':
      return findRow(context, holidays, payload.id);
    case 'subscription':
      return getSubscriptionScope(payload);
    case 'subscriptionVersion':
      return getVersionScope(payload);
    case 'customer':
      return getCustomerScope(payload, context.today);
    case 'requestDecision':
      return getRequestScope(payload);
    case 'product': {
      const { id: productId, active, actionDate: fromDate = context.today } = payload;
      return active === false ? { productId, fromDate, cancelsOrders: true } : undefined;
    }
    case 'productIssue': {
      const { productId, deliveryDate, isDeleted } = payload;
      return isDeleted ? { productId, fromDate: deliveryDate, toDate: deliveryDate } : undefined;
    }
    default:
      return undefined;
  }
}

/** For a line on which nothing is due. */
export function hasStopCause(
  cause: StopCause,
  { date, productId }: Delivery,
  schedule: Schedule,
): boolean {
  const terms = getTermsInForce(schedule, date);
  switch (cause) {
    case 'period':
      return !isRunningOn(schedule, date);
    case 'pattern':
      return !matchesPattern(terms, date, schedule.issues);
    case 'product':
      return terms.productId !== productId;
    case 'route': {
      const routeHolidays = schedule.holidays.filter(({ routeId }) => routeId !== null);
      return findHolidayOn({ ...schedule, holidays: routeHolidays }, date) !== undefined;
    }
  }
}
