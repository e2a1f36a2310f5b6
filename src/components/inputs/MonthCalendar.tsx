import { getMonthEndDate, getMonthStartDate, getWeekday, listDates } from '@domain/dates';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks';
import { Fill } from '../basics/Flex';
import { Typography } from '../basics/Typography';
import { CalendarDayCell, type CalendarDay } from './CalendarDayCell';

const DAYS_PER_WEEK = 7;
const COLUMN_INDEXES = Array.from({ length: DAYS_PER_WEEK }, (_, index) => index);

interface CalendarProps {
  getDay: (date: string) => CalendarDay;
  onPressDay?: (date: string) => void;
}

interface CalendarGridProps extends CalendarProps {
  fromDate: string;
  toDate: string;
  /** The weekday of the first column, 0 for Sunday. */
  firstWeekday: number;
}

export function CalendarGrid({
  fromDate,
  toDate,
  firstWeekday,
  getDay,
  onPressDay,
}: CalendarGridProps): ReactElement {
  const { formatWeekday } = useFormatters();
  const dates = listDates(fromDate, toDate);
  const leadingCellCount = (getWeekday(fromDate) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / DAYS_PER_WEEK);
  const weeks = Array.from({ length: weekCount }, (_, weekIndex) =>
    COLUMN_INDEXES.map(
      (columnIndex) => dates[weekIndex * DAYS_PER_WEEK + columnIndex - leadingCellCount],
    ),
  );

  return (
    <View style={styles.grid}>
      <View aria-hidden style={styles.week}>
        {COLUMN_INDEXES.map((columnIndex) => (
          <Fill key={columnIndex}>
            <Typography
              variant="small"
              color="textSecondary"
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatWeekday((firstWeekday + columnIndex) % DAYS_PER_WEEK)}
            </Typography>
          </Fill>
        ))}
      </View>
      {weeks.map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, columnIndex) => (
            <Fill key={columnIndex}>
              {date && <CalendarDayCell {...getDay(date)} date={date} onPress={onPressDay} />}
            </Fill>
          ))}
        </View>
      ))}
    </View>
  );
}

export function MonthCalendar({
  month,
  ...calendarProps
}: CalendarProps & { month: string }): ReactElement {
  return (
    <CalendarGrid
      {...calendarProps}
      fromDate={getMonthStartDate(month)}
      toDate={getMonthEndDate(month)}
      firstWeekday={0}
    />
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  week: { flexDirection: 'row', gap: 3 },
});
