import type { Shift } from '@domain/enums';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Fill, ProgressBar, Row, Typography } from '../../components';
import { useTranslate } from '../../hooks';
import { countRoundStops, type RoundStop } from '../../services/roundStops';
import { isChangedStop } from '../../services/stopChanges';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';
import { RoundChanges } from './RoundChanges';

interface RoundProgressProps {
  stops: readonly RoundStop[];
  routeName: string;
  date: string;
  shift: Shift | undefined;
}

export const RoundProgress = memo(function RoundProgress({
  stops,
  ...changeProps
}: RoundProgressProps): ReactElement {
  const t = useTranslate();
  const { pending, total } = countRoundStops(stops);
  const markedCount = total - pending;
  return (
    <Row>
      <RoundChanges stops={stops.filter(isChangedStop)} {...changeProps} />
      <Fill>
        <Typography variant="label">{t('routeRun.markedCount', { markedCount, total })}</Typography>
        <ProgressBar label={t('routeRun.progress')} value={markedCount / total} />
      </Fill>
      <View style={styles.syncStatus}>
        <SyncStatusIndicator />
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  // Wide enough for "1 unsynced", so that the bar keeps its length from one mark to the next.
  syncStatus: { minWidth: 108, maxWidth: '40%', alignItems: 'flex-end' },
});
