import type { ResponseBody } from '../../api/operations';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { usePagedServerQuery, useServerQuery, type PagedItems } from '../useServerQuery';
import { usePermission } from '../useSession';

export type ReviewItem = ResponseBody<'/reviews'>['items'][number];

export interface ReviewDecision {
  id: string;
  action: 'accept' | 'dismiss';
}

export function useReviewItems(): PagedItems<ReviewItem> {
  return usePagedServerQuery(['reviews'], (api, cursor) =>
    api.get('/reviews', { query: { cursor } }),
  );
}

/** Zero until the count has loaded, and for a member who cannot decide. */
export function usePendingReviewCount(): number {
  const enabled = usePermission('manage_payments');
  const { data } = useServerQuery(
    ['reviewCount'],
    (api) => api.get('/reviews', { query: { limit: 1 } }),
    { enabled },
  );
  return enabled && data ? data.pendingCount : 0;
}

export function useDecideReview(): ServerMutation<ReviewDecision> {
  return useServerMutation((api, { id, action }) =>
    api.post(`/reviews/{id}/${action}`, { path: { id } }),
  );
}
