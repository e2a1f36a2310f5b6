import type { NotificationPermission } from '../src/lib/device';

/** The state of the simulated phone. Browser tests write it to `localStorage` as JSON. */
export interface PreviewSettings {
  apiUrl?: string;
  /** Added to the browser's clock. */
  clockOffsetMs?: number;
  notificationPermission?: NotificationPermission;
  isSharingUnavailable?: boolean;
}

export const PREVIEW_SETTINGS_KEY = 'previewSettings';

export function getPreviewSettings(): PreviewSettings {
  return JSON.parse(localStorage.getItem(PREVIEW_SETTINGS_KEY) ?? '{}') as PreviewSettings;
}
