import { hasPermission } from '@domain/permissions';
import { useState, type ReactElement } from 'react';

import { ScreenLayout } from '../../components';
import { useMember, useSyncNow, useToday } from '../../hooks';
import { useSetupProgress } from '../../hooks/queries/today';
import { NeedsReviewNotice } from '../reviews/NeedsReviewNotice';
import { ClockSkewNotice } from '../syncIssues/ClockSkewNotice';
import { CollectionTiles } from './CollectionTiles';
import { LowStockBanners } from './LowStockBanners';
import { NotificationNotice } from './NotificationNotice';
import { OtherDateNotice } from './OtherDateNotice';
import { QuickActions } from './QuickActions';
import { RouteList } from './RouteList';
import { SetupPrompts } from './SetupPrompts';
import { TodayHeader } from './TodayHeader';

export function TodayScreen(): ReactElement {
  const member = useMember();
  const today = useToday();
  const syncNow = useSyncNow();
  const setup = useSetupProgress().data;

  // A selection expires at midnight, so that the next round is never marked on an old date.
  const [selection, setSelection] = useState({ date: today, selectedOn: today });
  const date = selection.selectedOn === today ? selection.date : today;
  const selectDate = (newDate: string): void => setSelection({ date: newDate, selectedOn: today });

  // Routes are optional: customers without one are listed under "No route".
  const isSetUp = setup?.hasProduct && setup.hasCustomer;
  const receivesPushes = member.role !== 'staff';

  return (
    <ScreenLayout
      header={<TodayHeader date={date} onChangeDate={selectDate} />}
      onRefresh={syncNow}
    >
      <ClockSkewNotice />
      <NeedsReviewNotice />
      <OtherDateNotice date={date} onChangeDate={selectDate} />
      {(receivesPushes || hasPermission(member, 'manage_stock')) && <LowStockBanners />}
      {setup && !isSetUp && hasPermission(member, 'view_all_routes') && (
        <SetupPrompts progress={setup} />
      )}
      {isSetUp && date === today && <CollectionTiles />}
      <RouteList date={date} />
      {isSetUp && <QuickActions />}
      {receivesPushes && <NotificationNotice />}
    </ScreenLayout>
  );
}
