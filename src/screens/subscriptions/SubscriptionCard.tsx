import { getQuantityInForce, getSubscriptionStatus } from '@domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardContainer, ListRow, StatusTag, Typography } from '../../components';
import { useFormatters, usePermission, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { SchedulePreview } from './SchedulePreview';
import { SubscriptionActions } from './SubscriptionActions';
import { UpcomingChanges } from './UpcomingChanges';
import { useScheduleSummary } from './useScheduleSummary';

export function SubscriptionCard({ schedule }: { schedule: ProductSchedule }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatFullDate, formatQuantity } = useFormatters();
  const canEdit = usePermission('manage_subscriptions');
  const { product, subscription } = schedule;
  const summary = useScheduleSummary(subscription);
  const status = getSubscriptionStatus(schedule, today);
  const quantity = formatQuantity(getQuantityInForce(schedule, today), product);

  if (status === 'ended' && subscription.endDate !== null) {
    return (
      <CardContainer>
        <ListRow title={product.name} subtitle={`${quantity} · ${summary}`} />
        <StatusTag
          tone="neutral"
          label={t('subscriptions.endedOn', { date: formatFullDate(subscription.endDate) })}
        />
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
      <SchedulePreview schedule={schedule} product={product} fromDate={today} />
      <UpcomingChanges schedule={schedule} canEdit={canEdit} />
      {canEdit && <SubscriptionActions schedule={schedule} isPaused={status === 'paused'} />}
    </CardContainer>
  );
}
