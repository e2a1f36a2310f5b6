import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { theme, type Tone } from '../../constants/theme';
import { useColors } from '../../hooks';
import { ScalePressable } from '../basics/ScalePressable';
import { SectionTitle } from './SectionTitle';

interface CardContainerProps extends ViewProps {
  title?: string;
  /** Shown beside `title`. */
  action?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  onPressIn?: () => void;
}

export function CardContainer({
  title,
  action,
  tone,
  onPress,
  onPressIn,
  style,
  children,
  ...viewProps
}: CardContainerProps): ReactElement {
  const colors = useColors();
  const surface = tone
    ? { backgroundColor: colors.tones[tone].background, borderColor: colors.tones[tone].background }
    : { backgroundColor: colors.card, borderColor: colors.border, boxShadow: colors.shadow };
  const cardProps = { ...viewProps, style: [styles.card, surface, style] };
  const content = (
    <>
      {title !== undefined && <SectionTitle title={title} action={action} />}
      {children}
    </>
  );

  if (!onPress) return <View {...cardProps}>{content}</View>;
  return (
    <ScalePressable {...cardProps} onPress={onPress} onPressIn={onPressIn}>
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: theme.spacing.md,
    padding: theme.spacing.lg,
    borderRadius: theme.radii.lg,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
