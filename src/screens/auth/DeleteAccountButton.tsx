import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '../../components';
import { useSessionAction } from '../../hooks';
import { eraseAccount } from '../../services/session/signOut';

/** For a user without a business, who cannot reach Settings. */
export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation();
  const runEraseAccount = useSessionAction(eraseAccount);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={t('settings.deleteAccount')}
        variant="dangerGhost"
        size="compact"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.deleteAccount')}
          message={t('auth.deleteAccountMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={runEraseAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
