import type { ReviewDecision, ReviewItem } from '../../src/modules/sync/reviewSchemas.ts';
import { createMember } from './accounts.ts';
import type { RequestClient } from './apiClient.ts';
import { createStop } from './stops.ts';

/** `createStop`, with Ravi as staff on its route. */
export async function createStaffedStop(...parameters: Parameters<typeof createStop>) {
  const stop = await createStop(...parameters);
  return {
    ...stop,
    staff: await createMember(stop.owner, { name: 'Ravi', routeIds: [stop.routeId] }),
  };
}

export type StaffedStop = Awaited<ReturnType<typeof createStaffedStop>>;

export async function fetchReviewItems(client: RequestClient): Promise<ReviewItem[]> {
  return (await client.get('/reviews', { limit: 500 }).expect(200)).body.items;
}

export async function decideItems(
  client: RequestClient,
  items: readonly ReviewItem[],
  decision: 'accept' | 'dismiss' | 'reopen',
): Promise<void> {
  for (const item of items) await client.post(`/reviews/${item.id}/${decision}`).expect(200);
}

export async function acceptAllItems(client: RequestClient): Promise<ReviewDecision[]> {
  const ids = (await fetchReviewItems(client)).map((item) => item.id);
  return (await client.post('/reviews/accept', { ids }).expect(200)).body.decisions;
}
