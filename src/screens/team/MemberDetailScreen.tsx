import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listTeamMembers } from '../../api/members';
import { EmptyListMessage, QueryFallback, ScreenLayout } from '../../components';
import { useServerQuery } from '../../hooks/useServerQuery';
import type { StackScreenProps } from '../../navigation/params';
import { MemberForm } from './MemberForm';

export function MemberDetailScreen({ route }: StackScreenProps<'MemberDetail'>): ReactElement {
  const { t } = useTranslation();
  const query = useServerQuery(['team'], listTeamMembers);
  const member = query.data?.find(({ id }) => id === route.params.memberId);

  if (member) return <MemberForm member={member} />;
  return (
    <ScreenLayout title={t('team.title')}>
      {query.data ? (
        <EmptyListMessage icon="person-remove-outline" title={t('team.removed')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </ScreenLayout>
  );
}
