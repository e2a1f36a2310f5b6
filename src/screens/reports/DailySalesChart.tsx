import { formatRupees } from '@domain/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { CardContainer, Fill, IconButton, Row, Typography } from '../../components';
import { useColors, useFormatters } from '../../hooks';
import type { MonthReport } from '../../hooks/queries/reports';

const CHART_HEIGHT = 120;
const LABELED_DAYS = [1, 6, 11, 16, 21, 26];

/** The bars are narrower than a thumb, so the two arrows also select a day. */
export function DailySalesChart({ days }: { days: MonthReport['sales']['byDay'] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { formatWeekdayDate } = useFormatters();
  const [chartWidth, setChartWidth] = useState(0);
  const [pickedDate, setPickedDate] = useState<string>();

  const bestDay = days.reduce((best, day) => (day.amountPaise > best.amountPaise ? day : best));
  const selectedDay = days.find((day) => day.date === pickedDate) ?? bestDay;
  const selectedIndex = days.indexOf(selectedDay);
  const heightPerPaisa = CHART_HEIGHT / Math.max(1, bestDay.amountPaise);

  function selectDay(index: number): void {
    setPickedDate((days[index] ?? selectedDay).date);
  }

  function selectTouchedDay({ nativeEvent }: GestureResponderEvent): void {
    selectDay(Math.floor((nativeEvent.locationX / chartWidth) * days.length));
  }

  return (
    <CardContainer title={t('reports.salesByDay')}>
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('reports.previousDay')}
          onPress={() => selectDay(selectedIndex - 1)}
        />
        <Fill aria-live="polite">
          <Typography variant="heading" align="center">
            {formatRupees(selectedDay.amountPaise)}
          </Typography>
          <Typography variant="caption" color="textSecondary" align="center">
            {formatWeekdayDate(selectedDay.date)}
          </Typography>
        </Fill>
        <IconButton
          icon="chevron-forward"
          label={t('reports.nextDay')}
          onPress={() => selectDay(selectedIndex + 1)}
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={t('reports.chartSummary', {
          date: formatWeekdayDate(bestDay.date),
          amount: formatRupees(bestDay.amountPaise),
        })}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedDay}
        style={styles.chart}
      >
        <View style={styles.bars}>
          {days.map((day) => {
            const restingColor = day.amountPaise > 0 ? colors.primary : colors.border;
            const backgroundColor = day === selectedDay ? colors.accent : restingColor;
            return (
              <View
                key={day.date}
                style={[
                  styles.bar,
                  { backgroundColor, height: Math.max(0, day.amountPaise) * heightPerPaisa },
                ]}
              />
            );
          })}
        </View>
        <View style={styles.labels}>
          {LABELED_DAYS.map((dayNumber, index) => {
            const spannedDayCount = (LABELED_DAYS[index + 1] ?? days.length + 1) - dayNumber;
            return (
              <Typography
                key={dayNumber}
                variant="small"
                color="textSecondary"
                style={{ flex: spannedDayCount }}
              >
                {dayNumber}
              </Typography>
            );
          })}
        </View>
      </View>
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, a touch's `locationX` is relative to the chart and not to a bar.
  chart: { pointerEvents: 'box-only' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: CHART_HEIGHT },
  bar: { flex: 1, minHeight: 2, borderTopLeftRadius: 3, borderTopRightRadius: 3 },
  labels: { flexDirection: 'row' },
});
