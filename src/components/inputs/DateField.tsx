import { useState, type ReactElement } from 'react';

import { useFormatters } from '../../hooks';
import { DatePickerDialog, type DateLimits } from './DatePickerDialog';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps, DateLimits {
  value: string | null | undefined;
  onChange: (date: string) => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  placeholder?: string;
}

export function DateField({
  value,
  onChange,
  minDate,
  maxDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { formatFullDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value ? formatFullDate(value) : undefined}
        icon="calendar-outline"
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <DatePickerDialog
          title={fieldProps.label}
          value={value}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
