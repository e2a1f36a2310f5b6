import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderStackScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { buildDelivery } from '../../../test/support/rowFactories';
import { AdjustmentScreen } from './AdjustmentScreen';

it('does not prefill a second adjustment to undo the first', async () => {
  const rows = buildRoundRows();
  const delivery = buildDelivery(rows.subscriptions[0], { status: 'skipped' });
  const preview = {
    billedQty: 1,
    previousQty: 0,
    deliveredQty: 0,
    unitPricePaise: 6000,
    amountPaise: 0,
  };
  await renderStackScreen(
    AdjustmentScreen,
    { customerId: delivery.customerId, delivery },
    { rows, responses: { 'POST /adjustments/preview': preview } },
  );
  await screen.findByLabelText('Already corrected to: 0 L');

  await pressButton('Save');

  expect(await screen.findByText(/^It is already corrected to this/)).toBeOnTheScreen();
});
