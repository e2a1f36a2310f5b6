import { create as createAxios } from 'axios';

import { spawnTestServer, type TestServerProcess } from '../../backend/dev/serverProcess';
import { createTemporaryDatabase } from '../../backend/dev/temporaryDatabase';
import { connectAuditor, type Auditor } from '../../backend/test/support/auditor';
import {
  connectSimulationDatabase,
  type SimulationDatabase,
} from '../../backend/test/support/simulationDatabase';

/** The real server in its own process, on a temporary PostgreSQL database. */
export interface Backend {
  server: TestServerProcess;
  auditor: Auditor;
  database: SimulationDatabase;
  /** Sends no request if the clock already shows `now`. */
  freezeClock(now: number): Promise<void>;
  backUpDatabase(): Promise<void>;
  restoreDatabase(): Promise<void>;
  stop(): Promise<void>;
}

export async function startBackend(): Promise<Backend> {
  const { url, drop } = await createTemporaryDatabase();
  const server = await spawnTestServer(url);
  const auditor = await connectAuditor(url);
  const database = await connectSimulationDatabase(url);
  const control = createAxios({ baseURL: server.url, proxy: false, maxRedirects: 0 });
  let serverTime = 0;
  let clockRequest: Promise<void> = Promise.resolve();
  return {
    server,
    auditor,
    database,
    freezeClock(now) {
      if (now !== serverTime)
        clockRequest = control.put('/dev/clock', { now: new Date(now), isFrozen: true });
      serverTime = now;
      return clockRequest;
    },
    backUpDatabase: () => control.post('/dev/backup'),
    restoreDatabase: () => control.post('/dev/restore'),
    async stop() {
      await auditor.close();
      await database.close();
      await server.stop();
      await drop();
    },
  };
}
