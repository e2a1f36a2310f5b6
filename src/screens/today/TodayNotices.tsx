import { addMonths, getMonth } from '@domain/dates';
import { hasPermission } from '@domain/permissions';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters, useMember, usePushRegistration, useToday } from '../../hooks';
import { usePendingReviewCount } from '../../hooks/queries/reviews';
import { useUnbilledCustomerCount, useUnmarkedDates } from '../../hooks/queries/today';
import { useDevice } from '../../lib/DeviceContext';
import { LowStockNotice } from './LowStockNotice';
import { NoticeLine } from './NoticeLine';
import { RequestsNotice } from './RequestsNotice';

const MAX_NAMED_DATE_COUNT = 3;
const NO_BREAK_SPACE = '\u00a0';

/** Shown until every customer's deliveries of last month are on a final invoice. */
function BillsReadyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const lastMonth = addMonths(getMonth(useToday()), -1);
  const { data: count } = useUnbilledCustomerCount(lastMonth);
  if (!count) return null;
  return (
    <NoticeLine
      tone="info"
      icon="receipt-outline"
      message={t('today.billsReady.message', { count, month: formatMonth(lastMonth) })}
      action={{
        label: t('today.billsReady.open'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Billing' }),
      }}
    />
  );
}

function UnmarkedDaysNotice({
  onOpenDate,
}: {
  onOpenDate: (date: string) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const unmarkedDates = useUnmarkedDates();
  const latestDate = unmarkedDates.at(-1);
  if (!latestDate) return null;

  const dates = unmarkedDates
    .slice(-MAX_NAMED_DATE_COUNT)
    .map((date) => formatDay(date).replace(' ', NO_BREAK_SPACE))
    .join(', ');
  const count = unmarkedDates.length - MAX_NAMED_DATE_COUNT;
  return (
    <NoticeLine
      tone="warning"
      icon="time-outline"
      message={t('today.unmarkedDays.message', {
        dates: count > 0 ? t('today.unmarkedDays.more', { dates, count }) : dates,
      })}
      action={{
        label: t('today.unmarkedDays.open', { date: formatDay(latestDate) }),
        onPress: () => onOpenDate(latestDate),
      }}
    />
  );
}

function NeedsReviewNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePendingReviewCount();
  if (count === 0) return null;
  return (
    <NoticeLine
      tone="warning"
      icon="file-tray-outline"
      message={t('reviews.pendingCount', { count })}
      action={{ label: t('reviews.open'), onPress: () => navigation.navigate('NeedsReview') }}
    />
  );
}

function NotificationNotice({ includesStock }: { includesStock: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const device = useDevice();
  const { permission, requestPermission } = usePushRegistration();

  if (permission === 'undetermined') {
    return (
      <NoticeLine
        tone="info"
        icon="notifications-outline"
        message={t(includesStock ? 'today.notifications.offer' : 'today.notifications.offerRound')}
        action={{ label: t('today.notifications.turnOn'), onPress: () => void requestPermission() }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <NoticeLine
        tone="neutral"
        icon="notifications-off-outline"
        message={t(
          includesStock ? 'today.notifications.denied' : 'today.notifications.deniedRound',
        )}
        action={{
          label: t('today.notifications.openSettings'),
          onPress: () => void device.openAppSettings(),
        }}
      />
    );
  }
  return null;
}

interface TodayNoticesProps {
  /** False omits the unmarked days and the bills to check. */
  showsBacklog: boolean;
  onOpenDate: (date: string) => void;
}

/** Most urgent first: what blocks the next round, what makes a bill wrong, then what can wait. */
export function TodayNotices({ showsBacklog, onOpenDate }: TodayNoticesProps): ReactElement {
  const member = useMember();
  const receivesStockAlerts = member.role !== 'staff';
  return (
    <>
      <RequestsNotice />
      {(receivesStockAlerts || hasPermission(member, 'manage_stock')) && <LowStockNotice />}
      <NeedsReviewNotice />
      {showsBacklog && hasPermission(member, 'mark_deliveries') && (
        <UnmarkedDaysNotice onOpenDate={onOpenDate} />
      )}
      {showsBacklog && hasPermission(member, 'manage_billing') && <BillsReadyNotice />}
      <NotificationNotice includesStock={receivesStockAlerts} />
    </>
  );
}
