import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { pressButton } from '../../../test/support/interactions';
import { renderWithProviders } from '../../../test/support/render';
import { CrashBoundary } from './CrashBoundary';

const RENDER_ERROR = new Error('render failed');
const Content = jest.fn();

function renderCrash() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  Content.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  return renderWithProviders(
    <CrashBoundary>
      <Content />
    </CrashBoundary>,
  );
}

it('reports a render error', async () => {
  const { device } = await renderCrash();

  expect(device.reportError).toHaveBeenCalledWith(RENDER_ERROR, { operation: 'render' });
});

it('mounts the app again on request', async () => {
  await renderCrash();
  Content.mockReturnValue(<Text>Recovered</Text>);

  await pressButton('Open Pheri again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
