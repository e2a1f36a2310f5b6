import type { Delivery } from '../../src/domain/delivery.ts';
import { SYNCED_TABLES, type SyncedRow, type SyncedTable } from '../../src/domain/syncProtocol.ts';
import type { SyncPage, SyncQuery } from '../../src/modules/sync/pullSchemas.ts';
import type { RequestClient } from './apiClient.ts';

export async function pullPage(
  client: RequestClient,
  query: Partial<SyncQuery> = {},
): Promise<SyncPage> {
  const { body } = await client.get('/sync', query).expect(200);
  return body;
}

/** The table's rows in a first sync, which must fit in one page. */
export async function pullRows<Table extends SyncedTable>(
  client: RequestClient,
  table: Table,
): Promise<SyncedRow<Table>[]> {
  const { changes } = await pullPage(client);
  return changes[table] as SyncedRow<Table>[];
}

export async function pullRow<Table extends SyncedTable>(
  client: RequestClient,
  table: Table,
  id: string,
): Promise<SyncedRow<Table> | undefined> {
  return (await pullRows(client, table)).find((row) => row.id === id);
}

/** Applies pages as a phone does. `rowsByKey` is keyed by `table:id`. */
export function createReplica(client: RequestClient, limit?: number) {
  const rowsByKey = new Map<string, unknown>();
  let since: string | undefined;

  async function pullNextPage(): Promise<SyncPage> {
    const page = await pullPage(client, { since, limit });
    if (page.requiresFullSync) rowsByKey.clear();
    for (const { table, id } of page.tombstones) rowsByKey.delete(`${table}:${id}`);
    for (const table of SYNCED_TABLES) {
      for (const row of page.changes[table]) rowsByKey.set(`${table}:${row.id}`, row);
    }
    since = page.cursor;
    return page;
  }

  async function pullAllPages(): Promise<Map<string, unknown>> {
    const { hasMore } = await pullNextPage();
    return hasMore ? pullAllPages() : new Map(rowsByKey);
  }

  return { pullNextPage, pullAllPages };
}

export async function fetchDeliveries(
  client: RequestClient,
  fromDate: string,
  toDate = fromDate,
): Promise<Delivery[]> {
  const { body } = await client.get('/deliveries', { fromDate, toDate, limit: 500 }).expect(200);
  return body.items;
}

/** The day of the month of each delivery in the range. */
export async function fetchDeliveryDays(
  client: RequestClient,
  fromDate: string,
  toDate: string,
): Promise<number[]> {
  const deliveries = await fetchDeliveries(client, fromDate, toDate);
  return deliveries.map((delivery) => Number(delivery.date.slice(-2)));
}
