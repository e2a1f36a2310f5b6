import { expect, it } from 'vitest';

import { mergeStopOrder, moveStopAfter } from '../../src/domain/stopOrder.ts';

it.each([
  ['keeps an unknown stop after its predecessor', 'abxc', 'cba', 'cbxa'],
  ['keeps an unknown first stop first', 'xab', 'ba', 'xba'],
  ['ignores a stop that left the route', 'ac', 'cba', 'ca'],
  ['ignores a repeated id', 'ab', 'bab', 'ba'],
])('mergeStopOrder %s', (_, currentIds, requestedIds, expected) => {
  expect(mergeStopOrder([...currentIds], [...requestedIds]).join('')).toBe(expected);
});

it.each([
  ['c', 'acbd'],
  [null, 'bacd'],
  ['x', 'acdb'],
])('moving stop b after %s gives %s', (afterCustomerId, expected) => {
  expect(moveStopAfter([...'abcd'], 'b', afterCustomerId).join('')).toBe(expected);
});
