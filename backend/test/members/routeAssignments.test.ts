import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { members } from '../../src/db/schema/accounts.ts';
import { routes } from '../../src/db/schema/customers.ts';
import { createMember, createOwner } from '../support/accounts.ts';
import { createRoute } from '../support/factories.ts';
import { applyItem } from '../support/outbox.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function getRow(table, id) {
  const [row] = await server.database.select().from(table).where(eq(table.id, id));
  return row;
}

async function createAssignedRoute() {
  const owner = await createOwner(server);
  const route = await createRoute(owner);
  return { owner, route, staff: await createMember(owner, { routeIds: [route.id] }) };
}

it('makes the first member given a route its assignee, and the second a substitute', async () => {
  const { owner, route, staff } = await createAssignedRoute();

  await createMember(owner, { routeIds: [route.id] });

  expect((await getRow(routes, route.id)).assigneeMemberId).toBe(staff.memberId);
});

it.each([
  ['loses the route', (owner, path) => owner.patch(path, { routeIds: [] })],
  ['is removed', (owner, path) => owner.delete(path)],
])('clears the assignee when that member %s', async (_event, changeMember) => {
  const { owner, route, staff } = await createAssignedRoute();

  await changeMember(owner, `/members/${staff.memberId}`);

  expect((await getRow(routes, route.id)).assigneeMemberId).toBeNull();
});

it('refuses to give a member a deleted route', async () => {
  const { owner, staff } = await createAssignedRoute();
  const { id } = await createRoute(owner);
  await server.database.update(routes).set({ deletedDate: '2026-11-01' }).where(eq(routes.id, id));

  await owner.patch(`/members/${staff.memberId}`, { routeIds: [id] }).expect(404);
});

it('moves access from the previous assignee to the next', async () => {
  const { owner, route, staff } = await createAssignedRoute();
  const nextStaff = await createMember(owner);

  await applyItem(owner, 'route', { id: route.id, assigneeMemberId: nextStaff.memberId });

  expect((await getRow(members, staff.memberId)).routeIds).toEqual([]);
  expect((await getRow(members, nextStaff.memberId)).routeIds).toEqual([route.id]);
});

it.each([
  [{ routeIds: [] }, true],
  [{ perms: ['view_billing'] }, true],
  [{ role: 'manager' }, true],
  [{ name: 'Raju' }, false],
  [{ perms: ['collect_cash', 'mark_deliveries'] }, false],
])('answers the pull after %j with requiresFullSync %s', async (update, expected) => {
  const { owner, staff } = await createAssignedRoute();
  const { body: firstPull } = await staff.get('/sync');

  await owner.patch(`/members/${staff.memberId}`, update).expect(200);

  const { body } = await staff.get('/sync', { since: firstPull.cursor });
  expect(body.requiresFullSync).toBe(expected);
});
