import { PURCHASE_TYPES } from '@domain/purchase';
import { isManualMovement } from '@domain/stockMovement';
import { SUPPLIER_ENTRY_TYPES } from '@domain/supplierEntry';
import type { SupplyLine } from '@domain/supplierOrder';

import { selectRows } from '../../../src/db/rows';
import * as services from '../../../src/services/suppliers';
import { recordEdit } from '../model/editOrder';
import { getEntry } from '../model/state';
import {
  pickAmountPaise,
  pickDate,
  pickId,
  pickName,
  pickQuantity,
  pickRow,
  reserveNextUuid,
  type ActionContext,
  type UserAction,
} from './picks';

export async function addSupplier(context: ActionContext): Promise<void> {
  await services.saveSupplier(context, { name: pickName(context) });
}

export async function changeCost(context: ActionContext): Promise<void> {
  const productId = await pickId(context, 'products');
  const effectiveFrom = pickDate(context, -3, 2);
  const costPaise = pickAmountPaise(context);
  await services.saveCost(context, { productId, effectiveFrom, costPaise });
  await context.recordIntent((model) => {
    if (recordEdit(model, `${productId} cost ${effectiveFrom}`))
      getEntry(model.products, productId).costs.set(effectiveFrom, costPaise);
  });
}

async function removeCost(context: ActionContext): Promise<void> {
  const { id, ...cost } = await pickRow(context, 'costVersions');
  await services.saveCost(context, { ...cost, isDeleted: true });
  await context.recordIntent((model) => {
    if (recordEdit(model, `${cost.productId} cost ${cost.effectiveFrom}`))
      getEntry(model.products, cost.productId).costs.delete(cost.effectiveFrom);
  });
}

async function pickSupply(
  context: ActionContext,
): Promise<{ supplierId: string; date: string; lines: SupplyLine[] }> {
  const productIds = new Set([
    await pickId(context, 'products'),
    await pickId(context, 'products'),
  ]);
  return {
    supplierId: await pickId(context, 'suppliers'),
    date: pickDate(context, -1, 0),
    lines: [...productIds].map((productId) => ({ productId, qty: pickQuantity(context) * 10 })),
  };
}

/** Two phones give the same receipt of one order the same id, so it counts once. */
async function recordPurchaseIntent(context: ActionContext): Promise<void> {
  const [item] = await context.listNewItems();
  if (item?.entity !== 'purchase') return;
  const { id, supplierId, type, date, lines } = item.payload;
  const goods = lines.map(({ productId, qty }) => ({
    productId,
    date,
    qty: type === 'receipt' ? qty : -qty,
  }));
  await context.recordIntent(({ supplierEntries }) => {
    if (!supplierEntries.has(id)) supplierEntries.set(id, { supplierId, goods, duePaise: 0 });
  });
}

async function orderGoods(context: ActionContext): Promise<void> {
  await services.saveSupplierOrder(context, await pickSupply(context));
}

async function receiveOrder(context: ActionContext): Promise<void> {
  await services.receiveAsOrdered(context, { orderId: await pickId(context, 'supplierOrders') });
  await recordPurchaseIntent(context);
}

async function recordPurchase(context: ActionContext): Promise<void> {
  const type = context.random.pickItem(PURCHASE_TYPES);
  await services.recordPurchase(context, { ...(await pickSupply(context)), type });
  await recordPurchaseIntent(context);
}

async function reversePurchase(context: ActionContext): Promise<void> {
  const purchase = context.random.pickItem(
    await selectRows(context.transaction, 'purchases', 'WHERE NOT isReversed'),
  );
  await services.reversePurchase(context, purchase);
  await context.recordIntent((model) => model.reversedIds.add(purchase.id));
}

async function paySupplier(context: ActionContext): Promise<void> {
  const id = context.createUuid();
  const supplierId = await pickId(context, 'suppliers');
  const type = context.random.pickItem(SUPPLIER_ENTRY_TYPES);
  const amountPaise = pickAmountPaise(context);
  await services.recordSupplierEntry(reserveNextUuid(context, id), {
    supplierId,
    type,
    amountPaise,
    date: context.today,
  });
  const duePaise = type === 'payment' ? -amountPaise : amountPaise;
  await context.recordIntent((model) =>
    model.supplierEntries.set(id, { supplierId, goods: [], duePaise }),
  );
}

async function reverseSupplierEntry(context: ActionContext): Promise<void> {
  const entry = context.random.pickItem(
    await selectRows(context.transaction, 'supplierEntries', 'WHERE NOT isReversed'),
  );
  await services.reverseSupplierEntry(context, entry);
  await context.recordIntent((model) => model.reversedIds.add(entry.id));
}

async function reverseStockMovement(context: ActionContext): Promise<void> {
  const movements = await selectRows(context.transaction, 'stockMovements');
  const { id } = context.random.pickItem(
    movements.filter(
      (movement) =>
        isManualMovement(movement) && !movements.some((other) => other.sourceId === movement.id),
    ),
  );
  await services.reverseStockMovement(context, id);
  await context.recordIntent((model) => model.reversedIds.add(id));
}

export const SUPPLIER_ACTIONS: UserAction[] = [
  { run: addSupplier, permission: 'manage_stock', weight: 1 },
  { run: changeCost, permission: 'manage_accounts', weight: 4 },
  { run: removeCost, permission: 'manage_accounts', weight: 1 },
  { run: orderGoods, permission: 'manage_stock', weight: 2 },
  { run: receiveOrder, permission: 'manage_stock', weight: 2 },
  { run: recordPurchase, permission: 'manage_stock', weight: 3 },
  { run: reversePurchase, permission: 'manage_stock', weight: 1 },
  { run: paySupplier, permission: 'manage_accounts', weight: 2 },
  { run: reverseSupplierEntry, permission: 'manage_accounts', weight: 1 },
  { run: reverseStockMovement, permission: 'manage_stock', weight: 1 },
];
