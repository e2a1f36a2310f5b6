import type { SqlConnection } from '../src/lib/device';
import { openSqlConnection } from '../src/lib/sqlite';

declare global {
  interface Window {
    /** The latest connection, for the browser console and for browser tests. */
    previewDatabase: SqlConnection;
  }
}

export async function openInspectableDatabase(databaseName: string): Promise<SqlConnection> {
  window.previewDatabase = await openSqlConnection(databaseName);
  return window.previewDatabase;
}
