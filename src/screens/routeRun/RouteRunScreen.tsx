import { isAssumedOn } from '@domain/route';
import { listRouteHolidays } from '@domain/schedule';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, QueryFallback, ScreenLayout } from '../../components';
import { theme } from '../../constants/theme';
import { useFormatters, useTranslate } from '../../hooks';
import { useRouteRun } from '../../hooks/queries/rounds';
import { useDeliveryRoute, useHolidays } from '../../hooks/queries/routes';
import { HolidayNotice } from '../holidays/HolidayNotice';
import type { RootStackParamList, StackScreenProps } from '../shared/params';
import { OtherDateNotice } from '../today/OtherDateNotice';
import { NoStopsMessage, RoundStops } from './RoundStops';
import { useDateRollover, useSingleShift, type SetRoundParams } from './useRoundParams';

type RoundContentProps = RootStackParamList['RouteRun'] & {
  routeName: string;
  assumesDelivered: boolean;
  setParams: SetRoundParams;
};

export function RouteRunScreen({
  navigation,
  route: { params },
}: StackScreenProps<'RouteRun'>): ReactElement {
  const t = useTranslate();
  const dateText = useFormatters().formatRelativeDate(params.date);
  const { name, route, isUnavailable } = useDeliveryRoute(params.routeId, params.date);
  const holidays = listRouteHolidays(useHolidays().data ?? [], params.routeId, params.date);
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
      hasBottomInset={false}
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
        routeName={name}
        setParams={navigation.setParams}
        assumesDelivered={route !== undefined && isAssumedOn(route, params.date)}
      />
    </ScreenLayout>
  );
}

/** Separate from the screen, so that a mark does not re-render the header. */
function RoundContent({ routeId, setParams, ...viewProps }: RoundContentProps): ReactElement {
  const { date, shift } = viewProps;
  const query = useRouteRun({ routeId, date, shift });
  const round = query.data;
  useSingleShift(shift, round?.stops, setParams);
  return round ? <RoundStops {...viewProps} round={round} /> : <QueryFallback query={query} />;
}

const styles = StyleSheet.create({
  holidays: { paddingHorizontal: theme.spacing.lg, paddingBottom: theme.spacing.sm },
  dateNotice: { paddingHorizontal: theme.spacing.lg },
});
