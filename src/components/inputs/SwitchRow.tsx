import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Row } from '../basics/Flex';
import { Typography } from '../basics/Typography';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.label}
      >
        <Typography variant="bodyStrong">{label}</Typography>
        {hint !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {hint}
          </Typography>
        )}
      </Pressable>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.inputBorder, true: colors.primary }}
        thumbColor={colors.onHero}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, minHeight: theme.touchTargetSize, justifyContent: 'center' },
});
