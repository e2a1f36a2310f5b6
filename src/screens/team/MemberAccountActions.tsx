import { getBusinessDate } from '@domain/dates';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncButton,
  Button,
  CardContainer,
  InlineNotice,
  QueryContent,
  useToast,
} from '../../components';
import { useBusiness, useFormatters, useSyncStatus } from '../../hooks';
import { useSignedInPhones } from '../../hooks/queries/account';
import { useInviteMember, useTransferOwnership, type TeamMember } from '../../hooks/queries/team';
import { CodeConfirmationSheet } from '../auth/recentCode';
import { PhoneList } from '../settings/SignedInPhones';
import { getMemberName } from '../shared/displayText';

/** Compares with the server's time at the last sync, because the phone's clock may be wrong. */
export function useIsInvitationExpired({ invitationExpiresAt }: TeamMember): boolean {
  const { lastSyncedAt } = useSyncStatus();
  return (
    invitationExpiresAt !== null && lastSyncedAt !== null && invitationExpiresAt <= lastSyncedAt
  );
}

export function InvitationStatus({ member }: { member: TeamMember }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const sendInvitation = useInviteMember();
  const isExpired = useIsInvitationExpired(member);
  const { phone, role, invitationExpiresAt } = member;
  if (invitationExpiresAt === null || role === 'owner') return null;

  const date = formatDay(getBusinessDate(invitationExpiresAt));
  if (!isExpired) return <InlineNotice tone="info" message={t('team.invitationValid', { date })} />;
  return (
    <>
      <InlineNotice tone="warning" message={t('team.invitationExpired')} />
      <AsyncButton
        variant="secondary"
        label={t('team.inviteAgain')}
        onPress={() => sendInvitation({ phone, role })}
      />
    </>
  );
}

/** For a member who has joined. */
export function MemberAccountActions({ member }: { member: TeamMember }): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const name = getMemberName(member);
  const businessName = useBusiness().name;
  const phonesQuery = useSignedInPhones(member.id);
  const transferOwnership = useTransferOwnership(member.id);
  const [isTransferring, setIsTransferring] = useState(false);
  return (
    <>
      <CardContainer title={t('settings.phones.title')}>
        <QueryContent query={phonesQuery}>
          {(phones) => <PhoneList phones={phones} memberId={member.id} />}
        </QueryContent>
      </CardContainer>
      <Button
        variant="outline"
        icon="key-outline"
        label={t('team.handOver')}
        onPress={() => setIsTransferring(true)}
      />
      {isTransferring && (
        <CodeConfirmationSheet
          isDestructive
          title={t('team.handOver')}
          message={t('team.handOverMessage', { name, businessName })}
          confirmationText={member.phone}
          confirmLabel={t('team.makeOwner')}
          onConfirm={() =>
            transferOwnership().then(() => showToast(t('team.handedOver', { name })))
          }
          onClose={() => setIsTransferring(false)}
        />
      )}
    </>
  );
}
