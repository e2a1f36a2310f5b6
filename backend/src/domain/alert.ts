import { z } from 'zod';
import { createPatchEffect } from './changes.ts';
import { dateField, idField } from './fields.ts';
import { loadRow, type WriteDefinition } from './writes.ts';

export const alertSchema = z
  .object({
    id: idField,
    productId: idField,
    kind: z.literal('low_stock'),
    date: dateField,
    readBy: z.array(idField),
  })
  .meta({ id: 'Alert' });
export type Alert = z.infer<typeof alertSchema>;

export const alertWrite = {
  payloadSchema: z
    .strictObject({ id: idField })
    .describe("Adds the sender to the alert's `readBy`."),
  authorize: () => undefined,
  loadRows: (source, { id }) => loadRow(source, 'alerts', id),
  planChanges: ({ id, readBy }, _payload, { member }) =>
    readBy.includes(member.id)
      ? []
      : [createPatchEffect('alerts', id, { readBy: [...readBy, member.id] })],
} satisfies WriteDefinition<{ id: string }, Alert>;
