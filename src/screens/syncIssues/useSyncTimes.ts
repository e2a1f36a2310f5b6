import { addDays, getBusinessDate, getBusinessTime } from '@domain/dates';
import { useTranslation } from 'react-i18next';

import { useAppSelector, useClockValue, useFormatters, useToday } from '../../hooks';

/** An open app syncs every 30 seconds, so older data means that syncs are not getting through. */
const MAX_DATA_AGE_MS = 15 * 60_000;

function getDayPeriod(hour: number): 'lateNight' | 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 4) return 'lateNight';
  if (hour < 12) return 'morning';
  if (hour < 16) return 'afternoon';
  return hour < 20 ? 'evening' : 'night';
}

/** The returned function gives "9 pm yesterday" or "4:30 am on 8 Jan". */
export function useFormatPastTime(): (timestamp: string) => string {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const today = useToday();

  function describeDay(date: string): string {
    if (date === today) return t('sync.days.today');
    if (date === addDays(today, -1)) return t('sync.days.yesterday');
    return t('sync.days.other', { date: formatDay(date) });
  }

  return (timestamp) => {
    const [hourText, minuteText] = getBusinessTime(timestamp).split(':');
    const hour = Number(hourText);
    const time = `${hour % 12 || 12}${minuteText === '00' ? '' : `:${minuteText}`}`;
    return t('sync.dateTime', {
      time: t(`sync.times.${getDayPeriod(hour)}`, { time }),
      day: describeDay(getBusinessDate(timestamp)),
    });
  };
}

export function useLastUpdatedText(): string | undefined {
  const { t } = useTranslation();
  const formatPastTime = useFormatPastTime();
  const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
  return lastSyncedAt ? t('sync.lastUpdated', { time: formatPastTime(lastSyncedAt) }) : undefined;
}

export function useIsDataStale(): boolean {
  const lastSyncedAt = useAppSelector(({ sync }) => sync.lastSyncedAt);
  return useClockValue(
    (now) => lastSyncedAt !== null && now.getTime() - Date.parse(lastSyncedAt) > MAX_DATA_AGE_MS,
  );
}
