import type { PaymentMode } from '@domain/enums';
import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListRow, StatusTag, Typography, type IconName } from '../../components';
import type { NamedPayment } from '../../hooks/queries/payments';
import type { PaymentSummary } from './PaymentSheet';

export function UnsyncedTag(): ReactElement {
  const { t } = useTranslation();
  return <StatusTag label={t('payments.unsynced')} tone="warning" icon="cloud-upload-outline" />;
}

const MODE_ICONS: Record<PaymentMode, IconName> = {
  cash: 'cash-outline',
  upi: 'qr-code-outline',
  bank: 'business-outline',
  other: 'wallet-outline',
};

interface PaymentRowProps {
  payment: NamedPayment;
  onOpen: (payment: PaymentSummary) => void;
}

export function PaymentRow({ payment, onOpen }: PaymentRowProps): ReactElement {
  const { t } = useTranslation();
  const isReversed = payment.reversalReason !== null;
  const details = [
    isReversed ? t('payments.reversed') : t(`common.paymentModes.${payment.mode}`),
    payment.recordedByName,
  ];
  return (
    <ListRow
      icon={isReversed ? 'arrow-undo-outline' : MODE_ICONS[payment.mode]}
      tone={isReversed ? 'neutral' : 'success'}
      title={payment.customerName ?? t('common.customer')}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={
        <Column gap="xs" align="flex-end">
          <Typography
            variant="subheading"
            color={isReversed ? 'textSecondary' : 'text'}
            style={isReversed && styles.reversed}
          >
            {formatRupees(payment.amountPaise)}
          </Typography>
          {payment.isUnsynced && <UnsyncedTag />}
        </Column>
      }
      onPress={() => onOpen({ ...payment, isReversed })}
    />
  );
}

const styles = StyleSheet.create({
  reversed: { textDecorationLine: 'line-through' },
});
