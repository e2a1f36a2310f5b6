import { z } from 'zod';
import {
  createDeleteEffect,
  createPutEffect,
  createReconciliation,
  type Change,
} from './changes.ts';
import type { Customer } from './customer.ts';
import { checkDateRange, dateField, idField, shortTextField } from './fields.ts';
import { parseInput } from './httpError.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { loadStops } from './stopOrder.ts';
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
  /** The customers on the holiday's route, before and after the write. */
  stops: Customer[];
}

/** Returns null for a holiday that was deleted. */
async function loadHolidayRows(
  source: RowSource,
  { id, routeId, productId }: HolidayPayload,
): Promise<HolidayRows | null> {
  if (await source.wasDeleted('holidays', id)) return null;
  if (routeId) await loadRow(source, 'routes', routeId);
  if (productId) await loadRow(source, 'products', productId);
  const stored = await source.findRow('holidays', id);
  const previousStops = stored?.routeId ? await loadStops(source, stored.routeId) : [];
  const newStops = routeId && routeId !== stored?.routeId ? await loadStops(source, routeId) : [];
  return { stored, stops: [...previousStops, ...newStops] };
}

function planReconciliation(
  { routeId, productId, fromDate, toDate }: Holiday,
  stops: readonly Customer[],
): Change {
  const customerIds = stops.filter((stop) => stop.routeId === routeId).map((stop) => stop.id);
  const filter = {
    customerIds: routeId ? customerIds : undefined,
    productId: productId ?? undefined,
  };
  return createReconciliation(filter, fromDate, toDate);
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
    ...versions.map((version) => planReconciliation(version, rows.stops)),
  ];
}

export const holidayWrite = {
  payloadSchema: holidayPayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  loadRows: loadHolidayRows,
  planChanges: planHoliday,
} satisfies WriteDefinition<HolidayPayload, HolidayRows | null>;
