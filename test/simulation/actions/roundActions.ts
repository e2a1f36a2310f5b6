import type { Delivery } from '@domain/delivery';
import { DEPOSIT_ENTRY_KINDS, SKIP_REASONS } from '@domain/enums';

import { listStockedProducts } from '../../../src/db/queries/stock';
import { markAlertRead, recordStockMovement } from '../../../src/services/catalogue';
import {
  addOrder,
  editLines,
  markRestDelivered,
  markStop,
  undoMarkRest,
  undoStop,
} from '../../../src/services/deliveries';
import { recordDepositEntry, recordPayment, recordReturnables } from '../../../src/services/ledger';
import { listDeliveryLines } from '../../support/deliveryLines';
import { addPayment } from '../model/accounts';
import type { AccountEntry } from '../model/state';
import {
  pickAmountPaise,
  pickDate,
  pickId,
  pickQuantity,
  reserveNextUuid,
  type ActionContext,
  type UserAction,
} from './picks';

// These actions record no intent for a mark: `createMarkIntent` reads it from the queued item.

/** Mostly today's, so that phones often mark the same line. */
export function listRoundLines(context: ActionContext): Promise<Delivery[]> {
  const date = context.random.getBoolean(0.7) ? context.today : pickDate(context, -5, 1);
  return listDeliveryLines(context.transaction, date);
}

export async function pickStopLines(context: ActionContext): Promise<Delivery[]> {
  const lines = await listRoundLines(context);
  const { customerId } = context.random.pickItem(lines);
  return lines.filter((line) => line.customerId === customerId);
}

async function pickEntry(context: ActionContext): Promise<{ customerId: string; date: string }> {
  return { customerId: await pickId(context, 'customers'), date: context.today };
}

async function deliverStop(context: ActionContext): Promise<void> {
  await markStop(context, { lines: await pickStopLines(context), status: 'delivered' });
}

async function skipStop(context: ActionContext): Promise<void> {
  const skipReason = context.random.pickItem(SKIP_REASONS);
  await markStop(context, { lines: await pickStopLines(context), status: 'skipped', skipReason });
}

async function undoMark(context: ActionContext): Promise<void> {
  await undoStop(context, { lines: await pickStopLines(context) });
}

async function markRest(context: ActionContext): Promise<void> {
  await markRestDelivered(context, { lines: await listRoundLines(context) });
}

async function withdrawMarkRest(context: ActionContext): Promise<void> {
  await undoMarkRest(context, { lines: await listRoundLines(context) });
}

async function changeExtra(context: ActionContext): Promise<void> {
  const { random, transaction } = context;
  const lines = random.getBoolean()
    ? listRoundLines(context)
    : listDeliveryLines(transaction, pickDate(context, 1, 3));
  const line = random.pickItem(await lines);
  await editLines(context, [{ line, extraQty: pickQuantity(context) - 1 }]);
}

async function placeOrder(context: ActionContext): Promise<void> {
  await addOrder(context, {
    customerId: await pickId(context, 'customers'),
    productId: await pickId(context, 'products'),
    date: pickDate(context, -1, 1),
    quantity: pickQuantity(context),
    isDelivered: context.random.getBoolean(),
  });
}

async function withdrawOrder(context: ActionContext): Promise<void> {
  const orders = (await listRoundLines(context)).filter((line) => line.subscriptionId === null);
  const line = context.random.pickItem(orders);
  const status = line.status === 'pending' ? undefined : 'pending';
  await editLines(context, [{ line, status, expectedQty: 0, extraQty: 0 }]);
}

async function recordEntry(context: ActionContext, entry: AccountEntry): Promise<void> {
  const [item] = await context.listNewItems();
  if (!item || !('id' in item.payload)) throw new Error('the action queued no entry');
  const { id } = item.payload;
  await context.recordIntent((model) => model.entries.set(id, { ...entry, date: context.date }));
}

export function recordPaymentIntent(
  { recordIntent, memberId, date }: ActionContext,
  id: string,
  payment: { customerId: string; amountPaise: number; roundOffPaise?: number },
): Promise<void> {
  return recordIntent((model) => addPayment(model, id, { ...payment, memberId, date }));
}

async function returnBottles(context: ActionContext): Promise<void> {
  const entry = await pickEntry(context);
  const returned = context.random.getInteger(1, 3);
  await recordReturnables(context, [{ ...entry, type: 'bottle', returned }]);
  await recordEntry(context, { ...entry, bottleCount: -returned });
}

async function chargeLostBottle(context: ActionContext): Promise<void> {
  const entry = await pickEntry(context);
  const chargePaise = pickAmountPaise(context);
  await recordReturnables(context, [{ ...entry, type: 'bottle', lost: 1, chargePaise }]);
  await recordEntry(context, { ...entry, bottleCount: -1, balancePaise: chargePaise });
}

async function collectCash(context: ActionContext): Promise<void> {
  const entry = await pickEntry(context);
  const amountPaise = pickAmountPaise(context);
  const id = await recordPayment(context, { ...entry, mode: 'cash', amountPaise });
  await recordPaymentIntent(context, id, { ...entry, amountPaise });
}

async function changeDeposit(context: ActionContext): Promise<void> {
  const entry = await pickEntry(context);
  const kind = context.random.pickItem(DEPOSIT_ENTRY_KINDS);
  const amountPaise = pickAmountPaise(context);
  await recordDepositEntry(context, { ...entry, kind, amountPaise });
  const depositPaise = kind === 'received' ? amountPaise : -amountPaise;
  const cash = { memberId: context.memberId, date: context.date, amountPaise };
  await recordEntry(context, {
    ...entry,
    depositPaise,
    cash: kind === 'received' ? cash : undefined,
    balancePaise: kind === 'applied' ? -amountPaise : 0,
  });
}

async function moveStock(context: ActionContext): Promise<void> {
  const qty = context.random.getInteger(-5, 10);
  const { id: productId } = context.random.pickItem(await listStockedProducts(context.transaction));
  const entry = { productId, qty, date: pickDate(context, -9, 0) };
  const id = context.createUuid();
  await recordStockMovement(reserveNextUuid(context, id), {
    ...entry,
    type: qty > 0 ? 'inward' : 'adjust',
  });
  await context.recordIntent((model) => model.stockEntries.set(id, entry));
}

async function readAlert(context: ActionContext): Promise<void> {
  await markAlertRead(context, await pickId(context, 'alerts'));
}

export const ROUND_ACTIONS: UserAction[] = [
  { run: deliverStop, permission: 'mark_deliveries', weight: 12 },
  { run: skipStop, permission: 'mark_deliveries', weight: 4 },
  { run: undoMark, permission: 'mark_deliveries', weight: 4 },
  { run: markRest, permission: 'mark_deliveries', weight: 4 },
  { run: withdrawMarkRest, permission: 'mark_deliveries', weight: 2 },
  { run: changeExtra, permission: 'mark_deliveries', weight: 8 },
  { run: placeOrder, permission: 'mark_deliveries', weight: 3 },
  { run: withdrawOrder, permission: 'mark_deliveries', weight: 2 },
  { run: returnBottles, permission: 'mark_deliveries', weight: 4 },
  { run: chargeLostBottle, permission: 'manage_payments', weight: 1 },
  { run: collectCash, permission: 'collect_cash', weight: 5 },
  { run: changeDeposit, permission: 'manage_payments', weight: 3 },
  { run: moveStock, permission: 'manage_stock', weight: 2 },
  { run: readAlert, permission: 'manage_stock', weight: 1 },
];
