import { getLaterDate } from '@domain/dates';
import { getSubscriptionStatus } from '@domain/schedule';
import { getTermsInForce } from '@domain/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow, StatusTag, Typography } from '../../components';
import { useFormatters, usePermission, useToday } from '../../hooks';
import type { CustomerDetails, ProductSchedule } from '../../hooks/queries/customers';
import { SchedulePreview } from './SchedulePreview';
import { canReopen } from './scheduleState';
import { SubscriptionActions } from './SubscriptionActions';
import { EndNotice, UpcomingChanges } from './UpcomingChanges';
import { useScheduleSummary } from './useScheduleSummary';

export function SubscriptionCard({
  schedule,
  details,
}: {
  schedule: ProductSchedule;
  details: CustomerDetails;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatFullDate, formatQuantity } = useFormatters();
  const canEdit = usePermission('manage_subscriptions');
  const { product, subscription } = schedule;
  const terms = getTermsInForce(schedule, getLaterDate(today, subscription.startDate));
  const summary = useScheduleSummary(terms);
  const status = getSubscriptionStatus(schedule, today);
  const quantity = formatQuantity(terms.quantity, product);

  if (status === 'ended' && subscription.endDate !== null) {
    return (
      <CardContainer>
        <ListRow title={product.name} subtitle={`${quantity} · ${summary}`} />
        {canEdit && canReopen(schedule, details, today) ? (
          <EndNotice schedule={schedule} details={details} endDate={subscription.endDate} />
        ) : (
          <StatusTag
            tone="neutral"
            label={t('subscriptions.endedOn', { date: formatFullDate(subscription.endDate) })}
          />
        )}
      </CardContainer>
    );
  }
  return (
    <CardContainer>
      <ListRow
        title={product.name}
        subtitle={summary}
        trailing={<Typography variant="heading">{quantity}</Typography>}
      />
      <SchedulePreview schedule={schedule} details={details} fromDate={today} />
      <UpcomingChanges schedule={schedule} details={details} />
      {canEdit && (
        <SubscriptionActions schedule={schedule} details={details} isPaused={status === 'paused'} />
      )}
    </CardContainer>
  );
}
