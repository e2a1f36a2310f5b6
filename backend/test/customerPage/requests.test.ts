import { describe, expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { billMonth, pullAccountRows } from '../support/billing.ts';
import { createRoute, markDelivery } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { AUTOMATIC, createPageAccount, TODAY, TOMORROW } from './pageAccount.ts';

const server = setUpTestServer();

describe('a request that waits for the owner', () => {
  it('changes no delivery', async () => {
    const { page, sendRequest, readTomorrow } = await createPageAccount(server);

    await sendRequest('none');

    expect(await page.readSection('requests')).toContain('No delivery Tomorrow Waiting');
    expect(await readTomorrow()).toBe('1 L Cow milk Request waiting');
  });

  it('sends the owner a push', async () => {
    const { owner, sendRequest } = await createPageAccount(server);

    await sendRequest('none');
    await server.runJobs();

    expect(server.pushGateway.messages).toContainEqual(
      expect.objectContaining({ memberIds: [owner.memberId], title: 'New customer request' }),
    );
  });

  it("reaches only the staff of the customer's route", async () => {
    const { owner, customer, sendRequest } = await createPageAccount(server);
    const route = await createRoute(owner);
    await applyItem(owner, 'customer', { id: customer.id, routeId: route.id });

    await sendRequest('none');

    expect(
      await pullRows(await createMember(owner, { routeIds: [route.id] }), 'customerRequests'),
    ).toHaveLength(1);
    expect(await pullRows(await createMember(owner), 'customerRequests')).toEqual([]);
  });

  it('becomes one pause for the days away', async () => {
    const { owner, sendRequest, decideRequest } = await createPageAccount(server);

    await decideRequest(await sendRequest('away'));

    expect(await pullRows(owner, 'pauses')).toMatchObject([
      { fromDate: TOMORROW, toDate: '2026-11-03' },
    ]);
  });

  it('counts once when two phones accept it', async () => {
    const { owner, sendRequest, decideRequest, readTomorrow } = await createPageAccount(server);
    const manager = await createMember(owner, { role: 'manager' });
    const request = await sendRequest('milk');

    await Promise.all([decideRequest(request), decideRequest(request, 'accepted', manager)]);

    expect(await readTomorrow()).toBe('2 L Cow milk');
  });

  it('stays declined when an acceptance arrives later', async () => {
    const { page, sendRequest, decideRequest, readTomorrow } = await createPageAccount(server);
    const request = await sendRequest('milk');
    await decideRequest(request, 'declined');

    await decideRequest(request);

    expect(await page.readSection('requests')).toContain('Declined');
    expect(await readTomorrow()).toBe('1 L Cow milk');
  });

  it('is not applied after its withdrawal', async () => {
    const { sendRequest, decideRequest, withdrawRequest, readTomorrow } =
      await createPageAccount(server);
    const request = await sendRequest('none');
    await withdrawRequest(request).expect(303);

    expect(await decideRequest(request)).toMatchObject({ status: 'superseded' });
    expect(await readTomorrow()).toBe('1 L Cow milk');
  });

  it.each(['none', 'three', 'milk', 'paneer'])(
    'expires as "%s" once the day is marked',
    async (name) => {
      const { owner, subscription, sendRequest, decideRequest, listRequests } =
        await createPageAccount(server);
      const request = await sendRequest(name);
      server.clock.setDate(TOMORROW);
      await markDelivery(owner, subscription);
      const lines = await pullRows(owner, 'deliveries');

      await decideRequest(request);

      expect(await listRequests()).toMatchObject([{ status: 'expired' }]);
      expect(await pullRows(owner, 'deliveries')).toEqual(lines);
    },
  );

  it('pauses the remaining days once the first is delivered', async () => {
    const { owner, subscription, sendRequest, decideRequest } = await createPageAccount(server);
    const request = await sendRequest('away');
    server.clock.setDate(TOMORROW);
    await markDelivery(owner, subscription);

    await decideRequest(request);

    expect(await pullRows(owner, 'pauses')).toMatchObject([{ fromDate: '2026-11-03' }]);
  });
});

describe('a late acceptance on a route that assumes delivery', () => {
  async function createLateRequest(name) {
    const account = await createPageAccount(server);
    const route = await createRoute(account.owner, { assumeDelivered: true });
    await applyItem(account.owner, 'customer', { id: account.customer.id, routeId: route.id });
    const request = await account.sendRequest(name);
    server.clock.setDate('2026-11-03');
    return { ...account, request };
  }

  it.each([
    ['none', 6000],
    ['three', 24_000],
  ])('of "%s" corrects the amount to %d paise', async (name, unbilledPaise) => {
    const { owner, request, decideRequest } = await createLateRequest(name);

    await decideRequest(request);

    expect((await pullAccountRows(owner)).customer).toMatchObject({ unbilledPaise });
  });

  it.each(['none', 'three', 'paneer'])('of "%s" expires once the day is billed', async (name) => {
    const { owner, request, decideRequest, listRequests } = await createLateRequest(name);
    await billMonth(owner);

    await decideRequest(request);

    expect(await listRequests()).toMatchObject([{ status: 'expired' }]);
    expect((await pullAccountRows(owner)).customer).toMatchObject({
      balancePaise: 12_000,
      unbilledPaise: 0,
    });
  });
});

describe('automatic acceptance', () => {
  it.each([
    ['20:59', TOMORROW, 'accepted'],
    ['21:00', TOMORROW, 'pending'],
    ['21:00', '2026-11-03', 'accepted'],
  ])('at %s leaves a request for %s %s', async (time, date, status) => {
    const { sendRequest } = await createPageAccount(server, AUTOMATIC);
    server.clock.setDate(TODAY, time);

    expect(await sendRequest('none', { date })).toMatchObject({ status });
  });

  it.each([
    ['none', 'No delivery'],
    ['zero', 'No delivery'],
    ['three three', '3 L Cow milk'],
    ['three milk', '4 L Cow milk'],
    ['paneer', '1 L Cow milk 2 pc Paneer'],
    ['paneer zero', '2 pc Paneer'],
    ['paneer away', 'No delivery'],
    ['away three', '3 L Cow milk'],
    ['none milk', '1 L Cow milk'],
  ])('of "%s" leaves %s', async (names, expectedText) => {
    const { sendRequest, readTomorrow } = await createPageAccount(server, AUTOMATIC);

    for (const name of names.split(' ')) await sendRequest(name);

    expect(await readTomorrow()).toBe(expectedText);
  });
});

describe('a form', () => {
  it.each([
    ['one page', AUTOMATIC, { nonce: 'same' }],
    ['a reloaded page', {}, {}],
  ])('counts once when it is sent twice from %s', async (_source, business, values) => {
    const { submitForm, listRequests } = await createPageAccount(server, business);

    await Promise.all([
      submitForm('milk', values).expect(303),
      submitForm('milk', values).expect(303),
    ]);

    expect(await listRequests()).toHaveLength(1);
  });

  it.each([
    ['none', { date: '2026-11-01' }, 'none-date'],
    ['none', { date: '2027-01-31' }, 'none-date'],
    ['none', { date: '2026-11-31' }, 'none-date'],
    ['away', { toDate: '2026-11-01' }, 'away-toDate'],
    ['three', { quantity: '100' }, 'quantity-quantity'],
    ['paneer', { quantity: '0.5' }, 'order-quantity'],
    ['paneer', { quantity: '0' }, 'order-quantity'],
    ['paneer', { item: 'unknown' }, 'order-item'],
  ])('"%s" with %j shows an error at %s', async (name, values, fieldId) => {
    const { submitForm, listRequests } = await createPageAccount(server);

    await submitForm(name, values).expect(422, new RegExp(`id="${fieldId}-error"`));

    expect(await listRequests()).toEqual([]);
  });

  it('keeps the typed values when it is refused', async () => {
    const { submitForm } = await createPageAccount(server);

    await submitForm('paneer', { date: '2026-11-20', quantity: 'two' }).expect(
      422,
      /value="2026-11-20".*value="two"/,
    );
  });

  it('is refused while requests are off', async () => {
    const { submitForm } = await createPageAccount(server, { requestMode: 'off' });

    await submitForm('none').expect(422, /This request was not sent/);
  });

  it('is refused after 20 requests in a day', async () => {
    const { submitForm } = await createPageAccount(server);
    for (let day = 10; day < 30; day++)
      await submitForm('none', { date: `2026-11-${day}` }).expect(303);

    await submitForm('none').expect(429, /No more can be sent/);
  });
});
