import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { Device } from './device';

const DeviceContext = createContext<Device | null>(null);

interface DeviceProviderProps {
  device: Device;
  children: ReactNode;
}

export function DeviceProvider({ device, children }: DeviceProviderProps): ReactElement {
  return <DeviceContext value={device}>{children}</DeviceContext>;
}

export function useDevice(): Device {
  const device = useContext(DeviceContext);
  if (!device) throw new Error('useDevice was called outside DeviceProvider');
  return device;
}
