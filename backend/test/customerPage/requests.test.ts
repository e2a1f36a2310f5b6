import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { billMonth, createAccount, pullAccountRows } from '../support/billing.ts';
import { createCustomer, createProduct, createRoute, markDelivery } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { createPageClient } from './pageClient.ts';

const TODAY = '2026-11-01';
const TOMORROW = '2026-11-02';
const AUTOMATIC = { requestMode: 'automatic' };

const server = setUpTestServer();

/** The customer takes 1 L of milk a day from 1 November, which is today. */
async function createPageAccount(business = {}) {
  const account = await createAccount(server, { business });
  const { owner, customer, product } = account;
  const paneer = await createProduct(owner, { name: 'Paneer', unit: 'piece', quantityStep: 1 });
  const page = await createPageClient(owner, customer.id);
  const item = `${product.id}:morning`;
  const forms = {
    none: { form: 'none' },
    away: { form: 'away', toDate: '2026-11-03' },
    three: { form: 'quantity', item, quantity: '3' },
    zero: { form: 'quantity', item, quantity: '0' },
    milk: { form: 'order', item: product.id, quantity: '1' },
    paneer: { form: 'order', item: paneer.id, quantity: '2' },
  };
  const listRequests = () => pullRows(owner, 'customerRequests');
  const submitForm = (name, values = {}) =>
    page.submitForm({ date: TOMORROW, ...forms[name], ...values });
  return {
    ...account,
    page,
    listRequests,
    submitForm,
    /** Returns the new row. */
    async sendRequest(name, values = {}) {
      const previousIds = (await listRequests()).map(({ id }) => id);
      await submitForm(name, values).expect(303);
      return (await listRequests()).find(({ id }) => !previousIds.includes(id));
    },
    decideRequest: (request, status = 'accepted', member = owner) =>
      pushItem(member, 'requestDecision', { ...request, status }),
    withdrawRequest: ({ id }) => page.submitForm({ form: 'withdraw', requestId: id }),
    readTomorrow: async () =>
      /Tomorrow (.*?)( Changed)?( Waiting)? Tue/.exec(await page.readSection('week'))[1],
  };
}

describe('a request that waits for the owner', () => {
  it('changes no delivery', async () => {
    const { page, sendRequest, readTomorrow } = await createPageAccount();

    await sendRequest('none');

    expect(await page.readSection('requests')).toContain('No delivery Tomorrow Waiting');
    expect(await readTomorrow()).toBe('1 L Cow milk Request waiting');
  });

  it('sends the owner a push', async () => {
    const { owner, sendRequest } = await createPageAccount();

    await sendRequest('none');
    await server.runJobs();

    expect(server.pushGateway.messages).toContainEqual(
      expect.objectContaining({ memberIds: [owner.memberId], title: 'New customer request' }),
    );
  });

  it("reaches only the staff of the customer's route", async () => {
    const { owner, customer, sendRequest } = await createPageAccount();
    const route = await createRoute(owner);
    await applyItem(owner, 'customer', { id: customer.id, routeId: route.id });

    await sendRequest('none');

    expect(
      await pullRows(await createMember(owner, { routeIds: [route.id] }), 'customerRequests'),
    ).toHaveLength(1);
    expect(await pullRows(await createMember(owner), 'customerRequests')).toEqual([]);
  });

  it('becomes one pause for the days away', async () => {
    const { owner, sendRequest, decideRequest } = await createPageAccount();

    await decideRequest(await sendRequest('away'));

    expect(await pullRows(owner, 'pauses')).toMatchObject([
      { fromDate: TOMORROW, toDate: '2026-11-03' },
    ]);
  });

  it('counts once when two phones accept it', async () => {
    const { owner, sendRequest, decideRequest, readTomorrow } = await createPageAccount();
    const manager = await createMember(owner, { role: 'manager' });
    const request = await sendRequest('milk');

    await Promise.all([decideRequest(request), decideRequest(request, 'accepted', manager)]);

    expect(await readTomorrow()).toBe('2 L Cow milk');
  });

  it('stays declined when an acceptance arrives later', async () => {
    const { page, sendRequest, decideRequest, readTomorrow } = await createPageAccount();
    const request = await sendRequest('milk');
    await decideRequest(request, 'declined');

    await decideRequest(request);

    expect(await page.readSection('requests')).toContain('Declined');
    expect(await readTomorrow()).toBe('1 L Cow milk');
  });

  it('is not applied after its withdrawal', async () => {
    const { sendRequest, decideRequest, withdrawRequest, readTomorrow } = await createPageAccount();
    const request = await sendRequest('none');
    await withdrawRequest(request).expect(303);

    expect(await decideRequest(request)).toMatchObject({ status: 'superseded' });
    expect(await readTomorrow()).toBe('1 L Cow milk');
  });

  it.each(['none', 'three', 'milk', 'paneer'])(
    'expires as "%s" once the day is marked',
    async (name) => {
      const { owner, subscription, sendRequest, decideRequest, listRequests } =
        await createPageAccount();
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
    const { owner, subscription, sendRequest, decideRequest } = await createPageAccount();
    const request = await sendRequest('away');
    server.clock.setDate(TOMORROW);
    await markDelivery(owner, subscription);

    await decideRequest(request);

    expect(await pullRows(owner, 'pauses')).toMatchObject([{ fromDate: '2026-11-03' }]);
  });
});

describe('a late acceptance on a route that assumes delivery', () => {
  async function createLateRequest(name) {
    const account = await createPageAccount();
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
    const { sendRequest } = await createPageAccount(AUTOMATIC);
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
    const { sendRequest, readTomorrow } = await createPageAccount(AUTOMATIC);

    for (const name of names.split(' ')) await sendRequest(name);

    expect(await readTomorrow()).toBe(expectedText);
  });
});

describe('withdrawing an accepted request', () => {
  it.each([
    'three none milk',
    'paneer away three',
    'none three zero',
    'milk milk three',
    'away paneer paneer none',
  ])('retraces each step of "%s"', async (names) => {
    const { sendRequest, withdrawRequest, readTomorrow } = await createPageAccount(AUTOMATIC);
    const steps = [];
    for (const name of names.split(' '))
      steps.unshift({ previousText: await readTomorrow(), request: await sendRequest(name) });

    for (const { previousText, request } of steps) {
      await withdrawRequest(request).expect(303);
      expect(await readTomorrow()).toBe(previousText);
    }
  });

  it('counts once', async () => {
    const { sendRequest, withdrawRequest, readTomorrow } = await createPageAccount(AUTOMATIC);
    await sendRequest('paneer');
    const request = await sendRequest('none');

    await withdrawRequest(request).expect(303);
    await withdrawRequest(request).expect(303);

    expect(await readTomorrow()).toBe('1 L Cow milk 2 pc Paneer');
  });

  it("keeps the owner's own pause of the same day", async () => {
    const { owner, subscription, sendRequest, withdrawRequest, readTomorrow } =
      await createPageAccount(AUTOMATIC);
    const request = await sendRequest('none');
    await applyItem(owner, 'pause', {
      id: randomUUID(),
      subscriptionId: subscription.id,
      fromDate: TOMORROW,
      toDate: TOMORROW,
    });

    await withdrawRequest(request).expect(303);

    expect(await readTomorrow()).toBe('No delivery');
  });

  it('is refused while a later request depends on it', async () => {
    const { sendRequest, withdrawRequest } = await createPageAccount(AUTOMATIC);
    const request = await sendRequest('three');
    await sendRequest('milk');

    await withdrawRequest(request).expect(422, /First withdraw your later request/);
  });

  it('is refused from the cut-off', async () => {
    const { sendRequest, withdrawRequest } = await createPageAccount(AUTOMATIC);
    const request = await sendRequest('none');
    server.clock.setDate(TODAY, '21:00');

    await withdrawRequest(request).expect(422, /too late to withdraw/);
  });

  it("is refused through another customer's link", async () => {
    const { owner, sendRequest } = await createPageAccount(AUTOMATIC);
    const request = await sendRequest('none');
    const otherPage = await createPageClient(owner, (await createCustomer(owner)).id);

    await otherPage.submitForm({ form: 'withdraw', requestId: request.id }).expect(422);
  });
});

describe('a form', () => {
  it.each([
    ['one page', AUTOMATIC, { nonce: 'same' }],
    ['a reloaded page', {}, {}],
  ])('counts once when it is sent twice from %s', async (_source, business, values) => {
    const { submitForm, listRequests } = await createPageAccount(business);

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
    const { submitForm, listRequests } = await createPageAccount();

    await submitForm(name, values).expect(422, new RegExp(`id="${fieldId}-error"`));

    expect(await listRequests()).toEqual([]);
  });

  it('keeps the typed values when it is refused', async () => {
    const { submitForm } = await createPageAccount();

    await submitForm('paneer', { date: '2026-11-20', quantity: 'two' }).expect(
      422,
      /value="2026-11-20".*value="two"/,
    );
  });

  it('is refused while requests are off', async () => {
    const { submitForm } = await createPageAccount({ requestMode: 'off' });

    await submitForm('none').expect(422, /This request was not sent/);
  });

  it('is refused after 20 requests in a day', async () => {
    const { submitForm } = await createPageAccount();
    for (let day = 10; day < 30; day++)
      await submitForm('none', { date: `2026-11-${day}` }).expect(303);

    await submitForm('none').expect(429, /No more can be sent/);
  });
});
