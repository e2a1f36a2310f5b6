import { z } from 'zod';
import { monthField } from '../../domain/fields.ts';
import { PURCHASE_TYPES } from '../../domain/purchase.ts';
import { SUPPLIER_ENTRY_TYPES } from '../../domain/supplierEntry.ts';
import { supplyLinesField } from '../../domain/supplierOrder.ts';

const supplierBalanceSchema = z.object({
  supplierId: z.uuid(),
  balancePaise: z.int().describe('Positive is owed to the supplier.'),
  uncostedProductIds: z
    .array(z.uuid())
    .describe('Received or returned without a cost, so `balancePaise` omits them.'),
});
export type SupplierBalance = z.infer<typeof supplierBalanceSchema>;

export const supplierBalancesSchema = z.object({ items: z.array(supplierBalanceSchema) });

export const supplierStatementQuerySchema = z.object({ month: monthField });

const statementEntrySchema = z.object({
  id: z.uuid(),
  type: z.enum([...PURCHASE_TYPES, ...SUPPLIER_ENTRY_TYPES]),
  date: z.iso.date(),
  lines: supplyLinesField,
  note: z.string().nullable(),
  amountPaise: z.int().nullable().describe('Never negative. Null if no line has a cost.'),
  isReversed: z.boolean(),
});
export type SupplierStatementEntry = z.infer<typeof statementEntrySchema>;

export const supplierStatementSchema = z.object({ items: z.array(statementEntrySchema) });
