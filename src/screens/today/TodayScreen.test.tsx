import { randomUUID } from 'node:crypto';

import { act, screen, waitFor } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { pressButton } from '../../../test/support/interactions';
import { pickDate, renderScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import {
  buildDelivery,
  buildMember,
  buildPayment,
  buildProduct,
  MEMBER_ID,
  TODAY,
} from '../../../test/support/rowFactories';
import { markStop } from '../../services/deliveries';
import { TodayScreen } from './TodayScreen';

async function renderToday(rows, options = {}) {
  const app = await renderScreen(<TodayScreen />, { rows, ...options });
  await screen.findAllByText('Route A');
  return app;
}

async function selectDate(device, date) {
  await pressButton(/^Date/);
  await pickDate(device, date);
}

describe('a new business', () => {
  it.each([
    ['Add product', 'ProductEditor'],
    ['Add route', 'RouteEditor'],
    ['Add customer', 'CustomerEditor'],
  ])('is prompted to "%s"', async (prompt, screenName) => {
    const { onNavigate } = await renderScreen(<TodayScreen />);

    await pressButton(new RegExp(prompt));

    expect(onNavigate.mock.lastCall[0].payload.name).toBe(screenName);
  });
});

describe('routes', () => {
  it('counts pending, done and skipped stops', async () => {
    const rows = buildRoundRows([{}, {}, {}, {}]);
    const [first, second] = rows.subscriptions;

    await renderToday({
      ...rows,
      deliveries: [buildDelivery(first), buildDelivery(second, { status: 'skipped' })],
    });

    expect(screen.getByRole('button', { name: /Route A/ })).toHaveTextContent(
      /2 pending1 done1 skipped/,
    );
  });

  it('counts a route again after one of its stops is marked', async () => {
    const rows = buildRoundRows([{}, {}]);
    const app = await renderToday(rows);
    const lines = [buildDelivery(rows.subscriptions[0], { status: 'pending' })];

    await act(() => app.run(markStop, { lines, status: 'skipped', skipReason: 'refused' }));

    await screen.findByText('1 skipped');
    expect(screen.getByText('1 pending')).toBeOnTheScreen();
  });

  it.each([
    { shifts: ['morning', 'evening'], cardCount: 2 },
    { shifts: ['evening', 'evening'], cardCount: 1 },
  ])('shows $cardCount card(s) for the shifts $shifts', async ({ shifts, cardCount }) => {
    const rows = buildRoundRows([{}, {}]);
    const subscriptions = rows.subscriptions.map((row, index) => ({
      ...row,
      shift: shifts[index],
    }));

    await renderToday({ ...rows, subscriptions });

    expect(screen.getAllByText('Route A')).toHaveLength(cardCount);
  });

  it("names the route's staff member", async () => {
    const rows = buildRoundRows();
    const staff = buildMember({ name: 'Ramesh', role: 'staff', phone: '9000000002' });
    rows.routes[0].assigneeMemberId = staff.id;

    await renderToday({ ...rows, members: [staff] });

    expect(await screen.findByText('Ramesh · 1 stop')).toBeOnTheScreen();
  });

  it('lists a customer without a route under "No route"', async () => {
    await renderToday(buildRoundRows([{ routeId: null }]));

    expect(screen.getByRole('button', { name: /No route/ })).toHaveTextContent(/1 pending/);
  });

  it('tells staff without a route to ask the owner', async () => {
    await renderScreen(<TodayScreen />, { member: { role: 'staff' } });

    expect(await screen.findByText('You have no route yet')).toBeOnTheScreen();
  });
});

describe('another date', () => {
  it('is unavailable offline, not pending, when the phone no longer stores it', async () => {
    const { device, server } = await renderToday(buildRoundRows());
    server.isReachable = false;

    await selectDate(device, '2026-11-02');

    expect(await screen.findByText('No internet')).toBeOnTheScreen();
    expect(screen.queryByText('1 pending')).not.toBeOnTheScreen();
  });

  it('gives way to the new date after midnight', async () => {
    const { device } = await renderToday(buildRoundRows());
    await selectDate(device, '2026-11-08');

    device.getNow.mockReturnValue(new Date('2026-11-11T05:00:00+05:30'));
    await act(async () => device.emitAppStateChange(true));

    expect(await screen.findByText('Wed, 11 Nov')).toBeOnTheScreen();
  });
});

describe('collections', () => {
  it('sums the dues without subtracting advances', async () => {
    await renderToday(buildRoundRows([{ balancePaise: 10_000_000 }, { balancePaise: -20_000 }]));

    expect(await screen.findByLabelText('Pending collection: ₹1,00,000')).toBeOnTheScreen();
  });

  it('opens Collect for staff who may see only the dues', async () => {
    const rows = buildRoundRows([{ balancePaise: 50_000 }]);
    const member = { role: 'staff', perms: ['view_dues'], routeIds: [rows.routes[0].id] };
    const { onNavigate } = await renderToday(rows, { member });

    await pressButton('Pending collection: ₹500');

    expect(onNavigate.mock.lastCall[0].payload.name).toBe('Collect');
  });

  it("counts the team's unreversed cash and cash deposits of today, as Cash collected does", async () => {
    const rows = buildRoundRows();
    const payments = [
      { amountPaise: 12_000 },
      { mode: 'upi' },
      { date: '2026-11-09' },
      { recordedBy: randomUUID() },
      { reversalReason: 'Typed twice' },
    ].map((overrides) => buildPayment({ customerId: rows.customers[0].id, ...overrides }));

    const depositEntries = ['cash', 'upi'].map((mode) => ({
      ...payments[0],
      id: randomUUID(),
      kind: 'received',
      mode,
      amountPaise: 30_000,
    }));

    await renderToday({ ...rows, payments, depositEntries });

    expect(await screen.findByLabelText('Cash today: ₹920')).toBeOnTheScreen();
  });
});

describe('earlier work', () => {
  it('counts the customers whose last month is not billed', async () => {
    const customers = ['2026-10', '2026-10', '2026-11'].map((month) => ({
      unbilledMonths: [{ month, chargePaise: 1000, lines: [] }],
    }));

    await renderToday(buildRoundRows(customers));

    expect(
      await screen.findByText('2 bills for October 2026 are ready to check.'),
    ).toBeOnTheScreen();
  });

  it('names the latest unmarked days, and opens the last', async () => {
    const dates = ['2026-10-30', '2026-11-05', '2026-11-06', '2026-11-08'];
    await renderToday(buildRoundRows(), {
      responses: { 'GET /deliveries/unmarked-dates': { dates } },
    });
    await screen.findByText('Stops not marked on 5 Nov, 6 Nov, 8 Nov and 1 earlier day');

    await pressButton('Open 8 Nov');

    expect(await screen.findByText('Sun, 8 Nov')).toBeOnTheScreen();
  });
});

it('names the holiday on a route that has no stops', async () => {
  const holiday = {
    id: randomUUID(),
    fromDate: TODAY,
    toDate: TODAY,
    routeId: null,
    productId: null,
    note: 'Diwali',
  };

  await renderToday({ ...buildRoundRows(), holidays: [holiday] });

  expect(await screen.findByText('Holiday: Diwali')).toBeOnTheScreen();
});

describe('the low-stock banner', () => {
  it.each([
    { stockBalance: 10, lowStockThreshold: 10, bannerCount: 1 },
    { stockBalance: 11, lowStockThreshold: 10, bannerCount: 0 },
    { stockBalance: -1, lowStockThreshold: 0, bannerCount: 1 },
    { stockBalance: 0, lowStockThreshold: 0, bannerCount: 1 },
    { stockBalance: -1, lowStockThreshold: null, bannerCount: 0 },
  ])(
    'count is $bannerCount at balance $stockBalance and threshold $lowStockThreshold',
    async ({ bannerCount, ...product }) => {
      await renderToday(buildRoundRows([{}], product));

      expect(screen.queryAllByText(/^Low stock: Cow milk/)).toHaveLength(bannerCount);
    },
  );

  it('is one line for several products, and opens their list', async () => {
    const rows = buildRoundRows([{}], { stockBalance: 2, lowStockThreshold: 5 });
    rows.products.push(buildProduct({ name: 'Curd', stockBalance: -1, lowStockThreshold: 0 }));
    await renderToday(rows);
    await screen.findByText('Low stock: 2 products');

    await pressButton('View');

    expect(screen.getByText('2 L left')).toBeOnTheScreen();
    expect(screen.getByText('Curd')).toBeOnTheScreen();
  });

  it("marks today's alert as read when it is hidden", async () => {
    const rows = buildRoundRows([{}], { stockBalance: -1, lowStockThreshold: 0 });
    const alert = {
      id: randomUUID(),
      productId: rows.products[0].id,
      kind: 'low_stock',
      date: TODAY,
      readBy: [],
    };
    const app = await renderToday({ ...rows, alerts: [alert] });

    await pressButton('View');
    await pressButton('Hide for today');

    await waitFor(() => expect(screen.queryByText(/^Low stock: Cow milk/)).not.toBeOnTheScreen());
    expect(await app.listRows('alerts')).toMatchObject([{ readBy: [MEMBER_ID] }]);
  });
});

describe('notifications', () => {
  it('registers the push token when the permission is granted', async () => {
    const { server } = await renderToday(buildRoundRows());

    await waitFor(() =>
      expect(server.requests).toContainEqual(
        expect.objectContaining({ body: { token: 'push-token', platform: 'android' } }),
      ),
    );
  });

  it('shows a notice after the permission is revoked in the system settings', async () => {
    const { device } = await renderToday(buildRoundRows());

    device.notifications.getPermission.mockResolvedValue('denied');
    await act(async () => device.emitAppStateChange(true));

    expect(await screen.findByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

describe('a format version mismatch', () => {
  async function failSync(app, code) {
    app.server.responses['GET /sync'] = new ErrorResponse(426, code);
    await act(() => app.sync().catch(() => undefined));
  }

  it.each([
    ['APP_UPDATE_REQUIRED', /^Update Pheri to sync/],
    ['SERVER_UPDATE_REQUIRED', /server needs an update/],
  ])('shows %s as a notice and in the sync tag', async (code, expectedMessage) => {
    await failSync(await renderToday(buildRoundRows()), code);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByText('Update needed')).toBeOnTheScreen();
  });

  it('is no longer shown after a sync succeeds', async () => {
    const app = await renderToday(buildRoundRows());
    await failSync(app, 'SERVER_UPDATE_REQUIRED');

    delete app.server.responses['GET /sync'];
    await act(() => app.sync());

    expect(screen.queryAllByText(/update/i)).toEqual([]);
  });
});
