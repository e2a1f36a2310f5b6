import { expect, it } from 'vitest';
import { getHighestRate, RATE_SEARCH } from '../../bench/load/rateSearch.ts';

function searchRates(meetsTarget) {
  return RATE_SEARCH.runSteps(async (rate) => ({ rate, p99Ms: meetsTarget(rate) ? 100 : 900 }));
}

it.each([
  [65, [59, 71, 100, 200], 59],
  [130, [100, 119, 141, 200, 400], 119],
  [700, [100, 200, 400, 566, 673, 800, 1600], 673],
  [9000, [100, 200, 400, 800, 1600, 2263, 2691], 2691],
])('with a capacity of %i, offers %j and finds %i', async (capacity, rates, highestRate) => {
  const steps = await searchRates((rate) => rate <= capacity);

  expect([steps.map(({ rate }) => rate), getHighestRate(steps)]).toEqual([rates, highestRate]);
});

it('continues after a single failing step', async () => {
  const steps = await searchRates((rate) => rate !== 200 && rate <= 450);

  expect(getHighestRate(steps)).toBe(400);
});
