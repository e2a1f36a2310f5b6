import { addDays, getWeekday } from '@domain/dates';
import { buildDeliveryLines } from '@domain/deliveryLines';
import { getPlannedQuantity } from '@domain/marks';
import { formatNumber } from '@domain/quantities';
import type { Schedule } from '@domain/schedule';
import { getTermsInForce, isIssuePattern } from '@domain/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarGrid, Column, Typography, type CalendarDay } from '../../components';
import { useFormatters } from '../../hooks';
import type { CustomerDetails } from '../../hooks/queries/customers';
import { findNextDueDate, findSuspension, LONGER_PATTERNS } from './scheduleState';

const SUSPENSION_ICONS = { paused: 'pause', holiday: 'calendar-clear-outline' } as const;

interface SchedulePreviewProps {
  schedule: Schedule;
  details: CustomerDetails;
  fromDate: string;
}

/** Names the first delivery after `toDate`, for a pattern that one week cannot show. */
function NextDeliveryText({
  schedule,
  toDate,
}: {
  schedule: Schedule;
  toDate: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const terms = getTermsInForce(schedule, toDate);
  if (!LONGER_PATTERNS.includes(terms.pattern)) return null;
  const nextDate = findNextDueDate(schedule, addDays(toDate, 1));
  if (!nextDate && !isIssuePattern(terms)) return null;
  return (
    <Typography variant="caption" color="textSecondary">
      {nextDate
        ? t('subscriptions.nextDelivery', { date: formatDay(nextDate) })
        : t('subscriptions.issues.hint')}
    </Typography>
  );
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

  const toDate = addDays(fromDate, 6);
  return (
    <Column gap="xs">
      <CalendarGrid
        fromDate={fromDate}
        toDate={toDate}
        firstWeekday={getWeekday(fromDate)}
        getDay={getDay}
      />
      <NextDeliveryText schedule={schedule} toDate={toDate} />
    </Column>
  );
}
