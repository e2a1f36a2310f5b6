import { formatRupees } from '@domain/money';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { Fill, IconButton, Row, Typography } from '../../components';
import { useColors } from '../../hooks';

const CHART_HEIGHT = 120;

interface BarChartProps {
  bars: readonly { label: string; amountPaise: number }[];
  initialIndex: number;
  /** Each text is as wide as `barCount` bars. */
  axisLabels: readonly { text: string; barCount: number }[];
  /** Read by screen readers in place of the bars. */
  summary: string;
  previousLabel: string;
  nextLabel: string;
}

/** The bars are narrower than a thumb, so the two arrows also select one. */
export function BarChart({
  bars,
  initialIndex,
  axisLabels,
  summary,
  previousLabel,
  nextLabel,
}: BarChartProps): ReactElement {
  const colors = useColors();
  const [chartWidth, setChartWidth] = useState(0);
  const [pickedLabel, setPickedLabel] = useState<string>();

  const pickedIndex = bars.findIndex((bar) => bar.label === pickedLabel);
  const selectedIndex = pickedIndex === -1 ? initialIndex : pickedIndex;
  const selectedBar = bars[selectedIndex];
  const amounts = bars.map((bar) => bar.amountPaise);
  const minPaise = Math.min(0, ...amounts);
  const heightPerPaisa = CHART_HEIGHT / (Math.max(1, ...amounts) - minPaise);

  function selectBar(index: number): void {
    setPickedLabel((bars[index] ?? selectedBar)?.label);
  }

  function selectTouchedBar({ nativeEvent }: GestureResponderEvent): void {
    selectBar(Math.floor((nativeEvent.locationX / chartWidth) * bars.length));
  }

  function getBarColor(amountPaise: number, index: number): string {
    if (index === selectedIndex) return colors.accent;
    if (amountPaise === 0) return colors.border;
    return amountPaise > 0 ? colors.primary : colors.tones.danger.foreground;
  }

  return (
    <>
      <Row>
        <IconButton
          icon="chevron-back"
          label={previousLabel}
          disabled={selectedIndex <= 0}
          onPress={() => selectBar(selectedIndex - 1)}
        />
        <Fill aria-live="polite">
          <Typography variant="heading" align="center">
            {formatRupees(selectedBar?.amountPaise ?? 0)}
          </Typography>
          <Typography variant="caption" color="textSecondary" align="center">
            {selectedBar?.label}
          </Typography>
        </Fill>
        <IconButton
          icon="chevron-forward"
          label={nextLabel}
          disabled={selectedIndex >= bars.length - 1}
          onPress={() => selectBar(selectedIndex + 1)}
        />
      </Row>
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setChartWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={selectTouchedBar}
        style={styles.chart}
      >
        <View style={styles.bars}>
          {bars.map(({ label, amountPaise }, index) => (
            <View
              key={label}
              style={[
                styles.bar,
                {
                  backgroundColor: getBarColor(amountPaise, index),
                  height: Math.abs(amountPaise) * heightPerPaisa,
                  marginBottom: (Math.min(0, amountPaise) - minPaise) * heightPerPaisa,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.labels}>
          {axisLabels.map(({ text, barCount }) => (
            <Typography key={text} variant="small" color="textSecondary" style={{ flex: barCount }}>
              {text}
            </Typography>
          ))}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // With `box-only`, a touch's `locationX` is relative to the chart and not to a bar.
  chart: { pointerEvents: 'box-only' },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: CHART_HEIGHT },
  bar: { flex: 1, minHeight: 2, borderRadius: 3 },
  labels: { flexDirection: 'row' },
});
