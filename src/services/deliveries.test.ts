import { listDeliveryLines } from '../../test/support/deliveryLines';
import {
  buildCustomer,
  buildDelivery,
  buildPriceVersion,
  buildProduct,
  buildSubscription,
  NOW,
  TODAY,
} from '../../test/support/rowFactories';
import { failStatements } from '../../test/support/sqlStorage';
import { startTestApp } from '../../test/support/testApp';
import { saveCustomer } from './customers';
import { addExtra, addOrder, editLines, markRestDelivered, markStop, undoStop } from './deliveries';

const TOMORROW = '2026-11-11';
const milk = buildProduct({ stockBalance: 10, returnableType: 'bottle' });
const customer = buildCustomer();
const subscription = buildSubscription({ customerId: customer.id, productId: milk.id });

async function startRound(rows = {}, date = TODAY) {
  const priceVersions = [buildPriceVersion({ productId: milk.id })];
  const app = await startTestApp({
    rows: {
      products: [milk],
      customers: [customer],
      subscriptions: [subscription],
      priceVersions,
      ...rows,
    },
  });
  const listLines = () => app.database.read((reader) => listDeliveryLines(reader, date));
  const listPayloads = async () => (await app.listQueuedItems()).map(({ payload }) => payload);
  async function getBalances() {
    const [{ stockBalance }] = await app.listRows('products');
    const [{ bottleCount }] = await app.listRows('customers');
    return { stockBalance, bottleCount };
  }
  return { app, lines: await listLines(), listLines, listPayloads, getBalances };
}

describe('markStop', () => {
  it('gives the item and its mark one id', async () => {
    const { app, lines } = await startRound();

    await app.run(markStop, { lines, status: 'delivered' });

    const [{ clientId, payload }] = await app.listQueuedItems();
    expect(payload).toMatchObject({ markId: clientId });
  });

  it('queues one item in one transaction for a stop with two lines', async () => {
    const second = buildSubscription({ customerId: customer.id, productId: milk.id });
    const { app, lines, listPayloads } = await startRound({
      subscriptions: [subscription, second],
    });
    const onStatement = jest.spyOn(app.device.sqlStorage, 'onStatement');

    await app.run(markStop, { lines, status: 'delivered' });

    expect(onStatement.mock.calls.filter(([sql]) => sql === 'BEGIN')).toHaveLength(1);
    expect(await listPayloads()).toMatchObject([
      {
        customerId: customer.id,
        date: TODAY,
        markedAt: NOW,
        lines: [{ status: 'delivered' }, { status: 'delivered' }],
      },
    ]);
  });

  it('lowers stock and issues containers', async () => {
    const { app, lines, getBalances } = await startRound({
      subscriptions: [{ ...subscription, quantity: 1.5 }],
    });

    await app.run(markStop, { lines, status: 'delivered' });

    expect(await getBalances()).toEqual({ stockBalance: 8.5, bottleCount: 2 });
  });

  it('leaves the stock of an untracked product', async () => {
    const { app, lines, getBalances } = await startRound({
      products: [{ ...milk, tracksStock: false }],
    });

    await app.run(markStop, { lines, status: 'delivered' });

    expect(await getBalances()).toMatchObject({ stockBalance: 10 });
  });

  it('shows the price in force, and sends none', async () => {
    const { app, lines, listLines, listPayloads } = await startRound();

    await app.run(markStop, { lines, status: 'delivered' });

    expect(await listLines()).toMatchObject([{ unitPricePaise: 6000 }]);
    expect(JSON.stringify(await listPayloads())).not.toContain('Paise');
  });

  it('counts a double tap once', async () => {
    const { app, lines, listPayloads } = await startRound();
    const input = { lines, status: 'delivered' };

    await Promise.all([app.run(markStop, input), app.run(markStop, input)]);

    expect(await listPayloads()).toHaveLength(1);
  });

  it('stores the reason of a skip', async () => {
    const { app, lines, listLines } = await startRound();

    await app.run(markStop, { lines, status: 'skipped', skipReason: 'closed' });

    expect(await listLines()).toMatchObject([
      { status: 'skipped', skipReason: 'closed', deliveredQty: 0 },
    ]);
  });

  it("dates a correction no earlier than the mark that it corrects, when the phone's clock is behind", async () => {
    const markedAt = '2026-11-10T01:00:00.000Z';
    const { app, lines, listPayloads } = await startRound({
      deliveries: [buildDelivery(subscription, { markedAt })],
    });

    await app.run(markStop, { lines, status: 'skipped' });

    expect(await listPayloads()).toMatchObject([{ markedAt }]);
  });

  it.each([
    ['PERIOD_LOCKED', { customers: [{ ...customer, lockedThroughDates: [TODAY] }] }, TODAY],
    ['DATE_IN_FUTURE', {}, TOMORROW],
  ])('refuses with %s', async (code, rows, date) => {
    const { app, lines } = await startRound(rows, date);

    await expect(app.run(markStop, { lines, status: 'delivered' })).rejects.toMatchObject({ code });
  });

  it.each([/INTO outbox /, /INTO deliveries/, /INTO customers/, /COMMIT/])(
    'changes nothing when %s fails',
    async (pattern) => {
      const { app, lines, listLines, listPayloads, getBalances } = await startRound();
      failStatements(app.device.sqlStorage, pattern);

      await expect(app.run(markStop, { lines, status: 'delivered' })).rejects.toMatchObject({
        code: 'STORAGE_FAILED',
      });

      expect(await listLines()).toMatchObject([{ status: 'pending' }]);
      expect(await getBalances()).toEqual({ stockBalance: 10, bottleCount: 0 });
      expect(await listPayloads()).toEqual([]);
    },
  );
});

it('restores stock and containers on Undo', async () => {
  const { app, lines, listLines, getBalances } = await startRound();
  await app.run(markStop, { lines, status: 'delivered' });

  await app.run(undoStop, { lines });

  expect(await listLines()).toMatchObject([{ status: 'pending', unitPricePaise: null }]);
  expect(await getBalances()).toEqual({ stockBalance: 10, bottleCount: 0 });
});

it('fills only pending lines when marking the rest', async () => {
  const second = buildSubscription({ customerId: customer.id, productId: milk.id });
  const deliveries = [buildDelivery(subscription, { status: 'skipped' })];
  const { app, lines, listPayloads } = await startRound({
    subscriptions: [subscription, second],
    deliveries,
  });

  await app.run(markRestDelivered, { lines });

  expect(await listPayloads()).toMatchObject([
    { markSource: 'bulk', lines: [{ subscriptionId: second.id }] },
  ]);
});

describe('extras', () => {
  it('delivers 3 after two taps on +Extra that the screen has not shown yet', async () => {
    const { app, lines, listLines } = await startRound();

    await app.run(addExtra, { line: lines[0], quantity: 1 });
    await app.run(addExtra, { line: lines[0], quantity: 1 });
    await app.run(markStop, { lines, status: 'delivered' });

    expect(await listLines()).toMatchObject([{ deliveredQty: 3 }]);
  });

  it('sends no status for a pending line', async () => {
    const { app, lines, listPayloads } = await startRound({}, TOMORROW);

    await app.run(editLines, [{ line: lines[0], extraQty: 1 }]);

    expect((await listPayloads())[0].lines[0]).not.toHaveProperty('status');
  });

  it('posts only the difference for a delivered line', async () => {
    const { app, lines, getBalances } = await startRound({
      deliveries: [buildDelivery(subscription)],
    });

    await app.run(editLines, [{ line: lines[0], extraQty: 2 }]);

    expect(await getBalances()).toEqual({ stockBalance: 8, bottleCount: 2 });
  });

  it.each([99, -2])('refuses an extra of %i on a line of 1', async (extraQty) => {
    const { app, lines } = await startRound();

    await expect(app.run(editLines, [{ line: lines[0], extraQty }])).rejects.toMatchObject({
      code: 'VALIDATION_FAILED',
    });
  });

  it('still marks a line whose quantity fell below its negative extra', async () => {
    const stored = buildDelivery(subscription, { status: 'pending', expectedQty: 3, extraQty: -2 });
    const { app, lines, listLines } = await startRound({ deliveries: [stored] });

    await app.run(markStop, { lines, status: 'delivered' });

    expect(await listLines()).toMatchObject([{ expectedQty: 1, extraQty: -1, deliveredQty: 0 }]);
  });
});

describe('one-off orders', () => {
  const order = { customerId: customer.id, productId: milk.id, date: TODAY, quantity: 2 };

  it('keeps two orders on one day as two lines', async () => {
    const { app, listLines } = await startRound({ subscriptions: [] });

    await app.run(addOrder, order);
    await app.run(addOrder, { ...order, isDelivered: true });

    expect(await listLines()).toMatchObject([
      { status: 'pending', expectedQty: 2 },
      { status: 'delivered', deliveredQty: 2 },
    ]);
  });

  it('refuses an order for an inactive product', async () => {
    const { app } = await startRound({ products: [{ ...milk, active: false }] });

    await expect(app.run(addOrder, order)).rejects.toMatchObject({ code: 'PRODUCT_INACTIVE' });
  });

  it('cancels the pending order of a deactivated customer', async () => {
    const { app, listLines } = await startRound({ subscriptions: [] });
    await app.run(addOrder, order);

    await app.run(saveCustomer, { id: customer.id, active: false });

    expect(await listLines()).toEqual([]);
  });

  it.each([false, true])('cancels an order with isDelivered %s', async (isDelivered) => {
    const { app, listLines, getBalances } = await startRound({ subscriptions: [] });
    await app.run(addOrder, { ...order, isDelivered });

    await app.run(editLines, [{ line: (await listLines())[0], status: 'pending', expectedQty: 0 }]);

    expect(await listLines()).toEqual([]);
    expect(await getBalances()).toEqual({ stockBalance: 10, bottleCount: 0 });
  });
});
