import { getLocales } from 'expo-localization';

export function getLanguageCodes(): string[] {
  return getLocales().flatMap((locale) => locale.languageCode ?? []);
}
