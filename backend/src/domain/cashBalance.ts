import { z } from 'zod';
import { dateField, idField } from './fields.ts';

export const cashBalanceSchema = z
  .object({
    id: idField.describe("The member's id."),
    dailyBalances: z
      .array(z.object({ date: dateField, carriedPaise: z.int() }))
      .describe('The balance at the end of the latest dates with an entry, oldest first.'),
  })
  .meta({
    id: 'CashBalance',
    description:
      'Cash collected, less expenses paid from it and cash handed over, from the date of the first settlement of a member.',
  });
export type CashBalance = z.infer<typeof cashBalanceSchema>;
