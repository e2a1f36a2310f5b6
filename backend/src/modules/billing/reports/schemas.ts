import { z } from 'zod';
import { CONTAINER_TYPES, PAYMENT_MODES } from '../../../domain/enums.ts';
import { monthField } from '../../../domain/fields.ts';
import { memberSchema } from '../../../domain/member.ts';
import { productSchema } from '../../../domain/product.ts';
import { profitSchema } from './profitSchemas.ts';

export const reportQuerySchema = z.object({ month: monthField });

const amountPaise = z.int();

const salesSchema = z
  .object({
    totalPaise: amountPaise.describe('Goods delivered, with corrections. Each list adds up to it.'),
    deliveryChargePaise: amountPaise,
    billedPaise: amountPaise.describe("The subtotals of the month's final invoices."),
    correctionPaise: amountPaise.describe('Adjustments to deliveries that were already billed.'),
    unbilledPaise: amountPaise.describe('What invoicing the remaining deliveries will debit.'),
    byDay: z.array(z.object({ date: z.iso.date(), amountPaise })),
    byProduct: z.array(
      productSchema
        .pick({ id: true, name: true, unit: true, packSize: true })
        .extend({ quantity: z.number(), amountPaise }),
    ),
    byRoute: z
      .array(z.object({ id: z.uuid().nullable(), name: z.string().nullable(), amountPaise }))
      .describe("By each customer's current route."),
  })
  .describe('`totalPaise + deliveryChargePaise = billedPaise + correctionPaise + unbilledPaise`');

const collectionsSchema = z
  .object({
    totalPaise: amountPaise,
    byMode: z.array(z.object({ mode: z.enum(PAYMENT_MODES), amountPaise })),
    byMember: z.array(
      memberSchema.pick({ id: true, name: true, phone: true, role: true }).extend({ amountPaise }),
    ),
  })
  .describe('Payments dated in the month, without the reversed ones.');

const ledgerSchema = z
  .object({
    openingPaise: amountPaise,
    invoicedPaise: amountPaise.describe(
      'Invoices issued in the month, whichever month they cover.',
    ),
    adjustedPaise: amountPaise,
    roundOffPaise: amountPaise.describe(
      'Waived with payments. `adjustedPaise` includes it as a credit.',
    ),
    collectedPaise: amountPaise,
    closingPaise: amountPaise,
  })
  .describe(
    "The movement of all customers' balances, without reversed entries and their reversals.",
  );

const duesSchema = z
  .object({
    totalPaise: amountPaise,
    advancePaise: amountPaise,
    depositPaise: amountPaise,
    byAge: z.array(z.object({ minAgeDays: z.int(), maxAgeDays: z.int().nullable(), amountPaise })),
  })
  .describe("As of the month's end, or of today in the current month.");

const containerTotalsSchema = z.object({
  type: z.enum(CONTAINER_TYPES),
  heldCount: z.int().describe("As of the month's end, or of today in the current month."),
  issued: z.int(),
  returned: z.int(),
  lost: z.int(),
});

export const monthReportSchema = z
  .object({
    month: z.string(),
    sales: salesSchema,
    collections: collectionsSchema,
    ledger: ledgerSchema,
    dues: duesSchema,
    profit: profitSchema.nullable().describe('Null without `manage_accounts`.'),
    containers: z.array(containerTotalsSchema).describe('Without the types that are not in use.'),
  })
  .meta({ id: 'MonthReport' });
export type MonthReport = z.infer<typeof monthReportSchema>;
