import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';

interface ScreenFooterProps extends Omit<ViewProps, 'style'> {
  /** Pass false above the tab bar, which applies the inset itself. */
  hasBottomInset?: boolean;
}

export function ScreenFooter({
  hasBottomInset = true,
  ...viewProps
}: ScreenFooterProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = theme.spacing.md + (hasBottomInset ? insets.bottom : 0);
  return (
    <View
      {...viewProps}
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.border },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: theme.spacing.sm,
    paddingTop: theme.spacing.md,
    paddingHorizontal: theme.spacing.lg,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
