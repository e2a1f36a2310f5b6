import { describe, expect, it } from 'vitest';
import {
  confirmCode,
  createMember,
  createOwner,
  generatePhone,
  requestCode,
  signIn,
} from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function updateBusiness(owner, changes) {
  return owner.patch(`/businesses/${owner.businessId}`, changes);
}

describe.each([
  ['changing the UPI ID', ({ owner }) => updateBusiness(owner, { upiId: 'other@upi' })],
  ['clearing the UPI ID', ({ owner }) => updateBusiness(owner, { upiId: null })],
  ['deleting the business', ({ owner }) => owner.delete(`/businesses/${owner.businessId}`)],
  [
    'handing over the business',
    ({ owner, staff }) => owner.post(`/members/${staff.memberId}/make-owner`),
  ],
  ['deleting the account', ({ staff }) => staff.delete('/me')],
  [
    'changing the number',
    async ({ staff }) => {
      const phone = generatePhone();
      return staff.post('/me/phone', { phone, code: await requestCode(server, phone) });
    },
  ],
])('%s', (_action, sendRequest) => {
  async function createTeamAndSetTime(time) {
    const owner = await createOwner(server, { upiId: 'gokul@upi' });
    const staff = await createMember(owner);
    server.clock.setDate('2026-11-01', time);
    return { owner, staff };
  }

  it('works 9 minutes after signing in', async () => {
    expect((await sendRequest(await createTeamAndSetTime('06:09'))).ok).toBe(true);
  });

  it('is refused 10 minutes after signing in', async () => {
    const { body } = await sendRequest(await createTeamAndSetTime('06:10'));

    expect(body).toMatchObject({ status: 403, code: 'RECENT_CODE_REQUIRED' });
  });

  it('works again after a new code', async () => {
    const team = await createTeamAndSetTime('18:00');
    await confirmCode(team.owner);
    await confirmCode(team.staff);

    expect((await sendRequest(team)).ok).toBe(true);
  });
});

it.each([
  ['a first UPI ID', null],
  ['an unchanged UPI ID', 'gokul@upi'],
])('saves %s without a code', async (_description, storedUpiId) => {
  const owner = await createOwner(server, { upiId: storedUpiId });
  server.clock.setDate('2026-11-02');

  await updateBusiness(owner, { name: 'Gokul', upiId: 'gokul@upi' }).expect(200);
});

it("does not count a code entered on the user's other phone", async () => {
  const lostDevice = await createOwner(server);
  server.clock.setDate('2026-11-02');

  await confirmCode(await signIn(server, lostDevice.phone));

  await lostDevice.delete(`/businesses/${lostDevice.businessId}`).expect(403);
});

it("refuses to confirm with another number's code", async () => {
  const user = await signIn(server);
  const code = await requestCode(server, generatePhone());

  await user.post('/auth/confirm', { code }).expect(401);
});
