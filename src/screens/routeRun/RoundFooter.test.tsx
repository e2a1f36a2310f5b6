import { waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { buildDelivery, TODAY } from '../../../test/support/rowFactories';
import { RoundFooter } from './RoundFooter';

it('marks a stop whose Undo is stored but not yet on screen', async () => {
  const rows = buildRoundRows([{}, {}]);
  const deliveries = rows.subscriptions.map((row) => buildDelivery(row, { status: 'pending' }));
  const staleStops = ['skipped', 'pending'].map((status, index) => ({
    customer: rows.customers[index],
    date: TODAY,
    status,
    requests: [],
    lines: [{ ...deliveries[index], status }],
  }));
  const app = await renderScreen(
    <RoundFooter stops={staleStops} customers={rows.customers} date={TODAY} />,
    { rows: { ...rows, deliveries } },
  );

  await pressButton('Mark the rest delivered');
  await pressButton('Mark delivered');

  await waitFor(async () =>
    expect(await app.listRows('deliveries')).toMatchObject([
      { status: 'delivered' },
      { status: 'delivered' },
    ]),
  );
});
