import { stockMovementPayloadSchema, type PayloadInput } from '@domain/payloads';

import { createIncrementEffect, createPatchEffect, createPutEffect } from '../db/effects';
import { getRow } from '../db/rows';
import { parseInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

export async function recordStockMovement(
  context: ServiceContext,
  input: Omit<PayloadInput<'stockMovement'>, 'id'>,
): Promise<void> {
  const payload = parseInput(stockMovementPayloadSchema, { ...input, id: context.createUuid() });
  const effects = [
    createPutEffect('stockMovements', { ...payload, createdAt: context.now }),
    createIncrementEffect('products', payload.productId, 'stockBalance', payload.qty),
  ];
  await enqueueChanges(context, 'stockMovement', [{ payload, effects }]);
}

export async function markAlertRead(context: ServiceContext, id: string): Promise<void> {
  const { readBy } = await getRow(context.transaction, 'alerts', id);
  if (readBy.includes(context.memberId)) return;
  const effects = [createPatchEffect('alerts', id, { readBy: [...readBy, context.memberId] })];
  await enqueueChanges(context, 'alert', [{ payload: { id }, effects }]);
}
