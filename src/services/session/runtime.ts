import type { HttpClient } from '../../api/client';
import type { Transport } from '../../api/transport';
import type { Database } from '../../db/database';
import type { Device } from '../../lib/device';
import type { AppStore } from '../../store/store';
import type { Service } from '../serviceContext';
import type { Clock } from '../sync/clock';
import type { SyncEngine } from '../sync/syncEngine';
import type { SyncScheduler } from '../sync/syncScheduler';
import type { SessionStorage } from './sessionStorage';

export type RuntimeDevice = Pick<
  Device,
  | 'apiUrl'
  | 'getNow'
  | 'getMonotonicMs'
  | 'createUuid'
  | 'secureStore'
  | 'openDatabase'
  | 'deleteDatabase'
  | 'getLanguageCodes'
  | 'reportError'
>;

/** The open database of one membership, with the client and the engine that sync it. */
export interface Workspace {
  memberId: string;
  device: RuntimeDevice;
  database: Database;
  api: HttpClient;
  syncEngine: SyncEngine;
  syncScheduler: SyncScheduler;
  /** Runs `service` in one transaction, and requests a sync once it has committed. */
  runService<Input, Result>(service: Service<Input, Result>, input: Input): Promise<Result>;
  close(): Promise<void>;
}

/** The app without its user interface. It is created once for each process. */
export interface Runtime {
  device: RuntimeDevice;
  /** Every date and time comes from here, never from `device.getNow`. */
  clock: Clock;
  store: AppStore;
  sessionStorage: SessionStorage;
  send: Transport;
  /** For calls that need no membership. */
  api: HttpClient;
  workspace: Workspace | null;
  /** Serializes the requests whose response may open a workspace. */
  runExclusively(work: () => Promise<void>): Promise<void>;
}
