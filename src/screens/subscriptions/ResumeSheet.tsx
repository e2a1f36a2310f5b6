import { addDays } from '@domain/dates';
import { dateField } from '@domain/fields';
import { isPausedOn } from '@domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet, useZodForm } from '../../components';
import { useService, useToday } from '../../hooks';
import type { ProductSchedule } from '../../hooks/queries/customers';
import { resumeSubscriptions } from '../../services/subscriptions';
import { EffectiveDateField } from './EffectiveDateField';
import { formatProductNames } from './scheduleState';

interface ResumeSheetProps {
  schedules: readonly ProductSchedule[];
  onClose: () => void;
}

export function ResumeSheet({ schedules, onClose }: ResumeSheetProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const tomorrow = addDays(today, 1);
  const resume = useService(resumeSubscriptions);
  const isAnyPausedOn = (date: string): boolean =>
    schedules.some((schedule) => isPausedOn(schedule, date));
  const form = useZodForm(
    z.object({ resumeDate: dateField.refine(isAnyPausedOn, t('subscriptions.notPausedOnDate')) }),
    {
      resumeDate: isAnyPausedOn(tomorrow) ? tomorrow : today,
    },
  );
  const subscriptionIds = schedules.map(({ subscription }) => subscription.id);

  return (
    <FormSheet
      title={t('subscriptions.resumeTitle')}
      subtitle={formatProductNames(schedules)}
      form={form}
      submitLabel={t('subscriptions.resume')}
      onSubmit={({ resumeDate }) => resume({ resumeDate, subscriptionIds })}
      onClose={onClose}
    >
      <EffectiveDateField control={form.control} name="resumeDate" label={t('common.fromDate')} />
    </FormSheet>
  );
}
