import type { Delivery } from '@domain/delivery';
import type { Expense } from '@domain/expense';
import type { Settlement } from '@domain/settlement';

import {
  buildDelivery,
  buildMember,
  buildProduct,
  buildRoute,
  buildSubscription,
  NOW,
  TODAY,
} from '../../../test/support/rowFactories';
import { buildMemberRound, listMemberRounds, type SettlementDay } from './memberRounds';

const YESTERDAY = '2026-11-09';
const owner = buildMember();
const ramesh = buildMember({ id: 'ramesh', role: 'staff' });
const suresh = buildMember({ id: 'suresh', role: 'staff' });
const route = buildRoute({ assigneeMemberId: ramesh.id });
const milk = buildProduct();

function buildLine(quantity: number, overrides: Partial<Delivery> = {}) {
  const subscription = buildSubscription({ customerId: 'customer', productId: milk.id, quantity });
  const markedBy = overrides.status === 'pending' ? null : ramesh.id;
  return { ...buildDelivery(subscription, { markedBy, ...overrides }), routeId: route.id };
}

function buildSettlement(overrides: Partial<Settlement>): Settlement {
  const fields = {
    routeIds: [route.id],
    lines: [],
    handedOverPaise: 0,
    seenCarriedPaise: 0,
    isReversed: false,
    postingCount: 0,
  };
  return {
    id: 'settlement',
    memberId: ramesh.id,
    date: TODAY,
    shift: 'morning',
    savedAt: NOW,
    createdAt: NOW,
    ...fields,
    ...overrides,
  };
}

function buildExpense(overrides: Partial<Expense>): Expense {
  const fields = {
    amountPaise: 20_000,
    paidDate: TODAY,
    note: null,
    isReversed: false,
    createdAt: NOW,
  };
  return { id: 'expense', category: 'fuel', memberId: ramesh.id, ...fields, ...overrides };
}

function buildReceipt(amountPaise: number, date = TODAY) {
  return { memberId: ramesh.id, date, amountPaise };
}

function buildDay(overrides: Partial<SettlementDay>): SettlementDay {
  const entries = { lines: [], settlements: [], expenses: [], receipts: [], cashBalances: [] };
  const masterData = { members: [owner, ramesh, suresh], routes: [route], products: [milk] };
  return { date: TODAY, firstStoredDate: '2026-11-03', ...masterData, ...entries, ...overrides };
}

function buildRound(overrides: Partial<SettlementDay>) {
  return buildMemberRound(buildDay(overrides), ramesh, 'morning');
}

describe('goods', () => {
  it('are prefilled from the pick-list, with skipped lines returned', () => {
    const { goods } = buildRound({ lines: [buildLine(35), buildLine(5, { status: 'skipped' })] });

    expect(goods).toMatchObject([
      { loadedQty: 40, deliveredQty: 35, returnedQty: 5, damagedQty: 0 },
    ]);
  });

  it('of an unmarked stop are not prefilled as returned', () => {
    const round = buildRound({ lines: [buildLine(5, { status: 'pending' })] });

    expect(round).toMatchObject({
      unmarkedStopCount: 1,
      goods: [{ loadedQty: 5, returnedQty: 0 }],
    });
  });

  it.each([
    [
      'the assignee after Mark the rest',
      [buildLine(5, { markedBy: owner.id, markSource: 'bulk' })],
      [[ramesh.id, 5]],
    ],
    [
      'a substitute',
      [buildLine(2, { markedBy: suresh.id }), buildLine(3, { status: 'pending' })],
      [[suresh.id, 5]],
    ],
    ['an owner who tapped the route', [buildLine(5, { markedBy: owner.id })], [[owner.id, 5]]],
    [
      'two who shared a route',
      [buildLine(2), buildLine(3, { markedBy: suresh.id })],
      [
        [ramesh.id, 2],
        [suresh.id, 3],
      ],
    ],
    [
      'each shift',
      [buildLine(2), buildLine(3, { shift: 'evening' })],
      [
        [ramesh.id, 2],
        [ramesh.id, 3],
      ],
    ],
  ])('are listed for %s', (_, lines, expectedLoads) => {
    const rounds = listMemberRounds(buildDay({ lines }));

    expect(rounds.map(({ memberId, goods }) => [memberId, goods[0]?.loadedQty])).toEqual(
      expectedLoads,
    );
  });
});

describe('cash', () => {
  it('carries ₹3,520 − ₹200 − ₹3,000 to the next day', () => {
    const round = buildRound({
      receipts: [buildReceipt(352_000, YESTERDAY)],
      expenses: [buildExpense({ paidDate: YESTERDAY })],
      settlements: [buildSettlement({ date: YESTERDAY, handedOverPaise: 300_000 })],
    });

    expect(round).toMatchObject({ cash: { openingPaise: 32_000 }, handedOverPaise: 32_000 });
  });

  it('starts on the date of the first closing', () => {
    const { cash } = buildRound({ receipts: [buildReceipt(900, YESTERDAY), buildReceipt(50)] });

    expect(cash).toMatchObject({ openingPaise: 0, duePaise: 50 });
  });

  it("is not lowered by the member's salary", () => {
    expect(buildRound({ expenses: [buildExpense({ category: 'salary' })] }).cash.duePaise).toBe(0);
  });

  it("adds the phone's rows to the last balance before them", () => {
    const dailyBalances = [
      { date: '2026-10-01', carriedPaise: 7 },
      { date: '2026-10-20', carriedPaise: 32_000 },
      { date: '2026-11-03', carriedPaise: 32_500 },
    ];

    const { cash } = buildRound({
      cashBalances: [{ id: ramesh.id, dailyBalances }],
      receipts: [buildReceipt(500, '2026-11-03'), buildReceipt(40, YESTERDAY)],
    });

    expect(cash.openingPaise).toBe(32_540);
  });

  it("does not ask again for cash that a later day's closing received", () => {
    const round = buildRound({
      date: YESTERDAY,
      receipts: [buildReceipt(900, YESTERDAY)],
      settlements: [
        buildSettlement({ date: '2026-11-08' }),
        buildSettlement({ handedOverPaise: 900 }),
      ],
    });

    expect(round.handedOverPaise).toBe(0);
  });

  it('does not ask again for cash that the other shift received', () => {
    const round = buildRound({
      receipts: [buildReceipt(900)],
      settlements: [buildSettlement({ shift: 'evening', handedOverPaise: 600 })],
    });

    expect(round.handedOverPaise).toBe(300);
  });
});
