import { randomUUID } from 'node:crypto';

import type { BackgroundTask, DatePickerProps, Device, Unsubscribe } from '../../src/lib/device';
import { createMemorySecureStore } from './memorySecureStore';
import { NOW } from './rowFactories';
import { createSqlStorage, type SqlStorage } from './sqlStorage';

type Listener = (value: boolean) => void;

interface FakeBackgroundTask extends BackgroundTask {
  isRegistered(): boolean;
  /** Runs the handler as the system does: only while the task is registered. */
  runIfRegistered(): Promise<void>;
}

export type FakeDevice = jest.Mocked<
  Omit<Device, 'backgroundTask' | 'notifications' | 'DatePicker'>
> & {
  backgroundTask: FakeBackgroundTask;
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

function createFakeBackgroundTask(): FakeBackgroundTask {
  let currentHandler: (() => Promise<void>) | undefined;
  let isRegistered = false;
  return {
    setHandler(handler) {
      currentHandler = handler;
    },
    async register() {
      isRegistered = true;
    },
    async unregister() {
      isRegistered = false;
    },
    isRegistered: () => isRegistered,
    async runIfRegistered() {
      if (isRegistered) await currentHandler?.();
    },
  };
}

export function createFakeDevice(): FakeDevice {
  const sqlStorage = createSqlStorage();
  const network = createEmitter();
  const appState = createEmitter();
  return {
    apiUrl: 'https://pheri.test',
    appVersion: '1.2.3',
    name: 'Redmi 12',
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
    backgroundTask: createFakeBackgroundTask(),
    getLanguageCodes: jest.fn(() => ['en']),
    triggerHaptic: jest.fn(),
    shareText: jest.fn().mockResolvedValue(undefined),
    shareFile: jest.fn().mockResolvedValue(undefined),
    openUrl: jest.fn().mockResolvedValue(undefined),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
    notifications: {
      getPermission: jest.fn().mockResolvedValue('granted'),
      createChannel: jest.fn().mockResolvedValue(undefined),
      requestPermission: jest.fn().mockResolvedValue('granted'),
      getPushToken: jest.fn().mockResolvedValue({ token: 'push-token', platform: 'android' }),
    },
    DatePicker: jest.fn((_props) => null),
    pickDocument: jest.fn().mockResolvedValue(null),
    takeIncomingShare: jest.fn().mockResolvedValue(null),
    openDocument: jest.fn(),
    pickContact: jest.fn().mockResolvedValue(null),
    reportError: jest.fn(),
  };
}
