import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { theme, type SpacingName } from '../../constants/theme';
import { useColors } from '../../hooks';

export function Divider(): ReactElement {
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: useColors().border }} />;
}

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
}

interface RowProps extends ColumnProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap = false,
  style,
  ...viewProps
}: RowProps): ReactElement {
  const layout = { gap: theme.spacing[gap], alignItems: align, justifyContent: justify };
  return <View {...viewProps} style={[styles.row, layout, wrap && styles.wrap, style]} />;
}

export function Column({ gap = 'md', align, style, ...viewProps }: ColumnProps): ReactElement {
  return <View {...viewProps} style={[{ gap: theme.spacing[gap], alignItems: align }, style]} />;
}

/** Takes the remaining space of its parent. */
export function Fill({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});
