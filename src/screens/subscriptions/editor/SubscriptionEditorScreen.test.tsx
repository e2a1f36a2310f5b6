import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../../../test/support/interactions';
import { pickDate, renderStackScreen } from '../../../../test/support/render';
import { buildRoundRows } from '../../../../test/support/roundRows';
import { changeTerms } from '../../../services/subscriptions';
import { SubscriptionEditorScreen } from './SubscriptionEditorScreen';

/** Opens the editor of a running subscription, then stores `terms` from 25 November. */
async function renderEditorAndPlan(terms) {
  const rows = buildRoundRows();
  const subscription = { ...rows.subscriptions[0], startDate: '2026-11-01' };
  const { id: subscriptionId, customerId } = subscription;
  const app = await renderStackScreen(
    SubscriptionEditorScreen,
    { customerId, subscriptionId },
    { rows: { ...rows, subscriptions: [subscription] } },
  );
  await screen.findByText('Changes apply from');
  await act(() => app.run(changeTerms, { ...terms, subscriptionId, effectiveFrom: '2026-11-25' }));
  return app;
}

it('previews a subscription that is not saved yet', async () => {
  const rows = buildRoundRows();

  await renderStackScreen(SubscriptionEditorScreen, { customerId: rows.customers[0].id }, { rows });

  expect(await screen.findByLabelText('11 Nov: 1 L')).toBeOnTheScreen();
});

it('refuses to repeat a planned change from a later date, and says how to move it', async () => {
  const app = await renderEditorAndPlan({ pattern: 'alternate' });
  await pressButton(/^Changes apply from/);
  await pickDate(app.device, '2026-11-29');
  await screen.findByLabelText('30 Nov: No delivery');

  await pressButton('Save');

  expect(await screen.findByText(/^This is already the plan/)).toBeOnTheScreen();
  expect(app.onNavigate).not.toHaveBeenCalled();
});

it('replaces a quantity that was planned after the editor opened', async () => {
  const app = await renderEditorAndPlan({ quantity: 2 });
  await pressButton(/^Changes apply from/);
  await pickDate(app.device, '2026-11-25');
  await screen.findByLabelText('25 Nov: 2 L');

  await pressButton('Decrease Quantity');

  expect(await screen.findByLabelText('25 Nov: 1 L')).toBeOnTheScreen();
});

it('keeps an edited quantity when the date changes', async () => {
  const app = await renderEditorAndPlan({ quantity: 5 });
  await pressButton('Increase Quantity');

  await pressButton(/^Changes apply from/);
  await pickDate(app.device, '2026-11-25');

  expect(await screen.findByLabelText('25 Nov: 2 L')).toBeOnTheScreen();
});
