import { isDateInRange } from '@domain/dates';
import { dateField } from '@domain/fields';
import { checkSubscriptionDates, type Subscription } from '@domain/subscription';
import { checkPatternDays, NO_PATTERN_DAYS, termsSchema, type Terms } from '@domain/terms';
import { z } from 'zod';

export const subscriptionFieldsSchema = termsSchema.extend({
  weekdays: z.array(z.number()),
  /** For a running subscription, the date from which the changes apply. */
  startDate: dateField,
  endDate: dateField.nullable(),
  restartsCycle: z.boolean(),
});

export type SubscriptionFormValues = z.infer<typeof subscriptionFieldsSchema>;
export type SubscriptionFields = Terms & Pick<Subscription, 'startDate' | 'endDate'>;

export function createDefaultValues(productId: string, today: string): SubscriptionFormValues {
  return {
    productId,
    quantity: 1,
    pattern: 'daily',
    ...NO_PATTERN_DAYS,
    weekdays: [],
    shift: 'morning',
    startDate: today,
    endDate: null,
    restartsCycle: false,
  };
}

/** Drops the days that were chosen for another pattern or lie outside the date range. */
export function toSubscriptionFields(values: SubscriptionFormValues): SubscriptionFields {
  const { productId, quantity, pattern, shift, startDate, endDate } = values;
  const datesInRange = (values.customDates ?? []).filter((date) =>
    isDateInRange(date, startDate, endDate),
  );
  return {
    productId,
    quantity,
    pattern,
    shift,
    startDate,
    endDate,
    weekdays: pattern === 'weekdays' ? values.weekdays : null,
    customDates: pattern === 'custom' ? datesInRange : null,
    intervalDays: pattern === 'interval' ? values.intervalDays : null,
    monthDays: pattern === 'monthly' ? values.monthDays : null,
  };
}

export function checkSubscriptionFields(
  fields: SubscriptionFields,
  context: z.RefinementCtx,
): void {
  checkPatternDays(fields, context);
  checkSubscriptionDates(fields, context);
}

export const newSubscriptionFormSchema = subscriptionFieldsSchema.superRefine((values, context) =>
  checkSubscriptionFields(toSubscriptionFields(values), context),
);
