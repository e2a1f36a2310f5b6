import { addDays } from '@domain/dates';
import { hasPermission } from '@domain/permissions';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  Column,
  EmptyListMessage,
  InlineNotice,
  ListRow,
  QueryFallback,
  ScreenLayout,
} from '../../components';
import { useMember, usePermission, usePushRegistration, useSyncNow, useToday } from '../../hooks';
import { useRouteSummaries } from '../../hooks/queries/rounds';
import { useSetupProgress } from '../../hooks/queries/today';
import { useDevice } from '../../lib/DeviceContext';
import { NeedsReviewNotice } from '../reviews/NeedsReviewNotice';
import { InvitationNotice } from '../settings/InvitationNotice';
import { SyncNotices } from '../syncIssues/syncNotices';
import { BillsReadyNotice, UnmarkedDaysNotice } from './backlogNotices';
import { CollectionTiles } from './CollectionTiles';
import { LowStockBanners } from './LowStockBanners';
import { OtherDateNotice } from './OtherDateNotice';
import { RouteProgressCard } from './RouteProgressCard';
import { SetupPrompts } from './SetupPrompts';
import { TodayHeader } from './TodayHeader';

function RouteList({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const canViewAllRoutes = usePermission('view_all_routes');
  const query = useRouteSummaries(date);
  const summaries = query.data;

  if (!summaries) return <QueryFallback query={query} />;
  if (summaries.length === 0) {
    // A member who sees every route gets SetupPrompts instead.
    return canViewAllRoutes ? null : (
      <EmptyListMessage
        icon="bicycle-outline"
        title={t('today.noRouteTitle')}
        message={t('today.noRouteMessage')}
      />
    );
  }
  return (
    <Column>
      {summaries.map((summary) => (
        <RouteProgressCard key={`${summary.route?.id}:${summary.shift}`} {...summary} date={date} />
      ))}
    </Column>
  );
}

function QuickActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tomorrow = addDays(useToday(), 1);
  const canManageCustomers = usePermission('manage_customers');
  const canManagePayments = usePermission('manage_payments');

  return (
    <CardContainer title={t('today.quickActions')}>
      <ListRow
        icon="clipboard-outline"
        title={t('today.tomorrowPickList')}
        onPress={() => navigation.navigate('PickList', { date: tomorrow })}
      />
      {canManagePayments && (
        <ListRow
          icon="cash-outline"
          title={t('today.recordPayment')}
          onPress={() => navigation.navigate('PaymentEditor')}
        />
      )}
      {canManageCustomers && (
        <ListRow
          icon="person-add-outline"
          title={t('today.setup.customer.title')}
          onPress={() => navigation.navigate('CustomerEditor')}
        />
      )}
    </CardContainer>
  );
}

function NotificationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const { permission, requestPermission } = usePushRegistration();

  if (permission === 'undetermined') {
    return (
      <InlineNotice
        tone="info"
        icon="notifications-outline"
        message={t('today.notifications.offer')}
        action={{ label: t('today.notifications.turnOn'), onPress: () => void requestPermission() }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <InlineNotice
        tone="neutral"
        icon="notifications-off-outline"
        message={t('today.notifications.denied')}
        action={{
          label: t('today.notifications.openSettings'),
          onPress: () => void device.openAppSettings(),
        }}
      />
    );
  }
  return null;
}

export function TodayScreen(): ReactElement {
  const member = useMember();
  const today = useToday();
  const syncNow = useSyncNow();
  const setup = useSetupProgress().data;

  // A selection expires at midnight, so that the next round is never marked on an old date.
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const date = selection.selectedOn === today ? selection.date : today;
  const selectDate = (newDate: string): void => setSelection({ date: newDate, selectedOn: today });

  // Routes are optional: customers without one are listed under "No route".
  const isSetUp = setup?.hasProduct && setup.hasCustomer;
  const showsToday = isSetUp && date === today;
  const receivesPushes = member.role !== 'staff';

  return (
    <ScreenLayout
      header={<TodayHeader date={date} onChangeDate={selectDate} />}
      onRefresh={syncNow}
    >
      <SyncNotices />
      <NeedsReviewNotice />
      <OtherDateNotice date={date} onChangeDate={selectDate} />
      {(receivesPushes || hasPermission(member, 'manage_stock')) && <LowStockBanners />}
      {setup && !isSetUp && <InvitationNotice />}
      {setup && !isSetUp && hasPermission(member, 'view_all_routes') && (
        <SetupPrompts progress={setup} />
      )}
      {showsToday && hasPermission(member, 'manage_billing') && <BillsReadyNotice />}
      {showsToday && <CollectionTiles />}
      {showsToday && hasPermission(member, 'mark_deliveries') && (
        <UnmarkedDaysNotice onOpenDate={selectDate} />
      )}
      <RouteList date={date} />
      {isSetUp && <QuickActions />}
      {receivesPushes && <NotificationNotice />}
    </ScreenLayout>
  );
}
