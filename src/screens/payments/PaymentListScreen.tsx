import { groupBy, indexById } from '@domain/collections';
import { addDays } from '@domain/dates';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { listPayments } from '../../api/payments';
import { Button, EmptyListMessage, QueryContent, ScreenLayout, Typography } from '../../components';
import { theme } from '../../constants/theme';
import { listRecentPayments, type NamedPayment } from '../../db/queries/payments';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { usePagedServerQuery } from '../../hooks/useServerQuery';
import { useMember } from '../../hooks/useSession';
import { useToday } from '../../hooks/useToday';
import type { StackScreenProps } from '../../navigation/params';
import { OlderHistoryNotice } from '../customers/detail/OlderHistoryNotice';
import { GroupedPaymentList } from './GroupedPaymentList';
import { listAllowedModes } from './paymentModes';

/** Recent payments come from the phone, so they show offline. The server lists the earlier ones. */
export function PaymentListScreen({ navigation }: StackScreenProps<'Payments'>): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate, formatRelativeDate } = useFormatters();
  const canRecordPayment = listAllowedModes(useMember()).length > 0;
  const retainedFromDate = getEarliestRetainedDate(useToday());
  const toDate = addDays(retainedFromDate, -1);
  const { data: recentPayments = [] } = useLocalQuery(
    ['recentPayments', retainedFromDate],
    (reader) => listRecentPayments(reader, retainedFromDate),
  );
  const {
    query,
    items: earlierPayments,
    loadMore,
  } = usePagedServerQuery(['payments', toDate], (api, cursor) =>
    listPayments(api, { toDate, cursor }),
  );
  const payments = [
    ...indexById<NamedPayment>([...recentPayments, ...earlierPayments]).values(),
  ].sort((first, second) => second.date.localeCompare(first.date));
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
