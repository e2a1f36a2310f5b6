import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

/** A full page takes this long on a 2G connection. */
const PAGE_TIMEOUT_MS = 60_000;

export type SyncPage = ResponseBody<'/sync'>;
export type OutboxResult = ResponseBody<'/outbox', 'post'>['results'][number];

type SentItem = RequestBody<'/outbox'>['items'][number];

export async function sendOutboxItems(
  api: HttpClient,
  storedItems: readonly (SentItem & Record<'attempts' | 'lastError' | 'createdAt', unknown>)[],
): Promise<OutboxResult[]> {
  const items = storedItems.map(({ attempts, lastError, createdAt, ...item }) => item);
  const { results } = await api.post('/outbox', { body: { items } });
  return results;
}

export function getSyncPage(api: HttpClient, cursor: string | null): Promise<SyncPage> {
  return api.get('/sync', { query: { since: cursor ?? undefined }, timeoutMs: PAGE_TIMEOUT_MS });
}
