import { randomUUID } from 'node:crypto';

import { ASSUMED_MARK_ID } from '@domain/marks';

import { listDeliveryLines } from '../../test/support/deliveryLines';
import { buildRoundRows } from '../../test/support/roundRows';
import { buildDelivery, TODAY } from '../../test/support/rowFactories';
import { startTestApp } from '../../test/support/testApp';
import {
  addExtra,
  addOrder,
  editLines,
  markRestDelivered,
  markStop,
  undoMarkRest,
  undoStop,
} from './deliveries';

const YESTERDAY = '2026-11-09';
const rows = buildRoundRows([{}, {}]);
const [subscription] = rows.subscriptions;
const { customerId, productId } = subscription;
const staffMark = { markId: randomUUID(), markedBy: randomUUID() };

async function startRound(deliveries = [], date = TODAY) {
  const app = await startTestApp({ rows: { ...rows, deliveries } });
  const listRoundLines = () => app.database.read((reader) => listDeliveryLines(reader, date));
  const listStopLines = async () =>
    (await listRoundLines()).filter((line) => line.customerId === customerId);
  const runOnStop = async (service, input = {}) =>
    app.run(service, { ...input, lines: await listStopLines() });
  const runOnRound = async (service) => app.run(service, { lines: await listRoundLines() });
  const listQueuedLines = async () =>
    (await app.listQueuedItems()).flatMap(({ payload }) => payload.lines);
  return { app, listRoundLines, listStopLines, runOnStop, runOnRound, listQueuedLines };
}

it("restores another member's mark without the server", async () => {
  const { runOnStop, listStopLines } = await startRound([buildDelivery(subscription, staffMark)]);
  await runOnStop(markStop, { status: 'skipped' });

  const hasRestoredMark = await runOnStop(undoStop);

  expect(hasRestoredMark).toBe(true);
  expect(await listStopLines()).toMatchObject([{ status: 'delivered', ...staffMark }]);
});

it('names the mark that a tap was made over', async () => {
  const { runOnStop, listQueuedLines } = await startRound([buildDelivery(subscription, staffMark)]);

  await runOnStop(markStop, { status: 'skipped' });

  expect(await listQueuedLines()).toMatchObject([{ seenMarkId: staffMark.markId }]);
});

it('undoes only the skip of an order at a stop whose milk was delivered', async () => {
  const { app, runOnStop, listStopLines } = await startRound();
  await runOnStop(markStop, { status: 'delivered' });
  await app.run(addOrder, { customerId, productId, date: TODAY, quantity: 2 });
  await app.run(markStop, { lines: (await listStopLines()).slice(1), status: 'skipped' });

  await runOnStop(undoStop);

  expect(await listStopLines()).toMatchObject([
    { status: 'delivered' },
    { status: 'pending', subscriptionId: null },
  ]);
});

it('makes a line with two marks pending from the edit sheet', async () => {
  const { app, runOnStop, listStopLines } = await startRound([
    buildDelivery(subscription, staffMark),
  ]);
  await runOnStop(markStop, { status: 'skipped' });

  await app.run(editLines, [{ line: (await listStopLines())[0], status: 'pending', extraQty: 2 }]);

  expect(await listStopLines()).toMatchObject([{ status: 'pending', extraQty: 2 }]);
});

describe('undoing Mark the rest', () => {
  it('leaves a stop that was tapped afterwards', async () => {
    const { runOnStop, runOnRound, listRoundLines } = await startRound();
    await runOnRound(markRestDelivered);
    await runOnStop(markStop, { status: 'skipped' });

    await runOnRound(undoMarkRest);

    expect((await listRoundLines()).map((line) => line.status).sort()).toEqual([
      'pending',
      'skipped',
    ]);
  });

  it('keeps a quantity that was set at the door', async () => {
    const { app, runOnRound, listStopLines } = await startRound();
    await app.run(addExtra, { line: (await listStopLines())[0], quantity: 1 });
    await runOnRound(markRestDelivered);

    await runOnRound(undoMarkRest);

    expect(await listStopLines()).toMatchObject([{ status: 'pending', extraQty: 1 }]);
  });
});

it.each([
  ['an assumed mark', { markSource: 'assumed', markId: null }, [ASSUMED_MARK_ID]],
  [
    'a tap made that day',
    { markedAt: `${YESTERDAY}T01:00:00.000Z` },
    [staffMark.markId, ASSUMED_MARK_ID],
  ],
  ['a tap made since', { markedAt: `${TODAY}T00:00:00.000Z` }, [staffMark.markId]],
])(
  "names what it withdraws from yesterday's line with %s",
  async (_title, fields, withdrawnMarkIds) => {
    const line = buildDelivery(subscription, { date: YESTERDAY, ...staffMark, ...fields });
    const { runOnStop, listQueuedLines } = await startRound([line], YESTERDAY);

    await runOnStop(undoStop);

    expect(await listQueuedLines()).toMatchObject([{ status: 'pending', withdrawnMarkIds }]);
  },
);
