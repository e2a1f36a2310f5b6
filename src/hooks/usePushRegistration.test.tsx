import { act } from '@testing-library/react-native';

import { ErrorResponse } from '../../dev/inMemoryServer';
import { renderWithProviders } from '../../test/support/render';
import { usePushRegistration } from './usePushRegistration';

function PushRegistration() {
  usePushRegistration();
  return null;
}

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
afterEach(() => jest.useRealTimers());

it('retries a failed registration without asking for the permission', async () => {
  const responses = { 'POST /devices': new ErrorResponse(503, 'SERVER_BUSY') };
  const { device } = await renderWithProviders(<PushRegistration />, { responses });

  await act(() => jest.advanceTimersByTimeAsync(61_000));

  expect(device.notifications.createChannel).toHaveBeenCalledTimes(2);
  expect(device.notifications.requestPermission).not.toHaveBeenCalled();
});
