import { createRequire } from 'node:module';
import { openSync, type Font } from 'fontkit';
import type { FontWeight } from './theme.ts';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

/** Unicode script names. Mukta has Latin and Devanagari; each other script has a Noto Sans font. */
export const SCRIPTS = [
  'Latin',
  'Devanagari',
  'Arabic',
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
] as const;
export type Script = (typeof SCRIPTS)[number];

const STYLE_NAMES: Record<FontWeight, string> = { regular: '400Regular', bold: '700Bold' };

// Opened on first use, once per process: parsing a font takes longer than drawing an invoice.
const fontsByPath = new Map<string, Font>();

function getFontPath(script: Script, weight: FontWeight): string {
  const style = STYLE_NAMES[weight];
  return script === 'Latin' || script === 'Devanagari'
    ? `@expo-google-fonts/mukta/${style}/Mukta_${style}.ttf`
    : `@expo-google-fonts/noto-sans-${script.toLowerCase()}/${style}/NotoSans${script}_${style}.ttf`;
}

export function loadFont(script: Script, weight: FontWeight): Font {
  const path = getFontPath(script, weight);
  const font = fontsByPath.get(path) ?? (openSync(resolvePackageFile(path)) as Font);
  fontsByPath.set(path, font);
  return font;
}

/** A PDF embeds only the fonts that were selected in it. */
export function selectFont(
  pdf: PDFKit.PDFDocument,
  script: Script,
  weight: FontWeight,
): PDFKit.PDFDocument {
  const font = loadFont(script, weight);
  const name = getFontPath(script, weight);
  return pdf.registerFont(name, font).font(name);
}
