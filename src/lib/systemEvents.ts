import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Unsubscribe } from './device';

export function addNetworkListener(listener: (isConnected: boolean) => void): Unsubscribe {
  const subscription = addNetworkStateListener((state) => listener(state.isConnected === true));
  return () => subscription.remove();
}

export function addAppStateListener(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` behind a system dialog or the app switcher, while the app still runs.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
