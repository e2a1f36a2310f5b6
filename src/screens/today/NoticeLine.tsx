import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import {
  Icon,
  ScalePressable,
  Typography,
  type IconName,
  type LabeledAction,
} from '../../components';
import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';

interface NoticeLineProps {
  icon: IconName;
  tone: Tone;
  message: string;
  action: LabeledAction;
}

/** The whole line runs `action`. A screen reader gets the message and the button separately. */
export function NoticeLine({ icon, tone, message, action }: NoticeLineProps): ReactElement {
  const backgroundColor = useColors().tones[tone].background;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={action.onPress}
      style={[styles.line, { backgroundColor }]}
    >
      <Icon name={icon} color={tone} />
      <Typography variant="label" color={tone} style={styles.message}>
        {message}
      </Typography>
      <ScalePressable onPress={action.onPress} style={styles.action}>
        <Typography variant="label" color={tone} align="center" style={styles.actionLabel}>
          {action.label}
        </Typography>
      </ScalePressable>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.sm,
    paddingHorizontal: theme.spacing.md,
    borderRadius: theme.radii.md,
  },
  message: { flex: 1, paddingVertical: theme.spacing.xs },
  action: {
    minHeight: theme.touchTargetSize,
    minWidth: theme.touchTargetSize,
    maxWidth: '35%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
