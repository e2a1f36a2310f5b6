import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDevice } from '../../lib/DeviceContext';

/** Opens a shared file or text above the current screen, whose unsaved input stays. */
export function IncomingShareListener(): null {
  const device = useDevice();
  const navigation = useNavigation();

  useEffect(() => {
    function openShare(): void {
      device
        .takeIncomingShare()
        .then((share) => share && navigation.dispatch(StackActions.push('Statement', { share })))
        .catch((error: unknown) => device.reportError(error));
    }

    openShare();
    return device.addAppStateListener((isForeground) => isForeground && openShare());
  }, [device, navigation]);

  return null;
}
