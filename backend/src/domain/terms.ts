import { z } from 'zod';
import { addDays, getLaterDate, isDateInRange, sortVersions, type OpenDateRange } from './dates.ts';
import { PATTERNS, SHIFTS, type Pattern } from './enums.ts';
import {
  customDatesField,
  idField,
  intervalDaysField,
  monthDaysField,
  positiveLineQuantityField,
  weekdaysField,
} from './fields.ts';

export const termsSchema = z.object({
  productId: idField,
  quantity: positiveLineQuantityField,
  pattern: z.enum(PATTERNS),
  weekdays: weekdaysField.nullable(),
  customDates: customDatesField.nullable(),
  intervalDays: intervalDaysField
    .nullable()
    .describe('For `interval`: due every this many days, from the date on which it was set.'),
  monthDays: monthDaysField
    .nullable()
    .describe("For `monthly`. A day that a month lacks means that month's last day."),
  shift: z.enum(SHIFTS),
});
export type Terms = z.infer<typeof termsSchema>;

export const NO_PATTERN_DAYS = {
  weekdays: null,
  customDates: null,
  intervalDays: null,
  monthDays: null,
};
/** The parameters of `pattern`. */
export type PatternDays = Pick<Terms, keyof typeof NO_PATTERN_DAYS>;

function pickPatternDays({
  weekdays,
  customDates,
  intervalDays,
  monthDays,
}: PatternDays): PatternDays {
  return { weekdays, customDates, intervalDays, monthDays };
}

export function isIssuePattern({ pattern }: { pattern: Pattern | null }): boolean {
  return pattern === 'issue';
}

/** Null leaves a term as it was. `PatternDays` change only with `pattern`. */
export const changedTermsSchema = termsSchema.extend({
  productId: termsSchema.shape.productId.nullable(),
  quantity: termsSchema.shape.quantity.nullable(),
  pattern: termsSchema.shape.pattern.nullable(),
  shift: termsSchema.shape.shift.nullable(),
});
export type ChangedTerms = z.infer<typeof changedTermsSchema>;

export const UNCHANGED_TERMS: ChangedTerms = {
  productId: null,
  quantity: null,
  pattern: null,
  ...NO_PATTERN_DAYS,
  shift: null,
};

/** A subscription's starting terms, and the versions that change them. */
export interface TermsHistory {
  subscription: Terms & { startDate: string; endDate: string | null };
  versions: readonly (ChangedTerms & { effectiveFrom: string })[];
}

export interface TermsInForce extends Terms {
  /** The date on which `pattern` was set. Alternate days and intervals count from it. */
  patternStartDate: string;
}

export function checkPatternDays(
  terms: Partial<PatternDays> & { pattern?: Pattern | null },
  context: z.RefinementCtx,
): void {
  if (terms.pattern === 'weekdays' && !terms.weekdays?.length) {
    context.addIssue({ code: 'custom', path: ['weekdays'], message: 'WEEKDAYS_REQUIRED' });
  }
  if (terms.pattern === 'custom' && !terms.customDates?.length) {
    context.addIssue({ code: 'custom', path: ['customDates'], message: 'DATES_REQUIRED' });
  }
  if (terms.pattern === 'interval' && typeof terms.intervalDays !== 'number') {
    context.addIssue({ code: 'custom', path: ['intervalDays'], message: 'REQUIRED' });
  }
  if (terms.pattern === 'monthly' && !terms.monthDays?.length) {
    context.addIssue({ code: 'custom', path: ['monthDays'], message: 'DATES_REQUIRED' });
  }
  if (
    !terms.pattern &&
    (terms.weekdays || terms.customDates || terms.intervalDays || terms.monthDays)
  ) {
    context.addIssue({ code: 'custom', path: ['pattern'], message: 'REQUIRED' });
  }
}

export function hasChangedTerms({ productId, quantity, pattern, shift }: ChangedTerms): boolean {
  return [productId, quantity, pattern, shift].some((term) => term !== null);
}

/** A `pattern` in `changes` also replaces the days of the earlier pattern. */
export function mergeTerms(terms: ChangedTerms, changes: Partial<ChangedTerms>): ChangedTerms {
  const days = changes.pattern === undefined ? terms : { ...NO_PATTERN_DAYS, ...changes };
  return { ...terms, ...changes, ...pickPatternDays(days) };
}

/** The terms on `date`, whether or not a delivery is due. */
export function getTermsInForce(
  { subscription, versions }: TermsHistory,
  date: string,
): TermsInForce {
  const latestFirst = sortVersions(
    versions.filter(({ effectiveFrom }) => effectiveFrom <= date),
  ).reverse();
  const patternVersion = latestFirst.find((version) => version.pattern);
  return {
    productId:
      latestFirst.find((version) => version.productId)?.productId ?? subscription.productId,
    quantity: latestFirst.find((version) => version.quantity)?.quantity ?? subscription.quantity,
    shift: latestFirst.find((version) => version.shift)?.shift ?? subscription.shift,
    pattern: patternVersion?.pattern ?? subscription.pattern,
    ...pickPatternDays(patternVersion ?? subscription),
    patternStartDate: patternVersion?.effectiveFrom ?? subscription.startDate,
  };
}

export type TermsPeriod = TermsInForce & OpenDateRange;

/** Splits the subscription's dates from `earliestDate` on, at each version that sets one of `keys`. */
export function listTermsPeriods(
  history: TermsHistory,
  keys: readonly (keyof Terms)[],
  earliestDate: string,
): TermsPeriod[] {
  const { startDate, endDate } = history.subscription;
  const firstDate = getLaterDate(startDate, earliestDate);
  const changeDates = sortVersions(history.versions)
    .filter((version) => version.effectiveFrom > firstDate && keys.some((key) => version[key]))
    .map((version) => version.effectiveFrom);
  const fromDates = [firstDate, ...changeDates].filter((date) =>
    isDateInRange(date, startDate, endDate),
  );
  return fromDates.map((fromDate, index) => {
    const nextDate = fromDates[index + 1];
    const toDate = nextDate ? addDays(nextDate, -1) : endDate;
    return { ...getTermsInForce(history, fromDate), fromDate, toDate };
  });
}
