import { describe, expect, it } from 'vitest';
import { buildPriceIndex, resolveUnitPricePaise } from '../../src/domain/prices.ts';
import {
  planPriceChange,
  priceVersionPayloadSchema,
  type PriceVersion,
} from '../../src/domain/priceVersion.ts';

const productId = '0b9d6c1e-52a4-4f0b-8a57-3c2e1d4f6a78';

function createVersion(fields: Partial<PriceVersion>): PriceVersion {
  return {
    id: 'version',
    productId,
    customerId: null,
    effectiveFrom: '2026-11-01',
    pricePaise: 7000,
    weekdayPricesPaise: null,
    ...fields,
  };
}

function resolvePrice(versions: PriceVersion[], date: string) {
  return resolveUnitPricePaise(buildPriceIndex(versions), { productId, customerId: 'asha', date });
}

const versions = [
  createVersion({ effectiveFrom: '2026-11-16', pricePaise: 7200 }),
  createVersion({ effectiveFrom: '2026-11-01', pricePaise: 7000 }),
  createVersion({ customerId: 'asha', effectiveFrom: '2026-11-10', pricePaise: 6800 }),
  createVersion({ customerId: 'asha', effectiveFrom: '2026-11-20', pricePaise: null }),
];

describe('resolveUnitPricePaise', () => {
  it.each([
    ['the first list price before any version', '2026-10-01', 7000],
    ["the list price before the customer's own starts", '2026-11-09', 7000],
    ["the customer's own price over a later list price", '2026-11-16', 6800],
    ["the list price after the customer's own ends", '2026-11-20', 7200],
  ])('uses %s', (_, date, expected) => {
    expect(resolvePrice(versions, date)).toBe(expected);
  });

  it('uses the price of the weekday', () => {
    const weekdayPricesPaise = [500, 450, 450, 450, 450, 500, 500];

    expect(resolvePrice([createVersion({ weekdayPricesPaise })], '2026-11-02')).toBe(450);
  });
});

describe('planPriceChange', () => {
  it.each([
    { effectiveFrom: '2026-11-12', movesCustomerPrices: true, expected: [7300, 7100] },
    { effectiveFrom: '2026-11-12', movesCustomerPrices: false, expected: [7300] },
    { effectiveFrom: '2026-11-25', movesCustomerPrices: true, expected: [7300] },
  ])(
    'from $effectiveFrom with movesCustomerPrices $movesCustomerPrices writes $expected',
    ({ expected, ...fields }) => {
      const change = priceVersionPayloadSchema.parse({ productId, pricePaise: 7300, ...fields });

      expect(planPriceChange(versions, change).map((version) => version.pricePaise)).toEqual(
        expected,
      );
    },
  );
});
