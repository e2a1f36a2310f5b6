import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors, type ForegroundColor } from '../../hooks';
import { Icon, type IconName } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';

interface IconButtonProps extends Omit<ScalePressableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers in place of the icon. */
  label: string;
  variant?: 'plain' | 'tinted';
  color?: ForegroundColor;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'tinted' ? 'primary' : 'text',
  style,
  ...pressableProps
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <ScalePressable
      {...pressableProps}
      aria-label={label}
      style={[
        styles.button,
        variant === 'tinted' && { backgroundColor: colors.tones.primary.background },
        pressableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={24} color={color} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: theme.touchTargetSize,
    height: theme.touchTargetSize,
    borderRadius: theme.radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
});
