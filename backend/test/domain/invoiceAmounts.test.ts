import { expect, it } from 'vitest';
import { getPrimaryAmount } from '../../src/domain/invoiceAmounts.ts';
import { buildInvoice } from '../invoiceDocuments/invoiceFactory.ts';

it.each([
  [{ totalPaise: 187_250, outstandingPaise: null }, 'total', 187_250],
  [{ totalPaise: 187_250, paidPaise: 187_250, outstandingPaise: 0 }, 'total', 187_250],
  [
    { totalPaise: 187_250, reversedPaise: 150_000, outstandingPaise: 337_250 },
    'stillToPay',
    337_250,
  ],
  [
    { totalPaise: -12_750, reversedPaise: 200_000, outstandingPaise: 187_250 },
    'stillToPay',
    187_250,
  ],
  [
    { totalPaise: -12_750, reversedPaise: 200_000, paidPaise: 187_250, outstandingPaise: 0 },
    'stillToPay',
    0,
  ],
  [{ totalPaise: -112_750, outstandingPaise: 0 }, 'advanceLeft', 112_750],
  [{ totalPaise: -112_750, reversedPaise: 100_000, outstandingPaise: 0 }, 'advanceLeft', 12_750],
])('the primary amount of %j is %s of %i paise', (amounts, kind, amountPaise) => {
  expect(getPrimaryAmount(buildInvoice(amounts))).toEqual({ kind, amountPaise });
});
