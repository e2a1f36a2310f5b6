import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '../../components';
import { useService } from '../../hooks';
import { useReviewOutcomes } from '../../hooks/queries/reviews';
import { isSentForReview, useSyncIssues } from '../../hooks/queries/syncIssues';
import { discardRejectedItems } from '../../services/sync/rejectedItems';

/** An item that the owner accepted is in the books, so its sender has nothing left to check. */
function useAcceptedIssueRemoval(): void {
  const issues = useSyncIssues().data?.issues;
  const discardItems = useService(discardRejectedItems);
  const outcomes = useReviewOutcomes({
    enabled: issues?.some(({ item }) => isSentForReview(item)) ?? false,
  });

  useEffect(() => {
    const acceptedIds = (issues ?? [])
      .map(({ item }) => item.clientId)
      .filter((clientId) => outcomes?.get(clientId) === 'accepted');
    // `runService` reports a failed write, and the items then stay in Sync issues.
    if (acceptedIds.length > 0) discardItems(acceptedIds).catch(() => undefined);
  }, [discardItems, issues, outcomes]);
}

/** Mounted only while `count` is positive, so that its queries cost a normal sync nothing. */
export function IssueCountTag({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  useAcceptedIssueRemoval();
  return (
    <StatusTag label={t('sync.issueCount', { count })} tone="danger" icon="alert-circle-outline" />
  );
}
