import type { ReactElement } from 'react';

import { UiProvider } from './components';
import type { Device } from './lib/device';
import { DeviceProvider } from './lib/DeviceContext';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashBoundary } from './screens/crash/CrashBoundary';
import { DataProvider } from './store/DataProvider';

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
