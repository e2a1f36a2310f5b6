import type { ReactElement } from 'react';

import type { Stop } from '../../services/stops';
import { DeliveryEditSheet } from '../deliveries/DeliveryEditSheet';
import { OneOffOrderSheet } from '../deliveries/OneOffOrderSheet';
import { ReturnContainersSheet } from '../returnables/ReturnContainersSheet';
import { CollectCashSheet } from './CollectCashSheet';
import type { StopActions, StopSheetName } from './stopActions';
import { StopMenuSheet } from './StopMenuSheet';

interface StopSheetProps {
  name: StopSheetName;
  stop: Stop;
  actions: StopActions;
  onClose: () => void;
}

export function StopSheet({ name, stop, actions, onClose }: StopSheetProps): ReactElement {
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
    case 'edit':
      return <DeliveryEditSheet customer={customer} date={date} lines={lines} onClose={onClose} />;
    case 'order':
      return (
        <OneOffOrderSheet
          customer={customer}
          date={date}
          shift={lines[0]?.shift}
          onClose={onClose}
        />
      );
    case 'containers':
      return <ReturnContainersSheet customer={customer} date={date} onClose={onClose} />;
    case 'cash':
      return <CollectCashSheet customer={customer} onClose={onClose} />;
  }
}
