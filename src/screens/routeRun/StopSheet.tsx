import { SKIP_REASONS, type SkipReason } from '@domain/enums';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet, type IconName } from '../../components';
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

const SKIP_REASON_ICONS: Record<SkipReason, IconName> = {
  customer_away: 'train-outline',
  refused: 'hand-left-outline',
  closed: 'lock-closed-outline',
  other: 'ellipsis-horizontal',
};

export function StopSheet({ name, stop, actions, onClose }: StopSheetProps): ReactElement {
  const { t } = useTranslation();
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
        <ActionMenuSheet
          title={t('routeRun.skipTitle')}
          subtitle={customer.name}
          actions={SKIP_REASONS.map((reason) => ({
            icon: SKIP_REASON_ICONS[reason],
            label: t(`common.skipReasons.${reason}`),
            onPress: () => actions.markSkipped(stop, reason),
          }))}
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
