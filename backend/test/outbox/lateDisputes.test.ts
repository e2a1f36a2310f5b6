import { describe, expect, it } from 'vitest';
import { createMember } from '../support/accounts.ts';
import { billMonth, getBalancePaise, listInvoices, voidInvoice } from '../support/billing.ts';
import { buildMark, markDelivery } from '../support/factories.ts';
import { pushItem } from '../support/outbox.ts';
import { createStaffedStop, decideItems, fetchReviewItems } from '../support/reviews.ts';
import { setUpTestServer } from '../support/testServer.ts';

const server = setUpTestServer();

type Step = 'ravi' | 'sunil' | 'bill';

/** The owner marked the rest at 1 L for ₹60. Ravi then tapped 2 L, and Sunil, later, `laterQty`. */
async function runSteps(steps: readonly Step[], laterQty: number) {
  const { owner, staff, routeId, subscription, customerId } = await createStaffedStop(server);
  const sunil = await createMember(owner, { name: 'Sunil', routeIds: [routeId] });
  await markDelivery(owner, subscription, { markSource: 'bulk' });
  const buildTap = (time: string, quantity: number) =>
    buildMark(owner, subscription, {
      markedAt: `2026-11-01T${time}:00+05:30`,
      extraQty: quantity - 1,
      seenMarkId: null,
    });
  const actions = {
    ravi: () => pushItem(staff, 'delivery', buildTap('05:10', 2)),
    sunil: () => pushItem(sunil, 'delivery', buildTap('05:20', laterQty)),
    bill: () => billMonth(owner),
  };
  for (const step of steps) await actions[step]();

  /** Takes the cards of `memberName`, and dismisses the others. Returns the balance. */
  async function chooseMark(memberName: string): Promise<number> {
    const items = await fetchReviewItems(owner);
    await decideItems(
      owner,
      items.filter((item) => item.memberName === memberName),
      'accept',
    );
    await decideItems(owner, await fetchReviewItems(owner), 'dismiss');
    expect(await fetchReviewItems(owner)).toEqual([]);
    return getBalancePaise(owner, customerId);
  }

  const cards = (await fetchReviewItems(owner)).map(
    ({ reason, memberName, lines: [line] }) =>
      `${reason}: ${memberName} ${line?.recordedQty}, ${line?.previousMemberId === owner.memberId ? 'owner' : line?.previousMemberName} ${line?.previousQty}`,
  );
  return { owner, cards: cards.sort(), chooseMark };
}

const LATE_CARDS = ['PERIOD_LOCKED: Ravi 2, owner 1', 'PERIOD_LOCKED: Sunil 3, owner 1'];

describe.each<[steps: Step[], laterQty: number, expectedCards: string[]]>([
  [['bill', 'ravi', 'sunil'], 1, ['MARK_CONFLICT: Ravi 2, Sunil 1']],
  [['bill', 'sunil', 'ravi'], 1, ['MARK_CONFLICT: Ravi 2, Sunil 1']],
  [['bill', 'ravi', 'sunil'], 3, LATE_CARDS],
  [['bill', 'sunil', 'ravi'], 3, LATE_CARDS],
  [['ravi', 'sunil', 'bill'], 3, ['MARK_CONFLICT: Ravi 2, Sunil 3']],
  [['sunil', 'bill', 'ravi'], 3, ['MARK_CONFLICT: Ravi 2, Sunil 3']],
  [['ravi', 'bill', 'sunil'], 3, ['PERIOD_LOCKED: Sunil 3, Ravi 2']],
])('in the order %j, with a later tap of %i L', (steps, laterQty, expectedCards) => {
  it('shows both taps', async () => {
    expect((await runSteps(steps, laterQty)).cards).toEqual(expectedCards);
  });

  it.each([
    ['Ravi', 12_000],
    ['Sunil', laterQty * 6000],
  ])("charges %s's quantity if the owner chooses it", async (memberName, balancePaise) => {
    const { chooseMark } = await runSteps(steps, laterQty);

    expect(await chooseMark(memberName)).toBe(balancePaise);
  });
});

it('shows the earlier late tap as one conflict after a void, once the later one is accepted', async () => {
  const { owner } = await runSteps(['bill', 'ravi', 'sunil'], 3);
  const [invoice] = await listInvoices(owner);
  await voidInvoice(owner, invoice.id);
  const laterCards = (await fetchReviewItems(owner)).filter((item) => item.memberName === 'Sunil');
  await decideItems(owner, laterCards, 'accept');

  const cards = await fetchReviewItems(owner);
  await decideItems(owner, cards, 'accept');

  expect(cards).toMatchObject([
    { reason: 'MARK_CONFLICT', memberName: 'Ravi', amountPaise: -6000 },
  ]);
  expect(await fetchReviewItems(owner)).toEqual([]);
  expect((await billMonth(owner)).subtotalPaise).toBe(12_000);
});
