import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { UiProvider } from './components';
import { useAccountLanguageSync } from './hooks/useLanguage';
import { useSyncScheduler } from './hooks/useSync';
import type { Device } from './lib/device';
import { DeviceProvider, useDevice } from './lib/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { CrashBoundary } from './screens/crash/CrashBoundary';
import { createRuntime } from './services/session/createRuntime';
import { restoreSession } from './services/session/signIn';

function BackgroundSync(): null {
  useSyncScheduler();
  useAccountLanguageSync();
  return null;
}

/** Restores the stored session, then renders `children` and keeps their data in sync. */
function DataProvider({ children }: PropsWithChildren): ReactElement {
  const device = useDevice();
  const [runtime] = useState(() => createRuntime(device));
  useEffect(() => void restoreSession(runtime), [runtime]);

  return (
    <RuntimeProvider runtime={runtime}>
      <BackgroundSync />
      {children}
    </RuntimeProvider>
  );
}

export function App({ device }: { device: Device }): ReactElement {
  return (
    <DeviceProvider device={device}>
      <UiProvider>
        <CrashBoundary>
          <DataProvider>
            <RootNavigator />
          </DataProvider>
        </CrashBoundary>
      </UiProvider>
    </DeviceProvider>
  );
}
