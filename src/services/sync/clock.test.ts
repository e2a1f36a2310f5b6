import { listDeliveryLines } from '../../../test/support/deliveryLines';
import { buildCustomer, buildProduct, NOW, TODAY } from '../../../test/support/rowFactories';
import { startTestApp } from '../../../test/support/testApp';
import { saveCustomer } from '../customers';
import { addOrder, markStop } from '../deliveries';
import { recordPayment } from '../ledger';
import { createClock } from './clock';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const asha = buildCustomer();
const milk = buildProduct();
const order = { customerId: asha.id, productId: milk.id, quantity: 1 };

function startApp() {
  return startTestApp({ rows: { customers: [asha], products: [milk] } });
}

function deliverToday(app) {
  return app.run((context) =>
    addOrder(context, { ...order, date: context.today, isDelivered: true }),
  );
}

async function listSentPayloads(app) {
  await app.sync();
  return app.server.sync.appliedItems.map((item) => item.payload);
}

describe.each([
  ['1 hour slow', -HOUR_MS],
  ['5 days slow', -5 * DAY_MS],
  ['3 days fast', 3 * DAY_MS],
])('with a clock that is %s', (_, errorMs) => {
  const expectedMark = { date: TODAY, markedAt: new Date(NOW).toISOString() };

  async function startMeasuredApp() {
    const app = await startApp();
    app.setClockError(errorMs);
    await app.sync();
    return app;
  }

  it('corrects a mark that was queued before the offset was known', async () => {
    const app = await startApp();
    app.setClockError(errorMs);

    await deliverToday(app);

    expect(await listSentPayloads(app)).toMatchObject([expectedMark]);
  });

  it('deactivates a customer from the true date', async () => {
    const app = await startApp();
    app.setClockError(errorMs);

    await app.run(saveCustomer, { id: asha.id, active: false });

    expect(await listSentPayloads(app)).toMatchObject([{ actionDate: TODAY }]);
  });

  it('corrects a queue of more than one batch', async () => {
    const app = await startApp();
    app.setClockError(errorMs);
    const payment = { customerId: asha.id, amountPaise: 100, mode: 'cash' };

    for (let index = 0; index < 51; index += 1) {
      await app.run((context) => recordPayment(context, { ...payment, date: context.today }));
    }

    expect((await listSentPayloads(app)).map(({ date }) => date)).toEqual(Array(51).fill(TODAY));
  });

  it('marks at the true time after a restart, without the server', async () => {
    const app = await startMeasuredApp();
    await app.restart();

    await deliverToday(app);

    expect(await app.listQueuedItems()).toMatchObject([{ payload: expectedMark }]);
  });

  it('sends the true time for marks made before and after the user fixes the clock', async () => {
    const app = await startMeasuredApp();
    await deliverToday(app);
    app.setClockError(0);

    await deliverToday(app);

    expect(await listSentPayloads(app)).toMatchObject([expectedMark, expectedMark]);
  });

  it('drops the offset at once when the clock is fixed while the app runs', () => {
    const device = {
      getNow: jest.fn(() => new Date(Date.parse(NOW) + errorMs)),
      getMonotonicMs: () => 0,
    };
    const clock = createClock(device);
    clock.offsetMs = -errorMs;
    clock.getNow();

    device.getNow.mockReturnValue(new Date(NOW));

    expect(clock.getNow()).toEqual(new Date(NOW));
  });
});

it('sends the true time of a correction that a slow clock dated with the earlier mark', async () => {
  const app = await startApp();
  app.setClockError(-HOUR_MS / 6);
  await deliverToday(app);
  app.setClockError(-HOUR_MS);

  await app.run(async (context) =>
    markStop(context, {
      lines: await listDeliveryLines(context.transaction, TODAY),
      status: 'skipped',
    }),
  );

  expect((await listSentPayloads(app))[1].markedAt).toBe(new Date(NOW).toISOString());
});

it.each([-5, 3])(
  'dates a mark today when an error of %i days is fixed before any sync',
  async (dayCount) => {
    const app = await startApp();
    app.setClockError(dayCount * DAY_MS);
    await deliverToday(app);

    app.setClockError(0);

    expect(await listSentPayloads(app)).toMatchObject([{ date: TODAY }]);
  },
);

it('keeps the time of a mark that was made before the clock went wrong', async () => {
  const app = await startApp();
  await deliverToday(app);

  app.setClockError(-5 * DAY_MS);

  expect(await listSentPayloads(app)).toMatchObject([
    { date: TODAY, markedAt: new Date(NOW).toISOString() },
  ]);
});

it('keeps a date that was picked from the calendar', async () => {
  const app = await startApp();
  app.setClockError(-5 * DAY_MS);

  await app.run(addOrder, { ...order, date: '2026-11-20' });

  expect(await listSentPayloads(app)).toMatchObject([{ date: '2026-11-20' }]);
});
