import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderScreen } from '../../../test/support/render';
import { buildRoundRows } from '../../../test/support/roundRows';
import { TomorrowScreen } from './TomorrowScreen';

async function searchTomorrow(searchText: string): Promise<void> {
  const rows = buildRoundRows([{ name: 'Asha Patil' }, { name: 'Vijay More' }]);
  await renderScreen(<TomorrowScreen />, { rows });
  await userEvent.paste(screen.getByRole('searchbox'), searchText);
}

it('lists only the customers who match the search text', async () => {
  await searchTomorrow('पाटील');

  await screen.findByText('Asha Patil');

  expect(screen.queryByText('Vijay More')).toBeNull();
});

it('lists a change that was made in the search results once the search is cleared', async () => {
  await searchTomorrow('asha');
  await pressButton('None: Cow milk');
  await screen.findByText('1 L → None');

  await pressButton('Clear search');

  expect(await screen.findByText('1 change')).toBeOnTheScreen();
});
