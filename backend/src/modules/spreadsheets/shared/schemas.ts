import { z } from 'zod';
import { customerSchema } from '../../../domain/customer.ts';
import { LANGUAGES } from '../../../domain/enums.ts';
import { VALIDATION_CODES } from '../../../domain/errorCodes.ts';
import { IMPORT_ERROR_CODES, IMPORT_WARNING_CODES } from '../../../domain/importCodes.ts';
import { IMPORT_FIELDS, IMPORT_KINDS } from '../../../domain/importFields.ts';
import { productSchema } from '../../../domain/product.ts';
import { subscriptionSchema } from '../../../domain/subscription.ts';

const importFieldSchema = z.enum(IMPORT_FIELDS.customers);

export const rowErrorCodeSchema = z.enum([...IMPORT_ERROR_CODES, ...VALIDATION_CODES]);
export type RowErrorCode = z.infer<typeof rowErrorCodeSchema>;

export const importQuerySchema = z.object({
  sheetIndex: z.coerce
    .number()
    .int()
    .min(0)
    .optional()
    .describe('An index into `sheetNames`. Defaults to the sheet with the most recognized titles.'),
  columns: z
    .string()
    .transform((text) => text.split(',').map((field) => field || null))
    .pipe(z.array(importFieldSchema.nullable()))
    .optional()
    .describe(
      'The field of each column, comma-separated; an empty entry ignores that column. Defaults to matching by title.',
    ),
});
export type ImportQuery = z.output<typeof importQuerySchema>;

export const templateParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });
export const languageQuerySchema = z.object({ language: z.enum(LANGUAGES).default('en') });

const importErrorSchema = z
  .object({
    code: rowErrorCodeSchema,
    row: z.int().describe('One-based, as a spreadsheet shows it.'),
    column: z.string().nullable().describe('A, B, C and so on. Null if no column holds `field`.'),
    field: importFieldSchema.nullable(),
    value: z.string(),
    otherRow: z.int().nullable().describe('The row that this one contradicts or repeats.'),
  })
  .meta({ id: 'ImportError' });
export type ImportError = z.infer<typeof importErrorSchema>;

const tableSummarySchema = z.object({
  sheetNames: z.array(z.string()).describe('The sheets that are not empty.'),
  sheetIndex: z.int(),
  columns: z.array(
    z.object({ title: z.string(), sample: z.string(), field: importFieldSchema.nullable() }),
  ),
  rowCount: z.int(),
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

export const customerImportSchema = tableSummarySchema
  .extend({
    customerCount: z.int().describe('New customers. Those that exist are left unchanged.'),
    subscriptionCount: z.int(),
    openingBalanceTotalPaise: z.int(),
    depositTotalPaise: z.int(),
    newProductNames: z.array(z.string()),
    newRouteNames: z.array(z.string()),
    sampleCustomers: z.array(
      customerSchema.pick({ name: true, phone: true, addressLine: true }).extend({
        openingBalancePaise: z.int(),
        subscriptions: z.array(
          subscriptionSchema
            .omit({ id: true, customerId: true, productId: true })
            .extend({ product: productSummarySchema }),
        ),
      }),
    ),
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
          previousPricePaise: z.int().nullable(),
        }),
      )
      .describe('The first 50 new products and price changes.'),
  })
  .meta({ id: 'ProductImport' });
export type ProductImport = z.infer<typeof productImportSchema>;
