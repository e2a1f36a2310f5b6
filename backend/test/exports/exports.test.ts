import { readXlsx } from 'hucre';
import { describe, expect, it } from 'vitest';

import { runBusinessRead } from '../../src/db/transactions.ts';
import { exportQuerySchema } from '../../src/modules/spreadsheets/exports/schemas.ts';
import { writeExport } from '../../src/modules/spreadsheets/exports/service.ts';
import { createTemporaryFile } from '../../src/runtime/temporaryFile.ts';
import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import { billMonth, reversePayment, voidInvoice } from '../support/billing.ts';
import {
  createCustomer,
  createProduct,
  createSubscribedCustomer,
  createSubscription,
  markDeliveries,
  markDelivery,
  recordPayment,
} from '../support/factories.ts';
import { downloadFile, downloadRows, uploadFile } from '../support/spreadsheets.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const KINDS = ['customers', 'deliveries', 'invoices', 'payments', 'ledger'];
const GSTIN = '27AAPFU0939F1ZV';

/** An office owes ₹200 and is billed on 1 December for 40 cans at ₹35 (5% GST) and 1 L at ₹60. */
async function createBilledOffice(owner: MemberClient, name = 'Apex Office') {
  const { customer, subscription } = await createSubscribedCustomer(owner, {
    product: {
      name: 'Water can',
      packSize: 20,
      pricePaise: 3500,
      gstRatePercent: 5,
      hsnCode: '2201',
    },
    customer: { name, openingBalancePaise: 20_000 },
    subscription: { quantity: 20, endDate: '2026-11-02' },
  });
  const milk = await createProduct(owner);
  await markDelivery(
    owner,
    await createSubscription(owner, {
      customerId: customer.id,
      productId: milk.id,
      endDate: '2026-11-01',
    }),
  );
  server.clock.setDate('2026-12-01');
  await markDeliveries(owner, subscription, '2026-11-01', '2026-11-02');
  await billMonth(owner, '2026-11');
  return customer;
}

describe('the invoices export', () => {
  it('has one row per GST rate, with the totals on the first', async () => {
    const owner = await createOwner(server, { gstin: GSTIN, invoicePrefix: 'GD' });
    await createBilledOffice(owner);

    expect(await downloadRows(owner, '/exports/invoices')).toMatchObject([
      {
        'Bill number': 'GD-2611-0001',
        'Bill date': new Date('2026-12-01'),
        'GST rate (%)': 0,
        'Taxable value': 60,
        CGST: 0,
        Amount: 60,
        'Previous due': 200,
        'Total due': 1660,
      },
      {
        'Bill number': 'GD-2611-0001',
        'HSN code': '2201',
        'GST rate (%)': 5,
        'Taxable value': 1333.33,
        CGST: 33.33,
        SGST: 33.33,
        'Round-off': 0.01,
        Amount: 1400,
        'Total due': null,
      },
    ]);
  });

  it.each([
    ['fromDate=2026-11-01&toDate=2026-11-30', 1],
    ['fromDate=2026-12-01', 0],
    ['fromDate=2026-12-01&invoiceDate=issue', 1],
  ])("for %s has %i rows of November's bill, issued on 1 December", async (query, rowCount) => {
    const owner = await createOwner(server);
    await createBilledOffice(owner);

    expect(await downloadRows(owner, `/exports/invoices?${query}`)).toHaveLength(rowCount);
  });

  it('leaves the GST columns empty without a GSTIN', async () => {
    const owner = await createOwner(server);
    await createBilledOffice(owner);

    expect(await downloadRows(owner, '/exports/invoices')).toMatchObject([
      { 'Taxable value': null, CGST: null, Amount: 1460 },
    ]);
  });

  it('keeps a void invoice out of the amounts', async () => {
    const owner = await createOwner(server, { gstin: GSTIN });
    await createBilledOffice(owner);
    const [invoice] = (await owner.get('/invoices', { month: '2026-11' })).body.items;
    await voidInvoice(owner, invoice.id);

    expect(await downloadRows(owner, '/exports/invoices')).toMatchObject([
      {
        Amount: null,
        CGST: null,
        'Cancelled amount': 1460,
        'Reason for cancelling': 'Wrong quantity',
      },
    ]);
  });
});

describe('the deliveries export', () => {
  it('lists each day of the range with its status and amount', async () => {
    const owner = await createOwner(server);
    const { subscription } = await createSubscribedCustomer(owner);
    server.clock.setDate('2026-11-05');
    await markDelivery(owner, subscription, { date: '2026-11-02', extraQty: 0.5 });
    await markDelivery(owner, subscription, {
      date: '2026-11-03',
      status: 'skipped',
      skipReason: 'closed',
    });

    expect(
      await downloadRows(owner, '/exports/deliveries?fromDate=2026-11-02&toDate=2026-11-04'),
    ).toMatchObject([
      {
        Date: new Date('2026-11-02'),
        Status: 'Delivered',
        'Delivered quantity': 1.5,
        Price: 60,
        Amount: 90,
      },
      { Date: new Date('2026-11-03'), Status: 'Skipped', Amount: 0 },
      { Date: new Date('2026-11-04'), Status: 'Not marked', Amount: 0 },
    ]);
  });

  it('has every row of a result that takes several fetches', async () => {
    const owner = await createOwner(server);
    await createProduct(owner);
    server.clock.setDate('2026-11-25');
    const lines = Array.from({ length: 81 }, (_, index) => `Home ${index},Cow milk,1,01/11/2026`);
    await uploadFile(
      owner,
      '/imports/customers',
      ['Name,Product,Qty,Start', ...lines].join('\n'),
    ).expect(200);

    expect(await downloadRows(owner, '/exports/deliveries')).toHaveLength(2025);
  });

  it('is refused past the row limit', async () => {
    const owner = await createOwner(server);
    await createBilledOffice(owner);
    const options = { ...exportQuerySchema.parse({}), maxRowCount: 2 };

    const result = runBusinessRead(server.dependencies, owner.businessId, (context) =>
      createTemporaryFile((path) => writeExport(context, 'deliveries', options, path)),
    );

    await expect(result).rejects.toMatchObject({ status: 422, code: 'TOO_MANY_ROWS' });
  });
});

it('moves a reversed payment out of the Amount column', async () => {
  const owner = await createOwner(server);
  const { id: customerId } = await createCustomer(owner);
  const mistake = await recordPayment(owner, { customerId, amountPaise: 1_000_000 });
  await reversePayment(owner, mistake.id);
  await recordPayment(owner, {
    customerId,
    amountPaise: 100_000,
    mode: 'upi',
    reference: '001234567890123456',
  });

  expect(await downloadRows(owner, '/exports/payments')).toMatchObject([
    { Amount: null, 'Cancelled amount': 10_000, 'Reason for cancelling': 'Mistyped amount' },
    { Amount: 1000, Mode: 'UPI', Reference: '001234567890123456' },
  ]);
});

it("carries earlier entries into the ledger's running balance", async () => {
  const owner = await createOwner(server);
  const customer = await createBilledOffice(owner);
  await recordPayment(owner, { customerId: customer.id, amountPaise: 100_000 });

  expect(await downloadRows(owner, '/exports/ledger?fromDate=2026-12-01')).toMatchObject([
    { Particulars: 'Brought forward', Debit: null, Credit: null, Balance: 200 },
    { Particulars: 'Bill', Debit: 1460, Credit: null, Balance: 1660 },
    { Particulars: 'Payment', Debit: null, Credit: 1000, Balance: 660 },
  ]);
});

it('exports the ledger in date order', async () => {
  const owner = await createOwner(server);
  const { id: customerId } = await createCustomer(owner, { openingBalancePaise: 50_000 });
  server.clock.setDate('2026-12-08');
  await recordPayment(owner, { customerId, amountPaise: 15_000, date: '2026-12-07' });
  await recordPayment(owner, { customerId, amountPaise: 30_000, date: '2026-12-02' });

  expect(await downloadRows(owner, '/exports/ledger?fromDate=2026-12-01')).toMatchObject([
    { Balance: 500 },
    { Balance: 200 },
    { Balance: 50 },
  ]);
});

describe.each(KINDS)('the %s export', (kind) => {
  it('keeps a name that starts with "=" as text', async () => {
    const owner = await createOwner(server);
    const customer = await createBilledOffice(owner, '=1+1');
    await recordPayment(owner, { customerId: customer.id, amountPaise: 100 });

    const file = await downloadFile(owner, `/exports/${kind}`);

    const [sheet] = (await readXlsx(file, { sparse: true })).sheets;
    expect([...(sheet?.cells?.values() ?? [])]).toContainEqual({ type: 'string', value: '=1+1' });
  });

  it("has none of another business's rows", async () => {
    const otherOwner = await createOwner(server);
    const customer = await createBilledOffice(otherOwner);
    await recordPayment(otherOwner, { customerId: customer.id, amountPaise: 100 });

    expect(await downloadRows(await createOwner(server), `/exports/${kind}`)).toEqual([]);
  });
});

it.each(['view_billing', 'view_all_routes'] as const)(
  'refuses a member who has only %s',
  async (flag) => {
    const member = await createMember(await createOwner(server), { role: 'staff', perms: [flag] });

    expect((await member.get('/exports/customers')).status).toBe(403);
  },
);

it.each([
  '/exports/members',
  '/exports/ledger?fromDate=2026-02-30',
  '/exports/ledger?fromDate=2026-11-02&toDate=2026-11-01',
])('rejects %s', async (path) => {
  const owner = await createOwner(server);

  expect((await owner.get(path)).body).toMatchObject({ status: 400, code: 'VALIDATION_FAILED' });
});
