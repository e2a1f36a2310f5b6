import { describe, expect, it } from 'vitest';
import {
  confirmCode,
  createMember,
  createOwner,
  requestCode,
  signIn,
} from '../support/accounts.ts';
import { createApiClient } from '../support/apiClient.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

describe("a user's own phones", () => {
  it('are listed with their names and dates, the most recently used first', async () => {
    const { phone } = await signIn(server);
    server.clock.setDate('2026-11-05');
    const code = await requestCode(server, phone);
    const { body: tokens } = await createApiClient(server).post('/auth/verify', {
      phone,
      code,
      deviceName: 'Redmi 12',
    });

    const { body } = await createApiClient(server, tokens.accessToken).get('/me/sessions');

    expect(body.items).toMatchObject([
      { deviceName: 'Redmi 12', isCurrent: true, signedInAt: '2026-11-05T00:30:00.000Z' },
      { deviceName: null, isCurrent: false, lastUsedAt: '2026-11-01T00:30:00.000Z' },
    ]);
  });

  it('can be signed out from another one', async () => {
    const lostDevice = await createOwner(server);
    const newDevice = await signIn(server, lostDevice.phone);

    await newDevice.delete(`/me/sessions/${lostDevice.sessionId}`).expect(204);

    await lostDevice.get('/sync').expect(401);
    await lostDevice.post('/auth/refresh', { refreshToken: lostDevice.refreshToken }).expect(401);
    await newDevice.get('/sync').expect(200);
  });

  it('cannot be signed out by another user', async () => {
    const [user, otherUser] = [await signIn(server), await signIn(server)];

    await otherUser.delete(`/me/sessions/${user.sessionId}`);

    await user.get('/me').expect(200);
  });
});

describe('an owner', () => {
  it("signs out one of a member's phones", async () => {
    const owner = await createOwner(server);
    const lostDevice = await createMember(owner);
    const newDevice = await signIn(server, lostDevice.phone);
    const path = `/members/${lostDevice.memberId}/sessions`;

    await owner.delete(`${path}/${lostDevice.sessionId}`).expect(204);

    expect((await owner.get(path)).body.items).toMatchObject([{ id: newDevice.sessionId }]);
    await lostDevice.get('/sync').expect(401);
  });

  it("cannot sign out an outsider's phone through a member", async () => {
    const [owner, outsider] = [await createOwner(server), await signIn(server)];

    await owner.delete(`/members/${owner.memberId}/sessions/${outsider.sessionId}`);

    await outsider.get('/me').expect(200);
  });
});

describe('the phone of a removed manager whose number is invited again', () => {
  async function removeAndInvite() {
    const owner = await createOwner(server);
    const oldDevice = await createMember(owner, { role: 'manager' });
    await owner.delete(`/members/${oldDevice.memberId}`).expect(204);
    const { body } = await owner.post('/members', { phone: oldDevice.phone, role: 'manager' });
    return { oldDevice, newMemberId: body.id, acceptPath: `/members/${body.id}/accept` };
  }

  async function rejoinOnNewDevice() {
    const scenario = await removeAndInvite();
    const newDevice = await signIn(server, scenario.oldDevice.phone);
    await newDevice.post(scenario.acceptPath).expect(200);
    return scenario;
  }

  it('cannot accept the invitation without a code', async () => {
    const { oldDevice, acceptPath } = await removeAndInvite();

    expect((await oldDevice.post(acceptPath)).body.code).toBe('RECENT_CODE_REQUIRED');
  });

  it('can join again with a code', async () => {
    const { oldDevice, acceptPath } = await removeAndInvite();
    await confirmCode(oldDevice);

    await oldDevice.post(acceptPath).expect(200);

    await oldDevice.get('/sync').expect(200);
  });

  it('reads nothing after the manager has joined on a new phone', async () => {
    const { oldDevice, newMemberId } = await rejoinOnNewDevice();

    await oldDevice.get('/sync').expect(403);
    await oldDevice.get('/sync').set('X-Member-Id', newMemberId).expect(403);
    expect((await oldDevice.get('/me')).body).toMatchObject({ member: null, business: null });
  });

  it('can still send its queue, as the removed member', async () => {
    const { oldDevice } = await rejoinOnNewDevice();
    const item = {
      clientId: crypto.randomUUID(),
      entity: 'route',
      op: 'upsert',
      payload: { id: crypto.randomUUID(), name: 'Kothrud' },
    };

    const { body } = await oldDevice
      .post('/outbox', { items: [item] })
      .set('X-Member-Id', oldDevice.memberId)
      .expect(200);

    expect(body.results).toMatchObject([{ clientId: item.clientId }]);
  });
});
