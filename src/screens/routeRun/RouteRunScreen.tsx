import { isAssumedOn } from '@domain/route';
import { listRouteHolidays } from '@domain/schedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  Column,
  EmptyListMessage,
  Fill,
  QueryFallback,
  ScreenFooter,
  ScreenLayout,
  Typography,
} from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, usePermission } from '../../hooks';
import { useRound } from '../../hooks/queries/rounds';
import { useDeliveryRoute, useHolidays } from '../../hooks/queries/routes';
import { HolidayNotice } from '../holidays/HolidayNotice';
import type { RootStackParamList, StackScreenProps } from '../shared/params';
import { SyncStatusIndicator } from '../syncIssues/SyncStatusIndicator';
import { OtherDateNotice } from '../today/OtherDateNotice';
import { RoundFooter } from './RoundFooter';
import { RoundStops } from './RoundStops';
import { useDateRollover, useSingleShift, type SetRoundParams } from './useRoundParams';

type RoundContentProps = RootStackParamList['RouteRun'] & {
  assumesDelivered: boolean;
  setParams: SetRoundParams;
};

export function RouteRunScreen({
  navigation,
  route: { params },
}: StackScreenProps<'RouteRun'>): ReactElement {
  const { t } = useTranslation();
  const dateText = useFormatters().formatRelativeDate(params.date);
  const { name, route, isUnavailable } = useDeliveryRoute(params.routeId, params.date);
  const holidays = listRouteHolidays(useHolidays().data ?? [], params.routeId, params.date);
  const hasFooter = usePermission('mark_deliveries');
  useDateRollover(params.date, navigation.setParams);

  if (isUnavailable) {
    return (
      <ScreenLayout title={name}>
        <NoStopsMessage title={t('routeRun.routeUnavailable')} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={name}
      subtitle={params.shift ? `${dateText} · ${t(`common.shifts.${params.shift}`)}` : dateText}
      actions={
        <Button
          label={t('pickList.title')}
          icon="clipboard-outline"
          variant="ghost"
          size="compact"
          onPress={() => navigation.navigate('PickList', params)}
        />
      }
      isScrollable={false}
      hasBottomInset={!hasFooter}
    >
      <OtherDateNotice
        date={params.date}
        onChangeDate={(date) => navigation.setParams({ date })}
        style={styles.dateNotice}
      />
      {holidays.length > 0 && (
        <Column gap="xs" style={styles.holidays}>
          {holidays.map((holiday) => (
            <HolidayNotice key={holiday.id} holiday={holiday} />
          ))}
        </Column>
      )}
      <RoundContent
        key={params.date}
        {...params}
        setParams={navigation.setParams}
        assumesDelivered={route !== undefined && isAssumedOn(route, params.date)}
      />
    </ScreenLayout>
  );
}

/** Separate from the screen, so that a mark does not re-render the header. */
function RoundContent({
  routeId,
  date,
  shift,
  assumesDelivered,
  setParams,
}: RoundContentProps): ReactElement {
  const { t } = useTranslation();
  const canMarkDeliveries = usePermission('mark_deliveries');
  const query = useRound({ routeId, date, shift });
  const round = query.data;
  useSingleShift(shift, round?.stops, setParams);
  if (!round) return <QueryFallback query={query} />;

  return (
    <>
      <Fill>
        {round.stops.length > 0 ? (
          <RoundStops stops={round.stops} />
        ) : (
          <NoStopsMessage title={t('routeRun.noStops')} message={t('routeRun.noStopsHint')} />
        )}
      </Fill>
      {canMarkDeliveries && (
        <ScreenFooter>
          {assumesDelivered && (
            <Typography variant="caption" color="textSecondary" align="center">
              {t('routeRun.assumedHint')}
            </Typography>
          )}
          <RoundFooter round={round} date={date} shift={shift} />
        </ScreenFooter>
      )}
    </>
  );
}

/** Keeps the sync status in view, because the last marks may have been sent to Needs review. */
function NoStopsMessage(messageProps: { title: string; message?: string }): ReactElement {
  return (
    <Column align="center">
      <EmptyListMessage icon="bicycle-outline" {...messageProps} />
      <SyncStatusIndicator />
    </Column>
  );
}

const styles = StyleSheet.create({
  holidays: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
  dateNotice: { paddingHorizontal: theme.spacing.lg },
});
