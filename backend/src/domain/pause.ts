import { z } from 'zod';
import { createDeleteEffect, createPutEffect, createReconciliation } from './changes.ts';
import { addDays, isDateInRange, type OpenDateRange } from './dates.ts';
import { checkDateRange, dateField, idField } from './fields.ts';
import { parseInput } from './httpError.ts';
import { requirePermission, requireRouteAccess } from './permissions.ts';
import { buildLineFilter, loadSubscriber, type Subscriber } from './subscription.ts';
import {
  requireUnchangedFields,
  type Author,
  type WriteDefinition,
  type WritePlan,
} from './writes.ts';

const editableFields = z.strictObject({
  subscriptionId: idField,
  fromDate: dateField,
  toDate: dateField.nullable(),
});

export const pauseSchema = z.object({ id: idField, ...editableFields.shape }).meta({ id: 'Pause' });
export type Pause = z.infer<typeof pauseSchema>;

const pausePayloadSchema = editableFields
  .partial()
  .extend({ id: idField, isDeleted: z.boolean().optional() })
  .describe('The changed fields. A new pause needs `subscriptionId` and `fromDate`.');
type PausePayload = z.output<typeof pausePayloadSchema>;

export const newPauseSchema = pausePayloadSchema
  .required({ subscriptionId: true, fromDate: true })
  .superRefine(checkDateRange);

/** Returns the changes that end every pause covering `resumeDate`, so that it is due again. */
export function planResume(pauses: readonly Pause[], resumeDate: string): PausePayload[] {
  return pauses
    .filter((pause) => isDateInRange(resumeDate, pause.fromDate, pause.toDate))
    .map(({ id, fromDate }) =>
      fromDate === resumeDate ? { id, isDeleted: true } : { id, toDate: addDays(resumeDate, -1) },
    );
}

/** Moving only `toDate` leaves the earlier dates alone, so a pause of any age can be ended. */
function listChangedRanges(stored: Pause | null, pause: Pause | null): OpenDateRange[] {
  const ranges = [stored, pause].filter((range) => range !== null);
  if (stored?.fromDate !== pause?.fromDate) return ranges;
  const [earlierEnd, laterEnd = null] = ranges.flatMap((range) => range.toDate ?? []).sort();
  return earlierEnd ? [{ fromDate: addDays(earlierEnd, 1), toDate: laterEnd }] : [];
}

interface PauseRows extends Subscriber {
  stored: Pause | null;
}

/** `rows` is null for a pause that was deleted. */
function planPause(rows: PauseRows | null, payload: PausePayload, { member }: Author): WritePlan {
  if (!rows) return 'superseded';
  const { stored, subscription, customer } = rows;
  requireRouteAccess(member, customer.routeId);
  if (stored) requireUnchangedFields(stored, payload, ['subscriptionId']);
  const { isDeleted, ...fields } = parseInput(newPauseSchema, { ...stored, ...payload });
  const pause = isDeleted ? null : { toDate: null, ...fields };
  return [
    pause ? createPutEffect('pauses', pause) : createDeleteEffect('pauses', payload.id),
    ...listChangedRanges(stored, pause).map(({ fromDate, toDate }) =>
      createReconciliation(buildLineFilter([subscription]), fromDate, toDate),
    ),
  ];
}

export const pauseWrite = {
  payloadSchema: pausePayloadSchema,
  authorize: (member) => requirePermission(member, 'manage_subscriptions'),
  async loadRows(source, payload) {
    if (await source.wasDeleted('pauses', payload.id)) return null;
    const stored = await source.findRow('pauses', payload.id);
    const { subscriptionId } = stored ?? parseInput(newPauseSchema, payload);
    return { stored, ...(await loadSubscriber(source, subscriptionId)) };
  },
  planChanges: planPause,
} satisfies WriteDefinition<PausePayload, PauseRows | null>;
