import { invitationInputSchema } from '@domain/member';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet, InlineNotice, ListScreen, useZodForm } from '../../components';
import { useMember } from '../../hooks';
import { useRoutes } from '../../hooks/queries/routes';
import { useRestoreReport, useTeamMembers, useUpdateMember } from '../../hooks/queries/team';
import type { StackScreenProps } from '../shared/params';
import { InvitationSheet } from './InvitationSheet';
import { MemberCard } from './MemberCard';
import { MemberNameField } from './memberFields';
import { RestoreSummary } from './RestoreSummary';

const nameFormSchema = invitationInputSchema.pick({ name: true });

function OwnNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useMember();
  const sendUpdate = useUpdateMember(id);
  const form = useZodForm(nameFormSchema, { name });
  return (
    <FormSheet title={t('common.roles.owner')} form={form} onSubmit={sendUpdate} onClose={onClose}>
      <MemberNameField control={form.control} name="name" />
    </FormSheet>
  );
}

export function TeamScreen({ navigation }: StackScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const query = useTeamMembers();
  const restoreReport = useRestoreReport().data;
  const routes = useRoutes().data ?? [];
  const [isEditingOwnName, setIsEditingOwnName] = useState(false);
  const [isInviting, setIsInviting] = useState(false);

  return (
    <ListScreen
      title={t('team.title')}
      addAction={
        query.data && {
          icon: 'person-add-outline',
          label: t('team.inviteMember'),
          onPress: () => setIsInviting(true),
        }
      }
      query={query}
      data={query.data}
      header={
        restoreReport ? (
          <RestoreSummary report={restoreReport} />
        ) : (
          query.data?.length === 1 && <InlineNotice tone="info" message={t('team.introduction')} />
        )
      }

      renderItem={({ item }) => (
        <MemberCard
          member={item}
          routes={routes}
          onPress={
            item.role === 'owner'
              ? () => setIsEditingOwnName(true)
              : () => navigation.navigate('MemberDetail', { memberId: item.id })
          }
        />
      )}
      onRefresh={query.refetch}
    >
      {isInviting && <InvitationSheet routes={routes} onClose={() => setIsInviting(false)} />}
      {isEditingOwnName && <OwnNameSheet onClose={() => setIsEditingOwnName(false)} />}
    </ListScreen>
  );
}
