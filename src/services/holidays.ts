import { newHolidaySchema } from '@domain/newRows';

import { createDeleteEffect, createPutEffect } from '../db/effects';
import { parseInput, type SaveInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

/** Takes every field of the holiday, also when `id` names a stored one. */
export async function saveHoliday(
  context: ServiceContext,
  input: SaveInput<'holiday'>,
): Promise<void> {
  const fields = parseInput(newHolidaySchema, { ...input, id: input.id ?? context.createUuid() });
  const payload = { routeId: null, productId: null, note: null, ...fields };
  await enqueueChanges(context, 'holiday', [
    { payload, effects: [createPutEffect('holidays', payload)] },
  ]);
}

export function deleteHoliday(context: ServiceContext, id: string): Promise<void> {
  const effects = [createDeleteEffect('holidays', id)];
  return enqueueChanges(context, 'holiday', [{ payload: { id, isDeleted: true }, effects }]);
}
