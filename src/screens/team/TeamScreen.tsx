import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, InlineNotice, QueryContent, ScreenLayout, VirtualList } from '../../components';
import { useRoutes } from '../../hooks/queries/routes';
import { useTeamMembers } from '../../hooks/queries/team';
import type { StackScreenProps } from '../shared/params';
import { InvitationSheet } from './InvitationSheet';
import { MemberCard } from './MemberCard';
import { OwnNameSheet } from './OwnNameSheet';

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
