import type { Language } from '@oriole/domain';

/** Each in its own script, so that a user can find theirs whatever the current language is. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', 'zh-Hant': '繁體中文', 'zh-Hans': '简体中文' };
