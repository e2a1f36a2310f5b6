import { addDays, isDateInRange } from '@domain/dates';
import type { Pause } from '@domain/pause';
import type { SubscriptionVersion } from '@domain/subscriptionVersion';
import { getTermsInForce } from '@domain/terms';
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
import { getProductOn, hasOverlapIfExtended } from './scheduleState';
import { usePatternText, usePauseText } from './useScheduleSummary';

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
  const quantityInForce = getTermsInForce(schedule, effectiveFrom).quantity;
  const terms = [
    productId && product.name,
    // Two products may share a name, and then only the quantity's pack size distinguishes them.
    (productId ?? quantity) && formatQuantity(quantityInForce, product),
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
  const getPauseText = usePauseText();
  const cancelPause = useService(deletePause);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <PlannedChangeNotice
        tone="info"
        icon="pause-circle-outline"
        message={getPauseText(pause)}
        removalTitle={t('subscriptions.removePauseTitle')}
        restoredFromDate={pause.fromDate}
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

export function EndNotice({
  schedule,
  details,
  endDate,
}: ScheduleProps & { endDate: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const update = useService(updateSubscription);
  const [isEditing, setIsEditing] = useState(false);
  const { id } = schedule.subscription;
  const wouldOverlap = hasOverlapIfExtended(schedule, details.schedules, null);
  return (
    <>
      <PlannedChangeNotice
        icon="stop-circle-outline"
        message={t('subscriptions.endsOn', { date: formatDay(endDate) })}
        removalTitle={t('subscriptions.removeEndTitle')}
        restoredFromDate={addDays(endDate, 1)}
        removalWarning={wouldOverlap && t('subscriptions.duplicateMessage')}
        onEdit={() => setIsEditing(true)}
        onRemove={() => update({ id, endDate: null })}
      />
      {isEditing && (
        <EndSubscriptionSheet
          schedule={schedule}
          customerSchedules={details.schedules}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

/** Lists the start, versions, pauses and end that apply from today or later, in date order. */
export function UpcomingChanges(props: ScheduleProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatDay } = useFormatters();
  const { schedule } = props;
  const { startDate, endDate } = schedule.subscription;
  const versions = schedule.versions.filter(
    ({ effectiveFrom }) =>
      effectiveFrom > startDate && isDateInRange(effectiveFrom, today, endDate),
  );
  const pauses = schedule.pauses.filter(({ toDate }) => toDate === null || toDate >= today);
  const datedNotices = [
    ...versions.map((version) => ({
      date: version.effectiveFrom,
      notice: <VersionNotice key={version.id} {...props} version={version} />,
    })),
    ...pauses.map((pause) => ({
      date: pause.fromDate,
      notice: <PauseNotice key={pause.id} schedule={schedule} pause={pause} />,
    })),
  ].sort((first, second) => first.date.localeCompare(second.date));

  return (
    <>
      {startDate > today && (
        <StatusTag
          label={t('subscriptions.startsOn', { date: formatDay(startDate) })}
          tone="neutral"
          icon="calendar-outline"
        />
      )}
      {datedNotices.map(({ notice }) => notice)}
      {endDate !== null && <EndNotice {...props} endDate={endDate} />}
    </>
  );
}
