import type { Language } from '@oriole/domain';
import type { i18n } from 'i18next';
import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

declare module '@oriole/client/locales' {
  interface TranslationNamespaces {
    web: typeof en;
  }
}

export const webTranslations: Record<Language, typeof en> = { en, 'zh-Hant': zhHant, 'zh-Hans': zhHans };

/** Adds the `web` namespace, and keeps the document's `lang`, which selects the Chinese font, up to date. */
export function addWebTranslations(translator: i18n): void {
  for (const [language, translations] of Object.entries(webTranslations)) {
    translator.addResourceBundle(language, 'web', translations);
  }
  document.documentElement.lang = translator.language;
  translator.on('languageChanged', (language) => {
    document.documentElement.lang = language;
  });
}
