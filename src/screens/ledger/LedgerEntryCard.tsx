import { formatRupees } from '@domain/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CardContainer, Fill, Row, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters } from '../../hooks';
import type { LedgerRow } from '../../hooks/queries/ledger';
import { formatBalance } from '../../i18n/customerMessages';
import { UnsyncedTag } from '../payments/PaymentRow';
import { getEntryTitle } from '../shared/displayText';
import { useQuantityChangeText } from './useQuantityChangeText';

interface LedgerEntryCardProps {
  row: LedgerRow;
  onPress?: () => void;
}

export function LedgerEntryCard({ row, onPress }: LedgerEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatFullDate } = useFormatters();
  const describeQuantityChange = useQuantityChangeText();
  const isCredit = row.creditPaise > 0;
  const amount = isCredit
    ? `− ${formatRupees(row.creditPaise)}`
    : `+ ${formatRupees(row.debitPaise)}`;
  const details = [
    row.delivery && `${formatDay(row.delivery.date)}, ${describeQuantityChange(row.delivery)}`,
    row.note,
  ].filter(Boolean);

  return (
    <CardContainer onPress={onPress} style={styles.card}>
      <Row align="flex-start">
        <Fill>
          <Typography variant="bodyStrong">{getEntryTitle(t, row)}</Typography>
          <Typography variant="caption" color="textSecondary">
            {formatFullDate(row.date)}
          </Typography>
        </Fill>
        <View>
          <Typography
            variant="bodyStrong"
            color={isCredit ? 'success' : 'text'}
            align="right"
            style={row.isReversed && styles.reversed}
          >
            {amount}
          </Typography>
          {row.balancePaise !== null && (
            <Typography variant="caption" color="textSecondary" align="right">
              {formatBalance(t, row.balancePaise)}
            </Typography>
          )}
        </View>
      </Row>
      {details.length > 0 && <Typography variant="caption">{details.join('\n')}</Typography>}
      {row.isUnsynced && <UnsyncedTag />}
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  card: { gap: theme.spacing.xs, paddingVertical: theme.spacing.md },
  reversed: { textDecorationLine: 'line-through' },
});
