// Usage: npm run capture:release -- 1.1
// Runs the scenario on this checkout's app and server, and saves their data in test/releases/1.1/.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { create as createAxios } from 'axios';

import { dumpDatabase } from '../../backend/dev/databaseDump';
import { spawnTestServer, type TestServerProcess } from '../../backend/dev/serverProcess';
import { withTemporaryDatabase } from '../../backend/dev/temporaryDatabase';
import { listCoverageGaps } from './coverage';
import { createPhone } from './phone';
import type { Scenario } from './scenario/actions';
import { setUpBusiness } from './scenario/business';
import { recordHistory } from './scenario/history';
import { addOtherAccounts } from './scenario/otherAccounts';
import { fillOutboxes } from './scenario/outboxes';

function createScenario(server: TestServerProcess): Scenario {
  let offsetMs = 0;
  let nowMs = 0;
  // Each reading advances the phones' clock, so no two actions have the same time.
  const getNow = (): Date => new Date((nowMs = Math.max(nowMs + 1, Date.now() + offsetMs)));
  return {
    owner: createPhone(server.url, getNow),
    staff: createPhone(server.url, getNow),
    createPhone: () => createPhone(server.url, getNow),
    postControl: createAxios({ baseURL: server.url, proxy: false }).post,
    getSignInCode: server.getLastCode,
    async setDate(date) {
      // A minute ahead of the phones, the server clamps no `markedAt` and corrects no clock.
      nowMs = Date.parse(`${date}T06:00:00+05:30`);
      offsetMs = nowMs - Date.now();
      await server.setDate(date, '06:01');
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
      await addOtherAccounts(scenario);
      await setUpBusiness(scenario);
      await recordHistory(scenario);
      await fillOutboxes(scenario);
    } finally {
      await server.stop();
    }
    const dump = dumpDatabase(database.url);
    const gaps = await listCoverageGaps(dump, scenario.owner, scenario.staff);
    if (gaps.length > 0) throw new Error(`scenario/ creates no data for: ${gaps.join(', ')}`);
    mkdirSync(outputDirectory);
    writeFileSync(path.join(outputDirectory, 'server.sql'), dump);
    scenario.owner.saveFiles(path.join(outputDirectory, 'owner'));
    scenario.staff.saveFiles(path.join(outputDirectory, 'staff'));
  });
}

void captureRelease(process.argv[2]);
