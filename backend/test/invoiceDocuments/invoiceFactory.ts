import { buffer } from 'node:stream/consumers';
import { renderInvoices } from '../../src/modules/billing/documents/pdf/renderInvoices.ts';
import { randomUUID } from 'node:crypto';
import { sumBy } from '../../src/domain/collections.ts';
import { listDates } from '../../src/domain/dates.ts';
import type { InvoiceLine } from '../../src/domain/invoiceSnapshot.ts';
import type {
  InvoiceDetail,
  PreviousDueEntry,
} from '../../src/modules/billing/invoices/schemas.ts';

type InvoiceOverrides = Partial<Omit<InvoiceDetail, 'seller' | 'buyer'>> & {
  seller?: Partial<InvoiceDetail['seller']>;
  buyer?: Partial<InvoiceDetail['buyer']>;
};

export function buildLine(overrides: Partial<InvoiceLine> = {}): InvoiceLine {
  return {
    productId: randomUUID(),
    name: 'Cow milk',
    unit: 'L',
    packSize: 1,
    hsnCode: null,
    gstRatePercent: 0,
    qty: 30,
    pricePaise: 6000,
    amountPaise: 180_000,
    ...overrides,
  };
}

/** By default, a final invoice for 1 L of milk on each day of November 2026. */
export function buildInvoice({
  seller,
  buyer,
  lines = [buildLine()],
  previousDuePaise = 0,
  deliveryChargePaise = 0,
  ...overrides
}: InvoiceOverrides = {}): InvoiceDetail {
  const subtotalPaise = sumBy(lines, (line) => line.amountPaise) + deliveryChargePaise;
  return {
    id: randomUUID(),
    customerId: randomUUID(),
    customerName: 'Asha Patil',
    customerPhone: null,
    routeId: null,
    routeName: null,
    outstandingPaise: null,
    paidState: null,
    laterInvoicePaise: 0,
    reversedPaise: 0,
    correctionPaise: 0,
    roundOffPaise: 0,
    paidPaise: 0,
    laterDuePaise: 0,
    language: 'en',
    month: '2026-11',
    status: 'final',
    createdAt: '2026-12-01T00:30:00.000Z',
    periodStartDate: '2026-11-01',
    periodEndDate: '2026-11-30',
    seller: {
      name: 'Gokul Dairy',
      address: null,
      phone: null,
      gstin: null,
      upiId: null,
      ...seller,
    },
    buyer: {
      name: 'Asha Patil',
      addressLine: '12 Shanti Nagar',
      landmark: null,
      phone: null,
      gstin: null,
      ...buyer,
    },
    lines,
    deliveryChargePaise,
    subtotalPaise,
    previousDuePaise,
    totalPaise: subtotalPaise + previousDuePaise,
    depositPaise: 0,
    bottleCount: 0,
    canCount: 0,
    crateCount: 0,
    number: 'GD-2611-0001',
    issueDate: '2026-12-01',
    voidReason: null,
    dailyCorrections: [],
    dailyQuantities: lines.flatMap(({ productId }) =>
      listDates('2026-11-01', '2026-11-30').map((date) => ({ productId, date, qty: 1 })),
    ),
    previousDueEntries: [],
    ...overrides,
  };
}

export function buildDueEntry(overrides: Partial<PreviousDueEntry> = {}): PreviousDueEntry {
  return {
    date: '2026-11-05',
    reason: 'payment',
    amountPaise: -100_000,
    note: null,
    invoiceNumber: null,
    paymentMode: 'cash',
    deliveryDate: null,
    ...overrides,
  };
}

export function renderPdf(invoice: InvoiceDetail): Promise<Buffer> {
  return buffer(renderInvoices('Test', [invoice]));
}
