import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import {
  adjustDelivery,
  billMonth,
  createAccount,
  createBilledAccount,
  getInvoice,
  reversePayment,
  voidInvoice,
} from '../support/billing.ts';
import { markDelivery, recordPayment } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { deliverOrder } from './factories.ts';

const server = setUpTestServer();

describe('GET /invoices/:id', () => {
  it('has both parties, the product details, the containers held and the deposit', async () => {
    const { invoice } = await createBilledAccount(server, {
      business: { gstin: '27AAPFU0939F1ZV', address: 'Kothrud, Pune', upiId: 'gokul@upi' },
      customer: { phone: '9876543210', landmark: 'Near the temple', depositPaise: 30_000 },
      product: {
        unit: 'ml',
        packSize: 500,
        hsnCode: '0401',
        gstRatePercent: 5,
        returnableType: 'bottle',
      },
    });

    expect(invoice).toMatchObject({
      seller: {
        name: 'Gokul Dairy',
        gstin: '27AAPFU0939F1ZV',
        address: 'Kothrud, Pune',
        upiId: 'gokul@upi',
      },
      buyer: {
        name: 'Asha Patil',
        addressLine: '12 Shanti Nagar',
        landmark: 'Near the temple',
        phone: '9876543210',
        gstin: null,
      },
      lines: [{ name: 'Cow milk', unit: 'ml', packSize: 500, hsnCode: '0401', gstRatePercent: 5 }],
      depositPaise: 30_000,
      bottleCount: 30,
    });
  });

  it('prints the same after everything that it names has changed', async () => {
    const { owner, customer, product, subscription, invoice } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000, depositPaise: 30_000 },
      product: { returnableType: 'bottle' },
    });
    const customerId = customer.id;
    await owner.patch(`/businesses/${owner.businessId}`, { name: 'New Dairy' }).expect(200);
    await applyItem(owner, 'customer', {
      id: customerId,
      name: 'Asha Joshi',
      addressLine: 'Moved',
    });
    await applyItem(owner, 'product', { id: product.id, name: 'Toned milk', pricePaise: 1 });
    await applyItem(owner, 'depositEntry', {
      id: randomUUID(),
      customerId,
      kind: 'refunded',
      amountPaise: 100,
      date: '2026-11-20',
    });
    await recordPayment(owner, { customerId, amountPaise: 5000, date: '2026-11-20' });
    await adjustDelivery(owner, subscription, '2026-11-10', 3);

    expect(await getInvoice(owner, invoice.id)).toEqual({
      ...invoice,
      dailyCorrections: [
        expect.objectContaining({ date: '2026-11-10', changeQty: 2, amountPaise: 12_000 }),
      ],
      customerName: 'Asha Joshi',
      correctionPaise: 12_000,
      paidPaise: 5000,
      outstandingPaise: 207_000,
      paidState: 'partly_paid',
    });
  });

  it("adds up a day's deliveries of one product", async () => {
    const { owner, customer, product, subscription } = await createAccount(server);
    await markDelivery(owner, subscription);
    await deliverOrder(owner, {
      customerId: customer.id,
      productId: product.id,
      date: '2026-11-01',
      quantity: 0.5,
    });

    const { dailyQuantities } = await billMonth(owner);

    expect(dailyQuantities).toEqual([{ productId: product.id, date: '2026-11-01', qty: 1.5 }]);
  });

  it.each([
    { customerLanguage: null, language: 'mr' },
    { customerLanguage: 'hi', language: 'hi' },
  ] as const)(
    'is in $language in a Marathi business for a customer with $customerLanguage',
    async ({ customerLanguage, language }) => {
      const { invoice } = await createBilledAccount(server, {
        business: { language: 'mr' },
        customer: { language: customerLanguage },
      });

      expect(invoice.language).toBe(language);
    },
  );
});

describe('previousDueEntries', () => {
  it("starts with the last invoice's total", async () => {
    const { owner, customer, subscription } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });
    await recordPayment(owner, { customerId: customer.id, amountPaise: 150_000, mode: 'upi' });
    await adjustDelivery(owner, subscription, '2026-11-10', 0);
    await markDelivery(owner, subscription);

    expect(await billMonth(owner, '2026-12')).toMatchObject({
      previousDuePaise: 44_000,
      previousDueEntries: [
        { reason: 'invoice', amountPaise: 200_000, invoiceNumber: 'GD-2611-0001' },
        { reason: 'payment', amountPaise: -150_000, paymentMode: 'upi' },
        { reason: 'delivery_adjustment', amountPaise: -6000, deliveryDate: '2026-11-10' },
      ],
    });
  });

  it('omits a reversed payment and a voided invoice', async () => {
    const { owner, customer, invoice } = await createBilledAccount(server, {
      customer: { openingBalancePaise: 20_000 },
    });
    const payment = await recordPayment(owner, { customerId: customer.id, amountPaise: 999_900 });
    await reversePayment(owner, payment.id);
    await voidInvoice(owner, invoice.id);

    const { previousDueEntries } = await billMonth(owner);

    expect(previousDueEntries).toMatchObject([{ reason: 'opening_balance', amountPaise: 20_000 }]);
  });

  it('does not change when the last invoice is voided later', async () => {
    const { owner, subscription, invoice } = await createBilledAccount(server);
    await markDelivery(owner, subscription);
    const decemberInvoice = await billMonth(owner, '2026-12');

    await voidInvoice(owner, invoice.id);

    const { previousDueEntries } = await getInvoice(owner, decemberInvoice.id);
    expect(previousDueEntries).toMatchObject([{ reason: 'invoice', amountPaise: 180_000 }]);
  });
});
