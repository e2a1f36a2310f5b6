import type { PayloadInput } from '@domain/entities';
import { parseInput } from '@domain/httpError';
import { listLaterVersions } from '@domain/priceEdits';
import { buildPriceIndex, findListVersion } from '@domain/prices';
import {
  loadPriceRows,
  planPriceChange,
  priceVersionPayloadSchema,
  type PriceKey,
} from '@domain/priceVersion';
import { summarizeGroups, type PriceCorrection } from '@domain/repricing';
import { getEarliestRetainedDate } from '@domain/syncProtocol';

import { listProductPriceVersions } from '../db/queries/masterData';
import { createRowSource, getRow } from '../db/rows';
import { listRepricedDeliveries } from './repricing';
import { enqueueEdit, enqueueWrite, type SaveInput, type ServiceContext } from './serviceContext';

export type ProductInput = Omit<SaveInput<'product'>, 'enteredAt'>;
export type PriceInput = Omit<PayloadInput<'priceVersion'>, 'enteredAt'>;
type RepricingChoice = Pick<PriceInput, 'updatesDeliveries'>;

/** A changed `pricePaise` starts on `priceEffectiveFrom`, or today. Returns the product's id. */
export async function saveProduct(
  context: ServiceContext,
  { pricePaise, ...fields }: ProductInput,
): Promise<string> {
  const { transaction, today, now } = context;
  const pricedFields = { ...fields, pricePaise, enteredAt: now };
  if (fields.id === undefined) return enqueueEdit(context, 'product', pricedFields);

  const product = await getRow(transaction, 'products', fields.id);
  const prices = buildPriceIndex(await listProductPriceVersions(transaction, product.id));
  const changesPrice =
    pricePaise !== undefined &&
    pricePaise !== findListVersion(prices, product.id, today)?.pricePaise;
  return enqueueEdit(context, 'product', changesPrice ? pricedFields : fields, product);
}

export function deleteProduct(context: ServiceContext, id: string): Promise<void> {
  return enqueueWrite(context, 'product', { id, isDeleted: true });
}

/** Replaces the version that has the same product, customer and `effectiveFrom`, if there is one. */
export function savePrice(context: ServiceContext, input: PriceInput): Promise<void> {
  return enqueueWrite(context, 'priceVersion', { ...input, enteredAt: context.now });
}

export function deletePrice(
  context: ServiceContext,
  { productId, customerId, effectiveFrom, updatesDeliveries }: PriceKey & RepricingChoice,
): Promise<void> {
  const key = { productId, customerId, effectiveFrom };
  return savePrice(context, { ...key, updatesDeliveries, isDeleted: true });
}

/** Also deletes the own prices that are planned for after `effectiveFrom`. */
export async function endOwnPrice(
  context: ServiceContext,
  input: PriceKey & RepricingChoice,
): Promise<void> {
  const versions = await listProductPriceVersions(context.transaction, input.productId);
  for (const version of listLaterVersions(versions, input)) await deletePrice(context, version);
  await savePrice(context, input);
}

export interface PricePreview extends PriceCorrection {
  /** The first date that the price covers. */
  fromDate: string;
  /** False if the price may cover deliveries older than those that the phone holds. */
  isComplete: boolean;
}

/** Counts the deliveries on this phone that `updatesDeliveries` would change. Writes nothing. */
export async function previewPrice(
  { transaction, now, today }: ServiceContext,
  input: PriceInput,
): Promise<PricePreview> {
  const payload = parseInput(priceVersionPayloadSchema, input);
  const rows = await loadPriceRows(createRowSource(transaction), payload);
  const { repricing } = planPriceChange(rows, payload, { now: new Date(now) });
  const { fromDate } = repricing;
  const retainedFrom = getEarliestRetainedDate(today);
  return {
    ...summarizeGroups(await listRepricedDeliveries(transaction, repricing)),
    fromDate,
    isComplete:
      fromDate >= retainedFrom || (rows.product.firstDeliveryDate ?? today) >= retainedFrom,
  };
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
