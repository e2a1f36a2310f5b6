import { buildVersion } from '@domain/subscriptionVersion';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/interactions';
import { pickDate, renderStackScreen } from '../../../../test/support/render';
import { buildRoundRows } from '../../../../test/support/roundRows';
import { SubscriptionEditorScreen } from './SubscriptionEditorScreen';

it('previews a subscription that is not saved yet', async () => {
  const rows = buildRoundRows();

  await renderStackScreen(SubscriptionEditorScreen, { customerId: rows.customers[0].id }, { rows });

  expect(await screen.findByLabelText('11 Nov: 1 L')).toBeOnTheScreen();
});

it('refuses to repeat a planned change from a later date, and says how to move it', async () => {
  const rows = buildRoundRows();
  const subscription = { ...rows.subscriptions[0], startDate: '2026-11-01' };
  const version = buildVersion(subscription.id, '2026-11-25', { pattern: 'alternate' });
  const app = await renderStackScreen(
    SubscriptionEditorScreen,
    { customerId: subscription.customerId, subscriptionId: subscription.id },
    { rows: { ...rows, subscriptions: [subscription], subscriptionVersions: [version] } },
  );
  await pressButton(/^Changes apply from/);
  await pickDate(app.device, '2026-11-29');

  await pressButton('Save');

  expect(await screen.findByText(/^This is already the plan/)).toBeOnTheScreen();
  expect(app.onNavigate).not.toHaveBeenCalled();
});
