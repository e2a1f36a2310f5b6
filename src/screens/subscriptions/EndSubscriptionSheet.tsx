import { addDays } from '@domain/dates';
import { dateField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, InlineNotice, useZodForm } from '../../components';
import { useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { endSubscriptions } from '../../services/subscriptions';
import { ContinuationField } from './ContinuationField';
import { EffectiveDateField } from './EffectiveDateField';
import { hasOverlapIfExtended, listContinuations } from './scheduleState';

const endSchema = z.object({ stopDate: dateField, includesContinuations: z.boolean() });
type EndValues = z.infer<typeof endSchema>;

interface EndSubscriptionSheetProps {
  schedule: ProductSchedule;
  customerSchedules: readonly ProductSchedule[];
  onClose: () => void;
}

export function EndSubscriptionSheet({
  schedule,
  customerSchedules,
  onClose,
}: EndSubscriptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const end = useService(endSubscriptions);
  const today = useToday();
  const continuations = listContinuations(schedule, customerSchedules);
  const lastSchedule = continuations.at(-1) ?? schedule;
  const form = useZodForm(endSchema, {
    stopDate: addDays(lastSchedule.subscription.endDate ?? today, 1),
    includesContinuations: true,
  });
  const wouldOverlap = useWatch({
    control: form.control,
    compute: ({ stopDate, includesContinuations }: EndValues) =>
      hasOverlapIfExtended(
        includesContinuations ? lastSchedule : schedule,
        customerSchedules,
        addDays(stopDate, -1),
      ),
  });

  function submitEnd({ stopDate, includesContinuations }: EndValues): Promise<void> {
    const schedules = includesContinuations ? [schedule, ...continuations] : [schedule];
    return end({ stopDate, subscriptionIds: schedules.map(({ subscription }) => subscription.id) });
  }

  return (
    <FormSheet
      isDestructive
      title={t('subscriptions.end')}
      subtitle={schedule.product.name}
      form={form}
      submitLabel={t('subscriptions.end')}
      onSubmit={submitEnd}
      onClose={onClose}
    >
      <EffectiveDateField
        control={form.control}
        name="stopDate"
        label={t('subscriptions.stopDate')}
      />
      <ContinuationField
        control={form.control}
        name="includesContinuations"
        continuations={continuations}
      />
      {wouldOverlap && (
        <InlineNotice tone="warning" message={t('subscriptions.duplicateMessage')} />
      )}
    </FormSheet>
  );
}
