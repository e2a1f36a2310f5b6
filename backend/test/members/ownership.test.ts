import { expect, it } from 'vitest';
import { createMember, createOwner, generatePhone } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function transferToStaff() {
  const previousOwner = await createOwner(server);
  const successor = await createMember(previousOwner);
  await previousOwner.post(`/members/${successor.memberId}/make-owner`).expect(204);
  return { previousOwner, successor };
}

it('makes the member the owner, and the previous owner a manager', async () => {
  const { previousOwner, successor } = await transferToStaff();

  expect((await successor.get('/members')).body.items).toMatchObject([
    { id: successor.memberId, role: 'owner' },
    { id: previousOwner.memberId, role: 'manager' },
  ]);
});

it('lets the previous owner delete their account and leave the business whole', async () => {
  const { previousOwner, successor } = await transferToStaff();

  await previousOwner.delete('/me').expect(204);

  await successor.get('/sync').expect(200);
});

it('refuses a member who has not accepted the invitation', async () => {
  const owner = await createOwner(server);
  const { body } = await owner.post('/members', { phone: generatePhone(), role: 'staff' });

  await owner.post(`/members/${body.id}/make-owner`).expect(422);
});

it('accepts only one of two parallel transfers', async () => {
  const owner = await createOwner(server);
  const members = [await createMember(owner), await createMember(owner)];

  const responses = await Promise.all(
    members.map(({ memberId }) => owner.post(`/members/${memberId}/make-owner`)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
});
