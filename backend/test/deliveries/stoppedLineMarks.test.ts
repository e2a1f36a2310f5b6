import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { MemberClient } from '../support/accounts.ts';
import { buildMark } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { createStaffedStop, decideItems, fetchReviewItems } from '../support/reviews.ts';
import { getBalances } from '../support/stops.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildSync,
  fetchDeliveredQuantities,
  MARK_DATE,
  runSyncs,
  SYNC_ORDERS,
} from './markSyncs.ts';

const server = setUpTestServer();
const staffMarkId = randomUUID();

/** Pulls now, and returns a sync that sends the edit without pulling again. */
async function queueEdit(
  client: MemberClient,
  entity: string,
  payload: object,
): Promise<() => Promise<unknown>> {
  const pulledVersion = (await pullPage(client)).syncVersion;
  const items = [{ clientId: randomUUID(), entity, payload }];
  return () => client.post('/outbox', { items, pulledVersion }).expect(200);
}

describe.each(SYNC_ORDERS)('when %s', (_order, arrangeSyncs) => {
  it('Mark the rest on a paused home goes to review', async () => {
    const stop = await createStaffedStop(server);
    const { owner, subscriptionId } = stop;
    const pushPause = await queueEdit(owner, 'pause', {
      id: randomUUID(),
      subscriptionId,
      fromDate: MARK_DATE,
    });

    for (const sync of arrangeSyncs(
      pushPause,
      buildSync('staff', ['05:20', { markSource: 'bulk' }]),
    ))
      await sync(stop);

    expect(await getBalances(owner)).toEqual({ stockBalance: 0, bottleCount: 0 });
    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'DELIVERY_STOPPED', memberName: 'Ravi', amountPaise: 6000 },
    ]);
  });

  it('Mark the rest on a cancelled order goes to review', async () => {
    const order = { id: randomUUID(), subscriptionId: null };

    const { owner } = await runSyncs(server, [
      buildSync('owner', ['00:10', { ...order, status: undefined }]),
      ...arrangeSyncs(
        buildSync('owner', ['00:20', { ...order, status: undefined, expectedQty: 0 }]),
        buildSync('staff', ['05:20', { ...order, markSource: 'bulk' }]),
      ),
    ]);

    expect(await fetchDeliveredQuantities(owner)).toEqual([]);
    expect(await fetchReviewItems(owner)).toMatchObject([
      { reason: 'DELIVERY_STOPPED', amountPaise: 6000 },
    ]);
  });

  it("Mark the rest on a deactivated customer's order goes to review", async () => {
    const order = { id: randomUUID(), subscriptionId: null };
    const stop = await runSyncs(server, [
      buildSync('owner', ['00:10', { ...order, status: undefined }]),
    ]);
    const pushDeactivation = await queueEdit(stop.owner, 'customer', {
      id: stop.customerId,
      active: false,
    });

    for (const sync of arrangeSyncs(
      pushDeactivation,
      buildSync('staff', ['05:20', { ...order, markSource: 'bulk' }]),
    ))
      await sync(stop);

    expect(await fetchReviewItems(stop.owner)).toMatchObject([{ reason: 'DELIVERY_STOPPED' }]);
  });
});

describe('Mark the rest on a paused home', () => {
  async function markPausedHome() {
    const stop = await createStaffedStop(server);
    const { owner, staff, subscription, subscriptionId } = stop;
    const pauseId = randomUUID();
    await applyItem(owner, 'pause', { id: pauseId, subscriptionId, fromDate: MARK_DATE });
    const mark = buildMark(staff, subscription, { markSource: 'bulk', markId: staffMarkId });
    return { ...stop, pauseId, result: await pushItem(staff, 'delivery', mark) };
  }

  it('tells the sender', async () => {
    const { result } = await markPausedHome();

    expect(result.error).toMatchObject({
      code: 'DELIVERY_STOPPED',
      details: { isSentForReview: true },
    });
  });

  type PausedHome = Awaited<ReturnType<typeof markPausedHome>>;

  it.each<[string, (stop: PausedHome) => Promise<unknown>, number[]]>([
    [
      'it is accepted',
      async ({ owner }) => decideItems(owner, await fetchReviewItems(owner), 'accept'),
      [1],
    ],
    [
      'it is dismissed',
      async ({ owner }) => decideItems(owner, await fetchReviewItems(owner), 'dismiss'),
      [],
    ],
    [
      'the pause is deleted',
      ({ owner, pauseId }) => applyItem(owner, 'pause', { id: pauseId, isDeleted: true }),
      [1],
    ],
    [
      'it is undone',
      buildSync('staff', ['05:30', { status: 'pending', withdrawnMarkIds: [staffMarkId] }]),
      [],
    ],
    ['staff tap the stop', buildSync('staff', ['05:30', { extraQty: 1 }]), [2]],
  ])('leaves the list when %s', async (_title, settleReview, quantities) => {
    const stop = await markPausedHome();

    await settleReview(stop);

    expect(await fetchDeliveredQuantities(stop.owner)).toEqual(quantities);
    expect(await fetchReviewItems(stop.owner)).toEqual([]);
  });
});

it('keeps a bulk mark that the owner had pulled before pausing its date', async () => {
  const { owner, subscriptionId } = await runSyncs(server, [
    buildSync('staff', ['05:20', { markSource: 'bulk' }]),
  ]);
  const pushPause = await queueEdit(owner, 'pause', {
    id: randomUUID(),
    subscriptionId,
    fromDate: MARK_DATE,
  });

  await pushPause();

  expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
});

it('keeps an unseen bulk mark that an earlier edit had stopped knowingly', async () => {
  const stop = await createStaffedStop(server);
  const { owner, customerId, subscriptionId } = stop;
  const pushStaleEdit = await queueEdit(owner, 'customer', { id: customerId, name: 'Asha Kale' });
  await buildSync('staff', ['05:20', { markSource: 'bulk' }])(stop);
  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: MARK_DATE });

  await pushStaleEdit();

  expect(await fetchDeliveredQuantities(owner)).toEqual([1]);
});
