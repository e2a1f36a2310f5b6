// The child process of `startServer`: Jest cannot load the server's ES modules itself.
import { once } from 'node:events';
import { readFileSync } from 'node:fs';

import { loadDump } from '../../backend/dev/databaseDump';
import { spawnTestServer } from '../../backend/dev/serverProcess';
import { withTemporaryDatabase } from '../../backend/dev/temporaryDatabase';
import { migrateDatabase } from '../../backend/src/db/migrate';
import { connectAuditor } from '../../backend/test/support/auditor';

const [dumpPath] = process.argv.slice(2);
const disconnection = once(process, 'disconnect');

void withTemporaryDatabase({ templateName: 'template0' }, async ({ url }) => {
  if (dumpPath) await loadDump(url, readFileSync(dumpPath, 'utf8'));
  await migrateDatabase(url);
  const server = await spawnTestServer(url);
  const auditor = await connectAuditor(url);
  process.on('message', async (businessId: string) => {
    process.send?.(await auditor.listViolations(businessId).catch((error) => [String(error)]));
  });
  process.send?.(server.url);

  await disconnection;
  await auditor.close();
  await server.stop();
});
