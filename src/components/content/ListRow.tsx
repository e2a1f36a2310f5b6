import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { Fill } from '../basics/Flex';
import { Icon, type IconName } from '../basics/Icon';
import { IconTile } from '../basics/IconTile';
import { ScalePressable } from '../basics/ScalePressable';
import { Typography } from '../basics/Typography';

interface ListRowProps extends Omit<ViewProps, 'children'> {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable; pass null for none. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" />,
  style,
  ...viewProps
}: ListRowProps): ReactElement {
  const rowProps = { ...viewProps, style: [styles.row, style] };
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={tone} /> : leading}
      <Fill>
        <Typography variant="subheading">{title}</Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary">
            {subtitle}
          </Typography>
        ) : null}
      </Fill>
      {trailing}
    </>
  );

  if (!onPress) return <View {...rowProps}>{content}</View>;
  return (
    <ScalePressable {...rowProps} onPress={onPress}>
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: theme.spacing.md,
    minHeight: theme.touchTargetSize,
  },
});
