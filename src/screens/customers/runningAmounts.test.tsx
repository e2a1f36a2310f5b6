import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/support/interactions';
import { renderScreen, renderStackScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { buildDelivery, MEMBER_ID, NOW } from '../../../test/support/rowFactories';
import { CustomersScreen } from './CustomersScreen';
import { CustomerDetailScreen } from './detail/CustomerDetailScreen';

/** Renders the calendar with one delivery, on 8 November. */
function renderCalendar(customer, line = {}, responses = {}) {
  const rows = buildRoundRows([customer]);
  const deliveries = [buildDelivery(rows.subscriptions[0], { date: '2026-11-08', ...line })];
  return renderStackScreen(
    CustomerDetailScreen,
    { customerId: rows.customers[0].id, tab: 'deliveries' },
    { rows: { ...rows, deliveries }, member: { name: 'Ravi' }, responses },
  );
}

const unbilledLine = { productId: 'product-1', pricePaise: 4000, gstRatePercent: 0, qty: 24 };
const unbilledAmounts = {
  unbilledPaise: 96_000,
  unbilledMonths: [{ month: '2026-11', chargePaise: 0, lines: [unbilledLine] }],
};

it("shows the customer's running amount", async () => {
  await renderCalendar({ ...unbilledAmounts, balancePaise: -70_000 });

  expect(
    await screen.findByLabelText('Advance ₹700 · Not yet billed ₹960 · To pay ₹260'),
  ).toBeOnTheScreen();
});

it('shows an unbilled month in rupees without the server', async () => {
  await renderCalendar(unbilledAmounts);

  expect(await screen.findByLabelText('Month’s amount: ₹960')).toBeOnTheScreen();
});

it.each([
  ['manual', 'Marked by Ravi · 10 Nov, 06:00'],
  ['bulk', 'Marked with the rest by Ravi · 10 Nov, 06:00'],
  ['assumed', 'Counted as delivered without marking · 10 Nov, 06:00'],
])('describes a %s mark as "%s"', async (markSource, expectedText) => {
  await renderCalendar({}, { markSource });

  await pressButton(/\b8 Nov/);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('a billed day corrected to 0', () => {
  beforeEach(async () => {
    const correction = {
      previousQty: 1,
      deliveredQty: 0,
      amountPaise: -6000,
      createdBy: MEMBER_ID,
      createdAt: NOW,
    };
    await renderCalendar(
      { ...unbilledAmounts, lockedThroughDates: ['2026-11-08'] },
      { status: 'skipped', corrections: [correction] },
      {
        'GET /deliveries': { items: [], nextCursor: null },
        'GET /invoices': { items: [{ subtotalPaise: 48_000 }], nextCursor: null },
      },
    );
  });

  it('shows the correction with its amount', async () => {
    await pressButton(/\b8 Nov/);

    expect(await screen.findByLabelText('Cow milk: 1 L not delivered: -₹60')).toBeOnTheScreen();
  });

  it("lowers the month's amount", async () => {
    expect(await screen.findByLabelText('Month’s amount: ₹1,380')).toBeOnTheScreen();
  });
});

it('filters the advances that are three quarters used', async () => {
  const rows = buildRoundRows([
    { name: 'Exceeded', balancePaise: -70_000, unbilledPaise: 96_000 },
    { name: 'Low', balancePaise: -100_000, unbilledPaise: 75_000 },
    { name: 'Sufficient', balancePaise: -100_000, unbilledPaise: 74_900 },
    { name: 'Postpaid', unbilledPaise: 96_000 },
  ]);
  await renderScreen(<CustomersScreen />, { rows });

  await selectOption('Advance running out');

  const names = screen.getAllByText(/^(Exceeded|Low|Sufficient|Postpaid)$/);
  expect(names.map((name) => name.props.children).sort()).toEqual(['Exceeded', 'Low']);
});
