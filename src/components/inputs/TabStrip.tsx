import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Icon, type IconName } from '../basics/Icon';
import { ScalePressable } from '../basics/ScalePressable';
import { Typography } from '../basics/Typography';
import type { ChoiceOption, SingleChoiceProps } from './choices';

interface TabStripProps<Value extends string> extends SingleChoiceProps<Value> {
  /** An icon moves above a smaller label, so that five tabs fit a narrow phone. */
  options: readonly (ChoiceOption<Value> & { icon?: IconName })[];
}

export function TabStrip<Value extends string>({
  label,
  options,
  value,
  onChange,
}: TabStripProps<Value>): ReactElement {
  const colors = useColors();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.content}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <ScalePressable
              key={option.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, { borderColor: isSelected ? colors.primary : colors.border }]}
            >
              {option.icon && <Icon name={option.icon} color={color} />}
              <Typography variant={option.icon ? 'small' : 'bodyStrong'} color={color}>
                {option.label}
              </Typography>
            </ScalePressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, flexDirection: 'row' },
  tab: {
    flexGrow: 1,
    minWidth: theme.touchTargetSize,
    minHeight: theme.touchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    padding: theme.spacing.xs,
    borderBottomWidth: 2,
  },
});
