import { MAX_UNSYNCED_DAY_COUNT } from '@domain/business';
import { addDays } from '@domain/dates';
import { dateField } from '@domain/fields';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import {
  FormChoiceField,
  FormDateField,
  FormSheet,
  InlineNotice,
  Typography,
  useZodForm,
} from '../../components';
import { useBusiness, useFormatters, useMember, useToday } from '../../hooks';
import { useResumeBusiness } from '../../hooks/queries/business';
import { NoticeLine } from './NoticeLine';

const ANSWERS = ['delivered', 'stopped'] as const;

const answerSchema = z.object({
  answer: z.enum(ANSWERS, 'REQUIRED'),
  stoppedFromDate: dateField,
});

interface DormancySheetProps {
  dormantSinceDate: string;
  onClose: () => void;
}

function DormancySheet({ dormantSinceDate, onClose }: DormancySheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const today = useToday();
  const resumeBusiness = useResumeBusiness();
  // No answer is preselected, because either one changes every customer's bill.
  const form = useZodForm(answerSchema, { stoppedFromDate: addDays(dormantSinceDate, 1) });
  const selectedAnswer = useWatch({ control: form.control, name: 'answer' });

  return (
    <FormSheet
      title={t('today.dormancy.title')}
      form={form}
      onSubmit={({ answer, stoppedFromDate }) =>
        resumeBusiness({ stoppedFromDate: answer === 'stopped' ? stoppedFromDate : null })
      }
      onClose={onClose}
    >
      <Typography>
        {t('today.dormancy.explanation', {
          date: formatFullDate(dormantSinceDate),
          dayCount: MAX_UNSYNCED_DAY_COUNT,
        })}
      </Typography>
      <FormChoiceField
        control={form.control}
        name="answer"
        label={t('today.dormancy.question')}
        options={ANSWERS.map((value) => ({ value, label: t(`today.dormancy.answers.${value}`) }))}
      />
      {selectedAnswer === 'stopped' && (
        <FormDateField
          control={form.control}
          name="stoppedFromDate"
          label={t('today.dormancy.stoppedFromDate')}
          minDate={dormantSinceDate}
          maxDate={addDays(today, -1)}
        />
      )}
      {selectedAnswer && (
        <InlineNotice tone="info" message={t(`today.dormancy.results.${selectedAnswer}`)} />
      )}
    </FormSheet>
  );
}

/** Shown from the first sync after a long gap, until the owner says what was delivered in it. */
export function DormancyNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { dormantSinceDate } = useBusiness();
  const isOwner = useMember().role === 'owner';
  const [isOpen, setIsOpen] = useState(false);
  if (dormantSinceDate === null) return null;

  const date = formatFullDate(dormantSinceDate);
  if (!isOwner) return <InlineNotice tone="warning" message={t('today.dormancy.memberNotice')} />;
  return (
    <>
      <NoticeLine
        tone="warning"
        icon="help-circle-outline"
        message={t('today.dormancy.notice', { date })}
        action={{ label: t('today.dormancy.open'), onPress: () => setIsOpen(true) }}
      />
      {isOpen && (
        <DormancySheet dormantSinceDate={dormantSinceDate} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
