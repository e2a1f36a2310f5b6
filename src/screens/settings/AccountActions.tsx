import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, ConfirmationSheet, InlineNotice } from '../../components';
import { useBusiness, useMember, useSessionAction, useSyncStatus } from '../../hooks';
import { useDeleteBusiness, useDeleteOwnAccount } from '../../hooks/queries/business';
import { signOut } from '../../services/session/signOut';
import { CodeConfirmationSheet } from '../auth/recentCode';

export function DeleteBusinessSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { name } = useBusiness();
  const { phone } = useMember();
  const sendDeletion = useDeleteBusiness();
  return (
    <CodeConfirmationSheet
      isDestructive
      title={t('settings.deleteBusiness')}
      message={t('settings.deleteBusinessMessage', { name })}
      confirmationText={phone}
      confirmLabel={t('common.delete')}
      onConfirm={sendDeletion}
      onClose={onClose}
    />
  );
}

export function AccountActions(): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const member = useMember();
  const { unsyncedCount, rejectedCount } = useSyncStatus();
  const runSignOut = useSessionAction(signOut);
  const deleteOwnAccount = useDeleteOwnAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteBusiness' | 'deleteAccount' | null>(
    null,
  );
  const closeSheet = (): void => setOpenSheet(null);
  const isOwner = member.role === 'owner';
  const deletionMessages = [
    t(isOwner ? 'settings.deleteBusinessMessage' : 'settings.deleteAccountMessage', {
      name: business.name,
    }),
    ...(rejectedCount > 0 && !isOwner ? [t('settings.issuesWarning')] : []),
  ];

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
      {openSheet === 'deleteBusiness' && <DeleteBusinessSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && (
        <CodeConfirmationSheet
          isDestructive
          title={t('settings.deleteAccount')}
          message={deletionMessages.join('\n\n')}
          confirmationText={member.phone}
          confirmLabel={t('common.delete')}
          onConfirm={deleteOwnAccount}
          onClose={closeSheet}
        />
      )}
    </Column>
  );
}
