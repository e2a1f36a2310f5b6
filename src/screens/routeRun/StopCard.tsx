import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useMember } from '../../hooks';
import type { Stop } from '../../services/stops';
import { MarkedStop } from './MarkedStop';
import { PendingStop } from './PendingStop';
import { getStopAccess, type StopActions } from './stopActions';
import { StopSwipeArea } from './StopSwipeArea';

interface StopCardProps {
  stop: Stop;
  today: string;
  actions: StopActions;
}

export const StopCard = memo(function StopCard({
  stop,
  today,
  actions,
}: StopCardProps): ReactElement {
  const access = getStopAccess(stop, useMember(), today);
  // The card collapses on the tap. It is saving until the committed mark replaces `stop`.
  const [savingStop, setSavingStop] = useState<Stop | null>(null);
  const isSaving = savingStop === stop;

  async function markDelivered(): Promise<void> {
    setSavingStop(stop);
    const isSaved = await actions.markDelivered(stop);
    if (!isSaved) setSavingStop(null);
  }

  const viewProps = { stop, access, actions };
  return (
    <View role="group" aria-label={stop.customer.name} style={styles.container}>
      <StopSwipeArea access={access} onSwipe={(sheetName) => actions.openSheet(stop, sheetName)}>
        {stop.status === 'pending' && !isSaving ? (
          <PendingStop {...viewProps} onDeliver={() => void markDelivered()} />
        ) : (
          <MarkedStop {...viewProps} isSaving={isSaving} />
        )}
      </StopSwipeArea>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingBottom: theme.spacing.sm },
});
