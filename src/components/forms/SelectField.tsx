import { useState, type ReactElement } from 'react';

import { SelectSheet } from '../sheets/SelectSheet';
import type { ChoiceValue, SingleChoiceProps } from '../inputs/choices';
import type { FieldProps } from '../inputs/FieldFrame';
import { PickerField } from '../inputs/PickerField';

interface SelectFieldProps<Value extends ChoiceValue> extends FieldProps, SingleChoiceProps<Value> {
  placeholder?: string;
}

export function SelectField<Value extends ChoiceValue>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        icon="chevron-down"
        onOpen={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
