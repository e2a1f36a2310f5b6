import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ConfirmationSheet } from '../sheets/ConfirmationSheet';

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** While this returns true, navigation proceeds: the save handler is leaving the screen. */
  getIsSaving: () => boolean;
}

/** Asks before the back button or gesture removes a screen that has unsaved changes. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  getIsSaving,
}: UnsavedChangesGuardProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (getIsSaving()) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  if (!blockedAction) return null;
  return (
    <ConfirmationSheet
      isDestructive
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
