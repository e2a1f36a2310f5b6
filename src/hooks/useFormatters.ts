import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '../i18n/formatters';
import { translateError } from '../i18n/translateError';
import { useDevice } from '../lib/DeviceContext';

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const device = useDevice();
  return useMemo(() => createFormatters(t, () => device.getNow()), [t, device]);
}

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => translateError(t, error), [t]);
}
