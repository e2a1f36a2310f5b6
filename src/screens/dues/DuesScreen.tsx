import type { Customer } from '@domain/customer';
import { countDaysBetween } from '@domain/dates';
import { formatRupees } from '@domain/money';
import { formatNumber } from '@domain/quantities';
import { canImportStatement } from '@domain/statements';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ActionMenuSheet,
  Button,
  Fill,
  MetricTile,
  QueryContent,
  Row,
  ScreenLayout,
  SegmentedControl,
  SharingErrorNotice,
  VirtualList,
  type MenuAction,
} from '../../components';
import {
  useAsyncAction,
  useFormatters,
  useMember,
  useServerRefresh,
  useSyncOnMount,
  useToday,
} from '../../hooks';
import {
  DUE_SORT_ORDERS,
  useCollectionPrefetch,
  useDueRoutes,
  useDues,
  type DueItem,
  type DueSortOrder,
  type RouteFilter,
} from '../../hooks/queries/dues';
import { listAllowedModes } from '../payments/PaymentForm';
import { formatAddress } from '../shared/displayText';
import { useCallAction } from '../shared/useCallAction';
import { DebtorSearchField, NoDebtorsMessage } from './debtorSearch';
import { DueCard } from './DueCard';
import { RouteChips } from './RouteChips';
import { useReminder } from './useReminder';

function DueActionsSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canRecordPayment = listAllowedModes(useMember()).length > 0;
  const callAction = useCallAction(customer.phone);
  const customerId = customer.id;

  const actions: (MenuAction | false)[] = [
    canRecordPayment && {
      icon: 'cash-outline',
      label: t('payments.record'),
      onPress: () => navigation.navigate('PaymentEditor', { customerId }),
    },
    {
      icon: 'qr-code-outline',
      label: t('payments.upi.show'),
      onPress: () => navigation.navigate('UpiQr', { customerId }),
    },
    callAction,
    {
      icon: 'book-outline',
      label: t('ledger.open'),
      onPress: () => navigation.navigate('CustomerDetail', { customerId, tab: 'ledger' }),
    },
  ];
  return <ActionMenuSheet title={customer.name} actions={actions} onClose={onClose} />;
}

export function DuesScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const member = useMember();
  const refresh = useServerRefresh();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormatters();
  const openReminder = useReminder();
  const prefetchCollection = useCollectionPrefetch();
  const { data: routes = [] } = useDueRoutes();
  const [routeId, setRouteId] = useState<RouteFilter>();
  const { run, error } = useAsyncAction();
  const [sortOrder, setSortOrder] = useState<DueSortOrder>('amount');
  const [searchText, setSearchText] = useState('');
  const [selectedCustomer, setSelectedCustomer] = useState<Customer | null>(null);
  const { query, items, totalPaise, customerCount, loadMore } = useDues(
    sortOrder,
    searchText,
    routeId,
  );
  useSyncOnMount();

  function describeDue({ customer, oldestDueDate }: DueItem): string {
    if (!oldestDueDate) return formatAddress(customer);
    const dayCount = countDaysBetween(oldestDueDate, today);
    return dayCount > 0 ? t('dues.age', { count: dayCount }) : t('dues.sinceToday');
  }

  function describeFollowUp({ claim, remindedDate }: DueItem): string | undefined {
    if (claim) return t('payments.claim.summary', { amount: formatRupees(claim.amountPaise) });
    return remindedDate && t('dues.remindedOn', { date: formatRelativeDate(remindedDate) });
  }

  const actions = canImportStatement(member) && (
    <Button
      label={t('statements.title')}
      icon="document-text-outline"
      variant="ghost"
      size="compact"
      onPress={() => navigation.navigate('Statement')}
    />
  );
  const footer = customerCount > 0 && (
    <>
      <SharingErrorNotice error={error} />
      <Row align="stretch">
        <Button
          label={t('dues.reminders.open')}
          icon="logo-whatsapp"
          variant="secondary"
          onPress={() => navigation.navigate('Reminders', { routeId })}
        />
        <Fill>
          <Button
            label={t('dues.collect.title')}
            icon="walk-outline"
            onPressIn={() => prefetchCollection(routeId)}
            onPress={() => navigation.navigate('Collect', { routeId })}
          />
        </Fill>
      </Row>
    </>
  );
  const header = customerCount > 0 && (
    <>
      <RouteChips hasAllOption routes={routes} value={routeId} onChange={setRouteId} />
      <Row>
        <MetricTile tone="warning" label={t('dues.total')} value={formatRupees(totalPaise)} />
        <MetricTile label={t('dues.customerCount')} value={formatNumber(customerCount)} />
      </Row>
      <SegmentedControl
        label={t('dues.sort')}
        options={DUE_SORT_ORDERS.map((value) => ({ value, label: t(`dues.sortOrders.${value}`) }))}
        value={sortOrder}
        onChange={setSortOrder}
      />
      <DebtorSearchField value={searchText} onChangeText={setSearchText} />
    </>
  );
  const emptyMessage = (
    <NoDebtorsMessage hasDebtors={customerCount > 0} title={t('dues.emptyTitle')} />
  );

  return (
    <ScreenLayout title={t('dues.title')} actions={actions} footer={footer} isScrollable={false}>
      <VirtualList
        header={header}
        data={items}
        keyExtractor={({ customer }) => customer.id}
        renderItem={({ item }) => (
          <DueCard
            customer={item.customer}
            description={[describeDue(item), describeFollowUp(item)].filter(Boolean).join('\n')}
            onPress={() => setSelectedCustomer(item.customer)}
            onRemind={() => void run(() => openReminder(item.customer))}
          />
        )}
        empty={<QueryContent query={query}>{() => emptyMessage}</QueryContent>}
        onEndReached={loadMore}
        onRefresh={refresh}
      />
      {selectedCustomer && (
        <DueActionsSheet customer={selectedCustomer} onClose={() => setSelectedCustomer(null)} />
      )}
    </ScreenLayout>
  );
}
