import { createRequire } from 'node:module';
import { openSync } from 'fontkit';
import { sumBy } from '../../../../domain/collections.ts';
import type { Element } from './elements.ts';
import type { TextAlignment, TextStyle } from './theme.ts';

const { resolve: resolvePackageFile } = createRequire(import.meta.url);

// Opened once per process: parsing the shaping tables takes longer than drawing an invoice.
export const FONTS = {
  regular: openSync(resolvePackageFile('@expo-google-fonts/mukta/400Regular/Mukta_400Regular.ttf')),
  bold: openSync(resolvePackageFile('@expo-google-fonts/mukta/700Bold/Mukta_700Bold.ttf')),
};

// Multiples of the font size, with room for Devanagari vowel signs above and below.
const LINE_HEIGHT = 1.36;
const BASELINE_OFFSET = 1;

const ALIGNMENT_FACTORS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };
const DEVANAGARI_RUN = /(\p{Script=Devanagari}[\p{Script=Devanagari}\p{Join_Control} ]*)/u;
const graphemeSegmenter = new Intl.Segmenter('hi');

export function registerFonts(pdf: PDFKit.PDFDocument): void {
  for (const [weight, font] of Object.entries(FONTS)) pdf.registerFont(weight, font);
}

/**
 * PDFKit shapes a word in the script of its first letter, which garbles "B-श्री". Drawing each run
 * separately gives Devanagari its own shaper.
 */
export function splitScriptRuns(text: string): string[] {
  return text.split(DEVANAGARI_RUN).filter((run) => run !== '');
}

function measureWidth(pdf: PDFKit.PDFDocument, text: string): number {
  return sumBy(splitScriptRuns(text), (run) => pdf.widthOfString(run));
}

/** Breaks between words, and inside an overlong word between graphemes, never in a conjunct. */
export function wrapText(text: string, fitsLine: (line: string) => boolean): string[] {
  const pieces = text
    .trim()
    .split(/\s+/)
    .flatMap((word) =>
      fitsLine(word)
        ? `${word} `
        : Array.from(graphemeSegmenter.segment(`${word} `), ({ segment }) => segment),
    );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line !== '' && !fitsLine((line + piece).trimEnd())) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line.trimEnd()];
}

function drawLine(pdf: PDFKit.PDFDocument, line: string, x: number, baselineY: number): void {
  let left = x;
  for (const run of splitScriptRuns(line)) {
    pdf.text(run, left, baselineY, { lineBreak: false, baseline: 'alphabetic' });
    left += pdf.widthOfString(run);
  }
}

export function createText(text: string, style: TextStyle, align: TextAlignment = 'left'): Element {
  return (pdf, width) => {
    pdf.font(style.weight, style.size);
    const size = style.shrinksToFit
      ? style.size * Math.min(1, width / measureWidth(pdf, text))
      : style.size;
    const lines = style.shrinksToFit
      ? [text]
      : wrapText(text, (line) => measureWidth(pdf, line) <= width);
    const lineHeight = style.size * LINE_HEIGHT;
    return {
      height: lines.length * lineHeight,
      draw(x, y) {
        pdf.font(style.weight, size).fillColor(style.color);
        lines.forEach((line, index) => {
          const indent = (width - measureWidth(pdf, line)) * ALIGNMENT_FACTORS[align];
          drawLine(pdf, line, x + indent, y + index * lineHeight + style.size * BASELINE_OFFSET);
        });
      },
    };
  };
}

/** Returns null for missing or empty `text`, which a stack leaves out. */
export function createOptionalText(
  text: string | null,
  style: TextStyle,
  align?: TextAlignment,
): Element | null {
  return text ? createText(text, style, align) : null;
}

export function createFigure(
  text: string,
  style: TextStyle,
  align: TextAlignment = 'right',
): Element {
  return createText(text, { ...style, shrinksToFit: true }, align);
}
