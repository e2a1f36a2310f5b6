import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { businesses, reviewItems } from '../../src/db/schema/index.ts';
import { takeSnapshot } from '../operations/databaseSnapshot.ts';
import type { MemberClient } from '../support/accounts.ts';
import { connectAuditor } from '../support/auditor.ts';
import type { TestItem } from '../support/outbox.ts';
import { fetchReviewItems } from '../support/reviews.ts';
import { fetchDeliveries, pullPage } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { ROUND_DATE } from './actions.ts';
import { recordQueues, scenarioArbitrary, type Sender } from './scenario.ts';

const server = setUpTestServer();

const SEED = Number(process.env.ARRIVAL_SEED ?? 1);
const RUN_COUNT = Number(process.env.ARRIVAL_RUNS ?? 10);
const TIMEOUT_PER_RUN_MS = 30_000;

const ARRIVAL_ORDERS: Sender[][] = [
  ['owner', 'manager', 'staff'],
  ['owner', 'staff', 'manager'],
  ['manager', 'owner', 'staff'],
  ['manager', 'staff', 'owner'],
  ['staff', 'owner', 'manager'],
  ['staff', 'manager', 'owner'],
];

/** One sorted line of JSON for each row, with only `keys`. */
function describeRows(rows: readonly object[], ...keys: string[]): string[] {
  return rows.map((row) => JSON.stringify(row, keys)).sort();
}

async function fetchBooksAndReviews(owner: MemberClient) {
  const { changes } = await pullPage(owner);
  const lines = await fetchDeliveries(owner, ROUND_DATE);
  const reviews = (await fetchReviewItems(owner)).map(({ id, lines: reviewLines, ...item }) =>
    [item, ...reviewLines]
      .map((part) => JSON.stringify(part))
      .sort()
      .join(),
  );
  return {
    lines: describeRows(
      lines,
      'id',
      'status',
      'expectedQty',
      'extraQty',
      'returnedCount',
      'markedBy',
    ),
    products: describeRows(changes.products, 'id', 'active', 'stockBalance'),
    customers: describeRows(
      changes.customers,
      'id',
      'active',
      'balancePaise',
      'unbilledPaise',
      'depositPaise',
      'bottleCount',
    ),
    payments: describeRows(changes.payments, 'id', 'reversalReason'),
    containerEntries: describeRows(changes.returnableTxns, 'id'),
    reviews: reviews.sort(),
  };
}

/** The ids of the cash, container and deposit entries that no item reverses. */
function listRecordedIds(items: readonly TestItem[]): string[] {
  const listPayloads = (...entities: string[]) =>
    items
      .filter(({ entity }) => entities.includes(entity))
      .map(({ payload }) => payload as { id: string; paymentId: string });
  const reversedIds = listPayloads('paymentReversal').map(({ paymentId }) => paymentId);
  return listPayloads('payment', 'returnableTxn', 'depositEntry')
    .map(({ id }) => id)
    .filter((id) => !reversedIds.includes(id));
}

async function listWaitingIds(): Promise<string[]> {
  const items = await server.database
    .select()
    .from(reviewItems)
    .where(eq(reviewItems.status, 'pending'));
  return items.flatMap(({ change: { payload } }) => ('id' in payload ? payload.id : []));
}

it(
  'gives the same books and reviews for every arrival order, with each entry in exactly one of them',
  { timeout: RUN_COUNT * TIMEOUT_PER_RUN_MS },
  async () => {
    const auditor = await connectAuditor(server.databaseUrl);
    onTestFinished(auditor.close);

    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      await server.database.delete(businesses);
      const { owner, phones } = await recordQueues(server, scenario);
      const recordedIds = listRecordedIds(Object.values(phones).flatMap((phone) => phone.queue));
      const snapshot = await takeSnapshot(server.database);
      let firstOutcome;

      for (const order of ARRIVAL_ORDERS) {
        for (const [index, sender] of order.entries()) {
          server.clock.setDate(
            index < scenario.pushCountBeforeMidnight ? ROUND_DATE : '2026-11-02',
          );
          await phones[sender].pushQueue(!scenario.omitsPulledVersion);
        }
        const outcome = await fetchBooksAndReviews(owner);
        firstOutcome ??= outcome;
        const storedIds = [
          ...(await auditor.listEntryIds(owner.businessId)),
          ...(await listWaitingIds()),
        ];

        expect(outcome, order.join()).toEqual(firstOutcome);
        expect(storedIds.filter((id) => recordedIds.includes(id)).sort()).toEqual(
          recordedIds.sort(),
        );
        expect(await auditor.listViolations(owner.businessId)).toEqual([]);
        expect(server.loggedErrors).toEqual([]);
        await snapshot.restore();
      }
    });

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT, unbiased: true });
  },
);
