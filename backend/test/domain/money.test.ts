import { expect, it } from 'vitest';

import { calculateLineAmountPaise, formatRupees } from '../../src/domain/money.ts';
import { sumQuantities } from '../../src/domain/quantities.ts';

it.each([
  [18.25, 6800, 124_100],
  [0.5, 6001, 3001],
  [1.005, 100, 101],
])(
  'prices %d packs at %i paise as %i paise, rounding half up',
  (quantity, pricePaise, expected) => {
    expect(calculateLineAmountPaise(quantity, pricePaise)).toBe(expected);
  },
);

it.each([
  [10_000_000, '₹1,00,000'],
  [6050, '₹60.50'],
  [-5, '-₹0.05'],
  [0, '₹0'],
])('formats %i paise as %s', (amountPaise, expected) => {
  expect(formatRupees(amountPaise)).toBe(expected);
});

it('sums quantities without floating-point error', () => {
  expect(sumQuantities([0.1, 0.2])).toBe(0.3);
});
