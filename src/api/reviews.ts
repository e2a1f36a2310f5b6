import type { HttpClient } from './client';
import type { RequestQuery, ResponseBody } from './operations';

export type ReviewItem = ResponseBody<'/reviews'>['items'][number];

export interface ReviewDecision {
  id: string;
  action: 'accept' | 'dismiss';
}

export function listReviewItems(
  api: HttpClient,
  query: RequestQuery<'/reviews'>,
): Promise<ResponseBody<'/reviews'>> {
  return api.get('/reviews', { query });
}

export async function decideReviewItem(
  api: HttpClient,
  { id, action }: ReviewDecision,
): Promise<void> {
  await api.post(`/reviews/{id}/${action}`, { path: { id } });
}
