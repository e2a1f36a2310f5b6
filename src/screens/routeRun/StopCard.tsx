import { memo, useCallback, type ReactElement } from 'react';

import { useMember } from '../../hooks';
import type { RoundStop } from '../../services/roundStops';
import { CompactStop, NoDeliveryStop } from './CompactStop';
import { MarkedStop } from './MarkedStop';
import { PendingStop } from './PendingStop';
import { getStopAccess, type StopActions, type StopSheetName } from './stopActions';
import { StopSwipeArea } from './StopSwipeArea';

interface StopCardProps {
  stop: RoundStop;
  today: string;
  /** A header above the stop names its building. */
  hasHeader: boolean;
  isOpen: boolean;
  isSaving: boolean;
  actions: StopActions;
}

export const StopCard = memo(function StopCard({
  stop,
  today,
  hasHeader,
  isOpen,
  isSaving,
  actions,
}: StopCardProps): ReactElement {
  const access = getStopAccess(stop, useMember(), today);
  const viewProps = { stop, access, actions };
  const rowProps = { ...viewProps, showsAddress: !hasHeader };
  // Stable, because the swipe area rebuilds its gesture whenever this callback changes.
  const openSheet = useCallback(
    (name: StopSheetName) => actions.openSheet(stop, name),
    [actions, stop],
  );

  function renderContent(): ReactElement {
    // The key resets the card's state when the list recycles it for another stop.
    if (isOpen) return <PendingStop key={stop.customer.id} {...viewProps} />;
    if (stop.status === 'noDelivery') return <NoDeliveryStop {...rowProps} />;
    if (stop.status === 'pending' && !isSaving) return <CompactStop {...rowProps} />;
    return <MarkedStop {...rowProps} isSaving={isSaving} />;
  }

  return (
    <StopSwipeArea role="group" aria-label={stop.customer.name} access={access} onSwipe={openSheet}>
      {renderContent()}
    </StopSwipeArea>
  );
});
