import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../../test/support/interactions';
import { renderStackScreen } from '../../../../test/support/render';
import { buildCustomer, buildRoute } from '../../../../test/support/rowFactories';
import { QuickAddScreen } from './QuickAddScreen';

async function addCustomer(name) {
  await typeText('Name', name);
  await pressButton(/add next/);
}

it('starts on the first of several routes', async () => {
  const routes = [buildRoute({ name: 'Baner' }), buildRoute({ name: 'Kothrud' })];
  const app = await renderStackScreen(QuickAddScreen, undefined, { rows: { routes } });

  await addCustomer('Ravi');

  await screen.findByText('Ravi added');
  expect(await app.listQueuedItems()).toMatchObject([{ payload: { routeId: routes[0].id } }]);
});

it('keeps the building, and not the flat, for the next home', async () => {
  await renderStackScreen(QuickAddScreen, undefined);
  await pressButton('More options');
  await typeText('Flat', '502');
  await typeText('Building and wing', 'Shanti B');

  await addCustomer('Ravi');

  await screen.findByText('Ravi added');
  expect(screen.getByLabelText('Flat')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Building and wing')).toHaveDisplayValue('Shanti B');
});

it('keeps the typed text and saves nothing when a duplicate is declined', async () => {
  const app = await renderStackScreen(QuickAddScreen, undefined, {
    rows: { customers: [buildCustomer({ name: 'Ravi' })] },
  });

  await addCustomer('Ravi');
  await pressButton('Cancel');

  expect(await app.listQueuedItems()).toEqual([]);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ravi');
});
