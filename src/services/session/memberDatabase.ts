import type { Member } from '@domain/member';

import { createHttpClient, type HttpClient } from '../../api/client';
import { throwStorageError, type Database } from '../../db/database';
import { prepareDatabase } from '../../db/migrate';
import { exportOutbox, importOutbox } from '../../db/retainedItems';
import { findRow } from '../../db/rows';
import { readSyncState, saveClockOffset } from '../../db/syncState';
import type { FinalPushOutcome } from '../sync/finalPush';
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

export async function withMemberDatabase<Result>(
  runtime: Runtime,
  memberId: string,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const database = await openMemberDatabase(runtime, memberId);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
}

/** Detaches an ended membership's closed database, and deletes it if the server needs no more of it. */
export async function releaseMemberDatabase(
  runtime: Runtime,
  memberId: string,
  outcome: FinalPushOutcome,
): Promise<void> {
  if (outcome === 'complete') return deleteMemberDatabase(runtime);
  const member = await withMemberDatabase(runtime, memberId, (database) =>
    database.read((reader) => findRow(reader, 'members', memberId)),
  );
  if (member) await runtime.sessionStorage.saveKeptMemberId(member, memberId);
  await runtime.sessionStorage.saveMemberId(null);
}

/** Moves the outbox of the person's earlier membership of the business, if one was kept, to `member`. */
export async function adoptKeptOutbox(runtime: Runtime, member: Member): Promise<void> {
  const { device, sessionStorage } = runtime;
  const keptMemberId = await sessionStorage.loadKeptMemberId(member);
  if (keptMemberId === null) return;
  if (keptMemberId !== member.id) {
    const [rows, { clockOffsetMs }] = await withMemberDatabase(runtime, keptMemberId, (database) =>
      Promise.all([database.read(exportOutbox), database.read(readSyncState)]),
    );
    await withMemberDatabase(runtime, member.id, (database) =>
      database.write(async (transaction) => {
        await importOutbox(transaction, rows);
        await saveClockOffset(transaction, clockOffsetMs);
      }),
    );
    await device.deleteDatabase(getDatabaseName(keptMemberId)).catch(throwStorageError);
  }
  await sessionStorage.saveKeptMemberId(member, null);
}

/** A token names a user, who may have joined another business on another phone. */
export function createMemberClient({ send }: Runtime, memberId: string): HttpClient {
  return createHttpClient((config) =>
    send({ ...config, headers: { ...config.headers, 'X-Member-Id': memberId } }),
  );
}
