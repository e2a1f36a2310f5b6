import type { z } from 'zod';

import type { Pattern } from './enums.ts';

// Rules across several fields, as `superRefine` checks. A form runs them on its values, and the
// server on the stored row merged with the payload.

export function checkPatternDays(
  subscription: { pattern: Pattern; weekdays?: number[] | null; customDates?: string[] | null },
  context: z.RefinementCtx,
): void {
  if (subscription.pattern === 'weekdays' && !subscription.weekdays?.length) {
    context.addIssue({ code: 'custom', path: ['weekdays'], message: 'WEEKDAYS_REQUIRED' });
  }
  if (subscription.pattern === 'custom' && !subscription.customDates?.length) {
    context.addIssue({ code: 'custom', path: ['customDates'], message: 'DATES_REQUIRED' });
  }
}

export function checkSubscriptionDates(
  subscription: { startDate: string; endDate?: string | null },
  context: z.RefinementCtx,
): void {
  if (subscription.endDate && subscription.endDate < subscription.startDate) {
    context.addIssue({ code: 'custom', path: ['endDate'], message: 'END_BEFORE_START' });
  }
}

export function checkDateRange(
  range: { fromDate: string; toDate?: string | null },
  context: z.RefinementCtx,
): void {
  if (range.toDate && range.toDate < range.fromDate) {
    context.addIssue({ code: 'custom', path: ['toDate'], message: 'END_BEFORE_START' });
  }
}
