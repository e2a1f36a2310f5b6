import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticKind } from './device';

const FEEDBACK_BY_KIND: Record<HapticKind, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export function triggerHaptic(kind: HapticKind): void {
  // A phone without a vibration motor must not fail the action that asked for feedback.
  FEEDBACK_BY_KIND[kind]().catch(() => undefined);
}
