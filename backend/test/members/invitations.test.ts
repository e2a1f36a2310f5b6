import { describe, expect, it } from 'vitest';
import { createMember, createOwner, generatePhone, signIn } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function inviteUser(user) {
  const owner = await createOwner(server);
  const { body } = await owner.post('/members', { phone: user.phone, role: 'staff' }).expect(201);
  return { owner, memberId: body.id };
}

describe('POST /members', () => {
  it("gives the member their role's default flags", async () => {
    const owner = await createOwner(server);

    const { body } = await owner.post('/members', { phone: generatePhone(), role: 'staff' });

    expect(body).toMatchObject({ status: 'invited', perms: ['mark_deliveries', 'collect_cash'] });
  });

  it('shows the user an invitation and nothing else of the business', async () => {
    const user = await signIn(server);
    const { memberId } = await inviteUser(user);

    const { body } = await user.get('/me');

    expect(body).toMatchObject({
      business: null,
      invitations: [{ id: memberId, role: 'staff', businessName: 'Gokul Dairy' }],
    });
  });

  it('updates a pending invitation instead of adding another', async () => {
    const user = await signIn(server);
    const { owner, memberId } = await inviteUser(user);

    const { body } = await owner.post('/members', { phone: user.phone, role: 'manager' });

    expect(body).toMatchObject({ id: memberId, role: 'manager' });
  });

  it("refuses an active member's phone", async () => {
    const owner = await createOwner(server);

    const { body } = await owner.post('/members', { phone: owner.phone, role: 'staff' });

    expect(body).toMatchObject({ status: 409, code: 'ALREADY_MEMBER' });
  });

  it('refuses the owner role', async () => {
    const owner = await createOwner(server);

    await owner.post('/members', { phone: generatePhone(), role: 'owner' }).expect(400);
  });

  it('lets a removed member join again as a new member', async () => {
    const owner = await createOwner(server);
    const staff = await createMember(owner);
    await owner.delete(`/members/${staff.memberId}`);

    const rejoined = await createMember(owner, { phone: staff.phone });

    expect((await rejoined.get('/me')).body.member).toMatchObject({
      id: rejoined.memberId,
      status: 'active',
    });
  });
});

describe('POST /members/:id/accept', () => {
  it('is safe to repeat', async () => {
    const staff = await createMember(await createOwner(server));

    const { body } = await staff.post(`/members/${staff.memberId}/accept`).expect(200);

    expect(body.member).toMatchObject({ id: staff.memberId, status: 'active' });
  });

  it("refuses another phone's invitation", async () => {
    const { memberId } = await inviteUser(await signIn(server));
    const otherUser = await signIn(server);

    await otherUser.post(`/members/${memberId}/accept`).expect(404);
  });

  it('refuses a withdrawn invitation', async () => {
    const user = await signIn(server);
    const { owner, memberId } = await inviteUser(user);
    await owner.delete(`/members/${memberId}`);

    await user.post(`/members/${memberId}/accept`).expect(404);
  });

  it('accepts only one of two invitations answered in parallel', async () => {
    const user = await signIn(server);
    const invitations = [await inviteUser(user), await inviteUser(user)];

    const responses = await Promise.all(
      invitations.map(({ memberId }) => user.post(`/members/${memberId}/accept`)),
    );

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });
});
