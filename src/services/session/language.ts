import { LANGUAGES, type Language } from '@domain/enums';

import { settingsActions } from '../../store/settingsSlice';
import type { Runtime } from './runtime';

const LANGUAGE_KEY = 'language';

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export async function restoreLanguage({ device, store }: Runtime): Promise<void> {
  const storedCode = await device.secureStore.getItem(LANGUAGE_KEY);
  const language = [storedCode, ...device.getLanguageCodes()].find(isLanguage);
  if (language) store.dispatch(settingsActions.setLanguage(language));
}

export async function saveLanguage({ device, store }: Runtime, language: Language): Promise<void> {
  store.dispatch(settingsActions.setLanguage(language));
  await device.secureStore.setItem(LANGUAGE_KEY, language);
}
