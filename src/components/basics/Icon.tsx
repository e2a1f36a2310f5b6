import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { useForegroundColor, type ForegroundColor } from '../../hooks';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Hidden from screen readers: the adjacent text or the parent's label carries the meaning. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): ReactElement {
  return <Ionicons aria-hidden name={name} size={size} color={useForegroundColor(color)} />;
}
