import { isDateInRange } from '@domain/dates';
import { PATTERNS, SHIFTS } from '@domain/enums';
import { customDatesField, dateField, idField, positiveLineQuantityField } from '@domain/fields';
import { checkPatternDays, checkSubscriptionDates, type Subscription } from '@domain/subscription';
import { z } from 'zod';

export const subscriptionFieldsSchema = z.object({
  productId: idField,
  quantity: positiveLineQuantityField,
  pattern: z.enum(PATTERNS),
  weekdays: z.array(z.number()),
  customDates: customDatesField.nullable(),
  shift: z.enum(SHIFTS),
  /** For a running subscription, the date from which the changes apply. */
  startDate: dateField,
  endDate: dateField.nullable(),
  swapsAlternateDays: z.boolean(),
});

export type SubscriptionFormValues = z.infer<typeof subscriptionFieldsSchema>;
export type SubscriptionFields = Omit<Subscription, 'id' | 'customerId'>;

export function createDefaultValues(productId: string, today: string): SubscriptionFormValues {
  return {
    productId,
    quantity: 1,
    pattern: 'daily',
    weekdays: [],
    customDates: null,
    shift: 'morning',
    startDate: today,
    endDate: null,
    swapsAlternateDays: false,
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
