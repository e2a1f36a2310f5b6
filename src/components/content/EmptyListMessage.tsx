import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme } from '../../constants/theme';
import { useColors } from '../../hooks';
import { Button, type LabeledAction } from '../basics/Button';
import { Column } from '../basics/Flex';
import { Icon, type IconName } from '../basics/Icon';
import { Typography } from '../basics/Typography';

interface EmptyListMessageProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: LabeledAction;
}

export function EmptyListMessage({
  icon,
  title,
  message,
  action,
}: EmptyListMessageProps): ReactElement {
  const colors = useColors();
  return (
    <Column gap="sm" align="center" style={styles.container}>
      <View style={[styles.iconCircle, { backgroundColor: colors.tones.primary.background }]}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      <Typography variant="subheading" align="center">
        {title}
      </Typography>
      {message !== undefined && (
        <Typography color="textSecondary" align="center">
          {message}
        </Typography>
      )}
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: theme.spacing.xl },
  iconCircle: { padding: theme.spacing.lg, borderRadius: theme.radii.pill },
  action: { marginTop: theme.spacing.sm },
});
