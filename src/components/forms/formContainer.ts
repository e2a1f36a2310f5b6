import type { FieldValues, UseFormReturn } from 'react-hook-form';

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
