import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createCustomer } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { AUTOMATIC, createPageAccount, TODAY, TOMORROW } from './pageAccount.ts';
import { createPageClient } from './pageClient.ts';

const server = setUpTestServer();

describe('withdrawing an accepted request', () => {
  it.each([
    'three none milk',
    'paneer away three',
    'none three zero',
    'milk milk three',
    'away paneer paneer none',
  ])('retraces each step of "%s"', async (names) => {
    const { sendRequest, withdrawRequest, readTomorrow } = await createPageAccount(
      server,
      AUTOMATIC,
    );
    const steps = [];
    for (const name of names.split(' '))
      steps.unshift({ previousText: await readTomorrow(), request: await sendRequest(name) });

    for (const { previousText, request } of steps) {
      await withdrawRequest(request).expect(303);
      expect(await readTomorrow()).toBe(previousText);
    }
  });

  it('counts once', async () => {
    const { sendRequest, withdrawRequest, readTomorrow } = await createPageAccount(
      server,
      AUTOMATIC,
    );
    await sendRequest('paneer');
    const request = await sendRequest('none');

    await withdrawRequest(request).expect(303);
    await withdrawRequest(request).expect(303);

    expect(await readTomorrow()).toBe('1 L Cow milk 2 pc Paneer');
  });

  it("keeps the owner's own pause of the same day", async () => {
    const { owner, subscription, sendRequest, withdrawRequest, readTomorrow } =
      await createPageAccount(server, AUTOMATIC);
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
    const { sendRequest, withdrawRequest } = await createPageAccount(server, AUTOMATIC);
    const request = await sendRequest('three');
    await sendRequest('milk');

    await withdrawRequest(request).expect(422, /First withdraw your later request/);
  });

  it('is refused from the cut-off', async () => {
    const { sendRequest, withdrawRequest } = await createPageAccount(server, AUTOMATIC);
    const request = await sendRequest('none');
    server.clock.setDate(TODAY, '21:00');

    await withdrawRequest(request).expect(422, /too late to withdraw/);
  });

  it("is refused through another customer's link", async () => {
    const { owner, sendRequest } = await createPageAccount(server, AUTOMATIC);
    const request = await sendRequest('none');
    const otherPage = await createPageClient(owner, (await createCustomer(owner)).id);

    await otherPage.submitForm({ form: 'withdraw', requestId: request.id }).expect(422);
  });
});
