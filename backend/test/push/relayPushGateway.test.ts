import express from 'express';
import { expect, it, onTestFinished } from 'vitest';
import { createRelayPushGateway } from '../../src/modules/identity/relayPushGateway.ts';
import { startHttpServer } from '../../src/server.ts';
import { createMember, createOwner } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function startRelay({ responseStatus = 204 } = {}) {
  const requests = [];
  const app = express().post('/push', express.json(), (request, response) => {
    requests.push({ authorization: request.get('authorization'), body: request.body });
    response.sendStatus(responseStatus);
  });
  const relay = await startHttpServer(app, server.dependencies.config);
  onTestFinished(relay.stop);
  const gateway = createRelayPushGateway(server.database, {
    PUSH_RELAY_URL: `http://127.0.0.1:${relay.port}/push`,
    PUSH_RELAY_TOKEN: 'relay-token',
  });
  return { gateway, requests };
}

function registerDevice(client, token = 'device-token') {
  return client.post('/devices', { token, platform: 'android' }).expect(204);
}

it("posts the message with the member's device token", async () => {
  const { gateway, requests } = await startRelay();
  const owner = await createOwner(server);
  await registerDevice(owner);

  await gateway.send([owner.memberId], 'Low stock', 'Cow milk: 9 L left');

  expect(requests).toEqual([
    {
      authorization: 'Bearer relay-token',
      body: {
        devices: [{ token: 'device-token', platform: 'android' }],
        title: 'Low stock',
        body: 'Cow milk: 9 L left',
      },
    },
  ]);
});

it("uses only a phone's latest token", async () => {
  const { gateway, requests } = await startRelay();
  const owner = await createOwner(server);
  await registerDevice(owner, 'old-token');
  await registerDevice(owner, 'new-token');

  await gateway.send([owner.memberId], 'Title', 'Body');

  expect(requests[0].body.devices).toMatchObject([{ token: 'new-token' }]);
});

it.each([
  [
    'signs out',
    ({ manager }) => manager.post('/auth/signout', { refreshToken: manager.refreshToken }),
  ],
  ['is removed', ({ owner, manager }) => owner.delete(`/members/${manager.memberId}`)],
  ['hands the phone to another user', ({ owner }) => registerDevice(owner)],
])('posts nothing after the member %s', async (_event, endRegistration) => {
  const { gateway, requests } = await startRelay();
  const owner = await createOwner(server);
  const manager = await createMember(owner, { role: 'manager' });
  await registerDevice(manager);
  await endRegistration({ owner, manager });

  await gateway.send([manager.memberId], 'Title', 'Body');

  expect(requests).toEqual([]);
});

it('rejects when the relay refuses the message', async () => {
  const { gateway } = await startRelay({ responseStatus: 502 });
  const owner = await createOwner(server);
  await registerDevice(owner);

  await expect(gateway.send([owner.memberId], 'Title', 'Body')).rejects.toThrow(
    'push relay responded with 502',
  );
});
