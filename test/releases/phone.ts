import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';

import type { Delivery } from '@domain/delivery';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';
import { getAdapter, type AxiosAdapter } from 'axios';

import { listOutboxItems, type OutboxItem } from '../../src/db/outbox';
import { selectRows } from '../../src/db/rows';
import type { Service } from '../../src/services/serviceContext';
import { createRuntime } from '../../src/services/session/createRuntime';
import type { Runtime, RuntimeDevice, Workspace } from '../../src/services/session/runtime';
import { connectSession } from '../../src/services/session/signIn';
import { getWorkspace } from '../../src/services/session/workspace';
import { listDeliveryLines } from '../support/deliveryLines';
import { createMemorySecureStore } from '../support/memorySecureStore';
import { createSqlStorage } from '../support/sqlStorage';

export const OUTBOX_STATES = ['queued', 'acknowledged', 'retained', 'rejected'] as const;

/** The app's runtime on in-memory storage, talking to a real server. */
export interface Phone {
  runtime: Runtime;
  readonly workspace: Workspace;
  /** Replace it to inject a network fault. */
  adapter: AxiosAdapter;
  reportedErrors: unknown[];
  run<Input, Result>(service: Service<Input, Result>, input: NoInfer<Input>): Promise<Result>;
  sync(): Promise<void>;
  listRows<Table extends SyncedTable>(table: Table): Promise<SyncedRow<Table>[]>;
  listLines(date: string): Promise<Delivery[]>;
  listItems(state: (typeof OUTBOX_STATES)[number]): Promise<OutboxItem[]>;
  getId(table: 'customers' | 'products' | 'routes', name: string): Promise<string>;
  /** Writes the SQLite file to `<basePath>.db` and the secure store to `<basePath>.json`. */
  saveFiles(basePath: string): void;
  /** Launches the app on the files that `saveFiles` wrote. */
  loadFiles(basePath: string): Promise<void>;
}

interface PhoneManifest {
  databaseName: string;
  secureStore: Record<string, string>;
}

export const sendOverHttp: AxiosAdapter = (config) =>
  getAdapter('http')({ ...config, proxy: false });

export function createPhone(apiUrl: string, getNow: () => Date): Phone {
  const sqlStorage = createSqlStorage();
  const secureValues = new Map<string, string>();
  const device: RuntimeDevice = {
    apiUrl,
    getNow,
    createUuid: () => randomUUID(),
    secureStore: createMemorySecureStore(secureValues),
    openDatabase: sqlStorage.openDatabase,
    deleteDatabase: sqlStorage.deleteDatabase,
    getLanguageCodes: () => [],
    reportError: (error) => void phone.reportedErrors.push(error),
  };
  const phone: Phone = {
    runtime: createRuntime(device, (config) => phone.adapter(config)),
    get workspace() {
      return getWorkspace(phone.runtime);
    },
    adapter: sendOverHttp,
    reportedErrors: [],
    run: (service, input) => phone.workspace.runService(service, input),
    sync: () => phone.workspace.syncEngine.sync(),
    listRows: (table) => phone.workspace.database.read((reader) => selectRows(reader, table)),
    listLines: (date) => phone.workspace.database.read((reader) => listDeliveryLines(reader, date)),
    listItems: (state) => phone.workspace.database.read((reader) => listOutboxItems(reader, state)),
    async getId(table, name) {
      const row = (await phone.listRows(table)).find((candidate) => candidate.name === name);
      if (!row) throw new Error(`${table} has no row with name ${name}`);
      return row.id;
    },
    saveFiles(basePath) {
      const [databaseName = ''] = sqlStorage.listDatabaseNames();
      const manifest: PhoneManifest = {
        databaseName,
        secureStore: Object.fromEntries(secureValues),
      };
      writeFileSync(`${basePath}.db`, sqlStorage.exportFile(databaseName));
      writeFileSync(`${basePath}.json`, `${JSON.stringify(manifest, null, 2)}\n`);
    },
    async loadFiles(basePath) {
      const manifest = JSON.parse(readFileSync(`${basePath}.json`, 'utf8')) as PhoneManifest;
      for (const [key, value] of Object.entries(manifest.secureStore)) secureValues.set(key, value);
      await sqlStorage.importFile(manifest.databaseName, readFileSync(`${basePath}.db`));
      await connectSession(phone.runtime);
    },
  };
  return phone;
}
