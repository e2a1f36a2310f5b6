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
    buildReturn: (fields: object) => buildEntry('returnableTxn', { type: 'bottle', ...fields }),
    buildDeposit: (kind: string, amountPaise: number) =>
      buildEntry('depositEntry', { kind, amountPaise }),
    fetchCustomer: async () => (await pullRows(stop.owner, 'customers'))[0],
  };
}
type Account = Awaited<ReturnType<typeof createAccount>>;

describe.each(['owner', 'manager'])('when the %s syncs first', (firstSender) => {
  async function syncQueues(account: Account, ownerItem: TestItem, managerItem: TestItem) {
    const pushes = [
      await queueItems(account.owner, [ownerItem]),
      await queueItems(account.manager, [managerItem]),
    ];
    for (const pushQueue of firstSender === 'owner' ? pushes : pushes.reverse()) await pushQueue();
  }

  it('the larger of two returns that exceed the held count goes to review', async () => {
    const account = await createAccount();
    const { owner, buildReturn, fetchCustomer } = account;

    await syncQueues(account, buildReturn({ returned: 2 }), buildReturn({ returned: 3 }));

    expect(await fetchCustomer()).toMatchObject({ bottleCount: 1 });
    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'RETURN_EXCEEDS_HELD', memberName: 'Meena', subject: { returned: 3 } },
    ]);
  });

  it("the owner's is booked of two equal returns", async () => {
    const account = await createAccount();
    const { owner, buildReturn } = account;

    await syncQueues(account, buildReturn({ returned: 3 }), buildReturn({ returned: 3 }));

    expect(await fetchReviewItems(owner)).toMatchObject([{ memberName: 'Meena' }]);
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

  const results = await pushItems(owner, [buildReturn({ returned: 2 })]);

  expect(results).toMatchObject([{ status: 'applied' }]);
  expect(await replica.pullAllPages()).toEqual(await createReplica(manager).pullAllPages());
});

it('keeps a return that the sender of a smaller one had pulled', async () => {
  const { owner, manager, buildReturn } = await createAccount();
  await pushItems(manager, [buildReturn({ returned: 3 })]);
  const pushReturn = await queueItems(owner, [buildReturn({ returned: 2 })]);

  await pushReturn();

  expect(await fetchReviewItems(owner)).toMatchObject([{ subject: { returned: 2 } }]);
});

it('keeps a loss whose charge is on a final bill', async () => {
  const { owner, manager, subscription, buildReturn } = await createAccount();
  await pushItems(manager, [buildReturn({ lost: 3, chargePaise: 9000 })]);
  await markDelivery(owner, subscription);
  await billMonth(owner);

  await pushItems(owner, [buildReturn({ returned: 2 })]);

  expect(await fetchReviewItems(owner)).toMatchObject([{ subject: { returned: 2 } }]);
});

it('keeps a return that has been in the books for over 30 days', async () => {
  const { owner, manager, buildReturn } = await createAccount();
  await pushItems(manager, [buildReturn({ returned: 3 })]);
  server.clock.setDate('2026-12-02');
  await midnightJob.run(server.dependencies, undefined);

  await pushItems(owner, [buildReturn({ returned: 2 })]);

  expect(await fetchReviewItems(owner)).toMatchObject([{ subject: { returned: 2 } }]);
});
