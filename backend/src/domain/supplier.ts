import { z } from 'zod';
import { createPatchEffect, createPutEffect } from './changes.ts';
import { idField, nameField, phoneField } from './fields.ts';
import { parseInput } from './httpError.ts';
import { requirePermission } from './permissions.ts';
import type { WriteDefinition } from './writes.ts';

export const supplierFieldsSchema = z.object({
  name: nameField,
  phone: phoneField.nullable(),
  active: z.boolean().describe('An inactive supplier keeps its account and gets no orders.'),
});

export const supplierSchema = z
  .object({ id: idField, ...supplierFieldsSchema.shape })
  .meta({ id: 'Supplier' });
export type Supplier = z.infer<typeof supplierSchema>;

export const SUPPLIER_DEFAULTS = { phone: null, active: true } satisfies Partial<Supplier>;

const supplierPayloadSchema = supplierFieldsSchema
  .partial()
  .extend({ id: idField })
  .strict()
  .describe('The changed fields. A new supplier needs `name`.');

export const supplierWrite = {
  payloadSchema: supplierPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_stock'),
  loadRows: (source, { id }) => source.findRow('suppliers', id),
  planChanges(stored, { id, ...fields }) {
    if (stored) return [createPatchEffect('suppliers', id, fields)];
    const supplier = parseInput(supplierSchema, { ...SUPPLIER_DEFAULTS, ...fields, id });
    return [createPutEffect('suppliers', supplier)];
  },
} satisfies WriteDefinition<z.output<typeof supplierPayloadSchema>, Supplier | null>;
