import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { useColors, useFormatters } from '../../hooks';
import { Icon, type IconName } from '../basics/Icon';
import { ScalePressable } from '../basics/ScalePressable';
import { Typography } from '../basics/Typography';

export interface CalendarDay {
  /** Short text under the day number, such as a quantity. */
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  /** Read by screen readers after the date. */
  description?: string;
  /** Setting this, to true or false, makes the day a checkbox. */
  isSelected?: boolean;
  isToday?: boolean;
  isDisabled?: boolean;
}

interface CalendarDayCellProps extends CalendarDay {
  date: string;
  onPress?: (date: string) => void;
}

export function CalendarDayCell({
  date,
  caption,
  icon,
  tone,
  description,
  isSelected,
  isToday,
  isDisabled,
  onPress,
}: CalendarDayCellProps): ReactElement {
  const colors = useColors();
  const { formatDay } = useFormatters();
  const color = isSelected ? 'onPrimary' : (tone ?? 'text');
  const label = description === undefined ? formatDay(date) : `${formatDay(date)}: ${description}`;
  const style = [
    styles.cell,
    tone && { backgroundColor: colors.tones[tone].background },
    isSelected && { backgroundColor: colors.primary },
    isToday && [styles.today, { borderColor: colors.primary }],
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      <Typography variant={caption || icon ? 'small' : 'body'} color={color}>
        {Number(date.slice(-2))}
      </Typography>
      <View style={styles.captionRow}>
        {caption !== undefined && (
          <Typography
            variant="bodyStrong"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.caption}
          >
            {caption}
          </Typography>
        )}
        {icon && <Icon name={icon} size={caption === undefined ? 20 : 12} color={color} />}
      </View>
    </>
  );

  if (!onPress)
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {content}
      </View>
    );
  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={style}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: theme.touchTargetSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: theme.radii.md,
  },
  today: { borderWidth: 2 },
  disabled: { opacity: 0.35 },
  captionRow: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  caption: { flexShrink: 1, fontFamily: theme.fontFamilies.extraBold },
});
