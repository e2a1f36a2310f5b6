import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import {
  createCustomer,
  createRoute,
  createSubscribedCustomer,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** A route whose one customer has a row in every table that is scoped by route. */
async function createPopulatedRoute(owner: MemberClient) {
  const { id: routeId } = await createRoute(owner);
  const amounts = { openingBalancePaise: 900, depositPaise: 800, monthlyChargePaise: 700 };
  const { subscription } = await createSubscribedCustomer(owner, {
    product: { lowStockThreshold: 0 },
    customer: { routeId, openingContainers: { can: 1 }, ...amounts },
  });
  const { id: subscriptionId, customerId, productId } = subscription;
  const date = '2026-11-20';
  await applyItem(owner, 'priceVersion', {
    productId,
    customerId,
    effectiveFrom: date,
    pricePaise: 600,
  });
  await applyItem(owner, 'subscriptionVersion', {
    subscriptionId,
    quantity: 2,
    effectiveFrom: date,
  });
  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: date });
  await applyItem(owner, 'holiday', { id: randomUUID(), routeId, fromDate: date, toDate: date });
  await markDelivery(owner, subscription);
  await recordPayment(owner, { customerId, amountPaise: 500 });
  await applyItem(owner, 'paymentClaim', {
    id: randomUUID(),
    customerId,
    amountPaise: 400,
    paidDate: '2026-11-01',
    reference: '412345678901',
  });
  await applyItem(owner, 'dueFollowUp', { customerId, type: 'reminder' });
  return { routeId, customerId, subscriptionId };
}

async function createTwoRoutes() {
  const owner = await createOwner(server);
  const assigned = await createPopulatedRoute(owner);
  const unassigned = await createPopulatedRoute(owner);
  const staff = await createMember(owner, { routeIds: [assigned.routeId] });
  return { owner, staff, assigned, unassigned };
}

it('sends staff their route, every product and alert, and their own member row', async () => {
  const { staff } = await createTwoRoutes();

  const { changes } = await pullPage(staff);

  const rowCounts = Object.entries(changes).map(([table, rows]) => [table, rows.length]);
  expect(Object.fromEntries(rowCounts)).toEqual({
    businesses: 1,
    members: 1,
    routes: 1,
    products: 2,
    customers: 1,
    priceVersions: 0,
    subscriptions: 1,
    subscriptionVersions: 1,
    pauses: 1,
    holidays: 1,
    customerRequests: 0,
    productIssues: 0,
    deliveries: 1,
    payments: 0,
    returnableTxns: 1,
    stockMovements: 0,
    suppliers: 0,
    costVersions: 0,
    supplierOrders: 0,
    purchases: 0,
    supplierEntries: 0,
    depositEntries: 0,
    paymentClaims: 0,
    dueFollowUps: 0,
    expenses: 0,
    settlements: 0,
    cashBalances: 0,
    alerts: 2,
  });
});

it('sends no amount without view_billing', async () => {
  const { staff } = await createTwoRoutes();

  expect(JSON.stringify(await pullPage(staff))).not.toMatch(/Paise":(?!null)/);
});

it('sends staff only the payments that they recorded', async () => {
  const { staff, assigned } = await createTwoRoutes();

  await recordPayment(staff, { customerId: assigned.customerId, amountPaise: 1200 });

  expect(await pullRows(staff, 'payments')).toMatchObject([{ amountPaise: 1200 }]);
});

it("sends amounts with view_billing, but nothing of another route's customers", async () => {
  const { owner, staff, unassigned } = await createTwoRoutes();
  await owner.patch(`/members/${staff.memberId}`, { perms: ['view_billing'] }).expect(200);

  const page = await pullPage(staff);

  expect(page.changes.customers).toMatchObject([{ balancePaise: 400, depositPaise: 800 }]);
  expect(JSON.stringify(page)).not.toMatch(new RegExp(Object.values(unassigned).join('|')));
});

it("sends only the dues and claims of the member's own customers once view_dues is granted", async () => {
  const { owner, staff, unassigned } = await createTwoRoutes();
  const { cursor } = await pullPage(staff);
  await owner.patch(`/members/${staff.memberId}`, { perms: ['view_dues'] }).expect(200);

  const content = JSON.stringify(await pullPage(staff, { since: cursor }));

  expect(content.match(/\w+Paise":-?\d+/g)?.sort()).toEqual([
    'amountPaise":400',
    'balancePaise":400',
    'roundOffLimitPaise":1000',
  ]);
  expect(content).not.toMatch(new RegExp(['412345678901', ...Object.values(unassigned)].join('|')));
});

it('sends an advance as no dues with view_dues alone', async () => {
  const { owner, staff, assigned } = await createTwoRoutes();
  await owner.patch(`/members/${staff.memberId}`, { perms: ['view_dues'] }).expect(200);

  await recordPayment(owner, { customerId: assigned.customerId, amountPaise: 5000 });

  expect(await pullRows(staff, 'customers')).toMatchObject([{ balancePaise: 0 }]);
});

it('sends every stop of a long-standing route that is assigned after the first sync', async () => {
  const { owner, staff, unassigned } = await createTwoRoutes();
  const { cursor } = await pullPage(staff);

  await applyItem(owner, 'route', { id: unassigned.routeId, assigneeMemberId: staff.memberId });

  const page = await pullPage(staff, { since: cursor });
  expect(page.requiresFullSync).toBe(true);
  expect(page.changes.customers).toHaveLength(2);
});

it('requires a full sync without the stops of a route that was unassigned', async () => {
  const { owner, staff } = await createTwoRoutes();
  const { cursor } = await pullPage(staff);

  await owner.patch(`/members/${staff.memberId}`, { routeIds: [] }).expect(200);

  expect(await pullPage(staff, { since: cursor })).toMatchObject({
    requiresFullSync: true,
    changes: { customers: [] },
  });
});

it.each([
  { source: 'unassigned', target: 'assigned', subscriptionCount: 2 },
  { source: 'assigned', target: 'unassigned', subscriptionCount: 0 },
] as const)(
  'requires a full sync when a customer moves to the $target route',
  async ({ source, target, subscriptionCount }) => {
    const { owner, staff, ...routes } = await createTwoRoutes();
    const { cursor } = await pullPage(staff);

    await applyItem(owner, 'customer', {
      id: routes[source].customerId,
      routeId: routes[target].routeId,
    });

    const page = await pullPage(staff, { since: cursor });
    expect(page.requiresFullSync).toBe(true);
    expect(page.changes.subscriptions).toHaveLength(subscriptionCount);
  },
);

it("keeps the owner's cursor when a customer moves", async () => {
  const { owner, assigned } = await createTwoRoutes();
  const { cursor } = await pullPage(owner);

  await applyItem(owner, 'customer', { id: assigned.customerId, routeId: null });

  expect((await pullPage(owner, { since: cursor })).requiresFullSync).toBe(false);
});

it("sends only the new customer on the member's route, without a full sync", async () => {
  const { owner, staff, assigned } = await createTwoRoutes();
  const { cursor } = await pullPage(staff);

  const { id } = await createCustomer(owner, { routeId: assigned.routeId });
  await createCustomer(owner, { routeId: null });

  expect(await pullPage(staff, { since: cursor })).toMatchObject({
    requiresFullSync: false,
    changes: { customers: [{ id }] },
  });
});
