import { execFileSync } from 'node:child_process';
import pg from 'pg';

/** Comments, psql commands, and settings that only some PostgreSQL versions know. */
const OMITTED_LINE_PATTERN = /^(--|\\|SET |$)/;

/** Returns plain SQL that `loadDump` can run. Needs `pg_dump`. The job queue is left out. */
export function dumpDatabase(databaseUrl: string): string {
  const options = [
    '--no-owner',
    '--no-privileges',
    '--rows-per-insert=1000',
    '--exclude-schema=graphile_worker',
  ];
  const lines = execFileSync('pg_dump', [...options, databaseUrl], {
    encoding: 'utf8',
    maxBuffer: Infinity,
  })
    .split('\n')
    .filter((line) => !OMITTED_LINE_PATTERN.test(line));
  return `${lines.join('\n')}\n`;
}

export async function loadDump(databaseUrl: string, dump: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query(dump);
  } finally {
    await client.end();
  }
}

/** Replaces every table with those of `dump`, in one transaction. Servers can stay connected. */
export function replaceWithDump(databaseUrl: string, dump: string): Promise<void> {
  return loadDump(
    databaseUrl,
    `drop schema public, drizzle cascade; create schema public; ${dump}`,
  );
}
