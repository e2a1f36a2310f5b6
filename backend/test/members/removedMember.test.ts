import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { members } from '../../src/db/schema/index.ts';
import { createMember, createOwner } from '../support/accounts.ts';
import { createCustomer } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

it.each([8, 80])('receives ₹15,000 for review %i days after the removal', async (dayCount) => {
  const owner = await createOwner(server);
  const manager = await createMember(owner, { role: 'manager' });
  const customer = await createCustomer(owner);
  await owner.delete(`/members/${manager.memberId}`).expect(204);
  await server.database
    .update(members)
    .set({ removedAt: sql`${members.removedAt} - make_interval(days => ${dayCount})` })
    .where(eq(members.id, manager.memberId));

  const { error } = await pushItem(manager, 'payment', {
    id: randomUUID(),
    customerId: customer.id,
    amountPaise: 1_500_000,
    mode: 'cash',
    date: '2026-11-01',
  });

  expect(error).toMatchObject({ code: 'MEMBER_REMOVED', details: { isSentForReview: true } });
});
