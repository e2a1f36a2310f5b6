import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { midnightJob } from '../../src/modules/rounds/index.ts';
import { createMember } from '../support/accounts.ts';
import { billMonth, listLedgerEntries } from '../support/billing.ts';
import { buildMark, markDelivery } from '../support/factories.ts';
import { pushItems, queueItems, type TestItem } from '../support/outbox.ts';
import { acceptAllItems, fetchReviewItems } from '../support/reviews.ts';
import { createStop } from '../support/stops.ts';
import { createReplica, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** The customer holds 3 bottles and a deposit of ₹300. */
async function createAccount() {
  const stop = await createStop(server, {
    customer: { openingContainers: { bottle: 3 }, depositPaise: 30_000 },
  });
  const buildEntry = (entity: string, fields: object): TestItem => ({
    entity,
    payload: { id: randomUUID(), customerId: stop.customerId, date: '2026-11-01', ...fields },
  });
  return {
    ...stop,
    manager: await createMember(stop.owner, { role: 'manager', name: 'Meena' }),
    staff: await createMember(stop.owner, { routeIds: [stop.routeId] }),
    buildReturn: (fields: object) => buildEntry('returnableTxn', { type: 'bottle', ...fields }),
    buildDeposit: (kind: string, amountPaise: number) =>
      buildEntry('depositEntry', { kind, amountPaise }),
    fetchCustomer: async () => (await pullRows(stop.owner, 'customers'))[0],
  };
}
type Account = Awaited<ReturnType<typeof createAccount>>;

function setMadeTime(item: TestItem, time: string): TestItem {
  return { ...item, madeAt: new Date(`2026-11-01T${time}+05:30`).toISOString() };
}

describe.each(['owner', 'manager'])('when the %s syncs first', (firstSender) => {
  /** The owner's item is made first. */
  async function syncQueues(account: Account, ownerItem: TestItem, managerItem: TestItem) {
    const pushes = [
      await queueItems(account.owner, [setMadeTime(ownerItem, '05:00')]),
      await queueItems(account.manager, [setMadeTime(managerItem, '05:10')]),
    ];
    for (const pushQueue of firstSender === 'owner' ? pushes : pushes.reverse()) await pushQueue();
  }

  it('the later of two returns that exceed the held count goes to review', async () => {
    const account = await createAccount();
    const { owner, buildReturn, fetchCustomer } = account;

    await syncQueues(account, buildReturn({ returned: 2 }), buildReturn({ returned: 3 }));

    expect(await fetchCustomer()).toMatchObject({ bottleCount: 1 });
    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'RETURN_EXCEEDS_HELD', memberName: 'Meena', subject: { returned: 3 } },
    ]);
  });

  it('a return that only one phone had pulled stays, since it is the earliest', async () => {
    const { owner, manager, staff, buildReturn, fetchCustomer } = await createAccount();
    const buildTimedReturn = (returned: number, time: string) => [
      setMadeTime(buildReturn({ returned }), time),
    ];
    const pushOwnerQueue = await queueItems(owner, buildTimedReturn(1, '05:20'));
    await pushItems(staff, buildTimedReturn(2, '05:00'));
    const pushes = [pushOwnerQueue, await queueItems(manager, buildTimedReturn(1, '05:10'))];

    for (const pushQueue of firstSender === 'owner' ? pushes : pushes.reverse()) await pushQueue();

    expect(await fetchCustomer()).toMatchObject({ bottleCount: 0 });
    expect(await fetchReviewItems(owner)).toMatchObject([{ memberId: owner.memberId }]);
  });

  it('a loss that goes to review is not charged', async () => {
    const account = await createAccount();
    const { owner, customerId, buildReturn, fetchCustomer } = account;
    const loss = buildReturn({ lost: 3, chargePaise: 9000 });

    await syncQueues(account, buildReturn({ returned: 2 }), loss);

    expect(await fetchCustomer()).toMatchObject({ bottleCount: 1, balancePaise: 0 });
    expect(await listLedgerEntries(owner, customerId)).toEqual([]);
  });

  it('a return goes to review if a mark took the same empties', async () => {
    const account = await createAccount();
    const { owner, subscription, buildReturn, fetchCustomer } = account;
    const payload = buildMark(owner, subscription, { returnedCount: 3 });

    await syncQueues(account, { entity: 'delivery', payload }, buildReturn({ returned: 3 }));

    expect(await fetchCustomer()).toMatchObject({ bottleCount: 1 });
    expect(await fetchReviewItems(owner)).toMatchObject([{ reason: 'RETURN_EXCEEDS_HELD' }]);
  });

  it.each(['refunded', 'applied'])('a deposit that is also %s goes to review', async (kind) => {
    const account = await createAccount();
    const { owner, buildDeposit, fetchCustomer } = account;

    await syncQueues(account, buildDeposit('refunded', 10_000), buildDeposit(kind, 30_000));

    expect(await fetchCustomer()).toMatchObject({ depositPaise: 20_000, balancePaise: 0 });
    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'AMOUNT_EXCEEDS_DEPOSIT', amountPaise: 30_000 },
    ]);
  });

  it('a refund applies once the deposit that covers it arrives', async () => {
    const account = await createAccount();
    const { owner, buildDeposit, fetchCustomer } = account;

    await syncQueues(account, buildDeposit('refunded', 50_000), buildDeposit('received', 20_000));

    expect(await fetchCustomer()).toMatchObject({ depositPaise: 0 });
    expect(await fetchReviewItems(owner)).toEqual([]);
  });

  it('accepting the reviewed return counts each of the two once', async () => {
    const account = await createAccount();
    const { owner, buildReturn, fetchCustomer } = account;
    await syncQueues(account, buildReturn({ returned: 2 }), buildReturn({ returned: 3 }));

    await acceptAllItems(owner);

    expect(await fetchCustomer()).toMatchObject({ bottleCount: -2 });
  });
});

it('removes a displaced return from a phone that had pulled it', async () => {
  const { owner, manager, buildReturn } = await createAccount();
  await pushItems(manager, [buildReturn({ returned: 3 })]);
  const replica = createReplica(manager);
  await replica.pullAllPages();

  const results = await pushItems(owner, [setMadeTime(buildReturn({ returned: 2 }), '05:00')]);

  expect(results).toMatchObject([{ status: 'applied' }]);
  expect(await replica.pullAllPages()).toEqual(await createReplica(manager).pullAllPages());
});

it('keeps the return that arrived first if neither states its time', async () => {
  const { owner, manager, buildReturn } = await createAccount();
  await pushItems(manager, [buildReturn({ returned: 3 })]);

  await pushItems(owner, [buildReturn({ returned: 2 })]);

  expect(await fetchReviewItems(owner)).toMatchObject([{ subject: { returned: 2 } }]);
});

it('keeps a loss whose charge is on a final bill', async () => {
  const { owner, manager, subscription, buildReturn } = await createAccount();
  await pushItems(manager, [buildReturn({ lost: 3, chargePaise: 9000 })]);
  await markDelivery(owner, subscription);
  await billMonth(owner);

  await pushItems(owner, [setMadeTime(buildReturn({ returned: 2 }), '05:00')]);

  expect(await fetchReviewItems(owner)).toMatchObject([{ subject: { returned: 2 } }]);
});

it('keeps a return that has been in the books for over 30 days', async () => {
  const { owner, manager, buildReturn } = await createAccount();
  await pushItems(manager, [buildReturn({ returned: 3 })]);
  server.clock.setDate('2026-12-02');
  await midnightJob.run(server.dependencies, undefined);

  await pushItems(owner, [setMadeTime(buildReturn({ returned: 2 }), '05:00')]);

  expect(await fetchReviewItems(owner)).toMatchObject([{ subject: { returned: 2 } }]);
});

it('reviews a return once the delivery that issued its bottles is skipped', async () => {
  const { owner, subscription, buildReturn, fetchCustomer } = await createAccount();
  await markDelivery(owner, subscription);
  await pushItems(owner, [buildReturn({ returned: 4 })]);

  await markDelivery(owner, subscription, { status: 'skipped' });

  expect(await fetchCustomer()).toMatchObject({ bottleCount: 3 });
  expect(await fetchReviewItems(owner)).toMatchObject([{ subject: { returned: 4 } }]);
});
