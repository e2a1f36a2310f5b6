import type { NotificationPermission, Notifications } from '../../src/lib/device';
import { getPreviewSettings } from '../previewSettings';

const pushToken = `preview-${Math.random().toString(36).slice(2)}`;

async function getPermission(): Promise<NotificationPermission> {
  return getPreviewSettings().notificationPermission ?? 'granted';
}

export const notifications: Notifications = {
  getPermission,
  createChannel: async () => undefined,
  requestPermission: getPermission,
  getPushToken: async () => ({ token: pushToken, platform: 'android' }),
};
