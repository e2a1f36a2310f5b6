import { findRow } from '../../db/businessRows.ts';
import type { ReadContext } from '../../db/contexts.ts';
import { holidays, pauses, type ReviewedChange } from '../../db/schema/index.ts';
import { addDays, getEarlierDate } from '../../domain/dates.ts';
import type { Payload } from '../../domain/entities.ts';
import { hasFields } from '../../domain/writes.ts';

/** The lines that one write can stop. A missing or null field does not limit them. */
export interface StopScope {
  fromDate?: string;
  toDate?: string | null;
  subscriptionId?: string;
  customerId?: string;
  productId?: string | null;
  routeId?: string | null;
  cancelsOrders?: boolean;
  /** Also stops a bulk mark that the write's sender had seen. */
  coversSeenMarks?: boolean;
}

// A product is among the terms that decide the due dates, through its holidays and issues.

function getSubscriptionScope(payload: Payload<'subscription'>): StopScope | undefined {
  const { id, customerId, quantity, shift, endDate, ...dueTerms } = payload;
  if (hasFields(dueTerms)) return { subscriptionId: id };
  return endDate ? { subscriptionId: id, fromDate: addDays(endDate, 1) } : undefined;
}

function getVersionScope(payload: Payload<'subscriptionVersion'>): StopScope | undefined {
  const { subscriptionId, effectiveFrom, quantity, shift, ...dueTerms } = payload;
  const fromDate = getEarlierDate(effectiveFrom, payload.previousEffectiveFrom ?? effectiveFrom);
  return hasFields(dueTerms) ? { subscriptionId, fromDate } : undefined;
}

/** A move stops the lines on the holidays of the new route. */
function getCustomerScope(payload: Payload<'customer'>, today: string): StopScope | undefined {
  const { id: customerId, active, routeId, actionDate: fromDate = today } = payload;
  if (payload.isDeleted || active === false) return { customerId, fromDate, cancelsOrders: true };
  return routeId ? { customerId, fromDate } : undefined;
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
