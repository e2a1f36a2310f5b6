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
  const Content = stop.status === 'pending' ? PendingStop : MarkedStop;
  return (
    <View role="group" aria-label={stop.customer.name}>
      <StopSwipeArea access={access} onSwipe={(sheetName) => actions.openSheet(stop, sheetName)}>
        <Content stop={stop} access={access} actions={actions} />
      </StopSwipeArea>
    </View>
  );
});
