import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, EmptyListMessage, QueryFallback, ScreenLayout } from '../../components';
import { usePermission, useSyncNow, useToday } from '../../hooks';
import { useStoredMembers } from '../../hooks/queries/members';
import { useRouteSummaries } from '../../hooks/queries/rounds';
import { useHolidays } from '../../hooks/queries/routes';
import { useSetupProgress } from '../../hooks/queries/today';
import { InvitationNotice } from '../settings/InvitationNotice';
import { SyncNotices } from '../syncIssues/syncNotices';
import { CollectionTiles } from './CollectionTiles';
import { DormancyNotice } from './DormancyNotice';
import { OtherDateNotice } from './OtherDateNotice';
import { QuickActions } from './QuickActions';
import { RouteProgressCard } from './RouteProgressCard';
import { SetupPrompts } from './SetupPrompts';
import { TodayHeader } from './TodayHeader';
import { TodayNotices } from './TodayNotices';

function RouteList({ date }: { date: string }): ReactElement | null {
  const { t } = useTranslation();
  const canViewAllRoutes = usePermission('view_all_routes');
  const holidays = useHolidays().data;
  const members = useStoredMembers().data;
  const query = useRouteSummaries(date);

  if (!query.data) return <QueryFallback query={query} />;
  const { date: countedDate, summaries } = query.data;
  if (summaries.length === 0) {
    // A member who sees every route gets SetupPrompts instead.
    return canViewAllRoutes ? null : (
      <EmptyListMessage
        icon="bicycle-outline"
        title={t('today.noRouteTitle')}
        message={t('today.noRouteMessage')}
      />
    );
  }
  return (
    // The previous date's cards stay until the new counts replace them, and must not be opened.
    <Column gap="sm" style={countedDate !== date && styles.outdated}>
      {summaries.map((summary) => (
        <RouteProgressCard
          key={`${summary.route?.id}:${summary.shift}`}
          {...summary}
          date={countedDate}
          holidays={holidays}
          members={members}
        />
      ))}
    </Column>
  );
}

export function TodayScreen(): ReactElement {
  const canViewAllRoutes = usePermission('view_all_routes');
  const today = useToday();
  const syncNow = useSyncNow();
  const setup = useSetupProgress().data;

  // A selection expires at midnight, so that the next round is never marked on an old date.
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const date = selection.selectedOn === today ? selection.date : today;
  const selectDate = (newDate: string): void => setSelection({ date: newDate, selectedOn: today });

  // Routes are optional: customers without one are listed under "No route".
  const isSetUp = setup !== undefined && setup.hasProduct && setup.hasCustomer;
  const showsToday = isSetUp && date === today;

  return (
    <ScreenLayout
      header={<TodayHeader date={date} onChangeDate={selectDate} />}
      footer={isSetUp && <QuickActions />}
      onRefresh={syncNow}
    >
      <Column gap="sm">
        {/* These precede the routes, because they say that the routes' counts may mislead. */}
        <SyncNotices />
        <DormancyNotice />
        <OtherDateNotice date={date} onChangeDate={selectDate} />
        {setup && !isSetUp && <InvitationNotice />}
        {setup && !isSetUp && canViewAllRoutes && <SetupPrompts progress={setup} />}
        <RouteList date={date} />
        <TodayNotices showsBacklog={showsToday} onOpenDate={selectDate} />
        {showsToday && <CollectionTiles />}
      </Column>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  outdated: { pointerEvents: 'none' },
});
