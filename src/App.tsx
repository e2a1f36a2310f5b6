import type { ReactElement } from 'react';

import { UiProvider } from './components';
import { useAccountLanguageSync } from './hooks/useLanguage';
import { useSyncScheduler } from './hooks/useSync';
import type { Device } from './lib/device';
import { DeviceProvider } from './lib/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider } from './RuntimeProvider';
import { CrashBoundary } from './screens/crash/CrashBoundary';
import type { Runtime } from './services/session/runtime';

function BackgroundSync(): null {
  useSyncScheduler();
  useAccountLanguageSync();
  return null;
}

export function App({ device, runtime }: { device: Device; runtime: Runtime }): ReactElement {
  return (
    <DeviceProvider device={device}>
      <UiProvider>
        <CrashBoundary>
          <RuntimeProvider runtime={runtime}>
            <BackgroundSync />
            <RootNavigator />
          </RuntimeProvider>
        </CrashBoundary>
      </UiProvider>
    </DeviceProvider>
  );
}
