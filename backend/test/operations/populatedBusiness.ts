import { randomUUID } from 'node:crypto';
import { createMember, createOwner, signIn, type MemberClient } from '../support/accounts.ts';
import { billMonth, generateDrafts } from '../support/billing.ts';
import {
  buildMark,
  createCustomer,
  createRoute,
  createSubscribedCustomer,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItems, pushItem } from '../support/outbox.ts';
import type { TestServer } from '../support/testServer.ts';

export const BILLED_MONTH = '2026-10';
export const BILLED_DATE = '2026-10-31';
export const DRAFT_MONTH = '2026-11';
export const TODAY = '2026-11-01';

export type PopulatedBusiness = Awaited<ReturnType<typeof createPopulatedBusiness>>;
export type RowIds = PopulatedBusiness['ids'];

export function buildOrderRequest(ids: Record<'requestId' | 'customerId' | 'productId', string>) {
  const { requestId: id, customerId, productId } = ids;
  const dates = { fromDate: '2026-11-09', date: '2026-11-09', createdAt: `${TODAY}T00:00:00Z` };
  return {
    id,
    customerId,
    productId,
    action: 'order',
    shift: 'morning',
    quantity: 1,
    ...dates,
  } as const;
}

/** Returns the ids of the rows that belong to the customer and product, one of each kind. */
async function createDependentRows(
  owner: MemberClient,
  { id: subscriptionId, customerId, productId }: Record<'id' | 'customerId' | 'productId', string>,
  routeId: string,
) {
  const ids = {
    pauseId: randomUUID(),
    holidayId: randomUUID(),
    orderId: randomUUID(),
    returnableTxnId: randomUUID(),
    depositEntryId: randomUUID(),
    stockMovementId: randomUUID(),
    supplierId: randomUUID(),
    adjustmentId: randomUUID(),
    claimId: randomUUID(),
    requestId: randomUUID(),
    repeatedPaymentId: randomUUID(),
  };
  const dateRange = { fromDate: '2026-11-20', toDate: '2026-11-21' };
  const lines = [{ id: ids.orderId, productId, expectedQty: 1 }];
  const { supplierId } = ids;
  const supply = { supplierId, date: TODAY, lines: [{ productId, qty: 1 }] };
  await applyItems(owner, [
    { entity: 'pause', payload: { id: ids.pauseId, subscriptionId, ...dateRange } },
    { entity: 'productIssue', payload: { productId, deliveryDate: dateRange.fromDate } },
    { entity: 'holiday', payload: { id: ids.holidayId, routeId, ...dateRange } },
    {
      entity: 'delivery',
      payload: { customerId, date: TODAY, markedAt: `${TODAY}T00:00:00Z`, lines },
    },
    {
      entity: 'returnableTxn',
      payload: { id: ids.returnableTxnId, customerId, type: 'bottle', issued: 5, date: TODAY },
    },
    {
      entity: 'depositEntry',
      payload: {
        id: ids.depositEntryId,
        customerId,
        kind: 'received',
        amountPaise: 10_000,
        date: TODAY,
      },
    },
    {
      entity: 'payment',
      payload: {
        id: ids.repeatedPaymentId,
        customerId,
        amountPaise: 500,
        mode: 'upi',
        date: TODAY,
      },
    },
    {
      entity: 'paymentClaim',
      payload: { id: ids.claimId, customerId, amountPaise: 500, paidDate: TODAY },
    },
    {
      entity: 'requestDecision',
      payload: { ...buildOrderRequest({ ...ids, customerId, productId }), status: 'declined' },
    },
    { entity: 'dueFollowUp', payload: { customerId, type: 'reminder' } },
    { entity: 'supplier', payload: { id: supplierId, name: 'Katraj Dairy' } },
    { entity: 'costVersion', payload: { productId, effectiveFrom: TODAY, costPaise: 5200 } },
    { entity: 'supplierOrder', payload: supply },
    { entity: 'purchase', payload: { id: randomUUID(), type: 'return', ...supply } },
    {
      entity: 'supplierEntry',
      payload: { id: randomUUID(), supplierId, type: 'payment', amountPaise: 500, date: TODAY },
    },
    {
      entity: 'stockMovement',
      payload: { id: ids.stockMovementId, productId, type: 'inward', qty: 1, date: TODAY },
    },
  ]);
  await owner
    .post('/adjustments', { id: ids.adjustmentId, customerId, amountPaise: 100 })
    .expect(200);
  return ids;
}

/**
 * A business with a row of every kind, all about one customer on one route. October is billed and
 * November has a draft. `secrets` are values that only those who may see that customer can receive.
 */
export async function createPopulatedBusiness(
  server: TestServer,
  secrets: { name: string; pricePaise: number; paymentPaise: number },
) {
  server.clock.setDate(BILLED_DATE);
  const owner = await createOwner(server);
  const route = await createRoute(owner);
  const { product, customer, subscription } = await createSubscribedCustomer(owner, {
    product: { lowStockThreshold: 0 },
    customer: { name: secrets.name, routeId: route.id },
  });
  const ownPrice = {
    productId: product.id,
    customerId: customer.id,
    effectiveFrom: BILLED_DATE,
    pricePaise: secrets.pricePaise,
  };
  await applyItems(owner, [{ entity: 'priceVersion', payload: ownPrice }]);
  await markDelivery(owner, subscription);

  server.clock.setDate(TODAY);
  const invoice = await billMonth(owner, BILLED_MONTH);
  await markDelivery(owner, subscription);
  await generateDrafts(owner, DRAFT_MONTH);
  // A mark for a billed date goes to Needs review.
  await pushItem(
    owner,
    'delivery',
    buildMark(owner, subscription, { date: BILLED_DATE, extraQty: 1 }),
  );
  await recordPayment(owner, { customerId: customer.id, amountPaise: secrets.paymentPaise });
  const payment = await recordPayment(owner, {
    customerId: customer.id,
    amountPaise: 500,
    mode: 'upi',
  });
  const otherRoute = await createRoute(owner, { name: 'Route B' });
  const invitee = await signIn(server);

  const ids = {
    businessId: owner.businessId,
    memberId: (await owner.post('/members', { phone: invitee.phone, role: 'staff' })).body.id,
    routeId: route.id,
    otherRouteId: otherRoute.id,
    productId: product.id,
    customerId: customer.id,
    otherCustomerId: (await createCustomer(owner, { routeId: otherRoute.id })).id,
    subscriptionId: subscription.id,
    invoiceId: invoice.id,
    paymentId: payment.id,
    reviewItemId: (await owner.get('/reviews')).body.items[0].id,
    alertId: (await owner.get('/sync')).body.changes.alerts[0].id,
    ...(await createDependentRows(owner, subscription, route.id)),
  };
  return { owner, invitee, member: await createMember(owner), ids, secrets };
}
