import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { useAccountLanguageSync } from '../hooks/useLanguage';
import { useSyncScheduler } from '../hooks/useSync';
import { useDevice } from '../lib/DeviceContext';
import { createRuntime } from '../services/session/createRuntime';
import { restoreSession } from '../services/session/signIn';
import { RuntimeProvider } from './RuntimeProvider';

function BackgroundSync(): null {
  useSyncScheduler();
  useAccountLanguageSync();
  return null;
}

/** Restores the stored session, then renders `children` and keeps their data in sync. */
export function DataProvider({ children }: PropsWithChildren): ReactElement {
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
