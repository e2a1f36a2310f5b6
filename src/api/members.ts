import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

export type TeamMember = ResponseBody<'/members'>['items'][number];

export async function listTeamMembers(api: HttpClient): Promise<TeamMember[]> {
  return (await api.get('/members')).items;
}

export function inviteMember(
  api: HttpClient,
  body: RequestBody<'/members', 'post'>,
): Promise<TeamMember> {
  return api.post('/members', { body });
}

export function updateMember(
  api: HttpClient,
  { id, ...body }: RequestBody<'/members/{id}', 'patch'> & { id: string },
): Promise<TeamMember> {
  return api.patch('/members/{id}', { path: { id }, body });
}

export async function removeMember(api: HttpClient, id: string): Promise<void> {
  await api.delete('/members/{id}', { path: { id } });
}
