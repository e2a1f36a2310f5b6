import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotificationPermission } from '../lib/device';
import { useDevice } from '../lib/DeviceContext';
import { useApi } from './useRuntime';

interface PushRegistration {
  /** Undefined until the system has answered. */
  permission: NotificationPermission | undefined;
  requestPermission: () => Promise<void>;
}

const RETRY_DELAY_MS = 60_000;

/** Tracks the notification permission, and registers the phone for pushes once it is granted. */
export function usePushRegistration(): PushRegistration {
  const { t } = useTranslation();
  const api = useApi();
  const { notifications, addAppStateListener } = useDevice();
  const [permission, setPermission] = useState<NotificationPermission>();
  const channelName = t('today.notifications.channelName');

  useEffect(() => {
    const readPermission = (): void => void notifications.getPermission().then(setPermission);
    readPermission();
    // The user may have changed the permission in the system settings.
    return addAppStateListener((isForeground) => isForeground && readPermission());
  }, [notifications, addAppStateListener]);

  useQuery({
    queryKey: ['pushToken'],
    queryFn: async () => {
      // Android 12 and earlier grant the permission unasked, so the channel may not exist yet.
      await notifications.createChannel(channelName);
      const pushToken = await notifications.getPushToken();
      await api.post('/devices', { body: pushToken });
      return pushToken;
    },
    enabled: permission === 'granted',
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.data === undefined && RETRY_DELAY_MS,
  });

  return {
    permission,
    requestPermission: async () =>
      setPermission(await notifications.requestPermission(channelName)),
  };
}
