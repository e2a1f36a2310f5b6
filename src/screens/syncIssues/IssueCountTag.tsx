import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '../../components';
import { useMember, useService } from '../../hooks';
import { useReviewOutcomes } from '../../hooks/queries/reviews';
import { isSentForReview, useSyncIssues } from '../../hooks/queries/syncIssues';
import { discardRejectedItems } from '../../services/sync/rejectedItems';

/**
 * An item that the owner accepted is in the books, so its sender has nothing left to check. The
 * owner checks their own items in Needs review.
 */
function useReviewedIssueRemoval(): void {
  const isOwner = useMember().role === 'owner';
  const issues = useSyncIssues().data?.issues;
  const discardItems = useService(discardRejectedItems);
  const outcomes = useReviewOutcomes({
    enabled: issues?.some(({ item }) => isSentForReview(item)) ?? false,
  });

  useEffect(() => {
    const removedIds = (issues ?? [])
      .map(({ item }) => item.clientId)
      .filter((clientId) =>
        isOwner ? outcomes?.has(clientId) : outcomes?.get(clientId) === 'accepted',
      );
    // `runService` reports a failed write, and the items then stay in Sync issues.
    if (removedIds.length > 0) discardItems(removedIds).catch(() => undefined);
  }, [discardItems, isOwner, issues, outcomes]);
}

/** Mounted only while `count` is positive, so that its queries cost a normal sync nothing. */
export function IssueCountTag({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  useReviewedIssueRemoval();
  return (
    <StatusTag label={t('sync.issueCount', { count })} tone="danger" icon="alert-circle-outline" />
  );
}
