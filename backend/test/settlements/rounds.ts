import { randomUUID } from 'node:crypto';
import type { PayloadInput } from '../../src/domain/entities.ts';
import type { CountedLine } from '../../src/domain/settlement.ts';
import { createMember } from '../support/accounts.ts';
import { applyItem } from '../support/outbox.ts';
import { createStop, getBalances } from '../support/stops.ts';
import { pullRow } from '../support/sync.ts';
import type { TestServer } from '../support/testServer.ts';

export const DATE = '2026-11-01';

export type TestRound = Awaited<ReturnType<typeof createRound>>;
type SettlementOverrides = Partial<PayloadInput<'settlement'>> & { line?: Partial<CountedLine> };

/** One route with one staff member. 35 are due, and 100 are in stock. */
export async function createRound(
  server: TestServer,
  overrides: Parameters<typeof createStop>[1] = {},
) {
  const stop = await createStop(server, { subscription: { quantity: 35 }, ...overrides });
  const { owner, productId, routeId } = stop;
  if (overrides.product?.tracksStock !== false) {
    await applyItem(owner, 'stockMovement', {
      id: randomUUID(),
      productId,
      type: 'inward',
      qty: 100,
      date: DATE,
    });
  }
  return { ...stop, staff: await createMember(owner, { name: 'Ramesh', routeIds: [routeId] }) };
}

/** By default, the staff member loaded 40, delivered 35 and returned 4. */
export function buildSettlement(
  { owner, staff, routeId, productId }: TestRound,
  { line, ...overrides }: SettlementOverrides = {},
): PayloadInput<'settlement'> {
  return {
    memberId: staff.memberId,
    date: DATE,
    routeIds: [routeId],
    lines: [
      { productId, loadedQty: 40, returnedQty: 4, damagedQty: 0, seenDeliveredQty: 35, ...line },
    ],
    handedOverPaise: 0,
    seenCarriedPaise: 0,
    savedAt: owner.server.clock.getNow().toISOString(),
    ...overrides,
  };
}

export function closeRound(round: TestRound, overrides?: SettlementOverrides): Promise<void> {
  return applyItem(round.owner, 'settlement', buildSettlement(round, overrides));
}

export async function recordExpense(
  { owner }: TestRound,
  overrides: Partial<PayloadInput<'expense'>> = {},
) {
  const expense = {
    id: randomUUID(),
    category: 'fuel',
    amountPaise: 20_000,
    date: DATE,
    ...overrides,
  } as const;
  await applyItem(owner, 'expense', expense);
  return expense;
}

export async function getStockBalance({ owner }: TestRound) {
  return (await getBalances(owner)).stockBalance;
}

export async function getCarriedPaise({ owner, staff }: TestRound) {
  return (await pullRow(owner, 'cashBalances', staff.memberId))?.dailyBalances.at(-1)?.carriedPaise;
}
