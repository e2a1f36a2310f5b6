import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../components';
import { theme } from '../constants/theme';
import { useColors } from '../hooks/useColors';

interface TabIconProps {
  icon: IconName;
  isFocused: boolean;
}

export function TabIcon({ icon, isFocused }: TabIconProps): ReactElement {
  const backgroundColor = useColors().tones.primary.background;
  return (
    <View style={[styles.indicator, isFocused && { backgroundColor }]}>
      <Icon name={icon} size={22} color={isFocused ? 'primary' : 'textSecondary'} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 56,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.pill,
  },
});
