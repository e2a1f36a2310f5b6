import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { billMonth, createDeliveredAccount, generateDrafts } from '../support/billing.ts';
import { buildMark, markDelivery } from '../support/factories.ts';
import { applyItem, applyItems, pushItem } from '../support/outbox.ts';
import { createStop, type TestStop } from '../support/stops.ts';
import { fetchDeliveries } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('a price of ₹66 from 2 November that syncs late', () => {
  const DATE = '2026-11-02';
  const EVENING_BEFORE = '2026-11-01T22:00:00+05:30';
  const AFTER_THE_ROUND = '2026-11-02T08:00:00+05:30';

  function syncPrice({ owner, productId }: TestStop, enteredAt: string, fields = {}) {
    const price = { productId, effectiveFrom: DATE, pricePaise: 6600, enteredAt, ...fields };
    return applyItem(owner, 'priceVersion', price);
  }

  function markAt({ owner, subscription }: TestStop, time: string, overrides = {}) {
    server.clock.setDate(DATE, time);
    return markDelivery(owner, subscription, overrides);
  }

  async function getCopiedPrice({ owner }: TestStop) {
    return (await fetchDeliveries(owner, DATE, DATE))[0]?.unitPricePaise;
  }

  it.each([
    ['applies to a later mark', EVENING_BEFORE, 6600],
    ['leaves an earlier mark', AFTER_THE_ROUND, 6000],
  ])('%s, also once that mark is edited', async (_, enteredAt, expected) => {
    const stop = await createStop(server);
    await markAt(stop, '06:00');
    await markAt(stop, '08:30', { extraQty: 1 });
    await markAt(stop, '08:45', { extraQty: 2 });

    await syncPrice(stop, enteredAt);

    expect(await getCopiedPrice(stop)).toBe(expected);
  });

  it('leaves an earlier mark that synced together with its edit', async () => {
    const stop = await createStop(server);
    server.clock.setDate(DATE, '06:00');
    const mark = buildMark(stop.owner, stop.subscription);
    server.clock.setDate(DATE, '08:30');
    const edit = buildMark(stop.owner, stop.subscription, { extraQty: 1 });
    await applyItems(
      stop.owner,
      [mark, edit].map((payload) => ({ clientId: randomUUID(), entity: 'delivery', payload })),
    );

    await syncPrice(stop, AFTER_THE_ROUND);

    expect(await getCopiedPrice(stop)).toBe(6000);
  });

  it('applies to a later mark when it comes in a product payload', async () => {
    const stop = await createStop(server);
    await markAt(stop, '06:00');

    await applyItem(stop.owner, 'product', {
      id: stop.productId,
      pricePaise: 6600,
      actionDate: '2026-11-01',
      enteredAt: EVENING_BEFORE,
    });

    expect(await getCopiedPrice(stop)).toBe(6600);
  });

  it('applies to a mark that was undone and made again after it', async () => {
    const stop = await createStop(server);
    await markAt(stop, '06:00');
    await markAt(stop, '08:30', { status: 'pending' });
    await markAt(stop, '08:45');

    await syncPrice(stop, AFTER_THE_ROUND);

    expect(await getCopiedPrice(stop)).toBe(6600);
  });

  it('applies to an assumed mark', async () => {
    const stop = await createStop(server, { route: { assumeDelivered: true } });
    server.clock.setDate('2026-11-03');
    expect(await getCopiedPrice(stop)).toBe(6000);

    await syncPrice(stop, AFTER_THE_ROUND);

    expect(await getCopiedPrice(stop)).toBe(6600);
  });

  it('does not apply an own price that was entered after the mark', async () => {
    const stop = await createStop(server);
    await markAt(stop, '06:00');
    server.clock.setDate(DATE, '09:00');
    await syncPrice(stop, AFTER_THE_ROUND, { customerId: stop.customerId, pricePaise: 5000 });

    await syncPrice(stop, EVENING_BEFORE);

    expect(await getCopiedPrice(stop)).toBe(6000);
  });

  it('leaves the mark at ₹60 if it was also deleted before the mark', async () => {
    const stop = await createStop(server);
    await markAt(stop, '06:00');

    await syncPrice(stop, EVENING_BEFORE);
    await syncPrice(stop, EVENING_BEFORE, { isDeleted: true });

    expect(await getCopiedPrice(stop)).toBe(6000);
  });
});

describe('a mark from 06:00 that syncs at 09:00', () => {
  const DATE = '2026-11-02';
  const toTimestamp = (time: string) => `${DATE}T${time}:00+05:30`;
  const at5 = { enteredAt: toTimestamp('05:00') };
  const at7 = { enteredAt: toTimestamp('07:00') };
  const at8 = { enteredAt: toTimestamp('08:00') };

  async function savePrices(prices: object[]) {
    const stop = await createStop(server);
    server.clock.setDate(DATE, '09:00');
    const key = { productId: stop.productId, effectiveFrom: DATE, updatesDeliveries: false };
    for (const price of prices) await applyItem(stop.owner, 'priceVersion', { ...key, ...price });
    return stop;
  }

  async function syncMark({ owner, subscription }: TestStop) {
    await markDelivery(owner, subscription, { markedAt: toTimestamp('06:00') });
    return (await fetchDeliveries(owner, DATE, DATE))[0]?.unitPricePaise;
  }

  it.each([
    ['₹66 was entered at 05:00', 6600, [{ ...at5, pricePaise: 6600 }]],
    [
      '₹66 was sent at 07:00 with no answer',
      6600,
      [{ ...at7, pricePaise: 6600, updatesDeliveries: undefined }],
    ],
    ['₹66 was entered at 07:00 with Keep', 6000, [{ ...at7, pricePaise: 6600 }]],
    [
      '₹66 was entered at 07:00 with Update, then ₹70 with Keep',
      6600,
      [
        { ...at7, pricePaise: 6600, updatesDeliveries: true },
        { ...at8, pricePaise: 7000 },
      ],
    ],
    [
      '₹66 was entered at 05:00, then deleted with Keep',
      6600,
      [
        { ...at5, pricePaise: 6600 },
        { ...at7, isDeleted: true },
      ],
    ],
  ])('after %s costs %i paise', async (_, expected, prices) => {
    expect(await syncMark(await savePrices(prices))).toBe(expected);
  });

  it('keeps an own price of ₹55 when it waited for a pause to be deleted', async () => {
    const stop = await savePrices([]);
    const { owner, productId, customerId, subscriptionId } = stop;
    const price = { productId, customerId, effectiveFrom: DATE, updatesDeliveries: false };
    const pause = { id: randomUUID(), subscriptionId, fromDate: DATE };
    await applyItem(owner, 'priceVersion', { ...price, ...at5, pricePaise: 5500 });
    await applyItem(owner, 'priceVersion', { ...price, ...at7, pricePaise: 5800 });
    await applyItem(owner, 'pause', pause);
    const mark = buildMark(owner, stop.subscription, {
      markedAt: toTimestamp('06:00'),
      markSource: 'bulk',
    });
    await pushItem(owner, 'delivery', mark);

    await applyItem(owner, 'pause', { id: pause.id, isDeleted: true });

    expect(await fetchDeliveries(owner, DATE, DATE)).toMatchObject([{ unitPricePaise: 5500 }]);
  });

  it("gets a corrected first price, even for a day before the product's first delivery", async () => {
    const stop = await createStop(server, { subscription: { startDate: '2026-10-31' } });
    const { owner, productId, subscription } = stop;
    server.clock.setDate(DATE, '09:00');
    const price = { productId, effectiveFrom: '2026-11-01', pricePaise: 6600 };
    await applyItem(owner, 'priceVersion', { ...price, updatesDeliveries: true });

    await markDelivery(owner, subscription, { date: '2026-10-31', markedAt: toTimestamp('06:00') });

    expect(await fetchDeliveries(owner, '2026-10-31')).toMatchObject([{ unitPricePaise: 6600 }]);
  });

  it('gets the price of a correction that covers its date', async () => {
    const stop = await savePrices([{ ...at7, pricePaise: 6600 }]);
    const correction = { productId: stop.productId, fromDate: DATE, toDate: DATE };
    await stop.owner.post('/price-corrections', correction).expect(200);

    expect(await syncMark(stop)).toBe(6600);
  });
});

describe('₹64 from 21 November, saved after the month was delivered at ₹60', () => {
  async function createAccount() {
    const account = await createDeliveredAccount(server);
    const productId = account.product.id;
    const price = { productId, effectiveFrom: '2026-11-21', pricePaise: 6400 };
    const savePrice = (fields = {}) =>
      applyItem(account.owner, 'priceVersion', { ...price, updatesDeliveries: true, ...fields });
    const getSubtotalPaise = async () => (await generateDrafts(account.owner))[0]?.subtotalPaise;
    return { ...account, productId, price, savePrice, getSubtotalPaise };
  }

  it('is previewed without being saved', async () => {
    const { owner, productId, price, getSubtotalPaise } = await createAccount();
    const request = { productId, fromDate: '2026-11-01', toDate: '2026-12-01', price };

    const { body } = await owner.post('/price-corrections/preview', request).expect(200);

    expect(body).toEqual({ deliveryCount: 10, differencePaise: 4000, lockedDeliveryCount: 0 });
    expect(await getSubtotalPaise()).toBe(180_000);
  });

  it.each([
    [true, 184_000],
    [false, 180_000],
  ])('with updatesDeliveries %s bills %i paise', async (updatesDeliveries, expected) => {
    const { savePrice, getSubtotalPaise } = await createAccount();

    await savePrice({ updatesDeliveries });

    expect(await getSubtotalPaise()).toBe(expected);
  });

  it('updates deliveries only until the next price', async () => {
    const { savePrice, getSubtotalPaise } = await createAccount();
    await savePrice({ effectiveFrom: '2026-11-26', pricePaise: 7000, updatesDeliveries: false });

    await savePrice();

    expect(await getSubtotalPaise()).toBe(182_000);
  });

  it('restores ₹60 when it is deleted', async () => {
    const { savePrice, getSubtotalPaise } = await createAccount();
    await savePrice();

    await savePrice({ isDeleted: true });

    expect(await getSubtotalPaise()).toBe(180_000);
  });

  it('restores ₹60 on the days that it leaves when it is moved to the 26th', async () => {
    const { savePrice, getSubtotalPaise } = await createAccount();
    await savePrice();

    await savePrice({ effectiveFrom: '2026-11-26', previousEffectiveFrom: '2026-11-21' });

    expect(await getSubtotalPaise()).toBe(182_000);
  });

  it('leaves billed deliveries', async () => {
    const { owner, savePrice } = await createAccount();
    await billMonth(owner);

    await savePrice();

    expect(await fetchDeliveries(owner, '2026-11-21', '2026-11-21')).toMatchObject([
      { unitPricePaise: 6000 },
    ]);
  });
});
