import { z } from 'zod';
import { dateField, idField } from '../../../domain/fields.ts';
import { paymentSchema } from '../../../domain/payment.ts';
import {
  CREDIT_STATUSES,
  MATCH_REASONS,
  MAX_CHOICE_COUNT,
  MIN_ID_PREFIX_LENGTH,
  STATEMENT_FIELDS,
} from '../../../domain/statements.ts';
import { createColumnsField } from '../shared/schemas.ts';

const statementFieldSchema = z.enum(STATEMENT_FIELDS);

const CHOICE_PATTERN = new RegExp(
  `^\\d{1,5}:(skip|ignore|[0-9a-f-]{${MIN_ID_PREFIX_LENGTH},36}(:new)?)$`,
);

const choiceSchema = z
  .string()
  .regex(CHOICE_PATTERN, 'TEXT_INVALID')
  .transform((text) => {
    const [index, target = '', modifier] = text.split(':');
    return { index: Number(index), target, isNew: modifier === 'new' };
  });
export type Choice = z.output<typeof choiceSchema>;

export const statementQuerySchema = z.object({
  columns: createColumnsField(statementFieldSchema),
});
export type StatementQuery = z.output<typeof statementQuerySchema>;

export const paymentImportQuerySchema = statementQuerySchema.extend({
  choices: z
    .string()
    .transform((text) => text.split(',').filter(Boolean))
    .pipe(z.array(choiceSchema).max(MAX_CHOICE_COUNT, 'TEXT_TOO_LONG'))
    .optional()
    .describe(
      `Up to ${MAX_CHOICE_COUNT} comma-separated \`index:value\` pairs. A value is \`skip\`, \`ignore\` (not a customer), or a customer's id or a unique prefix of ${MIN_ID_PREFIX_LENGTH} or more characters. If that customer is in \`similarPayments\`, the credit counts as that payment, unless \`:new\` follows the id.`,
    ),
  importId: idField
    .optional()
    .describe('A repeated request with the same id also counts what the first one recorded.'),
});
export type PaymentImportQuery = z.output<typeof paymentImportQuerySchema>;

const paymentSummarySchema = paymentSchema.pick({
  customerId: true,
  amountPaise: true,
  date: true,
});

const creditSchema = z
  .object({
    index: z.int().describe('Names the credit in `choices`.'),
    row: z.int().describe("One-based: the sheet's row, or the position of the SMS."),
    date: dateField.describe('Today, for an SMS that states no date.'),
    amountPaise: z.int(),
    reference: z.string().nullable(),
    payerName: z.string().nullable(),
    payerUpiId: z.string().nullable(),
    note: z.string().nullable().describe("The payer's note, or a narration that names no payer."),
    status: z.enum(CREDIT_STATUSES),
    customerId: idField.nullable().describe('Set if `certain` or `already_recorded`.'),
    suggestions: z
      .array(z.object({ customerId: idField, reasons: z.array(z.enum(MATCH_REASONS)) }))
      .describe('Up to 3, best first.'),
    isLikely: z.boolean().describe('The first suggestion is clearly ahead, but not certain.'),
    similarPayments: z
      .array(paymentSummarySchema)
      .describe('Stored payments that may be this credit, though no reference proves it.'),
    wasReversed: z
      .boolean()
      .describe('It was recorded and reversed. Only a choice records it again.'),
    memoryIds: z.array(z.string()).describe('What is remembered about the payer or the credit.'),
  })
  .meta({ id: 'StatementCredit' });
export type StatementCredit = z.infer<typeof creditSchema>;

const totalsSchema = z.object({
  creditCount: z.int().describe('Without debits, reversals, failed rows, settlements and repeats.'),
  creditTotalPaise: z.int(),
  unreadableRowCount: z.int().describe('Rows that may be credits, and are never recorded.'),
});

export const statementPreviewSchema = totalsSchema
  .extend({
    credits: z.array(creditSchema),
    excludedCount: z.int().describe('Debits, reversals, failed rows, settlements and repeats.'),
    unreadableRows: z
      .array(z.object({ row: z.int(), field: z.enum(['date', 'amount']), value: z.string() }))
      .describe('The first 100.'),
    columns: z
      .array(
        z.object({ title: z.string(), sample: z.string(), field: statementFieldSchema.nullable() }),
      )
      .describe('Empty for SMS text.'),
    needsColumns: z
      .boolean()
      .describe('No column holds `date`, or none holds `credit` or `amount`.'),
    balanceGapDate: dateField.nullable().describe('The first date whose balances do not add up.'),
    returnedPayments: z
      .array(paymentSummarySchema)
      .describe('Recorded payments that a debit in this statement takes back.'),
  })
  .meta({ id: 'StatementPreview' });
export type StatementPreview = z.infer<typeof statementPreviewSchema>;
export type StatementTotals = z.infer<typeof totalsSchema>;

export const paymentImportSchema = totalsSchema
  .extend({
    recordedCount: z.int(),
    recordedTotalPaise: z.int(),
    openCount: z.int().describe('Credits that are neither recorded nor ignored.'),
  })
  .meta({ id: 'PaymentImport' });
export type PaymentImport = z.infer<typeof paymentImportSchema>;

export const forgetPayerSchema = z.strictObject({
  memoryIds: z.array(z.string().regex(/^[\w-]{43}$/, 'TEXT_INVALID')).max(100),
});
