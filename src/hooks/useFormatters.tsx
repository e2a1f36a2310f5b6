import {
  createContext,
  useCallback,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createFormatters, type Formatters } from '../i18n/formatters';
import { translateError } from '../i18n/translateError';
import { useDevice } from '../lib/DeviceContext';
import { useTranslate } from './useTranslate';

const FormattersContext = createContext<Formatters | null>(null);

export function FormattersProvider({ children }: PropsWithChildren): ReactElement {
  const t = useTranslate();
  const device = useDevice();
  const formatters = useMemo(() => createFormatters(t, () => device.getNow()), [t, device]);
  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}

export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters was called outside FormattersProvider');
  return formatters;
}

export function useErrorMessage(): (error: unknown) => string {
  const t = useTranslate();
  return useCallback((error) => translateError(t, error), [t]);
}
