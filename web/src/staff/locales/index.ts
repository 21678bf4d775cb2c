import { LANGUAGES, type Language } from '@oriole/domain';
import type { i18n, TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { en } from './en';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

declare module '@oriole/client/locales' {
  interface TranslationNamespaces {
    staff: typeof en;
  }
}

export const staffTranslations: Record<Language, typeof en> = { en, 'zh-Hant': zhHant, 'zh-Hans': zhHans };

export function addStaffTranslations(translator: i18n): void {
  for (const language of LANGUAGES) {
    translator.addResourceBundle(language, 'staff', staffTranslations[language]);
  }
}

/** Translates the shared keys, and the console's own with the prefix `staff:`. */
export type StaffTranslate = TFunction<['translation', 'staff']>;

export function useStaffTranslate(): StaffTranslate {
  return useTranslation(['translation', 'staff']).t;
}
