import { randomUUID } from 'node:crypto';
import type { OutboxEntity, PayloadInput } from '../../src/domain/entities.ts';
import { buildOrderRequest, TODAY, type RowIds } from './populatedBusiness.ts';
import type { SampleRequest } from './sampleRequest.ts';

type ItemSample = {
  [Entity in OutboxEntity]: Omit<SampleRequest, 'title' | 'build'> & {
    entity: Entity;
    variant?: string;
    build: (ids: RowIds) => PayloadInput<Entity>;
  };
}[OutboxEntity];

const NEXT_WEEK = '2026-11-08';
const DATE_RANGE = { fromDate: NEXT_WEEK, toDate: NEXT_WEEK };
const PRODUCT = {
  name: 'Ghee',
  category: 'Dairy',
  unit: 'kg',
  packSize: 1,
  quantityStep: 1,
  returnableType: 'none',
  lowStockThreshold: 1,
  tracksStock: true,
  hsnCode: '0405',
  gstRatePercent: 5,
  active: true,
  pricePaise: 70_000,
  actionDate: TODAY,
} as const;
const CUSTOMER = {
  name: 'Meera Iyer',
  phone: '9822000001',
  addressLine: 'Flat 1',
  landmark: 'Temple',
  notes: 'Ring twice',
  language: 'mr',
  gstin: '27AAPFU0939F1ZV',
  active: true,
  actionDate: TODAY,
} as const;

function buildSubscription({ customerId, productId }: RowIds): PayloadInput<'subscription'> {
  return {
    id: randomUUID(),
    customerId,
    productId,
    quantity: 1,
    pattern: 'weekdays',
    weekdays: [1],
    customDates: [NEXT_WEEK],
    shift: 'evening',
    startDate: NEXT_WEEK,
    endDate: NEXT_WEEK,
  };
}

function buildStop({ customerId, productId }: RowIds, line: object): PayloadInput<'delivery'> {
  const mark = {
    status: 'delivered',
    shift: 'morning',
    expectedQty: 1,
    extraQty: 2,
    skipReason: null,
    seenMarkId: null,
  } as const;
  const lines = [{ id: randomUUID(), productId, ...mark, ...line }];
  return {
    customerId,
    date: TODAY,
    markId: randomUUID(),
    markedAt: `${TODAY}T06:00:00+05:30`,
    markSource: 'manual',
    lines,
  };
}

function buildEntry({ customerId }: RowIds, id: string = randomUUID()) {
  return { id, customerId, date: TODAY };
}

// prettier-ignore
export const ITEM_SAMPLES: ItemSample[] = [
  { entity: 'product', access: ['manage_catalogue'], build: (ids) => ({ id: ids.productId, ...PRODUCT, correctsPackaging: true }) },
  { entity: 'priceVersion', access: ['manage_catalogue'], build: ({ productId, customerId }) => ({ productId, customerId, effectiveFrom: TODAY, pricePaise: 5000, weekdayPricesPaise: Array(7).fill(5000), movesCustomerPrices: false, isDeleted: false }) },
  { entity: 'route', access: ['manage_routes'], build: (ids) => ({ id: ids.routeId, name: 'Kothrud', assigneeMemberId: ids.memberId, assumeDelivered: true, actionDate: TODAY }) },
  { entity: 'route', variant: 'deleted', access: ['manage_routes'], ignoresUnknownIds: true, build: (ids) => ({ id: ids.routeId, isDeleted: true }) },
  { entity: 'stopOrder', access: ['manage_routes'], ignoresUnknownIds: true, build: ({ routeId, customerId }) => ({ routeId, customerIds: [customerId] }) },

  { entity: 'customer', variant: 'new', access: ['manage_customers'], build: ({ routeId }) => ({ id: randomUUID(), ...CUSTOMER, routeId, openingContainers: { bottle: 1 } }) },
  { entity: 'customer', variant: 'after a stop', access: ['manage_customers'], ignoresUnknownIds: true, build: (ids) => ({ id: ids.otherCustomerId, afterCustomerId: ids.customerId }) },
  { entity: 'customer', variant: 'moved', access: ['manage_customers'], build: (ids) => ({ id: ids.customerId, name: 'Meera Iyer', routeId: ids.otherRouteId }) },
  { entity: 'customer', variant: 'with an opening balance', access: ['manage_customers', 'manage_payments'], build: ({ routeId }) => ({ id: randomUUID(), name: 'Meera Iyer', routeId, openingBalancePaise: 500, depositPaise: 500 }) },
  { entity: 'customer', variant: 'with a monthly charge', access: ['manage_customers', 'manage_payments'], alternativeFlags: ['manage_billing'], build: (ids) => ({ id: ids.customerId, name: 'Meera Iyer', monthlyChargePaise: 500 }) },

  { entity: 'subscription', variant: 'new', access: ['manage_subscriptions'], build: buildSubscription },
  { entity: 'subscription', variant: 'corrected', access: ['manage_subscriptions'], build: (ids) => ({ ...buildSubscription(ids), id: ids.subscriptionId }) },
  { entity: 'subscription', variant: 'ended', access: ['manage_subscriptions'], build: (ids) => ({ id: ids.subscriptionId, endDate: NEXT_WEEK }) },
  { entity: 'subscriptionVersion', access: ['manage_subscriptions'], build: ({ subscriptionId, productId }) => ({ subscriptionId, productId, quantity: 2, pattern: 'weekdays', weekdays: [1], shift: 'evening', effectiveFrom: NEXT_WEEK }) },
  { entity: 'pause', variant: 'new', access: ['manage_subscriptions'], build: ({ subscriptionId }) => ({ id: randomUUID(), subscriptionId, ...DATE_RANGE }) },
  { entity: 'pause', variant: 'deleted', access: ['manage_subscriptions'], ignoresUnknownIds: true, build: (ids) => ({ id: ids.pauseId, isDeleted: true }) },
  { entity: 'productIssue', access: ['manage_subscriptions', 'view_all_routes'], build: ({ productId }) => ({ productId, deliveryDate: NEXT_WEEK }) },
  { entity: 'holiday', variant: 'new', access: ['manage_subscriptions'], build: ({ routeId, productId }) => ({ id: randomUUID(), routeId, productId, note: 'Diwali', ...DATE_RANGE }) },
  { entity: 'holiday', variant: 'moved', access: ['manage_subscriptions'], build: (ids) => ({ id: ids.holidayId, routeId: ids.otherRouteId, ...DATE_RANGE }) },
  { entity: 'holiday', variant: 'for every route', access: ['manage_subscriptions', 'view_all_routes'], build: () => ({ id: randomUUID(), ...DATE_RANGE }) },

  { entity: 'delivery', access: ['mark_deliveries'], build: (ids) => buildStop(ids, { subscriptionId: ids.subscriptionId }) },
  { entity: 'delivery', variant: 'undone', access: ['mark_deliveries'], build: (ids) => buildStop(ids, { subscriptionId: ids.subscriptionId, status: 'pending', withdrawnMarkIds: [randomUUID()] }) },
  { entity: 'delivery', variant: 'of a new order', access: ['mark_deliveries'], build: (ids) => buildStop(ids, {}) },
  { entity: 'delivery', variant: 'of a stored order', access: ['mark_deliveries'], build: (ids) => buildStop(ids, { id: ids.orderId }) },
  { entity: 'returnableTxn', access: ['mark_deliveries'], alternativeFlags: ['manage_customers'], build: (ids) => ({ ...buildEntry(ids), type: 'bottle', issued: 1, returned: 1 }) },
  { entity: 'returnableTxn', variant: 'with a charge', access: ['mark_deliveries', 'manage_payments'], alternativeFlags: ['manage_customers'], build: (ids) => ({ ...buildEntry(ids), type: 'bottle', lost: 1, chargePaise: 2000 }) },
  { entity: 'returnableTxn', variant: 'repeated', access: ['mark_deliveries'], alternativeFlags: ['manage_customers'], build: (ids) => ({ ...buildEntry(ids, ids.returnableTxnId), type: 'bottle', issued: 5 }) },

  { entity: 'payment', variant: 'in cash', access: ['collect_cash'], alternativeFlags: ['manage_payments'], build: (ids) => ({ ...buildEntry(ids), amountPaise: 500, mode: 'cash', reference: 'Receipt 1' }) },
  { entity: 'payment', variant: 'by UPI', access: ['manage_payments'], build: (ids) => ({ ...buildEntry(ids), amountPaise: 500, mode: 'upi' }) },
  { entity: 'payment', variant: 'with a round-off', access: ['collect_cash', 'view_dues'], alternativeFlags: ['manage_payments', 'view_billing'], build: (ids) => ({ ...buildEntry(ids), amountPaise: 500, mode: 'cash', roundOffPaise: 50, distinctFromIds: [randomUUID()] }) },
  { entity: 'payment', variant: 'for a claim', access: ['manage_payments'], build: (ids) => ({ ...buildEntry(ids), amountPaise: 500, mode: 'cash', claimId: ids.claimId }) },
  { entity: 'paymentReversal', access: ['manage_payments'], build: (ids) => ({ paymentId: ids.paymentId, customerId: ids.customerId, reason: 'Mistake' }) },
  { entity: 'paymentClaim', access: ['collect_cash'], alternativeFlags: ['manage_payments'], build: ({ customerId }) => ({ id: randomUUID(), customerId, amountPaise: 500, paidDate: TODAY, reference: '412345678901' }) },
  { entity: 'paymentClaim', variant: 'dismissed', access: ['manage_payments'], build: ({ claimId, customerId }) => ({ id: claimId, customerId, amountPaise: 500, paidDate: TODAY, isDismissed: true }) },
  { entity: 'requestDecision', access: ['manage_subscriptions', 'mark_deliveries'], build: (ids) => ({ ...buildOrderRequest({ ...ids, requestId: randomUUID() }), status: 'accepted' }) },
  { entity: 'requestDecision', variant: 'repeated', access: ['manage_subscriptions', 'mark_deliveries'], build: (ids) => ({ ...buildOrderRequest(ids), status: 'declined' }) },
  { entity: 'dueFollowUp', access: ['view_dues'], alternativeFlags: ['view_billing'], build: ({ customerId }) => ({ customerId, type: 'deferral', actionDate: TODAY }) },
  { entity: 'expense', access: ['manage_accounts'], build: ({ memberId }) => ({ id: randomUUID(), category: 'fuel', amountPaise: 500, date: TODAY, note: 'Scooter', memberId, isReversed: false }) },
  { entity: 'settlement', access: ['manage_accounts'], build: ({ memberId, routeId, productId }) => ({ memberId, date: TODAY, shift: 'morning', routeIds: [routeId], lines: [{ productId, loadedQty: 4, returnedQty: 1, damagedQty: 1, seenDeliveredQty: 1 }], handedOverPaise: 500, seenCarriedPaise: 0, savedAt: `${TODAY}T06:00:00+05:30`, isReversed: false }) },
  { entity: 'depositEntry', access: ['manage_payments'], build: (ids) => ({ ...buildEntry(ids), kind: 'applied', amountPaise: 500 }) },
  { entity: 'depositEntry', variant: 'repeated', access: ['manage_payments'], build: (ids) => ({ ...buildEntry(ids, ids.depositEntryId), kind: 'received', amountPaise: 10_000 }) },

  { entity: 'stockMovement', access: ['manage_stock'], build: ({ productId }) => ({ id: randomUUID(), productId, type: 'adjust', qty: -1, date: TODAY, note: 'Spilled' }) },
  { entity: 'stockMovement', variant: 'repeated', access: ['manage_stock'], build: (ids) => ({ id: ids.stockMovementId, productId: ids.productId, type: 'inward', qty: 1, date: TODAY }) },
  { entity: 'stockReversal', access: ['manage_stock'], build: (ids) => ({ movementId: ids.stockMovementId }) },
  { entity: 'supplier', access: ['manage_stock'], build: (ids) => ({ id: ids.supplierId, name: 'Gokul', phone: '9822000002', active: true }) },
  { entity: 'product', variant: 'with a cost', access: ['manage_catalogue', 'manage_accounts'], build: ({ supplierId }) => ({ id: randomUUID(), ...PRODUCT, supplierId, packsPerCrate: 24, costPaise: 5200, costEffectiveFrom: TODAY }) },
  { entity: 'costVersion', access: ['manage_accounts'], build: ({ productId }) => ({ productId, effectiveFrom: TODAY, costPaise: 5300, isDeleted: false }) },
  { entity: 'supplierOrder', access: ['manage_stock'], build: ({ supplierId, productId }) => ({ supplierId, date: NEXT_WEEK, lines: [{ productId, qty: 24 }] }) },
  { entity: 'purchase', access: ['manage_stock'], build: ({ supplierId, productId }) => ({ id: randomUUID(), supplierId, type: 'receipt', date: TODAY, orderDate: TODAY, lines: [{ productId, qty: 24 }], isReversed: false }) },
  { entity: 'supplierEntry', access: ['manage_accounts'], build: ({ supplierId }) => ({ id: randomUUID(), supplierId, type: 'payment', amountPaise: 500, date: TODAY, note: 'Cheque', isReversed: false }) },
  { entity: 'alert', access: [], build: (ids) => ({ id: ids.alertId }) },
];

export const OUTBOX_SAMPLES: SampleRequest[] = ITEM_SAMPLES.map(
  ({ entity, variant = '', build, ...rules }) => ({
    ...rules,
    title: `pushOutbox ${entity} ${variant}`.trim(),
    build: (ids) => ({
      body: { items: [{ clientId: randomUUID(), entity, payload: build(ids) }] },
    }),
  }),
);
