import { memo, type ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import { theme, type TypographyVariant } from '../../constants/theme';
import { useForegroundColor, type ForegroundColor } from '../../hooks';

interface TypographyProps extends TextProps {
  variant?: TypographyVariant;
  color?: ForegroundColor;
  align?: TextStyle['textAlign'];
}

export const Typography = memo(function Typography({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const foreground = useForegroundColor(color);
  return (
    <Text
      {...textProps}
      style={[theme.typography[variant], { color: foreground, textAlign: align }, style]}
    />
  );
});
