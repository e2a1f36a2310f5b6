import { z } from 'zod';
import { customerSchema } from '../../../domain/customer.ts';
import { LANGUAGES } from '../../../domain/enums.ts';
import { VALIDATION_CODES } from '../../../domain/errorCodes.ts';
import { idField } from '../../../domain/fields.ts';
import {
  IGNORE_ANSWER,
  IMPORT_ERROR_CODES,
  IMPORT_QUESTION_KINDS,
  IMPORT_WARNING_CODES,
} from '../../../domain/importCodes.ts';
import { IMPORT_FIELDS, IMPORT_KINDS } from '../../../domain/importFields.ts';
import { productSchema } from '../../../domain/product.ts';
import { subscriptionSchema } from '../../../domain/subscription.ts';

const importFieldSchema = z.enum(IMPORT_FIELDS.customers);

export const rowErrorCodeSchema = z.enum([...IMPORT_ERROR_CODES, ...VALIDATION_CODES]);
export type RowErrorCode = z.infer<typeof rowErrorCodeSchema>;

/** A mistyped field must not read as "ignore this column". */
function isValidAnswer([id, value]: [string, string]): boolean {
  return (
    !id.startsWith('column.') ||
    value === IGNORE_ANSWER ||
    importFieldSchema.safeParse(value).success
  );
}

export function createColumnsField<Field extends string>(
  fieldSchema: z.ZodType<Field, string>,
): z.ZodOptional<z.ZodType<(Field | null)[], string>> {
  return z
    .string()
    .transform((text) => text.split(',').map((field) => field || null))
    .pipe(z.array(fieldSchema.nullable()))
    .optional()
    .describe(
      'The field of each column, comma-separated; an empty entry ignores that column. Defaults to matching by title.',
    );
}

export const importQuerySchema = z.object({
  sheetIndex: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('An index into `sheetNames`. Defaults to the sheet with the most recognized titles.'),
  columns: createColumnsField(importFieldSchema),
  answers: z
    .string()
    .transform((text) => text.split(',').map((answer) => answer.split(':')))
    .pipe(z.array(z.tuple([z.string(), z.string()]).refine(isValidAnswer, 'TEXT_INVALID')))
    .transform((entries) => new Map(entries))
    .optional()
    .describe(
      'Comma-separated `id:value` pairs that answer `questions`. `column.2:openingDue` sets the field of the third column.',
    ),
  importId: idField
    .optional()
    .describe('Confirming again with the same id returns the first response.'),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

export const importKindParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
export const languageQuerySchema = z.object({ language: z.enum(LANGUAGES).default('en') });

const importErrorSchema = z
  .object({
    code: rowErrorCodeSchema,
    row: z.int().describe('One-based, as a spreadsheet shows it.'),
    column: z.string().nullable().describe('A, B, C and so on. Null if no column holds `field`.'),
    field: importFieldSchema.nullable(),
    value: z.string(),
    otherRow: z.int().nullable().describe('The row that this one contradicts or repeats.'),
    questionId: z.string().optional().describe('Answering this question removes the error.'),
  })
  .meta({ id: 'ImportError' });
export type ImportError = z.infer<typeof importErrorSchema>;

const importQuestionSchema = z
  .object({
    id: z.string(),
    kind: z.enum(IMPORT_QUESTION_KINDS),
    row: z.int().nullable().describe('Null for a question about columns.'),
    subject: z.string().describe('A column title, a field or a name.'),
    detail: z
      .string()
      .describe('A sample cell, an earlier row number, a stored customer or product names.'),
    options: z.array(z.object({ value: z.string(), label: z.string().nullable() })),
    suggestion: z.string().nullable().describe('Applies unless the request has an answer.'),
    answer: z.string().nullable().describe('Null blocks the import.'),
  })
  .meta({ id: 'ImportQuestion' });
export type ImportQuestion = z.infer<typeof importQuestionSchema>;

const tableSummarySchema = z.object({
  sheetNames: z.array(z.string()).describe('The sheets that are not empty.'),
  sheetIndex: z.int(),
  columns: z.array(
    z.object({ title: z.string(), sample: z.string(), field: importFieldSchema.nullable() }),
  ),
  rowCount: z.int(),
  openQuestionCount: z.int(),
  questions: z.array(importQuestionSchema).describe('Up to 100.'),
  errorCount: z.int(),
  errors: z.array(importErrorSchema).describe('The first 100, by row.'),
  warnings: z.array(
    z.object({
      code: z.enum(IMPORT_WARNING_CODES),
      rowCount: z.int(),
      rows: z.array(z.int()).describe('The first 10.'),
    }),
  ),
});
export type TableSummary = z.infer<typeof tableSummarySchema>;

const productSummarySchema = productSchema.pick({ name: true, unit: true, packSize: true });

const subscriptionSummarySchema = subscriptionSchema
  .omit({ id: true, customerId: true, productId: true })
  .extend({ product: productSummarySchema });

export const customerImportSchema = tableSummarySchema
  .extend({
    customerCount: z.int().describe('New customers.'),
    updatedCustomerCount: z.int(),
    subscriptionCount: z.int(),
    dailyQuantities: z
      .array(z.object({ product: productSummarySchema, quantity: z.number() }))
      .describe('Packs on an average day, for the first 50 products.'),
    ownPriceCount: z.int(),
    ownPrices: z
      .array(
        z.object({
          customerName: z.string(),
          product: productSummarySchema,
          pricePaise: z.int(),
          monthlyPricePaise: z.int().optional(),
          listPricePaise: z.int(),
          listMonthlyPricePaise: z.int().optional(),
        }),
      )
      .describe('The first 50.'),
    openingBalanceTotalPaise: z.int().describe('Dues minus advances.'),
    advanceTotalPaise: z.int(),
    depositTotalPaise: z.int(),
    newProductNames: z.array(z.string()),
    newRouteNames: z.array(z.string()),
    sampleCustomers: z.array(
      customerSchema.pick({ name: true, phone: true, addressLine: true, flat: true }).extend({
        building: z.string().nullable(),
        notes: z.string().nullable(),
        openingBalancePaise: z.int(),
        subscriptions: z.array(subscriptionSummarySchema),
      }),
    ),
    updates: z
      .array(
        z.object({
          name: z.string(),
          changes: z.array(
            z.object({
              field: importFieldSchema,
              previousValue: z.string().nullable(),
              value: z.string(),
            }),
          ),
          subscriptions: z.array(subscriptionSummarySchema),
        }),
      )
      .describe('What the first 50 updated customers get.'),
  })
  .meta({ id: 'CustomerImport' });
export type CustomerImport = z.infer<typeof customerImportSchema>;

export const productImportSchema = tableSummarySchema
  .extend({
    newProductCount: z.int(),
    priceChangeCount: z.int(),
    unchangedCount: z.int(),
    sampleChanges: z
      .array(
        productSummarySchema.extend({
          pricePaise: z.int(),
          weekdayPricesPaise: z.array(z.int()).nullable(),
          monthlyPricePaise: z.int().optional(),
          previousMonthlyPricePaise: z.int().optional(),
          previousPricePaise: z.int().nullable(),
          previousWeekdayPricesPaise: z.array(z.int()).nullable(),
        }),
      )
      .describe('The first 50 new products and price changes.'),
  })
  .meta({ id: 'ProductImport' });
export type ProductImport = z.infer<typeof productImportSchema>;

export const latestImportSchema = z.object({
  latest: z
    .object({
      id: idField,
      createdAt: z.iso.datetime(),
      changeCount: z.int().describe('The customers or products that it added or changed.'),
      canUndo: z.boolean(),
    })
    .nullable(),
});
export type LatestImport = z.infer<typeof latestImportSchema>;

export const undoImportSchema = z.strictObject({ importId: idField });
