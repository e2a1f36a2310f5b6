import type { PaymentMode } from '@domain/enums';
import { formatRupees } from '@domain/money';
import { listPaymentPermissions } from '@domain/payment';
import { hasPermission } from '@domain/permissions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Row, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useMember } from '../../hooks';

const DOOR_PAYMENT_MODES = ['cash', 'upi'] as const;

interface BasketActionsProps {
  /** False for an order, which is paid for when it is delivered. */
  isSale: boolean;
  isDisabled: boolean;
  totalPaise: number | null;
  onSubmit: (paymentMode?: PaymentMode) => void;
}

export function BasketActions({
  isSale,
  isDisabled,
  totalPaise,
  onSubmit,
}: BasketActionsProps): ReactElement {
  const { t } = useTranslation();
  const member = useMember();
  const showsAmounts = hasPermission(member, 'view_billing');
  const paymentModes = DOOR_PAYMENT_MODES.filter(
    (mode) =>
      isSale &&
      showsAmounts &&
      listPaymentPermissions(mode).some((flag) => hasPermission(member, flag)),
  );
  const saleLabel = t(
    showsAmounts ? 'deliveries.basket.onAccount' : 'common.deliveryStatuses.delivered',
  );

  return (
    <>
      {showsAmounts && (
        <Row justify="space-between" aria-live="polite">
          <Typography variant="subheading">{t('deliveries.basket.total')}</Typography>
          <Typography variant="title">
            {totalPaise === null ? '–' : formatRupees(totalPaise)}
          </Typography>
        </Row>
      )}
      <Row wrap align="stretch">
        {paymentModes.map((mode) => (
          <Button
            key={mode}
            label={t(`common.paymentModes.${mode}`)}
            disabled={isDisabled || totalPaise === 0}
            onPress={() => onSubmit(mode)}
            style={styles.button}
          />
        ))}
        <Button
          label={isSale ? saleLabel : t('common.save')}
          variant={paymentModes.length > 0 ? 'secondary' : 'primary'}
          disabled={isDisabled}
          onPress={() => onSubmit()}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: theme.spacing.md },
});
