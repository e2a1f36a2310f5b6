import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationPermission, Notifications } from './device';

/** Equals `defaultChannel` of the expo-notifications plugin in app.json. */
const CHANNEL_ID = 'stock-alerts';

/** Without a handler, a push that arrives while the app is open is discarded. */
export function enableForegroundNotifications(): void {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });
}

function toPermission({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  // `status` is not used: Android 13 reports `denied` before the first request.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function createChannel(channelName: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: channelName,
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

export const notifications: Notifications = {
  createChannel,

  async getPermission() {
    return toPermission(await ExpoNotifications.getPermissionsAsync());
  },

  async requestPermission(channelName) {
    // Android 13 shows the permission prompt only once a channel exists.
    await createChannel(channelName);
    const { granted } = await ExpoNotifications.requestPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },

  async getPushToken() {
    const pushToken = await ExpoNotifications.getDevicePushTokenAsync();
    return { token: String(pushToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },
};
