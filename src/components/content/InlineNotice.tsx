import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';
import type { LabeledAction } from '../basics/Button';
import { Fill, Row } from '../basics/Flex';
import { Icon, type IconName } from '../basics/Icon';
import { ScalePressable } from '../basics/ScalePressable';
import { Typography } from '../basics/Typography';

const TONE_ICONS: Record<Tone, IconName> = {
  primary: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
  info: 'information-circle-outline',
  neutral: 'information-circle-outline',
};

interface InlineNoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: IconName;
  action?: LabeledAction;
}

export function InlineNotice({
  tone,
  message,
  title,
  icon = TONE_ICONS[tone],
  action,
}: InlineNoticeProps): ReactElement {
  const backgroundColor = useColors().tones[tone].background;
  return (
    <Row
      wrap
      justify="flex-end"
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor }]}
    >
      <Row style={styles.content}>
        <Icon name={icon} color={tone} />
        <Fill>
          {title !== undefined && (
            <Typography variant="bodyStrong" color={tone}>
              {title}
            </Typography>
          )}
          <Typography color={tone}>{message}</Typography>
        </Fill>
      </Row>
      {action && (
        <ScalePressable onPress={action.onPress} style={styles.action}>
          <Typography variant="bodyStrong" color={tone} style={styles.actionLabel}>
            {action.label}
          </Typography>
        </ScalePressable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { rowGap: 0, paddingHorizontal: theme.spacing.md, borderRadius: theme.radii.md },
  // The action wraps onto its own line when it would leave the message less than flexBasis.
  content: { flexGrow: 1, flexShrink: 1, flexBasis: 200, paddingVertical: theme.spacing.md },
  action: {
    minHeight: theme.touchTargetSize,
    minWidth: theme.touchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
