import { SYNCED_TABLES, type SyncedRow, type SyncedTable } from '@domain/syncProtocol';

import type { OutboxResult, SyncPage } from '../../src/api/sync';
import type { OutboxItem } from '../../src/db/outbox';
import { ErrorResponse, type RouteHandler, type ServerRequest } from './http';

const MAX_CLOCK_ERROR_MS = 2 * 60_000;

export type RowsByTable = { [Table in SyncedTable]?: SyncedRow<Table>[] };

interface ChangeLogEntry {
  version: number;
  table: SyncedTable;
  id: string;
  row: object | null;
}

/** Has no business rules: `applyItem` decides what an outbox item does to the rows. */
export interface InMemorySync {
  routes: Record<string, RouteHandler>;
  pageSize: number;
  isTeamConfirmed: boolean;
  /** A server may omit `page`. By default this one does, so that a test can fail the pull alone. */
  answersPushWithPage: boolean;
  /** Forgets every outcome, as a restore of an empty backup would. The rows stay. */
  restore(): void;
  /** Runs once for each `clientId`. Throwing `ErrorResponse` rejects the item. */
  applyItem(item: OutboxItem): void;
  appliedItems: OutboxItem[];
  putRows(rows: RowsByTable): void;
  deleteRow(table: SyncedTable, id: string): void;
  /** Drops a row without a tombstone, and makes the next pull a full sync. */
  removeFromScope(id: string): void;
}

export function createInMemorySync(getNow: () => Date): InMemorySync {
  const resultsByClientId = new Map<string, OutboxResult>();
  let changeLog: ChangeLogEntry[] = [];
  let syncVersion = 0;
  let scopeVersion = 1;
  let restoreVersion = 0;

  function logChange(table: SyncedTable, id: string, row: object | null): void {
    syncVersion += 1;
    changeLog = changeLog.filter((entry) => entry.id !== id || entry.table !== table);
    changeLog.push({ version: syncVersion, table, id, row });
  }

  function applyNewItem(item: OutboxItem): OutboxResult {
    const { clientId } = item;
    try {
      sync.applyItem(item);
    } catch (error) {
      if (!(error instanceof ErrorResponse)) throw error;
      return { clientId, status: 'rejected', syncVersion, error };
    }
    sync.appliedItems.push(item);
    return { clientId, status: 'applied', syncVersion };
  }

  function receiveItem(item: OutboxItem, failsOnServerError: boolean): OutboxResult {
    const result = resultsByClientId.get(item.clientId) ?? applyNewItem(item);
    if (!result.error?.details?.isRetryable) resultsByClientId.set(item.clientId, result);
    else if (failsOnServerError) throw new ErrorResponse(500, 'INTERNAL_ERROR');
    return result;
  }

  function receiveBatch({ body }: ServerRequest): object {
    const clockErrorMs = Math.abs(Date.parse(String(body.sentAt)) - getNow().getTime());
    const isCurrent = clockErrorMs <= MAX_CLOCK_ERROR_MS && body.restoreVersion === restoreVersion;
    const items = isCurrent ? (body.items as OutboxItem[]) : [];
    const results = items.map((item) => receiveItem(item, body.failsOnServerError === true));
    const page = sync.answersPushWithPage && body.since ? readPage(body.since) : undefined;
    return { results, page, serverTime: getNow().toISOString(), restoreVersion };
  }

  function readPage(cursor: unknown): SyncPage {
    const [cursorScopeVersion, cursorVersion = 0] = String(cursor).split(':').map(Number);
    const requiresFullSync = cursorScopeVersion !== scopeVersion;
    const remainingEntries = changeLog.filter(
      ({ version }) => requiresFullSync || version > cursorVersion,
    );
    const entries = remainingEntries.slice(0, sync.pageSize);
    const listRows = (table: SyncedTable): object[] =>
      entries.flatMap((entry) => (entry.table === table && entry.row) || []);
    return {
      changes: Object.fromEntries(
        SYNCED_TABLES.map((table) => [table, listRows(table)]),
      ) as SyncPage['changes'],
      tombstones: entries.filter(({ row }) => row === null).map(({ table, id }) => ({ table, id })),
      cursor: `${scopeVersion}:${entries.at(-1)?.version ?? syncVersion}`,
      hasMore: remainingEntries.length > entries.length,
      requiresFullSync,
      syncVersion,
      serverTime: getNow().toISOString(),
      restoreVersion,
      isTeamConfirmed: sync.isTeamConfirmed,
    };
  }

  const sync: InMemorySync = {
    routes: {
      'POST /outbox': receiveBatch,
      'GET /sync': ({ query }) => readPage(query.since),
    },
    pageSize: Infinity,
    isTeamConfirmed: true,
    answersPushWithPage: false,
    restore() {
      resultsByClientId.clear();
      sync.appliedItems = [];
      sync.isTeamConfirmed = false;
      scopeVersion += 1;
      syncVersion += 1;
      restoreVersion = syncVersion;
    },
    applyItem: () => undefined,
    appliedItems: [],
    putRows(rows) {
      for (const table of SYNCED_TABLES)
        rows[table]?.forEach((row) => logChange(table, row.id, row));
    },
    deleteRow: (table, id) => logChange(table, id, null),
    removeFromScope(id) {
      changeLog = changeLog.filter((entry) => entry.id !== id);
      scopeVersion += 1;
    },
  };
  return sync;
}
