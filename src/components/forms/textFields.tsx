import { parseDecimal, parseRupeesToPaise } from '@domain/typedInput';
import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '../inputs/TextField';
import { useFormField, type FormFieldProps } from './useFormField';

type FormTextFieldProps<Values extends FieldValues> = FormFieldProps<Values> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'ref'>;

interface TextCodec<Value> {
  parseText: (text: string) => Value;
  formatValue: (value: Value) => string;
  blankValue: Value | null;
}

// Unparsable text becomes NaN, which every number schema rejects; null would pass as "left blank".
const AMOUNT_CODEC: TextCodec<number> = {
  parseText: (text) => parseRupeesToPaise(text) ?? NaN,
  formatValue: (amountPaise) => (amountPaise / 100).toFixed(amountPaise % 100 === 0 ? 0 : 2),
  blankValue: null,
};

const DECIMAL_CODEC: TextCodec<number> = {
  parseText: (text) => parseDecimal(text) ?? NaN,
  formatValue: String,
  blankValue: null,
};

/** Shows the text as typed, while the form holds the value that `codec` parses from it. */
function ParsedTextField<Values extends FieldValues, Value>({
  control,
  name,
  codec,
  ...textFieldProps
}: FormTextFieldProps<Values> & { codec: TextCodec<Value> }): ReactElement {
  const { value: fieldValue, onChange, onBlur, ref, error } = useFormField({ control, name });
  const [typedText, setTypedText] = useState('');
  const value: Value | null = fieldValue ?? null;
  const parseText = (text: string): Value | null =>
    text.trim() === '' ? codec.blankValue : codec.parseText(text);
  const formattedText = value === null ? '' : codec.formatValue(value);

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      error={error}
      // The two differ for a default value, and after the form's `reset` or `setValue`.
      value={Object.is(parseText(typedText), value) ? typedText : formattedText}
      onBlur={onBlur}
      onChangeText={(text) => {
        setTypedText(text);
        onChange(parseText(text));
      }}
    />
  );
}

export function FormTextField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  const codec: TextCodec<string> = {
    parseText: String,
    formatValue: String,
    blankValue: props.isOptional ? null : '',
  };
  return <ParsedTextField {...props} codec={codec} />;
}

export function FormPhoneField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return <FormTextField prefix="+91" inputMode="tel" {...props} />;
}

/** Takes rupees and stores paise. */
export function FormAmountField<Values extends FieldValues>(
  props: FormTextFieldProps<Values>,
): ReactElement {
  return (
    <ParsedTextField
      prefix="₹"
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      codec={AMOUNT_CODEC}
    />
  );
}

export function FormDecimalField<Values extends FieldValues>({
  isInteger = false,
  ...props
}: FormTextFieldProps<Values> & { isInteger?: boolean }): ReactElement {
  return (
    <ParsedTextField
      inputMode={isInteger ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...props}
      codec={DECIMAL_CODEC}
    />
  );
}
