import { canDecideRequests } from '@domain/customerRequest';

import { listPendingRequests, type PendingRequest } from '../../db/queries/customerRequests';
import { useLocalQuery } from '../useLocalQuery';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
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

export function useRevokeCustomerLink(): ServerMutation<string> {
  return useServerMutation((api, id) => api.post('/customers/{id}/link/revoke', { path: { id } }));
}
