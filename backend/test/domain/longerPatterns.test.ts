import { expect, it } from 'vitest';
import { getMonthDay, getMonthEndDate, listDates } from '../../src/domain/dates.ts';
import { getExpectedQuantity, type Schedule } from '../../src/domain/schedule.ts';
import { mergeTerms, UNCHANGED_TERMS } from '../../src/domain/terms.ts';
import { createSchedule } from './factories.ts';

function listDueDays(schedule: Schedule, month: string): number[] {
  return listDates(`${month}-01`, getMonthEndDate(month))
    .filter((date) => getExpectedQuantity(schedule, date) > 0)
    .map(getMonthDay);
}

it.each([
  [[1, 15], '2026-11', [1, 15]],
  [[31], '2026-11', [30]],
  [[31], '2026-12', [31]],
  [[30], '2026-12', [30]],
  [[31], '2027-02', [28]],
  [[30], '2027-02', [28]],
  [[29], '2027-02', [28]],
  [[31], '2028-02', [29]],
  [[30], '2028-02', [29]],
  [[29], '2028-02', [29]],
  [[28], '2028-02', [28]],
  [[28, 31], '2028-02', [28, 29]],
  [[31], '2027-03', [31]],
])('delivers month days %j in %s on %j', (monthDays, month, expectedDays) => {
  expect(listDueDays(createSchedule({ pattern: 'monthly', monthDays }), month)).toEqual(
    expectedDays,
  );
});

it('delivers once when several month days fall on one date', () => {
  const schedule = createSchedule({ pattern: 'monthly', monthDays: [28, 30, 31], quantity: 2 });

  expect(getExpectedQuantity(schedule, '2027-02-28')).toBe(2);
});

it("counts an interval across a month's end", () => {
  const schedule = createSchedule({
    pattern: 'interval',
    intervalDays: 14,
    startDate: '2026-11-05',
  });

  expect(listDueDays(schedule, '2026-12')).toEqual([3, 17, 31]);
});

it('does not shift an interval after a pause', () => {
  const schedule = createSchedule({
    pattern: 'interval',
    intervalDays: 7,
    startDate: '2026-11-02',
    pauses: [['2026-11-08', '2026-11-10']],
  });

  expect(listDueDays(schedule, '2026-11')).toEqual([2, 16, 23, 30]);
});

it("keeps a version's intervalDays unless its pattern changes", () => {
  const terms = { ...UNCHANGED_TERMS, pattern: 'interval', intervalDays: 3 } as const;

  expect(mergeTerms(terms, { intervalDays: null })).toEqual(terms);
});
