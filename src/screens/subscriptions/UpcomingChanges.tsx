import { addDays, isDateInRange, sortVersions } from '@domain/dates';
import type { Pause } from '@domain/pause';
import type { SubscriptionVersion } from '@domain/subscriptionVersion';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import type { CustomerDetails, ProductSchedule } from '../../hooks/queries/customers';
import { changeTerms, deletePause, updateSubscription } from '../../services/subscriptions';
import { EndSubscriptionSheet } from './EndSubscriptionSheet';
import { PauseSheet } from './PauseSheet';
import { PlannedChangeNotice } from './PlannedChangeNotice';
import { getProductOn, hasOverlap, listContinuations, listRemainingPauses } from './scheduleState';
import { usePatternText } from './useScheduleSummary';

interface ScheduleProps {
  schedule: ProductSchedule;
  details: CustomerDetails;
}

function VersionNotice({
  schedule,
  details,
  version,
}: ScheduleProps & { version: SubscriptionVersion }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatQuantity } = useFormatters();
  const saveVersion = useService(changeTerms);
  const { subscriptionId, effectiveFrom, productId, quantity, shift } = version;
  const product = getProductOn(schedule, details.products, effectiveFrom);
  const terms = [
    productId && product.name,
    quantity && formatQuantity(quantity, product),
    usePatternText(version),
    shift && t(`common.shifts.${shift}`),
  ];
  const key = { subscriptionId, effectiveFrom };
  return (
    <PlannedChangeNotice
      message={t('subscriptions.termsFrom', {
        terms: terms.filter(Boolean).join(' · '),
        date: formatDay(effectiveFrom),
      })}
      removalTitle={t('subscriptions.removeChangeTitle')}
      onEdit={() =>
        navigation.navigate('SubscriptionEditor', { ...key, customerId: details.customer.id })
      }
      onRemove={() => saveVersion({ ...key, isDeleted: true })}
    />
  );
}

function PauseNotice({
  schedule,
  pause,
}: {
  schedule: ProductSchedule;
  pause: Pause;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const cancelPause = useService(deletePause);
  const [isEditing, setIsEditing] = useState(false);
  const hasPastDays = pause.fromDate < useToday();
  const fromDate = formatDay(pause.fromDate);
  const message =
    pause.toDate === null
      ? t('subscriptions.pausedFrom', { fromDate })
      : t('subscriptions.pausedBetween', { fromDate, toDate: formatDay(pause.toDate) });
  return (
    <>
      <PlannedChangeNotice
        tone="info"
        icon="pause-circle-outline"
        message={message}
        removalTitle={t('subscriptions.removePauseTitle')}
        removalWarning={hasPastDays && t('subscriptions.pastDaysDueAgain', { fromDate })}
        onEdit={() => setIsEditing(true)}
        onRemove={() => cancelPause(pause.id)}
      />
      {isEditing && (
        <PauseSheet
          schedules={[schedule]}
          editedPause={pause}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

function EndNotice({
  schedule,
  details,
  endDate,
}: ScheduleProps & { endDate: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const update = useService(updateSubscription);
  const [isEditing, setIsEditing] = useState(false);
  const { id } = schedule.subscription;
  const openSchedule = { ...schedule, subscription: { ...schedule.subscription, endDate: null } };
  const wouldOverlap = details.schedules.some(
    (other) => other.subscription.id !== id && hasOverlap(openSchedule, other, addDays(endDate, 1)),
  );
  return (
    <>
      <PlannedChangeNotice
        icon="stop-circle-outline"
        message={t('subscriptions.endsOn', { date: formatDay(endDate) })}
        removalTitle={t('subscriptions.removeEndTitle')}
        removalWarning={wouldOverlap && t('subscriptions.duplicateMessage')}
        onEdit={() => setIsEditing(true)}
        onRemove={() => update({ id, endDate: null })}
      />
      {isEditing && (
        <EndSubscriptionSheet
          schedule={schedule}
          continuations={listContinuations(schedule, details.schedules)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

/** Lists the start, versions, pauses and end that apply from today or later. */
export function UpcomingChanges(props: ScheduleProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDay } = useFormatters();
  const { schedule } = props;
  const { startDate, endDate } = schedule.subscription;
  const versions = sortVersions(schedule.versions).filter(
    ({ effectiveFrom }) =>
      effectiveFrom > startDate && isDateInRange(effectiveFrom, today, endDate),
  );

  return (
    <>
      {startDate > today && (
        <StatusTag
          label={t('subscriptions.startsOn', { date: formatDay(startDate) })}
          tone="neutral"
          icon="calendar-outline"
        />
      )}
      {versions.map((version) => (
        <VersionNotice key={version.id} {...props} version={version} />
      ))}
      {listRemainingPauses(schedule, today).map((pause) => (
        <PauseNotice key={pause.id} schedule={schedule} pause={pause} />
      ))}
      {endDate !== null && <EndNotice {...props} endDate={endDate} />}
    </>
  );
}
