import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '../../hooks';
import { Button } from '../basics/Button';
import { Typography } from '../basics/Typography';
import { ErrorNotice } from '../content/ErrorNotice';
import { TextField } from '../inputs/TextField';
import { BottomSheet } from './BottomSheet';

interface ConfirmationSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The user must type this text, in any case, to enable the confirm button. */
  confirmationText?: string;
  /** The sheet closes when this resolves and shows the error when it rejects. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  confirmationText = '',
  onConfirm,
  onClose,
  children,
}: ConfirmationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { run, isRunning, error } = useAsyncAction();
  const [typedText, setTypedText] = useState('');
  const canConfirm = typedText.trim().toLowerCase() === confirmationText.toLowerCase();

  async function confirmAndClose(): Promise<void> {
    await onConfirm();
    onClose();
  }

  // Closing mid-action would hide its error, and would read as a cancellation that did not happen.
  function closeIfIdle(): void {
    if (!isRunning) onClose();
  }

  return (
    <BottomSheet
      title={title}
      onClose={closeIfIdle}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            disabled={!canConfirm}
            isLoading={isRunning}
            onPress={() => void run(confirmAndClose)}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="outline"
            disabled={isRunning}
            onPress={onClose}
          />
        </>
      }
    >
      <Typography>{message}</Typography>
      {children}
      {confirmationText !== '' && (
        <TextField
          label={t('common.typeToConfirm', { text: confirmationText })}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    </BottomSheet>
  );
}
