import { canDecideRequests } from '@domain/customerRequest';

import {
  joinRequests,
  listAnsweredRequestIds,
  listPendingRequests,
  type PendingRequest,
} from '../../db/queries/customerRequests';
import { useLocalQuery } from '../useLocalQuery';
import { useWorkspace } from '../useRuntime';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';
import { useMember } from '../useSession';

export type { PendingRequest };

/** Empty for a member who cannot answer requests. */
export function usePendingRequests(): PendingRequest[] {
  const enabled = canDecideRequests(useMember());
  const { data = [] } = useLocalQuery(['pendingRequests'], listPendingRequests, {
    enabled,
    tables: ['customerRequests', 'customers', 'products'],
  });
  return enabled ? data : [];
}

export interface RequestFilter {
  month?: string;
  customerIds?: readonly string[];
}

/** The requests whose answer can change a bill. They can be older than the phone's rows. */
export function useUnansweredRequests({ month, customerIds }: RequestFilter): PendingRequest[] {
  const { database } = useWorkspace();
  const { data: requests = [] } = useServerQuery(['unansweredRequests', month], async (api) => {
    const { items } = await api.get('/customer-requests/unanswered', { query: { month } });
    return database.read((reader) => joinRequests(reader, items));
  });
  // The server lists a request until its answer has synced.
  const { data: answeredIds = [] } = useLocalQuery(['answeredRequestIds'], listAnsweredRequestIds, {
    enabled: requests.length > 0,
    tables: ['outbox'],
  });
  return requests.filter(
    ({ id, customerId }) =>
      !answeredIds.includes(id) && (customerIds?.includes(customerId) ?? true),
  );
}

export function useRevokeCustomerLink(): ServerMutation<string> {
  return useServerMutation((api, id) => api.post('/customers/{id}/link/revoke', { path: { id } }));
}
