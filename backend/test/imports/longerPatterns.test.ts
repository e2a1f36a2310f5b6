import { expect, it } from 'vitest';
import { LANGUAGES } from '../../src/domain/enums.ts';
import { parseRecurrenceCell } from '../../src/modules/spreadsheets/imports/cells/schedules.ts';
import { createOwner, type MemberClient } from '../support/accounts.ts';
import { createProduct, createSubscribedCustomer } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { buildCsv, downloadFile, uploadFile } from '../support/spreadsheets.ts';
import { fetchDeliveries, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function importPattern(patternText: string) {
  const owner = await createOwner(server);
  await createProduct(owner, { name: 'Cow milk' });
  const file = buildCsv([
    ['Name', 'Product', 'Quantity', 'Pattern', 'Start date'],
    ['Asha Patil', 'Cow milk', '1', patternText, '2026-11-05'],
  ]);
  await uploadFile(owner, '/imports/customers', file);
  return pullRows(owner, 'subscriptions');
}

async function copyCustomers(source: MemberClient, language = 'en'): Promise<MemberClient> {
  const target = await createOwner(server);
  await uploadFile(
    target,
    '/imports/customers',
    await downloadFile(source, '/exports/customers', { language }),
  );
  return target;
}

it.each([
  ['Every 3 days', 3],
  ['every 3rd day', 3],
  ['हर ३ दिन में', 3],
  ['दर 3 दिवसांनी', 3],
  ['10 दिवसांनी', 10],
  ['Weekly', 7],
  ['हर हफ्ते', 7],
  ['आठवड्यातून एकदा', 7],
  ['Fortnightly', 14],
  ['पाक्षिक', 14],
  ['Every 2 weeks', 14],
])('reads "%s" as an interval of %i days', (text, intervalDays) => {
  expect(parseRecurrenceCell(text)).toEqual({ pattern: 'interval', intervalDays });
});

it.each(['Monthly: 15, 2', 'Monthly on 2nd & 15th', 'हर महीने: २, १५', 'दरमहा 2, 15'])(
  'reads the month days of "%s"',
  (text) => {
    expect(parseRecurrenceCell(text)).toEqual({ pattern: 'monthly', monthDays: [2, 15] });
  },
);

it.each(['Monthly', 'मासिक', 'दरमहा'])(
  'repeats the day of the start date for "%s"',
  async (text) => {
    expect(await importPattern(text)).toMatchObject([{ pattern: 'monthly', monthDays: [5] }]);
  },
);

it.each(['Every 0 days', 'Every -3 days', 'Every 1.5 days', 'Every 400 days', 'Monthly: 32'])(
  'imports nothing for "%s"',
  async (text) => {
    expect(await importPattern(text)).toEqual([]);
  },
);

it.each(LANGUAGES)('imports the patterns of an export in %s', async (language) => {
  const source = await createOwner(server);
  const subscriptions = [
    { pattern: 'interval' as const, intervalDays: 14, startDate: '2026-10-20' },
    { pattern: 'monthly' as const, monthDays: [5, 31] },
    { pattern: 'issue' as const },
  ];
  for (const subscription of subscriptions)
    await createSubscribedCustomer(source, {
      subscription,
      product: { name: subscription.pattern },
    });

  const imported = await pullRows(await copyCustomers(source, language), 'subscriptions');

  expect(imported).toEqual(
    expect.arrayContaining(subscriptions.map((fields) => expect.objectContaining(fields))),
  );
});

it('exports a change of shift between two due dates without shifting the interval', async () => {
  const source = await createOwner(server);
  const { subscription } = await createSubscribedCustomer(source, {
    subscription: { pattern: 'interval', intervalDays: 3 },
  });
  await applyItem(source, 'subscriptionVersion', {
    subscriptionId: subscription.id,
    effectiveFrom: '2026-11-02',
    shift: 'evening',
  });

  const target = await copyCustomers(source);

  server.clock.setDate('2026-11-07');
  expect(await fetchDeliveries(target, '2026-11-01', '2026-11-07')).toMatchObject([
    { date: '2026-11-01', shift: 'morning' },
    { date: '2026-11-04', shift: 'evening' },
    { date: '2026-11-07', shift: 'evening' },
  ]);
});
