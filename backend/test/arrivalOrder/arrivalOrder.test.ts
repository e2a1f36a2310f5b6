import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { businesses, reviewItems } from '../../src/db/schema/index.ts';
import { takeSnapshot } from '../operations/databaseSnapshot.ts';
import { connectAuditor } from '../support/auditor.ts';
import type { TestItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { ROUND_DATE } from './actions.ts';
import { ARRIVAL_ORDERS, fetchBooksAndReviews, PROPERTY_OPTIONS, TIMEOUT_MS } from './outcomes.ts';
import { recordQueues, scenarioArbitrary } from './scenario.ts';

const server = setUpTestServer();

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
  { timeout: TIMEOUT_MS },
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

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);
