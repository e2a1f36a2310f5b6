// Usage: npm run capture:release -- 1.1
// Runs the scenario on this checkout's app and server, and saves their data in test/releases/1.1/.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dumpDatabase } from '../../backend/dev/databaseDump';
import { spawnTestServer, type TestServerProcess } from '../../backend/dev/serverProcess';
import { withTemporaryDatabase } from '../../backend/dev/temporaryDatabase';
import { createPhone } from './phone';
import type { Scenario } from './scenario/actions';
import { setUpBusiness } from './scenario/business';
import { recordHistory } from './scenario/history';
import { fillOutboxes } from './scenario/outboxes';

const CLOCK_STEP_MS = 1000;

function createScenario(server: TestServerProcess): Scenario {
  // Each reading advances the phones' clock, so no two actions have the same time.
  let nowMs = 0;
  const getNow = (): Date => new Date((nowMs += CLOCK_STEP_MS));
  return {
    owner: createPhone(server.url, getNow),
    staff: createPhone(server.url, getNow),
    getSignInCode: server.getLastCode,
    async setDate(date) {
      // The server is ahead of the phones, so it clamps no `markedAt`.
      nowMs = Date.parse(`${date}T06:00:00+05:30`);
      await server.setDate(date, '06:04');
    },
  };
}

async function captureRelease(release = ''): Promise<void> {
  if (!/^\d+\.\d+$/.test(release)) throw new Error(`release (${release}) must look like 1.1`);
  const outputDirectory = path.join(__dirname, release);
  if (existsSync(outputDirectory)) throw new Error(`release (${release}) is already captured`);

  await withTemporaryDatabase({}, async (database) => {
    const server = await spawnTestServer(database.url);
    const scenario = createScenario(server);
    try {
      await setUpBusiness(scenario);
      await recordHistory(scenario);
      await fillOutboxes(scenario);
    } finally {
      await server.stop();
    }
    const dump = dumpDatabase(database.url);
    mkdirSync(outputDirectory);
    writeFileSync(path.join(outputDirectory, 'server.sql'), dump);
    scenario.owner.saveFiles(path.join(outputDirectory, 'owner'));
    scenario.staff.saveFiles(path.join(outputDirectory, 'staff'));
  });
}

void captureRelease(process.argv[2]);
