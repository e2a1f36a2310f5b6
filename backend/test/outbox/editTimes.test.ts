import { randomUUID } from 'node:crypto';
import { beforeEach, expect, it } from 'vitest';
import { latestEdits } from '../../src/db/schema/index.ts';
import { midnightJob } from '../../src/modules/rounds/index.ts';
import { signIn, type MemberClient } from '../support/accounts.ts';
import { pushItems, queueItems, type TestItem } from '../support/outbox.ts';
import { acceptAllItems } from '../support/reviews.ts';
import { uploadFile } from '../support/spreadsheets.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildEdit,
  createManagedStop,
  pushEdit,
  TODAY,
  type ManagedStop,
} from './competingEdits.ts';

const server = setUpTestServer();
let stop: ManagedStop;
let owner: MemberClient;
let manager: MemberClient;

beforeEach(async () => {
  stop = await createManagedStop(server);
  ({ owner, manager } = stop);
});

function buildRename(name: string): TestItem {
  return buildEdit('customer', { id: stop.customerId, name });
}

async function fetchName(): Promise<string | undefined> {
  return (await pullRows(owner, 'customers'))[0]?.name;
}

it('supersedes an edit that loses every field', async () => {
  await pushEdit(owner, '18:00', buildRename('Later'));

  expect(await pushEdit(manager, '09:00', buildRename('Earlier'))).toBe('superseded');
});

it('applies an edit over one that its phone had pulled, despite a slow clock', async () => {
  await pushEdit(owner, '18:00', buildRename('Pulled'));
  const push = await queueItems(manager, [
    { ...buildRename('Corrected'), madeAt: `${TODAY}T17:59:00+05:30` },
  ]);

  await push();

  expect(await fetchName()).toBe('Corrected');
});

it("applies a phone's own edits in order, although its clock was set back", async () => {
  await pushEdit(owner, '18:00', buildRename('First'));

  await pushEdit(owner, '17:59', buildRename('Second'));

  expect(await fetchName()).toBe('Second');
});

it("orders the edits of one member's two phones by time", async () => {
  const secondPhone = { ...owner, ...(await signIn(server, owner.phone)) };
  await pushEdit(owner, '18:00', buildRename('Later'));

  await pushEdit(secondPhone, '09:00', buildRename('Earlier'));

  expect(await fetchName()).toBe('Later');
});

it("clamps a time in the future to the server's", async () => {
  await pushEdit(manager, '23:00', buildRename('Fast clock'));
  server.clock.setDate(TODAY, '21:00');

  await pushEdit(owner, '20:30', buildRename('Later'));

  expect(await fetchName()).toBe('Later');
});

it('counts an edit without a time as made when it arrives', async () => {
  await pushEdit(owner, '18:00', buildRename('Earlier'));

  await pushItems(manager, [buildRename('Untimed')]);

  expect(await fetchName()).toBe('Untimed');
});

it('lets a refused edit overrule nothing', async () => {
  const id = stop.customerId;
  await pushEdit(owner, '18:00', buildEdit('customer', { id, name: 'No', routeId: randomUUID() }));

  await pushEdit(manager, '09:00', buildRename('Earlier'));

  expect(await fetchName()).toBe('Earlier');
});

it('counts an edit from Needs review as made when it is accepted', async () => {
  await owner.delete(`/members/${manager.memberId}`).expect(204);
  await pushEdit(owner, '18:00', buildRename('Later'));
  await pushEdit(manager, '09:00', buildRename('Accepted'));

  await acceptAllItems(owner);

  expect(await fetchName()).toBe('Accepted');
});

it('keeps an imported price over one that was entered earlier', async () => {
  await uploadFile(owner, '/imports/products', 'Item,Pack,Rate\nCow milk,1 L,70').expect(200);
  const price = { productId: stop.productId, effectiveFrom: TODAY, pricePaise: 6500 };

  await pushEdit(manager, '09:00', buildEdit('priceVersion', price));

  expect(await pullRows(owner, 'priceVersions')).toMatchObject([{ pricePaise: 7000 }]);
});

it.each([
  { date: '2027-01-30', expectedCount: 1 },
  { date: '2027-01-31', expectedCount: 0 },
])('on $date keeps $expectedCount record of an edit of 1 November', async (row) => {
  await server.database.delete(latestEdits);
  await pushEdit(owner, '18:00', buildRename('Later'));
  server.clock.setDate(row.date);

  await midnightJob.run(server.dependencies, undefined);

  expect(await server.database.$count(latestEdits)).toBe(row.expectedCount);
});
