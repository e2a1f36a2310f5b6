import { buildVersion } from '@domain/subscriptionVersion';
import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '../../../test/support/interactions';
import { pickDate, renderScreen } from '../../../test/support/render';
import {
  buildCustomer,
  buildDelivery,
  buildPause,
  buildProduct,
  buildSubscription,
} from '../../../test/support/rowFactories';
import { CustomerDetailsLoader } from '../shared/CustomerDetailsLoader';
import { SubscriptionsTab } from './SubscriptionsTab';

const customer = buildCustomer();
const product = buildProduct({ name: 'Cow milk' });
const subscription = buildSubscription({
  customerId: customer.id,
  productId: product.id,
  startDate: '2026-01-01',
});

function renderTab(rows) {
  return renderScreen(
    <CustomerDetailsLoader customerId={customer.id}>
      {(details) => <SubscriptionsTab details={details} header={<></>} />}
    </CustomerDetailsLoader>,
    {
      rows: { customers: [customer], products: [product], subscriptions: [subscription], ...rows },
    },
  );
}

it.each([
  ['11 Nov: 4 L', { date: '2026-11-11', status: 'pending', requestedQty: 4, deliveredQty: 0 }],
  ['10 Nov: 3 L', { extraQty: 2, deliveredQty: 3 }],
  ['10 Nov: Skipped', { status: 'skipped', deliveredQty: 0 }],
])('shows a stored line in the week as "%s"', async (expected, overrides) => {
  await renderTab({ deliveries: [buildDelivery(subscription, overrides)] });

  expect(await screen.findByLabelText(expected)).toBeOnTheScreen();
});

it('names the pack size of a planned product of the same name', async () => {
  const pouch = buildProduct({ name: 'Cow milk', unit: 'ml', packSize: 500 });
  await renderTab({
    products: [product, pouch],
    subscriptionVersions: [buildVersion(subscription.id, '2026-11-12', { productId: pouch.id })],
  });

  expect(await screen.findByText('Cow milk · 1 × 500 ml from 12 Nov')).toBeOnTheScreen();
  expect(screen.getByLabelText('12 Nov: 1 × 500 ml')).toBeOnTheScreen();
});

it('lists versions and pauses in date order', async () => {
  await renderTab({
    subscriptionVersions: [buildVersion(subscription.id, '2026-11-25', { quantity: 2 })],
    pauses: [buildPause({ subscriptionId: subscription.id, fromDate: '2026-11-20', toDate: null })],
  });

  const [first, second] = await screen.findAllByText(/from \d+ Nov/);

  expect(first).toHaveTextContent('Paused from 20 Nov');
  expect(second).toHaveTextContent('2 L from 25 Nov');
});

it('says that a pause from today leaves marked deliveries alone', async () => {
  await renderTab({ deliveries: [buildDelivery(subscription)] });
  await pressButton('Pause');
  expect(screen.queryByText(/already marked/)).toBeNull();

  await selectOption('Today');

  expect(screen.getByText(/already marked/)).toBeOnTheScreen();
});

it('reopens an ended subscription, with a warning about the past days', async () => {
  await renderTab({ subscriptions: [{ ...subscription, endDate: '2026-11-07' }] });
  await pressButton('Show ended (1)');
  await pressButton('Change');
  await pressButton('Remove');
  await screen.findByText('The days since 8 Nov will be due again.');

  await pressButton('Remove');

  expect(await screen.findByLabelText('10 Nov: 1 L')).toBeOnTheScreen();
});

it('warns when a later last day overlaps a newer subscription', async () => {
  const newer = buildSubscription({
    customerId: customer.id,
    productId: product.id,
    startDate: '2026-11-10',
  });
  const app = await renderTab({
    subscriptions: [{ ...subscription, endDate: '2026-11-07' }, newer],
  });
  await pressButton('Show ended (1)');
  await pressButton('Change');
  await pressButton('Edit');
  await pressButton(/^No deliveries from/);
  expect(screen.queryByText(/Both will be delivered/)).toBeNull();

  await pickDate(app.device, '2026-11-11');

  expect(await screen.findByText(/Both will be delivered/)).toBeOnTheScreen();
});

it.each([
  ['its product is inactive', '2026-11-07', { products: [{ ...product, active: false }] }],
  ['its customer is inactive', '2026-11-07', { customers: [{ ...customer, active: false }] }],
  ['it ended before the backdating limit', '2026-02-01', {}],
])('does not offer to reopen a subscription when %s', async (_name, endDate, rows) => {
  await renderTab({ ...rows, subscriptions: [{ ...subscription, endDate }] });

  await pressButton('Show ended (1)');

  expect(await screen.findByText(/^Ended/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Change' })).toBeNull();
});
