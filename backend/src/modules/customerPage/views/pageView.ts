import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import 'dayjs/locale/hi.js';
import 'dayjs/locale/mr.js';
import { z } from 'zod';
import { addDays, getMonth, getMonthEndDate, getMonthStartDate } from '../../../domain/dates.ts';
import { LANGUAGES, type Language } from '../../../domain/enums.ts';
import { monthField } from '../../../domain/fields.ts';
import { formatPackQuantity, UNIT_LABELS } from '../../../domain/quantities.ts';
import type { FormErrorCode } from '../data/forms.ts';
import type { PageData, SubscribedItem } from '../data/pageData.ts';
import { PAGE_TEXTS, type PageTexts } from '../texts/index.ts';

export const customerPageQuerySchema = z.object({
  lang: z.enum(LANGUAGES).optional().describe("By default, the customer's language."),
  month: monthField.optional(),
  sent: z.enum(['request', 'withdraw', 'claim']).optional().describe('The form to confirm.'),
});
export type PageQuery = z.infer<typeof customerPageQuerySchema>;

export interface RefusedForm {
  values: URLSearchParams;
  code: FormErrorCode;
}

export interface PageInput {
  data: PageData;
  path: string;
  query: PageQuery;
  refusedForm?: RefusedForm;
}

/** The page's data, with texts and formatters in the language that it is shown in. */
export interface PageView extends PageData, Omit<PageInput, 'data'> {
  language: Language;
  texts: PageTexts;
  /** Identifies this rendering in each form that is submitted from it. */
  nonce: string;
  canRequest: boolean;
  /** `format` is a dayjs format. */
  formatDate: (date: string, format: string) => string;
  /** "Tomorrow" or "Fri, 8 Jan" */
  formatDay: (date: string) => string;
  /** "January 2027" or "1 Jan – 8 Jan 2027" */
  formatPeriod: (fromDate: string, toDate: string) => string;
  /** "1.5 L" or "2 × 500 ml" */
  formatQuantity: (quantity: number, productId: string) => string;
  /** The product's name, with the shift for a customer who has two. */
  formatItemName: (item: SubscribedItem) => string;
}

export interface ViewProps {
  view: PageView;
}

export function buildPageHref(path: string, query: PageQuery, elementId: string): string {
  const parameters = new URLSearchParams(Object.entries(query).filter(([, value]) => value));
  return `${path}?${parameters}#${elementId}`;
}

export function createPageView({ data, ...input }: PageInput): PageView {
  const { business, customer, today, subscribedItems, getProduct } = data;
  const language = input.query.lang ?? customer.language ?? business.language;
  const texts = PAGE_TEXTS[language];
  // The Hindi and Marathi abbreviations of dayjs are no shorter than the names.
  const dayFormat = language === 'en' ? 'D MMM' : 'D MMMM';
  const formatDate = (date: string, format: string): string =>
    dayjs(date).locale(language).format(format);
  return {
    ...data,
    ...input,
    language,
    texts,
    nonce: randomUUID(),
    canRequest: customer.active && business.requestMode !== 'off',
    formatDate,
    formatDay: (date) =>
      date === addDays(today, 1) ? texts.tomorrow : formatDate(date, `ddd, ${dayFormat}`),
    formatPeriod(fromDate, toDate) {
      const month = getMonth(fromDate);
      return fromDate === getMonthStartDate(month) && toDate === getMonthEndDate(month)
        ? formatDate(fromDate, 'MMMM YYYY')
        : `${formatDate(fromDate, dayFormat)} – ${formatDate(toDate, `${dayFormat} YYYY`)}`;
    },
    formatQuantity: (quantity, productId) =>
      formatPackQuantity(quantity, getProduct(productId), (unit) => UNIT_LABELS[language][unit]),
    formatItemName({ productId, shift }) {
      const { name } = getProduct(productId);
      const hasOtherShift = subscribedItems.some((item) => item.shift !== shift);
      return hasOtherShift ? `${name} (${texts.shifts[shift]})` : name;
    },
  };
}
