import { getRunningBalancePaise } from '@domain/unbilled';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Typography } from '../../components';
import {
  formatLabeledAmounts,
  listRunningAmounts,
  type RunningAccount,
} from '../../i18n/customerMessages';

/** The ledger balance, the unbilled deliveries and what they leave to pay, side by side. */
export function RunningAmounts({ customer }: { customer: RunningAccount }): ReactElement {
  const { t } = useTranslation();
  const amounts = listRunningAmounts(t, customer);
  const totalColor = (getRunningBalancePaise(customer) ?? 0) > 0 ? 'danger' : 'success';
  return (
    <Row wrap accessible role="group" aria-label={formatLabeledAmounts(amounts)} gap="md">
      {amounts.map(({ label, amount }, index) => {
        const isTotal = index === amounts.length - 1;
        return (
          <View key={label} style={[styles.amount, isTotal && styles.total]}>
            <Typography variant="caption" color="textSecondary">
              {label}
            </Typography>
            <Typography variant="subheading" color={isTotal ? totalColor : 'text'}>
              {amount}
            </Typography>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  amount: { flexGrow: 1 },
  total: { alignItems: 'flex-end' },
});
