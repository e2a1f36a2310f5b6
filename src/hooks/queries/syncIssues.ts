import { SYNCED_TABLES } from '@domain/syncProtocol';
import type { UseQueryResult } from '@tanstack/react-query';

import type { OutboxItem } from '../../db/outbox';
import { listSyncIssues, type SyncIssue, type SyncIssueList } from '../../db/queries/syncIssues';
import { useLocalQuery } from '../useLocalQuery';

export type { OutboxItem, SyncIssue };

export function useSyncIssues(): UseQueryResult<SyncIssueList> {
  return useLocalQuery(['syncIssues'], listSyncIssues, { tables: ['outbox', ...SYNCED_TABLES] });
}
