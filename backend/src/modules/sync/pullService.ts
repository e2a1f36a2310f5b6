import type { MemberReadContext } from '../../db/contexts.ts';
import { runMemberRead } from '../../db/transactions.ts';
import { SYNCED_TABLES, type SyncedTable } from '../../domain/syncProtocol.ts';
import type { MemberRequestContext } from '../../http/requestContext.ts';
import type { ServerConfig } from '../../platform/config.ts';
import { getBusiness, recordMemberSync, toBusiness } from '../identity/index.ts';
import { ensureDeliveriesGenerated } from '../rounds/index.ts';
import {
  decodeSyncCursor,
  encodeSyncCursor,
  getVersionStartPosition,
  type SyncPosition,
} from './cursor.ts';
import { findMinVersions, listChangeKeys, loadSourceRows } from './pullRepository.ts';
import type { Changes, SyncPage, SyncQuery, Tombstone } from './pullSchemas.ts';
import { listSyncSources, type SourceName } from './sources.ts';

interface PageContent {
  rowsByName: Partial<Record<SourceName | SyncedTable, unknown[]>>;
  nextPosition: SyncPosition;
  hasMore: boolean;
  syncVersion: number;
}

/** A null `cursorPosition` starts a full sync. */
async function readPage(
  context: MemberReadContext,
  config: ServerConfig,
  cursorPosition: SyncPosition | null,
  limit: number,
): Promise<PageContent> {
  const business = await getBusiness(context);
  const { syncVersion } = business;
  const sources = listSyncSources(context.member, config);
  const position = cursorPosition ?? {
    ...getVersionStartPosition(0),
    minVersions: await findMinVersions(context, sources, syncVersion),
  };
  const keys = await listChangeKeys(context, sources, position, limit + 1);
  const pageKeys = keys.slice(0, limit);
  const nextKey = keys[limit];

  const rowsByName: PageContent['rowsByName'] = {
    businesses: [toBusiness(business, context.member)],
  };
  for (const [sourceIndex, source] of sources.entries()) {
    const ids = pageKeys.filter((key) => key.sourceIndex === sourceIndex).map((key) => key.id);
    rowsByName[source.name] = await loadSourceRows(context, source, ids);
  }
  return {
    rowsByName,
    nextPosition: nextKey ? { ...position, nextKey } : getVersionStartPosition(syncVersion + 1),
    hasMore: nextKey !== undefined,
    syncVersion,
  };
}

export async function pullChanges(
  context: MemberRequestContext,
  { since, limit }: SyncQuery,
): Promise<SyncPage> {
  const position = since ? decodeSyncCursor(context, since) : null;
  const wasBehind = await ensureDeliveriesGenerated(context);
  const { syncVersion, restoreVersion, isTeamConfirmed } = context.business;
  const isUpToDate = position !== null && position.nextKey.version > syncVersion && !wasBehind;
  const page: PageContent = isUpToDate
    ? { rowsByName: {}, nextPosition: position, hasMore: false, syncVersion }
    : await runMemberRead(context, (readContext) =>
        readPage(readContext, context.config, position, limit),
      );
  await recordMemberSync(context);

  const tableEntries = SYNCED_TABLES.map((table) => [table, page.rowsByName[table] ?? []]);
  return {
    changes: Object.fromEntries(tableEntries) as Changes,
    tombstones: (page.rowsByName.tombstones ?? []) as Tombstone[],
    cursor: encodeSyncCursor(context, page.nextPosition),
    hasMore: page.hasMore,
    requiresFullSync: position === null,
    syncVersion: page.syncVersion,
    serverTime: context.clock.getNow().toISOString(),
    restoreVersion,
    isTeamConfirmed,
  };
}
