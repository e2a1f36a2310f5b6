import { canDecideRequests } from '@domain/customerRequest';

import {
  joinRequests,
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
  customerId?: string;
}

/** The requests whose answer can change a bill. They can be older than the phone's rows. */
export function useUnansweredRequests(query: RequestFilter): PendingRequest[] {
  const { database } = useWorkspace();
  const { data = [] } = useServerQuery(['unansweredRequests', query], async (api) => {
    const { items } = await api.get('/customer-requests/unanswered', { query });
    return database.read((reader) => joinRequests(reader, items));
  });
  return data;
}

export function useRevokeCustomerLink(): ServerMutation<string> {
  return useServerMutation((api, id) => api.post('/customers/{id}/link/revoke', { path: { id } }));
}
