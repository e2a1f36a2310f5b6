import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';

interface ProgressBarProps {
  /** A fraction, clamped to the range 0 to 1. NaN (0 of 0) shows as 0. */
  value: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, label, tone }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = Math.round(Math.min(Math.max(value || 0, 0), 1) * 100);
  const backgroundColor = tone ? colors.tones[tone].foreground : colors.primary;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: theme.radii.pill },
});
