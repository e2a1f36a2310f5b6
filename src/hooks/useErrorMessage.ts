import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { translateError } from '../i18n/translateError';

export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return useCallback((error) => translateError(t, error), [t]);
}
