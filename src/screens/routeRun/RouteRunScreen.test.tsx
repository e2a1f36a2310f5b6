import { act, screen, waitFor } from '@testing-library/react-native';

import { ErrorResponse } from '../../../dev/inMemoryServer';
import { pressButton, selectOption, typeText } from '../../../test/support/interactions';
import { renderRouteRun } from '../../../test/support/renderRouteRun';
import { buildRoundRows } from '../../../test/support/roundRows';
import {
  buildDelivery,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../../test/support/rowFactories';
import { failStatements } from '../../../test/support/sqlStorage';
import { addOrder } from '../../services/deliveries';

function buildTwoProductRows() {
  const rows = buildRoundRows();
  const curd = buildProduct({ name: 'Curd', unit: 'kg' });
  const subscription = buildSubscription({ customerId: rows.customers[0].id, productId: curd.id });
  return {
    ...rows,
    products: [...rows.products, curd],
    subscriptions: [...rows.subscriptions, subscription],
  };
}

describe('marking', () => {
  it('queues one item for a stop with two products', async () => {
    const app = await renderRouteRun(buildTwoProductRows());

    await pressButton('Delivered');

    await screen.findByText('Delivered · 1 L Cow milk, 1 kg Curd');
    expect(await app.listQueuedItems()).toHaveLength(1);
  });

  it('queues a mark while the app needs an update', async () => {
    const app = await renderRouteRun(buildRoundRows());
    app.server.responses['GET /sync'] = new ErrorResponse(426, 'APP_UPDATE_REQUIRED');
    await act(() => app.sync().catch(() => undefined));

    await pressButton('Delivered');

    await screen.findByText('Delivered · 1 L Cow milk');
    expect(await app.listQueuedItems()).toHaveLength(1);
    expect(screen.getByText('Update needed')).toBeOnTheScreen();
  });

  it('confirms a mark with a haptic', async () => {
    const { device } = await renderRouteRun(buildRoundRows());

    await pressButton('Delivered');

    await screen.findByText('Delivered · 1 L Cow milk');
    expect(device.triggerHaptic.mock.calls).toEqual([['success']]);
  });

  it('records the reason for a skip', async () => {
    await renderRouteRun(buildRoundRows());

    await pressButton('Skipped');
    await pressButton('Refused');

    expect(await screen.findByText('Skipped · Refused')).toBeOnTheScreen();
  });

  it('returns a stop to pending on Undo', async () => {
    const rows = buildRoundRows();
    await renderRouteRun({ ...rows, deliveries: [buildDelivery(rows.subscriptions[0])] });

    await pressButton('Undo');

    expect(await screen.findByText('0 of 1 marked')).toBeOnTheScreen();
  });

  it('keeps a skipped line when the rest of the stop is delivered', async () => {
    const rows = buildTwoProductRows();
    await renderRouteRun({
      ...rows,
      deliveries: [buildDelivery(rows.subscriptions[0], { status: 'skipped' })],
    });

    await pressButton('Delivered');

    expect(await screen.findByText('Delivered · 1 kg Curd')).toBeOnTheScreen();
  });

  it('shows a mark as saving until it is committed', async () => {
    const { database } = await renderRouteRun(buildRoundRows());
    // A read that never ends holds the database, so the write cannot start.
    void database.read(() => new Promise(() => undefined));

    await pressButton('Delivered');

    expect(screen.getByText('Saving…')).toBeOnTheScreen();
  });

  it('reports a failed write and leaves the stop pending', async () => {
    const { device } = await renderRouteRun(buildRoundRows());
    failStatements(device.sqlStorage, /INSERT/);

    await pressButton('Delivered');

    expect(await screen.findByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Delivered' })).toBeOnTheScreen();
  });

  it('reopens the card after a failed skip', async () => {
    const { device } = await renderRouteRun(buildRoundRows());
    failStatements(device.sqlStorage, /INSERT/);

    await pressButton('Skipped');
    await pressButton('Customer away');

    expect(await screen.findByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Skipped' })).toBeOnTheScreen();
  });

  it.each([
    { reason: 'a future date', options: { params: { date: '2026-11-11' } } },
    { reason: 'a locked date', customer: { lockedThroughDates: [TODAY] } },
    {
      reason: 'a member without mark_deliveries',
      options: { member: { role: 'staff', perms: [] } },
    },
  ])('is not offered for $reason', async ({ customer = {}, options }) => {
    await renderRouteRun(buildRoundRows([customer]), options);

    expect(screen.queryByRole('button', { name: /delivered/i })).not.toBeOnTheScreen();
  });
});

describe('quantities', () => {
  it('adds one quantity step on +Extra', async () => {
    await renderRouteRun(buildRoundRows([{}], { quantityStep: 0.25 }));

    await pressButton('+Extra');

    expect(await screen.findByText('1 → 1.25 L')).toBeOnTheScreen();
  });

  it('changes only the chosen line of a stop with two products', async () => {
    await renderRouteRun(buildTwoProductRows());

    await pressButton('+Extra');
    await pressButton('Increase Curd');
    await pressButton('Delivered');

    expect(await screen.findByText('Delivered · 1 L Cow milk, 2 kg Curd')).toBeOnTheScreen();
  });

  it('refuses a quantity above 99', async () => {
    const rows = buildRoundRows();
    const app = await renderRouteRun({
      ...rows,
      subscriptions: [{ ...rows.subscriptions[0], quantity: 99 }],
    });

    await pressButton('+Extra');

    expect(await screen.findByText('The quantity can be at most 99')).toBeOnTheScreen();
    expect(await app.listQueuedItems()).toEqual([]);
  });
});

describe('the stop list', () => {
  it('finds a Devanagari name from Latin text', async () => {
    await renderRouteRun(buildRoundRows([{}, { name: 'राजेश तिवारी' }]));

    await pressButton('Search stops');
    await typeText('Search stops', 'rajesh');

    await waitFor(() => expect(screen.queryByText('Customer 1')).not.toBeOnTheScreen());
    expect(screen.getByText('राजेश तिवारी')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    const rows = buildRoundRows([{}, {}]);
    await renderRouteRun({ ...rows, deliveries: [buildDelivery(rows.subscriptions[1])] });

    await pressButton('Search stops');
    await pressButton('Show: All');
    await selectOption('Pending');

    expect(await screen.findByText(/^Customer \d/)).toHaveTextContent('Customer 1');
  });

  it('shows only the lines of the chosen shift', async () => {
    const rows = buildTwoProductRows();
    rows.subscriptions[1].shift = 'evening';

    await renderRouteRun(rows, { params: { shift: 'evening' } });

    expect(screen.getByText(/Curd|Cow milk/)).toHaveTextContent('Curd');
  });
});

describe('a round left open overnight', () => {
  async function advanceToNextMorning({ device }) {
    device.getNow.mockReturnValue(new Date('2026-11-11T05:00:00+05:30'));
    await act(async () => device.emitAppStateChange(true));
  }

  it("marks the new day's round", async () => {
    const rows = buildRoundRows();
    const app = await renderRouteRun({
      ...rows,
      deliveries: [buildDelivery(rows.subscriptions[0])],
    });
    await advanceToNextMorning(app);

    await pressButton('Delivered');

    await screen.findByText('1 of 1 marked');
    expect(await app.listQueuedItems()).toMatchObject([{ payload: { date: '2026-11-11' } }]);
  });

  it('stays on an earlier date that the user chose', async () => {
    const app = await renderRouteRun(buildRoundRows(), { params: { date: '2026-11-09' } });

    await advanceToNextMorning(app);

    expect(screen.getByRole('button', { name: 'Go to today' })).toBeOnTheScreen();
  });
});

it('marks only the morning line after an evening order is added to the morning round', async () => {
  const rows = buildRoundRows();
  const app = await renderRouteRun(rows);
  const { customerId, productId } = rows.subscriptions[0];
  await act(() =>
    app.run(addOrder, { customerId, productId, date: TODAY, quantity: 2, shift: 'evening' }),
  );
  await screen.findByText('Today · Morning');

  await pressButton('Delivered');

  await screen.findByText('Delivered · 1 L Cow milk');
  expect((await app.listQueuedItems()).at(-1).payload.lines).toMatchObject([{ shift: 'morning' }]);
});

it('undoes Mark the rest', async () => {
  await renderRouteRun(buildRoundRows([{}, {}]));
  await pressButton('Mark the rest delivered');
  await pressButton('Mark delivered');

  await pressButton('Undo "Mark the rest"');
  await pressButton('Yes, undo');

  expect(await screen.findByText('0 of 2 marked')).toBeOnTheScreen();
});

describe('the stop menu', () => {
  it('calls the customer', async () => {
    const { device } = await renderRouteRun(buildRoundRows([{ phone: '9876543210' }]));

    await pressButton('More actions');
    await pressButton('Call');

    expect(device.openUrl).toHaveBeenCalledWith('tel:+919876543210');
  });

  it('opens the UPI QR of a business that has a UPI id', async () => {
    const rows = buildRoundRows();
    const { onNavigate } = await renderRouteRun(rows, { business: { upiId: 'gokul@upi' } });

    await pressButton('More actions');
    await pressButton('Show UPI QR');

    expect(onNavigate.mock.lastCall[0].payload).toMatchObject({
      name: 'UpiQr',
      params: { customerId: rows.customers[0].id },
    });
  });
});
