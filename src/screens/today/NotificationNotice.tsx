import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { usePushRegistration } from '../../hooks';
import { useDevice } from '../../lib/DeviceContext';

export function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const { permission, requestPermission } = usePushRegistration();

  if (permission === 'undetermined') {
    return (
      <InlineNotice
        tone="info"
        icon="notifications-outline"
        message={t('today.notifications.offer')}
        action={{ label: t('today.notifications.turnOn'), onPress: () => void requestPermission() }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <InlineNotice
        tone="neutral"
        icon="notifications-off-outline"
        message={t('today.notifications.denied')}
        action={{
          label: t('today.notifications.openSettings'),
          onPress: () => void device.openAppSettings(),
        }}
      />
    );
  }
  return null;
}
