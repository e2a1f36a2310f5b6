import { describe, expect, it } from 'vitest';
import { createPriceVersion } from '../../src/domain/priceEdits.ts';
import { buildPriceIndex, resolveUnitPricePaise } from '../../src/domain/prices.ts';
import type { PriceVersion } from '../../src/domain/priceVersion.ts';

const productId = '0b9d6c1e-52a4-4f0b-8a57-3c2e1d4f6a78';

function createVersion(fields: Partial<PriceVersion>): PriceVersion {
  return createPriceVersion({
    productId,
    customerId: null,
    effectiveFrom: '2026-11-01',
    pricePaise: 7000,
    ...fields,
  });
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

  it.each([
    ['below the list price', 500, '2026-11-15', 6500],
    ['below a later list price', 500, '2026-11-16', 6700],
    ['above the list price', -500, '2026-11-15', 7500],
    ['at the list price', 0, '2026-11-15', 7000],
    ['at no less than 0', 9000, '2026-11-15', 0],
  ])('puts a discounted price %s', (_, discountPaise, date, expected) => {
    const fields = { customerId: 'asha', effectiveFrom: '2026-11-12', pricePaise: null };

    expect(resolvePrice([...versions, createVersion({ ...fields, discountPaise })], date)).toBe(
      expected,
    );
  });
});
