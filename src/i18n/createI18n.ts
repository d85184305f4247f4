// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(): i18n {
  const instance = createInstance();
  void instance.init({
    lng: 'en',
    resources: { en: { translation: en } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would corrupt them.
    interpolation: { escapeValue: false },
  });
  return instance;
}
