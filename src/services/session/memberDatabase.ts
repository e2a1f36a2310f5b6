import { createHttpClient, type HttpClient } from '../../api/client';
import { throwStorageError, type Database } from '../../db/database';
import { prepareDatabase } from '../../db/migrate';
import type { Runtime } from './runtime';

/** Each membership has its own file, so no other user or business can get its rows or outbox. */
function getDatabaseName(memberId: string): string {
  return `pheri-${memberId}.db`;
}

export async function openMemberDatabase({ device }: Runtime, memberId: string): Promise<Database> {
  const connection = await device.openDatabase(getDatabaseName(memberId)).catch(throwStorageError);
  try {
    return await prepareDatabase(connection);
  } catch (error) {
    // A retry must not open the file a second time.
    await connection.closeAsync().catch(throwStorageError);
    throw error;
  }
}

/** Deletes the current user's database, which must be closed. */
export async function deleteMemberDatabase({ device, sessionStorage }: Runtime): Promise<void> {
  const memberId = await sessionStorage.loadMemberId();
  if (memberId === null) return;
  await device.deleteDatabase(getDatabaseName(memberId)).catch(throwStorageError);
  await sessionStorage.saveMemberId(null);
}

/** A token names a user, who may have joined another business on another phone. */
export function createMemberClient({ send }: Runtime, memberId: string): HttpClient {
  return createHttpClient((config) =>
    send({ ...config, headers: { ...config.headers, 'X-Member-Id': memberId } }),
  );
}
