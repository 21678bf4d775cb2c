import { resolveLanguage } from './language';

test.each([
  ['en-SG', 'en'],
  ['ms-MY', 'en'],
  ['zh-TW', 'zh-Hant'],
  ['zh_HK', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-SG', 'zh-Hans'],
])('resolves %s to %s', (languageTag, expected) => {
  expect(resolveLanguage(languageTag)).toBe(expected);
});
