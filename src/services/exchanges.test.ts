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
  planEmpties,
  undoStop,
} from './deliveries';

/** One office that takes 6 cans a day. */
async function startOffice({ canCount = 6, product = {}, isDelivered = false, date = TODAY } = {}) {
  const rows = buildRoundRows([{ canCount }], {
    returnableType: 'can',
    exchangesContainers: true,
    ...product,
  });
  const subscription = { ...rows.subscriptions[0], quantity: 6 };
  const deliveries = isDelivered ? [buildDelivery(subscription)] : [];
  const app = await startTestApp({ rows: { ...rows, subscriptions: [subscription], deliveries } });
  const listLines = () => app.database.read((reader) => listDeliveryLines(reader, date));
  return {
    app,
    subscription,
    listLines,
    async runOnStop(service, input = {}) {
      const lines = await listLines();
      return app.run(service, { ...input, lines, line: lines[0] });
    },
    editLine: async (edit) => app.run(editLines, [{ line: (await listLines())[0], ...edit }]),
    getCanCount: async () => (await app.listRows('customers'))[0].canCount,
    listQueuedCounts: async () =>
      (await app.listQueuedItems()).map(({ payload }) => payload.lines[0].returnedCount),
  };
}

const DELIVERED = { status: 'delivered' };
const ONE_FEWER = { shownCount: 6, difference: -1, maxCount: 6 };

describe.each([
  ['Delivered', markStop],
  ['Mark the rest', markRestDelivered],
])('%s', (_name, service) => {
  it.each([
    [10, 6, 10],
    [2, 2, 6],
    [0, 0, 6],
  ])('with %i held takes back %i, and leaves %i', async (canCount, returnedCount, expected) => {
    const office = await startOffice({ canCount });

    await office.runOnStop(service, DELIVERED);

    expect(await office.listQueuedCounts()).toEqual([returnedCount]);
    expect(await office.getCanCount()).toBe(expected);
  });
});

it('takes back on an earlier day only what was held before the assumed days after it', async () => {
  const rows = buildRoundRows([{ canCount: 6 }], {
    returnableType: 'can',
    exchangesContainers: true,
  });
  const subscription = { ...rows.subscriptions[0], quantity: 6 };
  const assumed = { date: '2026-11-09', markSource: 'assumed', returnedCount: 2 };
  const deliveries = [buildDelivery(subscription, assumed)];
  const app = await startTestApp({ rows: { ...rows, subscriptions: [subscription], deliveries } });
  const lines = await app.database.read((reader) => listDeliveryLines(reader, '2026-11-08'));

  await app.run(markStop, { ...DELIVERED, lines });

  const [item] = await app.listQueuedItems();
  expect(item.payload.lines[0].returnedCount).toBe(2);
});

it.each([
  ['the option is off', { product: { exchangesContainers: false } }],
  [
    'the day is before it was turned on',
    { product: { exchangesFromDate: TODAY }, date: '2026-11-09' },
  ],
])('takes nothing back when %s', async (_name, options) => {
  const office = await startOffice(options);

  await office.runOnStop(markStop, DELIVERED);

  expect(await office.getCanCount()).toBe(12);
});

it('adds no exchange to an edited delivery that had none', async () => {
  const office = await startOffice({ canCount: 12, isDelivered: true });

  await office.editLine({ extraQty: 1 });

  expect(await office.getCanCount()).toBe(13);
});

it('keeps two quick steps through a change of quantity', async () => {
  const office = await startOffice();
  await Promise.all([
    office.runOnStop(planEmpties, ONE_FEWER),
    office.runOnStop(planEmpties, ONE_FEWER),
  ]);
  await office.runOnStop(addExtra, { quantity: 1 });

  await office.runOnStop(markStop, DELIVERED);

  expect(await office.getCanCount()).toBe(9); // 6 held + 7 given - 4 returned
});

it('reverses both sides with Undo', async () => {
  const office = await startOffice({ canCount: 2 });
  await office.runOnStop(markStop, DELIVERED);

  await office.runOnStop(undoStop);

  expect(await office.getCanCount()).toBe(2);
});

it('moves a default count with an edited quantity, and keeps a chosen one', async () => {
  const office = await startOffice();
  await office.runOnStop(markStop, DELIVERED);

  await office.editLine({ extraQty: -2 });
  await office.editLine({ returnedCount: 1 });
  await office.editLine({ extraQty: 0 });

  expect(await office.listQueuedCounts()).toEqual([6, 4, 1, 1]);
});

it('does not take back the full cans of the same visit', async () => {
  const { app, subscription, runOnStop, getCanCount } = await startOffice();
  await runOnStop(markStop, DELIVERED);

  await app.run(addOrder, { ...subscription, date: TODAY, quantity: 2, isDelivered: true });

  expect(await getCanCount()).toBe(8);
});

it('does not take back the full cans of a door quantity after its shift changed', async () => {
  const { app, subscription, listLines, getCanCount } = await startOffice();
  const [line] = await listLines();
  await app.run(editLines, [{ line: { ...line, shift: 'evening' }, returnedCount: 6 }]);
  await app.run(addOrder, { ...subscription, date: TODAY, quantity: 2, shift: 'evening' });
  const orders = (await listLines()).filter(({ subscriptionId }) => subscriptionId === null);

  await app.run(markRestDelivered, { lines: [line, ...orders] });

  expect(await getCanCount()).toBe(8); // 6 held + 8 given in the evening - 6 returned
});

it('refuses more empties than were held', async () => {
  const office = await startOffice();

  await expect(office.editLine({ ...DELIVERED, returnedCount: 7 })).rejects.toMatchObject({
    code: 'RETURN_EXCEEDS_HELD',
  });
});
