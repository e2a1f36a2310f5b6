import { describe, expect, it } from 'vitest';
import { PERMISSIONS } from '../../src/domain/permissions.ts';
import { createMember, createOwner } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function createTeam(invitation) {
  const owner = await createOwner(server);
  const member = await createMember(owner, invitation);
  return { owner, member, memberPath: `/members/${member.memberId}` };
}

describe('GET /members', () => {
  it('lists the owner, then managers, then staff', async () => {
    const { owner } = await createTeam({ role: 'staff', name: 'Amol' });
    await createMember(owner, { role: 'manager', name: 'Sunita' });

    const { body } = await owner.get('/members');

    expect(body.items.map(({ role }) => role)).toEqual(['owner', 'manager', 'staff']);
  });

  it('omits removed members', async () => {
    const { owner, memberPath } = await createTeam();
    await owner.delete(memberPath);

    const { body } = await owner.get('/members');

    expect(body.items).toMatchObject([{ role: 'owner' }]);
  });

  it("shows each member's last sync", async () => {
    const { owner, member } = await createTeam();
    await member.get('/sync').expect(200);

    const { body } = await owner.get('/members');

    expect(body.items.map(({ lastSyncedAt }) => lastSyncedAt)).toEqual([
      null,
      '2026-11-01T00:30:00.000Z',
    ]);
  });
});

describe('PATCH /members/:id', () => {
  it('adds the flags that a granted flag depends on', async () => {
    const { owner, memberPath } = await createTeam();

    const { body } = await owner.patch(memberPath, { perms: ['manage_payments'] });

    expect(body.perms).toEqual(['manage_payments', 'view_billing']);
  });

  it("resets the flags to a new role's defaults", async () => {
    const { owner, memberPath } = await createTeam({ role: 'manager' });

    const { body } = await owner.patch(memberPath, { role: 'staff' });

    expect(body.perms).toEqual(['mark_deliveries', 'collect_cash']);
  });

  it('keeps adjusted flags when only the name changes', async () => {
    const { owner, memberPath } = await createTeam({ perms: ['view_billing'] });

    const { body } = await owner.patch(memberPath, { name: 'Raju' });

    expect(body).toMatchObject({ name: 'Raju', perms: ['view_billing'] });
  });

  it.each(['themselves', 'staff'])(
    'does not let a manager raise the flags of %s',
    async (target) => {
      const { owner, member: manager } = await createTeam({ role: 'manager' });
      const { memberId } = target === 'staff' ? await createMember(owner) : manager;

      const { body } = await manager.patch(`/members/${memberId}`, { perms: PERMISSIONS });

      expect(body).toMatchObject({ status: 403, code: 'FORBIDDEN' });
    },
  );

  it.each([{ role: 'staff' }, { perms: [] }])('refuses %j for the owner', async (update) => {
    const owner = await createOwner(server);

    const { body } = await owner.patch(`/members/${owner.memberId}`, update);

    expect(body).toMatchObject({ status: 409, code: 'OWNER_IMMUTABLE' });
  });
});

describe('DELETE /members/:id', () => {
  it("takes effect on the member's next request", async () => {
    const { owner, member, memberPath } = await createTeam();

    await owner.delete(memberPath).expect(204);

    expect((await member.get('/sync')).body).toMatchObject({ status: 403, code: 'MEMBER_REMOVED' });
  });

  it('is safe to repeat', async () => {
    const { owner, memberPath } = await createTeam();
    await owner.delete(memberPath);

    await owner.delete(memberPath).expect(204);
  });

  it('refuses to remove the owner', async () => {
    const owner = await createOwner(server);

    const { body } = await owner.delete(`/members/${owner.memberId}`);

    expect(body).toMatchObject({ status: 409, code: 'OWNER_IMMUTABLE' });
  });
});

describe('X-Member-Id', () => {
  it('keeps a phone on its old membership after the user starts a business elsewhere', async () => {
    const { owner, member, memberPath } = await createTeam();
    await owner.delete(memberPath);
    await member
      .post('/businesses', { name: 'Raju Dairy', language: 'hi', invoicePrefix: 'RD' })
      .expect(201);

    const { body } = await member.get('/sync').set('X-Member-Id', member.memberId);

    expect(body).toMatchObject({ status: 403, code: 'MEMBER_REMOVED' });
  });

  it("does not select another user's membership", async () => {
    const { owner, member } = await createTeam();

    const { body } = await member.get('/members').set('X-Member-Id', owner.memberId);

    expect(body).toMatchObject({ status: 403, code: 'MEMBERSHIP_REQUIRED' });
  });
});
