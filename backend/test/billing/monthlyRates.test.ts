import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { readText } from '../invoiceDocuments/pdfReader.ts';
import {
  adjustDelivery,
  billMonth,
  downloadInvoicePdf,
  generateDrafts,
  getBalancePaise,
  getMonthSummary,
  pullAccountRows,
  voidInvoice,
} from '../support/billing.ts';
import { createSubscription, markDeliveries, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { deliverOrder } from './factories.ts';
import { billLines, createReader } from './monthlyReader.ts';

const server = setUpTestServer();

describe('the amount', () => {
  it.each([
    ['2026-11', 30],
    ['2026-12', 31],
  ])('is ₹199 for all of %s, though no day is marked', async (month, dayCount) => {
    const { owner } = await createReader(server);

    expect(await billLines(owner, month)).toEqual([[dayCount, 19_900]]);
  });

  it('is ₹159.20 with 6 days of November paused, which the PDF explains', async () => {
    const { owner, addPause } = await createReader(server);
    await addPause('2026-11-10', '2026-11-15');

    const { id } = await billMonth(owner);

    expect(await readText(await downloadInvoicePdf(owner, id))).toContain(
      '24 of 30 days ₹199.00/month ₹159.20',
    );
  });

  it('is ₹102.71 from 16 December', async () => {
    const { owner } = await createReader(server, { subscription: { startDate: '2026-12-16' } });

    expect(await billLines(owner, '2026-12')).toEqual([[16, 10_271]]);
  });

  it('is ₹219 with the delivery charge in a month of only holidays', async () => {
    const { owner } = await createReader(
      server,
      { business: { monthlyChargePaise: 2000 }, subscription: { startDate: '2026-12-01' } },
      '2026-11-01',
    );
    await applyItem(owner, 'holiday', {
      id: randomUUID(),
      fromDate: '2026-12-01',
      toDate: '2026-12-31',
    });
    server.clock.setDate('2027-01-01');

    expect((await getMonthSummary(owner, '2027-01')).earlierUnbilledMonths).toEqual(['2026-12']);
    expect((await billMonth(owner, '2026-12')).subtotalPaise).toBe(21_900);
  });

  it('gives no bill for a month that is all paused', async () => {
    const { owner, addPause } = await createReader(server);
    await addPause('2026-11-01', null);

    expect(await generateDrafts(owner)).toEqual([]);
  });

  it('ignores a skip, and adds an extra, an order and a paused delivery at ₹7', async () => {
    const { owner, subscription, addPause } = await createReader(server);
    await markDelivery(owner, subscription, { date: '2026-11-02', status: 'skipped' });
    await markDelivery(owner, subscription, { date: '2026-11-03', extraQty: 1 });
    await deliverOrder(owner, { ...subscription, date: '2026-11-04', quantity: 1 });
    await markDeliveries(owner, subscription, '2026-11-05', '2026-11-10');
    await addPause('2026-11-10', '2026-11-15');

    expect(await billLines(owner)).toEqual([
      [24, 15_920],
      [undefined, 2100],
    ]);
  });

  it('splits at a new rate', async () => {
    const { owner, savePrice } = await createReader(server);
    await savePrice({ effectiveFrom: '2026-11-11', monthlyPricePaise: 21_000 });

    expect(await billLines(owner)).toEqual([
      [10, 6633],
      [20, 14_000],
    ]);
  });

  it('splits at a new quantity', async () => {
    const { owner, subscription } = await createReader(server);
    await applyItem(owner, 'subscriptionVersion', {
      subscriptionId: subscription.id,
      effectiveFrom: '2026-11-21',
      quantity: 2,
    });

    expect(await billLines(owner)).toEqual([
      [20, 13_267],
      [10, 13_267],
    ]);
  });

  it('splits at a new GST rate', async () => {
    const { owner, product } = await createReader(server);
    await applyItem(owner, 'product', {
      id: product.id,
      gstRatePercent: 5,
      gstEffectiveFrom: '2026-11-16',
    });

    expect((await billMonth(owner)).lines).toMatchObject([
      { gstRatePercent: 0, amountPaise: 9950 },
      { gstRatePercent: 5, amountPaise: 9950 },
    ]);
  });

  it('rounds a subscription and its restart together', async () => {
    const { owner, customer, product } = await createReader(server, {
      subscription: { endDate: '2026-11-10' },
    });
    await createSubscription(owner, {
      customerId: customer.id,
      productId: product.id,
      startDate: '2026-11-21',
    });

    expect(await billLines(owner)).toEqual([[20, 13_267]]);
  });
});

describe('several bills in a month', () => {
  async function billThrough({ owner, subscription }, date) {
    server.clock.setDate(date);
    await markDelivery(owner, subscription, { date });
    return (await billMonth(owner)).subtotalPaise;
  }

  it('add up to ₹199 where rounding each would give ₹198.99', async () => {
    const reader = await createReader(server, {}, '2026-11-01');
    const subtotals: number[] = [];

    for (const day of ['07', '14', '21', '28', '30'])
      subtotals.push(await billThrough(reader, `2026-11-${day}`));

    expect(subtotals).toEqual([4643, 4644, 4643, 4643, 1327]);
  });

  it("round a new GST rate that starts on a later bill's first day by itself", async () => {
    const reader = await createReader(server, {}, '2026-11-01');
    const { owner, product } = reader;
    await applyItem(owner, 'product', {
      id: product.id,
      gstRatePercent: 5,
      gstEffectiveFrom: '2026-11-08',
    });
    await billThrough(reader, '2026-11-07');

    expect(await billThrough(reader, '2026-11-14')).toBe(4643);
  });

  it('take a late pause off the unbilled days only', async () => {
    const reader = await createReader(server, {}, '2026-11-01');
    await billThrough(reader, '2026-11-15');

    await reader.addPause('2026-11-13', '2026-11-18');

    expect(await billThrough(reader, '2026-11-30')).toBe(7960);
  });
});

describe('a correction', () => {
  async function createBilledReader() {
    const reader = await createReader(server);
    await markDeliveries(reader.owner, reader.subscription, '2026-11-01', '2026-11-05');
    return { ...reader, invoice: await billMonth(reader.owner) };
  }

  it.each([
    [0, 19_900],
    [3, 21_300],
  ])('to %i follows the bill, though the price is daily by now', async (qty, expectedPaise) => {
    const { owner, customer, subscription, savePrice } = await createBilledReader();
    await savePrice({ pricePaise: 700 });

    await adjustDelivery(owner, subscription, '2026-11-05', qty);

    expect(await getBalancePaise(owner, customer.id)).toBe(expectedPaise);
  });

  it('leaves nothing in the ledger after a void', async () => {
    const { owner, customer, subscription, invoice } = await createBilledReader();
    await adjustDelivery(owner, subscription, '2026-11-05', 0);

    await voidInvoice(owner, invoice.id);

    expect(await getBalancePaise(owner, customer.id)).toBe(0);
  });
});

describe('Close account on the 16th', () => {
  async function closeAccount({ owner, customer }) {
    const { body } = await owner
      .post(`/customers/${customer.id}/close`, { id: randomUUID(), ignoresUnmarkedStops: true })
      .expect(200);
    return body;
  }

  it.each([
    ['2026-11-15', 9950],
    ['2026-11-16', 10_613],
  ])('bills through the last delivery, on %s', async (date, expectedPaise) => {
    const reader = await createReader(server, {}, '2026-11-16');
    await markDelivery(reader.owner, reader.subscription, { date });

    expect((await closeAccount(reader)).billedPaise).toBe(expectedPaise);
    expect(await getBalancePaise(reader.owner, reader.customer.id)).toBe(expectedPaise);
  });

  it('bills the same days again after a void', async () => {
    const reader = await createReader(server, {}, '2026-11-16');
    await voidInvoice(reader.owner, (await closeAccount(reader)).invoiceIds[0]);

    expect(await billLines(reader.owner)).toEqual([[15, 9950]]);
  });
});

describe('the running amount', () => {
  it('reaches phones on a new day without a write', async () => {
    const { owner } = await createReader(server, {}, '2026-11-14');
    const { cursor } = await pullPage(owner);

    server.clock.setDate('2026-11-15');

    expect((await pullPage(owner, { since: cursor })).changes.customers).toMatchObject([
      { unbilledPaise: 9950 },
    ]);
  });

  it('leaves out a billed month between two others', async () => {
    const { owner } = await createReader(server);
    await billMonth(owner, '2026-12');

    expect((await pullAccountRows(owner)).customer.unbilledPaise).toBe(19_900 + 642);
  });
});

it('reports the copies delivered, and spreads the rate over its days', async () => {
  const { owner, subscription, addPause } = await createReader(server);
  await markDeliveries(owner, subscription, '2026-11-01', '2026-11-02');
  await addPause('2026-11-04', null);

  const { sales } = (await owner.get('/reports/month', { month: '2026-11' }).expect(200)).body;

  expect(sales.byProduct).toMatchObject([{ quantity: 2, amountPaise: 1990 }]);
  expect(sales.byDay.slice(0, 4).map((day) => day.amountPaise)).toEqual([663, 664, 663, 0]);
});
