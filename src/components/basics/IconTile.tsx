import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.tile, { backgroundColor: colors.tones[tone].background }]}>
      <Icon name={icon} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    borderRadius: theme.radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
