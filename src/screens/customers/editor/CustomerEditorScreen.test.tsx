import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, selectOption, typeText } from '../../../../test/support/interactions';
import { renderStackScreen } from '../../../../test/support/render';
import { buildCustomer, buildProduct } from '../../../../test/support/rowFactories';
import { CustomerEditorScreen } from './CustomerEditorScreen';

async function saveAndGetPayload(app) {
  await pressButton('Save');
  await waitFor(() => expect(app.onNavigate).toHaveBeenCalled());
  const [item] = await app.listQueuedItems();
  return item.payload;
}

it('sends the opening advance, deposit and containers of a new customer', async () => {
  const app = await renderStackScreen(CustomerEditorScreen, undefined, {
    rows: { products: [buildProduct({ returnableType: 'can' })] },
  });

  await typeText('Name', 'Ravi Joshi');
  await pressButton('More options');
  await typeText('Opening balance', '250');
  await selectOption('Advance');
  await typeText('Deposit', '300');
  await typeText('Cans already with them', '6');

  expect(await saveAndGetPayload(app)).toMatchObject({
    openingBalancePaise: -25_000,
    depositPaise: 30_000,
    openingContainers: { can: 6 },
  });
});

it('does not revert a field that another phone changed while the form was open', async () => {
  const customer = buildCustomer({ depositPaise: 30_000 });
  const app = await renderStackScreen(
    CustomerEditorScreen,
    { customerId: customer.id },
    { rows: { customers: [customer] } },
  );
  await typeText('Landmark', 'Near the temple');

  app.server.sync.putRows({ customers: [{ ...customer, phone: '9876543210' }] });
  await act(() => app.sync());

  expect(await saveAndGetPayload(app)).toEqual({
    id: customer.id,
    landmark: 'Near the temple',
    actionDate: '2026-11-10',
  });
});

it('has no amount fields for a member who cannot manage payments', async () => {
  await renderStackScreen(CustomerEditorScreen, undefined, {
    member: { role: 'staff', perms: ['manage_customers'] },
  });

  await pressButton('More options');

  expect(screen.getByLabelText('Notes')).toBeVisible();
  expect(screen.queryByText('₹')).toBeNull();
});
