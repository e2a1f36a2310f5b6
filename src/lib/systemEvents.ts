import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

import type { Unsubscribe } from './device';

/** expo-network also emits when only a capability changes, such as the signal strength. */
export function addNetworkListener(listener: (isConnected: boolean) => void): Unsubscribe {
  let wasConnected: boolean | undefined;
  const subscription = addNetworkStateListener((state) => {
    const isConnected = state.isConnected === true && state.isInternetReachable !== false;
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    listener(isConnected);
  });
  return () => subscription.remove();
}

export function addAppStateListener(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    // iOS reports `inactive` behind a system dialog or the app switcher, while the app still runs.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
