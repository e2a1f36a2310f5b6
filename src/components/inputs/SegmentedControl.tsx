import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { ScalePressable } from '../basics/ScalePressable';
import { Typography } from '../basics/Typography';
import type { ChoiceValue, SingleChoiceProps } from './choices';

export function SegmentedControl<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
}: SingleChoiceProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.input, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { borderColor: colors.input },
              isSelected && { backgroundColor: colors.primary },
            ]}
          >
            <Typography
              variant="bodyStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
            >
              {option.label}
            </Typography>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: theme.radii.md, borderWidth: 1 },
  segment: {
    flex: 1,
    minHeight: theme.touchTargetSize,
    justifyContent: 'center',
    paddingHorizontal: theme.spacing.xs,
    borderRadius: theme.radii.md,
    borderWidth: 3,
  },
});
