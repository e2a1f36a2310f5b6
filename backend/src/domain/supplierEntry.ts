import { z } from 'zod';
import { createPatchEffect, createPutEffect } from './changes.ts';
import {
  dateField,
  idField,
  noteField,
  positiveAmountPaiseField,
  timestampField,
} from './fields.ts';
import { requirePermission } from './permissions.ts';
import {
  loadRow,
  requireDateNotInFuture,
  requireUnchangedFields,
  type WriteDefinition,
} from './writes.ts';

/** An `opening_due` is what the vendor owed before recording goods here. */
export const SUPPLIER_ENTRY_TYPES = ['payment', 'opening_due'] as const;
export type SupplierEntryType = (typeof SUPPLIER_ENTRY_TYPES)[number];

export const supplierEntryFieldsSchema = z.object({
  type: z.enum(SUPPLIER_ENTRY_TYPES),
  amountPaise: positiveAmountPaiseField,
  date: dateField,
  note: noteField.nullable(),
});

const entryFields = { id: idField, supplierId: idField, ...supplierEntryFieldsSchema.shape };

export const supplierEntrySchema = z
  .object({ ...entryFields, isReversed: z.boolean(), createdAt: timestampField })
  .meta({ id: 'SupplierEntry', description: 'Synced only with `manage_accounts`.' });
export type SupplierEntry = z.infer<typeof supplierEntrySchema>;

const supplierEntryPayloadSchema = z.strictObject({
  ...entryFields,
  note: noteField.nullable().default(null),
  isReversed: z.boolean().default(false).describe('A reversal repeats the other fields.'),
});

export const supplierEntryWrite = {
  payloadSchema: supplierEntryPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_accounts'),
  async loadRows(source, { id, supplierId }) {
    await loadRow(source, 'suppliers', supplierId);
    return source.findRow('supplierEntries', id);
  },
  planChanges(stored, payload, author) {
    if (!stored) {
      requireDateNotInFuture(author, payload.date);
      const createdAt = author.now.toISOString();
      return [createPutEffect('supplierEntries', { ...payload, createdAt })];
    }
    requireUnchangedFields(stored, payload, ['supplierId', 'type', 'amountPaise', 'date']);
    if (stored.isReversed || !payload.isReversed) return [];
    return [createPatchEffect('supplierEntries', stored.id, { isReversed: true })];
  },
} satisfies WriteDefinition<z.output<typeof supplierEntryPayloadSchema>, SupplierEntry | null>;
