import { groupBy } from '../../domain/collections.ts';
import { getBusinessDate } from '../../domain/dates.ts';
import { SYNCED_TABLES } from '../../domain/syncProtocol.ts';
import type { MemberRequestContext } from '../../http/requestContext.ts';
import { recordMemberSync, toBusiness } from '../identity/index.ts';
import { ensureDeliveriesGenerated } from '../rounds/index.ts';
import {
  decodeSyncCursor,
  encodeSyncCursor,
  getVersionStartPosition,
  type SyncPosition,
} from './cursor.ts';
import {
  findMinVersions,
  readChangeSnapshot,
  type ChangedRow,
  type ChangeSnapshot,
  type PullContext,
} from './pullRepository.ts';
import type { Changes, SyncPage, SyncQuery, Tombstone } from './pullSchemas.ts';
import { completeRow, type SourceName } from './sources.ts';

/** Keeps the response to a push small, so that a slow network still acknowledges the items. */
const PUSH_PAGE_SIZE = 250;

interface PageContent {
  rowsByName: Partial<Record<SourceName | 'businesses', unknown[]>>;
  nextPosition: SyncPosition;
  hasMore: boolean;
  syncVersion: number;
}

function toPullContext({ database, member, clock }: MemberRequestContext): PullContext {
  return { database, member, today: getBusinessDate(clock.getNow()) };
}

/** Adjacent rows of one customer repeat the same UUIDs, which gzip then stores once. */
function sortByCustomer(rows: ChangedRow['rows']): ChangedRow['rows'] {
  return rows.sort((first, second) => {
    const [firstId, secondId] = [first.customerId ?? '', second.customerId ?? ''];
    return Number(firstId > secondId) - Number(firstId < secondId);
  });
}

/** `snapshot` was read with `limit + 1`: the extra change starts the next page. */
function toPageContent(
  { config, member }: MemberRequestContext,
  { businesses: [business], changes }: ChangeSnapshot,
  position: SyncPosition,
  limit: number,
): PageContent {
  const { syncVersion } = business;
  const rowsByName: PageContent['rowsByName'] = { businesses: [toBusiness(business, member)] };
  for (const [name, group] of groupBy(changes.slice(0, limit), (change) => change.sourceName)) {
    const rows = sortByCustomer(group.flatMap((change) => change.rows));
    rowsByName[name] = rows.map((row) => completeRow(config, name, row));
  }
  const next = changes[limit];
  const nextPosition = next
    ? {
        ...position,
        nextKey: { version: next.version, sourceIndex: next.sourceIndex, id: next.id },
      }
    : getVersionStartPosition(syncVersion + 1);
  return { rowsByName, nextPosition, hasMore: next !== undefined, syncVersion };
}

function toSyncPage(
  request: MemberRequestContext,
  { rowsByName, nextPosition, hasMore, syncVersion }: PageContent,
  requiresFullSync: boolean,
): SyncPage {
  const { restoreVersion, isTeamConfirmed } = request.business;
  const tableEntries = SYNCED_TABLES.map((table) => [table, rowsByName[table] ?? []]);
  return {
    changes: Object.fromEntries(tableEntries) as Changes,
    tombstones: (rowsByName.tombstones ?? []) as Tombstone[],
    cursor: encodeSyncCursor(request, nextPosition),
    hasMore,
    requiresFullSync,
    syncVersion,
    serverTime: request.clock.getNow().toISOString(),
    restoreVersion,
    isTeamConfirmed,
  };
}

/** A null `cursorPosition` starts a full sync. */
async function readPageContent(
  request: MemberRequestContext,
  cursorPosition: SyncPosition | null,
  limit: number,
): Promise<PageContent> {
  const context = toPullContext(request);
  const position = cursorPosition ?? {
    ...getVersionStartPosition(0),
    minVersions: await findMinVersions(context, request.business.syncVersion),
  };
  const snapshot = await readChangeSnapshot(context, position, limit + 1);
  return toPageContent(request, snapshot, position, limit);
}

export async function pullChanges(
  request: MemberRequestContext,
  { since, limit }: SyncQuery,
): Promise<SyncPage> {
  const position = since ? decodeSyncCursor(request, since) : null;
  const wasBehind = await ensureDeliveriesGenerated(request);
  const { syncVersion } = request.business;
  const isUpToDate = position !== null && position.nextKey.version > syncVersion && !wasBehind;
  const content: PageContent = isUpToDate
    ? { rowsByName: {}, nextPosition: position, hasMore: false, syncVersion }
    : await readPageContent(request, position, limit);
  await recordMemberSync(request);
  return toSyncPage(request, content, position === null);
}

/**
 * Call after the push has committed. Returns undefined where a pull would be refused, would start
 * a full sync or fails. The phone then pulls, and its items are acknowledged either way.
 */
export async function pullAfterPush(
  request: MemberRequestContext,
  since: string,
): Promise<SyncPage | undefined> {
  if (request.member.status !== 'active' || !request.business.isTeamConfirmed) return undefined;
  try {
    const position = decodeSyncCursor(request, since);
    if (!position) return undefined;
    const snapshot = await readChangeSnapshot(toPullContext(request), position, PUSH_PAGE_SIZE + 1);
    // The push itself, or a write that it waited for, can have changed the member's access.
    const { status, scopeVersion } = snapshot.member;
    if (status !== 'active' || scopeVersion !== request.member.scopeVersion) return undefined;
    await recordMemberSync(request);
    return toSyncPage(request, toPageContent(request, snapshot, position, PUSH_PAGE_SIZE), false);
  } catch (error) {
    request.logger.warn({ error }, 'push is answered without its page');
    return undefined;
  }
}
