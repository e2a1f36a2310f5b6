import { fireEventAsync, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { renderWithProviders } from '../../../test/support/render';
import { AppError } from '../../hooks';
import { QueryContent } from './QueryContent';

function renderQuery(query) {
  return renderWithProviders(
    <QueryContent query={query}>{(data) => <Text>{data}</Text>}</QueryContent>,
  );
}

it('shows a spinner until there is data', async () => {
  await renderQuery({ isFetching: true });

  expect(await screen.findByLabelText('Loading')).toBeVisible();
});

it.each([
  ['OFFLINE', 'No internet'],
  ['INTERNAL_ERROR', 'Could not load this'],
])('explains %s and offers a retry', async (code, title) => {
  const refetch = jest.fn();
  await renderQuery({ error: new AppError(code, 'failed'), refetch });

  await fireEventAsync.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(screen.getByText(title)).toBeVisible();
  expect(refetch).toHaveBeenCalledTimes(1);
});

it('keeps the data on screen when a refetch fails', async () => {
  await renderQuery({ data: 'Asha Patil', error: new AppError('OFFLINE', 'failed') });

  expect(await screen.findByText('Asha Patil')).toBeVisible();
});
