import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { ScalePressable, type ScalePressableProps } from '../basics/ScalePressable';
import { Typography } from '../basics/Typography';

interface ChoiceChipProps extends Omit<ScalePressableProps, 'children'> {
  label: string;
  isSelected: boolean;
  /** Pass "checkbox" when several chips can be selected together. */
  role?: 'radio' | 'checkbox';
}

export function ChoiceChip({
  label,
  isSelected,
  role = 'radio',
  style,
  ...pressableProps
}: ChoiceChipProps): ReactElement {
  const colors = useColors();
  const surface = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.card, borderColor: colors.inputBorder };
  return (
    <ScalePressable
      {...pressableProps}
      role={role}
      aria-checked={isSelected}
      style={[styles.touchTarget, style]}
    >
      <View style={[styles.chip, surface]}>
        <Typography variant="bodyStrong" color={isSelected ? 'onPrimary' : 'text'}>
          {label}
        </Typography>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    maxWidth: '100%',
    minWidth: theme.touchTargetSize,
    minHeight: theme.touchTargetSize,
    paddingVertical: theme.spacing.xs,
  },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.lg,
    borderRadius: theme.radii.xl,
    borderWidth: 1,
  },
});
