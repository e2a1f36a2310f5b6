import { expect, it } from 'vitest';
import { getLastCycleEndDate } from '../../src/domain/billingCycles.ts';

it.each([
  ['monthly', '2026-11-29', '2026-10-31'],
  ['half_monthly', '2026-11-14', '2026-10-31'],
  ['half_monthly', '2026-11-15', '2026-11-15'],
  ['half_monthly', '2026-12-30', '2026-12-15'],
  ['ten_day', '2026-11-19', '2026-11-10'],
  ['ten_day', '2026-12-30', '2026-12-20'],
  ['ten_day', '2028-02-28', '2028-02-20'],
  ['ten_day', '2028-03-09', '2028-02-29'],
  ['weekly', '2026-11-14', '2026-11-08'],
  ['weekly', '2026-12-05', '2026-11-30'],
  ['weekly', '2026-12-06', '2026-12-06'],
] as const)('the last %s cycle as of %s ended on %s', (cycle, date, expectedDate) => {
  expect(getLastCycleEndDate(cycle, date)).toBe(expectedDate);
});
