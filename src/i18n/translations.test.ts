import * as en from './en';
import * as hi from './hi';
import * as mr from './mr';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(translation) {
  return Object.fromEntries(
    flattenTexts(translation).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.+?}}/g))].sort(),
    ]),
  );
}

describe.each([
  ['hi', hi],
  ['mr', mr],
])('the %s translation', (_language, translation) => {
  it('has the keys and placeholders of the English one', () => {
    expect(getPlaceholdersByKey(translation)).toEqual(getPlaceholdersByKey(en));
  });

  it('leaves no text in English', () => {
    const untranslated = flattenTexts(translation).filter(([, text]) => {
      const words = text.replace(/{{.+?}}|WhatsApp/g, '');
      return /[a-z]{3}/.test(words) && !/\p{Script=Devanagari}/u.test(words);
    });

    expect(untranslated).toEqual([]);
  });

  it('uses Latin digits', () => {
    expect(flattenTexts(translation).filter(([, text]) => /[०-९]/.test(text))).toEqual([]);
  });
});

it('has both forms of every plural', () => {
  const keys = flattenTexts(en).map(([key]) => key);
  const listStems = (suffix) =>
    keys.filter((key) => key.endsWith(suffix)).map((key) => key.replace(suffix, ''));

  expect(listStems('_one')).toEqual(listStems('_other'));
});
