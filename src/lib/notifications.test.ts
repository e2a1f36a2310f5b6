import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import { notifications } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
}));

const library = jest.mocked(ExpoNotifications);

function createStatus(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as ExpoNotifications.NotificationPermissionsStatus;
}

beforeEach(() => jest.resetAllMocks());

it.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('maps granted $granted and canAskAgain $canAskAgain to $expected', async (row) => {
  library.getPermissionsAsync.mockResolvedValue(createStatus(row.granted, row.canAskAgain));

  expect(await notifications.getPermission()).toBe(row.expected);
});

it('reports a refused prompt as denied', async () => {
  library.requestPermissionsAsync.mockResolvedValue(createStatus(false, true));

  expect(await notifications.requestPermission('Stock alerts')).toBe('denied');
});

it('creates the channel before the prompt, on Android only', async () => {
  let channelIdsAtPrompt: string[] = [];
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelIdsAtPrompt = library.setNotificationChannelAsync.mock.calls.map(([id]) => id);
    return createStatus(true, true);
  });

  await notifications.requestPermission('Stock alerts');

  expect(channelIdsAtPrompt).toEqual(Platform.select({ android: ['stock-alerts'], ios: [] }));
});

it('creates the channel without a prompt', async () => {
  await notifications.createChannel('Stock alerts');

  expect(library.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['stock-alerts', { name: 'Stock alerts', importance: 6 }]],
      ios: [],
    }),
  );
  expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('has that channel as the default for pushes in the app config', () => {
  expect(appConfig.expo.plugins).toContainEqual([
    'expo-notifications',
    expect.objectContaining({ defaultChannel: 'stock-alerts' }),
  ]);
});

it('returns the native push token with its platform', async () => {
  library.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'token-1' });

  expect(await notifications.getPushToken()).toEqual({ token: 'token-1', platform: Platform.OS });
});
