import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createMember, createOwner } from '../support/accounts.ts';
import { createCustomer, createRoute } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();
const openingValues = {
  openingBalancePaise: 150_000,
  depositPaise: 30_000,
  openingContainers: { can: 6 },
};

it('posts the opening balance, deposit and containers of a new customer', async () => {
  const owner = await createOwner(server);

  await createCustomer(owner, openingValues);

  expect(await pullRows(owner, 'customers')).toMatchObject([
    { balancePaise: 150_000, depositPaise: 30_000, canCount: 6 },
  ]);
});

it('ignores opening values for a stored customer', async () => {
  const owner = await createOwner(server);
  const { id } = await createCustomer(owner);

  await applyItem(owner, 'customer', { id, ...openingValues });

  expect(await pullRows(owner, 'customers')).toMatchObject([
    { balancePaise: 0, depositPaise: 0, canCount: 0 },
  ]);
});

it('keeps both edits when two members change different fields', async () => {
  const owner = await createOwner(server);
  const manager = await createMember(owner, { role: 'manager' });
  const { id } = await createCustomer(owner, { landmark: 'Near the temple' });

  await Promise.all([
    applyItem(owner, 'customer', { id, phone: '+91 98765 43210' }),
    applyItem(manager, 'customer', { id, landmark: null }),
  ]);

  expect(await pullRows(owner, 'customers')).toMatchObject([
    { name: 'Asha Patil', phone: '9876543210', landmark: null },
  ]);
});

it('creates a customer without a route when their route was deleted meanwhile', async () => {
  const owner = await createOwner(server);
  const { id: routeId } = await createRoute(owner);
  await applyItem(owner, 'route', { id: routeId, isDeleted: true });

  await createCustomer(owner, { routeId });

  expect(await pullRows(owner, 'customers')).toMatchObject([{ routeId: null }]);
});

describe('a member with only manage_customers and one route', () => {
  async function createScopedMember() {
    const owner = await createOwner(server);
    const { id: routeId } = await createRoute(owner);
    const member = await createMember(owner, { routeIds: [routeId], perms: ['manage_customers'] });
    return { owner, member, routeId, newCustomer: { id: randomUUID(), name: 'Meera', routeId } };
  }

  it('creates a customer with empty money fields', async () => {
    const { member, newCustomer } = await createScopedMember();
    const emptyFields = { openingBalancePaise: 0, depositPaise: 0, monthlyChargePaise: null };

    const result = await pushItem(member, 'customer', { ...newCustomer, ...emptyFields });

    expect(result.status).toBe('applied');
  });

  it.each(['openingBalancePaise', 'depositPaise', 'monthlyChargePaise'])(
    'cannot set %s',
    async (key) => {
      const { member, newCustomer } = await createScopedMember();

      const result = await pushItem(member, 'customer', { ...newCustomer, [key]: 100 });

      expect(result.error?.code).toBe('FORBIDDEN');
    },
  );

  it.each([
    [{ monthlyChargePaise: null }, 'FORBIDDEN'],
    [{ routeId: null }, 'ROUTE_NOT_ASSIGNED'],
  ])('cannot change a stored customer by %o', async (change, code) => {
    const { owner, member, routeId } = await createScopedMember();
    const { id } = await createCustomer(owner, { routeId, monthlyChargePaise: 1000 });

    expect((await pushItem(member, 'customer', { id, ...change })).error?.code).toBe(code);
  });

  it('cannot move a customer from elsewhere onto their route', async () => {
    const { owner, member, routeId } = await createScopedMember();
    const { id } = await createCustomer(owner);

    const result = await pushItem(member, 'customer', { id, routeId });

    expect(result.error?.code).toBe('ROUTE_NOT_ASSIGNED');
  });
});
