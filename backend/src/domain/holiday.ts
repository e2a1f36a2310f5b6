import { z } from 'zod';
import { createDeleteEffect, createPutEffect, createReconciliation } from './changes.ts';
import { checkDateRange, dateField, idField, shortTextField } from './fields.ts';
import { parseInput } from './httpError.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import {
  loadRow,
  type Author,
  type RowSource,
  type WriteDefinition,
  type WritePlan,
} from './writes.ts';

const editableFields = z.strictObject({
  fromDate: dateField,
  toDate: dateField,
  routeId: idField.nullable(),
  productId: idField.nullable(),
  note: shortTextField.nullable(),
});

export const holidaySchema = z
  .object({ id: idField, ...editableFields.shape })
  .meta({ id: 'Holiday' });
export type Holiday = z.infer<typeof holidaySchema>;

const HOLIDAY_DEFAULTS = { routeId: null, productId: null, note: null } satisfies Partial<Holiday>;

export const holidayPayloadSchema = editableFields
  .partial()
  .extend({ id: idField, isDeleted: z.boolean().optional() })
  .describe('The changed fields. A new holiday needs `fromDate` and `toDate`.');
type HolidayPayload = z.output<typeof holidayPayloadSchema>;

export const newHolidaySchema = holidayPayloadSchema
  .required({ fromDate: true, toDate: true })
  .superRefine(checkDateRange);

interface HolidayRows {
  stored: Holiday | null;
}

/** Returns null for a holiday that was deleted. */
async function loadHolidayRows(
  source: RowSource,
  { id, routeId, productId }: HolidayPayload,
): Promise<HolidayRows | null> {
  if (await source.wasDeleted('holidays', id)) return null;
  if (routeId) await loadRow(source, 'routes', routeId);
  if (productId) await loadRow(source, 'products', productId);
  return { stored: await source.findRow('holidays', id) };
}

function planHoliday(
  rows: HolidayRows | null,
  payload: HolidayPayload,
  { member }: Author,
): WritePlan {
  if (!rows) return 'superseded';
  const { isDeleted, ...fields } = parseInput(newHolidaySchema, { ...rows.stored, ...payload });
  const holiday = isDeleted ? null : { ...HOLIDAY_DEFAULTS, ...fields };
  const versions = [rows.stored, holiday].filter((version) => version !== null);
  for (const { routeId } of versions) requireRouteAccess(member, routeId);
  return [
    holiday ? createPutEffect('holidays', holiday) : createDeleteEffect('holidays', payload.id),
    ...versions.map(({ routeId, fromDate, toDate }) =>
      createReconciliation(routeId ? { routeId } : {}, fromDate, toDate),
    ),
  ];
}

export const holidayWrite = {
  payloadSchema: holidayPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  loadRows: loadHolidayRows,
  planChanges: planHoliday,
} satisfies WriteDefinition<HolidayPayload, HolidayRows | null>;
