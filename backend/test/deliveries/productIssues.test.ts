import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { PayloadInput } from '../../src/domain/entities.ts';
import { createProduct, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { billRestOfMonth, createStop, type TestStop } from '../support/stops.ts';
import { fetchDeliveries, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

type IssueFields = Partial<PayloadInput<'productIssue'>>;

function toDate(day: number): string {
  return `2026-11-0${day}`;
}

function createSubscriber(assumeDelivered = false): Promise<TestStop> {
  return createStop(server, { subscription: { pattern: 'issue' }, route: { assumeDelivered } });
}

function pushIssue({ owner, productId }: TestStop, day: number, fields: IssueFields = {}) {
  return pushItem(owner, 'productIssue', { productId, deliveryDate: toDate(day), ...fields });
}

/** Moves the clock to the 8th, and lists the earlier days' lines. */
async function fetchWeek({ owner }: TestStop) {
  server.clock.setDate(toDate(8));
  const lines = await fetchDeliveries(owner, toDate(1), toDate(7));
  return lines.filter((line) => line.expectedQty > 0);
}

const movedFromThird = { previousDeliveryDate: toDate(3) };
const deleted = { isDeleted: true };

// prettier-ignore
const ENTRIES: [string, [day: number, IssueFields?][], number[]][] = [
  ['delivers nothing without an issue', [], []],
  ['delivers each issue', [[3], [6]], [3, 6]],
  ['counts an issue entered twice once', [[3], [3]], [3]],
  ['delivers nothing after an undo', [[3], [3, deleted]], []],
  ['delivers an issue entered again after an undo', [[3], [3, deleted], [3]], [3]],
  ['moves an issue', [[3], [5, movedFromThird]], [5]],
  ['keeps the first of two moves of one issue', [[3], [5, movedFromThird], [6, movedFromThird]], [5]],
  ['does not restore a deleted issue by moving it', [[3], [3, deleted], [5, movedFromThird]], []],
];

describe.each([1, 8])('on an assumed route, entered on day %i', (entryDay) => {
  it.each(ENTRIES)('%s', async (_title, entries, expectedDays) => {
    const stop = await createSubscriber(true);
    server.clock.setDate(toDate(entryDay));

    for (const [day, fields] of entries) await pushIssue(stop, day, fields);

    expect(await fetchWeek(stop)).toMatchObject(
      expectedDays.map((day) => ({ date: toDate(day), deliveredQty: 1 })),
    );
  });
});

it('leaves out a paused subscriber', async () => {
  const stop = await createSubscriber();
  const { owner, subscriptionId } = stop;
  await applyItem(owner, 'pause', { id: randomUUID(), subscriptionId, fromDate: toDate(5) });

  await pushIssue(stop, 3);
  await pushIssue(stop, 6);

  expect(await fetchWeek(stop)).toMatchObject([{ date: toDate(3) }]);
});

it('follows issues from the version that sets the pattern', async () => {
  const stop = await createStop(server);
  const { owner, subscriptionId } = stop;
  await applyItem(owner, 'subscriptionVersion', {
    subscriptionId,
    effectiveFrom: toDate(2),
    pattern: 'issue',
  });
  server.clock.setDate(toDate(8));

  await pushIssue(stop, 5);

  expect(await fetchWeek(stop)).toMatchObject([{ date: toDate(1) }, { date: toDate(5) }]);
});

it("bills a person's mark after its issue is undone", async () => {
  const stop = await createSubscriber();
  await pushIssue(stop, 1);
  await markDelivery(stop.owner, stop.subscription);

  await pushIssue(stop, 1, deleted);

  expect(await pullRows(stop.owner, 'productIssues')).toEqual([]);
  expect(await billRestOfMonth(stop.owner, '2026-11')).toEqual([6000]);
});

it('refuses to move an issue that a person has delivered', async () => {
  const stop = await createSubscriber();
  await pushIssue(stop, 1);
  await markDelivery(stop.owner, stop.subscription);

  expect(await pushIssue(stop, 2, { previousDeliveryDate: toDate(1) })).toMatchObject({
    error: { code: 'ISSUE_DELIVERED' },
  });
});

it('refuses to move an issue whose assumed delivery is billed', async () => {
  const stop = await createSubscriber(true);
  await pushIssue(stop, 3);
  server.clock.setDate(toDate(5));
  await billRestOfMonth(stop.owner, '2026-11');
  await stop.owner.post('/invoices/finalize', { month: '2026-11' }).expect(200);

  expect(await pushIssue(stop, 7, movedFromThird)).toMatchObject({
    error: { code: 'ISSUE_DELIVERED' },
  });
});

it('carries a planned issue over to a replacing product', async () => {
  const stop = await createSubscriber();
  await pushIssue(stop, 5);

  const successor = await createProduct(stop.owner, {
    name: 'Large print',
    replaces: { productId: stop.productId, fromDate: toDate(2) },
  });

  expect(await fetchWeek(stop)).toMatchObject([{ date: toDate(5), productId: successor.id }]);
});
