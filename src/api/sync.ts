import { MAX_CONFIRMED_ID_COUNT } from '@domain/syncProtocol';

import type { HttpClient } from './client';
import type { RequestBody, ResponseBody } from './operations';

/** A full page takes this long on a 2G connection. */
const PAGE_TIMEOUT_MS = 60_000;

export type SyncPage = ResponseBody<'/sync'>;
export type OutboxResult = ResponseBody<'/outbox', 'post'>['results'][number];

type SentItem = RequestBody<'/outbox'>['items'][number];

type StoredItem = Omit<SentItem, 'madeAt' | 'replayVersion' | 'subjectName'> & {
  createdAt: string;
  replayVersion: number | null;
  subjectName: string | null;
};

export function sendOutboxItems(
  api: HttpClient,
  storedItems: readonly StoredItem[],
  options: Omit<RequestBody<'/outbox'>, 'items'>,
): Promise<ResponseBody<'/outbox', 'post'>> {
  const items = storedItems.map(
    ({ clientId, entity, payload, createdAt, replayVersion, isUpdate, subjectName }) => ({
      clientId,
      entity,
      payload,
      // A mark has its own `markedAt`.
      madeAt: entity === 'delivery' ? undefined : createdAt,
      ...(replayVersion !== null && { replayVersion, subjectName: subjectName ?? undefined }),
      isUpdate: isUpdate || undefined,
    }),
  ) as SentItem[];
  return api.post('/outbox', { body: { ...options, items } });
}

/** Lets the server delete the results of items that this phone will never send again. */
export async function confirmOutboxItems(
  api: HttpClient,
  clientIds: readonly string[],
): Promise<void> {
  for (let offset = 0; offset < clientIds.length; offset += MAX_CONFIRMED_ID_COUNT) {
    const confirmedClientIds = clientIds.slice(offset, offset + MAX_CONFIRMED_ID_COUNT);
    await api.post('/outbox', { body: { items: [], confirmedClientIds } });
  }
}

export async function wasBusinessRestored(api: HttpClient, id: string): Promise<boolean> {
  return (await api.get('/businesses/{id}/status', { path: { id } })).wasRestored;
}

export function getSyncPage(api: HttpClient, cursor: string | null): Promise<SyncPage> {
  return api.get('/sync', { query: { since: cursor ?? undefined }, timeoutMs: PAGE_TIMEOUT_MS });
}
