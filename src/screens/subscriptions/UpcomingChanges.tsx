import type { Pause } from '@domain/pause';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, InlineNotice, Row, StatusTag } from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { deletePause } from '../../services/subscriptions';
import { listRemainingPauses } from './scheduleState';

function PauseNotice({ pause, canCancel }: { pause: Pause; canCancel: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const cancelPause = useService(deletePause);
  const [isConfirming, setIsConfirming] = useState(false);
  const fromDate = formatDay(pause.fromDate);
  const message =
    pause.toDate === null
      ? t('subscriptions.pausedFrom', { fromDate })
      : t('subscriptions.pausedBetween', { fromDate, toDate: formatDay(pause.toDate) });
  return (
    <>
      <InlineNotice
        tone="info"
        icon="pause-circle-outline"
        message={message}
        action={
          canCancel
            ? { label: t('common.remove'), onPress: () => setIsConfirming(true) }
            : undefined
        }
      />
      {isConfirming && (
        <ConfirmationSheet
          title={t('subscriptions.removePauseTitle')}
          message={message}
          confirmLabel={t('common.remove')}
          onConfirm={() => cancelPause(pause.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

/** Lists the start, quantity changes, end and pauses that are still ahead. */
export function UpcomingChanges({
  schedule,
  canEdit,
}: {
  schedule: ProductSchedule;
  canEdit: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDay, formatQuantity } = useFormatters();
  const { startDate, endDate } = schedule.subscription;
  const quantityLabels = schedule.versions
    .filter((version) => version.effectiveFrom > today)
    .sort((first, second) => first.effectiveFrom.localeCompare(second.effectiveFrom))
    .map((version) =>
      t('subscriptions.quantityFrom', {
        quantity: formatQuantity(version.quantity, schedule.product),
        date: formatDay(version.effectiveFrom),
      }),
    );
  const labels = [
    ...(startDate > today ? [t('subscriptions.startsOn', { date: formatDay(startDate) })] : []),
    ...quantityLabels,
    ...(endDate === null ? [] : [t('subscriptions.endsOn', { date: formatDay(endDate) })]),
  ];

  return (
    <>
      {labels.length > 0 && (
        <Row wrap>
          {labels.map((label) => (
            <StatusTag key={label} label={label} tone="neutral" icon="calendar-outline" />
          ))}
        </Row>
      )}
      {listRemainingPauses(schedule, today).map((pause) => (
        <PauseNotice key={pause.id} pause={pause} canCancel={canEdit && pause.fromDate > today} />
      ))}
    </>
  );
}
