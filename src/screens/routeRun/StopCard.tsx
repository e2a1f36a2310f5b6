import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useMember } from '../../hooks';
import type { Stop } from '../../services/stops';
import { MarkedStop } from './MarkedStop';
import { PendingStop } from './PendingStop';
import { SkipReasonSheet } from './SkipReasonSheet';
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
  const [isSkipSheetOpen, setIsSkipSheetOpen] = useState(false);
  // The card collapses on the tap, so that the cards below it do not move under a later tap. It is
  // saving until the committed mark replaces `stop`.
  const [savingStop, setSavingStop] = useState<Stop | null>(null);
  const isSaving = savingStop === stop && stop.status === 'pending';

  async function collapseDuring(write: Promise<boolean>): Promise<void> {
    setSavingStop(stop);
    const isSaved = await write;
    if (!isSaved) setSavingStop(null);
  }

  const viewProps = { stop, access, actions };
  return (
    <View role="group" aria-label={stop.customer.name} style={styles.container}>
      <StopSwipeArea access={access} onSwipe={(sheetName) => actions.openSheet(stop, sheetName)}>
        {stop.status === 'pending' && !isSaving ? (
          <PendingStop
            {...viewProps}
            onDeliver={() => void collapseDuring(actions.markDelivered(stop))}
            onSkip={() => setIsSkipSheetOpen(true)}
          />
        ) : (
          <MarkedStop {...viewProps} isSaving={isSaving} />
        )}
      </StopSwipeArea>
      {isSkipSheetOpen && (
        <SkipReasonSheet
          customerName={stop.customer.name}
          onSelect={(skipReason) => void collapseDuring(actions.markSkipped(stop, skipReason))}
          onClose={() => setIsSkipSheetOpen(false)}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { paddingBottom: theme.spacing.sm },
});
