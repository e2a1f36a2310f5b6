/** A4, in points. */
export const PAGE = { width: 595.28, height: 841.89, margin: 32, footerHeight: 14 };
export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;

/** Fills are pale, because vendors print hundreds of bills on a monochrome printer. */
export const COLORS = {
  primary: '#0F766E',
  primaryDark: '#0B5C56',
  primaryTint: '#E6FAF6',
  text: '#1E293B',
  textSecondary: '#52627A',
  border: '#CBD5E1',
  fill: '#F1F5F9',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  black: '#000000',
};

export type FontWeight = 'regular' | 'bold';
export type TextAlignment = 'left' | 'center' | 'right';

export interface TextStyle {
  size: number;
  weight: FontWeight;
  color: string;
  /** For figures, which would be misread if they wrapped. */
  shrinksToFit?: boolean;
  /** Longer text ends in an ellipsis. */
  maxLineCount?: number;
}

export const TEXT_STYLES = {
  display: { size: 28, weight: 'bold', color: COLORS.primaryDark },
  title: { size: 20, weight: 'bold', color: COLORS.primaryDark },
  subtitle: { size: 15, weight: 'bold', color: COLORS.text },
  strong: { size: 11, weight: 'bold', color: COLORS.text },
  body: { size: 11, weight: 'regular', color: COLORS.text },
  label: { size: 9.5, weight: 'bold', color: COLORS.textSecondary },
  caption: { size: 9.5, weight: 'regular', color: COLORS.textSecondary },
  small: { size: 7.5, weight: 'regular', color: COLORS.textSecondary },
} satisfies Record<string, TextStyle>;
