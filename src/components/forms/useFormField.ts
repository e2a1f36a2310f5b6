import type { TFunction } from 'i18next';
import { createContext, useContext, useEffect } from 'react';
import {
  useController,
  type Control,
  type ControllerRenderProps,
  type FieldError,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isValidationCode } from '../../i18n/translateError';
import type { FieldProps } from '../inputs/FieldFrame';

export interface FieldBinding<Values extends FieldValues> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPath<Values>;
}

export type FormFieldProps<Values extends FieldValues> = FieldBinding<Values> &
  Omit<FieldProps, 'error'>;

interface FormField<Values extends FieldValues> extends ControllerRenderProps<Values> {
  error: string | undefined;
}

/** Opens the collapsed section that contains the field, if there is one. */
export const RevealFieldContext = createContext<(() => void) | null>(null);

function translateFieldError(
  t: TFunction,
  { type, message }: FieldError,
  value: unknown,
): string | undefined {
  const isEmpty = value === null || value === undefined || value === '';
  // Messages from `setError` and `refine` that are not ValidationCodes are already translated.
  const isTranslated = !isValidationCode(message) && (type === undefined || type === 'custom');
  if (isTranslated) return message;
  if (isEmpty && type === 'invalid_type') return t('validation.REQUIRED');
  if (isValidationCode(message)) return t(`validation.${message}`);
  return t(isEmpty ? 'validation.REQUIRED' : 'common.invalidValue');
}

export function useFormField<Values extends FieldValues>(
  binding: FieldBinding<Values>,
): FormField<Values> {
  const { t } = useTranslation();
  const { field, fieldState } = useController(binding);
  const revealField = useContext(RevealFieldContext);

  useEffect(() => {
    if (fieldState.error) revealField?.();
  }, [fieldState.error, revealField]);

  return {
    ...field,
    error: fieldState.error && translateFieldError(t, fieldState.error, field.value),
  };
}
