import type { UseQueryResult } from '@tanstack/react-query';

import type { RequestBody, ResponseBody } from '../../api/operations';
import type { EntityPayload } from '../../db/outbox';
import { useServerMutation, type ServerMutation } from '../useServerMutation';
import { useServerQuery } from '../useServerQuery';

export type TeamMember = ResponseBody<'/members'>['items'][number];

export function useTeamMembers(): UseQueryResult<TeamMember[]> {
  return useServerQuery(['team'], async (api) => (await api.get('/members')).items);
}

export function useInviteMember(): ServerMutation<RequestBody<'/members'>> {
  return useServerMutation((api, body) => api.post('/members', { body }));
}

export function useUpdateMember(id: string): ServerMutation<RequestBody<'/members/{id}', 'patch'>> {
  return useServerMutation((api, body) => api.patch('/members/{id}', { path: { id }, body }));
}

export function useRemoveMember(id: string): ServerMutation<void> {
  return useServerMutation((api) => api.delete('/members/{id}', { path: { id } }));
}

export function useTransferOwnership(id: string): ServerMutation<void> {
  return useServerMutation((api) => api.post('/members/{id}/make-owner', { path: { id } }));
}

type RestoreResponse = NonNullable<ResponseBody<'/restore'>['restore']>;
export type HeldItem = Omit<RestoreResponse['heldItems'][number], 'item'> & {
  item: EntityPayload & { clientId: string };
};
export type RestoreReport = Omit<RestoreResponse, 'heldItems'> & { heldItems: HeldItem[] };

/** Null unless the server was recently restored from a backup. */
export function useRestoreReport(): UseQueryResult<RestoreReport | null> {
  // The generated payload types are those of a request, and the server has filled in their defaults.
  return useServerQuery(
    ['restore'],
    async (api) => (await api.get('/restore')).restore as RestoreReport | null,
  );
}

export function useConfirmTeam(): ServerMutation<void> {
  return useServerMutation((api) => api.post('/restore/confirm-team'));
}
