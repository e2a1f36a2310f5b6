import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { describe, expect, it, vi } from 'vitest';
import { runBusinessRead } from '../../src/db/transactions.ts';
import { calculateShortQty } from '../../src/domain/settlement.ts';
import { buildRoundLosses } from '../../src/modules/rounds/settlementRepository.ts';
import { createMember } from '../support/accounts.ts';
import { billMonth } from '../support/billing.ts';
import { buildMark, createRoute, createSubscription, markDelivery } from '../support/factories.ts';
import { applyItem, applyItems, pushItem } from '../support/outbox.ts';
import { pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import {
  buildSettlement,
  closeRound,
  createRound,
  DATE,
  getStockBalance,
  type TestRound,
} from './rounds.ts';

const server = setUpTestServer();

async function createDeliveredRound(overrides?: Parameters<typeof createRound>[1]) {
  const round = await createRound(server, overrides);
  await markDelivery(round.staff, round.subscription);
  return round;
}

/** Of the staff member's morning. */
async function getResult(round: TestRound) {
  const settlements = await pullRows(round.owner, 'settlements');
  const settlement = settlements.find(
    ({ memberId, shift }) => memberId === round.staff.memberId && shift === 'morning',
  );
  return {
    shortQty: settlement?.lines.map(calculateShortQty)[0],
    stockBalance: await getStockBalance(round),
  };
}

describe('closing a round', () => {
  it.each([
    [{ returnedQty: 4 }, { shortQty: 1, stockBalance: 64 }],
    [{ returnedQty: 5 }, { shortQty: 0, stockBalance: 65 }],
    [
      { returnedQty: 2, damagedQty: 2.5 },
      { shortQty: 0.5, stockBalance: 62 },
    ],
    [{ returnedQty: 7 }, { shortQty: -2, stockBalance: 65 }],
    [{ seenDeliveredQty: 0 }, { shortQty: 1, stockBalance: 64 }],
  ])('with 40 loaded, 35 delivered and %o gives %o', async (line, expected) => {
    const round = await createDeliveredRound();

    await closeRound(round, { line });

    expect(await getResult(round)).toEqual(expected);
  });

  it('counts once from two phones', async () => {
    const round = await createDeliveredRound();
    const accountant = await createMember(round.owner, {
      role: 'manager',
      perms: ['manage_accounts'],
    });

    await closeRound(round);
    await applyItem(accountant, 'settlement', buildSettlement(round));

    expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance: 64 });
  });

  it('keeps the later count when an earlier one arrives after it', async () => {
    const round = await createDeliveredRound();
    await closeRound(round);

    const earlier = buildSettlement(round, {
      savedAt: `${DATE}T05:00:00+05:30`,
      line: { returnedQty: 0 },
    });

    expect(await pushItem(round.owner, 'settlement', earlier)).toMatchObject({
      status: 'superseded',
    });
  });

  it('returns its losses to stock when it is reversed', async () => {
    const round = await createDeliveredRound();
    const line = { returnedQty: 2, damagedQty: 2 };
    await closeRound(round, { line });

    await closeRound(round, { line, isReversed: true });

    expect(await getStockBalance(round)).toBe(65);
  });

  it('reports the losses of a product whose stock is not counted', async () => {
    const round = await createDeliveredRound({ product: { tracksStock: false } });
    await closeRound(round, { line: { returnedQty: 2, damagedQty: 2 } });

    const { rows } = await runBusinessRead(server.dependencies, round.owner.businessId, (context) =>
      context.transaction.execute(buildRoundLosses(context, { fromDate: DATE, toDate: DATE })),
    );

    expect(rows.map((row) => [Number(row.wasted_qty), Number(row.short_qty)])).toEqual([[2, 1]]);
    expect(await getStockBalance(round)).toBe(0);
  });
});

describe('after the closing', () => {
  it('a mark in the same batch lowers the short quantity', async () => {
    const round = await createRound(server);

    await applyItems(round.owner, [
      { entity: 'settlement', payload: buildSettlement(round, { line: { seenDeliveredQty: 0 } }) },
      { entity: 'delivery', payload: buildMark(round.owner, round.subscription) },
    ]);

    expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance: 64 });
  });

  it('a mark that is sent twice lowers it once', async () => {
    const round = await createRound(server);
    await closeRound(round, { line: { seenDeliveredQty: 0 } });

    await markDelivery(round.staff, round.subscription);
    await markDelivery(round.staff, round.subscription);

    expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance: 64 });
  });

  it('an Undo raises it', async () => {
    const round = await createDeliveredRound();
    await closeRound(round);

    await markDelivery(round.staff, round.subscription, { status: 'pending' });

    expect(await getResult(round)).toEqual({ shortQty: 36, stockBalance: 64 });
  });

  it('a correction after the bill clears it', async () => {
    const round = await createDeliveredRound();
    const { owner, staff, subscription } = round;
    await closeRound(round);
    await billMonth(owner, '2026-11');
    server.clock.setDate('2026-11-02');
    await pushItem(staff, 'delivery', buildMark(staff, subscription, { date: DATE, extraQty: 1 }));

    await owner.post(`/reviews/${(await owner.get('/reviews')).body.items[0].id}/accept`);

    expect(await getResult(round)).toEqual({ shortQty: 0, stockBalance: 64 });
  });

  it('a mark of the next day runs no statement on settlements', async () => {
    const round = await createDeliveredRound();
    await closeRound(round);
    server.clock.setDate('2026-11-02');
    const querySpy = vi.spyOn(pg.Client.prototype, 'query');

    await markDelivery(round.staff, round.subscription);

    const statements = JSON.stringify(querySpy.mock.calls.map(([query]) => query));
    querySpy.mockRestore();
    expect(statements).toContain('deliveries');
    expect(statements).not.toMatch(/settlements|cash_balances/);
  });
});

describe('delivered goods', () => {
  it.each(['bulk', 'manual'] as const)(
    "include the owner's %s marks on the route",
    async (markSource) => {
      const round = await createRound(server);
      await markDelivery(round.owner, round.subscription, { markSource });

      await closeRound(round);

      expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance: 64 });
    },
  );

  it("exclude a substitute's marks on the route", async () => {
    const round = await createDeliveredRound();
    const { owner, routeId, customerId, productId } = round;
    const substitute = await createMember(owner, { routeIds: [routeId] });
    await markDelivery(
      substitute,
      await createSubscription(owner, { customerId, productId, quantity: 10 }),
    );

    await closeRound(round);

    expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance: 54 });
  });

  it('exclude the other shift', async () => {
    const round = await createDeliveredRound();
    const { owner, staff, customerId, productId } = round;
    await closeRound(round);

    await markDelivery(
      staff,
      await createSubscription(owner, { customerId, productId, quantity: 10, shift: 'evening' }),
    );

    expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance: 54 });
  });

  it('stay with the route that a customer leaves later that day', async () => {
    const round = await createRound(server);
    const { owner, subscription, customerId } = round;
    await markDelivery(owner, subscription, { markSource: 'bulk' });
    await closeRound(round);

    await applyItem(owner, 'customer', { id: customerId, routeId: (await createRoute(owner)).id });

    expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance: 64 });
  });
});

describe('an assumed route', () => {
  async function createClosedRound() {
    const round = await createRound(server, { route: { assumeDelivered: true } });
    await closeRound(round);
    return round;
  }

  it.each([
    [DATE, 99],
    ['2026-11-02', 64],
  ])('is 1 short on %s', async (date, stockBalance) => {
    const round = await createClosedRound();

    server.clock.setDate(date);

    expect(await getResult(round)).toEqual({ shortQty: 1, stockBalance });
  });

  it('counts nothing for a paused line that had a quantity', async () => {
    const round = await createClosedRound();
    const { owner, subscription } = round;
    await markDelivery(owner, subscription, { status: undefined, extraQty: 1 });

    await applyItem(owner, 'pause', {
      id: randomUUID(),
      subscriptionId: subscription.id,
      fromDate: DATE,
    });

    expect(await getResult(round)).toEqual({ shortQty: 36, stockBalance: 64 });
  });

  it('follows a skip that syncs later', async () => {
    const round = await createClosedRound();

    await markDelivery(round.staff, round.subscription, { status: 'skipped' });

    expect(await getResult(round)).toEqual({ shortQty: 36, stockBalance: 64 });
  });
});
