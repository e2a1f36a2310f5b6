import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { members } from '../../src/db/schema/index.ts';
import { getVersionStartPosition } from '../../src/modules/sync/cursor.ts';
import { readChangeSnapshot } from '../../src/modules/sync/pullRepository.ts';
import { applyItem } from '../support/outbox.ts';
import { createStop } from '../support/stops.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it('pulls the monthly amount of a first rate that was saved during the request', async () => {
  const { owner, productId } = await createStop(server);
  await applyItem(owner, 'priceVersion', {
    productId,
    effectiveFrom: '2026-11-01',
    pricePaise: 6000,
    monthlyPricePaise: 30_000,
  });
  const { database } = server;
  const [member] = await database.select().from(members).where(eq(members.id, owner.memberId));
  const context = { database, member, today: '2026-11-01', includesMonthlyRates: false };

  const { changes } = await readChangeSnapshot(context, getVersionStartPosition(0), 100);

  // One of November's 30 days.
  expect(changes.find(({ sourceName }) => sourceName === 'customers').rows).toMatchObject([
    { unbilledMonths: [{ monthlyPaise: 1000 }] },
  ]);
});
