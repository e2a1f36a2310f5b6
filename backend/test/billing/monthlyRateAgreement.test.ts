import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { indexById } from '../../src/domain/collections.ts';
import { addDays } from '../../src/domain/dates.ts';
import { calculateUnbilledMonthlyPaise } from '../../src/domain/monthlyRates.ts';
import { buildPriceIndex } from '../../src/domain/prices.ts';
import { createOwner } from '../support/accounts.ts';
import { finalizeDrafts, generateDrafts } from '../support/billing.ts';
import { createProduct } from '../support/factories.ts';
import { applyItems } from '../support/outbox.ts';
import { pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const TODAY = '2026-12-20';
const MONTHS = ['2026-11', '2026-12'];

function sampleCustomerItems(productIds: string[]) {
  const date = fc.nat(55).map((dayCount) => addDays('2026-11-01', dayCount));
  const productId = fc.constantFrom(...productIds);
  const quantity = fc.constantFrom(0.5, 1, 1.333, 2);
  const ownTerms = fc.constantFrom<object>(
    {},
    { pricePaise: 600 },
    { discountPaise: 50 },
    { monthlyPricePaise: 18_075 },
    { monthlyDiscountPaise: -1001 },
    { monthlyDiscountPaise: 20_000 },
  );
  const subscription = fc.record({
    terms: fc.record({ productId, quantity, startDate: date }),
    dayCount: fc.option(fc.nat(40)),
    versions: fc.array(
      fc.oneof(
        fc.record({ effectiveFrom: date, quantity }),
        fc.record({ effectiveFrom: date, productId }),
      ),
      { maxLength: 2 },
    ),
    pauses: fc.array(fc.tuple(date, fc.option(fc.nat(9))), { maxLength: 2 }),
  });
  const customer = fc.record({
    subscriptions: fc.array(subscription, { minLength: 1, maxLength: 3 }),
    prices: fc.array(fc.tuple(fc.record({ productId, effectiveFrom: date }), ownTerms), {
      maxLength: 3,
    }),
  });
  const getEndDate = (startDate, dayCount) =>
    dayCount === null ? null : addDays(startDate, dayCount);

  return fc
    .sample(customer, { seed: 1, numRuns: 40 })
    .flatMap(({ subscriptions, prices }, index) => {
      const customerId = randomUUID();
      return [
        { entity: 'customer', payload: { id: customerId, name: `Reader ${index}` } },
        ...prices.map(([key, terms]) => ({
          entity: 'priceVersion',
          payload: { ...key, ...terms, customerId },
        })),
        ...subscriptions.flatMap(({ terms, dayCount, versions, pauses }) => {
          const subscriptionId = randomUUID();
          const endDate = getEndDate(terms.startDate, dayCount);
          return [
            {
              entity: 'subscription',
              payload: { ...terms, id: subscriptionId, customerId, pattern: 'daily', endDate },
            },
            ...versions.map((version) => ({
              entity: 'subscriptionVersion',
              payload: { ...version, subscriptionId },
            })),
            ...pauses.map(([fromDate, length]) => ({
              entity: 'pause',
              payload: {
                id: randomUUID(),
                subscriptionId,
                fromDate,
                toDate: getEndDate(fromDate, length),
              },
            })),
          ];
        }),
      ];
    });
}

it("gives the same monthly amounts in SQL and in the phone's rules", async () => {
  const owner = await createOwner(server);
  const sakal = await createProduct(owner, { name: 'Sakal' });
  const lokmat = await createProduct(owner, { name: 'Lokmat' });
  await applyItems(owner, [
    ...[
      { productId: sakal.id, effectiveFrom: '2026-11-01', monthlyPricePaise: 19_900 },
      { productId: sakal.id, effectiveFrom: '2026-12-08', monthlyPricePaise: 21_015 },
      { productId: lokmat.id, effectiveFrom: '2026-11-12', monthlyPricePaise: 16_505 },
      { productId: lokmat.id, effectiveFrom: '2026-12-15', pricePaise: 500 },
    ].map((payload) => ({ entity: 'priceVersion', payload })),
    {
      entity: 'product',
      payload: { id: sakal.id, gstRatePercent: 5, gstEffectiveFrom: '2026-11-24' },
    },
    ...sampleCustomerItems([sakal.id, lokmat.id]),
  ]);
  server.clock.setDate('2026-11-18');
  await generateDrafts(owner);
  await finalizeDrafts(owner);
  server.clock.setDate(TODAY);

  const { changes } = await pullPage(owner);

  const serverAmounts = changes.customers.flatMap(({ unbilledMonths }) =>
    MONTHS.map((month) => unbilledMonths?.find((row) => row.month === month)?.monthlyPaise ?? null),
  );
  const phoneAmounts = changes.customers.flatMap(({ id, lockedThroughDates }) => {
    const schedules = changes.subscriptions
      .filter(({ customerId }) => customerId === id)
      .map((subscription) => ({
        subscription,
        versions: changes.subscriptionVersions.filter(
          (row) => row.subscriptionId === subscription.id,
        ),
        pauses: changes.pauses.filter((row) => row.subscriptionId === subscription.id),
      }));
    const rows = {
      schedules,
      prices: buildPriceIndex(changes.priceVersions),
      productsById: indexById(changes.products),
    };
    return MONTHS.map((month) =>
      calculateUnbilledMonthlyPaise(rows, month, { lockedThroughDates, today: TODAY }),
    );
  });
  expect(new Set(serverAmounts).size).toBeGreaterThan(30);
  expect(phoneAmounts).toEqual(serverAmounts);
});
