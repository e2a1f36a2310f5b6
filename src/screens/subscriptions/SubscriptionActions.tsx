import { getEarliestChangeDate } from '@domain/backdating';
import { getFirstTrackedDate } from '@domain/subscription';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionMenuButton, Button, Fill, Row } from '../../components';
import { useToday } from '../../hooks';
import type { CustomerDetails, ProductSchedule } from '../../hooks/queries/customers';
import { EndSubscriptionSheet } from './EndSubscriptionSheet';
import { PauseSheet } from './PauseSheet';
import { QuantityChangeSheet } from './QuantityChangeSheet';
import { ResumeSheet } from './ResumeSheet';
import { listContinuations } from './scheduleState';

interface SubscriptionActionsProps {
  schedule: ProductSchedule;
  details: CustomerDetails;
  isPaused: boolean;
}

export function SubscriptionActions({
  schedule,
  details,
  isPaused,
}: SubscriptionActionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'pause' | 'resume' | 'quantity' | 'end' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const { id: subscriptionId, customerId, startDate } = schedule.subscription;
  const today = useToday();
  const continuations = listContinuations(schedule, details.schedules);
  const canCorrectStart =
    startDate <= today &&
    getFirstTrackedDate(schedule.subscription) >= getEarliestChangeDate(today);
  const pauseAction = isPaused ? 'resume' : 'pause';

  return (
    <>
      <Row>
        <Fill>
          <Button
            label={t(`subscriptions.${pauseAction}`)}
            icon={isPaused ? 'play-outline' : 'pause-outline'}
            variant="secondary"
            size="compact"
            onPress={() => setOpenSheet(pauseAction)}
          />
        </Fill>
        <Fill>
          <Button
            label={t('common.quantity')}
            icon="swap-vertical-outline"
            variant="outline"
            size="compact"
            onPress={() => setOpenSheet('quantity')}
          />
        </Fill>
        <ActionMenuButton
          icon="ellipsis-horizontal"
          label={t('subscriptions.moreActions', { product: schedule.product.name })}
          title={schedule.product.name}
          actions={[
            {
              icon: 'create-outline',
              label: t('subscriptions.edit'),
              onPress: () =>
                navigation.navigate('SubscriptionEditor', { customerId, subscriptionId }),
            },
            canCorrectStart && {
              icon: 'build-outline',
              label: t('subscriptions.correctStart'),
              onPress: () =>
                navigation.navigate('SubscriptionEditor', {
                  customerId,
                  subscriptionId,
                  effectiveFrom: startDate,
                }),
            },
            {
              icon: 'stop-circle-outline',
              label: t('subscriptions.end'),
              isDestructive: true,
              onPress: () => setOpenSheet('end'),
            },
          ]}
        />
      </Row>
      {openSheet === 'pause' && (
        <PauseSheet schedules={[schedule]} continuations={continuations} onClose={closeSheet} />
      )}
      {openSheet === 'resume' && (
        <ResumeSheet schedules={[schedule, ...continuations]} onClose={closeSheet} />
      )}
      {openSheet === 'quantity' && (
        <QuantityChangeSheet
          schedule={schedule}
          continuations={continuations}
          products={details.products}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'end' && (
        <EndSubscriptionSheet
          schedule={schedule}
          customerSchedules={details.schedules}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
