import type { Customer } from '@domain/customer';
import { isAdvanceLow } from '@domain/unbilled';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  BalanceText,
  CardContainer,
  Fill,
  InitialsAvatar,
  StatusTag,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { usePermission, useTranslate } from '../../hooks';
import { formatLabeledAmounts, listRunningAmounts } from '../../i18n/customerMessages';
import { formatAddress } from '../shared/displayText';

export const CustomerCard = memo(function CustomerCard({
  customer,
}: {
  customer: Customer;
}): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const canViewBilling = usePermission('view_billing');
  const subtitle = formatAddress(customer) || customer.phone;
  const isAdvanceInUse = (customer.balancePaise ?? 0) < 0 && Boolean(customer.unbilledPaise);
  return (
    <CardContainer
      onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      style={styles.card}
    >
      <InitialsAvatar name={customer.name} />
      <Fill>
        <Typography variant="subheading" numberOfLines={2}>
          {customer.name}
        </Typography>
        {subtitle !== null && (
          <Typography variant="caption" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Typography>
        )}
        {isAdvanceInUse && (
          <StatusTag
            tone={isAdvanceLow(customer) ? 'warning' : 'neutral'}
            label={formatLabeledAmounts(listRunningAmounts(t, customer).slice(-1))}
          />
        )}
        {!customer.active && <StatusTag label={t('common.inactive')} tone="neutral" />}
      </Fill>
      {customer.balancePaise !== null && (canViewBilling || customer.balancePaise > 0) && (
        <BalanceText balancePaise={customer.balancePaise} />
      )}
    </CardContainer>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: theme.spacing.md },
});
