import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, createOwner, type MemberClient } from '../support/accounts.ts';
import { createCustomer, createRoute } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { pullRow, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

async function createThreeStops() {
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner);
  const first = await createCustomer(owner, { routeId, name: 'A' });
  const second = await createCustomer(owner, { routeId, name: 'B' });
  const third = await createCustomer(owner, { routeId, name: 'C' });
  return { owner, routeId, first, second, third };
}

async function listStopNames(owner: MemberClient, routeId: string | null): Promise<string[]> {
  return (await pullRows(owner, 'customers'))
    .filter((customer) => customer.routeId === routeId)
    .sort((left, right) => left.sequence - right.sequence)
    .map((customer) => customer.name);
}

describe('stop order', () => {
  it('inserts a new customer after a neighbour', async () => {
    const { owner, routeId, first } = await createThreeStops();

    await createCustomer(owner, { routeId, name: 'New', afterCustomerId: first.id });

    expect(await listStopNames(owner, routeId)).toEqual(['A', 'New', 'B', 'C']);
  });

  it('moves a stop to the start when afterCustomerId is null', async () => {
    const { owner, routeId, third } = await createThreeStops();

    await applyItem(owner, 'customer', { id: third.id, afterCustomerId: null });

    expect(await listStopNames(owner, routeId)).toEqual(['C', 'A', 'B']);
  });

  it('appends a customer who joins from elsewhere', async () => {
    const { owner, routeId } = await createThreeStops();
    const { id } = await createCustomer(owner, { name: 'Moved' });

    await applyItem(owner, 'customer', { id, routeId });

    expect(await listStopNames(owner, routeId)).toEqual(['A', 'B', 'C', 'Moved']);
  });

  it('keeps a stop that the reordering phone had not received', async () => {
    const { owner, routeId, first, third } = await createThreeStops();

    await applyItem(owner, 'stopOrder', { routeId, customerIds: [third.id, first.id] });

    expect(await listStopNames(owner, routeId)).toEqual(['C', 'A', 'B']);
  });

  it("ignores another business's customers", async () => {
    const { owner, routeId } = await createThreeStops();
    const other = await createThreeStops();

    await applyItem(owner, 'stopOrder', { routeId, customerIds: [other.third.id, other.first.id] });

    expect(await listStopNames(other.owner, other.routeId)).toEqual(['A', 'B', 'C']);
  });
});

describe('deleting a route', () => {
  async function createDeletedRoute() {
    const { owner, routeId } = await createThreeStops();
    const staff = await createMember(owner, { routeIds: [routeId] });
    await createCustomer(owner, { name: 'Unrouted' });
    const dates = { fromDate: '2026-11-09', toDate: '2026-11-09' };
    await applyItem(owner, 'holiday', { id: randomUUID(), routeId, ...dates });
    await applyItem(owner, 'route', { id: routeId, isDeleted: true });
    return { owner, staff, routeId };
  }

  it('leaves its customers without a route, in their order', async () => {
    const { owner } = await createDeletedRoute();

    expect(await listStopNames(owner, null)).toEqual(['Unrouted', 'A', 'B', 'C']);
  });

  it('deletes its future holidays', async () => {
    const { owner } = await createDeletedRoute();

    expect(await pullRows(owner, 'holidays')).toEqual([]);
  });

  it("removes it from each member's routeIds", async () => {
    const { owner, staff } = await createDeletedRoute();

    expect(await pullRow(owner, 'members', staff.memberId)).toMatchObject({ routeIds: [] });
  });

  it('supersedes a later edit instead of creating the route again', async () => {
    const { owner, routeId } = await createDeletedRoute();

    const result = await pushItem(owner, 'route', { id: routeId, name: 'Renamed' });

    expect(result.status).toBe('superseded');
  });
});
