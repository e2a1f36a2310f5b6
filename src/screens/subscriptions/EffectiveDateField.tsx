import { getEarliestChangeDate } from '@domain/backdating';
import { addDays, getLaterDate } from '@domain/dates';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup, Column, DateField, useFormField, type FormFieldProps } from '../../components';
import { useFormatters, useToday } from '../../hooks';

/** The date of a schedule change, with shortcuts for today and tomorrow. */
export function EffectiveDateField<Values extends FieldValues>({
  control,
  name,
  minDate,
  canHaveMarks = true,
  ...fieldProps
}: FormFieldProps<Values> & {
  minDate?: string;
  /** False hides the hint that a change from today or earlier leaves marked deliveries alone. */
  canHaveMarks?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { formatRelativeDate } = useFormatters();
  const { value, onChange, error } = useFormField({ control, name });
  const selectedDate: string = value;
  const earliestDate = getLaterDate(minDate ?? '', getEarliestChangeDate(today));
  const shortcuts = [today, addDays(today, 1)]
    .filter((date) => date >= earliestDate)
    .map((date) => ({ value: date, label: formatRelativeDate(date) }));

  return (
    <Column gap="xs">
      <DateField
        {...fieldProps}
        value={selectedDate}
        onChange={onChange}
        error={error}
        hint={canHaveMarks && selectedDate <= today ? t('subscriptions.marksStay') : undefined}
        minDate={earliestDate}
      />
      {shortcuts.length > 1 && (
        <ChipGroup<string>
          label={fieldProps.label}
          options={shortcuts}
          value={selectedDate}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
