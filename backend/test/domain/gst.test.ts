import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { calculateTaxBreakdowns, getDocumentType, listTaxableLines } from '../../src/domain/gst.ts';

const GSTIN = '27AAPFU0939F1ZV';

describe('calculateTaxBreakdowns', () => {
  it('splits ₹1,400 at 5% with a round-off of one paisa', () => {
    expect(calculateTaxBreakdowns([{ amountPaise: 140_000, gstRatePercent: 5 }])).toEqual([
      {
        gstRatePercent: 5,
        amountPaise: 140_000,
        taxablePaise: 133_333,
        cgstPaise: 3333,
        sgstPaise: 3333,
        roundOffPaise: 1,
      },
    ]);
  });

  it('sums the lines of each rate, lowest rate first', () => {
    const lines = [
      { amountPaise: 5900, gstRatePercent: 18 },
      { amountPaise: 7000, gstRatePercent: 0 },
      { amountPaise: 5900, gstRatePercent: 18 },
    ];

    expect(calculateTaxBreakdowns(lines)).toMatchObject([
      { gstRatePercent: 0, taxablePaise: 7000, cgstPaise: 0 },
      { gstRatePercent: 18, taxablePaise: 10_000, cgstPaise: 900 },
    ]);
  });

  it('never rounds off more than one paisa', () => {
    const lines = fc.record({
      amountPaise: fc.nat(100_000_000),
      gstRatePercent: fc.constantFrom(0, 0.25, 3, 5, 12, 18, 28, 40),
    });

    fc.assert(
      fc.property(lines, (line) => {
        expect(calculateTaxBreakdowns([line])[0]?.roundOffPaise).toBeOneOf([-1, 0, 1]);
      }),
      { seed: 1 },
    );
  });
});

describe('listTaxableLines', () => {
  it('taxes the delivery charge at the rate of the largest line', () => {
    const lines = [
      { amountPaise: 5800, gstRatePercent: 0 },
      { amountPaise: 140_000, gstRatePercent: 5 },
    ];

    expect(listTaxableLines({ lines, deliveryChargePaise: 1000 })).toEqual([
      ...lines,
      { amountPaise: 1000, gstRatePercent: 5 },
    ]);
  });
});

describe('getDocumentType', () => {
  it.each([
    { rates: [5], sellerGstin: null, buyerGstin: GSTIN, expected: 'bill' },
    { rates: [0, 0], sellerGstin: GSTIN, buyerGstin: null, expected: 'billOfSupply' },
    { rates: [5, 18], sellerGstin: GSTIN, buyerGstin: null, expected: 'taxInvoice' },
    { rates: [0, 5], sellerGstin: GSTIN, buyerGstin: GSTIN, expected: 'taxInvoice' },
    { rates: [0, 5], sellerGstin: GSTIN, buyerGstin: null, expected: 'invoiceCumBillOfSupply' },
  ])(
    'returns $expected for rates $rates, seller $sellerGstin and buyer $buyerGstin',
    ({ rates, expected, ...gstins }) => {
      const lines = rates.map((gstRatePercent) => ({ amountPaise: 1000, gstRatePercent }));

      expect(getDocumentType(lines, gstins)).toBe(expected);
    },
  );
});
