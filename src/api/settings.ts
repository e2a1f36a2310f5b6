import type { HttpClient } from './client';

/** Deleting years of deliveries takes longer than an ordinary request. */
const DELETION_TIMEOUT_MS = 180_000;

export async function deleteBusiness(api: HttpClient, id: string): Promise<void> {
  await api.delete('/businesses/{id}', { path: { id }, timeoutMs: DELETION_TIMEOUT_MS });
}

export async function deleteAccount(api: HttpClient): Promise<void> {
  await api.delete('/me');
}
