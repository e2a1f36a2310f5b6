import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { isDateLocked } from '../../src/domain/customer.ts';
import { getBusinessDate, getMonthEndDate } from '../../src/domain/dates.ts';

dayjs.extend(timezone);

afterEach(() => {
  vi.unstubAllEnvs();
});

describe('getBusinessDate', () => {
  it.each(['UTC', 'Asia/Kolkata', 'America/Los_Angeles'])(
    'is 1 December at 23:30 UTC on 30 November on a host in %s',
    (hostTimeZone) => {
      vi.stubEnv('TZ', hostTimeZone);

      expect(getBusinessDate(new Date('2026-11-30T23:30Z'))).toBe('2026-12-01');
    },
  );

  it('agrees with the time zone database', () => {
    const instant = fc.date({
      min: new Date('2020-01-01'),
      max: new Date('2040-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(instant, (value) => {
        expect(getBusinessDate(value)).toBe(dayjs(value).tz('Asia/Kolkata').format('YYYY-MM-DD'));
      }),
      { seed: 330, numRuns: 300 },
    );
  });
});

it.each([
  ['2026-11', '2026-11-30'],
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
])('ends month %s on %s', (month, expected) => {
  expect(getMonthEndDate(month)).toBe(expected);
});

it.each([
  ['2026-10-31', false],
  ['2026-11-01', true],
  ['2026-11-20', true],
  ['2026-11-21', false],
])('after a bill through 20 November, %s is locked: %s', (date, expected) => {
  expect(isDateLocked(['2026-11-20'], date)).toBe(expected);
});
