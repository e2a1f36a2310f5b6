import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { useToast } from '../content/Toast';

export type SubmitValues<Output> = (values: Output) => unknown;

export interface FormContainerProps<Input extends FieldValues, Output extends FieldValues> {
  form: UseFormReturn<Input, unknown, Output>;
  /** A rejection is shown above the submit button, and the typed values stay. */
  onSubmit: SubmitValues<Output>;
  submitLabel?: string;
}

/** Replaces `isDirty`, which is also true once a field without a default value has had the focus. */
export function hasDirtyFields(dirtyFields: object): boolean {
  return Object.values(dirtyFields).some(
    (value: unknown) => value === true || (value instanceof Object && hasDirtyFields(value)),
  );
}

export function useZodForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): UseFormReturn<Input, unknown, Output> {
  return useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
}

/** Returns a function that confirms a form's action with a toast, then leaves its screen. */
export function useFormExit(): (message?: string) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  return (message = t('common.saved')) => {
    showToast(message);
    navigation.goBack();
  };
}
