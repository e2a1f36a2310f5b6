import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { runBusinessTransaction } from '../../src/db/transactions.ts';
import { enqueuePush } from '../../src/modules/identity/pushJob.ts';
import { createMember, createOwner } from '../support/accounts.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

function pushToManagement({ businessId }, finishTransaction = () => {}) {
  return runBusinessTransaction(server.dependencies, businessId, async (context) => {
    await enqueuePush(context, ['owner', 'manager'], (language) => ({
      title: language,
      body: 'Low stock',
    }));
    finishTransaction();
  });
}

it("words the push in each recipient's language", async () => {
  const owner = await createOwner(server, { language: 'mr' });
  const manager = await createMember(owner, { role: 'manager' });
  await manager.patch('/me', { language: 'hi' });

  await pushToManagement(owner);
  await server.runJobs();

  const recipients = server.pushGateway.messages.map(({ title, memberIds }) => [title, memberIds]);
  expect(Object.fromEntries(recipients)).toEqual({ mr: [owner.memberId], hi: [manager.memberId] });
});

it('skips other roles and removed members', async () => {
  const owner = await createOwner(server);
  const manager = await createMember(owner, { role: 'manager' });
  await createMember(owner, { role: 'staff' });
  await owner.delete(`/members/${manager.memberId}`);

  await pushToManagement(owner);
  await server.runJobs();

  expect(server.pushGateway.messages).toEqual([
    { memberIds: [owner.memberId], title: 'en', body: 'Low stock' },
  ]);
});

it('sends nothing when the transaction rolls back', async () => {
  const owner = await createOwner(server);

  const push = pushToManagement(owner, () => {
    throw new Error('Rollback');
  });

  await expect(push).rejects.toThrow('Rollback');
  await server.runJobs();

  expect(server.pushGateway.messages).toEqual([]);
});

it('retries a push that the gateway rejected', async () => {
  vi.spyOn(server.pushGateway, 'send').mockRejectedValueOnce(new Error('relay is down'));
  await pushToManagement(await createOwner(server));
  await server.runJobs();

  await server.database.execute(sql`
    select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())`);
  await server.runJobs();

  expect(server.pushGateway.send).toHaveBeenCalledTimes(2);
  expect(server.pushGateway.messages).toHaveLength(1);
});
