import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ScalePressable, StatusTag, type IconName } from '../../components';
import { theme, type Tone } from '../../constants/theme';
import { useSyncStatus, useTranslate, useUpdateRequiredCode } from '../../hooks';
import type { SyncStatus } from '../../store/syncSlice';
import { IssueCountTag } from './IssueCountTag';
import { useIsDataStale } from './useSyncTimes';

interface QueueDescription {
  label: string;
  tone: Tone;
  icon: IconName;
}

export function describeQueue(
  t: TFunction,
  { unsyncedCount, errorCode }: SyncStatus,
  isStale: boolean,
): QueueDescription {
  if (unsyncedCount > 0) {
    const icon = errorCode ? 'cloud-offline-outline' : 'cloud-upload-outline';
    return { label: t('sync.unsyncedCount', { count: unsyncedCount }), tone: 'warning', icon };
  }
  if (errorCode === 'OFFLINE')
    return { label: t('sync.offline'), tone: 'neutral', icon: 'cloud-offline-outline' };
  if (errorCode) return { label: t('sync.failed'), tone: 'warning', icon: 'warning-outline' };
  if (isStale) return { label: t('sync.notUpdated'), tone: 'warning', icon: 'time-outline' };
  return { label: t('sync.synced'), tone: 'success', icon: 'cloud-done-outline' };
}

function SyncTags(): ReactElement {
  const t = useTranslate();
  const status = useSyncStatus();
  const needsUpdate = useUpdateRequiredCode() !== null;
  const isStale = useIsDataStale();
  const hasIssues = status.rejectedCount > 0;
  const showsQueue = !needsUpdate && (status.unsyncedCount > 0 || !hasIssues);
  return (
    <>
      {needsUpdate && (
        <StatusTag label={t('sync.updateNeeded')} tone="warning" icon="download-outline" />
      )}
      {showsQueue && <StatusTag {...describeQueue(t, status, isStale)} />}
      {hasIssues && <IssueCountTag count={status.rejectedCount} />}
    </>
  );
}

export const SyncStatusIndicator = memo(function SyncStatusIndicator(): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <ScalePressable
      accessibilityHint={t('sync.title')}
      onPress={() => navigation.navigate('SyncIssues')}
      style={styles.indicator}
    >
      <SyncTags />
    </ScalePressable>
  );
});

const styles = StyleSheet.create({
  indicator: { minHeight: theme.touchTargetSize, justifyContent: 'center', gap: 2 },
});
