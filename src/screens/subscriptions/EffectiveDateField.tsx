import { getEarliestChangeDate } from '@domain/backdating';
import { addDays, getLaterDate } from '@domain/dates';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup, Column, DateField, useFormField, type FormFieldProps } from '../../components';
import { useFormatters, useToday } from '../../hooks';

/** The date of a schedule change, with shortcuts for today and tomorrow. */
export function EffectiveDateField<Values extends FieldValues>({
  control,
  name,
  minDate,
  onDateChange,
  ...fieldProps
}: FormFieldProps<Values> & {
  minDate?: string;
  onDateChange?: (date: string, previousDate: string) => void;
}): ReactElement {
  const today = useToday();
  const { formatRelativeDate } = useFormatters();
  const { value, onChange, error } = useFormField({ control, name });
  const earliestDate = getLaterDate(minDate ?? '', getEarliestChangeDate(today));
  const shortcuts = [today, addDays(today, 1)]
    .filter((date) => date >= earliestDate)
    .map((date) => ({ value: date, label: formatRelativeDate(date) }));

  function changeDate(date: string | null): void {
    onChange(date);
    if (date) onDateChange?.(date, value);
  }

  return (
    <Column gap="xs">
      <DateField
        {...fieldProps}
        value={value}
        onChange={changeDate}
        error={error}
        minDate={earliestDate}
      />
      {shortcuts.length > 1 && (
        <ChipGroup<string>
          label={fieldProps.label}
          options={shortcuts}
          value={value}
          onChange={changeDate}
        />
      )}
    </Column>
  );
}
