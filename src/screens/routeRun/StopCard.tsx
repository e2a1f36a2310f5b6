import { useRecyclingState } from '@shopify/flash-list';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { useMember } from '../../hooks/useSession';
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
  // The card collapses on the tap. The state resets when the committed mark replaces `stop`.
  const [isSaving, setIsSaving] = useRecyclingState(false, [stop]);

  async function markDelivered(): Promise<void> {
    setIsSaving(true);
    const isSaved = await actions.markDelivered(stop);
    if (!isSaved) setIsSaving(false);
  }

  const viewProps = { stop, access, actions };
  return (
    <View role="group" aria-label={stop.customer.name}>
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
