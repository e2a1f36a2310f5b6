import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../../constants/theme';
import { Row } from '../basics/Flex';
import { Icon, type IconName } from '../basics/Icon';
import { Typography } from '../basics/Typography';

interface LabelValueRowProps {
  label: string;
  value: string | number;
  icon?: IconName;
  tone?: Tone;
  isEmphasized?: boolean;
}

export function LabelValueRow({
  label,
  value,
  icon,
  tone,
  isEmphasized = false,
}: LabelValueRowProps): ReactElement {
  return (
    <Row accessible role="group" aria-label={`${label}: ${value}`}>
      {icon && <Icon name={icon} />}
      <Typography
        variant={isEmphasized ? 'subheading' : 'body'}
        color={isEmphasized ? 'text' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Typography>
      <Typography
        variant={isEmphasized ? 'heading' : 'bodyStrong'}
        color={tone}
        align="right"
        style={styles.value}
      >
        {value}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { maxWidth: '60%' },
});
