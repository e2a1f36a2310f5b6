import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Fill, ProgressBar, Row, Typography } from '../../components';
import type { StopCounts } from '../../services/stops';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';

interface RoundProgressProps {
  counts: StopCounts;
  /** Shown before the progress bar. */
  children: ReactNode;
}

export function RoundProgress({
  counts: { pending, total },
  children,
}: RoundProgressProps): ReactElement {
  const { t } = useTranslation();
  const markedCount = total - pending;
  return (
    <Row>
      {children}
      <Fill>
        <Typography variant="label">{t('routeRun.markedCount', { markedCount, total })}</Typography>
        <ProgressBar label={t('routeRun.progress')} value={markedCount / total} />
      </Fill>
      <View style={styles.syncStatus}>
        <SyncStatusIndicator />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // Wide enough for "1 unsynced", so that the bar keeps its length from one mark to the next.
  syncStatus: { minWidth: 108, maxWidth: '40%', alignItems: 'flex-end' },
});
