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

it('takes the name and the chosen mobile number from a contact', async () => {
  const app = await renderStackScreen(CustomerEditorScreen, undefined);
  app.device.pickContact.mockResolvedValue({
    name: 'Ravi Joshi',
    phoneNumbers: ['020 2000 0001', '+91 98765 43210', '91234 56780'],
  });

  await pressButton('Pick from contacts');
  await selectOption('9123456780');

  expect(await saveAndGetPayload(app)).toMatchObject({ name: 'Ravi Joshi', phone: '9123456780' });
});

it('offers the settings when contacts are denied', async () => {
  const app = await renderStackScreen(CustomerEditorScreen, undefined);
  app.device.pickContact.mockResolvedValue('denied');

  await pressButton('Pick from contacts');
  await pressButton('Open settings');

  expect(app.device.openAppSettings).toHaveBeenCalled();
});

it('adds a duplicate only once that is confirmed', async () => {
  const app = await renderStackScreen(CustomerEditorScreen, undefined, {
    rows: { customers: [buildCustomer({ name: 'Ravi Joshi' })] },
  });
  await typeText('Name', 'ravi joshi');

  await pressButton('Save');
  await screen.findByText('Already a customer?');
  expect(await app.listQueuedItems()).toEqual([]);
  await pressButton('Add as another customer');

  await waitFor(async () => expect(await app.listQueuedItems()).toHaveLength(1));
});
