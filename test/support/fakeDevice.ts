import { randomUUID } from 'node:crypto';

import type { DatePickerProps, Device, Unsubscribe } from '../../src/lib/device';
import { createMemorySecureStore } from './memorySecureStore';
import { NOW } from './rowFactories';
import { createSqlStorage, type SqlStorage } from './sqlStorage';

type Listener = (value: boolean) => void;

export type FakeDevice = jest.Mocked<Omit<Device, 'notifications' | 'DatePicker'>> & {
  notifications: jest.Mocked<Device['notifications']>;
  /** Renders nothing. Its last call holds the open picker's `onConfirm`. */
  DatePicker: jest.Mock<null, [DatePickerProps]>;
  sqlStorage: SqlStorage;
  emitNetworkChange: Listener;
  emitAppStateChange: Listener;
};

function createEmitter(): { addListener(listener: Listener): Unsubscribe; emit: Listener } {
  const listeners = new Set<Listener>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

export function createFakeDevice(): FakeDevice {
  const sqlStorage = createSqlStorage();
  const network = createEmitter();
  const appState = createEmitter();
  return {
    apiUrl: 'https://pheri.test',
    getNow: jest.fn(() => new Date(NOW)),
    createUuid: jest.fn((): string => randomUUID()),
    secureStore: createMemorySecureStore(),
    sqlStorage,
    openDatabase: jest.fn(sqlStorage.openDatabase),
    deleteDatabase: jest.fn(sqlStorage.deleteDatabase),
    addNetworkListener: jest.fn(network.addListener),
    emitNetworkChange: network.emit,
    addAppStateListener: jest.fn(appState.addListener),
    emitAppStateChange: appState.emit,
    getLanguageCodes: jest.fn(() => ['en']),
    triggerHaptic: jest.fn(),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    openUrl: jest.fn().mockResolvedValue(undefined),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getPushToken: jest.fn().mockResolvedValue({ token: 'push-token', platform: 'android' }),
    },
    DatePicker: jest.fn((_props) => null),
    pickDocument: jest.fn().mockResolvedValue(null),
    reportError: jest.fn(),
  };
}
