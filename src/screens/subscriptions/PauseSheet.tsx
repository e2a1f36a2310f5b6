import { addDays } from '@domain/dates';
import { checkDateRange, dateField } from '@domain/fields';
import type { Pause } from '@domain/pause';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipGroup, FormDateField, FormSheet, useZodForm } from '../../components';
import { useFormatters, useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { pauseSubscriptions, updatePause } from '../../services/subscriptions';
import { ContinuationField } from './ContinuationField';
import { EffectiveDateField } from './EffectiveDateField';
import { formatProductNames } from './scheduleState';

const pauseSchema = z
  .object({ fromDate: dateField, toDate: dateField.nullable(), includesContinuations: z.boolean() })
  .superRefine(checkDateRange);

interface PauseSheetProps {
  schedules: readonly ProductSchedule[];
  continuations?: readonly ProductSchedule[];
  /** Omitted for a new pause. */
  editedPause?: Pause;
  /** By default, a new pause starts tomorrow and has no end. */
  defaultDates?: Pick<Pause, 'fromDate' | 'toDate'>;
  onClose: () => void;
}

export function PauseSheet({
  schedules,
  continuations = [],
  editedPause,
  defaultDates,
  onClose,
}: PauseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const pause = useService(pauseSubscriptions);
  const update = useService(updatePause);
  const tomorrow = addDays(useToday(), 1);
  const form = useZodForm(pauseSchema, {
    fromDate: tomorrow,
    toDate: null,
    ...defaultDates,
    ...editedPause,
    includesContinuations: true,
  });
  const [fromDate, toDate] = useWatch({ control: form.control, name: ['fromDate', 'toDate'] });
  const coveredContinuations = continuations.filter(
    ({ subscription }) => toDate === null || subscription.startDate <= toDate,
  );

  function submitPause({
    includesContinuations,
    ...dates
  }: z.infer<typeof pauseSchema>): Promise<void> {
    if (editedPause) return update({ ...dates, id: editedPause.id });
    const paused = includesContinuations ? [...schedules, ...coveredContinuations] : schedules;
    return pause({ ...dates, subscriptionIds: paused.map(({ subscription }) => subscription.id) });
  }

  return (
    <FormSheet
      title={t('subscriptions.pauseTitle')}
      subtitle={formatProductNames(schedules)}
      form={form}
      submitLabel={t(editedPause ? 'common.save' : 'subscriptions.pause')}
      onSubmit={submitPause}
      onClose={onClose}
    >
      <ChipGroup
        label={t('subscriptions.pauseLengths.label')}
        options={[
          {
            value: fromDate,
            label: t(
              `subscriptions.pauseLengths.${fromDate === tomorrow ? 'tomorrowOnly' : 'oneDay'}`,
            ),
          },
          { value: addDays(fromDate, 2), label: t('subscriptions.pauseLengths.threeDays') },
          { value: addDays(fromDate, 6), label: t('subscriptions.pauseLengths.week') },
        ]}
        value={toDate}
        onChange={(date) =>
          form.setValue('toDate', date, { shouldDirty: true, shouldValidate: true })
        }
      />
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
      <ContinuationField
        control={form.control}
        name="includesContinuations"
        continuations={coveredContinuations}
      />
    </FormSheet>
  );
}
