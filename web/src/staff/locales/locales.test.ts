import { staffTranslations } from '.';

/** Replaces each text with the names of its placeholders, and keeps the keys. */
function getShape(translations) {
  return JSON.parse(JSON.stringify(translations), (_key, value) =>
    typeof value === 'string' ? (value.match(/{{\w+}}/g) ?? []).sort() : value,
  );
}

test.each(['zh-Hant', 'zh-Hans'])('%s has the English keys, each with the same placeholders', (language) => {
  expect(getShape(staffTranslations[language])).toEqual(getShape(staffTranslations.en));
});
