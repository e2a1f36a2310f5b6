import { findMatchingPeriod, getPeriodDates } from './periods';

it.each([
  ['thisMonth', '2027-01-08', '2027-01-01', '2027-01-08'],
  ['lastMonth', '2027-01-08', '2026-12-01', '2026-12-31'],
  ['thisFinancialYear', '2027-03-31', '2026-04-01', '2027-03-31'],
  ['thisFinancialYear', '2027-04-01', '2027-04-01', '2027-04-01'],
  ['lastFinancialYear', '2027-04-01', '2026-04-01', '2027-03-31'],
] as const)('%s on %s runs from %s to %s', (period, today, fromDate, toDate) => {
  expect(getPeriodDates(period, today)).toEqual({ fromDate, toDate });
});

it('matches no period to dates of the user’s own', () => {
  expect(
    findMatchingPeriod({ fromDate: '2027-01-02', toDate: '2027-01-08' }, '2027-01-08'),
  ).toBeUndefined();
});
