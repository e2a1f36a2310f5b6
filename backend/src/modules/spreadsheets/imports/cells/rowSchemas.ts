import { z } from 'zod';
import { PATTERNS, UNITS } from '../../../../domain/enums.ts';
import * as fields from '../../../../domain/fields.ts';
import { checkDateRange } from '../../../../domain/fields.ts';
import type { ImportField } from '../../../../domain/importFields.ts';
import { parseDecimal } from '../../../../domain/typedInput.ts';
import type { RowErrorCode } from '../../shared/schemas.ts';
import {
  addMonthlyPrice,
  parseAmountCell,
  parseBalanceCell,
  parseMonthlyPriceCell,
  parsePriceCell,
} from './amounts.ts';
import { parseDateCell } from './dates.ts';
import { parsePackCell, parseQuantityCell } from './measures.ts';
import {
  parseOwnPriceCell,
  parsePriceChangesCell,
  type PriceChange,
  type PriceTerms,
} from './ownPrices.ts';
import { parsePhoneCell } from './phones.ts';
import { parsePausesCell, parseQuantityChangesCell, parseRecurrenceCell } from './schedules.ts';
import {
  BILLING_CYCLE_WORDS,
  BOOLEAN_WORDS,
  CONTAINER_WORDS,
  LANGUAGE_WORDS,
  SHIFT_WORDS,
} from './vocabulary.ts';

// Each cell's text is parsed, then checked by the same rule as the form field that it replaces.

/** `parseText` returns null for text that it does not accept, which is reported as `code`. */
function defineCell<Value>(
  parseText: (text: string) => Value | null,
  code: RowErrorCode,
): z.ZodType<Value, string> {
  return z.string('REQUIRED').transform((text, context) => {
    const value = parseText(text);
    if (value !== null) return value;
    context.issues.push({ code: 'custom', message: code, input: text });
    return z.NEVER;
  });
}

const nameCell = z
  .string('REQUIRED')
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .pipe(fields.nameField);
const dateCell = defineCell(parseDateCell, 'DATE_NOT_DAY_FIRST');
const booleanCell = defineCell(BOOLEAN_WORDS.parse, 'BOOLEAN_INVALID');
const decimalCell = defineCell(parseDecimal, 'NUMBER_INVALID');
const countCell = decimalCell.pipe(fields.containerCountField);
const amountCell = defineCell(parseAmountCell, 'AMOUNT_INVALID');

const measureSchema = z.object({
  value: fields.stockQuantityField,
  unit: z.enum(UNITS).nullable(),
});

/** Text that names no pack is left undefined, and the preview asks for the unit. */
const packCell = z
  .string()
  .transform((text) => parsePackCell(text) ?? undefined)
  .pipe(measureSchema.extend({ value: fields.positiveStockQuantityField }).optional());

const priceTermsSchema = z.object({
  pricePaise: fields.amountPaiseField.nullish(),
  weekdayPricesPaise: z.array(fields.amountPaiseField).nullish(),
  discountPaise: fields.signedAmountPaiseField.nullish(),
  weekdayDiscountsPaise: z.array(fields.signedAmountPaiseField).nullish(),
  monthlyPricePaise: fields.amountPaiseField.nullish(),
  monthlyDiscountPaise: fields.signedAmountPaiseField.nullish(),
});

function definePriceChangesCell(
  parseTerms: (text: string) => PriceTerms | null,
): z.ZodType<PriceChange[], string> {
  return defineCell(
    (text) => parsePriceChangesCell(text, parseTerms),
    'PRICE_CHANGES_INVALID',
  ).pipe(z.array(priceTermsSchema.extend({ effectiveFrom: z.string() })));
}

const priceCell = defineCell(parsePriceCell, 'AMOUNT_INVALID').pipe(
  z.object({
    pricePaise: fields.amountPaiseField,
    weekdayPricesPaise: z.array(fields.amountPaiseField).nullable(),
    monthlyPricePaise: fields.amountPaiseField.optional(),
  }),
);

const recurrenceCell = defineCell(parseRecurrenceCell, 'PATTERN_INVALID').pipe(
  z.object({
    pattern: z.enum([...PATTERNS, 'onCall']),
    weekdays: fields.weekdaysField.nullish(),
    customDates: fields.customDatesField.nullish(),
    intervalDays: fields.intervalDaysField.nullish(),
    monthDays: fields.monthDaysField.nullish(),
  }),
);

const pausesCell = defineCell(parsePausesCell, 'PAUSES_INVALID').superRefine((pauses, context) => {
  for (const pause of pauses) checkDateRange(pause, context);
});

const quantityChangesCell = defineCell(parseQuantityChangesCell, 'QUANTITY_CHANGES_INVALID').pipe(
  z.array(z.object({ effectiveFrom: z.string(), quantity: fields.positiveLineQuantityField })),
);

const productCells = {
  product: nameCell,
  category: fields.shortTextField,
  packSize: packCell,
  unit: packCell,
  listPrice: priceCell,
  listPriceChanges: definePriceChangesCell(parsePriceCell),
  monthlyPrice: defineCell(parseMonthlyPriceCell, 'AMOUNT_INVALID').pipe(fields.amountPaiseField),
  containerType: defineCell(CONTAINER_WORDS.parse, 'CONTAINER_TYPE_INVALID'),
  quantityStep: decimalCell.pipe(fields.positiveLineQuantityField),
  tracksStock: booleanCell,
  hsnCode: fields.hsnCodeField,
  gstRate: defineCell((text) => parseDecimal(text.replace(/%$/, '')), 'NUMBER_INVALID')
    .pipe(fields.gstRatePercentField)
    // A workbook stores a cell that shows 5% as 0.05.
    .refine((percent) => percent <= 0 || percent >= 1, 'PERCENT_AMBIGUOUS'),
};

const customerCells = {
  name: nameCell,
  phone: fields.noteField.transform(parsePhoneCell),
  building: fields.shortTextField,
  wing: fields.shortTextField,
  flat: fields.shortTextField,
  deliveryInstruction: fields.addressField,
  address: fields.addressField,
  landmark: fields.shortTextField,
  route: nameCell,
  openingDue: defineCell(parseBalanceCell, 'AMOUNT_INVALID').pipe(fields.signedAmountPaiseField),
  advance: amountCell.transform(Math.abs).pipe(fields.amountPaiseField),
  deposit: amountCell.pipe(fields.amountPaiseField),
  containers: countCell,
  bottles: countCell,
  cans: countCell,
  crates: countCell,
  notes: fields.noteField,
  language: defineCell(LANGUAGE_WORDS.parse, 'LANGUAGE_INVALID'),
  billingCycle: defineCell(BILLING_CYCLE_WORDS.parse, 'BILLING_CYCLE_INVALID'),
  gstin: fields.gstinField,
  monthlyCharge: amountCell.pipe(fields.amountPaiseField),
  active: booleanCell,
  customerCode: fields.shortTextField,
};

const subscriptionCells = {
  quantity: defineCell(parseQuantityCell, 'NUMBER_INVALID').pipe(measureSchema),
  pattern: recurrenceCell,
  shift: defineCell(SHIFT_WORDS.parse, 'SHIFT_INVALID'),
  ownPrice: defineCell(parseOwnPriceCell, 'AMOUNT_INVALID').pipe(priceTermsSchema),
  ownPriceChanges: definePriceChangesCell(parseOwnPriceCell),
  startDate: dateCell,
  endDate: dateCell,
  pauses: pausesCell,
  quantityChanges: quantityChangesCell,
};

const allCells = { ...customerCells, ...subscriptionCells, ...productCells } satisfies Record<
  ImportField,
  z.ZodType
>;
const rowSchema = z.object(allCells).partial();
export type RowValues = z.output<typeof rowSchema>;

/** A Monthly rate column belongs to the own price here, and to the list price in a price list. */
export const customerRowSchema = rowSchema
  .extend({ name: nameCell })
  .overwrite((row) =>
    row.monthlyPrice === undefined
      ? row
      : { ...row, ownPrice: { ...row.ownPrice, monthlyPricePaise: row.monthlyPrice } },
  );
export type CustomerValues = z.output<typeof customerRowSchema>;

export const productRowSchema = rowSchema
  .extend({ product: nameCell })
  .overwrite((row) =>
    row.monthlyPrice === undefined
      ? row
      : { ...row, listPrice: addMonthlyPrice(row.listPrice, row.monthlyPrice) },
  )
  // `when` reports this together with the errors of other cells.
  .refine((row) => row.listPrice ?? row.monthlyPrice, {
    path: ['listPrice'],
    error: 'REQUIRED',
    when: () => true,
  });
