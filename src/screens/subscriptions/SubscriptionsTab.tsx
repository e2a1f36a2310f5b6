import { getSubscriptionStatus, isPausedOn } from '@domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyListMessage, VirtualList } from '../../components';
import { usePermission, useSyncNow, useToday } from '../../hooks';
import type { CustomerTabProps } from '../shared/CustomerDetailsLoader';
import { PauseSheet } from './PauseSheet';
import { ResumeSheet } from './ResumeSheet';
import { SubscriptionCard } from './SubscriptionCard';

export function SubscriptionsTab({ details, header }: CustomerTabProps): ReactElement {
  const { customer, schedules } = details;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const syncNow = useSyncNow();
  const canEdit = usePermission('manage_subscriptions') && customer.active;
  const [openSheet, setOpenSheet] = useState<'pause' | 'resume' | null>(null);
  const [showsEnded, setShowsEnded] = useState(false);

  const currentSchedules = schedules.filter(
    (schedule) => getSubscriptionStatus(schedule, today) !== 'ended',
  );
  // A subscription that was cancelled before its first day has no history to show.
  const endedSchedules = schedules
    .filter(
      ({ subscription: { startDate, endDate } }) =>
        endDate !== null && endDate < today && endDate >= startDate,
    )
    .reverse();
  const pausedSchedules = currentSchedules.filter((schedule) => isPausedOn(schedule, today));
  const canPauseAll =
    canEdit && currentSchedules.length > 1 && pausedSchedules.length < currentSchedules.length;
  const addAction = {
    label: t('subscriptions.add'),
    onPress: (): void => navigation.navigate('SubscriptionEditor', { customerId: customer.id }),
  };

  return (
    <>
      <VirtualList
        header={header}
        data={showsEnded ? [...currentSchedules, ...endedSchedules] : currentSchedules}
        keyExtractor={({ subscription }) => subscription.id}
        renderItem={({ item }) => (
          <SubscriptionCard key={item.subscription.id} schedule={item} details={details} />
        )}
        onRefresh={syncNow}
        empty={
          <EmptyListMessage
            icon="repeat-outline"
            title={t('subscriptions.emptyTitle')}
            action={canEdit ? addAction : undefined}
          />
        }
        footer={
          <>
            {canPauseAll && (
              <Button
                label={t('subscriptions.pauseAll')}
                icon="pause-outline"
                variant="secondary"
                onPress={() => setOpenSheet('pause')}
              />
            )}
            {canEdit && pausedSchedules.length > 1 && (
              <Button
                label={t('subscriptions.resumeAll')}
                icon="play-outline"
                variant="secondary"
                onPress={() => setOpenSheet('resume')}
              />
            )}
            {canEdit && (showsEnded || currentSchedules.length > 0) && (
              <Button {...addAction} icon="add" variant="outline" />
            )}
            {!showsEnded && endedSchedules.length > 0 && (
              <Button
                label={t('subscriptions.showEnded', { total: endedSchedules.length })}
                variant="ghost"
                size="compact"
                onPress={() => setShowsEnded(true)}
              />
            )}
          </>
        }
      />
      {openSheet === 'pause' && (
        <PauseSheet schedules={currentSchedules} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'resume' && (
        <ResumeSheet schedules={pausedSchedules} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
