import type { TFunction } from 'i18next';

import type { IconName } from '../../components';
import type { Tone } from '../../constants/theme';
import type { SyncStatus } from '../../store/syncSlice';

interface QueueDescription {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function describeQueue(
  t: TFunction,
  { unsyncedCount, errorCode }: SyncStatus,
): QueueDescription {
  if (unsyncedCount > 0) {
    const icon = errorCode ? 'cloud-offline-outline' : 'cloud-upload-outline';
    return { label: t('sync.unsyncedCount', { count: unsyncedCount }), tone: 'warning', icon };
  }
  if (errorCode === 'OFFLINE')
    return { label: t('sync.offline'), tone: 'neutral', icon: 'cloud-offline-outline' };
  if (errorCode) return { label: t('sync.failed'), tone: 'warning', icon: 'warning-outline' };
  return { label: t('sync.synced'), tone: 'success', icon: 'cloud-done-outline' };
}
