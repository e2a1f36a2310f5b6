import type { ReviewStatus } from '@domain/enums';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { AppError } from '../../api/appError';
import type { HttpClient } from '../../api/client';
import type { ResponseBody } from '../../api/operations';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';
import { usePermission } from '../useSession';
import { listAllPages, MAX_PAGE_SIZE } from './allPages';
import { usePendingClaims } from './dues';
import { useDuplicatePairs } from './payments';

export type ReviewItem = ResponseBody<'/reviews'>['items'][number];

export interface ReviewDecision {
  id: string;
  action: 'accept' | 'dismiss' | 'reopen';
}

/** Loads every page, so that Accept all covers the whole of a member's day. */
export function useReviewItems(): UseQueryResult<ReviewItem[]> {
  return useServerQuery(['reviews'], (api) =>
    listAllPages((query) => api.get('/reviews', { query })),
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
  const { data: claims = [] } = usePendingClaims({ enabled });
  const { data: pairs = [] } = useDuplicatePairs({ enabled });
  return enabled ? (data?.pendingCount ?? 0) + claims.length + pairs.length : 0;
}

/** What became of the member's own items, by `clientId`. Undefined until it has loaded. */
export function useReviewOutcomes(options: {
  enabled: boolean;
}): ReadonlyMap<string, ReviewStatus> | undefined {
  const { data } = useServerQuery(
    ['reviewOutcomes'],
    (api) => api.get('/reviews/outcomes'),
    options,
  );
  return useMemo(
    () => data && new Map(data.items.map(({ clientId, status }) => [clientId, status])),
    [data],
  );
}

export function useDecideReview(): ServerMutation<ReviewDecision> {
  return useServerMutation((api, { id, action }) =>
    api.post(`/reviews/{id}/${action}`, { path: { id } }),
  );
}

interface AcceptResult {
  acceptedCount: number;
  /** The first one, or null. */
  refusal: AppError | null;
}

async function acceptReviews(api: HttpClient, allIds: readonly string[]): Promise<AcceptResult> {
  const decisions = [];
  for (let offset = 0; offset < allIds.length; offset += MAX_PAGE_SIZE) {
    const ids = allIds.slice(offset, offset + MAX_PAGE_SIZE);
    decisions.push(...(await api.post('/reviews/accept', { body: { ids } })).decisions);
  }
  const { id, errorCode } = decisions.find((decision) => decision.errorCode) ?? {};
  return {
    acceptedCount: decisions.filter(({ status }) => status === 'accepted').length,
    refusal: errorCode ? new AppError(errorCode, `review item ${id} was not accepted`) : null,
  };
}

/** Accepts every item that it can. */
export function useAcceptReviews(): ServerMutation<readonly string[], AcceptResult> {
  return useServerMutation(acceptReviews);
}
