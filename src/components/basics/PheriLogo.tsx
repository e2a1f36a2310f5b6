import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '../../hooks';

interface PheriLogoProps {
  size?: number;
}

/** A milk can inside a circular route with one stop. */
export function PheriLogo({ size = 72 }: PheriLogoProps): ReactElement {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Circle cx={48} cy={48} r={48} fill={colors.hero} />
      <Path
        d="M82.8 38.7A36 36 0 1 1 57.3 13.2"
        fill="none"
        stroke={colors.onHeroSecondary}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Circle cx={73.5} cy={22.5} r={7} fill={colors.accent} />
      <Path
        d="M39 26h18a2.5 2.5 0 0 1 0 5H39a2.5 2.5 0 0 1 0-5zM41 33h14v4l6 7q1 1.2 1 3v3H34v-3q0-1.8 1-3l6-7zM34 53h28v13a4 4 0 0 1-4 4H38a4 4 0 0 1-4-4z"
        fill={colors.onHero}
      />
    </Svg>
  );
}
