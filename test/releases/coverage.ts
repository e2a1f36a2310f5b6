import { OUTBOX_ENTITIES } from '@domain/entities';

import type { Reader } from '../../src/db/database';
import { isSentForReview } from '../../src/db/outbox';
import { OUTBOX_STATES, type Phone } from './phone';

const UNAVOIDABLE_GAPS = [
  // Empty outside a full sync.
  'SQLite table staleRows',
  // The server's `UNREVIEWED_ENTITIES`.
  'in-review alert item',
  'in-review dueFollowUp item',
  'in-review requestDecision item',
];

function listEmptyDumpTables(dump: string): string[] {
  const tableNames = [...dump.matchAll(/^CREATE (?:UNLOGGED )?TABLE (\S+)/gm)].map(
    (match) => match[1],
  );
  return tableNames
    .filter((name) => !dump.includes(`\nINSERT INTO ${name} `))
    .map((name) => `PostgreSQL table ${name}`);
}

async function listEmptyPhoneTables(reader: Reader): Promise<string[]> {
  const tables = await reader.getAll<{ name: string }>(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const gaps: string[] = [];
  for (const { name } of tables) {
    const rows = await reader.getAll(`SELECT 1 FROM ${name} LIMIT 1`);
    if (rows.length === 0) gaps.push(`SQLite table ${name}`);
  }
  return gaps;
}

async function listMissingItems(phones: readonly Phone[]): Promise<string[]> {
  const gaps = new Set(
    [...OUTBOX_STATES, 'in-review'].flatMap((state) =>
      OUTBOX_ENTITIES.map((entity) => `${state} ${entity} item`),
    ),
  );
  for (const state of OUTBOX_STATES) {
    const items = await Promise.all(phones.map((phone) => phone.listItems(state)));
    for (const item of items.flat())
      gaps.delete(`${isSentForReview(item) ? 'in-review' : state} ${item.entity} item`);
  }
  return [...gaps];
}

/** Names each table without a row, and each entity without an item in one of the outbox states. */
export async function listCoverageGaps(
  dump: string,
  owner: Phone,
  staff: Phone,
): Promise<string[]> {
  const gaps = [
    ...listEmptyDumpTables(dump),
    ...(await owner.workspace.database.read(listEmptyPhoneTables)),
    ...(await listMissingItems([owner, staff])),
  ];
  return gaps.filter((gap) => !UNAVOIDABLE_GAPS.includes(gap));
}
