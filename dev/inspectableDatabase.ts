import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../src/lib/device';

declare global {
  interface Window {
    /** The latest connection, for the browser console and for browser tests. */
    previewDatabase: SqlConnection;
  }
}

export async function openInspectableDatabase(databaseName: string): Promise<SqlConnection> {
  window.previewDatabase = await openDatabaseAsync(databaseName);
  return window.previewDatabase;
}
