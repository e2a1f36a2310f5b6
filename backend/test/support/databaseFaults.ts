import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './testServer.ts';

export interface TableBlock {
  /** Resolves once a transaction is waiting to write to the table. */
  waitForWriter: () => Promise<void>;
  /** Terminates every other connection to this test's own database. */
  dropConnections: () => Promise<void>;
  release: () => Promise<void>;
}

/** Suspends any transaction at its first write to the table, so a fault lands at a known point. */
export async function blockWrites(server: TestServer, tableName: string): Promise<TableBlock> {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${tableName} in share mode`);

  async function hasWaitingWriter(): Promise<boolean> {
    const { rows } = await client.query(
      'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
    return rows.length > 0;
  }

  return {
    async waitForWriter() {
      await vi.waitUntil(hasWaitingWriter, { timeout: 30_000, interval: 10 });
    },
    async dropConnections() {
      await client.query(`
        select pg_terminate_backend(pid, 10000) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
    },
    release: () => client.end(),
  };
}
