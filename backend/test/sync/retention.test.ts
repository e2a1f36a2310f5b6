import { expect, it } from 'vitest';
import { markDeliveries, markDelivery } from '../support/factories.ts';
import { createStop } from '../support/stops.ts';
import { pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function listVersionedDates({ businessId }) {
  const { rows } = await server.database.$client.query(
    'select date from deliveries where business_id = $1 and sync_version is not null order by date',
    [businessId],
  );
  return rows.map((row) => row.date);
}

async function createOwnerWithTwoMarks() {
  const { owner, subscription } = await createStop(server);
  server.clock.setDate('2026-11-02');
  await markDeliveries(owner, subscription, '2026-11-01', '2026-11-02');
  return owner;
}

it('sends a marked line for 7 days after its date', async () => {
  const owner = await createOwnerWithTwoMarks();

  server.clock.setDate('2026-11-09');

  expect(await pullRows(owner, 'deliveries')).toMatchObject([{ date: '2026-11-02' }]);
});

it('removes a line from the sync index on the 8th day after its date', async () => {
  const owner = await createOwnerWithTwoMarks();

  server.clock.setDate('2026-11-09');
  await pullPage(owner);

  expect(await listVersionedDates(owner)).toEqual(['2026-11-02']);
});

it.each([
  ['2026-11-01', []],
  ['2026-11-02', ['2026-11-02']],
])('on 9 November, a mark of %s adds %j to the sync index', async (date, expectedDates) => {
  const { owner, subscription } = await createStop(server);
  server.clock.setDate('2026-11-09');

  await markDelivery(owner, subscription, { date });

  expect(await listVersionedDates(owner)).toEqual(expectedDates);
});
