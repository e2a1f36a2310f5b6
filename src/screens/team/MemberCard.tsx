import { getBusinessDate, getBusinessTime } from '@domain/dates';
import type { Route } from '@domain/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CardContainer,
  Icon,
  InitialsAvatar,
  ListRow,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { useFormatters } from '../../hooks';
import type { TeamMember } from '../../hooks/queries/team';
import { getMemberName } from '../shared/displayText';
import { useIsInvitationExpired } from './MemberAccountActions';

interface MemberCardProps {
  member: TeamMember;
  routes: readonly Route[];
  onPress: () => void;
}

export function MemberCard({ member, routes, onPress }: MemberCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const isExpired = useIsInvitationExpired(member);
  const { name, phone, role, status, routeIds, lastSyncedAt } = member;
  return (
    <CardContainer onPress={onPress}>
      <ListRow
        icon={name === null ? 'person-outline' : undefined}
        leading={name !== null && <InitialsAvatar name={name} />}
        title={getMemberName(member)}
        subtitle={name === null ? null : phone}
        trailing={<Icon name="chevron-forward" />}
      />
      <Row wrap>
        <StatusTag tone="primary" label={t(`common.roles.${role}`)} />
        {status === 'invited' && (
          <StatusTag
            tone="warning"
            icon="time-outline"
            label={t(isExpired ? 'team.invitationExpired' : 'team.invited')}
          />
        )}
        {routes
          .filter((route) => routeIds.includes(route.id))
          .map((route) => (
            <StatusTag key={route.id} tone="neutral" icon="bicycle-outline" label={route.name} />
          ))}
      </Row>
      {lastSyncedAt !== null && (
        <Typography variant="caption" color="textSecondary">
          {t('team.lastSynced', {
            date: formatRelativeDate(getBusinessDate(lastSyncedAt)),
            time: getBusinessTime(lastSyncedAt),
          })}
        </Typography>
      )}
    </CardContainer>
  );
}
