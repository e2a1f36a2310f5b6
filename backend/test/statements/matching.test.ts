import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { paymentClaims } from '../../src/db/schema/index.ts';
import { getCustomerCode } from '../../src/domain/customerCode.ts';
import { takeSnapshot } from '../operations/databaseSnapshot.ts';
import { createCustomer } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createDairy, LATER_TRANSFER, STRANGER } from './dairy.ts';

const server = setUpTestServer();
const LATER_STRANGER = { ...STRANGER, ...LATER_TRANSFER };

describe('a certain credit', () => {
  it("has the customer's mobile number in its UPI ID", async () => {
    const { asha, previewCredit } = await createDairy(server);

    expect(await previewCredit()).toMatchObject({ status: 'certain', customerId: asha.id });
  });

  it("has the customer's code in a note that is cut to six characters", async () => {
    const { ravi, previewCredit } = await createDairy(server);
    const note = `${getCustomerCode(ravi.id)} Bill GD-2610-0001`;

    expect(await previewCredit({ ...STRANGER, note }, 'axis')).toMatchObject({
      status: 'certain',
      customerId: ravi.id,
    });
  });

  it("has a code that picks one of a mobile number's two customers", async () => {
    const { owner, previewCredit } = await createDairy(server);
    const shop = await createCustomer(owner, { name: 'Patil Stores', phone: '9000000001' });

    expect(await previewCredit({ note: getCustomerCode(shop.id) })).toMatchObject({
      status: 'certain',
      customerId: shop.id,
    });
  });
});

describe('a suggested credit', () => {
  it('has a mobile number that two customers share', async () => {
    const { owner, previewCredit } = await createDairy(server);
    await createCustomer(owner, { name: 'Patil Stores', phone: '9000000001' });

    expect(await previewCredit()).toMatchObject({ status: 'suggested', suggestions: [{}, {}] });
  });

  it("has one customer's mobile number and another's code", async () => {
    const { asha, ravi, previewCredit } = await createDairy(server);

    expect(await previewCredit({ note: getCustomerCode(ravi.id) })).toMatchObject({
      status: 'suggested',
      suggestions: [{ customerId: ravi.id }, { customerId: asha.id }],
    });
  });

  it.each([
    ['RAVI RAMESH JOSHI', 2295, ['name', 'amount'], true],
    ['MR JOSHI RAVI', 500, ['name'], false],
    ['RAVI JOS', 2295, ['name', 'amount'], true],
    ['SEEMA JOSHI', 2295, ['amount', 'name_part'], false],
    ['KIRAN MANE', 2295, ['amount'], false],
  ])('comes from %s for ₹%d', async (name, rupees, reasons, isLikely) => {
    const { ravi, previewCredit } = await createDairy(server);

    expect(await previewCredit({ ...STRANGER, name, rupees })).toMatchObject({
      status: 'suggested',
      customerId: null,
      suggestions: [{ customerId: ravi.id, reasons }],
      isLikely,
    });
  });

  it.each([
    ['ASHA PAT', 'name'],
    ['USHA PATIL', 'name_part'],
  ])('matches %s to Asha Patil by %s', async (name, reason) => {
    const { previewCredit } = await createDairy(server);

    expect(await previewCredit({ ...STRANGER, name })).toMatchObject({
      suggestions: [{ reasons: [reason] }],
    });
  });
});

it.each(['sbi', 'axis', 'kotak'] as const)(
  'ignores a mobile number in a %s note',
  async (layout) => {
    const { previewCredit } = await createDairy(server);

    expect(await previewCredit({ ...STRANGER, note: '9000000001' }, layout)).toMatchObject({
      status: 'unknown',
    });
  },
);

describe('a claim', () => {
  async function createClaim(reference: string | null) {
    const dairy = await createDairy(server);
    const id = randomUUID();
    const claim = { id, customerId: dairy.ravi.id, amountPaise: 70_000, paidDate: '2026-10-28' };
    await applyItem(dairy.owner, 'paymentClaim', { ...claim, reference });
    const getClaim = async () =>
      (await server.database.select().from(paymentClaims)).find((row) => row.id === id);
    return { ...dairy, getClaim };
  }

  it('suggests its customer for the credit with its reference and amount', async () => {
    const { ravi, previewCredit } = await createClaim('UTR 6123 4567 8999');

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({
      status: 'suggested',
      suggestions: [{ customerId: ravi.id, reasons: ['claim'] }],
    });
  });

  it.each([
    ['612345678999', 'accepted'],
    [null, 'accepted'],
    ['612345670000', 'pending'],
  ])('with the reference %s is %s once the credit is recorded', async (reference, status) => {
    const { ravi, importCredit, getClaim } = await createClaim(reference);

    await importCredit(LATER_STRANGER, ravi.id);

    expect(await getClaim()).toMatchObject({ status });
  });
});

describe('a confirmed payer', () => {
  async function confirmStranger() {
    const dairy = await createDairy(server);
    await dairy.importCredit(STRANGER, dairy.ravi.id);
    return dairy;
  }

  it('is certain the next time', async () => {
    const { ravi, previewCredit } = await confirmStranger();

    expect(await previewCredit(LATER_STRANGER, 'paytm')).toMatchObject({
      status: 'certain',
      customerId: ravi.id,
    });
  });

  it("includes one whose recorded credit had the customer's code", async () => {
    const { ravi, importCredit, previewCredit } = await createDairy(server);
    await importCredit({ ...STRANGER, note: getCustomerCode(ravi.id) });

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({ customerId: ravi.id });
  });

  it("is only suggested when the name and the amount are another customer's", async () => {
    const { ravi, importCredit, previewCredit } = await createDairy(server);
    await importCredit({ upiId: 'asha@oksbi', rupees: 700 }, ravi.id);

    expect(await previewCredit({ ...LATER_TRANSFER, upiId: 'asha@oksbi' })).toMatchObject({
      status: 'suggested',
    });
  });

  it('is unknown to another business', async () => {
    await confirmStranger();
    const { previewCredit } = await createDairy(server);

    expect(await previewCredit(STRANGER)).toMatchObject({ status: 'unknown' });
  });

  it('is only suggested after paying for two customers', async () => {
    const { asha, importCredit, previewCredit } = await confirmStranger();
    await importCredit({ ...STRANGER, rrn: '612345678902' }, asha.id);

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({ status: 'suggested' });
  });

  it.each([
    ['a whole name', 'phonePe', STRANGER.upiId, 'suggested'],
    ['a truncated UPI ID', 'sbi', STRANGER.upiId, 'suggested'],
    ['a truncated name', 'union', '', 'unknown'],
    ['a masked UPI ID', 'paytmBusiness', '******0001@ybl', 'unknown'],
  ] as const)('is not certain by %s', async (_title, layout, upiId, status) => {
    const { ravi, importCredit, previewCredit } = await createDairy(server);
    await importCredit({ ...STRANGER, upiId }, ravi.id, layout);

    expect(await previewCredit({ ...LATER_STRANGER, upiId }, layout)).toMatchObject({ status });
  });

  it('is not remembered by a name that two customers share', async () => {
    const { owner, asha, importCredit, previewCredit } = await createDairy(server);
    await createCustomer(owner, { name: 'आशा पाटील' });
    await importCredit({}, asha.id, 'phonePe');

    expect(await previewCredit(LATER_TRANSFER, 'phonePe')).toMatchObject({
      isLikely: false,
      memoryIds: [],
    });
  });

  it('is forgotten when the payment is reversed', async () => {
    const { previewCredit, reverseLatestPayment } = await confirmStranger();

    await reverseLatestPayment();

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({ status: 'unknown' });
  });

  it('is forgotten when a later payment of theirs is reversed', async () => {
    const { importCredit, previewCredit, reverseLatestPayment } = await confirmStranger();
    await importCredit({ ...STRANGER, rrn: '612345678902', date: '2026-10-10' });

    await reverseLatestPayment();

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({ status: 'unknown' });
  });

  it('can be forgotten, which keeps the payment', async () => {
    const { owner, previewCredit } = await confirmStranger();
    const memoryIds = (await previewCredit(STRANGER))?.memoryIds;

    await owner.post('/imports/payments/forget', { memoryIds }).expect(204);

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({ status: 'unknown' });
    expect(await previewCredit(STRANGER)).toMatchObject({ status: 'already_recorded' });
  });

  it('leaves no name, UPI ID or note in the database', async () => {
    const { importCredit } = await confirmStranger();
    await importCredit(
      { ...LATER_TRANSFER, name: 'ZOYA', upiId: 'zoya@ybl', note: 'Rent' },
      'ignore',
    );

    const { rows } = await takeSnapshot(server.database);

    expect(JSON.stringify(rows)).not.toMatch(/kiran ?mane|\bzoya\b|\bRent\b/i);
  });
});

describe('"Not a customer"', () => {
  it('is remembered', async () => {
    const { importCredit, previewCredit } = await createDairy(server);
    await importCredit(STRANGER, 'ignore');

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({ status: 'not_customer' });
  });

  it('covers only its own credit if nothing identifies the payer', async () => {
    const { importCredit, previewCredit } = await createDairy(server);
    await importCredit(STRANGER, 'ignore', 'phonePeBusiness');

    expect(await previewCredit(STRANGER)).toMatchObject({ status: 'not_customer' });
    expect(await previewCredit(LATER_STRANGER, 'phonePeBusiness')).toMatchObject({
      status: 'unknown',
    });
  });

  it("does not hide a later credit from a customer's mobile number", async () => {
    const { importCredit, previewCredit } = await createDairy(server);
    await importCredit({}, 'ignore');

    expect(await previewCredit(LATER_TRANSFER)).toMatchObject({ status: 'suggested' });
  });

  it('ends when a customer is chosen for the payer', async () => {
    const { ravi, importCredit, previewCredit } = await createDairy(server);
    await importCredit(STRANGER, 'ignore');

    await importCredit(STRANGER, ravi.id);

    expect(await previewCredit(LATER_STRANGER)).toMatchObject({ status: 'certain' });
  });

  it('can be forgotten', async () => {
    const { owner, importCredit, previewCredit } = await createDairy(server);
    await importCredit(STRANGER, 'ignore');
    const memoryIds = (await previewCredit(STRANGER))?.memoryIds;

    await owner.post('/imports/payments/forget', { memoryIds }).expect(204);

    expect(await previewCredit(STRANGER)).toMatchObject({ status: 'unknown' });
  });
});
