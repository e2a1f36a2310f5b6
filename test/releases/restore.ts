import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createDatabase, type Database } from '../../src/db/database';
import { createSqlStorage } from '../support/sqlStorage';
import { createPhone, type Phone } from './phone';
import { TODAY, type Scenario } from './scenario/actions';
import { startServer } from './server';

/** A release's captured data, migrated and running on this checkout's app and server. */
export interface RestoredRelease extends Scenario {
  apiUrl: string;
  /** Drains both outboxes, the owner's first, and brings both phones up to date. */
  syncPhones(): Promise<void>;
  /** Checks the stored balances and bills in PostgreSQL against their entries. */
  listViolations(): Promise<string[]>;
  stop(): Promise<void>;
}

function getNoon(date: string): Date {
  return new Date(`${date}T12:00:00+05:30`);
}

/** Opens a copy of a phone's SQLite file, and runs no migration. */
export async function openReleaseDatabase(release: string, name: string): Promise<Database> {
  const storage = createSqlStorage();
  await storage.importFile(name, readFileSync(path.join(__dirname, release, `${name}.db`)));
  return createDatabase(await storage.openDatabase(name));
}

export async function restoreOfflinePhone(release: string, name: string): Promise<Phone> {
  const phone = createPhone('https://pheri.test', () => getNoon(TODAY));
  phone.adapter = () => Promise.reject(new Error('The phone is offline'));
  await phone.loadFiles(path.join(__dirname, release, name));
  return phone;
}

export async function restoreRelease(release: string): Promise<RestoredRelease> {
  const directory = path.join(__dirname, release);
  const { apiUrl, control, listViolations, stop } = await startServer(
    path.join(directory, 'server.sql'),
  );
  let now = getNoon(TODAY);
  const owner = createPhone(apiUrl, () => now);
  const staff = createPhone(apiUrl, () => now);

  const restored: RestoredRelease = {
    apiUrl,
    owner,
    staff,
    createPhone: () => createPhone(apiUrl, () => now),
    postControl: control.post,
    getSignInCode: async (phoneNumber) =>
      (await control.get<{ code: string }>(`/dev/codes/${phoneNumber}`)).data.code,
    async setDate(date) {
      now = getNoon(date);
      await control.put('/dev/clock', { now });
    },
    async syncPhones() {
      for (const phone of [owner, staff, owner]) await phone.sync();
    },
    async listViolations() {
      const [business] = await owner.listRows('businesses');
      return listViolations(business?.id ?? '');
    },
    stop,
  };
  try {
    await restored.setDate(TODAY);
    await owner.loadFiles(path.join(directory, 'owner'));
    await staff.loadFiles(path.join(directory, 'staff'));
    return restored;
  } catch (error) {
    await restored.stop();
    throw error;
  }
}
