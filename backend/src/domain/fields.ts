import { z } from 'zod';
import { isValidGstin } from './gst.ts';
import { MAX_AMOUNT_PAISE } from './money.ts';
import { MAX_LINE_QUANTITY, toThousandths } from './quantities.ts';
import { parsePhone, toLatinDigits } from './typedInput.ts';

// The rules of single fields, shared by forms and the server. Each message is a ValidationCode.

export const MAX_NAME_LENGTH = 80;
const MAX_STOCK_QUANTITY = 1_000_000;

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !/[\ud800-\udfff]/u.test(text);
}

function hasAtMostThreeDecimals(value: number): boolean {
  return toThousandths(value) / 1000 === value;
}

const textField = z.string('REQUIRED').trim().refine(isStorableText, 'TEXT_INVALID');

export const idField = z.uuid('REQUIRED').toLowerCase();
export const nameField = textField.min(1, 'REQUIRED').max(MAX_NAME_LENGTH, 'NAME_TOO_LONG');
export const shortTextField = textField.max(MAX_NAME_LENGTH, 'TEXT_TOO_LONG');
export const addressField = textField.max(300, 'TEXT_TOO_LONG');
export const noteField = textField.max(500, 'TEXT_TOO_LONG');
export const reasonField = noteField.min(1, 'REQUIRED');

export const phoneField = z
  .string('PHONE_INVALID')
  .overwrite((text) => parsePhone(text) ?? text)
  .refine((text) => parsePhone(text) !== null, 'PHONE_INVALID');
export const signInCodeField = textField
  .overwrite(toLatinDigits)
  .regex(/^\d{6}$/, 'SIGN_IN_CODE_INVALID');
export const gstinField = textField.toUpperCase().refine(isValidGstin, 'GSTIN_INVALID');
export const invoicePrefixField = textField
  .toUpperCase()
  .regex(/^[A-Z0-9]{1,8}$/, 'PREFIX_INVALID');
export const upiIdField = textField.regex(
  /^[\w.-]{2,64}@[a-zA-Z][a-zA-Z0-9.]{1,40}$/,
  'UPI_ID_INVALID',
);
export const hsnCodeField = textField
  .overwrite(toLatinDigits)
  .regex(/^\d{4,8}$/, 'HSN_CODE_INVALID');

export const dateField = z.iso
  .date({ error: 'DATE_INVALID', abort: true })
  .refine((date) => date.startsWith('20'), 'DATE_INVALID');
export const monthField = z
  .string('DATE_INVALID')
  .regex(/^20\d{2}-(0[1-9]|1[0-2])$/, 'DATE_INVALID');
export const timestampField = z.iso
  .datetime({ offset: true, error: 'DATE_INVALID' })
  .refine((timestamp) => timestamp >= '1970', 'DATE_INVALID');
export const weekdaysField = z.array(z.int().min(0).max(6)).min(1, 'WEEKDAYS_REQUIRED').max(7);
export const customDatesField = z
  .array(dateField)
  .min(1, 'DATES_REQUIRED')
  .max(366, 'TOO_MANY_DATES');
export const intervalDaysField = z
  .number('NUMBER_INVALID')
  .int('NUMBER_NOT_WHOLE')
  .min(1, 'NUMBER_NOT_POSITIVE')
  .max(366, 'NUMBER_TOO_LARGE');
export const monthDaysField = z
  .array(z.int('DATE_INVALID').min(1, 'DATE_INVALID').max(31, 'DATE_INVALID'))
  .min(1, 'DATES_REQUIRED')
  .max(31, 'TOO_MANY_DATES');

export const signedAmountPaiseField = z
  .int('AMOUNT_INVALID')
  .min(-MAX_AMOUNT_PAISE, 'AMOUNT_TOO_LARGE')
  .max(MAX_AMOUNT_PAISE, 'AMOUNT_TOO_LARGE');
export const amountPaiseField = signedAmountPaiseField.min(0, 'NUMBER_NEGATIVE');
export const positiveAmountPaiseField = signedAmountPaiseField.min(1, 'NUMBER_NOT_POSITIVE');

const decimalField = z.number('NUMBER_INVALID').refine(hasAtMostThreeDecimals, 'TOO_MANY_DECIMALS');

export const extraQuantityField = decimalField
  .min(-MAX_LINE_QUANTITY, 'QUANTITY_TOO_LARGE')
  .max(MAX_LINE_QUANTITY, 'QUANTITY_TOO_LARGE');
export const lineQuantityField = extraQuantityField.min(0, 'NUMBER_NEGATIVE');
export const positiveLineQuantityField = extraQuantityField.positive('NUMBER_NOT_POSITIVE');

export const signedStockQuantityField = decimalField
  .min(-MAX_STOCK_QUANTITY, 'NUMBER_TOO_LARGE')
  .max(MAX_STOCK_QUANTITY, 'NUMBER_TOO_LARGE');
export const stockQuantityField = signedStockQuantityField.min(0, 'NUMBER_NEGATIVE');
export const positiveStockQuantityField = signedStockQuantityField.positive('NUMBER_NOT_POSITIVE');

export const gstRatePercentField = decimalField
  .min(0, 'NUMBER_NEGATIVE')
  .max(100, 'NUMBER_TOO_LARGE');
export const containerCountField = z
  .number('NUMBER_INVALID')
  .int('NUMBER_NOT_WHOLE')
  .min(0, 'NUMBER_NEGATIVE')
  .max(9999, 'NUMBER_TOO_LARGE');

export const restrictedAmountField = z.int().nullable().describe('Null without `view_billing`.');

export const actionDateField = dateField
  .optional()
  .describe('The date on which the user acted, for an item that syncs later. Defaults to today.');

/** A `superRefine` check. */
export function checkDateRange(
  range: { fromDate: string; toDate?: string | null },
  context: z.RefinementCtx,
): void {
  if (range.toDate && range.toDate < range.fromDate) {
    context.addIssue({ code: 'custom', path: ['toDate'], message: 'END_BEFORE_START' });
  }
}
