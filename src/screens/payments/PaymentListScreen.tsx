import { groupBy } from '@domain/collections';
import { canImportStatement } from '@domain/statements';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  EmptyListMessage,
  OlderHistoryNotice,
  QueryContent,
  ScreenLayout,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, useMember, useToday } from '../../hooks';
import { usePayments } from '../../hooks/queries/payments';
import type { StackScreenProps } from '../shared/params';
import { GroupedPaymentList } from './GroupedPaymentList';
import { listAllowedModes } from './PaymentForm';

export function PaymentListScreen({ navigation }: StackScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatRelativeDate } = useFormatters();
  const member = useMember();
  const canRecordPayment = listAllowedModes(member).length > 0;
  const retainedFromDate = getEarliestRetainedDate(useToday());
  const { query, items: payments, loadMore } = usePayments(retainedFromDate);
  const emptyMessage = (
    <EmptyListMessage
      icon="cash-outline"
      title={t('payments.emptyTitle')}
      message={t('payments.emptyMessage')}
    />
  );

  return (
    <ScreenLayout
      title={t('payments.title')}
      footer={
        canRecordPayment && (
          <Button
            label={t('payments.record')}
            icon="add"
            onPress={() => navigation.navigate('PaymentEditor')}
          />
        )
      }
      isScrollable={false}
    >
      <GroupedPaymentList
        header={
          canImportStatement(member) && (
            <Button
              label={t('statements.title')}
              icon="document-text-outline"
              variant="secondary"
              size="compact"
              onPress={() => navigation.navigate('Statement')}
            />
          )
        }
        groups={groupBy(payments, (payment) => payment.date)}
        renderGroupHeader={({ date }) => (
          <Typography
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.dateHeading}
          >
            {date < retainedFromDate ? formatFullDate(date) : formatRelativeDate(date)}
          </Typography>
        )}
        empty={query.error ? null : <QueryContent query={query}>{() => emptyMessage}</QueryContent>}
        footer={query.error && <OlderHistoryNotice error={query.error} onRetry={query.refetch} />}
        onEndReached={loadMore}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  dateHeading: { paddingTop: theme.spacing.sm },
});
