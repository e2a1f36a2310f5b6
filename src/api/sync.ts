import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

/** A full page takes this long on a 2G connection. */
const PAGE_TIMEOUT_MS = 60_000;

export type SyncPage = ResponseBody<'/sync'>;
export type OutboxResult = ResponseBody<'/outbox', 'post'>['results'][number];

export async function sendOutboxItems(
  api: HttpClient,
  items: Readonly<RequestBody<'/outbox'>['items']>,
): Promise<OutboxResult[]> {
  const body = {
    items: items.map(({ clientId, entity, payload }) => ({ clientId, entity, payload })),
  };
  const { results } = await api.post('/outbox', { body });
  return results;
}

export function getSyncPage(api: HttpClient, cursor: string | null): Promise<SyncPage> {
  return api.get('/sync', { query: { since: cursor ?? undefined }, timeoutMs: PAGE_TIMEOUT_MS });
}
