import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { deleteBusiness } from '../../api/settings';
import { Button, Column, ConfirmationSheet, InlineNotice } from '../../components';
import { useApi } from '../../hooks/useRuntime';
import { useServerMutation } from '../../hooks/useServerMutation';
import { useBusiness, useMember } from '../../hooks/useSession';
import { useSessionAction } from '../../hooks/useSessionAction';
import { useSyncNow, useSyncStatus } from '../../hooks/useSync';
import { eraseAccount, signOut } from '../../services/session/signOut';

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const business = useBusiness();
  const member = useMember();
  const { unsyncedCount } = useSyncStatus();
  const syncNow = useSyncNow();
  const runSignOut = useSessionAction(signOut);
  const runEraseAccount = useSessionAction(eraseAccount);
  const sendBusinessDeletion = useServerMutation(deleteBusiness);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteBusiness' | 'deleteAccount' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const isOwner = member.role === 'owner';

  async function deleteOwnAccount(): Promise<void> {
    // A business cannot outlive its owner. Anyone else's queued work still belongs to the business.
    await (isOwner ? deleteBusiness(api, business.id) : syncNow());
    await runEraseAccount();
  }

  return (
    <Column gap="xs">
      <Button
        variant="outline"
        icon="log-out-outline"
        label={t('settings.signOut')}
        onPress={() => setOpenSheet('signOut')}
      />
      {isOwner && (
        <Button
          variant="dangerGhost"
          label={t('settings.deleteBusiness')}
          onPress={() => setOpenSheet('deleteBusiness')}
        />
      )}
      <Button
        variant="dangerGhost"
        label={t('settings.deleteAccount')}
        onPress={() => setOpenSheet('deleteAccount')}
      />
      {openSheet === 'signOut' && (
        <ConfirmationSheet
          isDestructive={unsyncedCount > 0}
          title={t('settings.signOut')}
          message={t('settings.signOutMessage')}
          confirmLabel={t('settings.signOut')}
          onConfirm={runSignOut}
          onClose={closeSheet}
        >
          {unsyncedCount > 0 && (
            <InlineNotice
              tone="warning"
              message={t('settings.unsyncedWarning', { count: unsyncedCount })}
            />
          )}
        </ConfirmationSheet>
      )}
      {openSheet === 'deleteBusiness' && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.deleteBusiness')}
          message={t('settings.deleteBusinessMessage', { name: business.name })}
          confirmationText={member.phone}
          confirmLabel={t('common.delete')}
          onConfirm={() => sendBusinessDeletion(business.id)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deleteAccount' && (
        <ConfirmationSheet
          isDestructive
          title={t('settings.deleteAccount')}
          message={t(isOwner ? 'settings.deleteBusinessMessage' : 'settings.deleteAccountMessage', {
            name: business.name,
          })}
          confirmationText={member.phone}
          confirmLabel={t('common.delete')}
          onConfirm={deleteOwnAccount}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
