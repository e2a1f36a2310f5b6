import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import { buildCustomer, buildProduct, MEMBER_ID, TODAY } from '../../../test/support/rowFactories';
import { MonthWarnings } from '../billing/MonthWarnings';
import { NeedsReviewScreen } from './NeedsReviewScreen';

const milk = buildProduct();
const customer = buildCustomer({ canCount: 1 });

function buildItem(overrides = {}, line = {}) {
  const skip = {
    productId: milk.id,
    previousStatus: 'pending',
    previousQty: 0,
    recordedStatus: 'skipped',
    recordedQty: 0,
  };
  return {
    id: randomUUID(),
    entity: 'delivery',
    reason: 'MEMBER_REMOVED',
    customerId: randomUUID(),
    customerName: 'Asha Patil',
    memberId: 'ravi',
    memberName: 'Ravi',
    date: TODAY,
    amountPaise: 0,
    paymentMode: null,
    lines: [{ ...skip, ...line }],
    subject: {},
    isLocked: false,
    ...overrides,
  };
}

const cash = buildItem({ entity: 'payment', paymentMode: 'cash', amountPaise: 37_800, lines: [] });
const conflict = buildItem(
  { reason: 'MARK_CONFLICT' },
  { previousStatus: 'delivered', previousQty: 2, previousMemberName: 'Sunil' },
);

async function renderReviews(items, element = <NeedsReviewScreen />) {
  const decisionRoutes = items.flatMap(({ id }) =>
    ['accept', 'dismiss', 'reopen'].map((action) => [`POST /reviews/${id}/${action}`, { id }]),
  );
  const app = await renderScreen(element, {
    rows: { products: [milk], customers: [customer] },
    responses: {
      'GET /reviews': { items, nextCursor: null, pendingCount: items.length },
      'POST /reviews/accept': { decisions: [] },
      ...Object.fromEntries(decisionRoutes),
    },
  });
  const listDecisions = () =>
    app.server.requests.filter(({ route }) => route.startsWith('POST /reviews'));
  return { app, listDecisions };
}

it('shows a skip as a skip', async () => {
  await renderReviews([buildItem()]);

  expect(await screen.findByText('Cow milk · Skipped')).toBeOnTheScreen();
});

it("accepts all of one member's day, apart from conflicts", async () => {
  const mark = buildItem();
  const { listDecisions } = await renderReviews([
    mark,
    cash,
    conflict,
    buildItem({ date: '2026-11-09' }),
    buildItem({ memberId: 'sunil' }),
  ]);

  await pressButton('Accept all');
  await pressButton('Yes, accept');

  await screen.findByText('Accepted');
  expect(listDecisions()).toMatchObject([{ body: { ids: [mark.id, cash.id] } }]);
});

it('says so when Accept all leaves an item', async () => {
  const { app } = await renderReviews([buildItem(), cash]);
  app.server.responses['POST /reviews/accept'] = {
    decisions: [{ id: cash.id, status: 'pending', errorCode: 'RETURN_EXCEEDS_HELD' }],
  };

  await pressButton('Accept all');
  await pressButton('Yes, accept');

  expect(await screen.findByText('That is more than this customer has.')).toBeOnTheScreen();
});

it('says how many items Accept all booked when it leaves another', async () => {
  const mark = buildItem();
  const { app } = await renderReviews([mark, cash]);
  app.server.responses['POST /reviews/accept'] = {
    decisions: [
      { id: mark.id, status: 'accepted' },
      { id: cash.id, status: 'pending', errorCode: 'AMOUNT_EXCEEDS_DEPOSIT' },
    ],
  };

  await pressButton('Accept all');
  await pressButton('Yes, accept');

  expect(await screen.findByText(/^1 accepted. The others are still waiting/)).toBeOnTheScreen();
});

it('shows the count that a return exceeds, and the count that accepting it leaves', async () => {
  await renderReviews([
    buildItem({
      entity: 'returnableTxn',
      reason: 'RETURN_EXCEEDS_HELD',
      customerId: customer.id,
      lines: [],
      subject: { type: 'can', returned: 3 },
    }),
  ]);

  expect(
    await screen.findByText('Only 1 can is with this customer. Accepting makes their count -2.'),
  ).toBeOnTheScreen();
});

it("names the member's own return as theirs", async () => {
  const subject = { type: 'can', returned: 3 };
  const own = { memberId: MEMBER_ID, customerId: customer.id, lines: [], subject };
  await renderReviews([
    buildItem({ ...own, entity: 'returnableTxn', reason: 'RETURN_EXCEEDS_HELD' }),
  ]);

  expect(await screen.findByRole('heading', { name: 'You' })).toBeOnTheScreen();
  expect(screen.queryByText(/^From /)).toBeNull();
});

it('says that a reversal needs approval, and not that its sender lost access', async () => {
  await renderReviews([buildItem({ entity: 'paymentReversal', reason: 'FORBIDDEN', lines: [] })]);

  expect(await screen.findByText(/Reversing this payment needs your approval/)).toBeOnTheScreen();
});

describe('dismissing cash', () => {
  it('asks first', async () => {
    const { listDecisions } = await renderReviews([cash]);

    await pressButton('Dismiss');

    expect(await screen.findByText('Dismiss ₹378?')).toBeOnTheScreen();
    expect(listDecisions()).toEqual([]);
  });

  it('can be undone', async () => {
    const { listDecisions } = await renderReviews([cash]);
    await pressButton('Dismiss');
    await pressButton('Yes, dismiss');

    await pressButton('Undo');

    await waitFor(() => expect(screen.queryByText('Dismissed: Asha Patil')).not.toBeOnTheScreen());
    expect(listDecisions().at(-1).route).toBe(`POST /reviews/${cash.id}/reopen`);
  });
});

describe('a conflict', () => {
  it('shows both marks', async () => {
    await renderReviews([conflict]);

    expect(await screen.findByText('Cow milk 2 L · Delivered')).toBeOnTheScreen();
    expect(screen.getByText('Sunil (in your books now)')).toBeOnTheScreen();
    expect(screen.getByText('Cow milk · Skipped')).toBeOnTheScreen();
  });

  it.each([
    ['Keep this', 'dismiss'],
    ['Use this instead', 'accept'],
  ])('is settled by %s', async (buttonName, action) => {
    const { listDecisions } = await renderReviews([conflict]);

    await pressButton(buttonName);

    await screen.findByText('Saved');
    expect(listDecisions()).toMatchObject([{ route: `POST /reviews/${conflict.id}/${action}` }]);
  });
});

it('offers no Accept for a deleted customer', async () => {
  await renderReviews([{ ...cash, reason: 'NOT_FOUND', customerName: '' }]);

  await screen.findByText('Deleted customer');

  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

it("is named in Billing's warnings", async () => {
  const summary = { earlierUnbilledMonths: [], productsWithoutHsnCode: [] };

  await renderReviews([cash, conflict], <MonthWarnings summary={summary} onMarkRest={jest.fn()} />);

  expect(
    await screen.findByText('2 entries are waiting for review, and may change these bills.'),
  ).toBeOnTheScreen();
});
