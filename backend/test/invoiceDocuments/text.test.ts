import type { Font } from 'fontkit';
import { describe, expect, it } from 'vitest';
import { FONTS, splitScriptRuns, wrapText } from '../../src/modules/billing/documents/pdf/text.ts';
import { buildInvoice } from './invoiceFactory.ts';
import { readText, renderPdf } from './pdfReader.ts';

describe('Devanagari shaping', () => {
  // The expected ids are the output of HarfBuzz, the shaper in browsers, for Mukta Regular.
  it.each([
    ['सिद्धार्थ कऱ्हाडे', [1208, 510, 736, 513, 491, 633, 3, 475, 1167, 511, 513, 487, 521]],
    ['B-श्री Society', [54, 15, 675, 515, 3, 71, 94, 82, 88, 84, 99, 104]],
  ])('selects the same glyphs as a browser for %s', (text, expectedGlyphIds) => {
    const glyphs = splitScriptRuns(text).flatMap(
      (run) => (FONTS.regular as Font).layout(run).glyphs,
    );

    expect(glyphs.map((glyph) => glyph.id)).toEqual(expectedGlyphIds);
  });

  it('draws a short i before its consonant in a word that starts in Latin', async () => {
    const pdf = await renderPdf(buildInvoice({ buyer: { addressLine: 'A-किरण' } }));

    expect(await readText(pdf)).toMatch(/A- ?\u093f ?क/);
  });
});

describe('wrapText', () => {
  it.each([
    ['between words', 'ab cd ef', ['ab cd', 'ef']],
    ['without keeping typed line breaks', 'a\n\n\nb', ['a b']],
    ['inside a word that is longer than a line', 'abcdefgh', ['abcde', 'fgh']],
    ['between syllables, not before a vowel sign', 'किकिकि', ['किकि', 'कि']],
  ])('breaks %s', (_description, text, expectedLines) => {
    expect(wrapText(text, (line) => line.length <= 5)).toEqual(expectedLines);
  });
});
