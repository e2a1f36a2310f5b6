import { addDays } from '@domain/dates';
import { getEarliestReconciledDate } from '@domain/schedule';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup, Column, DateField, useFormField, type FormFieldProps } from '../../components';
import { useFormatters, useToday } from '../../hooks';

/** The date of a schedule change, with shortcuts for today and tomorrow. */
export function EffectiveDateField<Values extends FieldValues>({
  control,
  name,
  minDate,
  ...fieldProps
}: FormFieldProps<Values> & { minDate?: string }): ReactElement {
  const today = useToday();
  const { formatRelativeDate } = useFormatters();
  const { value, onChange, error } = useFormField({ control, name });
  const earliestDate = minDate ?? getEarliestReconciledDate(today);
  const shortcuts = [today, addDays(today, 1)]
    .filter((date) => date >= earliestDate)
    .map((date) => ({ value: date, label: formatRelativeDate(date) }));
  return (
    <Column gap="xs">
      <DateField
        {...fieldProps}
        value={value}
        onChange={onChange}
        error={error}
        minDate={earliestDate}
      />
      {shortcuts.length > 1 && (
        <ChipGroup<string>
          label={fieldProps.label}
          options={shortcuts}
          value={value}
          onChange={onChange}
        />
      )}
    </Column>
  );
}
