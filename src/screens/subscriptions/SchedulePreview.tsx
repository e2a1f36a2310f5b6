import { addDays, getWeekday } from '@domain/dates';
import { formatNumber, type Packaging } from '@domain/quantities';
import { getExpectedQuantity, type Schedule } from '@domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarGrid, type CalendarDay } from '../../components';
import { useFormatters } from '../../hooks';
import { isSuspendedOn } from './scheduleState';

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
    if (isSuspendedOn(schedule, date))
      return { tone: 'info', icon: 'pause', description: t('customers.dayStates.paused') };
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
