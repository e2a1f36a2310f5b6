import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { listDates } from '../../src/domain/dates.ts';
import { buildDeliveryLines } from '../../src/domain/deliveryLines.ts';
import { planResume } from '../../src/domain/pause.ts';
import {
  getExpectedQuantity,
  getSubscriptionStatus,
  type Schedule,
} from '../../src/domain/schedule.ts';
import { calculateEndDate } from '../../src/domain/subscription.ts';
import { createLine, createSchedule } from './factories.ts';

function listDueDays(schedule: Schedule) {
  return listDates('2026-11-01', '2026-11-07')
    .filter((date) => getExpectedQuantity(schedule, date) > 0)
    .map((date) => Number(date.slice(8)));
}

describe('due dates', () => {
  it('keeps the alternate-day parity across a pause', () => {
    const schedule = createSchedule({
      pattern: 'alternate',
      pauses: [['2026-11-03', '2026-11-03']],
    });

    expect(listDueDays(schedule)).toEqual([1, 5, 7]);
  });

  it('includes the start and end dates', () => {
    expect(listDueDays(createSchedule({ startDate: '2026-11-02', endDate: '2026-11-04' }))).toEqual(
      [2, 3, 4],
    );
  });

  it.each([
    { routeId: null, productId: null, expected: [1, 7] },
    { routeId: 'route-a', productId: null, expected: [1, 7] },
    { routeId: null, productId: 'milk', expected: [1, 7] },
    { routeId: 'route-b', productId: null, expected: [1, 2, 3, 4, 5, 6, 7] },
    { routeId: null, productId: 'curd', expected: [1, 2, 3, 4, 5, 6, 7] },
  ])('limits a holiday to route $routeId and product $productId', ({ expected, ...scope }) => {
    const holidays = [{ fromDate: '2026-11-02', toDate: '2026-11-06', ...scope }];

    expect(listDueDays(createSchedule({ holidays }))).toEqual(expected);
  });
});

describe('getExpectedQuantity', () => {
  // The reference uses day indexes and no date library. Index 0 is Wednesday, 1 December 2027.
  const monthLengths = {
    '2027-12': 31,
    '2028-01': 31,
    '2028-02': 29,
    '2028-03': 31,
    '2028-04': 30,
  };
  const dates = Object.entries(monthLengths).flatMap(([month, length]) =>
    Array.from({ length }, (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`),
  );
  const toDate = (index: number) => dates[index] as string;
  const dayIndex = fc.integer({ min: 0, max: dates.length - 1 });
  const scheduleInput = fc.record({
    pattern: fc.constantFrom('daily', 'alternate', 'weekdays', 'custom'),
    weekdays: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
    customIndexes: fc.uniqueArray(dayIndex),
    startIndex: dayIndex,
    endIndex: fc.option(dayIndex, { freq: 2 }),
    pauses: fc.array(fc.tuple(dayIndex, fc.option(dayIndex)), { maxLength: 4 }),
    versions: fc.uniqueArray(fc.tuple(dayIndex, fc.constantFrom(0.25, 0.5, 2, 3)), {
      selector: ([index]) => index,
    }),
  });

  it('matches a day-by-day reference across month ends, 29 February, pauses and versions', () => {
    const property = fc.property(scheduleInput, (input) => {
      let quantity = 1;
      const expected = dates.map((_, index) => {
        quantity = new Map(input.versions).get(index) ?? quantity;
        const matchesPattern = {
          daily: true,
          alternate: index % 2 === input.startIndex % 2,
          weekdays: input.weekdays.includes((index + 3) % 7),
          custom: input.customIndexes.includes(index),
        }[input.pattern];
        return matchesPattern ? quantity : 0;
      });
      expected.fill(0, 0, input.startIndex).fill(0, (input.endIndex ?? Infinity) + 1);
      for (const [from, to] of input.pauses) expected.fill(0, from, (to ?? Infinity) + 1);

      const schedule = createSchedule({
        pattern: input.pattern,
        weekdays: input.weekdays,
        customDates: input.customIndexes.map(toDate),
        startDate: toDate(input.startIndex),
        endDate: input.endIndex === null ? null : toDate(input.endIndex),
        pauses: input.pauses.map(([from, to]) => [toDate(from), to === null ? null : toDate(to)]),
        versions: input.versions.map(([index, versionQuantity]) => [
          toDate(index),
          versionQuantity,
        ]),
      });

      expect(dates.map((date) => getExpectedQuantity(schedule, date))).toEqual(expected);
    });

    fc.assert(property, { seed: 20280229, numRuns: 500 });
  });
});

describe('getSubscriptionStatus', () => {
  it.each([
    ['2026-11-09', 'active'],
    ['2026-11-10', 'paused'],
    ['2026-11-20', 'active'],
    ['2026-11-21', 'ended'],
  ])('on %s is %s', (today, expected) => {
    const schedule = createSchedule({
      endDate: '2026-11-20',
      pauses: [['2026-11-10', '2026-11-12']],
    });

    expect(getSubscriptionStatus(schedule, today)).toBe(expected);
  });
});

describe('calculateEndDate', () => {
  it.each([
    { stopDate: '2026-11-20', expected: '2026-11-19' },
    { stopDate: '2026-11-01', expected: '2026-11-09' },
  ])('gives $expected for stopDate $stopDate', ({ stopDate, expected }) => {
    expect(calculateEndDate({ startDate: '2026-11-10' }, stopDate)).toBe(expected);
  });
});

describe('planResume', () => {
  it('ends every pause that covers the date and no later one', () => {
    const { pauses } = createSchedule({
      pauses: [
        ['2026-11-05', null],
        ['2026-11-10', '2026-11-12'],
        ['2026-11-20', null],
      ],
    });

    expect(planResume(pauses, '2026-11-10')).toEqual([
      { id: '2026-11-05', toDate: '2026-11-09' },
      { id: '2026-11-10', isDeleted: true },
    ]);
  });
});

describe('buildDeliveryLines', () => {
  const pausedSchedule = createSchedule({ pauses: [['2026-11-10', null]] });

  it('omits a stored pending line once it is paused', () => {
    expect(
      buildDeliveryLines([pausedSchedule], [createLine({ extraQty: 1 })], '2026-11-10'),
    ).toEqual([]);
  });

  it('keeps a marked line inside a pause', () => {
    const line = createLine({ status: 'delivered', deliveredQty: 1 });

    expect(buildDeliveryLines([pausedSchedule], [line], '2026-11-10')).toEqual([line]);
  });

  it('keeps the extra of a pending line whose quantity changed', () => {
    const schedule = createSchedule({ versions: [['2026-11-10', 2]] });

    expect(
      buildDeliveryLines([schedule], [createLine({ extraQty: 0.5 })], '2026-11-10'),
    ).toMatchObject([{ expectedQty: 2, extraQty: 0.5 }]);
  });

  it('omits a cancelled one-off order', () => {
    const orders = [
      createLine({ id: 'open', subscriptionId: null }),
      createLine({ id: 'cancelled', subscriptionId: null, expectedQty: 0 }),
    ];

    expect(buildDeliveryLines([], orders, '2026-11-10')).toMatchObject([{ id: 'open' }]);
  });
});
