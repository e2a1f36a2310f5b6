import type { ComponentChildren, VNode } from 'preact';
import type { FieldName, FormName } from '../data/forms.ts';
import { buildPageHref, type RefusedForm, type ViewProps } from './pageView.ts';
import { IconTile, type IconName } from './parts.tsx';

export interface FormProps extends ViewProps {
  formName: FormName;
}

/** The page that answers a refused form has one element with this id, to which the browser scrolls. */
export const REFUSAL_ID = 'refusal';

function findRefusal({ view: { refusedForm }, formName }: FormProps): RefusedForm | undefined {
  return refusedForm?.values.get('form') === formName ? refusedForm : undefined;
}

export function Form({
  view,
  formName,
  children,
}: FormProps & { children: ComponentChildren }): VNode {
  return (
    <form method="post" action={buildPageHref(view.path, { lang: view.language }, REFUSAL_ID)}>
      <input type="hidden" name="form" value={formName} />
      <input type="hidden" name="nonce" value={view.nonce} />
      {children}
    </form>
  );
}

interface CollapsedFormProps extends FormProps {
  icon: IconName;
  title: string;
  submitLabel: string;
  children: ComponentChildren;
}

/** Starts open if it was refused. */
export function CollapsedForm({
  icon,
  title,
  submitLabel,
  children,
  ...form
}: CollapsedFormProps): VNode {
  return (
    <details id={form.formName} name="form" open={findRefusal(form) !== undefined}>
      <summary>
        <IconTile name={icon} />
        {title}
      </summary>
      <Form {...form}>
        {children}
        <button>{submitLabel}</button>
      </Form>
    </details>
  );
}

interface FieldProps extends FormProps {
  name: FieldName;
  label: string;
  defaultValue?: string;
  /** Makes the field a select. */
  options?: { value: string; label: string }[];
  input?:
    | { type: 'date'; min: string; max: string }
    | { inputMode?: 'decimal'; maxLength: number; required?: false };
}

/** In a refused form, it keeps the submitted value and shows its error. */
export function Field({ name, label, defaultValue, options, input, ...form }: FieldProps): VNode {
  const refusal = findRefusal(form);
  const id = `${form.formName}-${name}`;
  const isInvalid = refusal?.code === name;
  const attributes = {
    id,
    name,
    value: refusal?.values.get(name) ?? defaultValue,
    ...(isInvalid && { 'aria-invalid': true, 'aria-describedby': `${id}-error` }),
  };
  return (
    <div id={isInvalid ? REFUSAL_ID : undefined}>
      <label for={id}>{label}</label>
      {options ? (
        <select {...attributes}>
          {options.map((option) => (
            <option value={option.value}>{option.label}</option>
          ))}
        </select>
      ) : (
        <input required autocomplete="off" {...attributes} {...input} />
      )}
      {isInvalid && (
        <p id={`${id}-error`} class="field-error" role="alert">
          {form.view.texts.errors[name]}
        </p>
      )}
    </div>
  );
}
