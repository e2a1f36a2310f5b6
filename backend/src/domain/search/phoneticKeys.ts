/** One pronunciation of a word, independent of its script. */
export interface PhoneticKey {
  consonants: string;
  /** The vowels and "h" before each consonant, then those after the last one. */
  vowelGroups: string[];
  /** Every sound except "a" and "h", on which spellings disagree most: "ptil" for पाटील. */
  stableSounds: string;
  /** `stableSounds` with each pronounced "a": "patil" for पाटील. */
  fullSounds: string;
}

/** The vowel that a Devanagari consonant implies. Latin spellings write it as "a" or omit it. */
export const INHERENT_VOWEL = 'A';

const MAX_KEY_COUNT = 16;

/** "c" stands for च, so that "h" after a consonant always marks aspiration. */
// prettier-ignore
const DEVANAGARI_BY_SOUND = {
  a: 'अआाॅॲऍ', i: 'इईिी', u: 'उऊुू', e: 'एे', ai: 'ऐै', o: 'ओोऑॉ', au: 'औौ',
  k: 'क', kh: 'ख', g: 'ग', gh: 'घ', c: 'च', ch: 'छ', j: 'ज', jh: 'झ',
  t: 'टत', th: 'ठथ', d: 'डद', dh: 'ढध', n: 'ङञणनं', p: 'प', ph: 'फ', b: 'ब', bh: 'भ', m: 'म',
  y: 'य', r: 'र', l: 'लळ', v: 'व', s: 'स', sh: 'शष', h: 'हः', om: 'ॐ',
};

const SOUND_BY_DEVANAGARI = new Map(
  Object.entries(DEVANAGARI_BY_SOUND).flatMap(([sound, characters]) =>
    [...characters].map((character) => [character, sound]),
  ),
);

/** Rules apply in order. An ambiguous spelling has one replacement for each pronunciation. */
type SpellingRule = [pattern: RegExp, replacements: string[]];

const DEVANAGARI_RULES: SpellingRule[] = [
  [/ज्ञ/g, ['ग्य', 'द्न्य']],
  [/[डढ]\u093c/g, ['$&', 'र']],
  [/\u093c/g, ['']],
  [/[क-ह](?![\u093e-\u094d])/g, [`$&${INHERENT_VOWEL}`]],
  [/ऋ|\u0943/g, ['ri', 'ru']],
  [/\u0901/g, ['\u0902', '']],
  [/\u0902(?=[पफबभ])/g, ['m']],
];

const LATIN_RULES: SpellingRule[] = [
  // English spellings: station, nature, heights, bridge, college, phase, school.
  [/(t|ss?)ion/g, ['$&', 'shan']],
  [/ture/g, ['$&', 'char']],
  [/e?igh(?![aeiou])/g, ['$&', 'ai']],
  [/dge/g, ['$&', 'j']],
  [/(?!^)g(?=[eiy])|^g(?=e[no])/g, ['g', 'j']],
  [/([aeiou])se$/g, ['$&', '$1j']],
  [/ch(?=r|ool|id|em)/g, ['ch', 'k']],
  [/c(?=[eiy])/g, ['s']],
  // A final "c" can be half of a "ch" that is still being typed.
  [/c$/g, ['k', 'ch']],
  [/qu(?=[aeio])/g, ['kv', 'k']],
  [/c(?!c?h)|q/g, ['k']],
  [/ch/g, ['c']],
  [/x/g, ['ks']],
  [/z/g, ['j', 'jh']],
  [/f/g, ['ph']],
  // Indian spellings: Shirgaon, Rao, Deo, Chowk, Singh, Omkar.
  [/aon/g, ['$&', 'av', 'anv']],
  [/([ae])o/g, ['$&', '$1v']],
  [/([aeo])w(?![aeiou])/g, ['$1u', '$1v']],
  [/w/g, ['v']],
  [/ngh/g, ['$&', 'nh']],
  [/m(?=[khsv])/g, ['m', 'n']],
  [/ee/g, ['i']],
  [/oo/g, ['u']],
  [/ou/g, ['au', 'u']],
];

const SHARED_RULES: SpellingRule[] = [
  [/ksh/g, ['ks']],
  [/sh(?=[rv])/g, ['sh', 's']],
  [/^hr/g, ['hr', 'r']],
  [/vh/g, ['v']],
  [/y/g, ['i']],
  [/A(?=[aeiouh])/g, ['a']],
  [/(.h?)\1+/g, ['$1']],
  // Only an initial "h" counts as a consonant.
  [/^h/g, ['H']],
];

function applyRules(initialSpellings: string[], rules: readonly SpellingRule[]): string[] {
  return rules.reduce((spellings, [pattern, replacements]) => {
    if (spellings.every((spelling) => spelling.search(pattern) < 0)) return spellings;
    const replacedSpellings: string[] = [];
    for (const replacement of replacements) {
      for (const spelling of spellings)
        replacedSpellings.push(spelling.replace(pattern, replacement));
    }
    return replacedSpellings.slice(0, MAX_KEY_COUNT);
  }, initialSpellings);
}

function transliterateDevanagari(spelling: string): string {
  let sounds = '';
  for (const character of spelling) {
    sounds += character <= 'z' ? character : (SOUND_BY_DEVANAGARI.get(character) ?? '');
  }
  return sounds;
}

export function isDevanagari(word: string): boolean {
  return /^[\u0900-\u097f]/.test(word);
}

/** `word` must be lowercase and NFD-normalized. A number, or a word in a third script, has no key. */
export function getPhoneticKeys(word: string): PhoneticKey[] {
  if (!/^[a-z]/.test(word) && !isDevanagari(word)) return [];
  const spellings = isDevanagari(word)
    ? applyRules([word], DEVANAGARI_RULES).map(transliterateDevanagari)
    : applyRules([word], LATIN_RULES);
  return applyRules(spellings.filter(Boolean), SHARED_RULES).map((spelling) => ({
    consonants: spelling.replace(/[Aaeiouh]/g, ''),
    vowelGroups: spelling.split(/[^Aaeiouh]/),
    stableSounds: spelling.replace(/[Aah]/g, ''),
    fullSounds: spelling.replace(/h|A$/g, '').replaceAll(INHERENT_VOWEL, 'a'),
  }));
}
