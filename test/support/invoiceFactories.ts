import type { InvoiceDetail, MonthSummary } from '../../src/hooks/queries/invoices';
import type { InvoiceLink } from '../../src/hooks/queries/invoiceSharing';

/** By default, an unpaid final invoice for 30 L of milk at ₹60 in October 2026. */
export function buildInvoice(overrides: Partial<InvoiceDetail> = {}): InvoiceDetail {
  const product = { productId: 'product-1', name: 'Cow milk', hsnCode: null, gstRatePercent: 0 };
  return {
    id: 'invoice-1',
    number: 'GD-2610-0001',
    status: 'final',
    paidState: 'unpaid',
    voidReason: null,
    month: '2026-10',
    periodStartDate: '2026-10-01',
    periodEndDate: '2026-10-31',
    issueDate: '2026-11-01',
    createdAt: '2026-11-01T00:30:00.000Z',
    customerId: 'customer-1',
    customerName: 'Asha Patil',
    customerPhone: '9876543210',
    language: 'en',
    routeId: null,
    routeName: null,
    seller: { name: 'Gokul Dairy', address: null, phone: null, gstin: null, upiId: null },
    buyer: { name: 'Asha Patil', addressLine: '', landmark: null, phone: null, gstin: null },
    lines: [
      { ...product, unit: 'L', packSize: 1, qty: 30, pricePaise: 6000, amountPaise: 180_000 },
    ],
    dailyQuantities: [],
    dailyCorrections: [],
    deliveryChargePaise: 0,
    subtotalPaise: 180_000,
    previousDuePaise: 0,
    previousDueEntries: [],
    totalPaise: 180_000,
    outstandingPaise: Math.max(0, overrides.totalPaise ?? 180_000),
    laterInvoicePaise: 0,
    reversedPaise: 0,
    correctionPaise: 0,
    roundOffPaise: 0,
    paidPaise: 0,
    laterDuePaise: 0,
    depositPaise: 0,
    bottleCount: 0,
    canCount: 0,
    crateCount: 0,
    ...overrides,
  };
}

export function buildInvoiceLink(overrides: Partial<InvoiceDetail> = {}): InvoiceLink {
  return {
    invoice: buildInvoice(overrides),
    url: 'https://pheri.example/bills/token',
    earlierInvoices: [],
    openedAt: null,
    pageUrl: 'https://pheri.example/c/token',
    pageOpenedDate: null,
  };
}

export function buildMonthSummary(overrides: Partial<MonthSummary> = {}): MonthSummary {
  return {
    billedPaise: 0,
    correctionPaise: 0,
    roundOffPaise: 0,
    collectedPaise: 0,
    outstandingPaise: 0,
    finalCount: 0,
    draftCount: 0,
    draftSubtotalPaise: 0,
    unbilledCustomerCount: 0,
    unmarkedStopCount: 0,
    unmarkedDates: [],
    earlierUnbilledMonths: [],
    productsWithoutHsnCode: [],
    ...overrides,
  };
}
