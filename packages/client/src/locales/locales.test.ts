import { ERROR_CODES } from '@oriole/domain';
import { translations } from '.';

function flattenKeys(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}${key}`, value]] : flattenKeys(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text) => [...new Set(text.match(/{{\w+/g))].filter((name) => name !== '{{count').sort();
const mapPlaceholders = (tree) =>
  Object.fromEntries(flattenKeys(tree).map(([key, text]) => [key, listPlaceholders(text)]));

test.each(['zh-Hant', 'zh-Hans'])('%s has the English keys, each with the same placeholders', (language) => {
  expect(mapPlaceholders(translations[language])).toEqual(mapPlaceholders(translations.en));
});

test('every error code has a message', () => {
  expect(Object.keys(translations.en.errors).sort()).toEqual([...ERROR_CODES].sort());
});
