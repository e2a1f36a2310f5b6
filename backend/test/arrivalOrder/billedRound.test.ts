import { and, eq, isNull } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { businesses, reviewItems } from '../../src/db/schema/index.ts';
import type { ReviewItem } from '../../src/modules/sync/reviewSchemas.ts';
import { takeSnapshot } from '../operations/databaseSnapshot.ts';
import type { MemberClient } from '../support/accounts.ts';
import { connectAuditor } from '../support/auditor.ts';
import { finalizeDrafts, generateDrafts } from '../support/billing.ts';
import { fetchReviewItems } from '../support/reviews.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  ARRIVAL_ORDERS,
  describeReview,
  fetchBooksAndReviews,
  PROPERTY_OPTIONS,
  TIMEOUT_MS,
} from './outcomes.ts';
import { recordQueues, scenarioArbitrary } from './scenario.ts';

const server = setUpTestServer();

/** Omits the names that the order can decide: the sender of a late stop, and a billed line's marker. */
async function fetchCards(owner: MemberClient): Promise<ReviewItem[]> {
  const lateStops = await server.database
    .select()
    .from(reviewItems)
    .where(and(eq(reviewItems.reason, 'PERIOD_LOCKED'), isNull(reviewItems.clientId)));
  return (await fetchReviewItems(owner)).map((card) => ({
    ...card,
    ...(lateStops.some(({ id }) => id === card.id) && { memberId: '', memberName: '' }),
    lines: card.lines.map((line) => ({
      ...line,
      previousMemberId: null,
      previousMemberName: null,
    })),
  }));
}

async function fetchOutcome(owner: MemberClient) {
  const reviews = (await fetchCards(owner)).map(describeReview).sort();
  const { markers, ...books } = await fetchBooksAndReviews(owner);
  return { ...books, reviews };
}

/** Decides in an order that does not depend on arrival. A card that is refused is dismissed. */
async function acceptEveryCard(owner: MemberClient): Promise<void> {
  for (;;) {
    const [card] = (await fetchCards(owner)).sort((first, second) =>
      describeReview(first).localeCompare(describeReview(second)),
    );
    if (!card) return;
    const { body } = await owner.post('/reviews/accept', { ids: [card.id] }).expect(200);
    if (body.decisions[0].errorCode) await owner.post(`/reviews/${card.id}/dismiss`).expect(200);
  }
}

/** The API accepts a pending item by its id even if it has no card. */
async function acceptUnlistedItems(owner: MemberClient): Promise<void> {
  const items = await server.database
    .select()
    .from(reviewItems)
    .where(eq(reviewItems.status, 'pending'));
  for (const { id } of items) await owner.post('/reviews/accept', { ids: [id] }).expect(200);
}

it(
  'gives the same books and reviews for every arrival order after a bill, and after accepting every card',
  { timeout: TIMEOUT_MS },
  async () => {
    const auditor = await connectAuditor(server.databaseUrl);
    onTestFinished(auditor.close);

    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      await server.database.delete(businesses);
      const { owner, phones } = await recordQueues(server, scenario);
      server.clock.setDate('2026-11-02');
      await generateDrafts(owner);
      await finalizeDrafts(owner);
      server.clock.setDate('2026-11-02', '18:00');
      const snapshot = await takeSnapshot(server.database);
      let firstOutcomes;

      for (const order of ARRIVAL_ORDERS) {
        for (const sender of order) await phones[sender].pushQueue(!scenario.omitsPulledVersion);
        const arrived = await fetchOutcome(owner);
        await acceptEveryCard(owner);
        const accepted = await fetchOutcome(owner);
        await acceptUnlistedItems(owner);
        firstOutcomes ??= { arrived, accepted };

        expect(await fetchOutcome(owner), 'items without a card').toEqual(accepted);
        expect({ arrived, accepted }, order.join()).toEqual(firstOutcomes);
        expect(await auditor.listViolations(owner.businessId)).toEqual([]);
        expect(server.loggedErrors).toEqual([]);
        await snapshot.restore();
      }
    });

    await fc.assert(property, PROPERTY_OPTIONS);
  },
);
