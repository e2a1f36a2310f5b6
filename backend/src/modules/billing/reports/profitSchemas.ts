import { z } from 'zod';
import { EXPENSE_CATEGORIES } from '../../../domain/expense.ts';

const amountPaise = z.int();

const marginFields = { salesPaise: amountPaise, costPaise: amountPaise, marginPaise: amountPaise };
const productFields = { id: z.uuid(), name: z.string() };

export const profitSchema = z
  .object({
    profitPaise: amountPaise.describe(
      '`salesPaise + chargesPaise - costPaise - wastedPaise - shortPaise - waivedPaise - expensesPaise`',
    ),
    salesPaise: amountPaise.describe('Without `uncostedProducts`.'),
    chargesPaise: amountPaise.describe('Delivery charges, lost containers and debit adjustments.'),
    costPaise: amountPaise.describe('Of the goods delivered, each at the cost on its date.'),
    wastedPaise: amountPaise.describe('Negative stock adjustments, and goods damaged on a round.'),
    shortPaise: amountPaise,
    waivedPaise: amountPaise.describe('Round-offs and credit adjustments.'),
    expensesPaise: amountPaise,
    excludesTax: z.boolean().describe('With a GSTIN, sales, delivery charges and costs omit GST.'),
    byProduct: z.array(z.object({ ...productFields, ...marginFields })),
    byRoute: z.array(
      z.object({ id: z.uuid().nullable(), name: z.string().nullable(), ...marginFields }),
    ),
    expensesByCategory: z.array(z.object({ category: z.enum(EXPENSE_CATEGORIES), amountPaise })),
    uncostedProducts: z
      .array(z.object({ ...productFields, salesPaise: amountPaise }))
      .describe('Sold, wasted or short without a cost, and therefore left out of the profit.'),
  })
  .meta({ id: 'Profit' });
export type Profit = z.infer<typeof profitSchema>;

export const profitTrendSchema = z.object({
  items: z
    .array(z.object({ month: z.string(), profitPaise: amountPaise }))
    .describe('Oldest first.'),
});
export type ProfitTrend = z.infer<typeof profitTrendSchema>;
