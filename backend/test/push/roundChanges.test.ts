import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, it, vi } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { createRoute, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { buildOrder, createStop } from '../support/stops.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const TODAY = '2026-11-01';
const TOMORROW = '2026-11-02';

async function createStaffedStop() {
  const stop = await createStop(server, { route: { name: 'Kothrud' } });
  return { ...stop, staff: await createMember(stop.owner, { routeIds: [stop.routeId] }) };
}

function pauseStop({ owner, subscriptionId }, fromDate = TODAY) {
  return applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate });
}

function addExtra(member, subscription, date = TODAY) {
  return markDelivery(member, subscription, { status: undefined, extraQty: 2, date });
}

/** Runs the queued jobs without their delay, and returns every push sent so far. */
async function sendPushes() {
  await server.database.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
  await server.runJobs();
  return server.pushGateway.messages.filter(({ title }) => !title.startsWith('Low stock'));
}

it("tells the route's member in their language, and neither the author nor other staff", async () => {
  const stop = await createStaffedStop();
  await stop.staff.patch('/me', { language: 'mr' });
  await createMember(stop.owner, { routeIds: [(await createRoute(stop.owner)).id] });
  const author = await createMember(stop.owner, { role: 'manager', routeIds: [stop.routeId] });

  await pauseStop({ ...stop, owner: author });

  expect(await sendPushes()).toEqual([
    {
      memberIds: [stop.staff.memberId],
      title: 'Kothrud',
      body: 'आजच्या लाइनमध्ये बदल आहे. देण्याआधी पाहून घ्या.',
    },
  ]);
});

it.each([
  ['an extra', ({ owner, subscription }) => addExtra(owner, subscription)],
  [
    'an order',
    ({ owner, subscription }) => applyItem(owner, 'delivery', buildOrder(owner, subscription)),
  ],
  [
    'a holiday',
    ({ owner }) =>
      applyItem(owner, 'holiday', { id: randomUUID(), fromDate: TODAY, toDate: TODAY }),
  ],
  [
    'a move off the route',
    ({ owner, customerId }) => applyItem(owner, 'customer', { id: customerId, routeId: null }),
  ],
  [
    'a deactivation',
    ({ owner, customerId }) => applyItem(owner, 'customer', { id: customerId, active: false }),
  ],
])('sends a push for %s', async (_name, write) => {
  await write(await createStaffedStop());

  expect(await sendPushes()).toHaveLength(1);
});

it.each([
  ['a pause from tomorrow', (stop) => pauseStop(stop, TOMORROW)],
  ["tomorrow's extra", ({ owner, subscription }) => addExtra(owner, subscription, TOMORROW)],
  ['a mark', ({ owner, subscription }) => markDelivery(owner, subscription)],
  [
    'a pause after the delivery',
    (stop) => markDelivery(stop.staff, stop.subscription).then(() => pauseStop(stop)),
  ],
])('sends no push for %s', async (_name, write) => {
  await write(await createStaffedStop());

  expect(await sendPushes()).toEqual([]);
});

it('coalesces the changes of one minute', async () => {
  const stop = await createStaffedStop();

  await addExtra(stop.owner, stop.subscription);
  await server.runJobs();
  await pauseStop(stop);

  expect(await sendPushes()).toHaveLength(1);
});

it.each([
  ['the day has ended', () => server.clock.setDate(TOMORROW)],
  ['the member is removed', ({ owner, staff }) => owner.delete(`/members/${staff.memberId}`)],
])('drops a queued push once %s', async (_name, invalidatePush) => {
  const stop = await createStaffedStop();
  await pauseStop(stop);

  await invalidatePush(stop);

  expect(await sendPushes()).toEqual([]);
});

it.each([
  { status: 'delivered', hashCount: 0 },
  { status: undefined, hashCount: 2 },
])(
  'hashes the round $hashCount times for a line with status $status',
  async ({ status, hashCount }) => {
    const { owner, subscription } = await createStaffedStop();
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');

    await markDelivery(owner, subscription, { status, extraQty: 1 });

    expect(querySpy.mock.calls.filter(([query]) => query.text?.includes('md5('))).toHaveLength(
      hashCount,
    );
  },
);
