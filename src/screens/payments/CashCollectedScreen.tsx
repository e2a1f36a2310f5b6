import { groupBy, sumBy } from '@domain/collections';
import { formatRupees } from '@domain/money';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  AmountHero,
  CardContainer,
  DateField,
  EmptyListMessage,
  InitialsAvatar,
  LabelValueRow,
  ListRow,
  QueryContent,
  ScreenLayout,
  Typography,
  VirtualList,
} from '../../components';
import { theme } from '../../constants/theme';
import { usePermission, useSyncOnMount, useToday, type QueryState } from '../../hooks';
import { useCashCollected, useDailyCash } from '../../hooks/queries/payments';
import type { StackScreenProps } from '../shared/params';
import { GroupedPaymentList } from './GroupedPaymentList';

interface CashListProps {
  date: string;
  /** `totalPaise` is undefined while it loads. */
  renderHeader: (totalPaise?: number) => ReactElement;
}

interface MemberTotalProps {
  memberName: string;
  amountPaise: number;
  paymentCount: number;
  depositPaise?: number;
}

function sumAmounts(payments: readonly { amountPaise: number }[]): number {
  return sumBy(payments, (payment) => payment.amountPaise);
}

function MemberTotal({
  memberName,
  amountPaise,
  paymentCount,
  depositPaise = 0,
}: MemberTotalProps): ReactElement {
  const { t } = useTranslation();
  const details = [
    t('payments.cash.paymentCount', { count: paymentCount }),
    depositPaise > 0 && t('payments.cash.includedDeposits', { amount: formatRupees(depositPaise) }),
  ];
  return (
    <CardContainer style={styles.memberCard}>
      <ListRow
        leading={<InitialsAvatar name={memberName} />}
        title={memberName}
        subtitle={details.filter(Boolean).join(' · ')}
        trailing={<Typography variant="heading">{formatRupees(amountPaise)}</Typography>}
      />
    </CardContainer>
  );
}

function NoCashMessage({ query }: { query: QueryState<unknown> }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryContent query={query}>
      {() => <EmptyListMessage icon="cash-outline" title={t('payments.cash.empty')} />}
    </QueryContent>
  );
}

function RecentCashList({ date, renderHeader }: CashListProps): ReactElement {
  const { t } = useTranslation();
  const query = useDailyCash(date);
  const { payments: allPayments = [], deposits = [], totalPaise } = query.data ?? {};
  const header = (
    <>
      {renderHeader(totalPaise)}
      {deposits.length > 0 && (
        <CardContainer title={t('payments.cash.deposits')}>
          {deposits.map((item) => (
            <LabelValueRow
              key={item.memberId}
              label={item.memberName ?? t('payments.cash.teammate')}
              value={formatRupees(item.depositPaise)}
            />
          ))}
        </CardContainer>
      )}
    </>
  );
  return (
    <GroupedPaymentList
      header={header}
      groups={groupBy(allPayments, (payment) => payment.recordedBy)}
      renderGroupHeader={({ recordedByName }, payments) => (
        <MemberTotal
          memberName={recordedByName ?? t('payments.cash.teammate')}
          amountPaise={sumAmounts(payments)}
          paymentCount={payments.length}
        />
      )}
      empty={deposits.length > 0 ? null : <NoCashMessage query={query} />}
    />
  );
}

function EarlierCashList({ date, renderHeader }: CashListProps): ReactElement {
  const query = useCashCollected(date);
  return (
    <VirtualList
      header={renderHeader(query.data?.totalPaise)}
      data={query.data?.items}
      keyExtractor={(item) => item.memberId}
      renderItem={({ item }) => <MemberTotal {...item} />}
      empty={<NoCashMessage query={query} />}
    />
  );
}

export function CashCollectedScreen({ route }: StackScreenProps<'CashCollected'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const canViewTeamCash = usePermission('view_billing');
  const [date, setDate] = useState(route.params?.date ?? today);
  const CashList = date < getEarliestRetainedDate(today) ? EarlierCashList : RecentCashList;
  useSyncOnMount();

  function renderHeader(totalPaise = 0): ReactElement {
    return (
      <>
        <DateField label={t('common.date')} value={date} maxDate={today} onChange={setDate} />
        {totalPaise > 0 && (
          <AmountHero
            tone="primary"
            icon="cash-outline"
            label={t(canViewTeamCash ? 'payments.cash.teamTotal' : 'payments.cash.ownTotal')}
            amountPaise={totalPaise}
          />
        )}
        {canViewTeamCash && date === today && (
          <Typography variant="caption" color="textSecondary" align="center">
            {t('payments.cash.syncNote')}
          </Typography>
        )}
      </>
    );
  }

  return (
    <ScreenLayout title={t('payments.cash.title')} isScrollable={false}>
      <CashList date={date} renderHeader={renderHeader} />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  memberCard: { marginTop: theme.spacing.xs, padding: theme.spacing.md },
});
