import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { PgTimestamp } from 'drizzle-orm/pg-core';
import { joinAliasedColumns } from '../../db/businessRows.ts';
import { executeStatement, type CachedStatement } from '../../db/cachedStatements.ts';
import type { MemberRecord } from '../../db/contexts.ts';
import type { Queryable } from '../../db/database.ts';
import { hasMonthlyRates } from '../../db/monthlyRates.ts';
import { businesses, members, sessions, users } from '../../db/schema/accounts.ts';
import type {
  AuthenticatedUser,
  BusinessSyncState,
  SessionState,
} from '../../http/requestContext.ts';

export interface Identity {
  sessionId: string;
  session: SessionState;
  user: AuthenticatedUser;
  member: MemberRecord | null;
  business: BusinessSyncState | null;
}

type Columns<Row> = Record<keyof Row, SQLWrapper>;

const SESSION_COLUMNS: Columns<SessionState> = {
  revokedBusinessIds: sessions.revokedBusinessIds,
  codeEnteredAt: sessions.codeEnteredAt,
};
const USER_COLUMNS: Columns<AuthenticatedUser> = {
  id: users.id,
  phone: users.phone,
  language: users.language,
};
const MEMBER_COLUMNS: Columns<MemberRecord> = getTableColumns(members);
const BUSINESS_COLUMNS: Columns<BusinessSyncState> = {
  syncVersion: businesses.syncVersion,
  nonMarkVersion: businesses.nonMarkVersion,
  syncEpoch: businesses.syncEpoch,
  restoreVersion: businesses.restoreVersion,
  restoredAt: businesses.restoredAt,
  isTeamConfirmed: businesses.isTeamConfirmed,
  generatedThroughDate: businesses.generatedThroughDate,
  dormantSinceDate: businesses.dormantSinceDate,
  hasMonthlyRates: hasMonthlyRates(sql`${businesses.id}`),
};

/** Null if the left join found no row with `id`. */
function selectJoinedRow(columns: Record<string, SQLWrapper>, id: SQLWrapper): SQL {
  return sql`(select joined from (select ${joinAliasedColumns(columns)}) as joined where ${id} is not null)`;
}

/** Every request runs this. The driver parses one JSON column faster than 30 typed ones. */
const IDENTITY_STATEMENT: CachedStatement = {
  key: 'read identity',
  // A removed membership stays visible, so that its phone can still send what it had queued.
  build: (bind) => sql`
    select to_json(found) as identity from (
      select sessions.id as "sessionId",
        ${selectJoinedRow(SESSION_COLUMNS, sessions.id)} as session,
        ${selectJoinedRow(USER_COLUMNS, users.id)} as "user",
        ${selectJoinedRow(MEMBER_COLUMNS, members.id)} as member,
        ${selectJoinedRow(BUSINESS_COLUMNS, businesses.id)} as business
      from sessions
      join users on users.id = sessions.user_id
      left join members on members.user_id = users.id
        and members.id = coalesce(${bind('memberId', 'uuid')}, members.id)
        and (members.status = 'removed' or members.business_id <> all(sessions.revoked_business_ids))
      left join businesses on businesses.id = members.business_id
      where sessions.id = ${bind('sessionId', 'uuid')}
      order by members.removed_at desc nulls first limit 1) as found`,
};

/** JSON holds a timestamp as a string. This replaces each one in `row` with a `Date`. */
function parseTimestamps<Row extends object>(row: Row | null, columns: Columns<Row>): void {
  for (const key in row) {
    const value = row[key];
    if (typeof value === 'string' && columns[key] instanceof PgTimestamp)
      Object.assign(row, { [key]: new Date(value) });
  }
}

/** With a null `memberId`, the member is the active one, or else the most recently removed one. */
export async function findIdentity(
  database: Queryable,
  sessionId: string,
  memberId: string | null,
): Promise<Identity | undefined> {
  const values = { sessionId, memberId };
  const [row] = await executeStatement<{ identity: Identity }>(
    database,
    IDENTITY_STATEMENT,
    values,
  );
  if (!row) return undefined;
  const { identity } = row;
  parseTimestamps(identity.session, SESSION_COLUMNS);
  parseTimestamps(identity.member, MEMBER_COLUMNS);
  parseTimestamps(identity.business, BUSINESS_COLUMNS);
  return identity;
}
