import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { theme, type Palette } from '../../constants/theme';
import { useColors, useForegroundColor, type ForegroundColor } from '../../hooks';
import { Icon, type IconName } from './Icon';
import { ScalePressable, type ScalePressableProps } from './ScalePressable';
import { Typography } from './Typography';

type ButtonVariant = 'primary' | 'secondary' | 'outline' | 'ghost' | 'danger' | 'dangerGhost';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends Omit<ScalePressableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
}

interface VariantStyle {
  color: ForegroundColor;
  surface?: ViewStyle;
}

function getVariantStyles(colors: Palette): Record<ButtonVariant, VariantStyle> {
  return {
    primary: { color: 'onPrimary', surface: { backgroundColor: colors.primary } },
    secondary: { color: 'primary', surface: { backgroundColor: colors.tones.primary.background } },
    outline: {
      color: 'text',
      surface: { backgroundColor: colors.card, borderColor: colors.inputBorder, borderWidth: 1 },
    },
    ghost: { color: 'primary' },
    danger: { color: 'onPrimary', surface: { backgroundColor: colors.tones.danger.foreground } },
    dangerGhost: { color: 'danger' },
  };
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  disabled,
  style,
  ...pressableProps
}: ButtonProps): ReactElement {
  const { color, surface } = getVariantStyles(useColors())[variant];
  const foreground = useForegroundColor(color);
  return (
    <ScalePressable
      {...pressableProps}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, styles[size], surface, disabled && styles.disabled, style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={foreground} />}
      {!isLoading && icon && <Icon name={icon} color={color} />}
      <Typography
        variant={size === 'regular' ? 'subheading' : 'bodyStrong'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: theme.touchTargetSize,
    paddingVertical: theme.spacing.xs,
    borderRadius: theme.radii.md,
  },
  regular: { minHeight: 52, paddingHorizontal: theme.spacing.lg, gap: theme.spacing.sm },
  compact: {
    minHeight: theme.touchTargetSize,
    paddingHorizontal: theme.spacing.md,
    gap: theme.spacing.xs,
  },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
