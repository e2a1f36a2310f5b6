import { SYNCED_TABLES } from '@domain/syncProtocol';
import type { UseQueryResult } from '@tanstack/react-query';

import { isSentForReview, type EntityPayload, type OutboxItem } from '../../db/outbox';
import { listSyncIssues, type SyncIssue, type SyncIssueList } from '../../db/queries/syncIssues';
import { useLocalQuery } from '../useLocalQuery';

export { isSentForReview };
export type { EntityPayload, OutboxItem, SyncIssue };

export function useSyncIssues(): UseQueryResult<SyncIssueList> {
  return useLocalQuery(['syncIssues'], listSyncIssues, { tables: ['outbox', ...SYNCED_TABLES] });
}
