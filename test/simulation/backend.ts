import { create as createAxios } from 'axios';

import { spawnTestServer, type TestServerProcess } from '../../backend/dev/serverProcess';
import { createTemporaryDatabase } from '../../backend/dev/temporaryDatabase';
import { connectAuditor, type Auditor } from '../../backend/test/support/auditor';

/** The real server in its own process, on a temporary PostgreSQL database. */
export interface Backend {
  server: TestServerProcess;
  auditor: Auditor;
  freezeClock(now: number): Promise<void>;
  stop(): Promise<void>;
}

export async function startBackend(): Promise<Backend> {
  const database = await createTemporaryDatabase();
  const server = await spawnTestServer(database.url);
  const auditor = await connectAuditor(database.url);
  const control = createAxios({ baseURL: server.url, proxy: false });
  return {
    server,
    auditor,
    freezeClock: (now) => control.put('/dev/clock', { now: new Date(now), isFrozen: true }),
    async stop() {
      await auditor.close();
      await server.stop();
      await database.drop();
    },
  };
}
