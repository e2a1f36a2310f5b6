import type { BillingCycle } from '../../../../domain/billingCycles.ts';
import type { Language, ReturnableType, Shift, Unit } from '../../../../domain/enums.ts';
import type { Translations } from '../../../../domain/importFields.ts';
import { createLookup } from '../../../../domain/matchKey.ts';

/** The words for a closed set of values. `parse` accepts everything that `format` writes. */
export interface Vocabulary<Value> {
  parse: (text: string) => Value | null;
  format: (value: Value, language: Language) => string;
}

type VocabularyEntry<Value> = [value: Value, labels: Translations, synonyms?: string[]];

function defineVocabulary<Value>(entries: VocabularyEntry<Value>[]): Vocabulary<Value> {
  const labelsByValue = new Map(entries.map(([value, labels]) => [value, labels]));
  return {
    parse: createLookup(
      entries.map(
        ([value, labels, synonyms = []]) =>
          [value, [...Object.values(labels), ...synonyms]] as const,
      ),
    ),
    format: (value, language) => labelsByValue.get(value)?.[language] ?? String(value),
  };
}

export const PATTERN_WORDS = defineVocabulary<
  'daily' | 'alternate' | 'monthly' | 'issue' | 'onCall'
>([
  [
    'daily',
    { en: 'Daily', hi: 'रोज़', mr: 'दररोज' },
    ['every day', 'roz', 'रोज़ाना', 'हर दिन', 'प्रतिदिन', 'दैनिक'],
  ],
  [
    'alternate',
    { en: 'Alternate days', hi: 'एक दिन छोड़कर', mr: 'एक दिवसाआड' },
    ['alternate', 'alternate day', 'alt', 'every other day', 'दिवसाआड'],
  ],
  [
    'monthly',
    { en: 'Monthly', hi: 'हर महीने', mr: 'दरमहा' },
    [
      'monthly on',
      'every month',
      'once a month',
      'मासिक',
      'हर माह',
      'महीने में एक बार',
      'दर महिन्याला',
      'महिन्यातून एकदा',
    ],
  ],
  [
    'issue',
    { en: 'With each issue', hi: 'हर अंक के साथ', mr: 'प्रत्येक अंक आल्यावर' },
    ['each issue', 'every issue', 'per issue', 'हर अंक', 'प्रत्येक अंक', 'अंक आने पर', 'अंक आल्यावर'],
  ],
  ['onCall', { en: 'On call', hi: 'माँगने पर', mr: 'मागणीनुसार' }, ['on demand']],
]);

/** The value is a number of days. */
export const INTERVAL_WORDS = defineVocabulary<number>([
  [
    7,
    { en: 'Weekly', hi: 'साप्ताहिक', mr: 'साप्ताहिक' },
    ['every week', 'once a week', 'हर हफ़्ते', 'हफ़्ते में एक बार', 'दर आठवड्याला', 'आठवड्यातून एकदा'],
  ],
  [
    14,
    { en: 'Fortnightly', hi: 'पाक्षिक', mr: 'पाक्षिक' },
    ['every fortnight', 'हर पखवाड़े', 'दर पंधरवड्याला', 'पंधरवड्यातून एकदा'],
  ],
]);

/** `N` stands for a number, and the value is the number of days in its unit. */
export const INTERVAL_TEMPLATES = defineVocabulary<number>([
  [
    1,
    { en: 'Every N days', hi: 'हर N दिन में', mr: 'दर N दिवसांनी' },
    [
      'every N day',
      'every Nnd day',
      'every Nrd day',
      'every Nth day',
      'once in N days',
      'हर N दिन',
      'N दिन में एक बार',
      'N दिवसांनी',
      'N दिवसांतून एकदा',
    ],
  ],
  [7, { en: 'Every N weeks', hi: 'हर N हफ़्ते में', mr: 'दर N आठवड्यांनी' }, ['हर N हफ़्ते']],
]);

export const SHIFT_WORDS = defineVocabulary<Shift>([
  ['morning', { en: 'Morning', hi: 'सुबह', mr: 'सकाळ' }, ['am', 'm', 'morn', 'सकाळी', 'सवेरे']],
  [
    'evening',
    { en: 'Evening', hi: 'शाम', mr: 'संध्याकाळ' },
    ['pm', 'e', 'eve', 'संध्या', 'सायं', 'संध्याकाळी', 'सायंकाळ', 'सायंकाळी'],
  ],
]);

export const WEEKDAY_WORDS = defineVocabulary<number>([
  [0, { en: 'Sun', hi: 'रवि', mr: 'रवि' }, ['sunday', 'रविवार', 'इतवार']],
  [1, { en: 'Mon', hi: 'सोम', mr: 'सोम' }, ['monday', 'सोमवार']],
  [2, { en: 'Tue', hi: 'मंगल', mr: 'मंगळ' }, ['tues', 'tuesday', 'मंगलवार', 'मंगळवार']],
  [3, { en: 'Wed', hi: 'बुध', mr: 'बुध' }, ['wednesday', 'बुधवार']],
  [4, { en: 'Thu', hi: 'गुरु', mr: 'गुरु' }, ['thur', 'thurs', 'thursday', 'गुरुवार', 'गुरू']],
  [5, { en: 'Fri', hi: 'शुक्र', mr: 'शुक्र' }, ['friday', 'शुक्रवार']],
  [6, { en: 'Sat', hi: 'शनि', mr: 'शनि' }, ['saturday', 'शनिवार']],
]);

export const UNIT_WORDS = defineVocabulary<Unit>([
  [
    'L',
    { en: 'L', hi: 'लीटर', mr: 'लिटर' },
    ['lt', 'ltr', 'ltrs', 'litre', 'litres', 'liter', 'liters', 'ली', 'लि'],
  ],
  ['ml', { en: 'ml', hi: 'मिली', mr: 'मिली' }, ['millilitre', 'मिलीलीटर', 'मिलिलिटर']],
  ['kg', { en: 'kg', hi: 'किलो', mr: 'किलो' }, ['kgs', 'kilo', 'kilogram', 'किग्रा']],
  ['g', { en: 'g', hi: 'ग्राम', mr: 'ग्रॅम' }, ['gm', 'gms', 'gram', 'grams']],
  [
    'piece',
    { en: 'piece', hi: 'नग', mr: 'नग' },
    ['pieces', 'pc', 'pcs', 'nos', 'copy', 'copies', 'पीस'],
  ],
  [
    'pack',
    { en: 'pack', hi: 'पैकेट', mr: 'पाकीट' },
    ['packs', 'packet', 'packets', 'pkt', 'pouch', 'पैक', 'पॅक', 'थैली', 'पिशवी'],
  ],
]);

export const CONTAINER_WORDS = defineVocabulary<ReturnableType>([
  ['none', { en: 'None', hi: 'नहीं', mr: 'नाही' }, ['no']],
  ['bottle', { en: 'Bottle', hi: 'बोतल', mr: 'बाटली' }, ['bottles']],
  ['can', { en: 'Can', hi: 'कैन', mr: 'कॅन' }, ['cans', 'jar', 'जार']],
  ['crate', { en: 'Crate', hi: 'क्रेट', mr: 'क्रेट' }, ['crates']],
]);

export const LANGUAGE_WORDS = defineVocabulary<Language>([
  ['en', { en: 'English', hi: 'अंग्रेज़ी', mr: 'इंग्रजी' }, ['en']],
  ['hi', { en: 'Hindi', hi: 'हिन्दी', mr: 'हिंदी' }, ['hi']],
  ['mr', { en: 'Marathi', hi: 'मराठी', mr: 'मराठी' }, ['mr']],
]);

export const BILLING_CYCLE_WORDS = defineVocabulary<BillingCycle>([
  ['monthly', { en: 'Monthly', hi: 'हर महीने', mr: 'दरमहा' }, ['month', 'मासिक']],
  [
    'half_monthly',
    { en: 'Twice a month', hi: 'महीने में दो बार', mr: 'महिन्यातून दोनदा' },
    ['half monthly', 'fortnightly', '15 days', 'every 15 days', 'पाक्षिक', '15 दिन', '15 दिवस'],
  ],
  [
    'ten_day',
    { en: 'Every ten days', hi: 'हर दस दिन', mr: 'दर दहा दिवसांनी' },
    ['10 days', 'every 10 days', '10 दिन', '10 दिवस'],
  ],
  ['weekly', { en: 'Weekly', hi: 'हर हफ़्ते', mr: 'दर आठवड्याला' }, ['week', 'साप्ताहिक']],
]);

export const BOOLEAN_WORDS = defineVocabulary<boolean>([
  [true, { en: 'Yes', hi: 'हाँ', mr: 'होय' }, ['y', 'true', '1', 'active', 'हां', 'हो', 'चालू']],
  [false, { en: 'No', hi: 'नहीं', mr: 'नाही' }, ['n', 'false', '0', 'inactive', 'बंद']],
]);

export const MONTH_WORDS = defineVocabulary<number>([
  [1, { en: 'January', hi: 'जनवरी', mr: 'जानेवारी' }, ['jan']],
  [2, { en: 'February', hi: 'फ़रवरी', mr: 'फेब्रुवारी' }, ['feb']],
  [3, { en: 'March', hi: 'मार्च', mr: 'मार्च' }, ['mar']],
  [4, { en: 'April', hi: 'अप्रैल', mr: 'एप्रिल' }, ['apr']],
  [5, { en: 'May', hi: 'मई', mr: 'मे' }],
  [6, { en: 'June', hi: 'जून', mr: 'जून' }, ['jun']],
  [7, { en: 'July', hi: 'जुलाई', mr: 'जुलै' }, ['jul']],
  [8, { en: 'August', hi: 'अगस्त', mr: 'ऑगस्ट' }, ['aug']],
  [9, { en: 'September', hi: 'सितंबर', mr: 'सप्टेंबर' }, ['sep', 'sept', 'सितम्बर']],
  [10, { en: 'October', hi: 'अक्टूबर', mr: 'ऑक्टोबर' }, ['oct', 'अक्तूबर']],
  [11, { en: 'November', hi: 'नवंबर', mr: 'नोव्हेंबर' }, ['nov', 'नवम्बर']],
  [12, { en: 'December', hi: 'दिसंबर', mr: 'डिसेंबर' }, ['dec', 'दिसम्बर']],
]);

export const LIST_PRICE_WORDS = defineVocabulary<'list'>([
  ['list', { en: 'List', hi: 'आम भाव', mr: 'नेहमीचा दर' }, ['list price']],
]);
