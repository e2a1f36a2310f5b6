import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../lib/DeviceContext';
import { useToast } from './useToast';

/** Opens a link in another app, and tells the user when none handles it. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();
  return useCallback(
    (url) => {
      device.openUrl(url).catch(() => showToast(t('errors.openUrlFailed'), 'danger'));
    },
    [device, showToast, t],
  );
}
