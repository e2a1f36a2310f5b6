import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useForegroundColor, type ForegroundColor } from '../../hooks';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/**
 * Hidden from screen readers: the adjacent text or the parent's label carries the meaning.
 * `UiProvider` has loaded the font, so this omits the two components that `Ionicons` adds to do so.
 */
export const Icon = memo(function Icon({
  name,
  size = 20,
  color = 'textSecondary',
}: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      selectable={false}
      style={[styles.glyph, { fontSize: size, color: useForegroundColor(color) }]}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), fontWeight: 'normal', fontStyle: 'normal' },
});
