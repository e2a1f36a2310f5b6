import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { PayloadInput } from '../../src/domain/entities.ts';
import { buildMark, createProduct, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { billRestOfMonth, createStop, type TestStop } from '../support/stops.ts';
import { fetchDeliveries, pullRow } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

type VersionFields = Partial<PayloadInput<'subscriptionVersion'>>;

function toDate(day: number): string {
  return `2026-11-0${day}`;
}

function changeTerms({ owner, subscriptionId }: TestStop, day: number, fields: VersionFields) {
  return applyItem(owner, 'subscriptionVersion', {
    ...fields,
    subscriptionId,
    effectiveFrom: toDate(day),
  });
}

/** Moves the clock to the 7th, and returns the quantity of each day from the 1st. */
async function fetchWeek({ owner }: TestStop): Promise<number[]> {
  server.clock.setDate(toDate(7));
  const lines = await fetchDeliveries(owner, toDate(1), toDate(7));
  return [1, 2, 3, 4, 5, 6, 7].map((day) => {
    const line = lines.find(({ date }) => date === toDate(day));
    return line ? line.expectedQty + line.extraQty : 0;
  });
}

const alternate = { pattern: 'alternate' } as const;

// prettier-ignore
const PLANS: [string, [day: number, VersionFields][], number[]][] = [
  ['counts alternate days from their version', [[2, alternate]], [1, 1, 0, 1, 0, 1, 0]],
  ['counts an interval from its version, through a later quantity', [[2, { pattern: 'interval', intervalDays: 3 }], [4, { quantity: 2 }]], [1, 1, 0, 0, 2, 0, 0]],
  ['moves a version with its month days', [[2, { pattern: 'monthly', monthDays: [6] }], [3, { previousEffectiveFrom: toDate(2) }]], [1, 1, 0, 0, 0, 1, 0]],
  ['keeps alternate days through a later quantity', [[2, alternate], [5, { quantity: 2 }]], [1, 1, 0, 1, 0, 2, 0]],
  ['keeps a planned quantity through an earlier pattern', [[5, { quantity: 2 }], [2, alternate]], [1, 1, 0, 1, 0, 2, 0]],
  ['keeps both of two terms set for one date', [[2, alternate], [2, { quantity: 2 }]], [1, 2, 0, 2, 0, 2, 0]],
  ['stays daily until a postponed pattern', [[2, alternate], [5, { previousEffectiveFrom: toDate(2) }]], [1, 1, 1, 1, 1, 0, 1]],
  ['merges a version moved onto another', [[2, alternate], [5, { quantity: 2 }], [5, { previousEffectiveFrom: toDate(2) }]], [1, 1, 1, 1, 2, 0, 2]],
  ['stays daily after a plan is deleted', [[2, alternate], [2, { isDeleted: true }]], [1, 1, 1, 1, 1, 1, 1]],
  ['replaces a planned quantity', [[3, { quantity: 2 }], [3, { quantity: 1 }]], [1, 1, 1, 1, 1, 1, 1]],
  ['removes one term of a version', [[3, { ...alternate, quantity: 2 }], [3, { pattern: null }]], [1, 1, 2, 2, 2, 2, 2]],
];

describe.each([1, 7])('entered on day %i', (entryDay) => {
  it.each(PLANS)('%s', async (_title, changes, expectedWeek) => {
    const stop = await createStop(server);
    server.clock.setDate(toDate(entryDay));

    for (const [day, fields] of changes) await changeTerms(stop, day, fields);

    expect(await fetchWeek(stop)).toEqual(expectedWeek);
  });
});

it('bills a day once when it is marked by a phone that missed a pattern change', async () => {
  const stop = await createStop(server, { subscription: { startDate: toDate(2) } });
  await changeTerms(stop, 2, alternate);
  server.clock.setDate(toDate(3));

  await markDelivery(stop.owner, stop.subscription, { date: toDate(2) });

  expect(await billRestOfMonth(stop.owner, '2026-11')).toEqual([6000]);
});

it('keeps a pause through a pattern change by a phone that missed it', async () => {
  const stop = await createStop(server);
  const { owner, subscriptionId } = stop;
  await applyItem(owner, 'pause', {
    id: randomUUID(),
    subscriptionId,
    fromDate: toDate(3),
    toDate: toDate(5),
  });

  await changeTerms(stop, 2, alternate);

  expect(await fetchWeek(stop)).toEqual([1, 1, 0, 0, 0, 1, 0]);
});

it.each<VersionFields>([{ pattern: 'weekdays' }, { weekdays: [1] }])(
  'refuses the version %o',
  async (fields) => {
    const { owner, subscriptionId } = await createStop(server);

    const result = await pushItem(owner, 'subscriptionVersion', {
      ...fields,
      subscriptionId,
      effectiveFrom: toDate(2),
    });

    expect(result.error?.code).toBe('VALIDATION_FAILED');
  },
);

describe.each(['before', 'after'])(
  'a quantity for the 4th that arrives %s a change from 2 daily',
  (order) => {
    it.each([
      { extraQty: 2, fields: alternate, expectedQty: 4 },
      { extraQty: -1, fields: { quantity: 1 }, expectedQty: 1 },
      { extraQty: -2, fields: { quantity: 3 }, expectedQty: 0 },
    ])('stays $expectedQty through $fields', async ({ extraQty, fields, expectedQty }) => {
      const stop = await createStop(server, { subscription: { quantity: 2 } });
      const writes = [
        () =>
          markDelivery(stop.owner, stop.subscription, {
            date: toDate(4),
            status: undefined,
            extraQty,
          }),
        () => changeTerms(stop, 2, fields),
      ];

      for (const write of order === 'before' ? writes : writes.toReversed()) await write();

      expect((await fetchWeek(stop))[3]).toBe(expectedQty);
    });
  },
);

it('keeps a quantity set for one day through a pause that is deleted', async () => {
  const stop = await createStop(server);
  const { owner, subscriptionId } = stop;
  const id = randomUUID();
  await markDelivery(owner, stop.subscription, { date: toDate(4), status: undefined, extraQty: 3 });
  await applyItem(owner, 'pause', { id, subscriptionId, fromDate: toDate(2) });
  expect(await fetchDeliveries(owner, toDate(4))).toEqual([]);

  await applyItem(owner, 'pause', { id, isDeleted: true });

  expect(await fetchWeek(stop)).toEqual([1, 1, 1, 4, 1, 1, 1]);
});

describe('a change to curd at ₹80', () => {
  async function createChangedStop(day: number, overrides?: Parameters<typeof createStop>[1]) {
    const stop = await createStop(server, overrides);
    const { id: curdId } = await createProduct(stop.owner, { name: 'Curd', pricePaise: 8000 });
    await changeTerms(stop, day, { productId: curdId, shift: 'evening' });
    return { ...stop, curdId };
  }

  it("changes the pending line's product and shift", async () => {
    const { owner, curdId } = await createChangedStop(1);

    expect(await fetchDeliveries(owner, toDate(1))).toMatchObject([
      { productId: curdId, shift: 'evening' },
    ]);
  });

  it('keeps the milk that a phone without the change marked', async () => {
    const { owner, subscription, productId } = await createChangedStop(1);

    await markDelivery(owner, subscription);

    expect(await fetchDeliveries(owner, toDate(1))).toMatchObject([
      { productId, unitPricePaise: 6000 },
    ]);
  });

  it('returns assumed curd to stock when a mark of milk arrives', async () => {
    const { owner, subscription, productId, curdId } = await createChangedStop(1, {
      route: { assumeDelivered: true },
    });
    server.clock.setDate(toDate(2));

    await markDelivery(owner, subscription, { date: toDate(1) });

    expect(await pullRow(owner, 'products', curdId)).toMatchObject({ stockBalance: 0 });
    expect(await pullRow(owner, 'products', productId)).toMatchObject({ stockBalance: -1 });
  });

  it('bills assumed days as milk again when it is deleted', async () => {
    const stop = await createChangedStop(2, { route: { assumeDelivered: true } });
    server.clock.setDate(toDate(4));

    await changeTerms(stop, 2, { isDeleted: true });

    expect(await billRestOfMonth(stop.owner, '2026-11')).toEqual([18_000]);
  });

  it('reviews the price difference when a mark of milk arrives after curd was billed', async () => {
    const { owner, subscription } = await createChangedStop(1);
    server.clock.setDate(toDate(2));
    await billRestOfMonth(owner, '2026-11');
    await owner.post('/invoices/finalize', { month: '2026-11' }).expect(200);

    await pushItem(owner, 'delivery', buildMark(owner, subscription, { date: toDate(1) }));

    expect((await owner.get('/reviews')).body.items).toMatchObject([{ amountPaise: -2000 }]);
  });

  it.each([
    ['productId', [1, 0, 0, 1, 1, 1, 1]],
    ['curdId', [1, 1, 1, 0, 0, 0, 0]],
  ] as const)(
    'from the 4th, with %s turned off on the 2nd, leaves %o',
    async (key, expectedWeek) => {
      const stop = await createChangedStop(4);
      server.clock.setDate(toDate(2));

      await applyItem(stop.owner, 'product', { id: stop[key], active: false });

      expect(await fetchWeek(stop)).toEqual(expectedWeek);
    },
  );

  it('cannot be deleted once milk is turned off', async () => {
    const { owner, productId, subscriptionId } = await createChangedStop(4);
    await applyItem(owner, 'product', { id: productId, active: false });

    const result = await pushItem(owner, 'subscriptionVersion', {
      subscriptionId,
      effectiveFrom: toDate(4),
      isDeleted: true,
    });

    expect(result.error?.code).toBe('PRODUCT_INACTIVE');
  });
});
