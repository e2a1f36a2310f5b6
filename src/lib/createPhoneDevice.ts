import { nameField } from '@domain/fields';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { deleteDatabaseAsync } from 'expo-sqlite';

import { parseApiUrl } from './apiUrl';
import { defineBackgroundTask } from './backgroundTask';
import { pickContact } from './contacts';
import { startCrashReporter } from './crashReporter';
import type { Device } from './device';
import { openDocument, pickDocument } from './documentPicker';
import { triggerHaptic } from './haptics';
import { takeIncomingShare } from './incomingShares';
import { openAppSettings, openUrl } from './links';
import { getLanguageCodes } from './locale';
import { NativeDatePicker } from './NativeDatePicker';
import { enableForegroundNotifications, notifications } from './notifications';
import { secureStore } from './secureStore';
import { shareFile, shareText } from './sharing';
import { openSqlConnection } from './sqlite';
import { addAppStateListener, addNetworkListener } from './systemEvents';

export function createPhoneDevice(): Device {
  const reportError = startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN);
  enableForegroundNotifications();

  return {
    apiUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL, __DEV__),
    appVersion: Constants.expoConfig?.version ?? '',
    // A name that the server would refuse must not block signing in.
    name: nameField.safeParse(Constants.deviceName).data,
    getNow: () => new Date(),
    getMonotonicMs: () => performance.now(),
    createUuid: randomUUID,
    secureStore,
    openDatabase: openSqlConnection,
    deleteDatabase: deleteDatabaseAsync,
    addNetworkListener,
    addAppStateListener,
    backgroundTask: defineBackgroundTask(),
    getLanguageCodes,
    triggerHaptic,
    shareText,
    shareFile,
    openUrl,
    openAppSettings,
    notifications,
    DatePicker: NativeDatePicker,
    pickDocument,
    takeIncomingShare,
    openDocument,
    pickContact,
    reportError,
  };
}
