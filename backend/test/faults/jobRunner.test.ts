import { expect, it, onTestFinished, vi } from 'vitest';
import { enqueueJob } from '../../src/runtime/jobs.ts';
import { sendPushJob } from '../../src/modules/identity/pushJob.ts';
import { startJobRunner } from '../../src/jobRunner.ts';
import { blockWrites } from '../support/databaseFaults.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const POLL_OPTIONS = { timeout: 30_000 };

function startRunner() {
  onTestFinished(startJobRunner(server.dependencies).stop);
}

function enqueuePushJob(title) {
  return enqueueJob(server.database, sendPushJob, { memberIds: [], title, body: '' });
}

it('registers the schedules of the midnight and clean-up jobs', async () => {
  startRunner();

  const listSchedules = async () =>
    (
      await server.database.execute(
        'select identifier from graphile_worker._private_known_crontabs order by 1',
      )
    ).rows;
  await expect
    .poll(listSchedules, POLL_OPTIONS)
    .toEqual([{ identifier: 'deleteExpiredCredentials' }, { identifier: 'midnight' }]);
});

it('runs later jobs after its connection drops while it finishes one', async () => {
  let block;
  vi.spyOn(server.pushGateway, 'send').mockImplementationOnce(async () => {
    block = await blockWrites(server, 'graphile_worker.jobs');
  });
  await enqueuePushJob('Interrupted');
  startRunner();
  await vi.waitUntil(() => block, POLL_OPTIONS);
  await block.waitForWriter();

  await block.dropConnections();
  await block.release();
  await enqueuePushJob('Later');

  await expect
    .poll(() => server.pushGateway.messages, POLL_OPTIONS)
    .toMatchObject([{ title: 'Later' }]);
});
