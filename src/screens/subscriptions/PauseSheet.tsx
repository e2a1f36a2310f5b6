import { addDays } from '@domain/dates';
import { checkDateRange, dateField } from '@domain/fields';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormDateField, FormSheet, useZodForm } from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { pauseSubscriptions } from '../../services/subscriptions';
import { EffectiveDateField } from './EffectiveDateField';
import { formatProductNames } from './scheduleState';

const pauseSchema = z
  .object({ fromDate: dateField, toDate: dateField.nullable() })
  .superRefine(checkDateRange);

interface PauseSheetProps {
  schedules: readonly ProductSchedule[];
  onClose: () => void;
}

export function PauseSheet({ schedules, onClose }: PauseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const pause = useService(pauseSubscriptions);
  const form = useZodForm(pauseSchema, { fromDate: addDays(useToday(), 1), toDate: null });
  const [fromDate, toDate] = useWatch({ control: form.control, name: ['fromDate', 'toDate'] });
  const subscriptionIds = schedules.map(({ subscription }) => subscription.id);

  return (
    <FormSheet
      title={t('subscriptions.pauseTitle')}
      subtitle={formatProductNames(schedules)}
      form={form}
      submitLabel={t('subscriptions.pause')}
      onSubmit={(dates) => pause({ ...dates, subscriptionIds })}
      onClose={onClose}
    >
      <EffectiveDateField control={form.control} name="fromDate" label={t('common.fromDate')} />
      <FormDateField
        control={form.control}
        name="toDate"
        label={t('common.toDate')}
        placeholder={t('subscriptions.untilResumed')}
        hint={
          toDate === null
            ? undefined
            : t('subscriptions.resumesOn', { date: formatWeekdayDate(addDays(toDate, 1)) })
        }
        minDate={fromDate}
        isOptional
      />
    </FormSheet>
  );
}
