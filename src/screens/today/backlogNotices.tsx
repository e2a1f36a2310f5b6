import { addMonths, getMonth } from '@domain/dates';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useFormatters, useToday } from '../../hooks';
import { useUnbilledCustomerCount, useUnmarkedDates } from '../../hooks/queries/today';

const MAX_NAMED_DATE_COUNT = 3;
const NO_BREAK_SPACE = '\u00a0';

/** Shown until every customer's deliveries of last month are on a final invoice. */
export function BillsReadyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const navigation = useNavigation();
  const lastMonth = addMonths(getMonth(useToday()), -1);
  const { data: count } = useUnbilledCustomerCount(lastMonth);
  if (!count) return null;
  return (
    <InlineNotice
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

export function UnmarkedDaysNotice({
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
    <InlineNotice
      tone="warning"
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
