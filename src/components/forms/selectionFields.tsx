import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { ChipGroup } from '../inputs/ChipGroup';
import type { ChoiceOption, ChoiceValue } from '../inputs/choices';
import { DateField } from '../inputs/DateField';
import type { DateLimits } from '../inputs/DatePickerDialog';
import { FieldFrame } from '../inputs/FieldFrame';
import { QuantityStepper, type QuantityStepperProps } from '../inputs/QuantityStepper';
import { SwitchRow } from '../inputs/SwitchRow';
import { SelectField } from './SelectField';
import { useFormField, type FormFieldProps } from './useFormField';

interface OptionProps<Value extends ChoiceValue> {
  options: readonly ChoiceOption<Value>[];
  /** Runs after the form has the new value, to update fields that depend on it. */
  onValueChange?: (value: Value) => void;
}

export function FormChoiceField<Values extends FieldValues, Value extends ChoiceValue>({
  control,
  name,
  options,
  onValueChange,
  ...fieldProps
}: FormFieldProps<Values> & OptionProps<Value>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <FieldFrame {...fieldProps} error={error}>
      <ChipGroup<Value>
        label={fieldProps.label}
        options={options}
        value={value}
        onChange={(selectedValue) => {
          onChange(selectedValue);
          onValueChange?.(selectedValue);
        }}
      />
    </FieldFrame>
  );
}

interface SelectProps<Value extends ChoiceValue> extends OptionProps<Value | null> {
  /** Adds a first option with this label, which stores null. */
  emptyLabel?: string;
  placeholder?: string;
}

export function FormSelectField<Values extends FieldValues, Value extends ChoiceValue>({
  control,
  name,
  options,
  emptyLabel,
  onValueChange,
  ...fieldProps
}: FormFieldProps<Values> & SelectProps<Value>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <SelectField<Value | null>
      {...fieldProps}
      options={
        emptyLabel === undefined ? options : [{ value: null, label: emptyLabel }, ...options]
      }
      value={value}
      error={error}
      onChange={(selectedValue) => {
        onChange(selectedValue);
        onValueChange?.(selectedValue);
      }}
    />
  );
}

export function FormDateField<Values extends FieldValues>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values> & DateLimits & { placeholder?: string }): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <DateField
      {...fieldProps}
      value={value}
      error={error}
      onChange={onChange}
      onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
    />
  );
}

export function FormStepperField<Values extends FieldValues>({
  control,
  name,
  hint,
  isOptional,
  ...stepperProps
}: FormFieldProps<Values> & Omit<QuantityStepperProps, 'value' | 'onChange'>): ReactElement {
  const { value, onChange, error } = useFormField({ control, name });
  return (
    <FieldFrame label={stepperProps.label} hint={hint} isOptional={isOptional} error={error}>
      <QuantityStepper {...stepperProps} value={value} onChange={onChange} />
    </FieldFrame>
  );
}

export function FormSwitchField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
}: FormFieldProps<Values>): ReactElement {
  const { value, onChange } = useFormField({ control, name });
  return <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />;
}
