import type { Business } from '@domain/business';
import type { Language } from '@domain/enums';
import type { Member } from '@domain/member';
import type { SyncedRow, SyncedTable } from '@domain/syncProtocol';

import {
  createInMemoryServer,
  type InMemoryServer,
  type Responses,
  type RowsByTable,
} from '../../dev/inMemoryServer';
import type { Account } from '../../src/api/onboarding';
import type { Database } from '../../src/db/database';
import { listOutboxItems, type OutboxItem } from '../../src/db/outbox';
import { selectRows } from '../../src/db/rows';
import type { Service } from '../../src/services/serviceContext';
import { createRuntime } from '../../src/services/session/createRuntime';
import type { Runtime } from '../../src/services/session/runtime';
import { connectSession, restoreSession } from '../../src/services/session/signIn';
import { closeWorkspace, getWorkspace } from '../../src/services/session/workspace';
import type { RootState } from '../../src/store/store';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { buildBusiness, buildMember, MEMBER_ID } from './rowFactories';

export interface TestAppOptions {
  /** The server's rows, which the first sync stores. */
  rows?: RowsByTable;
  /** The signed-in member, by default the owner. */
  member?: Partial<Member>;
  business?: Partial<Business>;
  responses?: Responses;
  language?: Language;
  isSignedOut?: boolean;
}

/** The app's runtime on a fake phone. It syncs only when asked to, so writes stay queued. */
export interface TestApp {
  device: FakeDevice;
  server: InMemoryServer;
  runtime: Runtime;
  readonly database: Database;
  run<Input, Result>(service: Service<Input, Result>, input: NoInfer<Input>): Promise<Result>;
  sync(): Promise<void>;
  /** Sets the phone's clock ahead of the server's. Mocking `device.getNow` moves both. */
  setClockError(errorMs: number): void;
  /** Starts a new runtime on the same storage. */
  restart(): Promise<void>;
  /** Resolves once the store reflects every committed transaction. */
  getState(): Promise<RootState>;
  listRows<Table extends SyncedTable>(table: Table): Promise<SyncedRow<Table>[]>;
  listQueuedItems(): Promise<OutboxItem[]>;
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const user = { id: 'user-1', phone: '9000000001', language: 'en' } as const;
  return { user, member: null, business: null, invitations: [], ...overrides };
}

function createTestServer(
  { rows = {}, responses, ...options }: TestAppOptions,
  getNow: () => Date,
): InMemoryServer {
  const member = buildMember({ id: MEMBER_ID, ...options.member });
  const business = buildBusiness(options.business);
  const server = createInMemoryServer(getNow);
  server.sync.putRows({ businesses: [business], members: [member] });
  server.sync.putRows(rows);
  server.responses = { 'GET /me': buildAccount({ member, business }), ...responses };
  return server;
}

export async function startTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const device = createFakeDevice();
  let clockErrorMs = 0;
  const getServerNow = (): Date => new Date(device.getNow().getTime() - clockErrorMs);
  const server = createTestServer(options, getServerNow);
  device.getLanguageCodes.mockReturnValue([options.language ?? 'en']);

  const app: TestApp = {
    device,
    server,
    runtime: createRuntime(device, server.adapter),
    get database() {
      return getWorkspace(app.runtime).database;
    },
    run: (service, input) => getWorkspace(app.runtime).runService(service, input),
    async sync() {
      await getWorkspace(app.runtime).syncEngine.sync();
      await app.getState();
    },
    setClockError(errorMs) {
      device.getNow.mockReturnValue(new Date(getServerNow().getTime() + errorMs));
      clockErrorMs = errorMs;
    },
    async restart() {
      await closeWorkspace(app.runtime);
      app.runtime = createRuntime(device, server.adapter);
      await restoreSession(app.runtime);
    },
    async getState() {
      await app.runtime.workspace?.database.read(() => Promise.resolve());
      return app.runtime.store.getState();
    },
    listRows: (table) => app.database.read((reader) => selectRows(reader, table)),
    listQueuedItems: () => app.database.read((reader) => listOutboxItems(reader, 'queued')),
  };

  await restoreSession(app.runtime);
  if (!options.isSignedOut) {
    await app.runtime.sessionStorage.saveTokens(server.auth.startSession());
    await connectSession(app.runtime);
    await app.sync();
    server.requests = [];
  }
  return app;
}
