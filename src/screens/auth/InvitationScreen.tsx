import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AsyncButton,
  Button,
  Column,
  Divider,
  Fill,
  IconTile,
  Row,
  Typography,
} from '../../components';
import { useAppSelector, useSessionAction, type Invitation } from '../../hooks';
import { joinBusiness, loadAccount } from '../../services/session/signIn';
import { AuthLayout, ChangeNumberButton } from './AuthLayout';
import type { AuthScreenProps } from './params';
import { useRecentCode } from './recentCode';

function InvitationOffer({ invitation }: { invitation: Invitation }): ReactElement {
  const { id, role, businessName } = invitation;
  const { t } = useTranslation();
  const acceptInvitation = useSessionAction(joinBusiness);
  const { runWithRecentCode, codeSheet } = useRecentCode();
  return (
    <Column>
      <Row gap="md">
        <IconTile icon="storefront-outline" />
        <Fill>
          <Typography variant="subheading">
            {t(role === 'staff' ? 'auth.joinAsStaff' : 'auth.joinAsManager', { businessName })}
          </Typography>
        </Fill>
      </Row>
      <AsyncButton
        label={t('auth.join')}
        onPress={() => runWithRecentCode(() => acceptInvitation(id))}
      />
      {codeSheet}
    </Column>
  );
}

export function InvitationScreen({ navigation }: AuthScreenProps<'Invitation'>): ReactElement {
  const { t } = useTranslation();
  const invitations = useAppSelector(({ session }) => session.invitations);
  const reloadAccount = useSessionAction(loadAccount);
  const isInvited = invitations.length > 0;
  return (
    <AuthLayout
      title={t(isInvited ? 'auth.invitationTitle' : 'auth.noInvitationTitle')}
      subtitle={t(isInvited ? 'auth.invitationSubtitle' : 'auth.noInvitationSubtitle')}
    >
      {invitations.map((invitation) => (
        <InvitationOffer key={invitation.id} invitation={invitation} />
      ))}
      <AsyncButton
        label={t('auth.checkAgain')}
        variant={isInvited ? 'ghost' : 'primary'}
        icon="refresh"
        onPress={reloadAccount}
      />
      <Divider />
      <Column gap="sm">
        <Button
          label={t('auth.startOwnBusiness')}
          variant="outline"
          size="compact"
          onPress={() => navigation.navigate('BusinessSetup', undefined, { pop: true })}
        />
        <ChangeNumberButton />
      </Column>
    </AuthLayout>
  );
}
