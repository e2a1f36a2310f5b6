import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { getBalancePaise } from '../support/billing.ts';
import { applyItem, pushItem, pushItems } from '../support/outbox.ts';
import {
  acceptAllItems,
  createStaffedStop,
  fetchReviewItems,
  type StaffedStop,
} from '../support/reviews.ts';
import { getBalances } from '../support/stops.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { buildCash, ENTRY_DATE, removeStaff } from './lostAccessSteps.ts';

const server = setUpTestServer();

function changeStaff({ owner, staff }: StaffedStop, changes: object) {
  return owner.patch(`/members/${staff.memberId}`, changes).expect(200);
}

function undoCash({ staff, customerId }: StaffedStop, paymentId: string) {
  return pushItem(staff, 'paymentReversal', { paymentId, customerId, reason: 'Undo' });
}

/** Ravi had `perms`, and has been removed. */
async function createStopWithFormerStaff(perms: string[]) {
  const stop = await createStaffedStop(server);
  await changeStaff(stop, { perms });
  await removeStaff(stop);
  return stop;
}

it.each<[string, (stop: StaffedStop) => Promise<unknown>]>([
  ['lost the route', (stop) => changeStaff(stop, { routeIds: [] })],
  ['lost the flag', (stop) => changeStaff(stop, { perms: [] })],
  ['was removed', removeStaff],
])('books nothing for cash that was undone by a collector who %s', async (_title, revokeAccess) => {
  const stop = await createStaffedStop(server);
  const { owner, staff, customerId } = stop;
  await revokeAccess(stop);
  const cash = buildCash(customerId, 70_000);
  await pushItem(staff, 'payment', cash);

  await undoCash(stop, cash.id);

  expect(await fetchReviewItems(owner)).toEqual([]);
  expect(await getBalancePaise(owner, customerId)).toBe(0);
});

it("keeps cash in review if its collector's Undo comes a day after it", async () => {
  const stop = await createStopWithFormerStaff(['collect_cash']);
  const cash = buildCash(stop.customerId, 70_000);
  await pushItem(stop.staff, 'payment', cash);
  server.clock.setDate('2026-11-02');

  await undoCash(stop, cash.id);

  expect(await fetchReviewItems(stop.owner)).toMatchObject([{ amountPaise: 70_000 }]);
});

it('reviews an Undo that was made in time and arrived late, beside its cash', async () => {
  const { owner, staff, customerId } = await createStopWithFormerStaff(['collect_cash']);
  const cash = buildCash(customerId, 70_000);
  await pushItem(staff, 'payment', cash);
  const madeAt = server.clock.getNow().toISOString();
  server.clock.setDate('2026-11-02');
  const payload = { paymentId: cash.id, customerId, reason: 'Undo' };
  await pushItems(staff, [{ entity: 'paymentReversal', payload, madeAt }]);

  await acceptAllItems(owner);

  expect(await pullRows(owner, 'payments')).toMatchObject([{ reversalReason: 'Undo' }]);
});

it('lets the owner accept, on a later day, the Undo of cash that is in the books', async () => {
  const stop = await createStaffedStop(server);
  const { owner, staff, customerId } = stop;
  const cash = buildCash(customerId, 70_000);
  await applyItem(staff, 'payment', cash);
  await removeStaff(stop);
  await undoCash(stop, cash.id);
  server.clock.setDate('2026-11-02');
  const items = await fetchReviewItems(owner);

  await acceptAllItems(owner);

  expect(items).toMatchObject([{ entity: 'paymentReversal', amountPaise: 70_000 }]);
  expect(await getBalancePaise(owner, customerId)).toBe(0);
});

it('moves no stock for an entry that was reversed before it reached review', async () => {
  const { owner, staff, productId } = await createStopWithFormerStaff(['manage_stock']);
  const id = randomUUID();
  await pushItem(staff, 'stockMovement', {
    id,
    productId,
    type: 'inward',
    qty: 7,
    date: ENTRY_DATE,
  });

  await pushItem(staff, 'stockReversal', { movementId: id });

  expect(await fetchReviewItems(owner)).toEqual([]);
  expect(await getBalances(owner)).toMatchObject({ stockBalance: 0 });
});

it('tells a reversed expense from its original, and books it as reversed', async () => {
  const { owner, staff } = await createStopWithFormerStaff(['manage_accounts']);
  const expense = {
    id: randomUUID(),
    category: 'fuel',
    amountPaise: 500,
    date: ENTRY_DATE,
  } as const;
  await pushItem(staff, 'expense', expense);
  await pushItem(staff, 'expense', { ...expense, isReversed: true });
  const subjects = (await fetchReviewItems(owner)).map((item) => item.subject);

  await acceptAllItems(owner);

  expect(subjects).toEqual([{}, { isReversed: true }]);
  expect(await pullRows(owner, 'expenses')).toMatchObject([{ isReversed: true }]);
});

it('reviews a payment together with the claim that it confirms', async () => {
  const { owner, staff, customerId } = await createStopWithFormerStaff(['manage_payments']);
  const claim = { id: randomUUID(), customerId, amountPaise: 70_000, paidDate: ENTRY_DATE };
  await pushItem(staff, 'paymentClaim', claim);
  await pushItem(staff, 'payment', {
    ...buildCash(customerId, 70_000),
    mode: 'upi',
    claimId: claim.id,
  });

  await acceptAllItems(owner);

  expect(await getBalancePaise(owner, customerId)).toBe(-70_000);
});
