import type { PayloadInput } from '@domain/entities';
import { buildPriceIndex, findPriceVersion } from '@domain/prices';
import type { PriceVersion } from '@domain/priceVersion';

import { listPriceVersions } from '../db/queries/masterData';
import { getRow } from '../db/rows';
import { enqueueEdit, enqueueWrite, type SaveInput, type ServiceContext } from './serviceContext';

/** A changed `pricePaise` starts today. Returns the product's id. */
export async function saveProduct(
  context: ServiceContext,
  input: SaveInput<'product'>,
): Promise<string> {
  if (input.id === undefined) return enqueueEdit(context, 'product', input);
  const { transaction, today } = context;
  const product = await getRow(transaction, 'products', input.id);
  const priceIndex = buildPriceIndex(await listPriceVersions(transaction));
  const listPrice = findPriceVersion(priceIndex, {
    productId: input.id,
    customerId: null,
    date: today,
  });
  return enqueueEdit(context, 'product', input, { ...product, pricePaise: listPrice?.pricePaise });
}

/** Replaces the version that has the same product, customer and `effectiveFrom`, if there is one. */
export function savePrice(
  context: ServiceContext,
  input: Omit<PayloadInput<'priceVersion'>, 'isDeleted'>,
): Promise<void> {
  return enqueueWrite(context, 'priceVersion', input);
}

export function deletePrice(
  context: ServiceContext,
  {
    productId,
    customerId,
    effectiveFrom,
  }: Pick<PriceVersion, 'productId' | 'customerId' | 'effectiveFrom'>,
): Promise<void> {
  return enqueueWrite(context, 'priceVersion', {
    productId,
    customerId,
    effectiveFrom,
    isDeleted: true,
  });
}

export function recordStockMovement(
  context: ServiceContext,
  input: Omit<PayloadInput<'stockMovement'>, 'id'>,
): Promise<void> {
  return enqueueWrite(context, 'stockMovement', { ...input, id: context.createUuid() });
}

export function markAlertRead(context: ServiceContext, id: string): Promise<void> {
  return enqueueWrite(context, 'alert', { id });
}
