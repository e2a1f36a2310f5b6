import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { Icon, type IconName } from '../basics/Icon';
import { Typography } from '../basics/Typography';
import { CardContainer } from './CardContainer';

interface MetricTileProps {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  onPressIn?: () => void;
}

export function MetricTile({
  label,
  value,
  icon,
  tone,
  onPress,
  onPressIn,
}: MetricTileProps): ReactElement {
  return (
    <CardContainer
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={`${label}: ${value}`}
      tone={tone}
      onPress={onPress}
      onPressIn={onPressIn}
      style={styles.tile}
    >
      {icon && <Icon name={icon} color={tone ?? 'primary'} />}
      <Typography variant="heading" color={tone ?? 'text'} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Typography>
      <Typography variant="caption" color={tone ?? 'textSecondary'}>
        {label}
      </Typography>
    </CardContainer>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignSelf: 'stretch', gap: 0, padding: theme.spacing.md },
});
