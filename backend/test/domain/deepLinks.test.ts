import { describe, expect, it } from 'vitest';
import { buildUpiUri } from '../../src/domain/upi.ts';
import { buildWhatsAppUrl } from '../../src/domain/phoneLinks.ts';

describe('buildUpiUri', () => {
  const request = {
    upiId: 'gokul@okbank',
    payeeName: 'Gokul Dairy',
    amountPaise: 10_000_005,
    note: 'Bill 1',
  };

  it('writes spaces as %20 and the amount without grouping', () => {
    expect(buildUpiUri(request)).toBe(
      'upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&am=100000.05&cu=INR&tn=Bill%201',
    );
  });

  it('omits a null amount', () => {
    expect(buildUpiUri({ ...request, amountPaise: null })).toBe(
      'upi://pay?pa=gokul@okbank&pn=Gokul%20Dairy&cu=INR&tn=Bill%201',
    );
  });

  it('keeps a name from adding parameters', () => {
    const { searchParams } = new URL(buildUpiUri({ ...request, payeeName: 'A&pa=other@bank#' }));

    expect(searchParams.getAll('pa')).toEqual(['gokul@okbank']);
  });

  it('truncates a note to 50 code points', () => {
    const { searchParams } = new URL(buildUpiUri({ ...request, note: `a${'🙏'.repeat(60)}` }));

    expect(searchParams.get('tn')).toBe(`a${'🙏'.repeat(49)}`);
  });
});

describe('buildWhatsAppUrl', () => {
  it.each([
    [undefined, 'https://wa.me/919876543210'],
    ['Milk & curd\n₹60', 'https://wa.me/919876543210?text=Milk%20%26%20curd%0A%E2%82%B960'],
  ])('encodes the text %j', (text, expectedUrl) => {
    expect(buildWhatsAppUrl('9876543210', text)).toBe(expectedUrl);
  });
});
