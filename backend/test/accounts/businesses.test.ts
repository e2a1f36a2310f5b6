import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { businesses } from '../../src/db/schema/accounts.ts';
import { createMember, createOwner, signIn } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const VALID_DETAILS = { name: 'Sai Water', language: 'mr', invoicePrefix: 'SW' };

describe('POST /businesses', () => {
  it('makes the user its active owner', async () => {
    const user = await signIn(server);

    const { body } = await user.post('/businesses', VALID_DETAILS).expect(201);

    expect(body).toMatchObject({
      member: { role: 'owner', status: 'active' },
      business: VALID_DETAILS,
    });
  });

  it('creates one business for parallel requests', async () => {
    const user = await signIn(server);
    const details = { ...VALID_DETAILS, name: 'Double Tap Dairy' };

    const responses = await Promise.all([
      user.post('/businesses', details),
      user.post('/businesses', details),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
    expect(await server.database.$count(businesses, eq(businesses.name, details.name))).toBe(1);
  });

  it.each([
    [{ name: ' ' }, 'REQUIRED'],
    [{ name: 'x'.repeat(81) }, 'NAME_TOO_LONG'],
    [{ gstin: '27AAPFU0939F1ZO' }, 'GSTIN_INVALID'],
    [{ invoicePrefix: 'A-1' }, 'PREFIX_INVALID'],
    [{ gstin: '27AAPFU0939F1ZV', invoicePrefix: 'GOKUL' }, 'PREFIX_TOO_LONG_FOR_GST'],
  ])('refuses %j with %s', async (details, message) => {
    const user = await signIn(server);

    const { body } = await user.post('/businesses', { ...VALID_DETAILS, ...details }).expect(400);

    expect(body.details.issues).toMatchObject([{ message }]);
  });
});

describe('PATCH /businesses/:id', () => {
  it('changes only the given fields', async () => {
    const owner = await createOwner(server, { upiId: 'gokul@upi', address: 'Kothrud' });

    const { body } = await owner.patch(`/businesses/${owner.businessId}`, {
      invoicePrefix: 'gk',
      address: null,
    });

    expect(body).toMatchObject({
      name: 'Gokul Dairy',
      upiId: 'gokul@upi',
      invoicePrefix: 'GK',
      address: null,
    });
  });

  it('checks a new GSTIN against the stored prefix', async () => {
    const owner = await createOwner(server, { invoicePrefix: 'GOKUL' });

    const { body } = await owner.patch(`/businesses/${owner.businessId}`, {
      gstin: '27AAPFU0939F1ZV',
    });

    expect(body.details.issues).toEqual([
      { path: 'invoicePrefix', message: 'PREFIX_TOO_LONG_FOR_GST' },
    ]);
  });

  it('ignores the invoice counter in the body', async () => {
    const owner = await createOwner(server);

    await owner.patch(`/businesses/${owner.businessId}`, { nextInvoiceNo: 50 }).expect(200);

    const rows = await server.database
      .select()
      .from(businesses)
      .where(eq(businesses.id, owner.businessId));
    expect(rows).toMatchObject([{ nextInvoiceNo: 1 }]);
  });
});

describe('DELETE /businesses/:id', () => {
  it('leaves its members signed in without a business', async () => {
    const owner = await createOwner(server);
    const staff = await createMember(owner);

    await owner.delete(`/businesses/${owner.businessId}`).expect(204);

    const { body } = await staff.post('/devices', { token: 'token', platform: 'android' });
    expect(body).toMatchObject({ status: 403, code: 'MEMBERSHIP_REQUIRED' });
  });
});
