import type { Delivery } from '@domain/delivery';
import { hasPermission } from '@domain/permissions';

import { listCustomerDays } from '../../../src/db/queries/customerDays';
import { getRow, selectRows } from '../../../src/db/rows';
import { orderBasket, sellBasket, type Basket } from '../../../src/services/basket';
import { changeDayItem } from '../../../src/services/dayChanges';
import { editLines, planEmpties } from '../../../src/services/deliveries';
import { recordPayment } from '../../../src/services/ledger';
import { listDeliveryLines } from '../../support/deliveryLines';
import { ROUND_OFF_LIMIT_PAISE } from '../model/accounts';
import { sumValues } from '../model/state';
import {
  pickAmountPaise,
  pickDate,
  pickId,
  pickQuantity,
  reserveNextUuid,
  type ActionContext,
  type UserAction,
} from './picks';
import { listRoundLines, pickStopLines, recordPaymentIntent } from './roundActions';

async function pickBasket(context: ActionContext, stopLines: readonly Delivery[]): Promise<Basket> {
  const { random, transaction, memberId } = context;
  const { customerId, date, shift } = random.pickItem(stopLines);
  const canSetRate = hasPermission(
    await getRow(transaction, 'members', memberId),
    'manage_catalogue',
  );
  const products = await selectRows(transaction, 'products', 'WHERE active');
  const items = Array.from({ length: random.getInteger(1, 2) }, () => ({
    productId: random.pickItem(products).id,
    quantity: pickQuantity(context),
    salePricePaise: canSetRate && random.getBoolean() ? pickAmountPaise(context) : undefined,
  }));
  return { customerId, date, shift, items };
}

async function sellAtDoor(context: ActionContext): Promise<void> {
  const { random } = context;
  const stopLines = await pickStopLines(context);
  const basket = await pickBasket(context, stopLines);
  const pendingLines = random.getBoolean()
    ? stopLines.filter((line) => line.status === 'pending')
    : [];
  const payment = random.getBoolean()
    ? { mode: 'cash' as const, amountPaise: pickAmountPaise(context) }
    : undefined;
  const id = context.createUuid();
  await sellBasket(reserveNextUuid(context, id), { ...basket, pendingLines, payment });
  if (payment) await recordPaymentIntent(context, id, { ...basket, ...payment });
}

async function orderAtDoor(context: ActionContext): Promise<void> {
  const basket = await pickBasket(context, await pickStopLines(context));
  await orderBasket(context, { ...basket, date: pickDate(context, 0, 2) });
}

async function changeEmpties(context: ActionContext): Promise<void> {
  const { random, transaction } = context;
  const products = await selectRows(transaction, 'products', 'WHERE exchangesContainers');
  const line = random.pickItem(
    (await listRoundLines(context)).filter(
      ({ productId, status }) =>
        status !== 'skipped' && products.some(({ id }) => id === productId),
    ),
  );
  if (line.status === 'delivered') {
    await editLines(context, [{ line, returnedCount: random.getInteger(0, 2) }]);
  } else {
    const difference = random.pickItem([-1, 1]);
    await planEmpties(context, { line, shownCount: 1, difference, maxCount: 2 });
  }
}

/** Taps None, −, + or Undo on Tomorrow. The round must then show the quantity that was meant. */
async function changeDay(context: ActionContext): Promise<void> {
  const { random, transaction } = context;
  const date = pickDate(context, 0, 2);
  const days = await listCustomerDays(transaction, date, [await pickId(context, 'customers')]);
  const key = random.pickItem(days.flatMap((day) => day.items).filter((item) => !item.isMarked));
  const quantity = random.pickItem([-1, -0.5, 0.5, 1]);
  const [change, expectedQuantity] = random.pickItem([
    [{ kind: 'none' }, 0],
    [{ kind: 'add', quantity }, Math.max(0, key.quantity + quantity)],
    ...(key.quantity === key.regularQty ? [] : [[{ kind: 'reset' }, key.regularQty] as const]),
  ] as const);

  await changeDayItem(context, { key, change });
  const lines = (await listDeliveryLines(transaction, date)).filter(
    ({ customerId, productId, shift }) =>
      customerId === key.customerId && productId === key.productId && shift === key.shift,
  );
  const shownQuantity = sumValues(lines, (line) => line.expectedQty + line.extraQty);
  if (shownQuantity !== expectedQuantity)
    throw new Error(
      `shownQuantity (${shownQuantity}) is not ${expectedQuantity} after ${change.kind}`,
    );

  for (const { entity, payload } of await context.listNewItems()) {
    if (entity !== 'pause') continue;
    const { id, subscriptionId } = payload;
    await context.recordIntent((model) =>
      subscriptionId
        ? model.pauses.set(id, { subscriptionId, fromDate: date, toDate: date })
        : model.pauses.delete(id),
    );
  }
}

async function payWithRoundOff(context: ActionContext): Promise<void> {
  const { random, transaction, today } = context;
  const { id: customerId, balancePaise } = random.pickItem(
    await selectRows(transaction, 'customers', 'WHERE balancePaise > ?', [ROUND_OFF_LIMIT_PAISE]),
  );
  const roundOffPaise = random.getInteger(1, ROUND_OFF_LIMIT_PAISE);
  const payment = { customerId, roundOffPaise, amountPaise: (balancePaise ?? 0) - roundOffPaise };
  const id = await recordPayment(context, { ...payment, mode: 'cash', date: today });
  await recordPaymentIntent(context, id, payment);
}

export const DOOR_ACTIONS: UserAction[] = [
  { run: sellAtDoor, permission: 'mark_deliveries', weight: 4 },
  { run: orderAtDoor, permission: 'mark_deliveries', weight: 1 },
  { run: changeEmpties, permission: 'mark_deliveries', weight: 3 },
  { run: changeDay, permission: 'manage_subscriptions', weight: 6 },
  { run: payWithRoundOff, permission: 'view_dues', weight: 4 },
];
