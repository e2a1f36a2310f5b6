import { createFormatters } from './formatters';
import { i18n } from './i18n';

function getFormatters(language, now = '2026-11-10T00:30:00Z') {
  return createFormatters(i18n.getFixedT(language), () => new Date(now));
}

it.each([
  ['en', 'Fri, 8 Jan'],
  ['hi', 'शुक्र, 8 जन.'],
  ['mr', 'शुक्र, 8 जाने.'],
])('formats a date in %s with Latin digits', (language, expected) => {
  expect(getFormatters(language).formatWeekdayDate('2027-01-08')).toBe(expected);
});

it('formats a month', () => {
  expect(getFormatters('mr').formatMonth('2026-12')).toBe('डिसेंबर 2026');
});

it.each([
  ['2026-11-30', 'Yesterday'],
  ['2026-12-01', 'Today'],
  ['2026-12-02', 'Tomorrow'],
  ['2026-12-03', 'Thu, 3 Dec'],
])('names %s relative to the date in India', (date, expected) => {
  expect(getFormatters('en', '2026-11-30T23:30:00Z').formatRelativeDate(date)).toBe(expected);
});

it.each([
  ['en', 1.5, { unit: 'L', packSize: 1 }, '1.5 L'],
  ['en', 2, { unit: 'ml', packSize: 500 }, '2 × 500 ml'],
  ['en', 1, { unit: 'piece', packSize: 1 }, '1 piece'],
  ['en', 2, { unit: 'piece', packSize: 6 }, '2 × 6 pieces'],
  ['mr', 3, { unit: 'pack', packSize: 1 }, '3 पाकिटे'],
])('formats in %s a quantity of %d of %j', (language, quantity, packaging, expected) => {
  expect(getFormatters(language).formatQuantity(quantity, packaging)).toBe(expected);
});

it('omits the container types with a count of 0', () => {
  expect(
    getFormatters('en').formatContainerCounts({ bottleCount: 2, canCount: 0, crateCount: 1 }),
  ).toBe('2 bottles, 1 crate');
});
