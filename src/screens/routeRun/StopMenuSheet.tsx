import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuSheet } from '../../components';
import { useBusiness, useMember, useToday } from '../../hooks';
import type { RoundStop } from '../../services/roundStops';
import { useCallAction } from '../shared/useCallAction';
import { getStopAccess, type StopSheetName } from './stopActions';

interface StopMenuSheetProps {
  stop: RoundStop;
  onOpenSheet: (sheetName: StopSheetName) => void;
  onClose: () => void;
}

export function StopMenuSheet({ stop, onOpenSheet, onClose }: StopMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { upiId } = useBusiness();
  const access = getStopAccess(stop, useMember(), useToday());
  const { id: customerId, name, phone } = stop.customer;
  const callAction = useCallAction(phone);

  return (
    <ActionMenuSheet
      title={name}
      onClose={onClose}
      actions={[
        callAction,
        access.canRecordReturn && {
          icon: 'return-down-back-outline',
          label: t('returnables.recordReturn'),
          onPress: () => onOpenSheet('containers'),
        },
        access.canCollectCash && {
          icon: 'cash-outline',
          label: t('routeRun.collectCash'),
          onPress: () => onOpenSheet('cash'),
        },
        upiId !== null && {
          icon: 'qr-code-outline',
          label: t('routeRun.showUpiQr'),
          onPress: () => navigation.navigate('UpiQr', { customerId }),
        },
        stop.lines.length > 0 &&
          (access.canChangeQuantity || access.isLocked) && {
            icon: 'create-outline',
            label: t('routeRun.editDelivery'),
            onPress: () => onOpenSheet('edit'),
          },
        access.canChangeQuantity && {
          icon: 'bag-add-outline',
          label: t('deliveries.basket.title'),
          onPress: () => onOpenSheet('order'),
        },
        {
          icon: 'person-outline',
          label: t('routeRun.openCustomer'),
          onPress: () => navigation.navigate('CustomerDetail', { customerId }),
        },
      ]}
    />
  );
}
