import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScalePressable, StatusTag } from '../../components';
import { theme } from '../../constants/theme';
import { useSyncStatus } from '../../hooks/useSync';
import { describeQueue } from './describeQueue';

export function SyncStatusIndicator(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const status = useSyncStatus();
  const hasIssues = status.rejectedCount > 0;
  return (
    <ScalePressable
      accessibilityHint={t('sync.title')}
      onPress={() => navigation.navigate('SyncIssues')}
      style={styles.indicator}
    >
      {(status.unsyncedCount > 0 || !hasIssues) && <StatusTag {...describeQueue(t, status)} />}
      {hasIssues && (
        <StatusTag
          label={t('sync.issueCount', { count: status.rejectedCount })}
          tone="danger"
          icon="alert-circle-outline"
        />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  indicator: { minHeight: theme.touchTargetSize, justifyContent: 'center', gap: 2 },
});
