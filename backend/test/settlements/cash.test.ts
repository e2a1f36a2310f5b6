import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { listDates } from '../../src/domain/dates.ts';
import { PERMISSIONS } from '../../src/domain/permissions.ts';
import { createMember } from '../support/accounts.ts';
import { recordPayment } from '../support/factories.ts';
import { applyItem, pushItem } from '../support/outbox.ts';
import { pullPage, pullRows } from '../support/sync.ts';
import { setUpTestServer } from '../support/testServer.ts';
import { closeRound, createRound, DATE, getCarriedPaise, recordExpense } from './rounds.ts';

const server = setUpTestServer();

/** ₹3,520 collected, ₹200 spent on fuel and ₹3,000 handed over. */
async function createClosedRound() {
  const round = await createRound(server);
  const { staff, customerId } = round;
  const payment = await recordPayment(staff, { customerId, amountPaise: 352_000 });
  const expense = await recordExpense(round, { memberId: staff.memberId });
  await closeRound(round, { handedOverPaise: 300_000 });
  return { ...round, payment, expense };
}

type ClosedRound = Awaited<ReturnType<typeof createClosedRound>>;
type Action = (round: ClosedRound) => PromiseLike<unknown>;

describe('carried cash', () => {
  it('is ₹3,520 − ₹200 − ₹3,000', async () => {
    expect(await getCarriedPaise(await createClosedRound())).toBe(32_000);
  });

  it.each<[string, Action]>([
    ['a second closing', (round) => closeRound(round, { handedOverPaise: 300_000 })],
    [
      "the member's salary",
      (round) => recordExpense(round, { category: 'salary', memberId: round.staff.memberId }),
    ],
    ['an expense without a member', (round) => recordExpense(round)],
    [
      "the owner's cash",
      ({ owner, customerId }) => recordPayment(owner, { customerId, amountPaise: 100 }),
    ],
    [
      'cash from before the first closing',
      ({ staff, customerId }) =>
        recordPayment(staff, { customerId, amountPaise: 100, date: '2026-10-31' }),
    ],
  ])('ignores %s', async (_, runAction) => {
    const round = await createClosedRound();

    await runAction(round);

    expect(await getCarriedPaise(round)).toBe(32_000);
  });

  it.each<[string, number, Action]>([
    [
      'a payment',
      42_000,
      ({ staff, customerId }) => recordPayment(staff, { customerId, amountPaise: 10_000 }),
    ],
    [
      "a payment's reversal",
      -320_000,
      ({ owner, payment }) =>
        owner.post(`/payments/${payment.id}/reverse`, { reason: 'Wrong' }).expect(200),
    ],
    [
      "an expense's reversal",
      52_000,
      (round) => recordExpense(round, { ...round.expense, isReversed: true }),
    ],
    [
      "the evening's closing",
      2000,
      (round) => closeRound(round, { shift: 'evening', handedOverPaise: 30_000 }),
    ],
  ])('is pulled again after %s', async (_, carriedPaise, runAction) => {
    const round = await createClosedRound();
    const { cursor } = await pullPage(round.owner);

    await runAction(round);

    const { changes } = await pullPage(round.owner, { since: cursor });
    expect(changes.cashBalances).toMatchObject([{ dailyBalances: [{ date: DATE, carriedPaise }] }]);
  });

  it('has no balance once the only closing is reversed', async () => {
    const round = await createClosedRound();

    await closeRound(round, { isReversed: true });

    expect(await getCarriedPaise(round)).toBeUndefined();
  });

  it('counts the same receipts as Cash collected', async () => {
    const round = await createRound(server);
    const { owner, staff, customerId } = round;
    await owner.patch(`/members/${staff.memberId}`, { perms: ['manage_payments'] }).expect(200);
    await closeRound(round);
    await recordPayment(staff, { customerId, amountPaise: 500 });
    await recordPayment(staff, { customerId, amountPaise: 70, mode: 'upi' });
    await applyItem(staff, 'depositEntry', {
      id: randomUUID(),
      customerId,
      kind: 'received',
      amountPaise: 3000,
      date: DATE,
    });

    expect((await owner.get('/payments/cash-collected').expect(200)).body.totalPaise).toBe(3500);
    expect(await getCarriedPaise(round)).toBe(3500);
  });

  it("includes unclosed days, and one balance from before the phone's 7 days", async () => {
    const { owner, staff, customerId } = await createClosedRound();
    server.clock.setDate('2026-11-20');
    for (const date of listDates('2026-11-10', '2026-11-20')) {
      await recordPayment(staff, { customerId, amountPaise: 100, date });
    }

    const [balance] = await pullRows(owner, 'cashBalances');

    expect(balance?.dailyBalances[0]).toEqual({ date: '2026-11-12', carriedPaise: 32_300 });
  });
});

describe('an expense', () => {
  it('stays reversed when its first item is sent again', async () => {
    const round = await createRound(server);
    const expense = await recordExpense(round);
    await recordExpense(round, { ...expense, isReversed: true });

    await recordExpense(round, expense);

    expect(await pullRows(round.owner, 'expenses')).toMatchObject([{ isReversed: true }]);
  });

  it.each([
    [{ amountPaise: 1 }, 'VALIDATION_FAILED'],
    [{ id: randomUUID(), date: '2026-11-02' }, 'DATE_IN_FUTURE'],
    [{ id: randomUUID(), memberId: randomUUID() }, 'NOT_FOUND'],
  ])('is refused with %o', async (fields, code) => {
    const round = await createRound(server);
    const expense = await recordExpense(round);

    const { error } = await pushItem(round.owner, 'expense', { ...expense, ...fields });

    expect(error?.code).toBe(code);
  });

  it('reaches no member without manage_accounts, and neither does a closing', async () => {
    const round = await createClosedRound();
    const { owner, staff } = round;
    const perms = PERMISSIONS.filter((flag) => flag !== 'manage_accounts');
    const manager = await createMember(owner, { role: 'manager', perms });
    await recordExpense(round, {
      category: 'salary',
      amountPaise: 900_000,
      memberId: staff.memberId,
    });
    const secretPattern = /salary|fuel|:(900000|20000|300000|32000)\b/;

    expect(JSON.stringify(await pullPage(owner))).toMatch(secretPattern);
    expect(JSON.stringify(await pullPage(manager))).not.toMatch(secretPattern);
    expect(JSON.stringify(await pullPage(staff))).not.toMatch(secretPattern);
  });
});
