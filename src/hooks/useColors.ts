import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette, type Tone } from '../constants/theme';

export type ForegroundColor =
  Tone | 'text' | 'textSecondary' | 'onPrimary' | 'onHero' | 'onHeroSecondary';

export function useColors(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}

export function useForegroundColor(color: ForegroundColor): string {
  const colors = useColors();
  return isTone(color) ? colors.tones[color].foreground : colors[color];
}

function isTone(color: ForegroundColor): color is Tone {
  return color in lightPalette.tones;
}
