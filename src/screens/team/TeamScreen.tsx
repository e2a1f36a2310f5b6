import { invitationInputSchema } from '@domain/accountInputs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSheet,
  FormTextField,
  InlineNotice,
  QueryContent,
  ScreenLayout,
  useZodForm,
  VirtualList,
} from '../../components';
import { useMember } from '../../hooks';
import { useRoutes } from '../../hooks/queries/routes';
import { useTeamMembers, useUpdateMember } from '../../hooks/queries/team';
import type { StackScreenProps } from '../shared/params';
import { InvitationSheet } from './InvitationSheet';
import { MemberCard } from './MemberCard';

const nameFormSchema = invitationInputSchema.pick({ name: true });

function OwnNameSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = useMember();
  const sendUpdate = useUpdateMember(id);
  const form = useZodForm(nameFormSchema, { name });
  return (
    <FormSheet title={t('common.roles.owner')} form={form} onSubmit={sendUpdate} onClose={onClose}>
      <FormTextField
        isOptional
        control={form.control}
        name="name"
        label={t('common.name')}
        autoCapitalize="words"
      />
    </FormSheet>
  );
}

export function TeamScreen({ navigation }: StackScreenProps<'Team'>): ReactElement {
  const { t } = useTranslation();
  const query = useTeamMembers();
  const routes = useRoutes().data ?? [];
  const [isEditingOwnName, setIsEditingOwnName] = useState(false);
  const [isInviting, setIsInviting] = useState(false);

  return (
    <ScreenLayout
      title={t('team.title')}
      isScrollable={false}
      footer={
        query.data && (
          <Button
            icon="person-add-outline"
            label={t('team.inviteMember')}
            onPress={() => setIsInviting(true)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {(members) => (
          <VirtualList
            data={members}
            keyExtractor={(member) => member.id}
            header={
              members.length === 1 && <InlineNotice tone="info" message={t('team.introduction')} />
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
          />
        )}
      </QueryContent>
      {isInviting && <InvitationSheet routes={routes} onClose={() => setIsInviting(false)} />}
      {isEditingOwnName && <OwnNameSheet onClose={() => setIsEditingOwnName(false)} />}
    </ScreenLayout>
  );
}
