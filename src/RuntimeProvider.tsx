import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { Provider } from 'react-redux';

import { FormattersProvider } from './hooks/useFormatters';
import { useLocalQueryInvalidation } from './hooks/useLocalQuery';
import { RuntimeContext, useAppSelector } from './hooks/useRuntime';
import { useServerQueryInvalidation } from './hooks/useServerQuery';
import { TodayProvider } from './hooks/useToday';
import { i18n } from './i18n/i18n';
import { DeviceProvider, useDevice } from './lib/DeviceContext';
import type { Runtime } from './services/session/runtime';

function createQueryClient(): QueryClient {
  // With `gcTime` 0, a form never opens with the values that an earlier visit cached.
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, gcTime: 0 } },
  });
}

function QueryScope({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);
  useLocalQueryInvalidation(queryClient);
  useServerQueryInvalidation(queryClient);
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function SessionScope({ children }: PropsWithChildren): ReactElement | null {
  const isSuspended = useAppSelector(({ session }) => session.status === 'suspended');
  const memberId = useAppSelector(({ session }) => session.memberId);
  const language = useAppSelector(({ settings }) => settings.language);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  // The key gives each membership its own query cache and navigation state.
  return isSuspended ? null : <QueryScope key={memberId}>{children}</QueryScope>;
}

export function RuntimeProvider({
  runtime,
  children,
}: PropsWithChildren<{ runtime: Runtime }>): ReactElement {
  const device = useDevice();
  // Screens get the corrected clock in place of the phone's.
  const correctedDevice = useMemo(
    () => ({ ...device, getNow: runtime.clock.getNow }),
    [device, runtime],
  );
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <DeviceProvider device={correctedDevice}>
          <TodayProvider>
            <FormattersProvider>
              <SessionScope>{children}</SessionScope>
            </FormattersProvider>
          </TodayProvider>
        </DeviceProvider>
      </Provider>
    </RuntimeContext>
  );
}
