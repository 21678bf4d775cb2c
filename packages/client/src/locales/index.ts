import type { Language } from '@oriole/domain';
import { createInstance, type i18n } from 'i18next';
import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

/** The namespaces that `t` accepts. An app adds its own by declaration merging. */
export interface TranslationNamespaces {
  translation: typeof en;
}

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'translation';
    resources: TranslationNamespaces;
  }
}

// Chinese keeps the `_one` plural keys, because i18next applies English plural rules where Intl.PluralRules is missing.
export const translations: Record<Language, typeof en> = { en, 'zh-Hant': zhHant, 'zh-Hans': zhHans };

export function createTranslator(language: Language): i18n {
  const translator = createInstance();
  void translator.init({
    lng: language,
    fallbackLng: 'en',
    load: 'currentOnly',
    initAsync: false,
    resources: Object.fromEntries(Object.entries(translations).map(([code, translation]) => [code, { translation }])),
    // React renders interpolated values as text.
    interpolation: { escapeValue: false },
  });
  return translator;
}
