import type { UseQueryResult } from '@tanstack/react-query';

import type { RequestBody, ResponseBody } from '../../api/operations';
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
