import { useState, type ReactElement, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks';
import { Button } from '../basics/Button';
import { Fill, Row } from '../basics/Flex';
import { ErrorNotice } from '../content/ErrorNotice';
import { InlineNotice } from '../content/InlineNotice';
import { BottomSheet, type BottomSheetProps } from '../sheets/BottomSheet';
import { hasDirtyFields, type FormContainerProps, type SubmitValues } from './formContainer';

export interface FormActionProps<Output> {
  /** Validates the form, then passes its values to `onSubmit`: by default, the sheet's own. */
  submitForm: (onSubmit?: SubmitValues<Output>) => void;
  isRunning: boolean;
}

interface FormSheetProps<Input extends FieldValues, Output extends FieldValues>
  extends FormContainerProps<Input, Output>, Omit<BottomSheetProps, 'footer' | 'isScrollable'> {
  isDestructive?: boolean;
  /** Replaces the submit button, for a form that can be submitted in several ways. */
  renderActions?: (props: FormActionProps<Output>) => ReactNode;
}

/**
 * Closes after a successful submit, unless `onSubmit` returns false. Asks before closing with
 * unsaved changes.
 */
export function FormSheet<Input extends FieldValues, Output extends FieldValues>({
  form,
  onSubmit,
  submitLabel,
  isDestructive = false,
  renderActions,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { dirtyFields } = useFormState({ control: form.control });
  const { run, isRunning, error } = useAsyncAction();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function submitForm(submitValues = onSubmit): void {
    const submitAndClose = form.handleSubmit(async (values) => {
      if ((await submitValues(values)) !== false) onClose();
    });
    void run(submitAndClose);
  }

  function requestClose(): void {
    if (isRunning) return;
    if (hasDirtyFields(dirtyFields)) setIsConfirmingDiscard(true);
    else onClose();
  }

  const discardFooter = (
    <>
      <InlineNotice tone="warning" message={t('common.discardTitle')} />
      <Row>
        <Button label={t('common.discard')} variant="danger" onPress={onClose} />
        <Fill>
          <Button
            label={t('common.keepEditing')}
            variant="outline"
            onPress={() => setIsConfirmingDiscard(false)}
          />
        </Fill>
      </Row>
    </>
  );
  const submitFooter = (
    <>
      <ErrorNotice error={error} />
      {renderActions?.({ submitForm, isRunning }) ?? (
        <Button
          label={submitLabel ?? t('common.save')}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isRunning}
          onPress={() => submitForm()}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      {...sheetProps}
      onClose={requestClose}
      footer={isConfirmingDiscard ? discardFooter : submitFooter}
    >
      {children}
    </BottomSheet>
  );
}
