import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Row } from '../basics/Flex';
import { Icon, type IconName } from '../basics/Icon';
import { Typography } from '../basics/Typography';

interface StatusTagProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export const StatusTag = memo(function StatusTag({
  label,
  tone,
  icon,
}: StatusTagProps): ReactElement {
  const backgroundColor = useColors().tones[tone].background;
  // The outer Row keeps the tag at its content width inside a column.
  return (
    <Row style={styles.shrinkable}>
      <Row gap="xs" style={[styles.tag, styles.shrinkable, { backgroundColor }]}>
        {icon && <Icon name={icon} size={14} color={tone} />}
        <Typography variant="label" color={tone} style={styles.shrinkable}>
          {label}
        </Typography>
      </Row>
    </Row>
  );
});

const styles = StyleSheet.create({
  tag: { paddingHorizontal: theme.spacing.sm, paddingVertical: 2, borderRadius: theme.radii.lg },
  shrinkable: { flexShrink: 1 },
});
