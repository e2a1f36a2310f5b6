import { z } from 'zod';
import { ACCOUNT_EXPORT_KINDS } from '../../../domain/dataAccess.ts';
import { checkDateRange, dateField } from '../../../domain/fields.ts';
import { languageQuerySchema } from '../shared/schemas.ts';

export const exportParamsSchema = z.object({
  kind: z.enum([
    'customers',
    'deliveries',
    'invoices',
    'payments',
    'ledger',
    ...ACCOUNT_EXPORT_KINDS,
  ]),
});
export type ExportKind = z.output<typeof exportParamsSchema>['kind'];

export const exportQuerySchema = languageQuerySchema
  .extend({
    fromDate: dateField
      .default('2000-01-01')
      .describe('Inclusive. Customers and costs ignore the range, and profit covers whole months.'),
    toDate: dateField.default('2099-12-31').describe('Inclusive.'),
    invoiceDate: z
      .enum(['period', 'issue'])
      .default('period')
      .describe(
        'Selects invoices by the last day that they cover, or by issue date as a GST return does.',
      ),
  })
  .superRefine(checkDateRange);
export type ExportQuery = z.output<typeof exportQuerySchema>;

export interface ExportOptions extends ExportQuery {
  maxRowCount: number;
}
