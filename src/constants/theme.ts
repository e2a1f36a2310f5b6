import type { ProductColor } from '@domain/product';
import type { TextStyle } from 'react-native';

export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'neutral';

export interface ToneColors {
  foreground: string;
  background: string;
}

export const lightPalette = {
  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  hero: '#0B5C56',
  onHero: '#FFFFFF',
  onHeroSecondary: '#CCFBF1',
  heroOverlay: 'rgba(255, 255, 255, 0.08)',
  accent: '#F97316',
  page: '#F8FAFC',
  card: '#FFFFFF',
  input: '#F1F5F9',
  inputBorder: '#CBD5E1',
  border: '#E2E8F0',
  text: '#1E293B',
  textSecondary: '#5B6B82',
  scrim: 'rgba(15, 23, 42, 0.5)',
  shadow: '0 1px 6px rgba(15, 23, 42, 0.06)',
  tones: {
    primary: { foreground: '#0B5C56', background: '#CCFBF1' },
    success: { foreground: '#047857', background: '#DCFCE7' },
    warning: { foreground: '#92400E', background: '#FEF3C7' },
    danger: { foreground: '#B91C1C', background: '#FEE2E2' },
    info: { foreground: '#1D4ED8', background: '#DBEAFE' },
    neutral: { foreground: '#475569', background: '#F1F5F9' },
  } satisfies Record<Tone, ToneColors>,
  productColors: {
    blue: '#2563EB',
    green: '#16A34A',
    orange: '#F97316',
    yellow: '#FACC15',
    red: '#DC2626',
    pink: '#F472B6',
    purple: '#7E22CE',
    white: '#FFFFFF',
  } satisfies Record<ProductColor, string>,
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  hero: '#0B4A45',
  onHero: '#FFFFFF',
  onHeroSecondary: '#CCFBF1',
  heroOverlay: 'rgba(255, 255, 255, 0.08)',
  accent: '#FB923C',
  page: '#0B1220',
  card: '#162032',
  input: '#222E43',
  inputBorder: '#475569',
  border: '#334155',
  text: '#F1F5F9',
  textSecondary: '#A8B5C7',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: '0 1px 6px rgba(0, 0, 0, 0.3)',
  tones: {
    primary: { foreground: '#99F6E4', background: '#134E4A' },
    success: { foreground: '#86EFAC', background: '#0F3D2A' },
    warning: { foreground: '#FCD34D', background: '#43300B' },
    danger: { foreground: '#FCA5A5', background: '#4C1519' },
    info: { foreground: '#93C5FD', background: '#172B54' },
    neutral: { foreground: '#CBD5E1', background: '#222E43' },
  },
  productColors: {
    blue: '#3B82F6',
    green: '#22C55E',
    orange: '#FB923C',
    yellow: '#FDE047',
    red: '#EF4444',
    pink: '#F9A8D4',
    purple: '#A855F7',
    white: '#F8FAFC',
  },
};

// Android selects a custom font by family name only, so each weight is its own family.
const fontFamilies = {
  regular: 'Mukta_400Regular',
  semiBold: 'Mukta_600SemiBold',
  extraBold: 'Mukta_800ExtraBold',
};

// A lineHeight below about 1.45 times the fontSize clips Devanagari vowel signs.
const typography = {
  display: { fontFamily: fontFamilies.extraBold, fontSize: 32, lineHeight: 48 },
  title: { fontFamily: fontFamilies.extraBold, fontSize: 24, lineHeight: 36 },
  heading: { fontFamily: fontFamilies.extraBold, fontSize: 20, lineHeight: 30 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 26 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 23 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 20 },
  small: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 18 },
  input: { fontFamily: fontFamilies.regular, fontSize: 17 },
} satisfies Record<string, TextStyle>;

export const theme = {
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 },
  radii: { sm: 6, md: 10, lg: 16, xl: 24, pill: 999 },
  touchTargetSize: 48,
  fontFamilies,
  typography,
} as const;

export type SpacingName = keyof typeof theme.spacing;
export type TypographyVariant = keyof typeof typography;
