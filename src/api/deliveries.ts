import type { Delivery } from '@domain/rows';

import type { HttpClient } from './client';
import type { RequestQuery } from './operations';

const PAGE_SIZE = 500;

/** Follows `nextCursor` to the last page. */
export async function listAllDeliveries(
  api: HttpClient,
  filter: Omit<RequestQuery<'/deliveries'>, 'cursor' | 'limit'>,
): Promise<Delivery[]> {
  const deliveries: Delivery[] = [];
  let cursor: string | undefined;
  do {
    const page = await api.get('/deliveries', { query: { ...filter, cursor, limit: PAGE_SIZE } });
    deliveries.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return deliveries;
}
