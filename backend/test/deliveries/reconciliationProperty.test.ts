import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addDays, listDates } from '../../src/domain/dates.ts';
import { buildDeliveryLines } from '../../src/domain/deliveryLines.ts';
import { sumQuantities } from '../../src/domain/quantities.ts';
import { buildSchedules } from '../../src/domain/schedule.ts';
import { applyItems, type TestItem } from '../support/outbox.ts';
import { createStop, type TestStop } from '../support/stops.ts';
import { fetchDeliveries, pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const START_DATE = '2026-11-01';
const DAY_COUNT = 10;
const END_DATE = addDays(START_DATE, DAY_COUNT);

const changeArbitrary = fc.record({
  entity: fc.constantFrom('pause', 'holiday', 'subscription', 'subscriptionVersion'),
  fromDate: fc.constantFrom(...listDates(START_DATE, END_DATE)),
  size: fc.integer({ min: 1, max: 3 }),
});
type Change = typeof changeArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Every pause and holiday has the id `rangeId`, so each one after the first moves that range. */
function buildItem(
  { subscriptionId }: TestStop,
  rangeId: string,
  { entity, fromDate, size }: Change,
): TestItem {
  const toDate = addDays(fromDate, size);
  const payloadsByEntity = {
    pause: { id: rangeId, subscriptionId, fromDate, toDate },
    holiday: { id: rangeId, fromDate, toDate },
    subscription: { id: subscriptionId, endDate: toDate },
    subscriptionVersion: { subscriptionId, effectiveFrom: fromDate, quantity: size },
  };
  return { entity, payload: payloadsByEntity[entity] };
}

async function checkLinesMatchSchedule(dailyChanges: Change[]): Promise<void> {
  server.clock.setDate(START_DATE);
  const stop = await createStop(server, { route: { assumeDelivered: true } });
  const { owner, routeId } = stop;
  const rangeId = randomUUID();
  for (const [index, change] of dailyChanges.entries()) {
    server.clock.setDate(addDays(START_DATE, index + 1));
    await applyItems(owner, [buildItem(stop, rangeId, change)]);
  }

  const { changes } = await pullPage(owner);
  const schedules = buildSchedules({
    ...changes,
    subscribers: changes.subscriptions.map((subscription) => ({
      subscription,
      customer: { routeId, sequence: 1, formerRoutes: [] },
    })),
    versions: changes.subscriptionVersions,
  });
  const expectedLines = listDates(START_DATE, END_DATE)
    .flatMap((date) => buildDeliveryLines(schedules, [], date))
    .map(({ id, date, expectedQty }) => ({
      id,
      expectedQty,
      deliveredQty: date < END_DATE ? expectedQty : 0,
    }));
  const stockBalance = sumQuantities(expectedLines.map((line) => -line.deliveredQty));
  expect(await fetchDeliveries(owner, START_DATE, END_DATE)).toMatchObject(expectedLines);
  expect(changes.products).toMatchObject([{ stockBalance }]);
}

it('keeps pending lines, assumed marks and stock equal to the schedule after any changes', async () => {
  const dailyChanges = fc.array(changeArbitrary, { minLength: DAY_COUNT, maxLength: DAY_COUNT });

  await fc.assert(fc.asyncProperty(dailyChanges, checkLinesMatchSchedule), {
    seed: 20261101,
    numRuns: 8,
  });
});
