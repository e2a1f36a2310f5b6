import type { Payment } from '@domain/payment';
import type { Product } from '@domain/product';

import type { Reader, Transaction } from '../database';
import { listOutboxItems, type EntityPayload, type OutboxItem } from '../outbox';
import { findRow } from '../rows';
import { listProducts } from './masterData';

type PaymentSummary = Pick<Payment, 'amountPaise' | 'mode'>;

export interface SyncIssue {
  item: OutboxItem;
  /** The customer, product or route that the item is about. */
  subjectName: string | null;
  /** For a reversal, if the phone still has its payment. */
  reversedPayment?: PaymentSummary;
}

export interface SyncIssueList {
  issues: SyncIssue[];
  products: Product[];
}

async function findName(
  reader: Reader,
  table: 'customers' | 'members' | 'products' | 'routes' | 'suppliers',
  id: string | null | undefined,
): Promise<string | null> {
  const row = id ? await findRow(reader, table, id) : null;
  return row?.name ?? null;
}

async function findSubscriberName(
  reader: Reader,
  subscriptionId: string | undefined,
): Promise<string | null> {
  const subscription = subscriptionId
    ? await findRow(reader, 'subscriptions', subscriptionId)
    : null;
  return findName(reader, 'customers', subscription?.customerId);
}

export async function findSubjectName(
  reader: Reader,
  { entity, payload }: EntityPayload,
): Promise<string | null> {
  switch (entity) {
    case 'delivery':
    case 'payment':
    case 'paymentReversal':
    case 'paymentClaim':
    case 'dueFollowUp':
    case 'requestDecision':
    case 'returnableTxn':
    case 'depositEntry':
      return findName(reader, 'customers', payload.customerId);
    case 'customer':
      return payload.name ?? findName(reader, 'customers', payload.id);
    case 'subscription':
      return (
        (await findName(reader, 'customers', payload.customerId)) ??
        findSubscriberName(reader, payload.id)
      );
    case 'subscriptionVersion':
      return findSubscriberName(reader, payload.subscriptionId);
    case 'pause':
      return findSubscriberName(
        reader,
        ((await findRow(reader, 'pauses', payload.id)) ?? payload).subscriptionId,
      );
    case 'product':
      return payload.name ?? findName(reader, 'products', payload.id);
    case 'productIssue':
    case 'priceVersion':
    case 'costVersion':
    case 'stockMovement':
      return findName(reader, 'products', payload.productId);
    case 'stockReversal':
      return findName(
        reader,
        'products',
        (await findRow(reader, 'stockMovements', payload.movementId))?.productId,
      );
    case 'supplier':
      return payload.name ?? findName(reader, 'suppliers', payload.id);
    case 'supplierOrder':
    case 'purchase':
    case 'supplierEntry':
      return findName(reader, 'suppliers', payload.supplierId);
    case 'alert':
      return findName(reader, 'products', (await findRow(reader, 'alerts', payload.id))?.productId);
    case 'expense':
    case 'settlement':
      return findName(reader, 'members', payload.memberId);
    case 'route':
      return payload.name ?? findName(reader, 'routes', payload.id);
    case 'stopOrder':
    case 'holiday':
      return findName(reader, 'routes', payload.routeId);
  }
}

/** Call before rows leave the phone: an item that is rejected later still needs their names. */
export async function saveSubjectNames(transaction: Transaction): Promise<void> {
  for (const state of ['queued', 'rejected'] as const) {
    for (const item of await listOutboxItems(transaction, state)) {
      if (item.subjectName !== null) continue;
      await transaction.run('UPDATE outbox SET subjectName = ? WHERE clientId = ?', [
        await findSubjectName(transaction, item),
        item.clientId,
      ]);
    }
  }
}

/** A payment that was rejected too is only among `rejectedItems`. */
async function findReversedPayment(
  reader: Reader,
  { entity, payload }: EntityPayload,
  rejectedItems: readonly OutboxItem[],
): Promise<PaymentSummary | undefined> {
  if (entity !== 'paymentReversal') return undefined;
  const rejectedPayment = rejectedItems
    .flatMap((item) => (item.entity === 'payment' ? item.payload : []))
    .find(({ id }) => id === payload.paymentId);
  return (await findRow(reader, 'payments', payload.paymentId)) ?? rejectedPayment;
}

export async function listSyncIssues(reader: Reader): Promise<SyncIssueList> {
  const issues: SyncIssue[] = [];
  const items = await listOutboxItems(reader, 'rejected');
  for (const item of items) {
    issues.push({
      item,
      subjectName: item.subjectName ?? (await findSubjectName(reader, item)),
      reversedPayment: await findReversedPayment(reader, item, items),
    });
  }
  return { issues, products: await listProducts(reader) };
}
