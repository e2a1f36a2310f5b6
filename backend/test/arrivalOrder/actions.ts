import { randomUUID } from 'node:crypto';
import { addDays } from '../../src/domain/dates.ts';
import type { Delivery } from '../../src/domain/delivery.ts';
import { isQuantityOnly } from '../../src/domain/markRanking.ts';
import { listMarks, type LineChange } from '../../src/domain/marks.ts';
import type { Terms } from '../../src/domain/terms.ts';
import type { OfflinePhone } from './offlinePhone.ts';

export const ROUND_DATE = '2026-11-01';
const date = ROUND_DATE;

// An action picks one by its `count`, so that two phones' edits differ. The round is on a Sunday.
const END_DATES = ['2026-10-31', '2026-11-05', null];
const PATTERNS: Partial<Terms>[] = [
  { pattern: 'weekdays', weekdays: [3] },
  { pattern: 'weekdays', weekdays: [0] },
  { pattern: 'daily' },
];

/** A customer who takes `productId` daily. Nobody else uses their products. */
export interface Stop {
  customerId: string;
  subscriptionId: string;
  productId: string;
  /** For one-off orders. It starts unused, so it can be deleted. */
  orderProductId: string;
}

/** Every action has every field, and reads the ones that it needs. */
export interface ActionInput extends Stop {
  phone: OfflinePhone;
  /** One of the lines that the phone shows at the stop. */
  line: Delivery | undefined;
  /** From 1 to 3. */
  count: number;
  markedAt: string;
}

function changeLine(
  { phone, line, markedAt }: ActionInput,
  change: Partial<LineChange>,
  markSource: 'manual' | 'bulk' = 'manual',
): void {
  if (!line) return;
  const { id, customerId, subscriptionId, productId, expectedQty, extraQty, markId } = line;
  const lines = [
    { id, subscriptionId, productId, expectedQty, extraQty, seenMarkId: markId, ...change },
  ];
  phone.enqueueDelivery({ customerId, date, markedAt, markSource, lines });
}

function changePendingLine(...[input, ...rest]: Parameters<typeof changeLine>): void {
  if (input.line?.status === 'pending') changeLine(input, ...rest);
}

function addOrder(input: ActionInput, status?: 'delivered'): void {
  const { phone, customerId, orderProductId: productId, count: expectedQty, markedAt } = input;
  const lines = [{ id: randomUUID(), productId, expectedQty, status, seenMarkId: null }];
  phone.enqueueDelivery({ customerId, date, markedAt, lines });
}

function buildEntry({ customerId }: ActionInput) {
  return { id: randomUUID(), customerId, date };
}

function recordBottles(input: ActionInput, counts: object) {
  return input.phone.enqueueWrite('returnableTxn', {
    ...buildEntry(input),
    type: 'bottle',
    ...counts,
  });
}

function recordDeposit(input: ActionInput, kind: 'received' | 'refunded' | 'applied') {
  const amountPaise = input.count * 10_000;
  return input.phone.enqueueWrite('depositEntry', { ...buildEntry(input), kind, amountPaise });
}

type Actions = Record<string, (input: ActionInput) => unknown>;

export const MARK_ACTIONS = {
  deliverLine: (input) => changeLine(input, { status: 'delivered', extraQty: input.count - 1 }),
  exchangeEmpties: (input) =>
    changeLine(input, { status: 'delivered', returnedCount: input.count }),
  skipLine: (input) => changeLine(input, { status: 'skipped' }),
  markRest: (input) => changePendingLine(input, { status: 'delivered' }, 'bulk'),
  setQuantity: (input) => changePendingLine(input, { extraQty: input.count - 1 }),
  undoMark(input) {
    const marks = input.line ? listMarks(input.line) : [];
    const mark = marks.findLast((candidate) => !isQuantityOnly(candidate));
    if (mark) changeLine(input, { status: 'pending', withdrawnMarkIds: [mark.id] });
  },
  placeOrder: (input) => addOrder(input),
  sellProduct: (input) => addOrder(input, 'delivered'),
  cancelOrder(input) {
    if (!input.line?.subscriptionId) changePendingLine(input, { expectedQty: 0, extraQty: 0 });
  },
} satisfies Actions;

export const EDIT_ACTIONS = {
  pauseSubscription: ({ phone, subscriptionId }) =>
    phone.enqueueWrite('pause', { id: randomUUID(), subscriptionId, fromDate: date }),
  async resumeSubscription({ phone, subscriptionId }) {
    for (const { id } of phone.listRows('pauses', { subscriptionId }))
      await phone.enqueueWrite('pause', { id, isDeleted: true });
  },
  addHoliday: ({ phone, productId }) =>
    phone.enqueueWrite('holiday', { id: randomUUID(), productId, fromDate: date, toDate: date }),
  async postponePause({ phone, subscriptionId, count }) {
    for (const { id } of phone.listRows('pauses', { subscriptionId }))
      await phone.enqueueWrite('pause', { id, fromDate: addDays(date, count - 1) });
  },
  setEndDate: ({ phone, subscriptionId: id, count }) =>
    phone.enqueueWrite('subscription', { id, endDate: END_DATES[count - 1] }),
  changeQuantity: ({ phone, subscriptionId, count }) =>
    phone.enqueueWrite('subscriptionVersion', {
      subscriptionId,
      effectiveFrom: date,
      quantity: count + 1,
    }),
  changePattern: ({ phone, subscriptionId, count }) =>
    phone.enqueueWrite('subscriptionVersion', {
      subscriptionId,
      effectiveFrom: date,
      ...PATTERNS[count - 1],
    }),
  removeChange: ({ phone, subscriptionId }) =>
    phone.enqueueWrite('subscriptionVersion', {
      subscriptionId,
      effectiveFrom: date,
      isDeleted: true,
    }),
  changePrice: ({ phone, productId, count, markedAt: enteredAt }) =>
    phone.enqueueWrite('priceVersion', {
      productId,
      effectiveFrom: date,
      pricePaise: 6000 + count * 500,
      enteredAt,
      updatesDeliveries: true,
    }),
  editProduct: ({ phone, productId: id, count, markedAt: enteredAt }) =>
    phone.enqueueWrite('product', {
      id,
      name: `Milk ${count}`,
      pricePaise: 5000 + count * 100,
      actionDate: date,
      enteredAt,
      updatesDeliveries: true,
    }),
  renameCustomer: ({ phone, customerId: id, count }) =>
    phone.enqueueWrite('customer', { id, name: `Asha ${count}` }),
  activateCustomer: ({ phone, customerId: id }) =>
    phone.listRows('customers', { id, active: false }).length > 0 &&
    phone.enqueueWrite('customer', { id, active: true, actionDate: date }),
  deactivateCustomer: ({ phone, customerId: id }) =>
    phone.enqueueWrite('customer', { id, active: false, actionDate: date }),
  deactivateProduct: ({ phone, productId, orderProductId, count }) =>
    phone.enqueueWrite('product', {
      id: count === 1 ? productId : orderProductId,
      active: false,
      actionDate: date,
    }),
  deleteCustomer: ({ phone, customerId: id }) =>
    phone.enqueueWrite('customer', { id, isDeleted: true, actionDate: date }),
  deleteProduct: ({ phone, orderProductId: id }) =>
    phone.enqueueWrite('product', { id, isDeleted: true }),
} satisfies Actions;

export const ENTRY_ACTIONS = {
  returnBottles: (input) => recordBottles(input, { returned: input.count }),
  issueBottles: (input) => recordBottles(input, { issued: input.count }),
  chargeLoss: (input) => recordBottles(input, { lost: input.count, chargePaise: 2000 }),
  receiveDeposit: (input) => recordDeposit(input, 'received'),
  refundDeposit: (input) => recordDeposit(input, 'refunded'),
  applyDeposit: (input) => recordDeposit(input, 'applied'),
  collectCash: (input) =>
    input.phone.enqueueWrite('payment', {
      ...buildEntry(input),
      mode: 'cash',
      amountPaise: input.count * 5000,
    }),
  async undoCash({ phone, customerId }) {
    const [payment] = phone.listRows('payments', {
      customerId,
      recordedBy: phone.memberId,
      reversalReason: null,
    });
    if (payment)
      await phone.enqueueWrite('paymentReversal', {
        paymentId: payment.id,
        customerId,
        reason: 'Undo',
      });
  },
} satisfies Actions;

export const ACTIONS = { ...MARK_ACTIONS, ...EDIT_ACTIONS, ...ENTRY_ACTIONS };
