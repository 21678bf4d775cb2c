import { z } from 'zod';

export const LANGUAGES = ['en', 'zh-Hant', 'zh-Hans'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const localizedTextSchema = z.record(languageSchema, z.string().trim().min(1).max(80));
export type LocalizedText = z.infer<typeof localizedTextSchema>;

/** Maps a BCP 47 tag such as `zh-HK` or `zh-Hans-SG` to a supported language. */
export function resolveLanguage(languageTag: string): Language {
  const subtags = languageTag.toLowerCase().split(/[-_]/);
  if (subtags[0] !== 'zh') {
    return 'en';
  }
  if (subtags.includes('hans')) {
    return 'zh-Hans';
  }
  return subtags.some((subtag) => ['hant', 'hk', 'mo', 'tw'].includes(subtag)) ? 'zh-Hant' : 'zh-Hans';
}
