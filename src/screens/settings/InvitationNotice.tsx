import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../../components';
import { useBusiness, useMember } from '../../hooks';
import { useOtherInvitations } from '../../hooks/queries/account';
import { useSetupProgress } from '../../hooks/queries/today';
import { DeleteBusinessSheet } from './AccountActions';

/** For someone who is in one business, perhaps their own by mistake, and is invited to another. */
export function InvitationNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { name } = useBusiness();
  const isOwner = useMember().role === 'owner';
  const invitations = useOtherInvitations();
  const [isDeleting, setIsDeleting] = useState(false);
  const setup = useSetupProgress().data;
  // Anyone can invite a number, and a business with customers is no mistake to delete.
  if (invitations.length === 0 || (isOwner && (!setup || setup.hasCustomer))) return null;

  const businessName = invitations.map((invitation) => invitation.businessName).join(', ');
  const deleteAction = {
    label: t('settings.deleteOwnBusiness'),
    onPress: (): void => setIsDeleting(true),
  };
  return (
    <>
      <InlineNotice
        tone="info"
        title={t('auth.invitedBy', { businessName })}
        message={t(isOwner ? 'settings.joinAfterDeleting' : 'settings.joinAfterLeaving', { name })}
        action={isOwner ? deleteAction : undefined}
      />
      {isDeleting && <DeleteBusinessSheet onClose={() => setIsDeleting(false)} />}
    </>
  );
}
