import { deleteDatabaseAsync } from 'expo-sqlite';

import appConfig from '../app.json';
import { parseApiUrl } from '../src/lib/apiUrl';
import type { Device } from '../src/lib/device';
import { getLanguageCodes } from '../src/lib/locale';
import { addAppStateListener, addNetworkListener } from '../src/lib/systemEvents';
import { openInspectableDatabase } from './inspectableDatabase';
import { getPreviewSettings } from './previewSettings';
import { createBackgroundTask } from './standIns/backgroundTask';
import { BrowserDatePicker } from './standIns/BrowserDatePicker';
import { pickContact } from './standIns/contacts';
import { pickDocument } from './standIns/documentPicker';
import { openDocument, takeIncomingShare } from './standIns/incomingShares';
import { notifications } from './standIns/notifications';
import { secureStore } from './standIns/secureStore';
import { shareFile, shareText } from './standIns/sharing';

/** The phone's adapters where they run in a browser, and stand-ins for the others. */
export function createPreviewDevice(): Device {
  return {
    apiUrl: parseApiUrl(
      getPreviewSettings().apiUrl ?? process.env.EXPO_PUBLIC_PREVIEW_API_URL,
      true,
    ),
    appVersion: appConfig.expo.version,
    name: 'Browser preview',
    getNow: () => new Date(Date.now() + (getPreviewSettings().clockOffsetMs ?? 0)),
    createUuid: () => crypto.randomUUID(),
    secureStore,
    openDatabase: openInspectableDatabase,
    deleteDatabase: deleteDatabaseAsync,
    addNetworkListener,
    addAppStateListener,
    backgroundTask: createBackgroundTask(),
    getLanguageCodes,
    triggerHaptic: () => undefined,
    shareText,
    shareFile,
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openAppSettings: async () => window.alert('A phone opens its system settings here.'),
    notifications,
    DatePicker: BrowserDatePicker,
    pickDocument,
    takeIncomingShare,
    openDocument,
    pickContact,
    reportError: (error, context) => console.warn('Crash report:', error, context),
  };
}
