import type { HttpClient } from './client';
import type { RequestBody } from './operations';

/** Deleting years of deliveries takes longer than an ordinary request. */
const DELETION_TIMEOUT_MS = 180_000;

export async function updateBusiness(
  api: HttpClient,
  { id, ...body }: RequestBody<'/businesses/{id}', 'patch'> & { id: string },
): Promise<void> {
  await api.patch('/businesses/{id}', { path: { id }, body });
}

export async function deleteBusiness(api: HttpClient, id: string): Promise<void> {
  await api.delete('/businesses/{id}', { path: { id }, timeoutMs: DELETION_TIMEOUT_MS });
}

export async function deleteAccount(api: HttpClient): Promise<void> {
  await api.delete('/me');
}
