import { createDeleteEffect, type Change } from './changes.ts';
import { loadCommitments, type Commitments } from './commitments.ts';
import type { Delivery } from './delivery.ts';
import { isCancelledLine } from './deliveryLines.ts';
import { HttpError } from './httpError.ts';
import type { Product } from './product.ts';
import type { SyncedTable } from './syncProtocol.ts';
import type { RowSource } from './writes.ts';

// A product that was used keeps its packaging, and cannot be deleted.

/** Deliveries and stock movements count packs, so these fields give them their meaning. */
export const PACKAGING_KEYS = ['unit', 'packSize', 'returnableType'] as const;

export function changesPackaging(stored: Product, fields: Partial<Product>): boolean {
  return PACKAGING_KEYS.some((key) => fields[key] !== undefined && fields[key] !== stored[key]);
}

/** A line that is due by `today` counts, because a phone may hold its unsynced mark. */
export function hasHistory(
  product: Product,
  { subscriptions, orders }: Commitments,
  today: string,
): boolean {
  return (
    product.firstDeliveryDate !== null ||
    product.stockBalance !== 0 ||
    subscriptions.some((subscription) => subscription.startDate <= today) ||
    orders.some((order) => order.date <= today)
  );
}

export function createInUseError(productId: string, advice: string): HttpError {
  return new HttpError(409, 'PRODUCT_IN_USE', `product ${productId} is in use: ${advice}`);
}

function isUnmarkedCancelledOrder(line: Delivery): boolean {
  return line.subscriptionId === null && isCancelledLine(line) && line.marks === null;
}

export async function isProductUnused(source: RowSource, product: Product): Promise<boolean> {
  const filter = { productId: product.id };
  // In this order, no check reads the long history of a product that is in use.
  return (
    product.firstDeliveryDate === null &&
    product.stockBalance === 0 &&
    (await loadCommitments(source, filter)).subscriptions.length === 0 &&
    (await source.listRows('deliveries', filter)).every(isUnmarkedCancelledOrder) &&
    (await source.listRows('stockMovements', filter)).length === 0 &&
    !(await source.listRows('purchases', {})).some(({ lines }) =>
      lines.some((line) => line.productId === product.id),
    )
  );
}

export interface DeletionRows {
  isUnused: boolean;
  dependents: { table: SyncedTable; id: string }[];
}

export async function loadDeletionRows(source: RowSource, product: Product): Promise<DeletionRows> {
  if (!(await isProductUnused(source, product))) return { isUnused: false, dependents: [] };
  const dependents: DeletionRows['dependents'] = [];
  for (const table of [
    'deliveries',
    'priceVersions',
    'costVersions',
    'holidays',
    'productIssues',
    'alerts',
  ] as const) {
    const rows = await source.listRows(table, { productId: product.id });
    dependents.push(...rows.map(({ id }) => ({ table, id })));
  }
  return { isUnused: true, dependents };
}

export function planDeletion(productId: string, { isUnused, dependents }: DeletionRows): Change[] {
  if (!isUnused) throw createInUseError(productId, 'send active: false instead of isDeleted');
  return [
    ...dependents.map(({ table, id }) => createDeleteEffect(table, id)),
    createDeleteEffect('products', productId),
  ];
}
