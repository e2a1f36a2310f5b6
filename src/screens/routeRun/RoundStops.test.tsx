import { act, fireEventAsync, screen, within } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../test/support/interactions';
import { buildRoundRows } from '../../../test/support/roundRows';
import { renderRouteRun } from '../../../test/support/renderRouteRun';
import { buildDelivery, TODAY } from '../../../test/support/rowFactories';
import { failStatements } from '../../../test/support/sqlStorage';
import { recordPayment } from '../../services/ledger';

const getGroup = (name) => screen.getByLabelText(name);

function buildWingRows() {
  return buildRoundRows([
    { building: 'Om A', flat: '501' },
    { building: 'Om A', flat: '502' },
    { building: 'Om A', flat: '503' },
    { building: 'Om B', flat: '502' },
  ]);
}

describe('changes', () => {
  /** Customer 2 is paused today, and Customer 3 is new. */
  function buildChangedRows() {
    const rows = buildWingRows();
    rows.subscriptions[2].startDate = TODAY;
    const pause = {
      id: crypto.randomUUID(),
      subscriptionId: rows.subscriptions[1].id,
      fromDate: TODAY,
      toDate: null,
    };
    return { ...rows, pauses: [pause] };
  }

  it('keeps a paused home in its position, outside the total', async () => {
    await renderRouteRun(buildChangedRows());

    expect(screen.getAllByLabelText(/^Customer/)[1]).toHaveTextContent(/Customer 2.*No delivery/);
    expect(screen.getByText('0 of 3 marked')).toBeOnTheScreen();
  });

  it('shares the list as text', async () => {
    const { device } = await renderRouteRun(buildChangedRows());

    await pressButton('2 changes today');
    await pressButton('Share');

    expect(device.shareText.mock.lastCall[0].split('\n')).toEqual([
      '2 changes',
      'Route A · Tue, 10 Nov',
      '',
      '• 502, Om A · Customer 2: No delivery',
      '• 503, Om A · Customer 3: 1 L Cow milk (New)',
    ]);
  });

  it('does not count +Extra at the door', async () => {
    await renderRouteRun(buildRoundRows([{}]));
    await pressButton(/Extra/);
    await screen.findByText('1 change today');

    await pressButton('Delivered');

    await screen.findByText('1 of 1 marked');
    expect(screen.queryByText(/\d change/)).not.toBeOnTheScreen();
  });

  it('counts neither on the next day', async () => {
    await renderRouteRun(buildChangedRows(), { params: { date: '2026-11-11' } });

    expect(screen.getByText('No delivery')).toBeOnTheScreen();
    expect(screen.queryByText(/\d change/)).not.toBeOnTheScreen();
  });
});

describe('a building header', () => {
  async function renderWithSkippedFlat() {
    const rows = buildWingRows();
    return renderRouteRun({
      ...rows,
      deliveries: [buildDelivery(rows.subscriptions[1], { status: 'skipped' })],
    });
  }

  it('totals the pending lines of its building', async () => {
    await renderWithSkippedFlat();

    expect(getGroup('Om A')).toHaveTextContent(/Carry2 LCow milk/);
  });

  it('marks only the pending stops of its building', async () => {
    await renderWithSkippedFlat();

    await pressButton('All delivered');

    expect(await screen.findByText('2 delivered · 1 skipped')).toBeOnTheScreen();
    expect(screen.getByText('3 of 4 marked')).toBeOnTheScreen();
  });

  it('undoes its own mark and keeps the skip', async () => {
    await renderWithSkippedFlat();
    await pressButton('All delivered');

    await pressButton('Undo');

    expect(await screen.findByText('1 of 4 marked')).toBeOnTheScreen();
  });

  it('shows its marked stops when pressed', async () => {
    await renderWithSkippedFlat();
    await pressButton('All delivered');

    await pressButton(/2 delivered/);

    expect(screen.getAllByText('Delivered · 1 L Cow milk')).toHaveLength(2);
  });

  it('shows its stops as pending after a failed write', async () => {
    const { device } = await renderWithSkippedFlat();
    failStatements(device.sqlStorage, /INSERT/);

    await pressButton('All delivered');

    expect(await screen.findByText(/^Could not save on this phone/)).toBeOnTheScreen();
    expect(await screen.findByText('Customer 1')).toBeOnTheScreen();
  });
});

describe('a stop with an unanswered request for no delivery', () => {
  function renderWithRequest() {
    const rows = buildWingRows();
    const request = {
      id: crypto.randomUUID(),
      customerId: rows.customers[1].id,
      action: 'pause',
      fromDate: TODAY,
      date: TODAY,
      productId: null,
      shift: null,
      quantity: null,
      createdAt: '2026-11-09T15:00:00.000Z',
      status: 'pending',
    };
    const overlappingRequest = { ...request, id: crypto.randomUUID(), date: '2026-11-12' };
    return renderRouteRun({ ...rows, customerRequests: [request, overlappingRequest] });
  }

  it('shows overlapping requests once', async () => {
    await renderWithRequest();

    expect(screen.getAllByText(/^Asked, not answered/)).toHaveLength(1);
  });

  it('stays pending after Mark the rest', async () => {
    await renderWithRequest();
    await pressButton('Mark the rest delivered');
    expect(screen.getByText(/^1 stop asked for no delivery/)).toBeOnTheScreen();

    await pressButton('Mark delivered');

    expect(await screen.findByText('3 of 4 marked')).toBeOnTheScreen();
    expect(getGroup('Customer 2')).toHaveTextContent(/Asked, not answered/);
  });

  it("stays pending after its building's mark, which can be undone", async () => {
    await renderWithRequest();
    await pressButton('All delivered');
    await screen.findByText('2 of 4 marked');
    expect(screen.getByText(/^1 stop asked for no delivery/)).toBeOnTheScreen();

    await fireEventAsync.press(within(getGroup('Om A')).getByRole('button', { name: 'Undo' }));

    expect(await screen.findByText('0 of 4 marked')).toBeOnTheScreen();
  });
});

it('marks only the stops that match the search', async () => {
  const rows = buildWingRows();
  const app = await renderRouteRun(rows);
  await pressButton('Search stops');
  await typeText('Search stops', 'B-502');

  await pressButton('Mark these delivered');
  await pressButton('Mark delivered');

  await screen.findByText('1 of 4 marked');
  expect(await app.listQueuedItems()).toMatchObject([
    { payload: { customerId: rows.customers[3].id } },
  ]);
});

it("finds an order's customer by wing and flat", async () => {
  const flats = ['Om A', 'Om B'].flatMap((building) =>
    ['501', '502', '503', '504'].map((flat) => ({ building, flat })),
  );
  await renderRouteRun(buildRoundRows(flats));
  await fireEventAsync.press(screen.getAllByRole('button', { name: 'One-off order' }).at(-1));

  await typeText('Search', 'b 502');

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Customer 6/);
});

it('opens a compact row on a tap, and closes the open one', async () => {
  await renderRouteRun(buildWingRows());

  await pressButton(/Customer 3/);

  expect(screen.getAllByText('+Extra')).toEqual([
    within(getGroup('Customer 3')).getByText('+Extra'),
  ]);
});

it("shows the delivery instruction on open and compact stops, and not the owner's notes", async () => {
  await renderRouteRun(
    buildRoundRows(
      Array(2).fill({ deliveryInstruction: 'Do not ring the bell', notes: 'Pays late' }),
    ),
  );

  expect(screen.getAllByText('Do not ring the bell')).toHaveLength(2);
  expect(screen.queryByText(/Pays late/)).not.toBeOnTheScreen();
});

it("shows the day's cash and empties on a marked row", async () => {
  const rows = buildRoundRows([{ bottleCount: 2 }]);
  const app = await renderRouteRun({ ...rows, deliveries: [buildDelivery(rows.subscriptions[0])] });
  const payment = { customerId: rows.customers[0].id, amountPaise: 25_000, mode: 'cash' };
  for (const date of ['2026-11-09', TODAY])
    await act(() => app.run(recordPayment, { ...payment, date }));

  await pressButton('More actions');
  await pressButton('Record return');
  await pressButton('Save');

  expect(await screen.findByText('Cash ₹250 · 1 bottle back')).toBeOnTheScreen();
});

it('shows the empties that a delivery took back', async () => {
  await renderRouteRun(
    buildRoundRows([{ canCount: 4 }], { returnableType: 'can', exchangesContainers: true }),
  );

  await pressButton('Delivered');

  expect(await screen.findByText('1 can back')).toBeOnTheScreen();
});
