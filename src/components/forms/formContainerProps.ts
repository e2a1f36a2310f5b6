import type { FieldValues, UseFormReturn } from 'react-hook-form';

export type SubmitValues<Output> = (values: Output) => unknown;

export interface FormContainerProps<Input extends FieldValues, Output extends FieldValues> {
  form: UseFormReturn<Input, unknown, Output>;
  /** A rejection is shown above the submit button, and the typed values stay. */
  onSubmit: SubmitValues<Output>;
  submitLabel?: string;
}
