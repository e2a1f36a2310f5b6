import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface SecureStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export type HapticKind = 'selection' | 'success' | 'warning' | 'error';

export interface SharedFile {
  /** File name with its extension, as the receiving app shows it. */
  fileName: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PickedDocument {
  fileName: string;
  sizeBytes: number;
  /** Deferred, so that the caller can refuse an oversized file without loading it. */
  readBytes(): Promise<Uint8Array>;
}

export interface SharedDocument {
  uri: string;
  fileName: string;
}

/** What another app shared to this one. It is serializable, so it can be a navigation parameter. */
export type IncomingShare = SharedDocument | { text: string };

export interface PickedContact {
  name: string;
  /** As the address book holds them. */
  phoneNumbers: string[];
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Creates or renames the Android channel that the system settings list. Never prompts. */
  createChannel(channelName: string): Promise<void>;
  /** Creates the channel, then prompts. It pauses the Android activity even when already granted. */
  requestPermission(channelName: string): Promise<NotificationPermission>;
  /** Resolves with the FCM or APNs token. Rejects when the push service is unavailable. */
  getPushToken(): Promise<{ token: string; platform: 'android' | 'ios' }>;
}

/** Work that the system runs periodically while the app is in the background or not running. */
export interface BackgroundTask {
  /** Call it while the entry point loads: a background launch may mount no component. */
  setHandler(handler: () => Promise<void>): void;
  /** Idempotent. The registration survives restarts of the app and of the phone. */
  register(): Promise<void>;
  /** Idempotent. */
  unregister(): Promise<void>;
}

/** A modal picker that is open while mounted. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  language: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

/** Counts, codes and entity names only: never a payload or a customer's details. */
export type ErrorContext = Record<string, string | number | boolean>;

/** Everything that the app needs from the phone. An entry point constructs it for `<App>`. */
export interface Device {
  /** Server origin without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  /** The model, by which the user recognizes this phone in their list of signed-in phones. */
  name: string | undefined;
  getNow(): Date;
  /** Unaffected by setting the clock. Without it, a change is noticed only at the next sync. */
  getMonotonicMs?(): number;
  createUuid(): string;
  secureStore: SecureStore;
  openDatabase(databaseName: string): Promise<SqlConnection>;
  /** Rejects when the database is open or does not exist. */
  deleteDatabase(databaseName: string): Promise<void>;
  /** Never calls `listener` twice in a row with the same value. */
  addNetworkListener(listener: (isConnected: boolean) => void): Unsubscribe;
  addAppStateListener(listener: (isForeground: boolean) => void): Unsubscribe;
  backgroundTask: BackgroundTask;
  /** ISO 639 codes in the user's order of preference, such as `['mr', 'en']`. */
  getLanguageCodes(): string[];
  triggerHaptic(kind: HapticKind): void;
  /** Rejects when the share sheet cannot open. Dismissing the sheet is not an error. */
  shareText(text: string): Promise<void>;
  /** Saves the file in the cache directory and shares it. Rejects like `shareText`. */
  shareFile(file: SharedFile): Promise<void>;
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  notifications: Notifications;
  DatePicker: ComponentType<DatePickerProps>;
  /** Resolves with `null` when the user cancels. */
  pickDocument(mimeTypes: string[]): Promise<PickedDocument | null>;
  /** Resolves once with each share, and otherwise with `null`. */
  takeIncomingShare(): Promise<IncomingShare | null>;
  openDocument(document: SharedDocument): Promise<PickedDocument>;
  /** Asks for permission first. Resolves with `null` when the user cancels. */
  pickContact(): Promise<PickedContact | 'denied' | null>;
  /** Never throws. Does nothing when crash reporting is not configured. */
  reportError(error: unknown, context?: ErrorContext): void;
}
