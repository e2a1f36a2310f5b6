import { SHIFTS, type Shift } from '@domain/enums';
import { getEarliestRetainedDate } from '@domain/syncProtocol';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DateField,
  EmptyListMessage,
  QueryContent,
  ScreenLayout,
  SegmentedControl,
  SelectSheet,
} from '../../components';
import { useSyncNow, useSyncOnMount, useToday } from '../../hooks';
import { useSettlementDay } from '../../hooks/queries/settlements';
import {
  listMemberRounds,
  type MemberRound,
  type SettlementDay,
} from '../../services/settlements/memberRounds';
import { hasBothShifts } from '../../services/stops';
import { getMemberName } from '../shared/displayText';
import { MemberRoundCard } from './MemberRoundCard';

function MemberRounds({ day }: { day: SettlementDay }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [selectedShift, setSelectedShift] = useState<Shift>('morning');
  const [isChoosingMember, setIsChoosingMember] = useState(false);
  const allRounds = useMemo(() => listMemberRounds(day), [day]);
  const isSplitByShift = hasBothShifts(allRounds);
  const shift = isSplitByShift ? selectedShift : (allRounds[0]?.shift ?? 'morning');
  const rounds = allRounds.filter((round) => round.shift === shift);
  const otherMembers = day.members.filter(
    ({ id, status }) => status === 'active' && !rounds.some((round) => round.memberId === id),
  );

  function formatRouteNames({ routeIds }: MemberRound): string {
    return routeIds
      .map((routeId) => day.routes.find(({ id }) => id === routeId)?.name ?? t('common.noRoute'))
      .join(', ');
  }

  return (
    <>
      {isSplitByShift && (
        <SegmentedControl
          label={t('subscriptions.shift')}
          options={SHIFTS.map((value) => ({ value, label: t(`common.shifts.${value}`) }))}
          value={shift}
          onChange={setSelectedShift}
        />
      )}
      {rounds.length === 0 && (
        <EmptyListMessage
          icon="clipboard-outline"
          title={t('settlements.emptyTitle')}
          message={t('settlements.emptyMessage')}
        />
      )}
      {rounds.map((round) => (
        <MemberRoundCard key={round.memberId} round={round} subtitle={formatRouteNames(round)} />
      ))}
      {otherMembers.length > 0 && (
        <Button
          variant="ghost"
          label={t('settlements.otherMember')}
          onPress={() => setIsChoosingMember(true)}
        />
      )}
      {isChoosingMember && (
        <SelectSheet
          title={t('settlements.otherMember')}
          options={otherMembers.map((member) => ({
            value: member.id,
            label: getMemberName(member),
          }))}
          onSelect={(memberId) =>
            navigation.navigate('Settlement', { memberId, date: day.date, shift })
          }
          onClose={() => setIsChoosingMember(false)}
        />
      )}
    </>
  );
}

export function SettlementListScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const syncNow = useSyncNow();
  const [date, setDate] = useState(today);
  const query = useSettlementDay(date);
  useSyncOnMount();

  return (
    <ScreenLayout title={t('settlements.title')} onRefresh={syncNow}>
      <DateField
        label={t('common.date')}
        value={date}
        minDate={getEarliestRetainedDate(today)}
        maxDate={today}
        onChange={setDate}
      />
      <QueryContent query={query}>{(day) => <MemberRounds day={day} />}</QueryContent>
    </ScreenLayout>
  );
}
