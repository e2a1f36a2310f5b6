import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { deliveries } from '../../src/db/schema/index.ts';
import { createWriteQueue } from '../../src/db/writeQueue.ts';
import type { PayloadInput } from '../../src/domain/entities.ts';
import { runQueuedJobs } from '../../src/jobRunner.ts';
import { midnightJob } from '../../src/modules/rounds/midnightJob.ts';
import type { MemberClient } from '../support/accounts.ts';
import { markDelivery } from '../support/factories.ts';
import { failInserts } from '../support/failingTrigger.ts';
import { runMidnightJob } from '../support/jobs.ts';
import { applyItem } from '../support/outbox.ts';
import { createStop, getBalances } from '../support/stops.ts';
import { fetchDeliveries, fetchDeliveryDays, pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

/** Reads the table directly, because a request would generate the missing rows itself. */
function countStoredLines({ businessId }: MemberClient): Promise<number> {
  return server.database.$count(deliveries, eq(deliveries.businessId, businessId));
}

describe('the midnight job', () => {
  it.each([
    ['2026-11-30T18:29:59Z', 1],
    ['2026-11-30T18:30:00Z', 2],
    ['2026-11-30T23:30:00Z', 2],
  ])('at %s leaves %i lines of a subscription that starts on 30 November', async (now, count) => {
    server.clock.setDate('2026-11-30');
    const { owner } = await createStop(server);
    server.clock.setNow(new Date(now));

    await runMidnightJob(server.dependencies);

    expect(await countStoredLines(owner)).toBe(count);
  });

  it('assumes a delivery once when two servers run it together', async () => {
    const { owner } = await createStop(server, { route: { assumeDelivered: true } });
    server.clock.setDate('2026-11-02', '00:00');

    await Promise.all([
      runMidnightJob(server.dependencies),
      runMidnightJob({ ...server.dependencies, writeQueue: createWriteQueue() }),
    ]);

    expect(await countStoredLines(owner)).toBe(2);
    expect(await getBalances(owner)).toEqual({ stockBalance: -1, bottleCount: 1 });
  });

  it('generates the other businesses when one fails, and keeps only that one for a retry', async () => {
    const failing = await createStop(server);
    const { owner } = await createStop(server);
    await failInserts(failing.owner, 'deliveries', 'XX000');
    server.clock.setDate('2026-11-02', '00:00');

    await runMidnightJob(server.dependencies);

    const { rows } = await server.database.execute(
      sql`select key, attempts from graphile_worker.jobs where task_identifier = 'startBusinessDay'`,
    );
    expect(rows).toEqual([
      { key: `startBusinessDay:${failing.owner.businessId}:2026-11-02`, attempts: 1 },
    ]);
    expect(await countStoredLines(owner)).toBe(2);
  });

  it("leaves each business to whichever server's worker claims it", async () => {
    const { owner } = await createStop(server);
    server.clock.setDate('2026-11-02', '00:00');

    await midnightJob.run(server.dependencies, undefined);
    expect(await countStoredLines(owner)).toBe(1);

    await runQueuedJobs({ ...server.dependencies, writeQueue: createWriteQueue() });
    expect(await countStoredLines(owner)).toBe(2);
  });
});

it('generates the missed days on a pull', async () => {
  const { owner } = await createStop(server);
  const { cursor } = await pullPage(owner);
  server.clock.setDate('2026-11-04');

  await pullPage(owner, { since: cursor });

  expect(await countStoredLines(owner)).toBe(4);
});

it('does not sync the rows that only generation wrote', async () => {
  const { owner } = await createStop(server);
  server.clock.setDate('2026-11-04');

  expect(await pullRows(owner, 'deliveries')).toEqual([]);
});

it.each<[Partial<PayloadInput<'subscription'>>, number[]]>([
  [{ pattern: 'alternate' }, [1, 3, 5, 7]],
  [{ pattern: 'weekdays', weekdays: [0, 3] }, [1, 4, 8]],
  [{ pattern: 'custom', customDates: ['2026-11-02', '2026-11-09'] }, [2]],
  [{ startDate: '2026-11-03', endDate: '2026-11-05' }, [3, 4, 5]],
])('generates %o on the days %o, through the 8th', async (subscription, expectedDays) => {
  const { owner } = await createStop(server, { subscription });
  server.clock.setDate('2026-11-08');

  expect(await fetchDeliveryDays(owner, '2026-11-01', '2026-11-30')).toEqual(expectedDays);
});

it('keeps the total entered ahead when the quantity in force changes', async () => {
  const { owner, subscription, subscriptionId } = await createStop(server);
  const date = '2026-11-03';
  await markDelivery(owner, subscription, { date, status: undefined, extraQty: 2 });
  await applyItem(owner, 'subscriptionVersion', {
    subscriptionId,
    quantity: 1.5,
    effectiveFrom: date,
  });
  server.clock.setDate(date);

  expect(await fetchDeliveries(owner, date)).toMatchObject([{ expectedQty: 1.5, extraQty: 1.5 }]);
});
