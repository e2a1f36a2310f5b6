import { addDays } from '@domain/dates';
import { dateField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, useZodForm } from '../../components';
import { useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { endSubscriptions } from '../../services/subscriptions';
import { ContinuationField } from './ContinuationField';
import { EffectiveDateField } from './EffectiveDateField';

const endSchema = z.object({ stopDate: dateField, includesContinuations: z.boolean() });

interface EndSubscriptionSheetProps {
  schedule: ProductSchedule;
  continuations: readonly ProductSchedule[];
  onClose: () => void;
}

export function EndSubscriptionSheet({
  schedule,
  continuations,
  onClose,
}: EndSubscriptionSheetProps): ReactElement {
  const { t } = useTranslation();
  const end = useService(endSubscriptions);
  const today = useToday();
  const { endDate } = (continuations.at(-1) ?? schedule).subscription;
  const form = useZodForm(endSchema, {
    stopDate: addDays(endDate ?? today, 1),
    includesContinuations: true,
  });

  function submitEnd({
    stopDate,
    includesContinuations,
  }: z.infer<typeof endSchema>): Promise<void> {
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
    </FormSheet>
  );
}
