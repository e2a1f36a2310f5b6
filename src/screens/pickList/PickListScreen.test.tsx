import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderStackScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import {
  buildDelivery,
  buildPause,
  buildProduct,
  buildSubscription,
  TODAY,
} from '../../../test/support/rowFactories';
import { PickListScreen } from './PickListScreen';

function renderPickList(rows, params = { routeId: rows.routes[0].id }) {
  return renderStackScreen(PickListScreen, { date: TODAY, ...params }, { rows });
}

it('adds known extras to the expected quantities', async () => {
  const rows = buildRoundRows([{}, {}]);
  const extra = buildDelivery(rows.subscriptions[0], { status: 'pending', extraQty: 0.5 });

  await renderPickList({ ...rows, deliveries: [extra] });

  expect(await screen.findByText('2.5 L')).toBeOnTheScreen();
});

it('omits a paused subscription', async () => {
  const rows = buildRoundRows([{}, {}]);

  await renderPickList({
    ...rows,
    pauses: [buildPause({ subscriptionId: rows.subscriptions[0].id })],
  });

  expect(await screen.findByText('1 L')).toBeOnTheScreen();
});

it('totals every customer when no route is chosen', async () => {
  await renderPickList(buildRoundRows([{}, { routeId: null }]), {});

  expect(await screen.findByText('2 L')).toBeOnTheScreen();
});

it('totals one shift', async () => {
  const rows = buildRoundRows([{}, {}, {}]);
  rows.subscriptions[0].shift = 'evening';

  await renderPickList(rows, { shift: 'morning' });

  expect(await screen.findByText('2 L')).toBeOnTheScreen();
});

it('shares the totals as text, grouped by category', async () => {
  const rows = buildRoundRows([{}, {}]);
  const bread = buildProduct({ name: 'Bread', category: 'Bakery', unit: 'g', packSize: 400 });
  rows.products.push(bread);
  rows.subscriptions.push(
    buildSubscription({ customerId: rows.customers[0].id, productId: bread.id }),
  );
  const { device } = await renderPickList(rows);

  await pressButton('Share');

  await waitFor(() =>
    expect(device.shareText).toHaveBeenCalledWith(
      'Pick-list\nRoute A · Tue, 10 Nov\n\nBakery\n• Bread: 1 × 400 g\n\nMilk\n• Cow milk: 2 L',
    ),
  );
});

it('shares skipped stops apart from the totals', async () => {
  const rows = buildRoundRows([{}, {}, {}]);
  const skipped = buildDelivery(rows.subscriptions[0], { status: 'skipped' });
  const { device } = await renderPickList({ ...rows, deliveries: [skipped] });

  await pressButton('Share');

  await waitFor(() =>
    expect(device.shareText).toHaveBeenCalledWith(
      'Pick-list\nRoute A · Tue, 10 Nov\n\nMilk\n• Cow milk: 2 L\n\nSkipped, not in the totals\n• Cow milk: 1 L',
    ),
  );
});

it('shows a notice when sharing fails', async () => {
  const { device } = await renderPickList(buildRoundRows());
  device.shareText.mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(await screen.findByText('The list could not be shared. Try again.')).toBeOnTheScreen();
});

it('keeps a requested quantity after the regular quantity has changed', async () => {
  const rows = buildRoundRows();
  const line = buildDelivery(rows.subscriptions[0], {
    status: 'pending',
    extraQty: 2,
    requestedQty: 3,
  });
  rows.subscriptions[0].quantity = 2;

  await renderPickList({ ...rows, deliveries: [line] });

  expect(await screen.findByText('3 L')).toBeOnTheScreen();
});

it.each([
  { description: 'counts', toDate: TODAY, expectedText: '2 L' },
  { description: 'omits', toDate: '2026-11-09', expectedText: '1 L' },
])(
  '$description a customer whose last date on the route is $toDate',
  async ({ toDate, expectedText }) => {
    const rows = buildRoundRows([{}, { routeId: null }]);
    rows.customers[1].formerRoutes = [{ routeId: rows.routes[0].id, sequence: 2, toDate }];

    await renderPickList(rows);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
