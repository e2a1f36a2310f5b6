import { addDays, getWeekday } from '@domain/dates';
import { buildDeliveryLines } from '@domain/deliveryLines';
import { getPlannedQuantity } from '@domain/marks';
import { formatNumber } from '@domain/quantities';
import type { Schedule } from '@domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarGrid, type CalendarDay } from '../../components';
import { useFormatters } from '../../hooks';
import type { CustomerDetails } from '../../hooks/queries/customers';
import { findSuspension } from './scheduleState';

const SUSPENSION_ICONS = { paused: 'pause', holiday: 'calendar-clear-outline' } as const;

interface SchedulePreviewProps {
  schedule: Schedule;
  details: CustomerDetails;
  fromDate: string;
}

/** Shows the seven days from `fromDate` as the round does, with marks and one-day quantities. */
export function SchedulePreview({
  schedule,
  details: { deliveries, products },
  fromDate,
}: SchedulePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();

  function getEmptyDay(date: string): CalendarDay {
    const suspension = findSuspension(schedule, date);
    if (!suspension)
      return { tone: 'neutral', icon: 'remove', description: t('subscriptions.noDelivery') };
    return {
      tone: 'info',
      icon: SUSPENSION_ICONS[suspension],
      description: t(`customers.dayStates.${suspension}`),
    };
  }

  function getDay(date: string): CalendarDay {
    const storedLines = deliveries.filter(
      (line) => line.subscriptionId === schedule.subscription.id && line.date === date,
    );
    const [line] = buildDeliveryLines([schedule], storedLines, date);
    const product = products.find(({ id }) => id === line?.productId);
    if (!line || !product) return getEmptyDay(date);
    if (line.status === 'skipped')
      return { tone: 'danger', icon: 'close', description: t('customers.dayStates.skipped') };
    const quantity = line.status === 'delivered' ? line.deliveredQty : getPlannedQuantity(line);
    return {
      tone: 'primary',
      caption: formatNumber(quantity),
      description: formatQuantity(quantity, product),
    };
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
