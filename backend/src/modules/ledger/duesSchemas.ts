import { z } from 'zod';

import { LANGUAGES } from '../../domain/enums.ts';
import { idField, shortTextField } from '../../domain/fields.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';

export const duesQuerySchema = pageQuerySchema.extend({
  sort: z.enum(['amount', 'age']).default('amount').describe('Largest first, or oldest first.'),
  routeId: idField.optional(),
  search: shortTextField
    .optional()
    .describe("Part of the customer's name, phone number or address, in Latin or Devanagari."),
});
export type DuesQuery = z.infer<typeof duesQuerySchema>;

const customerDueSchema = z
  .object({
    customerId: z.uuid(),
    customerName: z.string(),
    customerPhone: z.string().nullable(),
    language: z.enum(LANGUAGES).describe("The customer's language, or else the business's."),
    routeName: z.string().nullable(),
    active: z.boolean(),
    balancePaise: z.int(),
    oldestDueDate: z.iso.date().describe('The date of the oldest charge that is not fully paid.'),
    lastPaymentDate: z.iso.date().nullable(),
  })
  .meta({ id: 'CustomerDue' });
export type CustomerDue = z.infer<typeof customerDueSchema>;

export const duesPageSchema = createPageSchema(customerDueSchema).extend({
  totalPaise: z.int().describe('Over every page.'),
  customerCount: z.int().describe('Over every page.'),
});
export type DuesPage = z.infer<typeof duesPageSchema>;
