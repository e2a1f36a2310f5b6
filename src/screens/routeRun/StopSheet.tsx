import type { Shift } from '@domain/enums';
import type { ReactElement } from 'react';

import type { RoundStop } from '../../services/roundStops';
import { DeliveryEditSheet } from '../deliveries/DeliveryEditSheet';
import { BasketSheet } from '../deliveries/BasketSheet';
import { ReturnContainersSheet } from '../returnables/ReturnContainersSheet';
import { CollectCashSheet } from './CollectCashSheet';
import { SkipReasonSheet } from './SkipReasonSheet';
import type { StopActions, StopSheetName } from './stopActions';
import { StopMenuSheet } from './StopMenuSheet';

interface StopSheetProps {
  name: StopSheetName;
  stop: RoundStop;
  /** The round's shift, for an order at a stop that has no line. */
  shift: Shift | undefined;
  actions: StopActions;
  onClose: () => void;
}

export function StopSheet({ name, stop, shift, actions, onClose }: StopSheetProps): ReactElement {
  const { customer, date, lines } = stop;

  switch (name) {
    case 'menu':
      return (
        <StopMenuSheet
          stop={stop}
          onOpenSheet={(sheetName) => actions.openSheet(stop, sheetName)}
          onClose={onClose}
        />
      );
    case 'skip':
      return (
        <SkipReasonSheet
          customerName={customer.name}
          onSelect={(skipReason) => actions.markSkipped(stop, skipReason)}
          onClose={onClose}
        />
      );
    case 'edit':
      return <DeliveryEditSheet customer={customer} date={date} lines={lines} onClose={onClose} />;
    case 'order':
      return (
        <BasketSheet
          mode="sale"
          lines={lines}
          customer={customer}
          date={date}
          shift={shift}
          onClose={onClose}
        />
      );
    case 'containers':
      return <ReturnContainersSheet customer={customer} date={date} onClose={onClose} />;
    case 'cash':
      return <CollectCashSheet customer={customer} onClose={onClose} />;
  }
}
