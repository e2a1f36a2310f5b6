import { getPriceVersionId } from '@domain/derivedIds';
import { priceVersionPayloadSchema, type PayloadInput } from '@domain/payloads';
import { planPriceChange } from '@domain/prices';
import type { PriceVersion } from '@domain/rows';

import { AppError } from '../api/appError';
import { createDeleteEffect, createPutEffect } from '../db/effects';
import { listProductPriceVersions } from '../db/queries/masterData';
import { parseInput } from './inputs';
import { enqueueChanges, type ServiceContext } from './serviceContext';

/** Replaces the version that has the same product, customer and `effectiveFrom`, if there is one. */
export async function savePrice(
  context: ServiceContext,
  input: Omit<PayloadInput<'priceVersion'>, 'isDeleted'>,
): Promise<void> {
  const payload = parseInput(priceVersionPayloadSchema, input);
  const versions = await listProductPriceVersions(context.transaction, payload.productId);
  const effects = planPriceChange(versions, payload).map((version) =>
    createPutEffect('priceVersions', version),
  );
  await enqueueChanges(context, 'priceVersion', [{ payload, effects }]);
}

export async function deletePrice(
  context: ServiceContext,
  {
    productId,
    customerId,
    effectiveFrom,
  }: Pick<PriceVersion, 'productId' | 'customerId' | 'effectiveFrom'>,
): Promise<void> {
  const payload = parseInput(priceVersionPayloadSchema, {
    productId,
    customerId,
    effectiveFrom,
    isDeleted: true,
  });
  const id = getPriceVersionId(payload);
  const versions = await listProductPriceVersions(context.transaction, productId);
  if (!versions.some((version) => version.customerId === null && version.id !== id)) {
    throw new AppError('PRICE_REQUIRED', `productId (${productId}) would have no list price`);
  }
  await enqueueChanges(context, 'priceVersion', [
    { payload, effects: [createDeleteEffect('priceVersions', id)] },
  ]);
}
