import { sumBy } from '../../../../domain/collections.ts';
import type { Element } from './elements.ts';
import { selectFont } from './fonts.ts';
import { removeUnprintable, splitScriptRuns } from './scriptRuns.ts';
import type { FontWeight, TextAlignment, TextStyle } from './theme.ts';

// Multiples of the font size, with room for Devanagari vowel signs above and below.
export const LINE_HEIGHT = 1.36;
const BASELINE_OFFSET = 1;

const ALIGNMENT_FACTORS: Record<TextAlignment, number> = { left: 0, center: 0.5, right: 1 };

const graphemeSegmenter = new Intl.Segmenter('hi');

function measureWidth(pdf: PDFKit.PDFDocument, line: string, weight: FontWeight): number {
  return sumBy(splitScriptRuns(line), ({ text, script }) =>
    selectFont(pdf, script, weight).widthOfString(text),
  );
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

function truncateLines(lines: string[], maxLineCount = lines.length): string[] {
  if (lines.length <= maxLineCount) return lines;
  return lines
    .slice(0, maxLineCount)
    .map((line, index) => (index === maxLineCount - 1 ? `${line}…` : line));
}

function drawLine(
  pdf: PDFKit.PDFDocument,
  line: string,
  weight: FontWeight,
  x: number,
  baselineY: number,
): void {
  let left = x;
  for (const { text, script } of splitScriptRuns(line)) {
    selectFont(pdf, script, weight).text(text, left, baselineY, {
      lineBreak: false,
      baseline: 'alphabetic',
    });
    left += pdf.widthOfString(text);
  }
}

export function createText(
  typedText: string,
  style: TextStyle,
  align: TextAlignment = 'left',
): Element {
  const text = removeUnprintable(typedText);
  const { weight } = style;
  return (pdf, width) => {
    pdf.fontSize(style.size);
    const size = style.shrinksToFit
      ? style.size * Math.min(1, width / measureWidth(pdf, text, weight))
      : style.size;
    const lines = style.shrinksToFit
      ? [text]
      : truncateLines(
          wrapText(text, (line) => measureWidth(pdf, line, weight) <= width),
          style.maxLineCount,
        );
    const lineHeight = style.size * LINE_HEIGHT;
    return {
      height: lines.length * lineHeight,
      draw(x, y) {
        pdf.fontSize(size).fillColor(style.color);
        lines.forEach((line, index) => {
          const indent = (width - measureWidth(pdf, line, weight)) * ALIGNMENT_FACTORS[align];
          drawLine(
            pdf,
            line,
            weight,
            x + indent,
            y + index * lineHeight + style.size * BASELINE_OFFSET,
          );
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
