import { expect, it } from 'vitest';

import { isPossibleDuplicate, normalizeReference } from '../../src/domain/paymentDuplicates.ts';

it.each([
  ['412345678901', '412345678901'],
  ['UPI Ref no. 4123 4567 8901', '412345678901'],
  ['UPI/412345678901/AMIT/9876543210@ybl', '412345678901'],
  ['४१२३४५६७८९०१', '412345678901'],
  ['0000412345678901', '412345678901'],
  ['412 345 678 901', '412345678901'],
  ['Chq no: 000123', '123'],
  ['चेक नं. १२३', '123'],
  ['neft hdfcn-52026 1101', 'HDFCN520261101'],
  ['GPay', null],
  ['000', null],
  [null, null],
])('normalizes the reference %j to %j', (reference, expected) => {
  expect(normalizeReference(reference)).toBe(expected);
});

it.each([
  { keys: [null, null], changes: {}, expected: true },
  { keys: ['412345678901', null], changes: {}, expected: true },
  { keys: ['412345678901', '8901'], changes: {}, expected: true },
  { keys: ['412345678901', '412345678902'], changes: {}, expected: false },
  { keys: [null, null], changes: { date: '2026-11-02' }, expected: false },
  { keys: [null, null], changes: { amountPaise: 1 }, expected: false },
  { keys: [null, null], changes: { customerId: 'b' }, expected: false },
  {
    keys: ['412345678901', '412345678901'],
    changes: { customerId: 'b', amountPaise: 1 },
    expected: true,
  },
  { keys: ['123', '123'], changes: { date: '2026-12-01', amountPaise: 1 }, expected: true },
  { keys: ['123', '123'], changes: { customerId: 'b', amountPaise: 1 }, expected: false },
])(
  'is $expected for references $keys and the difference $changes',
  ({ keys, changes, expected }) => {
    const payment = { customerId: 'a', amountPaise: 50_000, date: '2026-11-01' };

    expect(
      isPossibleDuplicate(
        { ...payment, referenceKey: keys[0] },
        { ...payment, ...changes, referenceKey: keys[1] },
      ),
    ).toBe(expected);
  },
);
