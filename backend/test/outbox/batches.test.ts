import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { createOwner } from '../support/accounts.ts';
import { buildMark, createCustomer, createSubscribedCustomer } from '../support/factories.ts';
import { failInserts } from '../support/failingTrigger.ts';
import { pushItems, type TestItemResult } from '../support/outbox.ts';
import { pullRow, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

const INTERNAL_ERROR_SQLSTATE = 'XX000';
const IO_ERROR_SQLSTATE = '58030';
const DEADLOCK_SQLSTATE = '40P01';

function buildItem(entity: string, fields: object = { name: 'Shivaji Nagar' }) {
  return { clientId: randomUUID(), entity, payload: { id: randomUUID(), ...fields } };
}

function buildPaymentItem(customerId: string) {
  return buildItem('payment', { customerId, amountPaise: 500, mode: 'cash', date: '2026-11-01' });
}

function listOutcomes(results: TestItemResult[]): string[] {
  return results.map((result) => result.error?.code ?? result.status);
}

it('applies items in order, so one can refer to an earlier one', async () => {
  const owner = await createOwner(server);
  const customerItem = buildItem('customer');
  const { id } = customerItem.payload;

  const results = await pushItems(owner, [
    buildPaymentItem(id),
    customerItem,
    buildPaymentItem(id),
  ]);

  expect(listOutcomes(results)).toEqual(['NOT_FOUND', 'applied', 'applied']);
});

it.each([
  ['an unknown entity', buildItem('invoice')],
  ['an entity named like an Object method', buildItem('constructor')],
  ['a NUL byte in the entity', buildItem('route\0')],
  ['no payload', { entity: 'route', payload: undefined }],
  ['a NUL byte in a value', buildItem('route', { name: 'A\0' })],
  ['a NUL byte in a key', buildItem('customer', { name: 'A', openingContainers: { '\0': 1 } })],
  [
    'an unpaired surrogate in a key',
    buildItem('customer', { name: 'A', openingContainers: { '\ud800': 1 } }),
  ],
  ['an impossible date', buildItem('holiday', { fromDate: '2026-02-30', toDate: '2026-03-01' })],
])('rejects only the item with %s', async (_description, badItem) => {
  const owner = await createOwner(server);

  const results = await pushItems(owner, [buildItem('route'), badItem, buildItem('route')]);

  expect(listOutcomes(results)).toEqual(['applied', 'VALIDATION_FAILED', 'applied']);
});

it('rejects only the bad item among consecutive deliveries', async () => {
  const owner = await createOwner(server);
  const { subscription, product } = await createSubscribedCustomer(owner);
  server.clock.setDate('2026-11-02');
  const items = ['2026-11-01', '2026-11-03', '2026-11-02'].map((date) => ({
    entity: 'delivery',
    payload: buildMark(owner, subscription, { date }),
  }));

  const results = await pushItems(owner, items);

  expect(listOutcomes(results)).toEqual(['applied', 'DATE_IN_FUTURE', 'applied']);
  expect(await pullRow(owner, 'products', product.id)).toMatchObject({ stockBalance: -2 });
});

it('rolls back and rejects only the item that raises an unexpected error', async () => {
  const owner = await createOwner(server);
  await failInserts(owner, 'ledger_entries', INTERNAL_ERROR_SQLSTATE);
  const failingItem = buildItem('customer', { name: 'Meera Joshi', openingBalancePaise: 100 });

  const results = await pushItems(owner, [buildItem('route'), failingItem, buildItem('route')]);

  expect(listOutcomes(results)).toEqual(['applied', 'INTERNAL_ERROR', 'applied']);
  expect(await pullRows(owner, 'customers')).toEqual([]);
});

it("logs an unexpected error without the item's personal data", async () => {
  const owner = await createOwner(server);
  await failInserts(owner, 'customers', INTERNAL_ERROR_SQLSTATE);

  await pushItems(owner, [buildItem('customer', { name: 'Meera Joshi', phone: '9876543210' })]);

  expect(server.logLines.join()).toContain('outbox item failed');
  expect(server.logLines.join()).not.toMatch(/Meera|9876543210/);
});

it('answers 503 to a transient database error, and applies the batch when it is resent', async () => {
  const owner = await createOwner(server);
  const items = [buildItem('route'), buildItem('customer')];
  const restoreInserts = await failInserts(owner, 'customers', DEADLOCK_SQLSTATE);
  await owner.post('/outbox', { items }).expect(503);
  await restoreInserts();

  expect(listOutcomes(await pushItems(owner, items))).toEqual(['applied', 'applied']);
});

it('returns a stored rejection even when the item would now be valid', async () => {
  const owner = await createOwner(server);
  const customerId = randomUUID();
  const item = buildPaymentItem(customerId);
  await pushItems(owner, [item]);
  await createCustomer(owner, { id: customerId });

  expect(listOutcomes(await pushItems(owner, [item]))).toEqual(['NOT_FOUND']);
});

it('applies only the first of two items that share a clientId in one batch', async () => {
  const owner = await createOwner(server);
  const first = buildItem('route', { name: 'First' });
  const second = { ...buildItem('route', { name: 'Second' }), clientId: first.clientId };

  const results = await pushItems(owner, [first, second]);

  expect(listOutcomes(results)).toEqual(['applied', 'applied']);
  expect(await pullRows(owner, 'routes')).toMatchObject([{ name: 'First' }]);
});

it('applies concurrent copies of a batch once, and gives them the same result', async () => {
  const owner = await createOwner(server);
  const items = [buildPaymentItem((await createCustomer(owner)).id)];

  const [first, second] = await Promise.all([pushItems(owner, items), pushItems(owner, items)]);

  expect(second).toEqual(first);
  expect(await pullRows(owner, 'customers')).toMatchObject([{ balancePaise: -500 }]);
});

it('refuses a batch of more than 50 items', async () => {
  const owner = await createOwner(server);
  const items = Array.from({ length: 51 }, () => buildItem('route'));

  await owner.post('/outbox', { items }).expect(400);

  expect(await pullRows(owner, 'routes')).toEqual([]);
});

it('rejects a field that it does not know, and applies the next item', async () => {
  const owner = await createOwner(server);

  const results = await pushItems(owner, [
    buildItem('route', { name: 'A', colour: 'red' }),
    buildItem('route'),
  ]);

  expect(listOutcomes(results)).toEqual(['VALIDATION_FAILED', 'applied']);
  expect(results[0].error.message).toContain('colour');
});

it.each([
  [1, 426, 'APP_UPDATE_REQUIRED'],
  [999, 503, 'SERVER_UPDATE_REQUIRED'],
])('applies nothing from format version %i', async (version, status, code) => {
  const owner = await createOwner(server);

  const response = await owner
    .post('/outbox', { items: [buildItem('route')] })
    .set('X-Format-Version', String(version));

  expect(response.body).toMatchObject({ status, code });
  expect(await pullRows(owner, 'routes')).toEqual([]);
});

it('with failsOnServerError, answers 500 to an I/O error and rejects no dependent item', async () => {
  const owner = await createOwner(server);
  const customerItem = buildItem('customer');
  const items = [customerItem, buildPaymentItem(customerItem.payload.id)];
  const restoreInserts = await failInserts(owner, 'customers', IO_ERROR_SQLSTATE);
  await owner.post('/outbox', { items, failsOnServerError: true }).expect(500);
  await restoreInserts();

  expect(listOutcomes(await pushItems(owner, items))).toEqual(['applied', 'applied']);
});

it('stores no result for an item that met an I/O error', async () => {
  const owner = await createOwner(server);
  const item = buildItem('customer');
  const restoreInserts = await failInserts(owner, 'customers', IO_ERROR_SQLSTATE);
  expect(await pushItems(owner, [item])).toMatchObject([
    { error: { details: { isRetryable: true } } },
  ]);
  await restoreInserts();

  expect(listOutcomes(await pushItems(owner, [item]))).toEqual(['applied']);
});

it.each([
  ['a wrong clock', { sentAt: '2026-01-01T00:00:00.000Z' }],
  ['another restoreVersion', { restoreVersion: 7 }],
])('applies nothing from a phone with %s', async (_, fields) => {
  const owner = await createOwner(server);

  const { body } = await owner.post('/outbox', { items: [buildItem('route')], ...fields });

  expect(body.results).toEqual([]);
  expect(await pullRows(owner, 'routes')).toEqual([]);
});
