import { findCostVersion } from '@domain/costVersion';
import { getEarlierDate } from '@domain/dates';
import type { PayloadInput } from '@domain/entities';
import type { Product } from '@domain/product';
import { getNextReceiptId, listOutstandingLines } from '@domain/purchase';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import { hasFields, pickChangedFields } from '@domain/writes';

import { listCostVersions, listPurchases } from '../db/queries/suppliers';
import { findRow, getRow } from '../db/rows';
import { enqueueChanges, enqueueEdit, enqueueWrite, type ServiceContext } from './serviceContext';

/** Without `id`, creates a supplier. Returns its id. */
export async function saveSupplier(
  context: ServiceContext,
  { id = context.createUuid(), ...fields }: Partial<PayloadInput<'supplier'>>,
): Promise<string> {
  const stored = await findRow(context.transaction, 'suppliers', id);
  const changedFields = pickChangedFields(fields, stored ?? {});
  if (hasFields(changedFields)) await enqueueWrite(context, 'supplier', { ...changedFields, id });
  return id;
}

export function saveCost(
  context: ServiceContext,
  input: PayloadInput<'costVersion'>,
): Promise<void> {
  return enqueueWrite(context, 'costVersion', input);
}

interface SupplyTerms extends Pick<Product, 'id' | 'supplierId' | 'packsPerCrate'> {
  /** Null leaves the costs as they are. */
  costPaise: number | null;
  effectiveFrom: string;
}

export async function saveSupplyTerms(
  context: ServiceContext,
  { costPaise, effectiveFrom, ...fields }: SupplyTerms,
): Promise<void> {
  const product = await getRow(context.transaction, 'products', fields.id);
  await enqueueEdit(context, 'product', fields, product);
  const versions = await listCostVersions(context.transaction, product.id);
  if (costPaise === null || costPaise === findCostVersion(versions, effectiveFrom)?.costPaise)
    return;
  await saveCost(context, { productId: product.id, effectiveFrom, costPaise });
}

export function saveSupplierOrder(
  context: ServiceContext,
  input: PayloadInput<'supplierOrder'>,
): Promise<void> {
  return enqueueWrite(context, 'supplierOrder', input);
}

/** An order can be received on the day before its date, so the phone must hold that day too. */
export function areReceiptsRetained(orderDate: string, today: string): boolean {
  return orderDate > getEarliestRetainedDate(today);
}

export async function recordPurchase(
  context: ServiceContext,
  input: Omit<PayloadInput<'purchase'>, 'id' | 'isReversed'>,
): Promise<void> {
  const order = { supplierId: input.supplierId, date: input.orderDate ?? input.date };
  const canDeriveId = input.type === 'receipt' && areReceiptsRetained(order.date, context.today);
  const id = canDeriveId
    ? getNextReceiptId(await listPurchases(context.transaction), order)
    : context.createUuid();
  await enqueueWrite(context, 'purchase', { ...input, id });
}

interface OrderReceipt {
  orderId: string;
  /** Products that another receipt has already put into stock. Their lines are closed with 0. */
  recordedProductIds?: readonly string[];
}

/** Receives the lines that are still outstanding, so a second call does nothing. */
export async function receiveAsOrdered(
  context: ServiceContext,
  { orderId, recordedProductIds = [] }: OrderReceipt,
): Promise<void> {
  const order = await getRow(context.transaction, 'supplierOrders', orderId);
  const lines = listOutstandingLines(await listPurchases(context.transaction), order);
  if (lines.length === 0) return;
  const { supplierId, date: orderDate } = order;
  await recordPurchase(context, {
    supplierId,
    type: 'receipt',
    date: getEarlierDate(orderDate, context.today),
    orderDate,
    lines: lines.map((line) =>
      recordedProductIds.includes(line.productId) ? { ...line, qty: 0 } : line,
    ),
  });
}

export function reversePurchase(
  context: ServiceContext,
  { id, supplierId, type, date, lines }: PayloadInput<'purchase'>,
): Promise<void> {
  return enqueueWrite(context, 'purchase', { id, supplierId, type, date, lines, isReversed: true });
}

export function recordSupplierEntry(
  context: ServiceContext,
  input: Omit<PayloadInput<'supplierEntry'>, 'id' | 'isReversed'>,
): Promise<void> {
  return enqueueWrite(context, 'supplierEntry', { ...input, id: context.createUuid() });
}

export function reverseSupplierEntry(
  context: ServiceContext,
  { id, supplierId, type, date, amountPaise, note }: PayloadInput<'supplierEntry'>,
): Promise<void> {
  const entry = { id, supplierId, type, date, amountPaise, note };
  return enqueueWrite(context, 'supplierEntry', { ...entry, isReversed: true });
}

export async function reverseStockMovement(
  context: ServiceContext,
  movementId: string,
): Promise<void> {
  const payload = { movementId };
  // Only the server can plan the reversal of a movement that is older than those the phone holds.
  if (await findRow(context.transaction, 'stockMovements', movementId))
    await enqueueWrite(context, 'stockReversal', payload);
  else await enqueueChanges(context, 'stockReversal', [{ payload, effects: [] }]);
}
