import { createRequire } from 'node:module';
import type { Bidi } from 'bidi-js';
import { loadFont, SCRIPTS, type Script } from './fonts.ts';

/** A part of a line that one font and one shaper draw. */
export interface ScriptRun {
  text: string;
  script: Script;
}

// The package is CommonJS, but its types declare an ES default export.
const createBidi = createRequire(import.meta.url)('bidi-js') as () => Bidi;
const bidi = createBidi();

const ALWAYS_PRINTABLE = /^[ -~₹–·]*$/;
const ARABIC_LETTER = /(?=\p{Letter})\p{Script=Arabic}/u;
/** An Arabic word, which its shaper reverses; a word in another script; or any other character. */
const BIDI_TOKEN =
  /(?:(?=\p{Letter})\p{Script_Extensions=Arabic}[\p{Mark}\p{Join_Control}]*)+|(?:(?!\p{Script=Arabic})[\p{Letter}\p{Mark}\p{Join_Control}])+|./gsu;
const COMBINING_CHARACTER = /\p{Script=Inherited}/u;
const SCRIPT_PATTERNS = SCRIPTS.map((script) => ({
  script,
  pattern: new RegExp(`\\p{Script_Extensions=${script}}`, 'u'),
}));

/** Digits, spaces and symbols count as Latin. */
function getScript(character: string): Script {
  return SCRIPT_PATTERNS.find(({ pattern }) => pattern.test(character))?.script ?? 'Latin';
}

/** PDFKit shapes a word in the script of its first letter, which would garble "B-श्री". */
function splitByScript(text: string): ScriptRun[] {
  const runs: ScriptRun[] = [];
  for (const character of text) {
    const lastRun = runs.at(-1);
    const script =
      lastRun && COMBINING_CHARACTER.test(character) ? lastRun.script : getScript(character);
    if (lastRun?.script === script) lastRun.text += character;
    else runs.push({ text: character, script });
  }
  return runs;
}

function isPrintable(character: string, script: Script): boolean {
  // A joiner shapes the letters of other scripts. In Latin text, it is left over from an emoji.
  if (/\p{Join_Control}/u.test(character)) return script !== 'Latin';
  return loadFont(script, 'regular').hasGlyphForCodePoint(character.codePointAt(0) ?? 0);
}

/** Leaves out the characters that no font has, such as emoji, which would print as boxes. */
export function removeUnprintable(text: string): string {
  if (ALWAYS_PRINTABLE.test(text)) return text;
  return splitByScript(text.normalize().replace(/\s/g, ' '))
    .flatMap((run) => [...run.text].filter((character) => isPrintable(character, run.script)))
    .join('');
}

/** Applies the Unicode bidirectional algorithm to the words of a line. */
function listTokensLeftToRight(line: string): string[] {
  const levels = bidi.getEmbeddingLevels(line);
  const mirroredCharacters = bidi.getMirroredCharactersMap(line, levels.levels);
  const tokensByIndex = new Map(
    Array.from(line.matchAll(BIDI_TOKEN), (match) => [match.index, match[0]]),
  );
  return bidi
    .getReorderedIndices(line, levels)
    .flatMap((index) => mirroredCharacters.get(index) ?? tokensByIndex.get(index) ?? []);
}

/** Returns the runs of `line` from left to right. */
export function splitScriptRuns(line: string): ScriptRun[] {
  if (ALWAYS_PRINTABLE.test(line)) return [{ text: line, script: 'Latin' }];
  return ARABIC_LETTER.test(line)
    ? listTokensLeftToRight(line).flatMap(splitByScript)
    : splitByScript(line);
}
