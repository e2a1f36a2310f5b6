import { createContext, useContext } from 'react';

import { lightPalette, type Palette, type Tone } from '../constants/theme';

export type ForegroundColor =
  Tone | 'text' | 'textSecondary' | 'onPrimary' | 'onHero' | 'onHeroSecondary';

export const PaletteContext = createContext(lightPalette);

export function useColors(): Palette {
  return useContext(PaletteContext);
}

export function useForegroundColor(color: ForegroundColor): string {
  const colors = useColors();
  return isTone(color) ? colors.tones[color].foreground : colors[color];
}

function isTone(color: ForegroundColor): color is Tone {
  return color in lightPalette.tones;
}
