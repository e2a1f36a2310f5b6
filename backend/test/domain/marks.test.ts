import { describe, expect, it } from 'vitest';

import { getDeliveryId } from '../../src/domain/derivedIds.ts';
import { applyLineChange, isChangeSuperseded } from '../../src/domain/marks.ts';
import { createLine, SUBSCRIPTION_ID } from './factories.ts';

const origin = {
  markSource: 'manual',
  markedAt: '2026-11-10T01:00:00.000Z',
  markedBy: 'member',
} as const;
const change = { expectedQty: 1, extraQty: 0, skipReason: null };

describe('isChangeSuperseded against a mark made at 01:00', () => {
  it.each([
    ['manual', 'manual', '00:59', true],
    ['manual', 'manual', '01:00', false],
    ['manual', 'bulk', '02:00', true],
    ['bulk', 'manual', '00:59', false],
    ['assumed', 'manual', '00:59', false],
  ] as const)(
    'a stored %s mark supersedes a %s mark from %s: %s',
    (storedSource, markSource, time, expected) => {
      const stored = createLine({ ...origin, status: 'delivered', markSource: storedSource });

      expect(
        isChangeSuperseded(stored, 'skipped', {
          ...origin,
          markSource,
          markedAt: `2026-11-10T${time}:00Z`,
        }),
      ).toBe(expected);
    },
  );

  it.each([
    ['manual', true],
    ['assumed', false],
  ] as const)('a stored %s mark supersedes an extra entered ahead: %s', (markSource, expected) => {
    expect(
      isChangeSuperseded(
        createLine({ ...origin, status: 'delivered', markSource }),
        undefined,
        origin,
      ),
    ).toBe(expected);
  });
});

describe('applyLineChange', () => {
  it.each([
    { storedPrice: null, status: 'delivered', expected: 7000 },
    { storedPrice: 6000, status: 'delivered', expected: 6000 },
    { storedPrice: 6000, status: 'pending', expected: null },
  ] as const)(
    'leaves price $expected after $status on a line priced $storedPrice',
    ({ storedPrice, status, expected }) => {
      const line = applyLineChange(
        createLine({ unitPricePaise: storedPrice }),
        { ...change, status },
        origin,
        7000,
      );

      expect(line.unitPricePaise).toBe(expected);
    },
  );

  it('does not treat an extra entered ahead as a mark', () => {
    expect(applyLineChange(createLine(), { ...change, extraQty: 2 }, origin, 7000)).toMatchObject({
      status: 'pending',
      extraQty: 2,
      deliveredQty: 0,
      markedAt: null,
    });
  });
});

it("derives the delivery id that Python's uuid.uuid5 gives", () => {
  expect(getDeliveryId(SUBSCRIPTION_ID, '2026-11-10')).toBe('5f0244ed-2532-5612-b39a-dae95bf28369');
});
