import { expect, it } from 'vitest';
import { createOwner, signIn } from '../support/accounts.ts';
import { createRoute } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function inviteUser() {
  const [owner, user] = [await createOwner(server), await signIn(server)];
  const sendInvitation = (fields) =>
    owner.post('/members', { phone: user.phone, role: 'staff', ...fields });
  return { owner, user, sendInvitation, member: (await sendInvitation()).body };
}

it('tells the owner when the invitation expires', async () => {
  expect((await inviteUser()).member.invitationExpiresAt).toBe('2026-11-08T00:30:00.000Z');
});

it.each([
  ['05:59', 1],
  ['06:00', 0],
])('shows at %s on the seventh day %i invitation(s)', async (time, expectedCount) => {
  const { user } = await inviteUser();

  server.clock.setDate('2026-11-08', time);

  expect((await user.get('/me')).body.invitations).toHaveLength(expectedCount);
});

it('refuses an expired invitation', async () => {
  const { user, member } = await inviteUser();
  server.clock.setDate('2026-11-09');

  const { body } = await user.post(`/members/${member.id}/accept`);

  expect(body).toMatchObject({ status: 410, code: 'INVITATION_EXPIRED' });
});

it('renews an expired invitation that is sent again', async () => {
  const { user, member, sendInvitation } = await inviteUser();
  server.clock.setDate('2026-11-09');

  await sendInvitation();

  await user.post(`/members/${member.id}/accept`).expect(200);
});

it('keeps the name and routes when a blank invitation is sent again', async () => {
  const { owner, sendInvitation } = await inviteUser();
  const route = await createRoute(owner);
  await sendInvitation({ name: 'Raju', routeIds: [route.id] });

  const { body } = await sendInvitation({ name: null, routeIds: [] });

  expect(body).toMatchObject({ name: 'Raju', routeIds: [route.id] });
});
