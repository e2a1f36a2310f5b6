import { notificationAsync } from 'expo-haptics';

import { triggerHaptic } from './haptics';

jest.mock('expo-haptics');

it.each(['success', 'warning', 'error'] as const)('plays the %s feedback', (kind) => {
  jest.mocked(notificationAsync).mockResolvedValue();

  triggerHaptic(kind);

  expect(notificationAsync).toHaveBeenLastCalledWith(kind);
});
