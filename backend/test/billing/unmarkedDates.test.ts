import { expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { billMonth, createAccount } from '../support/billing.ts';
import { markDelivery } from '../support/factories.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** It is 4 November, and only the 2nd is marked. */
async function createPartlyMarkedAccount() {
  const { owner, subscription } = await createAccount(server);
  server.clock.setDate('2026-11-04');
  await markDelivery(owner, subscription, { date: '2026-11-02' });
  return owner;
}

async function fetchUnmarkedDates(client) {
  return (await client.get('/deliveries/unmarked-dates').expect(200)).body.dates;
}

it('lists the days before today that have an unmarked stop', async () => {
  const owner = await createPartlyMarkedAccount();

  expect(await fetchUnmarkedDates(owner)).toEqual(['2026-11-01', '2026-11-03']);
});

it('omits billed days', async () => {
  const owner = await createPartlyMarkedAccount();

  await billMonth(owner);

  expect(await fetchUnmarkedDates(owner)).toEqual([]);
});

it("omits the stops outside the member's routes", async () => {
  const staff = await createMember(await createPartlyMarkedAccount());

  expect(await fetchUnmarkedDates(staff)).toEqual([]);
});
