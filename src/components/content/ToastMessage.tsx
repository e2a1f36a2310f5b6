import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks/useColors';
import { InlineNotice } from './InlineNotice';

interface ToastMessageProps {
  message: string;
  tone: Tone;
}

export function ToastMessage({ message, tone }: ToastMessageProps): ReactElement {
  const colors = useColors();
  const top = useSafeAreaInsets().top + theme.spacing.xs;
  // Leaves the header's back and action buttons visible.
  const width = useWindowDimensions().width - 2 * (theme.touchTargetSize + theme.spacing.xs);
  return (
    <View
      style={[
        styles.toast,
        { top, width, borderColor: colors.tones[tone].foreground, boxShadow: colors.shadow },
      ]}
    >
      <InlineNotice tone={tone} message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: theme.radii.md,
  },
});
