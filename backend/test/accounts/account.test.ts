import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { members } from '../../src/db/schema/accounts.ts';
import { createMember, createOwner, signIn } from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe('GET /me', () => {
  it('gives a new user no business', async () => {
    const user = await signIn(server);

    const { body } = await user.get('/me');

    expect(body).toMatchObject({ member: null, business: null, invitations: [] });
  });

  it('gives a member their business on another phone', async () => {
    const owner = await createOwner(server);
    const secondDevice = await signIn(server, owner.phone);

    const { body } = await secondDevice.get('/me');

    expect(body).toMatchObject({
      member: { id: owner.memberId },
      business: { name: 'Gokul Dairy' },
    });
  });

  it.each([
    ['manager', 1000],
    ['staff', null],
  ])('shows a %s the monthly charge as %s', async (role, expectedPaise) => {
    const member = await createMember(await createOwner(server, { monthlyChargePaise: 1000 }), {
      role,
    });

    const { body } = await member.get('/me');

    expect(body.business.monthlyChargePaise).toBe(expectedPaise);
  });

  it('gives a removed member no business', async () => {
    const owner = await createOwner(server);
    const staff = await createMember(owner);
    await owner.delete(`/members/${staff.memberId}`);

    const { body } = await staff.get('/me');

    expect(body).toMatchObject({ member: null, business: null });
  });
});

describe('PATCH /me', () => {
  it('stores the language', async () => {
    const user = await signIn(server);

    await user.patch('/me', { language: 'mr' }).expect(200);

    expect((await user.get('/me')).body.user.language).toBe('mr');
  });
});

describe('DELETE /me', () => {
  it('ends the sessions on every phone', async () => {
    const user = await signIn(server);
    const secondDevice = await signIn(server, user.phone);

    await user.delete('/me').expect(204);

    await secondDevice.get('/me').expect(401);
  });

  it('leaves a removed member row without the phone number', async () => {
    const staff = await createMember(await createOwner(server));

    await staff.delete('/me').expect(204);

    const rows = await server.database.select().from(members).where(eq(members.id, staff.memberId));
    expect(rows).toMatchObject([{ status: 'removed', phone: '', userId: null }]);
  });

  it('refuses an owner whose business exists', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.delete('/me');

    expect(body).toMatchObject({ status: 409, code: 'OWNER_IMMUTABLE' });
  });

  it('deletes an owner who has deleted the business', async () => {
    const owner = await createOwner(server);
    await owner.delete(`/businesses/${owner.businessId}`);

    await owner.delete('/me').expect(204);
  });
});

describe('GET /users/:id/status', () => {
  function getStatus(userId) {
    return createApiClient(server).get(`/users/${userId}/status`);
  }

  it('reports a deletion', async () => {
    const user = await signIn(server);
    const { id } = (await user.get('/me')).body.user;
    await getStatus(id).expect({ isDeleted: false });

    await user.delete('/me');

    await getStatus(id).expect({ isDeleted: true });
  });

  it('does not take a user who is missing from a restored backup for a deleted one', async () => {
    await getStatus(crypto.randomUUID()).expect({ isDeleted: false });
  });
});
