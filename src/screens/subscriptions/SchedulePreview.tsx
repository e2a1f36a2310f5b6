import { addDays, getWeekday } from '@domain/dates';
import { formatNumber, type Packaging } from '@domain/quantities';
import { getExpectedQuantity, type Schedule } from '@domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarGrid, type CalendarDay } from '../../components';
import { useFormatters } from '../../hooks';
import { findSuspension } from './scheduleState';

const SUSPENSION_ICONS = { paused: 'pause', holiday: 'calendar-clear-outline' } as const;

interface SchedulePreviewProps {
  schedule: Schedule;
  product: Packaging;
  fromDate: string;
}

/** Shows the quantity due on each of the seven days from `fromDate`. */
export function SchedulePreview({
  schedule,
  product,
  fromDate,
}: SchedulePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();

  function getDay(date: string): CalendarDay {
    const quantity = getExpectedQuantity(schedule, date);
    if (quantity > 0)
      return {
        tone: 'primary',
        caption: formatNumber(quantity),
        description: formatQuantity(quantity, product),
      };
    const suspension = findSuspension(schedule, date);
    if (suspension)
      return {
        tone: 'info',
        icon: SUSPENSION_ICONS[suspension],
        description: t(`customers.dayStates.${suspension}`),
      };
    return { tone: 'neutral', icon: 'remove', description: t('subscriptions.noDelivery') };
  }

  return (
    <CalendarGrid
      fromDate={fromDate}
      toDate={addDays(fromDate, 6)}
      firstWeekday={getWeekday(fromDate)}
      getDay={getDay}
    />
  );
}
