import { DELIVERY_LINE_STATUSES } from '@domain/enums';
import type { Holiday } from '@domain/holiday';
import type { Member } from '@domain/member';
import { listRouteHolidays } from '@domain/schedule';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  CardContainer,
  Fill,
  Icon,
  IconTile,
  ProgressBar,
  Row,
  StatusTag,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useMember, useTranslate } from '../../hooks';
import { useRoundPrefetch } from '../../hooks/queries/roundRows';
import type { RouteSummary } from '../../services/stops';
import { STATUS_STYLES } from '../deliveries/lineDisplay';
import { getMemberName } from '../shared/displayText';

/** The counts are separate props, so that `memo` skips the routes whose counts are unchanged. */
interface RouteProgressCardProps extends RouteSummary {
  date: string;
  holidays?: readonly Holiday[];
  members?: readonly Member[];
}

const SHIFT_ICONS = { morning: 'sunny-outline', evening: 'moon-outline' } as const;

export const RouteProgressCard = memo(function RouteProgressCard({
  route,
  shift,
  date,
  holidays = [],
  members = [],
  ...counts
}: RouteProgressCardProps): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  const prefetchRound = useRoundPrefetch();
  const routeId = route?.id ?? null;
  const name = route?.name ?? t('common.noRoute');
  const [holiday] = listRouteHolidays(holidays, routeId, date);
  const emptyText = holiday
    ? [t('today.holiday'), holiday.note].filter(Boolean).join(': ')
    : t('routeRun.noStops');
  const stopCountText =
    counts.total > 0 ? t('today.stopCount', { count: counts.total }) : emptyText;
  const memberId = useMember().id;
  const assignee = members.find(({ id }) => id === route?.assigneeMemberId && id !== memberId);
  const details = [
    assignee && getMemberName(assignee),
    shift && t(`common.shifts.${shift}`),
    stopCountText,
  ];

  return (
    <CardContainer
      onPressIn={() => prefetchRound({ routeId, date })}
      onPress={() => navigation.navigate('RouteRun', { routeId, date, shift })}
      style={styles.card}
    >
      <Row gap="md">
        <IconTile icon={shift ? SHIFT_ICONS[shift] : 'bicycle-outline'} />
        <Fill>
          <Typography variant="subheading">{name}</Typography>
          <Typography variant="caption" color="textSecondary">
            {details.filter(Boolean).join(' · ')}
          </Typography>
        </Fill>
        <Icon name="chevron-forward" color="textSecondary" />
      </Row>
      {counts.total > 0 && (
        <>
          <ProgressBar label={t('routeRun.progress')} value={1 - counts.pending / counts.total} />
          <Row wrap>
            {DELIVERY_LINE_STATUSES.map((status) => (
              <StatusTag
                key={status}
                label={t(`today.statusCounts.${status}`, { stopCount: counts[status] })}
                tone={counts[status] > 0 ? STATUS_STYLES[status].tone : 'neutral'}
              />
            ))}
          </Row>
        </>
      )}
    </CardContainer>
  );
});

const styles = StyleSheet.create({
  card: { gap: theme.spacing.sm, padding: theme.spacing.md },
});
