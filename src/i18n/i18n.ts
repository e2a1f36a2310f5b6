// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as en from './en';
import * as hi from './hi';
import * as mr from './mr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, hi: { translation: hi }, mr: { translation: mr } },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // Translations render as native text, never as HTML.
  interpolation: { escapeValue: false },
});
