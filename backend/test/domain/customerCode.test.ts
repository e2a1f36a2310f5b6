import { expect, it } from 'vitest';

import { extractCustomerCodes, getCustomerCode } from '../../src/domain/customerCode.ts';
import { buildUpiUri } from '../../src/domain/upi.ts';

const customerId = '3f2a9c1b-7d4e-4a60-9b1c-5e8f0a2d6c47';

it('derives a stable code from the customer id', () => {
  expect(getCustomerCode(customerId)).toBe('JP4FKF');
});

it.each(['UPI/CR/KM7XPT Bill', 'upi-km7xpt', 'KM7XPTBILLGD2611'])(
  'finds the code in %s',
  (text) => {
    expect(extractCustomerCodes(text)).toEqual(['KM7XPT']);
  },
);

it.each(['RHYTHM', '346793', 'HDFC0001234', 'Flat C304', 'MH14XY', 'ICI0acf4ffc9'])(
  'finds no code in %s',
  (text) => {
    expect(extractCustomerCodes(text)).toEqual([]);
  },
);

it("starts a QR's note with the code", () => {
  const request = { upiId: 'gokul@upi', payeeName: 'Gokul', amountPaise: null, note: 'Bill 1' };

  const { searchParams } = new URL(buildUpiUri({ ...request, customerId }));

  expect(searchParams.get('tn')).toBe('JP4FKF Bill 1');
});
