import { describe, expect, it } from 'vitest';
import { loadFont } from '../../src/modules/billing/documents/pdf/fonts.ts';
import {
  removeUnprintable,
  splitScriptRuns,
} from '../../src/modules/billing/documents/pdf/scriptRuns.ts';
import { wrapText } from '../../src/modules/billing/documents/pdf/text.ts';
import { buildInvoice, renderPdf } from './invoiceFactory.ts';
import { readText } from './pdfReader.ts';

describe('Devanagari shaping', () => {
  // The expected ids are the output of HarfBuzz, the shaper in browsers, for Mukta Regular.
  it.each([
    ['सिद्धार्थ कऱ्हाडे', [1208, 510, 736, 513, 491, 633, 3, 475, 1167, 511, 513, 487, 521]],
    ['B-श्री Society', [54, 15, 675, 515, 3, 71, 94, 82, 88, 84, 99, 104]],
  ])('selects the same glyphs as a browser for %s', (text, expectedGlyphIds) => {
    const glyphs = splitScriptRuns(text).flatMap(
      (run) => loadFont(run.script, 'regular').layout(run.text).glyphs,
    );

    expect(glyphs.map((glyph) => glyph.id)).toEqual(expectedGlyphIds);
  });

  it('draws a short i before its consonant in a word that starts in Latin', async () => {
    const pdf = await renderPdf(buildInvoice({ buyer: { addressLine: 'A-किरण' } }));

    expect(await readText(pdf)).toMatch(/A- ?\u093f ?क/);
  });
});

describe('other scripts', () => {
  it.each([
    ['Gujarati', 'શ્રી કૃષ્ણ પટેલ'],
    ['Tamil', 'லட்சுமி கோவிந்தன்'],
    ['Kannada', 'ಲಕ್ಷ್ಮೀ ಕೃಷ್ಣಮೂರ್ತಿ'],
    ['Bengali', 'সৌমিত্র চট্টোপাধ্যায়'],
    ['Telugu', 'శ్రీనివాస రెడ్డి'],
    ['Malayalam', 'ഉണ്ണികൃഷ്ണൻ നായർ'],
    ['Gurmukhi', 'ਗੁਰਪ੍ਰੀਤ ਸਿੰਘ'],
    ['Oriya', 'ପ୍ରିୟଙ୍କା ପଟ୍ଟନାୟକ'],
    ['Arabic', 'محمد یوسف چودھری'],
  ])('prints a %s name with that font alone added', async (script, name) => {
    const pdf = await renderPdf(buildInvoice({ buyer: { name, addressLine: name } }));

    expect(removeUnprintable(name)).toBe(name.normalize());
    expect(new Set(pdf.toString('latin1').match(/NotoSans[A-Za-z]+/g))).toEqual(
      new Set([`NotoSans${script}`]),
    );
  });

  it('draws Urdu words from the right, and a number from the left', () => {
    expect(splitScriptRuns('مکان 12 گلی').map((run) => run.text)).toEqual([
      'گلی',
      ' ',
      '1',
      '2',
      ' ',
      'مکان',
    ]);
  });

  it.each(['🐄', '👨‍🌾', '❤️', '牛'])('leaves out %s, which has no glyph', (symbol) => {
    expect(removeUnprintable(`Gokul${symbol} Dairy`)).toBe('Gokul Dairy');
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
