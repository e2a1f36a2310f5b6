import type { Transaction } from '../../db/database.ts';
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
  readMarkSnapshot,
  type ChangeSnapshot,
  type PullContext,
  type RowGroup,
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

function toPullContext({ database, member, business, clock }: MemberRequestContext): PullContext {
  return {
    database,
    member,
    today: getBusinessDate(clock.getNow()),
    includesMonthlyRates: business.hasMonthlyRates,
    nonMarkVersion: business.nonMarkVersion,
  };
}

/** Adjacent rows of one customer repeat the same UUIDs, which gzip then stores once. */
function sortByCustomer(rows: RowGroup['rows']): RowGroup['rows'] {
  return rows.sort((first, second) => {
    const [firstId, secondId] = [first.customerId ?? '', second.customerId ?? ''];
    return Number(firstId > secondId) - Number(firstId < secondId);
  });
}

function toPageContent(
  { config, member }: MemberRequestContext,
  { business, changes, nextKey }: ChangeSnapshot,
  position: SyncPosition,
): PageContent {
  const { syncVersion } = business;
  const rowsByName: PageContent['rowsByName'] = { businesses: [toBusiness(business, member)] };
  for (const { sourceName, rows } of changes)
    rowsByName[sourceName] = sortByCustomer(rows).map((row) =>
      completeRow(config, sourceName, row),
    );
  const nextPosition = nextKey
    ? { ...position, nextKey }
    : getVersionStartPosition(syncVersion + 1);
  return { rowsByName, nextPosition, hasMore: nextKey !== undefined, syncVersion };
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
  const snapshot =
    (await readMarkSnapshot(context, position, limit)) ??
    (await readChangeSnapshot(context, position, limit));
  return toPageContent(request, snapshot, position);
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

/** Returns undefined where a pull would be refused or would start a full sync. */
async function readPushPage(
  request: MemberRequestContext,
  since: string,
  readSnapshot: (position: SyncPosition) => Promise<ChangeSnapshot | null>,
): Promise<SyncPage | undefined> {
  if (request.member.status !== 'active' || !request.business.isTeamConfirmed) return undefined;
  const position = decodeSyncCursor(request, since);
  const snapshot = position && (await readSnapshot(position));
  if (!snapshot) return undefined;
  // The push itself, or a write that it waited for, can have changed the member's access.
  const { status, scopeVersion } = snapshot.business.member;
  if (status !== 'active' || scopeVersion !== request.member.scopeVersion) return undefined;
  return toSyncPage(request, toPageContent(request, snapshot, position), false);
}

/** Call as the last statement of a push. Returns undefined if more than a few marks have changed. */
export function pullMarksInPush(
  request: MemberRequestContext,
  since: string,
  transaction: Transaction,
): Promise<SyncPage | undefined> {
  const context = { ...toPullContext(request), database: transaction };
  return readPushPage(request, since, (position) =>
    readMarkSnapshot(context, position, PUSH_PAGE_SIZE),
  );
}

/**
 * Call after the push has committed, with the page of `pullMarksInPush` if there is one. If this
 * returns undefined the phone pulls, and its items are acknowledged either way.
 */
export async function pullAfterPush(
  request: MemberRequestContext,
  since: string,
  markPage?: SyncPage,
): Promise<SyncPage | undefined> {
  try {
    const page =
      markPage ??
      (await readPushPage(request, since, (position) =>
        readChangeSnapshot(toPullContext(request), position, PUSH_PAGE_SIZE),
      ));
    if (page) await recordMemberSync(request);
    return page;
  } catch (error) {
    request.logger.warn({ error }, 'push is answered without its page');
    return undefined;
  }
}
